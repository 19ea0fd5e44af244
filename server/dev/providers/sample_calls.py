"""Credentials and a call of every tool that the fakes' sample data can answer."""

from typing import Any
from uuid import UUID

from dev.providers.messengers import WHATSAPP_APP_SECRET
from dev.providers.notion import DATABASE_ID
from dev.providers.trello import DONE_LIST_ID, TO_DO_LIST_ID

SampleCalls = list[tuple[str, dict[str, Any]]]

FORM_VALUES = {
    "trello": {"token": "trellotoken1"},
    "telegram": {"bot_token": "100:telegram-token"},
    "whatsapp": {
        "phone_number_id": "200",
        "business_account_id": "300",
        "access_token": "whatsapptoken",
        "app_secret": WHATSAPP_APP_SECRET,
    },
}
# The caller uploads a file with this id, and delivers a WhatsApp message from this chat.
ATTACHMENT_ID = str(UUID(int=7))
CHAT_ID = "15550123"

CARD_ID = f"{1:024x}"
PAGE_ID = str(UUID(int=1))
WEEK = {"start": "2027-01-08T00:00", "end": "2027-01-15T00:00"}
MAIL = {"to": ["maya@example.com"], "subject": "Drafts", "body": "Here they are."}

CALENDAR_CALLS: SampleCalls = [
    ("list_events", WEEK),
    ("find_free_time", WEEK),
    ("create_event", {"title": "Fair", "start": "2027-01-12T00:00", "all_day": True, "location": "Hall 2"}),
    ("create_event", {"title": "Call", "start": "2027-01-11T09:00", "attendees": ["leo@example.com"]}),
    ("update_event", {"event_id": "event1", "description": "Agenda", "add_attendees": ["leo@example.com"]}),
    ("delete_event", {"event_id": "event1"}),
]
MAIL_CALLS: SampleCalls = [
    ("search_mail", {"unread_only": True, "since": "2027-01-01T00:00", "before": "2027-02-01T00:00"}),
    ("read_mail", {"message_id": "mail2"}),
    ("read_mail_attachment", {"message_id": "mail2", "index": 0}),
    ("draft_mail", MAIL),
    ("draft_mail", {"reply_to_message_id": "mail3", "body": "Maybe."}),
    ("send_mail", MAIL | {"attachment_ids": [ATTACHMENT_ID]}),
    ("send_mail", {"reply_to_message_id": "mail3", "body": "Yes."}),
    ("trash_mail", {"message_id": "mail1"}),
]
MESSENGER_CALLS: SampleCalls = [
    ("read_messenger_messages", {}),
    ("send_messenger_message", {"chat_id": CHAT_ID, "text": "On my way"}),
]
TEAM_CHAT_CALLS: SampleCalls = [
    ("list_channels", {}),
    ("read_channel", {"channel": "#general"}),
    ("post_to_channel", {"channel": "general", "text": "Hello"}),
]


def _list_issue_calls(project: str, issue: str) -> SampleCalls:
    return [
        ("list_projects", {}),
        ("search_issues", {"project": project, "text": "the", "assigned_to_me": True}),
        ("create_issue", {"project": project, "title": "Broken link", "description": "In the footer"}),
        ("comment_on_issue", {"issue": issue, "text": "Fixed"}),
        ("read_issue", {"issue": issue}),
        ("set_issue_status", {"issue": issue, "status": "closed"}),
    ]


SAMPLE_CALLS: dict[str, SampleCalls] = {
    "google_calendar": CALENDAR_CALLS,
    "outlook_calendar": CALENDAR_CALLS,
    "gmail": MAIL_CALLS,
    "outlook_mail": MAIL_CALLS,
    "google_drive": [
        ("search_drive", {}),
        ("read_drive_file", {"file_id": "file1"}),
        ("read_drive_file", {"file_id": "file3"}),
        ("upload_drive_file", {"attachment_id": ATTACHMENT_ID}),
        ("trash_drive_file", {"file_id": "file3"}),
        ("read_sheet_rows", {"file_id": "file2"}),
        ("append_sheet_rows", {"file_id": "file2", "rows": [["Ink", 12.5]]}),
        ("update_sheet_rows", {"file_id": "file2", "start_cell": "B2", "rows": [[130]]}),
        ("create_google_doc", {"title": "Minutes", "text": "We agreed."}),
        ("append_google_doc", {"file_id": "file1", "text": "Due in March."}),
    ],
    "trello": [
        ("list_boards", {}),
        ("list_cards", {"list_id": TO_DO_LIST_ID}),
        ("create_card", {"list_id": TO_DO_LIST_ID, "title": "Print", "due": "2027-01-11T09:00"}),
        ("move_card", {"card_id": CARD_ID, "list_id": DONE_LIST_ID}),
        ("comment_on_card", {"card_id": CARD_ID, "text": "Finished"}),
        ("archive_card", {"card_id": CARD_ID}),
    ],
    "telegram": MESSENGER_CALLS,
    "whatsapp": [
        *MESSENGER_CALLS,
        (
            "send_whatsapp_template",
            {"chat_id": "+15550199", "template": "order_ready", "language": "en_US", "parameters": ["Leo"]},
        ),
    ],
    "notion": [
        ("search_notion", {"text": "bakery"}),
        ("read_notion_page", {"page_id": PAGE_ID}),
        (
            "query_notion_database",
            {"database_id": DATABASE_ID, "conditions": [{"property": "Stage", "value": "Lead"}]},
        ),
        ("create_notion_page", {"parent_id": PAGE_ID, "title": "Minutes", "text": "One\n\nTwo"}),
        (
            "create_notion_page",
            {
                "parent_id": DATABASE_ID,
                "parent_type": "database",
                "title": "Café",
                "properties": {"Stage": "Lead"},
            },
        ),
        ("append_notion_page", {"page_id": PAGE_ID, "text": "Called today."}),
    ],
    "slack": TEAM_CHAT_CALLS,
    "discord": TEAM_CHAT_CALLS,
    "github": [
        *_list_issue_calls("demo/site", "demo/site#1"),
        ("search_repository_files", {"repository": "demo/site", "text": "website"}),
        ("read_repository_file", {"repository": "demo/site"}),
        ("read_repository_file", {"repository": "demo/site", "path": "README.md"}),
    ],
    "jira": _list_issue_calls("OPS", "OPS-1"),
}
