from datetime import timedelta
from uuid import UUID

from deskmates.core.database import DatabaseSession
from deskmates.core.signals import Signal
from deskmates.notifications.models import Notification, NotificationKind

NOTIFICATION_QUEUED = Signal("notification_queued")

# These kinds wait for `READ_GRACE_PERIOD` and are dropped if the user has read the thread by then.
UNREAD_ONLY_KINDS: set[NotificationKind] = {"reply", "routine", "job"}
READ_GRACE_PERIOD = timedelta(seconds=3)


def create_notification(
    session: DatabaseSession,
    user_id: UUID,
    kind: NotificationKind,
    *,
    title: str,
    body: str,
    agent_id: UUID | None = None,
    occurrence_id: str | None = None,
) -> Notification:
    notification = Notification(
        user_id=user_id,
        kind=kind,
        title=title,
        body=body,
        agent_id=agent_id,
        occurrence_id=occurrence_id,
        due_at=session.current_time + (READ_GRACE_PERIOD if kind in UNREAD_ONLY_KINDS else timedelta()),
        created_at=session.current_time,
    )
    session.add(notification)
    session.send_signal(NOTIFICATION_QUEUED)
    return notification
