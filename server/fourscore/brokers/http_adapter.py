"""The adapter for the HTTP broker protocol that docs/brokers.md specifies."""

import hmac
import re
from collections.abc import Mapping
from datetime import datetime
from http import HTTPStatus
from typing import Any, TypeVar
from urllib.parse import quote
from uuid import UUID

import requests
from pydantic import TypeAdapter, ValidationError

from fourscore.brokers.adapter import (
    REDIRECT_URI,
    BrokerAccount,
    OrderInstruction,
    OrderReport,
    Tokens,
)
from fourscore.brokers.errors import (
    BrokerUnavailableError,
    CredentialRefusedError,
    InvalidEventSignatureError,
    OrderRefusedError,
)
from fourscore.brokers.http_messages import (
    ErrorMessage,
    EventMessage,
    OrderListMessage,
    OrderMessage,
    TokenMessage,
)
from fourscore.core.errors import InvalidInputError
from fourscore.settings.brokers import BrokerConfig

CONNECT_TIMEOUT_SECONDS = 2
EVENT_TOLERANCE_SECONDS = 300

BodyT = TypeVar("BodyT")


class HttpBrokerAdapter:
    def __init__(self, config: BrokerConfig, timeout_seconds: float) -> None:
        self._config = config
        self._timeout = (CONNECT_TIMEOUT_SECONDS, timeout_seconds)
        self._client_credentials = (config.client_id, config.client_secret.get_secret_value())

    def build_authorization_url(
        self, state: str, code_challenge: str, account_hint: str | None
    ) -> str:
        parameters = {
            "response_type": "code",
            "client_id": self._config.client_id,
            "redirect_uri": REDIRECT_URI,
            "scope": self._config.scope,
            "state": state,
            "code_challenge": code_challenge,
            "code_challenge_method": "S256",
            "login_hint": account_hint,
        }
        request = requests.Request("GET", self._config.authorization_url, params=parameters)
        return str(request.prepare().url)

    def exchange_code(self, code: str, code_verifier: str) -> Tokens:
        message = self._request_tokens(
            grant_type="authorization_code",
            code=code,
            code_verifier=code_verifier,
            redirect_uri=REDIRECT_URI,
        )
        return Tokens(message.access_token, message.refresh_token)

    def refresh_tokens(self, refresh_token: str) -> Tokens:
        message = self._request_tokens(grant_type="refresh_token", refresh_token=refresh_token)
        # RFC 6749, section 6: without a new refresh token, the old one stays valid.
        return Tokens(message.access_token, message.refresh_token or refresh_token)

    def revoke_tokens(self, tokens: Tokens) -> None:
        # RFC 7009: revoking a refresh token also revokes the access tokens of its grant.
        form = {"token": tokens.refresh_token or tokens.access_token}
        url = self._config.revocation_url
        self._require_success(self._send("POST", url, data=form, auth=self._client_credentials))

    def get_account(self, access_token: str) -> BrokerAccount:
        return self._parse_success(self._call_api("GET", "/account", access_token), BrokerAccount)

    def submit_order(self, access_token: str, instruction: OrderInstruction) -> OrderReport:
        limit_price = instruction.limit_price
        body = {
            "client_order_id": str(instruction.client_order_id),
            "symbol": instruction.symbol,
            "side": instruction.side,
            "type": instruction.type,
            "qty": f"{instruction.qty:f}",
            "limit_price": None if limit_price is None else f"{limit_price:f}",
            "time_in_force": "day",
        }
        response = self._call_api("POST", "/orders", access_token, json=body)
        if response.status_code == HTTPStatus.UNPROCESSABLE_ENTITY:
            error = self._parse_body(response, ErrorMessage)
            raise OrderRefusedError(error.error_description or error.error)
        return self._parse_success(response, OrderMessage).to_report()

    def find_order(self, access_token: str, client_order_id: UUID) -> OrderReport | None:
        # A list, because a 404 from a misrouted request must not be read as "no such order".
        parameters = {"client_order_id": str(client_order_id)}
        response = self._call_api("GET", "/orders", access_token, params=parameters)
        orders = self._parse_success(response, OrderListMessage).orders
        matches = [order for order in orders if order.client_order_id == client_order_id]
        return matches[0].to_report() if matches else None

    def request_cancellation(self, access_token: str, broker_order_id: str) -> OrderReport:
        path = f"/orders/{quote(broker_order_id, safe='')}/cancel"
        response = self._call_api("POST", path, access_token)
        return self._parse_success(response, OrderMessage).to_report()

    def parse_event(
        self, body: bytes, headers: Mapping[str, str], now: datetime
    ) -> OrderReport | None:
        self._verify_signature(body, headers.get("Broker-Signature", ""), now)
        try:
            order = EventMessage.model_validate_json(body).order
        except ValidationError as error:
            raise InvalidInputError(f"event body is invalid: {error}") from error
        return order.to_report() if order else None

    def _verify_signature(self, body: bytes, header: str, now: datetime) -> None:
        match = re.fullmatch(r"t=([0-9]{1,12}),v1=([0-9a-f]{64})", header)
        if match is None:
            raise InvalidEventSignatureError("Broker-Signature must be t=<seconds>,v1=<hex>")
        timestamp, signature = match.groups()
        secret = self._config.event_secret.get_secret_value().encode()
        expected_signature = hmac.digest(secret, f"{timestamp}.".encode() + body, "sha256").hex()
        if not hmac.compare_digest(signature, expected_signature):
            raise InvalidEventSignatureError("Broker-Signature does not match the body")
        if abs(now.timestamp() - int(timestamp)) > EVENT_TOLERANCE_SECONDS:
            raise InvalidEventSignatureError(
                f"Broker-Signature timestamp must be within {EVENT_TOLERANCE_SECONDS} s of now"
            )

    def _request_tokens(self, **form: str) -> TokenMessage:
        url = self._config.token_url
        response = self._send("POST", url, data=form, auth=self._client_credentials)
        is_refused = response.status_code == HTTPStatus.BAD_REQUEST
        if is_refused and self._parse_body(response, ErrorMessage).error == "invalid_grant":
            raise CredentialRefusedError
        return self._parse_success(response, TokenMessage)

    def _call_api(
        self, method: str, path: str, access_token: str, **options: Any
    ) -> requests.Response:
        headers = {"Authorization": f"Bearer {access_token}"}
        response = self._send(method, self._config.api_url + path, headers=headers, **options)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            raise CredentialRefusedError
        return response

    def _send(self, method: str, url: str, **options: Any) -> requests.Response:
        try:
            return requests.request(
                method, url, timeout=self._timeout, allow_redirects=False, **options
            )
        except requests.RequestException as error:
            raise self._build_error(type(error).__name__) from error

    def _require_success(self, response: requests.Response) -> None:
        if not HTTPStatus.OK <= response.status_code < HTTPStatus.MULTIPLE_CHOICES:
            raise self._build_error(f"HTTP status {response.status_code}")

    def _parse_success(self, response: requests.Response, body_type: type[BodyT]) -> BodyT:
        self._require_success(response)
        return self._parse_body(response, body_type)

    def _parse_body(self, response: requests.Response, body_type: type[BodyT]) -> BodyT:
        try:
            return TypeAdapter(body_type).validate_json(response.content)
        except ValidationError as error:
            raise self._build_error(f"response is not a valid {body_type.__name__}") from error

    def _build_error(self, cause: str) -> BrokerUnavailableError:
        return BrokerUnavailableError(
            f"broker {self._config.id!r} is unavailable ({cause}); check BROKER_CATALOG"
        )
