from sqlalchemy import String, UniqueConstraint
from sqlmodel import Field

from deskmates.core.models import OwnedRecord
from deskmates.core.settings import ModelVendor


class ModelKey(OwnedRecord, table=True):
    """The row that `User.byok_key_ref` refers to."""

    __tablename__ = "model_keys"
    __table_args__ = (UniqueConstraint("user_id"),)

    provider: ModelVendor = Field(sa_type=String)
    model: str
    encrypted_api_key: str = Field(repr=False)
    masked_key: str
