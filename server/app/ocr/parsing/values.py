"""Chooses which numbers on a line are results, as opposed to limits, counters or history."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace

from app.ocr.parsing import vocabulary
from app.ocr.parsing.columns import Column, ColumnKind, Header, assign_columns, find_column
from app.ocr.parsing.entries import Entry
from app.ocr.parsing.lines import select_tokens
from app.ocr.parsing.number_context import (
    get_following_unit,
    is_conversion,
    is_excluded_number,
    is_followed_by_date,
    is_followed_by_prose,
)
from app.ocr.parsing.tokens import Token, TokenKind
from app.ocr.parsing.units import parse_unit

_EXCLUDED_KINDS = (ColumnKind.PREVIOUS, ColumnKind.REFERENCE, ColumnKind.COUNTER)
_RESULT_WORDS = (vocabulary.NO_RESULT, vocabulary.FLAG)


@dataclass(frozen=True, slots=True, eq=False)
class ValueChoice:
    token: Token
    row_tokens: Sequence[Token]
    """The tokens of the same entry on the value's line."""
    column: Column | None = None
    is_certain: bool = True


def choose_inline_values(entry: Entry, header: Header) -> list[ValueChoice]:
    """Return the results on the label's own line: one, or one for each date column."""
    tokens, following = entry.tokens, entry.following_tokens
    column_choices = choose_column_values(tokens, header)
    if column_choices and column_choices[0].token not in following:
        # The number before the label can be that of an unread label in the panel to its left.
        column_choices = choose_column_values(following, header) or column_choices
    if column_choices:
        return column_choices
    candidates = [
        token
        for token in select_tokens(following, TokenKind.NUMBER)
        if not is_excluded_number(token, tokens) and not _is_misread_comma(token, entry)
    ]
    has_result_column = any(column.kind is ColumnKind.RESULT for column in header)
    numbers = [token for token in candidates if not _is_in_excluded_column(token, header)]
    numbers = [token for token in numbers if not _is_footnote(token, entry)] or numbers
    if not candidates and not has_result_column:
        return _choose_leading_value(entry)
    if not numbers:
        # The result heading may have been misread as another, so a lone value is still offered.
        is_offered = len(candidates) == 1 and not has_result_column
        return [ValueChoice(candidates[0], tokens, is_certain=False)] if is_offered else []
    if choices := _choose_value_after_history(numbers, tokens):
        return choices
    # A bare limit such as "<5" beside an exact number is that number's reference range.
    exact = [token for token in numbers if not token.is_limit]
    value = numbers[0] if not exact or get_following_unit(numbers[0], tokens) else exact[0]
    has_unit = get_following_unit(value, tokens) is not None
    has_alternative = any(
        other is not value
        and not is_conversion(value, other, tokens)
        and not (has_unit and is_followed_by_date(other, tokens))
        for other in exact
    )
    is_outside_table = has_result_column and (not has_unit or value.cell is entry.labels[-1].cell)
    # With the header unread, a dated number before another number may be a previous result.
    between = tokens[tokens.index(value) : tokens.index(numbers[-1])]
    may_be_previous = bool(select_tokens(between, TokenKind.DATE))
    # A limit beside another, or after the unit column, may be the reference range.
    follows_unit = any(
        unit.cell is not entry.labels[-1].cell
        for unit in select_tokens(tokens[: tokens.index(value)], TokenKind.UNIT)
    )
    may_be_reference = not exact and not has_unit and (len(numbers) > 1 or follows_unit)
    is_doubtful = (
        has_alternative
        or may_be_reference
        or may_be_previous
        or is_outside_table
        or is_followed_by_prose(value, tokens)
    )
    return [
        ValueChoice(value, tokens, is_certain=not is_doubtful and (has_unit or value is numbers[0]))
    ]


def _is_misread_comma(token: Token, entry: Entry) -> bool:
    return len(token.text) == 1 and token.box.height < 0.6 * entry.box.height


def _is_footnote(token: Token, entry: Entry) -> bool:
    """True for a site code such as `01`, and for a bare digit at the end of the label."""
    is_in_label = token.cell is entry.labels[-1].cell and not get_following_unit(
        token, entry.tokens
    )
    return re.fullmatch(r"0?\d" if is_in_label else r"0\d", token.text) is not None


def _choose_leading_value(entry: Entry) -> list[ValueChoice]:
    """Return a value with its unit that starts the line, in a cell to the left of the label."""
    first = entry.line.tokens[0]
    if first.kind is not TokenKind.NUMBER or first not in entry.tokens:
        return []
    if first.cell is entry.labels[0].cell or not get_following_unit(first, entry.tokens):
        return []
    # A leading "<5 IU/L" may be the reference range of a test without a result.
    return [ValueChoice(first, entry.tokens, is_certain=not first.is_limit)]


def _choose_value_after_history(
    numbers: Sequence[Token], tokens: Sequence[Token]
) -> list[ValueChoice]:
    """In `388  01/02/2026  412 pmol/L`, the dated number is more likely the previous result."""
    following = tokens[tokens.index(numbers[0]) + 1 :]
    if len(numbers) < 2 or following[0].kind is not TokenKind.DATE:
        return []
    has_unit = get_following_unit(numbers[1], tokens) is not None
    is_undated = not select_tokens(following[1:], TokenKind.DATE)
    is_result = has_unit and is_undated and following[1] is numbers[1]
    return [ValueChoice(numbers[1], following[1:], is_certain=False)] if is_result else []


def choose_unread_value(entry: Entry, header: Header) -> list[ValueChoice]:
    """Offer letters that stand where the value should as a number, for further readings."""
    for index, token in enumerate(entry.tokens):
        column = find_column(header, token.box)
        if _is_unread_result(token, column) or _has_absorbed_digits(token):
            number = replace(token, kind=TokenKind.NUMBER)
            tokens = [*entry.tokens[:index], number, *entry.tokens[index:]]
            return [ValueChoice(number, tokens, column, is_certain=False)]
    return []


def _is_unread_result(token: Token, column: Column | None) -> bool:
    is_word = any(pattern.search(token.folded_text) for pattern in _RESULT_WORDS)
    is_in_result_column = column is not None and column.kind is ColumnKind.RESULT
    return (
        token.kind is TokenKind.TEXT
        and len(token.text) <= 5
        and is_in_result_column
        and not is_word
    )


def _has_absorbed_digits(token: Token) -> bool:
    """True for `LUIU/L`, a misreading of `1.1 IU/L`."""
    is_unknown_unit = token.kind is TokenKind.UNIT and parse_unit(token.text) is None
    return is_unknown_unit and any(parse_unit(token.text[start:]) for start in (1, 2))


def choose_column_values(tokens: Sequence[Token], header: Header) -> list[ValueChoice]:
    """Return the numbers among `tokens` that stand in a result column."""
    columns = assign_columns(header, select_tokens(tokens, TokenKind.NUMBER, TokenKind.RANGE))
    numbers = [
        token
        for token in select_tokens(tokens, TokenKind.NUMBER)
        if token in columns
        and columns[token].kind is ColumnKind.RESULT
        and not is_excluded_number(token, tokens)
    ]
    occupied = [columns[token] for token in numbers]

    def has_known_heading(token: Token) -> bool:
        heading = find_column(header, token.box)
        return heading is None or heading.kind is not ColumnKind.UNKNOWN

    if any(column.date for column in occupied):
        # Beside an undated result, the dated ones may be its history.
        has_undated = any(column.date is None for column in occupied)
        return [
            ValueChoice(
                token,
                tokens,
                column,
                occupied.count(column) == 1
                and has_known_heading(token)
                and not (column.date and has_undated),
            )
            for token, column in zip(numbers, occupied, strict=True)
        ]
    is_only_value = all(
        columns[other].unit or is_conversion(numbers[0], other, tokens) for other in numbers[1:]
    )
    return [
        ValueChoice(token, tokens, columns[token], is_only_value and has_known_heading(token))
        for token in numbers[:1]
    ]


def is_out_of_column(value: ValueChoice, values: Sequence[ValueChoice]) -> bool:
    """True if `value` stands neither under its heading nor in line with that column's values."""
    box = value.token.box
    if value.column is None:
        return _is_in_line_with_rejected_numbers(value, values)
    if value.column.box.get_horizontal_overlap(box) > 0:
        return False
    return any(
        other.column == value.column and other.token.box.get_horizontal_overlap(box) < -box.height
        for other in values
    )


def _is_in_line_with_rejected_numbers(value: ValueChoice, values: Sequence[ValueChoice]) -> bool:
    """True if `value` is in line with other rows' limits or history, and none of their results.

    In a table without a header, that is how a row with a missing result looks.
    """
    box = value.token.box
    chosen = {choice.token for choice in values}
    aligned = [
        token
        for other in values
        if other is not value
        for token in select_tokens(other.row_tokens, TokenKind.NUMBER, TokenKind.RANGE)
        if token.cell is not other.token.cell or token in chosen
        if token.box.get_horizontal_overlap(box) > 0
    ]
    is_cell_start = value.token.words[0] is value.token.cell.words[0]
    min_count = 1 if value.token.is_limit else 2
    return is_cell_start and len(aligned) >= min_count and chosen.isdisjoint(aligned)


def _is_in_excluded_column(token: Token, header: Header) -> bool:
    column = find_column(header, token.box)
    return column is not None and column.kind in _EXCLUDED_KINDS
