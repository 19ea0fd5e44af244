"""Extraction of English dates and times from a request."""

import calendar
import re
from datetime import date, datetime, time, timedelta

from dateutil import parser
from dateutil.relativedelta import relativedelta

WEEKDAYS = [name.lower() for name in calendar.day_name]
MONTH = "(?:" + "|".join([*calendar.month_name[1:], *calendar.month_abbr[1:]]) + ")"
DAY_OF_MONTH = r"\d{1,2}(?:st|nd|rd|th)?"
NUMBER_WORDS = {"a": 1, "an": 1, "half an": 0.5, "one": 1, "two": 2, "three": 3, "five": 5, "ten": 10}
DAY_OFFSETS = {"the day after tomorrow": 2, "day after tomorrow": 2, "tomorrow": 1, "today": 0}
PERIOD_HOURS = {"midnight": 0, "morning": 9, "noon": 12, "afternoon": 15, "evening": 18, "tonight": 20}
# A bare hour below this one, as in "at 5", means the afternoon.
FIRST_MORNING_HOUR = 7

DURATION_PATTERN = rf"in (\d{{1,4}}|{'|'.join(NUMBER_WORDS)}) (min|hour|day|week)(?:ute)?s?"
CALENDAR_DATE_PATTERN = (
    rf"(?:on |by )?(?:the )?(\d{{4}}-\d\d-\d\d|{MONTH} {DAY_OF_MONTH}|{DAY_OF_MONTH} (?:of )?{MONTH})"
)
CLOCK_TIME_PATTERN = r"(?:at |(?=\d{1,2}(?::\d\d| ?[ap]m)))([01]?\d|2[0-3])(?:[:.]([0-5]\d))?(?: ?([ap]m))?"


class _PhraseExtractor:
    def __init__(self, text: str) -> None:
        self.remaining_text = text

    def extract_phrase(self, pattern: str) -> re.Match[str] | None:
        match = re.search(rf"\b(?:{pattern})\b", self.remaining_text, re.IGNORECASE)
        if match:
            self.remaining_text = self.remaining_text[: match.start()] + self.remaining_text[match.end() :]
        return match


def _extract_date(extractor: _PhraseExtractor, current_time: datetime) -> date | None:
    today = current_time.date()
    if match := extractor.extract_phrase(rf"(?:by |for |due )?({'|'.join(DAY_OFFSETS)})"):
        return today + timedelta(days=DAY_OFFSETS[match[1].lower()])
    if match := extractor.extract_phrase(rf"(?:on |by |for |due )?(?:next |this )?({'|'.join(WEEKDAYS)})"):
        return today + timedelta(days=(WEEKDAYS.index(match[1].lower()) - today.weekday()) % 7 or 7)
    if match := extractor.extract_phrase(CALENDAR_DATE_PATTERN):
        parsed_date = parser.parse(match[1], default=current_time).date()
        has_year = "-" in match[1]
        return parsed_date if has_year or parsed_date >= today else parsed_date + relativedelta(years=1)
    return None


def _extract_time(extractor: _PhraseExtractor) -> time | None:
    period = extractor.extract_phrase(rf"(?:at |in the |this )?({'|'.join(PERIOD_HOURS)})")
    period_time = time(PERIOD_HOURS[period[1].lower()]) if period else None
    match = extractor.extract_phrase(CLOCK_TIME_PATTERN)
    if match is None:
        return period_time
    hour, minute = int(match[1]), int(match[2] or 0)
    if match[3]:
        return time(hour % 12 + (12 if match[3].lower() == "pm" else 0), minute)
    is_afternoon = period_time.hour >= 12 if period_time else hour < FIRST_MORNING_HOUR and match[1][0] != "0"
    return time(hour % 12 + 12 if is_afternoon else hour, minute)


def _extract_local_time(
    extractor: _PhraseExtractor, current_time: datetime, default_time: time
) -> datetime | None:
    if match := extractor.extract_phrase(DURATION_PATTERN):
        unit = {"min": "minutes"}.get(match[2].lower(), f"{match[2].lower()}s")
        result = current_time + timedelta(**{unit: NUMBER_WORDS.get(match[1].lower()) or int(match[1])})
        return datetime.combine(result.date(), _extract_time(extractor) or result.time())
    parsed_date, parsed_time = _extract_date(extractor, current_time), _extract_time(extractor)
    if parsed_date:
        return datetime.combine(parsed_date, parsed_time or default_time)
    if parsed_time:
        result = datetime.combine(current_time.date(), parsed_time)
        return result if result > current_time else result + timedelta(days=1)
    return None


def split_local_time(
    text: str, current_time: datetime, default_time: time = time(9)
) -> tuple[str, str | None]:
    """Return `text` without its date and time, and that local time in ISO 8601 if there is one."""
    extractor = _PhraseExtractor(text)
    try:
        local_time = _extract_local_time(extractor, current_time, default_time)
    except parser.ParserError:
        local_time = None
    remaining_text = " ".join(extractor.remaining_text.split()).strip(" ,.:!?")
    return remaining_text, local_time.isoformat(timespec="minutes") if local_time else None


def describe_local_time(tool_time: str) -> str:
    """Turn a tool result's `Saturday 2027-01-09T09:00` into `Saturday, January 9 at 09:00`."""
    local_time = datetime.fromisoformat(tool_time.split()[-1])
    return f"{local_time:%A, %B} {local_time.day} at {local_time:%H:%M}"
