"""Loads the imported feed into the panels that `fourscore.quant` computes on."""

from datetime import date, timedelta
from typing import Any

import polars as pl
from sqlalchemy import ColumnElement, Select, select, true, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from fourscore.companies.closes import read_closes
from fourscore.companies.market_models import BenchmarkLevel, IndexMember
from fourscore.companies.models import Company, CorporateAction, CorporateActionType, Price
from fourscore.companies.research_models import Fundamentals
from fourscore.core.frames import read_frame
from fourscore.quant.filings import MAX_FILING_AGE
from fourscore.quant.panel import MarketData, Panel, build_panel

# Covers a year of sessions, and every corporate action since the oldest usable period end.
_PRICE_HISTORY = MAX_FILING_AGE + timedelta(days=7)
# A report is restated for the spin-offs during its twelve months.
_SPINOFF_HISTORY = timedelta(days=366)
# A usable report is compared with the reports of the three years before it.
_FILING_HISTORY = timedelta(days=3 * 366 + 31)
_DTYPES: dict[str, type[pl.DataType]] = {
    "company_id": pl.Int32,
    "sector": pl.String,
    "type": pl.String,
}


def load_company_panel(first_date: date, last_date: date) -> Panel | None:
    """Load every company with the history needed to score first_date to last_date."""
    return _load_panel(None, first_date - _PRICE_HISTORY, last_date)


def load_member_panel(last_date: date) -> Panel | None:
    """Load the whole history of every company that has ever been an index member."""
    return _load_panel(select(IndexMember.company_id), date.min + _FILING_HISTORY, last_date)


def _load_panel(company_ids: Select[int] | None, first_date: date, last_date: date) -> Panel | None:
    def is_included(column: InstrumentedAttribute[int]) -> ColumnElement[bool]:
        return true() if company_ids is None else column.in_(company_ids)

    prices = read_closes(is_included(Price.company_id) & Price.date.between(first_date, last_date))
    if prices.is_empty():
        return None
    is_earlier_spinoff = (
        (CorporateAction.type == CorporateActionType.SPINOFF)
        & (CorporateAction.ex_date >= first_date - _SPINOFF_HISTORY)
        & (CorporateAction.ex_date < first_date)
    )
    spinoff_keys = select(CorporateAction.company_id, CorporateAction.ex_date).where(
        is_included(CorporateAction.company_id), is_earlier_spinoff
    )
    spinoff_closes = select(Price.company_id, Price.date, Price.close).where(
        tuple_(Price.company_id, Price.date).in_(spinoff_keys)
    )
    companies = select(Company.id.label("company_id"), Company.sector, Company.delisted_on)
    actions = select(CorporateAction.__table__).where(
        is_included(CorporateAction.company_id),
        (CorporateAction.ex_date >= first_date) | is_earlier_spinoff,
    )
    fundamentals = select(Fundamentals.__table__).where(
        is_included(Fundamentals.company_id),
        Fundamentals.period_end >= first_date - _FILING_HISTORY,
    )
    return build_panel(
        MarketData(
            companies=_read_rows(companies.where(is_included(Company.id))),
            prices=pl.concat([_read_rows(spinoff_closes), prices]),
            actions=_read_rows(actions),
            fundamentals=_read_rows(fundamentals),
            index_members=_read_rows(select(IndexMember.__table__)),
            benchmark=_read_rows(select(BenchmarkLevel.__table__)),
        )
    )


def _read_rows(statement: Select[*tuple[Any, ...]]) -> pl.DataFrame:
    schema = {
        name: pl.Date if column.type.python_type is date else _DTYPES.get(name, pl.Float64)
        for name, column in statement.selected_columns.items()
    }
    return read_frame(statement, schema)
