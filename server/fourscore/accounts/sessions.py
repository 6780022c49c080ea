"""Session tokens: a JWT that names a revocable row."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select

from fourscore.accounts.errors import SessionExpiredError
from fourscore.accounts.models import Role, User, UserSession
from fourscore.accounts.tier import build_subscriber_condition
from fourscore.core.context import get_now, get_settings
from fourscore.core.database import db

SESSION_LIFETIME = timedelta(days=90)
JWT_ALGORITHM = "HS256"


@dataclass(frozen=True, slots=True)
class CurrentUser:
    id: UUID
    session_id: UUID
    role: Role
    country: str | None
    currency: str | None
    is_subscriber: bool


# Built once: it runs on every request.
_CURRENT_USER_STATEMENT = (
    select(
        User.id,
        UserSession.id,
        User.role,
        User.country,
        User.currency,
        build_subscriber_condition(User.id, bindparam("now")),
    )
    .join(UserSession)
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now"))
)


def create_session(user_id: UUID) -> str:
    """Add a session to the current transaction and return its token."""
    session = UserSession(user_id=user_id, expires_at=get_now() + SESSION_LIFETIME)
    db.session.add(session)
    db.session.flush()
    return jwt.encode({"jti": str(session.id)}, _get_signing_key(), JWT_ALGORITHM)


def authenticate_token(token: str) -> CurrentUser:
    try:
        claims = jwt.decode(token, _get_signing_key(), [JWT_ALGORITHM], {"require": ["jti"]})
    except jwt.InvalidTokenError as error:
        raise SessionExpiredError("bearer token is missing or invalid") from error
    parameters = {"session_id": UUID(claims["jti"]), "now": get_now()}
    row = db.session.connection().execute(_CURRENT_USER_STATEMENT, parameters).first()
    if row is None:
        raise SessionExpiredError("session has expired or was revoked")
    return CurrentUser(*row)


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))
    db.session.commit()


def _get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), JWT_ALGORITHM)
