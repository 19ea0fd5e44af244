"""The rows and cells of one worksheet."""

from bisect import bisect_left

from openpyxl.formula.translate import Translator
from openpyxl.utils.cell import coordinate_to_tuple, get_column_letter

from deskmates.documents.edits import MAX_COLUMN_NUMBER, MAX_ROW_NUMBER
from deskmates.documents.errors import InvalidEditError
from deskmates.documents.office.package import Element, Package, append_child, get_child
from deskmates.documents.office.workbook import get_sheet_parts, iterate_formula_cells


def get_position(cell: Element) -> tuple[int, int]:
    """Return the row number and the column number of `cell`."""
    return coordinate_to_tuple(cell.get("r", ""))


def format_address(row_number: int, column_number: int) -> str:
    if row_number > MAX_ROW_NUMBER or column_number > MAX_COLUMN_NUMBER:
        raise InvalidEditError(f"row={row_number}, column={column_number} is outside a worksheet's limits")
    return f"{get_column_letter(column_number)}{row_number}"


class Worksheet:
    def __init__(self, package: Package, name: str, part_name: str) -> None:
        self.name = name
        self.part_name = part_name
        self.root = package.get_root(part_name)
        self.data = get_child(self.root, "sheetData")
        self.rows: dict[int, Element] = {}
        self.index_rows()

    def index_rows(self) -> None:
        """Rebuild `rows`, and write the positions that the file format allows a program to leave out."""
        self.rows = {}
        row_number = 0
        for row in self.data.iterfind("{*}row"):
            row_number = int(row.get("r") or row_number + 1)
            row.set("r", str(row_number))
            row.attrib.pop("spans", "")
            self.rows[row_number] = row
            previous_cell = None
            for cell in row.iterfind("{*}c"):
                if cell.get("r") is None:
                    column_number = 1 if previous_cell is None else get_position(previous_cell)[1] + 1
                    cell.set("r", format_address(row_number, column_number))
                previous_cell = cell

    def expand_shared_formulas(self) -> None:
        """Give each cell its own formula text, so that it can change independently."""
        translators = {}
        for cell, formula in iterate_formula_cells(self.data):
            if formula.get("t") == "shared":
                if formula.text:
                    translators[formula.get("si")] = Translator(f"={formula.text}", cell.get("r", ""))
                else:
                    formula.text = translators[formula.get("si")].translate_formula(cell.get("r"))[1:]
                formula.attrib.clear()

    def list_cells(self, row_number: int) -> list[Element]:
        return self.rows[row_number].findall("{*}c") if row_number in self.rows else []

    def get_last_row_number(self) -> int:
        """Return the number of the last row with content, or 0. Rows that are only formatted do not count."""
        return next(
            (number for number in sorted(self.rows, reverse=True) if any(map(len, self.list_cells(number)))),
            0,
        )

    def get_or_create_row(self, row_number: int) -> Element:
        if row_number not in self.rows:
            previous_number = next((n for n in range(row_number - 1, 0, -1) if n in self.rows), None)
            row = self.rows[row_number] = append_child(self.data, "row", r=str(row_number))
            if previous_number is None:
                self.data.insert(0, row)
            else:
                self.rows[previous_number].addnext(row)
        return self.rows[row_number]

    def get_or_create_cell(self, row_number: int, column_number: int) -> Element:
        address = format_address(row_number, column_number)
        row = self.get_or_create_row(row_number)
        cells = self.list_cells(row_number)
        index = bisect_left(cells, (row_number, column_number), key=get_position)
        if index == len(cells) or cells[index].get("r") != address:
            row.insert(index, append_child(row, "c", r=address))
        return row[index]

    def update_dimension(self) -> None:
        """Record the used range, at which some readers stop."""
        last_cells = [cells[-1] for row_number in self.rows if (cells := self.list_cells(row_number))]
        column_count = max((get_position(cell)[1] for cell in last_cells), default=1)
        for dimension in self.root.iterfind("{*}dimension"):
            dimension.set("ref", f"A1:{format_address(max(self.rows, default=1), column_count)}")


def load_worksheets(package: Package) -> list[Worksheet]:
    return [Worksheet(package, *item) for item in get_sheet_parts(package, "worksheet").items()]
