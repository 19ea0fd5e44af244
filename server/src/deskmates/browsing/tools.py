from functools import partial
from uuid import UUID

from pydantic import Field

from deskmates.browsing import service
from deskmates.browsing.browse.steps import BrowseInput
from deskmates.browsing.browser.chromium import find_browser_error
from deskmates.browsing.cards import BrowseCard, MonitorCard, WebPageCard
from deskmates.browsing.models import MonitorInput
from deskmates.browsing.pages import extract_excerpt
from deskmates.browsing.reader import PageReader
from deskmates.browsing.sites import UrlText, check_url
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import NotFoundError
from deskmates.core.resources import Resources
from deskmates.core.timezones import format_local_time
from deskmates.jobs.models import Job
from deskmates.jobs.service import cancel_job
from deskmates.tools.types import AsyncTool, DatabaseTool, Tool, ToolArguments, ToolResult, TurnContext
from deskmates.users.records import get_record

MIN_INTERVAL_MINUTES = 15
DEFAULT_INTERVAL_MINUTES = 60
MAX_INTERVAL_MINUTES = 31 * 24 * 60


class ReadPageArguments(ToolArguments):
    url: UrlText
    offset: int = Field(default=0, ge=0)
    use_browser: bool = False


class MonitorPageArguments(ToolArguments):
    url: UrlText
    condition: str = Field(min_length=1, max_length=500)
    interval_minutes: int | None = Field(default=None, le=MAX_INTERVAL_MINUTES)


class StopMonitorArguments(ToolArguments):
    monitor_id: UUID


class BrowseSiteArguments(ToolArguments):
    url: UrlText
    goal: str = Field(min_length=1, max_length=4_000)


def _describe_monitor(job: Job) -> dict[str, object]:
    return {"id": job.id, **job.input, "is_active": job.ended_at is None}


def _build_monitor_result(job: Job) -> ToolResult:
    return ToolResult(_describe_monitor(job), cards=[MonitorCard(job_id=job.id, **job.input)])


async def read_page(reader: PageReader, _context: TurnContext, arguments: ReadPageArguments) -> ToolResult:
    page = await reader.read_page(arguments.url, include_links=True, use_browser=arguments.use_browser)
    return ToolResult(
        {"url": page.url, "title": page.title, "text": extract_excerpt(page.text, arguments.offset)},
        cards=[WebPageCard(url=page.url, title=page.title)],
    )


async def monitor_page(
    resources: Resources, context: TurnContext, arguments: MonitorPageArguments
) -> ToolResult:
    job_input = MonitorInput(
        url=str(await check_url(resources.settings, arguments.url)),
        condition=arguments.condition,
        interval_minutes=max(arguments.interval_minutes or DEFAULT_INTERVAL_MINUTES, MIN_INTERVAL_MINUTES),
    )
    job = await resources.database.run_transaction(
        service.create_monitor, context.user_id, context.agent_id, job_input
    )
    return _build_monitor_result(job)


def list_monitors(session: DatabaseSession, context: TurnContext, _arguments: ToolArguments) -> ToolResult:
    items = [
        {
            **_describe_monitor(job),
            "status": job.summary,
            "last_check": job.started_at and format_local_time(job.started_at, context.timezone),
            "next_check": job.due_at and format_local_time(job.due_at, context.timezone),
        }
        for job in service.list_unfinished_jobs(session, context.user_id, "monitor")
    ]
    return ToolResult({"items": items})


def stop_monitor(
    session: DatabaseSession, context: TurnContext, arguments: StopMonitorArguments
) -> ToolResult:
    if get_record(session, Job, context.user_id, arguments.monitor_id).type != "monitor":
        raise NotFoundError(f"No monitor has id={arguments.monitor_id}")
    return _build_monitor_result(cancel_job(session, context.user_id, arguments.monitor_id))


async def browse_site(
    resources: Resources, context: TurnContext, arguments: BrowseSiteArguments
) -> ToolResult:
    url = str(await check_url(resources.settings, arguments.url))
    if error := find_browser_error(resources.settings):
        raise error
    job = await resources.database.run_transaction(
        service.create_browse_job,
        context.user_id,
        context.agent_id,
        BrowseInput(url=url, goal=arguments.goal),
    )
    return ToolResult(
        {"job_id": job.id, "detail": "Started. The job posts its own result in this chat; do not wait."},
        cards=[BrowseCard(job_id=job.id, url=url, goal=arguments.goal)],
    )


def create_browsing_tools(resources: Resources, reader: PageReader) -> list[Tool]:
    return [
        AsyncTool(
            name="read_page",
            description="Read a web page as text with its links. Set use_browser if content is missing.",
            arguments_model=ReadPageArguments,
            effect="read",
            returns_untrusted_content=True,
            run=partial(read_page, reader),
        ),
        AsyncTool(
            name="monitor_page",
            description="Watch a web page and tell the user when the condition is met. "
            f"The interval is at least {MIN_INTERVAL_MINUTES} minutes.",
            arguments_model=MonitorPageArguments,
            effect="write",
            run=partial(monitor_page, resources),
        ),
        DatabaseTool(
            name="list_monitors",
            description="List the watched web pages.",
            arguments_model=ToolArguments,
            effect="read",
            returns_untrusted_content=True,
            run=list_monitors,
        ),
        DatabaseTool(
            name="stop_monitor",
            description="Stop watching a web page.",
            arguments_model=StopMonitorArguments,
            effect="write",
            run=stop_monitor,
        ),
        AsyncTool(
            name="browse_site",
            description="Start a browser job that clicks, fills forms, downloads or takes screenshots. "
            "It sees only the goal, so include every value that it needs.",
            arguments_model=BrowseSiteArguments,
            effect="write",
            run=partial(browse_site, resources),
        ),
    ]
