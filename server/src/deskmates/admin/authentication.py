from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from deskmates.core.errors import DeskmatesError, NotFoundError
from deskmates.core.hashing import is_secret_equal
from deskmates.core.resources import ResourcesDependency

_admin_bearer = HTTPBearer(scheme_name="AdminToken", auto_error=False)


class InvalidAdminTokenError(DeskmatesError):
    code = "invalid_admin_token"
    status_code = 403


async def require_admin_token(
    resources: ResourcesDependency,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_admin_bearer)],
) -> None:
    expected_token = resources.settings.admin_token
    if expected_token is None:
        raise NotFoundError("The admin API is disabled because DESKMATES_ADMIN_TOKEN is not set")
    token = credentials.credentials if credentials else ""
    if not is_secret_equal(token, expected_token.get_secret_value()):
        raise InvalidAdminTokenError("The bearer token is missing or differs from DESKMATES_ADMIN_TOKEN")
