"""Links a broker account with the OAuth 2 authorization code flow and PKCE."""

import base64
import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from fourscore.accounts.errors import SessionExpiredError
from fourscore.accounts.models import User
from fourscore.accounts.sessions import CurrentUser
from fourscore.brokers.adapter import REDIRECT_URI, Tokens
from fourscore.brokers.catalog import create_adapter, require_availability
from fourscore.brokers.connections import build_connection_item
from fourscore.brokers.encryption import decrypt_text, encrypt_text, encrypt_tokens
from fourscore.brokers.errors import (
    BrokerAuthorizationError,
    BrokerUnavailableError,
    CredentialRefusedError,
)
from fourscore.brokers.models import BrokerAuthorization, BrokerConnection, ConnectionStatus
from fourscore.brokers.revocation import queue_revocation
from fourscore.brokers.schemas import ConnectionAuthorization, ConnectionItem
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.live import publish_change

AUTHORIZATION_LIFETIME = timedelta(minutes=15)


def start_authorization(user: CurrentUser, broker_id: str) -> ConnectionAuthorization:
    require_availability(broker_id, user.country)
    state, code_verifier = secrets.token_urlsafe(32), secrets.token_urlsafe(64)
    db.session.add(
        BrokerAuthorization(
            state_hash=_compute_digest(state),
            user_id=user.id,
            broker=broker_id,
            encrypted_code_verifier=encrypt_text(code_verifier),
            expires_at=get_now() + AUTHORIZATION_LIFETIME,
        )
    )
    account_hint = db.session.scalar(
        select(BrokerConnection.account_id)
        .where(BrokerConnection.user_id == user.id, BrokerConnection.broker == broker_id)
        .order_by(
            BrokerConnection.status != ConnectionStatus.EXPIRED, BrokerConnection.created_at.desc()
        )
        .limit(1)
    )
    db.session.commit()
    authorization_url = create_adapter(broker_id).build_authorization_url(
        state, _compute_digest(code_verifier), account_hint
    )
    return ConnectionAuthorization(authorization_url=authorization_url, redirect_uri=REDIRECT_URI)


def complete_authorization(user: CurrentUser, code: str, state: str) -> ConnectionItem:
    broker_id, code_verifier = _consume_state(user.id, state)
    require_availability(broker_id, user.country)
    adapter = create_adapter(broker_id)
    try:
        tokens = adapter.exchange_code(code, code_verifier)
    except CredentialRefusedError as error:
        raise BrokerAuthorizationError(f"broker {broker_id!r} refused the code") from error
    try:
        account_id = adapter.get_account(tokens.access_token).id
        return _save_connection(user.id, broker_id, account_id, tokens)
    except (BrokerUnavailableError, CredentialRefusedError, SessionExpiredError) as error:
        queue_revocation(broker_id, encrypt_tokens(tokens))
        db.session.commit()
        raise BrokerAuthorizationError(f"account at broker {broker_id!r} was not saved") from error


def delete_expired_authorizations() -> None:
    db.session.execute(
        delete(BrokerAuthorization).where(BrokerAuthorization.expires_at <= get_now())
    )
    db.session.commit()


def _consume_state(user_id: UUID, state: str) -> tuple[str, str]:
    """Delete the user's authorization with this `state`; return its broker and code verifier."""
    row = db.session.execute(
        delete(BrokerAuthorization)
        .where(
            BrokerAuthorization.state_hash == _compute_digest(state),
            BrokerAuthorization.user_id == user_id,
            BrokerAuthorization.expires_at > get_now(),
        )
        .returning(BrokerAuthorization.broker, BrokerAuthorization.encrypted_code_verifier)
    ).first()
    db.session.commit()
    if row is None:
        raise BrokerAuthorizationError("state is unknown, expired or already used")
    return row.broker, decrypt_text(row.encrypted_code_verifier)


def _save_connection(
    user_id: UUID, broker_id: str, account_id: str, tokens: Tokens
) -> ConnectionItem:
    # Account deletion locks the same row, so it either sees this connection or precedes it.
    if db.session.get(User, user_id, with_for_update={"key_share": True}) is None:
        raise SessionExpiredError("user was deleted during the authorization")
    changes = {"status": ConnectionStatus.ACTIVE, "encrypted_tokens": encrypt_tokens(tokens)}
    identity = {"user_id": user_id, "broker": broker_id, "account_id": account_id}
    # A broker may share one grant between both links, so the old tokens are revoked at unlinking.
    replaced_tokens = func.array_remove(
        func.array_append(BrokerConnection.replaced_tokens, BrokerConnection.encrypted_tokens), None
    )
    connection = db.session.scalars(
        insert(BrokerConnection)
        .values(**identity, **changes, created_at=get_now())
        .on_conflict_do_update(
            index_elements=list(identity), set_={**changes, "replaced_tokens": replaced_tokens}
        )
        .returning(BrokerConnection)
    ).one()
    item = build_connection_item(connection)
    db.session.commit()
    publish_change("connections", "orders", user_id=user_id)
    return item


def _compute_digest(text: str) -> str:
    """Return the unpadded base64url SHA-256, which is PKCE's S256 transformation."""
    digest = hashlib.sha256(text.encode()).digest()
    return base64.urlsafe_b64encode(digest).decode().rstrip("=")
