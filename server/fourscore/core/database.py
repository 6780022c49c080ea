from datetime import datetime
from enum import StrEnum
from pathlib import Path
from typing import Any, ClassVar

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, DateTime, Double, Enum, MetaData, Text, make_url
from sqlalchemy.orm import DeclarativeBase

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        # Text with a CHECK constraint, so that adding a member is an ordinary migration.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            create_constraint=True,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


db = SQLAlchemy(metadata=Base.metadata)


def parse_database_url(database_url: str) -> URL:
    """Accept a standard `postgresql://` address and select the psycopg 3 driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def init_database(app: Flask, database_url: str) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = parse_database_url(database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": 10,
        "max_overflow": 10,
        "pool_timeout": 10,
        "pool_pre_ping": True,
        # Bound parameters hold email addresses and tokens, and exceptions are logged.
        "hide_parameters": True,
        "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC"},
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def enable_autocommit() -> None:
    """Run the rest of a read-only request outside a transaction.

    At READ COMMITTED each statement has its own snapshot either way. This saves the BEGIN and
    ROLLBACK round trips, and lets psycopg keep the prepared statements that a rollback discards.
    """
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
