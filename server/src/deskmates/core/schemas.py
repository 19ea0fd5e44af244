"""Base classes and field types of API payloads."""

from datetime import UTC, datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel

MIN_YEAR = 1900
MAX_YEAR = 2999
MAX_INTEGER = 2**31 - 1


def validate_year(value: datetime) -> datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year={value.year} is outside the range {MIN_YEAR} to {MAX_YEAR}")
    return value


Instant = Annotated[
    AwareDatetime, AfterValidator(validate_year), AfterValidator(lambda value: value.astimezone(UTC))
]


class ApiModel(BaseModel):
    """A payload whose JSON keys are camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class InputModel(ApiModel):
    """A payload sent by a client or a model."""

    model_config = ConfigDict(from_attributes=False)

    @field_validator("*")
    @classmethod
    def reject_unstorable_text(cls, value: object) -> object:
        """Refuse NUL, which PostgreSQL cannot store, and unpaired surrogates, which UTF-8 cannot."""
        for item in value if isinstance(value, list) else [value]:
            if isinstance(item, str) and b"\x00" in item.encode():
                raise ValueError("text must not contain the NUL character")
        return value


class PatchModel(InputModel):
    """A partial update. Declare each field with `declare_optional()`."""

    model_config = ConfigDict(extra="forbid")

    def get_changes(self) -> dict[str, Any]:
        return self.model_dump(exclude_unset=True, by_alias=False, exclude={"updated_at"})


def declare_optional(description: str | None = None) -> Any:
    """Declare a field that may be omitted, and that accepts null only if its type does."""
    return Field(default_factory=lambda: None, description=description)


class RowPublic(ApiModel):
    """A payload that is read from a table row."""

    # Looking up each camelCase alias on the row first would take most of the validation time.
    model_config = ConfigDict(validate_by_alias=False)


class SyncedPublic(RowPublic):
    """The fields that every synced record has."""

    id: UUID
    created_at: datetime
    updated_at: datetime
    revision: int


class ErrorResponse(ApiModel):
    code: str
    message: str
