import base64
import email.policy
from datetime import datetime, timedelta
from email.message import EmailMessage

from deskmates.integrations.transport import omit_none
from dev.providers.base import (
    DEMO_ACCOUNT,
    FakeApi,
    FakeRequest,
    FakeResponse,
    JsonObject,
    contains_words,
    declare_route,
    find_quoted_words,
)
from dev.providers.samples import SAMPLE_ATTACHMENT_NAME, SAMPLE_EVENTS, SAMPLE_MAILS

EVENTS_URL = "https://www.googleapis.com/calendar/v3/calendars/primary/events"
MESSAGES_URL = "https://gmail.googleapis.com/gmail/v1/users/me/messages"
MAIL_UPLOAD_URL = "https://gmail.googleapis.com/upload/gmail/v1/users/me"
LABELS_BY_TERM = {"in:inbox": "INBOX", "in:sent": "SENT", "in:drafts": "DRAFT", "is:unread": "UNREAD"}


class FakeGoogleApi(FakeApi):
    settings = {"google_client_id": "fake-client", "google_client_secret": "fake-secret"}
    hosts = tuple(
        f"{name}.googleapis.com" for name in ("www", "oauth2", "openidconnect", "gmail", "sheets", "docs")
    )

    def build_error(self, status: int, message: str) -> FakeResponse:
        status, reason = (403, "rateLimitExceeded") if status == 429 else (status, "invalid")
        return FakeResponse(
            status, {"error": {"code": status, "message": message, "errors": [{"reason": reason}]}}
        )

    @declare_route("GET", "https://openidconnect.googleapis.com/v1/userinfo")
    def get_profile(self, request: FakeRequest) -> object:
        return {"sub": f"id-{request.account}", "email": request.account}


class FakeGoogleCalendar(FakeGoogleApi):
    def add_sample_data(self) -> None:
        self.items: dict[str, JsonObject] = {}
        for sample in SAMPLE_EVENTS:
            self._store_event(
                f"event{self.allocate_number()}",
                {
                    "summary": sample.title,
                    "start": {"dateTime": (self.today + sample.start).isoformat()},
                    "end": {"dateTime": (self.today + sample.end).isoformat()},
                    "attendees": [
                        {"email": address, "responseStatus": "accepted"} for address in sample.attendees
                    ],
                },
            )

    def _store_event(self, event_id: str, fields: JsonObject) -> JsonObject:
        times = {name: omit_none(fields[name]) for name in ("start", "end")}
        self.items[event_id] = fields | times | {"id": event_id}
        return self.items[event_id]

    def _parse_time(self, time: JsonObject) -> datetime:
        parsed_time = datetime.fromisoformat(time.get("dateTime") or time["date"])
        return parsed_time.replace(tzinfo=parsed_time.tzinfo or self.today.tzinfo)

    @declare_route("GET", EVENTS_URL)
    def list_events(self, request: FakeRequest) -> object:
        start, end = (datetime.fromisoformat(request.query[name]) for name in ("timeMin", "timeMax"))
        events = [
            event
            for event in self.items.values()
            if self._parse_time(event["start"]) < end and self._parse_time(event["end"]) > start
        ]
        page, next_offset = self.slice_page(events, request.query.get("pageToken"))
        return omit_none({"items": page, "nextPageToken": next_offset})

    @declare_route("POST", EVENTS_URL)
    def create_event(self, request: FakeRequest) -> object:
        return self._store_event(request.body["id"], request.body)

    @declare_route("GET", EVENTS_URL + "/{id}")
    def get_event(self, _request: FakeRequest, event_id: str) -> object:
        return self.items[event_id]

    @declare_route("PATCH", EVENTS_URL + "/{id}")
    def update_event(self, request: FakeRequest, event_id: str) -> object:
        return self._store_event(event_id, self.items[event_id] | request.body)

    @declare_route("DELETE", EVENTS_URL + "/{id}")
    def delete_event(self, _request: FakeRequest, event_id: str) -> object:
        del self.items[event_id]
        return FakeResponse(204)


def _parse_raw_message(item: JsonObject) -> EmailMessage:
    return email.message_from_bytes(base64.urlsafe_b64decode(item["raw"]), policy=email.policy.default)


class FakeGmail(FakeGoogleApi):
    def add_sample_data(self) -> None:
        self.items: dict[str, JsonObject] = {}
        self.sent_messages: list[EmailMessage] = []
        for sample in SAMPLE_MAILS:
            message = EmailMessage()
            message["From"] = f"{sample.sender_name} <{sample.sender_address}>"
            message["To"] = DEMO_ACCOUNT
            message["Subject"] = sample.subject
            message["Message-ID"] = f"<sample{len(self.items) + 1}@example.com>"
            message.set_content(sample.text)
            if sample.csv_attachment:
                message.add_attachment(sample.csv_attachment, subtype="csv", filename=SAMPLE_ATTACHMENT_NAME)
            self.add_message(message.as_bytes(), ["INBOX", "UNREAD"] if sample.is_unread else ["INBOX"])

    def add_message(self, content: bytes, labels: list[str], thread_id: str | None = None) -> JsonObject:
        number = self.allocate_number()
        reference = {"id": f"mail{number}", "threadId": thread_id or f"thread{number}", "labelIds": labels}
        received_at = self.today + timedelta(minutes=number)
        self.items[f"mail{number}"] = reference | {
            "internalDate": f"{received_at.timestamp() * 1_000:.0f}",
            "raw": base64.urlsafe_b64encode(content).decode(),
        }
        return reference

    @declare_route("GET", MESSAGES_URL)
    def list_messages(self, request: FakeRequest) -> object:
        terms = request.query["q"].split()
        required_labels = {label for term, label in LABELS_BY_TERM.items() if term in terms}
        excluded_labels = {"TRASH"} | {label for term, label in LABELS_BY_TERM.items() if f"-{term}" in terms}
        references = [
            {"id": item["id"], "threadId": item["threadId"]}
            for item in reversed(self.items.values())
            if required_labels <= set(item["labelIds"])
            and excluded_labels.isdisjoint(item["labelIds"])
            and contains_words(base64.urlsafe_b64decode(item["raw"]), find_quoted_words(request.query["q"]))
        ]
        page, next_offset = self.slice_page(references, request.query.get("pageToken"))
        return omit_none({"messages": page or None, "nextPageToken": next_offset})

    @declare_route("GET", MESSAGES_URL + "/{id}")
    def get_message(self, request: FakeRequest, message_id: str) -> object:
        item = self.items[message_id]
        if request.query["format"] == "raw":
            return item
        headers = [{"name": name, "value": str(value)} for name, value in _parse_raw_message(item).items()]
        return omit_none(item | {"raw": None, "payload": {"headers": headers}})

    @declare_route("POST", MESSAGES_URL + "/{id}/trash")
    def trash_message(self, _request: FakeRequest, message_id: str) -> object:
        self.items[message_id]["labelIds"] = ["TRASH"]
        return {"id": message_id}

    @declare_route("POST", MAIL_UPLOAD_URL + "/messages/send")
    def send_message(self, request: FakeRequest) -> object:
        reference = self.add_message(request.content, ["SENT"], request.body.get("threadId"))
        self.sent_messages.append(_parse_raw_message(self.items[reference["id"]]))
        return reference

    @declare_route("POST", MAIL_UPLOAD_URL + "/drafts")
    def create_draft(self, request: FakeRequest) -> object:
        reference = self.add_message(request.content, ["DRAFT"], request.body["message"].get("threadId"))
        return {"id": f"draft-{reference['id']}", "message": reference}
