"""The tool with which a model reads the rest of a result or message that was cut."""

from pydantic import Field
from sqlmodel import select

from deskmates.context_window.service import MessageRow
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import InvalidInputError, NotFoundError
from deskmates.core.schemas import MAX_INTEGER
from deskmates.llm.tokens import BYTES_PER_TOKEN
from deskmates.messages.models import Message
from deskmates.tools.types import DatabaseTool, ToolArguments, ToolResult, TurnContext

MAX_STEP_TOKENS = 12_000
# One character more than any request shows, so that a part that is not the last is always cut with a notice.
PART_LENGTH = MAX_STEP_TOKENS * BYTES_PER_TOKEN + 1


class ReadResultArguments(ToolArguments):
    result_id: int = Field(ge=1, le=MAX_INTEGER)
    offset: int = Field(ge=0)


def read_result(session: DatabaseSession, context: TurnContext, arguments: ReadResultArguments) -> ToolResult:
    statement = select(Message).filter_by(agent_id=context.agent_id, sequence=arguments.result_id)
    message = session.exec(statement).first()
    if message is None:
        raise NotFoundError(f"This thread has no result with result_id={arguments.result_id}")
    content = (message.tool_call["result"] if message.tool_call else message.model_text) or message.text
    if arguments.offset >= len(content):
        raise InvalidInputError(f"offset={arguments.offset} is not below the length {len(content)}")
    return ToolResult(content[arguments.offset : arguments.offset + PART_LENGTH])


READ_RESULT_TOOL = DatabaseTool(
    name="read_tool_result",
    description="Read on in a result or message that was cut.",
    arguments_model=ReadResultArguments,
    effect="read",
    returns_untrusted_content=True,
    run=read_result,
)


def format_cut_notice(row: MessageRow, visible_length: int) -> str:
    """A part that `read_result` returned is continued in the result that it was read from."""
    result_id, offset = row.sequence, visible_length
    call = row.tool_call
    if call and call["name"] == READ_RESULT_TOOL.name and call["status"] == "succeeded":
        arguments = READ_RESULT_TOOL.parse_arguments(call["arguments"])
        result_id, offset = arguments.result_id, arguments.offset + visible_length
    return (
        f"\n[Truncated: the rest was cut to fit. Read on with {READ_RESULT_TOOL.name}(result_id={result_id}, "
        f"offset={offset}), or tell the user that you read only a part.]"
    )
