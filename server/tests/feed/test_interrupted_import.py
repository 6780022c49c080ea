import multiprocessing
import os
import signal

from sqlalchemy import text

from dev.app import build_dev_settings
from dev.fakes.clock import FixedClock
from dev.fakes.storage import DirectoryStorage
from fourscore.accounts.sign_in import generate_random_code
from fourscore.app import create_app
from fourscore.core.context import Services
from fourscore.core.database import db
from fourscore.feed.service import import_feed
from tests.support import wait_until

COUNT_ADVISORY_LOCKS = text(
    "SELECT count(*) FROM pg_locks JOIN pg_database ON pg_database.oid = database"
    " WHERE locktype = 'advisory' AND datname = current_database()"
)


def import_until_killed(config, location, now):
    def kill_after_first_file(message):
        if message.startswith("[1/2]"):
            os.kill(os.getpid(), signal.SIGKILL)

    storage = DirectoryStorage(config.data_directory / "objects")
    services = Services(FixedClock(now), storage, generate_random_code)
    with create_app(build_dev_settings(config), services).app_context():
        import_feed(location, kill_after_first_file)


def test_killed_import_changes_nothing_and_the_next_run_completes(feed, config, client):
    feed.run_import()
    feed.write_closes("ACME", {"2026-12-08": 50}, path="correction.csv")
    feed.advance_session(ACME=55)
    process = multiprocessing.get_context("spawn").Process(
        target=import_until_killed, args=(config, feed.publish(), feed.clock.now)
    )

    process.start()
    process.join()

    assert process.exitcode == -signal.SIGKILL
    points = client.get("/companies/ACME/prices").json["points"]
    assert [point["close"] for point in points] == [100, 102]
    wait_until(lambda: db.session.scalar(COUNT_ADVISORY_LOCKS) == 0)
    feed.run_import()
    points = client.get("/companies/ACME/prices").json["points"]
    assert [point["close"] for point in points] == [100, 50, 55]
