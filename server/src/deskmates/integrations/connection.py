"""A stored account, with token refresh under one lease for all processes."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import timedelta
from typing import Unpack

from sqlmodel import select

from deskmates.core.background import defer_cancellation
from deskmates.core.database import DatabaseSession
from deskmates.core.localization import LocalizedText
from deskmates.core.resources import Resources
from deskmates.core.vault import SecretUnreadableError, Vault
from deskmates.integrations.client import ProviderClient
from deskmates.integrations.errors import CredentialsRejectedError, ReconnectRequiredError
from deskmates.integrations.models import Integration
from deskmates.integrations.provider import Credentials, Provider
from deskmates.integrations.tokens import decrypt_credentials, encrypt_credentials, refresh_tokens
from deskmates.integrations.transport import HttpResponse, RequestOptions
from deskmates.notifications.service import create_notification
from deskmates.users.records import find_record
from deskmates.users.service import get_user

EXPIRY_MARGIN_SECONDS = 60
# Longer than all attempts at one token request.
REFRESH_LEASE_DURATION = timedelta(seconds=130)
REFRESH_POLL_INTERVAL_SECONDS = 0.1

RECONNECT_NOTICE = LocalizedText(
    en="Reconnect {label} in Integrations so that your agents can keep using it.",
    es="Vuelve a conectar {label} en Integraciones para que tus agentes puedan seguir usándola.",
    zh="请在“集成”中重新连接 {label}，以便智能体继续使用。",
)


def format_account_name(provider: Provider, integration: Integration) -> str:
    return f"{integration.label} ({provider.name})"


def _reload_integration(session: DatabaseSession, loaded: Integration) -> Integration:
    integration = find_record(session, Integration, loaded.user_id, loaded.id)
    if integration is None or integration.state == "error":
        raise CredentialsRejectedError(f"integration_id={loaded.id} is no longer connected")
    return integration


def _list_token_holders(session: DatabaseSession, integration: Integration) -> Sequence[Integration]:
    """List the accounts that share this one's rotating refresh token, such as the sites of one Jira user."""
    statement = select(Integration).filter_by(
        user_id=integration.user_id, provider=integration.provider, grant_key=integration.grant_key
    )
    return session.exec(statement).all()


def _claim_refresh(session: DatabaseSession, loaded: Integration) -> tuple[Integration, bool]:
    """Return the current row, and whether the caller now holds its refresh lease."""
    integration = _reload_integration(session, loaded)
    lease_expires_at = integration.refresh_lease_expires_at
    is_leased = lease_expires_at is not None and lease_expires_at > session.current_time
    if is_leased or integration.credentials_version != loaded.credentials_version:
        return integration, False
    for holder in _list_token_holders(session, integration):
        holder.refresh_lease_expires_at = session.current_time + REFRESH_LEASE_DURATION
    return integration, True


def _end_refresh(session: DatabaseSession, vault: Vault, loaded: Integration, tokens: Credentials) -> None:
    """Release the lease and store `tokens`, unless the user has reconnected meanwhile."""
    get_user(session, loaded.user_id)
    for holder in _list_token_holders(session, loaded):
        if holder.refresh_lease_expires_at != loaded.refresh_lease_expires_at:
            continue
        holder.refresh_lease_expires_at = None
        if tokens:
            credentials = decrypt_credentials(vault, holder.encrypted_credentials) | tokens
            holder.encrypted_credentials = encrypt_credentials(vault, credentials)
            holder.credentials_version += 1


def _mark_rejected(session: DatabaseSession, provider: Provider, loaded: Integration) -> None:
    """Ask the user to reconnect, once, unless they have done so since `loaded` was read."""
    integration = find_record(session, Integration, loaded.user_id, loaded.id)
    if (
        integration is None
        or integration.state == "error"
        or integration.credentials_version != loaded.credentials_version
    ):
        return
    integration.state = "error"
    body = RECONNECT_NOTICE.format(get_user(session, loaded.user_id).language, label=integration.label)
    create_notification(session, loaded.user_id, "integration", title=provider.name, body=body)


class Connection(ProviderClient):
    def __init__(self, resources: Resources, provider: Provider, integration: Integration) -> None:
        credentials = decrypt_credentials(resources.vault, integration.encrypted_credentials)
        super().__init__(resources, provider, credentials)
        self.integration = integration
        self.account_name = format_account_name(provider, integration)

    async def send_request(self, method: str, url: str, **options: Unpack[RequestOptions]) -> HttpResponse:
        if "refresh_token" not in self.credentials:
            return await super().send_request(method, url, **options)
        loaded = self.integration
        if not self._is_token_expiring():
            try:
                return await super().send_request(method, url, **options)
            except CredentialsRejectedError:
                pass  # A refused request had no effect, so it is repeated with a new token.
        await self._renew_credentials(loaded)
        return await super().send_request(method, url, **options)

    def _is_token_expiring(self) -> bool:
        expires_at: float | None = self.credentials.get("expires_at")
        current_timestamp = self.resources.clock.get_current_time().timestamp()
        return expires_at is not None and expires_at - EXPIRY_MARGIN_SECONDS < current_timestamp

    async def _renew_credentials(self, loaded: Integration) -> None:
        """Adopt credentials newer than those of `loaded`, refreshing them unless another call does."""
        while True:
            current, is_claimed = await self.resources.database.run_transaction(_claim_refresh, loaded)
            if current.credentials_version != loaded.credentials_version:
                self.integration = current
                self.credentials = decrypt_credentials(self.resources.vault, current.encrypted_credentials)
                return
            if is_claimed:
                # A rotated refresh token must be stored even if the user stops the turn.
                await defer_cancellation(self._refresh_tokens(current))
            else:
                await asyncio.sleep(REFRESH_POLL_INTERVAL_SECONDS)

    async def _refresh_tokens(self, integration: Integration) -> None:
        database, vault = self.resources.database, self.resources.vault
        credentials = decrypt_credentials(vault, integration.encrypted_credentials)
        tokens: Credentials = {}
        try:
            tokens = await refresh_tokens(self.resources, self.provider, credentials)
        except CredentialsRejectedError:
            await database.run_transaction(_mark_rejected, self.provider, integration)
            raise
        finally:
            await database.run_transaction(_end_refresh, vault, integration, tokens)


@asynccontextmanager
async def open_connection(
    resources: Resources, provider: Provider, integration: Integration
) -> AsyncIterator[Connection]:
    """Yield a connection. If its credentials prove unusable, put the account in the `error` state."""
    connection = None
    try:
        connection = Connection(resources, provider, integration)
        yield connection
    except (CredentialsRejectedError, SecretUnreadableError):
        loaded = connection.integration if connection else integration
        await resources.database.run_transaction(_mark_rejected, provider, loaded)
        raise ReconnectRequiredError(format_account_name(provider, integration)) from None
