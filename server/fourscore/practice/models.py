from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, Numeric, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fourscore.accounts.models import UserId
from fourscore.companies.models import Company, CompanyId
from fourscore.core.database import Base

STARTING_CASH = Decimal(100_000)

AccountId = Annotated[
    UUID, mapped_column(ForeignKey("practice_accounts.user_id", ondelete="CASCADE"))
]


class PracticeAccount(Base):
    """Created by the first trade. Its row lock serializes every change to the portfolio."""

    __tablename__ = "practice_accounts"
    __table_args__ = (CheckConstraint("cash >= 0", name="cash_not_negative"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    cash: Mapped[Decimal] = mapped_column(Numeric)
    started_at: Mapped[datetime]


class PracticePosition(Base):
    __tablename__ = "practice_positions"
    __table_args__ = (CheckConstraint("qty > 0", name="qty_positive"),)

    user_id: Mapped[AccountId] = mapped_column(primary_key=True)
    company_id: Mapped[CompanyId] = mapped_column(primary_key=True, index=True)
    qty: Mapped[Decimal] = mapped_column(Numeric)
    cost_basis: Mapped[Decimal] = mapped_column(Numeric)
    """What the shares still held cost in total, by the average cost method."""

    company: Mapped[Company] = relationship(lazy="joined")


class PracticeEntryKind(StrEnum):
    BUY = "buy"
    SELL = "sell"
    SPLIT = "split"
    DIVIDEND = "dividend"
    SPINOFF = "spinoff"
    DELISTING = "delisting"


class PracticeEntry(Base):
    """A trade or an applied corporate action. Cash and positions are the sums of these rows."""

    __tablename__ = "practice_entries"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index("ix_practice_entries_history", "user_id", "session", "id"),
        Index(
            "ix_practice_entries_applied_once",
            "user_id",
            "company_id",
            "session",
            "kind",
            unique=True,
            # A delisting closes the position, so it recurs only for shares that a late split adds.
            postgresql_where="idempotency_key IS NULL AND kind <> 'delisting'",
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    user_id: Mapped[AccountId]
    company_id: Mapped[CompanyId]
    kind: Mapped[PracticeEntryKind]
    qty: Mapped[Decimal] = mapped_column(Numeric)
    """The shares traded, or the shares that a corporate action applied to."""
    price: Mapped[Decimal | None] = mapped_column(Numeric)
    """The fill price, or the cash paid per share. Null for a split."""
    qty_change: Mapped[Decimal] = mapped_column(Numeric)
    cash_change: Mapped[Decimal] = mapped_column(Numeric)
    session: Mapped[date]
    """The session of the fill price, or the ex-date. It decides entitlement to later actions."""
    executed_at: Mapped[datetime]
    idempotency_key: Mapped[str | None]
    """Null for a corporate action."""

    company: Mapped[Company] = relationship(lazy="joined", innerjoin=True)
