"""The supported file types, their limits and their errors. Child processes import this module."""

from dataclasses import dataclass
from typing import Final

from deskmates.core.worker import WorkerError

DOCX = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
XLSX = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
PPTX = "application/vnd.openxmlformats-officedocument.presentationml.presentation"
PDF = "application/pdf"
JPEG: Final = "image/jpeg"
PNG = "image/png"
HEIC = "image/heic"

IMAGE_MIMES = (JPEG, PNG, HEIC)
# The first extension of each type is the one that the server assigns.
EXTENSIONS_BY_MIME = {
    DOCX: (".docx",),
    XLSX: (".xlsx",),
    PPTX: (".pptx",),
    PDF: (".pdf",),
    JPEG: (".jpg", ".jpeg"),
    PNG: (".png",),
    HEIC: (".heic", ".heif"),
}

MAX_FILE_BYTES = 25 * 2**20
MAX_UNPACKED_BYTES = 250 * 2**20
MAX_PART_COUNT = 10_000
MAX_PIXEL_COUNT = 100_000_000
MAX_PAGE_COUNT = 2_000


@dataclass(frozen=True)
class FileProperties:
    mime: str
    width: int | None = None
    height: int | None = None
    page_count: int | None = None


class UnsupportedTypeError(WorkerError):
    code = "unsupported_type"
    status_code = 415


class PasswordProtectedError(WorkerError):
    code = "password_protected"


class FileDamagedError(WorkerError):
    code = "file_damaged"


class UnpackedTooLargeError(WorkerError):
    code = "unpacked_too_large"


class TooManyPixelsError(WorkerError):
    code = "too_many_pixels"


class TooManyPagesError(WorkerError):
    code = "too_many_pages"
