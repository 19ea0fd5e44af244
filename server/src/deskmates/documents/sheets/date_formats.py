"""Gives a new formula that results in a date a date format, as Excel does when one is typed."""

import re

from openpyxl.styles.numbers import is_datetime

from deskmates.documents.office.package import Element
from deskmates.documents.sheets.styles import StyleSheet

FORMATS_BY_KIND = {"date": "yyyy-mm-dd", "datetime": "yyyy-mm-dd hh:mm", "time": "[h]:mm:ss"}
# A smaller result, as of EDATE(A1,1)-A1, is a number of days.
MIN_DATE_SERIAL = 10_000

# LibreOffice infers no format for these functions.
_DATE_FUNCTION_PATTERN = re.compile(r"(EDATE|EOMONTH|WORKDAY(\.INTL)?|DATEVALUE)\(", re.IGNORECASE)


def apply_date_format(
    cell: Element, styles: StyleSheet, calculated_cell: Element, calculated_styles: StyleSheet
) -> None:
    if calculated_cell.get("t", "n") != "n":
        return
    kind = is_datetime(calculated_styles.get_number_format(calculated_cell.get("s", "0")))
    if kind is None and _DATE_FUNCTION_PATTERN.match(cell.findtext("{*}f") or ""):
        kind = "date"
    if kind is None or (kind != "time" and float(calculated_cell.findtext("{*}v") or 0) < MIN_DATE_SERIAL):
        return
    style_index = cell.get("s", "0")
    if styles.get_number_format(style_index) == "General":
        cell.set("s", styles.derive_formatted_style(style_index, FORMATS_BY_KIND[kind]))
