"""The fake providers in development, with a consent page that a phone can reach."""

import json
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import datetime, time
from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse

from deskmates.core.resources import ResourcesDependency
from deskmates.core.settings import Settings
from deskmates.integrations.oauth import CALLBACK_PATH, accept_callback
from deskmates.integrations.provider import OAuth
from deskmates.integrations.registry import PROVIDERS
from deskmates.integrations.transport import resolve_url
from dev.providers.base import DEMO_ACCOUNT
from dev.providers.server import FakeProviders, start_fake_providers

CONSENT_PATH = "/dev/consent"
CONSENT_PAGE = f"""<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Fake provider</title>
<style>
  form {{ font: 16px/1.5 system-ui; display: grid; gap: 12px; max-width: 320px; margin: 12vh auto }}
  button {{ font: inherit; padding: 12px; border-radius: 24px; border: 1px solid gray }}
</style>
<form method="post">
  <h1>Fake provider</h1>
  <p>Deskmates asks for access to sample data. Nothing leaves the development server.</p>
  <button name="account" value="{DEMO_ACCOUNT}">Allow as {DEMO_ACCOUNT}</button>
  <button name="account" value="work@example.com">Allow as work@example.com</button>
  <button>Deny</button>
</form>
</html>"""


def _create_consent_router(providers: FakeProviders) -> APIRouter:
    router = APIRouter(include_in_schema=False)

    @router.get(CONSENT_PATH)
    async def show_consent_page() -> HTMLResponse:
        return HTMLResponse(CONSENT_PAGE)

    @router.post(CONSENT_PATH)
    async def submit_consent(
        resources: ResourcesDependency, request: Request, state: str, account: Annotated[str, Form()] = ""
    ) -> Response:
        code = providers.oauth.grant_consent(request.query_params, account) if account else ""
        if "popup" not in request.query_params:
            return RedirectResponse(f"{CALLBACK_PATH}?{urlencode({'state': state, 'code': code})}", 303)
        # A browser cannot follow the deep link, so the preview's popup hands it to its opener.
        app_url = await resources.database.run_transaction(accept_callback, resources.vault, state, code)
        return HTMLResponse(f"<script>opener.postMessage({json.dumps(app_url)}, '*')</script>")

    return router


@asynccontextmanager
async def start_provider_stand_ins(settings: Settings) -> AsyncIterator[Sequence[APIRouter]]:
    async with start_fake_providers(datetime.combine(datetime.now(), time()).astimezone()) as providers:
        providers.configure_settings(settings)
        for provider in PROVIDERS.values():
            oauth = provider.authentication
            if isinstance(oauth, OAuth) and resolve_url(settings, oauth.token_url).startswith(
                providers.base_url
            ):
                settings.integration_url_overrides[oauth.authorization_url] = settings.build_public_url(
                    CONSENT_PATH
                )
        yield [_create_consent_router(providers)]
