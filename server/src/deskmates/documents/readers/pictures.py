"""Placeholders in a document's text for the pictures that may hold text, such as pasted scans."""

import re
from io import BytesIO

# Smaller pictures are logos and icons.
MIN_PICTURE_PIXEL_COUNT = 100_000
MAX_OCR_PICTURE_COUNT = 20
# The group is the picture's part name. XML cannot hold the delimiter.
PLACEHOLDER_PATTERN = re.compile("\0([^\0]+)\0")


def format_placeholder(part_name: str, content: bytes) -> str:
    """Return an empty string unless `content` is a sizeable JPEG or PNG image."""
    from PIL import Image

    try:
        image = Image.open(BytesIO(content), formats=("JPEG", "PNG"))
    except (OSError, ValueError, Image.DecompressionBombError):
        return ""
    return f"\0{part_name}\0" if image.width * image.height >= MIN_PICTURE_PIXEL_COUNT else ""
