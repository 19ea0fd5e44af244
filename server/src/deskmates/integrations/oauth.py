"""The authorization code flow.

The callback has no session, so it only stores the code and hands the browser a ticket. The app redeems the
ticket with its session. An account is connected only if one user both started and finished the flow.
"""

import re
import secrets
from datetime import timedelta
from urllib.parse import urlencode
from uuid import UUID

from sqlmodel import col, delete, select

from deskmates.core.database import DatabaseSession
from deskmates.core.errors import InvalidInputError
from deskmates.core.hashing import hash_text
from deskmates.core.resources import Resources
from deskmates.core.vault import Vault
from deskmates.integrations.client import ProviderClient
from deskmates.integrations.errors import AuthorizationExpiredError, ScopesMissingError
from deskmates.integrations.models import Integration, OAuthAttempt
from deskmates.integrations.provider import OAuth, Provider
from deskmates.integrations.registry import PROVIDERS
from deskmates.integrations.schemas import AuthorizationResponse
from deskmates.integrations.service import save_account
from deskmates.integrations.tokens import request_tokens
from deskmates.integrations.transport import resolve_url
from deskmates.users.service import get_user

CALLBACK_PATH = "/integrations/oauth/callback"
APP_RETURN_URL = "deskmates://integrations"
ATTEMPT_LIFETIME = timedelta(minutes=15)


def start_authorization(
    session: DatabaseSession, vault: Vault, user_id: UUID, provider: Provider
) -> AuthorizationResponse:
    from authlib.oauth2.rfc7636 import create_s256_code_challenge

    settings, oauth = session.settings, provider.authentication
    provider.require_available(settings)
    if not isinstance(oauth, OAuth):
        raise InvalidInputError(f"provider={provider.id} connects with a token form")
    state, code_verifier = secrets.token_urlsafe(32), secrets.token_urlsafe(48)
    session.add(
        OAuthAttempt(
            user_id=get_user(session, user_id).id,
            provider=provider.id,
            lookup_hash=hash_text(state),
            encrypted_code_verifier=vault.encrypt_secret(code_verifier),
            created_at=session.current_time,
        )
    )
    query = {
        "response_type": "code",
        "client_id": oauth.get_client_credentials(settings)[0],
        "redirect_uri": settings.build_public_url(CALLBACK_PATH),
        "scope": " ".join(oauth.scopes) or None,
        "state": state,
        **oauth.authorization_parameters,
    }
    if oauth.uses_pkce:
        query["code_challenge"] = create_s256_code_challenge(code_verifier)
        query["code_challenge_method"] = "S256"
    authorization_url = resolve_url(settings, oauth.authorization_url, query)
    return AuthorizationResponse(authorization_url=authorization_url, return_url=APP_RETURN_URL)


def _find_attempt(session: DatabaseSession, lookup_value: str, *, has_code: bool) -> OAuthAttempt | None:
    statement = select(OAuthAttempt).where(
        OAuthAttempt.lookup_hash == hash_text(lookup_value),
        OAuthAttempt.created_at > session.current_time - ATTEMPT_LIFETIME,
    )
    attempt = session.exec(statement.with_for_update()).first()
    return attempt if attempt and (attempt.encrypted_code is not None) == has_code else None


def accept_callback(session: DatabaseSession, vault: Vault, state: str, code: str) -> str:
    """Consume `state`, and return the deep link that carries the ticket or an error code."""
    attempt = _find_attempt(session, state, has_code=False)
    if attempt is None:
        return f"{APP_RETURN_URL}?error={AuthorizationExpiredError.code}"
    if code:
        query = {"ticket": secrets.token_urlsafe(32)}
        attempt.lookup_hash = hash_text(query["ticket"])
        attempt.encrypted_code = vault.encrypt_secret(code)
    else:
        query = {"error": "authorization_denied"}
        session.delete(attempt)
    return f"{APP_RETURN_URL}/{attempt.provider}?{urlencode(query)}"


def _consume_ticket(session: DatabaseSession, ticket: str) -> OAuthAttempt | None:
    if attempt := _find_attempt(session, ticket, has_code=True):
        session.delete(attempt)
    return attempt


async def complete_authorization(resources: Resources, user_id: UUID, ticket: str) -> Integration:
    """Exchange the stored code. A ticket that reaches another user's app is consumed and connects nothing."""
    database, vault = resources.database, resources.vault
    attempt = await database.run_transaction(_consume_ticket, ticket)
    if attempt is None or attempt.user_id != user_id or attempt.encrypted_code is None:
        raise AuthorizationExpiredError("ticket is unknown, used, expired or another user's")
    provider = PROVIDERS[attempt.provider]
    oauth = provider.authentication
    assert isinstance(oauth, OAuth)
    grant = {
        "grant_type": "authorization_code",
        "code": vault.decrypt_secret(attempt.encrypted_code),
        "redirect_uri": resources.settings.build_public_url(CALLBACK_PATH),
    }
    if oauth.uses_pkce:
        grant["code_verifier"] = vault.decrypt_secret(attempt.encrypted_code_verifier)
    credentials, reply = await request_tokens(resources, provider, grant)

    # RFC 6749 lets a reply omit `scope` if it equals the request's. GitHub and Slack separate with commas.
    scopes = re.findall(r"[^\s,]+", oauth.select_tokens(reply).get("scope") or "") or oauth.scopes
    if missing_scopes := set(oauth.required_scopes) - set(scopes):
        raise ScopesMissingError(f"The user did not grant scopes={sorted(missing_scopes)}")
    client = ProviderClient(resources, provider, credentials)
    integrations = [
        await database.run_transaction(save_account, vault, user_id, client, account, scopes)
        for account in await oauth.list_accounts(client, reply)
    ]
    if not integrations:
        raise ScopesMissingError(f"The grant covers no account of provider={provider.id}")
    return integrations[0]


def delete_expired_attempts(session: DatabaseSession) -> None:
    oldest_valid_time = session.current_time - ATTEMPT_LIFETIME
    session.exec(delete(OAuthAttempt).where(col(OAuthAttempt.created_at) <= oldest_valid_time))
