"""Fixtures for every test. Each pytest process has its own database, ports and Redis key prefix."""

import os
from pathlib import Path

import pytest
import redis
from hypothesis import HealthCheck, settings
from sqlalchemy import text

from dev.control.panel import DevContext
from dev.fakes import run_fakes
from dev.fakes.clock import FixedClock
from dev.market_data import load_market_data
from dev.seed import seed_database
from fourscore.core.database import db
from tests.factories import UserFactory
from tests.support import TEST_NOW, create_client, create_test_app, create_test_config

settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=25,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("seeded")


@pytest.hookimpl(tryfirst=True)
def pytest_collection_modifyitems(items):
    """Run the tests of an expensive fixture in one process, so that it is built once."""
    for item in items:
        for fixture_name in ("real_data_app", "simulated_app"):
            if fixture_name in item.fixturenames:
                item.add_marker(pytest.mark.xdist_group(fixture_name))


@pytest.fixture(scope="session")
def config(tmp_path_factory):
    with create_test_config(tmp_path_factory.mktemp("data")) as config:
        yield config


@pytest.fixture(scope="session")
def session_clock():
    return FixedClock(TEST_NOW)


@pytest.fixture(scope="session")
def session_fakes(config, session_clock):
    with run_fakes(config, session_clock) as fakes:
        yield fakes


@pytest.fixture(scope="session")
def session_app(config, session_clock, session_fakes):
    return create_test_app(config, session_clock)


@pytest.fixture
def clock(session_clock):
    session_clock.now = TEST_NOW
    return session_clock


@pytest.fixture
def fakes(session_fakes):
    session_fakes.reset()
    return session_fakes


@pytest.fixture
def app(session_app, config, clock, fakes):
    """The app on an empty database, with its context pushed. Celery tasks run inline."""
    session_app.extensions["celery"].set_current()
    with session_app.app_context():
        yield session_app
        db.session.rollback()
        tables = reversed(db.metadata.sorted_tables)
        db.session.execute(text(";".join(f'DELETE FROM "{table.name}"' for table in tables)))
        db.session.commit()
    with redis.Redis.from_url(config.redis_url) as client:
        for key in client.scan_iter(f"*{config.database_name}*", count=10_000):
            client.delete(key)


@pytest.fixture
def anonymous_client(app):
    return create_client(app)


@pytest.fixture
def user(app):
    return UserFactory()


@pytest.fixture
def client(app, user):
    """A client signed in as `user`, who is on the free tier."""
    return create_client(app, user)


@pytest.fixture
def subscriber(app):
    return UserFactory(is_subscriber=True)


@pytest.fixture
def subscriber_client(app, subscriber):
    return create_client(app, subscriber)


@pytest.fixture(scope="session")
def real_data_directory():
    """The directory that holds `market-data/` and `news/`."""
    directory = os.environ.get("REAL_DATA_DIRECTORY")
    if not directory:
        pytest.skip("REAL_DATA_DIRECTORY is not set")
    return Path(directory)


@pytest.fixture(scope="session")
def real_data_app(real_data_directory, tmp_path_factory):
    market_data_url = str(real_data_directory / "market-data")
    with create_test_config(tmp_path_factory.mktemp("real"), market_data_url) as config:
        app = create_test_app(config, FixedClock(TEST_NOW))
        with app.app_context():
            load_market_data(config)
        yield app


@pytest.fixture(scope="session")
def simulated_app(tmp_path_factory):
    """The app as `npm run dev` prepares it: a simulated feed, the fakes and the sample users."""
    clock = FixedClock(TEST_NOW)
    data_root = tmp_path_factory.mktemp("simulated")
    with (
        create_test_config(data_root, simulated_company_count=60) as config,
        run_fakes(config, clock) as fakes,
    ):
        app = create_test_app(config, clock)
        with app.app_context():
            load_market_data(config)
            seed_database(DevContext(config, fakes))
        yield app


@pytest.fixture
def real_data_client(real_data_app):
    """A subscriber's client after the daily job ran on real data. Leave market rows unchanged."""
    with real_data_app.app_context():
        yield create_client(real_data_app, UserFactory(is_subscriber=True))


@pytest.fixture
def simulated_client(simulated_app):
    """The same on a simulated feed."""
    with simulated_app.app_context():
        yield create_client(simulated_app, UserFactory(is_subscriber=True))
