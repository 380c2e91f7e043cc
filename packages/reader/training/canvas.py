"""The drawing area of one synthetic cell, and random sampling shared by the renderers."""

import math
import random
from dataclasses import dataclass

import cv2
import numpy as np

from labels import CROP_MARGIN

NEIGHBOUR_OFFSETS = ((-1, 0), (1, 0), (0, -1), (0, 1))


@dataclass(frozen=True)
class Canvas:
    """A cell at its physical aspect ratio, surrounded by the crop margin. Sizes are in pixels."""

    cell_width: float
    cell_height: float

    @property
    def width(self) -> int:
        return round(self.cell_width * (1 + 2 * CROP_MARGIN))

    @property
    def height(self) -> int:
        return round(self.cell_height * (1 + 2 * CROP_MARGIN))

    def get_cell_center(self, offset: tuple[int, int] = (0, 0)) -> np.ndarray:
        return np.array([self.width / 2 + offset[0] * self.cell_width, self.height / 2 + offset[1] * self.cell_height])

    def create_layer(self, value: float = 0) -> np.ndarray:
        return np.full((self.height, self.width), value, np.float32)

    def sample_noise(self, resolution: int) -> np.ndarray:
        """Return a layer of smooth noise from 0 to 1 with `resolution` independent values per side."""
        return cv2.resize(np.random.rand(resolution, resolution).astype(np.float32), (self.width, self.height))


def sample_boolean(probability: float) -> bool:
    return random.random() < probability


def sample_log_uniform(minimum: float, maximum: float) -> float:
    return math.exp(random.uniform(math.log(minimum), math.log(maximum)))
