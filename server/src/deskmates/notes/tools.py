from uuid import UUID

from deskmates.core.database import DatabaseSession
from deskmates.core.pagination import list_records
from deskmates.core.schemas import declare_optional
from deskmates.notes import service
from deskmates.notes.models import Note
from deskmates.notes.schemas import NoteBody, NoteCard, NoteCreate, NoteTitle, NoteUpdate
from deskmates.tools.listing import ListArguments, build_list_result
from deskmates.tools.types import DatabaseTool, Tool, ToolArguments, ToolResult, TurnContext
from deskmates.users.records import get_record

EXCERPT_LENGTH = 120


class CreateNoteArguments(ToolArguments):
    title: NoteTitle
    body: NoteBody


class NoteIdArguments(ToolArguments):
    note_id: UUID


class UpdateNoteArguments(NoteIdArguments):
    title: NoteTitle = declare_optional()
    body: NoteBody = declare_optional("Replaces the whole body; read the note first.")


def _describe_note(note: Note) -> dict[str, object]:
    return {"id": note.id, "title": note.title, "excerpt": note.body[:EXCERPT_LENGTH]}


def _build_result(note: Note) -> ToolResult:
    return ToolResult(_describe_note(note), cards=[NoteCard(note_id=note.id, title=note.title)])


def create_note(session: DatabaseSession, context: TurnContext, arguments: CreateNoteArguments) -> ToolResult:
    payload = NoteCreate(title=arguments.title, body=arguments.body)
    return _build_result(service.create_note(session, context.user_id, payload, context.agent_id))


def list_notes(session: DatabaseSession, context: TurnContext, arguments: ListArguments) -> ToolResult:
    return build_list_result(
        list_records(session, Note, context.user_id, arguments.to_page_request()), _describe_note
    )


def read_note(session: DatabaseSession, context: TurnContext, arguments: NoteIdArguments) -> ToolResult:
    note = get_record(session, Note, context.user_id, arguments.note_id)
    return ToolResult({"id": note.id, "title": note.title, "body": note.body})


def update_note(session: DatabaseSession, context: TurnContext, arguments: UpdateNoteArguments) -> ToolResult:
    patch = NoteUpdate(**arguments.model_dump(exclude_unset=True, exclude={"note_id"}))
    return _build_result(service.update_note(session, context.user_id, arguments.note_id, patch))


def delete_note(session: DatabaseSession, context: TurnContext, arguments: NoteIdArguments) -> ToolResult:
    return _build_result(service.delete_note(session, context.user_id, arguments.note_id))


NOTE_TOOLS: list[Tool] = [
    DatabaseTool(
        name="create_note",
        description="Save a note for the user.",
        arguments_model=CreateNoteArguments,
        effect="write",
        run=create_note,
    ),
    DatabaseTool(
        name="list_notes",
        description="List the user's notes, each with its title and an excerpt.",
        arguments_model=ListArguments,
        effect="read",
        run=list_notes,
    ),
    DatabaseTool(
        name="read_note",
        description="Read a whole note.",
        arguments_model=NoteIdArguments,
        effect="read",
        run=read_note,
    ),
    DatabaseTool(
        name="update_note",
        description="Change the given fields of a note.",
        arguments_model=UpdateNoteArguments,
        effect="write",
        run=update_note,
    ),
    DatabaseTool(
        name="delete_note",
        description="Delete a note.",
        arguments_model=NoteIdArguments,
        effect="write",
        run=delete_note,
    ),
]
