"""The content and edits that agents describe. Child processes import this module."""

import datetime
import re
from typing import Annotated, Literal, Self

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    StrictBool,
    StrictFloat,
    model_validator,
)

MAX_ROW_NUMBER = 1_048_576
MAX_COLUMN_NUMBER = 16_384

_INVALID_XML_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]")
_INVALID_SHEET_NAME_PATTERN = re.compile(r"[\[\]:*?/\\\x00-\x1f]|^'|'$")


def replace_invalid_characters(text: str) -> str:
    """Replace the control characters that XML cannot hold with spaces."""
    return _INVALID_XML_PATTERN.sub(" ", text)


def _validate_sheet_name(name: str) -> str:
    if _INVALID_SHEET_NAME_PATTERN.search(name):
        raise ValueError(r"a sheet name must not contain [ ] : * ? / \ or start or end with an apostrophe")
    return name


XmlText = Annotated[str, AfterValidator(replace_invalid_characters)]
CellText = Annotated[str, Field(max_length=32_767), AfterValidator(replace_invalid_characters)]
SheetName = Annotated[str, Field(min_length=1, max_length=31), AfterValidator(_validate_sheet_name)]


class EditModel(BaseModel):
    model_config = ConfigDict(extra="forbid", allow_inf_nan=False)

    def require_fields(self, *field_names: str) -> Self:
        if missing_names := [name for name in field_names if getattr(self, name) in (None, [])]:
            raise ValueError(f"this action requires {' and '.join(missing_names)}")
        return self


class TypedCell(EditModel):
    formula: XmlText | None = None
    date: XmlText | None = Field(default=None, description="ISO date or local date-time")
    number: float | None = None
    format: XmlText | None = Field(default=None, description="Number format")

    @model_validator(mode="after")
    def validate_value(self) -> Self:
        if [self.formula, self.date, self.number].count(None) != 2:
            raise ValueError("exactly one of formula, date and number is required")
        if self.date is not None and datetime.datetime.fromisoformat(self.date).year < 1900:
            raise ValueError(f"date={self.date} is before 1900; write it as text")
        return self


Cell = CellText | StrictBool | StrictFloat | TypedCell | None


class SheetContent(EditModel):
    name: SheetName
    rows: list[list[Cell]] = Field(description="The first row is the header")


class SheetEdit(EditModel):
    action: Literal["set_cells", "insert_rows", "delete_rows", "add_sheet"]
    sheet: SheetName
    rows: list[list[Cell]] = []
    start_cell: str | None = Field(default=None, pattern=r"^[A-Z]{1,3}[1-9]\d{0,6}$")
    row_number: int | None = Field(default=None, ge=1, le=MAX_ROW_NUMBER)
    row_count: int = Field(default=1, ge=1, le=MAX_ROW_NUMBER)

    @model_validator(mode="after")
    def validate_action(self) -> Self:
        if self.start_cell and self.action != "set_cells":
            raise ValueError(f"start_cell does not apply to action={self.action}")
        required_fields = {
            "set_cells": ("start_cell", "rows"),
            "insert_rows": ("rows",),
            "delete_rows": ("row_number",),
        }
        return self.require_fields(*required_fields.get(self.action, ()))


class DocumentEdit(EditModel):
    action: Literal[
        "replace",
        "replace_all",
        "insert_before",
        "insert_after",
        "append",
        "delete_paragraph",
        "insert_row_after",
        "set_row",
        "delete_row",
    ]
    find: XmlText | None = Field(default=None, description="Exact text within one paragraph or table cell")
    text: XmlText | None = Field(default=None, description="Plain text to replace with, or Markdown to add")
    cells: list[XmlText | None] = Field(default=[], description="Of a table row; null skips a cell")

    @model_validator(mode="after")
    def validate_action(self) -> Self:
        if self.action != "append" and not (self.find or "").strip():
            raise ValueError("this action requires find")
        if self.action in ("insert_row_after", "set_row"):
            return self.require_fields("cells")
        return self if self.action.startswith("delete") else self.require_fields("text")
