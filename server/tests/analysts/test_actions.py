from datetime import date

import pytest

from fourscore.analysts.models import FirmRecord
from fourscore.core.database import db
from tests.analysts.factories import AnalystActionFactory, SpinoffFactory, SplitFactory, add_closes
from tests.support import record_queries

EX_DATE = date(2026, 10, 1)
BEFORE_EX_DATE = date(2026, 9, 1)


def list_actions(client, **query):
    return client.get("/analyst/NWND/actions", query_string=query).json


def get_targets(action):
    return action["previousTargetPrice"], action["targetPrice"], action["isAdjusted"]


def test_pages_list_every_action_once(client, company):
    for day, firm in [(1, "A"), (2, "C"), (2, "B"), (2, "A")]:
        AnalystActionFactory(company_id=company.id, date=date(2026, 12, day), firm=firm)

    first_page = list_actions(client, limit=2)
    second_page = list_actions(client, limit=2, cursor=first_page["nextCursor"])

    assert [item["firm"] for item in first_page["items"] + second_page["items"]] == list("ABCA")
    assert second_page["nextCursor"] is None


def test_action_filter_keeps_one_type(client, company):
    AnalystActionFactory(company_id=company.id, firm="A", action="upgrade")
    AnalystActionFactory(company_id=company.id, firm="B", action="downgrade")

    assert [item["firm"] for item in list_actions(client, action="downgrade")["items"]] == ["B"]


def test_malformed_cursor_is_rejected(client, company):
    assert list_actions(client, cursor="abc")["code"] == "validation_error"


def test_both_targets_before_split_are_adjusted(client, company):
    SplitFactory(company_id=company.id, ex_date=EX_DATE)
    AnalystActionFactory(
        company_id=company.id, date=BEFORE_EX_DATE, previous_target_price=1100, target_price=1200
    )

    assert get_targets(list_actions(client)["items"][0]) == (110, 120, True)


def test_previous_target_restated_by_vendor_is_not_adjusted_twice(client, company):
    SplitFactory(company_id=company.id, ex_date=EX_DATE)
    AnalystActionFactory(company_id=company.id, date=BEFORE_EX_DATE, target_price=1200)
    AnalystActionFactory(company_id=company.id, previous_target_price=120, target_price=145)

    assert get_targets(list_actions(client)["items"][0]) == (120, 145, False)


def test_previous_target_from_before_spinoff_is_adjusted(client, company):
    add_closes(company, {EX_DATE: 20})
    SpinoffFactory(company_id=company.id, ex_date=EX_DATE, cash_per_share=60)
    AnalystActionFactory(company_id=company.id, date=BEFORE_EX_DATE, target_price=84)
    AnalystActionFactory(company_id=company.id, date=date(2026, 11, 2), target_price=None)
    AnalystActionFactory(company_id=company.id, previous_target_price=84, target_price=25)

    assert get_targets(list_actions(client)["items"][0]) == (21, 25, True)


def test_record_is_withheld_below_minimum_sample_size(client, company):
    for firm, target_count in [("A", 20), ("B", 19)]:
        db.session.add(FirmRecord(firm=firm, target_count=target_count, reached_count=13))
        AnalystActionFactory(company_id=company.id, firm=firm)

    page = list_actions(client)

    assert [item["firmRecord"] for item in page["items"]] == [
        {"targetCount": 20, "reachedPct": 65},
        None,
    ]
    assert page["overallRecord"] == {"targetCount": 39, "reachedPct": 66.7}


@pytest.mark.parametrize(
    "path", ["/analyst/NWND", "/analyst/NWND/actions", "/analyst/NWND/history"]
)
def test_query_count_does_not_depend_on_action_count(client, company, path):
    with record_queries() as statements_without_actions:
        client.get(path)
    for firm in "ABCDE":
        AnalystActionFactory(company_id=company.id, firm=firm)

    with record_queries() as statements:
        client.get(path)

    assert len(statements) == len(statements_without_actions)
