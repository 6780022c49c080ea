"""Sends pushes through Firebase Cloud Messaging (HTTP v1)."""

import json
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from functools import partial

import requests

from fourscore.alerts.push.message import TIME_TO_LIVE, PushMessage, PushResult
from fourscore.core.context import get_settings
from fourscore.core.google_api import MAX_CONNECTION_COUNT, GoogleApiClient, get_google_client

SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
CHANNEL_ID = "alerts"
"""The Android notification channel that the app creates."""


def send_messages(messages: Sequence[PushMessage]) -> list[PushResult]:
    settings = get_settings().push
    if settings.fcm_service_account_file is None:
        return [PushResult("PUSH_FCM_SERVICE_ACCOUNT_FILE is not set")] * len(messages)
    client = get_google_client(settings.fcm_service_account_file, SCOPE, settings.fcm_url)
    try:
        # Otherwise each message would wait in turn for an unreachable token endpoint.
        client.ensure_access_token()
    except requests.RequestException as error:
        return [PushResult(f"{type(error).__name__} from the token endpoint")] * len(messages)
    with ThreadPoolExecutor(MAX_CONNECTION_COUNT) as executor:
        return list(executor.map(partial(_post_message, client), messages))


def _post_message(client: GoogleApiClient, message: PushMessage) -> PushResult:
    text = message.build_text()
    payload = {
        "token": message.token,
        "notification": text,
        # The keys that expo-notifications reads. Every value must be a string.
        "data": {
            "title": text["title"],
            "message": text["body"],
            "channelId": CHANNEL_ID,
            "body": json.dumps(message.build_data()),
        },
        "android": {
            "priority": "HIGH",
            "ttl": f"{TIME_TO_LIVE.total_seconds():.0f}s",
            "notification": {"channel_id": CHANNEL_ID},
        },
    }
    path = f"/v1/projects/{client.account.project_id}/messages:send"
    try:
        response = client.send_request("POST", path, {"message": payload})
        if response.ok:
            return PushResult()
        error_body = response.json().get("error", {})
    except requests.RequestException as error:
        return PushResult(type(error).__name__)
    # A 404 alone can mean a wrong project id, which must not delete every token.
    error_codes = [detail.get("errorCode") for detail in error_body.get("details", [])]
    reason = f"{response.status_code} {error_body.get('status')}"
    return PushResult(reason, is_unregistered="UNREGISTERED" in error_codes)
