"""From metric values to percentiles, the four sub-scores and the total score."""

from collections.abc import Sequence
from enum import StrEnum

import polars as pl

from fourscore.quant.metrics import METRICS, Factor, Metric, compute_metrics
from fourscore.quant.panel import Panel

MIN_METRICS_PER_FACTOR = 2


class UnscoredReason(StrEnum):
    DELISTED = "delisted"
    NO_RECENT_PRICE = "no_recent_price"
    SHORT_PRICE_HISTORY = "short_price_history"
    NO_RECENT_FINANCIALS = "no_recent_financials"
    INCOMPLETE_FINANCIALS = "incomplete_financials"


def add_unscored_reason(metrics: pl.DataFrame) -> pl.DataFrame:
    """Add `unscored_reason`, which is null for the rows with enough data for a score."""

    def has_too_few_metrics(factor: Factor) -> pl.Expr:
        keys = [metric.key for metric in METRICS if metric.factor is factor]
        return pl.sum_horizontal(pl.col(keys).is_not_null()) < MIN_METRICS_PER_FACTOR

    return metrics.with_columns(
        unscored_reason=pl.when(~pl.col("has_recent_price"))
        .then(pl.lit(UnscoredReason.NO_RECENT_PRICE.value))
        .when(has_too_few_metrics(Factor.MOMENTUM))
        .then(pl.lit(UnscoredReason.SHORT_PRICE_HISTORY.value))
        .when(~pl.col("has_recent_filing"))
        .then(pl.lit(UnscoredReason.NO_RECENT_FINANCIALS.value))
        .when(pl.any_horizontal(has_too_few_metrics(factor) for factor in Factor))
        .then(pl.lit(UnscoredReason.INCOMPLETE_FINANCIALS.value))
    )


def compute_sub_scores(metrics: pl.DataFrame) -> pl.DataFrame:
    """Keep the rows that can be scored; add `<key>_percentile` and a 0-100 column per factor."""

    def average_percentiles(factor: Factor) -> pl.Expr:
        columns = [f"{metric.key}_percentile" for metric in METRICS if metric.factor is factor]
        return pl.mean_horizontal(columns).round(9).alias(factor.value)

    return (
        add_unscored_reason(metrics)
        .filter(pl.col("unscored_reason").is_null())
        .with_columns(_rank_metric(metric) for metric in METRICS)
        .with_columns(average_percentiles(factor) for factor in Factor)
        .with_columns(_rank_as_score(pl.col(factor.value)) for factor in Factor)
    )


def compute_member_sub_scores(panel: Panel, session_indexes: Sequence[int]) -> pl.DataFrame:
    """Rank within each session's index members, since the whole feed includes future members."""
    return compute_sub_scores(compute_metrics(panel, session_indexes).filter("is_member"))


def add_total(sub_scores: pl.DataFrame, weights: pl.DataFrame) -> pl.DataFrame:
    """Add `total`. `weights` has a date column and a `<factor>_weight` column per factor."""
    weighted_sum = pl.sum_horizontal(
        pl.col(factor.value) * pl.col(f"{factor}_weight") for factor in Factor
    )
    return (
        sub_scores.join(weights, on="date", maintain_order="left")
        .with_columns(total=weighted_sum.round(9))
        .with_columns(_rank_as_score(pl.col("total")))
    )


def get_comparison_group(metric: Metric) -> list[str]:
    """Return the columns that define the companies against which `metric` is ranked."""
    return ["date", "sector"] if metric.factor.is_ranked_within_sector else ["date"]


def _rank_metric(metric: Metric) -> pl.Expr:
    percentile = _compute_percentile(pl.col(metric.key) * metric.direction.value)
    return percentile.over(get_comparison_group(metric)).alias(f"{metric.key}_percentile")


def _rank_as_score(values: pl.Expr) -> pl.Expr:
    return _compute_percentile(values).over("date").round().cast(pl.Int16)


def _compute_percentile(values: pl.Expr) -> pl.Expr:
    """Use mid-ranks, so that ties share a percentile and a group of one gets 50."""
    return (values.rank() - 0.5) / values.count() * 100
