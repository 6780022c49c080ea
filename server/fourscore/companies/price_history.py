"""The closes that a company's chart shows."""

from datetime import date, timedelta

from sqlalchemy import select

from fourscore.companies.lookup import get_price_date, is_price_stale
from fourscore.companies.models import Company, Price
from fourscore.companies.schemas import PriceHistory, PricePoint, PriceRange
from fourscore.companies.share_basis import load_share_basis
from fourscore.core.database import db
from fourscore.core.market_calendar import add_sessions

DURATION_BY_RANGE: dict[PriceRange, timedelta] = {
    "1M": timedelta(days=30),
    "6M": timedelta(days=183),
    "1Y": timedelta(days=365),
    "5Y": timedelta(days=1826),
}


def get_price_history(company: Company, price_range: PriceRange) -> PriceHistory:
    """Return closes adjusted for splits and spin-offs. Five years have one close a week."""
    as_of = get_price_date(company)
    closes: dict[date, float] = {}
    if as_of and company.last_price:
        start = add_sessions(as_of - DURATION_BY_RANGE[price_range], 0)
        closes = _load_closes(company.id, start) | {as_of: float(company.last_price)}
    days = _select_week_ends(list(closes)) if price_range == "5Y" else closes
    basis = load_share_basis(company)
    return PriceHistory(
        ticker=company.ticker,
        range=price_range,
        points=[PricePoint(date=day, close=basis.adjust_price(closes[day], day)) for day in days],
        as_of=as_of,
        is_stale=is_price_stale(company),
    )


def _load_closes(company_id: int, start: date) -> dict[date, float]:
    statement = (
        select(Price.date, Price.close)
        .where(Price.company_id == company_id, Price.date >= start)
        .order_by(Price.date)
    )
    return dict(db.session.connection().execute(statement).all())


def _select_week_ends(days: list[date]) -> list[date]:
    """Keep the first of the sorted `days` and the last of each week."""
    last_day_by_week = {day.isocalendar()[:2]: day for day in days[1:]}
    return [*days[:1], *last_day_by_week.values()]
