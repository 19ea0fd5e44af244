"""The calendar's part of a pulse's digest."""

from deskmates.agents.models import Agent
from deskmates.core.resources import Resources
from deskmates.integrations.agenda import list_upcoming_events
from deskmates.routines.digest import MAX_SECTION_LENGTH, DigestSections
from deskmates.routines.models import Routine
from deskmates.users.records import find_record


async def fetch_calendar_sections(resources: Resources, routine: Routine) -> DigestSections:
    """Read the calendars that the routine's agent may use, if the routine is a pulse."""
    if not routine.is_pulse:
        return {}
    agent = await resources.database.run_query(find_record, Agent, routine.user_id, routine.agent_id)
    if agent is None or agent.is_read_only:
        return {}
    agenda = await list_upcoming_events(
        resources, agent.user_id, agent.allowed_integrations, routine.timezone
    )
    return {
        "calendar": [
            {"title": event.title, "location": event.location, **event.period.describe_for_model()}
            for event in agenda.events[:MAX_SECTION_LENGTH]
        ],
        "unreadable_calendars": [{"title": name} for name in agenda.failed_account_names],
    }
