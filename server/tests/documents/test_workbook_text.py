import zipfile
from datetime import date, datetime, time, timedelta
from io import BytesIO

import pytest
from openpyxl.comments import Comment
from openpyxl.utils.datetime import MAC_EPOCH

from tests.support.assertions import assert_error
from tests.support.file_builders import (
    build_xlsx,
    build_zip,
    create_workbook,
    read_parts,
    replace_in_part,
    save_to_bytes,
)
from tests.support.files import extract_text, upload_file

SHEET_PART_NAME = "xl/worksheets/sheet1.xml"


async def test_title_and_empty_rows_keep_their_positions(user):
    rows = [[], [None, "Costs 2027"], [], [None, "Item", "Note", "Cost"], [], [None, "Rent", None, 900]]

    assert (await extract_text(user, build_xlsx(rows))).splitlines() == [
        "[Sheet Data]",
        "Row | B | C | D",
        "2 | Costs 2027",
        "4 | Item | Note | Cost",
        "6 | Rent |  | 900",
    ]


@pytest.mark.parametrize(
    "number_format",
    [
        "dd/mm/yyyy",
        "m/d/yy",
        "d.m.yyyy",
        "mmm-yy",
        "[$-F800]dddd\\,\\ mmmm\\ dd\\,\\ yyyy",
        'yyyy"年"m"月"d"日"',
    ],
)
async def test_date_is_iso_in_any_number_format(user, number_format):
    workbook = create_workbook([[date(2027, 2, 1)]])
    workbook.active["A1"].number_format = number_format

    assert (await extract_text(user, save_to_bytes(workbook))).endswith("1 | 2027-02-01")


@pytest.mark.parametrize("format_id", [31, 58])
async def test_date_in_an_east_asian_builtin_format_is_iso(user, format_id):
    workbook = create_workbook([[date(2027, 2, 1)]])
    workbook.active["A1"].number_format = "mm-dd-yy"
    content = replace_in_part(
        save_to_bytes(workbook), "xl/styles.xml", 'numFmtId="14"', f'numFmtId="{format_id}"'
    )

    assert (await extract_text(user, content)).endswith("1 | 2027-02-01")


async def test_values_of_each_type_in_the_1904_date_system(user):
    times = [datetime(2027, 2, 1, 9, 30), time(9, 30), timedelta(hours=26)]
    workbook = create_workbook([times, [0.1 + 0.2, 4006381333931, True, "#N/A", "007", "01/02/2027"]])
    workbook.epoch = MAC_EPOCH

    assert (await extract_text(user, save_to_bytes(workbook))).splitlines()[2:] == [
        "1 | 2027-02-01T09:30:00 | 09:30:00 | 26:00:00",
        "2 | 0.3 | 4006381333931 | TRUE | #N/A | 007 | 01/02/2027",
    ]


@pytest.mark.parametrize("value_xml", ["", "<v></v>", "<v>0</v>"])
async def test_formula_saved_without_its_value_is_calculated(user, value_xml):
    content = replace_in_part(build_xlsx([[2, 3, "=A1*B1"]]), SHEET_PART_NAME, "<v></v>", value_xml)

    assert (await extract_text(user, content)).splitlines()[2:] == ["1 | 2 | 3 | 6", "[Formula] C1 =A1*B1"]


async def test_saved_formula_value_is_read_without_libreoffice(user, settings):
    settings.libreoffice_path = "missing-program"
    content = replace_in_part(build_xlsx([[2, 3, "=A1*B1"]]), SHEET_PART_NAME, "<v></v>", "<v>6</v>")

    assert "1 | 2 | 3 | 6" in await extract_text(user, content)


async def test_comments_and_hidden_and_empty_sheets_are_read(user):
    workbook = create_workbook([])
    sheet = workbook.create_sheet("Rates")
    sheet.sheet_state = "hidden"
    sheet["A1"] = 7
    sheet["A1"].comment = Comment("Since March", "Ada")

    assert (await extract_text(user, save_to_bytes(workbook))).splitlines() == [
        "[Sheet Data]",
        "[Sheet Rates] (hidden)",
        "Row | A",
        "1 | 7",
        "[Comment] A1: Since March",
    ]


async def test_workbook_that_spans_the_whole_grid_is_refused(user):
    workbook = create_workbook([[1]])
    workbook.active["XFD1048576"] = 1
    attachment = await upload_file(user, save_to_bytes(workbook))

    assert_error(await user.get(f"/attachments/{attachment['id']}/text"), 422, "file_too_complex")


async def test_truncated_sheet_is_reported_as_damaged(user):
    parts = read_parts(build_xlsx([[number] for number in range(100)]))
    attachment = await upload_file(user, build_zip(parts | {SHEET_PART_NAME: parts[SHEET_PART_NAME][:2000]}))

    assert_error(await user.get(f"/attachments/{attachment['id']}/text"), 422, "file_damaged")


async def test_printed_header_is_read_without_its_codes(user):
    workbook = create_workbook([[1]])
    workbook.active.oddHeader.center.text = '&"Arial,Bold"&14R&&D budget'

    assert (await extract_text(user, save_to_bytes(workbook))).endswith("[Header] R&D budget")


@pytest.mark.parametrize(
    ("old_text", "new_text"), [("/", "\\"), ("sheet1", "Sheet1"), ("Content_T", "content_t")]
)
async def test_part_names_may_have_backslashes_or_another_letter_case(user, old_text, new_text):
    parts = {
        name.replace(old_text, new_text): part for name, part in read_parts(build_xlsx([["Rent"]])).items()
    }

    assert (await extract_text(user, build_zip(parts))).endswith("1 | Rent")


async def test_inconsistent_zip_timestamp_field_is_ignored(user):
    output = BytesIO(build_xlsx([["Rent"]]))
    entry = zipfile.ZipInfo("docProps/custom.xml")
    # The flags announce one timestamp, and the field holds three.
    entry.extra = b"UT\x0d\x00\x02" + bytes(12)
    with zipfile.ZipFile(output, "a") as archive:
        archive.writestr(entry, "<Properties/>")

    assert (await extract_text(user, output.getvalue())).endswith("1 | Rent")


async def test_smart_art_is_read(user):
    relationships = (
        '<Relationships><Relationship Id="r" Type="relationships/{0}" Target="/{0}.xml"/></Relationships>'
    )
    parts = read_parts(build_xlsx([["Rent"]])) | {
        "xl/worksheets/_rels/sheet1.xml.rels": relationships.format("drawing"),
        "drawing.xml": "<wsDr/>",
        "_rels/drawing.xml.rels": relationships.format("diagramData"),
        "diagramData.xml": "<dataModel><pt><t><p><r><t>Plan</t></r></p></t></pt></dataModel>",
    }

    assert (await extract_text(user, build_zip(parts))).endswith("[Diagram] Plan")
