"""Writing typed values into cells. A string is always stored as text."""

from collections.abc import Sequence
from datetime import datetime, time

from openpyxl.styles.numbers import is_date_format
from openpyxl.utils.datetime import MAC_EPOCH, WINDOWS_EPOCH, to_excel

from deskmates.documents.edits import Cell, TypedCell
from deskmates.documents.office.package import Element, Package, append_child
from deskmates.documents.office.workbook import get_workbook_flag
from deskmates.documents.sheets.date_formats import FORMATS_BY_KIND
from deskmates.documents.sheets.formulas import normalize_formula
from deskmates.documents.sheets.styles import StyleSheet
from deskmates.documents.sheets.worksheet import Worksheet

XML_SPACE_ATTRIBUTE = "{http://www.w3.org/XML/1998/namespace}space"


def _write_number(cell: Element, number: float) -> None:
    append_child(cell, "v").text = repr(number).removesuffix(".0")


class CellWriter:
    def __init__(self, package: Package) -> None:
        self.styles = StyleSheet(package)
        self.written_formula_cells: set[Element] = set()
        self._epoch = MAC_EPOCH if get_workbook_flag(package, "workbookPr", "date1904") else WINDOWS_EPOCH

    def write_rows(
        self,
        sheet: Worksheet,
        first_row_number: int,
        first_column_number: int,
        rows: Sequence[Sequence[Cell]],
    ) -> None:
        for row_number, values in enumerate(rows, first_row_number):
            for column_number, value in enumerate(values, first_column_number):
                self._write_cell(sheet.get_or_create_cell(row_number, column_number), value)

    def _write_cell(self, cell: Element, value: Cell) -> None:
        del cell[:]
        for attribute_name in ("t", "cm", "vm"):
            cell.attrib.pop(attribute_name, "")
        if isinstance(value, TypedCell):
            self._write_typed_cell(cell, value)
        elif isinstance(value, bool):
            cell.set("t", "b")
            _write_number(cell, int(value))
        elif isinstance(value, float):
            _write_number(cell, value)
        elif value:
            cell.set("t", "inlineStr")
            append_child(append_child(cell, "is"), "t", **{XML_SPACE_ATTRIBUTE: "preserve"}).text = value

    def _write_typed_cell(self, cell: Element, value: TypedCell) -> None:
        number_format = value.format
        style_index = cell.get("s", "0")
        if value.formula is not None:
            append_child(cell, "f").text = normalize_formula(value.formula)
            self.written_formula_cells.add(cell)
        elif value.number is not None:
            _write_number(cell, value.number)
        elif value.date is not None:
            local_time = datetime.fromisoformat(value.date).replace(tzinfo=None)
            _write_number(cell, to_excel(local_time, self._epoch))  # type: ignore[no-untyped-call]
            if not number_format and not is_date_format(self.styles.get_number_format(style_index)):
                number_format = FORMATS_BY_KIND["date" if local_time.time() == time.min else "datetime"]
        if number_format:
            cell.set("s", self.styles.derive_formatted_style(style_index, number_format))
