from datetime import date, datetime

from pydantic import Field

from fourscore.companies.currency import ConvertedTotal
from fourscore.companies.schemas import CompanySummary
from fourscore.companies.trading import TradeSide
from fourscore.core.paging import Page
from fourscore.core.schemas import (
    DecimalString,
    Money,
    PositiveDecimalInput,
    RequestSchema,
    ResponseSchema,
)
from fourscore.practice.models import PracticeEntryKind


class PracticeTradeRequest(RequestSchema):
    ticker: str = Field(min_length=1, max_length=16)
    side: TradeSide
    qty: PositiveDecimalInput


class PracticeTrade(ResponseSchema):
    id: str
    ticker: str
    side: TradeSide
    qty: DecimalString
    price: Money
    amount: Money
    executed_at: datetime


class PracticePositionItem(ResponseSchema):
    company: CompanySummary
    qty: DecimalString
    average_cost: Money
    market_value: Money
    gain: Money
    gain_pct: float | None


class PracticePortfolio(ResponseSchema):
    starting_cash: Money
    cash: Money
    invested_value: Money
    total_value: Money
    gain: Money
    gain_pct: float
    benchmark_gain_pct: float | None
    """The index's total return over the same period; null before the first trade."""
    converted_total: ConvertedTotal | None
    """Null when the display currency is USD or has no recent rate."""
    average_score: int | None
    """The positions' scores, weighted by market value."""
    positions: list[PracticePositionItem]
    started_at: datetime | None
    as_of: date | None
    is_stale: bool


class PracticeValuePoint(ResponseSchema):
    date: date
    value: float


class PracticeValues(ResponseSchema):
    items: list[PracticeValuePoint]


class PracticeEntryItem(ResponseSchema):
    id: str
    company: CompanySummary
    kind: PracticeEntryKind
    qty: DecimalString
    price: Money | None
    qty_change: DecimalString
    cash_change: Money
    session: date
    executed_at: datetime


class PracticeEntryPage(Page):
    items: list[PracticeEntryItem]
