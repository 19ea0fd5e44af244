"""Handlers through which a higher package takes part in a lower package's transaction."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import TYPE_CHECKING, Generic, TypeVar

if TYPE_CHECKING:
    from deskmates.core.database import DatabaseSession

ChangeT = TypeVar("ChangeT")


@dataclass(frozen=True)
class Hook(Generic[ChangeT]):
    """Runs `handler` whenever `session.run_hooks` receives an instance of `change_type`."""

    change_type: type[ChangeT]
    handler: Callable[["DatabaseSession", ChangeT], None]
