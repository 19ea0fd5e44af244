"""Discord. The operator's bot makes every call, and an account is one server to which a user added it."""

from contextlib import suppress

from deskmates.integrations.client import ProviderClient
from deskmates.integrations.errors import ProviderRejectedError
from deskmates.integrations.provider import Account, JsonObject, OAuth, Provider, read_setting
from deskmates.integrations.providers.discord.service import API_URL, DiscordService
from deskmates.integrations.toolsets.team_chat import TEAM_CHAT_TOOLS
from deskmates.integrations.transport import Failure, HttpResponse, classify_response

TOKEN_URL = "https://discord.com/api/oauth2/token"
# View Channels, Send Messages and Read Message History.
BOT_PERMISSIONS = "68608"


def _parse_failure(response: HttpResponse) -> Failure | None:
    if response.status < 300:
        return None
    if response.status == 401:
        return classify_response(response, "DESKMATES_DISCORD_BOT_TOKEN was refused", "rejected")
    error = response.json
    return classify_response(response, error.get("message"), retry_after_seconds=error.get("retry_after"))


async def _list_accounts(_client: ProviderClient, token_reply: JsonObject) -> list[Account]:
    # Only the token reply proves the server; the guild_id of the redirect can be forged.
    if not (guild := token_reply.get("guild")):
        return []
    details = {"guild_id": guild["id"]}
    return [Account(id=guild["id"], label=guild["name"], grant_id=f"discord:{guild['id']}", details=details)]


DISCORD_OAUTH = OAuth(
    vendor="discord",
    authorization_url="https://discord.com/oauth2/authorize",
    token_url=TOKEN_URL,
    scopes=["bot", "identify"],
    authorization_parameters={"permissions": BOT_PERMISSIONS},
    list_accounts=_list_accounts,
)


async def _revoke_access(client: ProviderClient) -> None:
    # The bot may already have been removed.
    with suppress(ProviderRejectedError):
        await client.send_request("DELETE", f"{API_URL}/users/@me/guilds/{client.credentials['guild_id']}")
    await client.post_json(
        f"{TOKEN_URL}/revoke",
        headers=DISCORD_OAUTH.build_client_headers(client.settings),
        data={"token": client.credentials["refresh_token"]},
    )


DISCORD = Provider(
    id="discord",
    name="Discord",
    authentication=DISCORD_OAUTH,
    required_settings=["discord_bot_token"],
    tools=TEAM_CHAT_TOOLS,
    # The user's own token is not used after connecting, so it is never refreshed.
    create_service=lambda connection: DiscordService(
        ProviderClient(connection.resources, connection.provider, connection.credentials)
    ),
    headers={"User-Agent": "DiscordBot (Deskmates, 1)"},
    build_authorization=lambda client: f"Bot {read_setting(client.settings, 'discord_bot_token')}",
    parse_failure=_parse_failure,
    revoke=_revoke_access,
)
