from sqlalchemy import Index
from sqlmodel import Field

from deskmates.core.models import Record


class MagicCode(Record, table=True):
    """The pending magic sign-in of one address. Its link and its code are redeemed together."""

    __tablename__ = "magic_codes"
    __table_args__ = (Index(None, "created_at"),)

    email: str = Field(index=True)
    code_hash: str
    attempt_count: int = 0
