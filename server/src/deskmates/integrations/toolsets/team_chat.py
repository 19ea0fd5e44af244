"""Team chat tools."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any, Protocol

from pydantic import Field

from deskmates.core.timezones import format_local_time
from deskmates.integrations.paging import collect_pages
from deskmates.integrations.tool_types import (
    AccountArguments,
    Identifier,
    IntegrationCall,
    IntegrationTool,
    JsonPage,
    PagedArguments,
    ResultPage,
    create_preview,
)
from deskmates.tools.errors import InvalidToolArgumentsError
from deskmates.tools.types import ApprovalPreview

MAX_CHANNEL_COUNT = 10_000


@dataclass(frozen=True)
class Channel:
    id: str
    name: str


@dataclass(frozen=True, kw_only=True)
class ChannelMessage:
    id: str
    author: str
    text: str
    sent_at: datetime
    reply_count: int = 0


class TeamChatService(Protocol):
    @property
    def max_text_length(self) -> int: ...

    async def list_channels(self, cursor: str) -> ResultPage[Channel]: ...

    async def list_messages(self, channel_id: str, thread_id: str, cursor: str) -> ResultPage[ChannelMessage]:
        """List a channel, or with `thread_id` the replies to that message."""

    async def post_message(self, channel_id: str, text: str, reply_to_message_id: str) -> str:
        """Return the id of the new message."""


TeamChatCall = IntegrationCall[TeamChatService]


class ChannelArguments(AccountArguments):
    channel: Identifier = Field(description="Id or name")


class ReadChannelArguments(ChannelArguments, PagedArguments):
    thread_id: str = Field(default="", pattern=r"^[0-9.]*$", description="The id of a message with replies")


class PostMessageArguments(ChannelArguments):
    text: str = Field(min_length=1)
    reply_to_message_id: str = Field(default="", pattern=r"^[0-9.]*$")


async def _resolve_channel(call: TeamChatCall, selector: str) -> Channel:
    """Look only among the account's channels. Discord's bot token could reach other users' servers."""
    channels = (await collect_pages(call.service.list_channels, MAX_CHANNEL_COUNT)).items
    matches = [channel for channel in channels if channel.id == selector] or [
        channel for channel in channels if channel.name.lower() == selector.removeprefix("#").lower()
    ]
    if len(matches) != 1:
        raise InvalidToolArgumentsError(
            f"channel={selector!r} matches {len(matches)} channels; pass an id from list_channels"
        )
    return matches[0]


async def _resolve_destination(call: TeamChatCall, arguments: PostMessageArguments) -> Channel:
    if len(arguments.text) > call.service.max_text_length:
        raise InvalidToolArgumentsError(
            f"text has {len(arguments.text)} characters; the limit is {call.service.max_text_length}"
        )
    return await _resolve_channel(call, arguments.channel)


async def list_channels(call: TeamChatCall, arguments: PagedArguments) -> ResultPage[Channel]:
    return await call.service.list_channels(arguments.cursor)


async def read_channel(call: TeamChatCall, arguments: ReadChannelArguments) -> JsonPage:
    channel = await _resolve_channel(call, arguments.channel)
    page = await call.service.list_messages(channel.id, arguments.thread_id, arguments.cursor)
    items = [
        {
            "id": message.id,
            "from": message.author,
            "sent": format_local_time(message.sent_at, call.context.timezone),
            "text": message.text,
            "reply_count": message.reply_count,
        }
        for message in page.items
    ]
    return ResultPage(items, page.next_cursor)


async def preview_post(call: TeamChatCall, arguments: PostMessageArguments) -> ApprovalPreview:
    channel = await _resolve_destination(call, arguments)
    return create_preview(
        arguments.model_copy(update={"channel": channel.id}),
        editable=["text"],
        **{"reply_channel" if arguments.reply_to_message_id else "channel": f"#{channel.name}"},
        text=arguments.text,
    )


async def post_to_channel(call: TeamChatCall, arguments: PostMessageArguments) -> object:
    channel = await _resolve_destination(call, arguments)
    message_id = await call.service.post_message(channel.id, arguments.text, arguments.reply_to_message_id)
    return {"status": "posted", "id": message_id}


TEAM_CHAT_TOOLS: list[IntegrationTool[TeamChatService, Any]] = [
    IntegrationTool(
        name="list_channels",
        description="List Slack or Discord channels.",
        arguments_model=PagedArguments,
        effect="read",
        run=list_channels,
    ),
    IntegrationTool(
        name="read_channel",
        description="Read the latest messages of a Slack or Discord channel, or one thread.",
        arguments_model=ReadChannelArguments,
        effect="read",
        run=read_channel,
    ),
    IntegrationTool(
        name="post_to_channel",
        description="Post or reply in a Slack or Discord channel. Mentions notify nobody.",
        arguments_model=PostMessageArguments,
        effect="external",
        build_preview=preview_post,
        run=post_to_channel,
    ),
]
