"""The production entry: `app` for gunicorn and `flask`, `celery` for the worker and scheduler."""

import logging

from flask import Flask
from pydantic import ValidationError

from fourscore.accounts.sign_in import generate_random_code
from fourscore.app import create_app
from fourscore.core.clock import SystemClock
from fourscore.core.context import Services
from fourscore.core.storage import S3ObjectStorage
from fourscore.settings import Settings
from fourscore.settings.storage import StorageSettings


def create_production_app() -> Flask:
    try:
        settings = Settings()
        storage = S3ObjectStorage(StorageSettings())
    except ValidationError as error:
        # An exception stops gunicorn, whereas it would respawn a worker that calls sys.exit.
        raise RuntimeError(f"Invalid configuration; see .env.example.\n{error}") from None
    return create_app(settings, Services(SystemClock(), storage, generate_random_code))


logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s %(message)s")
app = create_production_app()
celery = app.extensions["celery"]
