"""The asking turn's wait for a sync handoff. It carries no data, so interrupting it loses none."""

from sqlmodel import select

from deskmates.core.database import DatabaseSession
from deskmates.core.resources import Resources
from deskmates.core.signals import Signal
from deskmates.handoffs.models import Handoff
from deskmates.tools.types import TurnContext
from deskmates.users.service import get_user

# The key is `Handoff.message_id`.
HANDOFF_WAIT_ENDED = Signal("handoff_wait_ended")


def end_wait(session: DatabaseSession, handoff: Handoff) -> None:
    handoff.wait_expires_at = None
    session.send_signal(HANDOFF_WAIT_ENDED, handoff.message_id)


def convert_to_async(session: DatabaseSession, handoff: Handoff) -> None:
    """Release the asking turn, if it waits. The target's work goes on."""
    if handoff.wait_expires_at is not None:
        handoff.mode = "async"
        end_wait(session, handoff)


def _find_handoff(session: DatabaseSession, context: TurnContext) -> Handoff | None:
    get_user(session, context.user_id)
    return session.exec(select(Handoff).where(Handoff.message_id == context.message_id)).first()


def _has_wait_ended(session: DatabaseSession, context: TurnContext) -> bool:
    handoff = _find_handoff(session, context)
    return handoff is None or not handoff.is_awaited(session.current_time)


def _convert_unless_delivered(session: DatabaseSession, context: TurnContext) -> None:
    if handoff := _find_handoff(session, context):
        convert_to_async(session, handoff)


async def wait_for_result(resources: Resources, context: TurnContext) -> None:
    """Return once the result is stored in the call's message, or the handoff is async."""
    await resources.signals.wait_until(
        HANDOFF_WAIT_ENDED, context.message_id, lambda: resources.database.run_query(_has_wait_ended, context)
    )
    await resources.database.run_transaction(_convert_unless_delivered, context)
