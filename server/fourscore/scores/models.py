import datetime as dt
from typing import Any

from sqlalchemy import CheckConstraint, Index, PrimaryKeyConstraint, SmallInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from fourscore.companies.models import Company, CompanyId
from fourscore.core.database import Base
from fourscore.quant.factors import UnscoredReason
from fourscore.quant.weights import WeightDriver

Index("ix_companies_ranking", -Company.score, Company.ticker)
Index("ix_companies_peers", Company.industry, Company.score)


class ScoreDay(Base):
    """A published session and the weights of its scores. It is never rewritten."""

    __tablename__ = "score_days"
    __table_args__ = (
        CheckConstraint(
            "abs(quality_weight + value_weight + growth_weight + momentum_weight - 1) < 1e-6",
            name="weights_sum_to_one",
        ),
    )

    date: Mapped[dt.date] = mapped_column(primary_key=True)
    quality_weight: Mapped[float]
    value_weight: Mapped[float]
    growth_weight: Mapped[float]
    momentum_weight: Mapped[float]
    driver: Mapped[WeightDriver | None]
    is_driver_high: Mapped[bool | None]
    company_count: Mapped[int]


class Score(Base):
    __tablename__ = "scores"
    __table_args__ = (
        CheckConstraint(
            "least(total, quality, value, growth, momentum) >= 0"
            " AND greatest(total, quality, value, growth, momentum) <= 100",
            name="range",
        ),
        # A company's rows are on a page each, so its history is read from the index alone.
        PrimaryKeyConstraint("company_id", "date", postgresql_include=["total"]),
    )

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True, index=True)
    total: Mapped[int] = mapped_column(SmallInteger)
    quality: Mapped[int] = mapped_column(SmallInteger)
    value: Mapped[int] = mapped_column(SmallInteger)
    growth: Mapped[int] = mapped_column(SmallInteger)
    momentum: Mapped[int] = mapped_column(SmallInteger)


class ScoreDetail(Base):
    """The metrics behind a listed company's latest score, or the reason that it has none."""

    __tablename__ = "score_details"
    __table_args__ = (
        CheckConstraint("(unscored_reason IS NULL) <> (metrics IS NULL)", name="reason_or_metrics"),
    )

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    unscored_reason: Mapped[UnscoredReason | None]
    # By metric key: value, median, percentile and previous_percentile.
    metrics: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))


class TrackRecord(Base):
    """The latest backtest, stored as the `BandStatistics` document that the API serves."""

    __tablename__ = "track_records"

    as_of: Mapped[dt.date] = mapped_column(primary_key=True)
    report: Mapped[dict[str, Any]] = mapped_column(JSONB)
