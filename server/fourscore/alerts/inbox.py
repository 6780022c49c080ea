from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, tuple_, update

from fourscore.accounts.sessions import CurrentUser
from fourscore.alerts.models import Alert, AlertEvent
from fourscore.alerts.schemas import AlertItem, AlertPage
from fourscore.companies.schemas import CompanySummary
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.errors import NotFoundError
from fourscore.core.live import publish_change
from fourscore.core.paging import TIMESTAMP_AND_UUID_CURSOR, PageQuery, decode_cursor, split_page

RETENTION_PERIOD = timedelta(days=90)


def list_alerts(user: CurrentUser, query: PageQuery) -> AlertPage:
    statement = (
        select(Alert)
        .where(Alert.user_id == user.id)
        .order_by(Alert.created_at.desc(), Alert.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        sort_key = decode_cursor(query.cursor, TIMESTAMP_AND_UUID_CURSOR)
        statement = statement.where(tuple_(Alert.created_at, Alert.id) < sort_key)
    alerts, next_cursor = split_page(
        db.session.scalars(statement).all(), query.limit, lambda alert: (alert.created_at, alert.id)
    )
    items = [
        AlertItem(
            id=alert.id,
            kind=alert.event.kind,
            company=CompanySummary.model_validate(alert.event.company),
            title=alert.event.title,
            body=alert.event.get_body(is_subscriber=user.is_subscriber),
            is_read=alert.is_read,
            created_at=alert.created_at,
        )
        for alert in alerts
    ]
    return AlertPage(items=items, next_cursor=next_cursor)


def count_unread_alerts(user_id: UUID) -> int:
    statement = select(func.count()).where(Alert.user_id == user_id, ~Alert.is_read)
    return db.session.execute(statement).scalar_one()


def mark_alert_read(user_id: UUID, alert_id: UUID) -> None:
    alert = db.session.get(Alert, alert_id)
    if alert is None or alert.user_id != user_id:
        raise NotFoundError(f"no alert has id {alert_id}")
    alert.is_read = True
    db.session.commit()
    publish_change("alerts", user_id=user_id)


def mark_all_alerts_read(user_id: UUID) -> None:
    db.session.execute(
        update(Alert).where(Alert.user_id == user_id, ~Alert.is_read).values(is_read=True)
    )
    db.session.commit()
    publish_change("alerts", user_id=user_id)


def delete_old_alerts() -> None:
    cutoff = get_now() - RETENTION_PERIOD
    db.session.execute(delete(AlertEvent).where(AlertEvent.created_at < cutoff))
    db.session.commit()
