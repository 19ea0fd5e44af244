import pytest

from deskmates.core.settings import SettingsError, load_settings


@pytest.mark.parametrize(
    ("name", "value"),
    [("receipt_public_key", "not a key"), ("reward_public_keys", "AAAA"), ("reward_public_keys", "1:AAAA")],
)
def test_invalid_public_key_is_reported_by_setting_name(name, value):
    with pytest.raises(SettingsError, match=name.upper()):
        load_settings(secret_key="k" * 32, **{name: value})
