"""Adds a worksheet with a frozen header, fitted columns and a one-page-wide print layout."""

import math
import posixpath
import unicodedata
from collections.abc import Sequence
from itertools import count, zip_longest
from uuid import uuid4

from lxml import etree

from deskmates.documents.edits import Cell
from deskmates.documents.errors import InvalidEditError
from deskmates.documents.office.package import (
    Element,
    Package,
    append_child,
    get_child,
    get_relationships_part_name,
)
from deskmates.documents.sheets.cells import CellWriter
from deskmates.documents.sheets.styles import NUMBER_ALIGNMENT, TEXT_ALIGNMENT, StyleSheet
from deskmates.documents.sheets.worksheet import Worksheet

WORKSHEET_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.worksheet+xml"
LETTER_PAPER_SIZE = "1"
A4_PAPER_SIZE = "9"
# Widths are in characters.
NUMBER_WIDTH = 13
COLUMN_PADDING = 5
MAX_COLUMN_WIDTH = 50
MAX_PORTRAIT_WIDTH = 95
LINE_HEIGHT_POINTS = 15
MAX_ROW_HEIGHT_POINTS = 409


def _measure_width(value: Cell) -> int:
    if isinstance(value, str):
        return sum(2 if unicodedata.east_asian_width(character) in "WF" else 1 for character in value)
    return 0 if value is None else max(NUMBER_WIDTH, len(getattr(value, "date", None) or ""))


def _build_root(workbook: Element, widths: Sequence[int], paper_size: str) -> Element:
    root = etree.fromstring(f'<worksheet xmlns="{etree.QName(workbook).namespace}"/>')
    append_child(append_child(root, "sheetPr"), "pageSetUpPr", fitToPage="1")
    append_child(root, "dimension", ref="A1")
    view = append_child(append_child(root, "sheetViews"), "sheetView", workbookViewId="0")
    append_child(view, "pane", ySplit="1", topLeftCell="A2", activePane="bottomLeft", state="frozen")
    if widths:
        columns = append_child(root, "cols")
        for number, width in enumerate(widths, 1):
            append_child(columns, "col", min=str(number), max=str(number), width=str(width), customWidth="1")
    append_child(root, "sheetData")
    orientation = "landscape" if sum(widths) > MAX_PORTRAIT_WIDTH else "portrait"
    append_child(root, "pageSetup", paperSize=paper_size, fitToHeight="0", orientation=orientation)
    # &A prints the sheet's name.
    append_child(append_child(root, "headerFooter"), "oddHeader").text = "&L&A"
    return root


def _register_sheet(package: Package, name: str, root: Element) -> str:
    """Add `root` as the last sheet and return its part name."""
    workbook_part_name = package.get_main_part_name()
    sheets = get_child(package.get_root(workbook_part_name), "sheets")
    if any(sheet.get("name", "").casefold() == name.casefold() for sheet in sheets):
        raise InvalidEditError(f"The workbook already has sheet={name!r}")
    part_names = (f"xl/worksheets/sheet{number}.xml" for number in count(1))
    part_name = next(candidate for candidate in part_names if candidate not in package.list_part_names())
    package.set_part(part_name, root)
    content_types = package.get_root("[Content_Types].xml")
    append_child(content_types, "Override", PartName=f"/{part_name}", ContentType=WORKSHEET_CONTENT_TYPE)

    namespace = package.get_relationship_namespace()
    relationship_id = f"rId{uuid4().hex}"
    append_child(
        package.get_root(get_relationships_part_name(workbook_part_name)),
        "Relationship",
        Id=relationship_id,
        Type=f"{namespace}/worksheet",
        Target=posixpath.relpath(f"/{part_name}", f"/{posixpath.dirname(workbook_part_name)}"),
    )
    sheet_id = max((int(sheet.get("sheetId", "0")) for sheet in sheets), default=0) + 1
    attributes = {"name": name, "sheetId": str(sheet_id), f"{{{namespace}}}id": relationship_id}
    etree.SubElement(sheets, sheets.tag.removesuffix("s"), attributes, nsmap={"r": namespace})
    return part_name


def _format_cells(sheet: Worksheet, styles: StyleSheet, columns: Sequence[Sequence[Cell]]) -> None:
    text_header_style = styles.create_header_style(TEXT_ALIGNMENT)
    number_header_style = styles.create_header_style(NUMBER_ALIGNMENT)
    text_style = styles.create_text_style()
    for column_number, (_, *values) in enumerate(columns, 1):
        has_numbers = any(value is not None and not isinstance(value, str) for value in values)
        header_style = number_header_style if has_numbers else text_header_style
        sheet.get_or_create_cell(1, column_number).set("s", header_style)
        for row_number, value in enumerate(values, 2):
            if isinstance(value, str):
                sheet.get_or_create_cell(row_number, column_number).set("s", text_style)


def _count_lines(text: str) -> int:
    line_width = MAX_COLUMN_WIDTH - COLUMN_PADDING
    return sum(math.ceil(_measure_width(line) / line_width) or 1 for line in text.split("\n"))


def _fit_row_heights(sheet: Worksheet, rows: Sequence[Sequence[Cell]]) -> None:
    """Some viewers cut off wrapped text unless its row has a stored height."""
    for row_number, values in enumerate(rows, 1):
        line_count = max((_count_lines(value) for value in values if isinstance(value, str)), default=1)
        if line_count > 1:
            row = sheet.get_or_create_row(row_number)
            row.set("ht", str(min(line_count * LINE_HEIGHT_POINTS, MAX_ROW_HEIGHT_POINTS)))
            row.set("customHeight", "1")


def add_sheet(
    package: Package,
    writer: CellWriter,
    name: str,
    rows: Sequence[Sequence[Cell]],
    *,
    uses_letter_paper: bool,
) -> Worksheet:
    columns = list(zip_longest(*rows))
    widths = [min(max(map(_measure_width, values)) + COLUMN_PADDING, MAX_COLUMN_WIDTH) for values in columns]
    paper_size = LETTER_PAPER_SIZE if uses_letter_paper else A4_PAPER_SIZE
    root = _build_root(package.get_root(package.get_main_part_name()), widths, paper_size)
    sheet = Worksheet(package, name, _register_sheet(package, name, root))
    _format_cells(sheet, writer.styles, columns)
    _fit_row_heights(sheet, rows)
    writer.write_rows(sheet, 1, 1, rows)
    return sheet
