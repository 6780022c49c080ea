"""gunicorn reads this file from the working directory. WEB_CONCURRENCY sets the worker count."""

# WebSocket connections need gevent. `preload_app` stays off: importing psycopg before gevent
# patches the standard library serializes database calls.
worker_class = "gevent"
keepalive = 30
graceful_timeout = 10
