"""Keeps Excel tables valid. Excel reports a workbook as corrupt if a table disagrees with its cells."""

from collections.abc import Sequence

from openpyxl.worksheet.cell_range import CellRange

from deskmates.documents.edits import Cell
from deskmates.documents.errors import InvalidEditError
from deskmates.documents.office.package import Element, Package, get_child
from deskmates.documents.sheets.references import RowShift
from deskmates.documents.sheets.worksheet import Worksheet


def list_tables(package: Package, sheet: Worksheet) -> list[tuple[Element, CellRange]]:
    """List the tables that have a header row, each with its range."""
    tables = map(package.get_root, package.list_related_parts(sheet.part_name, "table"))
    return [
        (table, CellRange(table.get("ref", ""))) for table in tables if table.get("headerRowCount") != "0"
    ]


def validate_row_deletion(package: Package, sheet: Worksheet, shift: RowShift) -> None:
    for table, cell_range in list_tables(package, sheet):
        last_data_row_number = cell_range.max_row - int(table.get("totalsRowCount", "0"))
        header_range = shift.shift_range(cell_range.min_row, cell_range.min_row)
        if header_range is None or shift.shift_range(cell_range.min_row + 1, last_data_row_number) is None:
            raise InvalidEditError(f"The table at {cell_range} must keep its header and one data row")


def validate_table_headers(
    package: Package, sheet: Worksheet, row_number: int, column_number: int, rows: Sequence[Sequence[Cell]]
) -> None:
    """Refuse to write `rows` at the given position if that would rename a table's column."""
    for table, cell_range in list_tables(package, sheet):
        if 0 <= cell_range.min_row - row_number < len(rows):
            new_values = dict(enumerate(rows[cell_range.min_row - row_number], column_number))
            for number, column in enumerate(get_child(table, "tableColumns"), cell_range.min_col):
                if new_values.get(number, column.get("name")) != column.get("name"):
                    raise InvalidEditError(
                        f"Column {column.get('name')!r} of the table at {cell_range} cannot be renamed"
                    )
