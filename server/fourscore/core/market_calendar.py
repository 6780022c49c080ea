"""NYSE sessions. Every count of "days" in the product is a count of these."""

from bisect import bisect_left, bisect_right
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cache
from zoneinfo import ZoneInfo

import exchange_calendars

EXCHANGE_TIME_ZONE = ZoneInfo("America/New_York")
FEED_GRACE_PERIOD = timedelta(hours=6)
"""How long after a close the feed may take before its data counts as stale."""


@dataclass(frozen=True)
class _Schedule:
    sessions: list[date]
    opens: list[datetime]
    closes: list[datetime]


@cache
def _load_schedule() -> _Schedule:
    # Plain lists and bisect: a pandas lookup costs more than the rest of a request.
    schedule = exchange_calendars.get_calendar(
        "XNYS", start="1990-01-02", end="2060-12-31"
    ).schedule
    return _Schedule(
        sessions=list(schedule.index.date),
        opens=list(schedule["open"].dt.to_pydatetime()),
        closes=list(schedule["close"].dt.to_pydatetime()),
    )


def get_exchange_date(instant: datetime) -> date:
    return instant.astimezone(EXCHANGE_TIME_ZONE).date()


def list_sessions(start: date, end: date) -> list[date]:
    """Return the sessions from `start` to `end`, both included."""
    sessions = _load_schedule().sessions
    return sessions[bisect_left(sessions, start) : bisect_right(sessions, end)]


def add_sessions(start: date, session_count: int) -> date:
    """Offset the last session on or before `start` by `session_count`, which may be negative."""
    return _load_schedule().sessions[_find_session_index(start) + session_count]


def get_session_close(session: date) -> datetime:
    return _load_schedule().closes[_find_session_index(session)]


def get_last_closed_session(now: datetime) -> date:
    schedule = _load_schedule()
    return schedule.sessions[bisect_right(schedule.closes, now) - 1]


def count_sessions_since(session: date, now: datetime) -> int:
    """Count the sessions after `session` that have closed by `now`."""
    return len(list_sessions(session + timedelta(days=1), get_last_closed_session(now)))


def is_market_open(now: datetime) -> bool:
    schedule = _load_schedule()
    return now < schedule.closes[bisect_right(schedule.opens, now) - 1]


def is_data_stale(as_of: date, now: datetime) -> bool:
    """Report whether a session after `as_of` closed more than FEED_GRACE_PERIOD ago."""
    return as_of < get_last_closed_session(now - FEED_GRACE_PERIOD)


def _find_session_index(day: date) -> int:
    return bisect_right(_load_schedule().sessions, day) - 1
