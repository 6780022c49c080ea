"""Calls a Google API as a service account (the OAuth 2.0 JWT bearer grant)."""

from datetime import datetime, timedelta
from functools import cache
from pathlib import Path
from typing import Any

import jwt
import requests
from pydantic import BaseModel, SecretStr
from requests.adapters import HTTPAdapter

from fourscore.core.context import get_services
from fourscore.core.token_cache import TokenCache

MAX_CONNECTION_COUNT = 16
TIMEOUT_SECONDS = 10
# Google's access tokens last one hour.
ACCESS_TOKEN_LIFETIME = timedelta(minutes=50)


class ServiceAccount(BaseModel, hide_input_in_errors=True):
    """The key file that the Google Cloud console issues."""

    project_id: str
    client_email: str
    private_key_id: str
    private_key: SecretStr
    token_uri: str


class GoogleApiClient:
    """Thread-safe, and needs no app context once it is constructed."""

    def __init__(self, service_account_file: Path, scope: str, api_url: str) -> None:
        self.account = ServiceAccount.model_validate_json(service_account_file.read_bytes())
        self._scope = scope
        self._tokens = TokenCache(self._fetch_token, ACCESS_TOKEN_LIFETIME, get_services().clock)
        self._session = requests.Session()
        self._session.mount("https://", HTTPAdapter(pool_maxsize=MAX_CONNECTION_COUNT))
        self._session.mount("http://", HTTPAdapter(pool_maxsize=MAX_CONNECTION_COUNT))
        # Read once: scanning the environment for proxies costs as much as sending a request.
        self._send_options = self._session.merge_environment_settings(api_url, {}, None, None, None)
        self._api_url = api_url

    def ensure_access_token(self) -> None:
        """Fetch an access token unless one is cached. Raises requests.RequestException."""
        self._tokens.get_token()

    def send_request(self, method: str, path: str, body: Any = None) -> requests.Response:
        """Renew the access token and resend once on a 401. Raises requests.RequestException."""

        def send_with_token(token: str) -> requests.Response:
            headers = {"Authorization": f"Bearer {token}"}
            request = requests.Request(method, self._api_url + path, headers, json=body).prepare()
            return self._session.send(request, timeout=TIMEOUT_SECONDS, **self._send_options)

        token = self._tokens.get_token()
        response = send_with_token(token)
        if response.status_code == 401:
            return send_with_token(self._tokens.get_token(rejected_token=token))
        return response

    def _fetch_token(self, now: datetime) -> str:
        claims = {
            "iss": self.account.client_email,
            "scope": self._scope,
            "aud": self.account.token_uri,
            "iat": now,
            "exp": now + timedelta(hours=1),
        }
        key = jwt.Key.load(self.account.private_key.get_secret_value(), "RS256")
        assertion = jwt.encode(claims, key, "RS256", {"kid": self.account.private_key_id})
        response = self._session.post(
            self.account.token_uri,
            {"grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer", "assertion": assertion},
            timeout=TIMEOUT_SECONDS,
        )
        response.raise_for_status()
        return str(response.json()["access_token"])


@cache
def get_google_client(service_account_file: Path, scope: str, api_url: str) -> GoogleApiClient:
    return GoogleApiClient(service_account_file, scope, api_url)
