"""Cell references in formulas, and their adjustment when rows are inserted or deleted."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from deskmates.documents.edits import MAX_ROW_NUMBER

INVALID_REFERENCE = "#REF!"

_TOKEN_PATTERN = re.compile(
    r"""
    "(?:[^"]|"")*"                                  # a string, which is skipped
    | (?<![\w.$])
      (?P<prefix>(?P<sheet>'(?:[^']|'')+'|(?:\[\d+\])?[\w.]+)!)?
      (?=\$?[A-Z]|\$?\d+:)                          # a number alone is no reference
      (?P<start_column>(?:\$?[A-Z]{1,3})?\$?)(?P<start_row>\d+)
      (?::(?P<end_column>(?:\$?[A-Z]{1,3})?\$?)(?P<end_row>\d+))?
      (?![\w.(!\[])
    | '(?:[^']|'')+'                                # a sheet name before a whole column, skipped
    | \[[^\[\]]*\]                                  # a table's column name, skipped
    """,
    re.VERBOSE | re.IGNORECASE,
)


def _get_sheet_name(reference: re.Match[str], default_name: str | None) -> str | None:
    name = reference["sheet"]
    return name.strip("'").replace("''", "'") if name else default_name


def iterate_column_ranges(formula: str, column_name: str) -> Iterator[range]:
    """Yield the row numbers of each range of `formula` that lies in `column_name` of its own sheet."""
    for reference in _TOKEN_PATTERN.finditer(formula):
        if reference["end_row"] and not reference["sheet"]:
            columns = {reference[group].strip("$").upper() for group in ("start_column", "end_column")}
            if columns == {column_name}:
                yield range(int(reference["start_row"]), int(reference["end_row"]) + 1)


@dataclass(frozen=True)
class RowShift:
    sheet_name: str
    row_number: int
    # Rows are inserted before `row_number`. A negative count deletes rows from `row_number` on.
    row_count: int
    # The adjacent row whose list the new rows continue. A range that ends or starts there grows over them.
    continued_row_number: int | None = None

    def shift_range(self, start: int, end: int) -> tuple[int, int] | None:
        """Return the new first and last row number, or None if every row of the range is deleted."""
        if start >= self.row_number:
            start = max(start + self.row_count, self.row_number)
        if end >= self.row_number:
            end = min(max(end + self.row_count, self.row_number - 1), MAX_ROW_NUMBER)
        return (start, end) if start <= end else None

    def shift_row(self, row_number: int) -> int:
        """Return the new number of a row, or of its successor if it is deleted."""
        return (self.shift_range(row_number, row_number) or (self.row_number,))[0]

    def shift_formula(self, formula: str, sheet_name: str | None, row_number: int | None = None) -> str:
        """Adjust `formula`, which is in `sheet_name` at `row_number` if it belongs to a cell."""
        own_row_number = row_number if sheet_name == self.sheet_name else None

        def replace_token(token: re.Match[str]) -> str:
            target_name = _get_sheet_name(token, sheet_name) or ""
            if token["start_row"] is None or target_name.casefold() != self.sheet_name.casefold():
                return token[0]
            return (token["prefix"] or "") + self._shift_reference(token, own_row_number)

        return _TOKEN_PATTERN.sub(replace_token, formula)

    def _shift_reference(self, reference: re.Match[str], own_row_number: int | None) -> str:
        start, end = sorted(
            (int(reference["start_row"]), int(reference["end_row"] or reference["start_row"]))
        )
        shifted_range = self.shift_range(start, end)
        if shifted_range is None:
            return INVALID_REFERENCE
        new_start, new_end = shifted_range
        if reference["end_row"] is None:
            return f"{reference['start_column']}{new_start}"
        start_column, end_column = reference["start_column"].strip("$"), reference["end_column"].strip("$")
        is_vertical = start < end or start_column == end_column != ""
        is_running_total = own_row_number == end and not reference["end_column"].endswith("$")
        if is_vertical and start == self.continued_row_number == self.row_number:
            new_start = start
        elif is_vertical and end == self.continued_row_number == self.row_number - 1 and not is_running_total:
            new_end = end + self.row_count
        return f"{reference['start_column']}{new_start}:{reference['end_column']}{new_end}"
