from typing import Annotated

from fastapi import APIRouter, Depends, Request
from limits import RateLimitItemPerMinute

from deskmates.core.pagination import Page
from deskmates.core.resources import DatabaseDependency, ResourcesDependency
from deskmates.llm.configs import build_personal_config
from deskmates.llm.types import ModelClient, ModelConfig
from deskmates.model_keys import service, verification
from deskmates.model_keys.schemas import ModelKeyCreate, ModelKeyStatus, ModelKeyUpdate, ModelPublic
from deskmates.users.sessions import CurrentUserId

PROVIDER_REQUESTS_PER_USER = RateLimitItemPerMinute(20, namespace="model_key_request_per_user")

router = APIRouter(prefix="/me/model-key", tags=["model key"])


async def _get_rate_limited_client(
    request: Request, resources: ResourcesDependency, user_id: CurrentUserId
) -> ModelClient:
    await resources.rate_limiter.enforce_limit(PROVIDER_REQUESTS_PER_USER, str(user_id))
    client: ModelClient = request.app.state.model_client
    return client


async def _get_personal_config(resources: ResourcesDependency, user_id: CurrentUserId) -> ModelConfig:
    return await resources.database.run_query(service.get_personal_config, resources.vault, user_id)


ClientDependency = Annotated[ModelClient, Depends(_get_rate_limited_client)]
PersonalConfig = Annotated[ModelConfig, Depends(_get_personal_config)]


@router.get("")
async def get_model_key(database: DatabaseDependency, user_id: CurrentUserId) -> ModelKeyStatus:
    return await database.run_query(service.get_key_status, user_id)


@router.put("")
async def replace_model_key(
    resources: ResourcesDependency, client: ClientDependency, user_id: CurrentUserId, payload: ModelKeyCreate
) -> ModelKeyStatus:
    """Store the key if its provider accepts it. Otherwise the previous key stays."""
    verification.check_provider_allowed(resources.settings, payload.provider)
    verification.check_key_prefix(payload.provider, payload.api_key)
    config = build_personal_config(resources.settings, payload.provider, payload.api_key, model="")
    model = verification.select_model(await verification.list_models(client, config), payload.model)
    return await resources.database.run_transaction(
        service.replace_model_key, resources.vault, user_id, payload, model
    )


@router.patch("")
async def update_model_key(
    database: DatabaseDependency,
    client: ClientDependency,
    config: PersonalConfig,
    user_id: CurrentUserId,
    patch: ModelKeyUpdate,
) -> ModelKeyStatus:
    """Change the model. Another provider needs its own key."""
    model = verification.select_model(await verification.list_models(client, config), patch.model)
    return await database.run_transaction(service.set_model, user_id, model)


@router.delete("", status_code=204)
async def delete_model_key(database: DatabaseDependency, user_id: CurrentUserId) -> None:
    await database.run_transaction(service.delete_model_key, user_id)


@router.get("/models")
async def list_models(client: ClientDependency, config: PersonalConfig) -> Page[ModelPublic]:
    models = await verification.list_models(client, config)
    return Page(items=[ModelPublic.model_validate(model) for model in models], next_cursor=None)


@router.post("/test", status_code=204)
async def test_model_key(client: ClientDependency, config: PersonalConfig) -> None:
    await verification.request_test_reply(client, config)
