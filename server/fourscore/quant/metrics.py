"""The metrics behind the four factors, and their values on given sessions."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import IntEnum, StrEnum

import numpy as np
import polars as pl

from fourscore.quant.filings import MAX_FILING_AGE, join_latest_filing
from fourscore.quant.matrices import FloatArray
from fourscore.quant.panel import Panel

SESSIONS_PER_MONTH = 21
SESSIONS_PER_YEAR = 252
MAX_PRICE_AGE_SESSIONS = 5
# Rounding keeps floating-point noise from the share basis out of the ranks.
_METRIC_DECIMALS = 9


class Factor(StrEnum):
    QUALITY = "quality"
    VALUE = "value"
    GROWTH = "growth"
    MOMENTUM = "momentum"

    @property
    def is_ranked_within_sector(self) -> bool:
        return self is not Factor.MOMENTUM


class Direction(IntEnum):
    HIGHER = 1
    LOWER = -1


@dataclass(frozen=True)
class Metric:
    key: str
    factor: Factor
    direction: Direction
    formula: pl.Expr


def _divide(numerator: pl.Expr, denominator: pl.Expr) -> pl.Expr:
    """Return null unless `denominator` is positive: a negative base inverts the meaning."""
    return pl.when(denominator > 0).then(numerator / denominator)


def _compute_growth(column: str, year_count: int) -> pl.Expr:
    return _divide(pl.col(column), pl.col(f"{column}_{year_count}y")) - 1


def _define_metrics() -> tuple[Metric, ...]:
    revenue, earnings = pl.col("revenue_ttm"), pl.col("net_income_ttm")
    operating_income, cash_flow = pl.col("operating_income_ttm"), pl.col("operating_cash_flow_ttm")
    assets, equity, debt = pl.col("total_assets"), pl.col("total_equity"), pl.col("total_debt")
    free_cash_flow = cash_flow - pl.col("capex_ttm")
    market_value = pl.col("adjusted_close") * pl.col("adjusted_shares")
    enterprise_value = market_value + debt - pl.col("cash")
    flow_scale = pl.col("flow_scale")
    operating_yield = _divide(operating_income, enterprise_value) * flow_scale
    net_margin = _divide(earnings, revenue)
    earlier_net_margin = _divide(pl.col("net_income_ttm_1y"), pl.col("revenue_ttm_1y"))
    volatility = pl.col("volatility")
    quality, value, growth, momentum = Factor
    higher, lower = Direction
    table = (
        ("return_on_assets", quality, higher, _divide(earnings, assets)),
        ("return_on_equity", quality, higher, _divide(earnings, equity)),
        ("gross_profit_to_assets", quality, higher, _divide(pl.col("gross_profit_ttm"), assets)),
        ("cash_flow_to_assets", quality, higher, _divide(cash_flow, assets)),
        ("operating_margin", quality, higher, _divide(operating_income, revenue)),
        ("net_margin", quality, higher, net_margin),
        ("accruals", quality, lower, _divide(earnings - cash_flow, assets)),
        ("debt_to_assets", quality, lower, _divide(debt, assets)),
        ("earnings_variability", quality, lower, pl.col("earnings_variability")),
        ("earnings_yield", value, higher, _divide(earnings, market_value) * flow_scale),
        ("free_cash_flow_yield", value, higher, _divide(free_cash_flow, market_value) * flow_scale),
        ("sales_yield", value, higher, _divide(revenue, market_value) * flow_scale),
        ("book_yield", value, higher, _divide(equity, market_value)),
        ("operating_yield", value, higher, operating_yield),
        ("dividend_yield", value, higher, _divide(pl.col("dividends"), pl.col("adjusted_close"))),
        ("revenue_growth_1y", growth, higher, _compute_growth("revenue_ttm", 1)),
        ("revenue_growth_3y", growth, higher, _compute_growth("revenue_ttm", 3)),
        ("earnings_growth_1y", growth, higher, _compute_growth("net_income_ttm", 1)),
        ("earnings_growth_3y", growth, higher, _compute_growth("net_income_ttm", 3)),
        ("cash_flow_growth_1y", growth, higher, _compute_growth("operating_cash_flow_ttm", 1)),
        ("cash_flow_growth_3y", growth, higher, _compute_growth("operating_cash_flow_ttm", 3)),
        ("margin_change", growth, higher, net_margin - earlier_net_margin),
        ("momentum_6m", momentum, higher, _divide(pl.col("return_6m"), volatility)),
        ("momentum_12m", momentum, higher, _divide(pl.col("return_12m"), volatility)),
        ("distance_from_high", momentum, higher, pl.col("adjusted_close") / pl.col("high") - 1),
    )  # fmt: skip
    return tuple(Metric(*row) for row in table)


METRICS = _define_metrics()


def compute_metrics(panel: Panel, session_indexes: Sequence[int]) -> pl.DataFrame:
    """Return one row per listed company and session, with a column for each metric.

    The other columns are company_id, date, sector, is_member, has_recent_price and
    has_recent_filing. Only data known at that session's close is used.
    """
    rows = pl.concat(_compute_price_statistics(panel, index) for index in sorted(session_indexes))
    is_listed = pl.col("delisted_on").is_null() | (pl.col("date") < pl.col("delisted_on"))
    return join_latest_filing(rows.filter(is_listed), panel.filings).select(
        "company_id",
        "date",
        "sector",
        "is_member",
        "has_recent_price",
        *(metric.formula.round(_METRIC_DECIMALS).alias(metric.key) for metric in METRICS),
        has_recent_filing=(pl.col("date") - pl.col("period_end") <= MAX_FILING_AGE).fill_null(
            False
        ),
    )


def _compute_price_statistics(panel: Panel, index: int) -> pl.DataFrame:
    def get_window(session_count: int) -> slice:
        return slice(max(index + 1 - session_count, 0), index + 1)

    # Companies without a full window of history yield NaN, which becomes null.
    with np.errstate(divide="ignore", invalid="ignore"):
        levels = panel.total_return_level[get_window(SESSIONS_PER_YEAR + 1)]
        statistics = {
            "adjusted_close": panel.adjusted_close[index],
            "high": np.fmax.reduce(panel.adjusted_close[get_window(SESSIONS_PER_YEAR)]),
            "dividends": panel.adjusted_dividend[get_window(SESSIONS_PER_YEAR)].sum(axis=0),
            "return_6m": _compute_return_without_last_month(levels, SESSIONS_PER_YEAR // 2),
            "return_12m": _compute_return_without_last_month(levels, SESSIONS_PER_YEAR),
            "volatility": _compute_volatility(levels),
        }
    return panel.companies.with_columns(
        *(pl.Series(name, values, nan_to_null=True) for name, values in statistics.items()),
        date=pl.lit(panel.sessions[index]),
        is_member=panel.is_member[index],
        has_recent_price=panel.has_price[get_window(MAX_PRICE_AGE_SESSIONS)].sum(axis=0) > 0,
    )


def _compute_return_without_last_month(levels: FloatArray, session_count: int) -> FloatArray:
    if len(levels) <= session_count:
        return np.full(levels.shape[1], np.nan)
    growth: FloatArray = levels[-1 - SESSIONS_PER_MONTH] / levels[-1 - session_count]
    return growth - 1


def _compute_volatility(levels: FloatArray) -> FloatArray:
    """Return each column's annualized root mean square of its available daily returns."""
    squared_returns = np.square(levels[1:] / levels[:-1] - 1)
    is_available = ~np.isnan(squared_returns)
    variance = squared_returns.sum(axis=0, where=is_available) / is_available.sum(axis=0)
    volatility: FloatArray = np.sqrt(variance * SESSIONS_PER_YEAR)
    return volatility
