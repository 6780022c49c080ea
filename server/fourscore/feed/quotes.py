"""Moves the price columns of Company to new quotes, mostly without reading any price history."""

from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, Date, Double, Numeric, cast, exists, func, select, update
from sqlalchemy.orm import InstrumentedAttribute

from fourscore.companies.models import Company, CorporateAction, CorporateActionType, Quote
from fourscore.core.database import db
from fourscore.core.market_calendar import EXCHANGE_TIME_ZONE
from fourscore.feed.latest_prices import SPARKLINE_DECIMALS, build_company_condition


def load_quotes() -> set[tuple[Any, ...]]:
    """Return the stored quotes. Each starts with its company_id."""
    rows = db.session.execute(select(Quote.company_id, Quote.price, Quote.quoted_at))
    return {tuple(row) for row in rows}


def apply_same_day_quotes(company_ids: set[int], as_of: date) -> set[int]:
    """Apply each quote that follows a last price of its own date, and return those companies.

    The other companies need update_latest_prices. So does one with a spin-off from `as_of` on,
    whose adjustment depends on the quote.
    """
    price_ratio = Quote.price / cast(Company.last_price, Double)
    last_point = cast(func.round(cast(Quote.price, Numeric), SPARKLINE_DECIMALS), Double)
    earlier_points = func.trim_array(Company.sparkline, 1)
    statement = (
        update(Company)
        .values(
            last_price=Quote.price,
            updated_at=Quote.quoted_at,
            change_pct=(Quote.price / Company.previous_close - 1) * 100,
            market_cap=Company.market_cap * price_ratio,
            price_earnings_ratio=Company.price_earnings_ratio * price_ratio,
            year_low=func.least(Company.year_low, Quote.price),
            year_high=func.greatest(Company.year_high, Quote.price),
            sparkline=func.array_append(earlier_points, last_point),
        )
        .where(
            build_company_condition(company_ids),
            Company.delisted_on.is_(None),
            Quote.company_id == Company.id,
            Quote.quoted_at > Company.updated_at,
            _cast_to_exchange_date(Quote.quoted_at) == _cast_to_exchange_date(Company.updated_at),
            ~exists().where(
                CorporateAction.company_id == Company.id,
                CorporateAction.type == CorporateActionType.SPINOFF,
                CorporateAction.ex_date >= as_of,
            ),
        )
        .returning(Company.id)
    )
    return set(db.session.connection().scalars(statement))


def _cast_to_exchange_date(column: InstrumentedAttribute[Any]) -> ColumnElement[date]:
    return cast(func.timezone(EXCHANGE_TIME_ZONE.key, column), Date)
