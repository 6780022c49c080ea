"""Stores feed items as articles, without duplicates."""

import hashlib
from collections import defaultdict
from collections.abc import Callable, Sequence
from datetime import datetime, timedelta

from sqlalchemy import delete, select

from fourscore.companies.search_terms import split_words
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.news.models import Article, ArticleTag
from fourscore.news.parsing import FeedItem
from fourscore.news.publishers import Publisher
from fourscore.news.tagging import Tagger
from fourscore.news.urls import normalize_url

MAX_ITEMS_PER_POLL = 1000
RETENTION_PERIOD = timedelta(days=400)
MAX_NEW_ARTICLE_AGE = timedelta(hours=6)
SYNDICATION_PERIOD = timedelta(hours=18)
"""Equal titles this close together are one story. A daily column reuses its title after longer."""


def add_articles(
    publisher: Publisher,
    items: Sequence[FeedItem],
    is_first_poll: bool,
    get_tagger: Callable[[], Tagger],
) -> int:
    """Add and tag the items that are not stored yet, and return their count. Does not commit."""
    oldest_time = get_now() - RETENTION_PERIOD
    articles = _remove_duplicates(
        [
            _build_article(publisher, item, is_first_poll)
            for item in sorted(items, key=lambda item: item.published_at)[-MAX_ITEMS_PER_POLL:]
            if item.published_at > oldest_time
        ]
    )
    db.session.add_all(articles)
    db.session.flush()
    db.session.add_all(
        ArticleTag(article_id=article.id, company_id=company_id, published_at=article.published_at)
        for article in articles
        for company_id in get_tagger().find_company_ids(article.title)
    )
    return len(articles)


def delete_old_articles() -> None:
    db.session.execute(delete(Article).where(Article.published_at < get_now() - RETENTION_PERIOD))
    db.session.commit()


def _build_article(publisher: Publisher, item: FeedItem, is_first_poll: bool) -> Article:
    now = get_now()
    return Article(
        source=publisher.name,
        title=item.title,
        url=item.url,
        published_at=item.published_at,
        imported_at=now,
        is_backfill=is_first_poll or now - item.published_at > MAX_NEW_ARTICLE_AGE,
        url_key=_hash_text(normalize_url(item.url)),
        # A GUID is unique only within its publication.
        guid_key=_hash_text(f"{publisher.name}\n{item.guid}") if item.guid else None,
        title_key=_hash_text(" ".join(split_words(item.title)) or item.title),
    )


def _remove_duplicates(candidates: Sequence[Article]) -> list[Article]:
    index = _DuplicateIndex()
    for article in db.session.scalars(
        select(Article).where(
            Article.url_key.in_([candidate.url_key for candidate in candidates])
            | Article.guid_key.in_([candidate.guid_key for candidate in candidates])
            | Article.title_key.in_([candidate.title_key for candidate in candidates])
        )
    ):
        index.add_article(article)
    new_articles = []
    for candidate in candidates:
        if not index.has_duplicate(candidate):
            index.add_article(candidate)
            new_articles.append(candidate)
    return new_articles


class _DuplicateIndex:
    def __init__(self) -> None:
        self._keys: set[str] = set()
        self._times_by_title_key: defaultdict[str, list[datetime]] = defaultdict(list)

    def add_article(self, article: Article) -> None:
        self._keys.update(filter(None, (article.url_key, article.guid_key)))
        self._times_by_title_key[article.title_key].append(article.published_at)

    def has_duplicate(self, article: Article) -> bool:
        return not self._keys.isdisjoint((article.url_key, article.guid_key)) or any(
            abs(article.published_at - published_at) < SYNDICATION_PERIOD
            for published_at in self._times_by_title_key[article.title_key]
        )


def _hash_text(text: str) -> str:
    return hashlib.blake2b(text.encode(errors="replace"), digest_size=16).hexdigest()
