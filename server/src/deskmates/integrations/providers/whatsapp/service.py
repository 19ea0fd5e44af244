from dataclasses import dataclass
from datetime import timedelta

from pydantic import Field

from deskmates.integrations.client import ProviderClient
from deskmates.integrations.connection import Connection
from deskmates.integrations.provider import JsonObject
from deskmates.integrations.tool_types import IntegrationCall, IntegrationTool, Title, create_preview
from deskmates.integrations.toolsets.messenger import (
    ChatArguments,
    MessengerService,
    describe_chat,
    find_latest_event,
)
from deskmates.tools.errors import ToolError
from deskmates.tools.types import ApprovalPreview

SERVICE_WINDOW = timedelta(hours=24)


class ServiceWindowClosedError(ToolError):
    code = "whatsapp_window_closed"


def build_graph_url(client: ProviderClient, path: str) -> str:
    return f"https://graph.facebook.com/{client.settings.whatsapp_api_version}/{path}"


@dataclass(frozen=True)
class WhatsAppService(MessengerService):
    connection: Connection

    async def send_message(self, chat_id: str, text: str) -> None:
        # Meta can answer 200 for such a message and then drop it, so the window is checked here.
        resources = self.connection.resources
        event = await resources.database.run_query(find_latest_event, self.connection.integration, chat_id)
        if event is None or event.sent_at + SERVICE_WINDOW < resources.clock.get_current_time():
            raise ServiceWindowClosedError(
                f"chat_id={chat_id} has not written within 24 hours; only send_whatsapp_template can reach it"
            )
        await self.send_content(chat_id, "text", {"body": text, "preview_url": False})

    async def send_content(self, chat_id: str, content_type: str, content: JsonObject) -> None:
        # A person with a username can have only a business-scoped user id.
        address_field = "to" if chat_id.removeprefix("+").isdecimal() else "recipient"
        body = {
            "messaging_product": "whatsapp",
            "recipient_type": "individual",
            address_field: chat_id,
            "type": content_type,
            content_type: content,
        }
        url = build_graph_url(self.connection, f"{self.connection.credentials['phone_number_id']}/messages")
        await self.connection.post_json(url, json=body)


class SendTemplateArguments(ChatArguments):
    template: str = Field(pattern=r"^[a-z0-9_]{1,512}$")
    language: str = Field(pattern=r"^[a-z]{2,3}(_[A-Z]{2})?$")
    parameters: list[Title] = Field(default=[], max_length=30)


async def _preview_template(
    call: IntegrationCall[WhatsAppService], arguments: SendTemplateArguments
) -> ApprovalPreview:
    return create_preview(
        arguments,
        to=await describe_chat(call, arguments.chat_id),
        template=f"{arguments.template} ({arguments.language})",
        parameters=arguments.parameters,
    )


async def _send_template(call: IntegrationCall[WhatsAppService], arguments: SendTemplateArguments) -> object:
    parameters = [{"type": "text", "text": text} for text in arguments.parameters]
    template = {
        "name": arguments.template,
        "language": {"policy": "deterministic", "code": arguments.language},
        "components": [{"type": "body", "parameters": parameters}] if parameters else [],
    }
    await call.service.send_content(arguments.chat_id, "template", template)
    return {"status": "sent"}


TEMPLATE_TOOL = IntegrationTool(
    name="send_whatsapp_template",
    description="Send an approved WhatsApp template. chat_id is a phone number with + and country code.",
    arguments_model=SendTemplateArguments,
    effect="external",
    build_preview=_preview_template,
    run=_send_template,
)
