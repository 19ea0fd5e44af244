"""Serves all fake APIs on one loopback port, with the real host as the first path segment."""

import email.policy
import inspect
import json
import re
from collections import deque
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from urllib.parse import unquote

from aiohttp import web
from pydantic import SecretStr

from deskmates.core.settings import Settings
from dev.loopback import serve_on_loopback
from dev.providers.base import FakeApi, FakeRequest, FakeResponse
from dev.providers.discord import FakeDiscord
from dev.providers.github import FakeGitHub
from dev.providers.google import FakeGmail, FakeGoogleCalendar
from dev.providers.google_drive import FakeGoogleDrive
from dev.providers.jira import FakeJira
from dev.providers.messengers import FakeTelegram, FakeWhatsApp
from dev.providers.microsoft import FakeOutlookCalendar, FakeOutlookMail
from dev.providers.notion import FakeNotion
from dev.providers.oauth import FakeOAuth, read_token_account
from dev.providers.slack import FakeSlack
from dev.providers.trello import FakeTrello

MAX_REQUEST_BYTES = 64 * 1024 * 1024
CREDENTIAL_PATTERN = re.compile(r'(?:^Bearer |^Bot |oauth_token="|telegram\.org/bot)([^\s"/]+)')


@dataclass(frozen=True)
class Exchange:
    request: FakeRequest
    response: FakeResponse


async def _read_request(raw_request: web.Request) -> FakeRequest:
    url = f"https:/{raw_request.raw_path.partition('?')[0]}"
    request = FakeRequest(raw_request.method, url, raw_request.query, raw_request.headers)
    content = await raw_request.read()
    if raw_request.content_type == "application/json":
        request.body = json.loads(content)
    elif raw_request.content_type == "application/x-www-form-urlencoded":
        request.body = dict(await raw_request.post())
    elif raw_request.content_type == "multipart/related":
        header = f"Content-Type: {raw_request.headers['Content-Type']}\r\n\r\n".encode()
        metadata, media = email.message_from_bytes(header + content, policy=email.policy.HTTP).iter_parts()
        media_content = media.get_payload(decode=True)
        request.body = json.loads(metadata.get_content())
        request.content = (
            media_content if isinstance(media_content, bytes) else media.get_content().as_bytes()
        )
        request.content_mime = media.get_content_type()
    else:
        request.content = content
    return request


class FakeProviders:
    def __init__(self, today: datetime) -> None:
        self.base_url = ""
        self.exchanges: list[Exchange] = []
        # Each answers one request in place of its handler.
        self.queued_responses: deque[FakeResponse] = deque()
        self.oauth = FakeOAuth(today)
        self.apis: dict[str, FakeApi] = {
            "google_calendar": FakeGoogleCalendar(today),
            "outlook_calendar": FakeOutlookCalendar(today),
            "gmail": FakeGmail(today),
            "outlook_mail": FakeOutlookMail(today),
            "google_drive": FakeGoogleDrive(today),
            "trello": FakeTrello(today),
            "telegram": FakeTelegram(today),
            "whatsapp": FakeWhatsApp(today),
            "notion": FakeNotion(today),
            "slack": FakeSlack(today),
            "discord": FakeDiscord(today),
            "github": FakeGitHub(today),
            "jira": FakeJira(today),
        }
        self._routes = [
            (route, api, handler)
            for api in (self.oauth, *self.apis.values())
            for _, handler in inspect.getmembers(api, inspect.ismethod)
            for route in getattr(handler, "routes", ())
        ]

    def configure_settings(self, settings: Settings) -> None:
        """Point `settings` at the fake of each provider that is not configured."""
        apis = [
            api for api in self.apis.values() if not any(getattr(settings, name) for name in api.settings)
        ]
        for api in apis:
            for name, value in api.settings.items():
                is_secret = name.endswith(("_secret", "_token", "_key"))
                setattr(settings, name, SecretStr(value) if is_secret else value.format(settings=settings))
            for host in api.hosts:
                settings.integration_url_overrides[f"https://{host}/"] = f"{self.base_url}/{host}/"

    def _dispatch_request(self, request: FakeRequest) -> FakeResponse:
        for route, api, handler in self._routes:
            if route.method != request.method or not (match := route.pattern.fullmatch(request.url)):
                continue
            if not route.is_public:
                credential = CREDENTIAL_PATTERN.search(request.headers.get("Authorization", request.url))
                if credential is None or credential[1] in self.oauth.invalid_tokens:
                    return api.build_error(401, "invalid token")
                self.oauth.access_tokens.add(credential[1])
                request.account = read_token_account(credential[1])
            try:
                result = handler(request, *map(unquote, match.groups()))
            except KeyError as error:
                return api.build_error(404, f"Not found: {error}")
            return result if isinstance(result, FakeResponse) else FakeResponse(200, result)
        return FakeResponse(404, {"message": f"The fake has no route {request.method} {request.url}"})

    async def handle_request(self, raw_request: web.Request) -> web.Response:
        request = await _read_request(raw_request)
        response = (
            self.queued_responses.popleft() if self.queued_responses else self._dispatch_request(request)
        )
        self.exchanges.append(Exchange(request, response))
        if isinstance(response.body, bytes):
            return web.Response(body=response.body, status=response.status, headers=response.headers)
        return web.json_response(response.body, status=response.status, headers=response.headers)


@asynccontextmanager
async def start_fake_providers(today: datetime) -> AsyncIterator[FakeProviders]:
    providers = FakeProviders(today)
    application = web.Application(client_max_size=MAX_REQUEST_BYTES)
    application.router.add_route("*", "/{path:.*}", providers.handle_request)
    async with serve_on_loopback(application) as providers.base_url:
        yield providers
