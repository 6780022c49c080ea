"""Google's token endpoint, for the fakes of Google Play and FCM."""

import json
import secrets
from datetime import datetime, timedelta
from pathlib import Path

import jwt
from flask import request
from flask.typing import ResponseReturnValue

from dev.config import DevConfig
from dev.fakes.keys import ensure_key_file, ensure_rsa_key_file, load_rsa_key
from fourscore.core.clock import Clock

PROJECT_ID = "fourscore-dev"
CLIENT_EMAIL = "server@fourscore.test"
KEY_FILE_NAME = "google.pem"
TOKEN_LIFETIME = timedelta(hours=1)


def ensure_service_account_file(config: DevConfig, token_path: str) -> Path:
    """Write a service account key file whose `token_uri` is `token_path` on the fakes."""
    account = {
        "type": "service_account",
        "project_id": PROJECT_ID,
        "client_email": CLIENT_EMAIL,
        "private_key_id": "development",
        "private_key": ensure_rsa_key_file(config, KEY_FILE_NAME).read_text(),
        "token_uri": f"{config.fakes_url}{token_path}",
    }
    name = f"{config.fakes_port}{token_path.replace('/', '-')}.json"
    return ensure_key_file(config, name, lambda: json.dumps(account).encode())


def build_error_response(status_code: int, status: str, *details: object) -> ResponseReturnValue:
    return {"error": {"code": status_code, "status": status, "details": details}}, status_code


class FakeGoogleOAuth:
    def __init__(self, config: DevConfig, clock: Clock, scope: str) -> None:
        public_key = load_rsa_key(ensure_rsa_key_file(config, KEY_FILE_NAME)).public_key()
        self._key = jwt.Key.load(public_key, "RS256")
        self._clock = clock
        self._scope = scope
        self.expiry_by_token: dict[str, datetime] = {}
        self.request_count = 0
        self.is_failing = False

    def reset(self) -> None:
        self.expiry_by_token.clear()
        self.request_count = 0
        self.is_failing = False

    def issue_token(self) -> ResponseReturnValue:
        self.request_count += 1
        if self.is_failing:
            return {"error": "temporarily_unavailable"}, 503
        if request.form.get("grant_type") != "urn:ietf:params:oauth:grant-type:jwt-bearer":
            return {"error": "unsupported_grant_type"}, 400
        try:
            claims = jwt.decode(
                request.form.get("assertion", ""),
                self._key,
                ["RS256"],
                # The times are compared with the injected clock below.
                {"require": ["iat", "exp", "scope"], "verify_iat": False, "verify_exp": False},
                audience=request.base_url,
                issuer=CLIENT_EMAIL,
            )
        except jwt.InvalidTokenError:
            return {"error": "invalid_grant"}, 400
        now = self._clock.get_now()
        if claims["exp"] <= now.timestamp() or claims["exp"] - claims["iat"] > 3600:
            return {"error": "invalid_grant"}, 400
        if claims["scope"] != self._scope:
            return {"error": "invalid_scope"}, 400
        token = secrets.token_urlsafe()
        self.expiry_by_token[token] = now + TOKEN_LIFETIME
        return {"access_token": token, "expires_in": 3599, "token_type": "Bearer"}

    def is_request_authorized(self) -> bool:
        token = request.authorization.token if request.authorization else None
        expires_at = self.expiry_by_token.get(token or "")
        return expires_at is not None and self._clock.get_now() < expires_at
