"""Restores the space between a number and its unit, without which `5.1 IU/L` reads as `5.11U/L`."""

import re
from dataclasses import replace
from itertools import pairwise

import numpy as np
from cv2.typing import MatLike

from app.ocr.box import Box
from app.ocr.parsing.numbers import parse_number
from app.ocr.parsing.units import parse_unit, resembles_unit
from app.ocr.recognition.rendering import Rendering, read_region
from app.ocr.text import Cell, Word

_JOINED_UNIT = re.compile(
    r"[<>]?[\w.,]{1,7}[I1lT|]?U[/I][LlI]\W?|[<>]?[\d.,]*[A-Z][\w.,]{0,4}[pnm](?:g|mol|[Il]U)/\w+\W?"
)


def find_gaps(image: MatLike, box: Box) -> list[tuple[int, int]]:
    """Return the start and end of each run of blank pixel columns inside `box`."""
    columns = (np.flatnonzero(find_ink(image, box).any(axis=0)) + box.left).tolist()
    return [(start + 1, end) for start, end in pairwise(columns) if end - start > 1]


def find_ink(image: MatLike, box: Box) -> MatLike:
    pixels = image[box.top : box.bottom, box.left : box.right]
    return (pixels <= (int(pixels.min()) + 255) // 2).astype(np.uint8)


def read_spaced_region(image: MatLike, box: Box, rendering: Rendering) -> Cell | None:
    """Like `read_region`, but a unit joined to the text before it is read apart from that text."""
    cell = read_region(image, box, rendering)
    if cell is None:
        return None
    return Cell(
        tuple(part for word in cell.words for part in _separate_unit(image, box, word, rendering))
    )


def _separate_unit(
    image: MatLike, segment: Box, word: Word, rendering: Rendering
) -> tuple[Word, ...]:
    if not _JOINED_UNIT.fullmatch(word.text) or parse_unit(word.text):
        return (word,)
    box, rendering = word.box, replace(rendering, stretch=1)
    gaps = [
        (start, end)
        for start, end in find_gaps(image, segment)
        if start > box.left + 0.15 * box.height and end < box.right - box.height
    ]
    for start, end in sorted(gaps, key=lambda gap: gap[0] - gap[1])[:2]:
        unit = read_region(image, replace(box, left=end), replace(rendering, cleans_digits=False))
        if unit and len(unit.words) == 1 and resembles_unit(unit.text):
            number = read_region(image, replace(box, right=start), rendering)
            if number and parse_number(number.text):
                return number.words + unit.words
    return (word,)
