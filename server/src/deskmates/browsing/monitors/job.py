"""One check of a monitor."""

import asyncio
from functools import partial

from deskmates.browsing.errors import PageTooLargeError, PageUnavailableError
from deskmates.browsing.models import Monitor, MonitorInput
from deskmates.browsing.monitors.changes import extract_meaningful_text
from deskmates.browsing.monitors.evaluation import evaluate_page
from deskmates.browsing.monitors.outcomes import (
    Observation,
    record_budget_pause,
    record_failure,
    record_success,
)
from deskmates.browsing.reader import PageReader
from deskmates.browsing.sites import parse_allowed_url
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import convert_exception
from deskmates.core.localization import Language
from deskmates.jobs.models import Job
from deskmates.turns.model_access import ModelAccess
from deskmates.usage.budgets import AgentBudgetReachedError
from deskmates.usage.service import QuotaExceededError
from deskmates.users.attempts import Attempt
from deskmates.users.records import get_record
from deskmates.users.service import get_user

MAX_TEXT_LENGTH = 200_000


def _load_monitor(session: DatabaseSession, job: Job) -> tuple[Monitor, Language]:
    """Raise `SiteNotAllowedError`, which ends the job, if the operator has removed the site."""
    parse_allowed_url(session.settings, job.input["url"])
    return get_record(session, Monitor, job.user_id, job.id), get_user(session, job.user_id).language


class MonitorChecker:
    def __init__(self, reader: PageReader, model_access: ModelAccess) -> None:
        self._reader = reader
        self._model_access = model_access

    async def run_check(self, attempt: Attempt[Job]) -> None:
        monitor, language = await attempt.run_query(_load_monitor)
        try:
            observation = await self._observe_page(attempt.record, monitor, language)
        except (AgentBudgetReachedError, QuotaExceededError):
            await attempt.run_transaction(record_budget_pause)
        except Exception as exception:
            await attempt.run_transaction(record_failure, convert_exception(exception))
        else:
            await attempt.run_transaction(record_success, observation)

    async def _read_text(self, url: str, *, use_browser: bool) -> tuple[str, bool]:
        """Return the page's meaningful text and whether it has scripts."""
        page = await self._reader.read_page(url, include_links=False, use_browser=use_browser)
        if len(page.text) > MAX_TEXT_LENGTH:
            raise PageTooLargeError(f"The page's text exceeds MAX_TEXT_LENGTH={MAX_TEXT_LENGTH}")
        if not page.text.strip():
            raise PageUnavailableError("The page has no text")
        return await asyncio.to_thread(extract_meaningful_text, page), page.has_scripts

    async def _observe_page(self, job: Job, monitor: Monitor, language: Language) -> Observation | None:
        assert job.agent_id is not None
        job_input = MonitorInput.model_validate(job.input)
        text, has_scripts = await self._read_text(job_input.url, use_browser=monitor.uses_browser)
        if text == monitor.page_text:
            return None

        request_reply = partial(self._model_access.request_background_reply, job.user_id, job.agent_id)
        evaluate_text = partial(evaluate_page, request_reply, monitor, job_input.condition, language=language)
        observation = Observation(text, await evaluate_text(text), monitor.uses_browser)
        may_need_scripts = monitor.page_text is None and has_scripts and observation.verdict.value is None
        if may_need_scripts and self._reader.can_render():
            rendered_text, _ = await self._read_text(job_input.url, use_browser=True)
            if rendered_text != text:
                observation = Observation(
                    rendered_text, await evaluate_text(rendered_text), uses_browser=True
                )
        if observation.verdict.is_error_page:
            raise PageUnavailableError("The site shows an error, sign-in or bot-check page")
        return observation
