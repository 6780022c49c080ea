from pathlib import Path

import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, text

from fourscore.core.database import db
from tests.support import create_test_app, create_test_config

POPULATED_DATABASE_PATH = Path(__file__).with_name("revision_0003.sql")


def test_migrations_match_the_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


def read_rows(table_names):
    return {name: db.session.execute(text(f"TABLE {name}")).all() for name in table_names}


def test_upgrade_keeps_every_row_of_a_populated_database(tmp_path, clock):
    with (
        create_test_config(tmp_path) as config,
        create_test_app(config, clock, revision="0003").app_context(),
    ):
        db.session.connection().exec_driver_sql(POPULATED_DATABASE_PATH.read_text())
        table_names = set(inspect(db.session.connection()).get_table_names()) - {"alembic_version"}
        expected_rows = read_rows(table_names)
        db.session.commit()

        flask_migrate.upgrade()

        assert len(expected_rows["favorites"]) == 1
        assert read_rows(table_names) == expected_rows
