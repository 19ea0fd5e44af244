"""Messenger tools. Neither API has a history, so reading returns what the webhook has stored."""

from typing import Any, Protocol

from pydantic import Field
from sqlmodel import col, select

from deskmates.core.database import DatabaseSession
from deskmates.core.pagination import PageRequest, list_records
from deskmates.core.timezones import format_local_time
from deskmates.integrations.models import Integration, WebhookEvent
from deskmates.integrations.tool_types import (
    PAGE_SIZE,
    AccountArguments,
    IntegrationCall,
    IntegrationTool,
    JsonPage,
    PagedArguments,
    ResultPage,
    create_preview,
)
from deskmates.tools.types import ApprovalPreview


class MessengerService(Protocol):
    async def send_message(self, chat_id: str, text: str) -> None: ...


MessengerCall = IntegrationCall[MessengerService]


class ReadMessagesArguments(PagedArguments):
    chat_id: str = ""


class ChatArguments(AccountArguments):
    chat_id: str = Field(pattern=r"^[@+-]?[A-Za-z0-9_.]{1,140}$")


class SendMessageArguments(ChatArguments):
    text: str = Field(min_length=1, max_length=4_096)


def find_latest_event(
    session: DatabaseSession, integration: Integration, chat_id: str
) -> WebhookEvent | None:
    """Find the last message from a chat. Delivery failures have no `chat_name` and are skipped."""
    statement = select(WebhookEvent).where(
        WebhookEvent.integration_id == integration.id,
        WebhookEvent.chat_id == chat_id.removeprefix("+"),
        WebhookEvent.chat_name != "",
    )
    return session.exec(statement.order_by(col(WebhookEvent.sent_at).desc()).limit(1)).first()


async def describe_chat(call: IntegrationCall[Any], chat_id: str) -> str:
    """Anyone can choose any name, so the id is always shown."""
    event = await call.resources.database.run_query(find_latest_event, call.accounts[0].integration, chat_id)
    return f"{chat_id} ({event.chat_name})" if event else chat_id


async def read_messages(call: MessengerCall, arguments: ReadMessagesArguments) -> JsonPage:
    account_names = {account.integration.id: account.name for account in call.accounts}
    conditions = [col(WebhookEvent.integration_id).in_(account_names)]
    if arguments.chat_id:
        conditions.append(col(WebhookEvent.chat_id).in_([arguments.chat_id.removeprefix("+")]))
    request = PageRequest.model_construct(cursor=arguments.cursor, limit=PAGE_SIZE)
    page = await call.resources.database.run_query(
        list_records, WebhookEvent, call.context.user_id, request, *conditions
    )
    items = [
        {
            "account": account_names[event.integration_id],
            "chat_id": event.chat_id,
            "chat": event.chat_name,
            "from": event.sender,
            "sent": format_local_time(event.sent_at, call.context.timezone),
            "text": event.text,
        }
        for event in page.items
    ]
    return ResultPage(items, page.next_cursor)


async def preview_message(call: MessengerCall, arguments: SendMessageArguments) -> ApprovalPreview:
    recipient = await describe_chat(call, arguments.chat_id)
    return create_preview(arguments, editable=["text"], to=recipient, text=arguments.text)


async def send_message(call: MessengerCall, arguments: SendMessageArguments) -> object:
    await call.service.send_message(arguments.chat_id, arguments.text)
    return {"status": "sent"}


MESSENGER_TOOLS: list[IntegrationTool[MessengerService, Any]] = [
    IntegrationTool(
        name="read_messenger_messages",
        description="List what the user's Telegram bot or WhatsApp number received, newest first.",
        arguments_model=ReadMessagesArguments,
        effect="read",
        spans_accounts=True,
        run=read_messages,
    ),
    IntegrationTool(
        name="send_messenger_message",
        description="Send plain text on Telegram or WhatsApp to the chat_id of a received message.",
        arguments_model=SendMessageArguments,
        effect="external",
        build_preview=preview_message,
        run=send_message,
    ),
]
