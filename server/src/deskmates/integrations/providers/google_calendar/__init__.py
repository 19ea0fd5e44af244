from deskmates.integrations.providers.google import declare_google_provider
from deskmates.integrations.providers.google_calendar.service import GoogleCalendarService
from deskmates.integrations.toolsets.calendar import CALENDAR_TOOLS

GOOGLE_CALENDAR = declare_google_provider(
    "google_calendar",
    "Google Calendar",
    scope="calendar.events",
    tools=CALENDAR_TOOLS,
    create_service=GoogleCalendarService,
)
