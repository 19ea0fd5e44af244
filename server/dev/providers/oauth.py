"""One authorization server for every vendor, with PKCE and single-use refresh tokens."""

import base64
import hashlib
import re
import secrets
from collections.abc import Mapping

from dev.providers.base import DEMO_ACCOUNT, FakeApi, FakeRequest, FakeResponse, JsonObject, declare_route
from dev.providers.discord import GUILD_ID
from dev.providers.notion import WORKSPACE_ID

# A token names its account, so that it stays valid when the development server restarts.
TOKEN_PATTERN = re.compile(r"fake(?P<account>(?:[0-9a-f]{2})+)x[0-9a-f]+")


def read_token_account(token: str) -> str:
    match = TOKEN_PATTERN.fullmatch(token)
    return bytes.fromhex(match["account"]).decode() if match else DEMO_ACCOUNT


def _create_token(account: str) -> str:
    return f"fake{account.encode().hex()}x{secrets.token_hex(8)}"


def _compute_challenge(code_verifier: str | None) -> str | None:
    if code_verifier is None:
        return None
    return base64.urlsafe_b64encode(hashlib.sha256(code_verifier.encode()).digest()).decode().rstrip("=")


class FakeOAuth(FakeApi):
    def add_sample_data(self) -> None:
        self.consents_by_code: dict[str, tuple[str, Mapping[str, str]]] = {}
        self.access_tokens: set[str] = set()
        self.refresh_tokens: set[str] = set()
        self.invalid_tokens: set[str] = set()
        self.refresh_count = 0

    def grant_consent(self, authorization_query: Mapping[str, str], account: str = DEMO_ACCOUNT) -> str:
        """Return an authorization code."""
        code = secrets.token_hex(8)
        self.consents_by_code[code] = (account, authorization_query)
        return code

    def expire_access_tokens(self) -> None:
        self.invalid_tokens |= self.access_tokens

    def revoke_grants(self) -> None:
        self.invalid_tokens |= self.access_tokens | self.refresh_tokens

    def _issue_tokens(self, request: FakeRequest) -> JsonObject | None:
        grant, reply = request.body, {"token_type": "bearer", "expires_in": 3_600}
        if grant["grant_type"] == "refresh_token":
            self.refresh_count += 1
            if grant["refresh_token"] in self.invalid_tokens:
                return None
            self.invalid_tokens.add(grant["refresh_token"])
            account = read_token_account(grant["refresh_token"])
        else:
            account, query = self.consents_by_code.pop(grant["code"])
            has_valid_verifier = query.get("code_challenge") == _compute_challenge(grant.get("code_verifier"))
            if not has_valid_verifier or query["redirect_uri"] != grant["redirect_uri"]:
                return None
            reply["scope"] = query.get("scope") or query.get("user_scope", "")
        access_token, refresh_token = _create_token(account), _create_token(account)
        self.access_tokens.add(access_token)
        self.refresh_tokens.add(refresh_token)
        return reply | {"access_token": access_token, "refresh_token": refresh_token}

    @declare_route("POST", "https://oauth2.googleapis.com/token", is_public=True)
    @declare_route("POST", "https://login.microsoftonline.com/common/oauth2/v2.0/token", is_public=True)
    @declare_route("POST", "https://auth.atlassian.com/oauth/token", is_public=True)
    def issue_standard_tokens(self, request: FakeRequest, **extra_fields: object) -> object:
        tokens = self._issue_tokens(request)
        return tokens | extra_fields if tokens else FakeResponse(400, {"error": "invalid_grant"})

    @declare_route("POST", "https://github.com/login/oauth/access_token", is_public=True)
    def issue_github_tokens(self, request: FakeRequest) -> object:
        return self._issue_tokens(request) or {"error": "bad_refresh_token"}

    @declare_route("POST", "https://slack.com/api/oauth.v2.access", is_public=True)
    def issue_slack_tokens(self, request: FakeRequest) -> object:
        if not (tokens := self._issue_tokens(request)):
            return {"ok": False, "error": "invalid_refresh_token"}
        return {"ok": True} | ({"authed_user": tokens} if "code" in request.body else tokens)

    @declare_route("POST", "https://discord.com/api/oauth2/token", is_public=True)
    def issue_discord_tokens(self, request: FakeRequest) -> object:
        return self.issue_standard_tokens(request, guild={"id": GUILD_ID, "name": "Studio"})

    @declare_route("POST", "https://api.notion.com/v1/oauth/token", is_public=True)
    def issue_notion_tokens(self, request: FakeRequest) -> object:
        if not (tokens := self._issue_tokens(request)):
            return FakeResponse(
                400, {"object": "error", "status": 400, "code": "invalid_grant", "message": ""}
            )
        return {name: tokens[name] for name in ("access_token", "refresh_token", "token_type")} | {
            "bot_id": WORKSPACE_ID,
            "workspace_id": WORKSPACE_ID,
            "workspace_name": "Studio",
            "workspace_icon": None,
            "duplicated_template_id": None,
            "owner": {"type": "workspace", "workspace": True},
        }

    @declare_route("POST", "https://oauth2.googleapis.com/revoke", is_public=True)
    @declare_route("POST", "https://discord.com/api/oauth2/token/revoke", is_public=True)
    @declare_route("POST", "https://api.notion.com/v1/oauth/revoke", is_public=True)
    def revoke_token(self, request: FakeRequest) -> object:
        self.invalid_tokens.add(request.body["token"])
        return {}
