from deskmates.core.errors import InvalidInputError


class InvalidRuleError(InvalidInputError):
    code = "invalid_rrule"


class IntervalTooShortError(InvalidInputError):
    code = "rrule_interval_too_short"


class NoOccurrencesError(InvalidInputError):
    code = "rrule_no_occurrences"
