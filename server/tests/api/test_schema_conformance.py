"""Schemathesis calls every operation in process, with valid and invalid generated input."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.openapi import OPENAPI_PATH
from fourscore.accounts.models import Role
from tests.factories import UserFactory
from tests.support import create_token

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
TICKERS = ["AAPL", "BRK.B", "NWND", "TWTR", "RIVN", "JPM"]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [result.ok() for result in schema.get_all_operations()]


@pytest.fixture
def headers(simulated_app):
    with simulated_app.app_context():
        user = UserFactory(role=Role.MODERATOR, is_subscriber=True)
        return {"Authorization": f"Bearer {create_token(user)}"}


def check_case(case, app, headers):
    case.validate_response(case.call(app=app, headers=headers), checks=CHECKS)


# Not `schema.parametrize()`: its tests share one node id, and pytest-xdist then runs only one.
@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@settings(max_examples=25, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
@given(data=st.data())
def test_response_matches_the_schema(operation, data, simulated_app, headers):
    cases = st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode)

    check_case(data.draw(cases), simulated_app, headers)


@pytest.mark.parametrize(
    "path", [path for path in schema if "{ticker}" in path and "get" in list(schema[path])]
)
def test_response_for_an_existing_company_matches_the_schema(path, simulated_app, headers):
    for ticker in TICKERS:
        case = schema[path]["GET"].Case(path_parameters={"ticker": ticker})
        check_case(case, simulated_app, headers)
