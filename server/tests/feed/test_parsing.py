from datetime import UTC, date, datetime

import pytest

from fourscore.feed.errors import InvalidFeedError
from fourscore.feed.parsing import ROW_NUMBER, parse_table
from fourscore.feed.tables import TABLES

AS_OF = date(2026, 12, 8)
HEADER = "ticker,date,open,high,low,close,volume"
FIRST_ROW = "NA,2026-12-07,10,11,9,10.5,1000"
SECOND_ROW = "BRK.B,2026-12-08,500,510,490,505.25,2000"
EXPECTED_ROWS = [
    ("NA", date(2026, 12, 7), 10, 11, 9, 10.5, 1000),
    ("BRK.B", date(2026, 12, 8), 500, 510, 490, 505.25, 2000),
]


def parse_rows(text, table="prices", encoding="utf-8"):
    frame = parse_table(text.encode(encoding), f"{table}.csv", TABLES[table], AS_OF)
    return frame.drop(ROW_NUMBER).rows()


def catch_error(text, table="prices", encoding="utf-8"):
    with pytest.raises(InvalidFeedError) as caught:
        parse_rows(text, table, encoding)
    return caught.value


def test_ticker_na_is_a_ticker_and_not_a_missing_value():
    assert parse_rows(f"{HEADER}\n{FIRST_ROW}\n{SECOND_ROW}\n") == EXPECTED_ROWS


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(f"\ufeff{HEADER}\n{FIRST_ROW}\n{SECOND_ROW}\n", id="byte_order_mark"),
        pytest.param(f"{HEADER}\r\n{FIRST_ROW}\r\n{SECOND_ROW}\r\n", id="crlf"),
        pytest.param(f"{HEADER}\n\n{FIRST_ROW}\n,,,,,,\n{SECOND_ROW}\n \n\n", id="blank_rows"),
        pytest.param(f"\n,,\n{HEADER}\n{FIRST_ROW}\n{SECOND_ROW}\n", id="blank_rows_above_header"),
        pytest.param(f"{HEADER.upper()}\n{FIRST_ROW}\n{SECOND_ROW}", id="upper_case_header"),
        pytest.param(f"{HEADER}\n{FIRST_ROW}\n{SECOND_ROW}".replace(",", " , "), id="padding"),
        pytest.param(f"{HEADER},note\n{FIRST_ROW},a\n{SECOND_ROW},\n", id="extra_column"),
        pytest.param(
            "\n".join(",".join(row.split(",")[::-1]) for row in (HEADER, FIRST_ROW, SECOND_ROW)),
            id="reversed_columns",
        ),
    ],
)
def test_file_variant_gives_the_same_rows_as_a_clean_file(text):
    assert parse_rows(text) == EXPECTED_ROWS


@pytest.mark.parametrize(
    ("row", "column"),
    [
        pytest.param("AAPL,2026-12-08,10,11,9,-10.5,1000", "close", id="negative_price"),
        pytest.param("AAPL,2026-12-08,10,11,9,0,1000", "close", id="zero_price"),
        pytest.param("AAPL,2026-12-08,10,11,9,,1000", "close", id="missing_price"),
        pytest.param("AAPL,2026-12-08,10,11,9,NaN,1000", "close", id="nan"),
        pytest.param("AAPL,2026-12-08,10,11,9,inf,1000", "close", id="infinity"),
        pytest.param('AAPL,2026-12-08,10,11,9,"10,5",1000', "close", id="quoted_decimal_comma"),
        pytest.param("AAPL,2026-12-08,10,11,9,10,5,1000", "volume", id="unquoted_decimal_comma"),
        pytest.param("AAPL,2026-12-08,10,11,9,10,1.5", "volume", id="fractional_volume"),
        pytest.param("AAPL,2026-12-08,10,8,9,10,1000", "high", id="high_below_low"),
        pytest.param("AAPL,03/04/2026,10,11,9,10,1000", "date", id="ambiguous_date"),
        pytest.param("AAPL,26-03-04,10,11,9,10,1000", "date", id="two_digit_year"),
        pytest.param("AAPL,2026-02-30,10,11,9,10,1000", "date", id="impossible_date"),
        pytest.param("AAPL,2026-12-09,10,11,9,10,1000", "date", id="date_after_as_of"),
        pytest.param("BRK-B,2026-12-08,10,11,9,10,1000", "ticker", id="dash_in_ticker"),
        pytest.param(FIRST_ROW, "date", id="duplicate_key"),
        pytest.param("AAPL,2026-12-08,10,1", "low", id="truncated_row"),
    ],
)
def test_invalid_row_is_reported_with_file_row_and_column(row, column):
    error = catch_error(f"{HEADER}\n{FIRST_ROW}\n\n{row}\n")

    assert str(error).startswith(f"prices.csv, row 4, column {column}: expected ")


def test_row_truncated_before_optional_columns_is_rejected():
    header = "ticker,date,target_low,target_mean,target_high,buy_count,hold_count,sell_count"

    error = catch_error(f"{header}\nAAPL,2026-12-08,250,34", "analyst_consensus")

    assert (error.row_number, error.column) == (2, "target_high")


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(f"{HEADER}\n{FIRST_ROW}\n".replace(",", ";"), id="semicolons"),
        pytest.param(f"Daily prices\n{HEADER}\n{FIRST_ROW}\n", id="title_above_header"),
        pytest.param("", id="empty_file"),
    ],
)
def test_first_row_that_is_not_the_header_is_named_as_the_cause(text):
    assert f"expected the comma-separated header {HEADER}" in str(catch_error(text))


def test_carriage_return_line_endings_are_named_as_the_cause():
    assert "line endings" in str(catch_error(f"{HEADER}\r{FIRST_ROW}\r"))


def test_missing_column_is_named():
    assert catch_error("ticker,date,open,high,low,volume\n").column == "close"


def test_text_in_another_encoding_is_rejected():
    header = "ticker,name,exchange,sector,industry,description,delisted_on"

    error = catch_error(f"{header}\nEL,Estée,NYSE,Staples,,,\n", "companies", encoding="cp1252")

    assert "expected UTF-8 text" in str(error)


def test_split_without_a_ratio_is_rejected():
    text = "ticker,ex_date,type,split_ratio,cash_per_share\nAAPL,2020-08-31,split,,4\n"

    assert catch_error(text, "corporate_actions").column == "split_ratio"


def test_quote_time_with_an_offset_is_converted_to_utc():
    rows = parse_rows("ticker,price,quoted_at\nAAPL,150,2026-12-09T10:30:00-05:00\n", "quotes")

    assert rows == [("AAPL", 150, datetime(2026, 12, 9, 15, 30, tzinfo=UTC))]


def test_quote_time_without_an_offset_is_rejected():
    error = catch_error("ticker,price,quoted_at\nAAPL,150,2026-12-09T10:30:00\n", "quotes")

    assert error.column == "quoted_at"


@pytest.mark.parametrize("day", ["2020-03-01", "2025-12-25", "1987-06-16"])
def test_price_outside_the_session_calendar_is_refused(day):
    error = catch_error(f"{HEADER}\nACME,{day},,,,10,\n")

    assert (error.row_number, error.column) == (2, "date")


def test_decimal_comma_in_a_last_row_without_a_newline_is_refused():
    assert catch_error(f"{HEADER}\n{FIRST_ROW}\nA,2026-12-08,,,,102,5,").row_number == 3


@pytest.mark.parametrize(
    ("table", "row", "column"),
    [
        ("analyst_consensus", "ACME,{},,999,,,,", "date"),
        ("analyst_actions", "ACME,{},Firm,upgrade,,,,", "date"),
        ("fx_rates", "EUR,{},0.9", "date"),
        ("fundamentals", "ACME,2026-09-30,{},,,,,,,,,,,", "filed_on"),
        ("companies", "ACME,Acme,,,,,{}", "delisted_on"),
        ("corporate_actions", "ACME,{},delisting,,150", "ex_date"),
    ],
)
def test_date_is_accepted_up_to_the_session_after_as_of(table, row, column):
    text = f"{','.join(TABLES[table].columns)}\n{row}\n"

    assert len(parse_rows(text.format("2026-12-09"), table)) == 1
    assert catch_error(text.format("2026-12-10"), table).column == column
