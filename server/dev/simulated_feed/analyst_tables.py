"""The feed tables of analyst opinion, from fictional firms."""

import numpy as np
import polars as pl
from numpy.typing import NDArray

from dev.simulated_feed.catalog import TICKERS_WITHOUT_ANALYSTS
from dev.simulated_feed.market import SimulatedMarket
from dev.simulated_feed.noise import Matrix, draw_mean_reverting, draw_normals, draw_uniforms

SESSIONS_PER_REVISION = 10
SESSIONS_PER_ACTION = 84
# Each firm's words for sell, hold and buy.
FIRM_RATINGS = {
    "Aldergate Research": ("Sell", "Hold", "Buy"),
    "Brightwater": ("Underweight", "Equal Weight", "Overweight"),
    "Calloway & Finch": ("Underperform", "Market Perform", "Outperform"),
    "Dunmore Securities": ("Sell", "Neutral", "Buy"),
    "Eastlake Partners": ("Underweight", "Neutral", "Overweight"),
    "Foxhollow Capital": ("Sell", "Hold", "Buy"),
}


def build_analyst_consensus(market: SimulatedMarket, year: int) -> pl.DataFrame:
    """Return a daily snapshot whose values change every SESSIONS_PER_REVISION sessions."""
    tickers = market.tickers
    rows = market.find_year_rows(year)
    columns = np.arange(len(tickers))
    offsets = (draw_uniforms("revision", tickers) * SESSIONS_PER_REVISION).astype(np.intp)
    revisions = (np.arange(rows.start, rows.stop)[:, np.newaxis] + offsets) // SESSIONS_PER_REVISION
    revision_rows = (revisions * SESSIONS_PER_REVISION - offsets).clip(min=0)

    sentiment = _simulate_sentiment(market)[revisions, columns]
    recent_price = np.mean(
        [market.adjusted_close[(revision_rows - lag).clip(min=0), columns] for lag in (0, 10, 20)],
        axis=0,
    )
    target = recent_price * market.price_factor[rows] * (1.11 + 0.04 * sentiment)
    spread = 0.1 + 12 * market.daily_volatility
    analyst_count = (8 + 9 * np.log10(1 + market.get_parameter("market_cap_billions"))).round()
    buy_count = (analyst_count / (1 + np.exp(-0.4 - 0.7 * sentiment))).round()
    sell_count = ((analyst_count - buy_count) * (0.18 - 0.06 * sentiment).clip(0, 1)).round()
    return market.build_table(
        market.is_traded[rows] & _find_covered_companies(market),
        date=market.sessions[rows, np.newaxis],
        target_low=_round_target(target * (1 - spread)),
        target_mean=target.round(2),
        target_high=_round_target(target * (1 + 0.9 * spread)),
        buy_count=buy_count.astype(np.int64),
        hold_count=(analyst_count - buy_count - sell_count).astype(np.int64),
        sell_count=sell_count.astype(np.int64),
    )


def build_analyst_actions(market: SimulatedMarket, year: int) -> pl.DataFrame:
    sentiment = _simulate_sentiment(market)
    actions = pl.concat([_build_firm_actions(market, sentiment, firm) for firm in FIRM_RATINGS])
    return actions.filter(pl.col("date").dt.year() == year)


def _build_firm_actions(market: SimulatedMarket, sentiment: Matrix, firm: str) -> pl.DataFrame:
    tickers = market.tickers
    columns = np.arange(len(tickers))
    action_count = len(market.sessions) // SESSIONS_PER_ACTION
    offsets = (draw_uniforms(f"{firm} date", tickers) * SESSIONS_PER_ACTION).astype(np.intp)
    rows = np.arange(action_count)[:, np.newaxis] * SESSIONS_PER_ACTION + offsets
    opinion = 0.6 * sentiment[rows // SESSIONS_PER_REVISION, columns]
    opinion += 0.8 * draw_mean_reverting(f"{firm} opinion", tickers, action_count, 0.9)
    upside = 0.1 + 0.08 * opinion + 0.02 * draw_normals(f"{firm} target", tickers, action_count)
    target = market.adjusted_close[rows, columns] * (1 + upside)
    price_factor = market.price_factor[rows, columns]

    level = pl.col("level")
    previous_level = level.shift().over("ticker")
    ratings = dict(enumerate(FIRM_RATINGS[firm]))
    return market.build_table(
        market.is_traded[rows, columns] & _find_covered_companies(market),
        date=market.sessions[rows],
        level=np.digitize(opinion, [-1.4, -0.2]),
        target_price=_round_target(target * price_factor),
        previous_target_price=_round_target(np.roll(target, 1, axis=0) * price_factor),
    ).select(
        "ticker",
        "date",
        firm=pl.lit(firm),
        action=(level - previous_level)
        .sign()
        .replace_strict({-1: "downgrade", 0: "maintain", 1: "upgrade"}, default="initiate"),
        rating=level.replace_strict(ratings, return_dtype=pl.String),
        previous_rating=previous_level.replace_strict(ratings, return_dtype=pl.String),
        target_price="target_price",
        previous_target_price=pl.when(previous_level.is_not_null()).then("previous_target_price"),
    )


def _simulate_sentiment(market: SimulatedMarket) -> Matrix:
    revision_count = len(market.sessions) // SESSIONS_PER_REVISION + 2
    return draw_mean_reverting("sentiment", market.tickers, revision_count, persistence=0.97)


def _find_covered_companies(market: SimulatedMarket) -> NDArray[np.bool_]:
    return ~np.isin(market.tickers, TICKERS_WITHOUT_ANALYSTS)


def _round_target(target: Matrix) -> Matrix:
    """Round as analysts do: to 5 dollars above 100, to 1 above 10, and to 10 cents below."""
    step = np.select([target > 100, target > 10], [5, 1], default=0.1)
    rounded: Matrix = ((target / step).round().clip(min=1) * step).round(2)
    return rounded
