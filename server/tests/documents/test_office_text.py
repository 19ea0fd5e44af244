import docx
import pptx
import pytest
from docx.oxml.ns import nsdecls
from pptx.chart.data import CategoryChartData
from pptx.enum.chart import XL_CHART_TYPE

from tests.support.file_builders import build_docx, build_zip, read_parts, replace_in_part, save_to_bytes
from tests.support.files import extract_text

FOOTNOTES_RELATIONSHIP = (
    '<Relationship Id="notes" Target="footnotes.xml" '
    'Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/footnotes"/></Relationships>'
)
RUN = "<w:r><w:t>Ref_7*</w:t></w:r>"


async def test_fault_27_tracked_insertion_is_read_and_deletion_is_not(user):
    content = build_docx(
        body_xml='<w:p><w:r><w:t xml:space="preserve">Pay within </w:t></w:r>'
        '<w:del w:id="1" w:author="A"><w:r><w:delText>30</w:delText></w:r></w:del>'
        '<w:ins w:id="2" w:author="A"><w:r><w:rPr><w:b/></w:rPr><w:t>90</w:t></w:r></w:ins>'
        '<w:r><w:t xml:space="preserve"> days</w:t></w:r></w:p>'
    )

    assert await extract_text(user, content) == "Pay within 90 days"


@pytest.mark.parametrize(
    "body_xml",
    [
        f"<w:sdt><w:sdtContent><w:p>{RUN}</w:p></w:sdtContent></w:sdt>",
        f"<w:p><w:sdt><w:sdtContent>{RUN}</w:sdtContent></w:sdt></w:p>",
        f"<w:tbl><w:sdt><w:sdtContent><w:tr><w:tc><w:p>{RUN}</w:p></w:tc></w:tr></w:sdtContent></w:sdt></w:tbl>",
        f"<w:tbl><w:tr><w:tc><w:tbl><w:tr><w:tc><w:p>{RUN}</w:p></w:tc></w:tr></w:tbl><w:p/></w:tc></w:tr></w:tbl>",
        f"<w:p><w:smartTag>{RUN}</w:smartTag></w:p>",
        f"<w:p><w:customXml>{RUN}</w:customXml></w:p>",
        f'<w:p><w:fldSimple w:instr="MERGEFIELD Name">{RUN}</w:fldSimple></w:p>',
        f"<w:p><w:moveFrom>{RUN}</w:moveFrom><w:moveTo>{RUN}</w:moveTo></w:p>",
        '<w:p><w:r><w:pict><shape xmlns="urn:schemas-microsoft-com:vml"><textbox>'
        f"<w:txbxContent><w:p>{RUN}</w:p></w:txbxContent></textbox></shape></w:pict></w:r></w:p>",
    ],
    ids=[
        "control",
        "inline_control",
        "row_control",
        "nested_table",
        "smart_tag",
        "custom_xml",
        "field",
        "move",
        "text_box",
    ],
)
async def test_text_in_a_container_is_read_once_and_unescaped(user, body_xml):
    assert (await extract_text(user, build_docx("Form", body_xml=body_xml))).count("Ref_7*") == 1


async def test_document_structure_is_kept(user):
    document = docx.Document()
    document.sections[0].header.paragraphs[0].text = "Acme Ltd"
    document.sections[0].footer.paragraphs[0].text = "Confidential"
    document.add_heading("Terms", 2)
    document.add_comment(document.add_paragraph("Pay rent", "List Number").runs, "Monthly?")
    table = document.add_table(1, 2)
    table.cell(0, 0).text, table.cell(0, 1).text = "Rent", "900"

    assert (await extract_text(user, save_to_bytes(document))).splitlines() == [
        "## Terms",
        "1. Pay rent",
        "| Rent | 900 |",
        "[Header] Acme Ltd",
        "[Footer] Confidential",
        "[Comment] Monthly?",
    ]


async def test_footnote_is_linked_to_its_reference(user):
    content = build_docx(body_xml='<w:p><w:r><w:t>Fee</w:t><w:footnoteReference w:id="2"/></w:r></w:p>')
    content = replace_in_part(
        content, "word/_rels/document.xml.rels", "</Relationships>", FOOTNOTES_RELATIONSHIP
    )
    footnotes = (
        f'<w:footnotes {nsdecls("w")}><w:footnote w:id="2"><w:p>{RUN}</w:p></w:footnote></w:footnotes>'
    )

    text = await extract_text(user, build_zip(read_parts(content) | {"word/footnotes.xml": footnotes}))

    assert text == "Fee[^1]\n[^1]: Ref_7*"


async def test_empty_document_has_empty_text(user):
    assert await extract_text(user, build_docx()) == ""


async def test_slides_are_numbered_and_include_groups_notes_and_charts(user):
    presentation = pptx.Presentation()
    first_slide, second_slide = (
        presentation.slides.add_slide(presentation.slide_layouts[5]) for _ in range(2)
    )
    first_slide.shapes.title.text = "Plan"
    first_slide.shapes.add_group_shape().shapes.add_textbox(0, 0, 9, 9).text = "Grouped"
    first_slide.notes_slide.notes_text_frame.text = "Speak slowly"
    chart_data = CategoryChartData()
    chart_data.categories = ["Q1"]
    chart_data.add_series("Sales", [12])
    second_slide.shapes.add_chart(XL_CHART_TYPE.PIE, 0, 0, 9, 9, chart_data)

    assert (await extract_text(user, save_to_bytes(presentation))).splitlines() == [
        "[Slide 1]",
        "## Plan",
        "Grouped",
        "Speak slowly",
        "[Slide 2]",
        "|  | Sales |",
        "| Q1 | 12 |",
    ]


@pytest.mark.parametrize(
    ("run_xml", "expected_text"),
    [
        ("<w:t>10</w:t><w:noBreakHyphen/><w:t>12</w:t>", "10-12"),
        ('<w:sym w:font="Wingdings" w:char="F0FE"/>', "☒"),
        (f"<w:ruby><w:rt/><w:rubyBase>{RUN}</w:rubyBase></w:ruby>", "Ref_7*"),
        (
            '<w:fldChar w:fldCharType="begin"><w:ffData><w:checkBox><w:checked/></w:checkBox></w:ffData>'
            '</w:fldChar></w:r><w:r><w:fldChar w:fldCharType="end"/>',
            "☒",
        ),
    ],
)
async def test_characters_stored_as_elements_are_read(user, run_xml, expected_text):
    assert await extract_text(user, build_docx(body_xml=f"<w:p><w:r>{run_xml}</w:r></w:p>")) == expected_text


async def test_slide_footer_is_read_once(user):
    presentation = pptx.Presentation()
    for _ in range(2):
        placeholder = presentation.slides.add_slide(presentation.slide_layouts[5]).shapes.title
        placeholder.text = "Confidential"
        placeholder.element.ph.set("type", "ftr")

    assert (
        await extract_text(user, save_to_bytes(presentation)) == "[Slide 1]\n[Footer] Confidential\n[Slide 2]"
    )
