"""A clock that end-to-end tests move forward."""

from datetime import UTC, datetime, timedelta

from fastapi import Request

from deskmates.core.schemas import InputModel
from deskmates.feature import Feature
from dev.loopback import create_control_router


class OffsetClock:
    """Runs at the speed of the system clock, at an adjustable offset from it."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_current_time(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_time(self, instant: datetime) -> None:
        self._offset = instant - datetime.now(UTC)

    def advance_time(self, duration: timedelta) -> None:
        self._offset += duration


class ClockAdvance(InputModel):
    advance_seconds: float


def create_clock_feature(clock: OffsetClock) -> Feature:
    router = create_control_router()

    @router.post("/clock")
    async def advance_clock(request: Request, advance: ClockAdvance) -> dict[str, datetime]:
        clock.advance_time(timedelta(seconds=advance.advance_seconds))
        await request.app.state.scheduler.run_all_tasks()
        return {"currentTime": clock.get_current_time()}

    return Feature(routers=[router])
