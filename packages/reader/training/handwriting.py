"""Renders what a golfer writes in and around a cell as ink coverage from 0 to 1."""

import math
from random import choice, gauss, randint, uniform

import cv2
import numpy as np

from canvas import Canvas, sample_boolean, sample_log_uniform
from glyphs import GlyphLibrary, resample_polyline
from labels import CellLabel, Enclosure, Kind, Sign

SQUARE = np.array([(-1, -1), (-1, 1), (1, 1), (1, -1), (-1, -1)])
DIAMOND = 1.45 * np.array([(0, -1), (-1, 0), (0, 1), (1, 0), (0, -1)])
TRIANGLE = np.array([(0, -1.7), (-1.6, 1), (1.6, 1), (0, -1.7)])


def sample_enclosure(enclosure: Enclosure, radii: np.ndarray) -> np.ndarray:
    if enclosure == Enclosure.CIRCLE:
        progress = np.linspace(0, uniform(5.6, 7.4), 28)
        scales = 1 + uniform(-0.16, 0.16) * (progress / 6 - 0.5) + uniform(0, 0.09) * np.sin(2 * progress)
        angles = progress + uniform(0, math.tau)
        outline = np.stack([np.cos(angles), np.sin(angles)], axis=1) * scales[:, None]
    else:
        corners = SQUARE if sample_boolean(0.85) else choice((DIAMOND, TRIANGLE))
        outline = corners + np.random.normal(0, 0.09, corners.shape)
    return resample_polyline(outline * radii + np.random.normal(0, 1.8, 2), 0.9)


class Writer:
    """One randomly chosen hand and pen, shared by a cell and its neighbours."""

    def __init__(self, library: GlyphLibrary, canvas: Canvas) -> None:
        self.library = library
        self.canvas = canvas
        self.height = canvas.cell_height * uniform(0.33, 1.02)
        self.width_scale = sample_log_uniform(0.65, 1.3)
        self.slant = gauss(0.02, 0.14)
        self.pen_width = min(choice((1, 1, 2, 2, 2, 3, 3, 3, 4, 4, 5, 6, 7)), round(self.height / 5.5))
        self.grain = choice((0.1, 0.3, 0.6))

    def distort_glyph(self, glyph: np.ndarray, height: float) -> np.ndarray:
        wave = np.sin(glyph[:, ::-1] * uniform(2, 6) + (uniform(0, math.tau), uniform(0, math.tau)))
        angle = gauss(0, 0.08)
        transform = np.array([[self.width_scale, angle], [-self.slant - angle, 1]])
        return (glyph + wave * uniform(0, 0.055)) @ transform * height

    def join_glyphs(self, glyphs: list[np.ndarray], height: float) -> np.ndarray:
        """Return `glyphs` side by side, centred on the origin and compressed to about the cell's width."""
        parts = []
        right = 0.0
        for glyph in glyphs:
            points = self.distort_glyph(glyph, height * uniform(0.88, 1.1))
            left = right + height * uniform(-0.03, 0.24) if parts else 0
            parts.append(points + (left - points[:, 0].min(), gauss(0, 0.05 * height)))
            right = max(parts[-1][:, 0].max(), left + 0.16 * height)
        compression = min(1, self.canvas.cell_width * uniform(0.78, 1.08) / right)
        return (np.vstack(parts) - (right / 2, 0)) * (compression, max(compression, 0.45) ** 0.4)

    def compose_number(self, label: CellLabel) -> np.ndarray:
        is_even_par_letter = label.value == 0 and sample_boolean(0.06)
        glyphs = [self.library.sample_symbol(symbol) for symbol in ("E" if is_even_par_letter else str(label.value))]
        if label.sign != Sign.NONE:
            sign = self.library.sample_symbol("-" if label.sign == Sign.MINUS else "+")
            glyphs.insert(0, sign * uniform(0.28, 0.62) - (0, uniform(0, 0.2)))
        if label.enclosure == Enclosure.NONE:
            return self.join_glyphs(glyphs, self.height)
        points = self.join_glyphs(glyphs, min(self.height, self.canvas.cell_height * uniform(0.5, 0.95)))
        radii = np.abs(points).max(axis=0) + (uniform(2, 16), uniform(1, 10))
        radii[0] = max(radii[0], radii[1] * uniform(0.6, 1.1))
        ring_offsets = (0, uniform(4, 7)) if sample_boolean(0.18) else (0,)
        return np.vstack([points, *(sample_enclosure(label.enclosure, radii + offset) for offset in ring_offsets)])

    def compose_content(self, label: CellLabel) -> np.ndarray:
        match label.kind:
            case Kind.WRITTEN_NUMBER:
                return self.compose_number(label)
            case Kind.DASH:
                glyphs = [self.library.sample_symbol("-") * uniform(0.5, 1)]
            case Kind.CROSS:
                glyphs = [self.library.sample_symbol("cross")]
            case Kind.TRIANGLE:
                glyphs = [self.library.sample_symbol("triangle") * 0.85]
                if sample_boolean(0.35):
                    glyphs = [np.vstack([glyphs[0], self.library.sample_symbol("1") * 0.55 + (0, 0.1)])]
            case _:
                glyphs = [self.library.sample_letter() * uniform(0.6, 1) for _ in range(randint(1, 4))]
                if len(glyphs) < 3 and sample_boolean(0.3):  # A match status such as "2up".
                    glyphs.insert(0, self.library.sample_symbol(str(randint(1, 5))))
        return self.join_glyphs(glyphs, self.height)

    def position_content(self, label: CellLabel, offset: tuple[int, int] = (0, 0)) -> np.ndarray:
        points = self.compose_content(label)
        cell_size = np.array([self.canvas.cell_width, self.canvas.cell_height])
        slack = np.maximum(cell_size - 2 * np.abs(points).max(axis=0), 0)
        displacement = np.random.normal(0, 1, 2).clip(-2.2, 2.2) * (0.045 * cell_size + 0.14 * slack)
        return points + self.canvas.get_cell_center(offset) + displacement

    def sample_corner(self) -> np.ndarray:
        x = choice((-1, 1)) * uniform(0.28, 0.42) * self.canvas.cell_width
        y = choice((-1, -1, 1)) * uniform(0.24, 0.38) * self.canvas.cell_height
        return self.canvas.get_cell_center() + (x, y)

    def draw_points(self, points: np.ndarray, pen_width: int) -> np.ndarray:
        layer = self.canvas.create_layer()
        x, y = points.round().astype(int).T
        is_visible = (x >= 0) & (x < self.canvas.width) & (y >= 0) & (y < self.canvas.height)
        layer[y[is_visible], x[is_visible]] = 1
        return cv2.dilate(layer, cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (pen_width, pen_width)))

    def draw_correction(self, ink: np.ndarray, content: np.ndarray) -> np.ndarray:
        """Return `ink` with an erased or overwritten digit underneath `content`."""
        previous = self.join_glyphs([self.library.sample_symbol(str(randint(0, 8)))], self.height)
        previous_ink = self.draw_points(previous + content.mean(axis=0) + np.random.normal(0, 3, 2), self.pen_width)
        if sample_boolean(0.5):
            return np.maximum(ink, cv2.GaussianBlur(previous_ink, (0, 0), uniform(0.8, 3)) * uniform(0.2, 0.5))
        retraced = np.vstack([content + np.random.normal(0, 1.1, 2) for _ in range(3)])
        return np.maximum(
            np.maximum(ink, previous_ink) * uniform(0.5, 0.95), self.draw_points(retraced, self.pen_width)
        )

    def render_ink(self, label: CellLabel | None, neighbours: dict[tuple[int, int], CellLabel]) -> np.ndarray:
        """Return the ink of a cell and its `neighbours`. `label` is None when the cell itself is printed."""
        content = np.empty((0, 2)) if label is None or label.kind == Kind.EMPTY else self.position_content(label)
        parts = [content, *(self.position_content(neighbour, offset) for offset, neighbour in neighbours.items())]
        value = label.value if label else None
        if value is not None and value < 10 and sample_boolean(0.1):  # Putts or side-game letters in a corner.
            note = (
                self.library.sample_symbol(str(randint(0, 4))) if sample_boolean(0.7) else self.library.sample_letter()
            )
            parts.append(self.distort_glyph(note, self.height * uniform(0.28, 0.45)) + self.sample_corner())
        ink = self.draw_points(np.vstack(parts), self.pen_width)
        if value is not None and sample_boolean(0.1):
            ink = self.draw_correction(ink, content)
        if label and sample_boolean(0.15):  # Handicap stroke dots.
            for _ in range(randint(1, 2)):
                cv2.circle(ink, self.sample_corner().astype(int).tolist(), randint(1, 4), 1, -1)
        pressure = (1 - self.grain * self.canvas.sample_noise(40)) * (1 - uniform(0, 0.7) * self.canvas.sample_noise(7))
        return np.minimum(cv2.GaussianBlur(ink, (3, 3), 0.6) * pressure / pressure.mean(), 1)
