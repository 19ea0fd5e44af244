"""Detection and validation of a file from its bytes. Runs in a child process.

Each decoder is imported where it is used, so that a process loads only the one it needs.
"""

import zipfile
from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO
from typing import TYPE_CHECKING
from xml.etree import ElementTree
from xml.parsers import expat

from deskmates.attachments import formats
from deskmates.attachments.formats import FileProperties
from deskmates.core.worker import WorkerError

if TYPE_CHECKING:
    from PIL.Image import Image

OLE_SIGNATURE = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"
# Office stores a password-protected package as a stream of this name in an OLE container.
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
OFFICE_PART_PREFIXES = (b"[Content_Types].xml", b".rels", b"docProps/", b"word/", b"xl/work", b"ppt/")
HEIC_BRANDS = (b"heic", b"heix", b"heim", b"heis", b"hevc", b"hevx")
PDF_HEADER_SEARCH_BYTES = 1024
UNSUPPORTED_MESSAGE = "The content is not one of the supported types: DOCX, XLSX, PPTX, PDF, JPG, PNG, HEIC"
PASSWORD_MESSAGE = "The file is encrypted and needs a password to open"


@contextmanager
def report_damage() -> Iterator[None]:
    """Convert whatever a decoder raises for malformed input into `FileDamagedError`."""
    try:
        yield
    except (WorkerError, MemoryError, ImportError):
        raise
    except Exception as exception:
        raise formats.FileDamagedError(
            f"The file is damaged or incomplete: its decoder raised {type(exception).__name__}"
        ) from exception


def _validate_unpacked_size(archive: zipfile.ZipFile) -> None:
    part_count = len(archive.infolist())
    unpacked_bytes = sum(part.file_size for part in archive.infolist())
    if unpacked_bytes > formats.MAX_UNPACKED_BYTES or part_count > formats.MAX_PART_COUNT:
        raise formats.UnpackedTooLargeError(
            f"The file unpacks to {unpacked_bytes} bytes in {part_count} parts; the limits are "
            f"{formats.MAX_UNPACKED_BYTES} bytes and {formats.MAX_PART_COUNT} parts"
        )


def index_parts(archive: zipfile.ZipFile) -> dict[str, zipfile.ZipInfo]:
    """Map part names to archive entries, in which some Windows programs write backslashes."""
    return {entry.filename.replace("\\", "/"): entry for entry in archive.infolist()}


def _inspect_package(content: bytes) -> FileProperties:
    with zipfile.ZipFile(BytesIO(content)) as archive:
        entries = {name.lower(): entry for name, entry in index_parts(archive).items()}
        if (content_types := entries.get("[content_types].xml")) is None:
            raise formats.UnsupportedTypeError(UNSUPPORTED_MESSAGE)
        _validate_unpacked_size(archive)
        # A part that is larger than its declared size also fails this check.
        if part_name := archive.testzip():
            raise formats.FileDamagedError(f"The file is damaged: part={part_name!r} has a wrong checksum")
        for declaration in ElementTree.fromstring(archive.read(content_types)):
            mime, _, suffix = declaration.get("ContentType", "").rpartition(".")
            if suffix == "main+xml" and mime in (formats.DOCX, formats.XLSX, formats.PPTX):
                if main_part_name := declaration.get("PartName"):
                    expat.ParserCreate().ParseFile(archive.open(entries[main_part_name.lstrip("/").lower()]))
                return FileProperties(mime)
    raise formats.UnsupportedTypeError(UNSUPPORTED_MESSAGE)


def _inspect_pdf(content: bytes) -> FileProperties:
    import pypdfium2

    try:
        page_count = len(pypdfium2.PdfDocument(content))
    except pypdfium2.PdfiumError as error:
        if error.err_code in (pypdfium2.raw.FPDF_ERR_PASSWORD, pypdfium2.raw.FPDF_ERR_SECURITY):
            raise formats.PasswordProtectedError(PASSWORD_MESSAGE) from None
        raise
    if page_count > formats.MAX_PAGE_COUNT:
        raise formats.TooManyPagesError(f"page_count={page_count}; the limit is {formats.MAX_PAGE_COUNT}")
    return FileProperties(formats.PDF, page_count=page_count)


def decode_image(content: bytes) -> "Image":
    """Decode a JPEG, PNG or HEIC image and apply its EXIF orientation."""
    import pillow_heif
    from PIL import Image, ImageOps

    pillow_heif.register_heif_opener()
    # Replaced by the check below, whose error names the size.
    Image.MAX_IMAGE_PIXELS = None
    image = Image.open(BytesIO(content), formats=("JPEG", "PNG", "HEIF"))
    if image.width * image.height > formats.MAX_PIXEL_COUNT:
        raise formats.TooManyPixelsError(
            f"The image has {image.width} x {image.height} pixels; the limit is {formats.MAX_PIXEL_COUNT}"
        )
    image.load()
    ImageOps.exif_transpose(image, in_place=True)
    return image


def _detect_image_mime(content: bytes) -> str | None:
    if content.startswith(b"\xff\xd8\xff"):
        return formats.JPEG
    if content.startswith(b"\x89PNG\r\n\x1a\n"):
        return formats.PNG
    if content[4:8] == b"ftyp":
        brands = content[8 : int.from_bytes(content[:4])]
        return formats.HEIC if any(brand in brands for brand in HEIC_BRANDS) else None
    return None


def inspect_file(content: bytes) -> FileProperties:
    """Return the properties of a supported, readable file, or raise the error that names its problem."""
    with report_damage():
        if not content:
            raise formats.FileDamagedError("The file is empty")
        if image_mime := _detect_image_mime(content):
            return FileProperties(image_mime, *decode_image(content).size)
        if content.startswith(b"PK\x03\x04") and any(prefix in content for prefix in OFFICE_PART_PREFIXES):
            return _inspect_package(content)
        if content.startswith(OLE_SIGNATURE) and ENCRYPTED_STREAM_NAME in content:
            raise formats.PasswordProtectedError(PASSWORD_MESSAGE)
        if b"%PDF-" in content[:PDF_HEADER_SEARCH_BYTES] and not content.startswith(b"PK"):
            return _inspect_pdf(content)
    raise formats.UnsupportedTypeError(UNSUPPORTED_MESSAGE)
