from sqlmodel import col

from deskmates.core.background import defer_cancellation
from deskmates.core.resources import Resources
from deskmates.notifications.models import Notification
from deskmates.push.deliveries import (
    claim_deliveries,
    claim_tickets,
    delete_old_notifications,
    store_receipts,
    store_tickets,
)
from deskmates.push.expo import ExpoPushClient
from deskmates.push.messages import build_push_message
from deskmates.users.due_records import has_due_records


class PushDispatcher:
    def __init__(self, resources: Resources) -> None:
        self._database = resources.database
        self._client = ExpoPushClient(resources)

    async def send_due_notifications(self) -> None:
        while await self._database.run_query(has_due_records, col(Notification.due_at)):
            # A shutdown waits for the batch, which would otherwise be sent again.
            await defer_cancellation(self._send_batch())

    async def read_due_receipts(self) -> None:
        while tickets := await self._database.run_transaction(claim_tickets):
            receipts = await self._client.fetch_receipts([ticket.receipt_id for ticket in tickets])
            await self._database.run_transaction(store_receipts, tickets, receipts)
        await self._database.run_transaction(delete_old_notifications)

    async def _send_batch(self) -> None:
        if deliveries := await self._database.run_transaction(claim_deliveries):
            messages = [build_push_message(delivery.notification, delivery.device) for delivery in deliveries]
            tickets = await self._client.send_messages(messages)
            await self._database.run_transaction(store_tickets, deliveries, tickets)
