from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import BaseModel, Field, StringConstraints

from deskmates.core.schemas import MAX_INTEGER, ApiModel, InputModel
from deskmates.jobs.models import JobState
from deskmates.tools.cards import Card
from deskmates.users.schemas import Region

MAX_PROMPT_LENGTH = 4_000

PriceRegion = Literal["default"] | Region
AspectRatio = Literal["square", "landscape", "portrait"]
Prompt = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_PROMPT_LENGTH)]


class PriceRulePublic(ApiModel):
    region: str
    coins_per_image: int


class PriceQuote(PriceRulePublic):
    is_available: bool = Field(description="False while the server has no image API key.")


class ImageCreate(InputModel):
    id: UUID = Field(default_factory=uuid4, description="The job's id. A repeated id returns that job.")
    agent_id: UUID
    prompt: Prompt
    aspect_ratio: AspectRatio = "square"
    expected_price: int = Field(ge=0, le=MAX_INTEGER, description="The price that the user agreed to.")


class ImageJobInput(BaseModel):
    prompt: str
    instructions: str
    aspect_ratio: AspectRatio
    price: int


class ImageCard(Card):
    """The outcome of an image job. Unless it succeeded, `price` coins were refunded."""

    kind: Literal["image"] = "image"
    job_id: UUID
    state: JobState
    prompt: str
    aspect_ratio: AspectRatio
    price: int
    attachment_id: UUID | None
    error_code: str | None
