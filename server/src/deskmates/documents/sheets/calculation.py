"""Stores computed values with formulas and charts, because previews on phones do not calculate.

LibreOffice calculates a copy of the workbook, and only its values are taken over.
"""

import re
from collections.abc import Collection, Sequence

from openpyxl.utils.cell import rows_from_range

from deskmates.attachments.formats import XLSX
from deskmates.documents.errors import InvalidEditError
from deskmates.documents.office.libreoffice import convert_file
from deskmates.documents.office.package import Element, Package, append_child, get_local_name, remove_element
from deskmates.documents.office.workbook import iterate_formula_cells
from deskmates.documents.programs import Programs
from deskmates.documents.sheets.date_formats import apply_date_format
from deskmates.documents.sheets.shifting import iterate_charts
from deskmates.documents.sheets.styles import StyleSheet
from deskmates.documents.sheets.worksheet import Worksheet, load_worksheets

UNKNOWN_NAME_ERROR = "#NAME?"
MAX_REPORTED_CELL_COUNT = 20

_CHART_RANGE_PATTERN = re.compile(r"'?(?P<sheet>[^!]+?)'?!(?P<range>[$A-Z]+\d+(:[$A-Z]+\d+)?)")

CellsBySheet = dict[str, dict[str | None, Element]]


def _index_cells(sheets: Sequence[Worksheet]) -> CellsBySheet:
    return {sheet.name: {cell.get("r"): cell for cell in sheet.data.iter("{*}c")} for sheet in sheets}


def _summarize_cells(label: str, items: Sequence[str]) -> list[str]:
    suffix = (
        f" and {len(items) - MAX_REPORTED_CELL_COUNT} more" if len(items) > MAX_REPORTED_CELL_COUNT else ""
    )
    return [f"{label}: {', '.join(items[:MAX_REPORTED_CELL_COUNT])}{suffix}"] if items else []


def calculate_formulas(
    programs: Programs, package: Package, sheets: Sequence[Worksheet], written_cells: Collection[Element]
) -> list[str]:
    """Store the value of every formula, and return notes on changed, failed and uncalculated ones."""
    formula_cells = [(sheet.name, *item) for sheet in sheets for item in iterate_formula_cells(sheet.data)]
    if not formula_cells:
        return []
    calculated_content = convert_file(programs, package.to_bytes(), XLSX, "xlsx", should_recalculate=True)
    calculated_package = Package(calculated_content)
    calculated_cells = _index_cells(load_worksheets(calculated_package))
    styles, calculated_styles = StyleSheet(package), StyleSheet(calculated_package)
    changed_cells: list[str] = []
    failed_cells: list[str] = []
    stale_cells = []
    for sheet_name, cell, formula in formula_cells:
        address = f"{sheet_name}!{cell.get('r')}"
        calculated_cell = calculated_cells[sheet_name][cell.get("r")]
        value, value_type = calculated_cell.findtext("{*}v"), calculated_cell.get("t", "n")
        if value == UNKNOWN_NAME_ERROR and cell in written_cells:
            raise InvalidEditError(f"formula={formula.text!r} in {address} uses an unknown function or name")
        if cell in written_cells:
            apply_date_format(cell, styles, calculated_cell, calculated_styles)
        # The other cells of an array formula hold plain values, which are not replaced.
        if ":" in formula.get("ref", "") or (value == UNKNOWN_NAME_ERROR and cell.get("t") != "e"):
            stale_cells.append(address)
        elif value != cell.findtext("{*}v"):
            cell[:] = [formula]
            cell.set("t", value_type)
            append_child(cell, "v").text = value
            (failed_cells if value_type == "e" else changed_cells).append(f"{address}={value}")
    return [
        *_summarize_cells("Computed values", changed_cells),
        *_summarize_cells("Formulas with errors", failed_cells),
        *_summarize_cells(
            "Tell the user that these keep their old value until Excel opens the file", stale_cells
        ),
    ]


def _read_string(container: Element) -> str:
    return "".join(node.text or "" for path in ("{*}t", "{*}r/{*}t") for node in container.iterfind(path))


def _fill_chart_cache(
    cache: Element, cells: Sequence[Element | None], shared_strings: Sequence[Element]
) -> None:
    for element in cache.findall("*"):
        if get_local_name(element) != "formatCode":
            remove_element(element)
    append_child(cache, "ptCount", val=str(len(cells)))
    for index, cell in enumerate(cells):
        if cell is None or (get_local_name(cache) == "numCache" and cell.get("t", "n") != "n"):
            continue
        value = cell.findtext("{*}v") or "".join(map(_read_string, cell.iterfind("{*}is")))
        if value:
            text = _read_string(shared_strings[int(value)]) if cell.get("t") == "s" else value
            append_child(append_child(cache, "pt", idx=str(index)), "v").text = text


def refresh_chart_caches(package: Package, sheets: Sequence[Worksheet]) -> None:
    references = [item for chart in iterate_charts(package) for item in chart.iter("{*}numRef", "{*}strRef")]
    if not references:
        return
    cells_by_sheet = _index_cells(sheets)
    shared_strings = [
        item
        for part_name in package.list_related_parts(package.get_main_part_name(), "sharedStrings")
        for item in package.get_root(part_name).iterfind("{*}si")
    ]
    for reference in references:
        match = _CHART_RANGE_PATTERN.fullmatch(reference.findtext("{*}f") or "")
        cache = next(reference.iter("{*}numCache", "{*}strCache"), None)
        if match and cache is not None and (cells := cells_by_sheet.get(match["sheet"].replace("''", "'"))):
            addresses = [address for row in rows_from_range(match["range"]) for address in row]
            _fill_chart_cache(cache, [cells.get(address) for address in addresses], shared_strings)
