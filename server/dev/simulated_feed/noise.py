"""Random numbers that depend on a name and a row index only.

A value is the same whatever the row count and the other columns are, so the simulated history
does not change when `as_of` advances or `company_count` grows.
"""

import zlib
from collections.abc import Iterable

import numpy as np
from numpy.typing import NDArray

SEED = 4

Matrix = NDArray[np.float64]


def create_generator(*names: str) -> np.random.Generator:
    return np.random.default_rng([SEED, *(zlib.crc32(name.encode()) for name in names)])


def draw_normals(stream: str, columns: Iterable[str], row_count: int) -> Matrix:
    """Return standard normal values with one column per name in `columns`."""
    return np.array(
        [create_generator(stream, column).standard_normal(row_count) for column in columns]
    ).T


def draw_uniforms(stream: str, columns: Iterable[str]) -> Matrix:
    """Return one value in [0, 1) per name in `columns`."""
    return np.array([create_generator(stream, column).random() for column in columns])


def draw_mean_reverting(
    stream: str, columns: Iterable[str], row_count: int, persistence: float
) -> Matrix:
    """Return AR(1) series with unit variance and the autocorrelation `persistence`."""
    values = draw_normals(stream, columns, row_count)
    innovation_scale = np.sqrt(1 - persistence**2)
    for index in range(1, row_count):
        values[index] = persistence * values[index - 1] + innovation_scale * values[index]
    return values
