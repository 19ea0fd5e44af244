from datetime import UTC, datetime
from io import BytesIO

import docx
from docx.document import Document
from docx.shared import Mm, Pt, RGBColor

from deskmates.documents.edits import replace_invalid_characters
from deskmates.documents.word.markdown import append_blocks, parse_markdown
from deskmates.documents.word.styles import HEADING_SIZES_POINTS, get_heading_style

BODY_FONT = "Arial"
HEADING_COLOR = RGBColor(0x1F, 0x2A, 0x37)


def save_document(document: Document) -> bytes:
    output = BytesIO()
    document.save(output)
    return output.getvalue()


def _apply_default_styles(document: Document) -> None:
    body_style = document.styles["Normal"]
    body_style.font.name = BODY_FONT
    body_style.font.size = Pt(10.5)
    body_style.paragraph_format.space_after = Pt(8)
    for level, size in enumerate(HEADING_SIZES_POINTS, 1):
        style = get_heading_style(document, level)
        # Without the template's theme font, a heading inherits the body font.
        style.element.rPr.remove(style.element.rPr.rFonts)
        style.font.size = Pt(size)
        style.font.color.rgb = HEADING_COLOR
        style.paragraph_format.space_before = Pt(14)
        style.paragraph_format.space_after = Pt(6)


def create_document(markdown: str, *, uses_letter_paper: bool) -> bytes:
    document = docx.Document()
    properties = document.core_properties
    properties.author = properties.comments = ""
    properties.created = properties.modified = datetime.now(UTC)
    section = document.sections[0]
    if not uses_letter_paper:
        section.page_width, section.page_height = Mm(210), Mm(297)
    section.left_margin = section.right_margin = Mm(25)
    _apply_default_styles(document)
    append_blocks(document, parse_markdown(replace_invalid_characters(markdown)))
    return save_document(document)
