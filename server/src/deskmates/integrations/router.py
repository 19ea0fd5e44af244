from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from fastapi.responses import RedirectResponse
from limits import RateLimitItemPerMinute

from deskmates.agents.schemas import IntegrationProvider
from deskmates.core.pagination import Page
from deskmates.core.resources import DatabaseDependency, ResourcesDependency
from deskmates.integrations import oauth, service
from deskmates.integrations.models import Integration
from deskmates.integrations.registry import PROVIDERS
from deskmates.integrations.schemas import (
    AuthorizationResponse,
    AuthorizationTicket,
    CredentialsRequest,
    IntegrationAccountPublic,
    IntegrationAccountUpdate,
    IntegrationPublic,
    WebhookEndpoint,
)
from deskmates.users.sessions import CurrentUserId

CONNECT_LIMIT = RateLimitItemPerMinute(30, 10, namespace="integration_connect")
NO_STORE_HEADERS = {"Cache-Control": "no-store"}

router = APIRouter(prefix="/integrations", tags=["integrations"])


@router.get("")
async def list_integrations(database: DatabaseDependency, user_id: CurrentUserId) -> Page[IntegrationPublic]:
    return Page(items=await database.run_query(service.list_integrations, user_id), next_cursor=None)


@router.post("/{provider}/authorize")
async def start_authorization(
    resources: ResourcesDependency, user_id: CurrentUserId, provider: IntegrationProvider
) -> AuthorizationResponse:
    await resources.rate_limiter.enforce_limit(CONNECT_LIMIT, str(user_id))
    return await resources.database.run_transaction(
        oauth.start_authorization, resources.vault, user_id, PROVIDERS[provider]
    )


@router.get("/oauth/callback", include_in_schema=False)
async def accept_oauth_callback(
    resources: ResourcesDependency,
    state: Annotated[str, Query(max_length=200)] = "",
    code: Annotated[str, Query(max_length=8_000)] = "",
) -> RedirectResponse:
    app_url = await resources.database.run_transaction(oauth.accept_callback, resources.vault, state, code)
    return RedirectResponse(app_url, status_code=302, headers=NO_STORE_HEADERS)


@router.post("/oauth/complete", response_model=IntegrationAccountPublic)
async def complete_authorization(
    resources: ResourcesDependency, user_id: CurrentUserId, payload: AuthorizationTicket
) -> Integration:
    return await oauth.complete_authorization(resources, user_id, payload.ticket)


@router.post("/{provider}/credentials", response_model=IntegrationAccountPublic)
async def connect_with_credentials(
    resources: ResourcesDependency,
    user_id: CurrentUserId,
    provider: IntegrationProvider,
    payload: CredentialsRequest,
) -> Integration:
    await resources.rate_limiter.enforce_limit(CONNECT_LIMIT, str(user_id))
    return await service.connect_with_credentials(resources, user_id, PROVIDERS[provider], payload.values)


@router.patch("/accounts/{account_id}", response_model=IntegrationAccountPublic)
async def update_integration_account(
    database: DatabaseDependency, user_id: CurrentUserId, account_id: UUID, patch: IntegrationAccountUpdate
) -> Integration:
    return await database.run_transaction(
        service.set_update_agent, user_id, account_id, patch.update_agent_id
    )


@router.get("/accounts/{account_id}/webhook")
async def get_webhook_endpoint(
    resources: ResourcesDependency, user_id: CurrentUserId, account_id: UUID, response: Response
) -> WebhookEndpoint:
    response.headers.update(NO_STORE_HEADERS)
    return await service.get_webhook_endpoint(resources, user_id, account_id)


@router.delete("/accounts/{account_id}", status_code=204)
async def disconnect_account(database: DatabaseDependency, user_id: CurrentUserId, account_id: UUID) -> None:
    await database.run_transaction(service.disconnect_account, user_id, account_id)
