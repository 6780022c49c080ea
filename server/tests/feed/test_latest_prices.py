from datetime import UTC, datetime, timedelta

import pytest

from dev.control.prices import set_price
from fourscore.companies.lookup import get_company
from fourscore.feed.errors import InvalidFeedError
from fourscore.feed.service import refresh_quotes
from tests.support import record_queries

NEXT_MORNING = datetime(2026, 12, 9, 15, 30, tzinfo=UTC)
MINUTE_LATER = NEXT_MORNING + timedelta(minutes=1)


@pytest.fixture
def get_acme(client):
    def get_fields(*names):
        company = client.get("/companies/ACME").json
        return tuple(company[name] for name in names)

    return get_fields


def publish_quote(feed, price, quoted_at=NEXT_MORNING, ticker="ACME"):
    feed.write_table("quotes", f"{ticker},{price},{quoted_at.isoformat()}")
    return refresh_quotes(feed.publish())


def test_last_close_is_the_last_price(feed, get_acme):
    feed.run_import()

    assert get_acme("lastPrice", "previousClose", "changePct") == pytest.approx((102, 100, 2))
    assert get_acme("updatedAt", "isClosingPrice") == ("2026-12-08T21:00:00Z", True)


def test_first_session_has_no_change(feed, get_acme):
    feed.write_closes("ACME", {"2026-12-08": 102})

    feed.run_import()

    assert get_acme("previousClose", "changePct") == (None, None)


def test_company_without_prices_has_no_price(feed, get_acme):
    feed.write_table("prices")

    feed.run_import()

    assert get_acme("lastPrice", "marketCap", "asOf") == (None, None, None)


def test_split_changes_neither_the_daily_change_nor_the_market_cap(feed, get_acme):
    feed.write_closes("ACME", {"2026-12-07": 1000, "2026-12-08": 102})
    feed.write_table("corporate_actions", "ACME,2026-12-08,split,10,")
    feed.write_filing("ACME", "2026-09-30", "2026-10-30", net_income=5100, share_count=100)

    feed.run_import()

    assert get_acme("changePct", "marketCap", "priceEarningsRatio", "yearHigh") == pytest.approx(
        (2, 102_000, 20, 102)
    )


def test_spinoff_is_no_loss_and_does_not_lower_the_price_earnings_ratio(feed, get_acme):
    feed.write_closes("ACME", {"2026-12-07": 100, "2026-12-08": 20})
    feed.write_table("corporate_actions", "ACME,2026-12-08,spinoff,,80")
    feed.write_filing("ACME", "2026-09-30", "2026-10-30", net_income=500, share_count=100)

    feed.run_import()

    assert get_acme("changePct", "marketCap", "priceEarningsRatio") == pytest.approx((0, 2000, 20))


def test_announced_split_has_no_effect_before_its_ex_date(feed, get_acme):
    feed.write_table("corporate_actions", "ACME,2026-12-15,split,10,")
    feed.write_filing("ACME", "2026-09-30", "2026-10-30", net_income=500, share_count=100)

    feed.run_import()

    assert get_acme("previousClose", "marketCap") == (100, 10_200)


def test_loss_has_no_price_earnings_ratio(feed, get_acme):
    feed.write_filing("ACME", "2026-09-30", "2026-10-30", net_income=-500, share_count=100)

    feed.run_import()

    assert get_acme("priceEarningsRatio") == (None,)


def test_quote_moves_price_change_and_market_cap(feed, clock, get_acme):
    feed.write_filing("ACME", "2026-09-30", "2026-10-30", net_income=500, share_count=100)
    feed.run_import()
    clock.now = NEXT_MORNING

    publish_quote(feed, 153)

    assert get_acme("lastPrice", "previousClose", "changePct", "marketCap") == (153, 102, 50, 15300)
    assert get_acme("asOf", "isClosingPrice") == ("2026-12-09", False)


def test_quote_on_an_ex_date_is_compared_with_the_adjusted_close(feed, clock, get_acme):
    feed.write_table("corporate_actions", "ACME,2026-12-09,split,2,")
    feed.run_import()
    clock.now = NEXT_MORNING

    publish_quote(feed, 51)

    assert get_acme("changePct") == (0,)


def test_close_supersedes_the_quote_of_its_session(feed, clock, get_acme):
    feed.run_import()
    clock.now = NEXT_MORNING
    publish_quote(feed, 153)
    feed.advance_session(ACME=110)

    feed.run_import()

    assert get_acme("lastPrice", "previousClose", "isClosingPrice") == (110, 102, True)


def test_unchanged_quotes_file_is_skipped(feed, clock):
    feed.run_import()
    clock.now = NEXT_MORNING

    assert [publish_quote(feed, 153), publish_quote(feed, 153)] == [1, 0]


def test_quote_of_a_ticker_that_is_not_imported_yet_is_skipped(feed, clock):
    feed.run_import()
    clock.now = NEXT_MORNING

    assert publish_quote(feed, 10, ticker="NEW") == 0


def test_quote_from_the_future_is_rejected(feed):
    feed.run_import()

    with pytest.raises(InvalidFeedError, match="row 2, column quoted_at"):
        publish_quote(feed, 153)


def test_control_panel_sets_an_exact_price_against_the_previous_close(feed, get_acme):
    feed.run_import()

    set_price(None, {"ticker": "ACME", "price": "150"})

    assert get_acme("lastPrice", "previousClose", "changePct") == (150, 100, 50)


def test_report_after_a_spinoff_does_not_lower_the_price_earnings_ratio(feed, get_acme):
    feed.write_closes("ACME", {"2026-09-01": 20, "2026-12-08": 20})
    feed.write_table("corporate_actions", "ACME,2026-09-01,spinoff,,80")
    feed.write_table(
        "fundamentals",
        "ACME,2026-06-30,2026-07-30,9000,,,500,,,,,,,100",
        "ACME,2026-09-30,2026-10-30,9000,,,500,,,,,,,100",
    )

    feed.run_import()

    assert get_acme("priceEarningsRatio") == pytest.approx((20,))


def test_split_published_after_the_daily_import_applies_to_its_quotes(feed, clock, get_acme):
    feed.run_import()
    clock.now = NEXT_MORNING
    publish_quote(feed, 10.2)
    feed.write_table("corporate_actions", "ACME,2026-12-09,split,10,", "NEW,2026-12-09,split,2,")

    publish_quote(feed, 10.2, MINUTE_LATER)

    assert get_acme("changePct") == pytest.approx((0,))


def test_later_quote_of_a_session_moves_every_price_column(feed, clock, get_acme):
    feed.write_filing("ACME", "2026-09-30", "2026-10-30", net_income=510, share_count=100)
    feed.run_import()
    clock.now = NEXT_MORNING
    publish_quote(feed, 101)

    publish_quote(feed, 153, MINUTE_LATER)

    names = "lastPrice", "changePct", "marketCap", "priceEarningsRatio", "yearLow", "yearHigh"
    assert get_acme(*names) == pytest.approx((153, 50, 15300, 30, 100, 153))
    assert get_acme("updatedAt") == ("2026-12-09T15:31:00Z",)
    assert get_company("ACME").sparkline == [100, 102, 153]


def test_later_quote_of_a_session_stages_no_recomputed_companies(feed, clock):
    feed.run_import()
    clock.now = NEXT_MORNING
    publish_quote(feed, 101)

    with record_queries() as statements:
        publish_quote(feed, 153, MINUTE_LATER)

    assert not [statement for statement in statements if "staged_companies" in statement]


def test_later_quote_on_the_ex_date_of_a_spinoff_moves_the_adjustment(feed, clock, get_acme):
    feed.write_table("corporate_actions", "ACME,2026-12-09,spinoff,,51")
    feed.run_import()
    clock.now = NEXT_MORNING
    publish_quote(feed, 40)

    publish_quote(feed, 51, MINUTE_LATER)

    assert get_acme("previousClose") == pytest.approx((51,))
