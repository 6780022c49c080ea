from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from fourscore.companies.lookup import get_company
from fourscore.companies.trading import IdempotencyKeyReusedError, TradeSide, get_tradable_company
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.errors import ConflictError
from fourscore.core.live import publish_change
from fourscore.core.market_calendar import get_exchange_date
from fourscore.practice.corporate_actions import settle_account
from fourscore.practice.ledger import get_held_qty, lock_account, post_entry
from fourscore.practice.models import (
    STARTING_CASH,
    PracticeAccount,
    PracticeEntry,
    PracticeEntryKind,
)
from fourscore.practice.schemas import PracticeTrade, PracticeTradeRequest


class InsufficientCashError(ConflictError):
    code = "insufficient_cash"


class InsufficientSharesError(ConflictError):
    code = "insufficient_shares"


def execute_trade(
    user_id: UUID, request: PracticeTradeRequest, idempotency_key: str
) -> PracticeTrade:
    """Fill at the last price. A repeated `idempotency_key` returns the first trade."""
    account = _open_and_lock_account(user_id)
    entry = _find_previous_trade(user_id, request, idempotency_key)
    if entry is None:
        entry = _fill_trade(account, request, idempotency_key)
    trade = PracticeTrade(
        id=str(entry.id),
        ticker=entry.company.ticker,
        side=TradeSide(entry.kind),
        qty=entry.qty,
        price=entry.price or Decimal(0),
        amount=abs(entry.cash_change),
        executed_at=entry.executed_at,
    )
    db.session.commit()
    publish_change("practice", user_id=user_id)
    return trade


def reset_account(user_id: UUID) -> None:
    """Delete the account with its positions and history. The next trade opens a new one."""
    db.session.execute(delete(PracticeAccount).where(PracticeAccount.user_id == user_id))
    db.session.commit()
    publish_change("practice", user_id=user_id)


def _open_and_lock_account(user_id: UUID) -> PracticeAccount:
    # A loop, because a concurrent reset can delete the row between the insert and the lock.
    while (account := lock_account(user_id)) is None:
        db.session.execute(
            insert(PracticeAccount)
            .values(user_id=user_id, cash=STARTING_CASH, started_at=get_now())
            .on_conflict_do_nothing()
        )
    return account


def _find_previous_trade(
    user_id: UUID, request: PracticeTradeRequest, idempotency_key: str
) -> PracticeEntry | None:
    entry = db.session.scalar(
        select(PracticeEntry).where(
            PracticeEntry.user_id == user_id, PracticeEntry.idempotency_key == idempotency_key
        )
    )
    if entry is None:
        return None
    requested_trade = (get_company(request.ticker).id, request.side.value, request.qty)
    if (entry.company_id, entry.kind.value, entry.qty) != requested_trade:
        raise IdempotencyKeyReusedError("Idempotency-Key was already used for another trade")
    return entry


def _fill_trade(
    account: PracticeAccount, request: PracticeTradeRequest, idempotency_key: str
) -> PracticeEntry:
    # The price is read before settling, so every action that it reflects is applied first.
    company, price = get_tradable_company(request.ticker)
    settle_account(account)
    amount = request.qty * price
    held_qty = get_held_qty(account.user_id, company.id)
    is_buy = request.side is TradeSide.BUY
    if is_buy and amount > account.cash:
        raise InsufficientCashError(f"the trade costs {amount:f}, but cash is {account.cash:f}")
    if not is_buy and request.qty > held_qty:
        raise InsufficientSharesError(f"qty must be at most {held_qty:f}, got {request.qty:f}")

    entry = PracticeEntry(
        company_id=company.id,
        kind=PracticeEntryKind(request.side),
        qty=request.qty,
        price=price,
        qty_change=request.qty if is_buy else -request.qty,
        cash_change=-amount if is_buy else amount,
        session=get_exchange_date(company.updated_at or get_now()),
        executed_at=get_now(),
        idempotency_key=idempotency_key,
    )
    post_entry(account, entry, Decimal(1) if is_buy else 1 - request.qty / held_qty)
    return entry
