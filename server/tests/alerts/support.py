import secrets
from datetime import timedelta

from fourscore.alerts.detection import detect_market_alerts
from fourscore.alerts.events import DetectedEvent
from fourscore.alerts.fan_out import store_events
from fourscore.alerts.models import AlertKind
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.market_calendar import get_last_closed_session
from tests.factories import FavoriteFactory
from tests.scores.factories import ScoreDayFactory, ScoreFactory


def follow_company(user, company, *kinds):
    toggles = {f"alert_{kind}": True for kind in kinds or AlertKind}
    return FavoriteFactory(user_id=user.id, company=company, **toggles)


def register_device(client, platform="ios", token=None):
    token = token or secrets.token_hex(32)
    assert client.put("/devices", json={"token": token, "platform": platform}).status_code == 204
    return token


def publish_score(company, total):
    """Store `total` as the score of the last closed session."""
    session = get_last_closed_session(get_now())
    ScoreDayFactory(date=session)
    ScoreFactory(company=company, date=session, total=total)


def move_score(clock, company, previous_total, total):
    """Run the detection on one session's score, and leave the next session's undetected."""
    publish_score(company, previous_total)
    detect_market_alerts()
    clock.now += timedelta(days=1)
    publish_score(company, total)


def store_alerts(company, kind=AlertKind.SCORE, count=1, body="Body"):
    """Fill the followers' inboxes and leave the pushes waiting."""
    store_events(
        [DetectedEvent(secrets.token_hex(), company.id, kind, kind, body) for _ in range(count)]
    )
    db.session.commit()


def list_alert_texts(client):
    items = client.get("/alerts?limit=100").json["items"]
    return [(item["title"], item["body"]) for item in items]
