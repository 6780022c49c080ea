"""Functions that tests share."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import UTC, date, datetime
from threading import Barrier

import flask_migrate
from flask import has_app_context
from flask.testing import FlaskClient
from sqlalchemy import event

from dev.app import build_dev_settings
from dev.config import LOOPBACK, DevConfig
from dev.databases import create_temporary_database
from dev.fakes.storage import DirectoryStorage
from dev.ports import find_free_ports
from fourscore.accounts.sessions import create_session
from fourscore.accounts.sign_in import generate_random_code
from fourscore.app import create_app
from fourscore.core.context import Services
from fourscore.core.database import db

TEST_SESSION = date(2026, 12, 8)
TEST_NOW = datetime(2026, 12, 8, 23, 0, tzinfo=UTC)
"""Two hours after the close of TEST_SESSION."""


@contextmanager
def create_test_config(data_root, market_data_url=None, **overrides):
    """Yield a configuration with its own ports and an empty, temporary database."""
    with create_temporary_database("test") as database_url:
        config = DevConfig(
            database_url=database_url,
            market_data_url=market_data_url,
            dev_host=LOOPBACK,
            dev_api_port=find_free_ports(),
            dev_data_root=data_root,
            **overrides,
        )
        config.data_directory.mkdir(parents=True)
        yield config


def create_test_app(config, clock, revision="head"):
    storage = DirectoryStorage(config.data_directory / "objects")
    app = create_app(build_dev_settings(config), Services(clock, storage, generate_random_code))
    app.testing = True
    app.test_client_class = IsolatedClient
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    with app.app_context():
        flask_migrate.upgrade(revision=revision)
    return app


class IsolatedClient(FlaskClient):
    """Gives each request its own app context and database session, as in production."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        if has_app_context():
            db.session.expire_all()
        return response


def create_token(user):
    token = create_session(user.id)
    db.session.commit()
    return token


def create_client(app, user=None):
    client = app.test_client()
    if user:
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_token(user)}"
    return client


@contextmanager
def record_queries():
    """Yield the list of SQL statements that run inside the block."""
    statements = []

    def record_statement(connection, cursor, statement, *args):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)


def run_concurrently(functions):
    """Start every function at the same moment, each in a thread, and return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def wait_until(condition, timeout=30):
    deadline = time.monotonic() + timeout
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after {timeout} s")
        time.sleep(0.05)
    return result
