"""Extraction of a file's text."""

import asyncio
from collections.abc import Sequence

from deskmates.attachments.formats import IMAGE_MIMES, PDF
from deskmates.attachments.service import validate_content
from deskmates.core.resources import Resources
from deskmates.documents import workers
from deskmates.documents.limits import OCR_LIMITS, PARSING_LIMITS
from deskmates.documents.programs import Programs, find_programs
from deskmates.documents.readers.pages import MAX_OCR_PAGE_COUNT, PdfPage

UNREAD_IMAGE_NOTE = "[An image on this page was not read]"


def _select_ocr_pages(pages: Sequence[PdfPage], programs: Programs) -> list[int]:
    """Select every scanned page and, as far as OCR is available and its limit allows, those with images."""
    page_indexes = [index for index, page in enumerate(pages) if page.is_scanned]
    if programs.tesseract_path is None:
        # The text layer is still worth reading. Without one, the attempt reports the missing program.
        return [] if any(page.text for page in pages) else page_indexes
    page_indexes += [index for index, page in enumerate(pages) if page.has_unread_image]
    return page_indexes[:MAX_OCR_PAGE_COUNT]


async def _recognize_pages(
    resources: Resources, programs: Programs, content: bytes, page_indexes: Sequence[int]
) -> dict[int, str]:
    """Queue a few pages at a time, so that other users' files take turns with a long scan."""
    texts_by_index = {}
    remaining_indexes = iter(page_indexes)

    async def recognize_remaining_pages() -> None:
        for index in remaining_indexes:
            texts_by_index[index] = await resources.processes.run_function(
                OCR_LIMITS, workers.recognize_pdf_page, programs, content, index
            )

    try:
        async with asyncio.TaskGroup() as task_group:
            for _ in range(OCR_LIMITS.max_concurrency):
                task_group.create_task(recognize_remaining_pages())
    except ExceptionGroup as group:
        raise group.exceptions[0] from None
    return texts_by_index


async def _extract_pdf_text(resources: Resources, programs: Programs, content: bytes) -> str:
    pages = await resources.processes.run_function(PARSING_LIMITS, workers.read_pdf_pages, content)
    ocr_texts = await _recognize_pages(resources, programs, content, _select_ocr_pages(pages, programs))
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
    return await resources.processes.run_function(
        PARSING_LIMITS, workers.read_office_text, programs, content, mime
    )


async def extract_content_text(resources: Resources, content: bytes) -> str:
    """Validate `content` like an upload and return its text, without storing either."""
    properties = await validate_content(resources, content)
    return await extract_text(resources, content, properties.mime)
