from celery import shared_task
from celery.schedules import crontab

from fourscore.accounts import sign_in
from fourscore.core.task_queue import Schedule


@shared_task
def delete_expired_credentials() -> None:
    sign_in.delete_expired_credentials()


SCHEDULE: Schedule = {
    "delete-expired-credentials": {
        "task": f"{__name__}.delete_expired_credentials",
        "schedule": crontab(minute=5),
    }
}
