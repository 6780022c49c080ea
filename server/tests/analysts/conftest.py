import pytest

from tests.factories import CompanyFactory, FeedStateFactory


@pytest.fixture
def company(app):
    FeedStateFactory()
    return CompanyFactory(ticker="NWND", last_price=100)
