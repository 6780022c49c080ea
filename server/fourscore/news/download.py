"""Concurrent, conditional downloads of feeds."""

import time
from collections.abc import Sequence
from concurrent.futures import Future, ThreadPoolExecutor, wait
from dataclasses import dataclass

import requests
import urllib3

from fourscore.news.errors import PublisherFeedError

MAX_FEED_BYTES = 5 * 1024 * 1024
CHUNK_BYTES = 64 * 1024
USER_AGENT = "Fourscore/1.0 (feed reader)"


@dataclass(frozen=True)
class FeedRequest:
    url: str
    etag: str | None
    last_modified: str | None


@dataclass(frozen=True)
class FeedResponse:
    content: bytes
    content_type: str
    etag: str | None
    last_modified: str | None


def download_feeds(
    feed_requests: Sequence[FeedRequest], timeout_seconds: float
) -> list[FeedResponse | PublisherFeedError | None]:
    """Return each request's result, in order, within `timeout_seconds`. None means unmodified."""
    executor = ThreadPoolExecutor(max(1, len(feed_requests)))
    futures = [
        executor.submit(_download_feed, request, timeout_seconds) for request in feed_requests
    ]
    wait(futures, timeout_seconds)
    executor.shutdown(wait=False)
    return [_get_result(future, timeout_seconds) for future in futures]


def _get_result(
    future: Future[FeedResponse | None], timeout_seconds: float
) -> FeedResponse | PublisherFeedError | None:
    try:
        return future.result(timeout=0)
    except (TimeoutError, requests.Timeout, urllib3.exceptions.TimeoutError):
        return PublisherFeedError(f"no complete response within {timeout_seconds:g} s")
    except (requests.RequestException, urllib3.exceptions.HTTPError, ValueError) as error:
        # The exception's text holds the url, which may hold a licence key.
        return PublisherFeedError(f"request failed with {type(error).__name__}")
    except PublisherFeedError as error:
        return error


def _download_feed(request: FeedRequest, timeout_seconds: float) -> FeedResponse | None:
    deadline = time.monotonic() + timeout_seconds
    headers = {
        "User-Agent": USER_AGENT,
        "If-None-Match": request.etag,
        "If-Modified-Since": request.last_modified,
    }
    with requests.get(
        request.url, headers=headers, timeout=timeout_seconds, stream=True
    ) as response:
        if response.status_code == 304:
            return None
        if response.status_code != 200:
            raise PublisherFeedError(f"response status is {response.status_code}")
        return FeedResponse(
            content=_read_content(response, deadline),
            content_type=response.headers.get("Content-Type", ""),
            etag=_get_validator(response, "ETag"),
            last_modified=_get_validator(response, "Last-Modified"),
        )


def _read_content(response: requests.Response, deadline: float) -> bytes:
    content = bytearray()
    # read1 returns as soon as any bytes arrive, so a slow stream cannot outlast the deadline.
    while chunk := response.raw.read1(CHUNK_BYTES, decode_content=True):
        content += chunk
        if len(content) > MAX_FEED_BYTES:
            raise PublisherFeedError(f"feed must be at most {MAX_FEED_BYTES} bytes")
        if time.monotonic() > deadline:
            raise TimeoutError
    return bytes(content)


def _get_validator(response: requests.Response, header_name: str) -> str | None:
    value = response.headers.get(header_name, "")
    return value if value and value.isprintable() else None
