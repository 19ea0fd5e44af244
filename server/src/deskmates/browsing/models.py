from uuid import UUID

from pydantic import BaseModel
from sqlmodel import Field

from deskmates.core.models import OwnedRecord


class MonitorInput(BaseModel):
    url: str
    condition: str
    interval_minutes: int


class Monitor(OwnedRecord, table=True):
    """What a monitor job has seen so far. It is deleted when the job ends."""

    __tablename__ = "monitors"

    id: UUID = Field(primary_key=True, foreign_key="jobs.id", ondelete="CASCADE")
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # The meaningful text that the model last evaluated; null until a check has succeeded.
    page_text: str | None = None
    # What the page last showed for the subject of the condition, such as a price.
    value: str | None = None
    is_condition_met: bool = False
    uses_browser: bool = False
    # The number of consecutive failed checks.
    failure_count: int = 0
