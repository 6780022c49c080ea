import datetime as dt
from decimal import Decimal
from enum import StrEnum
from typing import Annotated

from sqlalchemy import ARRAY, CheckConstraint, Double, ForeignKey, Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from fourscore.companies.search_terms import build_search_terms
from fourscore.core.database import Base

CompanyId = Annotated[int, mapped_column(ForeignKey("companies.id"))]
"""A column that refers to a company. The id outlives a change of ticker."""


class Company(Base):
    __tablename__ = "companies"
    __table_args__ = (
        CheckConstraint("last_price > 0", name="last_price_positive"),
        CheckConstraint("score BETWEEN 0 AND 100", name="score_range"),
        Index(
            "ix_companies_ticker_prefix", "ticker", postgresql_ops={"ticker": "text_pattern_ops"}
        ),
        Index(
            "ix_companies_search_terms",
            "search_terms",
            postgresql_using="gin",
            postgresql_ops={"search_terms": "gin_trgm_ops"},
            # Names rarely change, and every search would scan the pending list.
            postgresql_with={"fastupdate": "off"},
        ),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    ticker: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    search_terms: Mapped[str] = mapped_column(
        default=lambda context: build_search_terms(context.get_current_parameters()["name"])
    )
    exchange: Mapped[str | None]
    sector: Mapped[str | None]
    industry: Mapped[str | None]
    description: Mapped[str | None]
    delisted_on: Mapped[dt.date | None]
    logo_key: Mapped[str | None]

    # Derived by the feed importer, so that a read is one row.
    last_price: Mapped[Decimal | None] = mapped_column(Numeric(18, 6))
    previous_close: Mapped[float | None]
    """The close before `last_price`, adjusted for a split or spin-off between them."""
    change_pct: Mapped[float | None]
    market_cap: Mapped[float | None]
    price_earnings_ratio: Mapped[float | None]
    year_low: Mapped[float | None]
    year_high: Mapped[float | None]
    sparkline: Mapped[list[float] | None] = mapped_column(ARRAY(Double))
    updated_at: Mapped[dt.datetime | None]
    """The time of `last_price`: a session's close or a quote's time."""

    # Copied from the latest Score row by the scoring job.
    score: Mapped[int | None]
    score_change: Mapped[int | None]
    """The change of `score` over 30 days."""

    @property
    def logo_url(self) -> str | None:
        """The logo's path, relative to the API's address."""
        return f"/{self.logo_key}" if self.logo_key else None


class TickerChange(Base):
    __tablename__ = "ticker_changes"

    old_ticker: Mapped[str] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    company_id: Mapped[CompanyId] = mapped_column(index=True)


class Price(Base):
    """One session, as traded: never back-adjusted."""

    __tablename__ = "prices"
    __table_args__ = (CheckConstraint("close > 0", name="close_positive"),)

    # No foreign key: checking one per row doubles the import time. The importer resolves every
    # id, and companies are never deleted.
    company_id: Mapped[int] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    open: Mapped[float | None]
    high: Mapped[float | None]
    low: Mapped[float | None]
    close: Mapped[float]
    volume: Mapped[float | None]


class Quote(Base):
    """The latest intraday price. A later close supersedes it."""

    __tablename__ = "quotes"
    __table_args__ = (CheckConstraint("price > 0", name="price_positive"),)

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    price: Mapped[float]
    quoted_at: Mapped[dt.datetime]


class CorporateActionType(StrEnum):
    SPLIT = "split"
    DIVIDEND = "dividend"
    SPINOFF = "spinoff"
    DELISTING = "delisting"


class CorporateAction(Base):
    __tablename__ = "corporate_actions"
    __table_args__ = (
        CheckConstraint("split_ratio > 0", name="split_ratio_positive"),
        CheckConstraint("cash_per_share >= 0", name="cash_per_share_not_negative"),
    )

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    ex_date: Mapped[dt.date] = mapped_column(primary_key=True)
    type: Mapped[CorporateActionType] = mapped_column(primary_key=True)
    split_ratio: Mapped[Decimal | None] = mapped_column(Numeric)
    cash_per_share: Mapped[Decimal | None] = mapped_column(Numeric)
