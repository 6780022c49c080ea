from decimal import Decimal

from sqlalchemy import select

from dev.control.panel import DevContext
from dev.logins import SUBSCRIBER_EMAIL
from dev.seed.accounts import get_user
from fourscore.companies.lookup import get_feed_as_of
from fourscore.companies.models import Company, Price
from fourscore.core.database import db
from fourscore.core.market_calendar import add_sessions, get_session_close
from fourscore.practice.corporate_actions import settle_account
from fourscore.practice.ledger import post_entry
from fourscore.practice.models import (
    STARTING_CASH,
    PracticeAccount,
    PracticeEntry,
    PracticeEntryKind,
)

# Ticker, sessions before the feed's last, and the amount in USD. Oldest first.
PAST_BUYS = (("AAPL", 110, 20_000), ("MSFT", 110, 15_000), ("NVDA", 70, 12_000), ("AAP", 25, 6_000))


def seed_practice(context: DevContext) -> None:
    """Give the subscriber positions bought at past closes."""
    as_of = get_feed_as_of()
    if as_of is None:
        return
    account = PracticeAccount(
        user_id=get_user(SUBSCRIBER_EMAIL).id,
        cash=STARTING_CASH,
        started_at=get_session_close(add_sessions(as_of, -PAST_BUYS[0][1])),
    )
    db.session.add(account)
    for ticker, session_count, amount in PAST_BUYS:
        session = add_sessions(as_of, -session_count)
        bar = db.session.scalar(
            select(Price)
            .join(Company, Company.id == Price.company_id)
            .where(Company.ticker == ticker, Price.date == session)
        )
        if bar is None:
            continue
        price = Decimal(str(bar.close))
        qty = amount // price
        entry = PracticeEntry(
            company_id=bar.company_id,
            kind=PracticeEntryKind.BUY,
            qty=qty,
            price=price,
            qty_change=qty,
            cash_change=-qty * price,
            session=session,
            executed_at=get_session_close(session),
            idempotency_key=f"seed-{ticker}",
        )
        post_entry(account, entry)
    settle_account(account)
    db.session.commit()
