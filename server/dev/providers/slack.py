from dev.providers.base import FakeApi, FakeRequest, FakeResponse, JsonObject, declare_route

API_URL = "https://slack.com/api"
TEAM_ID = "T00000001"
USER_ID = "U00000001"
CHANNEL_ID = "C00000001"
ERROR_CODES = {400: "missing_scope", 401: "invalid_auth", 404: "channel_not_found", 500: "fatal_error"}
CHANNEL_FLAGS = ("archived", "general", "mpim", "group", "org_shared", "im", "shared", "private")
PROFILE_TEXT_FIELDS = (
    "real_name",
    "real_name_normalized",
    "display_name",
    "display_name_normalized",
    "avatar_hash",
    "title",
    "phone",
    "skype",
    "status_text",
    "status_emoji",
)


class FakeSlack(FakeApi):
    settings = {
        "slack_client_id": "fake-client",
        "slack_client_secret": "fake-secret",
        "slack_signing_secret": "fake-signing-secret",
    }
    hosts = ("slack.com",)

    def add_sample_data(self) -> None:
        self.items: dict[str, JsonObject] = {}
        for text in ("Good morning", "The posters have arrived", "Who has the meeting room at three?"):
            self._add_message({"text": text})

    def _add_message(self, fields: JsonObject) -> JsonObject:
        timestamp = f"{self.today.timestamp():.0f}.{self.allocate_number():06}"
        self.items[timestamp] = {"type": "message", "user": USER_ID, "ts": timestamp, "text": fields["text"]}
        if thread_id := fields.get("thread_ts"):
            self.items[timestamp] |= {"thread_ts": thread_id, "parent_user_id": USER_ID}
            reply_count = self.items[thread_id].get("reply_count", 0) + 1
            self.items[thread_id] |= {"thread_ts": thread_id, "reply_count": reply_count, "subscribed": False}
        return self.items[timestamp]

    def _list_messages(self, request: FakeRequest, messages: list[JsonObject]) -> JsonObject:
        page, next_offset = self.slice_page(messages, request.query.get("cursor"))
        paging = {"has_more": bool(next_offset), "response_metadata": {"next_cursor": next_offset or ""}}
        return {"ok": True, "messages": page, "pin_count": 0, **paging}

    def build_error(self, status: int, message: str) -> FakeResponse:
        if status == 429:
            return FakeResponse(429)
        return FakeResponse(200, {"ok": False, "error": ERROR_CODES[status]})

    @declare_route("GET", API_URL + "/auth.test")
    def get_identity(self, _request: FakeRequest) -> object:
        identity = {"team": "Studio", "user": "demo", "team_id": TEAM_ID, "user_id": USER_ID}
        return {"ok": True, "url": "https://slack.example.com/", **identity}

    @declare_route("GET", API_URL + "/auth.revoke")
    def revoke_token(self, _request: FakeRequest) -> object:
        return {"ok": True, "revoked": True}

    @declare_route("GET", API_URL + "/users.info")
    def get_user(self, request: FakeRequest) -> object:
        profile = {"fields": None, **dict.fromkeys(PROFILE_TEXT_FIELDS, "")}
        user = {"id": request.query["user"], "name": "maya", "real_name": "Maya Chen", "profile": profile}
        return {"ok": True, "user": {**user, "is_bot": False, "is_app_user": False, "updated": 0}}

    @declare_route("GET", API_URL + "/conversations.list")
    def list_channels(self, _request: FakeRequest) -> object:
        channel = {
            "id": CHANNEL_ID,
            "name": "general",
            "name_normalized": "general",
            "created": 0,
            "creator": USER_ID,
            "is_channel": True,
            **{f"is_{flag}": False for flag in CHANNEL_FLAGS},
            **{name: {"value": "", "creator": "", "last_set": 0} for name in ("topic", "purpose")},
        }
        return {"ok": True, "channels": [channel]}

    @declare_route("GET", API_URL + "/conversations.history")
    def list_history(self, request: FakeRequest) -> object:
        messages = [message for message in reversed(self.items.values()) if "parent_user_id" not in message]
        return self._list_messages(request, messages)

    @declare_route("GET", API_URL + "/conversations.replies")
    def list_replies(self, request: FakeRequest) -> object:
        messages = [
            message for message in self.items.values() if message.get("thread_ts") == request.query["ts"]
        ]
        return self._list_messages(request, messages)

    @declare_route("POST", API_URL + "/chat.postMessage")
    def post_message(self, request: FakeRequest) -> object:
        message = self._add_message(request.body)
        return {"ok": True, "channel": CHANNEL_ID, "ts": message["ts"], "message": message}
