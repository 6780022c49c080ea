"""Loads a company's analyst actions with their targets on the current share basis."""

from datetime import date
from typing import Any, NamedTuple

from sqlalchemy import Row, bindparam, func, or_, select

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


def _select_preceding_value(column: Any) -> Any:
    """Select `column` from the same firm's preceding action that has a target."""
    partition = AnalystAction.firm, AnalystAction.target_price.is_(None)
    return func.lag(column).over(partition_by=partition, order_by=AnalystAction.date)


_ACTIONS = (
    select(
        AnalystAction.date,
        AnalystAction.firm,
        AnalystAction.action,
        AnalystAction.rating,
        AnalystAction.previous_rating,
        AnalystAction.target_price,
        AnalystAction.previous_target_price,
        _select_preceding_value(AnalystAction.date).label("preceding_date"),
        _select_preceding_value(AnalystAction.target_price).label("preceding_target"),
    )
    .where(AnalystAction.company_id == bindparam("company_id"))
    .subquery()
)
_STATEMENT = select(_ACTIONS).order_by(_ACTIONS.c.date.desc(), _ACTIONS.c.firm)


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
        statement = statement.where(_ACTIONS.c.date >= start)
    if action_type:
        statement = statement.where(_ACTIONS.c.action == action_type)
    if after_key:
        day, firm = after_key
        statement = statement.where(
            _ACTIONS.c.date <= day, or_(_ACTIONS.c.date < day, _ACTIONS.c.firm > firm)
        )
    rows = db.session.connection().execute(statement, {"company_id": company_id}).all()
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
