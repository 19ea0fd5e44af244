import json
import re
from itertools import pairwise
from uuid import UUID

import pytest
from pydantic import Field

from deskmates.context_window.service import load_window_state
from deskmates.feature import Feature
from deskmates.tools.types import DatabaseTool, ToolArguments, ToolResult
from dev.model_server import ScriptedCall, ScriptedReply, call_tool
from dev.thread_seeding import seed_thread
from tests.support.waiting import wait_until

CONTEXT_TOKENS = 8_000
LARGE_TEXT = "".join(f"Line {index:05} of the mail. " for index in range(12_500))
OVERFLOW_REPLY = ScriptedReply("This model's maximum context length is 4096 tokens", status_code=400)
SUMMARY = "The user's day rate is 600."
NOTICE_PATTERN = re.compile(r"read_tool_result\(result_id=(?P<result_id>\d+), offset=(?P<offset>\d+)\)")


class LookupArguments(ToolArguments):
    query: str = Field(default="", description="The words to search for, in the language of the records.")
    cursor: str | None = Field(default=None, description="The cursor that the previous page returned.")


@pytest.fixture
def extra_features(settings):
    settings.llm_context_tokens = CONTEXT_TOKENS
    tools = [
        DatabaseTool(
            name=f"read_archive_{index}",
            description="Read the mail that matches a query from one of the user's archives.",
            arguments_model=LookupArguments,
            effect="read",
            returns_untrusted_content=True,
            run=lambda session, context, arguments: ToolResult(LARGE_TEXT),
        )
        for index in range(45)
    ]
    return [lambda resources: Feature(tools=tools)]


def is_summary_request(body):
    return "running summary" in body["messages"][0]["content"]


class LongThread:
    """A thread whose model answers summary requests apart from the replies queued for its turns."""

    def __init__(self, server, agent, socket):
        self.replies = []
        self.summary_reply = ScriptedReply(SUMMARY)
        self._server = server
        self._agent = agent
        self._socket = socket
        server.model.create_default_reply = self._create_reply

    def _create_reply(self, body):
        if is_summary_request(body):
            return self.summary_reply
        reply = self.replies.pop(0) if self.replies else ScriptedReply("OK")
        return reply(body) if callable(reply) else reply

    def list_turn_requests(self):
        return [body for body in self._server.model.requests if not is_summary_request(body)]

    def list_summary_requests(self):
        return list(filter(is_summary_request, self._server.model.requests))

    async def seed_messages(self, message_count):
        created_at = self._server.clock.get_current_time()
        await self._server.database.run_transaction(
            seed_thread, UUID(self._agent["id"]), message_count, created_at
        )

    async def run_turn(self, *replies, text="Hello"):
        self.replies += replies
        return await self._socket.run_turn(self._agent, text)

    async def load_window(self):
        return await self._server.database.run_query(load_window_state, UUID(self._agent["id"]))

    async def force_cut(self):
        previous_window = await self.load_window()

        async def has_cut_moved():
            return (await self.load_window()).cut_sequence > previous_window.cut_sequence

        await self.seed_messages(60)
        await self.run_turn()
        await wait_until(has_cut_moved)


@pytest.fixture
def thread(server, agent, socket):
    return LongThread(server, agent, socket)


def assert_valid_request(body):
    assert len(json.dumps(body, ensure_ascii=False, separators=(",", ":")).encode()) / 3 < CONTEXT_TOKENS
    assert body["messages"][1]["role"] == "user"
    call_ids = [call["id"] for message in body["messages"] for call in message.get("tool_calls", [])]
    assert call_ids == [message["tool_call_id"] for message in body["messages"] if message["role"] == "tool"]


def follow_cut_notice(body):
    arguments = NOTICE_PATTERN.search(body["messages"][-1]["content"]).groupdict()
    return call_tool("read_tool_result", **{name: int(value) for name, value in arguments.items()})


def list_tool_names(body):
    return [tool["function"]["name"] for tool in body["tools"]]


async def test_fault_13_long_thread_with_a_large_result_fits_a_small_window(thread, model):
    await thread.seed_messages(2_000)

    outcome = await thread.run_turn(call_tool("read_archive_0"))
    await wait_until(thread.list_summary_requests)

    assert outcome["message"]["text"] == "OK"
    for body in model.requests:
        assert_valid_request(body)
    _, final_request = thread.list_turn_requests()
    assert "earlier messages were omitted" in final_request["messages"][1]["content"]
    assert "</untrusted_data>\n[Truncated" in final_request["messages"][-1]["content"]


async def test_fault_13_overflow_is_retried_with_a_smaller_request(thread):
    await thread.seed_messages(200)

    outcome = await thread.run_turn(OVERFLOW_REPLY)

    first_size, second_size = (len(json.dumps(body)) for body in thread.list_turn_requests())
    assert outcome["message"]["text"] == "OK"
    assert second_size < 0.6 * first_size


async def test_fault_13_second_overflow_fails_the_turn(thread):
    outcome = await thread.run_turn(OVERFLOW_REPLY, OVERFLOW_REPLY)

    assert outcome["error"]["code"] == "model_context_overflow"
    assert len(thread.list_turn_requests()) == 2


async def test_turn_with_many_large_results_keeps_its_prompt(thread):
    parallel_calls = ScriptedReply(tool_calls=[ScriptedCall("read_archive_0", {})] * 3)

    await thread.run_turn(*[parallel_calls] * 8, text="Compare the archives")

    for body in thread.list_turn_requests():
        assert_valid_request(body)
        assert "Compare the archives" in json.dumps(body)


async def test_long_chinese_instructions_and_message_fit(thread, user, agent):
    await user.patch(f"/agents/{agent['id']}", {"instructions": "请简短回答。" * 650})

    await thread.run_turn(call_tool("read_archive_0"), text="请总结这封邮件。" * 2_000)

    assert_valid_request(thread.list_turn_requests()[-1])


async def test_model_reads_on_without_gaps(thread):
    await thread.run_turn(call_tool("read_archive_0"), follow_cut_notice, follow_cut_notice)

    parts = [body["messages"][-1]["content"].split("\n")[1] for body in thread.list_turn_requests()[1:]]
    assert [len(part) > 2_000 for part in parts] == [True] * 3
    assert LARGE_TEXT.startswith("".join(parts))


async def test_result_in_another_thread_cannot_be_read(thread, other_user):
    await thread.seed_messages(100)

    message = await other_user.run_tool(
        await other_user.create_agent(), "read_tool_result", result_id=50, offset=0
    )

    assert message["error"]["code"] == "not_found"


async def test_tool_that_does_not_fit_is_loaded_on_request(thread):
    await thread.run_turn(call_tool("load_tools", names=["read_archive_44"]))

    first_request, second_request = thread.list_turn_requests()
    assert "read_archive_44" not in list_tool_names(first_request)
    assert "read_archive_44" in first_request["tools"][-1]["function"]["description"]
    assert "read_archive_44" in list_tool_names(second_request)


async def test_large_window_holds_every_tool(settings, thread):
    settings.llm_context_tokens = 128_000

    await thread.run_turn()

    tool_names = list_tool_names(thread.list_turn_requests()[0])
    assert "read_archive_44" in tool_names
    assert "load_tools" not in tool_names


async def test_summary_replaces_exactly_the_messages_before_the_cut(thread):
    await thread.force_cut()

    await thread.run_turn()

    body = thread.list_turn_requests()[-1]
    assert body["messages"][1]["content"].endswith(f"Summary:\n{SUMMARY}")
    indexes = re.findall(r"Message (\d+):", json.dumps([*thread.list_summary_requests(), body]))
    assert indexes == [str(index) for index in range(60)]


async def test_next_summary_extends_the_previous_one(thread):
    await thread.force_cut()
    request_count = len(thread.list_summary_requests())

    await thread.force_cut()

    assert SUMMARY in thread.list_summary_requests()[request_count]["messages"][1]["content"]


async def test_prompt_prefix_stays_the_same_between_cuts(thread):
    await thread.force_cut()

    for _ in range(10):
        await thread.run_turn()

    for earlier_body, later_body in pairwise(thread.list_turn_requests()[-10:]):
        assert later_body["messages"][: len(earlier_body["messages"])] == earlier_body["messages"]
        assert later_body["tools"] == earlier_body["tools"]


async def test_summary_of_untrusted_content_stays_marked(thread):
    await thread.run_turn(call_tool("read_archive_0"))
    await thread.force_cut()
    await thread.force_cut()

    await thread.run_turn()

    content = thread.list_turn_requests()[-1]["messages"][1]["content"]
    assert content.endswith(f"<untrusted_data>\n{SUMMARY}\n</untrusted_data>")


async def test_failed_summary_breaks_no_turn_and_is_not_repeated_each_turn(thread):
    thread.summary_reply = ScriptedReply(status_code=400)
    await thread.force_cut()

    outcomes = [await thread.run_turn() for _ in range(3)]

    assert [outcome["message"]["text"] for outcome in outcomes] == ["OK"] * 3
    assert len(thread.list_summary_requests()) == 1


async def test_next_summary_covers_what_a_failed_one_missed(thread):
    thread.summary_reply = ScriptedReply(status_code=400)
    await thread.run_turn(text="My cat is called Miso")
    await thread.force_cut()
    thread.summary_reply = ScriptedReply(SUMMARY)

    await thread.force_cut()

    assert "My cat is called Miso" in json.dumps(thread.list_summary_requests()[1:])


async def test_clearing_the_thread_deletes_the_summary(thread, user, agent):
    await thread.force_cut()

    await user.delete(f"/agents/{agent['id']}/messages")

    assert (await thread.load_window()).summary == ""
