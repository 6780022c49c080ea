"""`python -m dev.openapi` writes openapi.json from the routes."""

import json

from apiflask import APIFlask

from dev.app import create_dev_app
from dev.config import SERVER_DIRECTORY, DevConfig
from fourscore.core.openapi import build_openapi_document

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi_document(app: APIFlask) -> str:
    return json.dumps(build_openapi_document(app), indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(create_dev_app(DevConfig())), encoding="utf-8")
