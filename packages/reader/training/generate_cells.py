"""Generate labelled synthetic scorecard cells as an .npz file of `images` and `targets`."""

import argparse
import random
from pathlib import Path
from random import choice, choices, randint, uniform

import cv2
import numpy as np

from canvas import NEIGHBOUR_OFFSETS, Canvas, sample_boolean, sample_log_uniform
from fonts import PRINT_FAMILIES, find_font_paths
from glyphs import GlyphLibrary
from handwriting import Writer
from labels import INPUT_SIZE, CellLabel, Enclosure, Kind, Sign, encode_targets
from printing import render_clutter, render_paper, render_printed_text, render_watermark, sample_printed_text

CELL_HEIGHT = 60
KIND_WEIGHTS = {
    Kind.EMPTY: 0.06,
    Kind.WRITTEN_NUMBER: 0.655,
    Kind.PRINTED_NUMBER: 0.18,
    Kind.TEXT: 0.06,
    Kind.DASH: 0.014,
    Kind.CROSS: 0.02,
    Kind.TRIANGLE: 0.011,
}


def sample_written_number() -> CellLabel:
    enclosure = choices(list(Enclosure), (0.76, 0.16, 0.08))[0]
    if sample_boolean(0.07):
        value = choices((1, 2, 3, randint(4, 19)), (5, 2, 1, 1))[0]
        return CellLabel(Kind.WRITTEN_NUMBER, value, choice((Sign.MINUS, Sign.MINUS, Sign.PLUS)), enclosure)
    if sample_boolean(0.7):
        value = choices(range(10), (5, 6, 6, 6, 7, 7, 6, 5, 4, 3))[0]
        return CellLabel(Kind.WRITTEN_NUMBER, value, enclosure=enclosure)
    value = randint(*choices(((10, 19), (20, 99), (34, 59), (100, 129)), (4, 7, 5, 1))[0])
    return CellLabel(Kind.WRITTEN_NUMBER, value, enclosure=enclosure if sample_boolean(0.5) else Enclosure.NONE)


def sample_label() -> CellLabel:
    kind = choices(list(KIND_WEIGHTS), list(KIND_WEIGHTS.values()))[0]
    if kind == Kind.WRITTEN_NUMBER:
        return sample_written_number()
    if kind == Kind.PRINTED_NUMBER:
        return CellLabel(kind, randint(*choices(((1, 18), (3, 5), (19, 99), (100, 620)), (12, 2, 1, 4))[0]))
    return CellLabel(kind)


def simulate_camera(image: np.ndarray, canvas: Canvas) -> np.ndarray:
    """Apply shadow, defocus, low resolution, sensor noise and JPEG compression, and resize to the model's input."""
    if sample_boolean(0.04):
        shadow = np.clip((canvas.sample_noise(2) - 0.5) * uniform(4, 30), 0, 1)
        image = image * (1 - uniform(0.15, 0.55) * shadow)
    image = cv2.GaussianBlur(
        image * (1 - uniform(0, 0.1) * canvas.sample_noise(3)), (0, 0), sample_log_uniform(0.4, 1.6)
    )
    scale = uniform(0.4, 0.95)
    image = cv2.resize(image, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    image = image + np.random.normal(0, sample_log_uniform(0.002, 0.018), image.shape)
    pixels = (image.clip(0, 1) * 255).astype(np.uint8)
    _, encoded = cv2.imencode(".jpg", pixels, (cv2.IMWRITE_JPEG_QUALITY, randint(50, 95)))
    return cv2.resize(cv2.imdecode(encoded, cv2.IMREAD_GRAYSCALE), (INPUT_SIZE, INPUT_SIZE))


def render_cell(label: CellLabel, library: GlyphLibrary, font_path: Path) -> np.ndarray:
    aspect_ratio = sample_log_uniform(0.7, 1.6) if sample_boolean(0.8) else sample_log_uniform(0.55, 2.6)
    canvas = Canvas(CELL_HEIGHT * aspect_ratio, CELL_HEIGHT)
    if label.kind == Kind.TEXT and sample_boolean(0.45):
        level = uniform(0.3, 0.95)
        surface = render_paper(canvas, level, 0.3) if sample_boolean(0.3) else canvas.create_layer(level)
        return simulate_camera(surface * (1 - uniform(0.2, 0.9) * render_clutter(canvas, font_path)), canvas)

    is_printed = label.kind == Kind.PRINTED_NUMBER or (label.kind == Kind.TEXT and sample_boolean(0.5))
    is_inverted = (is_printed or label.kind == Kind.EMPTY) and sample_boolean(0.35 if is_printed else 0.1)
    level = uniform(0.06, 0.55) if is_inverted else uniform(0.25 if is_printed else 0.42, 0.97)
    image = render_paper(canvas, level, band_probability=0.45 if is_printed else 0.15)

    texts = {(0, 0): sample_printed_text() if label.value is None else str(label.value)} if is_printed else {}
    neighbours = {}
    for offset in NEIGHBOUR_OFFSETS:
        if sample_boolean(0.5 if is_printed else 0.08):
            texts[offset] = str(randint(100, 500) if sample_boolean(0.4) else randint(1, 18))
        elif sample_boolean(0.1 if is_printed else 0.55):
            neighbours[offset] = sample_written_number()
    if texts:
        text_level = uniform(level + 0.18, 1) if is_inverted else level * uniform(0.05, 0.65)
        image += (text_level - image) * render_printed_text(canvas, texts, font_path)
    if not is_printed and sample_boolean(0.06):
        image *= 1 - uniform(0.06, 0.32) * render_watermark(canvas, font_path)
    ink = Writer(library, canvas).render_ink(None if is_printed else label, neighbours)
    image *= 1 - uniform(0.2, 0.92) * ink
    return simulate_camera(image, canvas)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--digits-directory", type=Path, required=True)
    parser.add_argument("--fonts-directory", type=Path, required=True, help="a node_modules/@fontsource directory")
    parser.add_argument("--cell-count", type=int, required=True)
    parser.add_argument("--seed", type=int, required=True)
    parser.add_argument("--output", type=Path, required=True)
    arguments = parser.parse_args()

    random.seed(arguments.seed)
    np.random.seed(arguments.seed)
    cv2.setNumThreads(1)
    library = GlyphLibrary(arguments.digits_directory, arguments.fonts_directory)
    font_paths = find_font_paths(arguments.fonts_directory, PRINT_FAMILIES)
    images, targets = [], []
    for _ in range(arguments.cell_count):
        label = sample_label()
        quarter_turn_count = randint(1, 3) if label.kind == Kind.PRINTED_NUMBER and sample_boolean(0.22) else 0
        images.append(np.rot90(render_cell(label, library, choice(font_paths)), -quarter_turn_count))
        targets.append(encode_targets(label, quarter_turn_count))
    np.savez(arguments.output, images=np.stack(images), targets=np.array(targets, np.int8))


if __name__ == "__main__":
    main()
