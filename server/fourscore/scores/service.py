"""The scoring step of the daily job."""

from bisect import bisect_left
from datetime import date, timedelta

import polars as pl
from sqlalchemy import ScalarSelect, delete, func, select, update

from fourscore.companies.lookup import get_feed_as_of
from fourscore.companies.models import Company
from fourscore.core.database import db
from fourscore.core.frames import write_frame
from fourscore.quant.factors import (
    add_total,
    add_unscored_reason,
    compute_sub_scores,
    get_comparison_group,
)
from fourscore.quant.metrics import METRICS, Factor, compute_metrics
from fourscore.quant.panel import Panel
from fourscore.quant.weights import EQUAL_WEIGHT, WEIGHT_COLUMNS, build_equal_weights, learn_weights
from fourscore.scores.market_data import load_company_panel, load_member_panel
from fourscore.scores.models import Score, ScoreDay, ScoreDetail

HISTORY_PERIOD = timedelta(days=366)
CHANGE_PERIOD = timedelta(days=30)
# Bounds the memory of a backfill, whatever the number of companies.
_ROWS_PER_BATCH = 100_000


def update_scores() -> None:
    """Publish, in one transaction, the sessions of the last year after the last published one."""
    as_of = get_feed_as_of()
    last_published = db.session.scalar(select(func.max(ScoreDay.date))) or date.min
    if as_of is None or as_of <= last_published:
        return
    first_date = max(last_published + timedelta(days=1), as_of - HISTORY_PERIOD)
    panel = load_company_panel(min(first_date, as_of - CHANGE_PERIOD), as_of)
    if panel is None or panel.sessions[-1] < first_date:
        return
    indexes = range(bisect_left(panel.sessions, first_date), len(panel.sessions))
    weights = _compute_weights(panel.sessions[indexes.start :])
    batch_size = max(_ROWS_PER_BATCH // len(panel.companies), 1)
    for offset in range(0, len(indexes), batch_size):
        sub_scores = compute_sub_scores(compute_metrics(panel, indexes[offset:][:batch_size]))
        _insert_scores(sub_scores, weights.slice(offset, batch_size))
    _replace_details(panel)
    copy_scores_to_companies(panel.sessions[-1])
    db.session.commit()


def select_comparison_date(session: date) -> ScalarSelect[date]:
    """Select the published day that the 30-day change of `session` is measured from."""
    return (
        select(func.max(ScoreDay.date))
        .where(ScoreDay.date <= session - CHANGE_PERIOD)
        .scalar_subquery()
    )


def copy_scores_to_companies(session: date) -> None:
    """Set Company.score and Company.score_change from the scores of `session`."""

    def select_total(day: date | ScalarSelect[date]) -> ScalarSelect[int]:
        return (
            select(Score.total)
            .where(Score.company_id == Company.id, Score.date == day)
            .scalar_subquery()
        )

    total = select_total(session)
    change = total - select_total(select_comparison_date(session))
    db.session.execute(update(Company).values(score=total, score_change=change))


def _compute_weights(sessions: list[date]) -> pl.DataFrame:
    """Return the backtest's own weights for `sessions`, or equal ones without index members."""
    equal_weights = build_equal_weights(pl.Series(sessions))
    member_panel = load_member_panel(sessions[-1])
    if member_panel is None:
        return equal_weights
    return (
        equal_weights.select("date")
        .join_asof(learn_weights(member_panel), on="date")
        .with_columns(pl.col(WEIGHT_COLUMNS).fill_null(EQUAL_WEIGHT))
    )


def _insert_scores(sub_scores: pl.DataFrame, weights: pl.DataFrame) -> None:
    scores = add_total(sub_scores, weights)
    days = weights.join(scores.group_by("date").len("company_count"), on="date", how="left")
    write_frame(ScoreDay.__tablename__, days.with_columns(pl.col("company_count").fill_null(0)))
    columns = ["company_id", "date", "total", *(factor.value for factor in Factor)]
    write_frame(Score.__tablename__, scores.select(columns))


def _replace_details(panel: Panel) -> None:
    metrics = compute_metrics(panel, [len(panel.sessions) - 1])
    comparison_date = db.session.scalar(select(select_comparison_date(panel.sessions[-1])))
    previous_metrics = (
        compute_metrics(panel, [panel.sessions.index(comparison_date)])
        if comparison_date in panel.sessions
        else metrics.clear()
    )
    metric_documents = (
        pl.struct(
            value=pl.col(metric.key),
            median=pl.col(metric.key).median().over(get_comparison_group(metric)),
            percentile=pl.col(f"{metric.key}_percentile").round().cast(pl.Int16),
            previous_percentile=pl.col(f"{metric.key}_percentile_previous").round().cast(pl.Int16),
        ).alias(metric.key)
        for metric in METRICS
    )
    scored = (
        compute_sub_scores(metrics)
        .join(compute_sub_scores(previous_metrics), on="company_id", how="left", suffix="_previous")
        .select("company_id", metrics=pl.struct(metric_documents).struct.json_encode())
    )
    reasons = add_unscored_reason(metrics).select("company_id", "unscored_reason")
    db.session.execute(delete(ScoreDetail))
    write_frame(ScoreDetail.__tablename__, reasons.join(scored, on="company_id", how="left"))
