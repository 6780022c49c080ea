"""Finds companies by ticker or name."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, case, func, or_, select

from fourscore.companies.models import Company, TickerChange
from fourscore.companies.search_terms import split_words
from fourscore.core.database import db

MIN_TYPO_LENGTH = 4
MIN_TWO_TYPO_LENGTH = 5
MAX_TYPO_LENGTH = 40


def search_companies(text: str, limit: int) -> Sequence[Company]:
    """Match the exact ticker, a former ticker, a ticker prefix, the name, and last, typos."""
    # Only letters and digits remain, so the term holds no LIKE wildcard.
    term = "".join(split_words(text))
    if not term:
        return []
    return _find_matches(term, limit) or _find_similar(term, limit)


def _find_matches(term: str, limit: int) -> Sequence[Company]:
    ticker = func.replace(Company.ticker, ".", "")
    former_holders = select(TickerChange.company_id).where(
        func.replace(TickerChange.old_ticker, ".", "") == term.upper()
    )
    conditions = [
        ticker == term.upper(),
        Company.id.in_(former_holders),
        ticker.startswith(term.upper()),
        Company.search_terms.startswith(f" {term}"),
        Company.search_terms.contains(f" {term}"),
    ]
    rank = case(*((condition, index) for index, condition in enumerate(conditions)))
    return _list_ranked(or_(*conditions), rank, limit)


def _find_similar(term: str, limit: int) -> Sequence[Company]:
    """Compare `term` with the ticker and with the name's start from each word on."""
    if not MIN_TYPO_LENGTH <= len(term) <= MAX_TYPO_LENGTH:
        return []
    max_distance = 2 if len(term) >= MIN_TWO_TYPO_LENGTH else 1
    candidate = func.unnest(
        func.string_to_array(func.lower(Company.ticker).concat(Company.search_terms), " ")
    ).column_valued()
    # The longer prefix covers a letter that `term` omits.
    prefix_distances = (
        func.levenshtein_less_equal(term, func.left(candidate, length), max_distance)
        for length in (len(term), len(term) + 1)
    )
    # A match inside a word ("soft" in Microsoft) counts as one typo.
    distance = case(
        (Company.search_terms.contains(term), 1),
        else_=select(func.min(func.least(*prefix_distances))).scalar_subquery(),
    )
    return _list_ranked(distance <= max_distance, distance, limit)


def _list_ranked(
    condition: ColumnElement[bool], rank: ColumnElement[int], limit: int
) -> Sequence[Company]:
    """Order by `rank`, and within it put listed companies first and then the largest."""
    order = Company.delisted_on.is_not(None), Company.market_cap.desc().nulls_last(), Company.ticker
    return db.session.scalars(
        select(Company).where(condition).order_by(rank, *order).limit(limit)
    ).all()
