"""Bulk transfer between PostgreSQL and Polars with COPY, inside the session's transaction."""

import io
from collections.abc import Mapping
from typing import Any, cast

import polars as pl
import psycopg
from psycopg import sql
from sqlalchemy import Select

from fourscore.core.database import db


def read_frame(statement: Select[*tuple[Any, ...]], schema: Mapping[str, Any]) -> pl.DataFrame:
    """Run `statement` and parse its columns, in order, with the names and dtypes of `schema`."""
    compiled = statement.compile(db.engine, compile_kwargs={"render_postcompile": True})
    buffer = io.BytesIO()
    with (
        _get_driver_connection().cursor() as cursor,
        cursor.copy(f"COPY ({compiled}) TO STDOUT (FORMAT csv, HEADER)", compiled.params) as copy,
    ):
        for block in copy:
            buffer.write(block)
    return pl.read_csv(buffer.getvalue(), schema=dict(schema), has_header=False, skip_rows=1)


def write_frame(table_name: str, frame: pl.DataFrame) -> None:
    """Append the rows of `frame` to the table's columns of the same names."""
    statement = sql.SQL("COPY {} ({}) FROM STDIN (FORMAT csv)").format(
        sql.Identifier(table_name), sql.SQL(", ").join(map(sql.Identifier, frame.columns))
    )
    with _get_driver_connection().cursor() as cursor, cursor.copy(statement) as copy:
        for chunk in frame.iter_slices(100_000):
            copy.write(_format_arrays(chunk).write_csv(include_header=False))


def _format_arrays(frame: pl.DataFrame) -> pl.DataFrame:
    """Convert each column of numeric lists to PostgreSQL's array text, such as {1,2,3}."""
    return frame.with_columns(
        ("{" + pl.col(name).cast(pl.List(pl.String)).list.join(",") + "}").alias(name)
        for name, dtype in frame.schema.items()
        if isinstance(dtype, pl.List | pl.Array)
    )


def _get_driver_connection() -> psycopg.Connection[Any]:
    db.session.flush()
    return cast(psycopg.Connection[Any], db.session.connection().connection.driver_connection)
