"""Loading of a page as text, through Chromium when it needs JavaScript."""

import asyncio

from deskmates.browsing.browser.chromium import find_browser_error
from deskmates.browsing.browser.session import open_browser_session
from deskmates.browsing.fetching import PageFetcher
from deskmates.browsing.pages import PageContent
from deskmates.browsing.sites import check_url
from deskmates.core.resources import Resources


class PageReader:
    def __init__(self, resources: Resources) -> None:
        self._settings = resources.settings
        self._fetcher = PageFetcher(resources)
        self._browser_lock = asyncio.Lock()

    async def aclose(self) -> None:
        await self._fetcher.close()

    def can_render(self) -> bool:
        return find_browser_error(self._settings) is None

    async def read_page(self, url: str, *, include_links: bool, use_browser: bool) -> PageContent:
        if not use_browser:
            page = await self._fetcher.fetch_page(url, include_links=include_links)
            if not page.needs_rendering or (page.text and not self.can_render()):
                return page
        await check_url(self._settings, url)
        async with self._browser_lock, open_browser_session(self._settings, request_approval=None) as browser:
            await browser.open_url(url)
            return await browser.read_page(include_links=include_links)
