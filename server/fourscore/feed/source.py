"""Reads a feed's files from an HTTP base URL or a local directory."""

import gzip
import hashlib
import zlib
from collections.abc import Iterable, Iterator
from functools import partial
from io import BytesIO
from pathlib import Path
from urllib.parse import quote, urlsplit

import requests

from fourscore.feed.errors import FeedUnavailableError, InvalidFeedError
from fourscore.feed.manifest import (
    LOGOS_TABLE,
    MANIFEST_PATH,
    Manifest,
    ManifestFile,
    parse_manifest,
)

MAX_TABLE_FILE_BYTES = 2 * 1024**3
MAX_MANIFEST_BYTES = 20 * 1024**2
MAX_LOGO_BYTES = 1024**2
CHUNK_BYTES = 1024**2
REQUEST_TIMEOUT_SECONDS = 30


def read_manifest(location: str) -> Manifest:
    chunks = _read_chunks(location, MANIFEST_PATH)
    return parse_manifest(_join_chunks(chunks, MANIFEST_PATH, MAX_MANIFEST_BYTES))


def read_feed_file(location: str, file: ManifestFile) -> bytes:
    """Return the uncompressed content of `file`, after verifying its checksum."""
    max_bytes = MAX_LOGO_BYTES if file.table == LOGOS_TABLE else MAX_TABLE_FILE_BYTES
    content = _join_chunks(_read_chunks(location, file.path), file.path, max_bytes)
    checksum = hashlib.sha256(content).hexdigest()
    if checksum != file.sha256:
        raise InvalidFeedError(
            file.path,
            f"sha256 is {checksum} but the manifest lists {file.sha256}; "
            "the file is truncated or has changed",
        )
    if not file.path.endswith(".gz"):
        return content
    try:
        with gzip.open(BytesIO(content)) as stream:
            return _join_chunks(iter(partial(stream.read, CHUNK_BYTES), b""), file.path, max_bytes)
    except (EOFError, gzip.BadGzipFile, zlib.error) as error:
        raise InvalidFeedError(file.path, f"truncated or corrupt gzip data: {error}") from error


def _join_chunks(chunks: Iterable[bytes], path: str, max_bytes: int) -> bytes:
    buffer = BytesIO()
    for chunk in chunks:
        buffer.write(chunk)
        if buffer.tell() > max_bytes:
            raise InvalidFeedError(path, f"content exceeds the limit of {max_bytes} bytes")
    return buffer.getvalue()


def _read_chunks(location: str, path: str) -> Iterator[bytes]:
    if urlsplit(location).scheme in ("http", "https"):
        return _download_chunks(location, path)
    return _read_local_chunks(Path(location), path)


def _read_local_chunks(directory: Path, path: str) -> Iterator[bytes]:
    file_path = (directory / path).resolve()
    if not file_path.is_relative_to(directory.resolve()):
        raise InvalidFeedError(path, "path links to a file outside the feed directory")
    try:
        with file_path.open("rb") as stream:
            yield from iter(partial(stream.read, CHUNK_BYTES), b"")
    except OSError as error:
        raise FeedUnavailableError(f"cannot read {file_path}: {error.strerror}") from error


def _download_chunks(base_url: str, path: str) -> Iterator[bytes]:
    base = urlsplit(base_url)
    url = base._replace(path=f"{base.path.rstrip('/')}/{quote(path)}").geturl()
    failure = f"cannot download {path} from {base.hostname}"
    try:
        with requests.get(url, stream=True, timeout=REQUEST_TIMEOUT_SECONDS) as response:
            if not response.ok:
                raise FeedUnavailableError(f"{failure}: HTTP {response.status_code}")
            yield from response.iter_content(CHUNK_BYTES)
    except requests.RequestException as error:
        # The original exception quotes the URL, which may hold the vendor's access key.
        raise FeedUnavailableError(f"{failure}: {type(error).__name__}") from None
