from uuid import UUID

from pydantic import Field
from sqlmodel import col

from deskmates.core.database import DatabaseSession
from deskmates.core.errors import NotFoundError
from deskmates.core.pagination import list_records
from deskmates.core.schemas import declare_optional
from deskmates.core.timezones import LocalDateTime, format_local_time
from deskmates.recurrence.rules import RuleText
from deskmates.routines import service
from deskmates.routines.models import Routine
from deskmates.routines.schemas import RoutineCard, RoutineCreate, RoutinePrompt, RoutineTitle, RoutineUpdate
from deskmates.tools.listing import ListArguments, build_list_result
from deskmates.tools.types import DatabaseTool, Tool, ToolArguments, ToolResult, TurnContext, is_text_agent
from deskmates.turns.models import Turn
from deskmates.users.records import get_record


class CreateRoutineArguments(ToolArguments):
    title: RoutineTitle
    prompt: RoutinePrompt = Field(description="What you do on each run.")
    rrule: RuleText = Field(description="RFC 5545, such as FREQ=WEEKLY;BYDAY=MO. At most hourly.")
    starts_at: LocalDateTime
    is_pulse: bool = Field(default=False, description="Adds a digest of tasks, reminders and calendar.")


class RoutineIdArguments(ToolArguments):
    routine_id: UUID


class UpdateRoutineArguments(RoutineIdArguments):
    title: RoutineTitle = declare_optional()
    prompt: RoutinePrompt = declare_optional()
    rrule: RuleText = declare_optional()
    starts_at: LocalDateTime = declare_optional()
    paused: bool = declare_optional()


def _describe_routine(routine: Routine) -> dict[str, object]:
    next_run_at = routine.next_run_at and format_local_time(routine.next_run_at, routine.timezone)
    return routine.model_dump(include={"id", "title", "prompt", "rrule", "paused"}) | {
        "next_run_at": next_run_at
    }


def _build_result(routine: Routine) -> ToolResult:
    card = RoutineCard(routine_id=routine.id, title=routine.title, next_run_at=routine.next_run_at)
    return ToolResult(_describe_routine(routine), cards=[card])


def _inherit_restrictions(session: DatabaseSession, context: TurnContext, routine: Routine) -> None:
    """Keep a later run from doing without approval what this turn could not."""
    turn = get_record(session, Turn, context.user_id, context.turn_id)
    routine.requires_confirmation |= (
        context.requires_confirmation if context.handoff_chain else turn.requires_confirmation
    )
    routine.has_untrusted_content |= context.has_untrusted_content


def _check_routine_agent(session: DatabaseSession, context: TurnContext, routine_id: UUID) -> None:
    """Another agent's routine runs with that agent's integrations, so it is out of reach."""
    if get_record(session, Routine, context.user_id, routine_id).agent_id != context.agent_id:
        raise NotFoundError(f"routine_id={routine_id} belongs to another agent")


def create_routine(
    session: DatabaseSession, context: TurnContext, arguments: CreateRoutineArguments
) -> ToolResult:
    payload = RoutineCreate(agent_id=context.agent_id, timezone=context.timezone, **arguments.model_dump())
    routine = service.create_routine(session, context.user_id, payload)
    _inherit_restrictions(session, context, routine)
    return _build_result(routine)


def list_routines(session: DatabaseSession, context: TurnContext, arguments: ListArguments) -> ToolResult:
    is_own = col(Routine.agent_id) == context.agent_id
    page = list_records(session, Routine, context.user_id, arguments.to_page_request(), is_own)
    return build_list_result(page, _describe_routine)


def update_routine(
    session: DatabaseSession, context: TurnContext, arguments: UpdateRoutineArguments
) -> ToolResult:
    _check_routine_agent(session, context, arguments.routine_id)
    patch = RoutineUpdate(**arguments.model_dump(exclude_unset=True, exclude={"routine_id"}))
    routine = service.update_routine(session, context.user_id, arguments.routine_id, patch)
    _inherit_restrictions(session, context, routine)
    return _build_result(routine)


def delete_routine(
    session: DatabaseSession, context: TurnContext, arguments: RoutineIdArguments
) -> ToolResult:
    _check_routine_agent(session, context, arguments.routine_id)
    routine = service.delete_routine(session, context.user_id, arguments.routine_id)
    return ToolResult({"id": routine.id, "title": routine.title})


ROUTINE_TOOLS: list[Tool] = [
    DatabaseTool(
        name="create_routine",
        description="Schedule a recurring check-in that you run. starts_at sets its first day and its time.",
        arguments_model=CreateRoutineArguments,
        effect="write",
        run=create_routine,
        # A run that reads its own prompt as a request to schedule it would multiply.
        is_offered=lambda context: is_text_agent(context) and context.origin != "routine",
    ),
    DatabaseTool(
        name="list_routines",
        description="List your check-ins.",
        arguments_model=ListArguments,
        effect="read",
        run=list_routines,
    ),
    DatabaseTool(
        name="update_routine",
        description="Change, pause or resume a check-in.",
        arguments_model=UpdateRoutineArguments,
        effect="write",
        run=update_routine,
    ),
    DatabaseTool(
        name="delete_routine",
        description="Delete a check-in.",
        arguments_model=RoutineIdArguments,
        effect="write",
        run=delete_routine,
    ),
]
