"""The job that reads every publisher's feed."""

import logging
from collections.abc import Callable
from functools import cache

from sqlalchemy import select

from fourscore.companies.models import Company
from fourscore.core.context import get_now, get_settings
from fourscore.core.database import db
from fourscore.core.locks import hold_job_lock
from fourscore.news.articles import add_articles
from fourscore.news.company_names import ListedCompany
from fourscore.news.download import FeedRequest, FeedResponse, download_feeds
from fourscore.news.errors import PublisherFeedError
from fourscore.news.models import PublisherState
from fourscore.news.parsing import parse_feed
from fourscore.news.publishers import Publisher, read_publishers
from fourscore.news.tagging import Tagger

logger = logging.getLogger(__name__)


def poll_publishers() -> int:
    """Import every feed's new items, and return the number of new articles."""
    settings = get_settings().news
    publishers = read_publishers(settings.publishers_file)
    with hold_job_lock("news-poll"):
        states = [_get_or_add_state(publisher) for publisher in publishers]
        requests = [FeedRequest(state.url, state.etag, state.last_modified) for state in states]
        db.session.commit()
        results = download_feeds(requests, settings.timeout_seconds)
        # Most polls find nothing new and need no tagger.
        get_tagger = cache(_load_tagger)
        article_count = 0
        for publisher, state, result in zip(publishers, states, results, strict=True):
            try:
                article_count += _import_result(publisher, state, result, get_tagger)
            except PublisherFeedError as error:
                if state.last_error != str(error):
                    logger.warning("Feed of %s was not imported: %s", publisher.name, error)
                state.last_error = str(error)
            db.session.commit()
    return article_count


def _get_or_add_state(publisher: Publisher) -> PublisherState:
    state = db.session.get(PublisherState, publisher.url) or PublisherState(url=publisher.url)
    db.session.add(state)
    return state


def _import_result(
    publisher: Publisher,
    state: PublisherState,
    result: FeedResponse | PublisherFeedError | None,
    get_tagger: Callable[[], Tagger],
) -> int:
    if isinstance(result, PublisherFeedError):
        raise result
    article_count = 0
    if result is not None:
        items = parse_feed(result.content, result.content_type, get_now())
        article_count = add_articles(publisher, items, state.last_success_at is None, get_tagger)
        state.etag, state.last_modified = result.etag, result.last_modified
        # An undated item takes the time of each poll, so only a new article moves this.
        if items and (article_count or state.last_item_at is None):
            state.last_item_at = max(item.published_at for item in items)
    state.last_success_at = get_now()
    state.last_error = None
    return article_count


def _load_tagger() -> Tagger:
    rows = db.session.execute(
        select(Company.id, Company.ticker, Company.name)
        .where(Company.delisted_on.is_(None))
        .order_by(Company.market_cap.desc().nulls_last())
    )
    return Tagger([ListedCompany(*row) for row in rows])
