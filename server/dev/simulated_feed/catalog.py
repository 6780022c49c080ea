"""The companies of the simulated feed and their one-off events.

`companies.csv` lists the best-known companies and every special case first, so that a small
`company_count` keeps them. Its prices, market caps and ratios hold on ANCHOR_DATE.
"""

from datetime import date, timedelta
from itertools import product
from pathlib import Path
from string import ascii_uppercase

import numpy as np
import polars as pl

from dev.simulated_feed.noise import draw_uniforms

ANCHOR_DATE = date(2026, 12, 31)

# Ticker, ex-date and new shares per old share.
SPLITS = [
    ("AAPL", date(2020, 8, 31), 4.0),
    ("TSLA", date(2020, 8, 31), 5.0),
    ("NVDA", date(2021, 7, 20), 4.0),
    ("GE", date(2021, 8, 2), 0.125),
    ("AMZN", date(2022, 6, 6), 20.0),
    ("GOOGL", date(2022, 7, 18), 20.0),
    ("TSLA", date(2022, 8, 25), 3.0),
    ("WMT", date(2024, 2, 26), 3.0),
    ("NVDA", date(2024, 6, 10), 10.0),
    ("AVGO", date(2024, 7, 15), 10.0),
    ("NFLX", date(2025, 11, 17), 10.0),
]
# Ticker, ex-date and distributed value as a fraction of the ex-date's close.
SPINOFFS = [("MMM", date(2024, 4, 1), 0.18), ("GE", date(2024, 4, 2), 0.25)]
# Final payment as a fraction of the last close.
DELISTING_RECOVERY_RATES = {"TWTR": 1.01, "SIVB": 0.0}
# Old ticker, date and new ticker.
TICKER_CHANGES = [("FB", date(2022, 6, 9), "META")]
TICKERS_WITHOUT_ANALYSTS = ["BRK.B", "NWND"]

# A listing every 270 days keeps one company under 200 sessions of history at any date.
FIRST_FUTURE_LISTING_DATE = date(2027, 6, 1)
LISTING_INTERVAL = timedelta(days=270)

NAME_PREFIXES = "Al Bel Cor Dun El Fair Glen Hal Iver Kel Lor Mar Nor Oak Pem Red Sil Thorn Val Wes"
NAME_ENDINGS = "brook crest dale field ford gate haven land mont port ridge stone ton view wick"
NAME_SUFFIXES = (
    "Group Holdings Industries Partners Systems Brands Works Labs Global Enterprises Company "
    "Corporation International Resources Dynamics Networks Ventures Solutions Capital United"
)


def build_catalog(company_count: int, as_of: date) -> pl.DataFrame:
    """Return the first `company_count` companies and later listings, if listed by `as_of`."""
    known = pl.read_csv(
        Path(__file__).with_name("companies.csv"), try_parse_dates=True, infer_schema_length=None
    )
    listing_count = max(0, (as_of - FIRST_FUTURE_LISTING_DATE) // LISTING_INTERVAL + 1)
    listing_dates = [
        FIRST_FUTURE_LISTING_DATE + index * LISTING_INTERVAL for index in range(listing_count)
    ]
    listings = _generate_fictional_companies(known, "Y", listing_count).with_columns(
        listed_on=pl.Series(listing_dates, dtype=pl.Date)
    )
    fictional = _generate_fictional_companies(known, "X", max(0, company_count - known.height))
    catalog = pl.concat([known.head(company_count), fictional, listings], how="diagonal_relaxed")
    return catalog.filter(pl.col("listed_on").is_null() | (pl.col("listed_on") <= as_of))


def _generate_fictional_companies(
    known: pl.DataFrame, ticker_suffix: str, company_count: int
) -> pl.DataFrame:
    """Return companies that copy the industry and ratios of `known` ones at a smaller size."""
    # The stride is coprime with both list lengths, so it visits each ticker and name once.
    indexes = np.arange(company_count) * 7919 + ord(ticker_suffix)
    all_tickers = ["".join(letters) for letters in product(ascii_uppercase, repeat=3)]
    all_names = [
        f"{prefix}{ending} {suffix}"
        for prefix, ending, suffix in product(
            NAME_PREFIXES.split(), NAME_ENDINGS.split(), NAME_SUFFIXES.split()
        )
    ]
    tickers = [f"{all_tickers[index % len(all_tickers)]}Z{ticker_suffix}" for index in indexes]
    names = [all_names[index % len(all_names)] for index in indexes]
    return (
        known[indexes % known.height]
        .drop("listed_on", "delisted_on", "logo")
        .with_columns(
            ticker=pl.Series(tickers, dtype=pl.String),
            name=pl.Series(names, dtype=pl.String),
            price=pl.Series(8 * 30 ** draw_uniforms("price", tickers)),
            market_cap_billions=pl.Series(0.3 * 100 ** draw_uniforms("market_cap", tickers)),
            trend_pct=pl.lit(6),
            description=pl.format("A fictional company in the {} industry.", "industry"),
        )
    )
