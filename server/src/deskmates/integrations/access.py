"""Selection of the accounts that an agent's tool call may use."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, select

from deskmates.core.database import DatabaseSession
from deskmates.integrations.connection import format_account_name
from deskmates.integrations.errors import (
    AGENT_FORM_LINK,
    INTEGRATIONS_LINK,
    AccountAmbiguousError,
    IntegrationNotAllowedError,
    IntegrationNotConnectedError,
    ReconnectRequiredError,
)
from deskmates.integrations.models import Integration
from deskmates.integrations.provider import Provider
from deskmates.tools.types import TurnContext


class StoredAccount(NamedTuple):
    provider: Provider
    integration: Integration

    @property
    def name(self) -> str:
        return format_account_name(self.provider, self.integration)

    def matches_selector(self, selector: str) -> bool:
        names = (str(self.integration.id), self.integration.label, self.name)
        return selector.casefold() in (name.casefold() for name in names)


def list_stored_accounts(
    session: DatabaseSession, user_id: UUID, providers: Sequence[Provider]
) -> list[StoredAccount]:
    """List the user's accounts of those `providers` that the server has configured."""
    available = {provider.id: provider for provider in providers if provider.is_available(session.settings)}
    statement = select(Integration).where(
        Integration.user_id == user_id, col(Integration.provider).in_(available)
    )
    return [
        StoredAccount(available[integration.provider], integration)
        for integration in session.exec(statement.order_by(col(Integration.created_at)))
    ]


def _join_names(providers: Sequence[Provider]) -> str:
    return " or ".join(dict.fromkeys(provider.name for provider in providers))


def _build_not_connected_error(
    session: DatabaseSession, context: TurnContext, providers: Sequence[Provider]
) -> IntegrationNotConnectedError:
    allowed_providers = [provider for provider in providers if provider.id in context.allowed_integrations]
    message = f"{_join_names(allowed_providers or providers)} must be connected in Integrations"
    if not any(provider.is_available(session.settings) for provider in providers):
        return IntegrationNotConnectedError(
            f"{message}, once the server's operator has set it up.", [INTEGRATIONS_LINK]
        )
    if allowed_providers:
        return IntegrationNotConnectedError(f"{message}.", [INTEGRATIONS_LINK])
    return IntegrationNotConnectedError(
        f"{message}, and then allowed for this agent.", [INTEGRATIONS_LINK, AGENT_FORM_LINK]
    )


def select_accounts(
    session: DatabaseSession, context: TurnContext, providers: Sequence[Provider], selector: str = ""
) -> list[StoredAccount]:
    """Return the allowed accounts that `selector` names, or raise an error that links to the remedy.

    `selector` is empty for every account, or a provider's id or name, or an account's id, label or name.
    """
    named_providers = [
        provider for provider in providers if selector.casefold() in (provider.id, provider.name.casefold())
    ]
    if named_providers:
        providers, selector = named_providers, ""
    accounts = list_stored_accounts(session, context.user_id, providers)
    if not accounts:
        raise _build_not_connected_error(session, context, providers)

    allowed_ids = context.allowed_integrations
    matches = [account for account in accounts if not selector or account.matches_selector(selector)]
    if not matches:
        names = [account.name for account in accounts if account.provider.id in allowed_ids]
        raise IntegrationNotConnectedError(
            f"account={selector!r} must be connected in Integrations. Usable accounts: {names}",
            [INTEGRATIONS_LINK],
        )
    allowed_matches = [account for account in matches if account.provider.id in allowed_ids]
    if not allowed_matches:
        provider_names = _join_names([account.provider for account in matches])
        raise IntegrationNotAllowedError(
            f"{provider_names} must be allowed in this agent's settings.", [AGENT_FORM_LINK]
        )
    return allowed_matches


def require_single_account(accounts: Sequence[StoredAccount]) -> None:
    if len(accounts) > 1:
        choices = "; ".join(f"{account.integration.id} is {account.name}" for account in accounts)
        raise AccountAmbiguousError(f"Set account to one id or name; ask the user if unsure. {choices}")


def require_working_accounts(accounts: Sequence[StoredAccount]) -> None:
    for account in accounts:
        if account.integration.state == "error":
            raise ReconnectRequiredError(account.name)
