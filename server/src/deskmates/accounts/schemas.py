from typing import Annotated, Self

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints, model_validator

from deskmates.core.localization import Language
from deskmates.core.schemas import ApiModel, InputModel
from deskmates.core.timezones import TimezoneName
from deskmates.users.schemas import Region, UserPublic

UNKNOWN_REGION = "ZZ"


def _normalize_email(address: str) -> str:
    return validate_email(
        address.strip(), check_deliverability=False, test_environment=True
    ).normalized.lower()


EmailAddress = Annotated[str, Field(max_length=320), AfterValidator(_normalize_email)]
Password = Annotated[str, Field(max_length=128)]
NewPassword = Annotated[Password, Field(min_length=8)]
MagicCodeText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=20)]


class DeviceLocale(InputModel):
    """The device's settings, which a new account takes."""

    region: Region = UNKNOWN_REGION
    timezone: TimezoneName = "UTC"
    language: Language = "en"


class SignupRequest(DeviceLocale):
    email: EmailAddress
    password: NewPassword


class LoginRequest(InputModel):
    email: EmailAddress
    password: Password


class MagicMailRequest(InputModel):
    email: EmailAddress
    language: Language = "en"


class MagicVerifyRequest(DeviceLocale):
    token: str | None = Field(default=None, max_length=200)
    email: EmailAddress | None = None
    code: MagicCodeText | None = None

    @model_validator(mode="after")
    def require_token_or_code(self) -> Self:
        if not self.token and not (self.email and self.code):
            raise ValueError("either token, or email and code, is required")
        return self


class PasswordUpdate(InputModel):
    password: NewPassword
    current_password: Password | None = Field(
        default=None, description="Not needed within 15 minutes of a magic sign-in."
    )


class AccountDeletionRequest(InputModel):
    password: Password | None = None
    code: MagicCodeText | None = Field(default=None, description="The code from `POST /auth/magic`.")

    @model_validator(mode="after")
    def require_password_or_code(self) -> Self:
        if not self.password and not self.code:
            raise ValueError("either password or code is required")
        return self


class AuthResponse(ApiModel):
    token: str
    user: UserPublic
    should_set_password: bool
