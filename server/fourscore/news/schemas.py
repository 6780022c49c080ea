from datetime import datetime
from typing import Literal

from pydantic import Field

from fourscore.companies.schemas import CompanySummary
from fourscore.core.paging import Page, PageQuery
from fourscore.core.schemas import ResponseSchema


class NewsQuery(PageQuery):
    scope: Literal["all", "favorites", "top"] = "all"
    """`top` is news about the user's favorites and the largest companies."""
    ticker: str | None = Field(default=None, min_length=1, max_length=16)


class NewsItem(ResponseSchema):
    id: str
    source: str
    title: str
    url: str
    published_at: datetime
    ticker: list[str]
    companies: list[CompanySummary]
    """The companies of `ticker`, largest first."""


class NewsPage(Page):
    """Newest first. `asOf` is the time of the last successful poll."""

    items: list[NewsItem]
    as_of: datetime | None
    is_stale: bool
