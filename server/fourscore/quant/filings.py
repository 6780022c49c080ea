"""Point-in-time financial reports, each with the earlier figures that its metrics compare to."""

from datetime import timedelta

import polars as pl

from fourscore.quant.returns import add_adjustment_factor

# An annual filer's figures are replaced about 15 months after their period end.
MAX_FILING_AGE = timedelta(days=455)

_COMPARED_COLUMNS = ("revenue_ttm", "net_income_ttm", "operating_cash_flow_ttm")
# Fiscal years of 52 or 53 weeks move a period end by several days.
_PERIOD_END_TOLERANCE = "20d"
_VARIABILITY_WINDOW = "1080d"
_MIN_VARIABILITY_SAMPLES = 6


def prepare_filings(fundamentals: pl.DataFrame, adjustments: pl.DataFrame) -> pl.DataFrame:
    """Add adjusted_shares, earnings_variability and the `_1y` and `_3y` earlier figures."""
    filings = _drop_late_filings(fundamentals)
    for year_count in (1, 3):
        filings = _add_earlier_figures(filings, year_count)
    return_on_assets = pl.when(pl.col("total_assets") > 0).then(
        pl.col("net_income_ttm") / pl.col("total_assets")
    )
    variability = return_on_assets.rolling_std_by(
        "period_end", _VARIABILITY_WINDOW, min_samples=_MIN_VARIABILITY_SAMPLES
    )
    filings = filings.with_columns(earnings_variability=variability.over("company_id"))
    return _add_adjusted_shares(filings, adjustments).sort("company_id", "period_end")


def join_latest_filing(rows: pl.DataFrame, filings: pl.DataFrame) -> pl.DataFrame:
    """Join the newest report filed before each row's date. `rows` is sorted by date."""
    return rows.join_asof(
        filings,
        left_on="date",
        right_on="filed_on",
        by="company_id",
        allow_exact_matches=False,
        check_sortedness=False,
    )


def _drop_late_filings(fundamentals: pl.DataFrame) -> pl.DataFrame:
    """Drop reports filed after a newer period's, so that period order is also filing order."""
    earliest_later_filing = pl.col("filed_on").cum_min(reverse=True).over("company_id")
    return fundamentals.sort("company_id", "period_end").filter(
        pl.col("filed_on") == earliest_later_filing
    )


def _add_earlier_figures(filings: pl.DataFrame, year_count: int) -> pl.DataFrame:
    earlier = filings.select(
        "company_id",
        pl.col("period_end").dt.offset_by(f"{year_count}y"),
        pl.col(_COMPARED_COLUMNS).name.suffix(f"_{year_count}y"),
    )
    return filings.join_asof(
        earlier,
        on="period_end",
        by="company_id",
        strategy="nearest",
        tolerance=_PERIOD_END_TOLERANCE,
        check_sortedness=False,
    )


def _add_adjusted_shares(filings: pl.DataFrame, adjustments: pl.DataFrame) -> pl.DataFrame:
    """Add the share count that, times the adjusted close, values the business as reported.

    Splits count from filed_on. A spin-off after period_end raises the count, which equals
    scaling the report's figures down by the spin-off's price adjustment.
    """
    split_adjusted = (
        add_adjustment_factor(filings.with_columns(date="filed_on"), adjustments)
        .with_columns(adjusted_shares=pl.col("shares_outstanding") * pl.col("share_factor"))
        .drop("adjustment_factor", "share_factor")
    )
    spinoff_factor = pl.col("adjustment_factor") * pl.col("share_factor")
    return (
        add_adjustment_factor(split_adjusted.with_columns(date="period_end"), adjustments)
        .with_columns(pl.col("adjusted_shares") / spinoff_factor)
        .drop("date", "adjustment_factor", "share_factor")
    )
