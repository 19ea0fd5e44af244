"""Messages that mention a connected user."""

import re

from deskmates.integrations.provider import InboundEvent, JsonObject, Webhook, WebhookDelivery
from deskmates.integrations.providers.slack.service import read_message_text
from deskmates.integrations.signatures import is_signature_valid

MAX_CLOCK_SKEW_SECONDS = 300


def _is_authentic(delivery: WebhookDelivery) -> bool:
    timestamp = delivery.headers.get("X-Slack-Request-Timestamp", "")
    signed_bytes = f"v0:{timestamp}:".encode() + delivery.body
    return (
        is_signature_valid(delivery.headers.get("X-Slack-Signature"), delivery.secret, signed_bytes, "v0=")
        and timestamp.isdecimal()
        and abs(delivery.received_at.timestamp() - int(timestamp)) <= MAX_CLOCK_SKEW_SECONDS
    )


def _parse_events(payload: JsonObject) -> list[InboundEvent]:
    message = payload.get("event", {})
    if message.get("type") != "message" or message.get("subtype") not in (
        None,
        "file_share",
        "thread_broadcast",
    ):
        return []
    mentioned_user_ids = set(re.findall(r"<@(\w+)", message.get("text", ""))) - {message.get("user")}
    # A private channel can mention a non-member, who must not receive its text.
    if message.get("channel_type") != "channel":
        mentioned_user_ids &= {entry["user_id"] for entry in payload.get("authorizations", [])}
    return [
        InboundEvent(
            key=payload["event_id"],
            account_id=f"{payload['team_id']}:{user_id}",
            chat_id=message["channel"],
            sender=message.get("user_profile", {}).get("real_name") or message.get("user", ""),
            text=read_message_text(message),
        )
        for user_id in sorted(mentioned_user_ids)
    ]


def _build_response(payload: JsonObject) -> JsonObject:
    return {"challenge": payload.get("challenge")} if payload.get("type") == "url_verification" else {}


SLACK_WEBHOOK = Webhook(
    shared_secret_setting="slack_signing_secret",
    is_authentic=_is_authentic,
    parse_events=_parse_events,
    build_response=_build_response,
)
