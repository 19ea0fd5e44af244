"""Jira Cloud. Atlassian documents no revocation call, so disconnecting only deletes the tokens."""

from deskmates.integrations.client import ProviderClient
from deskmates.integrations.provider import Account, JsonObject, OAuth, Provider
from deskmates.integrations.providers.jira.service import GATEWAY_URL, JiraService, build_site_url
from deskmates.integrations.providers.jira.webhook import JIRA_WEBHOOK
from deskmates.integrations.toolsets.issues import ISSUE_TOOLS
from deskmates.integrations.transport import Failure, HttpResponse, classify_response


def _parse_failure(response: HttpResponse) -> Failure | None:
    if response.status < 300:
        return None
    error = response.json
    field_messages = [f"{name}: {message}" for name, message in error.get("errors", {}).items()]
    messages = [*error.get("errorMessages", []), *field_messages]
    return classify_response(response, "; ".join(messages) or error.get("message"))


async def _list_accounts(client: ProviderClient, _token_reply: JsonObject) -> list[Account]:
    accounts = []
    for site in await client.get_json(f"{GATEWAY_URL}/oauth/token/accessible-resources"):
        if "read:jira-work" in site["scopes"]:
            user = await client.get_json(f"{build_site_url(site['id'])}/myself")
            account = Account(
                id=f"{site['id']}:{user['accountId']}",
                label=f"{user['displayName']} · {site['name']}",
                grant_id=f"jira:{user['accountId']}",
                details={"cloud_id": site["id"], "site_url": site["url"]},
            )
            accounts.append(account)
    return accounts


JIRA = Provider(
    id="jira",
    name="Jira",
    authentication=OAuth(
        vendor="jira",
        authorization_url="https://auth.atlassian.com/authorize",
        token_url="https://auth.atlassian.com/oauth/token",
        scopes=["read:jira-work", "write:jira-work", "read:jira-user", "offline_access"],
        authorization_parameters={"audience": "api.atlassian.com", "prompt": "consent"},
        uses_pkce=False,
        token_encoding="json",
        list_accounts=_list_accounts,
    ),
    tools=ISSUE_TOOLS,
    create_service=JiraService,
    parse_failure=_parse_failure,
    webhook=JIRA_WEBHOOK,
)
