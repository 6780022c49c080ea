from sqlalchemy import select

from dev.control.panel import DevContext
from dev.fakes.news.stories import StoryCompany, StoryGenerator
from fourscore.companies.models import Company
from fourscore.core.database import db
from fourscore.news.polling import poll_publishers

STORY_COMPANY_COUNT = 200


def seed_news(context: DevContext) -> None:
    """Make the fake publications cover the largest companies, and import their feeds."""
    rows = db.session.execute(
        select(Company.ticker, Company.name, Company.sector)
        .where(Company.delisted_on.is_(None))
        .order_by(Company.market_cap.desc().nulls_last(), Company.ticker)
        .limit(STORY_COMPANY_COUNT)
    )
    context.fakes.news.generator = StoryGenerator([StoryCompany(*row) for row in rows])
    poll_publishers()
