from datetime import timedelta

import pytest

from fourscore.news import service
from fourscore.news.polling import poll_publishers
from tests.factories import CompanyFactory, FavoriteFactory
from tests.news.factories import ArticleFactory
from tests.support import TEST_NOW, record_queries


def list_titles(client, **query):
    return [item["title"] for item in client.get("/news", query_string=query).json["items"]]


def test_newest_publication_is_first(client):
    ArticleFactory(title="New")
    ArticleFactory(title="Old", published_at=TEST_NOW - timedelta(hours=1))

    assert list_titles(client) == ["New", "Old"]


def test_ticker_filter_lists_that_company_only(client):
    ArticleFactory(title="Apple", companies=[CompanyFactory(ticker="AAPL")])
    ArticleFactory(companies=[CompanyFactory()])

    assert list_titles(client, ticker="aapl") == ["Apple"]


def test_unknown_ticker_is_not_found(client):
    assert client.get("/news?ticker=NOPE").json["code"] == "company_not_found"


def test_article_about_two_favorites_is_listed_once(client, user, subscriber):
    favorites = FavoriteFactory.create_batch(2, user_id=user.id)
    ArticleFactory(title="Both", companies=[favorite.company for favorite in favorites])
    ArticleFactory(companies=[FavoriteFactory(user_id=subscriber.id).company])

    assert list_titles(client, scope="favorites") == ["Both"]


def test_top_news_covers_favorites_and_the_largest_companies(client, user, monkeypatch):
    monkeypatch.setattr(service, "TOP_COMPANY_COUNT", 1)
    ArticleFactory(title="Largest", companies=[CompanyFactory(market_cap=1e12)])
    ArticleFactory(title="Favorite", companies=[FavoriteFactory(user_id=user.id).company])
    ArticleFactory(companies=[CompanyFactory()])
    ArticleFactory()

    assert list_titles(client, scope="top") == ["Favorite", "Largest"]


@pytest.mark.parametrize("query", [{}, {"ticker": "AAPL"}])
def test_pages_neither_repeat_nor_skip_as_articles_arrive(client, query):
    companies = [CompanyFactory(ticker="AAPL")]
    for title in "abc":
        ArticleFactory(title=title, companies=companies)
    cursor = client.get("/news", query_string={**query, "limit": 2}).json["nextCursor"]
    ArticleFactory(companies=companies)

    assert list_titles(client, **query, cursor=cursor) == ["a"]


def test_news_is_stale_when_no_poll_succeeded_for_15_minutes(client, clock, fakes):
    fakes.news.write_publishers_file(1)
    poll_publishers()
    assert client.get("/news").json["isStale"] is False

    clock.advance(minutes=16)

    assert client.get("/news").json["isStale"] is True


def test_query_count_does_not_grow_with_the_page(client):
    for company in CompanyFactory.create_batch(5):
        ArticleFactory(companies=[company])

    with record_queries() as statements:
        client.get("/news")

    assert len(statements) == 4
