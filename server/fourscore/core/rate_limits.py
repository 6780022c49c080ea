from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from limits import parse
from werkzeug.exceptions import TooManyRequests

from fourscore.core.context import get_settings
from fourscore.core.redis_options import REDIS_TIMEOUTS
from fourscore.settings import Settings

# No default limit: only a decorated route depends on Redis.
limiter = Limiter(get_remote_address)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS=dict(REDIS_TIMEOUTS),
        RATELIMIT_KEY_PREFIX=settings.redis_key_prefix,
        RATELIMIT_HEADERS_ENABLED=True,
    )
    limiter.init_app(app)


def limit_by_key(limit: str, key: str) -> None:
    """Count one request against `key`, and raise a 429 once `limit` ("5 per hour") is exceeded."""
    if not limiter.limiter.hit(parse(limit), get_settings().redis_key_prefix, key):
        raise TooManyRequests
