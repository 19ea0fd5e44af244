"""Edits of table rows."""

from collections.abc import Sequence
from copy import deepcopy
from typing import Any

from docx.oxml.ns import qn
from docx.oxml.parser import OxmlElement

from deskmates.documents.errors import InvalidEditError
from deskmates.documents.office.package import Element, remove_element
from deskmates.documents.word.formatting import copy_formatting
from deskmates.documents.word.runs import get_paragraph_text, replace_span


def _get_row(paragraph: Element) -> Element:
    row = next(paragraph.iterancestors(qn("w:tr")), None)
    if row is None:
        raise InvalidEditError("The text of find is not in a table")
    return row


def _pair_cells(row: Element, texts: Sequence[str | None]) -> list[tuple[Any, str | None]]:
    cells = [cell for cell in row.iter(qn("w:tc")) if next(cell.iterancestors(qn("w:tr"))) is row]
    if len(texts) != len(cells):
        raise InvalidEditError(f"cells has {len(texts)} items, but the table row has {len(cells)} cells")
    return list(zip(cells, texts, strict=True))


def set_row(paragraph: Element, texts: Sequence[str | None]) -> None:
    for cell, text in _pair_cells(_get_row(paragraph), texts):
        if text is None:
            continue
        first_paragraph, *other_paragraphs = cell.xpath("w:p | w:sdt/w:sdtContent/w:p")
        if old_text := get_paragraph_text(first_paragraph):
            replace_span(first_paragraph, 0, len(old_text), text)
        else:
            first_paragraph.add_r().text = text
        for other_paragraph in other_paragraphs:
            remove_element(other_paragraph)


def insert_row_after(paragraph: Element, texts: Sequence[str | None]) -> None:
    anchor_row = _get_row(paragraph)
    # The first row is usually a header, so a row below it is formatted like the next one.
    is_first_row = next(anchor_row.itersiblings(qn("w:tr"), preceding=True), None) is None
    template_row = next(anchor_row.itersiblings(qn("w:tr")), anchor_row) if is_first_row else anchor_row
    row = OxmlElement("w:tr")
    row.extend(map(deepcopy, template_row.findall(qn("w:trPr"))))
    for template_cell, text in _pair_cells(template_row, texts):
        cell: Any = OxmlElement("w:tc")
        cell.extend(map(deepcopy, template_cell.findall(qn("w:tcPr"))))
        new_paragraph = cell.add_p()
        new_paragraph.add_r().text = text or ""
        copy_formatting(next(template_cell.iter(qn("w:p"))), new_paragraph)
        row.append(cell)
    for marker in list(row.iter(qn("w:vMerge"), qn("w:tblHeader"), qn("w:ins"), qn("w:del"))):
        remove_element(marker)
    anchor_row.addnext(row)


def delete_row(paragraph: Element) -> None:
    row = _get_row(paragraph)
    table = next(row.iterancestors(qn("w:tbl")))
    remove_element(row)
    if next(table.iter(qn("w:tr")), None) is None:
        remove_element(table)
