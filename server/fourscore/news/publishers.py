import csv
from dataclasses import dataclass
from pathlib import Path

from fourscore.news.errors import PublisherListError
from fourscore.news.urls import is_web_url


@dataclass(frozen=True)
class Publisher:
    name: str
    url: str


def read_publishers(path: Path) -> list[Publisher]:
    try:
        reader = csv.DictReader(path.read_text(encoding="utf-8-sig").splitlines(), restval="")
    except (OSError, UnicodeDecodeError) as error:
        raise PublisherListError(f"NEWS_PUBLISHERS_FILE is unreadable: {error}") from error
    reader.fieldnames = [name.strip().lower() for name in reader.fieldnames or []]
    if not {"name", "url"} <= set(reader.fieldnames):
        raise PublisherListError(f"{path} must have the columns name,url, got {reader.fieldnames}")
    publishers_by_url = {}
    for row in reader:
        publisher = Publisher(row["name"].strip(), row["url"].strip())
        if not publisher.name or not is_web_url(publisher.url):
            raise PublisherListError(
                f"{path} line {reader.line_num} must have a name and an http or https url"
            )
        publishers_by_url[publisher.url] = publisher
    return list(publishers_by_url.values())
