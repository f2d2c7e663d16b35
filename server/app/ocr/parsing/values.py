"""Chooses which numbers are an entry's results, as opposed to limits, counters or history."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from app.ocr.parsing import vocabulary
from app.ocr.parsing.columns import Column, ColumnKind, Header, assign_columns, find_column
from app.ocr.parsing.entries import Entry
from app.ocr.parsing.lines import get_preceding_text, select_tokens
from app.ocr.parsing.tokens import Token, TokenKind
from app.ocr.parsing.units import parse_unit


@dataclass(frozen=True, slots=True)
class ValueChoice:
    token: Token
    row_tokens: Sequence[Token]
    """The tokens of the same entry on the value's line."""
    column: Column | None = None
    is_certain: bool = True


def choose_inline_values(entry: Entry, header: Header) -> list[ValueChoice]:
    """Return the results on the label's own line: one, or one for each date column."""
    tokens = entry.tokens
    if choices := choose_column_values(tokens, header):
        return choices
    columns = assign_columns(header, select_tokens(tokens, TokenKind.NUMBER, TokenKind.RANGE))
    numbers = [
        token
        for token in select_tokens(tokens, TokenKind.NUMBER)
        if token.box.left >= entry.box.left and not _is_excluded(token, tokens, columns.get(token))
    ]
    if not numbers:
        return []
    # A bare limit such as "<5" beside an exact number is that number's reference range.
    exact = [token for token in numbers if token.text[0] not in "<>"]
    first = numbers[0] if not exact or _get_following_unit(numbers[0], tokens) else exact[0]
    has_rival = any(
        token is not first and not _is_conversion(first, token, tokens) for token in exact
    )
    has_result_column = any(column.kind is ColumnKind.RESULT for column in header)
    is_beside_label = first.cell is entry.labels[-1].cell
    is_certain = (
        not has_rival
        and first is numbers[0]
        and (
            is_beside_label
            or not has_result_column
            or _get_following_unit(first, tokens) is not None
        )
    )
    return [ValueChoice(first, tokens, is_certain=is_certain)]


def choose_column_values(tokens: Sequence[Token], header: Header) -> list[ValueChoice]:
    """Return the numbers among `tokens` that stand in a result column."""
    columns = assign_columns(header, select_tokens(tokens, TokenKind.NUMBER, TokenKind.RANGE))
    numbers = [
        token
        for token in select_tokens(tokens, TokenKind.NUMBER)
        if token in columns
        and columns[token].kind is ColumnKind.RESULT
        and not _is_excluded(token, tokens, None)
    ]
    dated = [token for token in numbers if columns[token].date]
    if not dated:
        is_certain = all(
            _is_conversion(numbers[0], token, tokens) or columns[token].unit
            for token in numbers[1:]
        )
        return [ValueChoice(token, tokens, columns[token], is_certain) for token in numbers[:1]]
    occupied = [columns[token] for token in numbers]
    return [
        ValueChoice(token, tokens, columns[token], occupied.count(columns[token]) == 1)
        for token in numbers
    ]


def choose_stacked_value(entry: Entry, rows: Sequence[Sequence[Token]]) -> ValueChoice | None:
    """Return the result among `rows`, the lines of the card that `entry` heads."""
    scored = [
        (_score_stacked_number(entry, token, tokens), ValueChoice(token, tokens))
        for tokens in rows
        for token in select_tokens(tokens, TokenKind.NUMBER)
        if _is_stacked_candidate(token, tokens)
    ]
    if not scored:
        return None
    best_score, best = max(scored, key=lambda pair: pair[0])
    has_rival = any(
        score >= best_score
        and choice.token.text != best.token.text
        and _get_following_unit(choice.token, choice.row_tokens)
        == _get_following_unit(best.token, best.row_tokens)
        for score, choice in scored
    )
    return ValueChoice(best.token, best.row_tokens, is_certain=best_score > 0 and not has_rival)


def _score_stacked_number(entry: Entry, token: Token, tokens: Sequence[Token]) -> int:
    caption = get_preceding_text(tokens, token)
    has_caption = caption is not None and vocabulary.VALUE_CAPTION.search(caption.folded_text)
    is_alone = len(select_tokens(tokens, TokenKind.NUMBER)) == 1
    return (
        (4 if has_caption else 0)
        + (2 if _get_following_unit(token, tokens) else 0)
        + (2 if token.box.height > 1.15 * entry.box.height else 0)
        + (1 if is_alone else 0)
        - (1 if token.text[0] in "<>" else 0)
    )


def _is_stacked_candidate(token: Token, tokens: Sequence[Token]) -> bool:
    caption = get_preceding_text(tokens, token)
    if caption is None:
        return not _is_excluded(token, tokens, None)
    return (
        any(
            pattern.search(caption.folded_text)
            for pattern in (vocabulary.VALUE_CAPTION, vocabulary.FLAG)
        )
        or len(caption.text) <= 2
    )


def _is_excluded(token: Token, tokens: Sequence[Token], column: Column | None) -> bool:
    is_in_other_column = (
        column is not None
        and column.kind in (ColumnKind.PREVIOUS, ColumnKind.REFERENCE, ColumnKind.COUNTER)
        and find_column((column,), token.box) is not None
    )
    is_bracketed = re.search(rf"[(\[] ?{re.escape(token.text)}", token.cell.text) is not None
    return is_in_other_column or is_bracketed or _has_limit_caption(token, tokens)


def _has_limit_caption(token: Token, tokens: Sequence[Token]) -> bool:
    caption = get_preceding_text(tokens, token)
    if caption is None or (
        caption.cell is not token.cell and vocabulary.FLAG.search(caption.folded_text)
    ):
        return False
    return any(
        pattern.search(caption.folded_text)
        for pattern in (vocabulary.REFERENCE, vocabulary.REFERENCE_GROUP, vocabulary.PREVIOUS)
    )


def _get_following_unit(token: Token, tokens: Sequence[Token]) -> str | None:
    for other in tokens[tokens.index(token) + 1 :]:
        if other.kind is TokenKind.UNIT:
            return parse_unit(other.text) or other.text
        if other.kind is not TokenKind.TEXT or not vocabulary.FLAG.search(other.folded_text):
            break
    return None


def _is_conversion(first: Token, second: Token, tokens: Sequence[Token]) -> bool:
    """True if `second` repeats `first` in another unit."""
    units = {_get_following_unit(token, tokens) for token in (first, second)}
    return len(units) == 2 and None not in units
