import time

from deskmates.integrations.client import ProviderClient
from deskmates.integrations.provider import Account, JsonObject, OAuth, Provider
from deskmates.integrations.providers.github.files import FILE_TOOLS
from deskmates.integrations.providers.github.service import API_URL, GitHubService
from deskmates.integrations.providers.github.webhook import GITHUB_WEBHOOK
from deskmates.integrations.toolsets.issues import ISSUE_TOOLS
from deskmates.integrations.transport import Failure, HttpResponse, classify_response, encode_segment

SECONDARY_LIMIT_DELAY_SECONDS = 60


def _parse_failure(response: HttpResponse) -> Failure | None:
    if response.status < 300:
        return None
    headers, error = response.headers, response.json
    message = f"{error.get('message', '')} {error.get('errors', '')}".strip()
    if response.status in (403, 429):
        if "Retry-After" in headers:
            return classify_response(response, message, "rate_limit")
        if headers.get("X-RateLimit-Remaining") == "0":
            delay_seconds = max(int(headers["X-RateLimit-Reset"]) - time.time(), 0)
            return classify_response(response, message, "rate_limit", delay_seconds)
        if "rate limit" in message:
            return classify_response(response, message, "rate_limit", SECONDARY_LIMIT_DELAY_SECONDS)
    return classify_response(response, message)


async def _list_accounts(client: ProviderClient, _token_reply: JsonObject) -> list[Account]:
    user = await client.get_json(f"{API_URL}/user")
    return [Account(id=str(user["id"]), label=user["login"], grant_id=f"github:{user['id']}")]


GITHUB_OAUTH = OAuth(
    vendor="github",
    authorization_url="https://github.com/login/oauth/authorize",
    token_url="https://github.com/login/oauth/access_token",
    scopes=["repo"],
    authorization_parameters={"prompt": "select_account"},
    list_accounts=_list_accounts,
)


async def _revoke_grant(client: ProviderClient) -> None:
    client_id, _ = GITHUB_OAUTH.get_client_credentials(client.settings)
    await client.send_request(
        "DELETE",
        f"{API_URL}/applications/{encode_segment(client_id)}/grant",
        headers=GITHUB_OAUTH.build_client_headers(client.settings),
        json={"access_token": client.credentials["access_token"]},
    )


GITHUB = Provider(
    id="github",
    name="GitHub",
    authentication=GITHUB_OAUTH,
    tools=[*ISSUE_TOOLS, *FILE_TOOLS],
    create_service=GitHubService,
    headers={"Accept": "application/vnd.github+json", "X-GitHub-Api-Version": "2022-11-28"},
    parse_failure=_parse_failure,
    revoke=_revoke_grant,
    webhook=GITHUB_WEBHOOK,
)
