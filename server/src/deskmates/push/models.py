from datetime import datetime
from uuid import UUID

from sqlalchemy import JSON, Index
from sqlmodel import Field

from deskmates.core.models import OwnedRecord


class Device(OwnedRecord, table=True):
    """The phone behind a session. Ending the session removes it."""

    __tablename__ = "devices"
    __table_args__ = (Index(None, "user_id"),)

    session_id: UUID = Field(foreign_key="user_sessions.id", ondelete="CASCADE", unique=True)
    push_token: str = Field(unique=True, repr=False)
    # The reminder occurrences for which the device holds a local copy.
    occurrence_ids: list[str] = Field(default_factory=list, sa_type=JSON)


class PushTicket(OwnedRecord, table=True):
    """A message that the push service accepted, kept until its receipt has been read."""

    __tablename__ = "push_tickets"
    __table_args__ = (Index(None, "user_id"),)

    receipt_id: str
    device_id: UUID = Field(foreign_key="devices.id", ondelete="CASCADE", index=True)
    notification_id: UUID = Field(foreign_key="notifications.id", ondelete="CASCADE", index=True)
    due_at: datetime = Field(index=True)
