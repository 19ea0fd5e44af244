import pytest
from PIL import Image, ImageChops, ImageDraw

from deskmates.documents.readers.pages import MAX_OCR_PAGE_COUNT
from deskmates.documents.text import UNREAD_IMAGE_NOTE, extract_content_text
from tests.support.assertions import assert_error
from tests.support.file_builders import RECEIPT_TEXT, build_image, build_pdf, draw_text_image, save_to_bytes
from tests.support.files import extract_text, get_file_text, upload_file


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
