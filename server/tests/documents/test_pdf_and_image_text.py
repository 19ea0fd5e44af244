import random
from difflib import SequenceMatcher
from unittest.mock import Mock

import pypdfium2
import pytest
from PIL import Image, ImageChops, ImageDraw, ImageFont

from deskmates.documents.programs import find_programs
from deskmates.documents.readers import ocr
from deskmates.documents.readers.pages import MAX_OCR_PAGE_COUNT
from deskmates.documents.text import UNREAD_IMAGE_NOTE, extract_content_text
from tests.support.assertions import assert_error
from tests.support.file_builders import RECEIPT_TEXT, build_image, build_pdf, draw_text_image, save_to_bytes
from tests.support.files import extract_text, get_file_text, upload_file

CHINESE_LINE = "北京市朝阳区花园超市"


def build_multilingual_image(text):
    image = Image.new("L", (760, 240), "white")
    font = ImageFont.truetype("NotoSansCJK-Regular.ttc", 36)
    ImageDraw.Draw(image).text((30, 30), text, fill="black", font=font, spacing=20)
    return save_to_bytes(image, "PNG")


async def test_pdf_pages_are_numbered(user):
    assert await extract_text(user, build_pdf("Hello", page_count=2)) == "[Page 1]\nHello\n[Page 2]\nHello"


async def test_content_is_read_without_storing_it(server, settings):
    assert await extract_content_text(server.resources, build_pdf("Hello")) == "[Page 1]\nHello"
    assert list(settings.data_directory.glob("attachments/*")) == []


@pytest.mark.parametrize(
    ("annotation", "expected_line"),
    [
        ("/Subtype/Widget/FT/Tx/T(Name)/V(Ada)", "[Field] Name: Ada"),
        ("/Subtype/Widget/FT/Btn/T(Member)/V/Off", "[Field] Member: (not selected)"),
        ("/Subtype/Widget/FT/Ch/T(Country)/Opt[[(1)(Peru)][(2)(Chile)]]/V(2)", "[Field] Country: Chile"),
        ("/Subtype/FreeText/Contents(Signed in Rome)", "[Comment] Signed in Rome"),
    ],
)
async def test_pdf_form_values_and_comments_are_read(user, annotation, expected_line):
    assert (await extract_text(user, build_pdf("Form", annotation=annotation))).endswith(expected_line)


async def test_image_beside_a_text_layer_is_recognized(user):
    text = await extract_text(user, build_pdf("Expense report", image=draw_text_image()))

    assert text == f"[Page 1]\nExpense report\n{RECEIPT_TEXT}"


@pytest.mark.parametrize("angle", [0, 90, 180, 270])
async def test_scanned_page_is_recognized_in_any_orientation(user, angle):
    content = save_to_bytes(draw_text_image().rotate(angle, expand=True), "PDF", resolution=200)

    assert await extract_text(user, content) == f"[Page 1]\n{RECEIPT_TEXT}"


async def test_scan_over_the_page_limit_is_refused(user):
    page = Image.new("L", (10, 10))
    content = save_to_bytes(page, "PDF", save_all=True, append_images=[page] * MAX_OCR_PAGE_COUNT)
    attachment = await upload_file(user, content)

    assert_error(await user.get(f"/attachments/{attachment['id']}/text"), 422, "too_many_scanned_pages")


async def test_text_on_a_transparent_background_is_recognized(user):
    content = save_to_bytes(draw_text_image(mode="RGBA", background=(0, 0, 0, 0)), "PNG")

    assert await extract_text(user, content) == RECEIPT_TEXT


async def test_text_under_a_shadow_is_recognized(user):
    image = draw_text_image(mode="L")
    shadow = (
        Image.linear_gradient("L").resize(image.size).point(lambda value: max(70, min(255, 900 - 6 * value)))
    )

    assert await extract_text(user, save_to_bytes(ImageChops.multiply(image, shadow), "JPEG")) == RECEIPT_TEXT


async def test_text_between_table_borders_is_recognized_in_dark_mode(user):
    image = draw_text_image(mode="L")
    for top in (24, 79, 134):
        ImageDraw.Draw(image).rectangle((20, top, 540, top + 55), outline="black", width=2)

    assert await extract_text(user, save_to_bytes(ImageChops.invert(image), "PNG")) == RECEIPT_TEXT


async def test_image_without_text_has_empty_text(user):
    assert await extract_text(user, save_to_bytes(Image.radial_gradient("L"), "PNG")) == ""


async def test_device_text_is_preferred(user):
    assert await extract_text(user, build_image(), ocrText="Read on the phone") == "Read on the phone"


@pytest.mark.parametrize("device_text", [" ", "|~ ;; _i"])
async def test_unusable_device_text_falls_back_to_the_server(user, device_text):
    assert await extract_text(user, build_image("HEIF"), ocrText=device_text) == RECEIPT_TEXT


async def test_missing_tesseract_is_reported_until_it_is_installed(user, settings):
    attachment = await upload_file(user, build_image())
    tesseract_path, settings.tesseract_path = settings.tesseract_path, "missing-program"
    assert_error(await user.get(f"/attachments/{attachment['id']}/text"), 503, "ocr_unavailable")

    settings.tesseract_path = tesseract_path

    assert await get_file_text(user, attachment["id"]) == RECEIPT_TEXT


async def test_text_layer_is_read_without_tesseract_and_the_gap_is_stated(user, settings):
    settings.tesseract_path = "missing-program"

    text = await extract_text(user, build_pdf("Report", image=draw_text_image()))

    assert text == f"[Page 1]\nReport\n{UNREAD_IMAGE_NOTE}"


@pytest.mark.parametrize("rotation", [90, 180, 270])
async def test_rotated_page_keeps_its_word_order(user, rotation):
    document = pypdfium2.PdfDocument(build_pdf("Pay) Tj 30 0 Td (Ada) Tj 30 0 Td (today"))
    document[0].set_rotation(rotation)

    assert await extract_text(user, save_to_bytes(document)) == "[Page 1]\nPay Ada today"


async def test_spanish_text_is_recognized(user):
    text = "Señor Muñoz: ¿cuánto cuesta?\nFactura número 42, año 2027"

    assert await extract_text(user, build_multilingual_image(text)) == text


async def test_lines_in_a_script_that_the_device_skipped_are_added(user):
    content = build_multilingual_image(f"Garden Market receipt\n{CHINESE_LINE}")

    device_line, added_line = (await extract_text(user, content, ocrText="Read on the phone")).splitlines()

    assert device_line == "Read on the phone"
    # Tesseract misreads some Chinese characters.
    assert SequenceMatcher(a=added_line, b=CHINESE_LINE).ratio() >= 0.8


def test_photo_without_text_is_not_retried_in_other_orientations(settings, tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)
    run_attempt = Mock(wraps=ocr._run_attempt)
    monkeypatch.setattr(ocr, "_run_attempt", run_attempt)
    photo = Image.frombytes("L", (8, 8), random.Random(1).randbytes(64)).resize((400, 400))

    assert ocr.recognize_text(find_programs(settings), photo) == ""
    assert run_attempt.call_count == 2
