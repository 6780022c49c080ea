"""Runs the backtest for the daily job and serves its stored report."""

from typing import Any

from sqlalchemy import delete, func, select

from fourscore.companies.lookup import is_stale
from fourscore.companies.market_models import BenchmarkLevel, FeedState
from fourscore.core.database import db
from fourscore.core.errors import NotFoundError
from fourscore.quant.backtest import Backtest, Performance, run_backtest
from fourscore.quant.weights import learn_weights
from fourscore.scores.market_data import load_member_panel
from fourscore.scores.models import TrackRecord
from fourscore.scores.schemas import BandRecord, BandStatistics, PortfolioRecord, YearReturn

INITIAL_INVESTMENT = 10_000
_SESSIONS_PER_CHART_POINT = 10


class TrackRecordUnavailableError(NotFoundError):
    code = "track_record_unavailable"


def update_track_record() -> None:
    """Replace the stored report, unless it already covers the benchmark's last session."""
    feed_state = db.session.scalar(select(FeedState))
    benchmark_end = db.session.scalar(select(func.max(BenchmarkLevel.date)))
    if feed_state is None or benchmark_end is None:
        return
    # After the benchmark's last level, the bands would be compared with a flat index.
    last_date = min(feed_state.as_of, benchmark_end)
    if db.session.get(TrackRecord, last_date) is not None:
        return
    panel = load_member_panel(last_date)
    backtest = run_backtest(panel, learn_weights(panel)) if panel else None
    if backtest is None:
        return
    report = _build_report(backtest, feed_state)
    db.session.execute(delete(TrackRecord))
    db.session.add(TrackRecord(as_of=report.as_of, report=report.model_dump(mode="json")))
    db.session.commit()


def get_band_statistics() -> BandStatistics:
    record = db.session.scalar(select(TrackRecord))
    if record is None:
        raise TrackRecordUnavailableError(
            "no backtest is stored; it needs index_members, benchmark and six months of prices"
        )
    report = BandStatistics.model_validate(record.report)
    report.is_stale = is_stale(record.as_of)
    return report


def _build_report(backtest: Backtest, feed_state: FeedState) -> BandStatistics:
    last_index = len(backtest.sessions) - 1
    chart_indexes = [*range(0, last_index, _SESSIONS_PER_CHART_POINT), last_index]
    as_of = backtest.sessions[-1]

    def summarize(performance: Performance) -> dict[str, Any]:
        turnover = performance.annual_turnover
        return {
            "annualized_pct": _to_percent(performance.annualized_return),
            "growth": (INITIAL_INVESTMENT * performance.growth[chart_indexes]).round().tolist(),
            "years": [
                YearReturn(year=year, return_pct=_to_percent(year_return))
                for year, year_return in performance.return_by_year.items()
            ],
            "max_drawdown_pct": _to_percent(performance.max_drawdown),
            "annual_turnover_pct": None if turnover is None else _to_percent(turnover),
        }

    return BandStatistics(
        bands=[
            BandRecord(
                band=f"{low}-{high}", min_score=low, max_score=high, as_of=as_of, **summarize(band)
            )
            for (low, high), band in backtest.bands.items()
        ],
        benchmark=PortfolioRecord(**summarize(backtest.benchmark)),
        benchmark_name=feed_state.benchmark_name,
        universe=PortfolioRecord(**summarize(backtest.universe)),
        dates=[backtest.sessions[index] for index in chart_indexes],
        start_date=backtest.sessions[0],
        is_five_years=backtest.is_full_period,
        is_simulated=feed_state.is_simulated,
        as_of=as_of,
    )


def _to_percent(fraction: float) -> float:
    return round(100 * fraction, 2)
