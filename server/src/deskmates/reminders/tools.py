from uuid import UUID

from pydantic import Field
from sqlmodel import col

from deskmates.core.database import DatabaseSession
from deskmates.core.pagination import list_records
from deskmates.core.schemas import declare_optional
from deskmates.core.timezones import format_local_time
from deskmates.recurrence.rules import RuleText
from deskmates.reminders import service
from deskmates.reminders.models import UPCOMING_STATES, Reminder
from deskmates.reminders.schemas import ReminderCard, ReminderCreate, ReminderText, ReminderUpdate
from deskmates.tools.listing import ListArguments, build_list_result
from deskmates.tools.times import FireTime, convert_future_time
from deskmates.tools.types import DatabaseTool, Tool, ToolArguments, ToolResult, TurnContext


class CreateReminderArguments(ToolArguments):
    text: ReminderText
    fire_at: FireTime
    rrule: RuleText | None = Field(
        default=None, description="RFC 5545 rule to repeat by, such as FREQ=DAILY."
    )


class ReminderIdArguments(ToolArguments):
    reminder_id: UUID


class UpdateReminderArguments(ReminderIdArguments):
    text: ReminderText = declare_optional()
    fire_at: FireTime = declare_optional()
    rrule: RuleText | None = declare_optional()


def _describe_reminder(reminder: Reminder, timezone: str) -> dict[str, object]:
    return {
        "id": reminder.id,
        "text": reminder.text,
        "fire_at": format_local_time(reminder.fire_at, timezone),
        "rrule": reminder.rrule,
    }


def _build_result(reminder: Reminder, context: TurnContext) -> ToolResult:
    card = ReminderCard(
        reminder_id=reminder.id, text=reminder.text, fire_at=reminder.fire_at, timezone=context.timezone
    )
    return ToolResult(_describe_reminder(reminder, context.timezone), cards=[card])


def create_reminder(
    session: DatabaseSession, context: TurnContext, arguments: CreateReminderArguments
) -> ToolResult:
    fire_at = convert_future_time(session, context, arguments.fire_at)
    payload = ReminderCreate(text=arguments.text, fire_at=fire_at, rrule=arguments.rrule or None)
    return _build_result(
        service.create_reminder(session, context.user_id, payload, context.agent_id), context
    )


def list_reminders(session: DatabaseSession, context: TurnContext, arguments: ListArguments) -> ToolResult:
    is_upcoming = col(Reminder.state).in_(UPCOMING_STATES)
    page = list_records(session, Reminder, context.user_id, arguments.to_page_request(), is_upcoming)
    return build_list_result(page, lambda reminder: _describe_reminder(reminder, context.timezone))


def update_reminder(
    session: DatabaseSession, context: TurnContext, arguments: UpdateReminderArguments
) -> ToolResult:
    changes = arguments.model_dump(exclude_unset=True, exclude={"reminder_id"})
    if "fire_at" in changes:
        changes["fire_at"] = convert_future_time(session, context, arguments.fire_at)
    reminder = service.update_reminder(
        session, context.user_id, arguments.reminder_id, ReminderUpdate(**changes)
    )
    return _build_result(reminder, context)


def delete_reminder(
    session: DatabaseSession, context: TurnContext, arguments: ReminderIdArguments
) -> ToolResult:
    return _build_result(service.delete_reminder(session, context.user_id, arguments.reminder_id), context)


REMINDER_TOOLS: list[Tool] = [
    DatabaseTool(
        name="create_reminder",
        description="Set a reminder. At fire_at the user's phone shows text word for word.",
        arguments_model=CreateReminderArguments,
        effect="write",
        run=create_reminder,
    ),
    DatabaseTool(
        name="list_reminders",
        description="List the user's upcoming reminders.",
        arguments_model=ListArguments,
        effect="read",
        run=list_reminders,
    ),
    DatabaseTool(
        name="update_reminder",
        description="Change the given fields of a reminder.",
        arguments_model=UpdateReminderArguments,
        effect="write",
        run=update_reminder,
    ),
    DatabaseTool(
        name="delete_reminder",
        description="Delete a reminder.",
        arguments_model=ReminderIdArguments,
        effect="write",
        run=delete_reminder,
    ),
]
