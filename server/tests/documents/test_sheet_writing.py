from datetime import date, datetime
from io import BytesIO

import openpyxl
import pytest
from openpyxl.chart import BarChart, Reference
from openpyxl.chart.data_source import NumData
from openpyxl.comments import Comment
from openpyxl.utils.datetime import MAC_EPOCH
from openpyxl.workbook.defined_name import DefinedName
from openpyxl.worksheet.table import Table

from tests.support.file_builders import create_workbook, replace_in_part, save_to_bytes
from tests.support.files import download_file, download_tool_file, upload_file

COST_ROWS = [["Item", "Cost"], ["Rent", 900], ["Food", 300]]
INSERT_GAS = {"action": "insert_rows", "rows": [["Gas", 40]]}


def load_workbook(content, **options):
    return openpyxl.load_workbook(BytesIO(content), **options)


def list_values(content):
    return list(load_workbook(content, data_only=True).active.values)


def create_budget():
    return create_workbook([*COST_ROWS, ["Total", "=SUM(B2:B3)"]])


@pytest.fixture
def run_update(user, agent):
    async def run_update(content, edit):
        file_id = (await upload_file(user, content))["id"]
        return await user.run_tool(
            agent, "update_spreadsheet", file_id=file_id, edits=[{"sheet": "Data"} | edit]
        )

    return run_update


@pytest.fixture
def update_workbook(user, run_update):
    async def update_workbook(workbook, edit):
        return await download_tool_file(user, await run_update(save_to_bytes(workbook), edit))

    return update_workbook


async def test_created_workbook_has_typed_cells_and_computed_values(user, agent):
    values = ["007", 2.5, True, {"date": "2027-02-01"}, {"number": 0.2, "format": "0%"}]
    sheets = [
        {
            "name": "Totals",
            "rows": [["Sum", "Label"], [{"formula": "'Q1 data'!B2*2"}, {"formula": '"a"&"b"'}]],
        },
        {"name": "Q1 data", "rows": [list("ABCDE"), values]},
    ]

    message = await user.run_tool(agent, "create_spreadsheet", file_name="Costs", sheets=sheets)

    workbook = load_workbook(await download_tool_file(user, message), data_only=True)
    assert list(workbook["Totals"].values)[1] == (5, "ab")
    assert list(workbook["Q1 data"].values)[1] == ("007", 2.5, True, datetime(2027, 2, 1), 0.2)
    assert workbook["Q1 data"]["E2"].number_format == "0%"


async def test_text_that_looks_like_a_formula_stays_text(user, agent):
    texts = ["=1+1", "+49 30 1234", "@SUM(A1)", "#N/A", " <b>&"]

    message = await user.run_tool(
        agent, "create_spreadsheet", file_name="A", sheets=[{"name": "A", "rows": [texts]}]
    )

    cells = load_workbook(await download_tool_file(user, message)).active[1]
    assert [(cell.value, cell.data_type) for cell in cells] == [(text, "s") for text in texts]


async def test_long_text_wraps_in_a_row_that_is_tall_enough(user, agent):
    sheets = [{"name": "A", "rows": [["Note"], ["word " * 16]]}]

    message = await user.run_tool(agent, "create_spreadsheet", file_name="A", sheets=sheets)

    sheet = load_workbook(await download_tool_file(user, message)).active
    assert (sheet["A2"].alignment.wrap_text, sheet.row_dimensions[2].height) == (True, 30)


async def test_fault_26_added_row_updates_the_total_and_the_chart(user, run_update):
    workbook = create_budget()
    workbook.active["B3"].number_format = "0.00"
    chart = BarChart()
    chart.add_data(Reference(workbook.active, range_string="Data!B2:B3"))
    chart.series[0].val.numRef.numCache = NumData()
    workbook.active.add_chart(chart, "A6")
    original_content = save_to_bytes(workbook)

    content = await download_tool_file(user, await run_update(original_content, INSERT_GAS))

    sheet = load_workbook(content).active
    chart_values = sheet._charts[0].series[0].val.numRef
    assert list_values(content)[3:] == [("Gas", 40), ("Total", 1240)]
    assert (sheet["B5"].value, sheet["B4"].number_format) == ("=SUM(B2:B4)", "0.00")
    assert chart_values.f == "'Data'!$B$2:$B$4"
    assert [float(point.v) for point in chart_values.numCache.pt] == [900, 300, 40]
    new_version, _ = await user.list_items("/attachments")
    assert await download_file(user, new_version["previousVersionId"]) == original_content


@pytest.mark.parametrize("row_number", [2, 3])
async def test_row_inserted_above_or_among_the_data_joins_the_total(update_workbook, row_number):
    content = await update_workbook(create_budget(), INSERT_GAS | {"row_number": row_number})

    assert list_values(content)[row_number - 1] == ("Gas", 40)
    assert list_values(content)[-1] == ("Total", 1240)


async def test_row_is_added_to_data_between_title_and_empty_rows(update_workbook):
    workbook = create_workbook([["Budget"], [], *COST_ROWS, [], ["Total", "=SUM(B4:B5)"], ["Checked by Ada"]])

    assert list_values(await update_workbook(workbook, INSERT_GAS))[5:8] == [
        ("Gas", 40),
        (None, None),
        ("Total", 1240),
    ]


async def test_row_is_added_above_a_subtotal_that_a_grand_total_includes(update_workbook):
    workbook = create_budget()
    workbook.active.append(["Tax", "=B4/10"])
    workbook.active.append(["Due", "=SUM(B4:B5)"])

    content = await update_workbook(workbook, INSERT_GAS)

    assert list_values(content)[3:] == [("Gas", 40), ("Total", 1240), ("Tax", 124), ("Due", 1364)]


async def test_sheet_with_two_totalled_lists_needs_a_row_number(run_update):
    workbook = create_budget()
    for row in (["Salary", 2000], ["Bonus", 100], ["Income", "=SUM(B5:B6)"]):
        workbook.active.append(row)

    assert "row_number" in (await run_update(save_to_bytes(workbook), INSERT_GAS))["error"]["message"]


async def test_new_total_row_is_not_counted_by_an_existing_sum(update_workbook):
    workbook = create_workbook(COST_ROWS)
    workbook.create_sheet("Summary")["A1"] = "=SUM(Data!B2:B3)"

    content = await update_workbook(
        workbook, {"action": "insert_rows", "rows": [["Sum", {"formula": "SUM(B2:B3)"}]]}
    )

    assert load_workbook(content, data_only=True)["Summary"]["A1"].value == 1200


async def test_deleted_row_leaves_the_total(update_workbook):
    content = await update_workbook(create_budget(), {"action": "delete_rows", "row_number": 2})

    assert list_values(content)[1:] == [("Food", 300), ("Total", 300)]


async def test_shared_formulas_move_with_their_rows(user, run_update):
    content = save_to_bytes(create_workbook([["Rent", 900, "=B1*2"], ["Food", 300, "=B2*2"]]))
    for old_xml, new_xml in (
        ("<f>B1", '<f t="shared" si="0" ref="C1:C2">B1'),
        ("<f>B2*2", '<f t="shared" si="0">'),
    ):
        content = replace_in_part(content, "xl/worksheets/sheet1.xml", old_xml, new_xml)

    edited = await download_tool_file(user, await run_update(content, INSERT_GAS | {"row_number": 2}))

    assert list_values(edited) == [("Rent", 900, 1800), ("Gas", 40, None), ("Food", 300, 600)]


async def test_tables_names_merges_and_comments_follow_inserted_rows(update_workbook):
    workbook = create_workbook([*COST_ROWS, [], ["Footer"]])
    workbook.active.add_table(Table(displayName="Costs", ref="A1:B3"))
    workbook.active.merge_cells("A5:B5")
    workbook.active["A5"].comment = Comment("Checked", "Ada")
    workbook.defined_names["Amounts"] = DefinedName("Amounts", attr_text="Data!$B$2:$B$3")

    edited = load_workbook(await update_workbook(workbook, INSERT_GAS | {"row_number": 4}))

    assert edited.active.tables["Costs"].ref == "A1:B4"
    assert str(edited.active.merged_cells) == "A6:B6"
    assert edited.active["A6"].comment.text == "Checked"
    assert edited.defined_names["Amounts"].value == "Data!$B$2:$B$4"


async def test_set_date_keeps_the_cell_format_and_the_date_system(update_workbook):
    workbook = create_workbook([[date(2027, 1, 1)]])
    workbook.epoch = MAC_EPOCH
    workbook.active["A1"].number_format = "dd.mm.yyyy"

    edit = {"action": "set_cells", "start_cell": "A1", "rows": [[{"date": "2027-02-01"}]]}
    cell = load_workbook(await update_workbook(workbook, edit)).active["A1"]

    assert (cell.value, cell.number_format) == (datetime(2027, 2, 1), "dd.mm.yyyy")


async def test_formula_that_libreoffice_cannot_calculate_is_reported(run_update):
    message = await run_update(save_to_bytes(create_workbook([["=_xlfn.FUTURE(1)"]])), INSERT_GAS)

    assert "keep their old value until Excel opens the file: Data!A1" in message["toolCall"]["result"]


@pytest.mark.parametrize(
    "edit",
    [
        INSERT_GAS | {"sheet": "Missing"},
        {"action": "add_sheet", "sheet": "DATA"},
        {"action": "set_cells", "start_cell": "D1", "rows": [[{"formula": "SUMME(B2:B3)"}]]},
        {"action": "set_cells", "start_cell": "ZZZ1", "rows": [[1]]},
        {"action": "set_cells", "start_cell": "B1", "rows": [["Price"]]},
        {"action": "delete_rows", "row_number": 1},
    ],
)
async def test_invalid_edit_creates_no_version(user, run_update, edit):
    workbook = create_workbook(COST_ROWS)
    workbook.active.add_table(Table(displayName="Costs", ref="A1:B3"))

    assert (await run_update(save_to_bytes(workbook), edit))["error"]["code"] == "invalid_edit"
    assert len(await user.list_items("/attachments")) == 1


async def test_formula_that_results_in_a_date_gets_a_date_format(user, agent):
    formulas = ["A2+30", "EDATE(A2,1)", "B2-A2", "EDATE(A2,1)-A2", "YEAR(A2)"]
    rows = [["Start"], [{"date": "2027-01-05"}, *({"formula": formula} for formula in formulas)]]

    message = await user.run_tool(
        agent, "create_spreadsheet", file_name="Plan", sheets=[{"name": "Data", "rows": rows}]
    )

    values = list_values(await download_tool_file(user, message))[1]
    assert values[1:] == (datetime(2027, 2, 4), datetime(2027, 2, 5), 30, 31, 2027)
