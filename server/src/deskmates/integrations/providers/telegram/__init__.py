from deskmates.integrations.client import ProviderClient
from deskmates.integrations.provider import Account, Provider, TokenForm
from deskmates.integrations.providers.telegram.service import TelegramService, call_method
from deskmates.integrations.providers.telegram.webhook import TELEGRAM_WEBHOOK
from deskmates.integrations.schemas import CredentialField
from deskmates.integrations.toolsets.messenger import MESSENGER_TOOLS
from deskmates.integrations.transport import Failure, HttpResponse, classify_response


def _parse_failure(response: HttpResponse) -> Failure | None:
    if response.json.get("ok"):
        return None
    message, parameters = response.json.get("description"), response.json.get("parameters", {})
    if "migrate_to_chat_id" in parameters:
        message = f"{message}; the chat is now chat_id={parameters['migrate_to_chat_id']}"
    return classify_response(response, message, retry_after_seconds=parameters.get("retry_after"))


async def _fetch_account(client: ProviderClient) -> Account:
    bot = await call_method(client, "getMe", kind="read")
    return Account(id=str(bot["id"]), label=f"@{bot['username']}", grant_id=f"telegram:{bot['id']}")


async def _delete_webhook(client: ProviderClient) -> None:
    """Only a bot's owner can revoke its token, so this ends what the server receives."""
    await call_method(client, "deleteWebhook", json={})


TELEGRAM = Provider(
    id="telegram",
    name="Telegram",
    authentication=TokenForm(
        fields=[CredentialField(name="bot_token", kind="secret", pattern=r"^\d+:[\w-]+$")],
        fetch_account=_fetch_account,
        get_credentials_url=lambda _settings: "https://t.me/BotFather",
    ),
    required_settings=["webhook_base_url"],
    tools=MESSENGER_TOOLS,
    create_service=TelegramService,
    # The token is part of the URL.
    build_authorization=lambda _client: None,
    parse_failure=_parse_failure,
    revoke=_delete_webhook,
    webhook=TELEGRAM_WEBHOOK,
)
