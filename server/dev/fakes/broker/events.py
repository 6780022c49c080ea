"""Signs order events and posts them to the API."""

import hmac
import json
import logging
from dataclasses import dataclass
from threading import Thread

import requests

from dev.fakes.broker.catalog import get_event_secret
from dev.fakes.broker.state import FakeOrder
from fourscore.core.clock import Clock

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SignedEvent:
    path: str
    body: bytes
    headers: dict[str, str]


class EventSender:
    def __init__(self, api_url: str, clock: Clock) -> None:
        self._api_url = api_url
        self._clock = clock
        self.events: list[SignedEvent] = []
        self.is_delivery_enabled = True

    def send_event(self, broker_id: str, order: FakeOrder) -> None:
        event = self.sign_event(broker_id, {"order": order.model_dump(mode="json")})
        self.events.append(event)
        if self.is_delivery_enabled:
            Thread(target=self._deliver_event, args=[event], daemon=True).start()

    def sign_event(self, broker_id: str, payload: object) -> SignedEvent:
        body = json.dumps(payload).encode()
        timestamp = int(self._clock.get_now().timestamp())
        secret = get_event_secret(broker_id).encode()
        signature = hmac.new(secret, b"%d.%s" % (timestamp, body), "sha256").hexdigest()
        headers = {
            "Content-Type": "application/json",
            "Broker-Signature": f"t={timestamp},v1={signature}",
        }
        return SignedEvent(f"/brokers/{broker_id}/events", body, headers)

    def _deliver_event(self, event: SignedEvent) -> None:
        try:
            requests.post(
                self._api_url + event.path, data=event.body, headers=event.headers, timeout=10
            ).raise_for_status()
        except requests.RequestException as error:
            logger.warning("Broker event was not delivered: %s", type(error).__name__)
