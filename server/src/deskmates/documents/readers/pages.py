from dataclasses import dataclass

MAX_OCR_PAGE_COUNT = 100


@dataclass(frozen=True)
class PdfPage:
    # The text layer, form values and annotations.
    text: str
    # The page shows something and has no text layer.
    is_scanned: bool
    # Beside its text layer, the page has an image that may hold more text.
    has_unread_image: bool
