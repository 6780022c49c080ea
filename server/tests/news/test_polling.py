import gzip
from datetime import timedelta
from threading import Event

import pytest
from flask import Response
from sqlalchemy import select

from dev.control.panel import DevContext
from dev.seed.news import seed_news
from fourscore.core.context import get_settings
from fourscore.core.database import db
from fourscore.core.locks import JobAlreadyRunningError, hold_job_lock
from fourscore.news.articles import delete_old_articles
from fourscore.news.download import MAX_FEED_BYTES
from fourscore.news.models import Article, PublisherState
from fourscore.news.polling import poll_publishers
from tests.factories import CompanyFactory
from tests.news.factories import ArticleFactory
from tests.news.feeds import build_item, build_rss
from tests.support import TEST_NOW, TEST_SESSION


@pytest.fixture(autouse=True)
def news(app, fakes):
    fakes.news.write_publishers_file(2)
    return fakes.news


def serve_feed(news, content, index=0, **response_options):
    news.view_overrides[index] = lambda: Response(content, mimetype="text/xml", **response_options)


def list_articles():
    return db.session.scalars(select(Article).order_by(Article.id)).all()


def get_first_state():
    return db.session.scalars(select(PublisherState).order_by(PublisherState.url)).first()


def test_rss_and_atom_stories_are_imported_and_tagged(news, client):
    CompanyFactory(ticker="AAPL", name="Apple Inc.")
    news.publish_story("Apple raises prices", "Market Ledger")
    news.publish_story("Bonds rally", "Daily Tape")

    assert poll_publishers() == 2
    assert {item["source"]: item["ticker"] for item in client.get("/news").json["items"]} == {
        "Market Ledger": ["AAPL"],
        "Daily Tape": [],
    }


def test_delisted_company_is_not_tagged(news, client):
    CompanyFactory(ticker="TWTR", name="Twitter", delisted_on=TEST_SESSION)
    news.publish_story("Twitter changes its logo")

    poll_publishers()

    assert client.get("/news").json["items"][0]["ticker"] == []


def test_unchanged_feed_is_not_downloaded_again(news):
    news.publish_story("Bonds rally")
    poll_publishers()

    assert poll_publishers() == 0
    assert news.response_statuses == [200, 200, 304, 304]


def test_only_the_first_poll_is_backfill(news):
    news.publish_story("First")
    poll_publishers()
    news.publish_story("Second")
    poll_publishers()

    assert [article.is_backfill for article in list_articles()] == [True, False]


def test_old_item_in_a_later_poll_is_backfill(news):
    poll_publishers()
    serve_feed(news, build_rss(build_item(date="Mon, 07 Dec 2026 10:00:00 GMT")))

    poll_publishers()

    assert list_articles()[0].is_backfill


@pytest.mark.parametrize(
    "duplicate",
    [
        build_item("Edited", "https://news.test/a", guid="2"),
        build_item("Edited", "http://www.news.test/a/?utm_source=x&mod=rss#top", guid="2"),
        build_item("Edited", "https://news.test/renamed", guid="1"),
        build_item("HEADLINE!", "https://other.test/b", guid="2"),
    ],
    ids=["two_guids", "tracking_parameters", "same_guid", "same_title"],
)
@pytest.mark.parametrize("is_same_poll", [True, False])
def test_duplicate_is_stored_once(news, duplicate, is_same_poll):
    original = build_item(guid="1")
    if not is_same_poll:
        serve_feed(news, build_rss(original))
        poll_publishers()
    serve_feed(news, build_rss(original, duplicate))

    poll_publishers()

    assert [article.title for article in list_articles()] == ["Headline"]


def test_distinct_articles_are_kept(news):
    yesterday = "Mon, 07 Dec 2026 22:00:00 GMT"
    serve_feed(
        news,
        build_rss(
            build_item("Daily briefing", "https://news.test/?id=1", guid="1", date=yesterday),
            build_item("Daily briefing", "https://news.test/?id=2"),
        ),
    )
    serve_feed(news, build_rss(build_item("Other", "https://other.test/a", guid="1")), index=1)

    assert poll_publishers() == 3


@pytest.mark.parametrize("sends_bytes", [False, True], ids=["silent", "slow_stream"])
def test_hanging_feed_times_out_without_affecting_others(news, monkeypatch, sends_bytes):
    is_released = Event()

    def stream_content():
        while not is_released.wait(0.05):
            if sends_bytes:
                yield b" "

    monkeypatch.setattr(get_settings().news, "timeout_seconds", 2)
    serve_feed(news, stream_content())
    news.publish_story("Bonds rally", "Daily Tape")

    try:
        assert poll_publishers() == 1
    finally:
        is_released.set()
    assert get_first_state().last_error == "no complete response within 2 s"


@pytest.mark.parametrize(
    ("content", "options", "expected_error"),
    [
        (b"", {"status": 503}, "status is 503"),
        (b"<html></html>", {}, "not an RSS or Atom"),
        (b" " * (MAX_FEED_BYTES + 1), {}, "at most 5242880 bytes"),
        (
            gzip.compress(b" " * (MAX_FEED_BYTES + 1)),
            {"headers": {"Content-Encoding": "gzip"}},
            "at most 5242880 bytes",
        ),
    ],
    ids=["server_error", "web_page", "too_large", "too_large_unpacked"],
)
def test_failed_feed_is_recorded_without_affecting_others(news, content, options, expected_error):
    serve_feed(news, content, **options)
    news.publish_story("Bonds rally", "Daily Tape")

    assert poll_publishers() == 1
    assert expected_error in get_first_state().last_error


def test_error_is_cleared_when_the_feed_recovers(news):
    serve_feed(news, b"", status=503)
    poll_publishers()
    news.view_overrides.clear()

    poll_publishers()

    assert get_first_state().last_error is None


def test_status_command_shows_the_last_item_of_a_quiet_feed(app, news, clock):
    news.publish_story("Bonds rally")
    poll_publishers()
    clock.advance(days=3)
    poll_publishers()

    output = app.test_cli_runner().invoke(args=["news-status"]).output

    assert "last item: 2026-12-08 23:00 UTC  ok" in output


def test_second_poll_is_refused_while_one_runs():
    with hold_job_lock("news-poll"), pytest.raises(JobAlreadyRunningError):
        poll_publishers()


def test_articles_past_retention_are_deleted():
    ArticleFactory(published_at=TEST_NOW - timedelta(days=401), companies=[CompanyFactory()])
    recent_article = ArticleFactory(published_at=TEST_NOW - timedelta(days=399))

    delete_old_articles()

    assert list_articles() == [recent_article]


def test_seed_imports_more_than_30_publications(config, fakes):
    fakes.news.reset()
    CompanyFactory.create_batch(5)

    seed_news(DevContext(config, fakes))

    assert len({article.source for article in list_articles()}) > 30


@pytest.mark.parametrize(
    ("file_name", "item_count"),
    [("cnbc", 30), ("marketwatch", 10), ("nytimes", 50), ("seekingalpha", 20)],
)
def test_real_feed_imports_whole(news, real_data_directory, file_name, item_count):
    serve_feed(news, (real_data_directory / f"news/rss/{file_name}.xml").read_bytes())

    assert poll_publishers() == item_count
