from datetime import datetime

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from fourscore.companies.models import CompanyId
from fourscore.core.database import Base


class PublisherState(Base):
    """What the polls of one feed have found."""

    __tablename__ = "publisher_states"

    url: Mapped[str] = mapped_column(primary_key=True)
    etag: Mapped[str | None]
    last_modified: Mapped[str | None]
    last_success_at: Mapped[datetime | None]
    last_item_at: Mapped[datetime | None]
    """The publication time of the newest item. A feed can stop publishing without failing."""
    last_error: Mapped[str | None]
    """Null when the last poll succeeded."""


class Article(Base):
    __tablename__ = "articles"
    __table_args__ = (
        CheckConstraint("url ~* '^https?://'", name="url_scheme"),
        Index(None, "published_at", "id"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    """Increases in commit order, because one job at a time writes articles."""
    source: Mapped[str]
    title: Mapped[str]
    url: Mapped[str]
    published_at: Mapped[datetime]
    imported_at: Mapped[datetime]
    is_backfill: Mapped[bool]
    """The article came with its feed's first poll, or was already old when it was imported."""

    # Hashes that identify a duplicate.
    url_key: Mapped[str] = mapped_column(unique=True)
    guid_key: Mapped[str | None] = mapped_column(unique=True)
    title_key: Mapped[str] = mapped_column(index=True)


class ArticleTag(Base):
    __tablename__ = "article_tags"
    __table_args__ = (
        Index(None, "company_id", "published_at", "article_id"),
        Index(None, "published_at", "article_id"),
    )

    article_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("articles.id", ondelete="CASCADE"), primary_key=True
    )
    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    published_at: Mapped[datetime]
    """A copy of the article's, so that one index pages a company's news."""
