"""Connecting, listing and disconnecting accounts."""

import re
import secrets
from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlmodel import col, select

from deskmates.agents.service import get_active_agent
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError, InvalidInputError, InvalidStateError, NotFoundError
from deskmates.core.hashing import hash_text
from deskmates.core.resources import Resources
from deskmates.core.settings import Settings
from deskmates.core.vault import Vault
from deskmates.integrations.client import ProviderClient
from deskmates.integrations.connection import Connection
from deskmates.integrations.errors import IntegrationNotAllowedError
from deskmates.integrations.models import Integration
from deskmates.integrations.provider import Account, Credentials, Provider, TokenForm
from deskmates.integrations.registry import PROVIDERS
from deskmates.integrations.revocations import enqueue_revocation
from deskmates.integrations.schemas import (
    IntegrationAccountPublic,
    IntegrationPublic,
    IntegrationState,
    WebhookEndpoint,
)
from deskmates.integrations.tokens import encrypt_credentials
from deskmates.users.limits import check_record_limit
from deskmates.users.records import get_record
from deskmates.users.service import get_user


class AccountInUseError(InvalidStateError):
    code = "account_in_use"


def _describe_provider(
    settings: Settings, provider: Provider, accounts: Sequence[Integration]
) -> IntegrationPublic:
    state: IntegrationState = "connected" if accounts else "disconnected"
    if not provider.is_available(settings):
        state = "unavailable"
    elif any(account.state == "error" for account in accounts):
        state = "error"
    form = provider.authentication if isinstance(provider.authentication, TokenForm) else None
    return IntegrationPublic(
        provider=provider.id,
        name=provider.name,
        state=state,
        accounts=[IntegrationAccountPublic.model_validate(account) for account in accounts],
        credential_fields=list(form.fields) if form else [],
        credentials_url=form.get_credentials_url(settings) if form and state != "unavailable" else None,
        webhook_setup=provider.webhook.get_setup(settings) if provider.webhook else None,
    )


def list_available_names(settings: Settings) -> list[str]:
    return [provider.name for provider in PROVIDERS.values() if provider.is_available(settings)]


def list_integrations(session: DatabaseSession, user_id: UUID) -> list[IntegrationPublic]:
    statement = select(Integration).filter_by(user_id=user_id).order_by(col(Integration.created_at))
    rows = session.exec(statement).all()
    return [
        _describe_provider(session.settings, provider, [row for row in rows if row.provider == provider.id])
        for provider in PROVIDERS.values()
    ]


def save_account(
    session: DatabaseSession,
    vault: Vault,
    user_id: UUID,
    client: ProviderClient,
    account: Account,
    scopes: Sequence[str] = (),
) -> Integration:
    """Store a new account, or replace the credentials of one that the user connects again."""
    get_user(session, user_id)
    provider = client.provider
    statement = select(Integration).filter_by(user_id=user_id, provider=provider.id, account_id=account.id)
    integration = session.exec(statement).first()
    grant_key = hash_text(account.grant_id)
    # A bot or business account has one webhook, so a second connection would cut off the first.
    if provider.webhook and provider.webhook.register:
        holder = session.exec(select(Integration).filter_by(grant_key=grant_key)).first()
        if holder is not None and holder is not integration:
            raise AccountInUseError(f"Another connection receives this provider={provider.id} webhook")
    if integration is None:
        check_record_limit(session, Integration, user_id)
        integration = Integration(
            user_id=user_id,
            provider=provider.id,
            account_id=account.id,
            encrypted_webhook_secret=vault.encrypt_secret(secrets.token_hex(32)),
            created_at=session.current_time,
        )
    elif integration.grant_key != grant_key:
        enqueue_revocation(session, integration)
    integration.state = "connected"
    integration.label = account.label
    integration.grant_key = grant_key
    integration.scopes = list(scopes)
    integration.encrypted_credentials = encrypt_credentials(vault, client.credentials | account.details)
    integration.credentials_version += 1
    integration.refresh_lease_expires_at = None
    session.add(integration)
    return integration


def _validate_form(form: TokenForm, values: Mapping[str, str]) -> Credentials:
    credentials = {field.name: values.get(field.name, "").strip() or field.default for field in form.fields}
    for field in form.fields:
        value = credentials[field.name]
        if (value or field.required) and not re.fullmatch(field.pattern, value, re.ASCII):
            raise InvalidInputError(f"values.{field.name} must match {field.pattern}")
    return credentials


def _build_webhook_endpoint(resources: Resources, integration: Integration) -> WebhookEndpoint:
    return WebhookEndpoint(
        url=f"{resources.settings.webhook_base_url}/webhooks/{integration.provider}/{integration.id}",
        secret=resources.vault.decrypt_secret(integration.encrypted_webhook_secret),
    )


def _record_registration_failure(session: DatabaseSession, saved: Integration) -> None:
    integration = get_record(session, Integration, saved.user_id, saved.id)
    if integration.credentials_version == 1:
        session.delete(integration)
    else:
        integration.state = "error"


async def connect_with_credentials(
    resources: Resources, user_id: UUID, provider: Provider, values: Mapping[str, str]
) -> Integration:
    provider.require_available(resources.settings)
    form = provider.authentication
    if not isinstance(form, TokenForm):
        raise InvalidInputError(f"provider={provider.id} connects through OAuth")
    client = ProviderClient(resources, provider, _validate_form(form, values))
    account = await form.fetch_account(client)
    database = resources.database
    integration = await database.run_transaction(save_account, resources.vault, user_id, client, account)
    # The row comes first, because a provider may call the endpoint while it is being registered.
    if provider.webhook and provider.webhook.register:
        try:
            endpoint = _build_webhook_endpoint(resources, integration)
            await provider.webhook.register(Connection(resources, provider, integration), endpoint)
        except DeskmatesError:
            await database.run_transaction(_record_registration_failure, integration)
            raise
    return integration


async def get_webhook_endpoint(resources: Resources, user_id: UUID, integration_id: UUID) -> WebhookEndpoint:
    integration = await resources.database.run_query(get_record, Integration, user_id, integration_id)
    webhook = PROVIDERS[integration.provider].webhook
    if webhook is None or webhook.get_setup(resources.settings) != "manual":
        raise NotFoundError(f"provider={integration.provider} has no webhook for the user to register")
    return _build_webhook_endpoint(resources, integration)


def set_update_agent(
    session: DatabaseSession, user_id: UUID, integration_id: UUID, agent_id: UUID | None
) -> Integration:
    integration = get_record(session, Integration, user_id, integration_id)
    if PROVIDERS[integration.provider].webhook is None:
        raise InvalidInputError(f"provider={integration.provider} has no webhook")
    if agent_id is not None:
        agent = get_active_agent(session, user_id, agent_id)
        if agent.kind != "text" or integration.provider not in agent.allowed_integrations:
            raise IntegrationNotAllowedError(f"agent_id={agent_id} may not use {integration.provider}")
    integration.update_agent_id = agent_id
    return integration


def disconnect_account(session: DatabaseSession, user_id: UUID, integration_id: UUID) -> None:
    integration = get_record(session, Integration, user_id, integration_id)
    enqueue_revocation(session, integration)
    session.delete(integration)
