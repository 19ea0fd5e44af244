"""One browse job: show the model the page, run its actions and repeat."""

import asyncio
from contextlib import suppress
from datetime import timedelta
from functools import partial

from deskmates.attachments.service import PreparedFile, prepare_file
from deskmates.browsing.browse.actions import BROWSER_TOOLS, BrowserAction, OpenAction, SnapshotAction
from deskmates.browsing.browse.approvals import request_submission_approval
from deskmates.browsing.browse.steps import (
    BrowseInput,
    BrowseStep,
    finish_browse_job,
    mark_step_failed,
    record_step,
)
from deskmates.browsing.browse.transcript import build_request, build_system_prompt
from deskmates.browsing.browser.session import BrowserSession, open_browser_session
from deskmates.browsing.errors import (
    BrowserActionError,
    BrowseStepLimitError,
    BrowseTimeLimitError,
    PageTimeoutError,
    PageTooLargeError,
)
from deskmates.browsing.pages import extract_excerpt
from deskmates.core.errors import DeskmatesError
from deskmates.core.resources import Resources
from deskmates.jobs.models import Job
from deskmates.llm.types import AssistantEntry, ModelReply, ToolCall, ToolExchange
from deskmates.tools.errors import UnknownToolError
from deskmates.tools.untrusted import mark_untrusted
from deskmates.turns.model_access import ModelAccess
from deskmates.users.attempts import Attempt

MAX_STEP_COUNT = 30
TIME_LIMIT_SECONDS = 15 * 60
# An approval expires this long before the job, so that an approved request has time to finish.
APPROVAL_MARGIN_SECONDS = 60
MAX_FILE_COUNT = 10

# Any other error of an action is shown to the model, which can try something else.
FATAL_ERRORS = (BrowseTimeLimitError, PageTimeoutError, PageTooLargeError)


class _BrowseLoop:
    def __init__(
        self, resources: Resources, model_access: ModelAccess, attempt: Attempt[Job], browser: BrowserSession
    ) -> None:
        job = attempt.record
        assert job.agent_id is not None
        self._resources = resources
        self._request_reply = partial(model_access.request_background_reply, job.user_id, job.agent_id)
        self._attempt = attempt
        self._browser = browser
        self._input = BrowseInput.model_validate(job.input)
        self._files: list[PreparedFile] = []
        self._snapshot = ""
        self._snapshot_offset = 0
        self._step_count = 0

    async def run_steps(self) -> None:
        system_prompt = await self._attempt.run_query(build_system_prompt)
        await self._run_action(OpenAction(url=self._input.url))
        replies: list[AssistantEntry] = []
        while True:
            page = await self._describe_page()
            reply = await self._request_reply(build_request(system_prompt, self._input.goal, replies, page))
            if self._browser.gate.has_held_requests():
                # The page submitted while the model was replying, so the reply is out of date.
                self._count_step()
                await self._browser.wait_until_settled()
            elif reply.tool_calls:
                replies.append(await self._run_calls(reply))
            else:
                break
        # The work is done, so its report must not be lost to a failed screenshot.
        with suppress(DeskmatesError):
            await self._browser.save_screenshot()
            await self._store_files(MAX_FILE_COUNT)
        await self._attempt.run_transaction(finish_browse_job, reply.text, self._files)

    def _count_step(self) -> None:
        self._step_count += 1
        if self._step_count > MAX_STEP_COUNT:
            raise BrowseStepLimitError(f"The job reached MAX_STEP_COUNT={MAX_STEP_COUNT}")

    async def _describe_page(self) -> str:
        try:
            self._snapshot = await self._browser.capture_snapshot()
        except BrowserActionError as error:
            self._snapshot = f"No snapshot is available; call snapshot to try again. {error}"
        return "\n".join(
            [
                *self._browser.gate.notices,
                *(f"Saved for the user: {file.file_name}" for file in self._files),
                f"Current page: {self._browser.url}",
                extract_excerpt(self._snapshot, self._snapshot_offset),
            ]
        )

    async def _run_calls(self, reply: ModelReply) -> AssistantEntry:
        exchanges: list[ToolExchange] = []
        for call in reply.tool_calls:
            if exchanges and exchanges[-1].is_error:
                exchanges.append(ToolExchange(call, "Not run, because an earlier call failed.", True))
            else:
                exchanges.append(await self._run_call(call))
        return AssistantEntry(reply.text, exchanges, reply.provider_data)

    async def _run_call(self, call: ToolCall) -> ToolExchange:
        self._count_step()
        try:
            if call.name not in BROWSER_TOOLS:
                raise UnknownToolError(f"No tool has name={call.name!r}")
            text = await self._run_action(BROWSER_TOOLS[call.name].parse_arguments(call.arguments or "{}"))
        except FATAL_ERRORS:
            raise
        except DeskmatesError as error:
            return ToolExchange(call, f"Failed:\n{mark_untrusted(str(error))}", True)
        return ToolExchange(call, "Done." if text is None else mark_untrusted(text), False)

    async def _run_action(self, action: BrowserAction) -> str | None:
        step = BrowseStep(action=action.step_action, target=action.describe_target(self._snapshot))
        self._snapshot_offset = action.offset if isinstance(action, SnapshotAction) else 0
        step_index = await self._attempt.run_transaction(record_step, step)
        try:
            text = await action.run(self._browser)
            # One file is reserved for the final screenshot.
            await self._store_files(MAX_FILE_COUNT - 1)
        except DeskmatesError:
            await self._attempt.run_transaction(mark_step_failed, step_index)
            raise
        return text

    async def _store_files(self, max_file_count: int) -> None:
        while file := await self._browser.take_file():
            if len(self._files) >= max_file_count:
                raise BrowserActionError(f"The file was not saved: the job has {len(self._files)} files")
            self._files.append(await prepare_file(self._resources, file.content, file.file_name))


async def run_browse_job(resources: Resources, model_access: ModelAccess, attempt: Attempt[Job]) -> None:
    approval_lifetime = timedelta(seconds=TIME_LIMIT_SECONDS - APPROVAL_MARGIN_SECONDS)
    expires_at = resources.clock.get_current_time() + approval_lifetime
    request_approval = partial(request_submission_approval, attempt, resources.signals, expires_at)
    try:
        async with (
            asyncio.timeout(TIME_LIMIT_SECONDS),
            open_browser_session(resources.settings, request_approval=request_approval) as browser,
        ):
            await _BrowseLoop(resources, model_access, attempt, browser).run_steps()
    except TimeoutError:
        raise BrowseTimeLimitError(f"The job reached TIME_LIMIT_SECONDS={TIME_LIMIT_SECONDS}") from None
