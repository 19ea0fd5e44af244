"""Public sample files, read through the HTTP API."""

import json
import os
from pathlib import Path

import pytest

from tests.support.files import extract_text, normalize_text, post_file

SAMPLES_DIRECTORY = os.environ.get("SAMPLES_DIRECTORY")

pytestmark = pytest.mark.skipif(not SAMPLES_DIRECTORY, reason="SAMPLES_DIRECTORY is not set")


def list_samples(expectation_key):
    manifest = json.loads(Path(SAMPLES_DIRECTORY, "manifest.json").read_text()) if SAMPLES_DIRECTORY else []
    return [
        pytest.param(Path(SAMPLES_DIRECTORY, sample["file"]), sample[expectation_key], id=sample["file"])
        for sample in manifest
        if expectation_key in sample and not sample["file"].endswith(".eml")
    ]


@pytest.mark.parametrize(("path", "expected_phrases"), list_samples("expected_text"))
async def test_sample_gives_its_expected_text(user, path, expected_phrases):
    text = normalize_text(await extract_text(user, path.read_bytes()))

    assert [phrase for phrase in expected_phrases if normalize_text(phrase) not in text] == [], text[:2000]
    assert bool(text) == bool(expected_phrases), text


@pytest.mark.parametrize(("path", "expected_code"), list_samples("expected_error"))
async def test_sample_gives_its_expected_error(user, path, expected_code):
    assert (await post_file(user, path.read_bytes(), path.name)).json()["code"] == expected_code
