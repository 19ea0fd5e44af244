import re
from dataclasses import dataclass

from deskmates.integrations.connection import Connection
from deskmates.integrations.escaping import quote_string
from deskmates.integrations.paging import parse_numeric_cursor
from deskmates.integrations.provider import JsonObject
from deskmates.integrations.providers.jira.document import build_document, extract_text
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

GATEWAY_URL = "https://api.atlassian.com"
SUMMARY_FIELDS = ["summary", "status", "issuetype", "assignee"]
STATE_CLAUSES = {
    "open": "statusCategory != Done",
    "closed": "statusCategory = Done",
    # Jira refuses a query without a restriction.
    "all": "project IS NOT EMPTY",
}
STATUS_CATEGORY_KEYS = {"open": "new", "closed": "done"}


def build_site_url(cloud_id: str) -> str:
    return f"{GATEWAY_URL}/ex/jira/{encode_segment(cloud_id)}/rest/api/3"


def _build_jql(arguments: SearchIssuesArguments) -> str:
    clauses = [STATE_CLAUSES[arguments.state]]
    # Inside the string, punctuation and words in upper case such as OR would be search operators.
    if words := re.findall(r"\w+(?:['.]\w+)*", arguments.text.lower()):
        clauses.append(f"text ~ {quote_string(' '.join(words))}")
    if arguments.project:
        clauses.append(f"project = {quote_string(arguments.project)}")
    if arguments.assigned_to_me:
        clauses.append("assignee = currentUser()")
    return f"{' AND '.join(clauses)} ORDER BY updated DESC"


def _format_entry(author: JsonObject | None, created_at: str, document: JsonObject | None) -> str:
    return format_post(
        (author or {}).get("displayName", ""), created_at, extract_text(document or {}).strip()
    )


@dataclass(frozen=True)
class JiraService(IssueService):
    connection: Connection

    async def list_projects(self, cursor: str) -> JsonPage:
        start_index = parse_numeric_cursor(cursor)
        query = {"startAt": start_index, "maxResults": PAGE_SIZE}
        reply = await self.connection.get_json(self._build_url("project", "search"), query=query)
        items = [{"project": item["key"], "description": item["name"]} for item in reply["values"]]
        return ResultPage(items, None if reply["isLast"] else str(start_index + len(items)))

    async def search_issues(self, arguments: SearchIssuesArguments) -> ResultPage[IssueSummary]:
        if arguments.pull_requests:
            raise InvalidToolArgumentsError("pull_requests=true is not available on Jira")
        body = {
            "jql": _build_jql(arguments),
            "fields": SUMMARY_FIELDS,
            "maxResults": PAGE_SIZE,
            "nextPageToken": arguments.cursor or None,
        }
        url = self._build_url("search", "jql")
        reply = await self.connection.post_json(url, json=omit_none(body), kind="read")
        summaries = [self._parse_summary(item) for item in reply.get("issues", [])]
        return ResultPage(summaries, reply.get("nextPageToken"))

    async def get_summary(self, key: str) -> IssueSummary:
        return self._parse_summary(await self._fetch_issue(key))

    async def get_discussion(self, key: str) -> tuple[IssueSummary, list[str]]:
        issue = await self._fetch_issue(key, "description", "reporter", "created", "comment")
        fields = issue["fields"]
        comments = fields["comment"]["comments"]
        posts = [_format_entry(fields.get("reporter"), fields["created"], fields.get("description"))]
        posts += [_format_entry(item.get("author"), item["created"], item["body"]) for item in comments]
        if omitted_count := fields["comment"]["total"] - len(comments):
            posts.append(f"[{omitted_count} comments are omitted]")
        return self._parse_summary(issue), posts

    async def create_issue(self, arguments: CreateIssueArguments) -> JsonObject:
        fields = {
            "project": {"key": arguments.project},
            "issuetype": {"id": await self._find_issue_type_id(arguments.project, arguments.issue_type)},
            "summary": arguments.title,
            "description": build_document(arguments.description) if arguments.description else None,
        }
        issue = await self.connection.post_json(self._build_url("issue"), json={"fields": omit_none(fields)})
        return {"key": issue["key"], "url": self._build_browse_url(issue["key"])}

    async def add_comment(self, key: str, text: str) -> None:
        url = self._build_url("issue", key, "comment")
        await self.connection.post_json(url, json={"body": build_document(text)})

    async def resolve_status(self, key: str, status: str) -> str:
        return str((await self._find_transition(key, status))["to"]["name"])

    async def set_status(self, key: str, status: str) -> None:
        body = {"transition": {"id": (await self._find_transition(key, status))["id"]}}
        await self.connection.post_json(self._build_url("issue", key, "transitions"), json=body)

    def _build_url(self, *segments: str) -> str:
        site_url = build_site_url(self.connection.credentials["cloud_id"])
        return "/".join([site_url, *map(encode_segment, segments)])

    def _build_browse_url(self, key: str) -> str:
        return f"{self.connection.credentials['site_url']}/browse/{key}"

    def _parse_summary(self, item: JsonObject) -> IssueSummary:
        fields = item["fields"]
        return IssueSummary(
            key=item["key"],
            title=fields["summary"],
            type=fields["issuetype"]["name"],
            status=fields["status"]["name"],
            assignees=[fields["assignee"]["displayName"]] if fields.get("assignee") else [],
            url=self._build_browse_url(item["key"]),
        )

    async def _fetch_issue(self, key: str, *extra_fields: str) -> JsonObject:
        query = {"fields": ",".join([*SUMMARY_FIELDS, *extra_fields])}
        issue: JsonObject = await self.connection.get_json(self._build_url("issue", key), query=query)
        return issue

    async def _find_issue_type_id(self, project: str, name: str | None) -> str:
        url = self._build_url("issue", "createmeta", project, "issuetypes")
        issue_types = (await self.connection.get_json(url))["issueTypes"]
        ids_by_name: dict[str, str] = {
            item["name"].lower(): item["id"] for item in issue_types if not item.get("subtask")
        }
        default_name = "task" if "task" in ids_by_name else next(iter(ids_by_name), "")
        if type_id := ids_by_name.get((name or default_name).lower()):
            return type_id
        raise InvalidToolArgumentsError(f"issue_type={name!r} must be one of {list(ids_by_name)}")

    async def _find_transition(self, key: str, status: str) -> JsonObject:
        reply = await self.connection.get_json(self._build_url("issue", key, "transitions"))
        transitions: list[JsonObject] = reply["transitions"]
        category_key = STATUS_CATEGORY_KEYS.get(status.lower())
        matches = [item for item in transitions if item["to"]["name"].lower() == status.lower()] or [
            item for item in transitions if item["to"]["statusCategory"]["key"] == category_key
        ]
        if len({item["to"]["name"] for item in matches}) != 1:
            status_names = [item["to"]["name"] for item in transitions]
            raise InvalidToolArgumentsError(f"status={status!r} must be one of {status_names}")
        return matches[0]
