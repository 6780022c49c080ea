"""Loads a company's analyst actions with their targets on the current share basis."""

from datetime import date
from typing import Any, NamedTuple

from sqlalchemy import Row, bindparam, or_, select, true
from sqlalchemy.orm import aliased

from fourscore.companies.research_models import AnalystAction, AnalystActionType
from fourscore.companies.share_basis import ShareBasis
from fourscore.core.database import db

ActionKey = tuple[date, str]
"""The sort key: date, descending, and firm."""


class AdjustedAction(NamedTuple):
    date: date
    firm: str
    action: AnalystActionType
    rating: str | None
    previous_rating: str | None
    target_price: float | None
    previous_target_price: float | None
    is_adjusted: bool


_ACTIONS = (
    select(
        AnalystAction.date,
        AnalystAction.firm,
        AnalystAction.action,
        AnalystAction.rating,
        AnalystAction.previous_rating,
        AnalystAction.target_price,
        AnalystAction.previous_target_price,
    )
    .where(AnalystAction.company_id == bindparam("company_id"))
    .order_by(AnalystAction.date.desc(), AnalystAction.firm)
)
_EarlierAction = aliased(AnalystAction)
# The same firm's preceding target. Only an action after an ex-date can need it.
_PRECEDING_TARGET = (
    select(_EarlierAction.date, _EarlierAction.target_price)
    .where(
        AnalystAction.date >= bindparam("first_ex_date"),
        AnalystAction.previous_target_price.is_not(None),
        _EarlierAction.company_id == AnalystAction.company_id,
        _EarlierAction.firm == AnalystAction.firm,
        _EarlierAction.date < AnalystAction.date,
        _EarlierAction.target_price.is_not(None),
    )
    .order_by(_EarlierAction.date.desc())
    .limit(1)
    .lateral()
)
_STATEMENT = _ACTIONS.add_columns(*_PRECEDING_TARGET.c).outerjoin_from(
    AnalystAction, _PRECEDING_TARGET, true()
)


def load_actions(
    company_id: int,
    basis: ShareBasis,
    *,
    limit: int | None = None,
    start: date | None = None,
    action_type: AnalystActionType | None = None,
    after_key: ActionKey | None = None,
) -> list[AdjustedAction]:
    """Return the actions from `start` on that sort after `after_key`, newest first."""
    statement = _STATEMENT.limit(limit)
    if start:
        statement = statement.where(AnalystAction.date >= start)
    if action_type:
        statement = statement.where(AnalystAction.action == action_type)
    if after_key:
        day, firm = after_key
        statement = statement.where(
            AnalystAction.date <= day, or_(AnalystAction.date < day, AnalystAction.firm > firm)
        )
    parameters = {"company_id": company_id, "first_ex_date": min(basis.ex_dates, default=date.max)}
    rows = db.session.connection().execute(statement, parameters).all()
    return [_adjust_action(row, basis) for row in rows]


def _adjust_action(row: Row[*tuple[Any, ...]], basis: ShareBasis) -> AdjustedAction:
    day, firm, action, rating, previous_rating, target, previous, preceding_day, preceding = row
    if not basis.has_adjustment_after(preceding_day or day):
        return AdjustedAction(day, firm, action, rating, previous_rating, target, previous, False)
    adjusted_target = basis.adjust_price(target, day)
    adjusted_previous = basis.adjust_price(previous, day)
    if previous and preceding and basis.has_adjustment_after(preceding_day, until=day):
        # Vendors restate previous_target_price after a split but not after a spin-off. Of the
        # two possible bases, the right one agrees with the firm's preceding target.
        expected = basis.adjust_price(preceding, preceding_day)
        alternative = basis.adjust_price(previous, preceding_day)
        if abs(alternative - expected) < abs(adjusted_previous - expected):
            adjusted_previous = alternative
    is_adjusted = (adjusted_target, adjusted_previous) != (target, previous)
    return AdjustedAction(
        day, firm, action, rating, previous_rating, adjusted_target, adjusted_previous, is_adjusted
    )
