"""Derives the price columns of Company from prices, quotes, corporate actions and filings."""

from collections.abc import Collection
from typing import Any

import polars as pl
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    CompoundSelect,
    Integer,
    any_,
    literal,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import distinct_on

from fourscore.companies.adjustments import ACTION_SCHEMA, IS_ADJUSTMENT, select_adjustment_actions
from fourscore.companies.models import Company, CorporateAction, CorporateActionType, Price, Quote
from fourscore.companies.research_models import Fundamentals
from fourscore.core.database import db
from fourscore.core.frames import read_frame
from fourscore.core.market_calendar import EXCHANGE_TIME_ZONE, get_session_close
from fourscore.feed.bulk_writes import update_rows
from fourscore.quant.filings import MAX_FILING_AGE, add_restatement_factors
from fourscore.quant.metrics import SESSIONS_PER_YEAR
from fourscore.quant.returns import adjust_prices, compute_adjustments

SPARKLINE_DECIMALS = 4
SPARKLINE_SESSION_COUNT = 22
UTC_TIME = pl.Datetime(time_zone="UTC")


def build_company_condition(company_ids: Collection[int]) -> ColumnElement[bool]:
    return Company.id == any_(literal(list(company_ids), ARRAY(Integer)))


def update_latest_prices(company_ids: Collection[int]) -> None:
    is_selected = build_company_condition(company_ids)
    prices = _add_quotes(_load_recent_prices(is_selected), _load_quotes(is_selected))
    actions = read_frame(
        select_adjustment_actions().join(Company).where(is_selected), ACTION_SCHEMA
    )
    filings = _restate_filings(_load_filings(is_selected), compute_adjustments(prices, actions))

    market_cap = pl.col("last_price") * pl.col("share_count")
    has_recent_profit = (pl.col("net_income") > 0) & (
        pl.col("date") - pl.col("period_end") <= MAX_FILING_AGE
    )
    rows = (
        _summarize_prices(adjust_prices(prices, actions))
        .join(filings, on="company_id", how="left")
        .select(
            *("last_price", "previous_close", "year_low", "year_high", "updated_at", "sparkline"),
            id="company_id",
            change_pct=(pl.col("last_price") / pl.col("previous_close") - 1) * 100,
            market_cap=market_cap,
            price_earnings_ratio=pl.when(has_recent_profit).then(market_cap / pl.col("net_income")),
        )
    )
    update_rows(Company, rows)


def _summarize_prices(adjusted_prices: pl.DataFrame) -> pl.DataFrame:
    close = pl.col("close")
    return adjusted_prices.group_by("company_id").agg(
        pl.col("date", "updated_at").last(),
        last_price=close.last(),
        previous_close=close.shift().last(),
        year_low=pl.min_horizontal("low", close).tail(SESSIONS_PER_YEAR).min(),
        year_high=pl.max_horizontal("high", close).tail(SESSIONS_PER_YEAR).max(),
        sparkline=close.tail(SPARKLINE_SESSION_COUNT).round(SPARKLINE_DECIMALS),
    )


def _add_quotes(prices: pl.DataFrame, quotes: pl.DataFrame) -> pl.DataFrame:
    """Add `updated_at`, and let a quote stand for its date unless that date's close is newer."""
    close_times = {session: get_session_close(session) for session in prices["date"].unique()}
    closes = prices.with_columns(
        updated_at=pl.col("date").replace_strict(close_times, return_dtype=UTC_TIME)
    )
    last_close_times = closes.group_by("company_id").agg(closed_at=pl.col("updated_at").max())
    newer_quotes = (
        quotes.join(last_close_times, on="company_id", how="left")
        .filter(pl.col("closed_at").is_null() | (pl.col("updated_at") > pl.col("closed_at")))
        .drop("closed_at")
        .with_columns(
            date=pl.col("updated_at").dt.convert_time_zone(EXCHANGE_TIME_ZONE.key).dt.date()
        )
    )
    return closes.update(newer_quotes, on=["company_id", "date"], how="full")


def _restate_filings(filings: pl.DataFrame, adjustments: pl.DataFrame) -> pl.DataFrame:
    """Return each company's newest income and share count, restated for later adjustments."""
    return (
        add_restatement_factors(filings, adjustments)
        .group_by("company_id")
        .agg(
            pl.col("period_end").last(),
            net_income=(pl.col("net_income") * pl.col("flow_factor")).last(),
            share_count=(pl.col("shares") * pl.col("share_factor")).drop_nulls().last(),
        )
    )


def _load_recent_prices(is_selected: ColumnElement[bool]) -> pl.DataFrame:
    """Return each company's last year of prices, and those of its earlier ex-dates."""
    columns = Price.company_id, Price.date, Price.high, Price.low, Price.close
    last_year = (
        select(*columns)
        .where(Price.company_id == Company.id)
        .order_by(Price.date.desc())
        .limit(SESSIONS_PER_YEAR)
        .lateral()
    )
    ex_date_prices = (
        select(*columns)
        .join(Company, Company.id == Price.company_id)
        .join(CorporateAction)
        .where(CorporateAction.ex_date == Price.date, IS_ADJUSTMENT, is_selected)
    )
    prices: CompoundSelect[*tuple[Any, ...]] = union_all(
        select(last_year).select_from(Company).join(last_year, true()).where(is_selected),
        ex_date_prices,
    )
    schema = {
        "company_id": pl.Int32,
        "date": pl.Date,
        "high": pl.Float64,
        "low": pl.Float64,
        "close": pl.Float64,
    }
    return read_frame(select(prices.subquery()), schema).unique(["company_id", "date"])


def _load_quotes(is_selected: ColumnElement[bool]) -> pl.DataFrame:
    statement = (
        select(Quote.company_id, Quote.price, Quote.quoted_at)
        .join(Company)
        .where(is_selected, Company.delisted_on.is_(None))
    )
    schema = pl.Schema({"company_id": pl.Int32(), "close": pl.Float64(), "updated_at": UTC_TIME})
    return pl.DataFrame([tuple(row) for row in db.session.execute(statement)], schema, orient="row")


def _load_filings(is_selected: ColumnElement[bool]) -> pl.DataFrame:
    """Return each company's newest filing with a share count and its newest one without.

    A company with a spin-off gets all of its filings, because restating one needs the earlier.
    """
    filings = (
        select(
            Fundamentals.company_id,
            Fundamentals.period_end,
            Fundamentals.filed_on,
            Fundamentals.shares_outstanding,
            Fundamentals.net_income_ttm,
            Fundamentals.revenue_ttm,
        )
        .join(Company)
        .where(is_selected)
    )
    group = Fundamentals.company_id, Fundamentals.shares_outstanding.is_(None)
    newest = filings.ext(distinct_on(*group)).order_by(*group, Fundamentals.period_end.desc())
    has_spinoff = Company.id.in_(
        select(CorporateAction.company_id).where(
            CorporateAction.type == CorporateActionType.SPINOFF
        )
    )
    schema = {
        "company_id": pl.Int32,
        "period_end": pl.Date,
        "filed_on": pl.Date,
        "shares": pl.Float64,
        "net_income": pl.Float64,
        "revenue_ttm": pl.Float64,
    }
    return read_frame(select(newest.union(filings.where(has_spinoff)).subquery()), schema)
