"""Notifications for replies and jobs. Routines, handoffs, monitors and webhooks raise their own."""

from deskmates.agents.models import Agent
from deskmates.core.database import DatabaseSession
from deskmates.core.localization import LocalizedText
from deskmates.jobs.service import JobEnded
from deskmates.notifications.service import create_notification
from deskmates.push.devices import has_device
from deskmates.push.excerpts import create_excerpt
from deskmates.turns.lifecycle import TurnEnded
from deskmates.users.records import get_record
from deskmates.users.service import get_user

# A document job is left out, since a tool or a request always waits for it.
NOTIFIED_JOB_TYPES = ("browse", "image")

REPLY_FAILED_TEXT = LocalizedText(
    en="Couldn’t finish the reply. Tap to try again.",
    es="No se pudo terminar la respuesta. Toca para reintentar.",
    zh="未能完成回复，点按重试。",
)
JOB_TEXTS = {
    "succeeded": LocalizedText(en="Finished: {title}", es="Terminado: {title}", zh="已完成：{title}"),
    "failed": LocalizedText(
        en="Couldn’t finish: {title}", es="No se pudo terminar: {title}", zh="未能完成：{title}"
    ),
}


def notify_turn_end(session: DatabaseSession, change: TurnEnded) -> None:
    turn = change.turn
    if turn.origin not in ("user", "approval") or turn.handoff_chain or turn.state == "cancelled":
        return
    if turn.state == "failed":
        body = REPLY_FAILED_TEXT.format(get_user(session, turn.user_id).language)
    else:
        body = create_excerpt(change.message.text)
    if body and has_device(session, turn.user_id):
        agent = get_record(session, Agent, turn.user_id, turn.agent_id)
        create_notification(session, turn.user_id, "reply", title=agent.name, body=body, agent_id=agent.id)


def notify_job_end(session: DatabaseSession, change: JobEnded) -> None:
    job = change.job
    if job.type not in NOTIFIED_JOB_TYPES or job.state not in JOB_TEXTS or job.agent_id is None:
        return
    if not has_device(session, job.user_id):
        return
    agent = get_record(session, Agent, job.user_id, job.agent_id)
    body = JOB_TEXTS[job.state].format(get_user(session, job.user_id).language, title=job.title)
    create_notification(session, job.user_id, "job", title=agent.name, body=body, agent_id=agent.id)
