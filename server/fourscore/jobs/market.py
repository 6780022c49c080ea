import logging
from collections.abc import Callable

from sqlalchemy import delete

from fourscore.alerts.detection import detect_market_alerts
from fourscore.analysts.firm_records import update_firm_records
from fourscore.companies.lookup import get_feed_as_of
from fourscore.core.context import get_now, get_settings
from fourscore.core.database import db
from fourscore.core.errors import DependencyUnavailableError
from fourscore.core.live import publish_change
from fourscore.core.locks import hold_job_lock
from fourscore.core.market_calendar import get_last_closed_session
from fourscore.feed.service import import_feed, refresh_quotes
from fourscore.jobs.models import DailyUpdate
from fourscore.practice.corporate_actions import apply_corporate_actions
from fourscore.scores.service import update_scores
from fourscore.scores.track_record import update_track_record
from fourscore.targets.service import has_model, update_targets
from fourscore.targets.training import train_model

logger = logging.getLogger(__name__)


def run_daily_update(report_progress: Callable[[str], None] = logger.info) -> None:
    """Import the feed and recompute what depends on it.

    Each step is idempotent and commits its own result, so a rerun completes an interrupted run.
    """
    with hold_job_lock("daily-update"):
        changed_file_count = import_feed(get_settings().market_data_url, report_progress)
        session = get_feed_as_of()
        if changed_file_count:
            db.session.execute(delete(DailyUpdate).where(DailyUpdate.session == session))
            db.session.commit()
        elif db.session.get(DailyUpdate, session):
            return
        apply_corporate_actions()
        publish_change("companies", "favorites", "market", "analysts", "earnings", "practice")
        report_progress("Computing scores")
        update_scores()
        publish_change("companies", "favorites", "scores", "rankings")
        report_progress("Computing the track record")
        update_track_record()
        update_firm_records()
        try:
            _update_targets(report_progress)
        except DependencyUnavailableError:
            # Only targets need object storage: the other alerts go out before the retry.
            db.session.rollback()
            detect_market_alerts()
            raise
        detect_market_alerts()
        publish_change("stats", "analysts", "targets")
        db.session.add(DailyUpdate(session=session, completed_at=get_now()))
        db.session.commit()


def is_daily_update_due() -> bool:
    """Report whether the last closed session still lacks a completed update."""
    return db.session.get(DailyUpdate, get_last_closed_session(get_now())) is None


def run_quote_update(location: str | None = None) -> None:
    """Refresh quotes from the feed at `location`, by default MARKET_DATA_URL."""
    with hold_job_lock("quote-update"):
        quote_count = refresh_quotes(location or get_settings().market_data_url)
    if quote_count:
        publish_change("companies", "favorites", "rankings", "analysts", "practice")


def _update_targets(report_progress: Callable[[str], None]) -> None:
    if not has_model():
        report_progress("Training the smart target model")
        train_model()
    report_progress("Computing smart targets")
    update_targets()
