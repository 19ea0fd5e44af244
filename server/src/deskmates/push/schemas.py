from typing import Annotated

from pydantic import Field

from deskmates.core.schemas import InputModel


class DeviceRegistration(InputModel):
    push_token: str = Field(pattern=r"^Expo(nent)?PushToken\[[^\]\s]{1,200}\]$")
    occurrence_ids: list[Annotated[str, Field(max_length=64)]] = Field(
        default=[],
        max_length=200,
        description="The reminder occurrences that ring locally. Their pushes are sent without sound.",
    )
