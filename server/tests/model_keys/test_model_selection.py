import pytest

from deskmates.llm.types import ModelDescription
from deskmates.model_keys.verification import select_model


@pytest.mark.parametrize(
    ("model_ids", "expected_id"),
    [
        (["claude-opus-5-6", "claude-sonnet-5-6", "claude-sonnet-5-5"], "claude-sonnet-5-6"),
        (["gpt-6-astra", "gpt-6.1-sol"], "gpt-6.1-sol"),
        (["gemini-2.5-pro", "gemini-2.5-flash-lite", "gemini-2.5-flash"], "gemini-2.5-flash"),
        (["unknown-new", "unknown-old"], "unknown-new"),
    ],
)
def test_default_is_the_newest_mid_priced_model(model_ids, expected_id):
    assert select_model([ModelDescription(model_id, model_id) for model_id in model_ids], None) == expected_id
