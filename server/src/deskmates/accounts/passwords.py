"""Argon2 password hashing, off the event loop."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher

from deskmates.core.errors import DeskmatesError

# OWASP's Argon2id parameters. The thread count bounds the memory that a burst of logins takes.
_hasher = PasswordHash([Argon2Hasher(memory_cost=19_456, time_cost=2, parallelism=1)])
_executor = ThreadPoolExecutor(2, "password-hasher")


class InvalidCredentialsError(DeskmatesError):
    code = "invalid_credentials"
    status_code = 400

    def __init__(self) -> None:
        super().__init__("The email or the password is incorrect")


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(_executor.submit(_hasher.hash, password))


async def verify_password(password: str, password_hash: str | None) -> None:
    """Raise `InvalidCredentialsError` on a mismatch, after the same time whether or not a hash exists."""
    if password_hash is None:
        await hash_password(password)
        raise InvalidCredentialsError
    if not await asyncio.wrap_future(_executor.submit(_hasher.verify, password, password_hash)):
        raise InvalidCredentialsError
