from sqlmodel import select

from deskmates.notifications.models import Notification


async def list_notifications(server, kind):
    statement = select(Notification).where(Notification.kind == kind)
    return await server.database.run_query(lambda session: session.exec(statement).all())
