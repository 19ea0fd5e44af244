import secrets
from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus

from deskmates.integrations.client import ProviderClient
from deskmates.integrations.errors import CredentialsRejectedError, ProviderRejectedError
from deskmates.integrations.provider import JsonObject
from deskmates.integrations.tool_types import PAGE_SIZE, ResultPage
from deskmates.integrations.toolsets.team_chat import Channel, ChannelMessage, TeamChatService
from deskmates.integrations.transport import encode_segment, omit_none
from deskmates.tools.errors import InvalidToolArgumentsError

API_URL = "https://discord.com/api/v10"
# GUILD_TEXT and GUILD_ANNOUNCEMENT.
TEXT_CHANNEL_TYPES = (0, 5)
SUPPRESS_EMBEDS_FLAG = 1 << 2


def _parse_message(item: JsonObject) -> ChannelMessage:
    file_names = [f"[{attachment['filename']}]" for attachment in item["attachments"]]
    return ChannelMessage(
        id=item["id"],
        author=item["author"].get("global_name") or item["author"]["username"],
        text=" ".join([item["content"], *file_names]).strip(),
        sent_at=datetime.fromisoformat(item["timestamp"]),
        reply_count=(item.get("thread") or {}).get("message_count", 0),
    )


def _build_channel_url(channel_id: str) -> str:
    return f"{API_URL}/channels/{encode_segment(channel_id)}"


@dataclass(frozen=True)
class DiscordService(TeamChatService):
    client: ProviderClient
    max_text_length: int = 2_000

    async def list_channels(self, cursor: str) -> ResultPage[Channel]:
        guild_id = self.client.credentials["guild_id"]
        try:
            items = await self.client.get_json(f"{API_URL}/guilds/{guild_id}/channels") or []
        except ProviderRejectedError as error:
            if error.provider_status in (HTTPStatus.FORBIDDEN, HTTPStatus.NOT_FOUND):
                raise CredentialsRejectedError(f"The bot is no longer in guild_id={guild_id}") from None
            raise
        text_channels = [item for item in items if item["type"] in TEXT_CHANNEL_TYPES]
        return ResultPage([Channel(item["id"], item["name"]) for item in text_channels])

    async def list_messages(self, channel_id: str, thread_id: str, cursor: str) -> ResultPage[ChannelMessage]:
        # A thread is a channel that has the id of its first message. The bot could read any server's.
        url = _build_channel_url(thread_id or channel_id)
        if thread_id and (await self.client.get_json(url)).get("parent_id") != channel_id:
            raise InvalidToolArgumentsError(f"thread_id={thread_id} is not in channel={channel_id}")
        items = await self.client.get_json(
            f"{url}/messages", query={"limit": PAGE_SIZE, "before": cursor or None}
        )
        messages = [_parse_message(item) for item in items or []]
        return ResultPage(messages, messages[-1].id if len(messages) == PAGE_SIZE else None)

    async def post_message(self, channel_id: str, text: str, reply_to_message_id: str) -> str:
        body = {
            "content": text,
            "allowed_mentions": {"parse": []},
            "flags": SUPPRESS_EMBEDS_FLAG,
            "nonce": secrets.token_hex(12),
            "enforce_nonce": True,
            "message_reference": {"message_id": reply_to_message_id} if reply_to_message_id else None,
        }
        url = f"{_build_channel_url(channel_id)}/messages"
        return str((await self.client.post_json(url, json=omit_none(body), kind="idempotent_write"))["id"])
