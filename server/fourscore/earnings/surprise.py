"""Compares a reported figure with its estimate and with the year before."""

from enum import StrEnum

EPS_TOLERANCE = 0.005
"""EPS is reported in cents, so a smaller difference from the estimate is no surprise."""


class EarningsOutcome(StrEnum):
    BEAT = "beat"
    MET = "met"
    MISSED = "missed"


def classify_outcome(
    estimate: float | None, actual: float | None, tolerance: float = EPS_TOLERANCE
) -> EarningsOutcome | None:
    if estimate is None or actual is None:
        return None
    if abs(actual - estimate) < tolerance:
        return EarningsOutcome.MET
    return EarningsOutcome.BEAT if actual > estimate else EarningsOutcome.MISSED


def compute_surprise_pct(estimate: float | None, actual: float | None) -> float | None:
    """Divide by the estimate's magnitude, so that a smaller loss is positive. None for 0."""
    if not estimate or actual is None:
        return None
    return round(100 * (actual - estimate) / abs(estimate), 2)


def compute_growth_pct(year_ago: float | None, current: float | None) -> float | None:
    """Growth from a loss or from 0 has no meaningful percentage and is None."""
    return compute_surprise_pct(year_ago, current) if year_ago and year_ago > 0 else None
