"""Single-use magic links and codes."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from itsdangerous import BadSignature, Signer
from sqlmodel import col, delete, select

from deskmates.accounts.models import MagicCode
from deskmates.accounts.schemas import AuthResponse, MagicVerifyRequest
from deskmates.accounts.service import create_account, find_user_by_email, start_session
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError
from deskmates.users.sessions import revoke_all_sessions

MAGIC_CODE_LIFETIME = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 5


class InvalidMagicCodeError(DeskmatesError):
    code = "invalid_magic_code"
    status_code = 400

    def __init__(self) -> None:
        super().__init__("The magic token or code is incorrect, expired or already redeemed")


@dataclass(frozen=True)
class MagicCredentials:
    token: str
    code: str


def _create_signer(session: DatabaseSession, salt: str) -> Signer:
    return Signer(session.settings.secret_key.get_secret_value(), salt=salt, digest_method=hashlib.sha256)


def issue_credentials(session: DatabaseSession, email: str) -> MagicCredentials:
    """Replace any earlier link and code of `email`, and delete all expired ones."""
    is_expired = col(MagicCode.created_at) < session.current_time - MAGIC_CODE_LIFETIME
    session.exec(delete(MagicCode).where((col(MagicCode.email) == email) | is_expired))
    code = f"{secrets.randbelow(1_000_000):06d}"
    code_hash = _create_signer(session, "magic-code").get_signature(f"{email}:{code}").decode()
    magic_code = MagicCode(email=email, code_hash=code_hash, created_at=session.current_time)
    session.add(magic_code)
    token = _create_signer(session, "magic-link").sign(magic_code.id.hex).decode()
    return MagicCredentials(token=token, code=code)


def _find_redeemable_code(session: DatabaseSession, **column_values: object) -> MagicCode | None:
    statement = select(MagicCode).where(
        MagicCode.created_at >= session.current_time - MAGIC_CODE_LIFETIME,
        MagicCode.attempt_count < MAX_ATTEMPT_COUNT,
    )
    return session.exec(statement.filter_by(**column_values).with_for_update()).first()


def _redeem_token(session: DatabaseSession, token: str) -> str | None:
    try:
        magic_code_id = UUID(_create_signer(session, "magic-link").unsign(token).decode())
    except BadSignature:
        return None
    magic_code = _find_redeemable_code(session, id=magic_code_id)
    if magic_code is None:
        return None
    session.delete(magic_code)
    return magic_code.email


def redeem_code(session: DatabaseSession, email: str, code: str) -> str | None:
    """Return the verified address. A wrong code returns None, so that the attempt is committed."""
    magic_code = _find_redeemable_code(session, email=email)
    if magic_code is None:
        return None
    if not _create_signer(session, "magic-code").verify_signature(f"{email}:{code}", magic_code.code_hash):
        magic_code.attempt_count += 1
        return None
    session.delete(magic_code)
    return email


def sign_in(session: DatabaseSession, request: MagicVerifyRequest) -> AuthResponse | None:
    """Redeem a link or code and start a session, creating the account for a new address."""
    if request.token:
        email = _redeem_token(session, request.token)
    else:
        email = redeem_code(session, request.email or "", request.code or "")
    if email is None:
        return None
    user = find_user_by_email(session, email) or create_account(session, email, request)
    if not user.is_email_verified:
        # Whoever set the password never proved ownership of the address.
        user.is_email_verified = True
        user.password_hash = None
        revoke_all_sessions(session, user.id)
    return start_session(session, user, password_reset_expires_at=session.current_time + MAGIC_CODE_LIFETIME)
