"""Selects the corporate actions that `quant.returns` needs to adjust prices."""

from typing import Any

import polars as pl
from sqlalchemy import Double, Select, Text, cast, select

from fourscore.companies.models import CorporateAction, CorporateActionType

IS_ADJUSTMENT = CorporateAction.type.in_([CorporateActionType.SPLIT, CorporateActionType.SPINOFF])
ACTION_SCHEMA = {
    "company_id": pl.Int32,
    "ex_date": pl.Date,
    "type": pl.String,
    "split_ratio": pl.Float64,
    "cash_per_share": pl.Float64,
}


def select_adjustment_actions() -> Select[*tuple[Any, ...]]:
    """Select the splits and spin-offs, with the columns of ACTION_SCHEMA."""
    return select_actions().where(IS_ADJUSTMENT)


def select_actions() -> Select[*tuple[Any, ...]]:
    """Select the actions of every type, with the columns of ACTION_SCHEMA."""
    return select(
        CorporateAction.company_id,
        CorporateAction.ex_date,
        cast(CorporateAction.type, Text),
        cast(CorporateAction.split_ratio, Double),
        cast(CorporateAction.cash_per_share, Double),
    )
