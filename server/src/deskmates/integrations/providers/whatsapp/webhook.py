from collections.abc import Iterator, Mapping
from datetime import UTC, datetime

from deskmates.core.hashing import is_secret_equal
from deskmates.integrations.client import ProviderClient
from deskmates.integrations.provider import InboundEvent, JsonObject, Webhook, WebhookDelivery
from deskmates.integrations.providers.whatsapp.service import build_graph_url
from deskmates.integrations.schemas import WebhookEndpoint
from deskmates.integrations.signatures import is_signature_valid


def _read_text(message: JsonObject) -> str:
    content = message.get(message["type"])
    fields = content if isinstance(content, dict) else {}
    if message["type"] == "text":
        return str(fields["body"])
    captions = [fields[name] for name in ("caption", "filename", "text", "emoji") if name in fields]
    return " ".join([f"[{message['type']}]", *captions])


def _iterate_messages(value: JsonObject) -> Iterator[InboundEvent]:
    names = {
        contact.get(id_field): contact.get("profile", {}).get("name")
        for contact in value.get("contacts", [])
        for id_field in ("wa_id", "user_id")
    }
    for message in value.get("messages", []):
        chat_id = message.get("from") or message["from_user_id"]
        yield InboundEvent(
            key=message["id"],
            account_id=value["metadata"]["phone_number_id"],
            chat_id=chat_id,
            chat_name=names.get(chat_id) or chat_id,
            sender=names.get(chat_id) or chat_id,
            text=_read_text(message),
            sent_at=datetime.fromtimestamp(int(message["timestamp"]), UTC),
        )


def _iterate_delivery_failures(value: JsonObject) -> Iterator[InboundEvent]:
    for status in value.get("statuses", []):
        if status["status"] == "failed":
            chat_id = status.get("recipient_id") or status.get("recipient_user_id", "")
            reasons = "; ".join(error.get("title", "") for error in status.get("errors", []))
            yield InboundEvent(
                key=f"{status['id']}:failed",
                account_id=value["metadata"]["phone_number_id"],
                chat_id=chat_id,
                sender="WhatsApp",
                text=f"A message to {chat_id} was not delivered. {reasons}",
            )


def _parse_events(payload: JsonObject) -> list[InboundEvent]:
    values = [change["value"] for entry in payload["entry"] for change in entry.get("changes", [])]
    return [
        event for value in values for event in (*_iterate_messages(value), *_iterate_delivery_failures(value))
    ]


def _is_authentic(delivery: WebhookDelivery) -> bool:
    signature = delivery.headers.get("X-Hub-Signature-256")
    return is_signature_valid(signature, delivery.credentials["app_secret"], delivery.body)


def _answer_challenge(query: Mapping[str, str], secret: str) -> str | None:
    return query.get("hub.challenge") if is_secret_equal(query.get("hub.verify_token"), secret) else None


def _build_subscription_url(client: ProviderClient) -> str:
    return build_graph_url(client, f"{client.credentials['business_account_id']}/subscribed_apps")


async def _register_endpoint(client: ProviderClient, endpoint: WebhookEndpoint) -> None:
    url = _build_subscription_url(client)
    # Meta accepts an override only from an app that is already subscribed.
    await client.post_json(url, json={}, kind="read")
    override = {"override_callback_uri": endpoint.url, "verify_token": endpoint.secret}
    await client.post_json(url, json=override, kind="read")


async def delete_subscription(client: ProviderClient) -> None:
    await client.send_request("DELETE", _build_subscription_url(client))


WHATSAPP_WEBHOOK = Webhook(
    is_authentic=_is_authentic,
    parse_events=_parse_events,
    register=_register_endpoint,
    answer_challenge=_answer_challenge,
)
