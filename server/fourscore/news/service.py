from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import ColumnElement, Select, func, select, tuple_, union

from fourscore.companies.lookup import get_company
from fourscore.companies.models import Company
from fourscore.companies.schemas import CompanySummary
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.paging import BigIntegerKey, decode_cursor, split_page
from fourscore.favorites.models import Favorite
from fourscore.news.models import Article, ArticleTag, PublisherState
from fourscore.news.schemas import NewsItem, NewsPage, NewsQuery

STALE_AFTER = timedelta(minutes=15)
TOP_COMPANY_COUNT = 50
SORT_KEY = TypeAdapter(tuple[AwareDatetime, BigIntegerKey])


def list_news(user_id: UUID, query: NewsQuery) -> NewsPage:
    rows = db.session.scalars(_build_statement(user_id, query)).all()
    articles, next_cursor = split_page(rows, query.limit, lambda row: (row.published_at, row.id))
    companies_by_article_id = _load_companies(articles)
    as_of = db.session.scalar(select(func.max(PublisherState.last_success_at)))
    return NewsPage(
        items=[_build_item(article, companies_by_article_id[article.id]) for article in articles],
        next_cursor=next_cursor,
        as_of=as_of,
        is_stale=as_of is not None and get_now() - as_of > STALE_AFTER,
    )


def _build_statement(user_id: UUID, query: NewsQuery) -> Select[Article]:
    tag_conditions = _build_tag_conditions(user_id, query)
    sort_columns = (
        (ArticleTag.published_at, ArticleTag.article_id)
        if tag_conditions
        else (Article.published_at, Article.id)
    )
    keys = select(*sort_columns).where(*tag_conditions).distinct()
    if query.cursor:
        keys = keys.where(tuple_(*sort_columns) < decode_cursor(query.cursor, SORT_KEY))
    page_keys = (
        keys.order_by(*(column.desc() for column in sort_columns)).limit(query.limit + 1).subquery()
    )
    return (
        select(Article)
        .join(page_keys, Article.id == page_keys.c[1])
        .order_by(Article.published_at.desc(), Article.id.desc())
    )


def _build_tag_conditions(user_id: UUID, query: NewsQuery) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = []
    favorite_ids = select(Favorite.company_id).where(Favorite.user_id == user_id)
    if query.scope == "favorites":
        conditions.append(ArticleTag.company_id.in_(favorite_ids))
    if query.scope == "top":
        largest_ids = (
            select(Company.id)
            .order_by(Company.market_cap.desc().nulls_last())
            .limit(TOP_COMPANY_COUNT)
        )
        conditions.append(ArticleTag.company_id.in_(union(favorite_ids, largest_ids)))
    if query.ticker:
        conditions.append(ArticleTag.company_id == get_company(query.ticker).id)
    return conditions


def _load_companies(articles: Sequence[Article]) -> defaultdict[int, list[Company]]:
    companies_by_article_id = defaultdict(list)
    for article_id, company in db.session.execute(
        select(ArticleTag.article_id, Company)
        .join(Company)
        .where(ArticleTag.article_id.in_([article.id for article in articles]))
        .order_by(Company.market_cap.desc().nulls_last(), Company.ticker)
    ):
        companies_by_article_id[article_id].append(company)
    return companies_by_article_id


def _build_item(article: Article, companies: Sequence[Company]) -> NewsItem:
    return NewsItem(
        id=str(article.id),
        source=article.source,
        title=article.title,
        url=article.url,
        published_at=article.published_at,
        ticker=[company.ticker for company in companies],
        companies=[CompanySummary.model_validate(company) for company in companies],
    )
