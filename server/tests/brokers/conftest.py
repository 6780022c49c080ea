import pytest

from tests.brokers.support import link_broker, post_order
from tests.factories import CompanyFactory


@pytest.fixture
def broker(app, fakes):
    return fakes.broker


@pytest.fixture
def apple(app):
    return CompanyFactory(ticker="AAPL")


@pytest.fixture
def connection(client, apple):
    return link_broker(client)


@pytest.fixture
def order(client, connection):
    """A submitted limit order to buy 10 AAPL at 150."""
    return post_order(client, connection).json
