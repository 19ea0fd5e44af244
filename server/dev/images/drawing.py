"""Draws a landscape that depends only on the prompt."""

import io
import math
from random import Random

from PIL import Image, ImageColor, ImageDraw, ImageOps

# Each is the colour of the zenith, the horizon, the sun and the nearest ridge.
PALETTES = [
    ("#3B2A80", "#FFA98A", "#FFF1C9", "#241548"),
    ("#1F6FA8", "#FFE3B3", "#FFFBEA", "#0E3B43"),
    ("#7A2E6E", "#FFC46B", "#FFF6D6", "#3A1239"),
    ("#101C4C", "#7FC8D8", "#F4FBFF", "#0A1433"),
]
RIDGE_COUNT = 5
SUPERSAMPLING_FACTOR = 2


def _draw_sun(draw: ImageDraw.ImageDraw, center: tuple[float, float], radius: float, color: str) -> None:
    for halo_index in range(12):
        draw.circle(center, radius * (1 + halo_index * 0.14), fill=f"{color}0A")
    draw.circle(center, radius, fill=color)


def _build_ridge(random: Random, width: int, height: int, baseline: float) -> list[tuple[float, float]]:
    waves = [(frequency, random.uniform(0, math.tau)) for frequency in (5, 9, 17, 31)]
    outline = [
        (
            x,
            height
            * (baseline + sum(math.sin(x / width * rate + phase) * 0.17 / rate for rate, phase in waves)),
        )
        for x in range(0, width + 1, 8)
    ]
    return [*outline, (width, height), (0, height)]


def _interpolate_color(start: str, end: str, fraction: float) -> tuple[int, ...]:
    channel_pairs = zip(ImageColor.getrgb(start), ImageColor.getrgb(end), strict=True)
    return tuple(round(first + (last - first) * fraction) for first, last in channel_pairs)


def draw_landscape(prompt: str, width: int, height: int) -> bytes:
    """Return a PNG file of `width` by `height` pixels."""
    random = Random(prompt)
    zenith_color, horizon_color, sun_color, ridge_color = random.choice(PALETTES)
    width, height = width * SUPERSAMPLING_FACTOR, height * SUPERSAMPLING_FACTOR
    sky = ImageOps.colorize(Image.linear_gradient("L"), zenith_color, horizon_color, whitepoint=150)
    image = sky.resize((width, height), Image.Resampling.BILINEAR)
    draw = ImageDraw.Draw(image, "RGBA")
    _draw_sun(draw, (width * random.uniform(0.25, 0.75), height * 0.38), min(width, height) * 0.1, sun_color)
    for index in range(RIDGE_COUNT):
        color = _interpolate_color(horizon_color, ridge_color, (index + 1.5) / (RIDGE_COUNT + 0.5))
        draw.polygon(_build_ridge(random, width, height, baseline=0.52 + index * 0.09), fill=color)

    output = io.BytesIO()
    image.reduce(SUPERSAMPLING_FACTOR).save(output, "PNG")
    return output.getvalue()
