"""Turns the providers' tool declarations into agent tools that obey the access policy."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Any, Literal

from deskmates.agents.schemas import IntegrationProvider
from deskmates.core.database import DatabaseSession
from deskmates.core.resources import Resources
from deskmates.integrations.access import (
    StoredAccount,
    require_single_account,
    require_working_accounts,
    select_accounts,
)
from deskmates.integrations.connection import open_connection
from deskmates.integrations.provider import Provider
from deskmates.integrations.registry import PROVIDER_GROUPS, PROVIDERS
from deskmates.integrations.tool_types import AccountArguments, IntegrationCall, IntegrationTool
from deskmates.tools.types import (
    ApprovalField,
    ApprovalPreview,
    AsyncTool,
    DatabaseTool,
    Tool,
    ToolArguments,
    ToolResult,
    TurnContext,
    is_text_agent,
)


@dataclass(frozen=True)
class _ToolBinding:
    resources: Resources
    tool: IntegrationTool[Any, Any]
    providers: Sequence[Provider]

    def is_offered(self, context: TurnContext) -> bool:
        allowed_ids = context.allowed_integrations
        if not allowed_ids or not is_text_agent(context):
            return False
        return any(provider.id in allowed_ids for provider in self.providers)

    def authorize_call(
        self, session: DatabaseSession, context: TurnContext, arguments: AccountArguments
    ) -> list[StoredAccount]:
        accounts = select_accounts(session, context, self.providers, arguments.account)
        if not self.tool.spans_accounts:
            require_single_account(accounts)
        require_working_accounts(accounts)
        return accounts

    def requires_approval(
        self, _session: DatabaseSession, context: TurnContext, arguments: AccountArguments
    ) -> bool:
        return context.requires_confirmation and self.tool.is_external(arguments)

    async def build_preview(self, context: TurnContext, arguments: AccountArguments) -> ApprovalPreview:
        assert self.tool.build_preview
        async with self._open_call(context, arguments) as call:
            preview = await self.tool.build_preview(call, arguments)
        account = call.accounts[0]
        return ApprovalPreview(
            preview.arguments.model_copy(update={"account": str(account.integration.id)}),
            [ApprovalField(name="account", value=account.name), *preview.fields],
        )

    async def run_call(self, context: TurnContext, arguments: AccountArguments) -> ToolResult:
        async with self._open_call(context, arguments) as call:
            result = await self.tool.run(call, arguments)
        return result if isinstance(result, ToolResult) else ToolResult(result)

    @asynccontextmanager
    async def _open_call(
        self, context: TurnContext, arguments: AccountArguments
    ) -> AsyncIterator[IntegrationCall[Any]]:
        accounts = await self.resources.database.run_query(self.authorize_call, context, arguments)
        async with open_connection(self.resources, *accounts[0]) as connection:
            service = connection.provider.create_service(connection)
            yield IntegrationCall(self.resources, context, accounts, service)


def _bind_tool(resources: Resources, tool: IntegrationTool[Any, Any]) -> Tool:
    providers = [provider for provider in PROVIDERS.values() if tool in provider.tools]
    binding = _ToolBinding(resources, tool, providers)
    return AsyncTool(
        name=tool.name,
        description=tool.description,
        arguments_model=tool.arguments_model,
        effect=tool.effect,
        is_offered=binding.is_offered,
        authorize=binding.authorize_call,
        explain_unoffered=lambda session, context: select_accounts(session, context, providers),
        requires_approval=binding.requires_approval,
        build_preview=binding.build_preview if tool.build_preview else None,
        returns_untrusted_content=tool.effect == "read",
        run=binding.run_call,
    )


class CheckIntegrationArguments(ToolArguments):
    service: Literal["calendar", "mail", IntegrationProvider]


def check_integration(
    session: DatabaseSession, context: TurnContext, arguments: CheckIntegrationArguments
) -> ToolResult:
    providers = PROVIDER_GROUPS.get(arguments.service) or [PROVIDERS[arguments.service]]
    accounts = select_accounts(session, context, providers)
    require_working_accounts(accounts)
    return ToolResult({"accounts": [account.name for account in accounts]})


# Offered to every text agent, so that one without a provider's tools can still show the right button.
CHECK_INTEGRATION_TOOL = DatabaseTool(
    name="check_integration",
    description="Call when asked to use a service that you have no tool for: it shows the user a button to "
    "connect or allow it. Otherwise lists its accounts.",
    arguments_model=CheckIntegrationArguments,
    effect="read",
    run=check_integration,
)


def create_integration_tools(resources: Resources) -> list[Tool]:
    tools_by_name = {tool.name: tool for provider in PROVIDERS.values() for tool in provider.tools}
    return [CHECK_INTEGRATION_TOOL, *(_bind_tool(resources, tool) for tool in tools_by_name.values())]
