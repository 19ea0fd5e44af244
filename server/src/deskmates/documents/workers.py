"""The functions that the server runs in child processes.

Each imports its libraries when it is called, so the server loads none and a child only those it needs.
"""

from deskmates.attachments import formats
from deskmates.attachments.inspection import report_damage
from deskmates.core.worker import ResourceLimitError
from deskmates.documents.programs import Programs
from deskmates.documents.readers.pages import PdfPage

MAX_TEXT_LENGTH = 50_000_000
# A smaller picture in a document is a screenshot or a diagram, which is never stored sideways.
MIN_SCAN_PIXEL_COUNT = 1_000_000


def _validate_text_length(text_length: int) -> None:
    if text_length > MAX_TEXT_LENGTH:
        raise ResourceLimitError(
            f"The file's text has {text_length} characters; the limit is {MAX_TEXT_LENGTH}"
        )


def read_office_text(programs: Programs, content: bytes, mime: str) -> str:
    with report_damage():
        if mime == formats.XLSX:
            from deskmates.documents.readers.sheets import read_workbook

            text = read_workbook(programs, content)
        elif mime == formats.PPTX:
            from deskmates.documents.readers.slides import read_presentation

            text = read_presentation(content)
        else:
            from deskmates.documents.readers.word import read_document

            text = read_document(content)
    _validate_text_length(len(text))
    return text.strip()


def read_pdf_pages(content: bytes) -> list[PdfPage]:
    from deskmates.documents.readers.pdf import read_pages

    with report_damage():
        pages = read_pages(content)
    _validate_text_length(sum(len(page.text) for page in pages))
    return pages


def recognize_pdf_page(programs: Programs, content: bytes, page_index: int) -> str:
    from deskmates.documents.readers.ocr import recognize_text
    from deskmates.documents.readers.pdf import render_page_without_text

    return recognize_text(programs, render_page_without_text(content, page_index))


def recognize_image(programs: Programs, content: bytes, *, is_upright: bool = False) -> str:
    from deskmates.documents.images import decode_opaque_image
    from deskmates.documents.readers.ocr import recognize_text

    return recognize_text(programs, decode_opaque_image(content), is_upright=is_upright)


def recognize_picture(programs: Programs, content: bytes, part_name: str) -> str:
    from deskmates.documents.images import decode_opaque_image
    from deskmates.documents.office.package import Package
    from deskmates.documents.readers.ocr import recognize_text

    with report_damage():
        image = decode_opaque_image(Package(content).read_part(part_name))
    return recognize_text(programs, image, is_upright=image.width * image.height < MIN_SCAN_PIXEL_COUNT)


def create_preview(content: bytes) -> bytes:
    from deskmates.documents.images import encode_preview

    return encode_preview(content)


def convert_to_pdf(programs: Programs, content: bytes, mime: str) -> bytes:
    from deskmates.documents.images import encode_pdf
    from deskmates.documents.office.libreoffice import convert_file
    from deskmates.documents.office.package import Package
    from deskmates.documents.office.workbook import summarize_formulas

    if mime in formats.IMAGE_MIMES:
        return encode_pdf(content)
    with report_damage():
        should_recalculate = mime == formats.XLSX and summarize_formulas(Package(content)).has_missing_values
    return convert_file(programs, content, mime, "pdf", should_recalculate=should_recalculate)
