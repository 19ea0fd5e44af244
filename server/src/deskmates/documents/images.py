"""Conversions of images. Runs in child processes."""

from io import BytesIO

from PIL import Image

from deskmates.attachments.inspection import decode_image

MAX_PREVIEW_SIDE = 1568
MAX_PDF_IMAGE_SIDE = 7016
A4_SIDES_INCHES = (8.27, 11.69)
JPEG_QUALITY = 85


def decode_opaque_image(content: bytes) -> Image.Image:
    """Decode to RGB on a white background. Dropping transparency would leave dark text on black."""
    image = decode_image(content)
    if image.mode.startswith("I"):
        # Pillow clips 16-bit samples when it converts them to 8 bits.
        image = image.point(lambda sample: sample / 256)
    if not image.has_transparency_data:
        return image.convert("RGB")
    image = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(image, mask=image)
    return background


def encode_preview(content: bytes) -> bytes:
    """Return an upright, reduced JPEG without EXIF data, and so without a location."""
    image = decode_opaque_image(content)
    image.thumbnail((MAX_PREVIEW_SIDE, MAX_PREVIEW_SIDE))
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def encode_pdf(content: bytes) -> bytes:
    """Return a PDF whose one page has the image's proportions and fits on A4."""
    image = decode_opaque_image(content)
    image.thumbnail((MAX_PDF_IMAGE_SIDE, MAX_PDF_IMAGE_SIDE))
    resolution = max(side / inches for side, inches in zip(sorted(image.size), A4_SIDES_INCHES, strict=True))
    output = BytesIO()
    image.save(output, "PDF", resolution=resolution, quality=JPEG_QUALITY)
    return output.getvalue()
