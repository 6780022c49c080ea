"""SIGKILL during a submission leaves one order at the broker or none, and the API says which."""

from datetime import timedelta

import pytest
import requests
from flask import abort
from sqlalchemy import update

from fourscore.brokers.models import Order
from fourscore.brokers.tasks import reconcile_orders
from fourscore.core.database import db
from tests.brokers.support import build_order_body, get_order, post_order, reconcile_after
from tests.processes import kill_process, run_api, run_process
from tests.support import create_token, wait_until

WORKER_ARGUMENTS = ["celery", "--app", "dev.wsgi:celery", "worker", "--pool", "solo"]
WORKER_OPTIONS = ["--without-mingle", "--without-gossip"]


def kill_during_submission(broker, hook_name, process):
    def kill_caller():
        kill_process(process)
        abort(502)

    setattr(broker.faults, hook_name, kill_caller)


@pytest.mark.parametrize(
    ("hook_name", "expected_state", "expected_order_count"),
    [("before_accept", "rejected", 0), ("after_accept", "submitted", 1)],
)
def test_killed_api_leaves_a_known_outcome(
    config, user, client, connection, broker, clock, hook_name, expected_state, expected_order_count
):
    headers = {"Authorization": f"Bearer {create_token(user)}", "Idempotency-Key": "order-key-1"}
    with run_api(config) as process:
        kill_during_submission(broker, hook_name, process)
        with pytest.raises(requests.ConnectionError):
            requests.post(
                f"{config.api_url}/orders",
                json=build_order_body(connection),
                headers=headers,
                timeout=30,
            )

    order = post_order(client, connection, "order-key-1").json
    assert order["state"] == "pending"
    reconcile_after(clock, minutes=10)

    assert get_order(client, order)["state"] == expected_state
    assert len(broker.orders) == expected_order_count


def test_killed_worker_leaves_one_order(
    app, config, client, connection, broker, clock, monkeypatch
):
    broker.faults.is_down = True
    order = post_order(client, connection).json
    broker.faults.is_down = False
    db.session.execute(update(Order).values(next_check_at=clock.now - timedelta(seconds=1)))
    db.session.commit()
    monkeypatch.setitem(app.extensions["celery"].conf, "task_always_eager", False)

    with run_process(config, WORKER_ARGUMENTS + WORKER_OPTIONS) as process:
        kill_during_submission(broker, "after_accept", process)
        reconcile_orders.delay()
        wait_until(lambda: process.returncode is not None, timeout=90)

    assert get_order(client, order)["state"] == "pending"
    reconcile_after(clock, minutes=3)

    assert get_order(client, order)["state"] == "submitted"
    assert len(broker.orders) == 1
