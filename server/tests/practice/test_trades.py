from functools import partial

import pytest

from fourscore.companies.models import TickerChange
from fourscore.core.database import db
from tests.factories import CompanyFactory
from tests.practice.support import get_holdings, post_trade, set_price
from tests.support import TEST_SESSION, create_client, run_concurrently


def test_new_account_has_the_starting_cash(client):
    assert get_holdings(client) == ("100000.00", {})


def test_buy_fills_at_the_last_price(client):
    post_trade(client, "buy", "10")

    assert get_holdings(client) == ("98500.00", {"ACME": "10"})


def test_fractional_buy_is_not_rounded_to_cents(client, company):
    set_price(company, "33.33")

    post_trade(client, "buy", "0.0001")

    assert get_holdings(client) == ("99999.996667", {"ACME": "0.0001"})


def test_buy_may_spend_all_the_cash(client, company):
    set_price(company, 100)

    post_trade(client, "buy", "1000")

    assert get_holdings(client) == ("0.00", {"ACME": "1000"})


def test_buy_rejects_a_cost_above_the_cash(client, company):
    set_price(company, 100)
    post_trade(client, "buy", "990")

    response = post_trade(client, "buy", "20")

    assert response.json["code"] == "insufficient_cash"
    assert get_holdings(client) == ("1000.00", {"ACME": "990"})


def test_sell_rejects_qty_above_held_qty(client):
    post_trade(client, "buy", "10")

    assert post_trade(client, "sell", "10.0001").json["code"] == "insufficient_shares"


def test_partial_sell_keeps_the_average_cost(client, company):
    post_trade(client, "buy", "10")
    set_price(company, 250)
    post_trade(client, "buy", "10")

    post_trade(client, "sell", "5")

    position = client.get("/practice").json["positions"][0]
    assert (position["averageCost"], position["gain"]) == ("200.00", "750.00")


@pytest.mark.parametrize(
    "qty", ["0", "-1", "1.00001", "NaN", "1e2", "1_0", "ten", 1.5, "1." + "0" * 30]
)
def test_invalid_qty_is_refused(client, qty):
    response = post_trade(client, "buy", qty)

    assert (response.status_code, list(response.json["details"])) == (422, ["qty"])


def test_delisted_company_cannot_be_traded(client):
    CompanyFactory(ticker="GONE", delisted_on=TEST_SESSION)

    assert post_trade(client, "buy", "1", "GONE").json["code"] == "company_not_tradable"


def test_repeated_key_returns_the_first_trade(client, company):
    first_trade = post_trade(client, "buy", "10", key="same-key").json
    set_price(company, 200)

    assert post_trade(client, "buy", "10", key="same-key").json == first_trade


def test_concurrent_retries_fill_once(app, user, client):
    retries = [
        partial(post_trade, create_client(app, user), "buy", "10", key="same-key") for _ in range(5)
    ]

    run_concurrently(retries)

    assert get_holdings(client) == ("98500.00", {"ACME": "10"})


def test_key_cannot_be_reused_for_another_trade(client):
    post_trade(client, "buy", "10", key="same-key")

    assert post_trade(client, "buy", "11", key="same-key").json["code"] == "idempotency_key_reused"


def test_one_of_two_simultaneous_buys_fills_when_both_exceed_the_cash(app, user):
    buys = [partial(post_trade, create_client(app, user), "buy", "400") for _ in range(2)]

    responses = run_concurrently(buys)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_position_follows_a_rename(client, company):
    post_trade(client, "buy", "5")
    company.ticker = "META"
    db.session.add(TickerChange(old_ticker="ACME", date=TEST_SESSION, company_id=company.id))
    db.session.commit()

    post_trade(client, "sell", "5", "META")

    assert get_holdings(client) == ("100000.00", {})


def test_reset_restores_the_cash_and_clears_positions(client):
    post_trade(client, "buy", "10")

    client.post("/practice/reset")

    assert get_holdings(client) == ("100000.00", {})


def test_reset_leaves_other_accounts_unchanged(client, subscriber_client):
    post_trade(client, "buy", "10")

    subscriber_client.post("/practice/reset")

    assert get_holdings(client) == ("98500.00", {"ACME": "10"})
