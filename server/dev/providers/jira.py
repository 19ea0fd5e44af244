import re

from deskmates.integrations.transport import omit_none
from dev.providers.base import FakeApi, FakeRequest, FakeResponse, JsonObject, contains_words, declare_route

API_URL = "https://api.atlassian.com/ex/jira/{cloud_id}/rest/api/3"
STATUSES_BY_TRANSITION_ID = {
    "11": {"name": "To Do", "statusCategory": {"key": "new"}},
    "21": {"name": "In Progress", "statusCategory": {"key": "indeterminate"}},
    "31": {"name": "Done", "statusCategory": {"key": "done"}},
}
ISSUE_TYPE_NAMES = {"1": "Bug", "2": "Task"}


class FakeJira(FakeApi):
    settings = {"jira_client_id": "fake-client", "jira_client_secret": "fake-secret"}
    hosts = ("api.atlassian.com", "auth.atlassian.com")

    def add_sample_data(self) -> None:
        self.items: dict[str, JsonObject] = {}
        self.site_names = ["studio"]
        for summary in ("Renew the domain", "Back up the shop", "Review the privacy page"):
            self._add_issue({"summary": summary, "issuetype": {"id": "2"}})

    def _add_issue(self, fields: JsonObject) -> JsonObject:
        number = self.allocate_number()
        fields = fields | {
            "issuetype": {"name": ISSUE_TYPE_NAMES[fields["issuetype"]["id"]]},
            "status": STATUSES_BY_TRANSITION_ID["11"],
            "assignee": None,
            "reporter": {"displayName": "Maya Chen"},
            "created": self.today.isoformat(),
            "comment": {"comments": [], "total": 0},
        }
        self.items[f"OPS-{number}"] = {"id": str(number), "key": f"OPS-{number}", "fields": fields}
        return {"id": str(number), "key": f"OPS-{number}"}

    def build_error(self, status: int, message: str) -> FakeResponse:
        return FakeResponse(status, {"errorMessages": [], "errors": {"request": message}})

    @declare_route("GET", "https://api.atlassian.com/oauth/token/accessible-resources")
    def list_sites(self, _request: FakeRequest) -> object:
        return [
            {
                "id": f"cloud-{name}",
                "name": name,
                "url": f"https://{name}.example.com",
                "scopes": ["read:jira-work"],
            }
            for name in self.site_names
        ]

    @declare_route("GET", API_URL + "/myself")
    def get_user(self, _request: FakeRequest, _cloud_id: str) -> object:
        return {"accountId": "account1", "displayName": "Demo"}

    @declare_route("GET", API_URL + "/project/search")
    def list_projects(self, _request: FakeRequest, _cloud_id: str) -> object:
        return {"values": [{"key": "OPS", "name": "Operations"}], "isLast": True}

    @declare_route("GET", API_URL + "/issue/createmeta/OPS/issuetypes")
    def list_issue_types(self, _request: FakeRequest, _cloud_id: str) -> object:
        return {"issueTypes": [{"id": type_id, "name": name} for type_id, name in ISSUE_TYPE_NAMES.items()]}

    @declare_route("POST", API_URL + "/search/jql")
    def search_issues(self, request: FakeRequest, _cloud_id: str) -> object:
        words = " ".join(re.findall(r'text ~ "([^"]*)"', request.body["jql"])).split()
        issues = [issue for issue in self.items.values() if contains_words(issue["fields"]["summary"], words)]
        page, next_offset = self.slice_page(issues, request.body.get("nextPageToken"))
        return omit_none({"issues": page, "nextPageToken": next_offset, "isLast": next_offset is None})

    @declare_route("POST", API_URL + "/issue")
    def create_issue(self, request: FakeRequest, _cloud_id: str) -> object:
        return FakeResponse(201, self._add_issue(request.body["fields"]))

    @declare_route("GET", API_URL + "/issue/{key}")
    def get_issue(self, _request: FakeRequest, _cloud_id: str, key: str) -> object:
        return self.items[key]

    @declare_route("POST", API_URL + "/issue/{key}/comment")
    def add_comment(self, request: FakeRequest, _cloud_id: str, key: str) -> object:
        comment = request.body | {"author": {"displayName": "Demo"}, "created": self.today.isoformat()}
        self.items[key]["fields"]["comment"]["comments"].append(comment)
        self.items[key]["fields"]["comment"]["total"] += 1
        return FakeResponse(201, comment)

    @declare_route("GET", API_URL + "/issue/{key}/transitions")
    def list_transitions(self, _request: FakeRequest, _cloud_id: str, _key: str) -> object:
        statuses = STATUSES_BY_TRANSITION_ID.items()
        return {"transitions": [{"id": transition_id, "to": status} for transition_id, status in statuses]}

    @declare_route("POST", API_URL + "/issue/{key}/transitions")
    def apply_transition(self, request: FakeRequest, _cloud_id: str, key: str) -> object:
        self.items[key]["fields"]["status"] = STATUSES_BY_TRANSITION_ID[request.body["transition"]["id"]]
        return FakeResponse(204)
