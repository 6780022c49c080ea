from datetime import UTC, date, datetime

import pytest

from fourscore.core.database import db
from tests.earnings.factories import EarningsFactory
from tests.factories import CompanyFactory, FavoriteFactory, UserFactory
from tests.support import TEST_SESSION


def add_report(ticker, report_date, **fields):
    company = CompanyFactory(ticker=ticker)
    EarningsFactory(company_id=company.id, report_date=report_date, **fields)
    return company


def list_tickers(client, **query):
    """Follow the cursor through pages of two."""
    page = client.get("/earnings-calendar", query_string={"limit": 2, **query}).json
    tickers = [item["company"]["ticker"] for item in page["items"]]
    if page["nextCursor"]:
        tickers += list_tickers(client, **{**query, "cursor": page["nextCursor"]})
    return tickers


@pytest.fixture
def reports(app):
    add_report("OLD", date(2026, 12, 7))
    add_report("LATE", date(2026, 12, 7), is_upcoming=True)
    add_report("TODAY", TEST_SESSION)
    add_report("AAA", date(2026, 12, 9), is_upcoming=True, report_time=None)
    add_report("BBB", date(2026, 12, 9), is_upcoming=True)
    add_report("CCC", date(2026, 12, 9), is_upcoming=True)
    add_report("DDD", date(2026, 12, 9), is_upcoming=True, report_time="before_open")
    add_report("OLDER", date(2026, 11, 2))


def test_upcoming_reports_are_ordered_by_date_time_and_ticker(client, reports):
    assert list_tickers(client) == ["TODAY", "DDD", "BBB", "CCC", "AAA"]


def test_past_reports_have_results_and_are_newest_first(client, reports):
    assert list_tickers(client, period="past") == ["TODAY", "OLD", "OLDER"]


def test_favorites_scope_lists_only_own_favorites(client, user):
    FavoriteFactory(user_id=user.id, company=add_report("OWN", TEST_SESSION))
    FavoriteFactory(user_id=UserFactory().id, company=add_report("OTHER", TEST_SESSION))

    assert list_tickers(client, scope="favorites") == ["OWN"]


def test_delisted_company_has_no_upcoming_report(client):
    add_report("GONE", date(2026, 12, 9), is_upcoming=True).delisted_on = date(2026, 12, 1)
    db.session.commit()

    assert list_tickers(client) == []


def test_today_is_date_at_exchange(client, clock):
    clock.now = datetime(2026, 12, 9, 3, 0, tzinfo=UTC)

    assert client.get("/earnings-calendar").json["today"] == "2026-12-08"
