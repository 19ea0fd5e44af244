"""Where new rows go, and which list they continue."""

from openpyxl.utils.cell import get_column_letter

from deskmates.documents.edits import SheetEdit, TypedCell
from deskmates.documents.errors import InvalidEditError
from deskmates.documents.office.package import Package
from deskmates.documents.office.workbook import iterate_formula_cells
from deskmates.documents.sheets.references import RowShift, iterate_column_ranges
from deskmates.documents.sheets.tables import list_tables
from deskmates.documents.sheets.worksheet import Worksheet, get_position

ROW_FORMAT_ATTRIBUTES = ("s", "customFormat", "ht", "customHeight", "outlineLevel")


def _list_totalled_ranges(formula: str, row_number: int, column_number: int) -> list[range]:
    """List the ranges of `formula` that lie above its cell in the same column."""
    ranges = iterate_column_ranges(formula, get_column_letter(column_number))
    return [row_numbers for row_numbers in ranges if row_numbers.stop <= row_number]


def _find_default_row_number(package: Package, sheet: Worksheet) -> int:
    """Return the row below the data that a total adds up or, without a total, below all content."""
    totals = [
        (get_position(cell)[0], row_numbers)
        for cell, formula in iterate_formula_cells(sheet.data)
        for row_numbers in _list_totalled_ranges(formula.text or "", *get_position(cell))
    ]
    total_row_numbers = {row_number for row_number, _ in totals}
    # A range that contains another total belongs to a grand total.
    candidates = {row_numbers.stop for _, row_numbers in totals if total_row_numbers.isdisjoint(row_numbers)}
    candidates |= {
        cell_range.max_row
        for table, cell_range in list_tables(package, sheet)
        if table.get("totalsRowCount") == "1"
    }
    if len(candidates) > 1:
        raise InvalidEditError(
            f"sheet={sheet.name!r} has several lists with totals; pass row_number, such as {min(candidates)} "
            f"for the first or {max(candidates)} for the last"
        )
    return candidates.pop() if candidates else sheet.get_last_row_number() + 1


def _has_number(sheet: Worksheet, row_number: int) -> bool:
    return any(
        cell.get("t", "n") == "n" and cell.findtext("{*}v") and cell.find("{*}f") is None
        for cell in sheet.list_cells(row_number)
    )


def _is_first_data_row(sheet: Worksheet, row_number: int) -> bool:
    """Tell whether `row_number` is the first row of numbers below a header."""
    return row_number > 1 and _has_number(sheet, row_number) and not _has_number(sheet, row_number - 1)


def _adds_total(edit: SheetEdit, row_number: int) -> bool:
    return any(
        _list_totalled_ranges(value.formula, row_number, column_number)
        for values in edit.rows
        for column_number, value in enumerate(values, 1)
        if isinstance(value, TypedCell) and value.formula
    )


def plan_insertion(package: Package, sheet: Worksheet, edit: SheetEdit) -> RowShift:
    row_number = edit.row_number or _find_default_row_number(package, sheet)
    if _adds_total(edit, row_number):
        # A sum or chart that grew over a new total would count its rows twice.
        return RowShift(sheet.name, row_number, len(edit.rows))
    continued_row_number = row_number if _is_first_data_row(sheet, row_number) else row_number - 1
    return RowShift(sheet.name, row_number, len(edit.rows), continued_row_number)


def format_inserted_rows(sheet: Worksheet, shift: RowShift) -> None:
    """Format the rows that `shift` has opened like the row that they continue."""
    template_number = shift.shift_row(shift.continued_row_number or shift.row_number - 1)
    if template_number not in sheet.rows:
        return
    for row_number in range(shift.row_number, shift.row_number + shift.row_count):
        for attribute_name in ROW_FORMAT_ATTRIBUTES:
            if value := sheet.rows[template_number].get(attribute_name):
                sheet.get_or_create_row(row_number).set(attribute_name, value)
        for template_cell in sheet.list_cells(template_number):
            if style_index := template_cell.get("s"):
                sheet.get_or_create_cell(row_number, get_position(template_cell)[1]).set("s", style_index)
