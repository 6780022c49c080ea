"""The current value of a practice account."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select

from fourscore.accounts.sessions import CurrentUser
from fourscore.companies.currency import convert_total
from fourscore.companies.lookup import get_feed_as_of, is_stale
from fourscore.companies.market_models import BenchmarkLevel
from fourscore.companies.schemas import CompanySummary
from fourscore.core.database import db
from fourscore.practice.corporate_actions import settle_if_due
from fourscore.practice.models import (
    STARTING_CASH,
    PracticeAccount,
    PracticeEntry,
    PracticePosition,
)
from fourscore.practice.schemas import PracticePortfolio, PracticePositionItem


def get_portfolio(user: CurrentUser) -> PracticePortfolio:
    settle_if_due(user.id)
    # One statement, so that cash and positions are from the same moment.
    rows = db.session.execute(
        select(PracticeAccount, PracticePosition)
        .outerjoin(PracticePosition)
        .where(PracticeAccount.user_id == user.id)
    ).all()
    account = rows[0][0] if rows else None
    positions = [_build_position(position) for _, position in rows if position is not None]
    positions.sort(key=lambda position: position.market_value, reverse=True)

    cash = account.cash if account else STARTING_CASH
    invested_value = sum((position.market_value for position in positions), Decimal(0))
    total_value = cash + invested_value
    as_of = get_feed_as_of()
    return PracticePortfolio(
        starting_cash=STARTING_CASH,
        cash=cash,
        invested_value=invested_value,
        total_value=total_value,
        gain=total_value - STARTING_CASH,
        gain_pct=float((total_value / STARTING_CASH - 1) * 100),
        benchmark_gain_pct=_get_benchmark_gain_pct(user.id),
        converted_total=convert_total(total_value, user.currency, as_of),
        average_score=_compute_average_score(positions),
        positions=positions,
        started_at=account.started_at if account else None,
        as_of=as_of,
        is_stale=is_stale(as_of),
    )


def _build_position(position: PracticePosition) -> PracticePositionItem:
    market_value = position.qty * (position.company.last_price or 0)
    gain = market_value - position.cost_basis
    return PracticePositionItem(
        company=CompanySummary.model_validate(position.company),
        qty=position.qty,
        average_cost=round(position.cost_basis / position.qty, 6),
        market_value=market_value,
        gain=round(gain, 6),
        gain_pct=float(gain / position.cost_basis * 100) if position.cost_basis else None,
    )


def _compute_average_score(positions: Sequence[PracticePositionItem]) -> int | None:
    scored = [
        (position.company.score, position.market_value)
        for position in positions
        if position.company.score is not None
    ]
    scored_value = sum(value for _, value in scored)
    if not scored_value:
        return None
    return round(sum(score * value for score, value in scored) / scored_value)


def _get_benchmark_gain_pct(user_id: UUID) -> float | None:
    first_session = (
        select(func.min(PracticeEntry.session)).where(PracticeEntry.user_id == user_id)
    ).scalar_subquery()
    latest_level = (
        select(BenchmarkLevel.total_return_level).order_by(BenchmarkLevel.date.desc()).limit(1)
    )
    first_level = latest_level.where(BenchmarkLevel.date <= first_session)
    growth: float | None = db.session.scalar(
        select(latest_level.scalar_subquery() / first_level.scalar_subquery())
    )
    return None if growth is None else (growth - 1) * 100
