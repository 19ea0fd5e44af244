"""Rendering of anydoc's document model as text.

Its Markdown output escapes and decorates words, which would keep searches and edits from matching them.
"""

import zipfile
from collections.abc import Iterable

import anydoc

from deskmates.core.worker import ResourceLimitError
from deskmates.documents.office.package import Package
from deskmates.documents.readers.pictures import format_placeholder

ALPHABET_LENGTH = 26
ROMAN_UNITS = ("", "i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix")
MAX_ROMAN_NUMBER = 39


def _format_list_marker(marker: str, number: int) -> str:
    if marker == "bullet":
        return "-"
    label = str(number)
    if marker.endswith("alpha") and 1 <= number <= ALPHABET_LENGTH:
        label = chr(ord("a") + number - 1)
    elif marker.endswith("roman") and 1 <= number <= MAX_ROMAN_NUMBER:
        label = "x" * (number // 10) + ROMAN_UNITS[number % 10]
    return f"{label.upper() if marker.startswith('upper') else label}."


class DocumentRenderer:
    def __init__(self, document: anydoc.Document) -> None:
        self._document = document
        self._assets = document.assets
        self._note_numbers = {note.id: number for number, note in enumerate(document.notes, 1)}

    def render_text(self) -> str:
        notes = [
            f"[^{self._note_numbers[note.id]}]: {self._render_blocks(note.blocks)}"
            for note in self._document.notes
        ]
        return "\n".join([self._render_blocks(self._document.blocks), *notes])

    def _render_blocks(self, blocks: Iterable[anydoc.Block]) -> str:
        return "\n".join(text for block in blocks if (text := self._render_block(block).strip()))

    def _render_block(self, block: anydoc.Block) -> str:
        if block.list:
            return self._render_list(block.list)
        if block.table:
            return "\n".join(map(self._render_row, block.table.grid))
        if block.blocks:
            return self._render_blocks(block.blocks)
        text = block.text or "".join(map(self._render_inline, block.content or ()))
        return f"{'#' * block.level} {text}" if block.level and text.strip() else text

    def _render_list(self, item_list: anydoc.List) -> str:
        return "\n".join(
            f"{item.marker_label or _format_list_marker(item_list.marker, number)} "
            + self._render_blocks(item.blocks).replace("\n", "\n  ")
            for number, item in enumerate(item_list.items, item_list.start)
        )

    def _render_row(self, slots: Iterable[anydoc.CellSlot]) -> str:
        cells = [self._render_blocks(slot.cell.blocks) if slot.cell else "" for slot in slots]
        return f"| {' | '.join(cells)} |".replace("\n", " ")

    def _render_image(self, image: anydoc.Inline) -> str:
        label = f"[Image: {image.alt}]" if image.alt else "[Image]"
        if image.source is None or image.source.asset_id is None:
            return label
        asset = self._assets[image.source.asset_id]
        return label + format_placeholder(asset.origin_part, asset.data)

    def _render_inline(self, inline: anydoc.Inline) -> str:
        match inline.kind:
            case "link":
                label = "".join(map(self._render_inline, inline.content or ()))
                url = inline.target.value if inline.target and inline.target.kind == "external" else label
                return label if label and label in url else f"{label} <{url}>"
            case "image":
                return self._render_image(inline)
            case "note_ref":
                return f"[^{self._note_numbers.get(inline.note_id or '', '')}]"
            case "line_break":
                return "\n"
            case "checkbox":
                return "☒" if inline.checked else "☐"
            case _:
                return inline.text or ""


def render_package(package: Package, file_format: anydoc.Format) -> str:
    try:
        document = anydoc.to_document(package.to_bytes(zipfile.ZIP_STORED), file_format)
    except anydoc.ResourceLimitError as error:
        raise ResourceLimitError(f"The file exceeds the parser's limit={error.limit}") from None
    return DocumentRenderer(document).render_text()
