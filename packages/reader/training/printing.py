"""Renders the printed card: paper, coloured bands, grid lines, text and watermarks. Levels run from 0 to 1."""

import string
from pathlib import Path
from random import choice, choices, gauss, randint, uniform

import cv2
import numpy as np

from canvas import Canvas, sample_boolean, sample_log_uniform
from fonts import render_text

HEADINGS = ["OUT", "IN", "TOT", "Out", "In", "Total", "HCP", "NET", "Par", "PAR", "Hole", "HOLE", "Score", "+/-"]


def sample_printed_text() -> str:
    if sample_boolean(0.4):
        return choice(HEADINGS)
    if sample_boolean(0.4):
        return str(randint(2000, 7400))
    return "".join(choices(choice((string.ascii_uppercase, string.ascii_lowercase)), k=randint(3, 8)))


def position_bitmap(canvas: Canvas, bitmap: np.ndarray, center: np.ndarray, width: float, height: float) -> np.ndarray:
    resized = cv2.resize(bitmap, (max(2, round(width)), max(2, round(height))), interpolation=cv2.INTER_AREA)
    translation = np.array([[1, 0, center[0] - width / 2], [0, 1, center[1] - height / 2]])
    return cv2.warpAffine(resized, translation, (canvas.width, canvas.height)).astype(np.float32) / 255


def render_printed_text(canvas: Canvas, texts: dict[tuple[int, int], str], font_path: Path) -> np.ndarray:
    """Return the coverage of `texts`, which maps a cell offset to the text printed in that cell."""
    height = canvas.cell_height * sample_log_uniform(0.19, 0.8)
    width_scale = sample_log_uniform(0.7, 1.2)
    displacement = (gauss(0, 0.05 * canvas.cell_width), gauss(0, 0.06 * canvas.cell_height))
    weight_exponent = sample_log_uniform(0.5, 2.5)  # Below 1 the ink spreads, above 1 hairlines fade.
    coverage = canvas.create_layer()
    for offset, text in texts.items():
        bitmap = render_text(text, font_path)
        width = min(bitmap.shape[1] * height / bitmap.shape[0] * width_scale, canvas.cell_width * uniform(0.8, 0.98))
        center = canvas.get_cell_center(offset) + displacement
        coverage = np.maximum(coverage, position_bitmap(canvas, bitmap, center, width, height))
    return coverage**weight_exponent


def render_watermark(canvas: Canvas, font_path: Path) -> np.ndarray:
    bitmap = render_text(choice(HEADINGS), font_path)
    center = canvas.get_cell_center()
    if sample_boolean(0.5):  # A hole name that runs through the score cells.
        return position_bitmap(canvas, np.rot90(bitmap), center + (0, gauss(0, 20)), uniform(14, 28), uniform(50, 100))
    return position_bitmap(canvas, bitmap, center + np.random.normal(0, 25, 2), uniform(150, 260), uniform(60, 120))


def render_clutter(canvas: Canvas, font_path: Path) -> np.ndarray:
    """Return the coverage of something outside the table: a surface texture, a hole diagram or running text."""
    if sample_boolean(0.35):
        texture = cv2.resize(np.random.rand(randint(8, 70), randint(8, 70)).astype(np.float32), (320, 320))
        rotation = cv2.getRotationMatrix2D((0, 0), uniform(0, 180), 1)
        return cv2.warpAffine(texture, rotation, (canvas.width, canvas.height), borderMode=cv2.BORDER_WRAP)
    if sample_boolean(0.3):
        return np.clip((canvas.sample_noise(randint(3, 6)) - 0.5) * uniform(4, 30), 0, 1)
    height = canvas.cell_height * sample_log_uniform(0.22, 0.9)
    coverage = canvas.create_layer()
    for y in np.arange(uniform(0, canvas.height / 2), canvas.height, height * uniform(1.3, 3)):
        bitmap = render_text(" ".join(choices(HEADINGS, k=3)), font_path)
        center = np.array([canvas.width * uniform(0.3, 0.7), y])
        coverage += position_bitmap(canvas, bitmap, center, bitmap.shape[1] * height / bitmap.shape[0], height)
    return coverage.clip(0, 1)


def render_paper(canvas: Canvas, level: float, band_probability: float) -> np.ndarray:
    """Return a cell of grey `level` with misaligned grid lines, as an imperfect grid detection crops it."""
    paper = canvas.create_layer(level)
    half_size = np.array([canvas.cell_width, canvas.cell_height]) / 2
    deviation = choice((0.03, 0.06, 0.13))
    left, top = (canvas.get_cell_center() - half_size * np.random.normal(1, deviation, 2)).clip(0).astype(int).tolist()
    right, bottom = (canvas.get_cell_center() + half_size * np.random.normal(1, deviation, 2)).astype(int).tolist()
    bands = (paper[:top], paper[bottom:]) if sample_boolean(0.7) else (paper[:, :left], paper[:, right:])
    for band in bands:
        if sample_boolean(band_probability):
            band[:] = uniform(0.08, 0.92)
    line_level = level * uniform(0.05, 0.92) if sample_boolean(0.85) else uniform(level, 1)
    line_width = choice((1, 1, 2, 2, 3, 4))
    gaps = (-randint(2, 5), randint(2, 5)) if sample_boolean(0.08) else (0,)  # Separated boxes have double lines.
    for gap in gaps:
        for lines, position in ((paper, top), (paper, bottom), (paper.T, left), (paper.T, right)):
            start = max(0, position + gap - line_width // 2)
            if sample_boolean(0.95):
                lines[start : start + line_width] = line_level
    return paper
