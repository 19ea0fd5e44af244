import pytest

from deskmates.documents.errors import InvalidEditError
from deskmates.documents.sheets.formulas import normalize_formula
from deskmates.documents.sheets.references import RowShift


@pytest.mark.parametrize(
    ("formula", "expected_formula"),
    [
        ("SUM(B2:B4)", "SUM(B2:B5)"),
        ("SUM($B$2:$B$9)+B5", "SUM($B$2:$B$10)+B6"),
        ("SUM(B4:D4)", "SUM(B4:D4)"),
        ("$4:$4", "$4:$4"),
        ("SUM(B:B)+SUM(6:7)", "SUM(B:B)+SUM(7:8)"),
        ("SUM(B2:B1048576)", "SUM(B2:B1048576)"),
        ('LOG10(B6)&"B6"&1E10&100', 'LOG10(B7)&"B6"&1E10&100'),
        ("'It''s Q6'!B6+Other!B6+Q6!B6+'Q6 x'!B:B", "'It''s Q6'!B7+Other!B6+Q6!B6+'Q6 x'!B:B"),
        ("Table10[[#This Row],[FY27]]+Rate_B6", "Table10[[#This Row],[FY27]]+Rate_B6"),
    ],
)
def test_insertion_adjusts_references(formula, expected_formula):
    shift = RowShift("It's Q6", row_number=5, row_count=1, continued_row_number=4)

    assert shift.shift_formula(formula, "It's Q6") == expected_formula


def test_running_total_does_not_grow_over_new_rows():
    shift = RowShift("Data", row_number=5, row_count=1, continued_row_number=4)

    assert shift.shift_formula("SUM(B$2:B4)/SUM(B$2:B$4)", "Data", 4) == "SUM(B$2:B4)/SUM(B$2:B$5)"


@pytest.mark.parametrize(
    ("formula", "expected_formula"),
    [("SUM(B2:B4)", "SUM(B2:B2)"), ("SUM(B4:B9)", "SUM(B3:B7)"), ("B3+B5", "#REF!+B3")],
)
def test_deletion_adjusts_references(formula, expected_formula):
    assert RowShift("Data", row_number=3, row_count=-2).shift_formula(formula, "Data") == expected_formula


@pytest.mark.parametrize(
    ("formula", "expected_formula"),
    [("=SUM('Q1 costs'!B2:B4)", "SUM('Q1 costs'!B2:B4)"), ('concat(A1,"a|b;")', '_xlfn.CONCAT(A1,"a|b;")')],
)
def test_formula_is_normalized(formula, expected_formula):
    assert normalize_formula(formula) == expected_formula


@pytest.mark.parametrize(
    "formula",
    ["SUM(B2", "A1)", "A1+", "", "SUM(A1;A2)", "WEBSERVICE(A1)", "program|topic!A1", "'[Other.xlsx]S'!A1"],
)
def test_invalid_or_external_formula_is_refused(formula):
    with pytest.raises(InvalidEditError):
        normalize_formula(formula)
