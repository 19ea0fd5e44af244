from uuid import UUID

from fastapi import APIRouter

from deskmates.core.pagination import Page, PageQuery, RecordPage, list_records
from deskmates.core.resources import DatabaseDependency
from deskmates.reminders import service
from deskmates.reminders.models import Reminder
from deskmates.reminders.schemas import ReminderCreate, ReminderPublic, ReminderUpdate
from deskmates.users.sessions import CurrentUserId

router = APIRouter(prefix="/reminders", tags=["reminders"])


@router.get("", response_model=Page[ReminderPublic])
async def list_reminders(
    database: DatabaseDependency, user_id: CurrentUserId, page: PageQuery
) -> RecordPage[Reminder]:
    return await database.run_query(list_records, Reminder, user_id, page)


@router.post("", response_model=ReminderPublic, status_code=201)
async def create_reminder(
    database: DatabaseDependency, user_id: CurrentUserId, payload: ReminderCreate
) -> Reminder:
    return await database.run_transaction(service.create_reminder, user_id, payload)


@router.patch("/{reminder_id}", response_model=ReminderPublic)
async def update_reminder(
    database: DatabaseDependency, user_id: CurrentUserId, reminder_id: UUID, patch: ReminderUpdate
) -> Reminder:
    return await database.run_transaction(service.update_reminder, user_id, reminder_id, patch)


@router.delete("/{reminder_id}", status_code=204)
async def delete_reminder(database: DatabaseDependency, user_id: CurrentUserId, reminder_id: UUID) -> None:
    await database.run_transaction(service.delete_reminder, user_id, reminder_id)
