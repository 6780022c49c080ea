from itertools import pairwise

import pytest


def test_apple_has_its_known_price_and_change(real_data_client):
    company = real_data_client.get("/companies/AAPL").json

    assert (company["lastPrice"], round(company["changePct"], 2)) == (354.05, 1.31)


@pytest.mark.parametrize(
    ("ticker", "price_range"), [("NVDA", "5Y"), ("CTVA", "6M")], ids=["split", "spinoff"]
)
def test_chart_has_no_cliff(real_data_client, ticker, price_range):
    points = real_data_client.get(f"/companies/{ticker}/prices?range={price_range}").json["points"]

    ratios = [later["close"] / earlier["close"] for earlier, later in pairwise(points)]

    assert 0.7 < min(ratios) < max(ratios) < 1.4


def test_nvidia_close_before_its_split_is_a_tenth_of_the_traded_price(real_data_client):
    points = real_data_client.get("/companies/NVDA/prices?range=5Y").json["points"]

    close = next(point["close"] for point in points if point["date"] == "2024-06-07")

    assert close == pytest.approx(1208.88 / 10, abs=0.01)


@pytest.mark.parametrize(
    ("text", "expected_ticker"), [("brk-b", "BRK.B"), ("FB", "META"), ("DOW", "DOW")]
)
def test_search_resolves_tickers(real_data_client, text, expected_ticker):
    items = real_data_client.get(f"/companies?q={text}").json["items"]

    assert items[0]["ticker"] == expected_ticker
