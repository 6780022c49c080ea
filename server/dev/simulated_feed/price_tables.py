"""The feed tables that hold listings, prices, corporate actions and exchange rates."""

from datetime import date

import numpy as np
import polars as pl

from dev.simulated_feed.catalog import (
    DELISTING_RECOVERY_RATES,
    SPINOFFS,
    SPLITS,
    TICKER_CHANGES,
)
from dev.simulated_feed.market import FIRST_SESSION, SESSIONS_PER_YEAR, SimulatedMarket
from dev.simulated_feed.noise import draw_mean_reverting, draw_normals, draw_uniforms

SESSIONS_PER_QUARTER = SESSIONS_PER_YEAR // 4
DAILY_SHARE_TURNOVER = 0.005
BENCHMARK_DIVIDEND_YIELD = 0.015
INDEX_MINIMUM_MARKET_CAP_BILLIONS = 2.5
MAX_INDEX_MEMBER_COUNT = 500
FIRST_EXCHANGE_RATE_DATE = date(2024, 1, 1)
UNITS_PER_USD = {
    "AUD": 1.52,
    "BRL": 5.4,
    "CAD": 1.38,
    "CHF": 0.8,
    "CNY": 7.1,
    "DKK": 6.4,
    "EUR": 0.86,
    "GBP": 0.75,
    "HKD": 7.8,
    "INR": 89.0,
    "JPY": 154.0,
    "KRW": 1450.0,
    "MXN": 18.3,
    "NOK": 10.1,
    "NZD": 1.73,
    "PLN": 3.65,
    "SEK": 9.4,
    "SGD": 1.3,
    "ZAR": 17.1,
}


def build_companies(market: SimulatedMarket) -> pl.DataFrame:
    return market.companies.select(
        "ticker",
        "name",
        "exchange",
        "sector",
        "industry",
        "description",
        pl.when(pl.col("delisted_on") <= market.as_of).then("delisted_on"),
    )


def build_ticker_changes(market: SimulatedMarket) -> pl.DataFrame:
    changes = pl.DataFrame(TICKER_CHANGES, ["old_ticker", "date", "new_ticker"], orient="row")
    return changes.filter(
        pl.col("new_ticker").is_in(market.tickers), pl.col("date") <= market.as_of
    )


def build_index_members(market: SimulatedMarket) -> pl.DataFrame:
    """Return memberships that start a year after the listing and end with the delisting."""
    return (
        market.companies.filter(pl.col("market_cap_billions") >= INDEX_MINIMUM_MARKET_CAP_BILLIONS)
        .select(
            "ticker",
            start_date=pl.col("listed_on").dt.offset_by("1y").fill_null(FIRST_SESSION),
            end_date=pl.when(pl.col("delisted_on") <= market.as_of).then("delisted_on"),
        )
        .head(MAX_INDEX_MEMBER_COUNT)
        .filter(pl.col("start_date") <= market.as_of)
    )


def build_prices(market: SimulatedMarket, year: int) -> pl.DataFrame:
    rows = market.find_year_rows(year)
    close = market.adjusted_close[rows] * market.price_factor[rows]
    open_noise, high_noise, low_noise, volume_noise = (
        draw_normals(f"{column}-{year}", market.tickers, len(close))
        for column in ("open", "high", "low", "volume")
    )
    open_price = close * np.exp(open_noise * market.daily_volatility)
    high = np.maximum(open_price, close) * np.exp(np.abs(high_noise) * market.daily_volatility / 2)
    low = np.minimum(open_price, close) / np.exp(np.abs(low_noise) * market.daily_volatility / 2)
    share_count = market.get_parameter("market_cap_billions") * 1e9 / market.get_parameter("price")
    volume = share_count * DAILY_SHARE_TURNOVER * np.exp(0.3 * volume_noise)
    return market.build_table(
        market.is_traded[rows],
        date=market.sessions[rows, np.newaxis],
        open=open_price.round(2),
        high=high.round(2),
        low=low.round(2),
        close=close.round(2),
        volume=(volume / market.split_factor[rows]).astype(np.int64),
    )


def build_corporate_actions(market: SimulatedMarket) -> pl.DataFrame:
    splits = pl.DataFrame(SPLITS, ["ticker", "ex_date", "split_ratio"], orient="row")
    actions = pl.concat(
        [
            splits.with_columns(type=pl.lit("split")),
            _build_distributions(market),
            _build_dividends(market).with_columns(type=pl.lit("dividend")),
        ],
        how="diagonal",
    )
    return actions.filter(
        pl.col("ticker").is_in(market.tickers), pl.col("ex_date") <= market.as_of
    ).select("ticker", "ex_date", "type", "split_ratio", "cash_per_share")


def _build_distributions(market: SimulatedMarket) -> pl.DataFrame:
    """Return the spin-offs and delistings, whose value is a fraction of a close."""
    delistings = market.companies.select("ticker", "delisted_on").drop_nulls().rows()
    events = [(ticker, day, "spinoff", fraction) for ticker, day, fraction in SPINOFFS] + [
        (ticker, day, "delisting", DELISTING_RECOVERY_RATES[ticker]) for ticker, day in delistings
    ]
    rows = []
    for ticker, ex_date, action_type, fraction in events:
        if ticker in market.tickers:
            session_index = market.find_session_index(ex_date) - (action_type == "delisting")
            cell = session_index, market.tickers.index(ticker)
            close = float(market.adjusted_close[cell] * market.price_factor[cell])
            rows.append((ticker, ex_date, action_type, round(close * fraction, 2)))
    schema = {"ticker": str, "ex_date": date, "type": str, "cash_per_share": float}
    return pl.DataFrame(rows, schema, orient="row")


def _build_dividends(market: SimulatedMarket) -> pl.DataFrame:
    """Return quarterly dividends whose amount is set once a year from the price at that time."""
    quarters = np.arange(len(market.sessions) // SESSIONS_PER_QUARTER)[:, np.newaxis]
    offsets = (draw_uniforms("ex_date", market.tickers) * SESSIONS_PER_QUARTER).astype(np.intp)
    rows = quarters * SESSIONS_PER_QUARTER + offsets
    columns = np.arange(market.companies.height)
    quarterly_yield = market.get_parameter("dividend_yield_pct") / 100 / 4
    reference_price = market.adjusted_close[quarters // 4 * SESSIONS_PER_YEAR, columns]
    cash = (reference_price * quarterly_yield * market.price_factor[rows, columns]).round(2)
    return market.build_table(
        market.is_traded[rows, columns] & (cash > 0),
        ex_date=market.sessions[rows],
        cash_per_share=cash,
    )


def build_benchmark(market: SimulatedMarket) -> pl.DataFrame:
    log_returns = market.market_log_returns + BENCHMARK_DIVIDEND_YIELD / SESSIONS_PER_YEAR
    levels = (5000 * np.exp(log_returns.cumsum())).round(2)
    benchmark = pl.DataFrame({"date": market.sessions, "total_return_level": levels})
    return benchmark.filter(pl.col("date") <= market.as_of)


def build_fx_rates(market: SimulatedMarket) -> pl.DataFrame:
    deviations = draw_mean_reverting("fx", UNITS_PER_USD, len(market.sessions), persistence=0.995)
    rates = np.array(list(UNITS_PER_USD.values())) * np.exp(0.03 * deviations)
    return (
        pl.DataFrame(rates.round(5), list(UNITS_PER_USD), orient="row")
        .with_columns(date=market.sessions)
        .unpivot(index="date", variable_name="currency", value_name="units_per_usd")
        .filter(pl.col("date").is_between(FIRST_EXCHANGE_RATE_DATE, market.as_of))
    )
