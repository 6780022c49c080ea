from typing import Annotated

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, func, select, tuple_
from sqlalchemy.orm import defer

from fourscore.companies.lookup import is_stale
from fourscore.companies.models import Company
from fourscore.core.database import db
from fourscore.core.paging import decode_cursor, split_page
from fourscore.scores.lookup import get_scores_as_of
from fourscore.scores.schemas import (
    CompanySize,
    RankedCompany,
    RankingOrder,
    RankingPage,
    RankingQuery,
)

_MIN_LARGE_CAP = 10e9
_MIN_MID_CAP = 2e9
_SIZE_CONDITIONS = {
    CompanySize.LARGE: Company.market_cap >= _MIN_LARGE_CAP,
    CompanySize.MID: (Company.market_cap >= _MIN_MID_CAP) & (Company.market_cap < _MIN_LARGE_CAP),
    CompanySize.SMALL: Company.market_cap < _MIN_MID_CAP,
}
# Every key ascends, as the ticker does, so that one row comparison finds the next page.
_SORT_KEYS = {
    RankingOrder.TOP: -Company.score,
    RankingOrder.RISING: -Company.score_change,
    RankingOrder.FALLING: Company.score_change.expression,
}
_CURSOR_ADAPTER = TypeAdapter(tuple[Annotated[int, Field(ge=-100, le=100)], str])


def list_rankings(query: RankingQuery) -> RankingPage:
    sort_key = _SORT_KEYS[query.order]
    is_scored = Company.score.is_not(None)
    conditions: list[ColumnElement[bool]] = [is_scored]
    if query.order is not RankingOrder.TOP:
        conditions.append(sort_key < 0)
    if query.sector:
        conditions.append(Company.sector == query.sector)
    if query.size:
        conditions.append(_SIZE_CONDITIONS[query.size])

    statement = (
        select(Company, sort_key.label("sort_key"))
        .options(defer(Company.description), defer(Company.sparkline))
        .where(*conditions)
        .order_by(sort_key, Company.ticker)
        .limit(query.limit + 1)
    )
    if query.cursor:
        last_key = decode_cursor(query.cursor, _CURSOR_ADAPTER)
        statement = statement.where(tuple_(sort_key, Company.ticker) > last_key)
    rows, next_cursor = split_page(
        db.session.execute(statement).all(), query.limit, lambda row: (row[1], row[0].ticker)
    )
    sector_counts = db.session.execute(
        select(Company.sector, func.count().filter(*conditions))
        .where(is_scored)
        .group_by(Company.sector)
    ).all()
    as_of = get_scores_as_of()
    return RankingPage(
        items=[RankedCompany.model_validate(company) for company, _ in rows],
        next_cursor=next_cursor,
        total_count=sum(count for _, count in sector_counts),
        sectors=sorted(sector for sector, _ in sector_counts if sector),
        as_of=as_of,
        is_stale=is_stale(as_of),
    )
