from fastapi import APIRouter

from deskmates.core.resources import DatabaseDependency
from deskmates.push import devices
from deskmates.push.schemas import DeviceRegistration
from deskmates.users.sessions import CurrentSession

router = APIRouter(prefix="/devices/current", tags=["devices"])


@router.put("", status_code=204)
async def register_device(
    database: DatabaseDependency, user_session: CurrentSession, registration: DeviceRegistration
) -> None:
    """Send pushes to this session's phone until the session ends."""
    await database.run_transaction(devices.register_device, user_session, registration)


@router.delete("", status_code=204)
async def remove_device(database: DatabaseDependency, user_session: CurrentSession) -> None:
    await database.run_transaction(devices.remove_device, user_session)
