"""Calendar tools."""

from deskmates.integrations.toolsets.calendar.reading import READING_TOOLS
from deskmates.integrations.toolsets.calendar.writing import WRITING_TOOLS

CALENDAR_TOOLS = [*READING_TOOLS, *WRITING_TOOLS]
