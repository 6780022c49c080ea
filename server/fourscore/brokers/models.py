from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import (
    ARRAY,
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    Text,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fourscore.accounts.models import UserId
from fourscore.brokers.adapter import OrderType
from fourscore.brokers.states import OrderState
from fourscore.companies.models import Company, CompanyId
from fourscore.companies.trading import TradeSide
from fourscore.core.database import Base


class ConnectionStatus(StrEnum):
    ACTIVE = "active"
    EXPIRED = "expired"
    REVOKED = "revoked"


class BrokerAuthorization(Base):
    """An OAuth authorization in progress. The callback deletes it."""

    __tablename__ = "broker_authorizations"

    state_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    broker: Mapped[str]
    encrypted_code_verifier: Mapped[str]
    expires_at: Mapped[datetime]


class BrokerConnection(Base):
    """A revoked connection stays for its orders. Linking its account again reactivates it."""

    __tablename__ = "broker_connections"
    __table_args__ = (
        UniqueConstraint("user_id", "broker", "account_id"),
        CheckConstraint("(status = 'revoked') = (encrypted_tokens IS NULL)", name="tokens_present"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId]
    broker: Mapped[str]
    account_id: Mapped[str]
    status: Mapped[ConnectionStatus]
    encrypted_tokens: Mapped[str | None]
    replaced_tokens: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    """The encrypted tokens of earlier links, kept so that they are revoked with the connection."""
    created_at: Mapped[datetime]


class BrokerRevocation(Base):
    """Tokens that are still to be revoked at the broker. The row does not refer to a user."""

    __tablename__ = "broker_revocations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    broker: Mapped[str]
    encrypted_tokens: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]


class OrderTransition(Base):
    """One change of an order's state or filled quantity."""

    __tablename__ = "order_transitions"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id", ondelete="CASCADE"), index=True)
    state: Mapped[OrderState]
    filled_qty: Mapped[Decimal]
    average_fill_price: Mapped[Decimal | None]
    recorded_at: Mapped[datetime]


class Order(Base):
    """The NUMERIC columns have no scale, so PostgreSQL rounds nothing that a broker reports."""

    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "user_id", "sequence_number"),
        Index(
            None,
            "next_check_at",
            postgresql_where=text("state IN ('pending', 'submitted', 'partially_filled')"),
        ),
        CheckConstraint("qty > 0", name="qty_positive"),
        CheckConstraint("filled_qty BETWEEN 0 AND qty", name="filled_qty_range"),
        CheckConstraint("limit_price > 0", name="limit_price_positive"),
        CheckConstraint("(type = 'limit') = (limit_price IS NOT NULL)", name="limit_price_present"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    """Sent to the broker as the client order id."""
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UserId]
    idempotency_key: Mapped[str]
    connection_id: Mapped[UUID] = mapped_column(
        ForeignKey("broker_connections.id", ondelete="CASCADE"), index=True
    )
    company_id: Mapped[CompanyId]
    side: Mapped[TradeSide]
    type: Mapped[OrderType]
    qty: Mapped[Decimal]
    limit_price: Mapped[Decimal | None]
    state: Mapped[OrderState]
    filled_qty: Mapped[Decimal] = mapped_column(default=Decimal(0))
    average_fill_price: Mapped[Decimal | None]
    broker_order_id: Mapped[str | None]
    reason: Mapped[str | None]
    cancel_requested_at: Mapped[datetime | None]
    next_check_at: Mapped[datetime]
    """The end of the lease: until then, only the process that set it may send the order."""
    created_at: Mapped[datetime]

    connection: Mapped[BrokerConnection] = relationship(lazy="joined", innerjoin=True)
    company: Mapped[Company] = relationship(lazy="joined", innerjoin=True)
    transitions: Mapped[list[OrderTransition]] = relationship(order_by=OrderTransition.id)
