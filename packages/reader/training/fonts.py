"""Text bitmaps from the OFL fonts of the `@fontsource/*` npm packages."""

from functools import cache, lru_cache
from pathlib import Path

import numpy as np
from PIL import Image, ImageDraw, ImageFont

PRINT_FAMILIES = [
    "arimo", "eb-garamond", "lato", "libre-baskerville", "montserrat", "open-sans", "oswald", "pt-sans-narrow",
    "raleway", "roboto-slab", "tinos",
]  # fmt: skip
HANDWRITING_FAMILIES = [
    "architects-daughter", "covered-by-your-grace", "gochi-hand", "indie-flower", "kalam",
    "nanum-pen-script", "nothing-you-could-do", "patrick-hand", "reenie-beanie", "shadows-into-light",
]  # fmt: skip


def find_font_paths(fonts_directory: Path, families: list[str]) -> list[Path]:
    font_paths = []
    for family in families:
        family_paths = sorted((fonts_directory / family / "files").glob(f"{family}-latin-[47]00-normal.woff"))
        if not family_paths:
            raise FileNotFoundError(f"fonts_directory {fonts_directory} has no WOFF file for family {family}")
        font_paths += family_paths
    return font_paths


@cache
def load_font(font_path: Path, font_size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(font_path, font_size)


@lru_cache(maxsize=60_000)
def render_text(text: str, font_path: Path, font_size: int = 44) -> np.ndarray:
    """Return the coverage of `text` from 0 to 255, cropped to its ink."""
    image = Image.new("L", (font_size * (len(text) + 1), font_size * 2))
    ImageDraw.Draw(image).text((font_size // 4, 0), text, 255, load_font(font_path, font_size))
    return np.asarray(image.crop(image.getbbox()))
