from decimal import Decimal

import pytest

from tests.factories import CompanyFactory, FeedStateFactory


@pytest.fixture(autouse=True)
def company(app):
    FeedStateFactory()
    return CompanyFactory(ticker="ACME", last_price=Decimal(150))
