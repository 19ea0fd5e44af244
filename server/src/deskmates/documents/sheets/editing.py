from collections.abc import Sequence
from io import BytesIO

import openpyxl
from openpyxl.utils.cell import coordinate_to_tuple

from deskmates.attachments.inspection import report_damage
from deskmates.documents.edits import SheetEdit
from deskmates.documents.errors import InvalidEditError
from deskmates.documents.office.package import Package
from deskmates.documents.programs import Programs
from deskmates.documents.sheets.calculation import calculate_formulas, refresh_chart_caches
from deskmates.documents.sheets.cells import CellWriter
from deskmates.documents.sheets.insertion import format_inserted_rows, plan_insertion
from deskmates.documents.sheets.new_sheet import add_sheet
from deskmates.documents.sheets.references import RowShift
from deskmates.documents.sheets.shifting import shift_rows
from deskmates.documents.sheets.tables import validate_row_deletion, validate_table_headers
from deskmates.documents.sheets.worksheet import Worksheet, load_worksheets

PIVOT_TABLE_NOTE = "Tell the user that pivot tables show their old values until Excel opens the file"


def create_empty_workbook() -> bytes:
    """Return a package with styles and no sheet."""
    output = BytesIO()
    workbook = openpyxl.Workbook()
    workbook.properties.creator = None
    workbook.save(output)
    package = Package(output.getvalue())
    package.remove_related_parts(package.get_main_part_name(), "worksheet")
    for sheets in package.get_root(package.get_main_part_name()).iterfind("{*}sheets"):
        sheets.clear()
    return package.to_bytes()


class WorkbookEditor:
    def __init__(self, content: bytes, *, uses_letter_paper: bool) -> None:
        self._uses_letter_paper = uses_letter_paper
        with report_damage():
            self._package = Package(content)
            self._writer = CellWriter(self._package)
            self._sheets = load_worksheets(self._package)
            for sheet in self._sheets:
                sheet.expand_shared_formulas()

    def apply_edits(self, edits: Sequence[SheetEdit]) -> None:
        handlers = {
            "add_sheet": self._add_sheet,
            "set_cells": self._set_cells,
            "insert_rows": self._insert_rows,
            "delete_rows": self._delete_rows,
        }
        for edit in edits:
            handlers[edit.action](edit)

    def save_workbook(self, programs: Programs) -> tuple[bytes, list[str]]:
        """Return the calculated workbook, and notes for the agent."""
        package = self._package
        workbook_part_name = package.get_main_part_name()
        # Excel rebuilds the calculation order, and calculates on load when calcId names an older version.
        package.remove_related_parts(workbook_part_name, "calcChain")
        for properties in package.get_root(workbook_part_name).iterfind("{*}calcPr"):
            properties.set("calcId", "0")
            properties.attrib.pop("fullCalcOnLoad", "")
        for sheet in self._sheets:
            sheet.update_dimension()
        notes = calculate_formulas(programs, package, self._sheets, self._writer.written_formula_cells)
        refresh_chart_caches(package, self._sheets)
        if pivot_part_names := package.list_related_parts(workbook_part_name, "pivotCacheDefinition"):
            notes.append(PIVOT_TABLE_NOTE)
            for part_name in pivot_part_names:
                package.get_root(part_name).set("refreshOnLoad", "1")
        return package.to_bytes(), notes

    def _get_sheet(self, name: str) -> Worksheet:
        for sheet in self._sheets:
            if sheet.name.casefold() == name.casefold():
                return sheet
        raise InvalidEditError(f"sheet={name!r} is not one of {[sheet.name for sheet in self._sheets]}")

    def _add_sheet(self, edit: SheetEdit) -> None:
        self._sheets.append(
            add_sheet(
                self._package, self._writer, edit.sheet, edit.rows, uses_letter_paper=self._uses_letter_paper
            )
        )

    def _set_cells(self, edit: SheetEdit) -> None:
        assert edit.start_cell is not None
        sheet = self._get_sheet(edit.sheet)
        row_number, column_number = coordinate_to_tuple(edit.start_cell)
        validate_table_headers(self._package, sheet, row_number, column_number, edit.rows)
        self._writer.write_rows(sheet, row_number, column_number, edit.rows)

    def _insert_rows(self, edit: SheetEdit) -> None:
        sheet = self._get_sheet(edit.sheet)
        shift = plan_insertion(self._package, sheet, edit)
        shift_rows(self._package, self._sheets, sheet, shift)
        format_inserted_rows(sheet, shift)
        self._writer.write_rows(sheet, shift.row_number, 1, edit.rows)

    def _delete_rows(self, edit: SheetEdit) -> None:
        assert edit.row_number is not None
        sheet = self._get_sheet(edit.sheet)
        shift = RowShift(sheet.name, edit.row_number, -edit.row_count)
        validate_row_deletion(self._package, sheet, shift)
        shift_rows(self._package, self._sheets, sheet, shift)
