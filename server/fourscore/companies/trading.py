"""What practice trades and live orders share."""

from decimal import Decimal
from enum import StrEnum

from fourscore.companies.lookup import get_company
from fourscore.companies.models import Company
from fourscore.core.errors import ConflictError


class TradeSide(StrEnum):
    BUY = "buy"
    SELL = "sell"


class CompanyNotTradableError(ConflictError):
    code = "company_not_tradable"


class IdempotencyKeyReusedError(ConflictError):
    code = "idempotency_key_reused"


def get_tradable_company(ticker: str) -> tuple[Company, Decimal]:
    """Return the company and its last price."""
    company = get_company(ticker)
    if company.delisted_on is not None or company.last_price is None:
        raise CompanyNotTradableError(f"ticker {company.ticker!r} is delisted or has no price")
    return company, company.last_price
