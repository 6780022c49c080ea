"""What companies report and what analysts publish about them, as the feed delivers it."""

import datetime as dt
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from fourscore.companies.models import CompanyId
from fourscore.core.database import Base


class Fundamentals(Base):
    __tablename__ = "fundamentals"

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    period_end: Mapped[dt.date] = mapped_column(primary_key=True)
    filed_on: Mapped[dt.date]
    revenue_ttm: Mapped[float | None]
    gross_profit_ttm: Mapped[float | None]
    operating_income_ttm: Mapped[float | None]
    net_income_ttm: Mapped[float | None]
    operating_cash_flow_ttm: Mapped[float | None]
    capex_ttm: Mapped[float | None]
    total_assets: Mapped[float | None]
    total_equity: Mapped[float | None]
    total_debt: Mapped[float | None]
    cash: Mapped[float | None]
    shares_outstanding: Mapped[float | None]


class ReportTime(StrEnum):
    BEFORE_OPEN = "before_open"
    AFTER_CLOSE = "after_close"


class Earnings(Base):
    __tablename__ = "earnings"

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    period_end: Mapped[dt.date] = mapped_column(primary_key=True)
    report_date: Mapped[dt.date] = mapped_column(index=True)
    report_time: Mapped[ReportTime | None]
    eps_estimate: Mapped[float | None]
    eps_actual: Mapped[float | None]
    revenue_estimate: Mapped[float | None]
    revenue_actual: Mapped[float | None]
    eps_basis_date: Mapped[dt.date]
    """The manifest's `asOf` when the row was imported: EPS is on that date's share basis."""


class AnalystConsensus(Base):
    __tablename__ = "analyst_consensus"

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    target_low: Mapped[float | None]
    target_mean: Mapped[float | None]
    target_high: Mapped[float | None]
    buy_count: Mapped[int | None]
    hold_count: Mapped[int | None]
    sell_count: Mapped[int | None]


class AnalystActionType(StrEnum):
    UPGRADE = "upgrade"
    DOWNGRADE = "downgrade"
    INITIATE = "initiate"
    MAINTAIN = "maintain"


class AnalystAction(Base):
    __tablename__ = "analyst_actions"

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    firm: Mapped[str] = mapped_column(primary_key=True)
    action: Mapped[AnalystActionType]
    rating: Mapped[str | None]
    previous_rating: Mapped[str | None]
    target_price: Mapped[float | None]
    previous_target_price: Mapped[float | None]
