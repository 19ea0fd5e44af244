"""Expansion of a rule into local times, with a bounded amount of work.

dateutil searches up to the year 9999 for a next occurrence, which takes seconds to hours for a rule that has
none, and it cannot be interrupted. So it is asked only for the matching days of one year at a time, and this
module applies INTERVAL, BYSETPOS and the time of day.
"""

from bisect import bisect_left
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import replace
from datetime import MAXYEAR, date, datetime, timedelta
from functools import cache, lru_cache, partial
from itertools import groupby, islice, product

from dateutil import rrule

from deskmates.recurrence.rules import Rule

SEARCH_YEAR_COUNT = 120
SECONDS_PER_DAY = 86_400
PERIOD_SECONDS = {"HOURLY": 3_600, "MINUTELY": 60, "SECONDLY": 1}


def _apply_day_defaults(rule: Rule, start: datetime) -> Rule:
    """Take the day from `start` if the rule names none."""
    if rule.names_days:
        return rule
    match rule.frequency:
        case "YEARLY":
            return replace(rule, months=rule.months or (start.month,), month_days=(start.day,))
        case "MONTHLY":
            return replace(rule, month_days=(start.day,))
        case "WEEKLY":
            return replace(rule, weekdays=(rrule.weekdays[start.weekday()],))
    return rule


@lru_cache(maxsize=256)
def _list_matching_days(rule: Rule, year: int) -> Sequence[int]:
    """List the ordinals of the days in `year` that pass the rule's day filters."""
    if not rule.names_days and not rule.months:
        return range(date(year, 1, 1).toordinal(), date(year + 1, 1, 1).toordinal())
    plain_weekdays = [day for day in rule.weekdays or rrule.weekdays if not day.n]
    numbered_weekdays = [day for day in rule.weekdays if day.n]
    days: set[datetime] = set()
    # dateutil intersects the two kinds of BYDAY value, where RFC 5545 unites them.
    for weekdays in filter(None, (plain_weekdays, numbered_weekdays)):
        days.update(
            rrule.rrule(
                rrule.YEARLY,
                dtstart=datetime(year, 1, 1),
                interval=MAXYEAR,
                wkst=rule.week_start,
                # With BYMONTH, a numbered weekday counts within its month.
                bymonth=rule.months or (range(1, 13) if rule.frequency == "MONTHLY" else None),
                bymonthday=rule.month_days,
                byyearday=rule.year_days,
                byweekno=rule.week_numbers,
                byweekday=weekdays,
            )
        )
    return sorted(day.toordinal() for day in days)


def _iterate_matching_days(rule: Rule, first_day: date, last_year: int) -> Iterator[int]:
    for year in range(first_day.year, last_year + 1):
        days = _list_matching_days(rule, year)
        yield from days[bisect_left(days, first_day.toordinal()) :]


def _get_period_start(rule: Rule, day: date) -> date:
    match rule.frequency:
        case "YEARLY":
            return day.replace(month=1, day=1)
        case "MONTHLY":
            return day.replace(day=1)
        case "WEEKLY":
            return day - timedelta(days=(day.weekday() - rule.week_start) % 7)
    return day


def _get_period_index(rule: Rule, ordinal: int) -> int:
    if rule.frequency == "DAILY":
        return ordinal
    if rule.frequency == "WEEKLY":
        # The day with ordinal 1 is a Monday.
        return (ordinal - 1 - rule.week_start) // 7
    day = date.fromordinal(ordinal)
    return day.year if rule.frequency == "YEARLY" else day.year * 12 + day.month


def _select_indexes(rule: Rule, candidate_count: int) -> Sequence[int]:
    """Apply BYSETPOS to the `candidate_count` times of one period."""
    if not rule.set_positions:
        return range(candidate_count)
    positions = [position for position in rule.set_positions if abs(position) <= candidate_count]
    return sorted({position - 1 if position > 0 else candidate_count + position for position in positions})


def _combine_times(hours: Iterable[int], minutes: Iterable[int], seconds: Iterable[int]) -> list[int]:
    return [hour * 3_600 + minute * 60 + second for hour, minute, second in product(hours, minutes, seconds)]


def _list_offsets(rule: Rule, start: datetime, span_seconds: int) -> list[int]:
    """List the rule's times within a day, an hour or a minute, in seconds from its beginning."""
    hours = (rule.hours or [start.hour]) if span_seconds > 3_600 else [0]
    minutes = (rule.minutes or [start.minute]) if span_seconds > 60 else [0]
    seconds = (rule.seconds or [start.second]) if span_seconds > 1 else [0]
    return _combine_times(hours, minutes, seconds)


def _expand_calendar_periods(rule: Rule, start: datetime, days: Iterator[int]) -> Iterator[tuple[int, int]]:
    """Yield `(day ordinal, second of the day)` for a frequency of a day or longer."""
    offsets = _list_offsets(rule, start, SECONDS_PER_DAY)
    select_indexes = cache(partial(_select_indexes, rule))
    start_index = _get_period_index(rule, start.toordinal())
    for period_index, group in groupby(days, partial(_get_period_index, rule)):
        if (period_index - start_index) % rule.interval == 0:
            period_days = list(group)
            for index in select_indexes(len(period_days) * len(offsets)):
                yield period_days[index // len(offsets)], offsets[index % len(offsets)]


def _group_period_starts(rule: Rule, step_seconds: int) -> dict[int, list[int]]:
    """Group the seconds of a day at which a period may start by their remainder modulo `step_seconds`."""
    period_seconds = PERIOD_SECONDS[rule.frequency]
    minutes = (rule.minutes or range(60)) if period_seconds <= 60 else [0]
    seconds = (rule.seconds or range(60)) if period_seconds == 1 else [0]
    groups: dict[int, list[int]] = {}
    for period_start in _combine_times(rule.hours or range(24), minutes, seconds):
        groups.setdefault(period_start % step_seconds, []).append(period_start)
    return groups


def _expand_clock_periods(rule: Rule, start: datetime, days: Iterator[int]) -> Iterator[tuple[int, int]]:
    """Yield `(day ordinal, second of the day)` for a frequency shorter than a day."""
    period_seconds = PERIOD_SECONDS[rule.frequency]
    step_seconds = period_seconds * rule.interval
    candidates = _list_offsets(rule, start, period_seconds)
    offsets = [candidates[index] for index in _select_indexes(rule, len(candidates))]
    if not offsets:
        return
    start_second = start.toordinal() * SECONDS_PER_DAY + start.hour * 3_600 + start.minute * 60 + start.second
    origin = start_second - start_second % period_seconds
    period_starts = _group_period_starts(rule, step_seconds)
    for day in days:
        for period_start in period_starts.get((origin - day * SECONDS_PER_DAY) % step_seconds, ()):
            for offset in offsets:
                yield day, period_start + offset


def iterate_local_times(rule: Rule, start: datetime, search_date: date) -> Iterator[datetime]:
    """Yield the rule's times in order, ignoring UNTIL, for `SEARCH_YEAR_COUNT` years from `search_date`.

    Times before `search_date` may be left out.
    """
    search_date = max(search_date, start.date())
    first_day = _get_period_start(rule, start.date() if rule.count else search_date)
    days = _iterate_matching_days(
        _apply_day_defaults(rule, start), first_day, search_date.year + SEARCH_YEAR_COUNT
    )
    expand_periods = _expand_clock_periods if rule.frequency in PERIOD_SECONDS else _expand_calendar_periods
    local_times = (
        datetime.fromordinal(day) + timedelta(seconds=second)
        for day, second in expand_periods(rule, start, days)
    )
    return islice((local_time for local_time in local_times if local_time >= start), rule.count)
