from dataclasses import dataclass
from typing import Any, Unpack

from deskmates.integrations.client import ProviderClient
from deskmates.integrations.toolsets.messenger import MessengerService
from deskmates.integrations.transport import RequestOptions


async def call_method(client: ProviderClient, method: str, **options: Unpack[RequestOptions]) -> Any:
    url = f"https://api.telegram.org/bot{client.credentials['bot_token']}/{method}"
    return (await client.post_json(url, **options))["result"]


@dataclass(frozen=True)
class TelegramService(MessengerService):
    client: ProviderClient

    async def send_message(self, chat_id: str, text: str) -> None:
        body = {"chat_id": chat_id, "text": text, "link_preview_options": {"is_disabled": True}}
        await call_method(self.client, "sendMessage", json=body)
