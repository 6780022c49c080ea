"""The tables of feed format version 1: columns, keys and row constraints."""

from dataclasses import dataclass

import polars as pl

from fourscore.feed.columns import (
    AMOUNT,
    CURRENCY,
    DATE,
    MAX_AMOUNT,
    MAX_PRICE,
    POSITIVE_NUMBER,
    SIGNED_AMOUNT,
    TICKER,
    TIMESTAMP,
    ColumnType,
    define_choice,
    define_count,
    define_number,
    define_text,
    make_optional,
)


@dataclass(frozen=True)
class RowConstraint:
    column: str
    # Completes the sentence "expected …" in an error message.
    description: str
    # A null result passes, as in an SQL check constraint.
    is_satisfied: pl.Expr


@dataclass(frozen=True)
class DateLimit:
    """Bounds a date column by asOf, because a row with a mistyped year would stay the latest."""

    column: str
    # True for what can be known between asOf's close and the publication of the feed.
    allows_next_session: bool = False
    # The rows that the limit applies to, by default all.
    condition: pl.Expr | None = None


@dataclass(frozen=True)
class FeedTable:
    key: tuple[str, ...]
    columns: dict[str, ColumnType]
    constraints: tuple[RowConstraint, ...] = ()
    date_limit: DateLimit | None = None
    # The date column whose values must be exchange sessions.
    session_column: str | None = None


def _require_not_below(column: str, lower_column: str) -> RowConstraint:
    description = f"a value that is not below {lower_column}"
    return RowConstraint(column, description, pl.col(column) >= pl.col(lower_column))


_OPTIONAL_PRICE = make_optional(POSITIVE_NUMBER)
_OPTIONAL_AMOUNT = make_optional(AMOUNT)
_OPTIONAL_SIGNED_AMOUNT = make_optional(SIGNED_AMOUNT)
_OPTIONAL_ANALYST_COUNT = make_optional(define_count(10_000))
_IS_SPLIT = pl.col("type") == "split"

TABLES = {
    "ticker_changes": FeedTable(
        key=("old_ticker", "date"),
        columns={"old_ticker": TICKER, "date": DATE, "new_ticker": TICKER},
    ),
    "companies": FeedTable(
        key=("ticker",),
        columns={
            "ticker": TICKER,
            "name": define_text(200),
            "exchange": make_optional(define_text(20)),
            "sector": make_optional(define_text(100)),
            "industry": make_optional(define_text(200)),
            "description": make_optional(define_text(10_000)),
            "delisted_on": make_optional(DATE),
        },
        date_limit=DateLimit("delisted_on", allows_next_session=True),
    ),
    "prices": FeedTable(
        key=("ticker", "date"),
        columns={
            "ticker": TICKER,
            "date": DATE,
            "open": _OPTIONAL_PRICE,
            "high": _OPTIONAL_PRICE,
            "low": _OPTIONAL_PRICE,
            "close": POSITIVE_NUMBER,
            "volume": make_optional(define_count(MAX_AMOUNT)),
        },
        constraints=(_require_not_below("high", "low"),),
        date_limit=DateLimit("date"),
        session_column="date",
    ),
    "corporate_actions": FeedTable(
        key=("ticker", "ex_date", "type"),
        columns={
            "ticker": TICKER,
            "ex_date": DATE,
            "type": define_choice("split", "dividend", "spinoff", "delisting"),
            "split_ratio": make_optional(define_number(1e-6, 1e6)),
            "cash_per_share": make_optional(define_number(0, MAX_PRICE)),
        },
        constraints=(
            RowConstraint(
                "split_ratio",
                "a value for a split and none for another type",
                pl.col("split_ratio").is_not_null() == _IS_SPLIT,
            ),
            RowConstraint(
                "cash_per_share",
                "no value for a split and one for another type",
                pl.col("cash_per_share").is_null() == _IS_SPLIT,
            ),
        ),
        date_limit=DateLimit(
            "ex_date", allows_next_session=True, condition=pl.col("type") == "delisting"
        ),
    ),
    "index_members": FeedTable(
        key=("ticker", "start_date"),
        columns={"ticker": TICKER, "start_date": DATE, "end_date": make_optional(DATE)},
        constraints=(_require_not_below("end_date", "start_date"),),
    ),
    "benchmark": FeedTable(
        key=("date",),
        columns={"date": DATE, "total_return_level": POSITIVE_NUMBER},
        date_limit=DateLimit("date"),
    ),
    "fundamentals": FeedTable(
        key=("ticker", "period_end"),
        columns={
            "ticker": TICKER,
            "period_end": DATE,
            "filed_on": DATE,
            "revenue_ttm": _OPTIONAL_SIGNED_AMOUNT,
            "gross_profit_ttm": _OPTIONAL_SIGNED_AMOUNT,
            "operating_income_ttm": _OPTIONAL_SIGNED_AMOUNT,
            "net_income_ttm": _OPTIONAL_SIGNED_AMOUNT,
            "operating_cash_flow_ttm": _OPTIONAL_SIGNED_AMOUNT,
            "capex_ttm": _OPTIONAL_AMOUNT,
            "total_assets": _OPTIONAL_AMOUNT,
            "total_equity": _OPTIONAL_SIGNED_AMOUNT,
            "total_debt": _OPTIONAL_AMOUNT,
            "cash": _OPTIONAL_AMOUNT,
            "shares_outstanding": make_optional(define_number(1, MAX_AMOUNT)),
        },
        constraints=(_require_not_below("filed_on", "period_end"),),
        date_limit=DateLimit("filed_on", allows_next_session=True),
    ),
    "earnings": FeedTable(
        key=("ticker", "period_end"),
        columns={
            "ticker": TICKER,
            "period_end": DATE,
            "report_date": DATE,
            "report_time": make_optional(define_choice("before_open", "after_close")),
            "eps_estimate": _OPTIONAL_SIGNED_AMOUNT,
            "eps_actual": _OPTIONAL_SIGNED_AMOUNT,
            "revenue_estimate": _OPTIONAL_SIGNED_AMOUNT,
            "revenue_actual": _OPTIONAL_SIGNED_AMOUNT,
        },
    ),
    "analyst_consensus": FeedTable(
        key=("ticker", "date"),
        columns={
            "ticker": TICKER,
            "date": DATE,
            "target_low": _OPTIONAL_PRICE,
            "target_mean": _OPTIONAL_PRICE,
            "target_high": _OPTIONAL_PRICE,
            "buy_count": _OPTIONAL_ANALYST_COUNT,
            "hold_count": _OPTIONAL_ANALYST_COUNT,
            "sell_count": _OPTIONAL_ANALYST_COUNT,
        },
        constraints=(_require_not_below("target_high", "target_low"),),
        date_limit=DateLimit("date", allows_next_session=True),
    ),
    "analyst_actions": FeedTable(
        key=("ticker", "date", "firm"),
        columns={
            "ticker": TICKER,
            "date": DATE,
            "firm": define_text(200),
            "action": define_choice("upgrade", "downgrade", "initiate", "maintain"),
            "rating": make_optional(define_text(100)),
            "previous_rating": make_optional(define_text(100)),
            "target_price": _OPTIONAL_PRICE,
            "previous_target_price": _OPTIONAL_PRICE,
        },
        date_limit=DateLimit("date", allows_next_session=True),
    ),
    "fx_rates": FeedTable(
        key=("currency", "date"),
        columns={"currency": CURRENCY, "date": DATE, "units_per_usd": POSITIVE_NUMBER},
        date_limit=DateLimit("date", allows_next_session=True),
    ),
    "quotes": FeedTable(
        key=("ticker",),
        columns={"ticker": TICKER, "price": POSITIVE_NUMBER, "quoted_at": TIMESTAMP},
    ),
}
