"""A seeded, simulated market data feed in the format of docs/feed-format.md."""

from dev.simulated_feed.writer import write_simulated_feed

__all__ = ["write_simulated_feed"]
