from uuid import UUID

from deskmates.agents.models import Agent
from deskmates.core.database import DatabaseSession
from deskmates.tasks.models import Task
from deskmates.tasks.schemas import TaskCreate, TaskUpdate
from deskmates.users.edits import create_editable_record, is_record_deleted, merge_changes
from deskmates.users.records import delete_record, get_record


def create_task(session: DatabaseSession, user_id: UUID, payload: TaskCreate) -> Task:
    agent_id = payload.agent_id
    if agent_id and is_record_deleted(session, Agent, user_id, agent_id):
        agent_id = None
    elif agent_id:
        get_record(session, Agent, user_id, agent_id)
    return create_editable_record(session, Task, user_id, payload, agent_id=agent_id)


def update_task(session: DatabaseSession, user_id: UUID, task_id: UUID, patch: TaskUpdate) -> Task:
    task = get_record(session, Task, user_id, task_id)
    merge_changes(session, task, patch.get_changes(), patch.updated_at)
    return task


def delete_task(session: DatabaseSession, user_id: UUID, task_id: UUID) -> Task:
    task = get_record(session, Task, user_id, task_id)
    delete_record(session, task)
    return task
