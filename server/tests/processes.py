"""Runs the API and the worker as real processes, for tests that kill them or use a socket."""

import os
import signal
import subprocess
import sys
from contextlib import contextmanager, suppress
from datetime import UTC, datetime

import requests

from dev.config import LOOPBACK, SERVER_DIRECTORY
from tests.support import TEST_NOW, wait_until


@contextmanager
def run_process(config, module_arguments, output=None, **environment):
    """Run `python -m ...` on the test's database and fakes, with the clock near TEST_NOW."""
    process = subprocess.Popen(
        [sys.executable, "-m", *module_arguments],
        cwd=SERVER_DIRECTORY,
        env={
            **os.environ,
            **config.build_environment(),
            "DEV_CLOCK_OFFSET_SECONDS": str((TEST_NOW - datetime.now(UTC)).total_seconds()),
            **environment,
        },
        stdout=output,
        stderr=output,
        start_new_session=True,
    )
    try:
        yield process
    finally:
        kill_process(process)


def kill_process(process):
    with suppress(ProcessLookupError):
        os.killpg(process.pid, signal.SIGKILL)
    process.wait()


@contextmanager
def run_api(config, output=None, **environment):
    """Serve the API at `config.api_url`."""
    arguments = ["gunicorn", "--bind", f"{LOOPBACK}:{config.dev_api_port}", "dev.wsgi:app"]
    with run_process(config, arguments, output, **environment) as process:
        wait_until(lambda: _is_responding(f"{config.api_url}/health/live"), timeout=90)
        yield process


def _is_responding(url):
    try:
        return requests.get(url, timeout=5).ok
    except requests.RequestException:
        return False
