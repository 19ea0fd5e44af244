"""Text recognition with Tesseract."""

import csv
import math
import os
import subprocess
from dataclasses import dataclass
from pathlib import Path

from PIL import Image

from deskmates.core.worker import WorkerError
from deskmates.documents.errors import OcrUnavailableError
from deskmates.documents.programs import Programs
from deskmates.documents.readers.image_cleanup import clean_image

MAX_PIXEL_COUNT = 12_000_000
# Screenshots are enlarged toward this size, because Tesseract misreads letters under about 20 pixels.
MIN_PIXEL_COUNT = 3_000_000
MAX_SCALE = 2.0
# Tesseract's word confidence ranges from 0 to 100.
MIN_WORD_CONFIDENCE = 75
# Shares of a result's characters that are in confident words.
RELIABLE_RATIO = 0.7
NOISE_RATIO = 0.3
MIN_CONFIDENT_LENGTH = 3
# In bits for each greyscale pixel. Scans and screenshots have less.
MIN_PHOTO_ENTROPY = 6.0
# Layout analysis finds fewer characters in a photo without text, and more in text that is upside down.
MAX_NOISE_LENGTH = 20

# Counter-clockwise degrees, tried until a result is reliable.
ROTATION_ANGLES = (0, 180, 90, 270)
AUTOMATIC_LAYOUT = ("--psm", "3")
# Keeps the cells of a table row together but mixes columns of prose, so it must find clearly more text.
SINGLE_BLOCK_LAYOUT = ("--psm", "6")
SINGLE_BLOCK_WEIGHT = 0.9


@dataclass(frozen=True)
class Recognition:
    text: str
    confident_length: int
    confident_ratio: float

    @property
    def is_text(self) -> bool:
        return self.confident_length >= MIN_CONFIDENT_LENGTH and self.confident_ratio > NOISE_RATIO


def _run_tesseract(programs: Programs, *arguments: str) -> str:
    if programs.tesseract_path is None:
        raise OcrUnavailableError(
            "Tesseract is not installed on the server, or DESKMATES_TESSERACT_PATH does not name it"
        )
    process = subprocess.run(
        [programs.tesseract_path, *arguments],
        env=os.environ | {"OMP_THREAD_LIMIT": "1"},
        capture_output=True,
        text=True,
        check=False,
    )
    if process.returncode != 0:
        raise WorkerError(f"Tesseract ended with exit_code={process.returncode}")
    return process.stdout


def _select_languages(programs: Programs) -> str:
    installed_languages = _run_tesseract(programs, "--list-langs").splitlines()
    languages = [language for language in programs.ocr_languages if language in installed_languages]
    if not languages:
        raise OcrUnavailableError(
            f"Tesseract has data for none of DESKMATES_OCR_LANGUAGES={','.join(programs.ocr_languages)}"
        )
    return "+".join(languages)


def _scale_image(image: Image.Image) -> Image.Image:
    pixel_count = image.width * image.height
    scale = min(math.sqrt(min(max(pixel_count, MIN_PIXEL_COUNT), MAX_PIXEL_COUNT) / pixel_count), MAX_SCALE)
    size = (math.ceil(image.width * scale), math.ceil(image.height * scale))
    return image.resize(size, Image.Resampling.LANCZOS)


def _run_attempt(programs: Programs, image: Image.Image, *options: str) -> Recognition:
    image.save("page.pgm")
    _run_tesseract(programs, "page.pgm", "page", *options, "-c", "preserve_interword_spaces=1", "txt", "tsv")
    rows = csv.DictReader(Path("page.tsv").read_text().splitlines(), delimiter="\t", quoting=csv.QUOTE_NONE)
    words = [(sum(map(str.isalnum, row["text"] or "")), float(row["conf"])) for row in rows]
    confident_length = sum(length for length, confidence in words if confidence >= MIN_WORD_CONFIDENCE)
    total_length = sum(length for length, _ in words)
    lines = (" ".join(line.split()) for line in Path("page.txt").read_text().splitlines())
    return Recognition(
        "\n".join(filter(None, lines)), confident_length, confident_length / (total_length or 1)
    )


def _has_text_layout(programs: Programs, image: Image.Image, languages: str) -> bool:
    result = _run_attempt(programs, image, "-l", languages, *AUTOMATIC_LAYOUT)
    return result.is_text or len(result.text) > MAX_NOISE_LENGTH


def recognize_text(programs: Programs, image: Image.Image, *, is_upright: bool = False) -> str:
    """Return the text of `image`, in any orientation unless `is_upright`, or an empty string."""
    languages = _select_languages(programs)
    image = _scale_image(image.convert("L"))
    cleaned_image = clean_image(image)
    # Tesseract takes up to a minute to read the texture of a photo as a single block in every orientation.
    if image.entropy() > MIN_PHOTO_ENTROPY and not any(
        _has_text_layout(programs, variant, languages) for variant in (image, cleaned_image)
    ):
        return ""
    variants = ((image, AUTOMATIC_LAYOUT, 1), (cleaned_image, SINGLE_BLOCK_LAYOUT, SINGLE_BLOCK_WEIGHT))
    best_result, best_score = Recognition("", 0, 0), 0.0
    for angle in ROTATION_ANGLES:
        for variant, layout, weight in variants:
            result = _run_attempt(programs, variant.rotate(angle, expand=True), "-l", languages, *layout)
            if result.is_text and result.confident_length * weight > best_score:
                best_result, best_score = result, result.confident_length * weight
        if is_upright or best_result.confident_ratio >= RELIABLE_RATIO:
            break
    return best_result.text
