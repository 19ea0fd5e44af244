from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass, field
from functools import cached_property
from typing import Any, Generic, Literal, TypeVar
from uuid import UUID

from pydantic import ConfigDict, Field, ValidationError
from pydantic.json_schema import GenerateJsonSchema

from deskmates.core.database import DatabaseSession
from deskmates.core.errors import format_validation_errors
from deskmates.core.localization import Language
from deskmates.core.schemas import ApiModel, InputModel
from deskmates.tools.cards import Card
from deskmates.tools.errors import InvalidToolArgumentsError

# `external` is whatever other people see or what cannot be taken back.
ToolEffect = Literal["read", "write", "external"]
TurnOrigin = Literal["user", "routine", "handoff", "approval", "job", "webhook"]


class ToolArguments(InputModel):
    """Base class of argument models. Keys are snake_case, and an unknown key is an error."""

    model_config = ConfigDict(alias_generator=None, extra="forbid")


ArgumentsT = TypeVar("ArgumentsT", bound=ToolArguments)


@dataclass(frozen=True, kw_only=True)
class TurnContext:
    """The state of a turn, read again before each model request and tool call."""

    user_id: UUID
    agent_id: UUID
    agent_kind: str
    turn_id: UUID
    origin: TurnOrigin
    timezone: str
    language: Language
    allowed_integrations: Sequence[str]
    # True if this agent, or any agent that led to this turn, has confirmation on.
    requires_confirmation: bool
    # The agents that handed this turn on, in order, without this agent.
    handoff_chain: Sequence[UUID]
    has_untrusted_content: bool
    # Set only for a tool call: the message that stores it, and whether the user approved it.
    message_id: UUID | None = None
    is_approved: bool = False


@dataclass(frozen=True)
class ToolResult:
    # What the model reads: text, or a value that is serialized as JSON.
    content: object
    cards: Sequence[Card] = ()
    attachment_ids: Sequence[UUID] = ()
    # Like `returns_untrusted_content`, for a tool whose results only sometimes hold third-party text.
    is_untrusted: bool = False
    # What History shows in place of the arguments, if the tool filled some in, such as a reply's recipients.
    resolved_arguments: Mapping[str, object] = field(default_factory=dict)


class ApprovalField(ApiModel):
    name: str = Field(description="Selects the label. For an editable field, also the argument's name.")
    value: str | list[str]
    editable: bool = False


@dataclass(frozen=True)
class ApprovalPreview:
    """What the user is shown, and the fully resolved arguments that run if they approve."""

    arguments: ToolArguments
    fields: Sequence[ApprovalField]


class _CompactSchemaGenerator(GenerateJsonSchema):
    """Omits field titles, which cost tokens and repeat the names."""

    def field_title_should_be_set(self, schema: object) -> bool:
        return False


def is_text_agent(context: TurnContext) -> bool:
    return context.agent_kind == "text"


@dataclass(frozen=True, kw_only=True)
class BaseTool(Generic[ArgumentsT]):
    name: str
    description: str
    arguments_model: type[ArgumentsT]
    effect: ToolEffect
    # Whether the model is told about the tool. A tool that is not offered and has no `authorize` cannot run.
    is_offered: Callable[[TurnContext], bool] = is_text_agent
    # Raises if the call is not permitted. Runs before an approval is requested, and again once it is granted.
    authorize: Callable[[DatabaseSession, TurnContext, ArgumentsT], object] | None = None
    # Raises the reason why the tool is not offered, when the model calls it with invalid arguments anyway.
    explain_unoffered: Callable[[DatabaseSession, TurnContext], object] | None = None
    # Demands an approval whatever the effect and the confirmation switch.
    requires_approval: Callable[[DatabaseSession, TurnContext, ArgumentsT], bool] | None = None
    # Builds the approval card. The default shows every argument.
    build_preview: Callable[[TurnContext, ArgumentsT], Awaitable[ApprovalPreview]] | None = None
    # The result holds third-party text (mail, a page, a file), which reaches the model marked as data.
    returns_untrusted_content: bool = False

    @cached_property
    def parameters_schema(self) -> dict[str, Any]:
        schema = self.arguments_model.model_json_schema(schema_generator=_CompactSchemaGenerator)
        return {key: value for key, value in schema.items() if key not in ("title", "description")}

    def parse_arguments(self, arguments_json: str) -> ArgumentsT:
        # Some providers send no text at all for a tool without parameters.
        if not arguments_json and not self.arguments_model.model_fields:
            return self.arguments_model()
        try:
            return self.arguments_model.model_validate_json(arguments_json)
        except ValidationError as error:
            raise InvalidToolArgumentsError(format_validation_errors(error.errors())) from None


@dataclass(frozen=True, kw_only=True)
class DatabaseTool(BaseTool[ArgumentsT]):
    """A tool whose effect is committed in the same transaction as its result."""

    run: Callable[[DatabaseSession, TurnContext, ArgumentsT], ToolResult]
    # Delays the turn's next step, so that background work can replace the stored result first.
    wait_after_commit: Callable[[TurnContext], Awaitable[None]] | None = None


@dataclass(frozen=True, kw_only=True)
class AsyncTool(BaseTool[ArgumentsT]):
    """A tool that awaits I/O. Its call is committed as started before it runs, and is never repeated."""

    run: Callable[[TurnContext, ArgumentsT], Awaitable[ToolResult]]


Tool = DatabaseTool[Any] | AsyncTool[Any]
