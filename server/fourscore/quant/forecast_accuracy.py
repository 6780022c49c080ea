"""Accuracy of out-of-sample forecasts."""

from dataclasses import dataclass

import numpy as np
import polars as pl

from fourscore.quant.forecast import OutOfSampleForecasts, run_walk_forward
from fourscore.quant.forecast_samples import Samples, count_independent_windows
from fourscore.quant.forecast_signals import fit_momentum, fit_ridge
from fourscore.quant.matrices import FloatArray


@dataclass(frozen=True)
class Accuracy:
    """Errors and coverage are fractions. `average_` errors are the historical average's."""

    forecast_count: int
    independent_window_count: int
    rank_correlation: float
    rank_correlation_standard_error: float
    mean_absolute_error: float
    average_mean_absolute_error: float
    root_mean_square_error: float
    average_root_mean_square_error: float
    range_coverage: float


def run_baselines(samples: Samples) -> dict[str, OutOfSampleForecasts]:
    """Run ridge regression and plain momentum through the network's folds and calibration."""
    return {
        "ridge": run_walk_forward(samples, fit_ridge).forecasts,
        "momentum": run_walk_forward(samples, fit_momentum).forecasts,
    }


def measure_accuracy(forecasts: OutOfSampleForecasts) -> Accuracy:
    correlations = _compute_rank_correlations(forecasts)
    window_count = count_independent_windows(forecasts.session_indices)
    errors = forecasts.expected - forecasts.changes
    average_errors = forecasts.average_changes - forecasts.changes
    is_covered = (forecasts.low <= forecasts.changes) & (forecasts.changes <= forecasts.high)
    return Accuracy(
        forecast_count=len(errors),
        independent_window_count=window_count,
        rank_correlation=float(correlations.mean()),
        rank_correlation_standard_error=float(correlations.std() / np.sqrt(window_count)),
        mean_absolute_error=float(np.abs(errors).mean()),
        average_mean_absolute_error=float(np.abs(average_errors).mean()),
        root_mean_square_error=float(np.sqrt(np.mean(errors**2))),
        average_root_mean_square_error=float(np.sqrt(np.mean(average_errors**2))),
        range_coverage=float(is_covered.mean()),
    )


def _compute_rank_correlations(forecasts: OutOfSampleForecasts) -> FloatArray:
    """Return Spearman's correlation per session; 0 where the forecasts rank nothing."""
    return (
        pl.DataFrame(
            {
                "session": forecasts.session_indices,
                "expected": forecasts.expected,
                "change": forecasts.changes,
            }
        )
        .group_by("session", maintain_order=True)
        .agg(correlation=pl.corr("expected", "change", method="spearman"))["correlation"]
        .fill_nan(0)
        .fill_null(0)
        .to_numpy()
    )
