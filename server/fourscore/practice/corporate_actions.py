"""Applies splits, dividends, spin-offs and delistings to practice accounts, each once."""

from datetime import date
from decimal import ROUND_DOWN, Decimal
from uuid import UUID

from sqlalchemy import Date, Numeric, Text, bindparam, cast, exists, func, or_, select, union
from sqlalchemy.orm import aliased

from fourscore.companies.models import Company, CorporateAction, CorporateActionType, Price
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.market_calendar import EXCHANGE_TIME_ZONE
from fourscore.core.schemas import QTY_DECIMAL_PLACES
from fourscore.practice.ledger import get_held_qty, lock_account, post_entry
from fourscore.practice.models import (
    PracticeAccount,
    PracticeEntry,
    PracticeEntryKind,
    PracticePosition,
)

QTY_STEP = Decimal(10) ** -QTY_DECIMAL_PLACES

_AppliedEntry = aliased(PracticeEntry)
_PRICE_SESSION = cast(func.timezone(EXCHANGE_TIME_ZONE.key, Company.updated_at), Date)
_ENTITLED_QTY = func.sum(PracticeEntry.qty_change)

# An action is due once the company's price has reached the ex-date. The entitled shares are those
# held before the ex-date, so an action that the feed delivers late still pays the right holders.
_DUE_ACTIONS = (
    select(CorporateAction, _ENTITLED_QTY, PracticeEntry.user_id)
    .join(PracticeEntry, PracticeEntry.company_id == CorporateAction.company_id)
    .join(Company, Company.id == CorporateAction.company_id)
    .where(
        CorporateAction.type != CorporateActionType.DELISTING,
        CorporateAction.ex_date <= _PRICE_SESSION,
        CorporateAction.ex_date >= PracticeEntry.session,
        # Cash per share is on the ex-date's basis, which includes a split on the same date.
        or_(
            CorporateAction.ex_date > PracticeEntry.session,
            PracticeEntry.kind == PracticeEntryKind.SPLIT,
        ),
        ~exists().where(
            _AppliedEntry.user_id == PracticeEntry.user_id,
            _AppliedEntry.company_id == CorporateAction.company_id,
            _AppliedEntry.session == CorporateAction.ex_date,
            cast(_AppliedEntry.kind, Text) == cast(CorporateAction.type, Text),
            _AppliedEntry.idempotency_key.is_(None),
        ),
    )
    .group_by(PracticeEntry.user_id, *CorporateAction.__table__.primary_key)
    .having(_ENTITLED_QTY > 0)
)
_NEXT_DUE_ACTION = (
    _DUE_ACTIONS.where(PracticeEntry.user_id == bindparam("user_id"))
    .order_by(CorporateAction.ex_date, CorporateAction.type != CorporateActionType.SPLIT)
    .limit(1)
)

_DELISTED_POSITIONS = (
    select(
        PracticePosition.company_id,
        cast(Company.delisted_on, Date),
        func.coalesce(CorporateAction.cash_per_share, Company.last_price),
    )
    .join(Company, Company.id == PracticePosition.company_id)
    .outerjoin(
        CorporateAction,
        (CorporateAction.company_id == Company.id)
        & (CorporateAction.type == CorporateActionType.DELISTING),
    )
    .where(Company.delisted_on.is_not(None))
)
_USER_DELISTED_POSITIONS = _DELISTED_POSITIONS.where(
    PracticePosition.user_id == bindparam("user_id")
)


def apply_corporate_actions() -> None:
    """Settle every account that has an action due."""
    user_ids = db.session.scalars(
        union(
            _DUE_ACTIONS.with_only_columns(PracticeEntry.user_id),
            _DELISTED_POSITIONS.with_only_columns(PracticePosition.user_id),
        )
    ).all()
    for user_id in user_ids:
        _lock_and_settle(user_id)


def settle_if_due(user_id: UUID) -> None:
    """Keep a read from pairing a post-split price with a pre-split quantity."""
    if db.session.execute(_NEXT_DUE_ACTION, {"user_id": user_id}).first():
        _lock_and_settle(user_id)


def settle_account(account: PracticeAccount) -> None:
    """Apply the locked account's due actions in date order. The caller commits."""
    parameters = {"user_id": account.user_id}
    while row := db.session.execute(_NEXT_DUE_ACTION, parameters).first():
        action, entitled_qty, _ = row
        if action.type is CorporateActionType.SPLIT:
            _apply_split(account, action, entitled_qty)
        else:
            _apply_distribution(account, action, entitled_qty)
    delisted_positions = db.session.execute(_USER_DELISTED_POSITIONS, parameters).all()
    for company_id, session, price in delisted_positions:
        _apply_delisting(account, company_id, session, price)


def _lock_and_settle(user_id: UUID) -> None:
    if account := lock_account(user_id):
        settle_account(account)
    db.session.commit()


def _apply_split(account: PracticeAccount, action: CorporateAction, entitled_qty: Decimal) -> None:
    exact_qty = entitled_qty * (action.split_ratio or 1)
    new_qty = exact_qty.quantize(QTY_STEP, ROUND_DOWN)
    # Shares sold before a late reverse split arrived cannot be taken back.
    qty_change = max(new_qty - entitled_qty, -get_held_qty(account.user_id, action.company_id))
    entry = _build_entry(action, entitled_qty)
    entry.qty_change = qty_change
    # The fraction beyond four decimal places is paid in cash.
    entry.cash_change = (exact_qty - new_qty) * _get_ex_date_price(action)
    post_entry(account, entry)


def _apply_distribution(
    account: PracticeAccount, action: CorporateAction, entitled_qty: Decimal
) -> None:
    cash_per_share = action.cash_per_share or Decimal(0)
    entry = _build_entry(action, entitled_qty)
    entry.price = cash_per_share
    entry.cash_change = entitled_qty * cash_per_share
    cost_basis_factor = Decimal(1)
    if action.type is CorporateActionType.SPINOFF:
        # The distributed business takes its share of the cost, so the position shows no false loss.
        price = _get_ex_date_price(action)
        cost_basis_factor = price / (price + cash_per_share)
    post_entry(account, entry, cost_basis_factor)


def _apply_delisting(
    account: PracticeAccount, company_id: int, session: date, price: Decimal
) -> None:
    qty = get_held_qty(account.user_id, company_id)
    entry = PracticeEntry(
        company_id=company_id,
        kind=PracticeEntryKind.DELISTING,
        qty=qty,
        price=price,
        qty_change=-qty,
        cash_change=qty * price,
        session=session,
        executed_at=get_now(),
    )
    post_entry(account, entry)


def _build_entry(action: CorporateAction, entitled_qty: Decimal) -> PracticeEntry:
    return PracticeEntry(
        company_id=action.company_id,
        kind=PracticeEntryKind(action.type),
        qty=entitled_qty,
        qty_change=Decimal(0),
        session=action.ex_date,
        executed_at=get_now(),
    )


def _get_ex_date_price(action: CorporateAction) -> Decimal:
    """Return the ex-date's close, or the last price while that session is still open."""
    close = (
        select(cast(Price.close, Numeric))
        .where(Price.company_id == action.company_id, Price.date == action.ex_date)
        .scalar_subquery()
    )
    statement = select(func.coalesce(close, Company.last_price)).where(
        Company.id == action.company_id
    )
    price: Decimal = db.session.execute(statement).scalar_one()
    return price
