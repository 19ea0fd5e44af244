import base64
import json
from datetime import UTC, datetime, timedelta
from urllib.parse import urlencode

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

USER_URL = "https://graph.microsoft.com/v1.0/me"
MESSAGE_URL = USER_URL + "/messages/{id}"
UPLOAD_URL = "https://outlook.office.com/api/v2.0/AttachmentSessions"


class FakeGraphApi(FakeApi):
    settings = {"microsoft_client_id": "fake-client", "microsoft_client_secret": "fake-secret"}
    hosts = ("graph.microsoft.com", "login.microsoftonline.com", "outlook.office.com")

    def build_error(self, status: int, message: str) -> FakeResponse:
        return FakeResponse(status, {"error": {"code": "ErrorInvalidRequest", "message": message}})

    def build_collection(self, request: FakeRequest, items: list[JsonObject]) -> JsonObject:
        page, next_offset = self.slice_page(items, request.query.get("$skip"))
        next_link = f"{request.url}?{urlencode({**request.query, '$skip': next_offset})}"
        return {"value": page, "@odata.nextLink": next_link} if next_offset else {"value": page}

    @declare_route("GET", USER_URL)
    def get_profile(self, request: FakeRequest) -> object:
        return {"id": f"id-{request.account}", "mail": None, "userPrincipalName": request.account}


def _parse_time(time: JsonObject) -> datetime:
    return datetime.fromisoformat(time["dateTime"]).replace(tzinfo=UTC)


def _format_time(instant: datetime) -> JsonObject:
    return {"dateTime": f"{instant.astimezone(UTC):%FT%T}.0000000", "timeZone": "UTC"}


class FakeOutlookCalendar(FakeGraphApi):
    def add_sample_data(self) -> None:
        self.items: dict[str, JsonObject] = {}
        for sample in SAMPLE_EVENTS:
            attendees = [
                {"emailAddress": {"address": address}, "status": {"response": "accepted"}}
                for address in sample.attendees
            ]
            start, end = _format_time(self.today + sample.start), _format_time(self.today + sample.end)
            self._add_event({"subject": sample.title, "start": start, "end": end, "attendees": attendees})

    def _add_event(self, fields: JsonObject) -> JsonObject:
        event_id = f"event{self.allocate_number()}"
        self.items[event_id] = fields | {"id": event_id}
        return self.items[event_id]

    @declare_route("GET", USER_URL + "/calendarView")
    def list_events(self, request: FakeRequest) -> object:
        start, end = (datetime.fromisoformat(request.query[f"{name}DateTime"]) for name in ("start", "end"))
        events = [
            event
            for event in self.items.values()
            if _parse_time(event["start"]) < end and _parse_time(event["end"]) > start
        ]
        return self.build_collection(request, events)

    @declare_route("POST", USER_URL + "/events")
    def create_event(self, request: FakeRequest) -> object:
        return FakeResponse(201, self._add_event(request.body))

    @declare_route("GET", USER_URL + "/events/{id}")
    @declare_route("PATCH", USER_URL + "/events/{id}")
    def get_or_update_event(self, request: FakeRequest, event_id: str) -> object:
        self.items[event_id] |= request.body or {}
        return self.items[event_id]

    @declare_route("DELETE", USER_URL + "/events/{id}")
    def delete_event(self, _request: FakeRequest, event_id: str) -> object:
        del self.items[event_id]
        return FakeResponse(204)


class FakeOutlookMail(FakeGraphApi):
    def add_sample_data(self) -> None:
        self.items: dict[str, JsonObject] = {}
        for sample in SAMPLE_MAILS:
            content_bytes = base64.b64encode(sample.csv_attachment.encode()).decode()
            attachment = {
                "name": SAMPLE_ATTACHMENT_NAME,
                "contentType": "text/csv",
                "contentBytes": content_bytes,
            }
            fields = {
                "from": {"emailAddress": {"name": sample.sender_name, "address": sample.sender_address}},
                "toRecipients": [{"emailAddress": {"address": DEMO_ACCOUNT}}],
                "subject": sample.subject,
                "bodyPreview": sample.text,
                "body": {"contentType": "text", "content": sample.text},
                "isRead": not sample.is_unread,
                "attachments": [attachment] if sample.csv_attachment else [],
            }
            self._add_message("inbox", fields)

    def _add_message(self, folder_id: str, fields: JsonObject) -> JsonObject:
        number = self.allocate_number()
        self.items[f"mail{number}"] = fields | {
            "id": f"mail{number}",
            "parentFolderId": folder_id,
            "receivedDateTime": f"{(self.today + timedelta(minutes=number)).astimezone(UTC):%FT%TZ}",
            "attachments": list(fields.get("attachments", [])),
        }
        return self.items[f"mail{number}"]

    @declare_route("GET", USER_URL + "/mailFolders/{id}/messages")
    def list_messages(self, request: FakeRequest, folder_id: str) -> object:
        words = find_quoted_words(json.loads(request.query.get("$search", '""')))
        is_unread_only = "isRead eq false" in request.query.get("$filter", "")
        messages = [
            message
            for message in reversed(self.items.values())
            if message["parentFolderId"] == folder_id
            and contains_words(message, words)
            and not (is_unread_only and message.get("isRead"))
        ]
        return self.build_collection(request, messages)

    @declare_route("GET", MESSAGE_URL)
    def get_message(self, _request: FakeRequest, message_id: str) -> object:
        return self.items[message_id]

    @declare_route("POST", USER_URL + "/messages")
    @declare_route("POST", MESSAGE_URL + "/createReply")
    def create_draft(self, request: FakeRequest, _original_id: str = "") -> object:
        return FakeResponse(201, self._add_message("drafts", request.body.get("message", request.body)))

    @declare_route("POST", USER_URL + "/sendMail")
    @declare_route("POST", MESSAGE_URL + "/reply")
    def send_message(self, request: FakeRequest, _original_id: str = "") -> object:
        self._add_message("sentitems", request.body["message"])
        return FakeResponse(202)

    @declare_route("POST", MESSAGE_URL + "/send")
    def send_draft(self, _request: FakeRequest, message_id: str) -> object:
        self.items[message_id]["parentFolderId"] = "sentitems"
        return FakeResponse(202)

    @declare_route("POST", MESSAGE_URL + "/move")
    def move_message(self, request: FakeRequest, message_id: str) -> object:
        self.items[message_id]["parentFolderId"] = request.body["destinationId"]
        return FakeResponse(201, self.items[message_id])

    @declare_route("POST", MESSAGE_URL + "/attachments")
    def add_attachment(self, request: FakeRequest, message_id: str) -> object:
        self.items[message_id]["attachments"].append(request.body)
        return FakeResponse(201, request.body)

    @declare_route("POST", MESSAGE_URL + "/attachments/createUploadSession")
    def create_upload_session(self, request: FakeRequest, message_id: str) -> object:
        attachment = {"name": request.body["AttachmentItem"]["name"], "contentBytes": ""}
        self.items[message_id]["attachments"].append(attachment)
        return FakeResponse(201, {"uploadUrl": f"{UPLOAD_URL}/{message_id}?authtoken=fake"})

    @declare_route("PUT", UPLOAD_URL + "/{id}", is_public=True)
    def upload_chunk(self, request: FakeRequest, message_id: str) -> object:
        attachment = self.items[message_id]["attachments"][-1]
        content = base64.b64decode(attachment["contentBytes"])
        is_next_range = request.headers["Content-Range"].startswith(f"bytes {len(content)}-")
        if "Authorization" in request.headers or not is_next_range:
            return self.build_error(400, "Invalid upload request")
        attachment["contentBytes"] = base64.b64encode(content + request.content).decode()
        return {}
