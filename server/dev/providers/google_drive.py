import re

from deskmates.integrations.transport import omit_none
from dev.providers.base import FakeRequest, JsonObject, contains_words, declare_route
from dev.providers.google import FakeGoogleApi

FILES_URL = "https://www.googleapis.com/drive/v3/files"
SPREADSHEET_URL = "https://sheets.googleapis.com/v4/spreadsheets/{id}"
SHEET_TITLE = "Maya's costs"


class FakeGoogleDrive(FakeGoogleApi):
    def add_sample_data(self) -> None:
        self.items: dict[str, JsonObject] = {}
        self.contents: dict[str, bytes] = {}
        self.rows: list[list[object]] = [["Item", "Amount"], ["Posters", 120]]
        self.add_file(
            "Project brief", "application/vnd.google-apps.document", b"\xef\xbb\xbfA logo for a bakery."
        )
        self.add_file("Expenses", "application/vnd.google-apps.spreadsheet", b"")
        self.add_file("ideas.txt", "text/plain", b"Try a wheat motif.")

    def add_file(self, name: str, mime: str, content: bytes) -> JsonObject:
        file_id = f"file{self.allocate_number()}"
        link = f"https://drive.example.com/{file_id}"
        self.items[file_id] = {"id": file_id, "name": name, "mimeType": mime, "webViewLink": link}
        self.contents[file_id] = content
        return self.items[file_id]

    @declare_route("GET", FILES_URL)
    def list_files(self, request: FakeRequest) -> object:
        words = re.findall(r"contains '((?:[^'\\]|\\.)*)'", request.query["q"])
        files = [
            file
            for file_id, file in self.items.items()
            if not file.get("trashed") and contains_words((file["name"], self.contents[file_id]), words)
        ]
        page, next_offset = self.slice_page(files, request.query.get("pageToken"))
        return omit_none({"files": page, "nextPageToken": next_offset})

    @declare_route("GET", FILES_URL + "/{id}")
    def get_file(self, request: FakeRequest, file_id: str) -> object:
        return self.contents[file_id] if request.query.get("alt") == "media" else self.items[file_id]

    @declare_route("GET", FILES_URL + "/{id}/export")
    def export_file(self, _request: FakeRequest, file_id: str) -> object:
        return self.contents[file_id]

    @declare_route("PATCH", FILES_URL + "/{id}")
    def update_file(self, request: FakeRequest, file_id: str) -> object:
        self.items[file_id] |= request.body
        return self.items[file_id]

    @declare_route("POST", "https://www.googleapis.com/upload/drive/v3/files")
    def upload_file(self, request: FakeRequest) -> object:
        mime = request.body.get("mimeType", request.content_mime)
        return self.add_file(request.body["name"], mime, request.content)

    @declare_route("POST", "https://docs.googleapis.com/v1/documents/{id}:batchUpdate")
    def append_text(self, request: FakeRequest, file_id: str) -> object:
        self.contents[file_id] += request.body["requests"][0]["insertText"]["text"].encode()
        return {"documentId": file_id, "replies": [{}]}

    @declare_route("GET", SPREADSHEET_URL)
    def get_spreadsheet(self, _request: FakeRequest, file_id: str) -> object:
        sheet = {"properties": {"title": SHEET_TITLE, "gridProperties": {"rowCount": 1_000}}}
        return {"properties": {"title": self.items[file_id]["name"]}, "sheets": [sheet]}

    @declare_route("GET", SPREADSHEET_URL + "/values/{sheet}%21{first_row}%3A{last_row}")
    def get_rows(
        self, _request: FakeRequest, _file_id: str, _sheet: str, first_row: str, last_row: str
    ) -> object:
        return omit_none({"values": self.rows[int(first_row) - 1 : int(last_row)] or None})

    @declare_route("POST", SPREADSHEET_URL + "/values/{sheet}:append")
    def append_rows(self, request: FakeRequest, _file_id: str, _sheet: str) -> object:
        self.rows += map(list, request.body["values"])
        return {"updates": {"updatedRows": len(request.body["values"])}}

    @declare_route("PUT", SPREADSHEET_URL + "/values/{sheet}%21{cell}")
    def update_rows(self, request: FakeRequest, _file_id: str, _sheet: str, cell: str) -> object:
        column_index = ord(cell[0]) - ord("A")
        for row_index, values in enumerate(request.body["values"], int(cell[1:]) - 1):
            self.rows += [[] for _ in range(row_index + 1 - len(self.rows))]
            self.rows[row_index][column_index : column_index + len(values)] = values
        return {"updatedCells": sum(map(len, request.body["values"]))}
