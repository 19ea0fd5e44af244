"""The OAuth token endpoint and the stored form of credentials."""

import orjson

from deskmates.core.resources import Resources
from deskmates.core.vault import Vault
from deskmates.integrations.errors import ProviderUnavailableError
from deskmates.integrations.provider import Credentials, JsonObject, OAuth, Provider
from deskmates.integrations.transport import (
    Failure,
    HttpResponse,
    RequestOptions,
    Transport,
    classify_response,
)

# RFC 6749's code, then those of Atlassian, GitHub and Slack.
INVALID_GRANT_CODES = (
    "invalid_grant",
    "unauthorized_client",
    "bad_refresh_token",
    "bad_verification_code",
    "invalid_refresh_token",
    "invalid_code",
)


def encrypt_credentials(vault: Vault, credentials: Credentials) -> str:
    return vault.encrypt_secret(orjson.dumps(credentials).decode())


def decrypt_credentials(vault: Vault, ciphertext: str) -> Credentials:
    credentials: Credentials = orjson.loads(vault.decrypt_secret(ciphertext))
    return credentials


def _parse_token_failure(response: HttpResponse) -> Failure | None:
    # GitHub and Slack report errors with status 200, and Notion names the field `code`.
    error_code = response.json.get("error") or response.json.get("code")
    if response.status < 300 and not error_code:
        return None
    if error_code in INVALID_GRANT_CODES:
        return classify_response(response, error_code, "credentials")
    # A 401 here concerns the operator's client secret, so the user's grant is still valid.
    return classify_response(response, error_code, "rejected" if response.status == 401 else None)


async def request_tokens(
    resources: Resources, provider: Provider, grant: dict[str, str]
) -> tuple[Credentials, JsonObject]:
    """Exchange a code or a refresh token. Return the credentials and the whole reply."""
    oauth = provider.authentication
    assert isinstance(oauth, OAuth)
    headers = {**provider.headers, "Accept": "application/json"}
    if oauth.client_authentication == "basic":
        headers |= oauth.build_client_headers(resources.settings)
    else:
        client_id, client_secret = oauth.get_client_credentials(resources.settings)
        grant = grant | {"client_id": client_id, "client_secret": client_secret}
    options = RequestOptions(headers=headers, kind="read")
    if oauth.token_encoding == "json":
        options["json"] = grant
    else:
        options["data"] = grant
    transport = Transport(resources, provider.name, _parse_token_failure)
    reply = (await transport.send_request("POST", oauth.token_url, options)).json

    tokens = oauth.select_tokens(reply)
    credentials = {name: tokens[name] for name in ("access_token", "refresh_token") if tokens.get(name)}
    if "access_token" not in credentials:
        raise ProviderUnavailableError(f"{provider.name}: the token reply has no access_token")
    expires_in = tokens.get("expires_in")
    current_timestamp = resources.clock.get_current_time().timestamp()
    return credentials | {"expires_at": current_timestamp + int(expires_in) if expires_in else None}, reply


async def refresh_tokens(resources: Resources, provider: Provider, credentials: Credentials) -> Credentials:
    grant = {"grant_type": "refresh_token", "refresh_token": credentials["refresh_token"]}
    return (await request_tokens(resources, provider, grant))[0]
