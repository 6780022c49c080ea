"""Withdrawn, moved and delisting actions. docs/feed-format.md states the rules."""

from datetime import date
from typing import Any

import polars as pl
from sqlalchemy import delete, or_, select, update
from sqlalchemy.orm import aliased

from fourscore.companies.adjustments import select_actions
from fourscore.companies.models import Company, CorporateAction, CorporateActionType
from fourscore.core.database import db
from fourscore.feed.errors import InvalidFeedError

# Monthly dividends are further apart.
MAX_MOVE_DAYS = 14

_IS_DELISTING = CorporateAction.type == CorporateActionType.DELISTING


def delete_replaced_delistings(rows: pl.DataFrame) -> None:
    """Delete the stored delisting of each company that has one in `rows`, about to be stored."""
    company_ids = rows.filter(type="delisting")["company_id"].to_list()
    db.session.execute(
        delete(CorporateAction).where(_IS_DELISTING, CorporateAction.company_id.in_(company_ids))
    )


def reconcile_actions(path: str, stored_as_of: date) -> None:
    """Delete the withdrawn actions and refuse a moved one. Errors name the file at `path`."""
    is_withdrawn = or_(CorporateAction.split_ratio == 1, CorporateAction.cash_per_share == 0)
    db.session.execute(delete(CorporateAction).where(is_withdrawn, ~_IS_DELISTING))
    earlier = aliased(CorporateAction)
    duplicate = db.session.execute(
        select(Company.ticker, CorporateAction.type, earlier.ex_date, CorporateAction.ex_date)
        .join_from(CorporateAction, Company)
        .join(earlier, earlier.company_id == CorporateAction.company_id)
        .where(
            CorporateAction.ex_date > stored_as_of,
            earlier.ex_date < CorporateAction.ex_date,
            earlier.ex_date >= CorporateAction.ex_date - MAX_MOVE_DAYS,
            earlier.type == CorporateAction.type,
            earlier.split_ratio.is_not_distinct_from(CorporateAction.split_ratio),
            earlier.cash_per_share.is_not_distinct_from(CorporateAction.cash_per_share),
        )
    ).first()
    if duplicate:
        ticker, action_type, first_date, second_date = duplicate
        raise InvalidFeedError(
            path,
            f"{ticker} has the same {action_type} on {first_date} and on {second_date}; if its "
            "ex_date moved, also publish the old row with split_ratio 1 or cash_per_share 0",
        )


def mark_delisted_companies() -> None:
    """Copy each delisting's ex_date to Company.delisted_on, which the companies table may omit."""
    db.session.execute(
        update(Company)
        .values(delisted_on=CorporateAction.ex_date)
        .where(
            _IS_DELISTING,
            CorporateAction.company_id == Company.id,
            Company.delisted_on.is_distinct_from(CorporateAction.ex_date),
        )
    )


def load_actions_after(as_of: date) -> set[tuple[Any, ...]]:
    """Return the actions whose ex_date is after `as_of`. Each starts with its company_id."""
    rows = db.session.execute(select_actions().where(CorporateAction.ex_date > as_of))
    return {tuple(row) for row in rows}
