import datetime
from enum import StrEnum

from pydantic import Field, RootModel

from fourscore.core.schemas import ResponseSchema


class TargetPricePoint(ResponseSchema):
    date: datetime.date
    close: float


class AvailableTarget(ResponseSchema):
    ticker: str
    unavailable_reason: None
    expected_change_pct: float
    horizon_days: int
    lookback_days: int
    base_price: float
    implied_price: float
    low_price: float = Field(description="The lower end of the 80% range on targetDate")
    high_price: float = Field(description="The upper end of the 80% range on targetDate")
    target_date: datetime.date
    history: list[TargetPricePoint] = Field(description="Adjusted closes that end at basePrice")
    as_of: datetime.datetime
    stale_at: datetime.datetime = Field(description="When isStale becomes true")
    is_stale: bool


class TargetUnavailableReason(StrEnum):
    DELISTED = "delisted"
    MODEL_NOT_TRAINED = "model_not_trained"
    NO_RECENT_PRICE = "no_recent_price"
    INSUFFICIENT_HISTORY = "insufficient_history"


class UnavailableTarget(ResponseSchema):
    ticker: str
    unavailable_reason: TargetUnavailableReason


class TargetResponse(RootModel[AvailableTarget | UnavailableTarget]):
    pass


class MethodAccuracy(ResponseSchema):
    rank_correlation: float
    rank_correlation_standard_error: float
    mean_absolute_error_pct: float
    range_coverage_pct: float


class AccuracyReport(ResponseSchema):
    """Out-of-sample results of the forecasts made from `period_start` to `period_end`."""

    period_start: datetime.date
    period_end: datetime.date
    forecast_count: int
    independent_window_count: int
    historical_average_error_pct: float = Field(
        description="The mean absolute error of always forecasting the historical average"
    )
    network: MethodAccuracy
    ridge: MethodAccuracy
    momentum: MethodAccuracy


class TargetStatistics(AccuracyReport):
    model_version: int
    trained_at: datetime.datetime
    horizon_days: int
    lookback_days: int
    feature_count: int
    as_of: datetime.date
    is_stale: bool
