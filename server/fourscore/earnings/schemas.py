"""EPS is on the share basis of the company's last price."""

from datetime import date
from typing import Literal

from fourscore.companies.research_models import ReportTime
from fourscore.companies.schemas import CompanySummary
from fourscore.core.paging import Page, PageQuery
from fourscore.core.schemas import ResponseSchema
from fourscore.earnings.surprise import EarningsOutcome


class EarningsReport(ResponseSchema):
    period: date
    """The last day of the fiscal quarter."""
    report_date: date
    report_time: ReportTime | None
    eps_estimate: float | None
    eps_actual: float | None
    eps_surprise_pct: float | None
    eps_outcome: EarningsOutcome | None
    revenue_estimate: float | None
    revenue_actual: float | None
    revenue_surprise_pct: float | None
    revenue_outcome: EarningsOutcome | None


class EarningsQuarter(EarningsReport):
    """Growth compares the actual, or before the report the estimate, with the year before."""

    eps_year_ago: float | None
    eps_growth_pct: float | None
    revenue_year_ago: float | None
    revenue_growth_pct: float | None
    price_move_pct: float | None
    """Close to close over the first session after the report; two sessions without a time."""


class BeatRecord(ResponseSchema):
    """Of the recent quarters, those with both an estimate and an actual."""

    quarter_count: int
    beat_count: int
    beat_streak: int
    """Consecutive beats up to the latest report, over the whole history."""
    median_surprise_pct: float | None


class CompanyEarnings(ResponseSchema):
    ticker: str
    next_report: EarningsQuarter | None
    days_until_next_report: int | None
    """Calendar days. Negative when the date has passed and the results are not in the feed yet."""
    history: list[EarningsQuarter]
    """Newest first."""
    eps_record: BeatRecord | None
    revenue_record: BeatRecord | None
    average_move_pct: float | None
    """The mean magnitude of the recent price moves."""
    as_of: date | None
    is_stale: bool


class EarningsCalendarQuery(PageQuery):
    scope: Literal["all", "favorites"] = "all"
    period: Literal["upcoming", "past"] = "upcoming"


class EarningsCalendarItem(EarningsReport):
    company: CompanySummary


class EarningsCalendarPage(Page):
    """Upcoming: from `today` on, soonest first. Past: reported results, newest first."""

    items: list[EarningsCalendarItem]
    today: date
    """The current date at the exchange."""
    as_of: date | None
    is_stale: bool
