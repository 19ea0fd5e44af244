from uuid import UUID

from dev.providers.base import FakeApi, FakeRequest, FakeResponse, JsonObject, contains_words, declare_route

API_URL = "https://api.notion.com/v1"
WORKSPACE_ID = str(UUID(int=1_000))
DATABASE_ID = str(UUID(int=2_000))
ERROR_CODES = {
    401: "unauthorized",
    404: "object_not_found",
    429: "rate_limited",
    500: "internal_server_error",
}
PLAIN_ANNOTATIONS = {
    "color": "default",
    **dict.fromkeys(("bold", "italic", "strikethrough", "underline", "code"), False),
}


def _join_runs(runs: list[JsonObject]) -> str:
    return "".join(run["text"]["content"] for run in runs)


def _join_blocks(blocks: list[JsonObject]) -> str:
    return "\n".join(_join_runs(block["paragraph"]["rich_text"]) for block in blocks)


class FakeNotion(FakeApi):
    settings = {"notion_client_id": "fake-client", "notion_client_secret": "fake-secret"}
    hosts = ("api.notion.com",)

    def add_sample_data(self) -> None:
        self.items: dict[str, JsonObject] = {}
        self.texts: dict[str, str] = {}
        for title, stage in (("Bakery", "Active"), ("Bike shop", "Lead"), ("Book club", "Active")):
            self._add_page(title, stage, f"Notes on the {title.lower()}.")

    def _add_page(self, title: str, stage: str | None, text: str) -> JsonObject:
        page_id = str(UUID(int=self.allocate_number()))
        run = {"type": "text", "text": {"content": title, "link": None}, "plain_text": title, "href": None}
        option = {"id": stage, "name": stage, "color": "default"} if stage else None
        self.texts[page_id] = text
        self.items[page_id] = {
            "object": "page",
            "id": page_id,
            "url": f"https://notion.example.com/{page_id}",
            "parent": {"type": "data_source_id", "data_source_id": DATABASE_ID, "database_id": DATABASE_ID},
            "properties": {
                "Client": {
                    "id": "title",
                    "type": "title",
                    "title": [run | {"annotations": PLAIN_ANNOTATIONS}],
                },
                "Stage": {"id": "stage", "type": "select", "select": option},
            },
            **dict.fromkeys(("created_time", "last_edited_time"), self.today.isoformat()),
            **dict.fromkeys(("in_trash", "is_archived", "is_locked"), False),
            **dict.fromkeys(("public_url", "icon", "cover")),
            **{name: {"object": "user", "id": WORKSPACE_ID} for name in ("created_by", "last_edited_by")},
        }
        return self.items[page_id]

    def _list_pages(self, request: FakeRequest, words: list[str]) -> JsonObject:
        pages = [page for page in self.items.values() if contains_words(page["properties"], words)]
        cursor = request.body.get("start_cursor")
        results, next_offset = self.slice_page(pages, cursor and str(UUID(cursor).int))
        return {
            "object": "list",
            "type": "page_or_data_source",
            "page_or_data_source": {},
            "results": results,
            "has_more": next_offset is not None,
            "next_cursor": next_offset and str(UUID(int=int(next_offset))),
        }

    def build_error(self, status: int, message: str) -> FakeResponse:
        code = ERROR_CODES.get(status, "validation_error")
        return FakeResponse(status, {"object": "error", "status": status, "code": code, "message": message})

    @declare_route("POST", API_URL + "/search")
    def search_pages(self, request: FakeRequest) -> object:
        return self._list_pages(request, request.body["query"].split())

    @declare_route("POST", API_URL + "/data_sources/{id}/query")
    def query_rows(self, request: FakeRequest, _data_source_id: str) -> object:
        conditions = request.body.get("filter", {}).get("and", [])
        operands = [(entry.get("select") or entry["title"]).values() for entry in conditions]
        return self._list_pages(request, [str(value) for values in operands for value in values])

    @declare_route("GET", API_URL + "/data_sources/{id}")
    def get_data_source(self, _request: FakeRequest, data_source_id: str) -> object:
        properties = {
            "Client": {"id": "title", "name": "Client", "description": None, "type": "title", "title": {}},
            "Stage": {
                "id": "stage",
                "name": "Stage",
                "description": None,
                "type": "select",
                "select": {"options": []},
            },
        }
        return {"object": "data_source", "id": data_source_id, "properties": properties}

    @declare_route("GET", API_URL + "/pages/{id}")
    def get_page(self, _request: FakeRequest, page_id: str) -> object:
        return self.items[page_id]

    @declare_route("GET", API_URL + "/pages/{id}/markdown")
    def get_markdown(self, _request: FakeRequest, page_id: str) -> object:
        content = {"markdown": self.texts[page_id], "truncated": False, "unknown_block_ids": []}
        return {"object": "page_markdown", "id": page_id, **content}

    @declare_route("POST", API_URL + "/pages")
    def create_page(self, request: FakeRequest) -> object:
        properties = request.body["properties"]
        stage = properties["Stage"]["select"]["name"] if "Stage" in properties else None
        return self._add_page(
            _join_runs(properties["title"]["title"]), stage, _join_blocks(request.body["children"])
        )

    @declare_route("PATCH", API_URL + "/blocks/{id}/children")
    def append_blocks(self, request: FakeRequest, page_id: str) -> object:
        self.texts[page_id] += "\n" + _join_blocks(request.body["children"])
        return {
            "object": "list",
            "type": "block",
            "block": {},
            "results": [],
            "has_more": False,
            "next_cursor": None,
        }
