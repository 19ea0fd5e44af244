from uuid import UUID

from deskmates.core.database import DatabaseSession
from deskmates.core.errors import NotFoundError
from deskmates.core.vault import SecretUnreadableError, Vault
from deskmates.llm.configs import build_personal_config, build_server_config
from deskmates.llm.errors import PersonalKeyRejectedError
from deskmates.llm.types import ModelConfig
from deskmates.model_keys.models import ModelKey
from deskmates.model_keys.schemas import ModelKeyCreate, ModelKeyPublic, ModelKeyStatus
from deskmates.model_keys.verification import check_provider_allowed
from deskmates.users.records import find_record
from deskmates.users.service import get_user

VISIBLE_CHARACTER_COUNT = 4


def _find_model_key(session: DatabaseSession, user_id: UUID) -> ModelKey | None:
    key_id = get_user(session, user_id).byok_key_ref
    return find_record(session, ModelKey, user_id, key_id) if key_id else None


def _get_model_key(session: DatabaseSession, user_id: UUID) -> ModelKey:
    model_key = _find_model_key(session, user_id)
    if model_key is None:
        raise NotFoundError(f"user_id={user_id} has no personal model key")
    return model_key


def get_key_status(session: DatabaseSession, user_id: UUID) -> ModelKeyStatus:
    model_key = _find_model_key(session, user_id)
    return ModelKeyStatus(
        key=ModelKeyPublic.model_validate(model_key) if model_key else None,
        providers=session.settings.personal_key_providers,
        has_server_key=build_server_config(session.settings) is not None,
    )


def get_personal_config(session: DatabaseSession, vault: Vault, user_id: UUID) -> ModelConfig:
    model_key = _get_model_key(session, user_id)
    check_provider_allowed(session.settings, model_key.provider)
    try:
        api_key = vault.decrypt_secret(model_key.encrypted_api_key)
    except SecretUnreadableError as error:
        raise PersonalKeyRejectedError(str(error)) from None
    return build_personal_config(session.settings, model_key.provider, api_key, model_key.model)


def delete_model_key(session: DatabaseSession, user_id: UUID) -> None:
    if model_key := _find_model_key(session, user_id):
        session.delete(model_key)
        get_user(session, user_id).byok_key_ref = None
        session.flush()


def replace_model_key(
    session: DatabaseSession, vault: Vault, user_id: UUID, payload: ModelKeyCreate, model: str
) -> ModelKeyStatus:
    delete_model_key(session, user_id)
    model_key = ModelKey(
        user_id=user_id,
        provider=payload.provider,
        model=model,
        encrypted_api_key=vault.encrypt_secret(payload.api_key),
        masked_key=f"••••{payload.api_key[-VISIBLE_CHARACTER_COUNT:]}",
        created_at=session.current_time,
    )
    session.add(model_key)
    get_user(session, user_id).byok_key_ref = model_key.id
    return get_key_status(session, user_id)


def set_model(session: DatabaseSession, user_id: UUID, model: str) -> ModelKeyStatus:
    _get_model_key(session, user_id).model = model
    return get_key_status(session, user_id)
