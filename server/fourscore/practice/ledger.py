"""The one place where practice cash and positions change."""

from decimal import Decimal
from uuid import UUID

from fourscore.core.database import db
from fourscore.practice.models import (
    PracticeAccount,
    PracticeEntry,
    PracticeEntryKind,
    PracticePosition,
)


def lock_account(user_id: UUID) -> PracticeAccount | None:
    return db.session.get(PracticeAccount, user_id, with_for_update=True, populate_existing=True)


def get_held_qty(user_id: UUID, company_id: int) -> Decimal:
    position = db.session.get(PracticePosition, (user_id, company_id))
    return position.qty if position else Decimal(0)


def post_entry(
    account: PracticeAccount, entry: PracticeEntry, cost_basis_factor: Decimal = Decimal(1)
) -> None:
    """Record `entry` and apply it to the locked `account`.

    `cost_basis_factor` is the fraction of the position's cost that remains afterwards.
    """
    position = db.session.get(PracticePosition, (account.user_id, entry.company_id))
    qty = entry.qty_change + (position.qty if position else 0)
    cost_basis = position.cost_basis * cost_basis_factor if position else Decimal(0)
    if entry.kind is PracticeEntryKind.BUY:
        cost_basis -= entry.cash_change

    if qty != 0:
        db.session.merge(
            PracticePosition(
                user_id=account.user_id, company_id=entry.company_id, qty=qty, cost_basis=cost_basis
            )
        )
    elif position:
        db.session.delete(position)
    account.cash += entry.cash_change
    entry.user_id = account.user_id
    db.session.add(entry)
    db.session.flush()
