"""Delivery of a handoff's outcome, in the transaction that ends its job and therefore exactly once."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Literal
from uuid import UUID

import orjson
from sqlmodel import select

from deskmates.agents.models import Agent
from deskmates.core.database import DatabaseSession
from deskmates.core.localization import LocalizedText
from deskmates.handoffs.errors import HandoffCancelledError, HandoffFailedError
from deskmates.handoffs.models import Handoff
from deskmates.handoffs.schemas import HandoffCard, HandoffResultEvent
from deskmates.handoffs.waiting import convert_to_async, end_wait
from deskmates.images.service import build_image_card
from deskmates.jobs.models import Job, JobState
from deskmates.jobs.service import JobEnded
from deskmates.messages.models import Message
from deskmates.messages.schemas import MessagePublic
from deskmates.messages.service import PREVIEW_LENGTH, append_message
from deskmates.notifications.service import create_notification
from deskmates.tools.cards import Card
from deskmates.tools.types import ToolResult
from deskmates.turns.continuations import cancel_request, list_request_turns
from deskmates.turns.models import Turn
from deskmates.turns.restrictions import require_confirmation_in_next_turn
from deskmates.turns.transcript import list_turn_messages, store_call_failure, store_call_result
from deskmates.users.records import get_record
from deskmates.users.service import get_user

# Shown when the target wrote no reply.
OUTCOME_TEXTS: dict[JobState, LocalizedText] = {
    "succeeded": LocalizedText(en="The work is done.", es="El trabajo está hecho.", zh="工作已完成。"),
    "failed": LocalizedText(
        en="The work couldn’t be finished. That agent’s chat shows why.",
        es="No se pudo terminar el trabajo. El chat de ese agente muestra el motivo.",
        zh="工作未能完成，原因见该智能体的聊天。",
    ),
    "cancelled": LocalizedText(en="The work was cancelled.", es="El trabajo se canceló.", zh="工作已取消。"),
}


@dataclass(frozen=True, kw_only=True)
class _Outcome:
    job: Job
    target: Agent
    # What the asking model reads.
    content: dict[str, Any]
    cards: Sequence[Card]
    attachment_ids: Sequence[UUID]
    requires_confirmation: bool
    has_untrusted_content: bool


def _build_outcome(session: DatabaseSession, handoff: Handoff, job: Job) -> _Outcome:
    target = get_record(session, Agent, handoff.user_id, handoff.to_agent_id)
    turns = list_request_turns(session, handoff.target_turn_id) if handoff.target_turn_id else []
    messages = [message for turn in turns for message in list_turn_messages(session, turn)]
    attachment_ids = list(dict.fromkeys(UUID(item) for message in messages for item in message.attachments))
    content = {
        "status": job.state,
        "agent_name": target.name,
        **(job.result or {}),
        "error_code": job.error_code,
        "attachment_ids": attachment_ids,
        "calls_with_effects": [
            {"name": message.tool_call["name"], "status": message.tool_call["status"]}
            for message in messages
            if message.tool_call
            and message.tool_effect in ("write", "external")
            and message.tool_call["status"] != "approval_pending"
        ],
    }
    has_confirmation_on = any(target.requires_confirmation or turn.requires_confirmation for turn in turns)
    return _Outcome(
        job=job,
        target=target,
        content={name: value for name, value in content.items() if value},
        cards=[build_image_card(job)] if job.type == "image" else [],
        attachment_ids=attachment_ids,
        # Unfinished work may be partly done, so asking again must not send anything without an approval.
        requires_confirmation=has_confirmation_on or job.state != "succeeded",
        has_untrusted_content=any(turn.has_untrusted_content for turn in turns),
    )


def _build_link_card(outcome: _Outcome, relation: Literal["target", "responder"]) -> HandoffCard:
    target = outcome.target
    return HandoffCard(relation=relation, agent_id=target.id, agent_name=target.name, job_id=outcome.job.id)


def _replace_call_result(session: DatabaseSession, handoff: Handoff, outcome: _Outcome) -> Message:
    turn = get_record(session, Turn, handoff.user_id, handoff.asking_turn_id)
    turn.requires_confirmation |= outcome.requires_confirmation
    cards = [_build_link_card(outcome, "target"), *outcome.cards]
    if outcome.job.state == "succeeded":
        result = ToolResult(outcome.content, cards, outcome.attachment_ids)
        store_call_result(
            session, turn, handoff.message_id, result, is_untrusted=outcome.has_untrusted_content
        )
    else:
        error_type = HandoffCancelledError if outcome.job.state == "cancelled" else HandoffFailedError
        error = error_type(f"The handoff did not finish: {orjson.dumps(outcome.content).decode()}", cards)
        store_call_failure(session, turn, handoff.message_id, error)
    end_wait(session, handoff)
    return get_record(session, Message, handoff.user_id, handoff.message_id)


def _post_result(session: DatabaseSession, handoff: Handoff, outcome: _Outcome) -> Message:
    convert_to_async(session, handoff)
    asker = get_record(session, Agent, handoff.user_id, handoff.from_agent_id)
    language = get_user(session, handoff.user_id).language
    text = outcome.content.get("reply") or OUTCOME_TEXTS[outcome.job.state].format(language)
    message = append_message(
        session,
        asker,
        "handoff",
        text,
        cards=[_build_link_card(outcome, "responder"), *outcome.cards],
        attachments=[str(attachment_id) for attachment_id in outcome.attachment_ids],
        model_text=f"Result of an earlier create_handoff call: {orjson.dumps(outcome.content).decode()}",
        has_untrusted_content=outcome.has_untrusted_content,
    )
    if outcome.requires_confirmation:
        require_confirmation_in_next_turn(asker)
    # The user made any cancellation, and an image job raises its own notification.
    if outcome.job.state != "cancelled" and outcome.job.type == "handoff":
        title, body = outcome.target.name, text[:PREVIEW_LENGTH]
        create_notification(session, asker.user_id, "handoff", title=title, body=body, agent_id=asker.id)
    return message


def deliver_outcome(session: DatabaseSession, change: JobEnded) -> None:
    job = change.job
    handoff = session.exec(select(Handoff).where(Handoff.job_id == job.id)).first()
    if handoff is None:
        return
    if job.state == "cancelled" and handoff.target_turn_id:
        cancel_request(session, handoff.target_turn_id)
    deliver = _replace_call_result if handoff.is_awaited(session.current_time) else _post_result
    message = deliver(session, handoff, _build_outcome(session, handoff, job))
    event = HandoffResultEvent(
        agent_id=handoff.from_agent_id,
        to_agent_id=handoff.to_agent_id,
        job_id=job.id,
        mode=handoff.mode,
        state=job.state,
        message=MessagePublic.model_validate(message),
    )
    session.publish_event(job.user_id, event)
