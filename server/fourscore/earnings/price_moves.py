"""The price move in the first session after a report."""

from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import ARRAY, Date, any_, bindparam, select

from fourscore.companies.lookup import get_price_date
from fourscore.companies.models import Company, Price
from fourscore.companies.research_models import Earnings, ReportTime
from fourscore.companies.share_basis import ShareBasis
from fourscore.core.database import db
from fourscore.core.market_calendar import add_sessions

_CLOSES_STATEMENT = select(Price.date, Price.close).where(
    Price.company_id == bindparam("company_id"),
    Price.date == any_(bindparam("sessions", type_=ARRAY(Date))),
)


def load_price_moves(
    company: Company, basis: ShareBasis, reports: Sequence[Earnings]
) -> dict[date, float]:
    """Return the percentage by period end, for the reports that have both closes."""
    price_date = get_price_date(company) or date.min
    sessions_by_period = {
        report.period_end: _find_sessions(report.report_date, report.report_time)
        for report in reports
        if report.report_date <= price_date
    }
    sessions = [session for pair in sessions_by_period.values() for session in pair]
    rows = db.session.execute(_CLOSES_STATEMENT, {"company_id": company.id, "sessions": sessions})
    closes = {session: basis.adjust_price(close, session) for session, close in rows}
    return {
        period_end: round(100 * (close_after / close_before - 1), 2)
        for period_end, (before, after) in sessions_by_period.items()
        if (close_before := closes.get(before)) and (close_after := closes.get(after))
    }


def _find_sessions(report_date: date, report_time: ReportTime | None) -> tuple[date, date]:
    """Return the last session that closed before the report and the first to close after it.

    Without a report_time, the two enclose both possibilities.
    """
    previous_day = report_date - timedelta(days=1)
    day_before = report_date if report_time == ReportTime.AFTER_CLOSE else previous_day
    day_before_move = previous_day if report_time == ReportTime.BEFORE_OPEN else report_date
    return add_sessions(day_before, 0), add_sessions(day_before_move, 1)
