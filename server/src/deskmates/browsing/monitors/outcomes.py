"""The transactions that end a check. Each posts its message and sets the next check together."""

from dataclasses import dataclass
from datetime import timedelta

from sqlmodel import col, delete

from deskmates.browsing.cards import MonitorCard
from deskmates.browsing.errors import BrowsingError, PageUnavailableError
from deskmates.browsing.models import Monitor
from deskmates.browsing.monitors.evaluation import Verdict
from deskmates.browsing.reports import format_job_text, post_failure, post_report
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError
from deskmates.core.localization import LocalizedText
from deskmates.jobs.models import Job
from deskmates.jobs.service import JobEnded, fail_job, schedule_job
from deskmates.users.records import get_record

REPORTED_FAILURE_COUNT = 4
MAX_BACKOFF_EXPONENT = 5
MAX_BACKOFF_MINUTES = 8 * 60

VALUE_SUMMARY = LocalizedText(en="Last seen: {value}", es="Último valor: {value}", zh="最近一次：{value}")
NO_VALUE_SUMMARY = LocalizedText(
    en="Nothing matching on the page yet", es="Aún no hay coincidencias en la página", zh="页面上暂无相关内容"
)
FAILURE_SUMMARY = LocalizedText(
    en="The last check failed", es="La última comprobación falló", zh="上次检查失败"
)
BUDGET_SUMMARY = LocalizedText(
    en="Paused until the daily limit resets",
    es="En pausa hasta que se renueve el límite diario",
    zh="已暂停，等待每日额度重置",
)
UPDATE_TEXT = LocalizedText(
    en="There is news on {host}.", es="Hay novedades en {host}.", zh="{host} 有新动态。"
)
LASTING_FAILURE_TEXT = LocalizedText(
    en="I haven’t been able to check {host} for a while. I’ll keep trying, less often.",
    es="Hace un rato que no puedo comprobar {host}. Seguiré intentándolo con menos frecuencia.",
    zh="我已有一段时间无法检查 {host}，会降低频率继续尝试。",
)
STOPPED_TEXT = LocalizedText(
    en="I had to stop watching {host}.",
    es="He tenido que dejar de vigilar {host}.",
    zh="我不得不停止监控 {host}。",
)


@dataclass(frozen=True)
class Observation:
    page_text: str
    verdict: Verdict
    uses_browser: bool


def _schedule_next_check(
    session: DatabaseSession, job: Job, monitor: Monitor, summary: LocalizedText
) -> None:
    interval_minutes = job.input["interval_minutes"]
    backoff_minutes = interval_minutes * 2 ** min(monitor.failure_count, MAX_BACKOFF_EXPONENT)
    delay = timedelta(minutes=max(interval_minutes, min(backoff_minutes, MAX_BACKOFF_MINUTES)))
    job.summary = format_job_text(session, job, summary, value=monitor.value)
    job.interruption_count = 0
    schedule_job(session, job, session.current_time + delay)


def _post_update(session: DatabaseSession, job: Job, previous_value: str | None, verdict: Verdict) -> None:
    text = verdict.summary or format_job_text(session, job, UPDATE_TEXT)
    if previous_value and previous_value != verdict.value:
        text += f"\n\n**{previous_value} → {verdict.value or '—'}**"
    elif verdict.value and verdict.value not in text:
        text += f"\n\n**{verdict.value}**"
    post_report(session, job, text, cards=[MonitorCard(job_id=job.id, **job.input)])


def _apply_verdict(session: DatabaseSession, job: Job, monitor: Monitor, verdict: Verdict) -> None:
    has_new_value = verdict.has_changed and verdict.value != monitor.value
    if verdict.condition_met and (has_new_value or not monitor.is_condition_met):
        _post_update(session, job, monitor.value, verdict)
    if verdict.is_conclusive():
        monitor.value = verdict.value
        monitor.is_condition_met = verdict.condition_met


def record_success(session: DatabaseSession, job: Job, observation: Observation | None) -> None:
    """`observation` is None if the meaningful text has not changed."""
    monitor = get_record(session, Monitor, job.user_id, job.id)
    monitor.failure_count = 0
    if observation:
        monitor.page_text = observation.page_text
        monitor.uses_browser = observation.uses_browser
        _apply_verdict(session, job, monitor, observation.verdict)
    _schedule_next_check(session, job, monitor, VALUE_SUMMARY if monitor.value else NO_VALUE_SUMMARY)


def record_budget_pause(session: DatabaseSession, job: Job) -> None:
    """Keep the stored text, so that the change is evaluated once the model may be called again."""
    _schedule_next_check(session, job, get_record(session, Monitor, job.user_id, job.id), BUDGET_SUMMARY)


def record_failure(session: DatabaseSession, job: Job, error: DeskmatesError) -> None:
    """Back off. A page that has never been readable, for a reason that is not transient, fails the job."""
    monitor = get_record(session, Monitor, job.user_id, job.id)
    is_permanent = isinstance(error, BrowsingError) and not isinstance(error, PageUnavailableError)
    if monitor.page_text is None and is_permanent:
        fail_job(session, job, error)
        return
    monitor.failure_count += 1
    if monitor.failure_count == REPORTED_FAILURE_COUNT:
        post_failure(session, job, LASTING_FAILURE_TEXT, error.code)
    _schedule_next_check(session, job, monitor, FAILURE_SUMMARY)


def close_monitor(session: DatabaseSession, change: JobEnded) -> None:
    job = change.job
    if job.type == "monitor":
        session.exec(delete(Monitor).where(col(Monitor.id) == job.id))
        if job.error_code:
            post_failure(session, job, STOPPED_TEXT, job.error_code)
