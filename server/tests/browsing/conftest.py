from contextlib import asynccontextmanager

import pytest
from aiohttp import web

from deskmates.browsing.browser.chromium import is_running_as_root
from dev.loopback import serve_on_loopback


class LocalSite:
    """Serves `pages`, whose values are HTML, a status code or a handler."""

    def __init__(self):
        self.url = ""
        self.pages = {}
        self.requested_paths = []
        # The query or body of each request to /submit, and each WebSocket message.
        self.submissions = []

    def add_redirect(self, path, location):
        async def redirect_request(_request):
            raise web.HTTPFound(location)

        self.pages[path] = redirect_request

    async def handle_request(self, request):
        self.requested_paths.append(request.path)
        if request.path == "/submit":
            self.submissions.append(await request.text() or request.query_string)
        if request.headers.get("Upgrade") == "websocket":
            return await self._receive_messages(request)
        page = self.pages.get(request.path, "<h1>Thank you</h1>")
        if callable(page):
            return await page(request)
        if isinstance(page, int):
            return web.Response(status=page, text="Error")
        return web.Response(text=page, content_type="text/html")

    async def _receive_messages(self, request):
        web_socket = web.WebSocketResponse()
        await web_socket.prepare(request)
        async for message in web_socket:
            self.submissions.append(message.data)
        return web_socket


@asynccontextmanager
async def start_site(host):
    site = LocalSite()
    application = web.Application()
    application.router.add_route("*", "/{path:.*}", site.handle_request)
    async with serve_on_loopback(application) as url:
        site.url = url.replace("127.0.0.1", host)
        yield site


@pytest.fixture
async def site(settings):
    settings.browsing_allowlist = ["127.0.0.1"]
    settings.private_host_allowlist = ["127.0.0.1", "localhost"]
    settings.browser_sandbox_enabled = not is_running_as_root()
    async with start_site("127.0.0.1") as site:
        yield site


@pytest.fixture
async def unlisted_site():
    """A second server, which only the browsing allowlist keeps out of reach."""
    async with start_site("localhost") as site:
        yield site
