"""The neural network and its two baselines. Each maps features to an uncalibrated signal."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Protocol

import numpy as np
import polars as pl
from sklearn.linear_model import Ridge
from sklearn.neural_network import MLPRegressor

from fourscore.quant.features import FeatureArray, get_feature
from fourscore.quant.forecast_samples import Samples
from fourscore.quant.matrices import FloatArray

SEED = 0
ENSEMBLE_SIZE = 5
HIDDEN_UNIT_COUNT = 16
# Every fit takes the same number of gradient steps, whatever the number of samples.
STEP_COUNT = 200
BATCH_SIZE = 256
LEARNING_RATE = 0.003
L2_PENALTY = 3.0
# Per sample, so that the shrinkage does not depend on the number of samples.
RIDGE_PENALTY = 1.0
MAX_STANDARD_SCORE = 4.0


class SignalModel(Protocol):
    def predict(self, features: FeatureArray) -> FloatArray: ...


SignalFitter = Callable[[Samples], SignalModel]


@dataclass(frozen=True)
class FeatureScaler:
    mean: FeatureArray
    deviation: FeatureArray

    def transform(self, features: FeatureArray) -> FeatureArray:
        scores = (features - self.mean) / self.deviation
        return np.clip(scores, -MAX_STANDARD_SCORE, MAX_STANDARD_SCORE, out=scores)


@dataclass(frozen=True)
class Network:
    """An average of one-hidden-layer ReLU perceptrons, merged into one wider perceptron."""

    scaler: FeatureScaler
    hidden_weights: FeatureArray
    hidden_biases: FeatureArray
    output_weights: FeatureArray
    output_bias: float

    def predict(self, features: FeatureArray) -> FloatArray:
        hidden = self.scaler.transform(features) @ self.hidden_weights + self.hidden_biases
        return (np.maximum(hidden, 0) @ self.output_weights).astype(np.float64) + self.output_bias


@dataclass(frozen=True)
class LinearModel:
    scaler: FeatureScaler
    weights: FeatureArray

    def predict(self, features: FeatureArray) -> FloatArray:
        return (self.scaler.transform(features) @ self.weights).astype(np.float64)


class Momentum:
    """The log return over the lookback, without its last 20 sessions."""

    def predict(self, features: FeatureArray) -> FloatArray:
        # The return features are in units of the lookback's volatility over their window.
        return np.asarray(
            np.exp(get_feature(features, "log_volatility_199"))
            * (
                get_feature(features, "return_199") * np.sqrt(199)
                - get_feature(features, "return_20") * np.sqrt(20)
            )
        )


def fit_network(samples: Samples) -> Network:
    scaler, inputs, targets = _prepare_training_data(samples)
    members = [_fit_perceptron(inputs, targets, SEED + index) for index in range(ENSEMBLE_SIZE)]
    return Network(
        scaler=scaler,
        hidden_weights=np.hstack([member.coefs_[0] for member in members]),
        hidden_biases=np.hstack([member.intercepts_[0] for member in members]),
        output_weights=np.hstack([member.coefs_[1][:, 0] for member in members]) / ENSEMBLE_SIZE,
        output_bias=float(np.mean([member.intercepts_[1] for member in members])),
    )


def fit_ridge(samples: Samples) -> LinearModel:
    scaler, inputs, targets = _prepare_training_data(samples)
    regression = Ridge(alpha=RIDGE_PENALTY * len(targets)).fit(inputs, targets)
    return LinearModel(scaler, regression.coef_)


def fit_momentum(_samples: Samples) -> Momentum:
    return Momentum()


def _fit_perceptron(inputs: FeatureArray, targets: FeatureArray, seed: int) -> MLPRegressor:
    """Run one epoch over a bootstrap sample of `STEP_COUNT` batches."""
    rows = np.random.default_rng(seed).integers(len(targets), size=STEP_COUNT * BATCH_SIZE)
    perceptron = MLPRegressor(
        hidden_layer_sizes=(HIDDEN_UNIT_COUNT,),
        alpha=L2_PENALTY,
        batch_size=BATCH_SIZE,
        learning_rate_init=LEARNING_RATE,
        shuffle=False,
        random_state=seed,
    )
    return perceptron.partial_fit(inputs[rows], targets[rows])


def _prepare_training_data(samples: Samples) -> tuple[FeatureScaler, FeatureArray, FeatureArray]:
    """Return the scaler, the scaled features and the labels as standardized ranks per session.

    Ranks remove the market's move, which is common to a session's samples, and bound outliers.
    """
    scaler = FeatureScaler(
        mean=samples.features.mean(axis=0, dtype=np.float64).astype(np.float32),
        deviation=np.maximum(samples.features.std(axis=0), 1e-6),
    )
    uniform_rank = (pl.col("change").rank() - 0.5) / pl.len()
    targets = (
        pl.DataFrame({"session": samples.session_indices, "change": samples.changes})
        .select((uniform_rank.over("session") - 0.5) * np.sqrt(12))
        .to_series()
        .to_numpy()
    )
    return scaler, scaler.transform(samples.features), targets.astype(np.float32)
