"""What the company's earnings and the calendar both show of a report."""

from typing import Any

from fourscore.companies.research_models import Earnings
from fourscore.companies.share_basis import ShareBasis
from fourscore.earnings.surprise import EPS_TOLERANCE, classify_outcome, compute_surprise_pct

REVENUE_TOLERANCE = 1.0


def build_report_fields(row: Earnings, basis: ShareBasis) -> dict[str, Any]:
    """Return the fields of EarningsReport."""
    # The tolerance is half a cent as reported, and the vendor restates EPS for later splits.
    split_ratio = basis.get_share_factor(row.report_date) / basis.get_share_factor(
        row.eps_basis_date
    )
    return {
        "period": row.period_end,
        "report_date": row.report_date,
        "report_time": row.report_time,
        "eps_estimate": basis.adjust_eps(row.eps_estimate, row.eps_basis_date),
        "eps_actual": basis.adjust_eps(row.eps_actual, row.eps_basis_date),
        "eps_surprise_pct": compute_surprise_pct(row.eps_estimate, row.eps_actual),
        "eps_outcome": classify_outcome(
            row.eps_estimate, row.eps_actual, EPS_TOLERANCE / split_ratio
        ),
        "revenue_estimate": row.revenue_estimate,
        "revenue_actual": row.revenue_actual,
        "revenue_surprise_pct": compute_surprise_pct(row.revenue_estimate, row.revenue_actual),
        "revenue_outcome": classify_outcome(
            row.revenue_estimate, row.revenue_actual, REVENUE_TOLERANCE
        ),
    }
