"""The settings that the admin API can change, with the types and rules of `Settings`."""

import re
from typing import Any, Literal, get_args

from pydantic import Field, SecretStr, create_model, field_validator

from deskmates.core.schemas import ApiModel, PatchModel, declare_optional
from deskmates.core.settings import Settings

MAX_TEXT_LENGTH = 2_000
MAX_LIST_LENGTH = 10_000
# The largest integer that every JSON parser reads exactly.
MAX_JSON_INTEGER = 2**53 - 1

# The vendors' base URLs are excluded: changing one would redirect the users' personal keys.
_EDITABLE_NAME_PATTERN = re.compile(
    r"llm_(provider|base_url|api_key|model|context_tokens)|image_\w+|daily_token_quota_\w+|browsing_allowlist"
    r"|\w+_client_(id|secret)|slack_signing_secret|discord_bot_token|trello_api_key|push_access_token"
)
_EDITABLE_FIELDS = {
    name: field for name, field in Settings.model_fields.items() if _EDITABLE_NAME_PATTERN.fullmatch(name)
}
EDITABLE_NAMES = list(_EDITABLE_FIELDS)
SECRET_NAMES = {name for name, field in _EDITABLE_FIELDS.items() if SecretStr in get_args(field.annotation)}

_PATCH_FIELDS: dict[str, Any] = {
    name: (field.rebuild_annotation(), declare_optional()) for name, field in _EDITABLE_FIELDS.items()
}
_SettingFields = create_model("SettingFields", __base__=PatchModel, **_PATCH_FIELDS)


class SettingsUpdate(_SettingFields):  # type: ignore[misc,valid-type]
    """Null unsets a setting even if the environment has a value."""

    @field_validator("*", mode="before")
    @classmethod
    def validate_size(cls, value: object) -> object:
        if isinstance(value, list) and len(value) > MAX_LIST_LENGTH:
            raise ValueError(f"the list exceeds the limit of {MAX_LIST_LENGTH} items")
        return value

    @field_validator("*")
    @classmethod
    def validate_scalar(cls, value: object) -> object:
        """Every text setting is sent in an HTTP header, URL or request to a provider."""
        text = value.get_secret_value() if isinstance(value, SecretStr) else value
        if isinstance(text, str) and not re.fullmatch(rf"[!-~]{{1,{MAX_TEXT_LENGTH}}}", text):
            raise ValueError(f"the value must be 1 to {MAX_TEXT_LENGTH} ASCII characters without whitespace")
        if isinstance(value, int) and value > MAX_JSON_INTEGER:
            raise ValueError(f"the value exceeds the limit of {MAX_JSON_INTEGER}")
        return value


class SettingPublic(ApiModel):
    name: str
    source: Literal["admin", "environment"] = Field(description="`environment` includes the default.")
    is_secret: bool
    is_set: bool
    value: str | int | list[str] | None = Field(description="Always null for a secret.")
