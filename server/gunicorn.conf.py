"""gunicorn reads this file from the working directory. WEB_CONCURRENCY sets the worker count."""

import gc

# WebSocket connections need gevent. `preload_app` stays off: importing psycopg before gevent
# patches the standard library serializes database calls.
worker_class = "gevent"
keepalive = 30
graceful_timeout = 10


def post_worker_init(worker: object) -> None:
    """Exempt the imported modules from garbage collection, which would stall a request."""
    gc.freeze()
