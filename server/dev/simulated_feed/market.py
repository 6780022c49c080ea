"""The simulated price paths from which every table of the feed is derived."""

from dataclasses import dataclass
from datetime import date

import exchange_calendars
import numpy as np
import polars as pl
from numpy.typing import NDArray

from dev.simulated_feed.catalog import ANCHOR_DATE, SPINOFFS, SPLITS
from dev.simulated_feed.noise import Matrix, draw_normals, draw_uniforms

FIRST_SESSION = date(2018, 12, 3)
SESSIONS_PER_YEAR = 252
MARKET_VOLATILITY = 0.14
SECTOR_VOLATILITY = 0.09
MARKET_LOG_RETURNS = {2018: -0.05, 2019: 0.2, 2021: 0.19, 2022: -0.2, 2023: 0.18, 2024: 0.17}
DEFAULT_MARKET_LOG_RETURN = 0.1

Dates = NDArray[np.datetime64]
Indexes = NDArray[np.intp]


@dataclass(frozen=True)
class SimulatedMarket:
    """Matrices with a row per session, which extend past `as_of`, and a column per company."""

    as_of: date
    companies: pl.DataFrame
    sessions: Dates
    market_log_returns: Matrix
    daily_volatility: Matrix
    # Closes on the share basis of ANCHOR_DATE.
    adjusted_close: Matrix
    # Product of the ratios of later splits.
    split_factor: Matrix
    # Traded price divided by adjusted price; covers splits and spin-offs.
    price_factor: Matrix
    # True from the listing to the earlier of `as_of` and the session before the delisting.
    is_traded: NDArray[np.bool_]

    @property
    def tickers(self) -> list[str]:
        return self.companies["ticker"].to_list()

    def get_parameter(self, column: str) -> Matrix:
        return self.companies[column].cast(pl.Float64).to_numpy()

    def find_session_index(self, day: date) -> int:
        """Return the index of the last session on or before `day`."""
        return int(np.searchsorted(self.sessions, np.datetime64(day), side="right")) - 1

    def find_next_session_indexes(self, days: Dates) -> Indexes:
        return np.searchsorted(self.sessions, days).clip(max=len(self.sessions) - 1)

    def find_year_rows(self, year: int) -> slice:
        first_index = self.find_session_index(date(year - 1, 12, 31)) + 1
        return slice(first_index, self.find_session_index(date(year, 12, 31)) + 1)

    def build_table(
        self, is_included: NDArray[np.bool_], **matrices: NDArray[np.generic]
    ) -> pl.DataFrame:
        """Return a row per true cell of `is_included`, ordered by company. NaN becomes null."""
        company_indexes, row_indexes = np.nonzero(is_included.T)
        columns = {
            name: np.broadcast_to(matrix, is_included.shape)[row_indexes, company_indexes]
            for name, matrix in matrices.items()
        }
        tickers = self.companies["ticker"].gather(company_indexes)
        return pl.DataFrame({"ticker": tickers, **columns}, nan_to_null=True)


def simulate_market(companies: pl.DataFrame, as_of: date) -> SimulatedMarket:
    last_day = date(max(as_of, ANCHOR_DATE).year + 1, 12, 31)
    calendar = exchange_calendars.get_calendar("XNYS", start=FIRST_SESSION, end=last_day)
    sessions: Dates = calendar.sessions.to_numpy().astype("datetime64[D]")

    market_log_returns = _simulate_market_log_returns(sessions)
    daily_volatility = _estimate_annual_volatility(companies) / np.sqrt(SESSIONS_PER_YEAR)
    log_prices = _simulate_log_returns(companies, market_log_returns, daily_volatility).cumsum(0)
    anchor_days = companies["delisted_on"].fill_null(ANCHOR_DATE).to_numpy()
    log_prices -= log_prices[np.searchsorted(sessions, anchor_days), np.arange(companies.height)]

    split_factor = _accumulate_factors(companies, sessions, SPLITS)
    spinoff_ratios = [(ticker, ex_date, 1 + fraction) for ticker, ex_date, fraction in SPINOFFS]
    session_column = sessions[:, np.newaxis]
    return SimulatedMarket(
        as_of=as_of,
        companies=companies,
        sessions=sessions,
        market_log_returns=market_log_returns,
        daily_volatility=daily_volatility,
        adjusted_close=np.exp(log_prices) * companies["price"].to_numpy(),
        split_factor=split_factor,
        price_factor=split_factor * _accumulate_factors(companies, sessions, spinoff_ratios),
        is_traded=(session_column >= companies["listed_on"].fill_null(FIRST_SESSION).to_numpy())
        & (session_column < companies["delisted_on"].fill_null(last_day).to_numpy())
        & (session_column <= np.datetime64(as_of)),
    )


def _simulate_market_log_returns(sessions: Dates) -> Matrix:
    """Return daily noise shifted so that each calendar year sums to its MARKET_LOG_RETURNS."""
    log_returns = draw_normals("market", ["index"], len(sessions))[:, 0]
    log_returns *= MARKET_VOLATILITY / np.sqrt(SESSIONS_PER_YEAR)
    years = pl.Series(sessions).dt.year().to_numpy()
    for year in np.unique(years):
        is_in_year = years == year
        annual_return = MARKET_LOG_RETURNS.get(year, DEFAULT_MARKET_LOG_RETURN)
        log_returns[is_in_year] += annual_return / is_in_year.sum() - log_returns[is_in_year].mean()
    return log_returns


def _estimate_annual_volatility(companies: pl.DataFrame) -> Matrix:
    """Return company-specific volatility: higher for small, loss-making or expensive companies."""
    is_small = pl.col("market_cap_billions") < 30
    is_speculative = ~pl.col("price_earnings_ratio").is_between(0, 50)
    volatility = 0.14 + 0.08 * is_small.cast(pl.Float64) + 0.12 * is_speculative.cast(pl.Float64)
    return companies.select(volatility).to_series().to_numpy()


def _simulate_log_returns(
    companies: pl.DataFrame, market_log_returns: Matrix, daily_volatility: Matrix
) -> Matrix:
    session_count = len(market_log_returns)
    tickers = companies["ticker"]
    beta = 0.7 + 0.6 * draw_uniforms("beta", tickers)
    # Half of the catalog's trend: all of it would make momentum implausibly predictive.
    excess_trend = (companies["trend_pct"].to_numpy() / 100 - DEFAULT_MARKET_LOG_RETURN) / 2
    log_returns = draw_normals("return", tickers, session_count) * daily_volatility
    log_returns += draw_normals("sector", companies["sector"], session_count) * (
        SECTOR_VOLATILITY / np.sqrt(SESSIONS_PER_YEAR)
    )
    log_returns += np.outer(market_log_returns, beta) + excess_trend / SESSIONS_PER_YEAR
    return log_returns


def _accumulate_factors(
    companies: pl.DataFrame, sessions: Dates, events: list[tuple[str, date, float]]
) -> Matrix:
    """Return, per session and company, the product of the ratios of later `events`."""
    factors = np.ones((len(sessions), companies.height))
    tickers = companies["ticker"].to_numpy()
    for ticker, ex_date, ratio in events:
        factors[np.ix_(sessions < np.datetime64(ex_date), tickers == ticker)] *= ratio
    return factors
