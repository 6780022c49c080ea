from dev.openapi import OPENAPI_PATH, render_openapi_document
from fourscore.core.openapi import build_openapi_document


def test_openapi_file_is_up_to_date(app):
    is_current = OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi_document(app)

    assert is_current, "run `npm run generate:api`"


def test_money_is_documented_as_a_string(app):
    schemas = build_openapi_document(app)["components"]["schemas"]

    assert schemas["PracticePortfolio"]["properties"]["cash"]["type"] == "string"


def test_every_response_field_is_documented_as_required(app):
    schema = build_openapi_document(app)["components"]["schemas"]["Account"]

    assert set(schema["required"]) == set(schema["properties"])
