"""The start of a routine's run, on schedule or on request."""

import asyncio
from collections.abc import Sequence
from uuid import UUID

import orjson
from sqlmodel import col, select

from deskmates.agents.models import Agent
from deskmates.agents.service import get_active_agent
from deskmates.core.database import DatabaseSession
from deskmates.core.localization import LocalizedText
from deskmates.core.resources import Resources
from deskmates.routines.calendar import fetch_calendar_sections
from deskmates.routines.digest import MAX_SECTION_LENGTH, DigestSections, build_digest
from deskmates.routines.models import Routine
from deskmates.tools.untrusted import mark_untrusted
from deskmates.turns.service import enqueue_turn
from deskmates.turns.transcript import append_turn_message
from deskmates.usage.budgets import admit_background_work, check_agent_budget
from deskmates.users.records import find_record, get_record, save_record
from deskmates.users.service import get_user

BATCH_SIZE = 50

NOTICE_TEXT = LocalizedText(en="Check-in: {title}", es="Seguimiento: {title}", zh="定期汇报：{title}")
NOTHING_TO_REPORT_TEXT = LocalizedText(en="Nothing to report.", es="Sin novedades.", zh="暂无可汇报的内容。")
RUN_PROMPT = """\
A scheduled check-in is due. Carry out its instructions once, now, and report to the user. \
If there is nothing worth reporting, reply with exactly "{nothing_to_report}"
Instructions: {prompt}"""
DIGEST_HEADING = f"Digest (at most {MAX_SECTION_LENGTH} entries a section; an absent section is empty):"


def _enqueue_run(session: DatabaseSession, routine: Routine, agent: Agent, calendar: DigestSections) -> None:
    """Queue the routine's turn, unless its previous one has not ended."""
    if routine.last_run_state == "running":
        return
    language = get_user(session, routine.user_id).language
    model_text = RUN_PROMPT.format(
        nothing_to_report=NOTHING_TO_REPORT_TEXT.format(language), prompt=routine.prompt
    )
    has_untrusted_content = routine.has_untrusted_content
    if routine.is_pulse:
        digest = build_digest(session, routine, calendar)
        model_text += f"\n{DIGEST_HEADING}\n{mark_untrusted(orjson.dumps(digest).decode())}"
        has_untrusted_content |= "calendar" in digest or "jobs" in digest
    turn = enqueue_turn(
        session,
        agent,
        "routine",
        source_id=routine.id,
        timezone=routine.timezone,
        requires_confirmation=routine.requires_confirmation,
        has_untrusted_content=has_untrusted_content,
    )
    append_turn_message(
        session, turn, "tool", NOTICE_TEXT.format(language, title=routine.title), model_text=model_text
    )
    routine.last_run_at, routine.last_run_state = session.current_time, "running"
    routine.last_result = routine.last_error_code = None


def _list_due_routines(session: DatabaseSession) -> Sequence[Routine]:
    next_run_at = col(Routine.next_run_at)
    statement = select(Routine).where(next_run_at <= session.current_time).order_by(next_run_at)
    return session.exec(statement.limit(BATCH_SIZE)).all()


def _claim_due_run(session: DatabaseSession, due_routine: Routine, calendar: DigestSections) -> None:
    routine = find_record(session, Routine, due_routine.user_id, due_routine.id)
    if routine is None or routine.next_run_at is None or routine.next_run_at > session.current_time:
        return
    # Counting from the current time collapses all missed runs into this one.
    routine.next_run_at = routine.build_schedule().find_next_occurrence(session.current_time)
    agent = get_record(session, Agent, routine.user_id, routine.agent_id)
    if not agent.is_read_only and admit_background_work(session, agent):
        _enqueue_run(session, routine, agent, calendar)
    save_record(session, routine)


def _enqueue_requested_run(
    session: DatabaseSession, user_id: UUID, routine_id: UUID, calendar: DigestSections
) -> Routine:
    routine = get_record(session, Routine, user_id, routine_id)
    agent = get_active_agent(session, user_id, routine.agent_id)
    check_agent_budget(session, agent)
    _enqueue_run(session, routine, agent, calendar)
    save_record(session, routine)
    return routine


async def _start_due_run(resources: Resources, routine: Routine) -> None:
    # The calendar is read before the claim, so a process that stops meanwhile loses no run.
    calendar = await fetch_calendar_sections(resources, routine)
    await resources.database.run_transaction(_claim_due_run, routine, calendar)


async def start_due_runs(resources: Resources) -> None:
    while routines := await resources.database.run_query(_list_due_routines):
        await asyncio.gather(*(_start_due_run(resources, routine) for routine in routines))


async def start_requested_run(resources: Resources, user_id: UUID, routine_id: UUID) -> Routine:
    routine = await resources.database.run_query(get_record, Routine, user_id, routine_id)
    calendar = await fetch_calendar_sections(resources, routine)
    return await resources.database.run_transaction(_enqueue_requested_run, user_id, routine_id, calendar)
