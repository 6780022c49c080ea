"""Turns an RSS or Atom document into plain-text items."""

import io
import re
from dataclasses import dataclass
from datetime import UTC, datetime
from html.parser import HTMLParser
from typing import Any

import feedparser

from fourscore.news.errors import PublisherFeedError
from fourscore.news.urls import is_web_url

MAX_TITLE_LENGTH = 300
MIN_PUBLICATION_YEAR = 2000
"""An earlier date is a publisher's default value, such as the Unix epoch."""


@dataclass(frozen=True)
class FeedItem:
    title: str
    url: str
    guid: str | None
    published_at: datetime


def parse_feed(content: bytes, content_type: str, now: datetime) -> list[FeedItem]:
    """Return the items that have a title and an http or https link."""
    try:
        # A stream, because feedparser opens a string or bytes argument as a file name.
        feed = feedparser.parse(
            io.BytesIO(content), response_headers={"content-type": content_type}
        )
    except (ValueError, OverflowError) as error:
        raise PublisherFeedError(f"response is not well-formed: {type(error).__name__}") from error
    if not feed.get("version"):
        raise PublisherFeedError("response is not an RSS or Atom document")
    items = (
        FeedItem(
            title=_parse_title(entry.get("title", "")),
            url=entry.get("link", "").strip(),
            guid=entry.get("id") or None,
            published_at=_parse_time(entry, now),
        )
        for entry in feed.entries
    )
    return [item for item in items if item.title and is_web_url(item.url)]


class _TextExtractor(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.text = ""

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        if tag in ("br", "p"):
            self.text += " "

    def handle_data(self, data: str) -> None:
        if self.cdata_elem not in ("script", "style"):
            self.text += data


def _parse_title(markup: str) -> str:
    extractor = _TextExtractor()
    # HTMLParser raises AssertionError on a marked section that it does not know, such as "<![x]".
    extractor.feed(markup.replace("<![", "&lt;!["))
    extractor.close()
    title = re.sub(r"[\s\x00-\x1f\ud800-\udfff]+", " ", extractor.text).strip()
    return title if len(title) <= MAX_TITLE_LENGTH else f"{title[: MAX_TITLE_LENGTH - 1]}…"


def _parse_time(entry: Any, now: datetime) -> datetime:
    """Return the entry's time, or `now` when it is missing, invalid or in the future."""
    fields = entry.get("published_parsed") or dict(entry).get("updated_parsed")
    if not fields or not MIN_PUBLICATION_YEAR <= fields.tm_year <= now.year:
        return now
    year, month, day, hour, minute, second = fields[:6]
    return min(datetime(year, month, day, hour, minute, min(second, 59), tzinfo=UTC), now)
