from datetime import date

import pytest
from sqlalchemy import select

from fourscore.analysts.firm_records import update_firm_records
from fourscore.analysts.models import FirmRecord
from fourscore.core.database import db
from tests.analysts.factories import AnalystActionFactory, SplitFactory, add_closes
from tests.factories import CompanyFactory

PUBLISHED_ON = date(2025, 6, 2)
MIDPOINT = date(2025, 12, 1)


def compute_counts():
    update_firm_records()
    return db.session.execute(select(FirmRecord.reached_count, FirmRecord.target_count)).all()


@pytest.mark.parametrize(
    ("target_price", "later_closes", "expected_reached_count"),
    [
        (120, {MIDPOINT: 120, date(2026, 6, 1): 90}, 1),
        (120, {MIDPOINT: 119.99}, 0),
        (120, {date(2026, 6, 2): 125}, 1),
        (120, {MIDPOINT: 100, date(2026, 6, 3): 125}, 0),
        (80, {MIDPOINT: 79}, 1),
        (80, {MIDPOINT: 150}, 0),
    ],
    ids=["reached", "one cent short", "last day", "one day late", "lower", "lower but price rose"],
)
def test_target_is_reached_in_its_direction_within_12_months(
    company, target_price, later_closes, expected_reached_count
):
    add_closes(company, {PUBLISHED_ON: 100, **later_closes})
    AnalystActionFactory(company_id=company.id, date=PUBLISHED_ON, target_price=target_price)

    assert compute_counts() == [(expected_reached_count, 1)]


def test_reached_target_is_omitted_until_its_12_months_end(company):
    add_closes(company, {date(2025, 12, 8): 100, date(2025, 12, 9): 100, date(2026, 1, 5): 200})
    AnalystActionFactory(company_id=company.id, date=date(2025, 12, 8))
    AnalystActionFactory(company_id=company.id, date=date(2025, 12, 9))

    assert compute_counts() == [(1, 1)]


def test_split_does_not_reach_lower_target(company):
    add_closes(company, {PUBLISHED_ON: 1000, MIDPOINT: 125})
    SplitFactory(company_id=company.id, ex_date=MIDPOINT)
    AnalystActionFactory(company_id=company.id, date=PUBLISHED_ON, target_price=800)

    assert compute_counts() == [(0, 1)]


def test_prices_of_another_company_are_not_used(company):
    add_closes(company, {PUBLISHED_ON: 100, MIDPOINT: 200})
    AnalystActionFactory(company_id=CompanyFactory().id, date=PUBLISHED_ON)
    AnalystActionFactory(company_id=company.id, date=PUBLISHED_ON)

    assert compute_counts() == [(1, 1)]


def test_targets_without_prices_give_no_record(company):
    AnalystActionFactory(company_id=company.id, date=PUBLISHED_ON)

    assert compute_counts() == []


def test_rerun_replaces_records(company):
    add_closes(company, {PUBLISHED_ON: 100, MIDPOINT: 200})
    AnalystActionFactory(company_id=company.id, date=PUBLISHED_ON)
    update_firm_records()

    assert compute_counts() == [(1, 1)]
