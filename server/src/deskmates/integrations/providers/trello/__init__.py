from deskmates.core.settings import Settings
from deskmates.integrations.client import ProviderClient
from deskmates.integrations.provider import Account, Provider, TokenForm, read_setting
from deskmates.integrations.providers.trello.tools import API_URL, TRELLO_TOOLS
from deskmates.integrations.schemas import CredentialField
from deskmates.integrations.transport import (
    Failure,
    HttpResponse,
    classify_response,
    parse_text_failure,
    resolve_url,
)


def _build_authorization(client: ProviderClient) -> str:
    api_key = read_setting(client.settings, "trello_api_key")
    return f'OAuth oauth_consumer_key="{api_key}", oauth_token="{client.credentials["token"]}"'


def _parse_failure(response: HttpResponse) -> Failure | None:
    failure = parse_text_failure(response)
    # Trello has no error codes, and also answers 401 for a board that the user may not open.
    if failure and response.status == 401 and "token" not in failure.message:
        return classify_response(response, failure.message, "rejected")
    return failure


def _get_credentials_url(settings: Settings) -> str:
    query = {
        "key": read_setting(settings, "trello_api_key"),
        "name": "Deskmates",
        "scope": "read,write",
        "expiration": "never",
        "response_type": "token",
    }
    return resolve_url(settings, "https://trello.com/1/authorize", query)


async def _fetch_account(client: ProviderClient) -> Account:
    member = await client.get_json(f"{API_URL}/members/me")
    return Account(
        id=member["id"], label=member["username"], grant_id=f"trello:{client.credentials['token']}"
    )


async def _revoke_token(client: ProviderClient) -> None:
    await client.send_request("DELETE", f"{API_URL}/tokens/{client.credentials['token']}/")


TRELLO = Provider(
    id="trello",
    name="Trello",
    authentication=TokenForm(
        fields=[CredentialField(name="token", kind="secret", pattern=r"^[A-Za-z0-9]+$")],
        fetch_account=_fetch_account,
        get_credentials_url=_get_credentials_url,
    ),
    required_settings=["trello_api_key"],
    tools=TRELLO_TOOLS,
    build_authorization=_build_authorization,
    parse_failure=_parse_failure,
    revoke=_revoke_token,
)
