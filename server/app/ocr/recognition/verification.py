"""Reads a token again under other renderings, and measures how far the readings agree."""

import re
from collections import defaultdict
from collections.abc import Callable, Hashable, Sequence
from dataclasses import dataclass, replace
from typing import Generic, TypeVar

from cv2.typing import MatLike

from app.ocr.parsing.normalization import CHINESE_CHARACTER
from app.ocr.parsing.tokens import Token, TokenKind, tokenize_cell
from app.ocr.recognition.number_shapes import measure_number
from app.ocr.recognition.rendering import Rendering
from app.ocr.recognition.spacing import find_word_bounds, read_spaced_region
from app.ocr.recognition.tesseract import Language

Value = TypeVar("Value", bound=Hashable)

MAX_WHOLE_CELL_ASPECT_RATIO = 12
MIN_MEAN_WEIGHT = 0.55
"""A token that few renderings can read at all gets low agreement."""
OMISSION_WEIGHT = 0.35
CONTRADICTED_WEIGHT = 0.1
"""For a reading that lacks a decimal mark, a comparator or a digit that the image shows."""
MIN_UNANIMOUS_WEIGHT = 1.14
"""The mean weight at which identical readings need no further pass."""
MIN_CONFIRMING_CONFIDENCE = 0.9


@dataclass(frozen=True, slots=True)
class ReadingPass:
    rendering: Rendering
    weight: float = 1
    is_whole_cell: bool = False
    """Tesseract's word boxes sometimes clip a digit, so some passes do not rely on them."""


SHARP = Rendering(height=44, sharpening=3, cleans_digits=True)
SMOOTH = Rendering(sharpening=6, smoothing=0.055, cleans_digits=True)
# Unsmoothed, it is unsure of small or noisy digits, which then go to the other passes.
SECOND_PASS = ReadingPass(SHARP, is_whole_cell=True)
THIRD_PASS = ReadingPass(replace(SMOOTH, stretch=1.12, gamma=1.3))
TIE_BREAKING_PASSES = (
    ReadingPass(replace(SMOOTH, height=44), is_whole_cell=True),
    ReadingPass(replace(SMOOTH, height=38, gamma=0.7)),
    ReadingPass(replace(SMOOTH, height=44, smoothing=0.04, spreads_glyphs=True)),
    ReadingPass(replace(SHARP, height=32, stretch=1.2, sharpening=0), is_whole_cell=True),
    ReadingPass(replace(SMOOTH, height=26, stretch=1.1, sharpening=10, smoothing=0.065)),
    # The Chinese model is less accurate on digits, but its mistakes are independent.
    ReadingPass(replace(SMOOTH, language=Language.CHINESE, sharpening=4), 0.6, is_whole_cell=True),
)
MAX_READING_COUNT = 3 + len(TIE_BREAKING_PASSES)


@dataclass(frozen=True, slots=True)
class Vote(Generic[Value]):
    value: Value
    text: str
    weight: float


@dataclass(frozen=True, slots=True)
class Consensus(Generic[Value]):
    value: Value
    agreement: float
    """The winning value's share of the votes, from 0 to 1."""


def verify_token(
    image: MatLike,
    token: Token,
    parse: Callable[[str], Value | None],
    max_reading_count: int = MAX_READING_COUNT,
) -> Consensus[Value] | None:
    """Return the value that most readings of `token` parse to, or None if none parses."""
    shape = measure_number(image, token) if token.kind is TokenKind.NUMBER else None

    def cast_vote(reading: Token | None, weight: float) -> list[Vote[Value]]:
        if reading is None or (value := parse(reading.text)) is None:
            return []
        if shape and shape.contradicts(reading):
            weight *= CONTRADICTED_WEIGHT
        if shape and _has_unread_character(reading):
            weight *= OMISSION_WEIGHT
        confidence = min(word.confidence for word in reading.words)
        return [Vote(value, reading.text.replace(" ", ""), weight * (0.3 + confidence))]

    second_reading = _reread_token(image, token, SECOND_PASS)
    is_confirmed = _is_confirmed(token, second_reading) and not (shape and shape.contradicts(token))
    if is_confirmed and (value := parse(token.text)) is not None:
        return Consensus(value, 1)

    votes = cast_vote(token, 1) + cast_vote(second_reading, SECOND_PASS.weight)
    votes += cast_vote(_reread_token(image, token, THIRD_PASS), THIRD_PASS.weight)
    passes = TIE_BREAKING_PASSES[: max_reading_count - 3]
    for reading_count, reading_pass in enumerate(passes, start=3):
        is_sure = sum(vote.weight for vote in votes) >= MIN_UNANIMOUS_WEIGHT * reading_count
        if is_sure and len({vote.value for vote in votes}) == 1:
            return Consensus(votes[0].value, 1)
        votes += cast_vote(_reread_token(image, token, reading_pass), reading_pass.weight)
    return count_votes(votes, reading_count=3 + len(passes))


def _has_unread_character(number: Token) -> bool:
    """True for a word such as `9}`, whose other character is probably a digit."""
    return any(re.search(r"\d[{}|!?$%&]|[{}|!?$%&]\d", word.text) for word in number.words)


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


def count_votes(votes: Sequence[Vote[Value]], reading_count: int) -> Consensus[Value] | None:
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
    agreement = totals[winner] / max(sum(totals.values()), MIN_MEAN_WEIGHT * reading_count)
    return Consensus(winner, agreement)


def _reread_token(image: MatLike, token: Token, reading_pass: ReadingPass) -> Token | None:
    cell_box = token.cell.box
    is_short_cell = cell_box.width <= MAX_WHOLE_CELL_ASPECT_RATIO * cell_box.height
    if reading_pass.is_whole_cell and is_short_cell:
        region = cell_box
    elif CHINESE_CHARACTER.search(token.cell.text):
        # The Chinese model's word boxes can be a character or two off.
        margin = 3 * cell_box.height
        left, right = token.box.left - margin, token.box.right + margin
        region = replace(cell_box, left=max(left, cell_box.left), right=min(right, cell_box.right))
    else:
        region = find_word_bounds(image, token.words, token.cell)
    rendering = reading_pass.rendering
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
