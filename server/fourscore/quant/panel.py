"""Market data as session-by-company matrices, the input of the score and the backtest."""

from dataclasses import dataclass, replace
from datetime import date

import numpy as np
import polars as pl

from fourscore.quant.filings import prepare_filings
from fourscore.quant.matrices import (
    BoolArray,
    FloatArray,
    IndexArray,
    build_membership,
    fill_forward,
    pivot_rows,
)
from fourscore.quant.returns import (
    add_adjustment_factor,
    add_total_return,
    align_actions,
    compute_adjustments,
)


@dataclass(frozen=True)
class MarketData:
    """The feed's tables, with an integer company_id in place of the ticker."""

    companies: pl.DataFrame  # company_id, sector, delisted_on
    prices: pl.DataFrame  # company_id, date, close
    actions: pl.DataFrame
    fundamentals: pl.DataFrame
    index_members: pl.DataFrame
    benchmark: pl.DataFrame


@dataclass(frozen=True)
class Panel:
    """Each matrix has one row per session and one column per row of `companies`."""

    sessions: list[date]
    companies: pl.DataFrame
    filings: pl.DataFrame
    has_price: BoolArray
    is_member: BoolArray
    # These two hold NaN before a company's first price and repeat its last value over gaps.
    adjusted_close: FloatArray
    total_return_level: FloatArray
    adjusted_dividend: FloatArray
    benchmark_level: FloatArray

    def find_columns(self, company_ids: pl.Series) -> IndexArray:
        return np.searchsorted(self.companies["company_id"].to_numpy(), company_ids.to_numpy())


def build_panel(market: MarketData) -> Panel:
    market = _apply_delistings(market)
    companies = market.companies.sort("company_id")
    sessions = market.prices["date"].unique().sort()
    # Each function below sorts its input, which costs a third as much once it is in order.
    closes = market.prices.sort("company_id", "date")
    adjustments = compute_adjustments(closes, market.actions)
    dividends = add_adjustment_factor(align_actions(closes, market.actions), adjustments)
    prices = add_adjustment_factor(add_total_return(closes, market.actions), adjustments)
    prices = prices.with_columns(
        level=(1 + pl.col("total_return").fill_null(0.0)).cum_prod().over("company_id")
    )

    def pivot(rows: pl.DataFrame, value: pl.Expr) -> FloatArray:
        return pivot_rows(rows, value, sessions, companies["company_id"])

    adjusted_close = pivot(prices, pl.col("close") * pl.col("adjustment_factor"))
    payouts = _compute_delisting_levels(prices, market.actions).filter(
        pl.col("date") <= sessions.max()
    )
    levels = pl.concat([prices.select(payouts.columns), payouts])
    benchmark = sessions.to_frame().join_asof(market.benchmark.sort("date"), on="date")
    return Panel(
        sessions=sessions.to_list(),
        companies=companies,
        filings=prepare_filings(market.fundamentals, adjustments),
        has_price=~np.isnan(adjusted_close),
        is_member=build_membership(market.index_members, sessions, companies["company_id"]),
        adjusted_close=fill_forward(adjusted_close),
        total_return_level=fill_forward(pivot(levels, pl.col("level"))),
        adjusted_dividend=np.nan_to_num(
            pivot(dividends, pl.col("dividend") * pl.col("adjustment_factor"))
        ),
        benchmark_level=benchmark["total_return_level"].to_numpy(),
    )


def find_month_starts(sessions: list[date]) -> list[int]:
    """Return the index of each month's first session, which no later session can change."""
    return [
        index
        for index in range(1, len(sessions))
        if sessions[index].month != sessions[index - 1].month
    ]


def _apply_delistings(market: MarketData) -> MarketData:
    """End each company's prices and listing at its delisting action.

    A failed company's level is 0 from then on, so no later return is defined.
    """
    delistings = (
        market.actions.filter(pl.col("type") == "delisting")
        .group_by("company_id")
        .agg(pl.col("ex_date").min())
    )
    companies = market.companies.join(delistings, on="company_id", how="left")
    prices = market.prices.join(delistings, on="company_id", how="left")
    return replace(
        market,
        companies=companies.select(
            "company_id", "sector", delisted_on=pl.min_horizontal("delisted_on", "ex_date")
        ),
        prices=prices.filter(pl.col("date") < pl.col("ex_date").fill_null(date.max)).drop(
            "ex_date"
        ),
    )


def _compute_delisting_levels(prices: pl.DataFrame, actions: pl.DataFrame) -> pl.DataFrame:
    last_prices = prices.group_by("company_id").agg(pl.col("date", "close", "level").last())
    return last_prices.join(actions.filter(pl.col("type") == "delisting"), on="company_id").select(
        "company_id",
        date=pl.col("ex_date"),
        level=pl.col("level") * pl.col("cash_per_share") / pl.col("close"),
    )
