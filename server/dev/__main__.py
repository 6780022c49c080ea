"""`python -m dev` prepares the database, then runs the fakes, API, worker and scheduler."""

import os
import sys
from datetime import UTC, datetime

import flask_migrate
import psycopg
import redis
from honcho.manager import Manager

from dev.app import create_dev_app
from dev.config import LOOPBACK, SERVER_DIRECTORY, DevConfig
from dev.control import create_control_app
from dev.control.panel import DevContext
from dev.databases import create_database_if_missing
from dev.fakes import run_fakes
from dev.fakes.clock import OffsetClock
from dev.http_server import serve_in_thread
from dev.market_data import load_market_data
from dev.seed import seed_database
from fourscore.core.errors import ApiError


def main() -> int:
    config = DevConfig()
    if config.dev_start_time:
        offset = config.dev_start_time - datetime.now(UTC)
        config.dev_clock_offset_seconds = offset.total_seconds()
    check_services(config)
    config.data_directory.mkdir(parents=True, exist_ok=True)
    app = create_dev_app(config)
    with run_fakes(config, OffsetClock(config.clock_offset)) as fakes:
        context = DevContext(config, fakes)
        with app.app_context():
            flask_migrate.upgrade()
            try:
                load_market_data(config)
            except ApiError as error:
                sys.exit(f"Market data was not imported: {error.message}")
            seed_database(context)
        with serve_in_thread(create_control_app(app, context), LOOPBACK, config.control_port):
            print(f"API: {config.api_url}  Control page: http://{LOOPBACK}:{config.control_port}")
            return run_processes(config)


def check_services(config: DevConfig) -> None:
    try:
        create_database_if_missing(config.resolved_database_url)
    except psycopg.Error as error:
        sys.exit(f"PostgreSQL is unavailable; check DATABASE_URL: {str(error).splitlines()[0]}")
    try:
        redis.Redis.from_url(config.redis_url, socket_connect_timeout=2).ping()
    except redis.RedisError as error:
        sys.exit(f"Redis is unavailable; check REDIS_URL: {error}")


def run_processes(config: DevConfig) -> int:
    """Run the child processes until one exits or this process receives SIGINT or SIGTERM."""
    python = f"exec '{sys.executable}' -m"
    celery = f"{python} celery --quiet --app dev.wsgi:celery"
    commands = {
        "api": f"{python} gunicorn --bind {config.dev_host}:{config.dev_api_port} dev.wsgi:app",
        "worker": f"{celery} worker --pool threads --concurrency 4 -n {config.database_name}@%h",
        "scheduler": f"{celery} beat --schedule '{config.data_directory / 'schedule'}'",
    }
    environment = os.environ | config.build_environment()
    manager = Manager()
    for name, command in commands.items():
        manager.add_process(name, command, env=environment, cwd=SERVER_DIRECTORY)
    manager.loop()
    return int(manager.returncode or 0)


if __name__ == "__main__":
    sys.stdout.reconfigure(line_buffering=True)  # type: ignore[union-attr]
    sys.exit(main())
