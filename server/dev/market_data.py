from pathlib import Path

from dev.config import DevConfig
from dev.simulated_feed import write_simulated_feed
from fourscore.core.context import get_now
from fourscore.core.market_calendar import get_last_closed_session
from fourscore.jobs.market import is_daily_update_due, run_daily_update


def load_market_data(config: DevConfig) -> None:
    """Bring the database up to the last closed session, through the real daily job."""
    if config.is_simulated:
        feed_directory = Path(config.feed_location)
        if feed_directory.exists() and not is_daily_update_due():
            return
        print(f"Simulating a feed of {config.simulated_company_count} companies")
        as_of = get_last_closed_session(get_now())
        write_simulated_feed(feed_directory, as_of, config.simulated_company_count)
    run_daily_update(print)
