"""Seeded price histories for the tests of the smart target."""

from datetime import date

import numpy as np
import polars as pl

from fourscore.core.market_calendar import list_sessions

SESSIONS = list_sessions(date(2015, 1, 1), date(2026, 12, 31))
ACTION_SCHEMA = {
    "company_id": pl.Int64,
    "ex_date": pl.Date,
    "type": pl.String,
    "split_ratio": pl.Float64,
    "cash_per_share": pl.Float64,
}
NO_ACTIONS = pl.DataFrame(schema=ACTION_SCHEMA)


def generate_prices(company_count, session_count, *, seed=0, drift_deviation=0.0):
    """Generate driftless random walks, or with a constant daily drift per company."""
    random = np.random.default_rng(seed)
    shape = (company_count, session_count)
    volatility = random.uniform(0.01, 0.025, (company_count, 1))
    drift = random.normal(0, drift_deviation, (company_count, 1)) - volatility**2 / 2
    close = 100 * np.exp(np.cumsum(drift + volatility * random.normal(size=shape), axis=1))
    open_ = close * np.exp(random.normal(0, 0.005, shape))
    return pl.DataFrame(
        {
            "company_id": np.repeat(np.arange(1, company_count + 1), session_count),
            "date": SESSIONS[:session_count] * company_count,
            "open": open_.ravel(),
            "high": (np.maximum(open_, close) * random.uniform(1, 1.01, shape)).ravel(),
            "low": (np.minimum(open_, close) * random.uniform(0.99, 1, shape)).ravel(),
            "close": close.ravel(),
            "volume": random.lognormal(14, 0.4, shape).round().ravel(),
        }
    )


def build_members(prices):
    return prices.select(pl.col("company_id").unique()).with_columns(
        start_date=SESSIONS[0], end_date=pl.lit(None, pl.Date)
    )


def insert_split(prices, company_id, ex_date, ratio):
    """Return the as-traded prices and the actions of the same market with one split."""
    is_affected = (pl.col("company_id") == company_id) & (pl.col("date") >= ex_date)
    factor = pl.when(is_affected).then(ratio).otherwise(1.0)
    actions = pl.DataFrame(
        [(company_id, ex_date, "split", ratio, None)], ACTION_SCHEMA, orient="row"
    )
    return (
        prices.with_columns(
            pl.col("open", "high", "low", "close") / factor, pl.col("volume") * factor
        ),
        actions,
    )
