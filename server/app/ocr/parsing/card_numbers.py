"""Ranks the numbers of a card or tile, by their captions, units and sizes."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import chain, pairwise

from app.ocr.markers import PLAUSIBLE_RANGES
from app.ocr.parsing import vocabulary
from app.ocr.parsing.entries import Entry
from app.ocr.parsing.lines import get_preceding_text, select_tokens
from app.ocr.parsing.number_context import (
    follows_range_status,
    get_following_unit,
    is_excluded_number,
)
from app.ocr.parsing.tokens import Token, TokenKind
from app.ocr.parsing.values import (
    ValueChoice,
)

PROMINENT_HEIGHT_RATIO = 1.15


def choose_best_number(entry: Entry, rows: Sequence[Sequence[Token]]) -> ValueChoice | None:
    scale_labels = _select_scale_labels(rows, entry)
    candidates = [
        ValueChoice(token, tokens)
        for tokens in rows
        for token in select_tokens(tokens, TokenKind.NUMBER)
        if is_candidate(token, tokens)
        and token.box.height > 0.5 * entry.box.height
        and token not in scale_labels
        # A bare number to the left of the label is a row number or a code.
        and (token.box.right > entry.box.left or get_following_unit(token, tokens))
        and not _has_foreign_unit(token, tokens, entry)
    ]
    # Beside another number, the one after "Above range" is more likely a threshold.
    candidates = [
        choice for choice in candidates if not follows_range_status(choice.token, choice.row_tokens)
    ] or candidates
    rows_above = {token: above for above, tokens in pairwise(rows) for token in tokens}
    scores = {
        choice: _score_number(entry, choice, candidates)
        + _score_caption_above(choice.token, rows_above.get(choice.token, ()))
        for choice in candidates
    }
    if not scores:
        return None
    best = max(scores, key=scores.__getitem__)
    has_alternative = any(
        score == scores[best]
        and choice.token.text != best.token.text
        and get_following_unit(choice.token, choice.row_tokens)
        == get_following_unit(best.token, best.row_tokens)
        for choice, score in scores.items()
    )
    return replace(best, is_certain=scores[best] > 1 and not has_alternative)


def _score_number(entry: Entry, choice: ValueChoice, candidates: Sequence[ValueChoice]) -> int:
    token, tokens = choice.token, choice.row_tokens
    caption = get_preceding_text(tokens, token)
    has_caption = caption is not None and vocabulary.VALUE_CAPTION.search(caption.folded_text)
    # The ends of a range bar are printed smaller than the value.
    is_largest = all(
        token.box.height > PROMINENT_HEIGHT_RATIO * other.token.box.height
        for other in candidates
        if other is not choice
    )
    return (
        (4 if has_caption else 0)
        + (2 if get_following_unit(token, tokens) else 0)
        + (2 if is_largest or is_prominent(token, entry) else 0)
        + (1 if len(select_tokens(tokens, TokenKind.NUMBER)) == 1 else 0)
        - (1 if token.is_limit else 0)
    )


def _score_caption_above(token: Token, row_above: Sequence[Token]) -> int:
    """Penalize a number under a `Previous` or `Normal range` caption that has no number."""
    if select_tokens(row_above, TokenKind.NUMBER, TokenKind.RANGE):
        return 0
    is_previous = any(
        (
            vocabulary.PREVIOUS.search(caption.folded_text)
            or vocabulary.GUIDE_TITLE.search(caption.folded_text)
        )
        and caption.box.get_horizontal_overlap(token.box) > 0
        for caption in row_above
    )
    return -4 if is_previous else 0


def is_prominent(token: Token, entry: Entry) -> bool:
    return token.box.height > PROMINENT_HEIGHT_RATIO * entry.box.height


def _select_scale_labels(rows: Sequence[Sequence[Token]], entry: Entry) -> list[Token]:
    """Return the numbers that label a range bar: several bare ones on a line of their own."""
    ranges = select_tokens([*entry.tokens, *chain(*rows)], TokenKind.RANGE)
    limits = {limit for token in ranges for limit in re.findall(r"\d[\d.,]*", token.text)}
    return [
        token
        for tokens in rows
        if len(tokens) > 1 and len(select_tokens(tokens, TokenKind.NUMBER)) == len(tokens)
        for token in tokens
        if token.text in limits
    ]


def _has_foreign_unit(token: Token, tokens: Sequence[Token], entry: Entry) -> bool:
    """True if the unit after `token` is one of another marker's."""
    unit = get_following_unit(token, tokens)
    markers = [marker for marker, ranges in PLAUSIBLE_RANGES.items() if unit in ranges]
    return bool(markers) and entry.marker in PLAUSIBLE_RANGES and entry.marker not in markers


def is_candidate(token: Token, tokens: Sequence[Token]) -> bool:
    caption = get_preceding_text(tokens, token)
    if caption is None or len(caption.text) <= 2:
        return not is_excluded_number(token, tokens)
    text = caption.folded_text
    is_flag = vocabulary.FLAG.search(text) and caption.cell is not token.cell
    is_method = vocabulary.METHOD.search(text) and caption.cell is not token.cell
    is_caption = vocabulary.VALUE_CAPTION.search(text)
    return bool(is_flag or is_method or is_caption) or follows_range_status(token, tokens)
