"""The sheets and formulas of an XLSX package."""

from collections.abc import Iterator
from dataclasses import dataclass
from io import BytesIO

from lxml import etree

from deskmates.documents.office.package import Element, Package, get_relationship_id

MAX_LISTED_FORMULA_COUNT = 100
XML_TRUE_VALUES = ("1", "true")


@dataclass(frozen=True)
class FormulaSummary:
    # The first and last formulas of each sheet, such as `B5 =SUM(B2:B4)`.
    formulas_by_sheet: dict[str, list[str]]
    has_missing_values: bool


def get_sheet_parts(package: Package, *kinds: str) -> dict[str, str]:
    """Map the name of each sheet of `kinds` to its part name, in tab order."""
    workbook_part_name = package.get_main_part_name()
    part_names: dict[str | None, str] = {
        item.id: item.part_name
        for item in package.list_relationships(workbook_part_name)
        if item.kind in kinds
    }
    return {
        sheet.get("name", ""): part_name
        for sheet in package.get_root(workbook_part_name).iterfind("{*}sheets/{*}sheet")
        if (part_name := part_names.get(get_relationship_id(sheet)))
    }


def get_workbook_flag(package: Package, element_name: str, attribute_name: str) -> bool:
    element = package.get_root(package.get_main_part_name()).find(f"{{*}}{element_name}")
    return element is not None and element.get(attribute_name) in XML_TRUE_VALUES


def iterate_formula_cells(container: Element) -> Iterator[tuple[Element, Element]]:
    """Yield each cell of a row or of `sheetData` that has a formula, with its formula element."""
    for formula in container.iter("{*}f"):
        if (cell := formula.getparent()) is not None:
            yield cell, formula


def _stream_formula_cells(sheet_xml: bytes) -> Iterator[tuple[Element, Element]]:
    if b"</f>" not in sheet_xml and b":f>" not in sheet_xml:
        return
    for _, row in etree.iterparse(BytesIO(sheet_xml), tag="{*}row", resolve_entities=False):
        yield from iterate_formula_cells(row)
        row.clear()


def summarize_formulas(package: Package) -> FormulaSummary:
    # Libraries that cannot calculate save either no value, or 0 with a request to calculate on load.
    is_zero_missing = get_workbook_flag(package, "calcPr", "fullCalcOnLoad")
    has_missing_values = False
    formulas_by_sheet = {}
    for sheet_name, part_name in get_sheet_parts(package, "worksheet").items():
        formulas = []
        for cell, formula in _stream_formula_cells(package.read_part(part_name)):
            value = cell.findtext("{*}v")
            if value is None or (not value and cell.get("t") != "str") or (value == "0" and is_zero_missing):
                has_missing_values = True
            if formula.text:
                formulas.append(f"{formula.get('ref') or cell.get('r')} ={formula.text}")
        if (omitted_count := len(formulas) - MAX_LISTED_FORMULA_COUNT) > 0:
            half_count = MAX_LISTED_FORMULA_COUNT // 2
            formulas[half_count:-half_count] = [f"({omitted_count} more)"]
        formulas_by_sheet[sheet_name] = formulas
    return FormulaSummary(formulas_by_sheet, has_missing_values)
