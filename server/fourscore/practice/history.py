"""A practice account's past: its entries and its value at each close."""

import math
from collections import defaultdict, deque
from datetime import date
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ARRAY, Date, any_, literal, select, tuple_

from fourscore.companies.lookup import get_feed_as_of
from fourscore.companies.models import Price
from fourscore.companies.schemas import CompanySummary
from fourscore.core.database import db
from fourscore.core.market_calendar import list_sessions
from fourscore.core.paging import BigIntegerKey, PageQuery, decode_cursor, split_page
from fourscore.practice.corporate_actions import settle_if_due
from fourscore.practice.models import STARTING_CASH, PracticeEntry
from fourscore.practice.schemas import (
    PracticeEntryItem,
    PracticeEntryPage,
    PracticeValuePoint,
    PracticeValues,
)

MAX_VALUE_POINT_COUNT = 120
ENTRY_CURSOR: TypeAdapter[tuple[date, int]] = TypeAdapter(tuple[date, BigIntegerKey])


def list_entries(user_id: UUID, query: PageQuery) -> PracticeEntryPage:
    statement = (
        select(PracticeEntry)
        .where(PracticeEntry.user_id == user_id)
        .order_by(PracticeEntry.session.desc(), PracticeEntry.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        sort_key = tuple_(PracticeEntry.session, PracticeEntry.id)
        statement = statement.where(sort_key < decode_cursor(query.cursor, ENTRY_CURSOR))
    entries, next_cursor = split_page(
        db.session.scalars(statement).all(), query.limit, lambda entry: (entry.session, entry.id)
    )
    return PracticeEntryPage(
        items=[_build_item(entry) for entry in entries], next_cursor=next_cursor
    )


def list_values(user_id: UUID) -> PracticeValues:
    """Replay the entries against as-traded closes, at up to MAX_VALUE_POINT_COUNT sessions."""
    settle_if_due(user_id)
    pending_entries = deque(
        db.session.execute(
            select(
                PracticeEntry.session,
                PracticeEntry.company_id,
                PracticeEntry.qty_change,
                PracticeEntry.cash_change,
            )
            .where(PracticeEntry.user_id == user_id)
            .order_by(PracticeEntry.session)
        )
    )
    as_of = get_feed_as_of()
    if not pending_entries or as_of is None:
        return PracticeValues(items=[])
    sessions = _sample_sessions(pending_entries[0].session, as_of)
    closes_by_session = _load_closes({entry.company_id for entry in pending_entries}, sessions)

    cash = float(STARTING_CASH)
    qty_by_company: dict[int, float] = defaultdict(float)
    close_by_company: dict[int, float] = {}
    points = []
    for session in sessions:
        while pending_entries and pending_entries[0].session <= session:
            _, company_id, qty_change, cash_change = pending_entries.popleft()
            cash += float(cash_change)
            qty_by_company[company_id] += float(qty_change)
            # Until the company has a close, the shares are worth what they cost.
            close_by_company.setdefault(company_id, float(-cash_change / (qty_change or 1)))
        close_by_company |= closes_by_session[session]
        invested = sum(qty * close_by_company[key] for key, qty in qty_by_company.items())
        points.append(PracticeValuePoint(date=session, value=round(cash + invested, 2)))
    return PracticeValues(items=points)


def _sample_sessions(start: date, end: date) -> list[date]:
    sessions = list_sessions(start, end)
    step = max(1, math.ceil(len(sessions) / MAX_VALUE_POINT_COUNT))
    return sessions[::-step][::-1]


def _load_closes(company_ids: set[int], sessions: list[date]) -> dict[date, dict[int, float]]:
    closes_by_session: dict[date, dict[int, float]] = defaultdict(dict)
    for session, company_id, close in db.session.execute(
        select(Price.date, Price.company_id, Price.close).where(
            Price.company_id.in_(company_ids), Price.date == any_(literal(sessions, ARRAY(Date)))
        )
    ):
        closes_by_session[session][company_id] = close
    return closes_by_session


def _build_item(entry: PracticeEntry) -> PracticeEntryItem:
    return PracticeEntryItem(
        id=str(entry.id),
        company=CompanySummary.model_validate(entry.company),
        kind=entry.kind,
        qty=entry.qty,
        price=entry.price,
        qty_change=entry.qty_change,
        cash_change=entry.cash_change,
        session=entry.session,
        executed_at=entry.executed_at,
    )
