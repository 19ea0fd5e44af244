"""Keeps each API key with the endpoint for which it was given.

A key, its endpoint and its model are stored and removed together, so neither a later request nor a changed
environment can pair the key with another provider's address.
"""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from pydantic.alias_generators import to_camel

from deskmates.core.errors import InvalidInputError


class ApiKeyRequiredError(InvalidInputError):
    code = "api_key_required"


@dataclass(frozen=True)
class KeyBinding:
    key_name: str
    endpoint_names: tuple[str, ...]
    model_name: str

    @property
    def names(self) -> tuple[str, ...]:
        return self.key_name, *self.endpoint_names, self.model_name


KEY_BINDINGS = [
    KeyBinding("llm_api_key", ("llm_provider", "llm_base_url"), "llm_model"),
    KeyBinding("image_api_key", ("image_base_url",), "image_model"),
]


def bind_keys(current_values: Mapping[str, Any], requested_changes: Mapping[str, Any]) -> dict[str, Any]:
    """Add the endpoint and model of each key in `requested_changes`; refuse an endpoint without its key."""
    changes = dict(requested_changes)
    changed_names = {name for name, value in changes.items() if value != current_values[name]}
    if "llm_provider" in changed_names:
        changes.setdefault("llm_base_url", None)
    for binding in KEY_BINDINGS:
        if binding.key_name in changes:
            changes = {name: current_values[name] for name in binding.names} | changes
            continue
        for name in binding.endpoint_names:
            if name in changed_names:
                raise ApiKeyRequiredError(
                    f"Changing {to_camel(name)} requires {to_camel(binding.key_name)} in the same request; "
                    "send null for an endpoint that needs no key"
                )
            # Stored alone, an unchanged endpoint would later receive a new key from the environment.
            changes.pop(name, None)
    return changes


def list_bound_names(name: str) -> tuple[str, ...]:
    """List the settings whose overrides are removed together with that of `name`."""
    for binding in KEY_BINDINGS:
        if name == binding.key_name or name in binding.endpoint_names:
            return binding.names
    return (name,)
