"""A request that spans several turns, because each decision on an approval starts another."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from deskmates.core.database import DatabaseSession
from deskmates.turns.approvals import close_approval
from deskmates.turns.models import Approval, Turn
from deskmates.turns.service import cancel_turn


def _is_part_of_request(root_turn_id: UUID) -> ColumnElement[bool]:
    return (col(Turn.id) == root_turn_id) | (col(Turn.root_turn_id) == root_turn_id)


def list_request_turns(session: DatabaseSession, root_turn_id: UUID) -> Sequence[Turn]:
    statement = select(Turn).where(_is_part_of_request(root_turn_id))
    return session.exec(statement.order_by(col(Turn.sequence))).all()


def list_pending_approvals(session: DatabaseSession, root_turn_id: UUID) -> Sequence[Approval]:
    turn_ids = select(Turn.id).where(_is_part_of_request(root_turn_id))
    statement = select(Approval).where(col(Approval.turn_id).in_(turn_ids), Approval.state == "pending")
    return session.exec(statement).all()


def cancel_request(session: DatabaseSession, root_turn_id: UUID) -> None:
    """Stop the request's unfinished turns and cancel its pending approvals."""
    for turn in list_request_turns(session, root_turn_id):
        cancel_turn(session, turn.user_id, turn.id)
    for approval in list_pending_approvals(session, root_turn_id):
        close_approval(session, approval, "cancelled")
