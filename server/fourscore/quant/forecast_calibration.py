"""Turns a signal into an expected change and an 80% range, using held-out outcomes only."""

from dataclasses import dataclass, replace
from typing import NamedTuple

import numpy as np

from fourscore.quant.features import FeatureArray, get_feature
from fourscore.quant.forecast_samples import (
    HORIZON_SESSIONS,
    count_independent_windows,
    split_by_session,
)
from fourscore.quant.matrices import FloatArray, IndexArray

RANGE_COVERAGE = 0.8
# The prior on the change per standard deviation of signal is uniform from 0 to this value.
MAX_SLOPE = 0.05
MAX_SIGNAL_SCORE = 4.0
MIN_DAILY_VOLATILITY = 0.002


class Forecast(NamedTuple):
    """Price changes over the horizon, as fractions."""

    expected: FloatArray
    low: FloatArray
    high: FloatArray


@dataclass(frozen=True)
class HeldOutSignals:
    """Signals from models that never saw these rows' labels, sorted by session."""

    session_indices: IndexArray
    signals: FloatArray
    volatilities: FloatArray
    changes: FloatArray

    def select(self, rows: slice) -> "HeldOutSignals":
        return HeldOutSignals(**{name: values[rows] for name, values in vars(self).items()})


@dataclass(frozen=True)
class Calibration:
    average_change: float
    signal_mean: float
    signal_deviation: float
    slope: float
    low_quantile: float = 0.0
    high_quantile: float = 0.0

    def compute_forecast(self, signals: FloatArray, volatilities: FloatArray) -> Forecast:
        scores = (signals - self.signal_mean) / self.signal_deviation
        expected = self.average_change + self.slope * scores.clip(
            -MAX_SIGNAL_SCORE, MAX_SIGNAL_SCORE
        )
        return Forecast(
            expected=expected,
            low=(1 + expected) * np.exp(self.low_quantile * volatilities) - 1,
            high=(1 + expected) * np.exp(self.high_quantile * volatilities) - 1,
        )


def estimate_volatility(features: FeatureArray) -> FloatArray:
    """Return the volatility of the log price over the horizon, from a short and a long window."""
    log_volatility = (
        get_feature(features, "log_volatility_50") + get_feature(features, "log_volatility_199")
    ) / 2
    return np.asarray(
        np.maximum(np.exp(log_volatility), MIN_DAILY_VOLATILITY) * np.sqrt(HORIZON_SESSIONS)
    )


def fit_calibration(held_out: HeldOutSignals, average_change: float) -> Calibration:
    """Fit the slope around `average_change`, then the split-conformal residual quantiles."""
    signal_deviation = max(float(held_out.signals.std()), 1e-9)
    calibration = Calibration(
        average_change=average_change,
        signal_mean=float(held_out.signals.mean()),
        signal_deviation=signal_deviation,
        slope=_estimate_slope(replace(held_out, signals=held_out.signals / signal_deviation)),
    )
    expected = calibration.compute_forecast(held_out.signals, held_out.volatilities).expected
    residuals = (np.log1p(held_out.changes) - np.log1p(expected)) / held_out.volatilities
    tail = (1 - RANGE_COVERAGE) / 2
    return replace(
        calibration,
        low_quantile=float(np.quantile(residuals, tail, method="lower")),
        high_quantile=float(np.quantile(residuals, 1 - tail, method="higher")),
    )


def _estimate_slope(held_out: HeldOutSignals) -> float:
    """Return the posterior mean of the within-session regression slope of change on signal.

    The standard error counts non-overlapping windows. Without skill, the result is of the order
    of that error, so the forecast stays near the average change.
    """
    sessions = zip(
        split_by_session(held_out.session_indices, held_out.signals),
        split_by_session(held_out.session_indices, held_out.changes),
        strict=True,
    )
    covariances, variances = np.array(
        [
            (np.mean((signals - signals.mean()) * changes), signals.var())
            for signals, changes in sessions
        ]
    ).T
    slopes = covariances / max(variances.mean(), 1e-12)
    window_count = count_independent_windows(held_out.session_indices)
    standard_error = max(slopes.std() / np.sqrt(window_count), 1e-9)
    candidates = np.linspace(0, MAX_SLOPE, 2001)
    log_likelihoods = -0.5 * ((candidates - slopes.mean()) / standard_error) ** 2
    return float(np.average(candidates, weights=np.exp(log_likelihoods - log_likelihoods.max())))
