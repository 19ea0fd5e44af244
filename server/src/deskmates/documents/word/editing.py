"""Edits of a DOCX file that leave everything else in it as it is."""

from collections.abc import Sequence
from io import BytesIO
from typing import Any

import docx
from docx.document import Document
from docx.opc.constants import CONTENT_TYPE, RELATIONSHIP_TYPE
from docx.opc.part import PartFactory, XmlPart
from docx.oxml.ns import qn
from docx.text.paragraph import Paragraph

from deskmates.attachments.inspection import report_damage
from deskmates.documents.edits import DocumentEdit
from deskmates.documents.errors import InvalidEditError
from deskmates.documents.office.package import Element, remove_element
from deskmates.documents.word import tables
from deskmates.documents.word.creation import save_document
from deskmates.documents.word.formatting import copy_formatting
from deskmates.documents.word.markdown import LIST_TYPES, append_blocks, parse_markdown
from deskmates.documents.word.runs import find_spans, get_paragraph_text, replace_span

STORY_RELATIONSHIP_TYPES = (
    RELATIONSHIP_TYPE.HEADER,
    RELATIONSHIP_TYPE.FOOTER,
    RELATIONSHIP_TYPE.FOOTNOTES,
    RELATIONSHIP_TYPE.ENDNOTES,
)

# python-docx loads the parts of unregistered types as bytes.
PartFactory.part_type_for[CONTENT_TYPE.WML_FOOTNOTES] = XmlPart
PartFactory.part_type_for[CONTENT_TYPE.WML_ENDNOTES] = XmlPart


def _count_matches(paragraphs: Sequence[Element], text: str) -> int:
    """Count occurrences, except in the fallback copy that Word saves of each text box."""
    return sum(
        len(find_spans(paragraph, text))
        for paragraph in paragraphs
        if next(paragraph.iterancestors("{*}Fallback"), None) is None
    )


def _find_paragraphs(document: Document, edit: DocumentEdit) -> list[Element]:
    text = edit.find or ""
    roots = [document.element] + [
        relationship.target_part.element
        for relationship in document.part.rels.values()
        if relationship.reltype in STORY_RELATIONSHIP_TYPES
    ]
    paragraphs = [
        paragraph for root in roots for paragraph in root.iter(qn("w:p")) if find_spans(paragraph, text)
    ]
    match_count = _count_matches(paragraphs, text)
    if match_count == 0:
        raise InvalidEditError(f"find={text!r} does not occur within one paragraph or table cell")
    if match_count == 1 or edit.action == "replace_all":
        return paragraphs
    # A heading or cell cannot be quoted at greater length, so an anchor may name it by its whole text.
    whole_paragraphs = [item for item in paragraphs if get_paragraph_text(item).strip() == text.strip()]
    if edit.action != "replace" and _count_matches(whole_paragraphs, text) == 1:
        return whole_paragraphs
    raise InvalidEditError(f"find={text!r} occurs {match_count} times; quote more of the surrounding text")


def _is_list_item(paragraph: Paragraph) -> bool:
    elements = [paragraph._p, paragraph.style.element] if paragraph.style else [paragraph._p]
    return any(element.xpath("w:pPr/w:numPr") for element in elements)


def _is_heading(paragraph: Paragraph) -> bool:
    style = paragraph.style
    return style is not None and (
        style.name in ("Title", "Subtitle", "Caption") or bool(style.element.xpath("w:pPr/w:outlineLvl"))
    )


def _find_body_template(document: Document) -> Paragraph | None:
    """Return the longest ordinary paragraph, whose formatting stands for the document's body text."""
    paragraphs = sorted(document.paragraphs, key=lambda paragraph: len(paragraph.text), reverse=True)
    return next((item for item in paragraphs if not _is_heading(item) and not _is_list_item(item)), None)


def _append_markdown(document: Document, markdown: str, neighbor: Any) -> list[Any]:
    """Append blocks formatted like the document. A leading list continues the list of `neighbor`."""
    body = document.element.body
    body_template = _find_body_template(document)
    neighbor_paragraph = Paragraph(neighbor, document) if getattr(neighbor, "tag", "") == qn("w:p") else None
    is_in_list = (
        neighbor_paragraph and _is_list_item(neighbor_paragraph) and not _is_heading(neighbor_paragraph)
    )
    if body.sectPr is None:
        # python-docx takes the width of a new table from the last section.
        body.get_or_add_sectPr()
    new_blocks: list[Any] = []
    for node in parse_markdown(markdown):
        first_index = len(body) - 1
        append_blocks(document, [node])
        blocks = body[first_index:-1]
        if node.type == "paragraph" and body_template:
            copy_formatting(body_template._p, blocks[0])
        elif node.type in LIST_TYPES and is_in_list and not new_blocks:
            for block in blocks:
                if block.xpath("w:pPr/w:numPr/w:ilvl[@w:val='0']"):
                    copy_formatting(neighbor, block)
        new_blocks += blocks
    return new_blocks


def _insert_markdown(document: Document, paragraph: Element, edit: DocumentEdit) -> None:
    body = document.element.body
    anchor = next(
        (item for item in (paragraph, *paragraph.iterancestors()) if item.getparent() is body), None
    )
    if anchor is None:
        raise InvalidEditError(f"find={edit.find!r} is in a header, footer or note; use action=replace there")
    blocks = _append_markdown(document, edit.text or "", anchor)
    if edit.action == "insert_before":
        for block in blocks:
            anchor.addprevious(block)
    else:
        for block in reversed(blocks):
            anchor.addnext(block)


def _delete_paragraph(paragraph: Any) -> None:
    is_last = not paragraph.xpath("following-sibling::w:p | preceding-sibling::*[1][self::w:p]")
    # A cell, header or note must end with a paragraph, and a section break is a paragraph's property.
    if is_last or paragraph.xpath("w:pPr/w:sectPr"):
        paragraph.clear_content()
    else:
        remove_element(paragraph)


def _apply_edit(document: Document, edit: DocumentEdit) -> None:
    if edit.action == "append":
        last_blocks = document.element.body.xpath("(w:p | w:tbl)[last()]")
        _append_markdown(document, edit.text or "", last_blocks[0] if last_blocks else None)
        return
    paragraphs = _find_paragraphs(document, edit)
    if edit.action in ("insert_before", "insert_after"):
        _insert_markdown(document, paragraphs[0], edit)
        return
    for paragraph in paragraphs:
        match edit.action:
            case "replace" | "replace_all":
                for start, end in reversed(find_spans(paragraph, edit.find or "")):
                    replace_span(paragraph, start, end, edit.text or "")
            case "delete_paragraph":
                _delete_paragraph(paragraph)
            case "insert_row_after":
                tables.insert_row_after(paragraph, edit.cells)
            case "set_row":
                tables.set_row(paragraph, edit.cells)
            case "delete_row":
                tables.delete_row(paragraph)


def edit_document(content: bytes, edits: Sequence[DocumentEdit]) -> bytes:
    with report_damage():
        document = docx.Document(BytesIO(content))
    for edit in edits:
        _apply_edit(document, edit)
    return save_document(document)
