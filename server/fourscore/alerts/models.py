from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fourscore.accounts.models import UserId
from fourscore.companies.models import Company, CompanyId
from fourscore.core.database import Base


class AlertKind(StrEnum):
    """In the order in which a user's waiting alerts receive the remaining pushes."""

    SCORE = "score"
    EARNINGS = "earnings"
    TARGET = "target"
    ANALYST = "analyst"
    NEWS = "news"


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class AlertBaseline(Base):
    """The values that a company's next score and smart target are compared with."""

    __tablename__ = "alert_baselines"

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    score: Mapped[int | None]
    """The score at the previous detection."""
    target_change_pct: Mapped[float | None]
    """The last alerted smart target, or the first one seen."""


class AlertEvent(Base):
    """A record that met an alert rule. It is stored even without followers, so it fires once."""

    __tablename__ = "alert_events"
    __table_args__ = (UniqueConstraint("key", "company_id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    key: Mapped[str]
    """Identifies the record. The events of an article about several companies share one key."""
    company_id: Mapped[CompanyId]
    kind: Mapped[AlertKind]
    title: Mapped[str]
    body: Mapped[str]
    subscriber_body: Mapped[str | None]
    """Replaces `body` for a subscriber. No other column may hold a paid value."""
    created_at: Mapped[datetime] = mapped_column(index=True)

    company: Mapped[Company] = relationship(lazy="joined", innerjoin=True)

    def get_body(self, *, is_subscriber: bool) -> str:
        return (self.subscriber_body if is_subscriber else None) or self.body


class Alert(Base):
    """An event in one user's inbox."""

    __tablename__ = "alerts"
    __table_args__ = (
        UniqueConstraint("user_id", "event_key"),
        Index(None, "user_id", "created_at", "id"),
        Index("ix_alerts_push_pending", "user_id", postgresql_where=text("is_push_pending")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    user_id: Mapped[UserId]
    event_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("alert_events.id", ondelete="CASCADE"), index=True
    )
    event_key: Mapped[str]
    created_at: Mapped[datetime]
    is_read: Mapped[bool] = mapped_column(default=False)
    is_push_pending: Mapped[bool] = mapped_column(default=True)
    pushed_at: Mapped[datetime | None]
    """When the push was claimed for sending. It counts against the cap even if it then fails."""

    event: Mapped[AlertEvent] = relationship(lazy="joined", innerjoin=True)


class DeviceToken(Base):
    """Deleted with its session, so signing out stops the pushes."""

    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[DevicePlatform]
    user_id: Mapped[UserId] = mapped_column(index=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True
    )
