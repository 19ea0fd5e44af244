import asyncio
import html
from dataclasses import dataclass
from datetime import UTC, datetime

from deskmates.integrations.connection import Connection
from deskmates.integrations.errors import ProviderRejectedError
from deskmates.integrations.provider import JsonObject
from deskmates.integrations.tool_types import ResultPage
from deskmates.integrations.toolsets.team_chat import Channel, ChannelMessage, TeamChatService
from deskmates.integrations.transport import omit_none

API_URL = "https://slack.com/api"
# The most that an app outside the Slack Marketplace may request.
MESSAGE_PAGE_SIZE = 15


def _read_cursor(reply: JsonObject) -> str | None:
    return reply.get("response_metadata", {}).get("next_cursor") or None


def read_message_text(message: JsonObject) -> str:
    file_names = [f"[{file.get('name', 'file')}]" for file in message.get("files", [])]
    return " ".join([html.unescape(message.get("text", "")), *file_names]).strip()


@dataclass(frozen=True)
class SlackService(TeamChatService):
    connection: Connection
    # Slack cuts text at 40,000 characters, and escaping can make one character five.
    max_text_length: int = 8_000

    async def list_channels(self, cursor: str) -> ResultPage[Channel]:
        query = {
            "types": "public_channel,private_channel",
            "exclude_archived": "true",
            "limit": 200,
            "cursor": cursor or None,
        }
        reply = await self.connection.get_json(f"{API_URL}/conversations.list", query=query)
        return ResultPage(
            [Channel(item["id"], item["name"]) for item in reply["channels"]], _read_cursor(reply)
        )

    async def list_messages(self, channel_id: str, thread_id: str, cursor: str) -> ResultPage[ChannelMessage]:
        method = "conversations.replies" if thread_id else "conversations.history"
        query = {
            "channel": channel_id,
            "ts": thread_id or None,
            "limit": MESSAGE_PAGE_SIZE,
            "cursor": cursor or None,
        }
        reply = await self.connection.get_json(f"{API_URL}/{method}", query=query)
        user_ids = list({item["user"] for item in reply["messages"] if "user" in item})
        names = dict(zip(user_ids, await asyncio.gather(*map(self._fetch_user_name, user_ids)), strict=True))
        messages = [
            ChannelMessage(
                id=item["ts"],
                author=names.get(item.get("user")) or item.get("username", ""),
                text=read_message_text(item),
                sent_at=datetime.fromtimestamp(float(item["ts"]), UTC),
                reply_count=item.get("reply_count", 0),
            )
            for item in reply["messages"]
        ]
        return ResultPage(messages, _read_cursor(reply))

    async def post_message(self, channel_id: str, text: str, reply_to_message_id: str) -> str:
        body = {
            "channel": channel_id,
            # Entities disable <!channel>, user mentions and disguised links.
            "text": html.escape(text, quote=False),
            "thread_ts": reply_to_message_id or None,
            "unfurl_links": False,
            "unfurl_media": False,
        }
        reply = await self.connection.post_json(f"{API_URL}/chat.postMessage", json=omit_none(body))
        return str(reply["ts"])

    async def _fetch_user_name(self, user_id: str) -> str:
        try:
            reply = await self.connection.get_json(f"{API_URL}/users.info", query={"user": user_id})
        # A member of another organization can be invisible.
        except ProviderRejectedError:
            return user_id
        return str(reply["user"].get("real_name") or reply["user"]["name"])
