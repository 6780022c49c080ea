import pytest

from benchmarks.news_tagging import measure_accuracy
from fourscore.news.company_names import ListedCompany
from fourscore.news.tagging import Tagger

NAMES_BY_TICKER = {
    "AAPL": "Apple Inc.",
    "ALL": "Allstate",
    "BRK.B": "Berkshire Hathaway",
    "EL": "Estée Lauder Companies (The)",
    "GE": "GE Aerospace",
    "GEV": "GE Vernova",
    "GOOG": "Alphabet Inc. (Class C)",
    "GOOGL": "Alphabet Inc. (Class A)",
    "HRL": "Hormel Foods",
    "IT": "Gartner",
    "MCD": "McDonald's",
    "MS": "Morgan Stanley",
    "ON": "ON Semiconductor",
    "PG": "Procter & Gamble",
    "SPGI": "S&P Global",
    "T": "AT&T",
    "TGT": "Target Corporation",
    "COO": "Cooper Companies (The)",
}
COMPANIES = [ListedCompany(index, *item) for index, item in enumerate(NAMES_BY_TICKER.items())]


def find_tickers(title):
    return {COMPANIES[index].ticker for index in Tagger(COMPANIES).find_company_ids(title)}


@pytest.mark.parametrize(
    "title",
    [
        "ALL EYES ON IT",
        "price target raised",
        "Price Target Raised As Rally Broadens",
        "An apple a day",
        "Rents soar in the Big Apple",
        "S&P 500 closes at a record",
        "Retailer names a chief operating officer (COO)",
        "Senator McDonald proposes a tax",
        "Why IT budgets are ALL about AI",
    ],
)
def test_ordinary_words_are_not_tagged(title):
    assert find_tickers(title) == set()


@pytest.mark.parametrize(
    ("title", "expected_tickers"),
    [
        ("Insurer (NYSE: ALL) raises rates", {"ALL"}),
        ("Why $IT fell", {"IT"}),
        ("A look at the conglomerate (BRK.B)", {"BRK.B"}),
        ("AAPL hits a record", {"AAPL"}),
        ("Apple’s new phone", {"AAPL"}),
        ("Hormel cuts its forecast", {"HRL"}),
        ("Estee Lauder and Procter and Gamble report", {"EL", "PG"}),
        ("AT&T and McDonald's sign a deal", {"T", "MCD"}),
        ("Target cuts prices", {"TGT"}),
        ("Google loses an appeal", {"GOOG", "GOOGL"}),
        ("GE Vernova wins an order", {"GEV"}),
        ("Morgan Stanley profit jumps", {"MS"}),
    ],
)
def test_symbols_and_names_are_tagged(title, expected_tickers):
    assert find_tickers(title) == expected_tickers


@pytest.mark.parametrize(
    "title", ["Morgan Stanley downgrades Apple", "Apple cut to Hold at Morgan Stanley"]
)
def test_source_of_a_rating_is_not_tagged(title):
    assert find_tickers(title) == {"AAPL"}


def test_held_out_headlines_reach_required_precision_and_recall(real_data_directory):
    accuracy = measure_accuracy(real_data_directory)

    assert accuracy.precision >= 0.95
    assert accuracy.recall >= 0.75
