"""The price statistics that the smart target is predicted from.

Every statistic is a function of one company's last `LOOKBACK_SESSIONS` bars and is independent of
the price and volume level, so a split changes none of them.
"""

from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from fourscore.quant.features_rolling import RollingExtrema, RollingMean, shift_forward
from fourscore.quant.matrices import BoolArray, FloatArray, IndexArray, fill_forward

FeatureArray = NDArray[np.float32]

LOOKBACK_SESSIONS = 200
# A trading halt of up to this many sessions carries the last close forward.
MAX_GAP_SESSIONS = 5
# Counted in daily returns: 200 closes give 199 returns.
WINDOWS = (5, 10, 20, 50, 100, LOOKBACK_SESSIONS - 1)
STATISTIC_NAMES = (
    "return",
    "trend_correlation",
    "moving_average_distance",
    "efficiency_ratio",
    "overnight_return",
    "log_volatility",
    "downside_variance_share",
    "intraday_range_ratio",
    "range_position",
    "close_location",
    "drawdown",
    "max_drawdown",
    "skewness",
    "log_kurtosis",
    "autocorrelation",
    "up_share",
    "down_share",
    "volume_deviation",
    "volume_trend_correlation",
    "return_volume_correlation",
    "price_volume_correlation",
)
FEATURE_NAMES = tuple(f"{name}_{window}" for window in WINDOWS for name in STATISTIC_NAMES)

# Keeps ratios finite for a constant price, and is far above the prefix sums' rounding error.
_VARIANCE_FLOOR = 1e-8
# A log return below this magnitude is rounding error from the price adjustment.
_RETURN_TOLERANCE = 1e-9
# Cells per block of companies, sized so that a block's series stay in the CPU cache.
_BLOCK_CELL_COUNT = 16_384


@dataclass(frozen=True)
class Bars:
    """Adjusted daily bars as (session, company) arrays, NaN where a company has no bar."""

    open: FloatArray
    high: FloatArray
    low: FloatArray
    close: FloatArray
    volume: FloatArray

    def select(self, sessions: slice = slice(None), companies: slice = slice(None)) -> "Bars":
        return Bars(**{name: values[sessions, companies] for name, values in vars(self).items()})


def compute_features(bars: Bars, session_indices: IndexArray) -> FeatureArray:
    """Return `FEATURE_NAMES` at each of `session_indices`, shaped (session, company, feature).

    All features are NaN for a company without a bar at that session or without a full lookback.
    """
    if len(session_indices) and session_indices.min() < LOOKBACK_SESSIONS - 1:
        raise ValueError(
            f"session_indices must be at least {LOOKBACK_SESSIONS - 1}, got {session_indices.min()}"
        )
    session_count, company_count = bars.close.shape
    features = np.empty((len(session_indices), company_count, len(FEATURE_NAMES)), np.float32)
    block_width = max(1, _BLOCK_CELL_COUNT // max(session_count, 1))
    for block_start in range(0, company_count, block_width):
        companies = slice(block_start, block_start + block_width)
        series = _RollingSeries(bars.select(companies=companies), session_indices)
        block = np.empty((len(FEATURE_NAMES), *series.has_lookback.shape), np.float32)
        for feature_index, values in enumerate(series.compute_all_statistics()):
            block[feature_index] = values
        features[:, companies] = block.transpose(1, 2, 0)
        features[:, companies][~series.has_lookback] = np.nan
    return features


def get_feature(features: FeatureArray, name: str) -> FloatArray:
    return features[..., FEATURE_NAMES.index(name)].astype(np.float64)


def _compute_deviation(mean: FloatArray, mean_square: FloatArray) -> FloatArray:
    return np.sqrt(np.maximum(mean_square - mean * mean, 0) + _VARIANCE_FLOOR)


class _RollingSeries:
    """The daily series of one block of companies, prepared for window lookups."""

    def __init__(self, bars: Bars, end_indices: IndexArray) -> None:
        log_close = fill_forward(np.log(bars.close), MAX_GAP_SESSIONS)
        missing_share = RollingMean(np.isnan(log_close), end_indices).compute_mean(
            LOOKBACK_SESSIONS
        )
        self.has_lookback = (missing_share == 0) & ~np.isnan(bars.close[end_indices])

        # NaN would propagate through the prefix sums. Zeros only reach windows that are masked.
        previous_log_close = shift_forward(log_close, 1)
        returns = np.nan_to_num(log_close - previous_log_close)
        overnight_returns = np.nan_to_num(np.log(bars.open) - previous_log_close)
        price = np.nan_to_num(log_close)
        log_high, log_low = np.log(bars.high), np.log(bars.low)
        intraday_range = np.nan_to_num(log_high - log_low)
        close_location = np.nan_to_num(2 * log_close - log_high - log_low) / (intraday_range + 1e-4)
        traded_volume = np.where(bars.volume > 0, bars.volume, np.nan)
        volume = np.nan_to_num(fill_forward(np.log(traded_volume)))
        time = np.arange(len(price), dtype=np.float64)[:, None]
        squared_returns = returns * returns

        series: dict[str, FloatArray | BoolArray] = {
            "return": returns,
            "return^2": squared_returns,
            "return^3": squared_returns * returns,
            "return^4": squared_returns * squared_returns,
            "absolute_return": np.abs(returns),
            "negative_return^2": np.minimum(returns, 0) ** 2,
            "return*previous_return": returns * shift_forward(returns, 1),
            "return*volume": returns * volume,
            "is_up": returns > _RETURN_TOLERANCE,
            "is_down": returns < -_RETURN_TOLERANCE,
            "overnight_return": overnight_returns,
            "intraday_range": intraday_range,
            "close_location": close_location,
            "price": price,
            "price^2": price * price,
            "price*time": price * time,
            "price*volume": price * volume,
            "volume": volume,
            "volume^2": volume * volume,
            "volume*time": volume * time,
        }
        self._means = {name: RollingMean(values, end_indices) for name, values in series.items()}
        self._extrema = RollingExtrema(price)
        self._end_indices = end_indices
        self._last_price = price[end_indices]
        self._lookback_volatility = np.sqrt(
            self._means["return^2"].compute_mean(WINDOWS[-1]) + _VARIANCE_FLOOR
        )

    def compute_all_statistics(self) -> Iterator[FloatArray]:
        for window in WINDOWS:
            statistics = self._compute_statistics(window)
            yield from (statistics[name] for name in STATISTIC_NAMES)

    def _compute_statistics(self, window: int) -> dict[str, FloatArray]:
        # The window's first return has no predecessor inside the window.
        mean = {
            name: series.compute_mean(window - 1 if name == "return*previous_return" else window)
            for name, series in self._means.items()
        }
        maximum, minimum, max_drawdown = (
            values[self._end_indices] for values in self._extrema.compute_extrema(window)
        )
        # Return moments are taken about zero: a short window's mean is mostly noise.
        variance = mean["return^2"] + _VARIANCE_FLOOR
        volatility = np.sqrt(variance)
        typical_move = self._lookback_volatility * np.sqrt(window)
        mean_time = self._end_indices[:, None] - (window - 1) / 2
        time_deviation = np.sqrt((window**2 - 1) / 12)
        return_deviation = _compute_deviation(mean["return"], mean["return^2"])
        price_deviation = _compute_deviation(mean["price"], mean["price^2"])
        volume_deviation = np.maximum(_compute_deviation(mean["volume"], mean["volume^2"]), 0.01)
        return {
            "return": mean["return"] * window / typical_move,
            "trend_correlation": (mean["price*time"] - mean["price"] * mean_time)
            / (price_deviation * time_deviation),
            "moving_average_distance": (self._last_price - mean["price"]) / typical_move,
            "efficiency_ratio": mean["return"] / (mean["absolute_return"] + 1e-6),
            "overnight_return": mean["overnight_return"] * window / typical_move,
            "log_volatility": np.log(volatility),
            "downside_variance_share": mean["negative_return^2"] / variance,
            "intraday_range_ratio": mean["intraday_range"] / self._lookback_volatility,
            "range_position": (self._last_price - minimum) / (maximum - minimum + 1e-6),
            "close_location": mean["close_location"],
            "drawdown": (maximum - self._last_price) / typical_move,
            "max_drawdown": max_drawdown / typical_move,
            "skewness": mean["return^3"] / (variance * volatility),
            "log_kurtosis": np.log(np.maximum(mean["return^4"] / (variance * variance), 1)),
            "autocorrelation": mean["return*previous_return"] / variance,
            "up_share": mean["is_up"],
            "down_share": mean["is_down"],
            "volume_deviation": volume_deviation,
            "volume_trend_correlation": (mean["volume*time"] - mean["volume"] * mean_time)
            / (volume_deviation * time_deviation),
            "return_volume_correlation": (mean["return*volume"] - mean["return"] * mean["volume"])
            / (return_deviation * volume_deviation),
            "price_volume_correlation": (mean["price*volume"] - mean["price"] * mean["volume"])
            / (price_deviation * volume_deviation),
        }
