"""Whether the price reached an analyst's target within 12 months."""

import numpy as np
import polars as pl

MAX_BASE_PRICE_AGE_DAYS = 7

# Packs (company_id, date) into one sortable integer. The multiplier exceeds any day number.
_COMPANY_KEY = pl.col("company_id").cast(pl.Int64) * 10_000_000


def add_target_outcomes(targets: pl.DataFrame, prices: pl.DataFrame) -> pl.DataFrame:
    """Add `is_reached` to `targets` (company_id, date, target_price).

    `prices` has company_id, date and close, on the same share basis as the targets. A target at
    or above the close of its date is reached by a later close at or above it, and a lower target
    by a close at or below it. A target without a recent close, or without a later one, is dropped.
    """
    if prices.is_empty():
        return targets.clear().with_columns(is_reached=False)
    prices = prices.sort("company_id", "date")
    targets = targets.sort("company_id", "date")
    price_keys = _build_keys(prices, pl.col("date"))
    target_keys = _build_keys(targets, pl.col("date"))
    end_keys = _build_keys(targets, pl.col("date").dt.offset_by("12mo"))
    starts = np.searchsorted(price_keys, target_keys, side="right")
    ends = np.searchsorted(price_keys, end_keys, side="right")
    has_base_price = (starts > 0) & (
        target_keys - price_keys[starts - 1] <= MAX_BASE_PRICE_AGE_DAYS
    )

    # reduceat needs every bound to be a valid index, and an end may equal the row count.
    closes = np.append(prices["close"].to_numpy(), np.nan)
    bounds = np.column_stack([starts, ends]).ravel()
    highest_closes = np.maximum.reduceat(closes, bounds)[::2]
    lowest_closes = np.minimum.reduceat(closes, bounds)[::2]
    target_prices = targets["target_price"].to_numpy()
    is_reached = np.where(
        target_prices >= closes[starts - 1],
        highest_closes >= target_prices,
        lowest_closes <= target_prices,
    )
    return targets.with_columns(is_reached=is_reached).filter(has_base_price & (ends > starts))


def _build_keys(rows: pl.DataFrame, day: pl.Expr) -> np.typing.NDArray[np.int64]:
    return rows.select(_COMPANY_KEY + day.cast(pl.Int64)).to_series().to_numpy()
