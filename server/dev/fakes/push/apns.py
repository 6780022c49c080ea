"""APNs as an ASGI application, served over cleartext HTTP/2."""

import asyncio
import json
import re
import socket
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from threading import Event, Thread
from typing import Any

import jwt
from hypercorn.asyncio import serve
from hypercorn.config import Config

from dev.config import LOOPBACK, DevConfig
from dev.fakes.keys import ensure_ec_key_file, load_ec_key
from dev.fakes.push.devices import DeliveredPush, FakeDevices
from fourscore.core.clock import Clock

KEY_ID = "DEVKEY0001"
TEAM_ID = "DEVTEAM001"
TOPIC = "app.fourscore"
MAX_PAYLOAD_BYTES = 4096
MAX_TOKEN_AGE_SECONDS = 3600


def ensure_apns_key_file(config: DevConfig) -> Path:
    return ensure_ec_key_file(config, "apns.p8")


class FakeApns:
    def __init__(self, config: DevConfig, clock: Clock, devices: FakeDevices) -> None:
        self._port = config.apns_port
        self._key = jwt.Key.load(load_ec_key(ensure_apns_key_file(config)).public_key(), "ES256")
        self._clock = clock
        self._devices = devices
        self.issued_at_by_provider_token: dict[str, float] = {}
        self.is_failing = False

    def reset(self) -> None:
        self.issued_at_by_provider_token.clear()
        self.is_failing = False

    @contextmanager
    def serve(self) -> Iterator[None]:
        config = Config()
        config.bind = [f"fd://{socket.create_server((LOOPBACK, self._port)).detach()}"]
        config.errorlog = None
        config.keep_alive_max_requests = 1_000_000
        stop_event = Event()
        server = serve(
            self._handle_request,
            config,
            shutdown_trigger=lambda: asyncio.to_thread(stop_event.wait),
        )
        thread = Thread(target=asyncio.run, args=[server], daemon=True)
        thread.start()
        try:
            yield
        finally:
            stop_event.set()
            thread.join()

    async def _handle_request(self, scope: Any, receive: Any, send: Any) -> None:
        if scope["type"] != "http":
            return
        body, has_more_body = b"", True
        while has_more_body:
            event = await receive()
            body, has_more_body = body + event.get("body", b""), event.get("more_body", False)
        status_code, reason = self._deliver_push(scope, body)
        await send({"type": "http.response.start", "status": status_code, "headers": []})
        response_body = json.dumps({"reason": reason}).encode() if reason else b""
        await send({"type": "http.response.body", "body": response_body})

    def _deliver_push(self, scope: Any, body: bytes) -> tuple[int, str | None]:
        headers = {name.decode(): value.decode() for name, value in scope["headers"]}
        prefix, _, token = scope["path"].rpartition("/")
        token_error = self._check_provider_token(headers.get("authorization", ""))
        for is_violated, status_code, reason in (
            (self.is_failing, 503, "ServiceUnavailable"),
            (scope["http_version"] != "2", 505, "HttpVersionNotSupported"),
            (scope["method"] != "POST", 405, "MethodNotAllowed"),
            (prefix != "/3/device", 404, "BadPath"),
            (token_error is not None, 403, token_error),
            (headers.get("apns-topic") != TOPIC, 400, "BadTopic"),
            (headers.get("apns-push-type") != "alert", 400, "InvalidPushType"),
            (not re.fullmatch("[0-9a-f]{64,200}", token), 400, "BadDeviceToken"),
            (not body, 400, "PayloadEmpty"),
            (len(body) > MAX_PAYLOAD_BYTES, 413, "PayloadTooLarge"),
            (token in self._devices.unregistered_tokens, 410, "Unregistered"),
        ):
            if is_violated:
                return status_code, reason
        payload = json.loads(body)
        text = payload["aps"]["alert"]
        push = DeliveredPush(token, "apns", text["title"], text["body"], payload["body"])
        self._devices.pushes.append(push)
        return 200, None

    def _check_provider_token(self, authorization: str) -> str | None:
        token = authorization.removeprefix("bearer ")
        if token not in self.issued_at_by_provider_token:
            try:
                # `iat` is compared with the injected clock below.
                decoded = jwt.decode_complete(
                    token,
                    self._key,
                    ["ES256"],
                    {"require": ["iat"], "verify_iat": False},
                    issuer=TEAM_ID,
                )
            except jwt.InvalidTokenError:
                return "InvalidProviderToken"
            if decoded["header"].get("kid") != KEY_ID:
                return "InvalidProviderToken"
            self.issued_at_by_provider_token[token] = decoded["payload"]["iat"]
        age_seconds = self._clock.get_now().timestamp() - self.issued_at_by_provider_token[token]
        return "ExpiredProviderToken" if age_seconds > MAX_TOKEN_AGE_SECONDS else None
