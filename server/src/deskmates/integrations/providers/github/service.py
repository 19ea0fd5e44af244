import re
from dataclasses import dataclass
from functools import partial
from typing import Any

from deskmates.integrations.connection import Connection
from deskmates.integrations.escaping import disable_mentions, quote_words
from deskmates.integrations.paging import collect_pages, parse_numeric_cursor
from deskmates.integrations.provider import JsonObject
from deskmates.integrations.tool_types import PAGE_SIZE, JsonPage, ResultPage
from deskmates.integrations.toolsets.issues import (
    CreateIssueArguments,
    IssueService,
    IssueSummary,
    SearchIssuesArguments,
    format_post,
)
from deskmates.integrations.transport import encode_segment, omit_none
from deskmates.tools.errors import InvalidToolArgumentsError

API_URL = "https://api.github.com"
MAX_DISCUSSION_ITEM_COUNT = 500


def build_repository_url(repository: str) -> str:
    owner, separator, name = repository.partition("/")
    if not separator:
        raise InvalidToolArgumentsError(f"{repository!r} must have the form owner/repo")
    return f"{API_URL}/repos/{encode_segment(owner)}/{encode_segment(name)}"


def _build_issue_url(key: str, collection: str = "issues") -> str:
    if not (match := re.fullmatch(r"(.+)#([0-9]+)", key)):
        raise InvalidToolArgumentsError(f"issue={key!r} must have the form owner/repo#12")
    return f"{build_repository_url(match[1])}/{collection}/{match[2]}"


def _parse_summary(item: JsonObject) -> IssueSummary:
    pull_request = item.get("pull_request")
    return IssueSummary(
        key=f"{item['repository_url'].partition('/repos/')[2]}#{item['number']}",
        title=item["title"],
        type="pull_request" if pull_request else "issue",
        status="merged" if pull_request and pull_request.get("merged_at") else item["state"],
        assignees=[assignee["login"] for assignee in item.get("assignees") or []],
        url=item["html_url"],
    )


def _format_item(item: JsonObject) -> str:
    return format_post((item["user"] or {}).get("login", "ghost"), item["created_at"], item.get("body") or "")


@dataclass(frozen=True)
class GitHubService(IssueService):
    connection: Connection

    async def fetch_page(self, url: str, cursor: str, per_page: int = PAGE_SIZE, **query: Any) -> JsonPage:
        page_number = parse_numeric_cursor(cursor, default=1)
        query |= {"page": page_number, "per_page": per_page}
        response = await self.connection.send_request("GET", url, query=query)
        items = response.json if isinstance(response.json, list) else response.json["items"]
        has_next_page = 'rel="next"' in response.headers.get("Link", "")
        return ResultPage(items, str(page_number + 1) if has_next_page else None)

    async def list_projects(self, cursor: str) -> JsonPage:
        page = await self.fetch_page(f"{API_URL}/user/repos", cursor, sort="pushed")
        items = [{"project": item["full_name"], "description": item["description"]} for item in page.items]
        return ResultPage(items, page.next_cursor)

    async def search_issues(self, arguments: SearchIssuesArguments) -> ResultPage[IssueSummary]:
        terms = [
            *quote_words(arguments.text),
            "is:pull-request" if arguments.pull_requests else "is:issue",
            f"repo:{arguments.project}" if arguments.project else "involves:@me",
        ]
        if arguments.state != "all":
            terms.append(f"state:{arguments.state}")
        if arguments.assigned_to_me:
            terms.append("assignee:@me")
        url = f"{API_URL}/search/issues"
        page = await self.fetch_page(url, arguments.cursor, q=" ".join(terms), sort="updated")
        return ResultPage([_parse_summary(item) for item in page.items], page.next_cursor)

    async def get_summary(self, key: str) -> IssueSummary:
        return _parse_summary(await self.connection.get_json(_build_issue_url(key)))

    async def get_discussion(self, key: str) -> tuple[IssueSummary, list[str]]:
        issue = await self.connection.get_json(_build_issue_url(key))
        comments = await self._collect_items(f"{_build_issue_url(key)}/comments")
        posts = [_format_item(item) for item in (issue, *comments.items)]
        if comments.next_cursor:
            posts.append("[Later comments are omitted]")
        if issue.get("pull_request"):
            files = await self._collect_items(f"{_build_issue_url(key, 'pulls')}/files")
            posts += [
                f"[{file['status']} {file['filename']}]\n{file.get('patch', '')}" for file in files.items
            ]
            if files.next_cursor:
                posts.append("[Further files are omitted]")
        return _parse_summary(issue), posts

    async def create_issue(self, arguments: CreateIssueArguments) -> JsonObject:
        description = disable_mentions(arguments.description)
        body = omit_none({"title": arguments.title, "body": description, "type": arguments.issue_type})
        issue = await self.connection.post_json(
            f"{build_repository_url(arguments.project)}/issues", json=body
        )
        return {"key": f"{arguments.project}#{issue['number']}", "url": issue["html_url"]}

    async def add_comment(self, key: str, text: str) -> None:
        body = {"body": disable_mentions(text)}
        await self.connection.post_json(f"{_build_issue_url(key)}/comments", json=body)

    async def resolve_status(self, key: str, status: str) -> str:
        if status.lower() not in ("open", "closed"):
            raise InvalidToolArgumentsError(f"status={status!r} must be open or closed on GitHub")
        return status.lower()

    async def set_status(self, key: str, status: str) -> None:
        body = {"state": await self.resolve_status(key, status)}
        await self.connection.send_request("PATCH", _build_issue_url(key), json=body, kind="idempotent_write")

    async def _collect_items(self, url: str) -> JsonPage:
        return await collect_pages(partial(self.fetch_page, url, per_page=100), MAX_DISCUSSION_ITEM_COUNT)
