"""What follows the end of a routine's turn."""

from datetime import datetime, time, timedelta

from deskmates.agents.models import Agent
from deskmates.agents.service import AgentReadOnlyError
from deskmates.core.database import DatabaseSession
from deskmates.core.localization import LocalizedText
from deskmates.core.timezones import convert_to_instant
from deskmates.messages.service import append_message, mark_thread_read
from deskmates.notifications.service import create_notification
from deskmates.push.excerpts import create_excerpt
from deskmates.routines.models import Routine
from deskmates.routines.runs import NOTHING_TO_REPORT_TEXT
from deskmates.routines.schemas import RoutineCard
from deskmates.turns.lifecycle import TurnEnded
from deskmates.turns.transcript import list_turn_messages
from deskmates.usage.budgets import AgentBudgetReachedError
from deskmates.usage.service import QuotaExceededError, get_local_date
from deskmates.users.records import find_record, get_record, save_record
from deskmates.users.service import get_user

MAX_CONSECUTIVE_FAILURE_COUNT = 3
# These states end by themselves, and the user is told of them elsewhere.
UNCOUNTED_ERROR_CODES = (AgentReadOnlyError.code, AgentBudgetReachedError.code)

PAUSED_TEXT = LocalizedText(
    en="“{title}” is paused because its last {count} runs failed.",
    es="«{title}» está en pausa porque sus últimas {count} ejecuciones fallaron.",
    zh="“{title}”已连续 {count} 次运行失败，现已暂停。",
)
DAILY_LIMIT_TEXT = LocalizedText(
    en="“{title}” reached today’s usage limit. It continues when the limit resets.",
    es="«{title}» alcanzó el límite de uso de hoy. Continuará cuando se restablezca.",
    zh="“{title}”已达到今日用量上限，将在上限重置后继续。",
)


def _notify_user(session: DatabaseSession, agent: Agent, body: str) -> None:
    create_notification(session, agent.user_id, "routine", title=agent.name, body=body, agent_id=agent.id)


def _normalize_text(text: str) -> str:
    return text.strip(' \n."“”。').casefold()


def _record_success(session: DatabaseSession, routine: Routine, agent: Agent, change: TurnEnded) -> None:
    routine.consecutive_failure_count = 0
    messages = list_turn_messages(session, change.turn)
    report = create_excerpt(change.message.text)
    empty_report = NOTHING_TO_REPORT_TEXT.format(get_user(session, routine.user_id).language)
    if any(message.tool_call and message.tool_call["status"] == "approval_pending" for message in messages):
        routine.last_run_state = "approval_requested"
    elif _normalize_text(report) in ("", _normalize_text(empty_report)):
        routine.last_run_state = "nothing_to_report"
        # The run raises no unread badge, unless the thread has other unread messages.
        was_read_before = agent.last_read_sequence == change.turn.sequence - 1
        has_later_messages = agent.last_sequence > change.turn.sequence + len(messages)
        if was_read_before and not has_later_messages:
            mark_thread_read(session, agent.user_id, agent.id, agent.last_sequence)
    else:
        routine.last_run_state, routine.last_result = "reported", report
        _notify_user(session, agent, report)


def _skip_runs_until_reset(session: DatabaseSession, routine: Routine) -> None:
    tomorrow = get_local_date(session, routine.user_id) + timedelta(days=1)
    reset_at = convert_to_instant(
        datetime.combine(tomorrow, time()), get_user(session, routine.user_id).timezone
    )
    if routine.next_run_at and routine.next_run_at < reset_at:
        routine.next_run_at = routine.build_schedule().find_next_occurrence(reset_at - timedelta.resolution)


def _record_failure(session: DatabaseSession, routine: Routine, agent: Agent, error_code: str) -> None:
    routine.last_run_state, routine.last_error_code = "failed", error_code
    language = get_user(session, routine.user_id).language
    if error_code == QuotaExceededError.code:
        _skip_runs_until_reset(session, routine)
        _notify_user(session, agent, DAILY_LIMIT_TEXT.format(language, title=routine.title))
    elif error_code not in UNCOUNTED_ERROR_CODES:
        routine.consecutive_failure_count += 1
    if routine.consecutive_failure_count >= MAX_CONSECUTIVE_FAILURE_COUNT and not routine.paused:
        routine.paused, routine.pause_error_code, routine.next_run_at = True, error_code, None
        text = PAUSED_TEXT.format(language, title=routine.title, count=routine.consecutive_failure_count)
        card = RoutineCard(routine_id=routine.id, title=routine.title, next_run_at=None)
        append_message(session, agent, "tool", text, cards=[card])
        _notify_user(session, agent, text)


def record_run_outcome(session: DatabaseSession, change: TurnEnded) -> None:
    turn = change.turn
    if turn.origin != "routine" or turn.source_id is None:
        return
    routine = find_record(session, Routine, turn.user_id, turn.source_id)
    if routine is None:
        return
    agent = get_record(session, Agent, turn.user_id, turn.agent_id)
    routine.last_result = routine.last_error_code = None
    if change.message.error:
        _record_failure(session, routine, agent, change.message.error["code"])
    elif turn.state == "cancelled":
        routine.last_run_state = "cancelled"
    else:
        _record_success(session, routine, agent, change)
    save_record(session, routine)
