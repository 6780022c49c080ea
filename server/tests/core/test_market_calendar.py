from datetime import UTC, date, datetime

import pytest

from fourscore.core import market_calendar


def test_adding_sessions_skips_weekends_and_closures():
    # The exchange was closed on 2025-01-09, a day of mourning.
    assert market_calendar.add_sessions(date(2025, 1, 8), 2) == date(2025, 1, 13)


@pytest.mark.parametrize(
    ("now", "expected_is_open"),
    [
        (datetime(2026, 12, 8, 14, 29, tzinfo=UTC), False),
        (datetime(2026, 12, 8, 14, 30, tzinfo=UTC), True),
        (datetime(2026, 12, 8, 21, 0, tzinfo=UTC), False),
        (datetime(2026, 11, 27, 18, 30, tzinfo=UTC), False),
    ],
    ids=["before_open", "at_open", "at_close", "after_early_close"],
)
def test_market_is_open_between_open_and_close(now, expected_is_open):
    assert market_calendar.is_market_open(now) is expected_is_open


@pytest.mark.parametrize(
    ("now", "expected_is_stale"),
    [
        (datetime(2026, 12, 6, 12, 0, tzinfo=UTC), False),
        (datetime(2026, 12, 8, 2, 59, tzinfo=UTC), False),
        (datetime(2026, 12, 8, 3, 0, tzinfo=UTC), True),
    ],
    ids=["sunday", "within_monday_grace_period", "after_monday_grace_period"],
)
def test_friday_data_is_stale_six_hours_after_monday_closes(now, expected_is_stale):
    assert market_calendar.is_data_stale(date(2026, 12, 4), now) is expected_is_stale
