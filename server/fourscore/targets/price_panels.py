"""Loads stored prices into the matrices that the forecast works on."""

from datetime import date

import polars as pl
from sqlalchemy import select

from fourscore.companies.adjustments import ACTION_SCHEMA, select_actions
from fourscore.companies.models import CorporateAction, CorporateActionType, Price
from fourscore.core.frames import read_frame
from fourscore.core.market_calendar import add_sessions
from fourscore.quant.forecast_samples import PricePanel, build_price_panel

_PRICE_SCHEMA = {
    "company_id": pl.Int64,
    "date": pl.Date,
    **dict.fromkeys(("open", "high", "low", "close", "volume"), pl.Float64),
}


def load_price_panel(
    last_session: date, session_count: int, company_ids: list[int] | None = None
) -> PricePanel:
    """Load up to `session_count` sessions of `company_ids`, or of every company."""
    first_session = add_sessions(last_session, 1 - session_count)
    prices = select(*(getattr(Price, name) for name in _PRICE_SCHEMA)).where(
        Price.date.between(first_session, last_session)
    )
    if company_ids is not None:
        prices = prices.where(Price.company_id.in_(company_ids))
    actions = select_actions().where(
        CorporateAction.type != CorporateActionType.DIVIDEND,
        CorporateAction.ex_date.between(first_session, last_session),
    )
    return build_price_panel(read_frame(prices, _PRICE_SCHEMA), read_frame(actions, ACTION_SCHEMA))
