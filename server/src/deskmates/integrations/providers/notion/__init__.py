from deskmates.integrations.client import ProviderClient
from deskmates.integrations.provider import Account, JsonObject, OAuth, Provider
from deskmates.integrations.providers.notion.tools import API_URL, NOTION_TOOLS
from deskmates.integrations.transport import Failure, HttpResponse, classify_response

OVERLOADED_STATUS = 529


def _parse_failure(response: HttpResponse) -> Failure | None:
    if response.status < 300:
        return None
    is_overloaded = response.status == OVERLOADED_STATUS
    return classify_response(response, response.json.get("message"), "rate_limit" if is_overloaded else None)


async def _list_accounts(_client: ProviderClient, token_reply: JsonObject) -> list[Account]:
    workspace_id = token_reply["workspace_id"]
    label = token_reply["workspace_name"] or workspace_id
    return [Account(id=workspace_id, label=label, grant_id=f"notion:{token_reply['bot_id']}")]


NOTION_OAUTH = OAuth(
    vendor="notion",
    authorization_url=f"{API_URL}/oauth/authorize",
    token_url=f"{API_URL}/oauth/token",
    authorization_parameters={"owner": "user"},
    uses_pkce=False,
    token_encoding="json",
    client_authentication="basic",
    list_accounts=_list_accounts,
)


async def _revoke_token(client: ProviderClient) -> None:
    await client.post_json(
        f"{API_URL}/oauth/revoke",
        headers=NOTION_OAUTH.build_client_headers(client.settings),
        json={"token": client.credentials["access_token"]},
    )


NOTION = Provider(
    id="notion",
    name="Notion",
    authentication=NOTION_OAUTH,
    tools=NOTION_TOOLS,
    headers={"Notion-Version": "2026-03-11"},
    parse_failure=_parse_failure,
    revoke=_revoke_token,
)
