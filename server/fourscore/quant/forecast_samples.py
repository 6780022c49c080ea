"""From feed tables to the labelled samples that the forecast is trained and tested on."""

from dataclasses import dataclass, fields

import numpy as np
import polars as pl

from fourscore.quant.features import (
    LOOKBACK_SESSIONS,
    Bars,
    FeatureArray,
    compute_features,
)
from fourscore.quant.matrices import (
    FloatArray,
    IndexArray,
    build_membership,
    fill_forward,
    pivot_rows,
)
from fourscore.quant.returns import adjust_prices

HORIZON_SESSIONS = 50
# Labels of neighboring sessions are almost identical, so denser sampling adds no information.
SAMPLE_INTERVAL_SESSIONS = 10
# The range is calibrated on log changes, and a total loss has no logarithm.
MIN_CHANGE = -0.99


@dataclass(frozen=True)
class PricePanel:
    """`bars` with the date of each row and the company_id of each column."""

    sessions: pl.Series
    company_ids: pl.Series
    bars: Bars
    # The cash per share of a delisting, from its ex-date on. NaN elsewhere.
    delisting_value: FloatArray


@dataclass(frozen=True)
class Samples:
    """One row per (session, company), sorted by session. `changes` is the label, as a fraction."""

    session_indices: IndexArray
    features: FeatureArray
    changes: FloatArray

    def select(self, rows: slice | IndexArray) -> "Samples":
        return Samples(self.session_indices[rows], self.features[rows], self.changes[rows])


def build_price_panel(prices: pl.DataFrame, actions: pl.DataFrame) -> PricePanel:
    """Adjust as-traded `prices` (company_id, date, OHLCV) for `actions` and pivot them."""
    adjusted = adjust_prices(prices, actions)
    sessions = adjusted["date"].unique().sort()
    company_ids = adjusted["company_id"].unique().sort()
    matrices = {
        field.name: pivot_rows(adjusted, pl.col(field.name), sessions, company_ids)
        for field in fields(Bars)
    }
    delistings = actions.rename({"ex_date": "date"}).filter(
        pl.col("type") == "delisting",
        pl.col("company_id").is_in(company_ids.to_list()),
        pl.col("date").is_in(sessions.implode()),
    )
    delisting_value = pivot_rows(delistings, pl.col("cash_per_share"), sessions, company_ids)
    return PricePanel(sessions, company_ids, Bars(**matrices), fill_forward(delisting_value))


def build_samples(panel: PricePanel, members: pl.DataFrame) -> Samples:
    """Sample the companies that were index `members` on the sample's date.

    `members` has company_id, start_date and end_date. Sampling every company would leak: the feed
    includes companies because they later grew into the index. A company that stops trading inside
    the horizon is labelled with its delisting value, or else its last close.
    """
    session_indices = np.arange(
        LOOKBACK_SESSIONS - 1, len(panel.sessions) - HORIZON_SESSIONS, SAMPLE_INTERVAL_SESSIONS
    )
    features = compute_features(panel.bars, session_indices)
    close = fill_forward(panel.bars.close)
    end_indices = session_indices + HORIZON_SESSIONS
    delisting_value = panel.delisting_value[end_indices]
    end_value = np.where(np.isnan(delisting_value), close[end_indices], delisting_value)
    changes = np.maximum(end_value / close[session_indices] - 1, MIN_CHANGE)
    is_member = build_membership(members, panel.sessions, panel.company_ids)[session_indices]
    is_sample = is_member & ~np.isnan(features[..., 0])
    return Samples(
        session_indices=session_indices[np.nonzero(is_sample)[0]],
        features=features[is_sample],
        changes=changes[is_sample],
    )


def count_known_rows(session_indices: IndexArray, fold_start: int) -> int:
    """Return how many leading rows have a label that was complete before session `fold_start`."""
    return int(session_indices.searchsorted(fold_start - HORIZON_SESSIONS))


def count_independent_windows(session_indices: IndexArray) -> int:
    """Return how many non-overlapping horizons the sampled sessions cover."""
    return int(session_indices[-1] - session_indices[0]) // HORIZON_SESSIONS + 1


def split_by_session(session_indices: IndexArray, values: FloatArray) -> list[FloatArray]:
    return np.split(values, np.flatnonzero(np.diff(session_indices)) + 1)
