"""Seeded request inputs from JSON schemas."""

import os

from hypothesis import HealthCheck, Phase, given, seed, settings, strategies
from hypothesis_jsonschema import from_schema
from pydantic.alias_generators import to_snake

SEED = int(os.environ.get("GENERATED_REQUEST_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("GENERATED_REQUEST_COUNT", "20"))

# Values of each JSON type that parsers and databases commonly mishandle.
BOUNDARY_VALUES = [
    *(None, True, -1, 2**31, 2**63, 10**30, 1e308, [], [None], {"\x00": "\x00"}),
    *("", "\x00", "\ud800", ["\x00"], "%_'\"\\", "x" * 5_000, "9" * 30, "²"),
    *(
        "0001-01-01T00:00:00+23:59",
        "9999-12-31T23:59:59-23:59",
        "2999-12-31T23:59:59Z",
        "1900-01-01T00:00:00",
    ),
]
# Fields with rules that their schema does not express.
VALID_VALUES = {
    "browsingAllowlist": [["example.invalid"], []],
    "cursor": [None],
    "email": ["ada@example.com", "bob@example.com"],
    "expectedPrice": [5],
    "model": ["scripted"],
    "photoIds": [[]],
    "rrule": ["FREQ=DAILY", "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=29", "FREQ=WEEKLY;COUNT=2"],
    "startsAt": ["2027-03-14T02:30:00", "2999-12-31T23:59:59"],
    "timezone": ["UTC", "America/New_York", "Pacific/Kiritimati"],
}


def build_strategy(schema, fixed_values):
    """Generate objects that match `schema`. A property in `fixed_values` takes one of the given values."""
    if "properties" not in schema:
        return from_schema(schema)
    required, optional = {}, {}
    for name, property_schema in schema["properties"].items():
        values = fixed_values.get(to_snake(name)) or VALID_VALUES.get(name)
        strategy = (
            strategies.sampled_from(values)
            if values
            else from_schema(property_schema, custom_formats={"uuid": strategies.uuids().map(str)})
        )
        (required if name in schema.get("required", ()) else optional)[name] = strategy
    return strategies.fixed_dictionaries(required, optional=optional)


def generate_valid_inputs(schemas, fixed_values):
    """The first example is the simplest one."""
    examples = []

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(
        strategies.fixed_dictionaries(
            {location: build_strategy(schema, fixed_values) for location, schema in schemas.items()}
        )
    )
    def collect_example(example):
        examples.append(example)

    collect_example()
    return examples


def generate_inputs(schemas, fixed_values):
    """Generate valid inputs, then the simplest of them with each boundary value in each field."""
    examples = generate_valid_inputs(schemas, fixed_values)
    return examples + [
        examples[0] | {location: examples[0][location] | {name: value}}
        for location, schema in schemas.items()
        for name in schema.get("properties", {})
        for value in BOUNDARY_VALUES
    ]
