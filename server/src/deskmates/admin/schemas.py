from pydantic import Field

from deskmates.core.schemas import InputModel, PatchModel, declare_optional
from deskmates.users.models import Tier
from deskmates.users.schemas import Region

MAX_COINS_PER_IMAGE = 1_000_000


class PriceRuleUpdate(InputModel):
    coins_per_image: int = Field(ge=1, le=MAX_COINS_PER_IMAGE, strict=True)


class UserQuery(InputModel):
    email: str = Field(max_length=320)


class AdminUserUpdate(PatchModel):
    tier: Tier = declare_optional()
    region: Region = declare_optional()
