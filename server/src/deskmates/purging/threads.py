from collections.abc import Sequence
from contextlib import suppress
from uuid import UUID

from sqlmodel import col, select

from deskmates.agents.models import Agent
from deskmates.agents.service import delete_agent, prepare_agent_deletion
from deskmates.core.batch_deletion import DELETION_BATCH_SIZE, delete_batch
from deskmates.core.database import Database, DatabaseSession
from deskmates.core.errors import NotFoundError
from deskmates.messages.service import clear_thread, delete_cleared_messages
from deskmates.turns.models import Turn
from deskmates.users.records import get_record


def _list_unpurged_agents(session: DatabaseSession) -> Sequence[Agent]:
    return session.exec(select(Agent).filter_by(is_purge_pending=True)).all()


def _delete_message_batch(session: DatabaseSession, user_id: UUID, agent_id: UUID) -> Agent:
    agent = get_record(session, Agent, user_id, agent_id)
    delete_cleared_messages(session, agent)
    return agent


async def purge_thread(database: Database, agent: Agent) -> None:
    """Delete the cleared messages that remain, unless the agent is deleted first."""
    with suppress(NotFoundError):
        while agent.is_purge_pending:
            agent = await database.run_transaction(_delete_message_batch, agent.user_id, agent.id)


async def resume_thread_purges(database: Database) -> None:
    """Finish the purges that a shutdown interrupted."""
    for agent in await database.run_query(_list_unpurged_agents):
        await purge_thread(database, agent)


def _start_agent_deletion(session: DatabaseSession, user_id: UUID, agent_id: UUID) -> Agent | None:
    """Delete an agent with a short thread. Stop any other, clear its thread and return it."""
    agent = get_record(session, Agent, user_id, agent_id)
    if agent.last_sequence <= DELETION_BATCH_SIZE:
        delete_agent(session, agent)
        return None
    prepare_agent_deletion(session, agent)
    return clear_thread(session, user_id, agent_id)


def _continue_agent_deletion(session: DatabaseSession, user_id: UUID, agent_id: UUID) -> bool:
    """Delete a batch of cleared turns, and after the last the agent. Return True once it is deleted."""
    agent = get_record(session, Agent, user_id, agent_id)
    is_cleared = (col(Turn.agent_id) == agent_id) & (col(Turn.sequence) <= agent.cleared_through_sequence)
    is_complete = delete_batch(session, {"turns": is_cleared})
    if is_complete:
        delete_agent(session, agent)
    return is_complete


async def purge_agent(database: Database, user_id: UUID, agent_id: UUID) -> None:
    """Delete the agent. An interruption leaves it with a cleared thread, and the call can be repeated."""
    if agent := await database.run_transaction(_start_agent_deletion, user_id, agent_id):
        await purge_thread(database, agent)
        # A repeated request may delete the agent first.
        with suppress(NotFoundError):
            while not await database.run_transaction(_continue_agent_deletion, user_id, agent_id):
                pass
