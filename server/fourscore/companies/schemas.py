from datetime import date, datetime
from typing import Literal

from pydantic import Field

from fourscore.core.paging import MAX_PAGE_SIZE, Page
from fourscore.core.schemas import RequestSchema, ResponseSchema

MAX_SEARCH_LENGTH = 100

PriceRange = Literal["1M", "6M", "1Y", "5Y"]


class CompanySummary(ResponseSchema):
    """What a list row shows. Validate it from a Company."""

    ticker: str
    name: str
    exchange: str | None
    sector: str | None
    logo_url: str | None
    last_price: float | None
    change_pct: float | None
    score: int | None
    updated_at: datetime | None


class CompanyProfile(CompanySummary):
    industry: str | None
    description: str | None
    delisted_on: date | None
    previous_close: float | None
    market_cap: float | None
    price_earnings_ratio: float | None
    year_low: float | None
    year_high: float | None


class CompanyDetail(CompanyProfile):
    is_closing_price: bool
    as_of: date | None
    is_stale: bool


class SearchQuery(RequestSchema):
    q: str = Field(min_length=1, max_length=MAX_SEARCH_LENGTH)
    limit: int = Field(default=25, ge=1, le=MAX_PAGE_SIZE)


class SearchResults(Page):
    """The best matches, as a single page."""

    items: list[CompanySummary]
    as_of: date | None
    is_stale: bool


class PriceQuery(RequestSchema):
    range: PriceRange = "1Y"


class PricePoint(ResponseSchema):
    date: date
    close: float


class PriceHistory(ResponseSchema):
    ticker: str
    range: PriceRange
    points: list[PricePoint]
    as_of: date | None
    is_stale: bool


class MarketStatus(ResponseSchema):
    is_open: bool
    source: str | None
    is_simulated: bool
    as_of: date | None
    is_stale: bool
