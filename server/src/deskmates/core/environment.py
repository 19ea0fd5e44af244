"""The environment of child processes."""

import os
from collections.abc import Iterable


def select_environment_variables(names: Iterable[str]) -> dict[str, str]:
    """Return those of `names` that are set. A child inherits no others, since they hold secrets."""
    return {name: os.environ[name] for name in names if name in os.environ}
