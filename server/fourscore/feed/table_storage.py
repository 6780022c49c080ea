"""Stores a parsed feed file in the database table that mirrors it."""

from datetime import date, timedelta

import polars as pl
from sqlalchemy import inspect

from fourscore.companies.market_models import BenchmarkLevel, FxRate, IndexMember
from fourscore.companies.models import CorporateAction, Price, Quote, TickerChange
from fourscore.companies.research_models import (
    AnalystAction,
    AnalystConsensus,
    Earnings,
    Fundamentals,
)
from fourscore.core.context import get_now
from fourscore.core.database import Base
from fourscore.feed.bulk_writes import upsert_rows
from fourscore.feed.corporate_actions import delete_replaced_delistings
from fourscore.feed.manifest import ManifestFile
from fourscore.feed.parsing import ROW_NUMBER, reject_rows

MAX_QUOTE_CLOCK_SKEW = timedelta(minutes=5)

MODEL_BY_TABLE: dict[str, type[Base]] = {
    "ticker_changes": TickerChange,
    "prices": Price,
    "corporate_actions": CorporateAction,
    "index_members": IndexMember,
    "benchmark": BenchmarkLevel,
    "fundamentals": Fundamentals,
    "earnings": Earnings,
    "analyst_consensus": AnalystConsensus,
    "analyst_actions": AnalystAction,
    "fx_rates": FxRate,
    "quotes": Quote,
}


def store_rows(
    file: ManifestFile, rows: pl.DataFrame, company_ids: dict[str, int], as_of: date
) -> None:
    """Upsert `rows`, with each ticker replaced by its id from `company_ids`."""
    for column in {"ticker", "new_ticker"} & set(rows.columns):
        company_id = pl.col(column).replace_strict(company_ids, default=None, return_dtype=pl.Int32)
        rows = rows.with_columns(company_id=company_id)
        unknown_rows = rows.filter(pl.col("company_id").is_null())
        reject_rows(unknown_rows, file.path, column, "a ticker of the companies table")
        rows = rows.drop(column)
    if file.table == "earnings":
        rows = rows.with_columns(eps_basis_date=as_of)
    if file.table == "corporate_actions":
        delete_replaced_delistings(rows)
    if file.table == "quotes":
        # A quote from the future would hide every close until its time.
        future_rows = rows.filter(pl.col("quoted_at") > get_now() + MAX_QUOTE_CLOCK_SKEW)
        reject_rows(future_rows, file.path, "quoted_at", "a time that is not in the future")

    model = MODEL_BY_TABLE[file.table]
    key = [column.name for column in inspect(model).primary_key]
    # Key order keeps a company's rows on few pages, which makes its reads fast.
    upsert_rows(model, rows.drop(ROW_NUMBER).sort(key), key)
