from datetime import date

import pytest

from fourscore.companies.models import TickerChange
from fourscore.core.database import db
from tests.factories import CompanyFactory
from tests.support import record_queries

NAME_BY_TICKER = {
    "AAPL": "Apple Inc.",
    "MSFT": "Microsoft",
    "META": "Meta Platforms",
    "TSLA": "Tesla",
    "BRK.B": "Berkshire Hathaway",
    "JPM": "JPMorgan Chase",
    "JNJ": "Johnson & Johnson",
    "BAC": "Bank of America",
    "KO": "Coca-Cola",
    "MCD": "McDonald's",
    "DIS": "Walt Disney",
    "T": "AT&T",
    "EL": "Estée Lauder",
    "AAP": "Advance Auto Parts",
}


@pytest.fixture
def companies(app):
    """Companies in descending order of market cap."""
    return {
        ticker: CompanyFactory(ticker=ticker, name=name, market_cap=1000 - index)
        for index, (ticker, name) in enumerate(NAME_BY_TICKER.items())
    }


@pytest.fixture
def search_tickers(client, companies):
    def search(text):
        response = client.get("/companies", query_string={"q": text})
        return [item["ticker"] for item in response.json["items"]]

    return search


def add_former_ticker(company, old_ticker):
    db.session.add(
        TickerChange(old_ticker=old_ticker, date=date(2022, 6, 9), company_id=company.id)
    )
    db.session.commit()


def test_exact_ticker_precedes_a_larger_company_with_that_prefix(search_tickers):
    assert search_tickers("AAP") == ["AAP", "AAPL"]


def test_ticker_prefix_precedes_a_name_match(search_tickers):
    assert search_tickers("a") == ["AAPL", "AAP", "T", "BAC"]


@pytest.mark.parametrize("text", ["brk.b", "BRK-B", "brk b", "BRK/B", "$brkb"])
def test_share_class_is_found_with_any_separator(search_tickers, text):
    assert search_tickers(text) == ["BRK.B"]


def test_former_ticker_finds_the_renamed_company(search_tickers, companies):
    add_former_ticker(companies["META"], "FB")

    assert search_tickers("FB") == ["META"]


def test_present_holder_of_a_ticker_precedes_its_former_holder(search_tickers, companies):
    add_former_ticker(companies["MSFT"], "KO")

    assert search_tickers("KO") == ["KO", "MSFT"]


@pytest.mark.parametrize(
    ("text", "expected_ticker"),
    [
        ("estee", "EL"),
        ("ÉSTÉE LAUDER", "EL"),
        ("coca cola", "KO"),
        ("mcdonald’s", "MCD"),
        ("at&t", "T"),
        ("jp morgan", "JPM"),
        ("johnson and johnson", "JNJ"),
        ("disney", "DIS"),
        ("soft", "MSFT"),
    ],
)
def test_name_is_matched_without_case_accents_or_punctuation(search_tickers, text, expected_ticker):
    assert search_tickers(text) == [expected_ticker]


@pytest.mark.parametrize(
    ("text", "expected_ticker"),
    [("aple", "AAPL"), ("telsa", "TSLA"), ("disny", "DIS"), ("bank of amrica", "BAC")],
)
def test_misspelled_name_finds_the_company(search_tickers, text, expected_ticker):
    assert search_tickers(text)[0] == expected_ticker


@pytest.mark.parametrize("text", ["%", "_", "\\", "'; --", "\x00", "zzzzzz", "株式"])
def test_wildcards_and_unrelated_text_match_nothing(search_tickers, text):
    assert search_tickers(text) == []


def test_delisted_company_follows_listed_ones(search_tickers):
    CompanyFactory(ticker="AAPX", market_cap=1e12, delisted_on=date(2020, 1, 2))

    assert search_tickers("aa") == ["AAPL", "AAP", "AAPX"]


@pytest.mark.parametrize("text", ["", " ", "a" * 101])
def test_empty_or_overlong_text_is_refused(client, text):
    assert client.get("/companies", query_string={"q": text}).json["code"] == "validation_error"


def test_search_runs_a_fixed_number_of_queries(search_tickers):
    with record_queries() as statements:
        search_tickers("a")

    assert len(statements) == 3
