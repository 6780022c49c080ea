"""The order, scheduling and recovery of the daily job. Each step has tests in its own package."""

from unittest.mock import Mock

import pytest

from fourscore.core.errors import DependencyUnavailableError
from fourscore.core.locks import JobAlreadyRunningError, hold_job_lock
from fourscore.jobs import market, tasks
from tests.factories import FeedStateFactory

STEP_NAMES = (
    "import_feed",
    "update_scores",
    "update_track_record",
    "train_model",
    "update_targets",
    "detect_market_alerts",
)


@pytest.fixture
def steps(app, monkeypatch):
    FeedStateFactory()
    steps = Mock()
    for name in STEP_NAMES:
        monkeypatch.setattr(market, name, getattr(steps, name))
    return steps


def test_completed_session_is_not_updated_again(steps):
    tasks.run_daily_update_if_due()
    tasks.run_daily_update_if_due()

    assert steps.import_feed.call_count == 1


def test_update_is_retried_while_the_feed_is_late(steps, clock):
    clock.advance(days=1)

    tasks.run_daily_update_if_due()
    tasks.run_daily_update_if_due()

    assert steps.import_feed.call_count == 2


def test_retry_without_new_files_recomputes_nothing(steps):
    market.run_daily_update()
    steps.import_feed.return_value = 0

    market.run_daily_update()

    assert steps.update_scores.call_count == 1


def test_update_stays_due_after_a_step_fails(steps):
    steps.update_scores.side_effect = MemoryError

    with pytest.raises(MemoryError):
        market.run_daily_update()

    assert market.is_daily_update_due()


def test_two_updates_never_overlap(steps):
    with hold_job_lock("daily-update"), pytest.raises(JobAlreadyRunningError):
        market.run_daily_update()


def test_alerts_go_out_while_storage_is_down(steps):
    steps.update_targets.side_effect = DependencyUnavailableError("Storage", "S3_ENDPOINT_URL")

    with pytest.raises(DependencyUnavailableError):
        market.run_daily_update()

    assert steps.detect_market_alerts.call_count == 1


def test_command_reports_a_missing_feed_in_one_line(app):
    result = app.test_cli_runner().invoke(args=["daily-update"])

    assert result.exit_code == 1
    assert "manifest.json" in result.stderr


def test_every_scheduled_task_is_registered(app):
    celery = app.extensions["celery"]

    scheduled_names = {entry["task"] for entry in celery.conf.beat_schedule.values()}

    assert scheduled_names <= set(celery.tasks)
