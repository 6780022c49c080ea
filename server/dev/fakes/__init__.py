"""Fakes of the outside services. The server reaches them over real HTTP and SMTP."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from flask import Flask
from flask_cors import CORS

from dev.config import DevConfig
from dev.fakes import legal
from dev.fakes.broker import FakeBroker
from dev.fakes.mailbox import FakeMailbox
from dev.fakes.news import FakeNews
from dev.fakes.push import FakePush
from dev.fakes.stores import FakeStores
from dev.http_server import serve_in_thread
from fourscore.core.clock import Clock


@dataclass(frozen=True)
class Fakes:
    mailbox: FakeMailbox
    news: FakeNews
    stores: FakeStores
    push: FakePush
    broker: FakeBroker

    def reset(self) -> None:
        for fake in (self.mailbox, self.news, self.stores, self.push, self.broker):
            fake.reset()


@contextmanager
def run_fakes(config: DevConfig, clock: Clock) -> Iterator[Fakes]:
    fakes = Fakes(
        mailbox=FakeMailbox(config),
        news=FakeNews(config, clock),
        stores=FakeStores(config, clock),
        push=FakePush(config, clock),
        broker=FakeBroker(config, clock),
    )
    app = Flask(__name__)
    CORS(app)
    app.register_blueprint(legal.blueprint)
    for fake in (fakes.news, fakes.stores, fakes.push, fakes.broker):
        app.register_blueprint(fake.blueprint)
    with (
        fakes.mailbox.serve(),
        fakes.push.serve_apns(),
        serve_in_thread(app, config.dev_host, config.fakes_port),
    ):
        yield fakes
