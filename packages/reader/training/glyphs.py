"""Handwritten symbols as centre-line points, so that any of them can be drawn with any pen.

A glyph is an (N, 2) array of x and y, centred on the origin, whose longer side measures 1.
"""

import gzip
import json
import random
import string
from collections import defaultdict
from pathlib import Path

import cv2
import numpy as np

from fonts import HANDWRITING_FAMILIES, find_font_paths, render_text
from stroke_templates import TEMPLATES_BY_SYMBOL, sample_polylines

GlyphsBySymbol = dict[str, list[np.ndarray]]

POINT_SPACING = 0.014
SAMPLE_COUNT_PER_TEMPLATE = 250
BITMAP_COUNT_PER_DATA_SET = 20_000


def resample_polyline(polyline: np.ndarray, spacing: float) -> np.ndarray:
    distances = np.concatenate([[0], np.cumsum(np.hypot(*np.diff(polyline, axis=0).T))])
    positions = np.arange(0, distances[-1] + spacing, spacing)
    return np.stack([np.interp(positions, distances, polyline[:, axis]) for axis in (0, 1)], axis=1)


def normalize_points(points: np.ndarray) -> np.ndarray:
    minimum, maximum = points.min(axis=0), points.max(axis=0)
    return ((points - (minimum + maximum) / 2) / max((maximum - minimum).max(), 1)).astype(np.float32)


def convert_polylines(polylines: list[np.ndarray]) -> np.ndarray:
    spacing = np.ptp(np.vstack(polylines), axis=0).max() * POINT_SPACING
    return normalize_points(np.vstack([resample_polyline(polyline, spacing) for polyline in polylines]))


def convert_bitmap(bitmap: np.ndarray) -> np.ndarray:
    mask = np.pad(bitmap > 0.6 * bitmap.max(), 1).astype(np.uint8) * 255
    return normalize_points(
        np.argwhere(cv2.ximgproc.thinning(mask, thinningType=cv2.ximgproc.THINNING_GUOHALL))[:, ::-1]
    )


def load_bitmap_glyphs(digits_directory: Path) -> GlyphsBySymbol:
    glyphs = defaultdict(list)
    for name in ("qmnist", "nist-extra"):
        image_bytes = gzip.decompress((digits_directory / name / "train-images-idx3-ubyte.gz").read_bytes())
        label_bytes = gzip.decompress((digits_directory / name / "train-labels-idx1-ubyte.gz").read_bytes())
        images = np.frombuffer(image_bytes, np.uint8, offset=16).reshape(-1, 28, 28)
        labels = np.frombuffer(label_bytes, np.uint8, offset=8)
        for index in random.sample(range(len(labels)), BITMAP_COUNT_PER_DATA_SET):
            bitmap = cv2.resize(images[index], (84, 84), interpolation=cv2.INTER_CUBIC)
            glyphs[str(labels[index])].append(convert_bitmap(bitmap))
    return glyphs


def load_stroke_glyphs(digits_directory: Path) -> GlyphsBySymbol:
    glyphs = defaultdict(list)
    for name, repeat_count in (("pendigits", 1), ("uji", 4)):
        for line in gzip.decompress((digits_directory / name / "train-strokes.jsonl.gz").read_bytes()).splitlines():
            sample = json.loads(line)
            glyph = convert_polylines([np.array(stroke, dtype=float) for stroke in sample["strokes"]])
            glyphs[str(sample["label"])] += [glyph] * repeat_count
    return glyphs


class GlyphLibrary:
    def __init__(self, digits_directory: Path, fonts_directory: Path) -> None:
        self.bitmap_glyphs = load_bitmap_glyphs(digits_directory)
        self.stroke_glyphs = load_stroke_glyphs(digits_directory)
        self.template_glyphs = {
            symbol: [
                convert_polylines(sample_polylines(template)) for template in templates * SAMPLE_COUNT_PER_TEMPLATE
            ]
            for symbol, templates in TEMPLATES_BY_SYMBOL.items()
        }
        self.letter_glyphs = [
            convert_bitmap(render_text(letter, font_path, 90))
            for font_path in find_font_paths(fonts_directory, HANDWRITING_FAMILIES)
            for letter in string.ascii_letters
            if letter not in "EGIJOSXZbgijloqsxz"  # These resemble digits or marks.
        ]

    def sample_symbol(self, symbol: str) -> np.ndarray:
        if not symbol.isdigit():
            return random.choice(self.template_glyphs[symbol])
        weights = (0.3, 0.25, 0.45) if symbol == "1" else (0.58, 0.24, 0.18)
        glyphs = random.choices((self.bitmap_glyphs, self.stroke_glyphs, self.template_glyphs), weights)[0]
        return random.choice(glyphs[symbol])

    def sample_letter(self) -> np.ndarray:
        return random.choice(self.letter_glyphs)
