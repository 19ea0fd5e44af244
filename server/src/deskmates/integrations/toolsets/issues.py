"""Issue tracker tools."""

from dataclasses import dataclass
from typing import Annotated, Any, Literal, Protocol

from pydantic import Field

from deskmates.integrations.paging import slice_text
from deskmates.integrations.provider import JsonObject
from deskmates.integrations.tool_types import (
    AccountArguments,
    IntegrationCall,
    IntegrationTool,
    JsonPage,
    PagedArguments,
    ResultPage,
    SearchArguments,
    Title,
    create_preview,
)
from deskmates.tools.types import ApprovalPreview

PROJECT_PATTERN = r"[A-Za-z0-9_.-]{1,100}(/[A-Za-z0-9_.-]{1,100})?"
PROJECT_DESCRIPTION = "owner/repo or a Jira project key"

IssueText = Annotated[str, Field(max_length=30_000)]


@dataclass(frozen=True, kw_only=True)
class IssueSummary:
    key: str
    title: str
    type: str
    status: str
    assignees: list[str]
    url: str


class SearchIssuesArguments(SearchArguments):
    project: str = Field(default="", pattern=f"^({PROJECT_PATTERN})?$", description=PROJECT_DESCRIPTION)
    state: Literal["open", "closed", "all"] = "open"
    assigned_to_me: bool = False
    pull_requests: bool = False


class IssueArguments(AccountArguments):
    issue: str = Field(max_length=220, description="owner/repo#12 or KEY-12")


class ReadIssueArguments(IssueArguments, PagedArguments):
    pass


class CreateIssueArguments(AccountArguments):
    project: str = Field(pattern=f"^{PROJECT_PATTERN}$", description=PROJECT_DESCRIPTION)
    title: Title
    description: IssueText = ""
    issue_type: Title | None = Field(default=None, description="Such as Bug")


class CommentArguments(IssueArguments):
    text: IssueText = Field(min_length=1)


class SetStatusArguments(IssueArguments):
    status: Title = Field(description="open, closed or the name of a Jira status")


class IssueService(Protocol):
    async def list_projects(self, cursor: str) -> JsonPage: ...

    async def search_issues(self, arguments: SearchIssuesArguments) -> ResultPage[IssueSummary]: ...

    async def get_summary(self, key: str) -> IssueSummary: ...

    async def get_discussion(self, key: str) -> tuple[IssueSummary, list[str]]:
        """Return the issue with its description and then each comment, as text."""

    async def create_issue(self, arguments: CreateIssueArguments) -> JsonObject: ...

    async def add_comment(self, key: str, text: str) -> None: ...

    async def resolve_status(self, key: str, status: str) -> str:
        """Return the exact status that `status` means, or raise if the issue cannot reach it."""

    async def set_status(self, key: str, status: str) -> None: ...


IssueCall = IntegrationCall[IssueService]


def format_post(author: str, created_at: str, text: str) -> str:
    return f"[{author}, {created_at[:10]}]\n{text}"


async def _describe_issue(call: IssueCall, key: str) -> str:
    summary = await call.service.get_summary(key)
    return f"{summary.key} {summary.title}"


async def list_projects(call: IssueCall, arguments: PagedArguments) -> object:
    return await call.service.list_projects(arguments.cursor)


async def search_issues(call: IssueCall, arguments: SearchIssuesArguments) -> object:
    return await call.service.search_issues(arguments)


async def read_issue(call: IssueCall, arguments: ReadIssueArguments) -> object:
    summary, posts = await call.service.get_discussion(arguments.issue)
    return {"issue": summary, **slice_text("\n\n".join(posts), arguments.cursor)}


async def preview_new_issue(_call: IssueCall, arguments: CreateIssueArguments) -> ApprovalPreview:
    return create_preview(
        arguments,
        editable=("title", "description"),
        project=arguments.project,
        issue_type=arguments.issue_type,
        title=arguments.title,
        description=arguments.description,
    )


async def create_issue(call: IssueCall, arguments: CreateIssueArguments) -> object:
    return await call.service.create_issue(arguments)


async def preview_comment(call: IssueCall, arguments: CommentArguments) -> ApprovalPreview:
    issue = await _describe_issue(call, arguments.issue)
    return create_preview(arguments, editable=["text"], issue=issue, text=arguments.text)


async def add_comment(call: IssueCall, arguments: CommentArguments) -> object:
    await call.service.add_comment(arguments.issue, arguments.text)
    return {"status": "commented"}


async def preview_status(call: IssueCall, arguments: SetStatusArguments) -> ApprovalPreview:
    status = await call.service.resolve_status(arguments.issue, arguments.status)
    issue = await _describe_issue(call, arguments.issue)
    return create_preview(arguments.model_copy(update={"status": status}), issue=issue, new_status=status)


async def set_status(call: IssueCall, arguments: SetStatusArguments) -> object:
    await call.service.set_status(arguments.issue, arguments.status)
    return {"status": arguments.status}


ISSUE_TOOLS: list[IntegrationTool[IssueService, Any]] = [
    IntegrationTool(
        name="list_projects",
        description="List the user's GitHub repositories or Jira projects.",
        arguments_model=PagedArguments,
        effect="read",
        run=list_projects,
    ),
    IntegrationTool(
        name="search_issues",
        description="Find Jira or GitHub issues or pull requests by plain words. "
        "On GitHub, without project, only those that involve the user.",
        arguments_model=SearchIssuesArguments,
        effect="read",
        run=search_issues,
    ),
    IntegrationTool(
        name="read_issue",
        description="Read an issue or pull request with its comments.",
        arguments_model=ReadIssueArguments,
        effect="read",
        run=read_issue,
    ),
    IntegrationTool(
        name="create_issue",
        description="Create a GitHub or Jira issue.",
        arguments_model=CreateIssueArguments,
        effect="external",
        build_preview=preview_new_issue,
        run=create_issue,
    ),
    IntegrationTool(
        name="comment_on_issue",
        description="Comment on an issue or pull request.",
        arguments_model=CommentArguments,
        effect="external",
        build_preview=preview_comment,
        run=add_comment,
    ),
    IntegrationTool(
        name="set_issue_status",
        description="Close, reopen or transition an issue.",
        arguments_model=SetStatusArguments,
        effect="external",
        build_preview=preview_status,
        run=set_status,
    ),
]
