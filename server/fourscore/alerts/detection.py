"""The detection steps of the daily job and the news job.

Each stores its baselines, events and inbox rows in one transaction, so a crash loses nothing and
a rerun adds nothing.
"""

from collections.abc import Iterator
from datetime import date, timedelta

from sqlalchemy import exists, func, select, tuple_
from sqlalchemy.orm import aliased

from fourscore.alerts import events
from fourscore.alerts.events import DetectedEvent
from fourscore.alerts.fan_out import store_events
from fourscore.alerts.models import AlertBaseline
from fourscore.alerts.rules import is_score_alert_due, is_target_alert_due
from fourscore.alerts.tasks import dispatch_pushes
from fourscore.companies.adjustments import IS_ADJUSTMENT
from fourscore.companies.models import Company, CorporateAction
from fourscore.companies.research_models import AnalystAction, AnalystConsensus, Earnings
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.market_calendar import add_sessions, get_last_closed_session
from fourscore.core.task_queue import enqueue_task
from fourscore.news.models import Article, ArticleTag
from fourscore.scores.lookup import get_scores_as_of
from fourscore.scores.models import Score
from fourscore.targets.models import SmartTarget

MAX_RECORD_AGE_SESSIONS = 3
"""A record dated earlier than this is a backfill."""
MAX_ARTICLE_AGE = timedelta(hours=2)

Baselines = dict[int, AlertBaseline]


def detect_market_alerts() -> None:
    baselines = {row.company_id: row for row in db.session.scalars(select(AlertBaseline))}
    # Everything that arrives with a company's first import is a backfill.
    new_company_ids = set(db.session.scalars(select(Company.id))) - baselines.keys()
    for company_id in new_company_ids:
        baselines[company_id] = AlertBaseline(company_id=company_id)
        db.session.add(baselines[company_id])
    first_date = add_sessions(get_last_closed_session(get_now()), -MAX_RECORD_AGE_SESSIONS)
    detected_events = [
        *_detect_score_events(baselines, first_date),
        *_detect_target_events(baselines, first_date),
        *_detect_earnings_events(first_date),
        *_detect_action_events(first_date),
        *_detect_consensus_events(first_date),
    ]
    _commit_events(detected_events, muted_company_ids=new_company_ids)


def detect_news_alerts() -> None:
    rows = db.session.execute(
        select(Article, ArticleTag.company_id)
        .join(ArticleTag)
        .where(~Article.is_backfill, Article.imported_at > get_now() - MAX_ARTICLE_AGE)
        # Lets the query use the index on published_at.
        .where(ArticleTag.published_at > get_now() - timedelta(days=1))
    )
    _commit_events([events.build_news_event(*row) for row in rows], muted_company_ids=set())


def _commit_events(detected_events: list[DetectedEvent], muted_company_ids: set[int]) -> None:
    has_new_events = store_events(detected_events, muted_company_ids)
    db.session.commit()
    if has_new_events:
        enqueue_task(dispatch_pushes)


def _detect_score_events(baselines: Baselines, first_date: date) -> Iterator[DetectedEvent]:
    day = get_scores_as_of()
    if day is None:
        return
    rows = db.session.execute(select(Score.company_id, Score.total).where(Score.date == day))
    scores = {row.company_id: row.total for row in rows}
    for company_id, baseline in baselines.items():
        previous_score, score = baseline.score, scores.get(company_id)
        baseline.score = score
        if previous_score is None or score is None or day < first_date:
            continue
        if is_score_alert_due(previous_score, score):
            yield events.build_score_event(company_id, day, previous_score, score)


def _detect_target_events(baselines: Baselines, first_date: date) -> Iterator[DetectedEvent]:
    for target in db.session.scalars(select(SmartTarget).where(SmartTarget.date >= first_date)):
        baseline = baselines[target.company_id]
        if baseline.target_change_pct is None:
            baseline.target_change_pct = target.expected_change_pct
        elif is_target_alert_due(baseline.target_change_pct, target.expected_change_pct):
            yield events.build_target_event(target, baseline.target_change_pct)
            baseline.target_change_pct = target.expected_change_pct


def _detect_earnings_events(first_date: date) -> Iterator[DetectedEvent]:
    statement = select(Earnings).where(
        Earnings.report_date >= first_date,
        func.num_nonnulls(Earnings.eps_actual, Earnings.revenue_actual) > 0,
    )
    return map(events.build_earnings_event, db.session.scalars(statement))


def _detect_action_events(first_date: date) -> Iterator[DetectedEvent]:
    statement = select(AnalystAction).where(AnalystAction.date >= first_date)
    return map(events.build_action_event, db.session.scalars(statement))


def _detect_consensus_events(first_date: date) -> Iterator[DetectedEvent]:
    """Find each company's latest snapshot that differs from the one before it."""
    current, previous, earlier = AnalystConsensus, *map(aliased, [AnalystConsensus] * 2)
    previous_date = (
        select(func.max(earlier.date))
        .where(earlier.company_id == current.company_id, earlier.date < current.date)
        .correlate(current)
        .scalar_subquery()
    )
    have_ratings_changed = tuple_(
        current.buy_count, current.hold_count, current.sell_count
    ).is_distinct_from(tuple_(previous.buy_count, previous.hold_count, previous.sell_count))
    have_targets_changed = tuple_(
        current.target_low, current.target_mean, current.target_high
    ).is_distinct_from(tuple_(previous.target_low, previous.target_mean, previous.target_high))
    # A split or spin-off restates every target without any analyst's doing.
    is_restated = exists().where(
        IS_ADJUSTMENT,
        CorporateAction.company_id == current.company_id,
        CorporateAction.ex_date > previous.date,
        CorporateAction.ex_date <= current.date,
    )
    snapshots = db.session.scalars(
        select(current)
        .join(
            previous, (previous.company_id == current.company_id) & (previous.date == previous_date)
        )
        .where(current.date >= first_date)
        .where(have_ratings_changed | (have_targets_changed & ~is_restated))
        .order_by(current.date)
    )
    latest_snapshots = {snapshot.company_id: snapshot for snapshot in snapshots}
    return map(events.build_consensus_event, latest_snapshots.values())
