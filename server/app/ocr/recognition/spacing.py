"""Locates words by the gaps in the image, since Tesseract loses spaces and misplaces boxes."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

import numpy as np
from cv2.typing import MatLike

from app.ocr.box import Box, merge_boxes
from app.ocr.parsing.numbers import parse_number
from app.ocr.parsing.units import parse_unit
from app.ocr.recognition.rendering import Rendering, read_region
from app.ocr.text import Cell, Word

_JOINED_UNIT = re.compile(
    r"[<>]?[\w.,]{1,7}(?:[I1lT|]?U[/I]|[I1l|]E/)[LlI]\W?"
    r"|[<>]?[\d.,]*[A-Z][\w.,]{0,4}[pnm](?:g|mol|[Il]U)/\w+\W?"
)


def find_word_bounds(image: MatLike, words: Sequence[Word], cell: Cell) -> Box:
    """Return the box of `words`, cut at the widest nearby gaps and fitted to their own height."""
    cell_box, box = cell.box, merge_boxes(word.box for word in words)
    if len(words) == len(cell.words):
        return cell_box
    ink, gaps = _find_ink(image, cell_box), _find_gaps(image, cell_box)

    def find_widest_gap(min_x: float, max_x: float) -> tuple[int, int] | None:
        nearby = [(start, end) for start, end in gaps if end >= min_x and start <= max_x]
        return max(nearby, key=lambda gap: gap[1] - gap[0], default=None)

    left, right = cell_box.left, cell_box.right
    if words[0] is not cell.words[0]:
        gap = find_widest_gap(box.left - 1.5 * box.height, box.left + 0.3 * box.height)
        left = gap[1] if gap else left
    if words[-1] is not cell.words[-1]:
        gap = find_widest_gap(box.right - 0.3 * box.height, box.right + 1.5 * box.height)
        right = gap[0] if gap else right
    rows = np.flatnonzero(ink[:, left - cell_box.left : right - cell_box.left].any(axis=1))
    if len(rows) < 0.4 * box.height:
        return cell_box
    return Box(
        left,
        cell_box.top + max(0, int(rows[0]) - 1),
        right,
        min(cell_box.bottom, cell_box.top + int(rows[-1]) + 2),
    )


def read_spaced_region(image: MatLike, box: Box, rendering: Rendering) -> Cell | None:
    """Like `read_region`, but `5.11U/L` is read again in two parts, as `5.1` and `IU/L`."""
    cell = read_region(image, box, rendering)
    if cell is None:
        return None
    return Cell(
        tuple(part for word in cell.words for part in _separate_unit(image, box, word, rendering))
    )


def has_joined_unit(word: Word) -> bool:
    return _JOINED_UNIT.fullmatch(word.text) is not None and parse_unit(word.text) is None


def _separate_unit(
    image: MatLike, segment: Box, word: Word, rendering: Rendering
) -> tuple[Word, ...]:
    if not has_joined_unit(word):
        return (word,)
    box, rendering = word.box, replace(rendering, stretch=1)
    gaps = [
        (start, end)
        for start, end in _find_gaps(image, segment)
        if start > box.left + 0.15 * box.height and end < box.right - box.height
    ]
    for start, end in sorted(gaps, key=lambda gap: gap[0] - gap[1])[:2]:
        unit = read_region(image, replace(box, left=end), replace(rendering, cleans_digits=False))
        if unit and len(unit.words) == 1 and parse_unit(unit.text):
            number = read_region(image, replace(box, right=start), rendering)
            if number and re.search(r"\d", number.text) and parse_number(number.text):
                return number.words + unit.words
    return (word,)


def _find_gaps(image: MatLike, box: Box) -> list[tuple[int, int]]:
    """Return the start and end of each run of blank pixel columns inside `box`."""
    columns = (np.flatnonzero(_find_ink(image, box).any(axis=0)) + box.left).tolist()
    return [(start + 1, end) for start, end in pairwise(columns) if end - start > 1]


def _find_ink(image: MatLike, box: Box) -> MatLike:
    pixels = image[box.slices]
    return (pixels <= (int(pixels.min()) + 255) // 2).astype(np.uint8)
