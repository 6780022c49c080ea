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
    """Add adjusted_shares, flow_scale, earnings_variability and the `_1y` and `_3y` figures."""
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
    # Times the adjusted close, adjusted_shares values the business of the balance sheet: raising
    # the count equals scaling the figures down. flow_scale restates the flows to that business.
    share_count = pl.col("shares_outstanding") * pl.col("share_factor")
    return add_restatement_factors(filings, adjustments).with_columns(
        adjusted_shares=share_count / pl.col("balance_factor"),
        flow_scale=pl.col("flow_factor") / pl.col("balance_factor"),
    )


def add_restatement_factors(filings: pl.DataFrame, adjustments: pl.DataFrame) -> pl.DataFrame:
    """Add the factors that restate each report to the company after all `adjustments`.

    share_factor multiplies the share count, for splits. balance_factor multiplies the period-end
    balances and flow_factor the trailing-twelve-month flows, for spin-offs. `filings` needs
    company_id, period_end, filed_on and revenue_ttm. The result is sorted by the first two.
    """
    filings = filings.sort("company_id", "period_end")
    overlap_factors = _compute_overlap_factors(filings, adjustments)
    filings = _add_spinoff_factor(
        filings.with_columns(date="period_end"), adjustments, "balance_factor"
    )
    factor_after_filing = pl.col("adjustment_factor") * pl.col("share_factor")
    return (
        add_adjustment_factor(filings.with_columns(date="filed_on"), adjustments)
        .join(overlap_factors, on=["company_id", "period_end"], how="left")
        .with_columns(flow_factor=pl.min_horizontal(factor_after_filing, "overlap_factor"))
        .drop("date", "adjustment_factor", "overlap_factor")
        .sort("company_id", "period_end")
    )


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


def _add_spinoff_factor(rows: pl.DataFrame, adjustments: pl.DataFrame, name: str) -> pl.DataFrame:
    """Add column `name`, the price adjustment of the spin-offs after each row's date."""
    return (
        add_adjustment_factor(rows, adjustments)
        .with_columns((pl.col("adjustment_factor") * pl.col("share_factor")).alias(name))
        .drop("adjustment_factor", "share_factor")
    )


def _compute_overlap_factors(filings: pl.DataFrame, adjustments: pl.DataFrame) -> pl.DataFrame:
    """Return overlap_factor for each report filed after a spin-off, whose year began before it.

    Such a report may or may not include the distributed business, and its revenue shows which.
    Revenue that has not fallen since the last report before the spin-off gets the whole price
    adjustment, and revenue that has fallen by that adjustment or more gets none.
    """
    revenue = pl.when(pl.col("revenue_ttm") > 0).then("revenue_ttm")
    earlier_reports = filings.select("company_id", "filed_on", earlier_revenue=revenue)
    previous_days = adjustments.filter(
        (pl.col("price_factor") * pl.col("split")).round(9) < 1
    ).select(
        pl.col("company_id").cast(filings.schema["company_id"]),
        date=pl.col("date") - timedelta(days=1),
        ex_date="date",
    )
    spinoffs = (
        _add_spinoff_factor(previous_days, adjustments, "full_factor")
        .join_asof(
            earlier_reports.sort("company_id", "filed_on", maintain_order=True),
            left_on="date",
            right_on="filed_on",
            by="company_id",
            check_sortedness=False,
        )
        .drop("date", "filed_on")
    )
    revenue_decline = (pl.col("earlier_revenue") / revenue).fill_null(1.0).clip(lower_bound=1.0)
    return (
        filings.join(spinoffs, on="company_id")
        .filter(
            pl.col("ex_date") <= pl.col("filed_on"),
            pl.col("ex_date") > pl.col("period_end").dt.offset_by("-1y"),
        )
        .group_by("company_id", "period_end")
        .agg(overlap_factor=(pl.col("full_factor") * revenue_decline).min())
    )
