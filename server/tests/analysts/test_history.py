from datetime import date

from tests.analysts.factories import (
    AnalystActionFactory,
    AnalystConsensusFactory,
    SplitFactory,
    add_closes,
)
from tests.support import TEST_SESSION

JUNE_SESSION = date(2026, 6, 1)


def get_history(client):
    return client.get("/analyst/NWND/history").json


def test_price_and_target_are_continuous_across_split(client, company):
    add_closes(company, {date(2026, 12, 7): 1000, TEST_SESSION: 100})
    AnalystConsensusFactory(company_id=company.id, date=date(2026, 12, 7), target_mean=1200)
    SplitFactory(company_id=company.id, ex_date=TEST_SESSION)

    points = get_history(client)["points"]

    assert [(point["close"], point["targetMean"]) for point in points] == [(100, 120), (100, 120)]


def test_mean_before_first_consensus_is_estimated_from_latest_firm_targets(client, company):
    add_closes(company, {JUNE_SESSION: 90})
    AnalystConsensusFactory(company_id=company.id, target_mean=180)
    for firm, day, target in [
        ("Expired", date(2025, 11, 3), 500),
        ("A", date(2026, 3, 2), 50),
        ("A", date(2026, 4, 1), 100),
        ("B", date(2026, 5, 1), 110),
        ("C", JUNE_SESSION, 120),
        ("Later", date(2026, 6, 2), 500),
    ]:
        AnalystActionFactory(company_id=company.id, firm=firm, date=day, target_price=target)

    points = get_history(client)["points"]

    assert [(item["targetMean"], item["isEstimated"]) for item in points] == [
        (110, True),
        (180, False),
    ]


def test_mean_is_not_estimated_from_two_firms(client, company):
    for firm in "AB":
        AnalystActionFactory(company_id=company.id, firm=firm)

    assert get_history(client)["points"][-1]["targetMean"] is None


def test_rating_months_end_a_year_before_the_last_rating(client, company):
    for day in (date(2023, 5, 31), date(2023, 7, 3), date(2024, 6, 28)):
        AnalystConsensusFactory(company_id=company.id, date=day)

    months = get_history(client)["ratingMonths"]

    assert [month["date"] for month in months] == ["2023-07-03", "2024-06-28"]


def test_rating_month_uses_last_date_with_ratings(client, company):
    no_ratings = {"buy_count": None, "hold_count": None, "sell_count": None}
    AnalystConsensusFactory(company_id=company.id, date=date(2026, 11, 2), buy_count=10)
    AnalystConsensusFactory(company_id=company.id, date=date(2026, 11, 27), buy_count=11)
    AnalystConsensusFactory(company_id=company.id, date=date(2026, 11, 30), **no_ratings)
    AnalystConsensusFactory(company_id=company.id, buy_count=12)

    assert get_history(client)["ratingMonths"] == [
        {"date": "2026-11-27", "buy": 11, "hold": 7, "sell": 2},
        {"date": "2026-12-08", "buy": 12, "hold": 7, "sell": 2},
    ]


def test_activity_counts_last_90_days(client, company):
    for firm, day, action, previous_target in [
        ("A", date(2026, 9, 9), "upgrade", 170),
        ("B", date(2026, 9, 10), "upgrade", 170),
        ("C", TEST_SESSION, "downgrade", 190),
        ("D", TEST_SESSION, "maintain", 170),
        ("E", TEST_SESSION, "maintain", 180),
    ]:
        AnalystActionFactory(
            company_id=company.id,
            firm=firm,
            date=day,
            action=action,
            previous_target_price=previous_target,
        )

    assert get_history(client)["activity"] == {
        "dayCount": 90,
        "upgradeCount": 1,
        "downgradeCount": 1,
        "raisedTargetCount": 2,
        "loweredTargetCount": 1,
    }
