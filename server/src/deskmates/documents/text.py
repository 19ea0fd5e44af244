"""Extraction of a file's text."""

import asyncio
import unicodedata
from collections.abc import Awaitable, Callable, Sequence
from typing import TypeVar

from deskmates.attachments.formats import IMAGE_MIMES, PDF, XLSX
from deskmates.attachments.service import validate_content
from deskmates.core.processes import ProcessError
from deskmates.core.resources import Resources
from deskmates.documents import workers
from deskmates.documents.limits import OCR_LIMITS, PARSING_LIMITS
from deskmates.documents.programs import Programs, find_programs
from deskmates.documents.readers.pages import MAX_OCR_PAGE_COUNT, PdfPage
from deskmates.documents.readers.pictures import MAX_OCR_PICTURE_COUNT, PLACEHOLDER_PATTERN

KeyT = TypeVar("KeyT")

UNREAD_IMAGE_NOTE = "[An image on this page was not read]"
UNREAD_PICTURE_NOTE = " [The image was not read]"
# Tesseract mistakes a stray mark for one or two such letters.
MIN_NON_LATIN_LETTER_COUNT = 4


def _select_ocr_pages(pages: Sequence[PdfPage], programs: Programs) -> list[int]:
    """Select every scanned page and, as far as OCR is available and its limit allows, those with images."""
    page_indexes = [index for index, page in enumerate(pages) if page.is_scanned]
    if programs.tesseract_path is None:
        # The text layer is still worth reading. Without one, the attempt reports the missing program.
        return [] if any(page.text for page in pages) else page_indexes
    page_indexes += [index for index, page in enumerate(pages) if page.has_unread_image]
    return page_indexes[:MAX_OCR_PAGE_COUNT]


async def _recognize_all(
    recognize_item: Callable[[KeyT], Awaitable[str]], keys: Sequence[KeyT]
) -> dict[KeyT, str]:
    """Queue a few items at a time, so that other users' files take turns with a long scan."""
    texts_by_key = {}
    remaining_keys = iter(keys)

    async def recognize_remaining_items() -> None:
        for key in remaining_keys:
            texts_by_key[key] = await recognize_item(key)

    try:
        async with asyncio.TaskGroup() as task_group:
            for _ in range(OCR_LIMITS.max_concurrency):
                task_group.create_task(recognize_remaining_items())
    except ExceptionGroup as group:
        raise group.exceptions[0] from None
    return texts_by_key


async def _replace_placeholders(resources: Resources, programs: Programs, content: bytes, text: str) -> str:
    """Put the text of each picture after its first occurrence."""

    async def recognize_picture(part_name: str) -> str:
        try:
            picture_text = await resources.processes.run_function(
                OCR_LIMITS, workers.recognize_picture, programs, content, part_name
            )
        except ProcessError:
            return UNREAD_PICTURE_NOTE
        return picture_text and f" [Text in the image: {picture_text}]"

    texts_by_part = dict.fromkeys(PLACEHOLDER_PATTERN.findall(text), UNREAD_PICTURE_NOTE)
    if programs.tesseract_path is not None:
        texts_by_part |= await _recognize_all(recognize_picture, list(texts_by_part)[:MAX_OCR_PICTURE_COUNT])
    return PLACEHOLDER_PATTERN.sub(lambda match: texts_by_part.pop(match[1], ""), text)


async def _extract_pdf_text(resources: Resources, programs: Programs, content: bytes) -> str:
    async def recognize_page(index: int) -> str:
        return await resources.processes.run_function(
            OCR_LIMITS, workers.recognize_pdf_page, programs, content, index
        )

    pages = await resources.processes.run_function(PARSING_LIMITS, workers.read_pdf_pages, content)
    ocr_texts = await _recognize_all(recognize_page, _select_ocr_pages(pages, programs))
    lines = []
    for index, page in enumerate(pages):
        lines += [f"[Page {index + 1}]", page.text]
        if page.is_scanned or page.has_unread_image:
            lines.append(ocr_texts.get(index, UNREAD_IMAGE_NOTE))
    return "\n".join(filter(None, lines))


async def extract_text(resources: Resources, content: bytes, mime: str) -> str:
    programs = find_programs(resources.settings)
    if mime == PDF:
        return await _extract_pdf_text(resources, programs, content)
    if mime in IMAGE_MIMES:
        return await resources.processes.run_function(OCR_LIMITS, workers.recognize_image, programs, content)
    text = await resources.processes.run_function(
        PARSING_LIMITS, workers.read_office_text, programs, content, mime
    )
    return text if mime == XLSX else await _replace_placeholders(resources, programs, content, text)


def _count_non_latin_letters(text: str) -> int:
    letters = filter(str.isalpha, unicodedata.normalize("NFKD", text))
    return sum("LATIN" not in unicodedata.name(letter, "") for letter in letters)


async def complete_device_text(resources: Resources, content: bytes, device_text: str) -> str:
    """Append the lines of the image `content` that a device which reads only Latin script has skipped."""
    programs = find_programs(resources.settings)
    if programs.tesseract_path is None or _count_non_latin_letters(device_text) >= MIN_NON_LATIN_LETTER_COUNT:
        return device_text
    try:
        server_text = await resources.processes.run_function(
            OCR_LIMITS, workers.recognize_image, programs, content, is_upright=True
        )
    except ProcessError:
        return device_text
    if _count_non_latin_letters(server_text) < MIN_NON_LATIN_LETTER_COUNT:
        return device_text
    return "\n".join([device_text, *filter(_count_non_latin_letters, server_text.splitlines())])


async def extract_content_text(resources: Resources, content: bytes) -> str:
    """Validate `content` like an upload and return its text, without storing either."""
    properties = await validate_content(resources, content)
    return await extract_text(resources, content, properties.mime)
