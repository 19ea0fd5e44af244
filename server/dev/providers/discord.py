from dev.providers.base import FakeApi, FakeRequest, FakeResponse, JsonObject, declare_route

API_URL = "https://discord.com/api/v10"
GUILD_ID = "9000"
CHANNEL_ID = "9001"
AUTHOR = {
    "id": "9002",
    "username": "maya",
    "global_name": "Maya Chen",
    "discriminator": "0",
    "avatar": None,
    "primary_guild": None,
    "public_flags": 0,
    "flags": 0,
}


class FakeDiscord(FakeApi):
    settings = {
        "discord_client_id": "fake-client",
        "discord_client_secret": "fake-secret",
        "discord_bot_token": "fake-bot-token",
    }
    hosts = ("discord.com",)

    def add_sample_data(self) -> None:
        self.items: dict[str, JsonObject] = {}
        for text in ("Welcome!", "The stream starts at eight", "Does anyone have the slides?"):
            self.add_message(text)

    def add_message(self, text: str) -> JsonObject:
        message_id = str(self.allocate_number())
        self.items[message_id] = {
            "id": message_id,
            "channel_id": CHANNEL_ID,
            "type": 0,
            "flags": 0,
            "content": text,
            "author": AUTHOR,
            "timestamp": self.today.isoformat(),
            "edited_timestamp": None,
            **dict.fromkeys(("pinned", "mention_everyone", "tts"), False),
            **{name: [] for name in ("mentions", "mention_roles", "attachments", "embeds", "components")},
        }
        return self.items[message_id]

    def build_error(self, status: int, message: str) -> FakeResponse:
        rate_limit = {"retry_after": 0.01, "global": False} if status == 429 else {}
        return FakeResponse(status, {"code": 0, "message": message, **rate_limit})

    @declare_route("GET", API_URL + "/guilds/{id}/channels")
    def list_channels(self, _request: FakeRequest, guild_id: str) -> object:
        return [
            {"id": CHANNEL_ID, "type": 0, "name": "general", "guild_id": guild_id, "flags": 0, "position": 0}
        ]

    @declare_route("GET", API_URL + "/channels/{id}")
    def get_thread(self, _request: FakeRequest, thread_id: str) -> object:
        return {"id": thread_id, "type": 11, "parent_id": CHANNEL_ID if thread_id in self.items else "1"}

    @declare_route("GET", API_URL + "/channels/{id}/messages")
    def list_messages(self, request: FakeRequest, channel_id: str) -> object:
        messages = [
            message
            for message in reversed(self.items.values())
            if message["channel_id"] == channel_id
            and int(message["id"]) < float(request.query.get("before", "inf"))
        ]
        return messages[: int(request.query["limit"])]

    @declare_route("POST", API_URL + "/channels/{id}/messages")
    def post_message(self, request: FakeRequest, _channel_id: str) -> object:
        return self.add_message(request.body["content"])

    @declare_route("DELETE", API_URL + "/users/@me/guilds/{id}")
    def leave_guild(self, _request: FakeRequest, _guild_id: str) -> object:
        return FakeResponse(204)
