"""Removes what makes Tesseract skip text: shadows, shaded cells and table borders."""

from PIL import Image, ImageChops, ImageFilter, ImageMath, ImageOps, ImageStat

# The background is estimated on a reduced copy, with a window wider than any stroke of a letter.
BACKGROUND_REDUCTION = 8
BACKGROUND_WINDOW_SIZE = 5
DARK_BACKGROUND_LEVEL = 64
INK_LEVEL = 170
# Straight lines of twice this many pixels are borders.
BORDER_RADIUS = 60


def _flatten_background(image: Image.Image) -> Image.Image:
    background = (
        image.reduce(BACKGROUND_REDUCTION)
        .filter(ImageFilter.MaxFilter(BACKGROUND_WINDOW_SIZE))
        .filter(ImageFilter.MinFilter(BACKGROUND_WINDOW_SIZE))
        .resize(image.size, Image.Resampling.BILINEAR)
    )
    flattened: Image.Image = ImageMath.lambda_eval(
        lambda images: images["image"] * 256 / (images["background"] + 1), image=image, background=background
    )
    return flattened.convert("L")


def _find_borders(ink: Image.Image, radii: tuple[int, int]) -> Image.Image:
    """Return a mask of the ink that fills a box of `radii`, widened to cover its soft edges."""
    centers = ink.filter(ImageFilter.BoxBlur(radii)).point(lambda level: 255 * (level == 255))
    widened = centers.filter(ImageFilter.BoxBlur([radius + 2 for radius in radii]))
    return widened.point(lambda level: 255 * (level > 0))


def clean_image(image: Image.Image) -> Image.Image:
    """Turn a greyscale `image` into dark text on white, without borders."""
    is_dark = ImageStat.Stat(image).median[0] < DARK_BACKGROUND_LEVEL
    cleaned = _flatten_background(ImageOps.invert(image) if is_dark else image)
    ink = cleaned.point(lambda level: 255 * (level < INK_LEVEL))
    for radii in ((BORDER_RADIUS, 0), (0, BORDER_RADIUS)):
        cleaned = ImageChops.lighter(cleaned, _find_borders(ink, radii))
    return cleaned
