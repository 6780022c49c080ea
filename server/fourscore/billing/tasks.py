from celery import shared_task
from celery.schedules import crontab

from fourscore.billing import service
from fourscore.core.task_queue import Schedule


@shared_task
def recheck_play_subscriptions() -> None:
    service.recheck_play_subscriptions()


SCHEDULE: Schedule = {
    "recheck-play-subscriptions": {
        "task": f"{__name__}.recheck_play_subscriptions",
        "schedule": crontab(minute="*/10"),
        "options": {"expires": 600},
    }
}
