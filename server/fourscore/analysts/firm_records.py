"""How often each firm's targets were reached within 12 months."""

from datetime import date

import polars as pl
from sqlalchemy import delete, func, select

from fourscore.analysts.models import FirmRecord
from fourscore.analysts.schemas import TargetRecord
from fourscore.companies.adjustments import ACTION_SCHEMA, select_adjustment_actions
from fourscore.companies.closes import read_closes
from fourscore.companies.lookup import get_feed_as_of
from fourscore.companies.models import CorporateAction, Price
from fourscore.companies.research_models import AnalystAction
from fourscore.core.database import db
from fourscore.core.frames import read_frame, write_frame
from fourscore.quant.returns import add_adjustment_factor, compute_adjustments
from fourscore.quant.target_outcomes import MAX_BASE_PRICE_AGE_DAYS, add_target_outcomes

MIN_TARGET_COUNT = 20
RECORD_YEAR_COUNT = 3
"""The span of publication dates, which ends 12 months before the feed's date."""
COMPANY_BATCH_SIZE = 500

_TARGET_SCHEMA = {
    "company_id": pl.Int32,
    "date": pl.Date,
    "firm": pl.String,
    "target_price": pl.Float64,
}


def update_firm_records() -> None:
    """Recompute every record, so that a corrected price or target takes effect."""
    as_of = get_feed_as_of()
    if as_of is None:
        return
    targets = _load_ended_targets(as_of)
    batches = targets.group_by(pl.col("company_id").rank("dense") // COMPANY_BATCH_SIZE)
    outcomes = [_compute_outcomes(batch) for _, batch in batches]
    db.session.execute(delete(FirmRecord))
    if outcomes:
        counts = {"target_count": pl.len(), "reached_count": pl.col("is_reached").sum()}
        write_frame(FirmRecord.__tablename__, pl.concat(outcomes).group_by("firm").agg(**counts))
    db.session.commit()


def load_firm_records(firms: set[str]) -> dict[str, TargetRecord | None]:
    statement = select(FirmRecord.firm, FirmRecord.target_count, FirmRecord.reached_count).where(
        FirmRecord.firm.in_(firms)
    )
    return {firm: _build_record(*counts) for firm, *counts in db.session.execute(statement)}


def load_overall_record() -> TargetRecord | None:
    statement = select(func.sum(FirmRecord.target_count), func.sum(FirmRecord.reached_count))
    return _build_record(*(count or 0 for count in db.session.execute(statement).one()))


def _build_record(target_count: int, reached_count: int) -> TargetRecord | None:
    if target_count < MIN_TARGET_COUNT:
        return None
    reached_pct = round(100 * reached_count / target_count, 1)
    return TargetRecord(target_count=target_count, reached_pct=reached_pct)


def _load_ended_targets(as_of: date) -> pl.DataFrame:
    """Omit open targets, even reached ones: counting only their successes would bias the rate."""
    last_date = as_of - func.make_interval(1)
    statement = select(*(getattr(AnalystAction, name) for name in _TARGET_SCHEMA)).where(
        AnalystAction.target_price > 0,
        AnalystAction.date <= last_date,
        AnalystAction.date > last_date - func.make_interval(RECORD_YEAR_COUNT),
    )
    return read_frame(statement, _TARGET_SCHEMA)


def _compute_outcomes(targets: pl.DataFrame) -> pl.DataFrame:
    company_ids = targets["company_id"].unique().to_list()
    start = targets.select(pl.min("date").dt.offset_by(f"-{MAX_BASE_PRICE_AGE_DAYS}d")).item()
    prices = read_closes(Price.company_id.in_(company_ids) & (Price.date >= start))
    actions = read_frame(
        select_adjustment_actions().where(
            CorporateAction.company_id.in_(company_ids), CorporateAction.ex_date >= start
        ),
        ACTION_SCHEMA,
    )
    adjustments = compute_adjustments(prices, actions)

    def adjust_column(rows: pl.DataFrame, name: str) -> pl.DataFrame:
        adjusted = (pl.col(name) * pl.col("adjustment_factor")).round(6)
        return add_adjustment_factor(rows, adjustments).with_columns(adjusted)

    return add_target_outcomes(
        adjust_column(targets, "target_price"), adjust_column(prices, "close")
    ).select("firm", "is_reached")
