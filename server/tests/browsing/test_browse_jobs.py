import asyncio
import re
from io import BytesIO

import psutil
import pytest
from aiohttp import web
from PIL import Image

from deskmates.browsing.browse import job as browse_job
from deskmates.browsing.browser import chromium, proxy, session
from deskmates.browsing.service import MAX_BROWSE_JOB_COUNT
from dev.loopback import serve_on_loopback
from dev.model_server import ScriptedReply, call_tool
from dev.sample_shop import SampleShop
from dev.scripted_model.conversation import parse_conversation
from dev.scripted_model.stand_in import choose_reply
from tests.support.assertions import assert_error
from tests.support.jobs import wait_for_job_end
from tests.support.letters import get_field_values
from tests.support.waiting import wait_until


@pytest.fixture
async def shop(site):
    shop = SampleShop()
    async with serve_on_loopback(shop.create_application()) as shop.url:
        yield shop


@pytest.fixture
async def approval(user, agent, shop, model):
    """The pending approval of a job that has filled in the shop's order form."""
    model.create_default_reply = lambda body: choose_reply(parse_conversation(body))
    await user.run_tool(agent, "browse_site", url=shop.url, goal="Order a red kettle for Sam Lee")
    [approval] = await wait_until(lambda: user.list_items("/approvals"))
    return approval


@pytest.fixture
def run_job(user, agent, site, model):
    async def run_job(*steps):
        """Each step maps the refs of the current page, by accessible name, to the model's reply."""

        def create_reply(body):
            conversation = parse_conversation(body)
            step_index = len(conversation.tool_results)
            if not conversation.text.startswith("Browsing goal") or step_index >= len(steps):
                return ScriptedReply("Finished")
            return steps[step_index](
                dict(re.findall(r'"(.+)".*\[ref=(\w+)\]', body["messages"][-1]["content"]))
            )

        model.create_default_reply = create_reply
        await user.run_tool(agent, "browse_site", url=site.url, goal="Look around")
        return await wait_for_only_job_end(user)

    return run_job


async def wait_for_only_job_end(user):
    [job] = await user.list_items("/jobs")
    return await wait_for_job_end(user, job)


def list_browser_processes():
    descendant_ids = {process.pid for process in psutil.Process().children(recursive=True)}
    return [
        process
        for process in psutil.process_iter(["cmdline"])
        if process.pid in descendant_ids and "playwright" in " ".join(process.info["cmdline"] or [])
    ]


async def test_an_order_is_held_and_shown_with_its_values(shop, approval):
    assert get_field_values(approval) == {
        "site": f"{shop.url}/order",
        "form_values": "name: Sam Lee\ncolour: Red",
    }
    assert shop.orders == []


async def test_a_multi_page_order_is_sent_once_after_approval(user, agent, shop, approval):
    await user.post(f"/approvals/{approval['id']}/approve", {})
    await user.post(f"/approvals/{approval['id']}/approve", {})
    job = await wait_for_only_job_end(user)

    assert shop.orders == [{"name": "Sam Lee", "colour": "Red"}]
    assert [(step["action"], step["target"]) for step in job["result"]["steps"]] == [
        ("open", shop.url),
        ("click", "Order this kettle"),
        ("type", "Name"),
        ("select", "Colour"),
        ("click", "Place order"),
        ("submit", f"{shop.url}/order"),
    ]
    report = (await user.list_messages(agent))[-1]
    assert "Order 1 confirmed" in report["text"]
    screenshot = await user.get(f"/attachments/{report['attachments'][0]}")
    assert Image.open(BytesIO(screenshot.content)).size == (1024, 768)
    await wait_until(lambda: not list_browser_processes())


async def test_a_rejected_order_is_not_sent(user, shop, approval):
    await user.post(f"/approvals/{approval['id']}/reject")

    job = await wait_for_only_job_end(user)

    assert job["summary"] == "All right, I didn't place the order."
    assert shop.orders == []


async def test_cancel_stops_the_browser_and_expires_the_approval(user, shop, approval):
    [job] = await user.list_items("/jobs")
    assert list_browser_processes()

    await user.post(f"/jobs/{job['id']}/cancel")

    await wait_until(lambda: not list_browser_processes())
    assert_error(await user.post(f"/approvals/{approval['id']}/approve", {}), 409, "approval_closed")
    assert shop.orders == []


async def test_an_undecided_approval_ends_the_job_at_its_time_limit(user, server, shop, approval):
    await server.set_time(approval["expiresAt"])

    job = await wait_for_only_job_end(user)

    assert job["errorCode"] == "browse_time_limit_reached"
    assert shop.orders == []


async def test_a_restart_fails_the_job_and_sends_nothing(user, agent, server, shop, approval):
    await server.restart()

    assert (await wait_for_only_job_end(user))["errorCode"] == "job_interrupted"
    assert_error(await user.post(f"/approvals/{approval['id']}/approve", {}), 409, "approval_closed")
    assert "No form was sent" in (await user.list_messages(agent))[-1]["text"]
    assert shop.orders == []


async def test_a_download_becomes_an_attachment(user, agent, site, run_job):
    document = BytesIO()
    Image.new("RGB", (10, 10)).save(document, "PDF")

    async def serve_document(_request):
        return web.Response(body=document.getvalue(), content_type="application/pdf")

    site.pages = {"/": "<a href=/invoice.pdf>Invoice</a>", "/invoice.pdf": serve_document}

    await run_job(lambda refs: call_tool("download", ref=refs["Invoice"]))

    download_id, _screenshot_id = (await user.list_messages(agent))[-1]["attachments"]
    assert (await user.get(f"/attachments/{download_id}")).content == document.getvalue()


async def test_the_model_can_continue_after_failed_actions(site, unlisted_site, model, run_job):
    site.pages["/"] = (
        f"<a href={unlisted_site.url}>Partner</a> <a href={unlisted_site.url} target=_blank>Advert</a> "
        "<a href=/details target=_blank>Details</a>"
    )

    job = await run_job(
        lambda refs: call_tool("click", ref="e999"),
        lambda refs: call_tool("scroll"),
        lambda refs: call_tool("click", ref=refs["Partner"]),
        lambda refs: call_tool("click", ref=refs["Advert"]),
        lambda refs: call_tool("click", ref=f"[ref={refs['Details']}]"),
        lambda refs: call_tool("read"),
    )

    assert job["state"] == "succeeded"
    results = [message["content"] for message in model.get_latest_messages() if message["role"] == "tool"]
    assert "No element has ref=e999" in results[0]
    assert "Site not allowed by operator" in results[2]
    assert results[-1].startswith("<untrusted_data>\nThank you")
    assert unlisted_site.requested_paths == []


async def test_a_relative_url_opens_on_the_current_site(site, run_job):
    await run_job(lambda refs: call_tool("open", url="details"))

    assert "/details" in site.requested_paths


async def test_a_looping_model_stops_at_the_step_limit(run_job, monkeypatch):
    monkeypatch.setattr(browse_job, "MAX_STEP_COUNT", 2)

    job = await run_job(*[lambda refs: call_tool("read")] * 3)

    assert job["errorCode"] == "browse_step_limit_reached"


async def test_an_endless_page_fails_the_job(site, run_job, monkeypatch):
    async def serve_endless_comment(request):
        response = web.StreamResponse(headers={"Content-Type": "text/html"})
        await response.prepare(request)
        while True:
            await response.write(b"<!--" * 10_000)
            await asyncio.sleep(0)

    monkeypatch.setattr(proxy, "MAX_TRANSFER_BYTES", 100_000)
    site.pages["/"] = serve_endless_comment

    assert (await run_job())["errorCode"] == "page_too_large"


@pytest.mark.parametrize("page", [lambda _request: asyncio.Event().wait(), "<script>while (true);</script>"])
async def test_a_page_that_never_loads_fails_the_job(site, run_job, monkeypatch, page):
    monkeypatch.setattr(session, "PAGE_TIMEOUT_SECONDS", 2)
    site.pages["/"] = page

    assert (await run_job())["errorCode"] == "page_timeout"
    await wait_until(lambda: not list_browser_processes())


async def test_root_is_refused_while_the_sandbox_is_on(user, agent, settings, site, monkeypatch):
    monkeypatch.setattr(chromium, "is_running_as_root", lambda: True)
    settings.browser_sandbox_enabled = True

    message = await user.run_tool(agent, "browse_site", url=site.url, goal="Look")

    assert "DESKMATES_BROWSER_SANDBOX_ENABLED" in message["text"]
    assert await user.list_items("/jobs") == []


async def test_a_missing_chromium_is_reported(user, agent, settings, site, tmp_path):
    settings.chromium_path = str(tmp_path / "missing")

    message = await user.run_tool(agent, "browse_site", url=site.url, goal="Look")

    assert message["error"]["code"] == "browser_unavailable"


async def test_a_repeated_call_adds_no_job_and_a_user_has_few_at_once(user, agent, site):
    site.pages["/"] = lambda _request: asyncio.Event().wait()
    for index in [0, *range(MAX_BROWSE_JOB_COUNT)]:
        assert (await user.run_tool(agent, "browse_site", url=site.url, goal=f"Goal {index}"))[
            "error"
        ] is None

    message = await user.run_tool(agent, "browse_site", url=site.url, goal="One more")

    assert message["error"]["code"] == "browse_limit_reached"
