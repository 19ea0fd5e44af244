"""The styles and list definitions that Markdown needs, added only where a document lacks them."""

from typing import Any

from docx.document import Document
from docx.enum.style import WD_STYLE_TYPE
from docx.opc.constants import CONTENT_TYPE, RELATIONSHIP_TYPE
from docx.opc.packuri import PackURI
from docx.oxml.ns import nsdecls
from docx.oxml.parser import parse_xml
from docx.parts.numbering import NumberingPart
from docx.shared import Pt
from docx.styles.style import ParagraphStyle

HEADING_SIZES_POINTS = (20, 15, 12, 11, 11, 11)
LIST_INDENT_TWIPS = 400
MAX_LIST_LEVEL = 8


def get_heading_style(document: Document, level: int) -> ParagraphStyle:
    name = f"Heading {level}"
    for style in document.styles:
        if isinstance(style, ParagraphStyle) and (style.name or "").lower() == name.lower():
            return style
    new_style: ParagraphStyle = document.styles.add_style(name, WD_STYLE_TYPE.PARAGRAPH, builtin=True)
    new_style.base_style = document.styles.default(WD_STYLE_TYPE.PARAGRAPH)
    new_style.font.bold = True
    new_style.font.size = Pt(HEADING_SIZES_POINTS[level - 1])
    new_style.paragraph_format.space_before = Pt(12)
    new_style.paragraph_format.keep_with_next = True
    new_style.element.pPr.append(parse_xml(f'<w:outlineLvl {nsdecls("w")} w:val="{level - 1}"/>'))
    return new_style


def _get_numbering(document: Document) -> Any:
    if not any(item.reltype == RELATIONSHIP_TYPE.NUMBERING for item in document.part.rels.values()):
        root = parse_xml(f"<w:numbering {nsdecls('w')}/>")
        part = NumberingPart(
            PackURI("/word/numbering.xml"), CONTENT_TYPE.WML_NUMBERING, root, document.part.package
        )
        document.part.relate_to(part, RELATIONSHIP_TYPE.NUMBERING)
    return document.part.numbering_part.element


def create_list_numbering(document: Document, level: int, start_number: int | None) -> int:
    """Define one list, so that it counts on its own, and return its id. No `start_number` means bullets."""
    numbering = _get_numbering(document)
    abstract_id = max(map(int, numbering.xpath("w:abstractNum/@w:abstractNumId")), default=0) + 1
    number_format, label = ("bullet", "•") if start_number is None else ("decimal", f"%{level + 1}.")
    definition = parse_xml(
        f'<w:abstractNum {nsdecls("w")} w:abstractNumId="{abstract_id}"><w:lvl w:ilvl="{level}">'
        f'<w:start w:val="{start_number or 0}"/><w:numFmt w:val="{number_format}"/>'
        f'<w:lvlText w:val="{label}"/>'
        f'<w:pPr><w:ind w:left="{LIST_INDENT_TWIPS * (level + 1)}" w:hanging="{LIST_INDENT_TWIPS}"/></w:pPr>'
        "</w:lvl></w:abstractNum>"
    )
    # The schema requires every definition to precede the first <w:num>.
    numbering.insert(len(numbering.xpath("w:numPicBullet | w:abstractNum")), definition)
    return int(numbering.add_num(abstract_id).numId)
