"""Converts a USD total to the user's display currency."""

from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import select

from fourscore.companies.market_models import FxRate
from fourscore.core.database import db
from fourscore.core.schemas import Money, ResponseSchema

MAX_FX_RATE_AGE = timedelta(days=7)


class ConvertedTotal(ResponseSchema):
    currency: str
    amount: Money
    rate_date: date


def convert_total(
    total: Decimal, currency: str | None, as_of: date | None
) -> ConvertedTotal | None:
    """Return None for USD, and when the currency has no rate near `as_of`."""
    if currency is None or currency == "USD" or as_of is None:
        return None
    rate = db.session.scalar(
        select(FxRate)
        .where(FxRate.currency == currency, FxRate.date >= as_of - MAX_FX_RATE_AGE)
        .order_by(FxRate.date.desc())
        .limit(1)
    )
    if rate is None:
        return None
    amount = round(total * rate.units_per_usd, 2)
    return ConvertedTotal(currency=currency, amount=amount, rate_date=rate.date)
