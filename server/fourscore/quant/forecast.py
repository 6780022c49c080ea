"""Walk-forward training of the smart target, and prediction with the trained model."""

from dataclasses import dataclass

import numpy as np

from fourscore.quant.features import LOOKBACK_SESSIONS, Bars, FeatureArray, compute_features
from fourscore.quant.forecast_calibration import (
    Calibration,
    Forecast,
    HeldOutSignals,
    estimate_volatility,
    fit_calibration,
)
from fourscore.quant.forecast_samples import HORIZON_SESSIONS, Samples, count_known_rows
from fourscore.quant.forecast_signals import Network, SignalFitter, fit_network
from fourscore.quant.matrices import FloatArray, IndexArray

FOLD_SESSIONS = 250
# Up to the first label of the second test fold: the first one only calibrates.
MIN_TRAINING_SESSIONS = LOOKBACK_SESSIONS + 2 * FOLD_SESSIONS + 2 * HORIZON_SESSIONS


class InsufficientHistoryError(ValueError):
    """The samples do not span enough sessions to train, calibrate and test a model."""


@dataclass(frozen=True)
class ForecastModel:
    network: Network
    calibration: Calibration

    def predict(self, features: FeatureArray) -> Forecast:
        return self.calibration.compute_forecast(
            self.network.predict(features), estimate_volatility(features)
        )


@dataclass(frozen=True)
class OutOfSampleForecasts:
    """Forecasts whose model and calibration used only outcomes known before their fold."""

    session_indices: IndexArray
    expected: FloatArray
    low: FloatArray
    high: FloatArray
    average_changes: FloatArray
    changes: FloatArray

    def select_sessions(self, start: int, stop: int) -> "OutOfSampleForecasts":
        rows = slice(*self.session_indices.searchsorted([start, stop]))
        return OutOfSampleForecasts(**{name: values[rows] for name, values in vars(self).items()})


@dataclass(frozen=True)
class WalkForwardResult:
    forecasts: OutOfSampleForecasts
    # Fitted on every held-out fold, for a model that is trained on all samples.
    calibration: Calibration


def run_walk_forward(samples: Samples, fit_signal: SignalFitter) -> WalkForwardResult:
    """Refit before each fold on the purged samples before it, and forecast the fold.

    The first fold only supplies held-out signals for the calibration of the second.
    """
    folds = _split_folds(samples.session_indices)
    if len(folds) < 2:
        raise InsufficientHistoryError(
            f"training needs {MIN_TRAINING_SESSIONS} sessions of prices of index members, "
            f"got {len(samples.changes)} samples in {len(folds)} test folds"
        )
    signals = []
    for fold in folds:
        known_row_count = count_known_rows(samples.session_indices, fold.session_start)
        model = fit_signal(samples.select(slice(known_row_count)))
        signals.append(model.predict(samples.features[fold.rows]))
    tested = samples.select(slice(folds[0].rows.start, None))
    held_out = HeldOutSignals(
        session_indices=tested.session_indices,
        signals=np.concatenate(signals),
        volatilities=estimate_volatility(tested.features),
        changes=tested.changes,
    )

    forecasts, average_changes = [], []
    for fold, fold_signals in zip(folds[1:], signals[1:], strict=True):
        calibration = _fit_known_calibration(samples, held_out, fold.session_start)
        volatilities = estimate_volatility(samples.features[fold.rows])
        forecasts.append(calibration.compute_forecast(fold_signals, volatilities))
        average_changes.append(np.full(len(fold_signals), calibration.average_change))
    expected, low, high = np.concatenate(forecasts, axis=1)
    evaluated = samples.select(slice(folds[1].rows.start, None))
    return WalkForwardResult(
        forecasts=OutOfSampleForecasts(
            session_indices=evaluated.session_indices,
            expected=expected,
            low=low,
            high=high,
            average_changes=np.concatenate(average_changes),
            changes=evaluated.changes,
        ),
        calibration=fit_calibration(held_out, float(samples.changes.mean())),
    )


def train_forecast_model(samples: Samples) -> tuple[ForecastModel, OutOfSampleForecasts]:
    """Return the model trained on all `samples`, and the walk-forward forecasts of its method."""
    result = run_walk_forward(samples, fit_network)
    return ForecastModel(fit_network(samples), result.calibration), result.forecasts


def predict_last_session(model: ForecastModel, bars: Bars) -> Forecast:
    """Forecast every company of `bars` from its last row; NaN without a full lookback."""
    session_count, company_count = bars.close.shape
    if session_count < LOOKBACK_SESSIONS:
        return Forecast(*np.full((3, company_count), np.nan))
    return model.predict(compute_features(bars, np.array([session_count - 1]))[0])


@dataclass(frozen=True)
class _Fold:
    session_start: int
    rows: slice


def _split_folds(session_indices: IndexArray) -> list[_Fold]:
    """Anchor the folds at the first sample, so that no boundary depends on later samples."""
    if len(session_indices) == 0:
        return []
    first_start = int(session_indices[0]) + FOLD_SESSIONS + HORIZON_SESSIONS
    folds = [
        _Fold(start, slice(*session_indices.searchsorted([start, start + FOLD_SESSIONS])))
        for start in range(first_start, int(session_indices[-1]) + 1, FOLD_SESSIONS)
    ]
    return [fold for fold in folds if fold.rows.stop > fold.rows.start]


def _fit_known_calibration(
    samples: Samples, held_out: HeldOutSignals, fold_start: int
) -> Calibration:
    known_changes = samples.changes[: count_known_rows(samples.session_indices, fold_start)]
    known_held_out = held_out.select(slice(count_known_rows(held_out.session_indices, fold_start)))
    return fit_calibration(known_held_out, float(known_changes.mean()))
