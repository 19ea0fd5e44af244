from io import BytesIO

import docx
import pptx

from deskmates.documents.text import UNREAD_PICTURE_NOTE
from tests.support.file_builders import RECEIPT_TEXT, build_image, draw_text_image, save_to_bytes
from tests.support.files import extract_text

RECOGNIZED_PICTURE = f"[Image] [Text in the image: {RECEIPT_TEXT}]"


def build_illustrated_docx(*pictures):
    document = docx.Document()
    for picture in pictures:
        document.add_picture(BytesIO(picture))
    document.add_paragraph("End")
    return save_to_bytes(document)


async def test_scan_in_a_document_is_recognized_once(user):
    content = build_illustrated_docx(build_image(), build_image())

    assert await extract_text(user, content) == f"{RECOGNIZED_PICTURE}\n[Image]\nEnd"


async def test_scan_on_a_slide_is_recognized(user):
    presentation = pptx.Presentation()
    slide = presentation.slides.add_slide(presentation.slide_layouts[6])
    slide.shapes.add_picture(BytesIO(build_image("JPEG")), 0, 0)

    assert RECEIPT_TEXT in await extract_text(user, save_to_bytes(presentation))


async def test_logo_is_not_recognized(user):
    content = build_illustrated_docx(save_to_bytes(draw_text_image().reduce(2), "PNG"))

    assert await extract_text(user, content) == "[Image]\nEnd"


async def test_truncated_picture_is_marked_as_unread(user):
    content = build_illustrated_docx(build_image("JPEG")[:2000])

    assert await extract_text(user, content) == f"[Image]{UNREAD_PICTURE_NOTE}\nEnd"


async def test_picture_is_marked_as_unread_without_tesseract(user, settings):
    settings.tesseract_path = "missing-program"

    assert (
        await extract_text(user, build_illustrated_docx(build_image()))
        == f"[Image]{UNREAD_PICTURE_NOTE}\nEnd"
    )
