import pytest
from sqlalchemy import delete

from fourscore.accounts.models import Entitlement
from fourscore.core.database import db
from tests.alerts.support import follow_company
from tests.factories import CompanyFactory


@pytest.fixture
def company(user):
    """A company that `user` follows with every alert on."""
    return follow_company(user, CompanyFactory(ticker="AAPL")).company


@pytest.fixture
def pushes(app, fakes):
    """The pushes that the fake providers have delivered."""
    return fakes.push.devices.pushes


@pytest.fixture
def end_subscription(subscriber):
    def end():
        db.session.execute(delete(Entitlement).where(Entitlement.user_id == subscriber.id))
        db.session.commit()

    return end
