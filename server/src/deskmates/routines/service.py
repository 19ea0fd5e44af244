from datetime import datetime
from itertools import islice
from uuid import UUID

from sqlmodel import func, select

from deskmates.agents.service import AgentDeleting, get_active_agent
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError, InvalidInputError
from deskmates.core.timezones import convert_to_local_time, move_to_timezone
from deskmates.recurrence.schedule import Schedule
from deskmates.routines.models import Routine
from deskmates.routines.schemas import (
    MAX_TITLE_LENGTH,
    RoutineCreate,
    RoutineUpdate,
    SchedulePreview,
    SchedulePreviewRequest,
)
from deskmates.users.edits import create_editable_record, find_created_record, merge_changes
from deskmates.users.records import delete_record, get_record, save_record
from deskmates.users.service import TimezoneChanged, get_user

MAX_ROUTINES_PER_AGENT = 50
SCHEDULE_FIELDS = {"rrule", "timezone", "starts_at"}


class RoutineLimitReachedError(DeskmatesError):
    code = "routine_limit_reached"
    status_code = 403


def preview_schedule(request: SchedulePreviewRequest) -> SchedulePreview:
    schedule = Schedule(request.rrule, request.starts_at, request.timezone)
    schedule.validate_occurrences(request.after)
    occurrences = islice(schedule.iterate_occurrences(request.after), request.occurrence_count)
    return SchedulePreview(occurrences=list(occurrences))


def _check_agent(session: DatabaseSession, user_id: UUID, agent_id: UUID) -> None:
    agent = get_active_agent(session, user_id, agent_id)
    if agent.kind != "text":
        raise InvalidInputError(f"agent_id={agent_id} has kind={agent.kind}; a routine needs a text agent")
    if session.exec(select(func.count()).where(Routine.agent_id == agent_id)).one() >= MAX_ROUTINES_PER_AGENT:
        raise RoutineLimitReachedError(f"agent_id={agent_id} already has {MAX_ROUTINES_PER_AGENT} routines")


def create_routine(session: DatabaseSession, user_id: UUID, payload: RoutineCreate) -> Routine:
    if existing_routine := find_created_record(session, Routine, user_id, payload.id):
        return existing_routine
    _check_agent(session, user_id, payload.agent_id)
    timezone = payload.timezone or get_user(session, user_id).timezone
    starts_at = payload.starts_at or convert_to_local_time(session.current_time, timezone).replace(
        minute=0, second=0
    )
    next_run_at = Schedule(payload.rrule, starts_at, timezone).validate_occurrences(session.current_time)
    return create_editable_record(
        session,
        Routine,
        user_id,
        payload,
        title=payload.title or " ".join(payload.prompt.split())[:MAX_TITLE_LENGTH],
        timezone=timezone,
        starts_at=starts_at,
        next_run_at=None if payload.paused else next_run_at,
    )


def update_routine(
    session: DatabaseSession, user_id: UUID, routine_id: UUID, patch: RoutineUpdate
) -> Routine:
    routine = get_record(session, Routine, user_id, routine_id)
    previous_schedule, was_paused = routine.model_dump(include=SCHEDULE_FIELDS), routine.paused
    merge_changes(session, routine, patch.get_changes(), patch.updated_at)
    if routine.model_dump(include=SCHEDULE_FIELDS) != previous_schedule:
        routine.next_run_at = routine.build_schedule().validate_occurrences(session.current_time)
    if routine.paused:
        routine.next_run_at = None
    elif was_paused:
        routine.next_run_at = routine.build_schedule().find_next_occurrence(session.current_time)
        routine.pause_error_code = None
        routine.consecutive_failure_count = 0
    return routine


def delete_routine(session: DatabaseSession, user_id: UUID, routine_id: UUID) -> Routine:
    routine = get_record(session, Routine, user_id, routine_id)
    delete_record(session, routine)
    return routine


def delete_agent_routines(session: DatabaseSession, change: AgentDeleting) -> None:
    for routine in session.exec(select(Routine).filter_by(agent_id=change.agent.id)).all():
        delete_record(session, routine)


def _move_next_run(
    routine: Routine, next_run_at: datetime, timezone: str, current_time: datetime
) -> datetime:
    """Keep the local time of the next run, so that travel neither repeats nor skips a daily one.

    A routine that has never run, or that would miss several runs as an hourly one does, continues at once.
    """
    moved_run_at = move_to_timezone(next_run_at, routine.timezone, timezone)
    occurrences = Schedule(routine.rrule, routine.starts_at, timezone).iterate_occurrences(current_time)
    earlier_runs = [occurrence for occurrence in islice(occurrences, 2) if occurrence < moved_run_at]
    repeated_run_count = 0 if routine.last_run_at is None else 1
    return earlier_runs[0] if len(earlier_runs) > repeated_run_count else moved_run_at


def move_routines(session: DatabaseSession, change: TimezoneChanged) -> None:
    for routine in session.exec(select(Routine).filter_by(user_id=change.user.id)).all():
        if routine.next_run_at:
            routine.next_run_at = _move_next_run(
                routine, routine.next_run_at, change.user.timezone, session.current_time
            )
        routine.timezone = change.user.timezone
        save_record(session, routine)
