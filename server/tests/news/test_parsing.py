from datetime import UTC, datetime

import pytest

from fourscore.news.errors import PublisherFeedError, PublisherListError
from fourscore.news.parsing import parse_feed
from fourscore.news.publishers import Publisher, read_publishers
from fourscore.settings.news import NewsSettings
from tests.news.feeds import build_item, build_rss
from tests.support import TEST_NOW


def parse_item(**fields):
    return parse_feed(build_rss(build_item(**fields)), "application/rss+xml", TEST_NOW)


@pytest.mark.parametrize(
    "link", ["javascript:alert(1)", "data:text/html,a", "ftp://news.test/a", "/a", "https://", ""]
)
def test_item_without_a_web_link_is_dropped(link):
    assert parse_item(link=link) == []


@pytest.mark.parametrize(
    ("title", "expected_title"),
    [
        ("<b>Stocks</b> <i>rise</i>", "Stocks rise"),
        ("Stocks<script>alert(1)</script> rise", "Stocks rise"),
        ("AT&amp;T&#8217;s  plan\n", "AT&T’s plan"),
        ("P/E < 10 and yield > 3% at AT&T", "P/E < 10 and yield > 3% at AT&T"),
        ("a" * 400, "a" * 299 + "…"),
    ],
)
def test_title_is_plain_text(title, expected_title):
    assert parse_item(title=title)[0].title == expected_title


def test_title_with_an_unknown_marked_section_is_kept():
    assert parse_item(title="a &lt;![x] b")[0].title == "a <![x] b"


@pytest.mark.parametrize(
    "date", ["", "soon", "Thu, 01 Jan 1970 00:00:00 GMT", "Wed, 09 Dec 2026 10:00:00 GMT"]
)
def test_odd_or_future_date_becomes_the_current_time(date):
    assert parse_item(date=date)[0].published_at == TEST_NOW


def test_date_is_converted_to_utc():
    item = parse_item(date="Tue, 08 Dec 2026 07:30:00 -0500")[0]

    assert item.published_at == datetime(2026, 12, 8, 12, 30, tzinfo=UTC)


def test_web_page_is_not_a_feed():
    with pytest.raises(PublisherFeedError, match="not an RSS or Atom"):
        parse_feed(b"<html><body>Moved</body></html>", "text/html", TEST_NOW)


def test_default_list_has_more_than_30_publishers():
    assert len(read_publishers(NewsSettings.model_fields["publishers_file"].default)) > 30


def test_publisher_list_accepts_a_spreadsheet_export(tmp_path):
    path = tmp_path / "publishers.csv"
    path.write_bytes("\ufeffURL,Name\r\n\r\nhttps://news.test/rss, Wire \r\n".encode())

    assert read_publishers(path) == [Publisher("Wire", "https://news.test/rss")]


def test_publisher_list_error_names_the_line(tmp_path):
    path = tmp_path / "publishers.csv"
    path.write_text("name,url\nWire,news.test/rss\n")

    with pytest.raises(PublisherListError, match="line 2"):
        read_publishers(path)
