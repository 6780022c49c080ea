"""Total returns and the price adjustment for splits and spin-offs.

`prices` has the columns company_id, date and close, as traded. `actions` has company_id,
ex_date, type, split_ratio and cash_per_share. Numeric columns are floats. Neither frame has
to be sorted, and every result is sorted by company_id and date.
"""

import polars as pl

_PRICE_COLUMNS = ("open", "high", "low", "close")


def add_total_return(prices: pl.DataFrame, actions: pl.DataFrame) -> pl.DataFrame:
    """Add `total_return` since the company's previous row, which is null on its first row."""
    holding_value = (pl.col("close") + pl.col("dividend") + pl.col("spinoff")) * pl.col("split")
    is_same_company = pl.col("company_id") == pl.col("company_id").shift()
    return (
        prices.sort("company_id", "date")
        .join(
            align_actions(prices, actions).drop("close"),
            on=["company_id", "date"],
            how="left",
            maintain_order="left",
        )
        .with_columns(pl.col("dividend", "spinoff").fill_null(0.0), pl.col("split").fill_null(1.0))
        .with_columns(
            total_return=pl.when(is_same_company).then(holding_value / pl.col("close").shift() - 1)
        )
        .drop("dividend", "spinoff", "split")
    )


def align_actions(prices: pl.DataFrame, actions: pl.DataFrame) -> pl.DataFrame:
    """Combine the actions per company and first priced date on or after their ex_date.

    The result has company_id, date, close, split, dividend and spinoff. An action after the
    company's last price has not taken effect and is omitted.
    """
    cash = pl.col("cash_per_share").cast(pl.Float64)
    return (
        actions.filter(pl.col("type") != "delisting")
        .with_columns(pl.col("company_id").cast(prices.schema["company_id"]))
        .sort("company_id", "ex_date")
        .join_asof(
            prices.select("company_id", "date", "close").sort("company_id", "date"),
            left_on="ex_date",
            right_on="date",
            by="company_id",
            strategy="forward",
            check_sortedness=False,
        )
        .drop_nulls("date")
        .group_by("company_id", "date", maintain_order=True)
        .agg(
            pl.col("close").first(),
            split=pl.col("split_ratio").cast(pl.Float64).log().sum().exp().round(12),
            dividend=cash.filter(pl.col("type") == "dividend").sum(),
            spinoff=cash.filter(pl.col("type") == "spinoff").sum(),
        )
    )


def compute_adjustments(prices: pl.DataFrame, actions: pl.DataFrame) -> pl.DataFrame:
    """Return one row per split or spin-off: company_id, date, price_factor and split.

    `price_factor` multiplies the prices before `date`. `prices` needs only the rows of the
    ex-dates.
    """
    spinoff_factor = pl.col("close") / (pl.col("close") + pl.col("spinoff"))
    return align_actions(prices, actions.filter(pl.col("type") != "dividend")).select(
        "company_id", "date", "split", price_factor=spinoff_factor / pl.col("split")
    )


def add_adjustment_factor(rows: pl.DataFrame, adjustments: pl.DataFrame) -> pl.DataFrame:
    """Add the factors that restate each (company_id, date) row to the latest share basis.

    `adjustment_factor` multiplies a per-share amount and covers splits and spin-offs.
    `share_factor` multiplies a share count and covers splits only.
    """
    cumulative = adjustments.sort("company_id", "date").select(
        pl.col("company_id").cast(rows.schema["company_id"]),
        "date",
        adjustment_factor=pl.col("price_factor").cum_prod(reverse=True).over("company_id"),
        share_factor=pl.col("split").cum_prod(reverse=True).over("company_id"),
    )
    return (
        rows.sort("company_id", "date")
        .join_asof(
            cumulative,
            on="date",
            by="company_id",
            strategy="forward",
            allow_exact_matches=False,
            check_sortedness=False,
        )
        .with_columns(pl.col("adjustment_factor", "share_factor").fill_null(1.0))
    )


def adjust_prices(prices: pl.DataFrame, actions: pl.DataFrame) -> pl.DataFrame:
    """Restate open, high, low, close and volume, where present, to the latest share basis."""
    restated = [
        pl.col(name) * pl.col("adjustment_factor") for name in _PRICE_COLUMNS if name in prices
    ]
    if "volume" in prices:
        restated.append(pl.col("volume") * pl.col("share_factor"))
    return (
        add_adjustment_factor(prices, compute_adjustments(prices, actions))
        .with_columns(restated)
        .drop("adjustment_factor", "share_factor")
    )
