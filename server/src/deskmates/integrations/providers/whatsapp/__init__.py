import hmac

from deskmates.integrations.client import ProviderClient
from deskmates.integrations.provider import Account, Provider, TokenForm
from deskmates.integrations.providers.whatsapp.service import TEMPLATE_TOOL, WhatsAppService, build_graph_url
from deskmates.integrations.providers.whatsapp.webhook import WHATSAPP_WEBHOOK, delete_subscription
from deskmates.integrations.schemas import CredentialField
from deskmates.integrations.toolsets.messenger import MESSENGER_TOOLS
from deskmates.integrations.transport import Failure, FailureKind, HttpResponse, classify_response

FAILURE_KINDS: dict[int, FailureKind] = {
    190: "credentials",
    4: "rate_limit",
    80007: "rate_limit",
    130429: "rate_limit",
    131056: "rate_limit",
}


def _parse_failure(response: HttpResponse) -> Failure | None:
    if response.status < 300:
        return None
    error = response.json.get("error", {})
    return classify_response(response, error.get("message"), FAILURE_KINDS.get(error.get("code")))


async def _fetch_account(client: ProviderClient) -> Account:
    credentials = client.credentials
    # Meta checks the proof, so a mistyped app secret fails here and not with every later webhook.
    proof = hmac.digest(credentials["app_secret"].encode(), credentials["access_token"].encode(), "sha256")
    phone_number = await client.get_json(
        build_graph_url(client, credentials["phone_number_id"]),
        query={"fields": "display_phone_number", "appsecret_proof": proof.hex()},
    )
    return Account(
        id=credentials["phone_number_id"],
        label=phone_number["display_phone_number"],
        grant_id=f"whatsapp:{credentials['business_account_id']}",
    )


WHATSAPP = Provider(
    id="whatsapp",
    name="WhatsApp",
    authentication=TokenForm(
        fields=[
            CredentialField(name="phone_number_id", kind="number", pattern=r"^\d+$"),
            CredentialField(name="business_account_id", kind="number", pattern=r"^\d+$"),
            CredentialField(name="access_token", kind="secret", pattern=r"^[\w-]+$"),
            CredentialField(name="app_secret", kind="secret", pattern=r"^\w+$"),
        ],
        fetch_account=_fetch_account,
        get_credentials_url=lambda _settings: "https://developers.facebook.com/apps/",
    ),
    required_settings=["webhook_base_url"],
    tools=[*MESSENGER_TOOLS, TEMPLATE_TOOL],
    create_service=WhatsAppService,
    parse_failure=_parse_failure,
    revoke=delete_subscription,
    webhook=WHATSAPP_WEBHOOK,
)
