"""Slack, with a user token. A bot token is shared by a workspace, and would expose colleagues' channels."""

from deskmates.integrations.client import ProviderClient
from deskmates.integrations.provider import Account, JsonObject, OAuth, Provider
from deskmates.integrations.providers.slack.service import API_URL, SlackService
from deskmates.integrations.providers.slack.webhook import SLACK_WEBHOOK
from deskmates.integrations.toolsets.team_chat import TEAM_CHAT_TOOLS
from deskmates.integrations.transport import Failure, FailureKind, HttpResponse, classify_response

USER_SCOPES = "channels:read,channels:history,groups:read,groups:history,chat:write,users:read"
FAILURE_KINDS: dict[str, FailureKind] = {
    "invalid_auth": "credentials",
    "not_authed": "credentials",
    "token_expired": "credentials",
    "token_revoked": "credentials",
    "account_inactive": "credentials",
    "ratelimited": "rate_limit",
    "rate_limited": "rate_limit",
    "internal_error": "server",
    "fatal_error": "server",
    "service_unavailable": "server",
}


def _parse_failure(response: HttpResponse) -> Failure | None:
    # Failures arrive with status 200.
    if response.json.get("ok"):
        return None
    error_code = response.json.get("error")
    return classify_response(response, error_code, FAILURE_KINDS.get(error_code))


async def _list_accounts(client: ProviderClient, _token_reply: JsonObject) -> list[Account]:
    identity = await client.get_json(f"{API_URL}/auth.test")
    account_id = f"{identity['team_id']}:{identity['user_id']}"
    label = f"{identity['user']} · {identity['team']}"
    return [Account(id=account_id, label=label, grant_id=f"slack:{account_id}")]


async def _revoke_token(client: ProviderClient) -> None:
    await client.get_json(f"{API_URL}/auth.revoke")


SLACK = Provider(
    id="slack",
    name="Slack",
    authentication=OAuth(
        vendor="slack",
        authorization_url="https://slack.com/oauth/v2/authorize",
        token_url=f"{API_URL}/oauth.v2.access",
        authorization_parameters={"user_scope": USER_SCOPES},
        # PKCE would irreversibly turn the operator's app into a public client.
        uses_pkce=False,
        # A code exchange nests the user token; a refresh does not.
        select_tokens=lambda reply: reply.get("authed_user", reply),
        list_accounts=_list_accounts,
    ),
    tools=TEAM_CHAT_TOOLS,
    create_service=SlackService,
    parse_failure=_parse_failure,
    revoke=_revoke_token,
    webhook=SLACK_WEBHOOK,
)
