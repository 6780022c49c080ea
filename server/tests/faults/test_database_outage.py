from contextlib import contextmanager

import psycopg
from psycopg import sql

from dev.databases import replace_database_name
from fourscore.core.database import db
from tests.factories import CompanyFactory


@contextmanager
def stop_database(config):
    """Do to one database what a restart does: end its connections and refuse new ones."""
    db.session.close()
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    name = sql.Identifier(config.database_name)
    server_url = replace_database_name(config.database_url, "postgres")
    with psycopg.connect(server_url, autocommit=True) as connection:
        connection.execute(statement.format(name, False))
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s",
            [config.database_name],
        )
        try:
            yield
        finally:
            connection.execute(statement.format(name, True))


def test_request_during_the_outage_names_the_variable(client, config):
    with stop_database(config):
        response = client.get("/favorites")

    assert response.status_code == 503
    assert response.json["message"] == "PostgreSQL is unavailable; check DATABASE_URL"


def test_readiness_fails_during_the_outage(anonymous_client, config):
    with stop_database(config):
        assert anonymous_client.get("/health/ready").status_code == 503


def test_api_recovers_with_its_data(client, config):
    client.put(f"/favorites/{CompanyFactory().ticker}", json={})
    with stop_database(config):
        pass

    assert len(client.get("/favorites").json["items"]) == 1
