from fastapi import APIRouter, Depends
from pydantic.alias_generators import to_snake

from deskmates.admin.authentication import require_admin_token
from deskmates.admin.overrides import SettingOverrides
from deskmates.admin.setting_schemas import EDITABLE_NAMES, SettingPublic, SettingsUpdate
from deskmates.core.errors import NotFoundError
from deskmates.core.pagination import Page


def create_settings_router(overrides: SettingOverrides) -> APIRouter:
    router = APIRouter(prefix="/admin/settings", tags=["admin"], dependencies=[Depends(require_admin_token)])

    @router.get("")
    async def list_settings() -> Page[SettingPublic]:
        return Page(items=overrides.list_settings(), next_cursor=None)

    @router.patch("")
    async def update_settings(patch: SettingsUpdate) -> Page[SettingPublic]:
        """Override the environment on every node. Either all of the changes apply or none does."""
        await overrides.set_overrides(patch.get_changes())
        return await list_settings()

    @router.delete("/{name}", status_code=204)
    async def remove_setting_override(name: str) -> None:
        """Return to the environment's value. A key or endpoint returns with its key, endpoint and model."""
        if to_snake(name) not in EDITABLE_NAMES:
            raise NotFoundError(f"name={name!r} is not listed by GET /admin/settings")
        await overrides.remove_override(to_snake(name))

    return router
