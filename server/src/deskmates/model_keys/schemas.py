from typing import Annotated

from pydantic import Field, StringConstraints

from deskmates.core.schemas import ApiModel, InputModel, PatchModel
from deskmates.core.settings import ModelVendor

# Both are limited to printable ASCII; the key is sent in an HTTP header.
ApiKey = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=16, max_length=512, pattern=r"^[!-~]+$")
]
ModelId = Annotated[str, StringConstraints(max_length=200, pattern=r"^[!-~]+$")]


class ModelKeyCreate(InputModel, extra="forbid"):
    provider: ModelVendor
    api_key: ApiKey = Field(repr=False)
    model: ModelId | None = Field(default=None, description="By default, a recent mid-priced model.")


class ModelKeyUpdate(PatchModel):
    model: ModelId


class ModelKeyPublic(ApiModel):
    provider: ModelVendor
    model: str
    masked_key: str


class ModelKeyStatus(ApiModel):
    key: ModelKeyPublic | None
    providers: list[ModelVendor] = Field(description="The providers whose keys this server accepts.")
    has_server_key: bool


class ModelPublic(ApiModel):
    id: str
    name: str
