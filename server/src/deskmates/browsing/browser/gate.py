"""Holds whatever a page submits until the user has decided.

It acts on requests and not on clicks, so the values that the user sees are the ones that are sent.
"""

import asyncio
import re
from collections import deque
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import TYPE_CHECKING

from deskmates.browsing.browser.submissions import Submission, parse_submission
from deskmates.browsing.errors import BrowsingError
from deskmates.browsing.sites import parse_allowed_url
from deskmates.core.settings import Settings

if TYPE_CHECKING:
    from playwright.async_api import BrowserContext, Request, Route, WebSocketRoute

MAX_SUBMISSION_LENGTH = 20_000
MAX_HELD_REQUEST_COUNT = 10
WEBSOCKET_METHOD = "WEBSOCKET"

ApprovalRequester = Callable[[Submission], Awaitable[bool]]

_HEARTBEAT_PATTERN = re.compile(r"\d{0,2}|.{0,40}\b(ping|pong|heartbeat)\b.{0,40}", re.IGNORECASE)
# A request from a page that is unloading escapes interception, so no handler runs then and none outlives it.
_PREVENT_UNLOAD_REQUESTS_SCRIPT = """(() => {
  for (const type of ['pagehide', 'unload', 'visibilitychange']) {
    window.addEventListener(type, event => event.stopImmediatePropagation(), true);
  }
  const sendRequest = window.fetch;
  window.fetch = (resource, options) => sendRequest(resource, { ...options, keepalive: false });
  Navigator.prototype.sendBeacon = (url, body) => {
    sendRequest(url, { method: 'POST', body, mode: 'no-cors', credentials: 'include' }).catch(() => {});
    return true;
  };
})()"""


@dataclass(frozen=True)
class _HeldRequest:
    submission: Submission
    # None for a WebSocket message.
    request: "Request | None"
    decision: asyncio.Future[bool]


class SubmissionGate:
    """Without `request_approval`, every submission is blocked."""

    def __init__(self, settings: Settings, request_approval: ApprovalRequester | None) -> None:
        # True from a click or an input until the next navigation.
        self.is_interacting = False
        # What has happened to submissions so far, for the model.
        self.notices: list[str] = []
        self._settings = settings
        self._request_approval = request_approval
        self._unapproved_texts: set[str] = set()
        self._field_names_by_form_url: dict[str, set[str]] = {}
        self._rejected_endpoints: set[tuple[str, str]] = set()
        # Approved after the page had given up on them. An identical retry needs no second approval.
        self._unsent_submissions: set[Submission] = set()
        self._held_requests: deque[_HeldRequest] = deque()

    async def attach_context(self, context: "BrowserContext") -> None:
        await context.add_init_script(_PREVENT_UNLOAD_REQUESTS_SCRIPT)
        await context.route("**/*", self._route_request)
        await context.route_web_socket(re.compile(".*"), self._route_web_socket)

    def register_input(self, text: str) -> None:
        if text.strip():
            self._unapproved_texts.add(text)

    def register_form(self, action_url: str, field_names: list[str]) -> None:
        """Describe a form, so that its GET submission can be told from a link."""
        form_url = parse_submission("GET", action_url).url
        self._field_names_by_form_url.setdefault(form_url, set()).update(field_names)

    def has_held_requests(self) -> bool:
        return bool(self._held_requests)

    async def resolve_held_requests(self) -> None:
        while self._held_requests:
            is_approved = await self._decide_request(self._held_requests[0])
            self._held_requests.popleft().decision.set_result(is_approved)

    def block_submissions(self) -> None:
        self._request_approval = None
        while self._held_requests:
            self._held_requests.popleft().decision.set_result(False)

    def _add_notice(self, notice: str) -> None:
        if notice not in self.notices:
            self.notices.append(notice)

    async def _decide_request(self, held_request: _HeldRequest) -> bool:
        assert self._request_approval is not None
        submission = held_request.submission
        endpoint = (submission.method, submission.url)
        if len(submission.format_fields()) > MAX_SUBMISSION_LENGTH:
            self._add_notice(f"Not sent: a submission exceeds {MAX_SUBMISSION_LENGTH} characters.")
            return False
        if submission in self._unsent_submissions:
            self._unsent_submissions.remove(submission)
        elif endpoint in self._rejected_endpoints or not await self._request_approval(submission):
            self._rejected_endpoints.add(endpoint)
            self._add_notice(f"Not sent: the user rejected the submission to {submission.url}.")
            return False
        if held_request.request and held_request.request.failure:
            self._unsent_submissions.add(submission)
            self._add_notice(f"The page cancelled its request to {submission.url} unsent; submit it again.")
            return False
        self._unapproved_texts -= {text for text in self._unapproved_texts if submission.contains_text(text)}
        self._add_notice(f"Sent: the user approved the submission to {submission.url}.")
        return True

    def _contains_input(self, submission: Submission) -> bool:
        return any(map(submission.contains_text, self._unapproved_texts))

    def _matches_form(self, request: "Request", submission: Submission) -> bool:
        form_field_names = self._field_names_by_form_url.get(submission.url)
        if form_field_names is None or not request.is_navigation_request() or "?" not in request.url:
            return False
        # An image button adds the coordinates of the click.
        names = {re.sub(r"(^|\.)[xy]$", "", name) for name, _value in submission.fields}
        return names - {""} <= form_field_names

    async def _hold_request(
        self, submission: Submission, request: "Request | None", *, is_background: bool = False
    ) -> bool:
        is_queue_full = len(self._held_requests) >= MAX_HELD_REQUEST_COUNT
        if self._request_approval is None or is_background or is_queue_full:
            self._add_notice("A request that the page made in the background was blocked.")
            return False
        decision: asyncio.Future[bool] = asyncio.get_running_loop().create_future()
        self._held_requests.append(_HeldRequest(submission, request, decision))
        return await decision

    async def _check_request(self, request: "Request") -> bool:
        try:
            parse_allowed_url(self._settings, request.url)
        except BrowsingError:
            return False
        content_type = request.headers.get("content-type", "")
        submission = parse_submission(
            request.method, request.url, content_type, request.post_data_buffer or b""
        )
        if self._contains_input(submission) or self._matches_form(request, submission):
            return await self._hold_request(submission, request)
        is_navigation = request.is_navigation_request()
        if not submission.is_read_only():
            is_background = not self.is_interacting and not is_navigation
            return await self._hold_request(submission, request, is_background=is_background)
        if is_navigation and self._held_requests:
            # Leaving the page would cancel the request that the user is deciding on.
            return await self._held_requests[-1].decision
        return True

    async def _route_request(self, route: "Route") -> None:
        if await self._check_request(route.request):
            await route.continue_()
        else:
            # With this error code Chromium stays on the current page.
            await route.abort("aborted")

    def _route_web_socket(self, page_socket: "WebSocketRoute") -> None:
        site_socket = page_socket.connect_to_server()
        url = parse_submission(WEBSOCKET_METHOD, page_socket.url).url
        order_lock = asyncio.Lock()

        async def forward_message(message: str | bytes) -> None:
            body = message.encode(errors="replace") if isinstance(message, str) else message
            submission = parse_submission(WEBSOCKET_METHOD, url, body=body)
            is_heartbeat = _HEARTBEAT_PATTERN.fullmatch(body.decode(errors="replace"))
            needs_approval = self._contains_input(submission) or (self.is_interacting and not is_heartbeat)
            async with order_lock:
                if not needs_approval or await self._hold_request(submission, None):
                    site_socket.send(message)

        page_socket.on_message(forward_message)
