from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import JSON, CheckConstraint, Index, String
from sqlmodel import Field, SQLModel

from deskmates.core.localization import Language
from deskmates.core.models import OwnedRecord, Record

Tier = Literal["free", "starter", "plus", "pro"]

AGENT_LIMITS: dict[Tier, int] = {"free": 1, "starter": 5, "plus": 15, "pro": 50}


class User(Record, table=True):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("coin_balance >= 0", name="coin_balance_not_negative"),)

    email: str = Field(unique=True)
    is_email_verified: bool = False
    password_hash: str | None = Field(default=None, repr=False)
    region: str
    timezone: str
    language: Language = Field(default="en", sa_type=String)
    tier: Tier = Field(default="free", sa_type=String)
    # The local times `start` and `end`, as HH:MM.
    quiet_hours: dict[str, str] | None = Field(default=None, sa_type=JSON(none_as_null=True))
    coin_balance: int = 0
    # The id of the personal model key. Without one, a reply needs no query for it.
    byok_key_ref: UUID | None = None
    # Set with the first memory. Until then, a reply needs no query for memories.
    has_saved_memories: bool = False
    revision: int = 0
    # The revision at the latest restore from a backup. Sync cursors issued before it are invalid.
    restored_revision: int = 0
    # True from the deletion of a large account until its rows are purged.
    is_deleted: bool = Field(default=False, index=True)

    @property
    def agent_limit(self) -> int:
        return AGENT_LIMITS[self.tier]

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class UserSession(OwnedRecord, table=True):
    __tablename__ = "user_sessions"
    __table_args__ = (Index(None, "user_id"),)

    token_hash: str = Field(unique=True)
    # Until this time the session may set a password without the current one.
    password_reset_expires_at: datetime | None = None


class Tombstone(SQLModel, table=True):
    """Records the deletion of a synced record, without its content."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "user_id", "revision"),)

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    record_type: str = Field(primary_key=True)
    id: UUID = Field(primary_key=True)
    revision: int
