"""Sample data that the calendars, and the mailboxes, have in common."""

from datetime import timedelta
from typing import NamedTuple


class SampleEvent(NamedTuple):
    title: str
    # From today's midnight.
    start: timedelta
    end: timedelta
    attendees: tuple[str, ...] = ()


class SampleMail(NamedTuple):
    sender_name: str
    sender_address: str
    subject: str
    text: str
    is_unread: bool = True
    csv_attachment: str = ""


SAMPLE_EVENTS = [
    SampleEvent("Design review", timedelta(hours=10), timedelta(hours=11), ("maya@example.com",)),
    SampleEvent("Call with the accountant", timedelta(hours=15), timedelta(hours=15.5)),
    SampleEvent(
        "Lunch with Leo", timedelta(days=1, hours=12), timedelta(days=1, hours=13), ("leo@example.com",)
    ),
]

SAMPLE_ATTACHMENT_NAME = "invoice.csv"
SAMPLE_MAILS = [
    SampleMail("Leo Park", "leo@example.com", "Lunch tomorrow", "Noodle bar at noon?", is_unread=False),
    SampleMail(
        "Print shop",
        "billing@example.org",
        "Invoice 1042",
        "Your invoice is attached. Please pay within 30 days.",
        csv_attachment="item,amount\nPosters,120\n",
    ),
    SampleMail("Maya Chen", "maya@example.com", "Logo drafts", "Could you send the logo drafts by Friday?"),
]
