from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import JSON, Index, String, UniqueConstraint
from sqlmodel import Field

from deskmates.agents.schemas import IntegrationProvider
from deskmates.core.models import OwnedRecord, Record

AccountState = Literal["connected", "error"]


class Integration(OwnedRecord, table=True):
    """One connected account of one provider."""

    __tablename__ = "integrations"
    __table_args__ = (
        UniqueConstraint("user_id", "provider", "account_id"),
        Index(None, "provider", "account_id"),
    )

    provider: IntegrationProvider = Field(sa_type=String)
    state: AccountState = Field(default="connected", sa_type=String)
    account_id: str
    label: str = ""
    grant_key: str = Field(default="", index=True)
    scopes: list[str] = Field(default_factory=list, sa_type=JSON)
    encrypted_credentials: str = ""
    # Incremented whenever the credentials are replaced.
    credentials_version: int = 0
    refresh_lease_expires_at: datetime | None = None
    encrypted_webhook_secret: str
    # The agent whose thread receives this account's webhook events.
    update_agent_id: UUID | None = Field(
        default=None, foreign_key="agents.id", ondelete="SET NULL", index=True
    )


class OAuthAttempt(OwnedRecord, table=True):
    """`lookup_hash` is the hash of the state until the callback stores the code, and then of the ticket."""

    __tablename__ = "oauth_attempts"
    __table_args__ = (Index(None, "user_id"), Index(None, "created_at"))

    provider: IntegrationProvider = Field(sa_type=String)
    lookup_hash: str = Field(unique=True)
    encrypted_code_verifier: str
    encrypted_code: str | None = None


class Revocation(Record, table=True):
    """Credentials that wait to be revoked. The row references no user, so it outlives a deleted account."""

    __tablename__ = "revocations"

    provider: IntegrationProvider = Field(sa_type=String)
    grant_key: str
    encrypted_credentials: str
    attempt_count: int = 0
    due_at: datetime = Field(index=True)


class WebhookEvent(OwnedRecord, table=True):
    __tablename__ = "webhook_events"
    __table_args__ = (
        UniqueConstraint("integration_id", "event_key"),
        Index(None, "integration_id", "created_at"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "created_at"),
    )

    integration_id: UUID = Field(foreign_key="integrations.id", ondelete="CASCADE")
    event_key: str
    chat_id: str
    chat_name: str
    sender: str
    text: str
    sent_at: datetime
