"""Start-up and shutdown of one Chromium process."""

import asyncio
import os
import shutil
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from importlib import import_module
from typing import TYPE_CHECKING

import structlog

from deskmates.browsing.browser.proxy import AllowlistProxy
from deskmates.browsing.errors import BrowserSandboxError, BrowserUnavailableError
from deskmates.core.background import defer_cancellation
from deskmates.core.environment import select_environment_variables
from deskmates.core.settings import Settings

if TYPE_CHECKING:
    from playwright.async_api import BrowserContext

logger = structlog.get_logger()

EXECUTABLE_NAMES = ("chromium", "chromium-browser", "google-chrome")
INHERITED_VARIABLE_NAMES = ("HOME", "LANG", "PATH", "TMPDIR")
LAUNCH_ARGUMENTS = (
    # UDP does not pass through the proxy. The WebRTC switch has one name in each Chromium build.
    "--disable-quic",
    "--force-webrtc-ip-handling-policy=disable_non_proxied_udp",
    "--webrtc-ip-handling-policy=disable_non_proxied_udp",
    # The requests of these features cannot be held for approval.
    "--disable-blink-features=SharedWorker,FetchLaterAPI",
    "--disable-gpu",
    "--js-flags=--max-old-space-size=512",
)


def is_running_as_root() -> bool:
    return hasattr(os, "geteuid") and os.geteuid() == 0


def _find_executable(settings: Settings) -> str | None:
    names = [settings.chromium_path] if settings.chromium_path else EXECUTABLE_NAMES
    return next(filter(None, map(shutil.which, names)), None)


def find_browser_error(settings: Settings) -> BrowserUnavailableError | None:
    """Return the reason why no browser can start, or None if one can."""
    if _find_executable(settings) is None:
        return BrowserUnavailableError("Chromium was not found; install it or set DESKMATES_CHROMIUM_PATH")
    if settings.browser_sandbox_enabled and is_running_as_root():
        return BrowserSandboxError(
            "Chromium's sandbox cannot run as root; run the server as another user "
            "or set DESKMATES_BROWSER_SANDBOX_ENABLED=false"
        )
    return None


async def _launch_browser(
    stack: AsyncExitStack, settings: Settings, proxy: AllowlistProxy
) -> "BrowserContext":
    await asyncio.to_thread(import_module, "playwright.async_api")
    from playwright.async_api import Error, async_playwright

    playwright = await stack.enter_async_context(async_playwright())
    stack.push_async_callback(proxy.close)
    try:
        browser = await playwright.chromium.launch(
            executable_path=_find_executable(settings),
            args=LAUNCH_ARGUMENTS,
            chromium_sandbox=settings.browser_sandbox_enabled,
            env=dict(select_environment_variables(INHERITED_VARIABLE_NAMES)),
            # By default Chromium connects to loopback and link-local hosts directly.
            proxy={"server": await proxy.start(), "bypass": "<-loopback>"},
        )
    except Error as error:
        logger.error("browser_launch_failed", reason=error.message)
        raise BrowserUnavailableError("Chromium failed to start; see the server log") from None
    stack.push_async_callback(browser.close)
    return await browser.new_context(service_workers="block", viewport={"width": 1024, "height": 768})


@asynccontextmanager
async def open_browser_context(settings: Settings, proxy: AllowlistProxy) -> AsyncIterator["BrowserContext"]:
    """Start `proxy` and a browser with an empty profile behind it, and stop both on exit."""
    if error := find_browser_error(settings):
        raise error
    stack = AsyncExitStack()
    # Playwright leaves processes behind if its start-up or shutdown is cancelled, so both are shielded.
    launch_task = asyncio.create_task(_launch_browser(stack, settings, proxy))

    async def close_browser() -> None:
        await asyncio.gather(launch_task, return_exceptions=True)
        # The proxy closes first, so that a page cannot send anything while it unloads.
        await proxy.close()
        await stack.aclose()

    try:
        yield await asyncio.shield(launch_task)
    finally:
        await defer_cancellation(close_browser())
