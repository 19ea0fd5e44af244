"""The transactions before and after a request to the push service."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import structlog
from sqlmodel import col, delete, select

from deskmates.agents.models import Agent
from deskmates.core.database import DatabaseSession
from deskmates.notifications.models import Notification
from deskmates.notifications.service import UNREAD_ONLY_KINDS
from deskmates.push.expo import MAX_MESSAGES_PER_REQUEST, MAX_RECEIPTS_PER_REQUEST, PushResult
from deskmates.push.models import Device, PushTicket
from deskmates.push.quiet_hours import QUIET_KINDS, find_quiet_hours_end
from deskmates.users.due_records import lock_due_records
from deskmates.users.records import OwnedT
from deskmates.users.service import get_user, lock_users

logger = structlog.get_logger()

# A claimed notification falls due again after this time if its process stops.
CLAIM_DURATION = timedelta(minutes=3)
INITIAL_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 100
RECEIPT_DELAY = timedelta(minutes=15)
RECEIPT_LIFETIME = timedelta(hours=24)
NOTIFICATION_RETENTION = timedelta(days=30)


@dataclass(frozen=True)
class Delivery:
    notification: Notification
    device: Device


def _load_records(session: DatabaseSession, model: type[OwnedT], ids: Iterable[UUID]) -> dict[UUID, OwnedT]:
    return {record.id: record for record in session.exec(select(model).where(col(model.id).in_(set(ids))))}


def _has_been_read(session: DatabaseSession, notification: Notification) -> bool:
    if notification.kind not in UNREAD_ONLY_KINDS or notification.agent_id is None:
        return False
    agent = session.get(Agent, notification.agent_id)
    if agent is None:
        return True
    has_message = agent.last_message_at is not None and agent.last_message_at >= notification.created_at
    return has_message and agent.unread_count == 0


def claim_deliveries(session: DatabaseSession) -> list[Delivery]:
    notifications = lock_due_records(
        session, Notification, col(Notification.due_at), MAX_MESSAGES_PER_REQUEST
    )
    devices_by_user: defaultdict[UUID, list[Device]] = defaultdict(list)
    user_ids = {notification.user_id for notification in notifications}
    for device in session.exec(select(Device).where(col(Device.user_id).in_(user_ids))):
        devices_by_user[device.user_id].append(device)

    deliveries: list[Delivery] = []
    for notification in notifications:
        user = get_user(session, notification.user_id)
        devices = [
            device
            for device in devices_by_user[user.id]
            if str(device.id) not in notification.completed_device_ids
        ]
        quiet_hours_end = find_quiet_hours_end(user, session.current_time)
        if (
            not devices
            or notification.attempt_count >= MAX_ATTEMPT_COUNT
            or _has_been_read(session, notification)
        ):
            notification.due_at = None
        elif quiet_hours_end and notification.kind in QUIET_KINDS:
            notification.due_at = quiet_hours_end
        else:
            notification.due_at = session.current_time + CLAIM_DURATION
            notification.attempt_count += 1
            deliveries += [Delivery(notification, device) for device in devices]
    return deliveries


def _schedule_retry(session: DatabaseSession, notification: Notification) -> None:
    factor = min(2 ** (notification.attempt_count - 1), MAX_RETRY_DELAY // INITIAL_RETRY_DELAY)
    notification.due_at = session.current_time + INITIAL_RETRY_DELAY * factor


def _handle_failures(session: DatabaseSession, results: Iterable[tuple[UUID, PushResult]]) -> None:
    """Log each failed `(device id, result)` and remove the devices that are no longer registered."""
    for device_id, result in results:
        if result.is_device_unregistered:
            session.exec(delete(Device).filter_by(id=device_id))
        elif result.error:
            logger.warning("push_message_failed", device_id=str(device_id), error=result.error)


def store_tickets(
    session: DatabaseSession, deliveries: Sequence[Delivery], tickets: Sequence[PushResult]
) -> None:
    lock_users(session, {delivery.device.user_id for delivery in deliveries})
    device_ids = [delivery.device.id for delivery in deliveries]
    devices = _load_records(session, Device, device_ids)
    notifications = _load_records(
        session, Notification, (delivery.notification.id for delivery in deliveries)
    )
    for claimed_notification in notifications.values():
        claimed_notification.due_at = None

    for delivery, ticket in zip(deliveries, tickets, strict=True):
        notification, device = notifications.get(delivery.notification.id), devices.get(delivery.device.id)
        if notification is None or device is None:
            continue
        if ticket.is_retryable:
            _schedule_retry(session, notification)
            continue
        notification.completed_device_ids = [*notification.completed_device_ids, str(device.id)]
        if ticket.id:
            session.add(
                PushTicket(
                    user_id=device.user_id,
                    receipt_id=ticket.id,
                    device_id=device.id,
                    notification_id=notification.id,
                    due_at=session.current_time + RECEIPT_DELAY,
                    created_at=session.current_time,
                )
            )
    _handle_failures(session, zip(device_ids, tickets, strict=True))


def claim_tickets(session: DatabaseSession) -> Sequence[PushTicket]:
    tickets = lock_due_records(session, PushTicket, col(PushTicket.due_at), MAX_RECEIPTS_PER_REQUEST)
    for ticket in tickets:
        ticket.due_at = session.current_time + RECEIPT_DELAY
    return tickets


def store_receipts(
    session: DatabaseSession, claimed_tickets: Sequence[PushTicket], receipts: Mapping[str, PushResult]
) -> None:
    lock_users(session, {ticket.user_id for ticket in claimed_tickets})
    results = []
    for ticket in _load_records(session, PushTicket, (ticket.id for ticket in claimed_tickets)).values():
        receipt = receipts.get(ticket.receipt_id)
        if receipt or session.current_time - ticket.created_at > RECEIPT_LIFETIME:
            session.delete(ticket)
        if receipt is None:
            continue
        results.append((ticket.device_id, receipt))
        if receipt.is_retryable:
            notification = session.get_one(Notification, ticket.notification_id)
            notification.completed_device_ids = list(
                {*notification.completed_device_ids} - {str(ticket.device_id)}
            )
            _schedule_retry(session, notification)
    _handle_failures(session, results)


def delete_old_notifications(session: DatabaseSession) -> None:
    is_old = col(Notification.created_at) < session.current_time - NOTIFICATION_RETENTION
    session.exec(delete(Notification).where(is_old))
