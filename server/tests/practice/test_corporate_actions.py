from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from fourscore.core.database import db
from fourscore.core.market_calendar import add_sessions
from fourscore.practice.corporate_actions import apply_corporate_actions
from fourscore.practice.models import PracticeAccount
from tests.factories import CompanyFactory
from tests.practice.support import add_action, advance_session, get_holdings, post_trade, set_price
from tests.support import TEST_SESSION


@pytest.fixture
def holder(client, company):
    """A client that holds 10 shares bought at 900, and 91,000 in cash."""
    set_price(company, 900)
    post_trade(client, "buy", "10")
    return client


def get_position(client):
    return client.get("/practice").json["positions"][0]


def test_split_multiplies_qty_and_divides_cost(holder, company):
    add_action(company, advance_session(company, 300), "split", 3)

    position = get_position(holder)

    assert (position["qty"], position["averageCost"], position["gain"]) == ("30", "300.00", "0.00")


def test_dividend_after_a_split_is_paid_once(holder, company, user):
    add_action(company, advance_session(company, 300), "split", 3)
    add_action(company, advance_session(company, 299), "dividend", 1)

    apply_corporate_actions()
    apply_corporate_actions()

    assert db.session.get(PracticeAccount, user.id).cash == 91_030


def test_dividend_on_the_day_of_a_split_is_paid_on_the_new_shares(holder, company):
    ex_date = advance_session(company, 299)
    add_action(company, ex_date, "dividend", 1)
    add_action(company, ex_date, "split", 3)

    assert get_holdings(holder) == ("91030.00", {"ACME": "30"})


def test_shares_bought_on_the_ex_date_earn_no_dividend(client, company):
    add_action(company, advance_session(company, 100), "dividend", 1)

    post_trade(client, "buy", "10")

    assert get_holdings(client) == ("99000.00", {"ACME": "10"})


def test_late_dividend_is_paid_on_shares_sold_since(holder, company):
    ex_date = advance_session(company, 900)
    post_trade(holder, "sell", "10")

    add_action(company, ex_date, "dividend", 1)

    assert get_holdings(holder) == ("100010.00", {})


def test_announced_split_waits_for_its_ex_date(holder, company):
    add_action(company, add_sessions(TEST_SESSION, 1), "split", 3)

    assert get_holdings(holder) == ("91000.00", {"ACME": "10"})


def test_sell_applies_a_due_split_first(holder, company):
    add_action(company, advance_session(company, 300), "split", 3)

    post_trade(holder, "sell", "30")

    assert get_holdings(holder) == ("100000.00", {})


def test_reverse_split_pays_the_remaining_fraction_in_cash(client, company):
    set_price(company, 100)
    post_trade(client, "buy", "1.0005")

    add_action(company, advance_session(company, 1000), "split", "0.1")

    assert get_holdings(client) == ("99900.00", {"ACME": "0.1"})


def test_spinoff_pays_cash_and_shows_no_loss(holder, company):
    add_action(company, advance_session(company, 225), "spinoff", 675)

    portfolio = holder.get("/practice").json

    assert (portfolio["totalValue"], portfolio["positions"][0]["gain"]) == ("100000.00", "0.00")


@pytest.mark.parametrize(("cash_per_share", "expected_cash"), [(0, "91000.00"), (950, "100500.00")])
def test_delisting_pays_its_value_once(holder, company, cash_per_share, expected_cash):
    add_action(company, advance_session(CompanyFactory(), 1), "delisting", cash_per_share)

    apply_corporate_actions()
    apply_corporate_actions()

    assert get_holdings(holder) == (expected_cash, {})


def test_delisting_without_a_value_pays_the_last_price(holder, company):
    company.delisted_on = advance_session(company, 800)
    db.session.commit()

    apply_corporate_actions()

    assert get_holdings(holder) == ("99000.00", {})


def test_split_delivered_after_the_delisting_pays_the_added_shares(holder, company):
    split_date = advance_session(company, 300)
    add_action(company, advance_session(company, 300), "delisting", 300)
    apply_corporate_actions()

    add_action(company, split_date, "split", 3)
    apply_corporate_actions()

    assert get_holdings(holder) == ("100000.00", {})


QTY = st.decimals(min_value="0.0001", max_value=400, places=4).map(str)
STEP = st.one_of(
    st.tuples(st.sampled_from(["buy", "sell"]), QTY),
    st.tuples(st.just("split"), st.sampled_from(["0.1", "0.333333", "1.5", "4"])),
    st.tuples(
        st.sampled_from(["dividend", "spinoff", "delisting"]), st.sampled_from(["0.37", "9"])
    ),
)


@given(steps=st.lists(STEP, max_size=8))
def test_cash_and_positions_reconcile_with_the_history(client, steps):
    client.post("/practice/reset")
    company = CompanyFactory()
    advance_session(company, "123.45")
    post_trade(client, "buy", "100.0001", company.ticker)

    for kind, value in steps:
        if kind in ("buy", "sell"):
            assert post_trade(client, kind, value, company.ticker).status_code in (201, 409)
        elif kind != "delisting" or company.delisted_on is None:
            add_action(company, advance_session(company, "123.45"), kind, value)
    apply_corporate_actions()

    cash, qty_by_ticker = get_holdings(client)
    entries = client.get("/practice/history").json["items"]
    assert 0 <= Decimal(cash) == 100_000 + sum(Decimal(entry["cashChange"]) for entry in entries)
    qty = Decimal(qty_by_ticker.get(company.ticker, 0))
    assert 0 <= qty == sum(Decimal(entry["qtyChange"]) for entry in entries)
