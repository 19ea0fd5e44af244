from datetime import date
from uuid import UUID

from pydantic import Field

from deskmates.core.schemas import ApiModel, RowPublic


class DailyUsagePublic(RowPublic):
    day: date
    agent_id: UUID = Field(description="The agent may have been deleted.")
    input_tokens: int
    output_tokens: int
    background_tokens: int = Field(description="The part of the input and output that background work used.")


class QuotaPublic(ApiModel):
    used_tokens: int
    limit_tokens: int


class UsageReport(ApiModel):
    days: list[date] = Field(description="The dates covered, in the user's time zone. The last is today.")
    entries: list[DailyUsagePublic]
    quota: QuotaPublic | None = Field(description="Today's use of the server key, if a quota applies.")
