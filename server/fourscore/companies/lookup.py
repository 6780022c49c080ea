"""Lookups that other packages share."""

import re
from datetime import date

from sqlalchemy import bindparam, select
from sqlalchemy.orm import defer

from fourscore.companies.market_models import FeedState
from fourscore.companies.models import Company, TickerChange
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.errors import NotFoundError
from fourscore.core.market_calendar import get_exchange_date, is_data_stale

# Built once: most market routes run it.
_COMPANY_STATEMENT = (
    select(Company).options(defer(Company.sparkline)).where(Company.ticker == bindparam("ticker"))
)
_FEED_AS_OF_STATEMENT = select(FeedState.as_of)


class CompanyNotFoundError(NotFoundError):
    code = "company_not_found"


def get_company(ticker: str) -> Company:
    """Return the company that has `ticker` now, or else the last one that had it."""
    normalized_ticker = ticker.upper().replace("-", ".")
    company = None
    if re.fullmatch(r"[A-Z0-9.]{1,16}", normalized_ticker):
        company = db.session.scalar(
            _COMPANY_STATEMENT, {"ticker": normalized_ticker}
        ) or db.session.scalar(
            select(Company)
            .join(TickerChange)
            .where(TickerChange.old_ticker == normalized_ticker)
            .order_by(TickerChange.date.desc())
            .limit(1)
        )
    if company is None:
        raise CompanyNotFoundError(f"no company has ticker {ticker!r}")
    return company


def get_feed_as_of() -> date | None:
    """Return the last imported session, or None before the first import."""
    return db.session.connection().scalar(_FEED_AS_OF_STATEMENT)


def is_stale(as_of: date | None) -> bool:
    return as_of is not None and is_data_stale(as_of, get_now())


def get_price_date(company: Company) -> date | None:
    """Return the exchange date of the company's last price."""
    return get_exchange_date(company.updated_at) if company.updated_at else None


def is_price_stale(company: Company) -> bool:
    """A delisted company's last price is final, so it is never stale."""
    return company.delisted_on is None and is_stale(get_price_date(company))
