"""Parsing of RRULE text. dateutil's parser is not used, since it checks no ranges and hides its result."""

import re
from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from typing import Annotated, Any

from dateutil.rrule import FREQNAMES, weekday
from pydantic import StringConstraints

from deskmates.recurrence.errors import InvalidRuleError

RuleText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=1_000)]

MAX_COUNT = 10_000
MAX_INTERVAL = 999_999_999
WEEKDAY_NAMES = ["MO", "TU", "WE", "TH", "FR", "SA", "SU"]

# The field and the range of each numeric list. A range with negative values excludes zero.
_NUMBER_LISTS = {
    "BYSECOND": ("seconds", 0, 59),
    "BYMINUTE": ("minutes", 0, 59),
    "BYHOUR": ("hours", 0, 23),
    "BYMONTHDAY": ("month_days", -31, 31),
    "BYYEARDAY": ("year_days", -366, 366),
    "BYWEEKNO": ("week_numbers", -53, 53),
    "BYMONTH": ("months", 1, 12),
    "BYSETPOS": ("set_positions", -366, 366),
}


@dataclass(frozen=True, kw_only=True)
class Rule:
    frequency: str
    interval: int = 1
    count: int | None = None
    # Aware if the rule gives it in UTC, and otherwise a local time.
    until: datetime | None = None
    week_start: int = 0
    weekdays: tuple[weekday, ...] = ()
    seconds: tuple[int, ...] = ()
    minutes: tuple[int, ...] = ()
    hours: tuple[int, ...] = ()
    month_days: tuple[int, ...] = ()
    year_days: tuple[int, ...] = ()
    week_numbers: tuple[int, ...] = ()
    months: tuple[int, ...] = ()
    set_positions: tuple[int, ...] = ()

    @property
    def names_days(self) -> bool:
        return bool(self.weekdays or self.month_days or self.year_days or self.week_numbers)


def _parse_number(name: str, text: str, minimum: int, maximum: int) -> int:
    if not re.fullmatch(r"[+-]?[0-9]+", text) or not minimum <= int(text) <= maximum:
        raise InvalidRuleError(f"{name}={text} is not an integer from {minimum} to {maximum}")
    if minimum < 0 and int(text) == 0:
        raise InvalidRuleError(f"{name} must not be 0")
    return int(text)


def _parse_choice(name: str, text: str, choices: list[str]) -> str:
    if text not in choices:
        raise InvalidRuleError(f"{name}={text} is not one of {', '.join(choices)}")
    return text


def _parse_weekday(text: str) -> weekday:
    index = WEEKDAY_NAMES.index(_parse_choice("BYDAY", text.lstrip("+-0123456789"), WEEKDAY_NAMES))
    return weekday(index, _parse_number("BYDAY", text[:-2], -53, 53) if text[:-2] else None)


def _parse_until(text: str) -> datetime:
    try:
        return datetime.fromisoformat(text if "T" in text else f"{text}T235959")
    except ValueError:
        raise InvalidRuleError(f"UNTIL={text} is not a date such as 20271231 or 20271231T090000Z") from None


def _parse_part(name: str, text: str) -> tuple[str, object]:
    """Return the `Rule` field that the part `name=text` sets, and its value."""
    match name:
        case "FREQ":
            return "frequency", _parse_choice(name, text, FREQNAMES)
        case "INTERVAL":
            return "interval", _parse_number(name, text, 1, MAX_INTERVAL)
        case "COUNT":
            return "count", _parse_number(name, text, 1, MAX_COUNT)
        case "UNTIL":
            return "until", _parse_until(text)
        case "WKST":
            return "week_start", WEEKDAY_NAMES.index(_parse_choice(name, text, WEEKDAY_NAMES))
        case "BYDAY":
            return "weekdays", tuple(_parse_weekday(item) for item in text.split(","))
    if name not in _NUMBER_LISTS:
        raise InvalidRuleError(f"{name!r} is not an RRULE part; expected a rule such as FREQ=DAILY;BYHOUR=9")
    field_name, minimum, maximum = _NUMBER_LISTS[name]
    return field_name, tuple(
        sorted({_parse_number(name, item, minimum, maximum) for item in text.split(",")})
    )


def _check_weekday_ordinals(rule: Rule) -> None:
    max_ordinal = {"YEARLY": 5 if rule.months else 53, "MONTHLY": 5}.get(rule.frequency, 0)
    for day in rule.weekdays:
        if day.n and abs(day.n) > max_ordinal:
            raise InvalidRuleError(
                f"BYDAY={day.n}{WEEKDAY_NAMES[day.weekday]} is out of range for FREQ={rule.frequency}"
            )


@lru_cache(maxsize=256)
def parse_rule(text: str) -> Rule:
    """Parse `text`, or raise `InvalidRuleError` with the part at fault."""
    fields: dict[str, Any] = {}
    for part in filter(None, text.upper().replace(" ", "").removeprefix("RRULE:").split(";")):
        name, _, value_text = part.partition("=")
        field_name, value = _parse_part(name, value_text)
        if field_name in fields:
            raise InvalidRuleError(f"{name} occurs more than once")
        fields[field_name] = value
    if "frequency" not in fields:
        raise InvalidRuleError("FREQ is missing")
    if "count" in fields and "until" in fields:
        raise InvalidRuleError("COUNT and UNTIL cannot be combined")
    rule = Rule(**fields)
    _check_weekday_ordinals(rule)
    return rule
