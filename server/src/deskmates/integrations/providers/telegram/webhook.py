from datetime import UTC, datetime

from deskmates.core.hashing import is_secret_equal
from deskmates.integrations.connection import Connection
from deskmates.integrations.provider import InboundEvent, JsonObject, Webhook, WebhookDelivery
from deskmates.integrations.providers.telegram.service import call_method
from deskmates.integrations.schemas import WebhookEndpoint

UPDATE_TYPES = ["message", "channel_post"]
MEDIA_TYPES = ("photo", "document", "video", "voice", "audio", "sticker", "location", "contact", "poll")


def _format_name(party: JsonObject) -> str:
    return party.get("title") or f"{party.get('first_name', '')} {party.get('last_name', '')}".strip()


def _parse_events(update: JsonObject) -> list[InboundEvent]:
    message: JsonObject = next((update[name] for name in UPDATE_TYPES if name in update), {})
    parts = [f"[{name}]" for name in MEDIA_TYPES if name in message]
    parts += [message[name] for name in ("text", "caption") if name in message]
    if not parts:
        return []
    event = InboundEvent(
        key=str(update["update_id"]),
        chat_id=str(message["chat"]["id"]),
        chat_name=_format_name(message["chat"]),
        sender=_format_name(message.get("from") or message["chat"]),
        text=" ".join(parts),
        sent_at=datetime.fromtimestamp(message["date"], UTC),
    )
    return [event]


def _is_authentic(delivery: WebhookDelivery) -> bool:
    return is_secret_equal(delivery.headers.get("X-Telegram-Bot-Api-Secret-Token"), delivery.secret)


async def _register_endpoint(connection: Connection, endpoint: WebhookEndpoint) -> None:
    body = {"url": endpoint.url, "secret_token": endpoint.secret, "allowed_updates": UPDATE_TYPES}
    await call_method(connection, "setWebhook", json=body, kind="read")


TELEGRAM_WEBHOOK = Webhook(
    is_authentic=_is_authentic, parse_events=_parse_events, register=_register_endpoint
)
