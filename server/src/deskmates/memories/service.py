from dataclasses import asdict, dataclass
from uuid import UUID

from deskmates.core.database import DatabaseSession
from deskmates.memories.models import Memory, MemorySource
from deskmates.memories.schemas import MemoryCreate, MemoryUpdate
from deskmates.users.edits import create_editable_record, merge_changes
from deskmates.users.records import delete_record, get_record
from deskmates.users.service import get_user


@dataclass(frozen=True)
class MemoryAuthor:
    source: MemorySource
    agent_id: UUID | None = None
    message_sequence: int | None = None


USER_AUTHOR = MemoryAuthor("user")


def create_memory(
    session: DatabaseSession, user_id: UUID, payload: MemoryCreate, author: MemoryAuthor = USER_AUTHOR
) -> Memory:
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
