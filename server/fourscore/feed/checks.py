"""Checks of a manifest against the stored data. Each raises InvalidFeedError."""

from datetime import date

from sqlalchemy import Exists, exists, func, select

from fourscore.companies.market_models import FeedState
from fourscore.companies.models import Company, Price
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.market_calendar import add_sessions, get_last_closed_session
from fourscore.feed.errors import InvalidFeedError
from fourscore.feed.manifest import MANIFEST_PATH, Manifest

# A few stocks are halted or late on any session. The larger of the two limits applies.
MAX_MISSING_CLOSE_COUNT = 5
MAX_MISSING_CLOSE_FRACTION = 0.1


def check_data_kind(manifest: Manifest, state: FeedState) -> None:
    if manifest.is_simulated != state.is_simulated:
        stored_kind = "simulated" if state.is_simulated else "real"
        raise InvalidFeedError(
            MANIFEST_PATH,
            f"isSimulated is {str(manifest.is_simulated).lower()}, but the database holds "
            f"{stored_kind} data; set DATABASE_URL to another database",
        )


def check_as_of(manifest: Manifest, state: FeedState | None) -> None:
    last_closed_session = get_last_closed_session(get_now())
    if manifest.as_of > last_closed_session:
        problem = f"asOf is {manifest.as_of}, after the last closed session {last_closed_session}"
        raise InvalidFeedError(MANIFEST_PATH, problem)
    if state and manifest.as_of < state.as_of:
        problem = f"asOf is {manifest.as_of}, which is before the imported {state.as_of}"
        raise InvalidFeedError(MANIFEST_PATH, problem)


def check_closes(as_of: date, stored_as_of: date) -> None:
    """Refuse a session that lacks many closes, because its scores would be published for good."""
    expected_count, close_count = db.session.execute(
        select(func.count(), func.count().filter(_build_close_condition(as_of)))
        .select_from(Company)
        .where(
            Company.delisted_on.is_(None),
            _build_close_condition(stored_as_of, add_sessions(as_of, -1)),
        )
    ).one()
    missing_count = expected_count - close_count
    max_missing_count = max(MAX_MISSING_CLOSE_COUNT, MAX_MISSING_CLOSE_FRACTION * expected_count)
    if missing_count > max_missing_count or (missing_count and not close_count):
        raise InvalidFeedError(
            MANIFEST_PATH,
            f"asOf is {as_of}, but prices has that session's close for only {close_count} of the "
            f"{expected_count} listed companies that traded before it",
        )


def _build_close_condition(*sessions: date) -> Exists:
    return exists().where(Price.company_id == Company.id, Price.date.in_(sessions))
