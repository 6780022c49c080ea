"""Converts a feed's CSV file to a typed, validated frame."""

import csv
from collections.abc import Iterator
from datetime import date
from io import BytesIO, TextIOWrapper

import polars as pl

from fourscore.core.market_calendar import add_sessions, list_sessions
from fourscore.feed.errors import InvalidFeedError
from fourscore.feed.tables import DateLimit, FeedTable, RowConstraint

ROW_NUMBER = "row_number"
MAX_QUOTED_LENGTH = 80


def parse_table(content: bytes, path: str, table: FeedTable, as_of: date) -> pl.DataFrame:
    """Return the columns of `table` and ROW_NUMBER. Raise InvalidFeedError at the first fault."""
    cells = _read_cells(content, path, table)
    rows = cells.select(
        ROW_NUMBER,
        *(column.parse(pl.col(name)).alias(name) for name, column in table.columns.items()),
    )
    for name, column in table.columns.items():
        is_invalid = rows[name].is_null() & (cells[name].is_not_null() | column.is_required)
        reject_rows(cells.filter(is_invalid), path, name, column.description)
    for constraint in _list_constraints(table, as_of):
        violations = rows.filter(~constraint.is_satisfied)
        reject_rows(violations, path, constraint.column, constraint.description)
    return rows


def reject_rows(invalid_rows: pl.DataFrame, path: str, column: str, expectation: str) -> None:
    """Raise InvalidFeedError for the first of `invalid_rows`, if there is one."""
    if invalid_rows.is_empty():
        return
    row_number, value = invalid_rows.select(ROW_NUMBER, column).row(0)
    actual = "an empty cell" if value is None else repr(str(value)[:MAX_QUOTED_LENGTH])
    others = f" ({invalid_rows.height} rows in all)" if invalid_rows.height > 1 else ""
    raise InvalidFeedError(
        path, f"expected {expectation}, got {actual}{others}", row_number, column
    )


def _list_constraints(table: FeedTable, as_of: date) -> list[RowConstraint]:
    is_first_with_key = pl.struct(table.key).is_first_distinct()
    constraints = [
        *table.constraints,
        RowConstraint(table.key[-1], f"a unique key ({', '.join(table.key)})", is_first_with_key),
    ]
    if table.date_limit:
        constraints.append(_build_date_constraint(table.date_limit, as_of))
    if column := table.session_column:
        sessions = list_sessions(date.min, date.max)
        description = f"an NYSE session from {sessions[0]} on"
        constraints.append(RowConstraint(column, description, pl.col(column).is_in(sessions)))
    return constraints


def _build_date_constraint(limit: DateLimit, as_of: date) -> RowConstraint:
    last_date, name = as_of, "the manifest's asOf"
    if limit.allows_next_session:
        last_date, name = add_sessions(as_of, 1), f"the session after {name}"
    is_satisfied = pl.col(limit.column) <= last_date
    if limit.condition is not None:
        is_satisfied |= ~limit.condition
    return RowConstraint(limit.column, f"a date up to {name} ({last_date})", is_satisfied)


def _read_cells(content: bytes, path: str, table: FeedTable) -> pl.DataFrame:
    """Return the trimmed text of the columns of `table`, without blank rows. Empty is null."""
    header_row_number, header = _find_header(content, path, table)
    try:
        cells = pl.read_csv(
            content, has_header=False, infer_schema=False, skip_lines=header_row_number - 1
        )
    except pl.exceptions.PolarsError as error:
        _check_field_counts(content, path, header)
        raise InvalidFeedError(path, f"malformed CSV: {str(error).splitlines()[0]}") from error
    if cells.width != len(header):
        raise InvalidFeedError(path, "expected LF or CRLF line endings", header_row_number)
    # Polars pads a short row with nulls, so only a null in the last column can hide one.
    # It also ignores an empty extra field at the very end of the file.
    if cells.to_series(-1).has_nulls() or content.endswith(b","):
        _check_field_counts(content, path, header)
    return (
        cells.select(
            pl.nth(header.index(name)).str.strip_chars().replace("", None).alias(name)
            for name in table.columns
        )
        .with_row_index(ROW_NUMBER, offset=header_row_number)
        .slice(1)
        .filter(pl.any_horizontal(pl.col(list(table.columns)).is_not_null()))
    )


def _read_records(content: bytes, path: str) -> Iterator[list[str]]:
    """Yield rows with the standard library's reader: slower than Polars, but it has positions."""
    records = csv.reader(TextIOWrapper(BytesIO(content), "utf-8-sig", newline=""), strict=True)
    try:
        yield from records
    except UnicodeDecodeError as error:
        raise InvalidFeedError(path, f"expected UTF-8 text: {error.reason}") from error
    except csv.Error as error:
        raise InvalidFeedError(path, f"malformed CSV: {error}", records.line_num) from error


def _check_field_counts(content: bytes, path: str, header: list[str]) -> None:
    for row_number, record in enumerate(_read_records(content, path), start=1):
        if len(record) != len(header) and "".join(record).strip():
            raise InvalidFeedError(
                path,
                f"expected {len(header)} fields, got {len(record)}; "
                "the row is truncated or has an unquoted comma",
                row_number,
                header[min(len(record), len(header) - 1)],
            )


def _find_header(content: bytes, path: str, table: FeedTable) -> tuple[int, list[str]]:
    """Return the number and the lower-case names of the first row that is not blank."""
    records = enumerate(_read_records(content, path), start=1)
    row_number, names = next((item for item in records if "".join(item[1]).strip()), (1, []))
    header = [name.strip().lower() for name in names]
    if not set(header) & set(table.columns):
        first_row = ",".join(header)[:MAX_QUOTED_LENGTH]
        raise InvalidFeedError(
            path,
            f"expected the comma-separated header {','.join(table.columns)}, got {first_row!r}",
            row_number,
        )
    for name in table.columns:
        if header.count(name) != 1:
            problem = f"expected once in the header, found {header.count(name)} times"
            raise InvalidFeedError(path, problem, row_number, name)
    return row_number, header
