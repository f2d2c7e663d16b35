"""Checks readings of a number against its image, for the mistakes that they can all share."""

import re
from dataclasses import dataclass

from cv2.typing import MatLike

from app.ocr.box import Box
from app.ocr.parsing.tokens import Token
from app.ocr.recognition.digits import has_comparator, has_decimal_mark, has_room_for_decimal_mark
from app.ocr.recognition.rendering import Rendering, render_region
from app.ocr.recognition.spacing import find_word_bounds

SHAPE_RENDERING = Rendering(height=48, sharpening=4, smoothing=0.035)
COMPARATOR_RENDERING = Rendering(sharpening=1)


@dataclass(frozen=True, slots=True)
class NumberShape:
    has_decimal_mark: bool
    has_comparator: bool
    min_character_count: float

    def contradicts(self, reading: Token) -> bool:
        text = reading.folded_text
        return (
            (self.has_decimal_mark and not re.search("[.,]", text))
            or (self.has_comparator and not re.search("[<>]", text))
            or len(text) + text.count("<") + text.count(">") < self.min_character_count
        )


def measure_number(image: MatLike, token: Token) -> NumberShape:
    box = find_word_bounds(image, token.words, token.cell)
    is_whole_cell = token.text == token.cell.text
    # The search passes the segment's edge, since a thin sign can be too faint to be part of it.
    left, right = box.left - round(1.6 * box.height), box.left + round(1.2 * box.height)
    start = Box(max(0, left), box.top, min(box.right, right), box.bottom)
    return NumberShape(
        has_decimal_mark(render_region(image, box, SHAPE_RENDERING), SHAPE_RENDERING.height),
        has_comparator(
            render_region(image, start, COMPARATOR_RENDERING), COMPARATOR_RENDERING.height
        ),
        # No digit is wider than it is high.
        box.width / box.height if is_whole_cell else 0,
    )


def may_hide_decimal_mark(image: MatLike, token: Token) -> bool:
    """True unless the image of the whole number `token` rules out a point that no reading saw."""
    shapes = render_region(image, find_word_bounds(image, token.words, token.cell), SHAPE_RENDERING)
    digit_count = len(token.text.replace(" ", ""))
    return has_room_for_decimal_mark(shapes, SHAPE_RENDERING.height, digit_count)
