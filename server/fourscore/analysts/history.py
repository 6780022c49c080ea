"""The mean target against the price, the rating mix by month and the recent activity."""

from bisect import bisect_right
from collections import deque
from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import bindparam, func, select

from fourscore.analysts.actions import AdjustedAction, load_actions
from fourscore.analysts.schemas import (
    AnalystActivity,
    AnalystHistory,
    AnalystHistoryPoint,
    AnalystHistoryRange,
    RatingMonth,
)
from fourscore.companies.lookup import get_feed_as_of, is_stale
from fourscore.companies.models import Company
from fourscore.companies.price_history import get_price_history
from fourscore.companies.research_models import AnalystActionType, AnalystConsensus
from fourscore.companies.share_basis import ShareBasis, load_share_basis
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.market_calendar import get_exchange_date

RATING_MONTH_COUNT = 12
ACTIVITY_PERIOD = timedelta(days=90)
TARGET_LIFETIME = timedelta(days=183)
"""How long a target counts toward the mean without being published again."""
MIN_ESTIMATE_FIRM_COUNT = 3

_IS_COMPANY = AnalystConsensus.company_id == bindparam("company_id")
_MEAN_TARGETS_STATEMENT = (
    select(AnalystConsensus.date, AnalystConsensus.target_mean)
    .where(_IS_COMPANY, AnalystConsensus.date >= bindparam("start"))
    .order_by(AnalystConsensus.date)
)
_BUY, _HOLD, _SELL = (
    func.coalesce(getattr(AnalystConsensus, f"{name}_count"), 0).label(name)
    for name in ("buy", "hold", "sell")
)
_HAS_RATINGS = _IS_COMPANY & (_BUY + _HOLD + _SELL > 0)
_LAST_RATING_DATE = (
    select(func.max(AnalystConsensus.date)).where(_HAS_RATINGS).correlate(None).scalar_subquery()
)
_MONTH_END_DATES = (
    select(func.max(AnalystConsensus.date))
    .where(_HAS_RATINGS, AnalystConsensus.date > _LAST_RATING_DATE - 31 * RATING_MONTH_COUNT)
    .group_by(func.date_trunc("month", AnalystConsensus.date))
    .order_by(func.max(AnalystConsensus.date).desc())
    .limit(RATING_MONTH_COUNT)
    .correlate(None)
)
_RATING_MONTHS_STATEMENT = (
    select(AnalystConsensus.date, _BUY, _HOLD, _SELL)
    .where(_IS_COMPANY, AnalystConsensus.date.in_(_MONTH_END_DATES))
    .order_by(AnalystConsensus.date)
)


def get_history(company: Company, history_range: AnalystHistoryRange) -> AnalystHistory:
    as_of = get_feed_as_of()
    end = as_of or get_exchange_date(get_now())
    prices = get_price_history(company, history_range).points
    start = (prices[0].date if prices else end) - TARGET_LIFETIME
    basis = load_share_basis(company)
    actions = load_actions(company.id, basis, start=start)
    days = [price.date for price in prices]
    consensus_targets = _load_consensus_targets(company.id, basis, start, days)
    estimated_targets = _estimate_mean_targets(
        actions, [day for day in days if day not in consensus_targets]
    )
    rating_months = db.session.execute(_RATING_MONTHS_STATEMENT, {"company_id": company.id})
    return AnalystHistory(
        ticker=company.ticker,
        range=history_range,
        points=[
            AnalystHistoryPoint(
                date=price.date,
                close=price.close,
                target_mean=consensus_targets.get(price.date, estimated_targets.get(price.date)),
                is_estimated=price.date in estimated_targets,
            )
            for price in prices
        ],
        rating_months=[RatingMonth.model_validate(row) for row in rating_months],
        activity=_count_activity([item for item in actions if item.date > end - ACTIVITY_PERIOD]),
        as_of=as_of,
        is_stale=is_stale(as_of),
    )


def _load_consensus_targets(
    company_id: int, basis: ShareBasis, start: date, days: Sequence[date]
) -> dict[date, float | None]:
    """Return the mean target in effect on each of `days` that has a recent consensus."""
    parameters = {"company_id": company_id, "start": start}
    rows = db.session.connection().execute(_MEAN_TARGETS_STATEMENT, parameters)
    target_by_date = dict(rows.all())
    dates = list(target_by_date)
    targets = {}
    for day in days:
        index = bisect_right(dates, day) - 1
        if index >= 0 and day - dates[index] <= TARGET_LIFETIME:
            targets[day] = basis.adjust_price(target_by_date[dates[index]], dates[index])
    return targets


def _estimate_mean_targets(
    actions: Sequence[AdjustedAction], days: Sequence[date]
) -> dict[date, float]:
    """Average each firm's latest target on each of the sorted `days`. `actions` is newest first."""
    pending = deque(reversed(actions))
    latest_by_firm: dict[str, tuple[date, float]] = {}
    means = {}
    for day in days:
        while pending and pending[0].date <= day:
            action = pending.popleft()
            if action.target_price:
                latest_by_firm[action.firm] = action.date + TARGET_LIFETIME, action.target_price
        targets = [target for expiry, target in latest_by_firm.values() if day <= expiry]
        if len(targets) >= MIN_ESTIMATE_FIRM_COUNT:
            means[day] = round(sum(targets) / len(targets), 4)
    return means


def _count_activity(actions: Sequence[AdjustedAction]) -> AnalystActivity:
    types = [action.action for action in actions]
    target_changes = [
        round(action.target_price - action.previous_target_price, 2)
        for action in actions
        if action.target_price and action.previous_target_price
    ]
    return AnalystActivity(
        day_count=ACTIVITY_PERIOD.days,
        upgrade_count=types.count(AnalystActionType.UPGRADE),
        downgrade_count=types.count(AnalystActionType.DOWNGRADE),
        raised_target_count=sum(change > 0 for change in target_changes),
        lowered_target_count=sum(change < 0 for change in target_changes),
    )
