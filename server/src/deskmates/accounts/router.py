from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response
from fastapi.responses import HTMLResponse
from limits import RateLimitItemPerDay, RateLimitItemPerHour, RateLimitItemPerMinute

from deskmates.accounts import deletion, magic, service
from deskmates.accounts.link_page import render_link_page
from deskmates.accounts.mail import send_magic_mail
from deskmates.accounts.passwords import hash_password, verify_password
from deskmates.accounts.schemas import (
    AccountDeletionRequest,
    AuthResponse,
    LoginRequest,
    MagicMailRequest,
    MagicVerifyRequest,
    PasswordUpdate,
    SignupRequest,
)
from deskmates.core.localization import Language
from deskmates.core.resources import DatabaseDependency, ResourcesDependency
from deskmates.users.service import get_user
from deskmates.users.sessions import CurrentSession, revoke_session

SIGNUPS_PER_ADDRESS = RateLimitItemPerHour(30, namespace="signup_per_address")
LOGINS_PER_ADDRESS = RateLimitItemPerMinute(60, namespace="login_per_address")
PASSWORD_ATTEMPTS_PER_EMAIL = RateLimitItemPerMinute(10, 5, namespace="password_attempt_per_email")
MAGIC_MAILS_PER_ADDRESS = RateLimitItemPerHour(30, namespace="magic_mail_per_address")
MAGIC_MAILS_PER_EMAIL = RateLimitItemPerMinute(5, 15, namespace="magic_mail_per_email")
DAILY_MAGIC_MAILS_PER_EMAIL = RateLimitItemPerDay(20, namespace="daily_magic_mail_per_email")

router = APIRouter(tags=["account"])


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


@router.post("/auth/signup", status_code=201)
async def sign_up(
    resources: ResourcesDependency, address: ClientAddress, request: SignupRequest
) -> AuthResponse:
    await resources.rate_limiter.enforce_limit(SIGNUPS_PER_ADDRESS, address)
    password_hash = await hash_password(request.password)
    return await resources.database.run_transaction(service.sign_up, request, password_hash)


@router.post("/auth/login")
async def log_in(
    resources: ResourcesDependency, address: ClientAddress, request: LoginRequest
) -> AuthResponse:
    await resources.rate_limiter.enforce_limit(LOGINS_PER_ADDRESS, address)
    await resources.rate_limiter.enforce_limit(PASSWORD_ATTEMPTS_PER_EMAIL, request.email)
    user = await resources.database.run_query(service.find_user_by_email, request.email)
    password_hash = user.password_hash if user else None
    await verify_password(request.password, password_hash)
    return await resources.database.run_transaction(service.log_in, request.email, password_hash)


@router.post("/auth/magic", status_code=202, response_class=Response)
async def request_magic_mail(
    resources: ResourcesDependency, address: ClientAddress, request: MagicMailRequest
) -> None:
    """Mail a link and a code. The response is the same whether or not the account exists."""
    await resources.rate_limiter.enforce_limit(MAGIC_MAILS_PER_ADDRESS, address)
    await resources.rate_limiter.enforce_limit(MAGIC_MAILS_PER_EMAIL, request.email)
    await resources.rate_limiter.enforce_limit(DAILY_MAGIC_MAILS_PER_EMAIL, request.email)
    credentials = await resources.database.run_transaction(magic.issue_credentials, request.email)
    await send_magic_mail(resources.settings, request, credentials)


@router.get("/auth/magic/open", response_class=HTMLResponse)
async def open_magic_link(
    token: Annotated[str, Query(max_length=200)], language: Language = "en"
) -> HTMLResponse:
    return render_link_page(token, language)


@router.post("/auth/magic/verify")
async def verify_magic_code(
    resources: ResourcesDependency, address: ClientAddress, request: MagicVerifyRequest
) -> AuthResponse:
    await resources.rate_limiter.enforce_limit(LOGINS_PER_ADDRESS, address)
    response = await resources.database.run_transaction(magic.sign_in, request)
    if response is None:
        raise magic.InvalidMagicCodeError
    return response


@router.post("/auth/logout", status_code=204)
async def log_out(database: DatabaseDependency, user_session: CurrentSession) -> None:
    await database.run_transaction(revoke_session, user_session.user_id, user_session.id)


@router.put("/me/password", status_code=204)
async def set_password(
    resources: ResourcesDependency, user_session: CurrentSession, request: PasswordUpdate
) -> None:
    """Set the password and end the user's other sessions."""
    reset_expires_at = user_session.password_reset_expires_at
    if reset_expires_at is None or reset_expires_at < resources.clock.get_current_time():
        user = await resources.database.run_query(get_user, user_session.user_id)
        await resources.rate_limiter.enforce_limit(PASSWORD_ATTEMPTS_PER_EMAIL, user.email)
        await verify_password(request.current_password or "", user.password_hash)
    password_hash = await hash_password(request.password)
    await resources.database.run_transaction(service.set_password, user_session, password_hash)


@router.delete("/me", status_code=204)
async def delete_account(
    resources: ResourcesDependency, user_session: CurrentSession, request: AccountDeletionRequest
) -> None:
    """Delete the account with all its records and files, and revoke its integrations."""
    database = resources.database
    user = await database.run_query(get_user, user_session.user_id)
    await resources.rate_limiter.enforce_limit(PASSWORD_ATTEMPTS_PER_EMAIL, user.email)
    if not request.code:
        await verify_password(request.password or "", user.password_hash)
        await database.run_transaction(deletion.delete_account, user_session)
    elif not await database.run_transaction(deletion.delete_account_with_code, user_session, request.code):
        raise magic.InvalidMagicCodeError
