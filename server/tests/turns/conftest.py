import pytest


@pytest.fixture
def extra_features(letters):
    return [letters.create_feature]
