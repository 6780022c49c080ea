"""Publishes a story in a fake publication's feed, then runs the real news job."""

import time
from collections.abc import Mapping

from dev.control.panel import ControlAction, ControlPanel, DevContext
from dev.fakes.news.stories import PUBLICATION_NAMES
from fourscore.core.locks import JobAlreadyRunningError
from fourscore.jobs.news import run_news_update

RETRY_INTERVAL_SECONDS = 0.2


def publish_story(context: DevContext, values: Mapping[str, str]) -> str:
    context.fakes.news.publish_story(values["title"], values["publication"])
    while True:
        try:
            run_news_update()
        except JobAlreadyRunningError:
            # The scheduled poll holds the lock and may have read the feed already.
            time.sleep(RETRY_INTERVAL_SECONDS)
        else:
            return f"{values['publication']} published: {values['title']}"


PANEL = ControlPanel(
    "news",
    "News",
    actions=[
        ControlAction(
            "publish-story",
            "Publish a story",
            {"title": "Apple unveils a folding iPhone", "publication": PUBLICATION_NAMES[0]},
            publish_story,
        )
    ],
)
