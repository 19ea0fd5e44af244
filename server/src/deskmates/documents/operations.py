"""What a `doc` job can do. `write_file` runs in a child process and imports its libraries there."""

from dataclasses import dataclass, field
from typing import Annotated, Literal

from pydantic import BaseModel, Field

from deskmates.attachments.formats import DOCX
from deskmates.documents.edits import DocumentEdit, SheetEdit
from deskmates.documents.programs import Programs
from deskmates.documents.workers import convert_to_pdf

STRICT_FORMAT_NOTE = (
    "Tell the user that the file was converted from Strict Open XML, which can change its layout"
)


@dataclass(frozen=True)
class OperationInput:
    programs: Programs
    uses_letter_paper: bool
    # Empty when the operation starts from no file.
    source_content: bytes = b""
    source_mime: str = ""


@dataclass(frozen=True)
class OperationOutput:
    content: bytes
    notes: list[str] = field(default_factory=list)


class CreateDocument(BaseModel):
    kind: Literal["create_document"] = "create_document"
    markdown: str
    is_pdf: bool = False

    def write_file(self, operation_input: OperationInput) -> OperationOutput:
        from deskmates.documents.word.creation import create_document

        content = create_document(self.markdown, uses_letter_paper=operation_input.uses_letter_paper)
        return OperationOutput(
            convert_to_pdf(operation_input.programs, content, DOCX) if self.is_pdf else content
        )


class UpdateDocument(BaseModel):
    kind: Literal["update_document"] = "update_document"
    edits: list[DocumentEdit]

    def write_file(self, operation_input: OperationInput) -> OperationOutput:
        from deskmates.documents.office.libreoffice import convert_file
        from deskmates.documents.office.package import STRICT_RELATIONSHIP_NAMESPACE, Package
        from deskmates.documents.word.editing import edit_document

        content, notes = operation_input.source_content, []
        # python-docx reads only the transitional format.
        if Package(content).get_relationship_namespace() == STRICT_RELATIONSHIP_NAMESPACE:
            content, notes = (
                convert_file(operation_input.programs, content, DOCX, "docx"),
                [STRICT_FORMAT_NOTE],
            )
        return OperationOutput(edit_document(content, self.edits), notes)


class WriteSpreadsheet(BaseModel):
    """Edits the source workbook, or an empty one."""

    kind: Literal["write_spreadsheet"] = "write_spreadsheet"
    edits: list[SheetEdit]

    def write_file(self, operation_input: OperationInput) -> OperationOutput:
        from deskmates.documents.sheets.editing import WorkbookEditor, create_empty_workbook

        content = operation_input.source_content or create_empty_workbook()
        editor = WorkbookEditor(content, uses_letter_paper=operation_input.uses_letter_paper)
        editor.apply_edits(self.edits)
        return OperationOutput(*editor.save_workbook(operation_input.programs))


class ExportPdf(BaseModel):
    kind: Literal["export_pdf"] = "export_pdf"

    def write_file(self, operation_input: OperationInput) -> OperationOutput:
        return OperationOutput(
            convert_to_pdf(
                operation_input.programs, operation_input.source_content, operation_input.source_mime
            )
        )


Operation = Annotated[
    CreateDocument | UpdateDocument | WriteSpreadsheet | ExportPdf, Field(discriminator="kind")
]
