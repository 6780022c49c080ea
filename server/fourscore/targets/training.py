import logging
from datetime import date

import polars as pl
from sqlalchemy import select
from threadpoolctl import threadpool_limits

from fourscore.companies.lookup import get_feed_as_of
from fourscore.companies.market_models import IndexMember
from fourscore.core.frames import read_frame
from fourscore.quant.forecast import (
    InsufficientHistoryError,
    OutOfSampleForecasts,
    train_forecast_model,
)
from fourscore.quant.forecast_accuracy import measure_accuracy, run_baselines
from fourscore.quant.forecast_samples import build_samples
from fourscore.targets.model_store import save_model
from fourscore.targets.models import TargetModel
from fourscore.targets.price_panels import load_price_panel
from fourscore.targets.schemas import AccuracyReport, MethodAccuracy

logger = logging.getLogger(__name__)

# These two bound the time and memory of training, whatever the size of the feed.
MAX_TRAINING_COMPANIES = 800
MAX_TRAINING_SESSIONS = 3_800
REPORT_PERIOD_OFFSET = "-5y"


def train_model() -> TargetModel | None:
    """Train, test and store a new model version. Return None when the history is too short."""
    last_session = get_feed_as_of()
    if last_session is None:
        logger.warning("No model was trained: no feed has been imported")
        return None
    members = _load_members(last_session)
    company_ids = members["company_id"].unique().sort().shuffle(seed=0).head(MAX_TRAINING_COMPANIES)
    panel = load_price_panel(last_session, MAX_TRAINING_SESSIONS, company_ids.to_list())
    try:
        # The matrices are small: more BLAS threads are slower and change the rounding.
        with threadpool_limits(1):
            samples = build_samples(panel, members)
            model, forecasts = train_forecast_model(samples)
            baselines = run_baselines(samples)
    except InsufficientHistoryError as error:
        logger.warning("No model was trained: %s", error)
        return None
    report = _build_report({"network": forecasts, **baselines}, panel.sessions)
    return save_model(model, last_session, report)


def _load_members(last_session: date) -> pl.DataFrame:
    return read_frame(
        select(IndexMember.company_id, IndexMember.start_date, IndexMember.end_date).where(
            IndexMember.start_date <= last_session
        ),
        {"company_id": pl.Int64, "start_date": pl.Date, "end_date": pl.Date},
    )


def _build_report(
    forecasts_by_method: dict[str, OutOfSampleForecasts], sessions: pl.Series
) -> AccuracyReport:
    start = sessions.search_sorted(sessions.tail(1).dt.offset_by(REPORT_PERIOD_OFFSET)).item()
    reported = {
        method: forecasts.select_sessions(start, len(sessions))
        for method, forecasts in forecasts_by_method.items()
    }
    accuracies = {method: measure_accuracy(forecasts) for method, forecasts in reported.items()}
    period_start, period_end = sessions.gather(reported["network"].session_indices[[0, -1]])
    return AccuracyReport(
        period_start=period_start,
        period_end=period_end,
        forecast_count=accuracies["network"].forecast_count,
        independent_window_count=accuracies["network"].independent_window_count,
        historical_average_error_pct=100 * accuracies["network"].average_mean_absolute_error,
        **{
            method: MethodAccuracy(
                rank_correlation=accuracy.rank_correlation,
                rank_correlation_standard_error=accuracy.rank_correlation_standard_error,
                mean_absolute_error_pct=100 * accuracy.mean_absolute_error,
                range_coverage_pct=100 * accuracy.range_coverage,
            )
            for method, accuracy in accuracies.items()
        },
    )
