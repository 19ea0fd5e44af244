"""Stores the operator's overrides and applies them to the `Settings` of this process."""

import asyncio
import json
from collections.abc import Collection, Mapping
from typing import Any

import structlog
from pydantic import SecretStr, ValidationError
from pydantic.alias_generators import to_camel
from sqlmodel import col, delete, select, text

from deskmates.admin.key_bindings import bind_keys, list_bound_names
from deskmates.admin.models import SettingOverride
from deskmates.admin.setting_schemas import EDITABLE_NAMES, SECRET_NAMES, SettingPublic
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import InvalidInputError, format_validation_errors
from deskmates.core.resources import Resources
from deskmates.core.settings import Settings
from deskmates.core.signals import Signal
from deskmates.core.vault import SecretUnreadableError, Vault

logger = structlog.get_logger()

OVERRIDES_CHANGED = Signal("overrides_changed")


def _decode_value(vault: Vault, override: SettingOverride) -> Any:
    if override.encrypted_value is None:
        return json.loads(override.value_json)
    try:
        return SecretStr(vault.decrypt_secret(override.encrypted_value))
    except SecretUnreadableError:
        # The environment's key is no fallback, since it may belong to another endpoint.
        logger.error("setting_override_unreadable", setting_name=override.name)
        return None


def _encode_value(vault: Vault, name: str, value: Any) -> SettingOverride:
    if isinstance(value, SecretStr):
        return SettingOverride(name=name, encrypted_value=vault.encrypt_secret(value.get_secret_value()))
    return SettingOverride(name=name, value_json=json.dumps(value))


def _read_overrides(session: DatabaseSession, vault: Vault) -> dict[str, Any]:
    statement = select(SettingOverride).where(col(SettingOverride.name).in_(EDITABLE_NAMES))
    return {override.name: _decode_value(vault, override) for override in session.exec(statement)}


def _write_overrides(
    session: DatabaseSession,
    vault: Vault,
    environment_values: dict[str, Any],
    requested_changes: Mapping[str, Any],
    removed_names: Collection[str],
) -> None:
    if session.settings.database_url:
        # Serializes the writers of all nodes. SQLite has only one.
        session.connection().execute(text("LOCK TABLE setting_overrides IN EXCLUSIVE MODE"))
    session.exec(delete(SettingOverride).where(col(SettingOverride.name).in_(removed_names)))
    current_values = environment_values | _read_overrides(session, vault)
    changes = bind_keys(current_values, requested_changes)
    try:
        Settings(secret_key=session.settings.secret_key, **current_values | changes)
    except ValidationError as error:
        raise InvalidInputError(format_validation_errors(error.errors())) from None
    for name, value in changes.items():
        session.merge(_encode_value(vault, name, value))


class SettingOverrides:
    def __init__(self, resources: Resources) -> None:
        self._resources = resources
        self._reload_lock = asyncio.Lock()
        # The environment's value of each overridden setting.
        self._shadowed_values: dict[str, Any] = {}

    async def __aenter__(self) -> None:
        await self.reload_overrides()

    async def __aexit__(self, *_exception_info: object) -> None:
        self._apply_overrides({})

    async def reload_overrides(self) -> None:
        async with self._reload_lock:
            overrides = await self._resources.database.run_query(_read_overrides, self._resources.vault)
            self._apply_overrides(overrides)

    async def set_overrides(self, changes: Mapping[str, Any]) -> None:
        await self._store_overrides(changes, removed_names=())

    async def remove_override(self, name: str) -> None:
        await self._store_overrides({}, list_bound_names(name))

    def list_settings(self) -> list[SettingPublic]:
        values = vars(self._resources.settings)
        return [
            SettingPublic(
                name=to_camel(name),
                source="admin" if name in self._shadowed_values else "environment",
                is_secret=name in SECRET_NAMES,
                is_set=values[name] is not None,
                value=None if name in SECRET_NAMES else values[name],
            )
            for name in EDITABLE_NAMES
        ]

    async def _store_overrides(self, changes: Mapping[str, Any], removed_names: Collection[str]) -> None:
        await self._resources.database.run_transaction(
            _write_overrides, self._resources.vault, self._get_environment_values(), changes, removed_names
        )
        self._resources.signals.send_signal(OVERRIDES_CHANGED, "")
        await self.reload_overrides()

    def _get_environment_values(self) -> dict[str, Any]:
        values = vars(self._resources.settings) | self._shadowed_values
        return {name: values[name] for name in EDITABLE_NAMES}

    def _apply_overrides(self, overrides: dict[str, Any]) -> None:
        environment_values = self._get_environment_values()
        self._shadowed_values = {name: environment_values[name] for name in overrides}
        # One dictionary update, so that a copy made by another thread has all of the change or none.
        vars(self._resources.settings).update(environment_values | overrides)
