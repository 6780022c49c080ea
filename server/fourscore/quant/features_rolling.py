"""Trailing-window aggregates over (session, company) arrays, at O(1) cost per window."""

from typing import NamedTuple

import numpy as np

from fourscore.quant.matrices import BoolArray, FloatArray, IndexArray


def shift_forward(values: FloatArray, session_count: int) -> FloatArray:
    """Return the value `session_count` rows earlier, repeating row 0 before the start."""
    return values[np.maximum(np.arange(len(values)) - session_count, 0)]


class RollingMean:
    """Means of one series over windows that end at `end_indices`, from a prefix sum."""

    def __init__(self, values: FloatArray | BoolArray, end_indices: IndexArray) -> None:
        self._prefix_sums = np.zeros((len(values) + 1, values.shape[1]))
        np.cumsum(values, axis=0, out=self._prefix_sums[1:])
        self._stop_indices = end_indices + 1
        self._stop_sums = self._prefix_sums[self._stop_indices]

    def compute_mean(self, window: int) -> FloatArray:
        start_sums = self._prefix_sums[self._stop_indices - window]
        return (self._stop_sums - start_sums) / window


class Extrema(NamedTuple):
    maximum: FloatArray
    minimum: FloatArray
    max_drawdown: FloatArray


class RollingExtrema:
    """Maximum, minimum and largest peak-to-trough difference of every trailing window.

    A window is merged from its two halves, which are memoized, so all windows together take
    O(log window) passes over `values`.
    """

    def __init__(self, values: FloatArray) -> None:
        self._extrema_by_window = {1: Extrema(values, values, np.zeros_like(values))}

    def compute_extrema(self, window: int) -> Extrema:
        if window not in self._extrema_by_window:
            later_length = window // 2
            later = self.compute_extrema(later_length)
            earlier_maximum, earlier_minimum, earlier_drawdown = (
                shift_forward(values, later_length)
                for values in self.compute_extrema(window - later_length)
            )
            self._extrema_by_window[window] = Extrema(
                maximum=np.maximum(earlier_maximum, later.maximum),
                minimum=np.minimum(earlier_minimum, later.minimum),
                max_drawdown=np.maximum(
                    np.maximum(earlier_drawdown, later.max_drawdown),
                    earlier_maximum - later.minimum,
                ),
            )
        return self._extrema_by_window[window]
