"""Every price and target is on the share basis of the company's last price."""

from datetime import date
from typing import Literal

from fourscore.analysts.consensus import ConsensusLabel
from fourscore.companies.research_models import AnalystActionType
from fourscore.core.paging import Page, PageQuery
from fourscore.core.schemas import RequestSchema, ResponseSchema

AnalystHistoryRange = Literal["6M", "1Y", "5Y"]


class TargetRecord(ResponseSchema):
    """The share of `targetCount` targets that the price reached within 12 months."""

    target_count: int
    reached_pct: float


class AnalystActionItem(ResponseSchema):
    date: date
    firm: str
    action: AnalystActionType
    rating: str | None
    previous_rating: str | None
    target_price: float | None
    previous_target_price: float | None
    is_adjusted: bool
    """A target differs from the published one because of a split or spin-off."""
    firm_record: TargetRecord | None


class AnalystSummary(ResponseSchema):
    ticker: str
    last_price: float | None
    target_low: float | None
    target_mean: float | None
    target_high: float | None
    upside_pct: float | None
    buy: int | None
    hold: int | None
    sell: int | None
    consensus: ConsensusLabel | None
    latest_actions: list[AnalystActionItem]
    as_of: date | None
    is_stale: bool


class AnalystActionQuery(PageQuery):
    action: AnalystActionType | None = None


class AnalystActionPage(Page):
    """Newest first."""

    items: list[AnalystActionItem]
    overall_record: TargetRecord | None
    as_of: date | None
    is_stale: bool


class AnalystHistoryQuery(RequestSchema):
    range: AnalystHistoryRange = "1Y"


class AnalystHistoryPoint(ResponseSchema):
    date: date
    close: float
    target_mean: float | None
    is_estimated: bool
    """The date precedes the feed's consensus, so `targetMean` is the mean of the firms' targets."""


class RatingMonth(ResponseSchema):
    """The counts on the month's last date that has any."""

    date: date
    buy: int
    hold: int
    sell: int


class AnalystActivity(ResponseSchema):
    day_count: int
    upgrade_count: int
    downgrade_count: int
    raised_target_count: int
    lowered_target_count: int


class AnalystHistory(ResponseSchema):
    ticker: str
    range: AnalystHistoryRange
    points: list[AnalystHistoryPoint]
    rating_months: list[RatingMonth]
    activity: AnalystActivity
    as_of: date | None
    is_stale: bool
