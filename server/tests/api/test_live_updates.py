import pytest
import socketio

from fourscore.core.live import publish_change
from tests.processes import run_api
from tests.support import create_token, wait_until

pytestmark = pytest.mark.xdist_group("live_updates")


@pytest.fixture(scope="module")
def api_url(config, session_app):
    with run_api(config):
        yield config.api_url


@pytest.fixture
def connect_socket(app, api_url):
    clients = []

    def connect(token):
        events = []
        clients.append(client := socketio.Client(reconnection=False))
        client.on("changed", lambda event: events.append(event["resource"]))
        client.connect(api_url, auth={"token": token}, transports=["websocket"], wait_timeout=10)
        return events

    yield connect
    for client in clients:
        client.disconnect()


def publish_until_received(events, resource, user_id=None):
    """The API subscribes to Redis on its first connection, so an early event can be missed."""
    wait_until(lambda: publish_change(resource, user_id=user_id) or resource in events)


def test_connection_without_a_session_is_refused(connect_socket):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket("invalid")


def test_event_from_another_process_reaches_the_app(connect_socket, user):
    events = connect_socket(create_token(user))

    publish_until_received(events, "news")

    assert set(events) == {"news"}


def test_personal_event_reaches_only_its_user(connect_socket, user, subscriber):
    own_events = connect_socket(create_token(user))
    other_events = connect_socket(create_token(subscriber))

    publish_until_received(own_events, "orders", user.id)
    publish_until_received(other_events, "news")

    assert "orders" not in other_events
