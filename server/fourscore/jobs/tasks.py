import logging
from collections.abc import Callable

from celery import shared_task
from celery.schedules import crontab

from fourscore.core.context import get_now
from fourscore.core.locks import JobAlreadyRunningError
from fourscore.core.market_calendar import is_market_open
from fourscore.core.task_queue import Schedule
from fourscore.jobs import market, news

logger = logging.getLogger(__name__)


@shared_task
def run_daily_update_if_due() -> None:
    """Runs every ten minutes, which is also the retry for a late feed or a killed worker."""
    if market.is_daily_update_due():
        _run_unless_running(market.run_daily_update)


@shared_task
def run_quote_update_if_open() -> None:
    if is_market_open(get_now()):
        _run_unless_running(market.run_quote_update)


@shared_task
def run_news_update() -> None:
    _run_unless_running(news.run_news_update)


def _run_unless_running(run_job: Callable[[], None]) -> None:
    try:
        run_job()
    except JobAlreadyRunningError as error:
        logger.info("Skipped: %s", error.message)


SCHEDULE: Schedule = {
    "daily-update": {
        "task": f"{__name__}.run_daily_update_if_due",
        "schedule": crontab(minute="*/10"),
        "options": {"expires": 600},
    },
    "quote-update": {
        "task": f"{__name__}.run_quote_update_if_open",
        "schedule": 60,
        "options": {"expires": 60},
    },
    "news-update": {
        "task": f"{__name__}.run_news_update",
        "schedule": 60,
        "options": {"expires": 60},
    },
}
