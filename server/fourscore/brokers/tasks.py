from celery import shared_task
from celery.schedules import crontab

from fourscore.brokers import authorization, reconciliation, revocation
from fourscore.core.task_queue import Schedule

POLL_INTERVAL_SECONDS = 15


@shared_task
def reconcile_orders() -> None:
    reconciliation.reconcile_due_orders()


@shared_task
def send_revocations() -> None:
    revocation.send_due_revocations()


@shared_task
def delete_expired_authorizations() -> None:
    authorization.delete_expired_authorizations()


SCHEDULE: Schedule = {
    "reconcile-orders": {
        "task": f"{__name__}.reconcile_orders",
        "schedule": POLL_INTERVAL_SECONDS,
    },
    "send-broker-revocations": {
        "task": f"{__name__}.send_revocations",
        "schedule": crontab(),
    },
    "delete-expired-broker-authorizations": {
        "task": f"{__name__}.delete_expired_authorizations",
        "schedule": crontab(minute=10),
    },
}
