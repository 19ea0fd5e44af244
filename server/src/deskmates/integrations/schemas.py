from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from deskmates.agents.schemas import IntegrationProvider
from deskmates.core.schemas import ApiModel, InputModel
from deskmates.integrations.models import AccountState
from deskmates.tools.cards import Card

IntegrationState = Literal["unavailable", "disconnected", "connected", "error"]
WebhookSetup = Literal["automatic", "manual"]


class CredentialField(ApiModel):
    """A field of a token form. The app and the server both check it with `pattern`."""

    name: str
    kind: Literal["text", "secret", "email", "host", "number"]
    pattern: str = r"^[^\x00-\x1f]+$"
    default: str = ""
    required: bool = True


class IntegrationAccountPublic(ApiModel):
    id: UUID
    provider: IntegrationProvider
    label: str
    state: AccountState
    scopes: list[str]
    update_agent_id: UUID | None


class IntegrationPublic(ApiModel):
    provider: IntegrationProvider
    name: str
    state: IntegrationState
    accounts: list[IntegrationAccountPublic]
    credential_fields: list[CredentialField] = Field(description="Empty for a provider that uses OAuth.")
    credentials_url: str | None = Field(description="The page on which the user gets a token.")
    webhook_setup: WebhookSetup | None


class IntegrationAccountUpdate(InputModel):
    update_agent_id: UUID | None


class CredentialsRequest(InputModel):
    values: dict[str, Annotated[str, Field(max_length=2_000)]] = Field(max_length=20)


class AuthorizationResponse(ApiModel):
    authorization_url: str
    return_url: str


class AuthorizationTicket(InputModel):
    ticket: str = Field(max_length=200)


class WebhookEndpoint(ApiModel):
    url: str
    secret: str


class WebhookEventCard(Card):
    kind: Literal["webhook_event"] = "webhook_event"
    provider: IntegrationProvider
    sender: str
    text: str
