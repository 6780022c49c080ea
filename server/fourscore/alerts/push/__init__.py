"""Sends pushes straight to APNs and FCM."""

import logging
from collections import Counter
from collections.abc import Sequence

from fourscore.alerts.models import DevicePlatform
from fourscore.alerts.push import apns, fcm
from fourscore.alerts.push.message import PushMessage

logger = logging.getLogger(__name__)

SENDERS = {DevicePlatform.IOS: apns.send_messages, DevicePlatform.ANDROID: fcm.send_messages}


def send_messages(messages: Sequence[PushMessage]) -> set[str]:
    """Send each message once, log the failures, and return the tokens that no longer exist."""
    unregistered_tokens = set()
    for platform, send_batch in SENDERS.items():
        batch = [message for message in messages if message.platform is platform]
        if not batch:
            continue
        failure_counts = Counter[str]()
        for message, result in zip(batch, send_batch(batch), strict=True):
            if result.is_unregistered:
                unregistered_tokens.add(message.token)
            elif result.failure_reason:
                failure_counts[result.failure_reason] += 1
        for reason, count in failure_counts.items():
            logger.warning("Dropped %d %s pushes: %s", count, platform, reason)
    return unregistered_tokens
