"""Fictional publications and their stories. A story depends only on its time slot."""

import random
import tomllib
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from itertools import accumulate
from pathlib import Path

SLOT_SECONDS = 15 * 60
HISTORY_PERIOD = timedelta(days=7)
MARKET_STORY_INTERVAL = 6

CONTENT = tomllib.loads(Path(__file__).with_name("content.toml").read_text(encoding="utf-8"))
PUBLICATION_NAMES: list[str] = CONTENT["publications"]


@dataclass(frozen=True)
class StoryCompany:
    ticker: str
    name: str
    sector: str | None


@dataclass(frozen=True)
class Story:
    id: str
    publication_name: str
    title: str
    published_at: datetime


class StoryGenerator:
    def __init__(self, companies: Sequence[StoryCompany]) -> None:
        """Earlier `companies` are in the news more often."""
        self._companies = companies
        self._weights = list(accumulate(1 / (index + 12) for index in range(len(companies))))
        self._story_by_slot: dict[int, Story] = {}

    def list_stories(self, now: datetime) -> list[Story]:
        first_slot = int((now - HISTORY_PERIOD).timestamp()) // SLOT_SECONDS
        last_slot = int(now.timestamp()) // SLOT_SECONDS
        stories = (self.get_story(slot) for slot in range(first_slot, last_slot + 1))
        return [story for story in stories if story.published_at <= now]

    def get_story(self, slot: int) -> Story:
        if slot not in self._story_by_slot:
            self._story_by_slot[slot] = self._generate_story(slot)
        return self._story_by_slot[slot]

    def _generate_story(self, slot: int) -> Story:
        generator = random.Random(slot)
        # The offset keeps stories off the quarter hours, at which tests start their clocks.
        seconds = slot * SLOT_SECONDS + generator.randrange(SLOT_SECONDS // 2, SLOT_SECONDS)
        return Story(
            id=str(slot),
            publication_name=generator.choice(PUBLICATION_NAMES),
            title=self._generate_title(slot, generator),
            published_at=datetime.fromtimestamp(seconds, UTC),
        )

    def _generate_title(self, slot: int, generator: random.Random) -> str:
        if slot % MARKET_STORY_INTERVAL == 0 or not self._companies:
            titles: list[str] = CONTENT["market_titles"]
            return titles[slot // MARKET_STORY_INTERVAL % len(titles)]
        company = generator.choices(self._companies, cum_weights=self._weights)[0]
        peers = [
            peer for peer in self._companies if peer.sector == company.sector and peer != company
        ]
        products = CONTENT["products"].get(company.sector, CONTENT["products"]["default"])
        templates: list[str] = CONTENT["company_titles"]
        return templates[slot % len(templates)].format(
            name=company.name,
            ticker=company.ticker,
            peer=generator.choice(peers).name if peers else "its rivals",
            product=generator.choice(products),
            region=generator.choice(CONTENT["regions"]),
            number=generator.randint(3, 9),
        )
