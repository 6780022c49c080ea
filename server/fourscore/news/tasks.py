from celery import shared_task
from celery.schedules import crontab

from fourscore.core.task_queue import Schedule
from fourscore.news import articles


@shared_task
def delete_old_articles() -> None:
    articles.delete_old_articles()


SCHEDULE: Schedule = {
    "delete-old-articles": {
        "task": f"{__name__}.delete_old_articles",
        "schedule": crontab(hour=3, minute=15),
    }
}
