from celery import shared_task
from celery.schedules import crontab

from fourscore.core.errors import DependencyUnavailableError
from fourscore.core.live import publish_change
from fourscore.core.task_queue import Schedule
from fourscore.targets import training


@shared_task(autoretry_for=(DependencyUnavailableError,), default_retry_delay=1800, max_retries=6)
def train_model() -> None:
    if training.train_model():
        publish_change("stats")


SCHEDULE: Schedule = {
    "train-target-model": {
        "task": f"{__name__}.train_model",
        "schedule": crontab(day_of_week="saturday", hour=6, minute=0),
    }
}
