"""Reads a token again under other renderings, and measures how far the readings agree."""

import re
from collections import defaultdict
from collections.abc import Callable, Hashable, Sequence
from dataclasses import dataclass, replace
from typing import Generic, TypeVar

import numpy as np
from cv2.typing import MatLike

from app.ocr.box import Box, merge_boxes
from app.ocr.parsing.normalization import CHINESE_CHARACTER
from app.ocr.parsing.tokens import Token, TokenKind, tokenize_cell
from app.ocr.recognition.digits import has_comparator, has_decimal_mark, has_room_for_decimal_mark
from app.ocr.recognition.rendering import Rendering, render_region
from app.ocr.recognition.spacing import find_gaps, find_ink, read_spaced_region
from app.ocr.recognition.tesseract import Language, SegmentationMode

Value = TypeVar("Value", bound=Hashable)

MAX_WHOLE_CELL_ASPECT_RATIO = 12
MIN_TOTAL_WEIGHT = 2.5
"""A token that few renderings can read at all gets low agreement."""
OMISSION_WEIGHT = 0.35
CONTRADICTED_WEIGHT = 0.1
"""For a reading that lacks a decimal mark or a comparator which is plainly in the image."""
MIN_UNANIMOUS_WEIGHT = 1.07
"""The mean weight at which identical readings need no further witness."""
MIN_CONFIRMING_CONFIDENCE = 0.9
SHAPE_RENDERING = Rendering(height=48, sharpening=2.5)
SIGN_RENDERING = Rendering(sharpening=1)


@dataclass(frozen=True, slots=True)
class Witness:
    rendering: Rendering
    weight: float = 1
    is_whole_cell: bool = False
    """Tesseract's word boxes sometimes clip a digit, so some witnesses do not rely on them."""


SECOND_WITNESS = Witness(Rendering(height=44, sharpening=3, cleans_digits=True), is_whole_cell=True)
THIRD_WITNESS = Witness(Rendering(stretch=1.12, sharpening=2.5, cleans_digits=True))
TIE_BREAKING_WITNESSES = (
    Witness(Rendering(height=38, gamma=0.7, sharpening=3, cleans_digits=True)),
    Witness(Rendering(height=44, sharpening=2.5, cleans_digits=True, spreads_glyphs=True)),
    Witness(Rendering(stretch=1.2, sharpening=0, cleans_digits=True), is_whole_cell=True),
    Witness(Rendering(height=36, gamma=1.4, sharpening=3, cleans_digits=True)),
    Witness(Rendering(mode=SegmentationMode.RAW_LINE, stretch=1.15, cleans_digits=True), 0.6),
    # The Chinese model is less accurate on digits, but its mistakes are independent.
    Witness(Rendering(Language.CHINESE, sharpening=0, cleans_digits=True), 0.6, is_whole_cell=True),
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
    is_number = token.kind is TokenKind.NUMBER
    second_reading = _reread_token(image, token, SECOND_WITNESS)
    has_sign = is_number and _is_preceded_by_comparator(image, token)
    is_confirmed = _is_confirmed(token, second_reading) and (not has_sign or token.text[0] in "<>")
    if is_confirmed and (value := parse(token.text)) is not None:
        return Verdict(value, 1)

    has_mark = is_number and has_decimal_mark(_render_shapes(image, token), SHAPE_RENDERING.height)

    def cast_vote(reading: Token | None, weight: float) -> list[Vote[Value]]:
        if reading is None or (value := parse(reading.text)) is None:
            return []
        lacks_mark = has_mark and not re.search("[.,]", reading.text)
        if lacks_mark or (has_sign and not re.search("[<>]", reading.folded_text)):
            weight *= CONTRADICTED_WEIGHT
        if is_number and _has_unread_character(reading):
            weight *= OMISSION_WEIGHT
        confidence = min(word.confidence for word in reading.words)
        return [Vote(value, reading.text.replace(" ", ""), weight * (0.3 + confidence))]

    votes = cast_vote(token, 1) + cast_vote(second_reading, SECOND_WITNESS.weight)
    votes += cast_vote(_reread_token(image, token, THIRD_WITNESS), THIRD_WITNESS.weight)
    for reading_count, witness in enumerate(TIE_BREAKING_WITNESSES, start=3):
        is_unanimous = len({vote.value for vote in votes}) == 1
        if (
            is_unanimous
            and sum(vote.weight for vote in votes) >= MIN_UNANIMOUS_WEIGHT * reading_count
        ):
            break
        votes += cast_vote(_reread_token(image, token, witness), witness.weight)
    return count_votes(votes)


def may_hide_decimal_mark(image: MatLike, token: Token) -> bool:
    """True unless the image of the whole number `token` rules out a point that no reading saw."""
    shapes = _render_shapes(image, token)
    return has_room_for_decimal_mark(shapes, SHAPE_RENDERING.height, len(token.text))


def _has_unread_character(number: Token) -> bool:
    """True for a word such as `9}`, whose other character is probably a digit."""
    return any(re.search(r"\d[{}|!?$%&]|[{}|!?$%&]\d", word.text) for word in number.words)


def _render_shapes(image: MatLike, token: Token) -> MatLike:
    return render_region(image, _find_word_bounds(image, token), SHAPE_RENDERING)


def _is_preceded_by_comparator(image: MatLike, token: Token) -> bool:
    """Look beyond the token's segment too, since a thin sign can be too faint to be part of it."""
    box = _find_word_bounds(image, token)
    left = max(0, box.left - round(1.6 * box.height))
    region = Box(left, box.top, min(box.right, box.left + round(1.2 * box.height)), box.bottom)
    return has_comparator(render_region(image, region, SIGN_RENDERING), SIGN_RENDERING.height)


def _is_confirmed(token: Token, second_reading: Token | None) -> bool:
    """True if two confident readings are identical and need no third.

    A whole number always needs one, since both readings may have lost the same decimal mark.
    """
    if second_reading is None or second_reading.text != token.text:
        return False
    has_decimals = token.kind is TokenKind.NUMBER and re.search(r"\d[.,]\d\d?$", token.text)
    return bool(has_decimals or token.kind is TokenKind.DATE) and all(
        word.confidence >= MIN_CONFIRMING_CONFIDENCE for word in token.words + second_reading.words
    )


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
        region = _find_word_bounds(image, token)
    rendering = witness.rendering
    if token.kind is not TokenKind.NUMBER:
        rendering = replace(rendering, spreads_glyphs=False)
    if CHINESE_CHARACTER.search(token.text):
        rendering = replace(rendering, language=Language.CHINESE, stretch=1, cleans_digits=False)
    elif token.kind is not TokenKind.NUMBER and not token.text[-1].isdigit():
        rendering = replace(rendering, cleans_digits=False)
    cell = read_spaced_region(image, region, rendering)
    kinds = (
        (TokenKind.UNIT, TokenKind.TEXT)
        if token.kind in (TokenKind.UNIT, TokenKind.TEXT)
        else (token.kind,)
    )
    readings = [other for other in tokenize_cell(cell) if other.kind in kinds] if cell else []
    return max(
        readings, key=lambda other: other.box.get_horizontal_overlap(token.box), default=None
    )


def _find_word_bounds(image: MatLike, token: Token) -> Box:
    """Return the token's words, cut at the widest nearby gaps and fitted to their own height."""
    cell_box, box = token.cell.box, merge_boxes(word.box for word in token.words)
    ink, gaps = find_ink(image, cell_box), find_gaps(image, cell_box)

    def find_widest_gap(min_x: float, max_x: float) -> tuple[int, int] | None:
        nearby = [(start, end) for start, end in gaps if end >= min_x and start <= max_x]
        return max(nearby, key=lambda gap: gap[1] - gap[0], default=None)

    left, right = cell_box.left, cell_box.right
    if token.words[0] is not token.cell.words[0]:
        gap = find_widest_gap(box.left - 1.5 * box.height, box.left + 0.3 * box.height)
        left = gap[1] if gap else left
    if token.words[-1] is not token.cell.words[-1]:
        gap = find_widest_gap(box.right - 0.3 * box.height, box.right + 1.5 * box.height)
        right = gap[0] if gap else right
    rows = np.flatnonzero(ink[:, left - cell_box.left : right - cell_box.left].any(axis=1))
    if len(rows) < 0.4 * box.height:
        return cell_box
    return Box(left, cell_box.top + int(rows[0]), right, cell_box.top + int(rows[-1]) + 1)
