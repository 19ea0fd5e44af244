import json
import os
from pathlib import Path

import pytest

from tests.support.assertions import assert_error


async def request_preview(user, rrule, **fields):
    defaults = {"timezone": "America/New_York", "startsAt": "2027-01-08T09:00:00", "occurrenceCount": 3}
    return await user.post("/routines/preview", defaults | {"rrule": rrule} | fields)


@pytest.mark.skipif("SAMPLES_DIRECTORY" not in os.environ, reason="SAMPLES_DIRECTORY is not set")
async def test_every_sample_rule(user):
    cases = json.loads((Path(os.environ["SAMPLES_DIRECTORY"]) / "recurrence.json").read_text())
    results = {}
    for case in cases:
        response = await request_preview(
            user, case["rrule"], timezone=case["timezone"], startsAt=case["dtstart"], occurrenceCount=8
        )
        results[case["name"]] = response.json().get("occurrences") or response.json()["code"]

    assert results == {case["name"]: case.get("expected_utc") or case["expected_error"] for case in cases}


async def test_preview_can_start_after_an_instant(user):
    response = await request_preview(user, "FREQ=DAILY", after="2030-06-01T13:00:00Z", occurrenceCount=1)

    assert response.json() == {"occurrences": ["2030-06-02T13:00:00Z"]}


@pytest.mark.parametrize(
    ("rrule", "fields", "expected_code", "expected_cause"),
    [
        ("FREQ=SOMETIMES", {}, "invalid_rrule", "FREQ=SOMETIMES"),
        ("FREQ=DAILY;UNTIL=20200101", {}, "rrule_no_occurrences", "UNTIL=20200101"),
        ("FREQ=DAILY", {"timezone": "Mars/Olympus"}, "invalid_input", "Mars/Olympus"),
    ],
)
async def test_error_names_the_cause(user, rrule, fields, expected_code, expected_cause):
    response = await request_preview(user, rrule, **fields)

    assert_error(response, 422, expected_code)
    assert expected_cause in response.json()["message"]
