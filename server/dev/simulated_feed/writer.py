"""Writes the simulated tables, logos and manifest to a directory."""

from collections.abc import Iterator
from datetime import date
from pathlib import Path

import polars as pl

from dev.feed_files import write_file, write_manifest, write_table_file
from dev.simulated_feed import analyst_tables, price_tables, report_tables
from dev.simulated_feed.catalog import build_catalog
from dev.simulated_feed.logos import render_logo
from dev.simulated_feed.market import FIRST_SESSION, SimulatedMarket, simulate_market


def write_simulated_feed(output_directory: Path, as_of: date, company_count: int = 150) -> None:
    """Write a feed that ends at the last session on or before `as_of`.

    A later `as_of` only appends rows, and the files of finished years keep their checksums.
    """
    if as_of < FIRST_SESSION:
        raise ValueError(f"as_of must be {FIRST_SESSION} or later, got {as_of}")
    if company_count < 1:
        raise ValueError(f"company_count must be at least 1, got {company_count}")
    market = simulate_market(build_catalog(company_count, as_of), as_of)
    files = [
        write_table_file(output_directory, table, file_stem, rows)
        for table, file_stem, rows in _generate_tables(market)
    ]
    files += [
        write_file(output_directory, "logos", f"logos/{ticker}.svg", render_logo(icon_name))
        for ticker, icon_name in market.companies.select("ticker", "logo").drop_nulls().rows()
    ]
    last_session = market.sessions[market.find_session_index(as_of)].item()
    write_manifest(output_directory, last_session, files)


def _generate_tables(market: SimulatedMarket) -> Iterator[tuple[str, str, pl.DataFrame]]:
    reports = report_tables.simulate_reports(market)
    single_file_tables = {
        "companies": price_tables.build_companies(market),
        "ticker_changes": price_tables.build_ticker_changes(market),
        "index_members": price_tables.build_index_members(market),
        "corporate_actions": price_tables.build_corporate_actions(market),
        "benchmark": price_tables.build_benchmark(market),
        "fx_rates": price_tables.build_fx_rates(market),
        "fundamentals": report_tables.build_fundamentals(market, reports),
        "earnings": report_tables.build_earnings(market, reports),
    }
    for table, rows in single_file_tables.items():
        yield table, table, rows

    last_year = market.as_of.year
    yearly_tables = [
        ("prices", price_tables.build_prices, FIRST_SESSION.year),
        ("analyst_consensus", analyst_tables.build_analyst_consensus, last_year - 1),
        ("analyst_actions", analyst_tables.build_analyst_actions, last_year - 1),
    ]
    for table, build_year, first_year in yearly_tables:
        for year in range(first_year, last_year + 1):
            yield table, f"{table}/{year}", build_year(market, year)
