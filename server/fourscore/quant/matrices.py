"""Matrices with one row per session and one column per company.

`sessions` and `company_ids` are sorted series that label the rows and the columns.
"""

from datetime import date

import numpy as np
import polars as pl
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]
BoolArray = NDArray[np.bool_]
IndexArray = NDArray[np.intp]


def pivot_rows(
    rows: pl.DataFrame, value: pl.Expr, sessions: pl.Series, company_ids: pl.Series
) -> FloatArray:
    """Spread `value` of the (company_id, date) `rows` over a matrix that is NaN elsewhere."""
    matrix = np.full((len(sessions), len(company_ids)), np.nan)
    matrix[
        np.searchsorted(sessions.to_numpy(), rows["date"].to_numpy()),
        np.searchsorted(company_ids.to_numpy(), rows["company_id"].to_numpy()),
    ] = rows.select(value).to_series().to_numpy()
    return matrix


def build_membership(
    index_members: pl.DataFrame, sessions: pl.Series, company_ids: pl.Series
) -> BoolArray:
    """Mark the cells inside a (company_id, start_date, end_date) period of `index_members`."""
    periods = company_ids.to_frame().with_row_index("column").join(index_members, on="company_id")
    starts = sessions.search_sorted(periods["start_date"], side="left")
    ends = sessions.search_sorted(periods["end_date"].fill_null(date.max), side="left")
    is_member = np.zeros((len(sessions), len(company_ids)), dtype=np.bool_)
    for column, start, end in zip(periods["column"], starts, ends, strict=True):
        is_member[start:end, column] = True
    return is_member


def fill_forward(matrix: FloatArray, max_gap: float = np.inf) -> FloatArray:
    """Replace each NaN with the last value in its column, if at most `max_gap` rows earlier."""
    row_indices = np.arange(len(matrix))[:, None]
    source_indices = np.maximum.accumulate(np.where(np.isnan(matrix), 0, row_indices), axis=0)
    filled = np.take_along_axis(matrix, source_indices, axis=0)
    filled[row_indices - source_indices > max_gap] = np.nan
    return filled
