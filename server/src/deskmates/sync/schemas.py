from uuid import UUID

from pydantic import Field

from deskmates.agents.schemas import AgentPublic
from deskmates.attachments.schemas import AttachmentPublic
from deskmates.core.schemas import ApiModel
from deskmates.jobs.schemas import JobPublic
from deskmates.memories.schemas import MemoryPublic
from deskmates.messages.schemas import MessagePublic
from deskmates.notes.schemas import NotePublic
from deskmates.reminders.schemas import ReminderPublic
from deskmates.routines.schemas import RoutinePublic
from deskmates.tasks.schemas import TaskPublic
from deskmates.turns.schemas import ApprovalPublic
from deskmates.users.schemas import UserPublic


class Deletion(ApiModel):
    record_type: str = Field(description="The name of the SyncPage array that held the record.")
    id: UUID
    revision: int


class SyncPage(ApiModel):
    cursor: str
    has_more: bool
    user: UserPublic
    agents: list[AgentPublic] = []
    messages: list[MessagePublic] = []
    tasks: list[TaskPublic] = []
    reminders: list[ReminderPublic] = []
    routines: list[RoutinePublic] = []
    notes: list[NotePublic] = []
    memories: list[MemoryPublic] = []
    jobs: list[JobPublic] = []
    approvals: list[ApprovalPublic] = []
    attachments: list[AttachmentPublic] = []
    deletions: list[Deletion] = []
