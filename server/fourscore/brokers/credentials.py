"""Calls a broker with a connection's access token, and refreshes the token when it is refused."""

from collections.abc import Callable
from contextlib import suppress
from typing import TypeVar
from uuid import UUID

from fourscore.brokers.adapter import BrokerAdapter
from fourscore.brokers.catalog import create_adapter
from fourscore.brokers.encryption import decrypt_tokens, encrypt_tokens
from fourscore.brokers.errors import BrokerConnectionExpiredError, CredentialRefusedError
from fourscore.brokers.models import BrokerConnection, ConnectionStatus
from fourscore.core.database import db
from fourscore.core.live import publish_change

ResultT = TypeVar("ResultT")


def call_broker(connection_id: UUID, call: Callable[[BrokerAdapter, str], ResultT]) -> ResultT:
    """Commit, which releases the database connection, then run `call(adapter, access_token)`.

    `call` must not read ORM attributes: that would begin a transaction. It runs a second time
    only after the broker refused the token, which means that the first call had no effect.
    """
    connection = _get_active_connection(connection_id)
    adapter = create_adapter(connection.broker)
    access_token = decrypt_tokens(str(connection.encrypted_tokens)).access_token
    db.session.commit()
    with suppress(CredentialRefusedError):
        return call(adapter, access_token)
    access_token = _refresh_access_token(connection_id, adapter, access_token)
    with suppress(CredentialRefusedError):
        return call(adapter, access_token)
    raise _expire_connection(_get_active_connection(connection_id, with_lock=True))


def require_active(connection: BrokerConnection) -> None:
    if connection.status is not ConnectionStatus.ACTIVE:
        raise _build_expired_error(connection)


def _get_active_connection(connection_id: UUID, *, with_lock: bool = False) -> BrokerConnection:
    connection = db.session.get(
        BrokerConnection,
        connection_id,
        populate_existing=True,
        with_for_update={"key_share": True} if with_lock else None,
    )
    if connection is None:
        raise BrokerConnectionExpiredError(f"connection {connection_id} was deleted")
    require_active(connection)
    return connection


def _refresh_access_token(connection_id: UUID, adapter: BrokerAdapter, refused_token: str) -> str:
    # The only broker call under a row lock. A refresh token may be single-use, and a broker may
    # revoke the whole grant when two processes present the same one.
    connection = _get_active_connection(connection_id, with_lock=True)
    tokens = decrypt_tokens(str(connection.encrypted_tokens))
    if tokens.access_token == refused_token:
        if tokens.refresh_token is None:
            raise _expire_connection(connection)
        try:
            tokens = adapter.refresh_tokens(tokens.refresh_token)
        except CredentialRefusedError as error:
            raise _expire_connection(connection) from error
        connection.encrypted_tokens = encrypt_tokens(tokens)
    db.session.commit()
    return tokens.access_token


def _expire_connection(connection: BrokerConnection) -> BrokerConnectionExpiredError:
    """Commit the expired status and return the error to raise."""
    connection.status = ConnectionStatus.EXPIRED
    user_id, error = connection.user_id, _build_expired_error(connection)
    db.session.commit()
    publish_change("connections", "orders", user_id=user_id)
    return error


def _build_expired_error(connection: BrokerConnection) -> BrokerConnectionExpiredError:
    return BrokerConnectionExpiredError(
        f"connection {connection.id} is {connection.status}; link the broker again",
        {"connectionId": str(connection.id), "broker": connection.broker},
    )
