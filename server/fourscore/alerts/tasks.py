from uuid import UUID

from celery import shared_task
from celery.schedules import crontab

from fourscore.alerts import delivery, inbox
from fourscore.core.task_queue import Schedule, enqueue_task

USERS_PER_TASK = 250


@shared_task
def dispatch_pushes() -> None:
    """Also runs every minute, to find the alerts whose task was lost."""
    user_ids = [str(user_id) for user_id in delivery.list_waiting_user_ids()]
    for offset in range(0, len(user_ids), USERS_PER_TASK):
        enqueue_task(deliver_alerts, user_ids[offset : offset + USERS_PER_TASK])


@shared_task
def deliver_alerts(user_ids: list[str]) -> None:
    delivery.deliver_alerts([UUID(user_id) for user_id in user_ids])


@shared_task
def delete_old_alerts() -> None:
    inbox.delete_old_alerts()


SCHEDULE: Schedule = {
    "dispatch-pushes": {
        "task": f"{__name__}.dispatch_pushes",
        "schedule": 60,
        "options": {"expires": 60},
    },
    "delete-old-alerts": {
        "task": f"{__name__}.delete_old_alerts",
        "schedule": crontab(hour=3, minute=20),
    },
}
