from datetime import date

import pytest

from tests.analysts.factories import SpinoffFactory, SplitFactory, add_closes
from tests.earnings.factories import EarningsFactory
from tests.support import record_queries

CLOSES = {date(2026, 10, 29): 100, date(2026, 10, 30): 110, date(2026, 11, 2): 99}
FRIDAY = date(2026, 10, 30)
QUARTER_ENDS = [date(2026, 9, 30), date(2026, 6, 30), date(2026, 3, 31), date(2025, 12, 31)]


def get_earnings(client):
    return client.get("/earnings/NWND").json


def test_history_compares_both_figures_with_estimates_and_year_before(client, company):
    EarningsFactory(
        company_id=company.id, period_end=date(2025, 9, 27), eps_actual=1.1, revenue_actual=90e9
    )
    EarningsFactory(company_id=company.id, period_end=date(2026, 10, 3))

    assert get_earnings(client)["history"][0] == {
        "period": "2026-10-03",
        "reportDate": "2026-10-31",
        "reportTime": "after_close",
        "epsEstimate": 2,
        "epsActual": 2.2,
        "epsSurprisePct": 10,
        "epsOutcome": "beat",
        "epsYearAgo": 1.1,
        "epsGrowthPct": 100,
        "revenueEstimate": 100e9,
        "revenueActual": 99e9,
        "revenueSurprisePct": -1,
        "revenueOutcome": "missed",
        "revenueYearAgo": 90e9,
        "revenueGrowthPct": 10,
        "priceMovePct": None,
    }


def test_growth_is_null_when_year_ago_quarter_is_missing(client, company):
    EarningsFactory(company_id=company.id, period_end=date(2025, 6, 30))
    EarningsFactory(company_id=company.id)

    assert get_earnings(client)["history"][0]["epsGrowthPct"] is None


def test_next_report_is_first_period_without_results(client, company):
    EarningsFactory(company_id=company.id, period_end=date(2025, 12, 31), eps_actual=1.6)
    EarningsFactory(company_id=company.id, is_upcoming=True)
    EarningsFactory(company_id=company.id, is_upcoming=True, period_end=date(2027, 3, 31))

    earnings = get_earnings(client)

    assert earnings["nextReport"]["reportDate"] == "2027-01-28"
    assert earnings["nextReport"]["epsGrowthPct"] == 25
    assert earnings["daysUntilNextReport"] == 51


@pytest.mark.parametrize(
    ("report_date", "expected"), [(date(2026, 12, 1), -7), (date(2026, 11, 30), None)]
)
def test_report_without_results_stays_next_for_seven_days(client, company, report_date, expected):
    EarningsFactory(company_id=company.id, is_upcoming=True, report_date=report_date)

    assert get_earnings(client)["daysUntilNextReport"] == expected


def test_eps_is_adjusted_only_for_splits_after_its_basis_date(client, company):
    SplitFactory(company_id=company.id, ex_date=date(2026, 11, 2))
    EarningsFactory(company_id=company.id, eps_basis_date=date(2026, 11, 2))
    EarningsFactory(company_id=company.id, period_end=QUARTER_ENDS[1], eps_basis_date=FRIDAY)

    history = get_earnings(client)["history"]

    assert [(item["epsEstimate"], item["epsActual"]) for item in history] == [(2, 2.2), (0.2, 0.22)]


def test_beat_of_three_cents_stays_a_beat_after_eps_is_restated_for_a_split(client, company):
    SplitFactory(company_id=company.id, ex_date=date(2026, 11, 2), split_ratio=10)
    EarningsFactory(company_id=company.id, eps_estimate=0.2, eps_actual=0.203)

    assert get_earnings(client)["history"][0]["epsOutcome"] == "beat"


def test_spinoff_does_not_adjust_eps(client, company):
    SpinoffFactory(company_id=company.id, ex_date=date(2026, 11, 2), cash_per_share=50)
    EarningsFactory(company_id=company.id, eps_basis_date=FRIDAY)

    assert get_earnings(client)["history"][0]["epsActual"] == 2.2


@pytest.mark.parametrize(
    ("report_date", "report_time", "expected"),
    [
        (FRIDAY, "before_open", 10),
        (FRIDAY, "after_close", -10),
        (FRIDAY, None, -1),
        (date(2026, 10, 31), "before_open", -10),
        (date(2026, 10, 31), None, -10),
        (date(2026, 11, 2), "after_close", None),
    ],
)
def test_price_move_covers_first_session_after_report(
    client, company, report_date, report_time, expected
):
    add_closes(company, CLOSES)
    EarningsFactory(company_id=company.id, report_date=report_date, report_time=report_time)

    assert get_earnings(client)["history"][0]["priceMovePct"] == expected


def test_price_move_excludes_split(client, company):
    add_closes(company, {FRIDAY: 1000, date(2026, 11, 2): 105})
    SplitFactory(company_id=company.id, ex_date=date(2026, 11, 2))
    EarningsFactory(company_id=company.id, report_date=FRIDAY)

    assert get_earnings(client)["history"][0]["priceMovePct"] == 5


def test_beat_record_omits_quarters_without_estimate(client, company):
    for period_end, estimate in zip(QUARTER_ENDS, [2.0, None, 2.75, 1.1], strict=True):
        EarningsFactory(company_id=company.id, period_end=period_end, eps_estimate=estimate)

    assert get_earnings(client)["epsRecord"] == {
        "quarterCount": 3,
        "beatCount": 2,
        "beatStreak": 1,
        "medianSurprisePct": 10,
    }


def test_beat_streak_extends_past_12_quarters_of_record(client, company):
    for year in range(2014, 2027):
        EarningsFactory(company_id=company.id, period_end=date(year, 9, 30))

    record = get_earnings(client)["epsRecord"]

    assert (record["quarterCount"], record["beatStreak"]) == (12, 13)


def test_company_without_earnings_has_empty_history(client, company):
    earnings = get_earnings(client)

    assert (earnings["history"], earnings["nextReport"], earnings["epsRecord"]) == ([], None, None)


def test_late_feed_is_stale(client, company, clock):
    clock.advance(days=2)

    assert get_earnings(client)["isStale"] is True


@pytest.mark.parametrize("path", ["/earnings/NWND", "/earnings-calendar?period=past"])
def test_query_count_does_not_depend_on_report_count(client, company, path):
    with record_queries() as statements_without_reports:
        client.get(path)
    for period_end in QUARTER_ENDS:
        EarningsFactory(company_id=company.id, period_end=period_end)

    with record_queries() as statements:
        client.get(path)

    assert len(statements) == len(statements_without_reports)


def test_aapl_reports_match_known_values(real_data_client):
    earnings = real_data_client.get("/earnings/AAPL").json

    report = next(item for item in earnings["history"] if item["reportDate"] == "2024-02-01")
    assert (report["epsActual"], report["epsEstimate"]) == (2.18, 2.10)
    assert earnings["nextReport"]["reportDate"] == "2027-01-28"
