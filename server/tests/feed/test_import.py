from datetime import date

import pytest
from sqlalchemy import func, select, text

from fourscore.companies.lookup import get_company, get_feed_as_of
from fourscore.companies.models import Price
from fourscore.companies.research_models import Earnings
from fourscore.core.database import db
from fourscore.core.locks import JobAlreadyRunningError, hold_job_lock
from fourscore.feed.errors import InvalidFeedError
from fourscore.feed.service import IMPORT_JOB_NAME, import_feed


def list_closes():
    return db.session.scalars(select(Price.close).order_by(Price.company_id, Price.date)).all()


def list_row_versions():
    """PostgreSQL changes a row's xmin whenever it rewrites the row."""
    statement = text("SELECT xmin::text FROM prices UNION ALL SELECT xmin::text FROM companies")
    return db.session.scalars(statement).all()


def test_import_stores_rows_and_reports_each_file(feed):
    messages = feed.run_import()

    assert list_closes() == [100, 102]
    assert get_feed_as_of() == date(2026, 12, 8)
    assert messages[-1] == "[1/1] prices.csv: 2 rows"


def test_company_with_ticker_na_is_served(feed, client):
    feed.write_companies("NA")
    feed.write_closes("NA", {"2026-12-08": 7})

    feed.run_import()

    assert client.get("/companies/NA").json["lastPrice"] == 7


def test_second_import_of_the_same_files_changes_no_row(feed):
    feed.run_import()
    row_versions = list_row_versions()

    messages = feed.run_import()

    assert messages == ["Importing the feed of 2026-12-08: 0 of 2 files changed"]
    assert list_row_versions() == row_versions


def test_same_rows_under_another_path_change_no_row(feed):
    feed.run_import()
    row_versions = list_row_versions()
    feed.write_closes("ACME", {"2026-12-08": 102}, path="again.csv")

    feed.run_import()

    assert list_row_versions() == row_versions


def test_daily_file_adds_its_session_and_corrects_an_earlier_one(feed):
    feed.run_import()
    feed.advance_session(ACME=104)
    feed.write_closes("ACME", {"2026-12-08": 103}, path="correction.csv")

    feed.run_import()

    assert list_closes() == [100, 103, 104]


def test_moved_report_date_updates_the_one_row_and_its_eps_basis(feed):
    feed.write_table("earnings", "ACME,2026-12-31,2027-01-20,,1.5,,,")
    feed.run_import()
    feed.advance_session(ACME=104)
    feed.write_table("earnings", "ACME,2026-12-31,2027-01-27,,1.5,,,")

    feed.run_import()

    earnings = db.session.scalars(select(Earnings)).one()
    assert (earnings.report_date, earnings.eps_basis_date) == (date(2027, 1, 27), feed.as_of)


@pytest.mark.parametrize(
    ("invalid_row", "column"),
    [("NOPE,2026-12-09,,,,5,", "ticker"), ("ACME,2026-12-09,,,,-5,", "close")],
    ids=["unknown_ticker", "negative_price"],
)
def test_invalid_last_file_leaves_the_previous_data_served(feed, client, invalid_row, column):
    feed.run_import()
    feed.advance_session(ACME=104)
    feed.write_closes("ACME", {"2026-12-08": 999}, path="valid.csv")
    feed.write_table("prices", invalid_row, path="invalid.csv")

    with pytest.raises(InvalidFeedError, match=rf"invalid\.csv, row 2, column {column}: "):
        feed.run_import()

    assert list_closes() == [100, 102]
    assert client.get("/companies/ACME").json["lastPrice"] == 102
    assert client.get("/market").json["asOf"] == "2026-12-08"


def test_files_of_a_failed_import_are_imported_by_the_next_run(feed):
    feed.write_table("benchmark", "2026-12-08,-1")
    with pytest.raises(InvalidFeedError):
        feed.run_import()
    feed.write_table("benchmark", "2026-12-08,1")

    feed.run_import()

    assert list_closes() == [100, 102]


def test_readers_see_no_row_until_the_import_commits(feed):
    visible_row_counts = []

    def count_visible_prices(message):
        with db.engine.connect() as connection:
            visible_row_counts.append(connection.scalar(select(func.count()).select_from(Price)))

    import_feed(feed.publish(), count_visible_prices)

    assert visible_row_counts == [0, 0]


def test_import_is_refused_while_another_one_runs(feed):
    with hold_job_lock(IMPORT_JOB_NAME), pytest.raises(JobAlreadyRunningError):
        feed.run_import()


def test_real_feed_is_refused_by_a_database_of_simulated_data(feed):
    feed.run_import()
    feed.is_simulated = False

    with pytest.raises(InvalidFeedError, match="the database holds simulated data"):
        feed.run_import()


def test_feed_older_than_the_imported_one_is_refused(feed):
    feed.run_import()
    feed.as_of = date(2026, 12, 7)

    with pytest.raises(InvalidFeedError, match="before the imported 2026-12-08"):
        feed.run_import()


def test_as_of_whose_session_has_not_closed_is_refused(feed):
    feed.as_of = date(2026, 12, 9)
    feed.write_closes("ACME", {"2026-12-09": 104})

    with pytest.raises(InvalidFeedError, match="after the last closed session 2026-12-08"):
        feed.run_import()


def test_import_returns_the_number_of_changed_files(feed):
    assert [import_feed(feed.publish(), print) for _ in range(2)] == [2, 0]


@pytest.mark.parametrize("session_count", [1, 3])
def test_as_of_without_its_closes_is_refused(feed, session_count):
    feed.run_import()
    for _ in range(session_count):
        feed.advance_session()

    with pytest.raises(InvalidFeedError, match="close for only 0 of the 1 listed companies"):
        feed.run_import()

    assert get_feed_as_of() == date(2026, 12, 8)


def import_with_missing_closes(feed, company_count, missing_count):
    tickers = [f"T{index}" for index in range(company_count)]
    feed.write_companies(*tickers)
    feed.write_table("prices", *(f"{ticker},2026-12-08,,,,10," for ticker in tickers))
    feed.run_import()
    feed.advance_session(**dict.fromkeys(tickers[missing_count:], 11))
    feed.run_import()


@pytest.mark.parametrize(("company_count", "missing_count"), [(3, 1), (100, 10)])
def test_session_that_lacks_a_few_closes_is_imported(feed, company_count, missing_count):
    import_with_missing_closes(feed, company_count, missing_count)

    assert get_feed_as_of() == date(2026, 12, 9)


def test_session_that_lacks_many_closes_is_refused(feed):
    with pytest.raises(InvalidFeedError, match="only 89 of the 100"):
        import_with_missing_closes(feed, company_count=100, missing_count=11)


def rename_tickers(feed, new_ticker_by_old_ticker, feed_tickers, changed_on="2026-12-09"):
    feed.files.clear()
    feed.advance_session(**dict.fromkeys(feed_tickers, 104))
    feed.write_companies(*feed_tickers)
    feed.write_table(
        "ticker_changes",
        *(f"{old},{changed_on},{new}" for old, new in new_ticker_by_old_ticker.items()),
    )
    feed.run_import()


def test_renamed_company_keeps_its_id_and_prices(feed):
    feed.run_import()
    company_id = get_company("ACME").id

    rename_tickers(feed, {"ACME": "ZETA"}, ["ZETA"])

    company = get_company("ZETA")
    assert (company.id, company.previous_close) == (company_id, 102)


def test_old_ticker_resolves_to_the_renamed_company(feed):
    feed.run_import()

    rename_tickers(feed, {"ACME": "ZETA"}, ["ZETA"])

    assert get_company("ACME").ticker == "ZETA"


def test_company_can_take_the_ticker_that_another_gives_up_the_same_day(feed):
    feed.write_companies("ACME", "ACME.C")
    feed.run_import()
    company_ids = get_company("ACME").id, get_company("ACME.C").id

    rename_tickers(feed, {"ACME.C": "ACME", "ACME": "ZETA"}, ["ACME", "ZETA"])

    assert (get_company("ZETA").id, get_company("ACME").id) == company_ids


def test_backfilled_change_does_not_rename_the_present_holder_of_the_old_ticker(feed):
    feed.run_import()
    company_id = get_company("ACME").id

    rename_tickers(feed, {"ACME": "ZETA"}, ["ACME", "ZETA"], changed_on="2017-09-01")

    assert get_company("ACME").id == company_id


def test_change_published_after_its_new_ticker_is_refused(feed):
    feed.run_import()
    feed.write_companies("ZETA")
    feed.write_closes("ZETA", {"2026-12-08": 102}, path="zeta.csv")
    feed.advance_session(ZETA=104)
    feed.run_import()
    feed.write_table("ticker_changes", "ACME,2026-12-09,ZETA")

    with pytest.raises(InvalidFeedError, match=r"row 2, column new_ticker: .* another company"):
        feed.run_import()


def test_late_change_is_accepted_when_another_company_trades_under_the_old_ticker(feed):
    feed.write_companies("ACME", "ZETA")
    feed.run_import()
    feed.write_table("ticker_changes", "ACME,2017-09-01,ZETA")

    feed.run_import()

    assert get_company("ACME").last_price == 102
