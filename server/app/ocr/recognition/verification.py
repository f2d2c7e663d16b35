"""Reads a token again under other renderings, and measures how far the readings agree."""

from collections import defaultdict
from collections.abc import Callable, Hashable
from dataclasses import dataclass
from typing import Generic, TypeVar

from cv2.typing import MatLike

from app.ocr.box import Box, merge_boxes
from app.ocr.parsing.normalization import CHINESE_CHARACTER
from app.ocr.parsing.tokens import Token, tokenize_cell
from app.ocr.recognition.rendering import Rendering, read_region
from app.ocr.recognition.tesseract import Language, SegmentationMode

Value = TypeVar("Value", bound=Hashable)

# The Chinese model was trained separately, so it is an independent witness for digits too.
CONFIRMING_RENDERINGS = (
    Rendering(Language.CHINESE, stretch=1.1, sharpening=0.7),
    Rendering(mode=SegmentationMode.RAW_LINE, stretch=1.3, gamma=1.3, sharpening=1),
)
TIE_BREAKING_RENDERINGS = (
    Rendering(height=40, stretch=1.2, gamma=0.7, sharpening=1.5),
    Rendering(Language.CHINESE, SegmentationMode.RAW_LINE, stretch=1.3),
    Rendering(height=24, stretch=0.85, gamma=1.5),
    Rendering(Language.CHINESE, height=40, stretch=0.9, gamma=0.7, sharpening=1.5),
)


@dataclass(frozen=True, slots=True)
class Verdict(Generic[Value]):
    value: Value
    agreement: float
    """The winning value's share of the votes, from 0 to 1."""


def verify_token(
    image: MatLike, token: Token, parse: Callable[[str], Value | None]
) -> Verdict[Value] | None:
    """Return the value that most readings of `token` parse to, or None if none parses."""
    region = _get_region(image, token)
    votes: defaultdict[Value, float] = defaultdict(float)
    reading_count = 0

    def add_vote(reading: Token | None) -> None:
        nonlocal reading_count
        if reading and (value := parse(reading.text)) is not None:
            votes[value] += 0.5 + min(word.confidence for word in reading.words)
            reading_count += 1

    add_vote(token)
    for rendering in CONFIRMING_RENDERINGS:
        add_vote(_reread_token(image, region, token, rendering))
    if len(votes) != 1 or reading_count <= len(CONFIRMING_RENDERINGS):
        for rendering in TIE_BREAKING_RENDERINGS:
            add_vote(_reread_token(image, region, token, rendering))
    if not votes:
        return None
    winner = max(votes, key=votes.__getitem__)
    return Verdict(winner, votes[winner] / max(sum(votes.values()), 3))


def _get_region(image: MatLike, token: Token) -> Box:
    """Return the token's words, cropped to their own ink: a cell can mix type sizes."""
    cell_box = token.cell.box
    # The Chinese model's word boundaries are unreliable.
    if CHINESE_CHARACTER.search(token.cell.text):
        return cell_box
    box = merge_boxes(word.box for word in token.words)
    if box.width < 3:
        return cell_box
    darkest = image[box.top : box.bottom, box.left : box.right].min(axis=1)
    (rows,) = (darkest <= (int(darkest.min()) + 255) // 2).nonzero()
    if rows[-1] - rows[0] < 0.4 * box.height:
        return box
    return Box(box.left, box.top + int(rows[0]), box.right, box.top + int(rows[-1]) + 1)


def _reread_token(image: MatLike, region: Box, token: Token, rendering: Rendering) -> Token | None:
    cell = read_region(image, region, rendering)
    readings = [other for other in tokenize_cell(cell) if other.kind is token.kind] if cell else []
    return max(
        readings, key=lambda other: other.box.get_horizontal_overlap(token.box), default=None
    )
