"""Stores the companies table, and keeps a company's id when its ticker changes."""

from datetime import date

import polars as pl
from sqlalchemy import exists, select, update

from fourscore.companies.models import Company, Price, TickerChange
from fourscore.companies.search_terms import build_search_terms
from fourscore.core.database import db
from fourscore.feed.bulk_writes import upsert_rows
from fourscore.feed.parsing import ROW_NUMBER, reject_rows


def load_company_ids() -> dict[str, int]:
    """Return the id of every company by its current ticker."""
    return {row.ticker: row.id for row in db.session.execute(select(Company.ticker, Company.id))}


def store_companies(rows: pl.DataFrame) -> None:
    search_terms = pl.Series([build_search_terms(name) for name in rows["name"]], dtype=pl.String)
    upsert_rows(Company, rows.drop(ROW_NUMBER).with_columns(search_terms=search_terms), ["ticker"])


def rename_companies(changes: pl.DataFrame, feed_tickers: set[str], stored_as_of: date) -> None:
    """Apply the ticker changes that are new. Call it before storing the feed's companies.

    An old ticker that is still in `feed_tickers` belongs to another company. The stored company
    is then the renamed one only if it was stored before the change took effect.
    """
    stored_keys = set(db.session.execute(select(TickerChange.old_ticker, TickerChange.date)))
    pending = {
        old_ticker: new_ticker
        for old_ticker, changed_on, new_ticker in changes.sort("date", descending=True)
        .select("old_ticker", "date", "new_ticker")
        .rows()
        if (old_ticker, changed_on) not in stored_keys
        and new_ticker in feed_tickers
        and (old_ticker not in feed_tickers or changed_on >= stored_as_of)
    }
    stored_tickers = set(load_company_ids())
    # One rename can free the ticker that another needs, so the order is found as they apply.
    while old_ticker := next(
        (
            old
            for old, new in pending.items()
            if old in stored_tickers and new not in stored_tickers
        ),
        None,
    ):
        new_ticker = pending.pop(old_ticker)
        db.session.execute(
            update(Company).where(Company.ticker == old_ticker).values(ticker=new_ticker)
        )
        stored_tickers = stored_tickers - {old_ticker} | {new_ticker}


def reject_late_changes(
    path: str, changes: pl.DataFrame, previous_ids: dict[str, int], company_ids: dict[str, int]
) -> None:
    """Refuse a change whose two tickers an earlier import stored as two companies.

    The old one would stay listed at a frozen price. Call it after storing the prices: an old
    ticker that has traded since the change belongs to another company.
    """
    unchanged_tickers = [ticker for ticker, _ in previous_ids.items() & company_ids.items()]
    candidates = changes.filter(
        pl.col("old_ticker").is_in(unchanged_tickers),
        pl.col("new_ticker").is_in(unchanged_tickers),
        pl.col("old_ticker") != pl.col("new_ticker"),
    )
    is_abandoned = [
        _is_abandoned(company_ids[old_ticker], changed_on)
        for old_ticker, changed_on in candidates.select("old_ticker", "date").rows()
    ]
    reject_rows(
        candidates.filter(pl.Series(is_abandoned, dtype=pl.Boolean)),
        path,
        "new_ticker",
        "a ticker that no earlier import stored as another company "
        "(to keep both companies, set delisted_on for old_ticker)",
    )


def _is_abandoned(company_id: int, changed_on: date) -> bool:
    """Report whether the company is listed and its prices end before `changed_on`."""
    has_price = exists().where(Price.company_id == company_id)
    statement = select(Company.id).where(
        Company.id == company_id,
        Company.delisted_on.is_(None),
        has_price,
        ~has_price.where(Price.date >= changed_on),
    )
    return db.session.scalar(statement) is not None
