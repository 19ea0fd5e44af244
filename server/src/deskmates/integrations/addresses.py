"""E-mail addresses in tool arguments."""

from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, BeforeValidator, Field

MAX_ADDRESS_COUNT = 100


def normalize_address(text: str) -> str:
    """Return the bare ASCII address, so that no display name or look-alike letter hides the recipient."""
    result = validate_email(
        text.strip(), check_deliverability=False, allow_smtputf8=False, allow_display_name=True
    )
    return str(result.ascii_email)


Addresses = Annotated[
    list[Annotated[str, AfterValidator(normalize_address)]],
    Field(max_length=MAX_ADDRESS_COUNT),
    BeforeValidator(lambda value: [value] if isinstance(value, str) else value),
]
