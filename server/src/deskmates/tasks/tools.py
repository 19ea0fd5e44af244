from uuid import UUID

from sqlmodel import col

from deskmates.core.database import DatabaseSession
from deskmates.core.pagination import list_records
from deskmates.core.schemas import declare_optional
from deskmates.core.timezones import format_local_time
from deskmates.tasks import service
from deskmates.tasks.models import Task
from deskmates.tasks.schemas import TaskCard, TaskCreate, TaskNotes, TaskTitle, TaskUpdate
from deskmates.tools.listing import ListArguments, build_list_result
from deskmates.tools.times import DueTime, convert_future_time
from deskmates.tools.types import DatabaseTool, Tool, ToolArguments, ToolResult, TurnContext


class CreateTaskArguments(ToolArguments):
    title: TaskTitle
    notes: TaskNotes | None = None
    due: DueTime | None = None


class ListTasksArguments(ListArguments):
    done: bool = False


class TaskIdArguments(ToolArguments):
    task_id: UUID


class UpdateTaskArguments(TaskIdArguments):
    title: TaskTitle = declare_optional()
    notes: TaskNotes | None = declare_optional()
    due: DueTime | None = declare_optional()
    done: bool = declare_optional()


def _describe_task(task: Task, timezone: str) -> dict[str, object]:
    due = task.due and format_local_time(task.due, timezone)
    return {"id": task.id, "title": task.title, "notes": task.notes, "due": due, "done": task.done}


def _build_result(task: Task, context: TurnContext) -> ToolResult:
    card = TaskCard(task_id=task.id, title=task.title, due=task.due)
    return ToolResult(_describe_task(task, context.timezone), cards=[card])


def create_task(session: DatabaseSession, context: TurnContext, arguments: CreateTaskArguments) -> ToolResult:
    due = arguments.due and convert_future_time(session, context, arguments.due)
    payload = TaskCreate(agent_id=context.agent_id, title=arguments.title, notes=arguments.notes, due=due)
    return _build_result(service.create_task(session, context.user_id, payload), context)


def list_tasks(session: DatabaseSession, context: TurnContext, arguments: ListTasksArguments) -> ToolResult:
    page = list_records(
        session, Task, context.user_id, arguments.to_page_request(), col(Task.done) == arguments.done
    )
    return build_list_result(page, lambda task: _describe_task(task, context.timezone))


def update_task(session: DatabaseSession, context: TurnContext, arguments: UpdateTaskArguments) -> ToolResult:
    changes = arguments.model_dump(exclude_unset=True, exclude={"task_id"})
    if arguments.due:
        changes["due"] = convert_future_time(session, context, arguments.due)
    task = service.update_task(session, context.user_id, arguments.task_id, TaskUpdate(**changes))
    return _build_result(task, context)


def delete_task(session: DatabaseSession, context: TurnContext, arguments: TaskIdArguments) -> ToolResult:
    return _build_result(service.delete_task(session, context.user_id, arguments.task_id), context)


TASK_TOOLS: list[Tool] = [
    DatabaseTool(
        name="create_task",
        description="Add a task, which does not ring. For a due day without a time, use 23:59.",
        arguments_model=CreateTaskArguments,
        effect="write",
        run=create_task,
    ),
    DatabaseTool(
        name="list_tasks",
        description="List the user's open tasks, or with done=true the finished ones.",
        arguments_model=ListTasksArguments,
        effect="read",
        run=list_tasks,
    ),
    DatabaseTool(
        name="update_task",
        description="Change the given fields of a task, or mark it done.",
        arguments_model=UpdateTaskArguments,
        effect="write",
        run=update_task,
    ),
    DatabaseTool(
        name="delete_task",
        description="Delete a task.",
        arguments_model=TaskIdArguments,
        effect="write",
        run=delete_task,
    ),
]
