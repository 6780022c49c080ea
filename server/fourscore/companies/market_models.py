"""Market-wide series and the state of the imported feed."""

import datetime as dt
from decimal import Decimal

from sqlalchemy import CheckConstraint, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from fourscore.companies.models import CompanyId
from fourscore.core.database import Base


class FeedState(Base):
    """The manifest of the last import. The table has at most one row."""

    __tablename__ = "feed_state"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, default=1, autoincrement=False)
    source: Mapped[str]
    is_simulated: Mapped[bool]
    as_of: Mapped[dt.date]
    benchmark_name: Mapped[str]
    imported_at: Mapped[dt.datetime]


class IndexMember(Base):
    __tablename__ = "index_members"

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    start_date: Mapped[dt.date] = mapped_column(primary_key=True)
    end_date: Mapped[dt.date | None]


class BenchmarkLevel(Base):
    __tablename__ = "benchmark_levels"
    __table_args__ = (CheckConstraint("total_return_level > 0", name="level_positive"),)

    date: Mapped[dt.date] = mapped_column(primary_key=True)
    total_return_level: Mapped[float]


class FxRate(Base):
    __tablename__ = "fx_rates"
    __table_args__ = (CheckConstraint("units_per_usd > 0", name="rate_positive"),)

    currency: Mapped[str] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    units_per_usd: Mapped[Decimal] = mapped_column(Numeric)
