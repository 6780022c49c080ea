"""Reports across companies, in order of date."""

from datetime import date
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Select, case, select, tuple_

from fourscore.companies.lookup import get_feed_as_of, is_stale
from fourscore.companies.models import Company
from fourscore.companies.research_models import Earnings, ReportTime
from fourscore.companies.schemas import CompanySummary
from fourscore.companies.share_basis import load_share_bases
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.market_calendar import get_exchange_date
from fourscore.core.paging import decode_cursor, split_page
from fourscore.earnings.reports import build_report_fields
from fourscore.earnings.schemas import (
    EarningsCalendarItem,
    EarningsCalendarPage,
    EarningsCalendarQuery,
)
from fourscore.favorites.models import Favorite

_TIME_RANKS = {ReportTime.BEFORE_OPEN: 0, ReportTime.AFTER_CLOSE: 1}
_UNKNOWN_TIME_RANK = 2
_SORT_COLUMNS = (
    Earnings.report_date,
    case(_TIME_RANKS, value=Earnings.report_time, else_=_UNKNOWN_TIME_RANK),
    Company.ticker,
    Earnings.period_end,
)
_KEY_ADAPTER: TypeAdapter[tuple[date, int, str, date]] = TypeAdapter(
    tuple[date, Annotated[int, Field(ge=0, le=_UNKNOWN_TIME_RANK)], str, date]
)


def list_reports(user_id: UUID, query: EarningsCalendarQuery) -> EarningsCalendarPage:
    today = get_exchange_date(get_now())
    statement = _select_page(query, today)
    if query.scope == "favorites":
        statement = statement.join(Favorite, Favorite.company_id == Company.id).where(
            Favorite.user_id == user_id
        )
    rows, next_cursor = split_page(
        db.session.execute(statement).all(), query.limit, lambda row: tuple(row[2:])
    )
    bases = load_share_bases([row.Company for row in rows])
    as_of = get_feed_as_of()
    return EarningsCalendarPage(
        items=[
            EarningsCalendarItem(
                **build_report_fields(row.Earnings, bases[row.Company.id]),
                company=CompanySummary.model_validate(row.Company),
            )
            for row in rows
        ],
        next_cursor=next_cursor,
        today=today,
        as_of=as_of,
        is_stale=is_stale(as_of),
    )


def _select_page(query: EarningsCalendarQuery, today: date) -> Select[*tuple[Any, ...]]:
    statement = (
        select(Earnings, Company, *_SORT_COLUMNS)
        .join_from(Earnings, Company)
        .limit(query.limit + 1)
    )
    key = decode_cursor(query.cursor, _KEY_ADAPTER) if query.cursor else None
    # The separate bound on report_date lets a later page start inside its index.
    if query.period == "upcoming":
        if key:
            statement = statement.where(
                Earnings.report_date >= key[0], tuple_(*_SORT_COLUMNS) > key
            )
        is_upcoming = (Earnings.report_date >= today) & Company.delisted_on.is_(None)
        return statement.where(is_upcoming).order_by(*_SORT_COLUMNS)
    if key:
        statement = statement.where(Earnings.report_date <= key[0], tuple_(*_SORT_COLUMNS) < key)
    has_results = Earnings.eps_actual.is_not(None) | Earnings.revenue_actual.is_not(None)
    return statement.where(Earnings.report_date <= today, has_results).order_by(
        *(column.desc() for column in _SORT_COLUMNS)
    )
