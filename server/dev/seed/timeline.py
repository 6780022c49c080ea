import random
from datetime import timedelta
from pathlib import Path

import polars as pl
from sqlalchemy import select

from dev import logins
from dev.control.panel import DevContext
from dev.seed.accounts import add_user, get_user
from fourscore.companies.models import Company
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.timeline.models import Like, Post, ReportReason
from fourscore.timeline.moderation import report_post

READER_COUNT = 120
SUBSCRIBER_NAME = "Sam"
POSTS_FILE = Path(__file__).with_name("timeline_posts.csv")
REPORT_REASONS_BY_AUTHOR = {
    "moonshot_mike": [ReportReason.SPAM, ReportReason.SPAM, ReportReason.MISLEADING],
    "hot_takes": [ReportReason.MISLEADING],
}


def seed_timeline(context: DevContext) -> None:
    generator = random.Random(0)
    rows = pl.read_csv(POSTS_FILE).rows()
    subscriber_id = get_user(logins.SUBSCRIBER_EMAIL).id
    author_names = sorted({author_name for _, author_name, *_ in rows} - {SUBSCRIBER_NAME})
    author_id_by_name = {SUBSCRIBER_NAME: subscriber_id} | {
        name: add_user(f"author{index}@fourscore.test", name).id
        for index, name in enumerate(author_names)
    }
    reader_ids = [
        add_user(f"reader{index}@fourscore.test", f"Reader {index}").id
        for index in range(READER_COUNT)
    ]
    for index, (age, author_name, ticker, like_count, text) in enumerate(rows):
        liker_ids = generator.sample(reader_ids, like_count)
        if liker_ids and index % 5 == 3:
            liker_ids[0] = subscriber_id
        post = Post(
            author_id=author_id_by_name[author_name],
            text=text,
            company_id=db.session.scalar(select(Company.id).where(Company.ticker == ticker)),
            like_count=like_count,
            created_at=get_now() - timedelta(minutes=age),
        )
        db.session.add(post)
        db.session.flush()
        db.session.add_all(Like(post_id=post.id, user_id=user_id) for user_id in liker_ids)
        reasons = REPORT_REASONS_BY_AUTHOR.get(author_name, [])
        for reporter_id, reason in zip(reader_ids, reasons, strict=False):
            report_post(reporter_id, post.id, reason)
    db.session.commit()
