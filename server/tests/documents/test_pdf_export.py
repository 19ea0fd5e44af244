import asyncio
from io import BytesIO

import docx
import pptx
import pypdfium2
import pytest
from aiohttp import web
from docx.opc.constants import RELATIONSHIP_TYPE
from docx.oxml.ns import qn

from dev.loopback import serve_on_loopback
from tests.support.assertions import assert_error
from tests.support.file_builders import build_docx, build_image, build_pdf, build_xlsx, save_to_bytes
from tests.support.files import download_file, export_file, extract_text, get_file_text, upload_file

MIXED_SCRIPT_TEXT = "It’s €90, Łódź, Привет, 你好"


def build_pptx(title):
    presentation = pptx.Presentation()
    presentation.slides.add_slide(presentation.slide_layouts[5]).shapes.title.text = title
    return save_to_bytes(presentation)


async def export_content(user, content):
    return await export_file(user, (await upload_file(user, content, "Report"))["id"])


async def count_images(user, attachment):
    document = pypdfium2.PdfDocument(await download_file(user, attachment["id"]))
    return sum(len(list(page.get_objects(filter=[pypdfium2.raw.FPDF_PAGEOBJ_IMAGE]))) for page in document)


@pytest.fixture
def requested_paths():
    return []


@pytest.fixture(params=["http", "file"])
async def linked_base_url(request, tmp_path, requested_paths):
    """The URL of a directory with `linked.png` and `linked.txt`."""
    (tmp_path / "linked.png").write_bytes(build_image())
    (tmp_path / "linked.txt").write_text("LINKED")

    async def serve_file(http_request):
        requested_paths.append(http_request.path)
        return web.FileResponse(tmp_path / http_request.match_info["name"])

    application = web.Application()
    application.router.add_route("*", "/{name}", serve_file)
    async with serve_on_loopback(application) as url:
        yield url if request.param == "http" else tmp_path.as_uri()


async def test_fault_28_export_keeps_the_table_and_every_script(user):
    document = docx.Document(BytesIO(build_docx(MIXED_SCRIPT_TEXT)))
    table = document.add_table(1, 2, "Table Grid")
    table.cell(0, 0).text, table.cell(0, 1).text = "Rent", "900"

    pdf = await export_content(user, save_to_bytes(document))

    assert (pdf["fileName"], pdf["mime"]) == ("Report.pdf", "application/pdf")
    assert await get_file_text(user, pdf["id"]) == f"[Page 1]\n{MIXED_SCRIPT_TEXT}\nRent 900"


@pytest.mark.parametrize(
    ("build_content", "expected_text"),
    [(lambda: build_xlsx([[20, 3, "=A1*B1"]]), "20 3 60"), (lambda: build_pptx("Roadmap"), "Roadmap")],
)
async def test_workbook_and_presentation_are_exported(user, build_content, expected_text):
    assert expected_text in await get_file_text(user, (await export_content(user, build_content()))["id"])


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
async def test_image_is_exported(user, image_format):
    assert await count_images(user, await export_content(user, build_image(image_format))) == 1


async def test_export_of_a_pdf_is_that_pdf(user):
    attachment = await upload_file(user, build_pdf("Hello"))

    assert await export_file(user, attachment["id"]) == attachment


async def test_repeated_and_concurrent_exports_make_one_pdf(user):
    file_id = (await upload_file(user, build_image()))["id"]

    exports = await asyncio.gather(export_file(user, file_id), export_file(user, file_id))

    assert exports == [await export_file(user, file_id)] * 2
    assert len(await user.list_items("/attachments")) == 2


async def test_reply_is_exported_without_markdown_symbols(user, other_user, agent, socket, model):
    model.queue_replies(f"# Offer\n\n**{MIXED_SCRIPT_TEXT}**")
    path = f"/messages/{(await socket.run_turn(agent))['message']['id']}/pdf"

    pdf = await user.create_record(path)

    assert await get_file_text(user, pdf["id"]) == f"[Page 1]\nOffer\n{MIXED_SCRIPT_TEXT}"
    assert_error(await other_user.post(path), 404, "not_found")


async def test_user_message_is_not_exported(user, agent, socket):
    message = (await socket.send_message(agent, "Hello"))["message"]

    assert_error(await user.post(f"/messages/{message['id']}/pdf"), 409, "invalid_state")


async def test_missing_libreoffice_is_reported(user, settings):
    settings.libreoffice_path = "missing-program"
    attachment = await upload_file(user, build_docx("Hello"))

    assert_error(await user.post(f"/attachments/{attachment['id']}/pdf"), 503, "converter_unavailable")


async def test_reading_and_exporting_a_document_loads_no_links(user, linked_base_url, requested_paths):
    fields_xml = "".join(
        f'<w:p><w:fldSimple w:instr="{name} &quot;{linked_base_url}/{file_name}&quot; \\d"/></w:p>'
        for name, file_name in (("INCLUDEPICTURE", "linked.png"), ("INCLUDETEXT", "linked.txt"))
    )
    document = docx.Document(BytesIO(build_docx("Hello", body_xml=fields_xml)))
    document.add_picture(BytesIO(build_image()), width=100_000)
    [image] = document.add_picture(BytesIO(build_image()))._inline.xpath(".//a:blip")
    image.attrib.clear()
    link_id = document.part.relate_to(
        f"{linked_base_url}/linked.png", RELATIONSHIP_TYPE.IMAGE, is_external=True
    )
    image.set(qn("r:link"), link_id)

    pdf = await export_content(user, save_to_bytes(document))
    await extract_text(user, save_to_bytes(document))

    assert requested_paths == []
    assert await count_images(user, pdf) == 1
    assert "LINKED" not in await get_file_text(user, pdf["id"])


async def test_workbook_export_loads_no_links(user, linked_base_url, requested_paths):
    url = f"{linked_base_url}/linked.txt"

    pdf = await export_content(
        user, build_xlsx([["Rate", f'=_xlfn.WEBSERVICE("{url}")', f"=INDIRECT(\"'{url}'#$Sheet1.A1\")"]])
    )

    assert requested_paths == []
    assert "LINKED" not in await get_file_text(user, pdf["id"])


async def test_export_keeps_chinese_text_next_to_an_emoji(user):
    export = await export_content(user, build_docx("你好😀 世界"))

    assert set("你好世界") <= set(await get_file_text(user, export["id"]))
