from datetime import date
from uuid import UUID

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel


class DailyUsage(SQLModel, table=True):
    """One agent's token use on one date in the user's time zone."""

    __tablename__ = "daily_usage"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    day: date = Field(primary_key=True)
    # Not a foreign key, so that deleting an agent does not reset the quota.
    agent_id: UUID = Field(primary_key=True)

    input_tokens: int = Field(default=0, sa_type=BigInteger)
    output_tokens: int = Field(default=0, sa_type=BigInteger)
    # Each of these is a part of `input_tokens + output_tokens`.
    background_tokens: int = Field(default=0, sa_type=BigInteger)
    server_key_tokens: int = Field(default=0, sa_type=BigInteger)
    # `daily_token_limit` when the pause was announced. Reaching a raised limit is announced again.
    notified_token_limit: int | None = None
