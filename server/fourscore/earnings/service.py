from collections.abc import Sequence
from datetime import date, timedelta
from itertools import takewhile
from statistics import fmean, median

from sqlalchemy import bindparam, select

from fourscore.companies.lookup import get_feed_as_of, is_stale
from fourscore.companies.models import Company
from fourscore.companies.research_models import Earnings
from fourscore.companies.share_basis import ShareBasis, load_share_basis
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.market_calendar import get_exchange_date
from fourscore.earnings.price_moves import load_price_moves
from fourscore.earnings.reports import build_report_fields
from fourscore.earnings.schemas import BeatRecord, CompanyEarnings, EarningsQuarter
from fourscore.earnings.surprise import EarningsOutcome, compute_growth_pct

RECORD_QUARTER_COUNT = 12
MAX_RESULT_DELAY = timedelta(days=7)
"""How long after its date a report without results still counts as the next one."""
YEAR_AGO_DAY_COUNTS = range(350, 381)
"""Fiscal years of 52 or 53 weeks end on different dates."""

_ROWS_STATEMENT = (
    select(Earnings)
    .where(Earnings.company_id == bindparam("company_id"))
    .order_by(Earnings.period_end.desc())
)


def get_company_earnings(company: Company) -> CompanyEarnings:
    rows = db.session.scalars(_ROWS_STATEMENT, {"company_id": company.id}).all()
    reported_rows = [row for row in rows if _has_results(row)]
    basis = load_share_basis(company)
    price_moves = load_price_moves(company, basis, reported_rows)
    history = [
        _build_quarter(row, reported_rows[index:], basis, price_moves.get(row.period_end))
        for index, row in enumerate(reported_rows)
    ]
    today = get_exchange_date(get_now())
    next_row = None if company.delisted_on else _find_next_row(rows, today)
    recent = history[:RECORD_QUARTER_COUNT]
    move_sizes = [abs(item.price_move_pct) for item in recent if item.price_move_pct is not None]
    as_of = get_feed_as_of()
    return CompanyEarnings(
        ticker=company.ticker,
        next_report=_build_quarter(next_row, reported_rows, basis, None) if next_row else None,
        days_until_next_report=(next_row.report_date - today).days if next_row else None,
        history=history,
        eps_record=_build_record([(item.eps_outcome, item.eps_surprise_pct) for item in history]),
        revenue_record=_build_record(
            [(item.revenue_outcome, item.revenue_surprise_pct) for item in history]
        ),
        average_move_pct=round(fmean(move_sizes), 2) if move_sizes else None,
        as_of=as_of,
        is_stale=is_stale(as_of),
    )


def _has_results(row: Earnings) -> bool:
    return row.eps_actual is not None or row.revenue_actual is not None


def _find_next_row(rows: Sequence[Earnings], today: date) -> Earnings | None:
    """Return the first period after the last reported one. `rows` is newest first."""
    unreported_rows = takewhile(lambda row: not _has_results(row), rows)
    due_rows = [row for row in unreported_rows if row.report_date >= today - MAX_RESULT_DELAY]
    return due_rows[-1] if due_rows else None


def _build_quarter(
    row: Earnings, older_rows: Sequence[Earnings], basis: ShareBasis, price_move_pct: float | None
) -> EarningsQuarter:
    fields = build_report_fields(row, basis)
    year_ago = next(
        (
            older_row
            for older_row in older_rows
            if (row.period_end - older_row.period_end).days in YEAR_AGO_DAY_COUNTS
        ),
        None,
    )
    eps_year_ago = revenue_year_ago = None
    if year_ago:
        eps_year_ago = basis.adjust_eps(year_ago.eps_actual, year_ago.eps_basis_date)
        revenue_year_ago = year_ago.revenue_actual
    figure_kind = "actual" if _has_results(row) else "estimate"
    return EarningsQuarter(
        **fields,
        eps_year_ago=eps_year_ago,
        eps_growth_pct=compute_growth_pct(eps_year_ago, fields[f"eps_{figure_kind}"]),
        revenue_year_ago=revenue_year_ago,
        revenue_growth_pct=compute_growth_pct(revenue_year_ago, fields[f"revenue_{figure_kind}"]),
        price_move_pct=price_move_pct,
    )


def _build_record(
    results: Sequence[tuple[EarningsOutcome | None, float | None]],
) -> BeatRecord | None:
    """Summarize (outcome, surprise_pct) pairs, which are newest first."""
    outcomes = [outcome for outcome, _ in results if outcome]
    recent = results[:RECORD_QUARTER_COUNT]
    recent_outcomes = [outcome for outcome, _ in recent if outcome]
    surprises = [surprise for _, surprise in recent if surprise is not None]
    if not recent_outcomes:
        return None
    return BeatRecord(
        quarter_count=len(recent_outcomes),
        beat_count=recent_outcomes.count(EarningsOutcome.BEAT),
        beat_streak=len(list(takewhile(lambda outcome: outcome == EarningsOutcome.BEAT, outcomes))),
        median_surprise_pct=round(median(surprises), 2) if surprises else None,
    )
