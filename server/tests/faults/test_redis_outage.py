import shutil
import subprocess
from contextlib import contextmanager

import pytest
import redis
import requests

from dev.config import LOOPBACK
from dev.ports import find_free_ports
from tests.factories import CompanyFactory, FeedStateFactory
from tests.processes import run_api
from tests.support import create_token, wait_until

pytestmark = pytest.mark.xdist_group("redis_outage")


@pytest.fixture(scope="module")
def redis_port():
    return find_free_ports()


@pytest.fixture(scope="module")
def api_url(config, session_app, redis_port):
    """An API whose Redis is not running."""
    with run_api(config, REDIS_URL=f"redis://{LOOPBACK}:{redis_port}"):
        yield config.api_url


@pytest.fixture
def headers(user):
    FeedStateFactory()
    CompanyFactory(ticker="ACME")
    return {"Authorization": f"Bearer {create_token(user)}", "Idempotency-Key": "first-trade"}


@contextmanager
def run_redis(port):
    def is_accepting_connections():
        try:
            return redis.Redis(LOOPBACK, port).ping()
        except redis.ConnectionError:
            return False

    command = ["redis-server", "--bind", LOOPBACK, "--port", str(port), "--save", ""]
    with subprocess.Popen(command, stdout=subprocess.DEVNULL) as process:
        try:
            wait_until(is_accepting_connections)
            yield
        finally:
            process.kill()


def request_code(api_url):
    return requests.post(f"{api_url}/auth/code", json={"email": "ada@example.com"}, timeout=30)


def test_market_read_works(api_url, headers):
    response = requests.get(f"{api_url}/companies/ACME", headers=headers, timeout=30)

    assert response.json()["lastPrice"] == 150


def test_practice_trade_fills(api_url, headers):
    trade = {"ticker": "ACME", "side": "buy", "qty": "1"}

    response = requests.post(f"{api_url}/practice/trades", json=trade, headers=headers, timeout=30)

    assert response.status_code == 201


def test_readiness_is_degraded(api_url):
    assert requests.get(f"{api_url}/health/ready", timeout=30).json() == {"status": "degraded"}


def test_sign_in_names_the_variable(app, api_url):
    response = request_code(api_url)

    assert response.status_code == 503
    assert response.json()["message"] == "Redis is unavailable; check REDIS_URL"


@pytest.mark.skipif(not shutil.which("redis-server"), reason="redis-server is not on PATH")
def test_sign_in_recovers_when_redis_returns(app, api_url, redis_port):
    request_code(api_url)

    with run_redis(redis_port):
        assert request_code(api_url).status_code == 204
