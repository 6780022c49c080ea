"""Stores new events and copies each into the inboxes of its followers."""

from collections.abc import Collection, Sequence
from dataclasses import asdict

from sqlalchemy import BigInteger, any_, func, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import aliased

from fourscore.accounts.tier import build_subscriber_condition
from fourscore.alerts.events import DetectedEvent
from fourscore.alerts.models import Alert, AlertEvent, AlertKind
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.favorites.models import HAS_ALERTS, Favorite
from fourscore.favorites.service import FREE_ALERTED_FAVORITE_COUNT


def store_events(events: Sequence[DetectedEvent], muted_company_ids: Collection[int] = ()) -> bool:
    """Add to the current transaction, and report whether any unmuted event was new."""
    if not events:
        return False
    now = get_now()
    new_events = db.session.execute(
        insert(AlertEvent).on_conflict_do_nothing().returning(AlertEvent.id, AlertEvent.company_id),
        [{**asdict(event), "created_at": now} for event in events],
        execution_options={"render_nulls": True},
    )
    event_ids = [event.id for event in new_events if event.company_id not in muted_company_ids]
    if event_ids:
        _insert_alerts(event_ids)
    return bool(event_ids)


def _insert_alerts(event_ids: list[int]) -> None:
    follower = aliased(Favorite)
    is_kind_enabled = or_(
        *((AlertEvent.kind == kind) & getattr(follower, f"alert_{kind}") for kind in AlertKind)
    )
    older_alerted_count = (
        select(func.count())
        .where(
            Favorite.user_id == follower.user_id,
            Favorite.sequence_number < follower.sequence_number,
            HAS_ALERTS,
        )
        .scalar_subquery()
    )
    is_free_alert = (AlertEvent.kind != AlertKind.TARGET) & (
        older_alerted_count < FREE_ALERTED_FAVORITE_COUNT
    )
    recipients = (
        select(follower.user_id, AlertEvent.id, AlertEvent.key, AlertEvent.created_at)
        .join_from(AlertEvent, follower, follower.company_id == AlertEvent.company_id)
        .where(
            AlertEvent.id == any_(literal(event_ids, ARRAY(BigInteger))),
            is_kind_enabled,
            build_subscriber_condition(follower.user_id, get_now()) | is_free_alert,
        )
    )
    columns = [Alert.user_id, Alert.event_id, Alert.event_key, Alert.created_at]
    db.session.execute(insert(Alert).from_select(columns, recipients).on_conflict_do_nothing())
