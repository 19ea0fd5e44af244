"""Moves rows together with everything in the workbook that refers to them."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from deskmates.documents.errors import InvalidEditError
from deskmates.documents.office.package import Element, Package, get_local_name, remove_element
from deskmates.documents.office.workbook import get_sheet_parts
from deskmates.documents.sheets.references import INVALID_REFERENCE, RowShift
from deskmates.documents.sheets.worksheet import Worksheet, format_address, get_position

FORMULA_TAGS = ("{*}f", "{*}formula", "{*}formula1", "{*}formula2", "{*}definedName")
TABLE_FORMULA_TAGS = ("{*}calculatedColumnFormula", "{*}totalsRowFormula")
# The range of these elements is not a list that new rows continue.
FIXED_RANGE_NAMES = ("mergeCell", "hyperlink", "f")
# The schema forbids these elements to be empty.
COLLECTION_NAMES = ("mergeCells", "hyperlinks", "dataValidations", "ignoredErrors", "protectedRanges")


def iterate_charts(package: Package) -> Iterator[Element]:
    for sheet_part_name in get_sheet_parts(package, "worksheet", "chartsheet").values():
        for drawing_part_name in package.list_related_parts(sheet_part_name, "drawing"):
            yield from map(
                package.get_root, package.list_related_parts(drawing_part_name, "chart", "chartEx")
            )


def _shift_formulas(root: Element, shift: RowShift, sheet_name: str | None) -> None:
    for formula in root.iter(*FORMULA_TAGS, *TABLE_FORMULA_TAGS):
        if formula.text:
            cell = next(formula.iterancestors("{*}c"), None)
            row_number = None if cell is None else get_position(cell)[0]
            formula.text = shift.shift_formula(formula.text, sheet_name, row_number)


def _shift_range_list(ranges: str, shift: RowShift) -> str:
    shifted_ranges = shift.shift_formula(ranges, shift.sheet_name).split()
    return " ".join(item for item in shifted_ranges if item != INVALID_REFERENCE)


def _remove_range_owner(element: Element) -> None:
    parent = element.getparent()
    if parent is None or get_local_name(element) == "worksheetSource":
        raise InvalidEditError("The edit would delete every row of a table or of a pivot table's source")
    parent.remove(element)
    if parent.get("count"):
        parent.set("count", str(len(parent)))
    if len(parent) == 0 and get_local_name(parent) in COLLECTION_NAMES:
        remove_element(parent)


def _shift_range_attributes(root: Element, shift: RowShift) -> None:
    fixed_shift = replace(shift, continued_row_number=None)
    for attribute_name in ("ref", "sqref"):
        for element in [root, *root.iterfind(f".//*[@{attribute_name}]")]:
            if ranges := element.get(attribute_name):
                is_fixed = get_local_name(element) in FIXED_RANGE_NAMES
                if shifted_ranges := _shift_range_list(ranges, fixed_shift if is_fixed else shift):
                    element.set(attribute_name, shifted_ranges)
                else:
                    _remove_range_owner(element)
    # Extensions such as sparklines keep their range in an element.
    for element in root.iter("{*}sqref"):
        element.text = _shift_range_list(element.text or "", shift) or element.text


def _shift_anchors(drawing: Element, shift: RowShift) -> None:
    """Move charts, pictures and comment boxes without resizing them. Their row indexes start at 0."""
    for anchor in drawing.iter("{*}twoCellAnchor", "{*}oneCellAnchor", "{*}ClientData"):
        if rows := list(anchor.iter("{*}row", "{*}Row")):
            top_row_number = int(rows[0].text or 0) + 1
            distance = shift.shift_row(top_row_number) - top_row_number
            for row in rows:
                row.text = str(int(row.text or 0) + distance)


def _move_rows(sheet: Worksheet, shift: RowShift) -> None:
    for row_number, row in sheet.rows.items():
        if shift.shift_range(row_number, row_number) is None:
            remove_element(row)
        elif (new_number := shift.shift_row(row_number)) != row_number:
            row.set("r", str(new_number))
            for cell in row.iterfind("{*}c"):
                cell.set("r", format_address(new_number, get_position(cell)[1]))
    for page_break in sheet.root.iterfind("{*}rowBreaks/{*}brk"):
        page_break.set("id", str(shift.shift_row(int(page_break.get("id", "0")))))
    sheet.index_rows()


def shift_rows(package: Package, sheets: Sequence[Worksheet], sheet: Worksheet, shift: RowShift) -> None:
    workbook_part_name = package.get_main_part_name()
    for other_sheet in sheets:
        _shift_formulas(other_sheet.root, shift, other_sheet.name)
    for root in (package.get_root(workbook_part_name), *iterate_charts(package)):
        _shift_formulas(root, shift, None)
    for part_name in package.list_related_parts(workbook_part_name, "pivotCacheDefinition"):
        for source in package.get_root(part_name).iter("{*}worksheetSource"):
            if source.get("sheet") == sheet.name:
                _shift_range_attributes(source, shift)
    _shift_range_attributes(sheet.root, shift)
    for part_name in package.list_related_parts(
        sheet.part_name, "table", "comments", "threadedComment", "pivotTable"
    ):
        _shift_range_attributes(package.get_root(part_name), shift)
        _shift_formulas(package.get_root(part_name), shift, sheet.name)
    for part_name in package.list_related_parts(sheet.part_name, "drawing", "vmlDrawing"):
        _shift_anchors(package.get_root(part_name), shift)
    _move_rows(sheet, shift)
