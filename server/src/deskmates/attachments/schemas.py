from uuid import UUID, uuid4

from pydantic import Field

from deskmates.core.schemas import InputModel, SyncedPublic

MAX_OCR_TEXT_LENGTH = 100_000


class AttachmentPublic(SyncedPublic):
    file_name: str
    mime: str = Field(description="Detected from the content.")
    size_bytes: int
    width: int | None = Field(description="Of an image, in pixels, after EXIF rotation.")
    height: int | None
    page_count: int | None = Field(description="Of a PDF.")
    source_message_id: UUID | None
    first_version_id: UUID = Field(description="Shared by all versions of a file.")
    previous_version_id: UUID | None
    version: int


class UploadFields(InputModel):
    id: UUID = Field(default_factory=uuid4, description="A repeated id returns the existing attachment.")
    ocr_text: str | None = Field(
        default=None, max_length=MAX_OCR_TEXT_LENGTH, description="What the device recognized in an image."
    )
    file_name: str | None = Field(default=None, description="Replaces the file name of the `file` part.")
