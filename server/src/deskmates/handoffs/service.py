"""The start of a handoff."""

from datetime import timedelta

from sqlmodel import col, func, select

from deskmates.agents.models import Agent
from deskmates.core.database import DatabaseSession
from deskmates.handoffs.errors import HandoffLimitReachedError, HandoffNotApprovedError
from deskmates.handoffs.models import Handoff
from deskmates.handoffs.schemas import HandoffArguments, HandoffCard
from deskmates.images.schemas import ImageCreate
from deskmates.images.service import start_image_job
from deskmates.jobs.models import Job
from deskmates.jobs.service import enqueue_job, mark_job_running
from deskmates.tools.types import TurnContext
from deskmates.turns.models import Turn
from deskmates.turns.service import enqueue_turn
from deskmates.turns.transcript import append_turn_message
from deskmates.users.records import get_record

SYNC_TIMEOUT = timedelta(seconds=60)
MAX_RUNNING_HANDOFF_COUNT = 20
JOB_TITLE_LENGTH = 120

REQUEST_HEADER = "[The user's agent {agent_name} hands you this request and receives your reply]\n"


def _check_running_count(session: DatabaseSession, context: TurnContext) -> None:
    statement = select(func.count()).where(
        Job.state == "running", Job.type == "handoff", Job.user_id == context.user_id
    )
    if session.exec(statement).one() >= MAX_RUNNING_HANDOFF_COUNT:
        raise HandoffLimitReachedError(
            f"The limit of {MAX_RUNNING_HANDOFF_COUNT} running handoffs is reached"
        )


def _is_awaiting_handoff(session: DatabaseSession, agent: Agent) -> bool:
    statement = select(Handoff.id).where(
        Handoff.from_agent_id == agent.id, col(Handoff.wait_expires_at) > session.current_time
    )
    return session.exec(statement).first() is not None


def _start_text_work(
    session: DatabaseSession, context: TurnContext, target: Agent, arguments: HandoffArguments
) -> tuple[Job, Turn]:
    """Queue the target's turn. Its job has no handler and no lease: it ends when the turn does."""
    _check_running_count(session, context)
    asker = get_record(session, Agent, context.user_id, context.agent_id)
    title = f"{target.name}: {arguments.request}"[:JOB_TITLE_LENGTH]
    job = enqueue_job(session, asker.user_id, "handoff", agent_id=asker.id, title=title, job_input=arguments)
    mark_job_running(session, job)
    turn = enqueue_turn(
        session,
        target,
        "handoff",
        source_id=job.id,
        timezone=context.timezone,
        handoff_chain=[*context.handoff_chain, asker.id],
        requires_confirmation=context.requires_confirmation,
        has_untrusted_content=context.has_untrusted_content,
    )
    append_turn_message(
        session,
        turn,
        "handoff",
        arguments.request,
        model_text=REQUEST_HEADER.format(agent_name=asker.name) + arguments.request,
        cards=[HandoffCard(relation="requester", agent_id=asker.id, agent_name=asker.name, job_id=job.id)],
    )
    return job, turn


def _start_image_work(
    session: DatabaseSession, context: TurnContext, target: Agent, arguments: HandoffArguments
) -> Job:
    if not context.is_approved or arguments.approved_price is None:
        raise HandoffNotApprovedError(f"agent_name={target.name!r} has kind=image and no price was approved")
    request = ImageCreate(
        agent_id=target.id, prompt=arguments.request, expected_price=arguments.approved_price
    )
    return start_image_job(session, context.user_id, request, is_handoff=True)


def start_handoff(
    session: DatabaseSession, context: TurnContext, target: Agent, arguments: HandoffArguments
) -> Handoff:
    assert context.message_id is not None
    if target.kind == "image":
        job, turn = _start_image_work(session, context, target, arguments), None
    else:
        job, turn = _start_text_work(session, context, target, arguments)
    # Waiting for an agent that itself waits could block two crossing chains on each other.
    is_sync = arguments.mode == "sync" and not _is_awaiting_handoff(session, target)
    handoff = Handoff(
        user_id=context.user_id,
        from_agent_id=context.agent_id,
        to_agent_id=target.id,
        mode="sync" if is_sync else "async",
        job_id=job.id,
        depth=len(context.handoff_chain) + 1,
        asking_turn_id=context.turn_id,
        message_id=context.message_id,
        target_turn_id=turn.id if turn else None,
        wait_expires_at=session.current_time + SYNC_TIMEOUT if is_sync else None,
        created_at=session.current_time,
    )
    session.add(handoff)
    return handoff
