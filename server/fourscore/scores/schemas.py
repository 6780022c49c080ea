import datetime as dt
from enum import StrEnum
from typing import Annotated, Literal, TypeVar

from pydantic import Field

from fourscore.companies.schemas import CompanySummary
from fourscore.core.paging import Page, PageQuery
from fourscore.core.schemas import NO_NUL, ResponseSchema
from fourscore.quant.factors import UnscoredReason
from fourscore.quant.metrics import METRICS, Factor
from fourscore.quant.weights import WeightDriver

# The enumeration lets the app's compiler check that every metric has a label.
MetricKey = Annotated[str, Field(json_schema_extra={"enum": [metric.key for metric in METRICS]})]
ValueT = TypeVar("ValueT")
SubscriberOnly = Annotated[ValueT | None, Field(exclude_if=lambda value: value is None)]
"""A field that is absent from the response unless it is set."""


class FactorWeights(ResponseSchema):
    """The weights of quality, value, growth and momentum, which sum to 1."""

    q: float
    v: float
    g: float
    m: float


class CompanyScore(ResponseSchema):
    """`total` and `unscoredReason` are both null until the job has assessed the company."""

    ticker: str
    total: int | None
    score_change: int | None
    unscored_reason: UnscoredReason | None
    quality: SubscriberOnly[int] = None
    value: SubscriberOnly[int] = None
    growth: SubscriberOnly[int] = None
    momentum: SubscriberOnly[int] = None
    weights: SubscriberOnly[FactorWeights] = None
    as_of: dt.date | None
    is_stale: bool


class ScorePoint(ResponseSchema):
    date: dt.date
    total: int


class ScoreHistory(ResponseSchema):
    ticker: str
    items: list[ScorePoint]
    as_of: dt.date | None
    is_stale: bool


class ScorePeers(ResponseSchema):
    industry: str | None
    items: list[CompanySummary]
    as_of: dt.date | None
    is_stale: bool


class MetricDetail(ResponseSchema):
    """Values are plain ratios. A higher percentile is always better."""

    key: MetricKey
    value: float | None
    median: float | None
    percentile: int | None
    previous_percentile: int | None


class FactorDetail(ResponseSchema):
    factor: Factor
    score: int
    previous_score: int | None
    weight: float
    compared_with: Literal["sector", "market"]
    metrics: list[MetricDetail]


class FactorBreakdown(ResponseSchema):
    """The `previous` values are those of 30 days earlier."""

    ticker: str
    name: str
    sector: str | None
    total: int
    score_change: int | None
    factors: list[FactorDetail]
    strengths: list[MetricDetail]
    weaknesses: list[MetricDetail]
    movers: list[MetricDetail]
    weight_driver: WeightDriver | None
    is_weight_driver_high: bool | None
    as_of: dt.date
    is_stale: bool


class RankingOrder(StrEnum):
    TOP = "top"
    RISING = "rising"
    FALLING = "falling"


class CompanySize(StrEnum):
    LARGE = "large"
    MID = "mid"
    SMALL = "small"


class RankingQuery(PageQuery):
    order: RankingOrder = RankingOrder.TOP
    sector: Annotated[str, Field(max_length=100), NO_NUL] | None = None
    size: CompanySize | None = None


class RankedCompany(CompanySummary):
    score_change: int | None


class RankingPage(Page):
    items: list[RankedCompany]
    total_count: int
    sectors: list[str]
    as_of: dt.date | None
    is_stale: bool


class YearReturn(ResponseSchema):
    year: int
    return_pct: float


class PortfolioRecord(ResponseSchema):
    """`growth` is the value of $10,000 on each of the report's `dates`."""

    annualized_pct: float
    growth: list[float]
    years: list[YearReturn]
    max_drawdown_pct: float
    annual_turnover_pct: float | None


class BandRecord(PortfolioRecord):
    band: str
    min_score: int
    max_score: int
    as_of: dt.date


class BandStatistics(ResponseSchema):
    """Past performance of a backtest, before costs and taxes. The top band is first."""

    bands: list[BandRecord]
    benchmark: PortfolioRecord
    benchmark_name: str
    universe: PortfolioRecord
    dates: list[dt.date]
    start_date: dt.date
    is_five_years: bool
    is_simulated: bool
    as_of: dt.date
    is_stale: bool = False
