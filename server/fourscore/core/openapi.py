"""Completes the OpenAPI document that APIFlask generates from the routes."""

import json
import re
from typing import Any

from apiflask import APIFlask

from fourscore.core.access import is_anonymous_allowed
from fourscore.core.schemas import ErrorResponse

ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


def init_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        AUTO_OPERATION_ID=True,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )


def build_openapi_document(app: APIFlask) -> dict[str, Any]:
    document = _flatten_schema_names(dict(app.spec))  # type: ignore[arg-type]
    document["components"]["schemas"]["ErrorResponse"] = ErrorResponse.model_json_schema()
    document["components"]["securitySchemes"] = {"session": {"type": "http", "scheme": "bearer"}}
    anonymous_endpoints = {
        endpoint.replace(".", "_")
        for endpoint, view in app.view_functions.items()
        if is_anonymous_allowed(view)
    }
    for operations in document["paths"].values():
        for method, operation in operations.items():
            operation["responses"]["default"] = ERROR_RESPONSE
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
            if operation["operationId"].removeprefix(f"{method}_") not in anonymous_endpoints:
                operation["security"] = [{"session": []}]
    return document


def _flatten_schema_names(document: dict[str, Any]) -> dict[str, Any]:
    """Rename APIFlask's `Parent.Child` copies of a nested schema to one `Child`."""
    text = re.sub(r"(#/components/schemas/)\w+\.", r"\1", json.dumps(document))
    flattened: dict[str, Any] = json.loads(text)
    schemas: dict[str, Any] = {}
    for qualified_name, schema in flattened["components"]["schemas"].items():
        name = qualified_name.rpartition(".")[2]
        # APIFlask swallows a generation error and documents an empty object instead.
        if schema == {"type": "object", "title": name}:
            raise ValueError(f"pydantic could not generate the schema {name!r}")
        if schemas.setdefault(name, schema) != schema:
            raise ValueError(f"two different schemas are named {name!r}")
    flattened["components"]["schemas"] = schemas
    return flattened
