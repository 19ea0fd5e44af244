"""Sign-in, errors and paging of Microsoft Graph."""

from collections.abc import Callable, Mapping, Sequence
from typing import Any
from urllib.parse import quote, urlsplit

from deskmates.agents.schemas import IntegrationProvider
from deskmates.integrations.client import ProviderClient
from deskmates.integrations.connection import Connection
from deskmates.integrations.provider import Account, JsonObject, OAuth, Provider
from deskmates.integrations.tool_types import IntegrationTool, JsonPage, ResultPage
from deskmates.integrations.transport import Failure, HttpResponse, classify_response

USER_URL = "https://graph.microsoft.com/v1.0/me"
OAUTH_URL = "https://login.microsoftonline.com/common/oauth2/v2.0"
QUERY_SAFE_CHARACTERS = "%!$&'()*+,;=:@/?"


def _parse_failure(response: HttpResponse) -> Failure | None:
    if response.status < 300:
        return None
    error = response.json.get("error")
    return classify_response(response, error and f"{error.get('code')}: {error.get('message')}")


async def _list_accounts(client: ProviderClient, _token_reply: JsonObject) -> list[Account]:
    profile = await client.get_json(USER_URL, query={"$select": "id,mail,userPrincipalName"})
    label = profile.get("mail") or profile["userPrincipalName"]
    return [Account(id=profile["id"], label=label, grant_id=f"microsoft:{profile['id']}")]


def declare_microsoft_provider(
    provider_id: IntegrationProvider,
    name: str,
    *,
    scopes: Sequence[str],
    tools: Sequence[IntegrationTool[Any, Any]],
    create_service: Callable[[Connection], object],
) -> Provider:
    """Microsoft has no call that revokes one app's grant, so disconnecting only deletes the tokens."""
    return Provider(
        id=provider_id,
        name=name,
        authentication=OAuth(
            vendor="microsoft",
            authorization_url=f"{OAUTH_URL}/authorize",
            token_url=f"{OAUTH_URL}/token",
            scopes=["offline_access", "User.Read", *scopes],
            authorization_parameters={"prompt": "select_account"},
            list_accounts=_list_accounts,
        ),
        tools=tools,
        create_service=create_service,
        # By default an item's id changes when it moves.
        headers={"Prefer": 'IdType="ImmutableId", outlook.body-content-type="text"'},
        parse_failure=_parse_failure,
    )


async def fetch_page(client: ProviderClient, url: str, query: Mapping[str, Any], cursor: str) -> JsonPage:
    """The cursor is only the query of `@odata.nextLink`, so a model cannot send the token to another URL."""
    if cursor:
        reply = await client.get_json(f"{url}?{quote(cursor, safe=QUERY_SAFE_CHARACTERS)}")
    else:
        reply = await client.get_json(url, query=query)
    return ResultPage(reply.get("value", []), urlsplit(reply.get("@odata.nextLink") or "").query or None)
