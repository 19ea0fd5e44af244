"""What a provider package declares."""

import base64
from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import TYPE_CHECKING, Any, Literal

from pydantic import SecretStr

from deskmates.agents.schemas import IntegrationProvider
from deskmates.core.settings import Settings
from deskmates.integrations.errors import IntegrationUnavailableError
from deskmates.integrations.schemas import CredentialField, WebhookEndpoint, WebhookSetup
from deskmates.integrations.transport import FailureParser, parse_text_failure

if TYPE_CHECKING:
    from deskmates.integrations.client import ProviderClient
    from deskmates.integrations.connection import Connection
    from deskmates.integrations.tool_types import IntegrationTool

Credentials = dict[str, Any]
JsonObject = dict[str, Any]


@dataclass(frozen=True, kw_only=True)
class Account:
    id: str
    label: str
    # Names what a revocation cancels. A grant is revoked only when no connection uses it any more.
    grant_id: str
    # Stored with the credentials, such as the id of a site.
    details: JsonObject = field(default_factory=dict)


@dataclass(frozen=True, kw_only=True)
class OAuth:
    # Selects the settings `<vendor>_client_id` and `<vendor>_client_secret`.
    vendor: str
    authorization_url: str
    token_url: str
    scopes: Sequence[str] = ()
    # The scopes that a user can refuse on the consent page, and without which the tools fail.
    required_scopes: Sequence[str] = ()
    authorization_parameters: Mapping[str, str] = field(default_factory=dict)
    uses_pkce: bool = True
    token_encoding: Literal["form", "json"] = "form"
    client_authentication: Literal["body", "basic"] = "body"
    select_tokens: Callable[[JsonObject], JsonObject] = lambda reply: reply
    # Receives the token reply. One consent can cover several accounts.
    list_accounts: Callable[["ProviderClient", JsonObject], Awaitable[Sequence[Account]]]

    def get_client_credentials(self, settings: Settings) -> tuple[str, str]:
        return (
            read_setting(settings, f"{self.vendor}_client_id"),
            read_setting(settings, f"{self.vendor}_client_secret"),
        )

    def build_client_headers(self, settings: Settings) -> dict[str, str]:
        encoded_pair = base64.b64encode(":".join(self.get_client_credentials(settings)).encode()).decode()
        return {"Authorization": f"Basic {encoded_pair}"}


@dataclass(frozen=True, kw_only=True)
class TokenForm:
    fields: Sequence[CredentialField]
    # Checks the credentials against the provider.
    fetch_account: Callable[["ProviderClient"], Awaitable[Account]]
    get_credentials_url: Callable[[Settings], str | None] = lambda _settings: None


@dataclass(frozen=True, kw_only=True)
class InboundEvent:
    # Equal for every delivery of the same event.
    key: str
    sender: str
    text: str
    chat_id: str = ""
    chat_name: str = ""
    sent_at: datetime | None = None
    # Selects the account, where one endpoint receives the events of several.
    account_id: str | None = None


@dataclass(frozen=True, kw_only=True)
class WebhookDelivery:
    body: bytes
    headers: Mapping[str, str]
    received_at: datetime
    secret: str = field(repr=False)
    credentials: Credentials = field(repr=False)


@dataclass(frozen=True, kw_only=True)
class Webhook:
    is_authentic: Callable[[WebhookDelivery], bool]
    parse_events: Callable[[JsonObject], Sequence[InboundEvent]]
    # Tells the provider an account's endpoint.
    register: Callable[["Connection", WebhookEndpoint], Awaitable[None]] | None = None
    # The setting that holds the secret, where the operator registers one endpoint for all accounts.
    shared_secret_setting: str | None = None
    build_response: Callable[[JsonObject], JsonObject] = lambda _payload: {}
    # Receives the query of a GET and the secret, and returns the text to echo or None to refuse.
    answer_challenge: Callable[[Mapping[str, str], str], str | None] = lambda _query, _secret: None

    def get_setup(self, settings: Settings) -> WebhookSetup | None:
        if self.shared_secret_setting:
            return "automatic" if getattr(settings, self.shared_secret_setting) else None
        if not settings.webhook_base_url:
            return None
        return "automatic" if self.register else "manual"


def read_setting(settings: Settings, name: str) -> str:
    value: str | SecretStr | None = getattr(settings, name)
    if not value:
        raise IntegrationUnavailableError(f"DESKMATES_{name.upper()} is not set")
    return value.get_secret_value() if isinstance(value, SecretStr) else value


def build_bearer_authorization(client: "ProviderClient") -> str | None:
    return f"Bearer {client.credentials['access_token']}"


@dataclass(frozen=True, kw_only=True)
class Provider:
    id: IntegrationProvider
    name: str
    authentication: OAuth | TokenForm
    tools: Sequence["IntegrationTool[Any, Any]"]
    # Creates the object that `tools` call.
    create_service: Callable[["Connection"], Any] = lambda connection: connection
    # Settings that the operator must set, besides the OAuth client.
    required_settings: Sequence[str] = ()
    headers: Mapping[str, str] = field(default_factory=dict)
    build_authorization: Callable[["ProviderClient"], str | None] = build_bearer_authorization
    parse_failure: FailureParser = parse_text_failure
    revoke: Callable[["ProviderClient"], Awaitable[None]] | None = None
    webhook: Webhook | None = None

    def is_available(self, settings: Settings) -> bool:
        names = list(self.required_settings)
        if isinstance(self.authentication, OAuth):
            names += [f"{self.authentication.vendor}_client_{suffix}" for suffix in ("id", "secret")]
        return all(getattr(settings, name) for name in names)

    def require_available(self, settings: Settings) -> None:
        if not self.is_available(settings):
            raise IntegrationUnavailableError(f"provider={self.id} is not configured on this server")
