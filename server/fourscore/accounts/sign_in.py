"""Sign-in by mailed code. An account is created when its first code is verified."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from fourscore.accounts.errors import InvalidCodeError
from fourscore.accounts.mail import send_mail
from fourscore.accounts.models import SignInCode, User, UserSession
from fourscore.accounts.sessions import create_session
from fourscore.core.context import get_now, get_services, get_settings
from fourscore.core.database import db

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def generate_random_code(_email: str) -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def send_sign_in_code(email: str) -> None:
    """Mail a new code to `email`. It replaces any earlier code."""
    code = get_services().generate_sign_in_code(email)
    values = {
        "code_hash": _hash_code(email, code),
        "failed_attempt_count": 0,
        "expires_at": get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    db.session.commit()
    send_mail(
        recipient=email,
        subject="Your Fourscore sign-in code",
        body=(
            f"Your code is {code}\n\n"
            f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes. "
            "If you didn't ask for it, you can ignore this email.\n"
        ),
    )


def verify_sign_in_code(email: str, code: str) -> str:
    """Consume the code and return a session token."""
    # The row lock serializes concurrent attempts, so the attempt limit is exact.
    stored_code = db.session.get(SignInCode, email, with_for_update=True)
    # One error for every cause, so that the reply says nothing about the address.
    error = InvalidCodeError("code is wrong, expired or already used")
    if (
        stored_code is None
        or stored_code.expires_at <= get_now()
        or stored_code.failed_attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise error
    if not hmac.compare_digest(stored_code.code_hash, _hash_code(email, code)):
        stored_code.failed_attempt_count += 1
        db.session.commit()
        raise error
    db.session.delete(stored_code)
    token = create_session(_get_or_create_user(email).id)
    db.session.commit()
    return token


def delete_expired_credentials() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_now()))
    db.session.execute(delete(UserSession).where(UserSession.expires_at <= get_now()))
    db.session.commit()


def _get_or_create_user(email: str) -> User:
    user = db.session.scalar(select(User).where(User.auth_subject == email))
    if user is None:
        user = User(auth_subject=email, created_at=get_now())
        db.session.add(user)
        db.session.flush()
    return user


def _hash_code(email: str, code: str) -> str:
    # Keyed, because a million candidates are trivial to try against an unkeyed hash.
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in:{email}:{code}".encode(), "sha256").hexdigest()
