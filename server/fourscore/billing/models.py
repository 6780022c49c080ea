from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fourscore.core.database import Base


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class Subscription(Base):
    """The latest verified state of a store subscription.

    The row outlives its account, so that a receipt from before a refund cannot be restored.
    """

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(primary_key=True)
    store_id: Mapped[str] = mapped_column(primary_key=True)
    """The App Store's originalTransactionId, or Google Play's purchase token."""
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    product_id: Mapped[str]
    is_active: Mapped[bool]
    will_renew: Mapped[bool | None]
    needs_acknowledgement: Mapped[bool]
    purchased_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    reported_at: Mapped[datetime]
    """When the store signed or returned this state."""


class AppStoreNotification(Base):
    """A server notification that has been applied."""

    __tablename__ = "app_store_notifications"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    received_at: Mapped[datetime]
