from datetime import date

import polars as pl
import pytest
from sqlalchemy import delete, func, select, update

from fourscore.companies.market_models import BenchmarkLevel, FeedState, IndexMember
from fourscore.companies.models import Company, CorporateAction, Price
from fourscore.core.database import db
from fourscore.core.frames import write_frame
from fourscore.quant.metrics import compute_metrics
from fourscore.scores.market_data import load_company_panel, load_member_panel
from fourscore.scores.models import Score, ScoreDay
from fourscore.scores.service import update_scores
from fourscore.scores.track_record import update_track_record
from tests.factories import CompanyFactory, FeedStateFactory
from tests.quant.synthetic_market import add_action, build_market, compute_day_scores, insert_split

FIRST_AS_OF = date(2018, 9, 10)
LAST_AS_OF = date(2018, 9, 14)


@pytest.fixture
def market(app):
    market = build_market(company_count=12, last_date=LAST_AS_OF)
    market = insert_split(market, 2, date(2018, 8, 20), 4.0)
    market = add_action(market, 3, date(2018, 7, 16), "spinoff", cash_per_share=30.0)
    market = add_action(market, 4, date(2017, 10, 2), "dividend", cash_per_share=2.0)
    for company_id, sector in market.companies.select("company_id", "sector").rows():
        CompanyFactory(id=company_id, ticker=f"T{company_id}", sector=sector)
    write_frame("prices", market.prices)
    write_frame("corporate_actions", market.actions)
    write_frame("fundamentals", market.fundamentals)
    write_frame("index_members", market.index_members)
    write_frame("benchmark_levels", market.benchmark)
    FeedStateFactory(as_of=FIRST_AS_OF)
    return market


def advance_feed():
    db.session.execute(update(FeedState).values(as_of=LAST_AS_OF))


def get_totals(session):
    rows = db.session.execute(select(Score.company_id, Score.total).where(Score.date == session))
    return dict(rows.all())


def list_published_dates():
    return db.session.scalars(select(ScoreDay.date).order_by(ScoreDay.date)).all()


def test_nothing_is_published_before_the_first_import(app):
    update_scores()
    update_track_record()

    assert list_published_dates() == []


def test_first_run_publishes_a_year_of_history(market):
    update_scores()

    dates = list_published_dates()
    assert (dates[0], dates[-1], len(dates)) == (date(2017, 9, 11), FIRST_AS_OF, 261)


def test_later_run_publishes_every_missed_session(market):
    update_scores()
    advance_feed()

    update_scores()

    assert list_published_dates()[-5:] == [date(2018, 9, day) for day in range(10, 15)]


def test_daily_run_on_recent_history_equals_the_calculation_on_all_history(market):
    update_scores()
    advance_feed()

    update_scores()

    expected = compute_day_scores(market, LAST_AS_OF)
    columns = ["company_id", "total", "quality", "value", "growth", "momentum"]
    scores = db.session.execute(
        select(Score.__table__.c[*columns]).where(Score.date == LAST_AS_OF).order_by("company_id")
    )
    assert scores.all() == expected.select(columns).rows()
    assert db.session.get(ScoreDay, LAST_AS_OF).value_weight == pytest.approx(
        expected["value_weight"][0]
    )


def test_corrected_prices_do_not_rewrite_a_published_day(market):
    update_scores()
    published_totals = get_totals(FIRST_AS_OF)
    db.session.execute(update(Price).values(close=Price.close * Price.company_id))
    update_scores()
    advance_feed()

    update_scores()

    assert get_totals(FIRST_AS_OF) == published_totals


def test_companies_get_the_latest_score_and_its_30_day_change(market):
    update_scores()

    totals, earlier_totals = get_totals(FIRST_AS_OF), get_totals(date(2018, 8, 10))
    for company in db.session.scalars(select(Company)):
        assert company.score == totals[company.id]
        assert company.score_change == totals[company.id] - earlier_totals[company.id]


def test_delisting_clears_the_company_score(market):
    update_scores()
    db.session.execute(update(Company).where(Company.id == 1).values(delisted_on=LAST_AS_OF))
    advance_feed()

    update_scores()

    assert db.session.get(Company, 1).score is None


def test_feed_without_index_members_is_scored_with_equal_weights(market):
    db.session.execute(delete(IndexMember))

    update_scores()

    assert db.session.scalar(select(func.max(ScoreDay.quality_weight))) == 0.25
    assert len(get_totals(FIRST_AS_OF)) == 12


def test_factor_detail_has_the_value_and_the_sector_median(market, subscriber_client):
    update_scores()

    quality = subscriber_client.get("/scores/T1/factors").json["factors"][0]

    sector_reports = market.fundamentals.filter(
        pl.col("company_id") % 2 == 1, period_end=date(2018, 6, 30)
    )
    expected = sector_reports["net_income_ttm"] / sector_reports["total_assets"]
    assert quality["metrics"][0]["value"] == pytest.approx(expected[0])
    assert quality["metrics"][0]["median"] == pytest.approx(expected.median())


def test_daily_metrics_match_the_backtest_fifteen_months_after_a_spinoff(market):
    session = date(2018, 7, 31)
    db.session.add(
        CorporateAction(company_id=5, ex_date=date(2017, 4, 10), type="spinoff", cash_per_share=90)
    )

    daily, backtest = (
        compute_metrics(panel, [len(panel.sessions) - 1])["sales_yield"].to_list()
        for panel in (load_company_panel(session, session), load_member_panel(session))
    )

    assert daily == pytest.approx(backtest)


def test_track_record_of_a_short_feed_is_not_called_five_years(market, client):
    update_track_record()

    report = client.get("/stats/bands").json

    assert (report["startDate"], report["isFiveYears"]) == ("2015-07-01", False)
    assert [band["band"] for band in report["bands"]] == [
        "80-100",
        "61-79",
        "41-60",
        "21-40",
        "0-20",
    ]


def test_track_record_ends_with_the_benchmark_and_resumes_with_it(market, client):
    benchmark_end = date(2018, 9, 5)
    db.session.execute(delete(BenchmarkLevel).where(BenchmarkLevel.date > benchmark_end))
    update_track_record()
    late_as_of = client.get("/stats/bands").json["asOf"]
    write_frame("benchmark_levels", market.benchmark.filter(pl.col("date") > benchmark_end))

    update_track_record()

    assert (late_as_of, client.get("/stats/bands").json["asOf"]) == ("2018-09-05", "2018-09-10")


def test_track_record_is_replaced_and_grows_ten_thousand_dollars(market, client):
    update_track_record()
    advance_feed()
    update_track_record()

    report = client.get("/stats/bands").json

    levels = market.benchmark.filter(pl.col("date") >= date(2015, 7, 1))["total_return_level"]
    assert report["dates"][-1] == "2018-09-14"
    assert report["benchmark"]["growth"][-1] == round(10_000 * levels[-1] / levels[0])
