"""The app has a text for every error code and tool that a user can meet."""

import importlib
import json
import pkgutil

import pytest

import deskmates
from deskmates.core.errors import DeskmatesError
from deskmates.core.worker import WorkerError
from deskmates.features import create_features
from dev.scripted_model.wording import LOCALES_DIRECTORY

# Only the operator, a vendor's server or a defective client receives these.
UNDISPLAYED_ERROR_CODES = {
    "api_key_required",
    "invalid_admin_token",
    "invalid_callback",
    "invalid_cursor",
    "invalid_webhook_signature",
}


def read_text_keys(section):
    """Read the English keys. The app's own tests compare the other languages with them."""
    paths = (LOCALES_DIRECTORY / "en").glob("*.json")
    return {key for path in paths for key in json.loads(path.read_bytes()).get(section, {})}


def collect_error_codes(error_class):
    subclasses = [cls for cls in error_class.__subclasses__() if cls.__module__.startswith("deskmates.")]
    return {error_class.code}.union(*map(collect_error_codes, subclasses))


@pytest.mark.parametrize("base_class", [DeskmatesError, WorkerError])
def test_every_error_code_has_a_text(base_class):
    for module in pkgutil.walk_packages(deskmates.__path__, "deskmates."):
        if ".migrations" not in module.name and not module.name.endswith("__main__"):
            importlib.import_module(module.name)

    assert collect_error_codes(base_class) - UNDISPLAYED_ERROR_CODES - read_text_keys("errors") == set()


async def test_every_tool_has_a_text(server):
    features = create_features(server.resources, model_access=None)

    assert {tool.name for feature in features for tool in feature.tools} - read_text_keys("tools") == set()
