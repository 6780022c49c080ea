from datetime import date

import pytest

from fourscore.alerts import detection
from fourscore.alerts.detection import detect_market_alerts, detect_news_alerts
from fourscore.alerts.tasks import dispatch_pushes
from fourscore.core.database import db
from tests.alerts.support import (
    follow_company,
    list_alert_texts,
    move_score,
    register_device,
)
from tests.analysts.factories import AnalystActionFactory, AnalystConsensusFactory, SplitFactory
from tests.earnings.factories import EarningsFactory
from tests.factories import CompanyFactory
from tests.news.factories import ArticleFactory
from tests.support import TEST_SESSION
from tests.targets.factories import SmartTargetFactory

PREVIOUS_SESSION = date(2026, 12, 7)


@pytest.fixture
def known_company(company):
    """`company`, after its first import."""
    detect_market_alerts()
    return company


@pytest.fixture
def move_target(company, clock):
    target = SmartTargetFactory(company_id=company.id, expected_change_pct=1.0)
    detect_market_alerts()

    def move(change_pct):
        clock.advance(days=1)
        target.date, target.expected_change_pct = clock.now.date(), change_pct
        db.session.commit()
        detect_market_alerts()

    return move


def test_score_move_from_55_to_82_sends_one_push(client, clock, company, pushes):
    register_device(client)
    move_score(clock, company, 55, 82)

    detect_market_alerts()

    [push] = pushes
    assert (push.title, push.body) == ("AAPL: Score up to 82", "It was 55. Now Very strong.")
    assert push.data == {"ticker": "AAPL", "alertId": client.get("/alerts").json["items"][0]["id"]}


def test_small_score_move_fires_nothing(client, clock, company):
    move_score(clock, company, 45, 54)

    detect_market_alerts()

    assert list_alert_texts(client) == []


def test_rerun_fires_nothing(client, clock, company, pushes):
    register_device(client)
    move_score(clock, company, 55, 82)
    AnalystActionFactory(company_id=company.id)
    ArticleFactory(companies=[company], imported_at=clock.now, published_at=clock.now)

    for _ in range(2):
        detect_market_alerts()
        detect_news_alerts()

    assert len(list_alert_texts(client)) == len(pushes) == 3


def test_rerun_fires_nothing_for_a_later_follower(subscriber, subscriber_client, known_company):
    AnalystActionFactory(company_id=known_company.id)
    detect_market_alerts()
    follow_company(subscriber, known_company)

    detect_market_alerts()

    assert list_alert_texts(subscriber_client) == []


def test_first_import_fires_nothing(client, company):
    AnalystActionFactory(company_id=company.id)
    EarningsFactory(company_id=company.id, report_date=TEST_SESSION)

    detect_market_alerts()
    detect_market_alerts()

    assert list_alert_texts(client) == []


def test_backfilled_records_fire_nothing(client, known_company):
    AnalystActionFactory(company_id=known_company.id, date=date(2026, 12, 2))
    EarningsFactory(company_id=known_company.id, report_date=date(2026, 10, 28))
    ArticleFactory(companies=[known_company], is_backfill=True)

    detect_market_alerts()
    detect_news_alerts()

    assert list_alert_texts(client) == []


def test_crash_before_commit_loses_no_alert(client, clock, company, monkeypatch):
    move_score(clock, company, 55, 82)
    with monkeypatch.context() as patch:
        patch.setattr(db.session, "commit", db.session.rollback)
        detect_market_alerts()

    detect_market_alerts()

    assert list_alert_texts(client) == [("Score up to 82", "It was 55. Now Very strong.")]


def test_sweep_sends_push_whose_task_was_lost(client, clock, company, pushes, monkeypatch):
    register_device(client)
    move_score(clock, company, 55, 82)
    monkeypatch.setattr(detection, "enqueue_task", lambda task: None)
    detect_market_alerts()

    dispatch_pushes()

    assert len(pushes) == 1


def test_target_is_compared_with_last_alerted_value(
    subscriber, subscriber_client, company, move_target
):
    follow_company(subscriber, company)

    for change_pct in (2.5, 3.1, 4.0):
        move_target(change_pct)

    assert list_alert_texts(subscriber_client) == [
        ("Smart target updated", "Now +3.10% over 50 trading days. It was +1.00%.")
    ]


def test_free_user_gets_no_target_alert(client, move_target):
    move_target(-4.0)

    assert list_alert_texts(client) == []


def test_lapsed_subscriber_sees_no_target_value(
    subscriber, subscriber_client, company, move_target, end_subscription
):
    follow_company(subscriber, company)
    move_target(-4.0)

    end_subscription()

    assert list_alert_texts(subscriber_client) == [
        ("Smart target updated", "Subscribe to see the new 50-day forecast.")
    ]


def test_new_analyst_action_fires(client, known_company):
    AnalystActionFactory(company_id=known_company.id, action="upgrade", target_price=1200)

    detect_market_alerts()

    assert list_alert_texts(client) == [
        ("Upgraded by Aldergate Research", "Rated Buy. Price target $1,200.00.")
    ]


def test_changed_consensus_fires(client, known_company):
    AnalystConsensusFactory(company_id=known_company.id, date=PREVIOUS_SESSION)
    AnalystConsensusFactory(company_id=known_company.id, target_mean=185)

    detect_market_alerts()

    assert list_alert_texts(client) == [
        ("Analyst consensus changed", "Average target $185.00. 22 buy, 7 hold, 2 sell.")
    ]


def test_unchanged_consensus_fires_nothing(client, known_company):
    for day in (PREVIOUS_SESSION, TEST_SESSION):
        AnalystConsensusFactory(company_id=known_company.id, date=day, target_low=None)

    detect_market_alerts()

    assert list_alert_texts(client) == []


def test_consensus_restated_by_split_fires_nothing(client, known_company):
    AnalystConsensusFactory(company_id=known_company.id, date=PREVIOUS_SESSION)
    SplitFactory(company_id=known_company.id, ex_date=TEST_SESSION)
    AnalystConsensusFactory(
        company_id=known_company.id, target_low=12, target_mean=18, target_high=22
    )

    detect_market_alerts()

    assert list_alert_texts(client) == []


def test_earnings_fire_when_the_result_arrives(client, known_company):
    earnings = EarningsFactory(
        company_id=known_company.id, is_upcoming=True, report_date=TEST_SESSION, eps_estimate=-1
    )
    detect_market_alerts()
    earnings.eps_actual = -0.5
    db.session.commit()

    detect_market_alerts()

    assert list_alert_texts(client) == [
        ("Earnings beat estimates", "−$0.50 a share, against −$1.00 expected.")
    ]


def test_article_about_two_favorites_gives_one_alert(client, user, company):
    other_company = follow_company(user, CompanyFactory()).company
    ArticleFactory(companies=[company, other_company], title="A merger")

    detect_news_alerts()

    assert list_alert_texts(client) == [("News from Test Wire", "A merger")]
