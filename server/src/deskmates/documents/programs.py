"""The system programs that documents need."""

import shutil
from dataclasses import dataclass
from pathlib import Path
from typing import TYPE_CHECKING

if TYPE_CHECKING:
    from deskmates.core.settings import Settings


@dataclass(frozen=True)
class Programs:
    """A path is None when its program is not installed."""

    libreoffice_path: Path | None
    tesseract_path: Path | None
    ocr_languages: tuple[str, ...]


def _find_program(command: str) -> Path | None:
    path = shutil.which(command)
    return Path(path).absolute() if path else None


def find_programs(settings: "Settings") -> Programs:
    return Programs(
        _find_program(settings.libreoffice_path),
        _find_program(settings.tesseract_path),
        tuple(settings.ocr_languages),
    )
