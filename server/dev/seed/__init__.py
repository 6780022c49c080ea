"""Sample users and their data, so that the app looks lived in."""

from dev.control.panel import DevContext
from dev.logins import TEST_LOGIN_EMAILS
from dev.seed.accounts import find_user, seed_accounts
from dev.seed.alerts import seed_alerts
from dev.seed.news import seed_news
from dev.seed.practice import seed_practice
from dev.seed.timeline import seed_timeline


def seed_database(context: DevContext) -> None:
    """Refresh the news, and add the rest to a database that has no test logins."""
    seed_news(context)
    if any(find_user(email) for email in TEST_LOGIN_EMAILS):
        return
    seed_accounts()
    seed_practice(context)
    seed_alerts(context)
    seed_timeline(context)
