from functools import partial

from pydantic import Field
from sqlmodel import select

from deskmates.core.database import Database, DatabaseSession
from deskmates.core.errors import NotFoundError
from deskmates.memories import service
from deskmates.memories.context import SHORT_ID_LENGTH
from deskmates.memories.models import Memory
from deskmates.memories.schemas import MemoryCard, MemoryCreate, MemoryText, MemoryUpdate
from deskmates.messages.models import Message
from deskmates.tools.types import (
    ApprovalField,
    ApprovalPreview,
    DatabaseTool,
    Tool,
    ToolArguments,
    ToolResult,
    TurnContext,
)
from deskmates.users.records import get_record


class SaveMemoryArguments(ToolArguments):
    text: MemoryText


class MemoryIdArguments(ToolArguments):
    memory_id: str = Field(min_length=SHORT_ID_LENGTH)


class UpdateMemoryArguments(MemoryIdArguments):
    text: MemoryText


def _get_memory(session: DatabaseSession, context: TurnContext, arguments: MemoryIdArguments) -> Memory:
    """Load the one memory whose id starts with `arguments.memory_id`."""
    memory_ids = session.exec(select(Memory.id).where(Memory.user_id == context.user_id))
    matches = [memory_id for memory_id in memory_ids if str(memory_id).startswith(arguments.memory_id)]
    if len(matches) != 1:
        raise NotFoundError(f"memory_id={arguments.memory_id!r} matches {len(matches)} memories, not one")
    return get_record(session, Memory, context.user_id, matches[0])


def _build_author(session: DatabaseSession, context: TurnContext) -> service.MemoryAuthor:
    sequence = session.get_one(Message, context.message_id).sequence
    return service.MemoryAuthor("approval" if context.is_approved else "agent", context.agent_id, sequence)


def _build_result(memory: Memory) -> ToolResult:
    card = MemoryCard(memory_id=memory.id, text=memory.text)
    return ToolResult({"id": memory.id, "text": memory.text}, cards=[card])


def _has_untrusted_content(_session: DatabaseSession, context: TurnContext, _arguments: object) -> bool:
    return context.has_untrusted_content


async def _preview_change(
    database: Database, context: TurnContext, arguments: MemoryIdArguments
) -> ApprovalPreview:
    memory = await database.run_query(_get_memory, context, arguments)
    fields = [ApprovalField(name="memory", value=memory.text)]
    if isinstance(arguments, UpdateMemoryArguments):
        fields.append(ApprovalField(name="text", value=arguments.text, editable=True))
    return ApprovalPreview(arguments.model_copy(update={"memory_id": str(memory.id)}), fields)


def save_memory(session: DatabaseSession, context: TurnContext, arguments: SaveMemoryArguments) -> ToolResult:
    memory = session.exec(select(Memory).filter_by(user_id=context.user_id, text=arguments.text)).first()
    if memory is None:
        payload = MemoryCreate(text=arguments.text)
        memory = service.create_memory(session, context.user_id, payload, _build_author(session, context))
    return _build_result(memory)


def update_memory(
    session: DatabaseSession, context: TurnContext, arguments: UpdateMemoryArguments
) -> ToolResult:
    memory = _get_memory(session, context, arguments)
    patch, author = MemoryUpdate(text=arguments.text), _build_author(session, context)
    return _build_result(service.update_memory(session, context.user_id, memory.id, patch, author))


def forget_memory(session: DatabaseSession, context: TurnContext, arguments: MemoryIdArguments) -> ToolResult:
    memory = _get_memory(session, context, arguments)
    return _build_result(service.delete_memory(session, context.user_id, memory.id))


def create_memory_tools(database: Database) -> list[Tool]:
    return [
        DatabaseTool(
            name="save_memory",
            description="Remember one lasting fact or preference of the user, for all their agents. "
            "Never a password or a passing detail.",
            arguments_model=SaveMemoryArguments,
            effect="write",
            requires_approval=_has_untrusted_content,
            run=save_memory,
        ),
        DatabaseTool(
            name="update_memory",
            description="Replace a saved memory that has changed.",
            arguments_model=UpdateMemoryArguments,
            effect="write",
            requires_approval=_has_untrusted_content,
            build_preview=partial(_preview_change, database),
            run=update_memory,
        ),
        DatabaseTool(
            name="forget_memory",
            description="Delete a saved memory.",
            arguments_model=MemoryIdArguments,
            effect="write",
            requires_approval=_has_untrusted_content,
            build_preview=partial(_preview_change, database),
            run=forget_memory,
        ),
    ]
