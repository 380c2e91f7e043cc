"""The classifier's input and output layout. `src/cells/cellPrediction.ts` and `cropCell.ts` mirror it."""

from dataclasses import dataclass
from enum import IntEnum

INPUT_SIZE = 48
CROP_MARGIN = 0.2
"""Context on each side of a cell, as a fraction of the cell's size."""

ABSENT_DIGIT = 10
IGNORED_TARGET = -100
HEAD_SIZES = {"kind": 7, "sign": 3, "enclosure": 3, "hundreds": 11, "tens": 11, "ones": 11, "rotation": 4}


class Kind(IntEnum):
    EMPTY = 0
    WRITTEN_NUMBER = 1
    PRINTED_NUMBER = 2
    TEXT = 3  # Also anything that is not a table cell.
    DASH = 4
    CROSS = 5  # A slash, an X or a tick.
    TRIANGLE = 6


class Sign(IntEnum):
    NONE = 0
    MINUS = 1
    PLUS = 2


class Enclosure(IntEnum):
    NONE = 0
    CIRCLE = 1
    POLYGON = 2


@dataclass(frozen=True)
class CellLabel:
    kind: Kind
    value: int | None = None
    sign: Sign = Sign.NONE
    enclosure: Enclosure = Enclosure.NONE


def encode_targets(label: CellLabel, quarter_turn_count: int) -> list[int]:
    """Return one class index per head. A cell rotated clockwise by `quarter_turn_count` trains only that head."""
    if quarter_turn_count > 0:
        return [IGNORED_TARGET] * (len(HEAD_SIZES) - 1) + [quarter_turn_count]
    if label.value is None:
        return [label.kind] + [IGNORED_TARGET] * (len(HEAD_SIZES) - 1)
    digits = [ABSENT_DIGIT if character == " " else int(character) for character in f"{label.value:3d}"]
    if label.kind == Kind.PRINTED_NUMBER and label.value >= 100:
        digits[2] = IGNORED_TARGET  # The reader has no use for exact yardages.
    rotation = 0 if label.kind == Kind.PRINTED_NUMBER else IGNORED_TARGET
    return [label.kind, label.sign, label.enclosure, *digits, rotation]
