"""Finds companies by ticker or name."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, any_, case, func, or_, select
from sqlalchemy.orm import defer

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
    """Every condition has an index, so only the matching rows are read."""
    ticker = term.upper()
    # The separator of a share class was removed from `term` and could have been anywhere.
    spellings = [ticker, *(f"{ticker[:index]}.{ticker[index:]}" for index in range(1, len(ticker)))]
    former_holders = select(TickerChange.company_id).where(TickerChange.old_ticker.in_(spellings))
    conditions = [
        Company.ticker.in_(spellings),
        Company.id == any_(func.array(former_holders.scalar_subquery())),
        Company.ticker.like(f"{ticker}%"),
        Company.search_terms.like(f" {term}%"),
        Company.search_terms.like(f"% {term}%"),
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
        select(Company)
        .options(defer(Company.description), defer(Company.sparkline))
        .where(condition)
        .order_by(rank, *order)
        .limit(limit)
    ).all()
