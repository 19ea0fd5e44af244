"""The types with which providers declare tools."""

from collections.abc import Awaitable, Callable, Collection, Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

from pydantic import ConfigDict, Field, StringConstraints

from deskmates.core.resources import Resources
from deskmates.integrations.access import StoredAccount
from deskmates.integrations.connection import Connection
from deskmates.tools.types import (
    ApprovalField,
    ApprovalPreview,
    ToolArguments,
    ToolEffect,
    TurnContext,
)

PAGE_SIZE = 20

# Holds no control character or Unicode line separator, so it cannot end a header or a command.
SingleLine = Annotated[str, StringConstraints(max_length=255, pattern=r"^[^\x00-\x1f\x85\u2028\u2029]*$")]
Title = Annotated[SingleLine, StringConstraints(min_length=1)]
Identifier = Annotated[str, StringConstraints(min_length=1, max_length=1_024)]


class AccountArguments(ToolArguments):
    # Most of these models are never used by a process, and building them all would slow its start.
    model_config = ConfigDict(defer_build=True)

    account: str = Field(default="", description="Only if several are connected")


class PagedArguments(AccountArguments):
    cursor: str = ""


class SearchArguments(PagedArguments):
    text: SingleLine = ""


ServiceT = TypeVar("ServiceT")
ArgumentsT = TypeVar("ArgumentsT", bound=AccountArguments)
ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class ResultPage(Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


JsonPage = ResultPage[dict[str, Any]]


@dataclass(frozen=True)
class IntegrationCall(Generic[ServiceT]):
    resources: Resources
    context: TurnContext
    # One account, unless the tool has `spans_accounts`.
    accounts: Sequence[StoredAccount]
    # The service of the first account.
    service: ServiceT


@dataclass(frozen=True, kw_only=True)
class IntegrationTool(Generic[ServiceT, ArgumentsT]):
    name: str
    description: str
    arguments_model: type[ArgumentsT]
    # The result of a `read` tool reaches the model marked as data. Other tools return no third-party text.
    effect: ToolEffect
    # Returns a `ToolResult`, or its content.
    run: Callable[[IntegrationCall[ServiceT], ArgumentsT], Awaitable[object]]
    # The account is added to the preview and pinned in its arguments.
    build_preview: Callable[[IntegrationCall[ServiceT], ArgumentsT], Awaitable[ApprovalPreview]] | None = None
    # For a `write` tool: whether these arguments make other people see the call.
    is_external: Callable[[ArgumentsT], bool] = lambda _arguments: False
    spans_accounts: bool = False


# A tool that belongs to one provider needs no service, and calls the connection itself.
ProviderCall = IntegrationCall[Connection]
ProviderTool = IntegrationTool[Connection, Any]


def create_preview(
    arguments: AccountArguments, /, editable: Collection[str] = (), **values: str | list[str] | None
) -> ApprovalPreview:
    """Show `values` in order. A name in `editable` must also be an argument's name."""
    fields = [
        ApprovalField(name=name, value=value, editable=name in editable)
        for name, value in values.items()
        if value is not None and (value or name in editable)
    ]
    return ApprovalPreview(arguments, fields)
