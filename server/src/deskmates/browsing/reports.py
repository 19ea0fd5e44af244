"""The messages that monitors and browse jobs post."""

from collections.abc import Sequence

from deskmates.agents.models import Agent
from deskmates.attachments.service import PreparedFile, create_attachment, link_source_message
from deskmates.browsing.cards import BrowsingFailureCard
from deskmates.browsing.sites import get_host
from deskmates.core.database import DatabaseSession
from deskmates.core.localization import LocalizedText
from deskmates.core.text import truncate_with_ellipsis
from deskmates.jobs.models import Job
from deskmates.messages.service import append_message
from deskmates.notifications.service import create_notification
from deskmates.tools.cards import Card
from deskmates.users.records import get_record
from deskmates.users.service import get_user

MAX_SUMMARY_LENGTH = 200


def summarize_text(text: str) -> str:
    return truncate_with_ellipsis(" ".join(text.replace("**", "").split()), MAX_SUMMARY_LENGTH)


def format_job_text(session: DatabaseSession, job: Job, text: LocalizedText, **values: object) -> str:
    """Format `text` in the user's language. It may use `{host}`, the host of the job's URL."""
    return text.format(get_user(session, job.user_id).language, host=get_host(job.input["url"]), **values)


def post_report(
    session: DatabaseSession,
    job: Job,
    text: str,
    *,
    detail: str = "",
    cards: Sequence[Card] = (),
    files: Sequence[PreparedFile] = (),
) -> None:
    """Post `text` to the thread. It starts no turn, so nothing that a page says can cause an action.

    Only the model reads `detail`.
    """
    assert job.agent_id is not None
    agent = get_record(session, Agent, job.user_id, job.agent_id)
    attachment_ids = [str(create_attachment(session, job.user_id, file).id) for file in files]
    message = append_message(
        session,
        agent,
        "agent",
        text,
        cards=cards,
        attachments=attachment_ids,
        model_text=f"The {job.type} job {job.id} for {job.input['url']} reported:\n{text}\n{detail}".strip(),
        has_untrusted_content=True,
    )
    link_source_message(session, job.user_id, attachment_ids, message.id)
    # A browse job gets its push from the notifications package, when it ends.
    if job.type == "monitor":
        body = summarize_text(text)
        create_notification(session, job.user_id, "monitor", title=agent.name, body=body, agent_id=agent.id)


def post_failure(session: DatabaseSession, job: Job, text: LocalizedText, error_code: str) -> None:
    card = BrowsingFailureCard(url=job.input["url"], error_code=error_code)
    post_report(session, job, format_job_text(session, job, text), detail=f"error={error_code}", cards=[card])
