"""The section of the system prompt that holds the user's memories."""

from sqlmodel import col, select

from deskmates.core.database import DatabaseSession
from deskmates.llm.tokens import estimate_text_tokens
from deskmates.memories.models import Memory
from deskmates.tools.types import TurnContext, is_text_agent
from deskmates.users.service import get_user

MAX_MEMORY_TOKENS = 3_000
MAX_CONTEXT_FRACTION = 0.1
# A whole UUID would cost more tokens than most facts.
SHORT_ID_LENGTH = 8

HEADING = "Saved memories about the user, newest first, each after its memory_id:"


def provide_memories(session: DatabaseSession, context: TurnContext) -> str | None:
    """List the most recently changed memories that fit the token budget, and count the rest."""
    if not is_text_agent(context) or not get_user(session, context.user_id).has_saved_memories:
        return None
    statement = select(Memory.id, Memory.text).where(Memory.user_id == context.user_id)
    rows = session.exec(statement.order_by(col(Memory.revision).desc())).all()
    remaining_tokens = min(MAX_MEMORY_TOKENS, session.settings.llm_context_tokens * MAX_CONTEXT_FRACTION)
    lines: list[str] = []
    for memory_id, text in rows:
        line = f"[{memory_id.hex[:SHORT_ID_LENGTH]}] {' '.join(text.split())}"
        remaining_tokens -= estimate_text_tokens(line)
        if remaining_tokens < 0:
            lines.append(f"{len(rows) - len(lines)} more: call search_records with kind=memory.")
            break
        lines.append(line)
    return "\n".join([HEADING, *lines]) if lines else None
