from datetime import timedelta
from decimal import Decimal

import pytest

from fourscore.companies.market_models import BenchmarkLevel, FxRate
from fourscore.core.database import db
from tests.factories import CompanyFactory, UserFactory
from tests.practice.support import add_action, advance_session, post_trade
from tests.support import TEST_SESSION, create_client, record_queries


@pytest.fixture
def euro_client(app):
    return create_client(app, UserFactory(country="DE", currency="EUR"))


def add_euro_rate(rate_date):
    db.session.add(FxRate(currency="EUR", date=rate_date, units_per_usd=Decimal("0.86")))
    db.session.commit()


def test_return_is_measured_against_the_starting_cash(client, company):
    post_trade(client, "buy", "100")
    advance_session(company, 165)

    portfolio = client.get("/practice").json

    assert (portfolio["totalValue"], portfolio["gainPct"]) == ("101500.00", 1.5)


def test_benchmark_return_starts_at_the_first_trade(client, company):
    post_trade(client, "buy", "1")
    levels = {TEST_SESSION - timedelta(days=1): 50, TEST_SESSION: 200}
    levels[advance_session(company, 150)] = 210
    db.session.add_all(BenchmarkLevel(date=day, total_return_level=levels[day]) for day in levels)
    db.session.commit()

    assert client.get("/practice").json["benchmarkGainPct"] == pytest.approx(5)


def test_average_score_is_weighted_by_value(client):
    post_trade(client, "buy", "3", CompanyFactory(score=80).ticker)
    post_trade(client, "buy", "1", CompanyFactory(score=40).ticker)
    post_trade(client, "buy", "5", CompanyFactory(score=None).ticker)

    assert client.get("/practice").json["averageScore"] == 70


def test_total_is_converted_to_the_display_currency(euro_client):
    add_euro_rate(TEST_SESSION)

    assert euro_client.get("/practice").json["convertedTotal"]["amount"] == "86000.00"


def test_total_is_not_converted_without_a_rate(euro_client):
    assert euro_client.get("/practice").json["convertedTotal"] is None


def test_total_is_not_converted_at_an_outdated_rate(euro_client):
    add_euro_rate(TEST_SESSION - timedelta(days=8))

    assert euro_client.get("/practice").json["convertedTotal"] is None


def test_value_history_is_continuous_across_a_split(client, company):
    post_trade(client, "buy", "100")
    advance_session(company, 160)
    add_action(company, advance_session(company, 40), "split", 4)

    values = [point["value"] for point in client.get("/practice/values").json["items"]]

    assert values == [100_000, 101_000, 101_000]


def test_history_pages_from_newest_to_oldest(client):
    for qty in ("1", "2", "3"):
        post_trade(client, "buy", qty)

    first_page = client.get("/practice/history?limit=2").json
    last_page = client.get(f"/practice/history?limit=2&cursor={first_page['nextCursor']}").json

    assert [item["qty"] for item in first_page["items"] + last_page["items"]] == ["3", "2", "1"]


def test_query_count_does_not_grow_with_the_positions(client):
    for company in CompanyFactory.create_batch(6):
        post_trade(client, "buy", "1", company.ticker)

    with record_queries() as statements:
        client.get("/practice")

    assert len(statements) == 5
