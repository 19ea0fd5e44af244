import gc
import time
from datetime import UTC, datetime, timedelta
from itertools import islice

import pytest
from dateutil.rrule import rrulestr
from hypothesis import HealthCheck, assume, given, settings
from hypothesis import strategies as st

from deskmates.recurrence.errors import IntervalTooShortError, InvalidRuleError, NoOccurrencesError
from deskmates.recurrence.expansion import iterate_local_times
from deskmates.recurrence.rules import WEEKDAY_NAMES, parse_rule
from deskmates.recurrence.schedule import Schedule

START = datetime(2027, 1, 8, 9)
ALL_MINUTES = ",".join(map(str, range(60)))


def list_occurrences(rrule, count):
    occurrences = Schedule(rrule, START, "UTC").iterate_occurrences(None)
    return [f"{occurrence:%m-%d %H:%M}" for occurrence in islice(occurrences, count)]


@pytest.fixture
def disabled_garbage_collector():
    gc.disable()
    yield
    gc.enable()


@pytest.mark.parametrize(
    "rrule",
    [
        "FREQ=HOURLY;BYMONTH=2;BYMONTHDAY=30",
        "FREQ=SECONDLY;BYMONTH=2;BYMONTHDAY=30;BYHOUR=23",
        "FREQ=SECONDLY;BYSETPOS=2",
        "FREQ=DAILY;INTERVAL=7;BYDAY=MO",
        "FREQ=HOURLY;INTERVAL=2;BYHOUR=10",
        "FREQ=WEEKLY;BYSETPOS=2",
    ],
)
def test_fault_31_impossible_rule_is_refused_within_200_ms_of_cpu_time(rrule, disabled_garbage_collector):
    start_time = time.thread_time()

    with pytest.raises(NoOccurrencesError):
        Schedule(rrule, START, "UTC").validate_occurrences()

    assert time.thread_time() - start_time < 0.2


@pytest.mark.parametrize(
    "rrule",
    [
        "FREQ=SECONDLY",
        f"FREQ=YEARLY;BYMINUTE={ALL_MINUTES};BYSECOND={ALL_MINUTES}",
        "FREQ=MINUTELY;INTERVAL=59;BYHOUR=8",
    ],
)
def test_occurrences_under_an_hour_apart_are_refused(rrule):
    with pytest.raises(IntervalTooShortError):
        Schedule(rrule, START, "UTC").validate_occurrences()


@pytest.mark.parametrize(
    ("rrule", "expected_message"),
    [
        ("", "FREQ is missing"),
        ("daily", "'DAILY' is not an RRULE part"),
        ("FREQ=DAILY;INTERVAL=0", "INTERVAL=0"),
        ("FREQ=DAILY;BYHOUR=24", "BYHOUR=24"),
        ("FREQ=MONTHLY;BYMONTHDAY=0", "BYMONTHDAY must not be 0"),
        ("FREQ=WEEKLY;BYDAY=MONDAY", "BYDAY=MONDAY"),
        ("FREQ=MONTHLY;BYDAY=9MO", "BYDAY=9MO"),
        ("FREQ=DAILY;UNTIL=20271332", "UNTIL=20271332"),
        ("FREQ=DAILY;FREQ=WEEKLY", "FREQ occurs more than once"),
        ("FREQ=DAILY;COUNT=2;UNTIL=20280101", "COUNT and UNTIL"),
    ],
)
def test_invalid_rule_names_its_part(rrule, expected_message):
    with pytest.raises(InvalidRuleError, match=expected_message):
        parse_rule(rrule)


@pytest.mark.parametrize(
    ("rrule", "expected_occurrences"),
    [
        ("rrule:freq=daily; until=20270109;", ["01-08 09:00", "01-09 09:00"]),
        ("FREQ=SECONDLY;INTERVAL=3600", ["01-08 09:00", "01-08 10:00", "01-08 11:00"]),
        ("FREQ=MONTHLY;BYDAY=MO,2TU", ["01-11 09:00", "01-12 09:00", "01-18 09:00"]),
    ],
)
def test_rule_gives_its_occurrences(rrule, expected_occurrences):
    assert list_occurrences(rrule, 3) == expected_occurrences


def test_count_includes_past_occurrences():
    schedule = Schedule("FREQ=WEEKLY;COUNT=3", START, "UTC")

    assert list(schedule.iterate_occurrences(datetime(2027, 1, 20, tzinfo=UTC))) == [
        datetime(2027, 1, 22, 9, tzinfo=UTC)
    ]


def create_list_strategy(values):
    return st.lists(st.sampled_from(values), min_size=1, max_size=3).map(
        lambda items: ",".join(map(str, items))
    )


RULE_PARTS = st.fixed_dictionaries(
    {"FREQ": st.sampled_from(["YEARLY", "MONTHLY", "WEEKLY", "DAILY", "HOURLY", "MINUTELY"])},
    optional={
        "INTERVAL": st.integers(1, 11),
        "WKST": st.sampled_from(WEEKDAY_NAMES),
        "BYDAY": create_list_strategy(WEEKDAY_NAMES),
        "BYMONTH": create_list_strategy(range(1, 13)),
        "BYMONTHDAY": create_list_strategy([-2, -1, 1, 15, 29, 31]),
        "BYHOUR": create_list_strategy(range(24)),
        "BYMINUTE": create_list_strategy(range(60)),
        "BYSETPOS": create_list_strategy([-1, 1, 2]),
    },
)


@settings(
    deadline=None, derandomize=True, database=None, max_examples=150, suppress_health_check=list(HealthCheck)
)
@given(RULE_PARTS, st.datetimes(datetime(2020, 1, 1), datetime(2030, 1, 1)))
def test_expansion_agrees_with_dateutil(parts, start):
    rrule = ";".join(f"{name}={value}" for name, value in parts.items())
    rule, start = parse_rule(rrule), start.replace(microsecond=0)
    if rule.frequency == "WEEKLY" and rule.set_positions:
        # dateutil counts the positions of the first week from the start day.
        start -= timedelta(days=(start.weekday() - rule.week_start) % 7)
    local_times = list(islice(iterate_local_times(rule, start, start.date()), 6))
    assume(len(local_times) == 6 and local_times[-1].year < start.year + 12)

    assert local_times == list(islice(rrulestr(rrule, dtstart=start), 6))
    later_times = iterate_local_times(rule, start, local_times[4].date())
    assert next(local_time for local_time in later_times if local_time > local_times[4]) == local_times[5]
