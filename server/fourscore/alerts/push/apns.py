"""Sends pushes through the Apple Push Notification service."""

import asyncio
import logging
from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import cache
from pathlib import Path

import httpx
import jwt

from fourscore.alerts.push.message import TIME_TO_LIVE, PushMessage, PushResult
from fourscore.core.context import get_now, get_services, get_settings
from fourscore.core.token_cache import TokenCache

MAX_STREAM_COUNT = 32
TIMEOUT_SECONDS = 10
# APNs refuses a provider token that is older than 60 minutes, or renewed within 20.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)

# At INFO, httpx logs each URL, and an APNs URL holds the device token.
logging.getLogger("httpx").setLevel(logging.WARNING)


def send_messages(messages: Sequence[PushMessage]) -> list[PushResult]:
    settings = get_settings().push
    if settings.apns_key_file is None:
        return [PushResult("PUSH_APNS_KEY_FILE is not set")] * len(messages)
    tokens = _get_token_cache(settings.apns_key_file, settings.apns_key_id, settings.apns_team_id)
    client = httpx.AsyncClient(
        base_url=settings.apns_url,
        http1=False,
        http2=True,
        timeout=TIMEOUT_SECONDS,
        headers={
            "apns-topic": settings.apns_topic,
            "apns-push-type": "alert",
            "apns-expiration": str(int((get_now() + TIME_TO_LIVE).timestamp())),
        },
    )
    return asyncio.run(_send_concurrently(client, tokens, messages))


async def _send_concurrently(
    client: httpx.AsyncClient, tokens: TokenCache, messages: Sequence[PushMessage]
) -> list[PushResult]:
    """Multiplex the requests on one HTTP/2 connection."""
    semaphore = asyncio.Semaphore(MAX_STREAM_COUNT)

    async def send_message(message: PushMessage) -> PushResult:
        async with semaphore:
            provider_token = tokens.get_token()
            result = await _post_message(client, provider_token, message)
            if result.failure_reason == "403 ExpiredProviderToken":
                return await _post_message(client, tokens.get_token(provider_token), message)
            return result

    async with client:
        return await asyncio.gather(*map(send_message, messages))


async def _post_message(
    client: httpx.AsyncClient, provider_token: str, message: PushMessage
) -> PushResult:
    payload = {
        "aps": {"alert": message.build_text(), "sound": "default", "thread-id": message.ticker},
        # expo-notifications reads a notification's data from this key.
        "body": message.build_data(),
    }
    try:
        response = await client.post(
            f"/3/device/{message.token}",
            json=payload,
            headers={"authorization": f"bearer {provider_token}"},
        )
        if response.is_success:
            return PushResult()
        reason = f"{response.status_code} {response.json().get('reason')}"
    except (httpx.HTTPError, ValueError) as error:
        return PushResult(type(error).__name__)
    return PushResult(reason, is_unregistered=response.status_code == 410)


@cache
def _get_token_cache(key_file: Path, key_id: str, team_id: str) -> TokenCache:
    key = jwt.Key.load(key_file.read_bytes(), "ES256")

    def create_token(now: datetime) -> str:
        return jwt.encode({"iss": team_id, "iat": now}, key, "ES256", {"kid": key_id})

    return TokenCache(create_token, PROVIDER_TOKEN_LIFETIME, get_services().clock)
