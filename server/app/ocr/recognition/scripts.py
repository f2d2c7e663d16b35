"""Tells Chinese from Latin text, and re-reads the Latin parts of a Chinese cell."""

import re
from collections.abc import Iterator, Sequence
from itertools import accumulate, compress

import cv2
import numpy as np
from cv2.typing import MatLike
from rapidfuzz import fuzz
from rapidfuzz.distance import Levenshtein

from app.ocr.box import Box, merge_boxes
from app.ocr.parsing.analytes import identify_analyte
from app.ocr.parsing.dates import parse_date
from app.ocr.parsing.normalization import CHINESE_CHARACTER, fold_text
from app.ocr.parsing.units import resembles_unit
from app.ocr.recognition.rendering import Rendering, read_region
from app.ocr.text import Cell, Word

SAMPLE_HEIGHT = 32
LATIN_RENDERING = Rendering(height=30, stretch=0.95, sharpening=3, smoothing=0.03)
MIN_RUN_SIMILARITY = 55
# The Chinese model reads the "/L" of a unit as one of these characters.
_LATIN_RUN = re.compile(
    r"[A-Za-z\d(<>\[](?:[^\u4e00-\u9fff]|(?<=[A-Za-z\d/])[儿几凡作](?![\u4e00-\u9fff]))*"
)


def measure_stroke_count(image: MatLike, box: Box) -> float:
    """Return the mean count of strokes that a pixel column crosses, in the densest two characters.

    Latin letters and digits stay under about 3, and most Chinese words are above it.
    """
    crop = image[box.expand(0, 3).slices]
    scale = SAMPLE_HEIGHT / box.height
    size = (max(1, round(box.width * scale / 2)), round(len(crop) * scale))
    blurred = cv2.GaussianBlur(255 - cv2.resize(crop, size).astype(np.float32), (3, 3), 0)
    darkness = blurred / max(float(blurred.max()), 1)
    # Blur merges strokes, but each still leaves a ridge.
    middle = darkness[2:-2]
    is_ridge = (2 * middle - darkness[:-4] - darkness[4:] > 0.02) & (middle > 0.25)
    counts = (is_ridge[1:] & ~is_ridge[:-1]).sum(axis=0) + is_ridge[0]
    window_width = 28
    return float(np.convolve(counts, np.ones(window_width)).max()) / min(
        window_width, max(len(counts), window_width // 2)
    )


def reread_latin_runs(image: MatLike, segment: Box, cell: Cell) -> Cell:
    """Replace the units, abbreviations and numbers in `cell`, which the Chinese model garbles."""
    text = "".join(word.text for word in cell.words)
    words: list[Word] = []
    index = 0
    for match in _LATIN_RUN.finditer(text):
        run = list(_slice_words(cell.words, *match.span()))
        if _is_doubtful(run) and (replacement := _reread_run(image, segment, run)):
            words += [*_slice_words(cell.words, index, match.start()), *replacement]
            index = match.end()
    return Cell((*words, *_slice_words(cell.words, index, len(text))))


def _is_doubtful(run: Sequence[Word]) -> bool:
    """The Chinese model reads digits better than it reads letters."""
    text, confidence = " ".join(word.text for word in run), min(word.confidence for word in run)
    if CHINESE_CHARACTER.search(text):
        return True
    if len(run) == 1 and identify_analyte(text):
        return False
    if re.search(r"[A-Za-z]\W*\w", text):
        return confidence < 0.92
    has_broken_date = re.search(r"20[23]\d\W", text) and parse_date(text) is None
    return len(text) >= 7 and (confidence < 0.75 or bool(has_broken_date))


def _reread_run(image: MatLike, segment: Box, run: Sequence[Word]) -> list[Word]:
    """Read the run with a margin, since its box is inexact, and keep the part most like it."""
    box, margin = merge_boxes(word.box for word in run), round(1.5 * segment.height)
    left, right = max(segment.left, box.left - margin), min(segment.right, box.right + margin)
    english = read_region(image, Box(left, segment.top, right, segment.bottom), LATIN_RENDERING)
    if english is None:
        return []
    original = fold_text("".join(word.text for word in run))
    text = fold_text("".join(word.text for word in english.words))
    spans = [
        (start, end)
        for start in range(len(text))
        for end in range(start + max(1, len(original) - 3), start + len(original) + 5)
        if end <= len(text)
    ]
    ends = list(accumulate(len(word.text) for word in english.words))
    boundaries = {0, *ends}
    unit_ends = set(compress(ends, (resembles_unit(word.text) for word in english.words)))

    def score_span(span: tuple[int, int]) -> float:
        start, end = span
        bonus = 0.9 * (start in boundaries) + 1.5 * (end in boundaries) + 2 * (end in unit_ends)
        return bonus - Levenshtein.distance(original, text[start:end])

    best = max(spans, key=score_span, default=(0, 0))
    if fuzz.ratio(original, text[slice(*best)]) < MIN_RUN_SIMILARITY:
        return []
    return list(_slice_words(english.words, *best))


def _slice_words(words: Sequence[Word], start: int, end: int) -> Iterator[Word]:
    """Yield the parts of `words` from character index `start` to `end`, not counting spaces."""
    offset = 0
    for word in words:
        length = len(word.text)
        first, last = max(start - offset, 0), min(end - offset, length)
        if first < last:
            box = word.box.slice_horizontally(first / length, last / length)
            yield Word(word.text[first:last], box, word.confidence)
        offset += length
