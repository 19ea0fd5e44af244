"""An account with a row in every table."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlmodel import select

from deskmates.billing.entitlements import grant_tier
from deskmates.billing.models import Purchase, Reward
from deskmates.browsing.models import Monitor
from deskmates.context_window.models import ThreadWindow
from deskmates.handoffs.models import Handoff
from deskmates.integrations.models import WebhookEvent
from deskmates.notifications.models import Notification
from deskmates.push.models import Device, PushTicket
from tests.support.coins import run_image_job
from tests.support.files import upload_image
from tests.support.letters import LETTER
from tests.support.routines import create_routine


def insert_background_rows(session, user_id, record_ids):
    """Insert the rows that only background work or a vendor's callback creates."""
    agent_id, job_id = UUID(record_ids["agent_id"]), UUID(record_ids["job_id"])
    owner = {"user_id": user_id, "created_at": session.current_time}
    notification = Notification(kind="job", title="Done", body="Done", **owner)
    session.add(notification)
    device_id = session.exec(select(Device.id).filter_by(user_id=user_id)).one()
    due_at = session.current_time + timedelta(days=1)
    session.add_all(
        [
            Handoff(
                from_agent_id=agent_id,
                to_agent_id=UUID(record_ids["image_agent_id"]),
                mode="async",
                job_id=job_id,
                depth=1,
                asking_turn_id=uuid4(),
                message_id=uuid4(),
                **owner,
            ),
            Monitor(id=job_id, **owner),
            Purchase(transaction_id=uuid4().hex, product_id="coins", **owner),
            PushTicket(
                receipt_id="1", device_id=device_id, notification_id=notification.id, due_at=due_at, **owner
            ),
            Reward(id=UUID(record_ids["reward_id"]), **owner),
            ThreadWindow(agent_id=agent_id, user_id=user_id),
            WebhookEvent(
                integration_id=UUID(record_ids["account_id"]),
                sent_at=session.current_time,
                **dict.fromkeys(("event_key", "chat_id", "chat_name", "sender", "text"), "1"),
                **owner,
            ),
        ]
    )


async def populate_account(workspace):
    user, agent, database = workspace.user, workspace.agent, workspace.server.database
    await database.run_transaction(grant_tier, user.id, "pro")
    image_agent = await user.create_agent("Iris", kind="image")
    outcome = await (await user.connect_socket()).run_turn(agent)
    records = {
        "account_id": await workspace.connect("github"),
        "action_id": await user.run_tool(agent, "create_task", title="Call"),
        "agent_id": agent,
        "approval_id": await workspace.request_approval("send_letter", **LETTER),
        "attachment_id": (await upload_image(user))[0],
        "image_agent_id": image_agent,
        "job_id": await run_image_job(user, image_agent),
        "memory_id": await user.create_record("/memories", text="Prefers tea"),
        "message_id": outcome["message"],
        "note_id": await user.create_record("/notes", title="Ideas"),
        "reminder_id": await user.create_record("/reminders", text="Call", fireAt="2027-06-01T09:00:00Z"),
        "routine_id": await create_routine(user, agent),
        "task_id": await user.create_record("/tasks", title="Pay"),
    }
    record_ids = {name: record["id"] for name, record in records.items()}
    record_ids |= {"turn_id": outcome["turnId"], "reward_id": str(uuid4())}

    deleted_task = await user.create_record("/tasks", title="Obsolete")
    await user.delete(f"/tasks/{deleted_task['id']}")
    await workspace.start_authorization("gmail")
    await user.put("/me/model-key", {"provider": "openai", "apiKey": "personal-model-key"})
    await user.put("/devices/current", {"pushToken": f"ExponentPushToken[{uuid4().hex}]"})
    await user.post("/auth/magic", {"email": user.email})
    await database.run_transaction(insert_background_rows, user.id, record_ids)
    await workspace.server.run_periodic_tasks()
    await user.list_items("/search", query="Ideas")
    return record_ids
