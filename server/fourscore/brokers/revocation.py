"""Revokes tokens at the broker through a queue, so that a broker outage loses no revocation."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from fourscore.brokers.catalog import create_adapter
from fourscore.brokers.encryption import decrypt_tokens
from fourscore.brokers.models import BrokerConnection, BrokerRevocation, ConnectionStatus
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.errors import ApiError

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_EXPONENT = 6


def queue_user_revocations(user_id: UUID) -> None:
    """Runs in the account deletion transaction and does not commit."""
    revoke_connections(BrokerConnection.user_id == user_id)


def revoke_connections(condition: ColumnElement[bool]) -> None:
    """Move the tokens of the matching connections to the queue, without committing."""
    connections = db.session.scalars(
        select(BrokerConnection)
        .where(condition, BrokerConnection.status != ConnectionStatus.REVOKED)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    for connection in connections.all():
        for encrypted_tokens in (*connection.replaced_tokens, str(connection.encrypted_tokens)):
            queue_revocation(connection.broker, encrypted_tokens)
        connection.replaced_tokens = []
        connection.status = ConnectionStatus.REVOKED
        connection.encrypted_tokens = None
    db.session.flush()


def queue_revocation(broker_id: str, encrypted_tokens: str) -> None:
    db.session.add(
        BrokerRevocation(
            broker=broker_id, encrypted_tokens=encrypted_tokens, next_attempt_at=get_now()
        )
    )


def send_due_revocations() -> None:
    """Attempt each due revocation once. A broker that fails is skipped for the rest of the run."""
    failed_broker_ids: set[str] = set()
    while claim := _claim_next_revocation(failed_broker_ids):
        revocation_id, broker_id, encrypted_tokens = claim
        try:
            create_adapter(broker_id).revoke_tokens(decrypt_tokens(encrypted_tokens))
        except ApiError as error:
            logger.warning("Revocation %s will be retried: %s", revocation_id, error.message)
            failed_broker_ids.add(broker_id)
        else:
            db.session.execute(delete(BrokerRevocation).where(BrokerRevocation.id == revocation_id))
            db.session.commit()


def _claim_next_revocation(excluded_broker_ids: set[str]) -> tuple[UUID, str, str] | None:
    """Schedule the retry before the attempt, so that a crash needs no cleanup."""
    revocation = db.session.scalar(
        select(BrokerRevocation)
        .where(
            BrokerRevocation.next_attempt_at <= get_now(),
            BrokerRevocation.broker.not_in(excluded_broker_ids),
        )
        .order_by(BrokerRevocation.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if revocation is None:
        return None
    exponent = min(revocation.attempt_count, MAX_RETRY_EXPONENT)
    revocation.next_attempt_at = get_now() + FIRST_RETRY_DELAY * 2**exponent
    revocation.attempt_count += 1
    claim = (revocation.id, revocation.broker, revocation.encrypted_tokens)
    db.session.commit()
    return claim
