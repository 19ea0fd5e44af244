"""Sign-in, errors and uploads of the Google APIs."""

from collections.abc import Callable, Sequence
from typing import Any
from uuid import uuid4

import orjson

from deskmates.agents.schemas import IntegrationProvider
from deskmates.integrations.client import ProviderClient
from deskmates.integrations.connection import Connection
from deskmates.integrations.provider import Account, JsonObject, OAuth, Provider
from deskmates.integrations.tool_types import IntegrationTool
from deskmates.integrations.transport import Failure, HttpResponse, classify_response

SCOPE_PREFIX = "https://www.googleapis.com/auth/"
RATE_LIMIT_REASONS = ("rateLimitExceeded", "userRateLimitExceeded")


def _parse_failure(response: HttpResponse) -> Failure | None:
    if response.status < 300:
        return None
    error = response.json.get("error")
    # The OAuth endpoints give a code instead of an object.
    if not isinstance(error, dict):
        return classify_response(response, error)
    is_throttled = any(detail.get("reason") in RATE_LIMIT_REASONS for detail in error.get("errors", []))
    return classify_response(response, error.get("message"), "rate_limit" if is_throttled else None)


async def _list_accounts(client: ProviderClient, _token_reply: JsonObject) -> list[Account]:
    profile = await client.get_json("https://openidconnect.googleapis.com/v1/userinfo")
    # A revocation cancels all that the account granted, so the Google providers share one grant id.
    return [Account(id=profile["sub"], label=profile["email"], grant_id=f"google:{profile['sub']}")]


async def _revoke_grant(client: ProviderClient) -> None:
    token = client.credentials.get("refresh_token") or client.credentials["access_token"]
    await client.send_anonymous_request("POST", "https://oauth2.googleapis.com/revoke", data={"token": token})


def declare_google_provider(
    provider_id: IntegrationProvider,
    name: str,
    *,
    scope: str,
    tools: Sequence[IntegrationTool[Any, Any]],
    create_service: Callable[[Connection], object] = lambda connection: connection,
) -> Provider:
    return Provider(
        id=provider_id,
        name=name,
        authentication=OAuth(
            vendor="google",
            authorization_url="https://accounts.google.com/o/oauth2/v2/auth",
            token_url="https://oauth2.googleapis.com/token",
            scopes=["openid", "email", SCOPE_PREFIX + scope],
            required_scopes=[SCOPE_PREFIX + scope],
            authorization_parameters={"access_type": "offline", "prompt": "consent select_account"},
            list_accounts=_list_accounts,
        ),
        tools=tools,
        create_service=create_service,
        parse_failure=_parse_failure,
        revoke=_revoke_grant,
    )


async def upload_media(
    client: ProviderClient, url: str, metadata: JsonObject, mime: str, content: bytes, **query: str
) -> Any:
    """POST `metadata` and `content` as one multipart/related request."""
    boundary = uuid4().hex
    parts = [
        f"--{boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n".encode(),
        orjson.dumps(metadata),
        f"\r\n--{boundary}\r\nContent-Type: {mime}\r\n\r\n".encode(),
        content,
        f"\r\n--{boundary}--".encode(),
    ]
    return await client.post_json(
        url,
        query={"uploadType": "multipart", **query},
        headers={"Content-Type": f"multipart/related; boundary={boundary}"},
        data=b"".join(parts),
    )
