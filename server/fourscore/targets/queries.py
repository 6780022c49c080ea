"""Reads of stored targets and model statistics. No request runs a model."""

from fourscore.companies.lookup import get_company, get_feed_as_of
from fourscore.companies.models import Company
from fourscore.companies.share_basis import load_share_basis
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.errors import NotFoundError
from fourscore.core.market_calendar import (
    add_sessions,
    count_sessions_since,
    get_exchange_date,
    get_session_close,
    list_sessions,
)
from fourscore.quant.features import FEATURE_NAMES, LOOKBACK_SESSIONS
from fourscore.quant.forecast_samples import HORIZON_SESSIONS
from fourscore.targets.model_store import find_current_record
from fourscore.targets.models import SmartTarget
from fourscore.targets.schemas import (
    AvailableTarget,
    TargetPricePoint,
    TargetStatistics,
    TargetUnavailableReason,
    UnavailableTarget,
)

MAX_TARGET_AGE_SESSIONS = 2
# The model is retrained weekly, so this is exceeded after two missed runs.
MAX_MODEL_AGE_SESSIONS = 10


class TargetModelNotFoundError(NotFoundError):
    code = "target_model_not_found"


def get_target(ticker: str) -> AvailableTarget | UnavailableTarget:
    company = get_company(ticker)
    target = None if company.delisted_on else db.session.get(SmartTarget, company.id)
    if target is None:
        return UnavailableTarget(
            ticker=company.ticker, unavailable_reason=_get_unavailable_reason(company)
        )
    sessions = list_sessions(add_sessions(target.date, 1 - len(target.recent_closes)), target.date)
    stale_at = get_session_close(add_sessions(target.date, MAX_TARGET_AGE_SESSIONS + 1))
    basis = load_share_basis(company)
    base_price = basis.adjust_price(target.base_price, target.date)
    return AvailableTarget(
        ticker=company.ticker,
        unavailable_reason=None,
        expected_change_pct=target.expected_change_pct,
        horizon_days=HORIZON_SESSIONS,
        lookback_days=LOOKBACK_SESSIONS,
        base_price=base_price,
        implied_price=_apply_change(base_price, target.expected_change_pct),
        low_price=_apply_change(base_price, target.low_change_pct),
        high_price=_apply_change(base_price, target.high_change_pct),
        target_date=add_sessions(target.date, HORIZON_SESSIONS),
        history=[
            TargetPricePoint(date=session, close=basis.adjust_price(close, target.date))
            for session, close in zip(sessions, target.recent_closes, strict=True)
        ],
        as_of=get_session_close(target.date),
        stale_at=stale_at,
        is_stale=get_now() >= stale_at,
    )


def get_target_statistics() -> TargetStatistics:
    record = find_current_record()
    if record is None:
        raise TargetModelNotFoundError("no smart target model has been trained")
    return TargetStatistics(
        **record.accuracy,
        model_version=record.version,
        trained_at=record.trained_at,
        horizon_days=HORIZON_SESSIONS,
        lookback_days=LOOKBACK_SESSIONS,
        feature_count=len(FEATURE_NAMES),
        as_of=record.last_session,
        is_stale=count_sessions_since(record.last_session, get_now()) > MAX_MODEL_AGE_SESSIONS,
    )


def _apply_change(price: float, change_pct: float) -> float:
    return round(price * (1 + change_pct / 100), 6)


def _get_unavailable_reason(company: Company) -> TargetUnavailableReason:
    if company.delisted_on:
        return TargetUnavailableReason.DELISTED
    last_session = get_feed_as_of()
    if last_session is None or find_current_record() is None:
        return TargetUnavailableReason.MODEL_NOT_TRAINED
    if company.updated_at is None or get_exchange_date(company.updated_at) < last_session:
        return TargetUnavailableReason.NO_RECENT_PRICE
    return TargetUnavailableReason.INSUFFICIENT_HISTORY
