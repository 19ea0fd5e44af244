import hmac
import io
import json

from PIL import Image
from yarl import URL

from dev.providers.base import DEMO_ACCOUNT
from dev.providers.messengers import WHATSAPP_APP_SECRET
from dev.providers.sample_calls import ATTACHMENT_ID, CHAT_ID, FORM_VALUES


def sign_body(secret, body):
    return hmac.digest(secret.encode(), body, "sha256").hex()


def read_result(message):
    assert message["toolCall"]["status"] == "succeeded", message["error"] or message["toolCall"]
    return json.loads(message["toolCall"]["result"])


def read_fields(approval):
    return {field["name"]: field["value"] for field in approval["fields"] if field["value"]}


def list_linked_screens(message):
    return [card["screen"] for card in message["cards"]]


class Workspace:
    """A user with an agent that may use every provider."""

    def __init__(self, fakes, user, agent):
        self.fakes = fakes
        self.user = user
        self.agent = agent
        self.server = user.server

    async def start_authorization(self, provider):
        """Return the query of the provider's consent page."""
        response = await self.user.create_record(f"/integrations/{provider}/authorize")
        return dict(URL(response["authorizationUrl"]).query)

    async def finish_consent(self, query, account=DEMO_ACCOUNT):
        """Return the deep link to which the callback redirects."""
        parameters = {"state": query["state"], "code": self.fakes.oauth.grant_consent(query, account)}
        response = await self.server.anonymous.get("/integrations/oauth/callback", params=parameters)
        return URL(response.headers["Location"])

    async def connect(self, provider, account=DEMO_ACCOUNT):
        if provider in FORM_VALUES:
            path = f"/integrations/{provider}/credentials"
            return await self.user.create_record(path, values=FORM_VALUES[provider])
        link = await self.finish_consent(await self.start_authorization(provider), account)
        return await self.user.create_record("/integrations/oauth/complete", ticket=link.query["ticket"])

    async def disconnect(self, account):
        assert (await self.user.delete(f"/integrations/accounts/{account['id']}")).status_code == 204
        await self.server.run_periodic_tasks()

    async def get_integration(self, provider):
        return next(
            item for item in await self.user.list_items("/integrations") if item["provider"] == provider
        )

    async def update_agent(self, **fields):
        assert (await self.user.patch(f"/agents/{self.agent['id']}", fields)).is_success

    async def call_tool(self, name, /, **arguments):
        """Return the tool message, which may be waiting for an approval."""
        return await self.user.run_tool(self.agent, name, **arguments)

    async def list_pending_approvals(self):
        return [item for item in await self.user.list_items("/approvals") if item["state"] == "pending"]

    async def request_approval(self, name, /, **arguments):
        message = await self.call_tool(name, **arguments)
        assert message["toolCall"]["status"] == "approval_pending", message["error"]
        return (await self.list_pending_approvals())[0]

    async def approve(self, approval, **edits):
        """Return the message of the approved call."""
        socket = await self.user.connect_socket()
        await self.user.create_record(f"/approvals/{approval['id']}/approve", edits=edits)
        turn_id = (await socket.wait_for_event("tool:call"))["turnId"]
        await socket.wait_for_turn_end(turn_id)
        await socket.client.disconnect()
        return socket.list_events("tool:call", turnId=turn_id)[-1]["message"]

    async def complete_call(self, name, /, **arguments):
        """Call a tool, approve the call if it asks, and return its final message."""
        message = await self.call_tool(name, **arguments)
        if message["toolCall"]["status"] == "approval_pending":
            return await self.approve((await self.list_pending_approvals())[0])
        return message

    async def get_result(self, name, /, **arguments):
        return read_result(await self.complete_call(name, **arguments))

    async def get_error_code(self, name, /, **arguments):
        return (await self.complete_call(name, **arguments))["error"]["code"]

    def list_requests(self, method, url_part=""):
        requests = [exchange.request for exchange in self.fakes.exchanges]
        return [request for request in requests if request.method == method and url_part in request.url]

    def queue_errors(self, provider, status, count=1, message="Refused by the fake"):
        self.fakes.queued_responses.extend([self.fakes.apis[provider].build_error(status, message)] * count)

    async def upload_image(self, image=None):
        content = io.BytesIO()
        (image or Image.new("RGB", (8, 8))).save(content, "PNG")
        files = {"file": ("logo.png", content.getvalue())}
        assert (await self.user.post("/attachments", data={"id": ATTACHMENT_ID}, files=files)).is_success
        return (await self.user.get(f"/attachments/{ATTACHMENT_ID}")).content

    async def deliver_webhook(self, account, body, headers):
        path = f"/webhooks/{account['provider']}/{account['id']}"
        return await self.server.anonymous.post(path, content=body, headers=headers)

    async def deliver_whatsapp_change(self, account, secret=WHATSAPP_APP_SECRET, **value):
        value = value or {
            "contacts": [{"wa_id": CHAT_ID, "profile": {"name": "Leo"}}],
            "messages": [self.build_whatsapp_message(**{"from": CHAT_ID})],
        }
        change = {"field": "messages", "value": value | {"metadata": {"phone_number_id": "200"}}}
        body = json.dumps({"entry": [{"changes": [change]}]}).encode()
        return await self.deliver_webhook(
            account, body, {"X-Hub-Signature-256": f"sha256={sign_body(secret, body)}"}
        )

    def build_whatsapp_message(self, **fields):
        timestamp = f"{self.server.clock.get_current_time().timestamp():.0f}"
        return {"id": "wamid.in", "timestamp": timestamp, "type": "text", "text": {"body": "Hi"}, **fields}
