from datetime import date, timedelta

import polars as pl
import pytest

from dev.simulated_feed import write_simulated_feed
from dev.simulated_feed.catalog import build_catalog
from fourscore.feed.parsing import ROW_NUMBER, parse_table
from fourscore.feed.source import read_feed_file, read_manifest
from fourscore.feed.tables import TABLES

AS_OF = date(2026, 12, 8)
LATER_AS_OF = date(2027, 7, 15)


def generate_tables(output_directory, as_of):
    write_simulated_feed(output_directory, as_of, company_count=40)
    manifest = read_manifest(str(output_directory))
    frames = {}
    for file in manifest.files:
        if file.table in TABLES:
            content = read_feed_file(str(output_directory), file)
            rows = parse_table(content, file.path, TABLES[file.table], manifest.as_of)
            frames.setdefault(file.table, []).append(rows.drop(ROW_NUMBER))
    return {table: pl.concat(parts) for table, parts in frames.items()}


@pytest.fixture(scope="module")
def tables(tmp_path_factory):
    return generate_tables(tmp_path_factory.mktemp("feed"), AS_OF)


@pytest.fixture(scope="module")
def later_tables(tmp_path_factory):
    return generate_tables(tmp_path_factory.mktemp("later_feed"), LATER_AS_OF)


def test_feed_has_rows_in_every_table_except_quotes(tables):
    assert {table for table, rows in tables.items() if rows.height} == set(TABLES) - {"quotes"}


def test_small_feed_keeps_the_best_known_companies(tables):
    assert {"AAPL", "AAP", "MSFT", "NVDA", "META", "BRK.B"} <= set(tables["companies"]["ticker"])


@pytest.mark.parametrize(
    "table", ["prices", "corporate_actions", "benchmark", "fundamentals", "fx_rates"]
)
def test_history_is_unchanged_when_as_of_advances(tables, later_tables, table):
    rows = tables[table]

    changed_rows = rows.join(later_tables[table], on=rows.columns, how="anti", nulls_equal=True)

    assert changed_rows.is_empty()


def test_a_company_has_under_200_sessions_at_both_dates(tables, later_tables):
    for prices in (tables["prices"], later_tables["prices"]):
        assert prices["ticker"].value_counts()["count"].min() < 200


def test_some_company_reports_within_two_weeks(later_tables):
    upcoming = later_tables["earnings"].filter(pl.col("eps_actual").is_null())

    assert LATER_AS_OF < upcoming["report_date"].min() <= LATER_AS_OF + timedelta(days=14)


def test_catalog_of_6000_companies_has_unique_tickers():
    assert build_catalog(6000, AS_OF)["ticker"].n_unique() == 6000
