from sqlmodel import select

from deskmates.notifications.models import Notification


async def list_notifications(server, kind):
    return await server.list_rows(select(Notification).where(Notification.kind == kind))
