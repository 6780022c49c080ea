import pytest

from fourscore.billing.models import Store


@pytest.fixture
def stores(app, fakes):
    return fakes.stores


@pytest.fixture(params=list(Store))
def store(request):
    return request.param


@pytest.fixture
def buy_subscription(stores, user, client):
    """Buy in the fake store as `user`, and submit the purchase."""

    def buy(store):
        subscription = stores.sell_subscription(store, str(user.id))
        response = client.post("/entitlements", json=stores.build_purchase(subscription))
        assert response.status_code == 200
        return subscription

    return buy
