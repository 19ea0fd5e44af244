"""New issues, status changes and comments, from a webhook that a Jira administrator registers."""

from deskmates.integrations.provider import InboundEvent, JsonObject, Webhook, WebhookDelivery
from deskmates.integrations.providers.jira.document import extract_text
from deskmates.integrations.signatures import is_signature_valid


def _is_authentic(delivery: WebhookDelivery) -> bool:
    return is_signature_valid(delivery.headers.get("X-Hub-Signature"), delivery.secret, delivery.body)


def _parse_events(payload: JsonObject) -> list[InboundEvent]:
    event_type = payload.get("webhookEvent")
    changed_fields = [item["field"] for item in payload.get("changelog", {}).get("items", [])]
    if event_type == "comment_created":
        author, body = payload["comment"]["author"], payload["comment"]["body"]
        detail = body if isinstance(body, str) else extract_text(body).strip()
    elif event_type == "jira:issue_created" or "status" in changed_fields:
        author, detail = payload.get("user", {}), payload["issue"]["fields"]["status"]["name"]
    else:
        return []
    issue = payload["issue"]
    event = InboundEvent(
        key=f"{event_type}:{issue['key']}:{payload['timestamp']}",
        chat_id=issue["key"],
        sender=author.get("displayName", "Jira"),
        text=f"{issue['key']} {issue['fields']['summary']}\n{detail}",
    )
    return [event]


JIRA_WEBHOOK = Webhook(is_authentic=_is_authentic, parse_events=_parse_events)
