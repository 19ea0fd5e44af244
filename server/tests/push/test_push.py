from uuid import UUID

import pytest
from pydantic import SecretStr

from deskmates.jobs.models import Job
from deskmates.jobs.service import JobEnded
from deskmates.notifications.service import create_notification
from deskmates.push.hooks import notify_job_end
from tests.support.assertions import assert_error

pytestmark = pytest.mark.usefixtures("push_token")


async def send_notifications(user, kind="approval", *, body="Body", count=1):
    def create_notifications(session):
        for _ in range(count):
            create_notification(session, user.id, kind, title="Title", body=body)

    await user.server.database.run_transaction(create_notifications)
    await user.server.run_periodic_tasks()


def list_recipients(push_server):
    return [push["to"] for push in push_server.messages]


async def test_messages_are_sent_in_batches_of_100(server, user, register_device, push_server):
    await register_device(await server.log_in(user))

    await send_notifications(user, count=125)

    assert (len(push_server.messages), len(push_server.authorization_headers)) == (250, 3)


async def test_access_token_is_sent(user, settings, push_server):
    settings.push_access_token = SecretStr("expo-token")

    await send_notifications(user)

    assert push_server.authorization_headers == ["Bearer expo-token"]


@pytest.mark.parametrize("status_code", [429, 503])
async def test_pending_push_survives_a_restart(server, user, push_token, push_server, status_code):
    push_server.queued_status_codes.append(status_code)
    await send_notifications(user)

    await server.restart()
    await server.advance_time(minutes=1)

    assert list_recipients(push_server) == [push_token]


async def test_retry_leaves_out_the_device_that_was_reached(
    server, user, push_token, register_device, push_server
):
    second_token = await register_device(await server.log_in(user))
    push_server.ticket_error_by_token[second_token] = "MessageRateExceeded"
    await send_notifications(user)

    push_server.ticket_error_by_token.clear()
    await server.advance_time(minutes=5)

    assert list_recipients(push_server) == [push_token, second_token]


@pytest.mark.parametrize("errors_attribute", ["ticket_error_by_token", "receipt_error_by_token"])
async def test_unregistered_device_is_removed(server, user, push_token, push_server, errors_attribute):
    getattr(push_server, errors_attribute)[push_token] = "DeviceNotRegistered"
    await send_notifications(user)
    await server.advance_time(minutes=16)

    await send_notifications(user)

    assert len(push_server.authorization_headers) == 1


async def test_rate_limited_receipt_is_sent_again(server, user, push_token, push_server):
    push_server.receipt_error_by_token[push_token] = "MessageRateExceeded"
    await send_notifications(user)

    await server.advance_time(minutes=16)
    await server.advance_time(minutes=1)

    assert len(push_server.messages) == 2


async def test_token_of_another_project_blocks_no_push(
    server, user, push_token, register_device, push_server
):
    foreign_token = await register_device(await server.log_in(user))
    push_server.project_by_token[foreign_token] = "other"

    await send_notifications(user)

    assert sorted(list_recipients(push_server)) == sorted([push_token, foreign_token])


@pytest.mark.parametrize("character", ["😀", "\x01"], ids=["emoji", "control"])
async def test_long_body_fits_the_payload_limit(user, push_server, character):
    await send_notifications(user, body=character * 2_000)

    assert push_server.messages[0]["body"].endswith(f"{character}…")


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/logout"), ("DELETE", "/devices/current")])
async def test_removed_device_gets_no_push(user, push_server, method, path):
    await user.request(method, path)

    await send_notifications(user)

    assert push_server.messages == []


async def test_token_moves_to_the_account_that_registered_it_last(
    user, other_user, push_token, register_device, push_server
):
    await register_device(other_user, pushToken=push_token)

    await send_notifications(user)

    assert push_server.messages == []


async def test_malformed_token_is_refused(user):
    assert_error(await user.put("/devices/current", {"pushToken": "abc"}), 422, "invalid_input")


async def test_unread_reply_is_pushed(server, agent, socket, push_server):
    await socket.run_turn(agent)

    await server.advance_time(seconds=5)

    assert [(push["title"], push["body"], push["data"]["kind"]) for push in push_server.messages] == [
        ("Ada", "OK", "reply")
    ]


async def test_read_reply_is_not_pushed(server, user, agent, socket, push_token, push_server):
    # Until the reply has been read, an attempt fails, so the test does not race the grace period.
    push_server.ticket_error_by_token[push_token] = "MessageRateExceeded"
    message = (await socket.run_turn(agent))["message"]
    await user.post(f"/agents/{agent['id']}/read", {"sequence": message["sequence"]})
    await server.run_periodic_tasks()

    push_server.ticket_error_by_token.clear()
    await server.advance_time(minutes=5)

    assert push_server.messages == []


@pytest.mark.parametrize(("job_type", "expected_bodies"), [("browse", ["Finished: Prices"]), ("monitor", [])])
async def test_finished_job_is_pushed_unless_its_feature_notifies(
    server, user, agent, push_server, job_type, expected_bodies
):
    def end_job(session):
        job = Job(
            user_id=user.id,
            agent_id=UUID(agent["id"]),
            type=job_type,
            title="Prices",
            created_at=session.current_time,
        )
        job.state = "succeeded"
        notify_job_end(session, JobEnded(job))

    await server.database.run_transaction(end_job)
    await server.advance_time(seconds=5)

    assert [push["body"] for push in push_server.messages] == expected_bodies


async def test_quiet_hours_hold_routines_and_monitors_until_morning(server, user, push_server):
    await user.patch("/me", {"timezone": "Europe/Madrid", "quietHours": {"start": "22:00", "end": "07:00"}})
    await server.set_time("2027-01-08T23:00+01:00")
    for kind in ("routine", "monitor", "reminder"):
        await send_notifications(user, kind, body=kind)

    await server.set_time("2027-01-09T06:50+01:00")
    assert [push["body"] for push in push_server.messages] == ["reminder"]
    await server.set_time("2027-01-09T07:00+01:00")

    assert sorted(push["body"] for push in push_server.messages) == ["monitor", "reminder", "routine"]


async def test_push_outside_quiet_hours_is_sent_at_once(user, push_server):
    await user.patch("/me", {"quietHours": {"start": "13:00", "end": "15:00"}})

    await send_notifications(user, "monitor")

    assert len(push_server.messages) == 1


@pytest.mark.parametrize("end", ["22:00", "24:00"])
async def test_invalid_quiet_hours_are_refused(user, end):
    assert_error(
        await user.patch("/me", {"quietHours": {"start": "22:00", "end": end}}), 422, "invalid_input"
    )
