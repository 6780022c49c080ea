"""Column types of the feed format."""

from collections.abc import Callable
from dataclasses import dataclass, replace

import polars as pl

MAX_PRICE = 1e10
MAX_AMOUNT = 1e17


@dataclass(frozen=True)
class ColumnType:
    # Completes the sentence "expected …" in an error message.
    description: str
    # Converts trimmed text to the value, or to null when the text is invalid.
    parse: Callable[[pl.Expr], pl.Expr]
    is_required: bool = True


def make_optional(column_type: ColumnType) -> ColumnType:
    return replace(column_type, is_required=False)


def define_pattern(description: str, pattern: str) -> ColumnType:
    return ColumnType(description, lambda text: pl.when(text.str.contains(pattern)).then(text))


def define_choice(*choices: str) -> ColumnType:
    return define_pattern(f"one of {', '.join(choices)}", f"^({'|'.join(choices)})$")


def define_text(max_length: int) -> ColumnType:
    # PostgreSQL cannot store NUL in text.
    return ColumnType(
        f"text of at most {max_length} characters, without NUL",
        lambda text: pl.when(
            text.str.len_chars() <= max_length, ~text.str.contains("\x00", literal=True)
        ).then(text),
    )


def define_number(minimum: float, maximum: float) -> ColumnType:
    def parse_number(text: pl.Expr) -> pl.Expr:
        number = text.cast(pl.Float64, strict=False)
        return pl.when(number.is_between(minimum, maximum)).then(number)

    return ColumnType(
        f"a number from {minimum:g} to {maximum:g} with a decimal point and no separators",
        parse_number,
    )


def define_count(maximum: float) -> ColumnType:
    def parse_count(text: pl.Expr) -> pl.Expr:
        number = define_number(0, maximum).parse(text)
        return pl.when(number == number.floor()).then(number.cast(pl.Int64))

    return ColumnType(f"a whole number from 0 to {maximum:g} with no separators", parse_count)


def _parse_date(text: pl.Expr) -> pl.Expr:
    # The pattern rejects two-digit years, which "%Y" would accept.
    is_iso_date = text.str.contains(r"^[12][0-9]{3}-[0-9]{2}-[0-9]{2}$")
    return pl.when(is_iso_date).then(text.str.to_date("%Y-%m-%d", strict=False))


def _parse_timestamp(text: pl.Expr) -> pl.Expr:
    has_offset = text.str.contains(r"^[12][0-9]{3}-.*(Z|[+-][0-9]{2}:[0-9]{2})$")
    return pl.when(has_offset).then(text.str.to_datetime("%+", time_zone="UTC", strict=False))


TICKER = define_pattern(
    "an upper-case ticker such as AAPL or BRK.B", r"^[A-Z0-9]{1,7}(\.[A-Z0-9]{1,4})?$"
)
CURRENCY = define_pattern("an ISO 4217 code such as EUR", "^[A-Z]{3}$")
DATE = ColumnType("an ISO 8601 date (YYYY-MM-DD)", _parse_date)
TIMESTAMP = ColumnType("an ISO 8601 time such as 2026-12-08T15:30:00Z", _parse_timestamp)
POSITIVE_NUMBER = define_number(0.0001, MAX_PRICE)
AMOUNT = define_number(0, MAX_AMOUNT)
SIGNED_AMOUNT = define_number(-MAX_AMOUNT, MAX_AMOUNT)
