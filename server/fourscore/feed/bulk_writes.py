"""Upserts and updates of many rows, through COPY and a temporary table."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from typing import Any, cast

import polars as pl
from psycopg.errors import UniqueViolation
from sqlalchemy import Column, ColumnElement, MetaData, Table, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.sql import ColumnCollection

from fourscore.core.database import Base, db
from fourscore.core.frames import write_frame


def upsert_rows(model: type[Base], rows: pl.DataFrame, key: Sequence[str]) -> None:
    """Insert `rows`, and overwrite the stored rows that have the same `key` and differ."""
    table = cast(Table, model.__table__)
    try:
        # New rows are the bulk of a first import, and COPY alone is twice as fast as an upsert.
        with db.session.begin_nested():
            write_frame(table.name, rows)
    except UniqueViolation:
        with _stage_rows(table, rows) as staging:
            statement = insert(table).from_select(
                rows.columns, select(staging), include_defaults=False
            )
            db.session.execute(
                statement.on_conflict_do_update(
                    index_elements=key,
                    set_={
                        name: statement.excluded[name] for name in rows.columns if name not in key
                    },
                    where=_build_difference_condition(table.c, statement.excluded, rows.columns),
                )
            )


def update_rows(model: type[Base], rows: pl.DataFrame) -> None:
    """Overwrite the columns of `rows` in the stored rows that have the same id and differ."""
    table = cast(Table, model.__table__)
    with _stage_rows(table, rows) as staging:
        db.session.execute(
            update(table)
            .values({name: staging.c[name] for name in rows.columns if name != "id"})
            .where(table.c.id == staging.c.id)
            .where(_build_difference_condition(table.c, staging.c, rows.columns))
        )


@contextmanager
def _stage_rows(table: Table, rows: pl.DataFrame) -> Iterator[Table]:
    columns = [Column(name, table.c[name].type) for name in rows.columns]
    staging = Table(f"staged_{table.name}", MetaData(), *columns, prefixes=["TEMPORARY"])
    staging.create(db.session.connection())
    write_frame(staging.name, rows)
    yield staging
    # After an exception, the transaction's rollback drops the table.
    staging.drop(db.session.connection())


def _build_difference_condition(
    stored: ColumnCollection[str, Any], incoming: ColumnCollection[str, Any], names: Sequence[str]
) -> ColumnElement[bool]:
    return tuple_(*(stored[name] for name in names)).is_distinct_from(
        tuple_(*(incoming[name] for name in names))
    )
