"""What a browser has loaded and is still loading."""

import asyncio
import time
from contextlib import suppress
from typing import TYPE_CHECKING

if TYPE_CHECKING:
    from playwright.async_api import BrowserContext, Download, Page, Request, Response

QUIET_PERIOD_SECONDS = 0.5
# After this long, polling and streaming requests no longer delay a step.
MAX_SUBRESOURCE_WAIT_SECONDS = 8


def is_page_navigation(request: "Request") -> bool:
    from playwright.async_api import Error

    # The first request of a pop-up has no frame yet.
    with suppress(Error):
        if request.frame.parent_frame is not None:
            return False
    return request.is_navigation_request()


class NetworkActivity:
    def __init__(self, context: "BrowserContext") -> None:
        self.downloads: list[Download] = []
        # The outcome of the latest top-level navigation since `reset_outcome`.
        self.navigation_started = asyncio.Event()
        self.failed_navigation: Request | None = None
        self.navigation_response: Response | None = None
        self._pending_navigation: Request | None = None
        self._start_time_by_request: dict[Request, float] = {}
        self._last_event_time = self._wait_start_time = time.monotonic()
        context.on("request", self._start_request)
        context.on("response", self._record_response)
        context.on("requestfinished", self._end_request)
        context.on("requestfailed", self._end_request)
        context.on("page", self._observe_page)

    def reset_outcome(self) -> None:
        self.failed_navigation = self.navigation_response = None
        self.navigation_started.clear()

    def restart_wait(self) -> None:
        self._last_event_time = self._wait_start_time = time.monotonic()

    def is_settled(self) -> bool:
        if self._pending_navigation:
            return False
        current_time = time.monotonic()
        cutoff_time = current_time - MAX_SUBRESOURCE_WAIT_SECONDS
        is_loading = any(start_time > cutoff_time for start_time in self._start_time_by_request.values())
        is_quiet = not is_loading and current_time - self._last_event_time > QUIET_PERIOD_SECONDS
        return is_quiet or self._wait_start_time < cutoff_time

    def _observe_page(self, page: "Page") -> None:
        self.restart_wait()
        page.on("download", lambda download: self.downloads.append(download))

    def _start_request(self, request: "Request") -> None:
        self._start_time_by_request[request] = self._last_event_time = time.monotonic()
        if is_page_navigation(request):
            self._pending_navigation = request
            self.reset_outcome()
            self.navigation_started.set()

    def _record_response(self, response: "Response") -> None:
        if response.request is self._pending_navigation:
            self.navigation_response = response

    def _end_request(self, request: "Request") -> None:
        self._start_time_by_request.pop(request, None)
        self._last_event_time = time.monotonic()
        if request is self._pending_navigation:
            self._pending_navigation = None
            self.failed_navigation = request if request.failure else None
            self.restart_wait()
