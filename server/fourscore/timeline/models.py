from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fourscore.accounts.models import User, UserId
from fourscore.companies.models import Company
from fourscore.core.database import Base

MAX_POST_LENGTH = 500
"""In Unicode code points, as Python's `len` and PostgreSQL's `char_length` count."""

PostId = Annotated[UUID, mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))]


class PostStatus(StrEnum):
    VISIBLE = "visible"
    HIDDEN = "hidden"


class ReportReason(StrEnum):
    SPAM = "spam"
    MISLEADING = "misleading"
    HARASSMENT = "harassment"
    OFFENSIVE = "offensive"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    HIDDEN = "hidden"
    DISMISSED = "dismissed"


class Post(Base):
    __tablename__ = "posts"
    __table_args__ = (
        CheckConstraint(f"char_length(text) BETWEEN 1 AND {MAX_POST_LENGTH}", name="text_length"),
        CheckConstraint("like_count >= 0", name="like_count_not_negative"),
        Index(None, "author_id", "idempotency_key", unique=True),
        Index("ix_posts_needs_review", "sequence_number", postgresql_where="needs_review"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity(), unique=True)
    """Orders posts from oldest to newest, without ties."""
    author_id: Mapped[UserId]
    idempotency_key: Mapped[str | None]
    text: Mapped[str]
    company_id: Mapped[int | None] = mapped_column(ForeignKey("companies.id"))
    like_count: Mapped[int] = mapped_column(default=0)
    status: Mapped[PostStatus] = mapped_column(default=PostStatus.VISIBLE)
    needs_review: Mapped[bool] = mapped_column(default=False)
    """Set by a report and cleared by a moderator, so it outlives a reporter's account."""
    created_at: Mapped[datetime]

    author: Mapped[User] = relationship(lazy="joined", innerjoin=True)
    company: Mapped[Company | None] = relationship(lazy="joined")


class Like(Base):
    __tablename__ = "likes"

    post_id: Mapped[PostId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)


class Report(Base):
    """A user reports a post once. A dismissed report stays, so it cannot be repeated."""

    __tablename__ = "reports"

    post_id: Mapped[PostId] = mapped_column(primary_key=True)
    reporter_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    reason: Mapped[ReportReason]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    created_at: Mapped[datetime]


class Block(Base):
    """The user does not see the author's posts."""

    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("user_id <> author_id", name="not_self"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    author_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]
