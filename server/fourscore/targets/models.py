import datetime
from typing import Any

from sqlalchemy import ARRAY, CheckConstraint, Double, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from fourscore.companies.models import CompanyId
from fourscore.core.database import Base


class TargetModel(Base):
    """A trained model. The highest `version` is the current one."""

    __tablename__ = "target_models"

    version: Mapped[int] = mapped_column(primary_key=True)
    storage_key: Mapped[str]
    trained_at: Mapped[datetime.datetime]
    last_session: Mapped[datetime.date]
    accuracy: Mapped[dict[str, Any]] = mapped_column(JSONB)
    """The walk-forward result, as an `AccuracyReport` document."""


class SmartTarget(Base):
    """A company's latest forecast, made from the close of `date`."""

    __tablename__ = "smart_targets"
    __table_args__ = (
        CheckConstraint("base_price > 0", name="base_price_positive"),
        CheckConstraint("low_change_pct <= high_change_pct", name="range_ordered"),
    )

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    date: Mapped[datetime.date]
    model_version: Mapped[int] = mapped_column(ForeignKey("target_models.version"))
    base_price: Mapped[float]
    expected_change_pct: Mapped[float]
    low_change_pct: Mapped[float]
    high_change_pct: Mapped[float]
    recent_closes: Mapped[list[float]] = mapped_column(ARRAY(Double))
    """One adjusted close per session up to `date`, on the share basis of `base_price`."""
