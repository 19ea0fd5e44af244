import hmac

from dev.providers.base import FakeApi, FakeRequest, FakeResponse, declare_route

BOT_URL = "https://api.telegram.org/bot{token}"
GRAPH_NODE_URL = "https://graph.facebook.com/{version}/{id}"
WHATSAPP_APP_SECRET = "fakesecret"
BOT_CAPABILITIES = (
    "can_join_groups",
    "can_read_all_group_messages",
    "supports_guest_queries",
    "supports_inline_queries",
    "needs_inline_query_location",
    "can_connect_to_business",
    "has_main_web_app",
    "has_topics_enabled",
    "allows_users_to_create_topics",
    "has_topic_sidebar",
    "can_manage_bots",
    "supports_join_request_queries",
)


class FakeTelegram(FakeApi):
    settings = {"webhook_url": "{settings.public_url}"}
    hosts = ("api.telegram.org",)

    def build_error(self, status: int, message: str) -> FakeResponse:
        parameters = {"parameters": {"retry_after": 0}} if status == 429 else {}
        return FakeResponse(status, {"ok": False, "error_code": status, "description": message, **parameters})

    @declare_route("POST", BOT_URL + "/getMe")
    def get_bot(self, _request: FakeRequest, token: str) -> object:
        bot = {
            "id": int(token.partition(":")[0]),
            "is_bot": True,
            "first_name": "Demo",
            "username": "demo_bot",
        }
        return {"ok": True, "result": bot | dict.fromkeys(BOT_CAPABILITIES, False)}

    @declare_route("POST", BOT_URL + "/setWebhook")
    @declare_route("POST", BOT_URL + "/deleteWebhook")
    def change_webhook(self, _request: FakeRequest, _token: str) -> object:
        return {"ok": True, "result": True}

    @declare_route("POST", BOT_URL + "/sendMessage")
    def send_message(self, request: FakeRequest, _token: str) -> object:
        message = {
            "message_id": self.allocate_number(),
            "date": int(self.today.timestamp()),
            "chat": {"id": 1, "type": "private"},
            "text": request.body["text"],
        }
        return {"ok": True, "result": message}


class FakeWhatsApp(FakeApi):
    settings = {"webhook_url": "{settings.public_url}"}
    hosts = ("graph.facebook.com",)

    def build_error(self, status: int, message: str) -> FakeResponse:
        code = {401: 190, 429: 130429}.get(status, 100)
        error = {"message": message, "type": "OAuthException", "code": code}
        return FakeResponse(400 if status < 500 else 500, {"error": error})

    @declare_route("GET", GRAPH_NODE_URL)
    def get_phone_number(self, request: FakeRequest, _version: str, phone_number_id: str) -> object:
        access_token = request.headers["Authorization"].removeprefix("Bearer ")
        expected_proof = hmac.digest(WHATSAPP_APP_SECRET.encode(), access_token.encode(), "sha256").hex()
        if request.query["appsecret_proof"] != expected_proof:
            return self.build_error(400, "Invalid appsecret_proof provided in the API argument")
        return {"id": phone_number_id, "display_phone_number": "+1 555 0100"}

    @declare_route("POST", GRAPH_NODE_URL + "/subscribed_apps")
    @declare_route("DELETE", GRAPH_NODE_URL + "/subscribed_apps")
    def change_subscription(self, _request: FakeRequest, _version: str, _account_id: str) -> object:
        return {"success": True}

    @declare_route("POST", GRAPH_NODE_URL + "/messages")
    def send_message(self, _request: FakeRequest, _version: str, _phone_number_id: str) -> object:
        return {"messaging_product": "whatsapp", "messages": [{"id": f"wamid.{self.allocate_number()}"}]}
