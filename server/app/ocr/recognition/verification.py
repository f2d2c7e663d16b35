"""Reads a token again under other renderings, and measures how far the readings agree."""

import re
from collections import defaultdict
from collections.abc import Callable, Hashable, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from cv2.typing import MatLike

from app.ocr.box import Box, merge_boxes
from app.ocr.parsing.normalization import CHINESE_CHARACTER
from app.ocr.parsing.tokens import Token, TokenKind, tokenize_cell
from app.ocr.recognition.rendering import Rendering, read_region
from app.ocr.recognition.tesseract import Language, SegmentationMode

Value = TypeVar("Value", bound=Hashable)

MAX_WHOLE_CELL_ASPECT_RATIO = 16
MIN_TOTAL_WEIGHT = 2.5
"""A token that few renderings can read at all gets low agreement."""
OMISSION_WEIGHT = 0.35


@dataclass(frozen=True, slots=True)
class Witness:
    rendering: Rendering
    weight: float = 1
    is_whole_cell: bool = False
    """Tesseract's word boxes sometimes clip a digit, so some witnesses do not rely on them."""


CONFIRMING_WITNESSES = (
    Witness(Rendering(height=44, sharpening=3, hollows_zeros=True), is_whole_cell=True),
    Witness(Rendering(stretch=1.12, sharpening=2.5, hollows_zeros=True)),
)
TIE_BREAKING_WITNESSES = (
    Witness(Rendering(height=38, gamma=0.7, sharpening=3, hollows_zeros=True)),
    Witness(Rendering(stretch=1.2, sharpening=0, hollows_zeros=True), is_whole_cell=True),
    Witness(Rendering(height=36, gamma=1.4, sharpening=3, hollows_zeros=True)),
    Witness(Rendering(mode=SegmentationMode.RAW_LINE, stretch=1.15, hollows_zeros=True), 0.6),
    # The Chinese model is less accurate on digits, but its mistakes are independent.
    Witness(Rendering(Language.CHINESE, sharpening=0, hollows_zeros=True), 0.6, is_whole_cell=True),
)


@dataclass(frozen=True, slots=True)
class Vote(Generic[Value]):
    value: Value
    text: str
    weight: float


@dataclass(frozen=True, slots=True)
class Verdict(Generic[Value]):
    value: Value
    agreement: float
    """The winning value's share of the votes, from 0 to 1."""


def verify_token(
    image: MatLike, token: Token, parse: Callable[[str], Value | None]
) -> Verdict[Value] | None:
    """Return the value that most readings of `token` parse to, or None if none parses."""

    def cast_vote(reading: Token | None, weight: float) -> list[Vote[Value]]:
        if reading is None or (value := parse(reading.text)) is None:
            return []
        confidence = min(word.confidence for word in reading.words)
        return [Vote(value, reading.text.replace(" ", ""), weight * (0.3 + confidence))]

    votes = cast_vote(token, 1)
    for witness in CONFIRMING_WITNESSES:
        votes += cast_vote(_reread_token(image, token, witness), witness.weight)
    is_unanimous = len(votes) > len(CONFIRMING_WITNESSES) and len({v.value for v in votes}) == 1
    if not is_unanimous or sum(vote.weight for vote in votes) < 3.2:
        for witness in TIE_BREAKING_WITNESSES:
            votes += cast_vote(_reread_token(image, token, witness), witness.weight)
    return count_votes(votes)


def count_votes(votes: Sequence[Vote[Value]]) -> Verdict[Value] | None:
    """Tesseract loses a decimal mark far more often than it invents one, so `13` counts for
    little against `1.3`."""
    texts_without_marks = {
        re.sub("[.,]", "", vote.text) for vote in votes if re.search(r"\d[.,]\d", vote.text)
    }
    totals: defaultdict[Value, float] = defaultdict(float)
    for vote in votes:
        totals[vote.value] += vote.weight * (
            OMISSION_WEIGHT if vote.text in texts_without_marks else 1
        )
    if not totals:
        return None
    winner = max(totals, key=totals.__getitem__)
    agreement = totals[winner] / max(sum(totals.values()), MIN_TOTAL_WEIGHT)
    return Verdict(winner, agreement)


def _reread_token(image: MatLike, token: Token, witness: Witness) -> Token | None:
    cell_box = token.cell.box
    is_short_cell = cell_box.width <= MAX_WHOLE_CELL_ASPECT_RATIO * cell_box.height
    # The Chinese model's word boxes are unreliable.
    if (witness.is_whole_cell and is_short_cell) or CHINESE_CHARACTER.search(token.cell.text):
        region = cell_box
    else:
        region = _find_ink_bounds(image, merge_boxes(word.box for word in token.words), cell_box)
    cell = read_region(image, region, witness.rendering)
    kinds = (
        (TokenKind.UNIT, TokenKind.TEXT)
        if token.kind in (TokenKind.UNIT, TokenKind.TEXT)
        else (token.kind,)
    )
    readings = [other for other in tokenize_cell(cell) if other.kind in kinds] if cell else []
    return max(
        readings, key=lambda other: other.box.get_horizontal_overlap(token.box), default=None
    )


def _find_ink_bounds(image: MatLike, box: Box, cell_box: Box) -> Box:
    """Widen `box` to the nearest word gaps, and fit its height: a cell can mix type sizes."""
    pixels = image[cell_box.top : cell_box.bottom, cell_box.left : cell_box.right]
    ink = pixels <= (int(pixels.min()) + 255) // 2
    (columns,) = ink.any(axis=0).nonzero()
    (gap_indexes,) = (columns[1:] - columns[:-1] > 0.25 * box.height).nonzero()
    runs = [
        (int(start), int(end) + 1)
        for start, end in zip(
            columns[[0, *gap_indexes + 1]], columns[[*gap_indexes, -1]], strict=True
        )
        if min(end, box.right - cell_box.left) - max(start, box.left - cell_box.left) > 1
    ]
    if not runs:
        return cell_box
    left, right = runs[0][0], runs[-1][1]
    (rows,) = ink[:, left:right].any(axis=1).nonzero()
    if rows[-1] - rows[0] < 0.4 * box.height:
        return cell_box
    return Box(
        cell_box.left + left,
        cell_box.top + int(rows[0]),
        cell_box.left + right,
        cell_box.top + int(rows[-1]) + 1,
    )
