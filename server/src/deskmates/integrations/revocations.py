"""The stored queue of credentials to revoke."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlmodel import col, delete, select

from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError
from deskmates.core.resources import Resources
from deskmates.core.signals import Signal
from deskmates.integrations.client import ProviderClient
from deskmates.integrations.errors import CredentialsRejectedError, ProviderRejectedError
from deskmates.integrations.models import Integration, Revocation
from deskmates.integrations.provider import Credentials, Provider
from deskmates.integrations.registry import PROVIDERS
from deskmates.integrations.tokens import decrypt_credentials, refresh_tokens

REVOCATION_QUEUED = Signal("revocation_queued")
REVOCATION_LIFETIME = timedelta(days=30)
MAX_RETRY_DELAY_MINUTES = 12 * 60

logger = structlog.get_logger()


def enqueue_revocation(session: DatabaseSession, integration: Integration) -> None:
    if PROVIDERS[integration.provider].revoke is None:
        return
    session.add(
        Revocation(
            provider=integration.provider,
            grant_key=integration.grant_key,
            encrypted_credentials=integration.encrypted_credentials,
            due_at=session.current_time,
            created_at=session.current_time,
        )
    )
    session.send_signal(REVOCATION_QUEUED)


def enqueue_user_revocations(session: DatabaseSession, user_id: UUID) -> None:
    """Queue every account of the user. Call this in the transaction that deletes the user."""
    for integration in session.exec(select(Integration).filter_by(user_id=user_id)).all():
        enqueue_revocation(session, integration)


def _claim_revocation(session: DatabaseSession) -> Revocation | None:
    """Take one due row and schedule its retry, which also keeps other processes from taking it."""
    is_expired = col(Revocation.created_at) <= session.current_time - REVOCATION_LIFETIME
    is_grant_in_use = select(Integration.id).where(Integration.grant_key == Revocation.grant_key).exists()
    session.exec(delete(Revocation).where(is_expired | is_grant_in_use))
    statement = select(Revocation).where(Revocation.due_at <= session.current_time).limit(1)
    if revocation := session.exec(statement.with_for_update(skip_locked=True)).first():
        delay_minutes = min(5 * 2**revocation.attempt_count, MAX_RETRY_DELAY_MINUTES)
        revocation.due_at = session.current_time + timedelta(minutes=delay_minutes)
        revocation.attempt_count += 1
    return revocation


def _delete_revocation(session: DatabaseSession, revocation_id: UUID) -> None:
    session.exec(delete(Revocation).where(col(Revocation.id) == revocation_id))


async def _revoke_credentials(resources: Resources, provider: Provider, credentials: Credentials) -> None:
    assert provider.revoke
    try:
        await provider.revoke(ProviderClient(resources, provider, credentials))
    except (CredentialsRejectedError, ProviderRejectedError):
        if "refresh_token" not in credentials:
            raise
        # An expired access token is refused although its grant is still valid.
        tokens = await refresh_tokens(resources, provider, credentials)
        await provider.revoke(ProviderClient(resources, provider, credentials | tokens))


async def process_revocations(resources: Resources) -> None:
    while revocation := await resources.database.run_transaction(_claim_revocation):
        provider = PROVIDERS[revocation.provider]
        try:
            credentials = decrypt_credentials(resources.vault, revocation.encrypted_credentials)
            await _revoke_credentials(resources, provider, credentials)
        except (CredentialsRejectedError, ProviderRejectedError) as error:
            # Providers refuse to revoke a token that is already invalid.
            logger.info("revocation_refused", provider=provider.id, code=error.code)
        except DeskmatesError as error:
            logger.warning("revocation_failed", provider=provider.id, code=error.code)
            continue
        await resources.database.run_transaction(_delete_revocation, revocation.id)
