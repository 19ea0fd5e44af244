"""Conversion of a notification into the message for one device."""

import orjson

from deskmates.notifications.models import Notification
from deskmates.push.expo import PushMessage
from deskmates.push.models import Device

# Together with the other fields, these stay under the service's limit of 4,096 bytes.
MAX_TITLE_BYTES = 200
MAX_BODY_BYTES = 3_002


def _truncate_text(text: str, max_bytes: int) -> str:
    """Shorten `text` until its JSON encoding has at most `max_bytes`."""
    while (byte_count := len(orjson.dumps(text))) > max_bytes:
        text = text[: len(text) * max_bytes // byte_count - 2] + "…"
    return text


def build_push_message(notification: Notification, device: Device) -> PushMessage:
    """The channel and category ids are those that the app creates."""
    message: PushMessage = {
        "to": device.push_token,
        "title": _truncate_text(notification.title, MAX_TITLE_BYTES),
        "body": _truncate_text(notification.body, MAX_BODY_BYTES),
        "data": {
            "kind": notification.kind,
            "userId": str(notification.user_id),
            "agentId": notification.agent_id and str(notification.agent_id),
            "occurrenceId": notification.occurrence_id,
        },
        "priority": "high",
        "sound": "default",
        "channelId": "updates",
    }
    # A message that is sent twice, or that follows its local copy, replaces the earlier alert.
    message["collapseId"] = message["tag"] = notification.occurrence_id or str(notification.id)
    if notification.kind == "reminder":
        message |= {"channelId": "reminders", "categoryId": "reminder"}
    if notification.occurrence_id in device.occurrence_ids:
        message["channelId"] = "silent"
        del message["sound"]
    return message
