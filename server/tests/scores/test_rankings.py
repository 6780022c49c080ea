import pytest

from tests.factories import CompanyFactory
from tests.support import record_queries


@pytest.fixture(autouse=True)
def companies(app):
    CompanyFactory(ticker="AAA", score=50, score_change=12, sector="Energy", market_cap=1e9)
    CompanyFactory(ticker="BBB", score=90, score_change=-3, sector="Energy", market_cap=2e9)
    CompanyFactory(ticker="CCC", score=90, score_change=0, sector="Utilities", market_cap=10e9)
    CompanyFactory(ticker="DDD", score=0, score_change=-40, sector=None, market_cap=None)
    CompanyFactory(ticker="EEE", score=70, score_change=30, sector="Utilities", market_cap=50e9)
    CompanyFactory(ticker="FFF", score=None, sector="Materials")


def list_tickers(page):
    return [item["ticker"] for item in page["items"]]


@pytest.mark.parametrize(
    ("query", "expected_tickers"),
    [
        ("", ["BBB", "CCC", "EEE", "AAA", "DDD"]),
        ("order=rising", ["EEE", "AAA"]),
        ("order=falling", ["DDD", "BBB"]),
        ("sector=Energy", ["BBB", "AAA"]),
        ("size=large", ["CCC", "EEE"]),
        ("size=mid", ["BBB"]),
        ("size=small", ["AAA"]),
        ("order=rising&sector=Energy&size=large", []),
    ],
)
def test_order_and_filters_select_the_companies(client, query, expected_tickers):
    page = client.get(f"/rankings?{query}").json

    assert list_tickers(page) == expected_tickers
    assert page["totalCount"] == len(expected_tickers)


def test_next_page_continues_inside_a_tie(client):
    first_page = client.get("/rankings?limit=1").json

    page = client.get("/rankings", query_string={"cursor": first_page["nextCursor"]}).json

    assert list_tickers(page) == ["CCC", "EEE", "AAA", "DDD"]
    assert (page["nextCursor"], page["totalCount"]) == (None, 5)


def test_sector_list_ignores_the_filters_and_unscored_companies(client):
    assert client.get("/rankings?sector=Energy").json["sectors"] == ["Energy", "Utilities"]


@pytest.mark.parametrize("query", ["cursor=abc", "order=best", "limit=101", "sector=%00"])
def test_invalid_query_is_refused(client, query):
    assert client.get(f"/rankings?{query}").status_code == 422


def test_query_count_does_not_depend_on_the_page_size(client):
    with record_queries() as small_page_queries:
        client.get("/rankings?limit=1")
    with record_queries() as large_page_queries:
        client.get("/rankings?limit=100")

    assert len(large_page_queries) == len(small_page_queries)
