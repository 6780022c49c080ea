from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fourscore.core.database import Base

UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
"""A column that refers to a user. Its row is deleted with the account."""


class Experience(StrEnum):
    BEGINNER = "beginner"
    INTERMEDIATE = "intermediate"
    ADVANCED = "advanced"


class Role(StrEnum):
    USER = "user"
    MODERATOR = "moderator"


class User(Base):
    """The four profile columns are null until onboarding sets them together."""

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("char_length(display_name) BETWEEN 2 AND 30", name="display_name_length"),
        CheckConstraint("country ~ '^[A-Z]{2}$'", name="country_code"),
        CheckConstraint("currency ~ '^[A-Z]{3}$'", name="currency_code"),
        CheckConstraint(
            "num_nulls(display_name, country, currency, experience) IN (0, 4)",
            name="profile_complete",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_subject: Mapped[str] = mapped_column(unique=True)
    """The email address, in lower case."""
    display_name: Mapped[str | None]
    country: Mapped[str | None]
    currency: Mapped[str | None]
    experience: Mapped[Experience | None]
    role: Mapped[Role] = mapped_column(default=Role.USER)
    created_at: Mapped[datetime]


class SignInCode(Base):
    """The latest code sent to an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class UserSession(Base):
    """Backs one session token. Deleting the row revokes the token."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class Entitlement(Base):
    """A user is a subscriber while any of their entitlements is active and unexpired."""

    __tablename__ = "entitlements"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    product_id: Mapped[str] = mapped_column(primary_key=True)
    active: Mapped[bool]
    expires_at: Mapped[datetime | None]
