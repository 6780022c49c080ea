from decimal import Decimal
from uuid import uuid4

from fourscore.companies.market_models import FeedState
from fourscore.companies.models import CorporateAction, Price
from fourscore.core.database import db
from fourscore.core.market_calendar import add_sessions, get_session_close


def post_trade(client, side, qty, ticker="ACME", key=None):
    return client.post(
        "/practice/trades",
        json={"ticker": ticker, "side": side, "qty": qty},
        headers={"Idempotency-Key": key or str(uuid4())},
    )


def get_holdings(client):
    """Return the cash and the quantity by ticker."""
    portfolio = client.get("/practice").json
    positions = portfolio["positions"]
    return portfolio["cash"], {item["company"]["ticker"]: item["qty"] for item in positions}


def set_price(company, price):
    company.last_price = Decimal(price)
    db.session.commit()


def advance_session(company, close):
    """Import the next session's close, and return that session."""
    feed_state = db.session.get(FeedState, 1)
    session = feed_state.as_of = add_sessions(feed_state.as_of, 1)
    company.updated_at = get_session_close(session)
    db.session.add(Price(company_id=company.id, date=session, close=float(close)))
    set_price(company, close)
    return session


def add_action(company, ex_date, action_type, value):
    column_name = "split_ratio" if action_type == "split" else "cash_per_share"
    values = {column_name: Decimal(value)}
    if action_type == "delisting":
        company.delisted_on = ex_date
    db.session.add(
        CorporateAction(company_id=company.id, ex_date=ex_date, type=action_type, **values)
    )
    db.session.commit()
