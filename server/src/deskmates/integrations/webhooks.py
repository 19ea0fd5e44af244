"""Verification, deduplication and storage of webhook deliveries."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

import orjson
from fastapi import APIRouter, Request
from fastapi.responses import PlainTextResponse
from limits import RateLimitItemPerMinute
from sqlmodel import col, delete, func, select

from deskmates.agents.models import Agent
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError, InvalidInputError, NotFoundError
from deskmates.core.hashing import hash_text
from deskmates.core.localization import LocalizedText
from deskmates.core.resources import Resources, ResourcesDependency
from deskmates.core.text import remove_nul_characters, truncate_with_ellipsis
from deskmates.integrations.models import Integration, WebhookEvent
from deskmates.integrations.provider import InboundEvent, JsonObject, Webhook, WebhookDelivery, read_setting
from deskmates.integrations.registry import PROVIDERS
from deskmates.integrations.schemas import WebhookEventCard
from deskmates.integrations.tokens import decrypt_credentials
from deskmates.messages.service import append_message
from deskmates.notifications.service import create_notification
from deskmates.users.records import find_record
from deskmates.users.service import get_user

MAX_UPDATE_TEXT_LENGTH = 1_000
# Anyone can write to a bot. Events beyond this count are stored but post no update.
MAX_HOURLY_UPDATE_COUNT = 30
EVENT_RETENTION = timedelta(days=90)
DELIVERIES_PER_ACCOUNT = RateLimitItemPerMinute(600, namespace="webhook_delivery_per_account")

UPDATE_TEXT = LocalizedText(en="New on {name}", es="Novedad en {name}", zh="{name} 有新动态")

router = APIRouter(prefix="/webhooks", include_in_schema=False)


class InvalidWebhookSignatureError(DeskmatesError):
    code = "invalid_webhook_signature"
    status_code = 403


def _post_update(session: DatabaseSession, integration: Integration, event: WebhookEvent) -> None:
    if integration.update_agent_id is None:
        return
    agent = find_record(session, Agent, integration.user_id, integration.update_agent_id)
    if agent is None or agent.is_read_only or integration.provider not in agent.allowed_integrations:
        return
    recent_count_query = select(func.count()).where(
        WebhookEvent.integration_id == integration.id,
        WebhookEvent.created_at > session.current_time - timedelta(hours=1),
    )
    if session.exec(recent_count_query).one() > MAX_HOURLY_UPDATE_COUNT:
        return
    language = get_user(session, integration.user_id).language
    heading = UPDATE_TEXT.format(language, name=PROVIDERS[integration.provider].name)
    text = truncate_with_ellipsis(event.text, MAX_UPDATE_TEXT_LENGTH)
    append_message(
        session,
        agent,
        "agent",
        heading,
        cards=[WebhookEventCard(provider=integration.provider, sender=event.sender, text=text)],
        model_text=f"{heading}, from {event.sender} in {event.chat_id}: {text}",
        has_untrusted_content=True,
    )
    body = f"{event.sender}: {text}"
    create_notification(session, agent.user_id, "integration", title=heading, body=body, agent_id=agent.id)


def _store_event(session: DatabaseSession, integration: Integration, event: InboundEvent) -> None:
    get_user(session, integration.user_id)
    identity: JsonObject = {"integration_id": integration.id, "event_key": hash_text(event.key)}
    if session.exec(select(WebhookEvent.id).filter_by(**identity)).first():
        return
    texts: JsonObject = {
        name: remove_nul_characters(getattr(event, name))
        for name in ("chat_id", "chat_name", "sender", "text")
    }
    row = WebhookEvent(
        user_id=integration.user_id,
        sent_at=event.sent_at or session.current_time,
        created_at=session.current_time,
        **identity,
        **texts,
    )
    session.add(row)
    _post_update(session, integration, row)


def store_events(
    session: DatabaseSession, provider_id: str, receiver: Integration | None, events: Sequence[InboundEvent]
) -> None:
    """An account's own endpoint, `receiver`, can reach only the accounts of its user."""
    for event in events:
        statement = select(Integration).filter_by(provider=provider_id)
        if receiver:
            account_id = event.account_id or receiver.account_id
            statement = statement.filter_by(user_id=receiver.user_id, account_id=account_id)
        else:
            statement = statement.filter_by(account_id=event.account_id)
        for integration in session.exec(statement.order_by(col(Integration.user_id))).all():
            _store_event(session, integration, event)


def delete_expired_events(session: DatabaseSession) -> None:
    oldest_kept_time = session.current_time - EVENT_RETENTION
    session.exec(delete(WebhookEvent).where(col(WebhookEvent.created_at) < oldest_kept_time))


def _get_webhook(provider_id: str, *, is_shared: bool) -> Webhook:
    webhook = PROVIDERS[provider_id].webhook if provider_id in PROVIDERS else None
    if webhook is None or (webhook.shared_secret_setting is not None) != is_shared:
        raise NotFoundError("The provider has no webhook at this path")
    return webhook


def _get_receiver(session: DatabaseSession, provider_id: str, integration_id: UUID) -> Integration:
    integration = session.get(Integration, integration_id)
    if integration is None or integration.provider != provider_id:
        raise NotFoundError(f"No integration has id={integration_id}")
    return integration


async def _receive_delivery(
    resources: Resources, request: Request, provider_id: str, receiver: Integration | None
) -> JsonObject:
    webhook = _get_webhook(provider_id, is_shared=receiver is None)
    if receiver:
        secret = resources.vault.decrypt_secret(receiver.encrypted_webhook_secret)
        credentials = decrypt_credentials(resources.vault, receiver.encrypted_credentials)
    else:
        secret, credentials = read_setting(resources.settings, str(webhook.shared_secret_setting)), {}
    delivery = WebhookDelivery(
        body=await request.body(),
        headers=request.headers,
        received_at=resources.clock.get_current_time(),
        secret=secret,
        credentials=credentials,
    )
    if not webhook.is_authentic(delivery):
        raise InvalidWebhookSignatureError(f"The delivery for provider={provider_id} is not authentic")
    try:
        payload = orjson.loads(delivery.body)
        events = webhook.parse_events(payload)
    except (ValueError, LookupError, TypeError, AttributeError):
        raise InvalidInputError(f"The body is not a JSON event of provider={provider_id}") from None
    if events:
        account_key = str(receiver.id) if receiver else f"{provider_id}:{events[0].account_id}"
        await resources.rate_limiter.enforce_limit(DELIVERIES_PER_ACCOUNT, account_key)
        await resources.database.run_transaction(store_events, provider_id, receiver, events)
    return webhook.build_response(payload)


@router.post("/{provider_id}")
async def receive_shared_webhook(
    resources: ResourcesDependency, request: Request, provider_id: str
) -> JsonObject:
    return await _receive_delivery(resources, request, provider_id, None)


@router.post("/{provider_id}/{integration_id}")
async def receive_account_webhook(
    resources: ResourcesDependency, request: Request, provider_id: str, integration_id: UUID
) -> JsonObject:
    receiver = await resources.database.run_query(_get_receiver, provider_id, integration_id)
    return await _receive_delivery(resources, request, provider_id, receiver)


@router.get("/{provider_id}/{integration_id}")
async def answer_webhook_challenge(
    resources: ResourcesDependency, request: Request, provider_id: str, integration_id: UUID
) -> PlainTextResponse:
    receiver = await resources.database.run_query(_get_receiver, provider_id, integration_id)
    secret = resources.vault.decrypt_secret(receiver.encrypted_webhook_secret)
    answer = _get_webhook(provider_id, is_shared=False).answer_challenge(request.query_params, secret)
    if answer is None:
        raise InvalidWebhookSignatureError(f"The challenge for provider={provider_id} is not authentic")
    return PlainTextResponse(answer, headers={"X-Content-Type-Options": "nosniff"})
