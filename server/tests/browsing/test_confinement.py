"""A second local server must receive nothing, whichever way a page tries to reach it."""

import asyncio
import socket

import pytest

from deskmates.browsing.browser.chromium import open_browser_context
from deskmates.browsing.browser.proxy import AllowlistProxy
from deskmates.browsing.browser.session import open_browser_session
from deskmates.browsing.errors import SiteNotAllowedError
from tests.support.waiting import wait_until

# Resolves once each attempt has succeeded or failed.
REQUEST_SCRIPT = """async origin => {
  const loadElement = (tag, properties) => new Promise(resolve => document.body.append(
    Object.assign(document.createElement(tag), properties, { onload: resolve, onerror: resolve })));
  const workerSource = `fetch('${origin}/worker').finally(() => postMessage(0))`;
  const worker = new Worker(URL.createObjectURL(new Blob([workerSource])));
  await Promise.allSettled([
    loadElement('img', { src: `${origin}/image` }),
    loadElement('img', { src: '/redirect' }),
    loadElement('script', { src: `${origin}/script` }),
    loadElement('link', { rel: 'stylesheet', href: `${origin}/style` }),
    loadElement('iframe', { src: `${origin}/frame` }),
    fetch(`${origin}/fetch`),
    fetch(`${origin}/keepalive`, { method: 'POST', keepalive: true }),
    new Promise(resolve => Object.assign(
      new WebSocket(`${origin.replace('http', 'ws')}/socket`), { onopen: resolve, onerror: resolve })),
    new Promise(resolve => { worker.onmessage = resolve; }),
  ]);
}"""
ROUTE_PATHS = {
    *["/image", "/redirected", "/script", "/style", "/frame"],
    *["/fetch", "/keepalive", "/socket", "/worker", "/popup"],
}
WEBRTC_SCRIPT = """async port => {
  const connection = new RTCPeerConnection({ iceServers: [{ urls: `stun:127.0.0.1:${port}` }] });
  const gathering = new Promise(resolve => {
    connection.onicecandidate = event => event.candidate || resolve();
  });
  connection.createDataChannel('data');
  await connection.setLocalDescription();
  await gathering;
}"""


async def request_by_every_route(settings, site, target_site):
    """Use no request interception, so that only the proxy decides."""
    site.add_redirect("/redirect", f"{target_site.url}/redirected")
    async with open_browser_context(settings, AllowlistProxy(settings)) as context:
        ended_urls = []
        context.on("requestfinished", lambda request: ended_urls.append(request.url))
        context.on("requestfailed", lambda request: ended_urls.append(request.url))
        page = await context.new_page()
        await page.goto(site.url)
        await page.evaluate(REQUEST_SCRIPT, target_site.url)
        await page.evaluate("url => { window.open(url); }", f"{target_site.url}/popup")
        await wait_until(lambda: f"{target_site.url}/popup" in ended_urls)


async def test_no_route_reaches_an_unlisted_server(settings, site, unlisted_site):
    await request_by_every_route(settings, site, unlisted_site)

    assert unlisted_site.requested_paths == []


async def test_no_route_reaches_a_listed_host_with_a_private_address(settings, site, unlisted_site):
    settings.browsing_allowlist.append("localhost")
    settings.private_host_allowlist.remove("localhost")

    await request_by_every_route(settings, site, unlisted_site)

    assert unlisted_site.requested_paths == []


async def test_every_route_reaches_that_server_once_it_is_listed(settings, site, unlisted_site):
    settings.browsing_allowlist.append("localhost")

    await request_by_every_route(settings, site, unlisted_site)

    assert set(unlisted_site.requested_paths) >= ROUTE_PATHS


async def test_webrtc_sends_no_datagram(settings, site):
    with socket.socket(type=socket.SOCK_DGRAM) as listener:
        listener.bind(("127.0.0.1", 0))
        listener.setblocking(False)
        async with open_browser_context(settings, AllowlistProxy(settings)) as context, asyncio.timeout(120):
            page = await context.new_page()
            await page.goto(site.url)
            await page.evaluate(WEBRTC_SCRIPT, listener.getsockname()[1])

        with pytest.raises(BlockingIOError):
            listener.recv(1)


async def test_a_redirected_navigation_is_reported_as_not_allowed(settings, site, unlisted_site):
    site.add_redirect("/", "/next")
    site.add_redirect("/next", unlisted_site.url)

    async with open_browser_session(settings, request_approval=None) as browser:
        with pytest.raises(SiteNotAllowedError):
            await browser.open_url(site.url)
        await browser.open_url(f"{site.url}/other")

        assert "Thank you" in await browser.capture_snapshot()
    assert unlisted_site.requested_paths == []
