from datetime import UTC, date, datetime

import pytest

from fourscore.companies.models import CorporateAction, Price
from fourscore.core.database import db
from fourscore.core.market_calendar import list_sessions
from tests.factories import CompanyFactory
from tests.support import TEST_SESSION


def create_company(close_by_date, actions=(), **fields):
    company = CompanyFactory(
        ticker="ACME", **{"last_price": close_by_date[max(close_by_date)], **fields}
    )
    db.session.add_all(
        Price(company_id=company.id, date=day, close=close) for day, close in close_by_date.items()
    )
    db.session.add_all(CorporateAction(company_id=company.id, **action) for action in actions)
    db.session.commit()


def get_points(client, price_range="1M"):
    points = client.get(f"/companies/ACME/prices?range={price_range}").json["points"]
    return {point["date"]: point["close"] for point in points}


def test_split_is_adjusted_once(client):
    create_company(
        {date(2026, 12, 4): 1200, date(2026, 12, 7): 121, TEST_SESSION: 122},
        [{"ex_date": date(2026, 12, 7), "type": "split", "split_ratio": 10}],
    )

    assert list(get_points(client).values()) == [120, 121, 122]


def test_spinoff_leaves_no_cliff(client):
    create_company(
        {date(2026, 12, 7): 80, TEST_SESSION: 12},
        [{"ex_date": TEST_SESSION, "type": "spinoff", "cash_per_share": 68}],
    )

    assert list(get_points(client).values()) == [12, 12]


def test_dividend_does_not_adjust_prices(client):
    create_company(
        {date(2026, 12, 7): 100, TEST_SESSION: 99},
        [{"ex_date": TEST_SESSION, "type": "dividend", "cash_per_share": 1}],
    )

    assert list(get_points(client).values()) == [100, 99]


def test_intraday_quote_is_the_last_point(client):
    quoted_at = datetime(2026, 12, 9, 15, 0, tzinfo=UTC)
    create_company({TEST_SESSION: 100}, last_price=105, updated_at=quoted_at)

    assert get_points(client) == {"2026-12-08": 100, "2026-12-09": 105}


@pytest.mark.parametrize(
    ("price_range", "expected_start"),
    [("1M", "2026-11-06"), ("6M", "2026-06-08"), ("1Y", "2025-12-08"), ("5Y", "2021-12-08")],
)
def test_range_starts_at_the_last_session_that_long_ago(client, price_range, expected_start):
    create_company(dict.fromkeys(list_sessions(date(2021, 11, 1), TEST_SESSION), 10))

    days = list(get_points(client, price_range))

    assert (days[0], days[-1]) == (expected_start, "2026-12-08")


def test_five_years_have_the_last_close_of_each_week(client):
    create_company(dict.fromkeys(list_sessions(date(2026, 11, 24), TEST_SESSION), 10))

    days = list(get_points(client, "5Y"))

    assert days == ["2026-11-24", "2026-11-27", "2026-12-04", "2026-12-08"]


def test_company_without_prices_has_no_points(client):
    CompanyFactory(ticker="ACME", last_price=None, updated_at=None)

    assert get_points(client) == {}


def test_unknown_range_is_refused(client):
    CompanyFactory(ticker="ACME")

    assert client.get("/companies/ACME/prices?range=2Y").status_code == 422
