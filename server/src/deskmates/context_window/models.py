from uuid import UUID

from sqlmodel import Field, SQLModel


class ThreadWindow(SQLModel, table=True):
    """Where the history that a model reads begins, and the summary of what came before."""

    __tablename__ = "thread_windows"

    agent_id: UUID = Field(foreign_key="agents.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # Messages up to this `turn_sequence` are not sent.
    cut_sequence: int = 0
    summary: str = ""
    # The summary covers messages up to this `turn_sequence`. After a failure it is below `cut_sequence`.
    summary_sequence: int = 0
    has_untrusted_content: bool = False
    # The images of messages up to this `sequence` are not sent, since a model refused them.
    image_refusal_sequence: int = 0
