"""File names that are safe to store, send in a header and save on a phone."""

import re
import unicodedata
from pathlib import PurePosixPath

from deskmates.attachments.formats import EXTENSIONS_BY_MIME

MAX_STEM_BYTES = 200
DEFAULT_STEM = "file"

# Control characters, surrogates, bidirectional overrides and what file systems reserve.
_UNSAFE_CHARACTER_PATTERN = re.compile(r'[\x00-\x1f\x7f\ud800-\udfff\u202a-\u202e\u2066-\u2069/\\:*?"<>|]+')
_KNOWN_EXTENSIONS = {extension for extensions in EXTENSIONS_BY_MIME.values() for extension in extensions}


def normalize_file_name(file_name: str, mime: str) -> str:
    """Replace unsafe characters, limit the length and make the extension agree with `mime`."""
    path = PurePosixPath(unicodedata.normalize("NFC", _UNSAFE_CHARACTER_PATTERN.sub(" ", file_name)).strip())
    extension = path.suffix.lower()
    stem = " ".join((path.stem if extension in _KNOWN_EXTENSIONS else path.name).split())
    stem = stem.encode()[:MAX_STEM_BYTES].decode(errors="ignore").strip(". ") or DEFAULT_STEM
    return stem + (path.suffix if extension in EXTENSIONS_BY_MIME[mime] else EXTENSIONS_BY_MIME[mime][0])
