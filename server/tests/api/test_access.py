import re

from fourscore.app import READ_ONLY_BLUEPRINT_NAMES
from fourscore.companies.lookup import get_company
from tests.api.routes import list_routes
from tests.factories import FavoriteFactory, UserFactory
from tests.support import create_client

PUBLIC_ROUTES = {
    "POST /auth/code",
    "POST /auth/verify",
    "GET /health/live",
    "GET /health/ready",
    "GET /legal",
    "GET /logos/<file_name>",
    # These two are authenticated by their sender's signature.
    "POST /app-store/notifications",
    "POST /brokers/<broker_id>/events",
}
PAID_FIELD_PATTERN = re.compile(
    r'"(quality|value|growth|momentum|weights?|percentile|expectedChangePct|impliedPrice)":[-\d{]'
)
# A public baseline is named "momentum" and a chart point has a "value". The rest end the session.
SKIPPED_ROUTES = {"GET /stats/targets", "GET /practice/values", "POST /auth/logout", "DELETE /me"}


def list_paths_with_paid_fields(app, client):
    return {
        path
        for method, rule, path in list_routes(app)
        if f"{method} {rule}" not in SKIPPED_ROUTES
        if PAID_FIELD_PATTERN.search(client.open(path, method=method, json={}).text)
    }


def test_every_route_needs_a_session_except_the_public_ones(app, anonymous_client):
    routes_without_session = {
        f"{method} {rule}"
        for method, rule, path in list_routes(app)
        if b"session_expired" not in anonymous_client.open(path, method=method).data
    }

    assert routes_without_session == PUBLIC_ROUTES


def test_subscriber_receives_the_paid_fields(simulated_app, simulated_client):
    paths = list_paths_with_paid_fields(simulated_app, simulated_client)

    assert paths == {"/scores/AAPL", "/scores/AAPL/factors", "/targets/AAPL"}


def test_free_user_receives_no_paid_field_from_any_route(simulated_app):
    with simulated_app.app_context():
        user = UserFactory()
        FavoriteFactory(user_id=user.id, company=get_company("AAPL"), alert_target=True)

        paths = list_paths_with_paid_fields(simulated_app, create_client(simulated_app, user))

    assert paths == set()


def test_blueprints_that_skip_the_transaction_have_only_get_routes(app):
    methods = {
        method
        for rule in app.url_map.iter_rules()
        if rule.endpoint.partition(".")[0] in READ_ONLY_BLUEPRINT_NAMES
        for method in rule.methods
    }

    assert methods == {"GET", "HEAD", "OPTIONS"}
