from dev.providers.base import FakeApi, FakeRequest, FakeResponse, JsonObject, declare_route

API_URL = "https://api.trello.com/1"
BOARD_ID = "b" * 24
TO_DO_LIST_ID = "a" * 24
DONE_LIST_ID = "d" * 24


class FakeTrello(FakeApi):
    settings = {"trello_api_key": "fakekey"}
    hosts = ("api.trello.com",)

    def add_sample_data(self) -> None:
        self.items: dict[str, JsonObject] = {}
        for name in ("Sketch the logo", "Order posters", "Send the quote"):
            self.add_card({"name": name, "desc": "", "idList": TO_DO_LIST_ID})

    def add_card(self, fields: JsonObject) -> JsonObject:
        card_id = f"{self.allocate_number():024x}"
        defaults = {
            "id": card_id,
            "closed": False,
            "due": None,
            "shortUrl": f"https://trello.example.com/{card_id}",
        }
        self.items[card_id] = defaults | fields
        return self.items[card_id]

    def build_error(self, status: int, message: str) -> FakeResponse:
        return FakeResponse(status, message.encode())

    @declare_route("GET", API_URL + "/members/me")
    def get_member(self, _request: FakeRequest) -> object:
        return {"id": "e" * 24, "username": "demo"}

    @declare_route("GET", API_URL + "/members/me/boards")
    def list_boards(self, _request: FakeRequest) -> object:
        lists = [{"id": TO_DO_LIST_ID, "name": "To do"}, {"id": DONE_LIST_ID, "name": "Done"}]
        return [{"id": BOARD_ID, "name": "Bakery", "lists": lists}]

    @declare_route("GET", API_URL + "/lists/{id}/cards")
    def list_cards(self, _request: FakeRequest, list_id: str) -> object:
        return [card for card in self.items.values() if card["idList"] == list_id and not card["closed"]]

    @declare_route("POST", API_URL + "/cards")
    def create_card(self, request: FakeRequest) -> object:
        return self.add_card(request.body)

    @declare_route("GET", API_URL + "/cards/{id}")
    @declare_route("PUT", API_URL + "/cards/{id}")
    def get_or_update_card(self, request: FakeRequest, card_id: str) -> object:
        self.items[card_id] |= request.body or {}
        return self.items[card_id]

    @declare_route("POST", API_URL + "/cards/{id}/actions/comments")
    def add_comment(self, request: FakeRequest, card_id: str) -> object:
        return {"type": "commentCard", "data": {"text": request.body["text"], "card": {"id": card_id}}}

    @declare_route("DELETE", API_URL + "/tokens/{token}/")
    def revoke_token(self, _request: FakeRequest, _token: str) -> object:
        return FakeResponse(200)
