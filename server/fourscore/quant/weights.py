"""Factor weights, learned walk-forward from market conditions.

On each month's first session, one ridge regression per factor predicts the factor's return
over the coming month. It is fitted on the months that have ended by that session's close.
"""

from dataclasses import dataclass
from enum import StrEnum
from itertools import pairwise

import numpy as np
import polars as pl
from scipy.optimize import brentq

from fourscore.quant.factors import compute_member_sub_scores
from fourscore.quant.matrices import FloatArray
from fourscore.quant.metrics import SESSIONS_PER_YEAR, Factor
from fourscore.quant.panel import Panel, find_month_starts

MIN_WEIGHT = 0.10
MAX_WEIGHT = 0.40
EQUAL_WEIGHT = 1 / len(Factor)
WEIGHT_COLUMNS = [f"{factor}_weight" for factor in Factor]

_MIN_TRAINING_MONTHS = 24
_MIN_MEMBER_COUNT = 10
_RECENT_RETURN_MONTHS = 12
_TREND_SESSIONS = 200
_VOLATILITY_SESSIONS = 63
_MAX_STANDARD_SCORE = 3.0


class WeightDriver(StrEnum):
    """The inputs of the model, in the column order of its design matrix."""

    LONG_RUN_RETURN = "long_run_return"
    MARKET_TREND = "market_trend"
    MARKET_VOLATILITY = "market_volatility"
    MARKET_BREADTH = "market_breadth"
    RECENT_RETURN = "recent_return"


@dataclass(frozen=True)
class WeightModel:
    # In months: the penalty counts as this many observations of a zero effect.
    ridge_penalty: float = 120.0
    # Weight added per unit of predicted monthly factor return above the factors' mean.
    sensitivity: float = 20.0
    half_life_sessions: float = 21.0


DEFAULT_MODEL = WeightModel()


def build_equal_weights(sessions: pl.Series) -> pl.DataFrame:
    return sessions.to_frame("date").with_columns(
        pl.lit(EQUAL_WEIGHT).alias(column) for column in WEIGHT_COLUMNS
    )


def learn_weights(panel: Panel, model: WeightModel = DEFAULT_MODEL) -> pl.DataFrame:
    """Return date, WEIGHT_COLUMNS, driver and is_driver_high for every session.

    `driver` is the input that adds most to the session's largest weight, and `is_driver_high`
    tells whether it is above its average. Both are null while the weights are equal for lack
    of training months.
    """
    month_starts, factor_returns = _compute_factor_returns(panel)
    conditions = np.array([_measure_conditions(panel, index) for index in month_starts])
    shape = (len(panel.sessions), len(Factor))
    targets = np.full(shape, EQUAL_WEIGHT)
    inputs = np.zeros((*shape, len(WeightDriver)))
    contributions = np.zeros_like(inputs)
    for month in range(_MIN_TRAINING_MONTHS, len(month_starts)):
        design = _build_design(conditions[: month + 1], factor_returns[:month])
        coefficients = _fit_ridge(design[:, :-1], factor_returns[:month], model.ridge_penalty)
        terms = coefficients * design[:, -1]
        start = month_starts[month]
        inputs[start:] = design[:, -1]
        contributions[start:] = terms - terms.mean(axis=0)
        targets[start:] = bound_weights(model.sensitivity * terms.sum(axis=1))

    # An average of valid weights is valid, so smoothing keeps the bounds and the sum.
    weights = pl.DataFrame(targets, schema=WEIGHT_COLUMNS, orient="row").select(
        pl.all().ewm_mean(half_life=model.half_life_sessions, adjust=False)
    )
    drivers = _find_drivers(weights.to_numpy(), inputs, contributions)
    return weights.with_columns(*drivers, date=pl.Series(panel.sessions, dtype=pl.Date))


def bound_weights(tilts: FloatArray) -> FloatArray:
    """Return the weights nearest to `tilts` that sum to 1 and lie within the bounds."""

    def shift_and_clip(offset: float) -> FloatArray:
        return np.clip(tilts + offset, MIN_WEIGHT, MAX_WEIGHT)

    offset = brentq(lambda offset: shift_and_clip(offset).sum() - 1, -tilts.max(), 1 - tilts.min())
    return shift_and_clip(offset)


def _compute_factor_returns(panel: Panel) -> tuple[list[int], FloatArray]:
    """Return the usable month starts and each factor's return from one to the next.

    A factor's return is the members' return regressed on the sub-score, per 100 points.
    There is one row fewer than month starts, because the last month has not ended.
    """
    candidates = [
        index
        for index in find_month_starts(panel.sessions)
        if index >= SESSIONS_PER_YEAR
        and not np.isnan(panel.benchmark_level[index - _TREND_SESSIONS])
    ]
    if not candidates:
        return [], np.empty((0, len(Factor)))
    by_date = compute_member_sub_scores(panel, candidates).partition_by("date", as_dict=True)
    months = [
        (index, members)
        for index in candidates
        if len(members := by_date.get((panel.sessions[index],), pl.DataFrame()))
        >= _MIN_MEMBER_COUNT
    ]
    factor_returns = np.empty((max(len(months) - 1, 0), len(Factor)))
    for month, ((start, members), (end, _)) in enumerate(pairwise(months)):
        columns = panel.find_columns(members["company_id"])
        growth = panel.total_return_level[end, columns] / panel.total_return_level[start, columns]
        exposures = members.select(factor.value for factor in Factor).to_numpy() / 100
        exposures = exposures - exposures.mean(axis=0)
        variance = np.square(exposures).sum(axis=0)
        factor_returns[month] = growth @ exposures / np.where(variance > 0, variance, np.inf)
    return [index for index, _ in months], factor_returns


def _measure_conditions(panel: Panel, index: int) -> tuple[float, float, float]:
    """Return the market's trend, volatility and breadth at session `index`."""
    window = slice(index + 1 - _TREND_SESSIONS, index + 1)
    benchmark = panel.benchmark_level[window]
    members = panel.total_return_level[window, panel.is_member[index] & panel.has_price[index]]
    return (
        benchmark[-1] / benchmark.mean() - 1,
        np.diff(np.log(benchmark))[-_VOLATILITY_SESSIONS:].std(),
        (members[-1] > members.mean(axis=0)).sum() / max(members.shape[1], 1),
    )


def _build_design(conditions: FloatArray, factor_returns: FloatArray) -> FloatArray:
    """Return the standardized inputs, indexed by factor, month and WeightDriver."""
    recent_returns = np.zeros((len(conditions), len(Factor)))
    for month in range(1, len(conditions)):
        window = factor_returns[max(month - _RECENT_RETURN_MONTHS, 0) : month]
        recent_returns[month] = window.sum(axis=0)
    inputs = np.stack([np.column_stack([conditions, recent]) for recent in recent_returns.T])
    deviation = inputs.std(axis=1, keepdims=True)
    standardized = (inputs - inputs.mean(axis=1, keepdims=True)) / np.maximum(deviation, 1e-9)
    clipped = np.clip(standardized, -_MAX_STANDARD_SCORE, _MAX_STANDARD_SCORE)
    return np.concatenate([np.ones((*inputs.shape[:2], 1)), clipped], axis=2)


def _fit_ridge(design: FloatArray, factor_returns: FloatArray, penalty: float) -> FloatArray:
    """Fit all factors at once. The intercept is penalized too, toward equal weights."""
    transposed = design.transpose(0, 2, 1)
    gram = transposed @ design + penalty * np.eye(len(WeightDriver))
    coefficients = np.linalg.solve(gram, transposed @ factor_returns.T[:, :, np.newaxis])
    return np.asarray(coefficients[:, :, 0], dtype=np.float64)


def _find_drivers(
    weights: FloatArray, inputs: FloatArray, contributions: FloatArray
) -> tuple[pl.Expr, pl.Expr]:
    sessions = np.arange(len(weights))
    leading_factors = weights.argmax(axis=1)
    leading_contributions = contributions[sessions, leading_factors]
    driver_indexes = leading_contributions.argmax(axis=1)
    has_driver = pl.when(pl.Series(leading_contributions.max(axis=1) > 0))
    names = pl.Series([driver.value for driver in WeightDriver]).gather(driver_indexes)
    is_high = pl.Series(inputs[sessions, leading_factors, driver_indexes] > 0)
    return has_driver.then(names).alias("driver"), has_driver.then(is_high).alias("is_driver_high")
