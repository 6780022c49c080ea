"""Serves fictional publications' RSS and Atom feeds and their story pages."""

import csv
from collections.abc import Callable
from uuid import uuid4

from flask import Blueprint, Response, abort, make_response, render_template, request
from werkzeug.wrappers import Response as BaseResponse

from dev.config import DevConfig
from dev.fakes.news.stories import PUBLICATION_NAMES, Story, StoryGenerator
from fourscore.core.clock import Clock
from fourscore.settings.news import NewsSettings


def build_settings(config: DevConfig) -> NewsSettings:
    return NewsSettings(publishers_file=config.data_directory / "publishers.csv")


class FakeNews:
    def __init__(self, config: DevConfig, clock: Clock) -> None:
        self._clock = clock
        # Beside real prices, the app has no "Simulated data" label to cover invented headlines.
        self._name_suffix = "" if config.is_simulated else " (simulated)"
        self._base_url = f"{config.fakes_url}/news"
        self._publishers_file = build_settings(config).publishers_file
        self.blueprint = Blueprint(
            "news", __name__, url_prefix="/news", template_folder="templates"
        )
        self.blueprint.get("/feeds/<int:index>")(self._get_feed)
        self.blueprint.get("/stories/<story_id>")(self._get_story_page)
        self.reset()

    def reset(self) -> None:
        self.generator: StoryGenerator | None = None
        """Without one, the feeds hold only the stories given to `publish_story`."""
        self.view_overrides: dict[int, Callable[[], Response]] = {}
        """Replaces the response of the feed with that index."""
        self.response_statuses: list[int] = []
        self._published_stories: list[Story] = []
        self.write_publishers_file(len(PUBLICATION_NAMES))

    def write_publishers_file(self, publisher_count: int) -> None:
        with self._publishers_file.open("w", newline="", encoding="utf-8") as file:
            writer = csv.writer(file)
            writer.writerow(["name", "url"])
            for index, name in enumerate(PUBLICATION_NAMES[:publisher_count]):
                writer.writerow([name + self._name_suffix, f"{self._base_url}/feeds/{index}"])

    def publish_story(self, title: str, publication_name: str = PUBLICATION_NAMES[0]) -> None:
        if publication_name not in PUBLICATION_NAMES:
            raise ValueError(f"no publication has the name {publication_name!r}")
        self._published_stories.append(
            Story(f"story-{uuid4().hex}", publication_name, title, self._clock.get_now())
        )

    def _list_stories(self) -> list[Story]:
        generated = self.generator.list_stories(self._clock.get_now()) if self.generator else []
        return [*generated, *self._published_stories]

    def _get_feed(self, index: int) -> BaseResponse:
        if index in self.view_overrides:
            return self.view_overrides[index]()
        name = PUBLICATION_NAMES[index] if index < len(PUBLICATION_NAMES) else abort(404)
        feed_format = "atom" if index % 2 else "rss"
        stories = [story for story in self._list_stories() if story.publication_name == name]
        response = make_response(
            render_template(
                f"{feed_format}.xml", name=name, base_url=self._base_url, stories=stories[::-1]
            )
        )
        response.mimetype = f"application/{feed_format}+xml"
        response.add_etag()
        response.make_conditional(request)
        self.response_statuses.append(response.status_code)
        return response

    def _get_story_page(self, story_id: str) -> str:
        story = next((story for story in self._list_stories() if story.id == story_id), None)
        return render_template("story.html", story=story or abort(404))
