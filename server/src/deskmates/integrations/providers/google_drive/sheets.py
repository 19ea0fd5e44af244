from collections.abc import Sequence

from pydantic import Field

from deskmates.integrations.paging import parse_numeric_cursor
from deskmates.integrations.provider import JsonObject
from deskmates.integrations.providers.google_drive.drive import FileArguments
from deskmates.integrations.tool_types import (
    IntegrationTool,
    PagedArguments,
    ProviderCall,
    ProviderTool,
    SingleLine,
    create_preview,
)
from deskmates.integrations.transport import encode_segment
from deskmates.tools.errors import InvalidToolArgumentsError
from deskmates.tools.types import ApprovalPreview

SPREADSHEETS_URL = "https://sheets.googleapis.com/v4/spreadsheets"
ROWS_PER_PAGE = 200
# USER_ENTERED would turn text that starts with = into a live formula.
RAW_INPUT = {"valueInputOption": "RAW"}

CellValue = str | int | float | bool


class SheetArguments(FileArguments):
    sheet: SingleLine = Field(default="", description="Default: the first")


class ReadRowsArguments(SheetArguments, PagedArguments):
    pass


class AppendRowsArguments(SheetArguments):
    rows: list[list[CellValue]] = Field(min_length=1, max_length=500)


class UpdateRowsArguments(AppendRowsArguments):
    start_cell: str = Field(pattern=r"^[A-Z]{1,3}[1-9][0-9]{0,6}$")


async def _fetch_sheet(call: ProviderCall, arguments: SheetArguments) -> tuple[JsonObject, JsonObject]:
    """Return the spreadsheet and the properties of the chosen sheet."""
    url = f"{SPREADSHEETS_URL}/{encode_segment(arguments.file_id)}"
    spreadsheet = await call.service.get_json(url, query={"fields": "properties.title,sheets.properties"})
    for sheet in spreadsheet["sheets"]:
        properties = sheet["properties"]
        if "gridProperties" in properties and arguments.sheet.lower() in ("", properties["title"].lower()):
            return spreadsheet, properties
    raise InvalidToolArgumentsError(f"sheet={arguments.sheet!r} does not exist; read_sheet_rows lists them")


def _build_values_url(file_id: str, sheet: JsonObject, cells: str = "") -> str:
    quoted_title = "'" + sheet["title"].replace("'", "''") + "'"
    cell_range = f"{quoted_title}!{cells}" if cells else quoted_title
    return f"{SPREADSHEETS_URL}/{encode_segment(file_id)}/values/{encode_segment(cell_range)}"


def _format_rows(rows: Sequence[Sequence[CellValue]]) -> str:
    return "\n".join(" | ".join(map(str, row)) for row in rows)


async def read_rows(call: ProviderCall, arguments: ReadRowsArguments) -> object:
    spreadsheet, sheet = await _fetch_sheet(call, arguments)
    first_row = parse_numeric_cursor(arguments.cursor, default=1)
    # The reply omits trailing empty rows, so reading to the end of the grid shows whether more data follows.
    cells = f"{first_row}:{sheet['gridProperties']['rowCount']}"
    rows = (await call.service.get_json(_build_values_url(arguments.file_id, sheet, cells))).get("values", [])
    return {
        "sheet": sheet["title"],
        "sheets": [entry["properties"]["title"] for entry in spreadsheet["sheets"]],
        "next_cursor": str(first_row + ROWS_PER_PAGE) if len(rows) > ROWS_PER_PAGE else None,
        "rows": {str(number): row for number, row in enumerate(rows[:ROWS_PER_PAGE], first_row) if row},
    }


async def preview_rows(call: ProviderCall, arguments: AppendRowsArguments) -> ApprovalPreview:
    spreadsheet, sheet = await _fetch_sheet(call, arguments)
    return create_preview(
        arguments.model_copy(update={"sheet": sheet["title"]}),
        file=spreadsheet["properties"]["title"],
        sheet=sheet["title"],
        start_cell=arguments.start_cell if isinstance(arguments, UpdateRowsArguments) else None,
        rows=_format_rows(arguments.rows),
    )


async def append_rows(call: ProviderCall, arguments: AppendRowsArguments) -> object:
    _, sheet = await _fetch_sheet(call, arguments)
    reply = await call.service.post_json(
        f"{_build_values_url(arguments.file_id, sheet)}:append",
        query={"insertDataOption": "INSERT_ROWS", **RAW_INPUT},
        json={"values": arguments.rows},
    )
    return {"appended_row_count": reply["updates"].get("updatedRows", 0)}


async def update_rows(call: ProviderCall, arguments: UpdateRowsArguments) -> object:
    _, sheet = await _fetch_sheet(call, arguments)
    response = await call.service.send_request(
        "PUT",
        _build_values_url(arguments.file_id, sheet, arguments.start_cell),
        query=RAW_INPUT,
        json={"values": arguments.rows},
        kind="idempotent_write",
    )
    return {"updated_cell_count": response.json.get("updatedCells", 0)}


SHEET_TOOLS: list[ProviderTool] = [
    IntegrationTool(
        name="read_sheet_rows",
        description="Read the rows of a Google spreadsheet, by row number.",
        arguments_model=ReadRowsArguments,
        effect="read",
        run=read_rows,
    ),
    IntegrationTool(
        name="append_sheet_rows",
        description="Add rows of plain values to the end of a Google spreadsheet.",
        arguments_model=AppendRowsArguments,
        effect="external",
        build_preview=preview_rows,
        run=append_rows,
    ),
    IntegrationTool(
        name="update_sheet_rows",
        description="Overwrite cells of a Google spreadsheet with plain values, from start_cell such as B7.",
        arguments_model=UpdateRowsArguments,
        effect="external",
        build_preview=preview_rows,
        run=update_rows,
    ),
]
