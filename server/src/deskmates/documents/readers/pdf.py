"""Text of a PDF's pages, and rendering of the pages that need OCR."""

import ctypes
import math
import statistics
import zlib
from collections.abc import Callable
from typing import TYPE_CHECKING, Any

import pypdfium2
from pypdfium2 import raw as pdfium

from deskmates.documents.errors import TooManyScannedPagesError
from deskmates.documents.readers.pages import MAX_OCR_PAGE_COUNT, PdfPage

if TYPE_CHECKING:
    from PIL.Image import Image

POINTS_PER_INCH = 72
OCR_DOTS_PER_INCH = 300
MAX_RENDERED_PIXEL_COUNT = 12_000_000
# Smaller images are logos and icons.
MIN_IMAGE_AREA_RATIO = 0.02
# An image under this much text is a background, or a scan that already has a text layer.
MIN_TEXT_LAYER_LENGTH = 300
ANGLE_SAMPLE_COUNT = 20
TOGGLE_FIELD_TYPES = (pdfium.FPDF_FORMFIELD_CHECKBOX, pdfium.FPDF_FORMFIELD_RADIOBUTTON)
CHOICE_FIELD_TYPES = (pdfium.FPDF_FORMFIELD_COMBOBOX, pdfium.FPDF_FORMFIELD_LISTBOX)


def _open_document(content: bytes) -> pypdfium2.PdfDocument:
    document = pypdfium2.PdfDocument(content)
    document.init_forms()
    return document


def _read_string(function: Callable[..., int], *arguments: object) -> str:
    """Call a PDFium function that fills a UTF-16 buffer."""
    byte_count = function(*arguments, None, 0)
    buffer = ctypes.create_string_buffer(byte_count)
    function(*arguments, ctypes.cast(buffer, ctypes.POINTER(pdfium.FPDF_WCHAR)), byte_count)
    return buffer.raw.decode("utf-16-le", errors="replace").rstrip("\x00").strip()


def _list_selected_labels(form: Any, annotation: Any) -> list[str]:
    """The value of a choice field is an export code, which can differ from the label that the form shows."""
    return [
        _read_string(pdfium.FPDFAnnot_GetOptionLabel, form, annotation, index)
        for index in range(pdfium.FPDFAnnot_GetOptionCount(form, annotation))
        if pdfium.FPDFAnnot_IsOptionSelected(form, annotation, index)
    ]


def _describe_field(form: Any, annotation: Any) -> str:
    name = _read_string(pdfium.FPDFAnnot_GetFormFieldAlternateName, form, annotation)
    name = name or _read_string(pdfium.FPDFAnnot_GetFormFieldName, form, annotation)
    value = _read_string(pdfium.FPDFAnnot_GetFormFieldValue, form, annotation)
    field_type = pdfium.FPDFAnnot_GetFormFieldType(form, annotation)
    if value == "Off" and field_type in TOGGLE_FIELD_TYPES:
        value = "(not selected)"
    elif field_type in CHOICE_FIELD_TYPES:
        value = ", ".join(_list_selected_labels(form, annotation)) or value
    return f"[Field] {name}: {value}"


def _read_annotations(page: pypdfium2.PdfPage) -> list[str]:
    lines = []
    for index in range(pdfium.FPDFPage_GetAnnotCount(page)):
        annotation = pdfium.FPDFPage_GetAnnot(page, index)
        if page.formenv and pdfium.FPDFAnnot_GetSubtype(annotation) == pdfium.FPDF_ANNOT_WIDGET:
            lines.append(_describe_field(page.formenv, annotation))
        elif value := _read_string(pdfium.FPDFAnnot_GetStringValue, annotation, b"V"):
            # Merging PDFs often drops the form dictionary and keeps its fields.
            lines.append(
                f"[Field] {_read_string(pdfium.FPDFAnnot_GetStringValue, annotation, b'T')}: {value}"
            )
        elif comment := _read_string(pdfium.FPDFAnnot_GetStringValue, annotation, b"Contents"):
            lines.append(f"[Comment] {comment}")
        pdfium.FPDFPage_CloseAnnot(annotation)
    return list(dict.fromkeys(lines))


def _list_uncovered_images(page: pypdfium2.PdfPage, text_page: pypdfium2.PdfTextPage) -> set[int]:
    """Return a checksum for each sizeable image that the text layer does not cover."""
    checksums = set()
    for image in page.get_objects(filter=[pdfium.FPDF_PAGEOBJ_IMAGE]):
        bounds, container = image.get_bounds(), image.container
        while container is not None:
            bounds, container = container.get_matrix().on_rect(*bounds), container.container
        left, bottom, right, top = bounds
        is_sizeable = (right - left) * (top - bottom) >= MIN_IMAGE_AREA_RATIO * math.prod(page.get_size())
        if is_sizeable and len(text_page.get_text_bounded(*bounds)) < MIN_TEXT_LAYER_LENGTH:
            checksums.add(zlib.crc32(image.get_data()))
    return checksums


def _load_upright_text(page: pypdfium2.PdfPage) -> pypdfium2.PdfTextPage:
    """PDFium orders a line by its displayed position, which reverses text that is displayed upside down."""
    text_page = page.get_textpage()
    character_count = text_page.count_chars()
    rotations = [
        round(-math.degrees(pdfium.FPDFText_GetCharAngle(text_page, index)) / 90) % 4 * 90
        for index in range(0, character_count, character_count // ANGLE_SAMPLE_COUNT + 1)
        if not pdfium.FPDFText_IsGenerated(text_page, index)
    ]
    if not rotations or (rotation := statistics.mode(rotations)) == page.get_rotation():
        return text_page
    page.set_rotation(rotation)
    return page.get_textpage()


def read_pages(content: bytes) -> list[PdfPage]:
    pages = []
    seen_checksums: set[int] = set()
    for page in _open_document(content):
        text_page = _load_upright_text(page)
        # PDFium joins a word that was split over two lines and puts U+FFFE in place of the hyphen.
        text = text_page.get_text_range().replace("\r\n", "\n").replace("\ufffe", "").strip()
        checksums = _list_uncovered_images(page, text_page) if text else set()
        pages.append(
            PdfPage(
                text="\n".join([text, *_read_annotations(page)]).strip(),
                is_scanned=not text and pdfium.FPDFPage_CountObjects(page) > 0,
                has_unread_image=not checksums <= seen_checksums,
            )
        )
        seen_checksums |= checksums
        page.close()
    if (scanned_page_count := sum(page.is_scanned for page in pages)) > MAX_OCR_PAGE_COUNT:
        raise TooManyScannedPagesError(
            f"scanned_page_count={scanned_page_count}; the limit is {MAX_OCR_PAGE_COUNT}"
        )
    return pages


def render_page_without_text(content: bytes, page_index: int) -> "Image":
    """Render what the text layer does not hold, so that OCR repeats none of it."""
    page = pypdfium2.PdfDocument(content)[page_index]
    if page.get_textpage().get_text_range().strip():
        for text_object in page.get_objects(filter=[pdfium.FPDF_PAGEOBJ_TEXT]):
            pdfium.FPDFPageObj_SetIsActive(text_object, False)
    max_scale = math.sqrt(MAX_RENDERED_PIXEL_COUNT / math.prod(page.get_size()))
    bitmap = page.render(min(OCR_DOTS_PER_INCH / POINTS_PER_INCH, max_scale), draw_annots=False)
    image: Image = bitmap.to_pil().convert("L")
    return image
