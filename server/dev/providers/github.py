import base64
import re

from dev.providers.base import (
    FakeApi,
    FakeRequest,
    FakeResponse,
    JsonObject,
    contains_words,
    declare_route,
    find_quoted_words,
)

API_URL = "https://api.github.com"
REPOSITORY_URL = API_URL + "/repos/demo/site"
README_TEXT = b"# Site\nThe bakery's website.\n"


def _fill_fields(names: str, value: object, suffix: str = "") -> JsonObject:
    """Give one value to fields that GitHub always sends and that the client does not read."""
    return {name + suffix: value for name in re.findall(r"\w+", names)}


def _build_node(number: int, link_names: str) -> JsonObject:
    links = _fill_fields(f"html {link_names}", f"https://github.example.com/{number}", "_url")
    return {"id": number, "node_id": f"node{number}", "url": f"{API_URL}/{number}", **links}


USER = {
    **_build_node(
        1, "avatar events followers following gists organizations received_events repos starred subscriptions"
    ),
    "login": "demo",
    "type": "User",
    "site_admin": False,
    "gravatar_id": None,
}
REPOSITORY = {
    **_build_node(
        1,
        """archive assignees blobs branches clone collaborators comments commits compare contents contributors
        deployments downloads events forks git git_commits git_refs git_tags hooks issue_comment issue_events
        issues keys labels languages merges milestones notifications pulls releases ssh stargazers statuses
        subscribers subscription svn tags teams trees""",
    ),
    **_fill_fields(
        "fork private archived disabled has_downloads has_issues has_projects has_wiki has_pages", False
    ),
    **_fill_fields("homepage language mirror_url license pushed_at created_at updated_at", None),
    **_fill_fields("forks open_issues size watchers", 0),
    **_fill_fields("forks open_issues stargazers watchers", 0, "_count"),
    "name": "site",
    "full_name": "demo/site",
    "description": "The bakery's website",
    "default_branch": "main",
    "owner": USER,
}
README_ENTRY = {
    **_fill_fields("git html download", None, "_url"),
    **_fill_fields("name path", "README.md"),
    "type": "file",
    "sha": "0" * 40,
    "size": len(README_TEXT),
    "url": REPOSITORY_URL,
    "_links": {"git": None, "html": None, "self": REPOSITORY_URL},
}


class FakeGitHub(FakeApi):
    settings = {"github_client_id": "fake-client", "github_client_secret": "fake-secret"}
    hosts = ("github.com", "api.github.com")

    def add_sample_data(self) -> None:
        self.items: dict[str, JsonObject] = {}
        self.comments: dict[str, list[JsonObject]] = {}
        self._timestamps = _fill_fields("created_at updated_at", self.today.isoformat())
        for title in ("The menu overlaps the logo", "Add opening hours", "Fix the contact form"):
            self._add_issue({"title": title, "body": "Seen on a small phone."})
        pull_request = _fill_fields("url html_url diff_url patch_url", None)
        self._add_issue({"title": "Update the README", "body": "", "pull_request": pull_request})

    def _add_issue(self, fields: JsonObject) -> JsonObject:
        number = self.allocate_number()
        self.comments[str(number)] = []
        self.items[str(number)] = {
            **_build_node(number, "comments events labels"),
            **_fill_fields("assignee closed_at milestone", None),
            **self._timestamps,
            "number": number,
            "repository_url": REPOSITORY_URL,
            "state": "open",
            "locked": False,
            "comments": 0,
            "labels": [],
            "user": USER,
            "author_association": "OWNER",
            **fields,
        }
        return self.items[str(number)]

    @declare_route("GET", API_URL + "/user")
    def get_user(self, _request: FakeRequest) -> object:
        profile = _fill_fields("bio blog company email hireable location name", None)
        return (
            USER
            | profile
            | _fill_fields("followers following public_gists public_repos", 0)
            | self._timestamps
        )

    @declare_route("GET", API_URL + "/user/repos")
    def list_repositories(self, _request: FakeRequest) -> object:
        return [REPOSITORY]

    @declare_route("GET", API_URL + "/search/issues")
    def search_issues(self, request: FakeRequest) -> object:
        terms, page_number = request.query["q"].split(), int(request.query["page"])
        issues = [
            issue | {"score": 1}
            for issue in self.items.values()
            if ("pull_request" in issue) == ("is:pull-request" in terms)
            and all(term == f"state:{issue['state']}" for term in terms if term.startswith("state:"))
            and contains_words(issue["title"], find_quoted_words(request.query["q"]))
        ]
        page, next_offset = self.slice_page(issues, str((page_number - 1) * self.page_size))
        headers = {"Link": f'<{request.url}?page={page_number + 1}>; rel="next"'} if next_offset else {}
        totals = {"total_count": len(issues), "incomplete_results": False, "search_type": "lexical"}
        return FakeResponse(200, {"items": page, **totals}, headers)

    @declare_route("GET", API_URL + "/search/code")
    def search_code(self, request: FakeRequest) -> object:
        return {
            "items": [README_ENTRY]
            if contains_words(README_TEXT, find_quoted_words(request.query["q"]))
            else []
        }

    @declare_route("POST", REPOSITORY_URL + "/issues")
    def create_issue(self, request: FakeRequest) -> object:
        return FakeResponse(201, self._add_issue({name: request.body[name] for name in ("title", "body")}))

    @declare_route("GET", REPOSITORY_URL + "/issues/{number}")
    @declare_route("PATCH", REPOSITORY_URL + "/issues/{number}")
    def get_or_update_issue(self, request: FakeRequest, number: str) -> object:
        self.items[number] |= request.body or {}
        return self.items[number]

    @declare_route("GET", REPOSITORY_URL + "/issues/{number}/comments")
    def list_comments(self, _request: FakeRequest, number: str) -> object:
        return self.comments[number]

    @declare_route("POST", REPOSITORY_URL + "/issues/{number}/comments")
    def add_comment(self, request: FakeRequest, number: str) -> object:
        comment = (
            _build_node(self.allocate_number(), "issue") | self._timestamps | {"user": USER} | request.body
        )
        self.comments[number].append(comment)
        return FakeResponse(201, comment)

    @declare_route("GET", REPOSITORY_URL + "/pulls/{number}/files")
    def list_changed_files(self, _request: FakeRequest, _number: str) -> object:
        return [{"filename": "README.md", "status": "modified", "patch": "@@ -1 +1 @@\n-# Website\n+# Site"}]

    @declare_route("GET", REPOSITORY_URL + "/contents/{path*}")
    def get_contents(self, _request: FakeRequest, path: str) -> object:
        file = README_ENTRY | {"encoding": "base64", "content": base64.encodebytes(README_TEXT).decode()}
        return {"": [README_ENTRY], "README.md": file}[path]

    @declare_route("DELETE", API_URL + "/applications/{client_id}/grant", is_public=True)
    def revoke_grant(self, _request: FakeRequest, _client_id: str) -> object:
        return FakeResponse(204)
