from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, delete, select

from deskmates.core.database import DatabaseSession
from deskmates.push.models import Device
from deskmates.push.schemas import DeviceRegistration
from deskmates.users.models import UserSession
from deskmates.users.records import get_record
from deskmates.users.service import get_user

MAX_DEVICE_COUNT = 10

# This runs for every reply, so it is built once.
_SELECT_ANY_DEVICE = select(Device.id).where(Device.user_id == bindparam("user_id")).limit(1)


def register_device(
    session: DatabaseSession, user_session: UserSession, registration: DeviceRegistration
) -> None:
    """Bind the push token to `user_session`, taking it from any session that the phone had before."""
    user_id, push_token = user_session.user_id, registration.push_token
    get_record(session, UserSession, user_id, user_session.id)
    device = session.exec(select(Device).filter_by(session_id=user_session.id, push_token=push_token)).first()
    if device is None:
        remove_device(session, user_session)
        session.exec(delete(Device).filter_by(push_token=push_token))
        _remove_oldest_devices(session, user_id)
        device = Device(
            user_id=user_id,
            session_id=user_session.id,
            push_token=push_token,
            created_at=session.current_time,
        )
        session.add(device)
    device.occurrence_ids = registration.occurrence_ids


def _remove_oldest_devices(session: DatabaseSession, user_id: UUID) -> None:
    statement = select(Device).filter_by(user_id=user_id).order_by(col(Device.created_at).desc())
    for device in session.exec(statement.offset(MAX_DEVICE_COUNT - 1)).all():
        session.delete(device)


def remove_device(session: DatabaseSession, user_session: UserSession) -> None:
    get_user(session, user_session.user_id)
    session.exec(delete(Device).filter_by(session_id=user_session.id))


def has_device(session: DatabaseSession, user_id: UUID) -> bool:
    return session.connection().scalar(_SELECT_ANY_DEVICE, {"user_id": user_id}) is not None
