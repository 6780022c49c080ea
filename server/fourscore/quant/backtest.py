"""The track record: monthly rebalanced, equal-weight portfolios of each score band."""

from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from itertools import pairwise

import numpy as np
import polars as pl

from fourscore.quant.factors import add_total, compute_member_sub_scores
from fourscore.quant.matrices import BoolArray, FloatArray, IndexArray
from fourscore.quant.panel import Panel, find_month_starts

TRACK_RECORD_YEARS = 5
# Lowest and highest total of each band, top band first.
BANDS = ((80, 100), (61, 79), (41, 60), (21, 40), (0, 20))
_DAYS_PER_YEAR = 365.25


@dataclass(frozen=True)
class Performance:
    """Returns, drawdown and turnover are fractions. `growth` starts at 1, one per session."""

    growth: FloatArray
    annualized_return: float
    return_by_year: dict[int, float]
    max_drawdown: float
    annual_turnover: float | None


@dataclass(frozen=True)
class Backtest:
    sessions: list[date]
    is_full_period: bool
    bands: dict[tuple[int, int], Performance]
    universe: Performance
    benchmark: Performance


def run_backtest(panel: Panel, weights: pl.DataFrame) -> Backtest | None:
    """Test the five years to the panel's last session, or as much of them as can be scored.

    Each trade is made at a session's close on the scores of the session before. Returns None
    when no month has both scored index members and a benchmark level.
    """
    last_index = len(panel.sessions) - 1
    period_start = pl.Series([panel.sessions[-1]]).dt.offset_by(f"-{TRACK_RECORD_YEARS}y").item()
    first_index = bisect_right(panel.sessions, period_start) - 1
    month_starts = [index for index in find_month_starts(panel.sessions) if index > first_index]
    trade_indexes = np.array(
        [index for index in (first_index, *month_starts) if 0 < index < last_index], dtype=np.intp
    )
    if not trade_indexes.size:
        return None
    totals = _compute_totals(panel, weights, trade_indexes - 1)
    is_usable = ~np.isnan(totals).all(axis=1) & ~np.isnan(panel.benchmark_level[trade_indexes])
    if not is_usable.any():
        return None
    trade_indexes, totals = trade_indexes[is_usable.argmax() :], totals[is_usable.argmax() :]
    sessions = panel.sessions[trade_indexes[0] :]

    def measure_selection(is_selected: BoolArray) -> Performance:
        holdings = is_selected & panel.has_price[trade_indexes]
        growth, turnover = simulate_portfolio(panel.total_return_level, trade_indexes, holdings)
        return measure_performance(sessions, growth, turnover)

    benchmark_level = panel.benchmark_level[trade_indexes[0] :]
    return Backtest(
        sessions=sessions,
        is_full_period=bool(trade_indexes[0] == first_index),
        bands={
            (low, high): measure_selection((totals >= low) & (totals <= high))
            for low, high in BANDS
        },
        universe=measure_selection(panel.is_member[trade_indexes - 1]),
        benchmark=measure_performance(sessions, benchmark_level / benchmark_level[0], None),
    )


def simulate_portfolio(
    levels: FloatArray, trade_indexes: IndexArray, holdings: BoolArray
) -> tuple[FloatArray, float]:
    """Return the growth of 1 from the first trade, and the summed one-way turnover after it.

    Row n of `holdings` selects the columns of `levels` bought at trade_indexes[n]. A month
    without holdings is held in cash, and so are a delisted holding's proceeds.
    """
    growth = [np.ones(1)]
    turnover = 0.0
    drifted_weights = None
    periods = pairwise([*trade_indexes, len(levels) - 1])
    for (start, end), is_held in zip(periods, holdings, strict=True):
        target_weights = is_held / max(is_held.sum(), 1)
        if drifted_weights is not None:
            turnover += np.maximum(target_weights - drifted_weights, 0).sum()
        position_values = levels[start + 1 : end + 1, is_held] / levels[start, is_held]
        period_growth = position_values.mean(axis=1) if is_held.any() else np.ones(end - start)
        growth.append(growth[-1][-1] * period_growth)
        drifted_weights = np.zeros(len(is_held))
        if period_growth[-1] > 0:
            drifted_weights[is_held] = position_values[-1] / position_values[-1].sum()
    return np.concatenate(growth), float(turnover)


def measure_performance(
    sessions: Sequence[date], growth: FloatArray, turnover: float | None
) -> Performance:
    year_count = (sessions[-1] - sessions[0]).days / _DAYS_PER_YEAR
    year_end_values = {
        session.year: float(value) for session, value in zip(sessions[1:], growth[1:], strict=True)
    }
    year_bounds = pairwise([1.0, *year_end_values.values()])
    return Performance(
        growth=growth,
        annualized_return=float(growth[-1] ** (1 / year_count) - 1),
        return_by_year={
            year: end / start - 1 if start > 0 else 0.0
            for year, (start, end) in zip(year_end_values, year_bounds, strict=True)
        },
        max_drawdown=float((growth / np.maximum.accumulate(growth)).min() - 1),
        annual_turnover=None if turnover is None else turnover / year_count,
    )


def _compute_totals(panel: Panel, weights: pl.DataFrame, indexes: IndexArray) -> FloatArray:
    """Return the members' totals, one row per session index, with NaN for no score."""
    scores = add_total(compute_member_sub_scores(panel, indexes.tolist()), weights)
    score_dates = pl.Series([panel.sessions[index] for index in indexes])
    totals = np.full((len(indexes), len(panel.companies)), np.nan)
    rows = score_dates.search_sorted(scores["date"], side="left").to_numpy()
    totals[rows, panel.find_columns(scores["company_id"])] = scores["total"].to_numpy()
    return totals
