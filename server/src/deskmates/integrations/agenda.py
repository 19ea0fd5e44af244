"""Today's and tomorrow's events, for the digest of a pulse routine."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from deskmates.core.errors import convert_exception
from deskmates.core.resources import Resources
from deskmates.core.timezones import convert_to_local_time
from deskmates.integrations.access import StoredAccount, list_stored_accounts, require_working_accounts
from deskmates.integrations.registry import PROVIDER_GROUPS
from deskmates.integrations.toolsets.calendar.reading import fetch_account_events
from deskmates.integrations.toolsets.calendar.types import ONE_DAY, CalendarEvent, Period


@dataclass(frozen=True)
class Agenda:
    # In order of start. Titles and locations are third-party text.
    events: list[CalendarEvent]
    # The calendars that could not be read.
    failed_account_names: list[str]


async def list_upcoming_events(
    resources: Resources, user_id: UUID, allowed_integrations: Sequence[str], timezone: str
) -> Agenda:
    """Read every connected calendar that `allowed_integrations` admits. A failing one raises nothing."""
    providers = [provider for provider in PROVIDER_GROUPS["calendar"] if provider.id in allowed_integrations]
    agenda = Agenda([], [])
    if not providers:
        return agenda
    today = convert_to_local_time(resources.clock.get_current_time(), timezone).date()
    period = Period.from_days(today, today + ONE_DAY, timezone)

    async def read_calendar(account: StoredAccount) -> None:
        try:
            require_working_accounts([account])
            agenda.events.extend(await fetch_account_events(resources, account, period))
        except Exception as exception:
            convert_exception(exception)  # Logs an unexpected exception.
            agenda.failed_account_names.append(account.name)

    accounts = await resources.database.run_query(list_stored_accounts, user_id, providers)
    await asyncio.gather(*map(read_calendar, accounts))
    agenda.events.sort(key=lambda event: event.period.start)
    return agenda
