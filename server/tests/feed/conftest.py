import pytest

from tests.feed.sample_feed import SampleFeed


@pytest.fixture
def feed(app, clock, tmp_path):
    """A feed, not yet imported, in which ACME closed at 100 and then at 102."""
    feed = SampleFeed(tmp_path, clock)
    feed.write_companies("ACME")
    feed.write_closes("ACME", {"2026-12-07": 100, "2026-12-08": 102})
    return feed
