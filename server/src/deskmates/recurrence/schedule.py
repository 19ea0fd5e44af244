"""The instants at which a rule occurs in a time zone."""

from collections.abc import Iterator
from datetime import date, datetime, timedelta
from itertools import islice, pairwise, takewhile

from deskmates.core.timezones import convert_to_instant
from deskmates.recurrence.errors import IntervalTooShortError, NoOccurrencesError
from deskmates.recurrence.expansion import iterate_local_times
from deskmates.recurrence.rules import parse_rule

MIN_INTERVAL = timedelta(hours=1)
VALIDATED_OCCURRENCE_COUNT = 400


class Schedule:
    """`rrule` from the local time `starts_at` on, which is an occurrence only if it matches the rule."""

    def __init__(self, rrule: str, starts_at: datetime, timezone: str) -> None:
        self._rrule = rrule
        self._rule = parse_rule(rrule)
        self._starts_at = starts_at.replace(microsecond=0)
        self._timezone = timezone

    def validate_occurrences(self, after: datetime | None = None) -> datetime:
        """Return the first occurrence later than `after`. Raise if there is none, or if two are too close."""
        local_times = islice(self._iterate_local_times(date.min), VALIDATED_OCCURRENCE_COUNT)
        for earlier, later in pairwise(local_times):
            if later - earlier < MIN_INTERVAL:
                raise IntervalTooShortError(
                    f"rrule={self._rrule} occurs at {earlier} and at {later}; the minimum interval is 1 hour"
                )
        occurrence = self.find_next_occurrence(after)
        if occurrence is None:
            raise NoOccurrencesError(
                f"rrule={self._rrule} has no occurrence after {after or self._starts_at:%Y-%m-%d %H:%M%z}"
            )
        return occurrence

    def find_next_occurrence(self, after: datetime | None) -> datetime | None:
        return next(self.iterate_occurrences(after), None)

    def iterate_occurrences(self, after: datetime | None) -> Iterator[datetime]:
        """Yield the occurrences later than `after`, or all of them."""
        # Two days cover any UTC offset, and the occurrence that precedes `after`.
        search_date = after.date() - timedelta(days=2) if after else date.min
        previous_instant = None
        for local_time in self._iterate_local_times(search_date):
            instant = convert_to_instant(local_time, self._timezone)
            # A daylight-saving gap can move an occurrence onto the next one, or close to it.
            if previous_instant is None or instant - previous_instant >= MIN_INTERVAL:
                previous_instant = instant
                if after is None or instant > after:
                    yield instant

    def _iterate_local_times(self, search_date: date) -> Iterator[datetime]:
        return takewhile(self._is_before_end, iterate_local_times(self._rule, self._starts_at, search_date))

    def _is_before_end(self, local_time: datetime) -> bool:
        until = self._rule.until
        if until is None:
            return True
        return (convert_to_instant(local_time, self._timezone) if until.tzinfo else local_time) <= until
