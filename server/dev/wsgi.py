"""The development entry: `app` for gunicorn and `flask`, `celery` for the worker and scheduler."""

from dev.app import create_dev_app
from dev.config import DevConfig

app = create_dev_app(DevConfig())
celery = app.extensions["celery"]
