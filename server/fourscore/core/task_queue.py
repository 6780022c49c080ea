import logging
from collections.abc import Mapping
from typing import Any

from celery import Celery, Task
from flask import Flask
from kombu.exceptions import OperationalError

from fourscore.core.market_calendar import EXCHANGE_TIME_ZONE
from fourscore.core.redis_options import REDIS_TIMEOUTS
from fourscore.settings import Settings

logger = logging.getLogger(__name__)

Schedule = dict[str, dict[str, Any]]
"""Celery beat entries by name. Crontab times are New York time."""


def init_task_queue(app: Flask, settings: Settings, schedule: Mapping[str, Any]) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "max_retries": 1,
            **REDIS_TIMEOUTS,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
        # Tasks are idempotent, so one whose worker died is delivered again.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
        timezone=EXCHANGE_TIME_ZONE.key,
        beat_schedule=dict(schedule),
    )
    celery.set_default()
    app.extensions["celery"] = celery


def enqueue_task(task: "Task[Any, Any]", *args: Any) -> None:
    """Enqueue `task` after a commit. When Redis is down, a scheduled task must find the work."""
    try:
        task.delay(*args)
    except OperationalError:
        logger.error("Task %s was not enqueued: Redis is unavailable; check REDIS_URL", task.name)
