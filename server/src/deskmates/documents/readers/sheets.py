"""Text of a workbook: one line for each row that has a value, with its row number."""

import html
import re
import zipfile
from collections.abc import Iterator
from datetime import date, time, timedelta
from io import BytesIO
from typing import Any

from python_calamine import CalamineError, CalamineSheet, CalamineWorkbook, CellError, SheetVisibleEnum

from deskmates.attachments.formats import XLSX
from deskmates.core.worker import ResourceLimitError
from deskmates.documents.office.libreoffice import convert_file
from deskmates.documents.office.package import Package
from deskmates.documents.office.workbook import get_sheet_parts, summarize_formulas
from deskmates.documents.programs import Programs
from deskmates.documents.readers.side_parts import read_side_parts

# Built-in number formats of East Asian and Thai Excel, mapped to the date (14) and time (21) formats
# that calamine recognizes.
REGIONAL_FORMAT_IDS = {
    **{str(format_id): "14" for format_id in (*range(27, 37), *range(50, 59), *range(71, 75), 77, 81)},
    **dict.fromkeys(("32", "33", "75", "76"), "21"),
}

_PAGE_HEADER_PATTERN = re.compile(rb"<(?:\w+:)?(?:odd|even|first)(Header|Footer)[^>]*>([^<]+)")
# Codes such as &C, &12 and &"Arial" set the position and font; && is a literal ampersand.
_HEADER_CODE_PATTERN = re.compile(r'&(?:(&)|"[^"]*"|K[\w+-]{6}|\d+|[A-Z])')


def _replace_regional_formats(package: Package) -> bool:
    """Return whether `package` had any."""
    styles = [
        style
        for part_name in package.list_related_parts(package.get_main_part_name(), "styles")
        for style in package.get_root(part_name).iterfind("{*}cellXfs/{*}xf")
        if (format_id := style.get("numFmtId")) in REGIONAL_FORMAT_IDS
        and package.get_root(part_name).find(f"{{*}}numFmts/*[@numFmtId='{format_id}']") is None
    ]
    for style in styles:
        style.set("numFmtId", REGIONAL_FORMAT_IDS[style.get("numFmtId", "")])
    return bool(styles)


def _format_value(value: object) -> str:
    if isinstance(value, str):
        return value.replace("\n", " ")
    if isinstance(value, float):
        # Excel keeps 15 significant digits; further ones are binary rounding noise.
        return f"{value:.0f}" if value.is_integer() and abs(value) < 2**53 else f"{value:.15g}"
    if isinstance(value, date | time):
        return value.isoformat()
    if isinstance(value, timedelta):
        minutes, seconds = divmod(round(abs(value).total_seconds()), 60)
        return f"{'-' if value.days < 0 else ''}{minutes // 60}:{minutes % 60:02}:{seconds:02}"
    return value.value if isinstance(value, CellError) else str(value).upper()


def _format_column_name(column_index: int) -> str:
    quotient, remainder = divmod(column_index, 26)
    return (_format_column_name(quotient - 1) if quotient else "") + chr(ord("A") + remainder)


def _load_sheet(workbook: CalamineWorkbook, sheet_name: str) -> CalamineSheet:
    try:
        return workbook.get_sheet_by_name(sheet_name, load_merged_cells=False)
    except CalamineError as error:
        # The library has no exception type for this limit.
        if "limit exceeded" in str(error):
            raise ResourceLimitError(f"A sheet spans too many cells: {error}") from None
        raise


def _read_rows(sheet: CalamineSheet) -> Iterator[str]:
    if sheet.start is None:
        return
    first_row_index, first_column_index = sheet.start
    column_indexes = range(first_column_index, first_column_index + sheet.width)
    yield " | ".join(["Row", *map(_format_column_name, column_indexes)])
    rows: list[list[Any]] = sheet.to_python(preserve_errors=True)
    for row_number, values in enumerate(rows, first_row_index + 1):
        while values and values[-1] == "":
            values.pop()
        if values:
            yield f"{row_number} | {' | '.join(map(_format_value, values))}"


def _read_page_headers(sheet_xml: bytes) -> Iterator[str]:
    """Read the printed headers and footers, which follow the cells, without parsing the cells again."""
    for match in _PAGE_HEADER_PATTERN.finditer(sheet_xml, sheet_xml.rfind(b"sheetData")):
        text = _HEADER_CODE_PATTERN.sub(lambda code: code[1] or " ", html.unescape(match[2].decode()))
        if words := text.split():
            yield f"[{match[1].decode()}] {' '.join(words)}"


def read_workbook(programs: Programs, content: bytes) -> str:
    package = Package(content)
    formula_summary = summarize_formulas(package)
    if _replace_regional_formats(package) or not package.is_archive_plain():
        content = package.to_bytes(zipfile.ZIP_STORED)
    if formula_summary.has_missing_values:
        content = convert_file(programs, content, XLSX, "xlsx", should_recalculate=True)
    workbook = CalamineWorkbook.from_filelike(BytesIO(content))
    hidden_names = {
        item.name for item in workbook.sheets_metadata if item.visible != SheetVisibleEnum.Visible
    }
    lines = []
    for sheet_name, part_name in get_sheet_parts(package, "worksheet", "chartsheet").items():
        lines.append(f"[Sheet {sheet_name}]{' (hidden)' if sheet_name in hidden_names else ''}")
        if (formulas := formula_summary.formulas_by_sheet.get(sheet_name)) is not None:
            lines += _read_rows(_load_sheet(workbook, sheet_name))
            lines += [f"[Formula] {formula}" for formula in formulas]
        lines += _read_page_headers(package.read_part(part_name))
        lines += read_side_parts(package, part_name, "comments", "drawing")
    return "\n".join(lines)
