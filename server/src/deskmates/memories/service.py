from dataclasses import asdict, dataclass
from uuid import UUID

from sqlmodel import func, select

from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError
from deskmates.memories.models import Memory, MemorySource
from deskmates.memories.schemas import MemoryCreate, MemoryUpdate
from deskmates.users.edits import create_editable_record, find_created_record, merge_changes
from deskmates.users.records import delete_record, get_record
from deskmates.users.service import get_user

MAX_MEMORY_COUNT = 500


class MemoryLimitReachedError(DeskmatesError):
    code = "memory_limit_reached"
    status_code = 403


@dataclass(frozen=True)
class MemoryAuthor:
    source: MemorySource
    agent_id: UUID | None = None
    message_sequence: int | None = None


USER_AUTHOR = MemoryAuthor("user")


def create_memory(
    session: DatabaseSession, user_id: UUID, payload: MemoryCreate, author: MemoryAuthor = USER_AUTHOR
) -> Memory:
    if existing_memory := find_created_record(session, Memory, user_id, payload.id):
        return existing_memory
    if session.exec(select(func.count()).where(Memory.user_id == user_id)).one() >= MAX_MEMORY_COUNT:
        raise MemoryLimitReachedError(f"The user already has {MAX_MEMORY_COUNT} memories; delete one first")
    get_user(session, user_id).has_saved_memories = True
    return create_editable_record(session, Memory, user_id, payload, **asdict(author))


def update_memory(
    session: DatabaseSession,
    user_id: UUID,
    memory_id: UUID,
    patch: MemoryUpdate,
    author: MemoryAuthor = USER_AUTHOR,
) -> Memory:
    memory = get_record(session, Memory, user_id, memory_id)
    previous_text = memory.text
    merge_changes(session, memory, patch.get_changes(), patch.updated_at)
    if memory.text != previous_text:
        memory.sqlmodel_update(asdict(author))
    return memory


def delete_memory(session: DatabaseSession, user_id: UUID, memory_id: UUID) -> Memory:
    memory = get_record(session, Memory, user_id, memory_id)
    delete_record(session, memory)
    return memory
