"""A small feed on disk that a test edits between imports."""

from datetime import date, timedelta

from dev.feed_files import write_file, write_manifest
from fourscore.core.market_calendar import add_sessions, get_session_close
from fourscore.feed.service import import_feed
from fourscore.feed.tables import TABLES
from tests.support import TEST_SESSION


class SampleFeed:
    def __init__(self, directory, clock):
        self.clock = clock
        self.directory = directory
        self.as_of: date = TEST_SESSION
        self.is_simulated = True
        self.files = {}

    def write_file(self, table, path, content):
        self.files[path] = write_file(self.directory, table, path, content)

    def write_table(self, table, *rows, path=None):
        """Write CSV `rows` under the table's full header."""
        lines = [",".join(TABLES[table].columns), *rows]
        self.write_file(table, path or f"{table}.csv", "\n".join(lines).encode())

    def write_companies(self, *tickers):
        self.write_table("companies", *(f"{ticker},{ticker} Inc.,NYSE,,,," for ticker in tickers))

    def write_closes(self, ticker, close_by_date, path=None):
        rows = (f"{ticker},{day},,,,{close}," for day, close in close_by_date.items())
        self.write_table("prices", *rows, path=path)

    def write_filing(self, ticker, period_end, filed_on, net_income, share_count):
        row = f"{ticker},{period_end},{filed_on},,,,{net_income},,,,,,,{share_count}"
        self.write_table("fundamentals", row)

    def advance_session(self, **close_by_ticker):
        """Move asOf and the clock past the next session's close, and add its daily prices file."""
        self.as_of = add_sessions(self.as_of, 1)
        self.clock.now = get_session_close(self.as_of) + timedelta(hours=2)
        rows = (f"{ticker},{self.as_of},,,,{close}," for ticker, close in close_by_ticker.items())
        self.write_table("prices", *rows, path=f"prices/{self.as_of}.csv")

    def publish(self):
        """Write the manifest and return the feed's location."""
        write_manifest(self.directory, self.as_of, list(self.files.values()), self.is_simulated)
        return str(self.directory)

    def run_import(self):
        """Publish and import the feed, and return the progress messages."""
        messages = []
        import_feed(self.publish(), messages.append)
        return messages
