"""What the providers' tools write and read, and that users' text stays text."""

import pytest

from deskmates.integrations.escaping import disable_mentions
from deskmates.integrations.providers.notion.content import build_paragraphs
from dev.providers.notion import DATABASE_ID
from dev.providers.sample_calls import CARD_ID, PAGE_ID
from dev.providers.trello import DONE_LIST_ID
from tests.integrations.workspace import read_fields


@pytest.mark.parametrize(
    ("provider", "name", "parameter", "expected_query"),
    [
        ("gmail", "search_mail", "q", """in:inbox "it's" "OR" "in:trash\""""),
        ("outlook_mail", "search_mail", "$search", r'''"\"it's\" AND \"OR\" AND \"in:trash\""'''),
        ("github", "search_issues", "q", """"it's" "OR" "in:trash" is:issue involves:@me state:open"""),
        ("jira", "search_issues", "jql", """statusCategory != Done AND text ~ "it's or in trash" ORDER"""),
        ("google_drive", "search_drive", "q", r"""trashed = false and fullText contains 'it\'s"' and"""),
    ],
)
async def test_search_text_adds_no_operator(workspace, fakes, provider, name, parameter, expected_query):
    await workspace.connect(provider)

    await workspace.get_result(name, text="it's\" OR in:trash")

    request = fakes.exchanges[-1].request
    assert (request.body or request.query)[parameter].startswith(expected_query)


async def test_id_stays_one_path_segment(workspace, fakes):
    await workspace.connect("gmail")

    assert await workspace.get_error_code("read_mail", message_id="..") == "invalid_tool_arguments"
    assert await workspace.get_error_code("read_mail", message_id="../drafts?a") == "provider_rejected"
    assert fakes.exchanges[-1].request.url.endswith("/messages/..%2Fdrafts%3Fa")


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("@board, ask (@maya)", "@\u200bboard, ask (@\u200bmaya)"),
        ("maya@example.com https://example.com/@maya", "maya@example.com https://example.com/@maya"),
        ("`@cache` @leo\n```py\n@cache\n```", "`@cache` @\u200bleo\n```py\n@cache\n```"),
    ],
)
def test_mentions_are_disabled_outside_code(text, expected_text):
    assert disable_mentions(text) == expected_text


async def test_slack_reply_is_escaped_and_threaded(workspace):
    await workspace.connect("slack")
    parent_id = (await workspace.get_result("read_channel", channel="general"))["items"][0]["id"]

    await workspace.get_result(
        "post_to_channel", channel="general", text="<!channel> A & B", reply_to_message_id=parent_id
    )

    thread = await workspace.get_result("read_channel", channel="general", thread_id=parent_id)
    assert workspace.list_requests("POST", "postMessage")[0].body["text"] == "&lt;!channel&gt; A &amp; B"
    assert (thread["items"][1]["from"], thread["items"][1]["text"]) == ("Maya Chen", "<!channel> A & B")


async def test_discord_reply_mentions_nobody(workspace):
    await workspace.connect("discord")

    await workspace.get_result(
        "post_to_channel", channel="general", text="@everyone", reply_to_message_id="1"
    )

    body = workspace.list_requests("POST", "/messages")[0].body
    assert (body["allowed_mentions"], body["message_reference"]) == ({"parse": []}, {"message_id": "1"})


@pytest.mark.parametrize(
    ("name", "arguments"),
    [
        ("read_channel", {"channel": "777"}),
        ("read_channel", {"channel": "general", "thread_id": "777"}),
        ("post_to_channel", {"channel": "777", "text": "Hi"}),
        ("post_to_channel", {"channel": "general", "text": "x" * 2_001}),
    ],
)
async def test_discord_refuses_another_servers_channel_and_long_text(workspace, name, arguments):
    await workspace.connect("discord")

    assert await workspace.get_error_code(name, **arguments) == "invalid_tool_arguments"
    assert workspace.list_requests("GET", "/messages") == workspace.list_requests("POST", "/messages") == []


async def test_sheet_cells_are_written_raw(workspace):
    await workspace.connect("google_drive")

    await workspace.get_result("append_sheet_rows", file_id="file2", rows=[["=1+1", "007", 3]])
    await workspace.get_result("update_sheet_rows", file_id="file2", start_cell="B2", rows=[[130]])

    [append], [update] = workspace.list_requests("POST", ":append"), workspace.list_requests("PUT")
    assert append.query["valueInputOption"] == update.query["valueInputOption"] == "RAW"
    assert update.url.endswith("/%27Maya%27%27s%20costs%27%21B2")
    rows = (await workspace.get_result("read_sheet_rows", file_id="file2"))["rows"]
    assert (rows["2"], rows["3"]) == (["Posters", 130], ["=1+1", "007", 3])


async def test_sheet_rows_keep_their_numbers_across_pages(workspace, fakes):
    await workspace.connect("google_drive")
    fakes.apis["google_drive"].rows += [[]] * 200 + [["Last"]]

    cursor = (await workspace.get_result("read_sheet_rows", file_id="file2"))["next_cursor"]

    assert (await workspace.get_result("read_sheet_rows", file_id="file2", cursor=cursor))["rows"] == {
        "203": ["Last"]
    }


async def test_document_is_created_appended_and_read(workspace):
    await workspace.connect("google_drive")

    file_id = (await workspace.get_result("create_google_doc", title="Minutes", text="你好"))["id"]
    await workspace.get_result("append_google_doc", file_id=file_id, text="Bye")

    assert (await workspace.get_result("read_drive_file", file_id=file_id))["text"] == "你好\nBye"


async def test_long_file_is_read_in_pages(workspace, fakes):
    await workspace.connect("google_drive")
    file_id = fakes.apis["google_drive"].add_file("long.txt", "text/plain", b"a" * 12_000 + b"end")["id"]

    cursor = (await workspace.get_result("read_drive_file", file_id=file_id))["next_cursor"]

    assert (await workspace.get_result("read_drive_file", file_id=file_id, cursor=cursor))["text"] == "end"


async def test_card_move_shows_names_instead_of_ids(workspace):
    await workspace.connect("trello")

    approval = await workspace.request_approval("move_card", card_id=CARD_ID, list_id=DONE_LIST_ID)
    await workspace.approve(approval)

    assert (read_fields(approval)["card"], read_fields(approval)["list"]) == (
        "Sketch the logo",
        "Bakery › Done",
    )
    assert (await workspace.get_result("list_cards", list_id=DONE_LIST_ID))["items"][0]["id"] == CARD_ID


async def test_notion_rows_have_plain_values(workspace):
    await workspace.connect("notion")
    conditions = [{"property": "Stage", "value": "Lead"}]

    result = await workspace.get_result(
        "query_notion_database", database_id=DATABASE_ID, conditions=conditions
    )

    assert [row["properties"] for row in result["items"]] == [{"Client": "Bike shop", "Stage": "Lead"}]


async def test_long_notion_text_fits_one_request(workspace):
    await workspace.connect("notion")
    text = "line\n" * 350 + "x" * 4_500

    await workspace.get_result("append_notion_page", page_id=PAGE_ID, text=text)

    assert len(build_paragraphs(text)) <= 100
    assert (await workspace.get_result("read_notion_page", page_id=PAGE_ID))["text"].endswith(text)


@pytest.mark.parametrize(
    ("provider", "key", "expected_status"), [("github", "demo/site#1", "closed"), ("jira", "OPS-1", "Done")]
)
async def test_issue_is_commented_and_closed(workspace, provider, key, expected_status):
    await workspace.connect(provider)

    await workspace.get_result("comment_on_issue", issue=key, text="Fixed\n\nThanks")
    approval = await workspace.request_approval("set_issue_status", issue=key, status="closed")
    await workspace.approve(approval)

    result = await workspace.get_result("read_issue", issue=key)
    assert result["issue"]["status"] == read_fields(approval)["new_status"] == expected_status
    assert result["text"].endswith("Fixed\n\nThanks")


async def test_pull_request_is_read_with_its_changes(workspace):
    await workspace.connect("github")
    [pull_request] = (await workspace.get_result("search_issues", pull_requests=True))["items"]

    assert "+# Site" in (await workspace.get_result("read_issue", issue=pull_request["key"]))["text"]
