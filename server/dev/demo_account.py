"""The test login."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from deskmates.accounts.passwords import hash_password
from deskmates.accounts.schemas import SignupRequest
from deskmates.accounts.service import EmailTakenError, sign_up
from deskmates.core.resources import Resources
from deskmates.feature import Feature

DEMO_SIGNUP = SignupRequest(email="demo@example.com", password="deskmates-demo", region="US")


def create_demo_account_feature(resources: Resources) -> Feature:
    @asynccontextmanager
    async def create_demo_account() -> AsyncIterator[None]:
        with suppress(EmailTakenError):
            password_hash = await hash_password(DEMO_SIGNUP.password)
            await resources.database.run_transaction(sign_up, DEMO_SIGNUP, password_hash)
        print(f"Test login: {DEMO_SIGNUP.email} / {DEMO_SIGNUP.password}", flush=True)
        yield

    return Feature(lifespans=[create_demo_account])
