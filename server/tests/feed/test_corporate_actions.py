from datetime import date

import pytest
from sqlalchemy import select

from fourscore.companies.lookup import get_company
from fourscore.companies.models import CorporateAction
from fourscore.core.database import db
from fourscore.feed.errors import InvalidFeedError


def import_actions(feed, *rows):
    feed.write_table("corporate_actions", *rows)
    feed.run_import()


def list_ex_dates():
    statement = select(CorporateAction.ex_date).order_by(CorporateAction.ex_date)
    return [ex_date.isoformat() for ex_date in db.session.scalars(statement)]


def test_announced_action_outlives_a_daily_file_that_omits_it(feed):
    import_actions(feed, "ACME,2026-12-15,split,2,")

    import_actions(feed, "ACME,2026-12-18,dividend,,1")

    assert list_ex_dates() == ["2026-12-15", "2026-12-18"]


@pytest.mark.parametrize("terms", ["split,2,", "dividend,,0.5", "spinoff,,30"])
@pytest.mark.parametrize("new_date", ["2026-12-08", "2026-12-16"])
def test_moved_action_is_refused_until_its_old_row_is_withdrawn(feed, terms, new_date):
    import_actions(feed, f"ACME,2026-12-15,{terms}")

    with pytest.raises(InvalidFeedError, match=r"ACME has the same .* if its ex_date moved"):
        import_actions(feed, f"ACME,{new_date},{terms}")


@pytest.mark.parametrize(
    ("terms", "withdrawal"), [("split,2,", "split,1,"), ("dividend,,0.5", "dividend,,0")]
)
def test_moved_action_with_a_withdrawn_old_row_is_stored_once(feed, terms, withdrawal):
    import_actions(feed, f"ACME,2026-12-15,{terms}")

    import_actions(feed, f"ACME,2026-12-15,{withdrawal}", f"ACME,2026-12-16,{terms}")

    assert list_ex_dates() == ["2026-12-16"]


def test_monthly_dividends_of_one_amount_are_not_a_moved_action(feed):
    import_actions(feed, "ACME,2026-12-15,dividend,,0.5", "ACME,2027-01-12,dividend,,0.5")

    assert list_ex_dates() == ["2026-12-15", "2027-01-12"]


def test_delisting_action_alone_delists_the_company(feed):
    import_actions(feed, "ACME,2026-12-09,delisting,,0")

    assert get_company("ACME").delisted_on == date(2026, 12, 9)


def test_changed_companies_file_does_not_relist_a_company_with_a_delisting_action(feed):
    import_actions(feed, "ACME,2026-12-09,delisting,,150")
    feed.write_companies("ACME", "ZETA")

    feed.run_import()

    assert get_company("ACME").delisted_on == date(2026, 12, 9)


def test_delisting_replaces_the_stored_one(feed):
    import_actions(feed, "ACME,2026-12-08,delisting,,150")

    import_actions(feed, "ACME,2026-12-09,delisting,,150")

    assert list_ex_dates() == ["2026-12-09"]
