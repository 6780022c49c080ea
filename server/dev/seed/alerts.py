"""Fills the subscriber's inbox from the recent records of their favorites."""

from collections.abc import Iterator
from dataclasses import asdict, replace
from datetime import date, timedelta
from itertools import pairwise

from sqlalchemy import select

from dev.control.panel import DevContext
from dev.logins import SUBSCRIBER_EMAIL
from dev.seed.accounts import get_user
from fourscore.alerts import events
from fourscore.alerts.events import DetectedEvent
from fourscore.alerts.models import Alert, AlertEvent
from fourscore.alerts.rules import is_score_alert_due
from fourscore.companies.lookup import get_feed_as_of
from fourscore.companies.research_models import AnalystAction, Earnings
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.market_calendar import get_session_close
from fourscore.favorites.models import Favorite
from fourscore.scores.models import Score

HISTORY_PERIOD = timedelta(days=45)
UNREAD_COUNT = 3


def seed_alerts(context: DevContext) -> None:
    user_id = get_user(SUBSCRIBER_EMAIL).id
    first_date = (get_feed_as_of() or get_now().date()) - HISTORY_PERIOD
    company_ids = db.session.scalars(select(Favorite.company_id).where(Favorite.user_id == user_id))
    dated_events = [
        dated_event
        for company_id in company_ids.all()
        for dated_event in _list_past_events(company_id, first_date)
    ]
    dated_events.sort(key=lambda dated_event: dated_event[0], reverse=True)
    for index, (day, event) in enumerate(dated_events):
        created_at = min(get_session_close(day) + timedelta(hours=1), get_now())
        # The first import has already stored the latest records' keys.
        columns = asdict(replace(event, key=f"seed:{event.key}"))
        db.session.add(
            Alert(
                user_id=user_id,
                event=AlertEvent(**columns, created_at=created_at - timedelta(minutes=index)),
                event_key=event.key,
                created_at=created_at - timedelta(minutes=index),
                is_read=index >= UNREAD_COUNT,
                is_push_pending=False,
            )
        )
    db.session.commit()


def _list_past_events(company_id: int, first_date: date) -> Iterator[tuple[date, DetectedEvent]]:
    scores = db.session.scalars(
        select(Score)
        .where(Score.company_id == company_id, Score.date >= first_date)
        .order_by(Score.date)
    )
    score_events = [
        (score.date, events.build_score_event(company_id, score.date, previous.total, score.total))
        for previous, score in pairwise(scores)
        if is_score_alert_due(previous.total, score.total)
    ]
    yield from score_events[-2:]
    for action in db.session.scalars(
        select(AnalystAction)
        .where(AnalystAction.company_id == company_id, AnalystAction.date >= first_date)
        .order_by(AnalystAction.date.desc())
        .limit(1)
    ):
        yield action.date, events.build_action_event(action)
    for earnings in db.session.scalars(
        select(Earnings).where(
            Earnings.company_id == company_id,
            Earnings.report_date >= first_date,
            Earnings.eps_actual.is_not(None),
        )
    ):
        yield earnings.report_date, events.build_earnings_event(earnings)
