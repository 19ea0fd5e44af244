"""The operations on one browser."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import TYPE_CHECKING
from urllib.parse import urldefrag, urljoin

from deskmates.attachments.formats import MAX_FILE_BYTES
from deskmates.browsing.browser.activity import NetworkActivity, is_page_navigation
from deskmates.browsing.browser.chromium import open_browser_context
from deskmates.browsing.browser.gate import ApprovalRequester, SubmissionGate
from deskmates.browsing.browser.proxy import MAX_TRANSFER_BYTES, AllowlistProxy
from deskmates.browsing.errors import (
    BrowserActionError,
    PageTimeoutError,
    PageTooLargeError,
    PageUnavailableError,
    check_status_code,
)
from deskmates.browsing.pages import MAX_PAGE_BYTES, PAGE_TIMEOUT_SECONDS, PageContent, parse_page
from deskmates.browsing.sites import check_url, get_host
from deskmates.core.settings import Settings

if TYPE_CHECKING:
    from playwright.async_api import BrowserContext, Dialog, Locator, Page, Response

ELEMENT_TIMEOUT_SECONDS = 10
POLL_INTERVAL_SECONDS = 0.05
# Reported for a download, an empty response and a request that the gate blocked.
ABORTED_FAILURE = "net::ERR_ABORTED"

# Attributes are read, because a field named "action" replaces the form's property.
_DESCRIBE_FORMS_SCRIPT = """element =>
  [...document.forms, ...element.getRootNode().querySelectorAll('form')].flatMap(form => {
    const fields = [...form.elements];
    const actions = [form.getAttribute('action') || location.href,
      ...fields.map(field => field.getAttribute('formaction')).filter(Boolean)];
    return actions.filter(action => URL.canParse(action, document.baseURI))
      .map(action => [new URL(action, document.baseURI).href, fields.map(field => field.name ?? '')]);
  })"""
_DOWNLOAD_SCRIPT = (
    "() => Object.assign(document.createElement('a'), { href: location.href, download: '' }).click()"
)


@dataclass(frozen=True)
class BrowserFile:
    file_name: str
    content: bytes


def _read_download(path: Path) -> bytes:
    """Read at most one byte more than an attachment may have, so that an oversized file is refused."""
    with path.open("rb") as file:
        return file.read(MAX_FILE_BYTES + 1)


async def _accept_dialog(dialog: "Dialog") -> None:
    """Accept a confirmation. Whatever it submits is still held by the gate."""
    from playwright.async_api import Error

    with suppress(Error):
        await dialog.accept()


class BrowserSession:
    def __init__(
        self, settings: Settings, context: "BrowserContext", proxy: AllowlistProxy, gate: SubmissionGate
    ) -> None:
        self.gate = gate
        self._settings = settings
        self._context = context
        self._proxy = proxy
        self._activity = NetworkActivity(context)
        self._screenshots: list[BrowserFile] = []
        context.set_default_timeout(ELEMENT_TIMEOUT_SECONDS * 1000)
        context.on("dialog", _accept_dialog)
        context.on("response", self._end_interaction)

    @property
    def url(self) -> str:
        return self._get_page().url

    async def open_url(self, url_text: str) -> None:
        """`url_text` may be relative to the current page, as the links in a snapshot are."""
        with suppress(ValueError):
            url_text = urljoin(self.url, url_text)
        url = await check_url(self._settings, url_text)
        async with self._run_action(is_interaction=False):
            is_same_document = "#" in str(url) and urldefrag(str(url)).url == urldefrag(self.url).url
            # Unlike `goto`, this returns while the gate holds the navigation.
            await self._get_page().evaluate("url => { setTimeout(() => location.assign(url)); }", str(url))
            if not is_same_document:
                await self._activity.navigation_started.wait()

    async def click_element(self, ref: str) -> None:
        async with self._run_interaction(ref) as element:
            await element.click(no_wait_after=True)

    async def type_text(self, ref: str, text: str, *, press_enter: bool) -> None:
        async with self._run_interaction(ref) as element:
            self.gate.register_input(text)
            await element.fill(text)
            if press_enter:
                await self._get_page().keyboard.press("Enter")

    async def select_option(self, ref: str, option: str) -> None:
        async with self._run_interaction(ref) as element:
            await element.select_option(option)

    async def download_file(self, ref: str | None) -> None:
        """Download the target of the element `ref`, or without one the document that is open."""
        if ref is None:
            async with self._run_action(is_interaction=False):
                await self._get_page().evaluate(_DOWNLOAD_SCRIPT)
        else:
            async with self._run_interaction(ref) as element:
                await element.evaluate("element => element.closest('a')?.toggleAttribute('download', true)")
                await element.click(no_wait_after=True)
        if not self._activity.downloads:
            async with self._convert_errors():
                await self._get_page().wait_for_event("download")

    async def save_screenshot(self) -> None:
        async with self._convert_errors():
            content = await self._get_page().screenshot(type="jpeg", quality=80, timeout=0)
        self._screenshots.append(BrowserFile(f"{get_host(self.url) or 'page'}.jpg", content))

    async def take_file(self) -> BrowserFile | None:
        """Return a screenshot or download that has not been taken yet."""
        if self._screenshots:
            return self._screenshots.pop(0)
        if not self._activity.downloads:
            return None
        download = self._activity.downloads.pop(0)
        async with self._convert_errors():
            content = await asyncio.to_thread(_read_download, await download.path())
            await download.delete()
        return BrowserFile(download.suggested_filename, content)

    async def capture_snapshot(self) -> str:
        """Return the accessibility tree, in which each element has a `ref`."""
        async with self._convert_errors():
            await self._check_document_size()
            return await self._get_page().aria_snapshot(mode="ai", timeout=0)

    async def read_page(self, *, include_links: bool) -> PageContent:
        async with self._convert_errors():
            await self._check_document_size()
            html = await self._get_page().content()
        return await asyncio.to_thread(parse_page, self.url, html, include_links=include_links)

    async def wait_until_settled(self) -> None:
        """Wait for the network to be quiet. The time that the user takes to decide is not limited here."""
        while True:
            self._activity.restart_wait()
            async with self._convert_errors():
                while not self.gate.has_held_requests() and not self._activity.is_settled():
                    await asyncio.sleep(POLL_INTERVAL_SECONDS)
                    self._check_transfer_limit()
            if not self.gate.has_held_requests():
                return
            await self.gate.resolve_held_requests()

    def _get_page(self) -> "Page":
        """Return the newest open page, so that a pop-up is followed."""
        if not self._context.pages:
            raise PageUnavailableError("The page closed its window")
        return self._context.pages[-1]

    def _end_interaction(self, response: "Response") -> None:
        if is_page_navigation(response.request):
            self.gate.is_interacting = False

    def _check_transfer_limit(self) -> None:
        if self._proxy.is_limit_exceeded:
            raise PageTooLargeError(f"The page exceeds MAX_TRANSFER_BYTES={MAX_TRANSFER_BYTES} in one step")

    async def _check_document_size(self) -> None:
        length = await self._get_page().evaluate("document.documentElement?.outerHTML.length ?? 0")
        if length > MAX_PAGE_BYTES:
            raise PageTooLargeError(f"The page exceeds MAX_PAGE_BYTES={MAX_PAGE_BYTES}")

    @asynccontextmanager
    async def _convert_errors(self) -> AsyncIterator[None]:
        """Limit the block to `PAGE_TIMEOUT_SECONDS`, and give Playwright's errors a code."""
        from playwright.async_api import Error

        try:
            async with asyncio.timeout(PAGE_TIMEOUT_SECONDS):
                yield
        except TimeoutError:
            raise PageTimeoutError(f"The page did not load within {PAGE_TIMEOUT_SECONDS} seconds") from None
        except Error as error:
            self._check_transfer_limit()
            raise BrowserActionError(error.message.partition("\n")[0]) from None

    async def _check_navigation(self) -> None:
        if request := self._activity.failed_navigation:
            await check_url(self._settings, request.url)
            if request.failure != ABORTED_FAILURE:
                raise PageUnavailableError(f"The navigation failed with {request.failure}")
        if response := self._activity.navigation_response:
            check_status_code(response.status)

    @asynccontextmanager
    async def _run_action(self, *, is_interaction: bool) -> AsyncIterator[None]:
        self.gate.is_interacting = is_interaction
        self._proxy.transferred_bytes = 0
        self._activity.reset_outcome()
        async with self._convert_errors():
            yield
        await self.wait_until_settled()
        await self._check_navigation()

    @asynccontextmanager
    async def _run_interaction(self, ref: str) -> AsyncIterator["Locator"]:
        async with self._run_action(is_interaction=True):
            element = self._get_page().locator(f"aria-ref={ref}")
            if await element.count() == 0:
                raise BrowserActionError(f"No element has ref={ref}; use the latest snapshot")
            for action_url, field_names in await element.evaluate(_DESCRIBE_FORMS_SCRIPT):
                self.gate.register_form(action_url, field_names)
            yield element


@asynccontextmanager
async def open_browser_session(
    settings: Settings, *, request_approval: ApprovalRequester | None
) -> AsyncIterator[BrowserSession]:
    proxy = AllowlistProxy(settings)
    gate = SubmissionGate(settings, request_approval)
    async with open_browser_context(settings, proxy) as context:
        await gate.attach_context(context)
        session = BrowserSession(settings, context, proxy, gate)
        await context.new_page()
        try:
            yield session
        finally:
            gate.block_submissions()
