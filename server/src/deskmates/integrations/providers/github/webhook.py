"""Issues and pull requests that open or close, and new comments."""

from deskmates.integrations.provider import InboundEvent, JsonObject, Webhook, WebhookDelivery
from deskmates.integrations.signatures import is_signature_valid

REPORTED_ACTIONS = ("opened", "closed", "reopened", "created")


def _is_authentic(delivery: WebhookDelivery) -> bool:
    return is_signature_valid(delivery.headers.get("X-Hub-Signature-256"), delivery.secret, delivery.body)


def _parse_events(payload: JsonObject) -> list[InboundEvent]:
    issue, action = payload.get("issue") or payload.get("pull_request"), payload.get("action")
    if issue is None or action not in REPORTED_ACTIONS:
        return []
    issue_key = f"{payload['repository']['full_name']}#{issue['number']}"
    comment = payload.get("comment")
    subject = comment or issue
    event = InboundEvent(
        # The delivery id is in an unsigned header, so the key comes from the body.
        key=f"{action}:{subject['id']}:{subject['updated_at']}",
        chat_id=issue_key,
        sender=payload["sender"]["login"],
        text=f"{issue_key} {issue['title']}\n{comment['body'] if comment else action}",
    )
    return [event]


GITHUB_WEBHOOK = Webhook(is_authentic=_is_authentic, parse_events=_parse_events)
