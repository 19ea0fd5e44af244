from uuid import UUID

from deskmates.core.database import DatabaseSession
from deskmates.core.signals import Signal
from deskmates.notifications.models import Notification, NotificationKind

NOTIFICATION_QUEUED = Signal("notification_queued")


def create_notification(
    session: DatabaseSession,
    user_id: UUID,
    kind: NotificationKind,
    *,
    title: str,
    body: str,
    agent_id: UUID | None = None,
) -> Notification:
    notification = Notification(
        user_id=user_id,
        kind=kind,
        title=title,
        body=body,
        agent_id=agent_id,
        due_at=session.current_time,
        created_at=session.current_time,
    )
    session.add(notification)
    session.send_signal(NOTIFICATION_QUEUED)
    return notification
