from collections.abc import Mapping
from typing import Any

from sqlalchemy import insert, literal, select

from dev.control.panel import ControlAction, ControlPanel, DevContext
from dev.fakes.push.devices import DeliveredPush
from dev.logins import SUBSCRIBER_EMAIL
from fourscore.accounts.models import User
from fourscore.alerts.detection import detect_market_alerts
from fourscore.alerts.models import Alert
from fourscore.companies.lookup import get_company
from fourscore.core.database import db
from fourscore.core.live import publish_change
from fourscore.core.market_calendar import add_sessions
from fourscore.scores.lookup import get_latest_score
from fourscore.scores.models import Score, ScoreDay
from fourscore.scores.service import copy_scores_to_companies


def move_score(context: DevContext, values: Mapping[str, str]) -> str:
    """Publish the next session's scores, with one company's changed, and run the detection."""
    company, total = get_company(values["ticker"]), int(values["score"])
    if not 0 <= total <= 100:
        raise ValueError(f"score must be between 0 and 100, got {total}")
    day, previous_score = get_latest_score(company)
    if day is None or previous_score is None:
        raise LookupError(f"{company.ticker} has no score")
    session = add_sessions(day.date, 1)
    for model in (ScoreDay, Score):
        columns = [column for column in model.__table__.columns if column.name != "date"]
        rows = select(literal(session), *columns).where(model.date == day.date)
        db.session.execute(insert(model).from_select(["date", *columns], rows))
    db.session.get_one(Score, (company.id, session)).total = total
    copy_scores_to_companies(session)
    db.session.commit()
    publish_change("companies", "favorites", "scores", "rankings")
    detect_market_alerts()
    return f"{company.ticker} moved from {previous_score.total} to {total} on {session}"


def tap_push(context: DevContext, values: Mapping[str, str]) -> str:
    """Tap the user's latest push. A closed app receives the tap when it starts."""
    for email, push in _list_pushes_with_emails(context):
        if email == values["email"]:
            context.fakes.push.devices.tapped_push_by_token[push.token] = push
            return f"Tapped {push.title!r}"
    raise LookupError(f"{values['email']} has received no push")


def list_pushes(context: DevContext) -> list[dict[str, Any]]:
    return [
        {"email": email, "provider": push.provider, "title": push.title, "body": push.body}
        for email, push in _list_pushes_with_emails(context)
    ]


def _list_pushes_with_emails(context: DevContext) -> list[tuple[str | None, DeliveredPush]]:
    """Return the pushes that the providers delivered, newest first."""
    pushes = context.fakes.push.devices.pushes[::-1]
    alert_ids = [push.data["alertId"] for push in pushes]
    rows = db.session.execute(
        select(Alert.id, User.auth_subject).join(User).where(Alert.id.in_(alert_ids))
    )
    email_by_alert_id = {str(alert_id): email for alert_id, email in rows}
    return [(email_by_alert_id.get(push.data["alertId"]), push) for push in pushes]


PANEL = ControlPanel(
    "alerts",
    "Alerts and pushes",
    actions=[
        ControlAction("move-score", "Move score", {"ticker": "AAPL", "score": "82"}, move_score),
        ControlAction("tap-push", "Tap latest push", {"email": SUBSCRIBER_EMAIL}, tap_push),
    ],
    list_rows=list_pushes,
)
