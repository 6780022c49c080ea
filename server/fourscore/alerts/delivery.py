"""Turns waiting alerts into pushes, at most once each and within the caps."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from fourscore.accounts.models import User, UserSession
from fourscore.accounts.tier import build_subscriber_condition
from fourscore.alerts.models import Alert, AlertEvent, AlertKind, DeviceToken
from fourscore.alerts.push import send_messages
from fourscore.alerts.push.message import PushMessage
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.live import publish_change

CAP_PERIOD = timedelta(hours=24)
MAX_PUSH_COUNT = 10
MAX_NEWS_PUSH_COUNT = 5
MAX_PUSH_DELAY = timedelta(hours=12)
"""An alert that has waited longer, because of an outage, stays in the inbox without a push."""


def list_waiting_user_ids() -> Sequence[UUID]:
    statement = select(Alert.user_id).where(Alert.is_push_pending).distinct()
    return db.session.scalars(statement.order_by(Alert.user_id)).all()


def deliver_alerts(user_ids: Sequence[UUID]) -> None:
    """The claim commits before anything is sent: a crash can drop a push, but never repeat one."""
    # The row locks serialize the workers that handle one user, so the caps are exact.
    users = db.session.execute(
        select(User.id, build_subscriber_condition(User.id, get_now()))
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True, of=User)
    )
    subscriber_ids = {user_id for user_id, is_subscriber in users if is_subscriber}
    alerts = db.session.scalars(
        select(Alert).where(Alert.user_id.in_(user_ids), Alert.is_push_pending)
    ).all()
    messages = _claim_pushes(alerts, subscriber_ids)
    alerted_user_ids = {alert.user_id for alert in alerts}
    db.session.commit()
    for user_id in alerted_user_ids:
        publish_change("alerts", user_id=user_id)
    if unregistered_tokens := send_messages(messages):
        db.session.execute(delete(DeviceToken).where(DeviceToken.token.in_(unregistered_tokens)))
        db.session.commit()


def _claim_pushes(alerts: Sequence[Alert], subscriber_ids: set[UUID]) -> list[PushMessage]:
    now = get_now()
    user_ids = {alert.user_id for alert in alerts}
    devices_by_user = _load_devices(user_ids)
    kind_counts_by_user = _count_recent_pushes(user_ids)
    kinds = list(AlertKind)
    messages: list[PushMessage] = []
    for alert in sorted(alerts, key=lambda alert: (kinds.index(alert.event.kind), alert.event_id)):
        alert.is_push_pending = False
        event, devices = alert.event, devices_by_user[alert.user_id]
        kind_counts = kind_counts_by_user[alert.user_id]
        is_subscriber = alert.user_id in subscriber_ids
        if (
            not devices
            or _is_capped(event.kind, kind_counts)
            or now - alert.created_at > MAX_PUSH_DELAY
            or (event.kind is AlertKind.TARGET and not is_subscriber)
        ):
            continue
        alert.pushed_at = now
        kind_counts[event.kind] += 1
        messages += (
            PushMessage(
                token=device.token,
                platform=device.platform,
                alert_id=alert.id,
                ticker=event.company.ticker,
                title=f"{event.company.ticker}: {event.title}",
                body=event.get_body(is_subscriber=is_subscriber),
            )
            for device in devices
        )
    return messages


def _is_capped(kind: AlertKind, kind_counts: Counter[AlertKind]) -> bool:
    is_news_capped = kind is AlertKind.NEWS and kind_counts[kind] >= MAX_NEWS_PUSH_COUNT
    return is_news_capped or kind_counts.total() >= MAX_PUSH_COUNT


def _load_devices(user_ids: set[UUID]) -> defaultdict[UUID, list[DeviceToken]]:
    devices_by_user = defaultdict(list)
    for device in db.session.scalars(
        select(DeviceToken)
        .join(UserSession)
        .where(DeviceToken.user_id.in_(user_ids), UserSession.expires_at > get_now())
    ):
        devices_by_user[device.user_id].append(device)
    return devices_by_user


def _count_recent_pushes(user_ids: set[UUID]) -> defaultdict[UUID, Counter[AlertKind]]:
    period_start = get_now() - CAP_PERIOD
    kind_counts_by_user = defaultdict[UUID, Counter[AlertKind]](Counter)
    for user_id, kind in db.session.execute(
        select(Alert.user_id, AlertEvent.kind)
        .join(AlertEvent)
        .where(Alert.user_id.in_(user_ids), Alert.pushed_at > period_start)
        # Implied by the line above, and lets the query use the inbox index.
        .where(Alert.created_at > period_start - MAX_PUSH_DELAY)
    ):
        kind_counts_by_user[user_id][kind] += 1
    return kind_counts_by_user
