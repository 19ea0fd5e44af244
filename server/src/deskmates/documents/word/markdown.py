"""Conversion of Markdown into Word paragraphs, lists and tables. HTML stays text and no image is loaded."""

import re
from collections.abc import Sequence

from docx.document import Document
from docx.enum.text import WD_ALIGN_PARAGRAPH
from docx.opc.constants import RELATIONSHIP_TYPE
from docx.oxml.ns import nsdecls
from docx.oxml.parser import parse_xml
from docx.shared import Emu, Pt, RGBColor, Twips
from docx.table import Table
from docx.text.paragraph import Paragraph
from docx.text.run import Run
from markdown_it import MarkdownIt
from markdown_it.tree import SyntaxTreeNode

from deskmates.documents.word.styles import (
    LIST_INDENT_TWIPS,
    MAX_LIST_LEVEL,
    create_list_numbering,
    get_heading_style,
)

CODE_FONT = "Courier New"
LINK_COLOR = RGBColor(0x0B, 0x57, 0xD0)
LINK_PREFIXES = ("https://", "http://", "mailto:")
LIST_TYPES = ("bullet_list", "ordered_list")
ALIGNMENTS = {"text-align:center": WD_ALIGN_PARAGRAPH.CENTER, "text-align:right": WD_ALIGN_PARAGRAPH.RIGHT}
BORDER_ATTRIBUTES = 'w:val="single" w:sz="4" w:color="BFC5CC"'
TABLE_EDGES = ("top", "left", "bottom", "right", "insideH", "insideV")
# Bounds on the text length by which the page width is shared among columns.
MIN_COLUMN_WEIGHT = 8
MAX_COLUMN_WEIGHT = 40

# Markdown has no other way to break a line inside a table cell.
_LINE_BREAK_TAG_PATTERN = re.compile(r"<br ?/?>")


def parse_markdown(markdown: str) -> list[SyntaxTreeNode]:
    parser = MarkdownIt("commonmark", {"html": False}).enable(["table", "strikethrough"])
    return SyntaxTreeNode(parser.parse(markdown)).children


def _convert_to_link(paragraph: Paragraph, runs: Sequence[Run], url: str) -> None:
    relationship_id = paragraph.part.relate_to(url, RELATIONSHIP_TYPE.HYPERLINK, is_external=True)
    hyperlink = parse_xml(f'<w:hyperlink {nsdecls("w", "r")} r:id="{relationship_id}"/>')
    paragraph._p.append(hyperlink)
    for run in runs:
        run.font.color.rgb = LINK_COLOR
        run.font.underline = True
        hyperlink.append(run._r)


def add_runs(paragraph: Paragraph, node: SyntaxTreeNode) -> list[Run]:
    """Add the inline content of `node` to `paragraph`."""
    if node.type in ("softbreak", "hardbreak"):
        return [paragraph.add_run("\n")]
    if node.type == "text":
        return [paragraph.add_run(_LINE_BREAK_TAG_PATTERN.sub("\n", node.content))] if node.content else []
    if node.type in ("code_inline", "fence", "code_block"):
        run = paragraph.add_run(node.content.rstrip("\n"))
        run.font.name = CODE_FONT
        return [run]
    runs = [run for child in node.children for run in add_runs(paragraph, child)]
    if font_property := {"strong": "bold", "em": "italic", "s": "strike"}.get(node.type):
        for run in runs:
            setattr(run.font, font_property, True)
    if node.type == "link" and (url := str(node.attrs["href"])).startswith(LINK_PREFIXES):
        _convert_to_link(paragraph, runs, url)
    return runs


def _set_column_widths(table: Table, rows: Sequence[SyntaxTreeNode]) -> None:
    total_width = sum(column.width or 0 for column in table.columns)
    weights = [
        min(max(MIN_COLUMN_WEIGHT, *(len(cell.children[0].content) + 2 for cell in cells)), MAX_COLUMN_WEIGHT)
        for cells in zip(*(row.children for row in rows), strict=True)
    ]
    for column, weight in zip(table.columns, weights, strict=True):
        column.width = Emu(total_width * weight // sum(weights))


def _add_table(document: Document, node: SyntaxTreeNode) -> None:
    rows = [row for section in node.children for row in section.children]
    table = document.add_table(0, len(rows[0].children))
    edges = "".join(f"<w:{edge} {BORDER_ATTRIBUTES}/>" for edge in TABLE_EDGES)
    table._tbl.tblPr.xpath("w:tblW")[0].addnext(
        parse_xml(f"<w:tblBorders {nsdecls('w')}>{edges}</w:tblBorders>")
    )
    _set_column_widths(table, rows)
    for row_node in rows:
        for cell, cell_node in zip(table.add_row().cells, row_node.children, strict=True):
            paragraph = cell.paragraphs[0]
            paragraph.paragraph_format.alignment = ALIGNMENTS.get(str(cell_node.attrs.get("style")))
            paragraph.paragraph_format.space_before = paragraph.paragraph_format.space_after = Pt(3)
            runs = add_runs(paragraph, cell_node)
            if cell_node.type == "th":
                shading = parse_xml(f'<w:shd {nsdecls("w")} w:val="clear" w:fill="EEF1F4"/>')
                cell._tc.get_or_add_tcPr().append(shading)
                for run in runs:
                    run.bold = True
    table.rows[0]._tr.get_or_add_trPr().append(parse_xml(f"<w:tblHeader {nsdecls('w')}/>"))
    # Word merges adjacent tables and has no spacing property for the gap below one.
    spacer_format = document.add_paragraph().paragraph_format
    spacer_format.space_after, spacer_format.line_spacing = Pt(0), Pt(10)


def _add_list(document: Document, node: SyntaxTreeNode, depth: int) -> None:
    level = min(depth, MAX_LIST_LEVEL)
    start_number = int(node.attrs.get("start", 1)) if node.type == "ordered_list" else None
    numbering_id = create_list_numbering(document, level, start_number)
    for item in node.children:
        paragraph = document.add_paragraph()
        paragraph.paragraph_format.space_after = Pt(4)
        numbering = paragraph.paragraph_format.element.get_or_add_pPr().get_or_add_numPr()
        numbering.get_or_add_ilvl().val = level
        numbering.get_or_add_numId().val = numbering_id
        blocks = list(item.children)
        if blocks and blocks[0].type == "paragraph":
            add_runs(paragraph, blocks.pop(0))
        append_blocks(document, blocks, depth + 1)


def append_blocks(document: Document, nodes: Sequence[SyntaxTreeNode], depth: int = 0) -> None:
    for node in nodes:
        if node.type in LIST_TYPES:
            _add_list(document, node, depth)
        elif node.type == "table":
            _add_table(document, node)
        elif node.type == "blockquote":
            append_blocks(document, node.children, depth + 1)
        elif node.type == "heading":
            add_runs(document.add_paragraph(style=get_heading_style(document, int(node.tag[1]))), node)
        elif node.type == "hr":
            border = parse_xml(f"<w:pBdr {nsdecls('w')}><w:bottom {BORDER_ATTRIBUTES}/></w:pBdr>")
            document.add_paragraph()._p.get_or_add_pPr().append(border)
        else:
            paragraph = document.add_paragraph()
            if depth:
                paragraph.paragraph_format.left_indent = Twips(LIST_INDENT_TWIPS * depth)
            add_runs(paragraph, node)
