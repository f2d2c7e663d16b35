"""Finds the results of a label that has none on its own line: cards, tiles and dated lists."""

from collections.abc import Collection, Sequence
from dataclasses import replace
from itertools import pairwise, zip_longest

from app.ocr.parsing import vocabulary
from app.ocr.parsing.card_numbers import choose_best_number, is_candidate, is_prominent
from app.ocr.parsing.columns import ColumnKind
from app.ocr.parsing.date_roles import DateRole
from app.ocr.parsing.entries import Entry
from app.ocr.parsing.layout import MAX_CENTERED_LABEL_GAP, BlockLine, Layout
from app.ocr.parsing.lines import select_tokens
from app.ocr.parsing.number_context import get_following_unit, is_excluded_number
from app.ocr.parsing.tokens import Token, TokenKind
from app.ocr.parsing.values import (
    ValueChoice,
    choose_column_values,
)

MAX_CARD_LINE_COUNT = 6


def choose_nearby_values(
    entry: Entry, block: Sequence[BlockLine], layout: Layout, used_values: Collection[Token]
) -> list[ValueChoice]:
    first_tokens = [*entry.tokens, *(token for row in block[:2] for token in row.tokens)]
    if any(vocabulary.NO_RESULT.search(token.folded_text) for token in first_tokens):
        return []
    block = [row for row in block if not _has_reference_row_heading(row)]
    dated = _choose_dated_values(block, layout) or _choose_alternating_values(block, layout)
    dated_tokens = {choice.token for choice in dated}
    card = [row for row in block[:MAX_CARD_LINE_COUNT] if not dated_tokens & set(row.tokens)]
    single = (
        _choose_value_before(entry, card)
        or _choose_value_above(entry, layout, used_values)
        or _choose_value_below(entry, card, layout)
    )
    single = [_add_tile_date(entry, choice, card, layout) for choice in single]
    # A headline value that the dated lines do not repeat is the result, and they are its history.
    is_headline = (
        bool(single and dated)
        and single[0].is_certain
        and single[0].token.box.top < dated[0].token.box.top
        and single[0].token.text not in {token.text for token in dated_tokens}
    )
    return single if is_headline or not dated else dated


def _has_reference_row_heading(row: BlockLine) -> bool:
    """True for a `Previous` or `Range` row in a table that has its analytes across the top."""
    heading = row.line.tokens[0]
    text = heading.folded_text
    is_phase = (
        vocabulary.REFERENCE_GROUP.search(text)
        and all(number.is_limit for number in select_tokens(row.line.tokens, TokenKind.NUMBER))
        and select_tokens(row.line.tokens, TokenKind.RANGE)
    )
    is_reference = vocabulary.PREVIOUS.search(text) or vocabulary.REFERENCE.search(text) or is_phase
    return bool(is_reference) and heading not in row.tokens and not vocabulary.FLAG.search(text)


def _choose_alternating_values(block: Sequence[BlockLine], layout: Layout) -> list[ValueChoice]:
    """Return the results of a list whose dates and values take turns, each on its own line."""
    items = [
        (token, row.tokens)
        for row in block
        for token in row.tokens
        if (token.kind is TokenKind.NUMBER and is_candidate(token, row.tokens))
        or (token.kind is TokenKind.DATE and layout.date_roles[token] is not DateRole.UNRELATED)
    ]
    # A date whose value went unread is left out, and casts doubt on the rest.
    paired_items = [
        item
        for item, next_item in zip_longest(items, items[1:])
        if item[0].kind is TokenKind.NUMBER
        or items[0][0].kind is TokenKind.NUMBER
        or (next_item and next_item[0].kind is TokenKind.NUMBER)
    ]
    is_alternating = all(
        token.kind is not next_token.kind and token.box.center_y < next_token.box.top
        for (token, _), (next_token, _) in pairwise(paired_items)
    )
    dates = [token for token, _ in paired_items if token.kind is TokenKind.DATE]
    values = [item for item in paired_items if item[0].kind is TokenKind.NUMBER]
    if not is_alternating or len(dates) < 2 or len(dates) != len(values):
        return []
    # A date above the label would make each later date the heading of the next value instead.
    has_outer_date = any(
        role is not DateRole.UNRELATED and token.box.top < block[0].line.box.top
        for token, role in layout.date_roles.items()
    )
    is_certain = paired_items == items and (items[0][0] is dates[0] or not has_outer_date)
    return [
        ValueChoice(token, [date, *tokens], is_certain=is_certain)
        for date, (token, tokens) in zip(dates, values, strict=True)
    ]


def _choose_dated_values(block: Sequence[BlockLine], layout: Layout) -> list[ValueChoice]:
    """Return one result for each line of a list or table that has its dates down the side."""
    choices = []
    for row in block:
        dates = [
            token
            for token in select_tokens(row.line.tokens, TokenKind.DATE)
            if layout.date_roles[token] is not DateRole.UNRELATED
        ]
        numbers = [
            token
            for token in select_tokens(row.tokens, TokenKind.NUMBER)
            if not is_excluded_number(token, row.tokens)
        ]
        if len(dates) != 1 or not numbers:
            continue
        in_column = [
            choice.token for choice in choose_column_values(row.tokens, layout.headers[row.line])
        ]
        with_unit = [token for token in numbers if get_following_unit(token, row.tokens)]
        candidates = in_column or with_unit or numbers
        row_tokens = row.tokens if dates[0] in row.tokens else [dates[0], *row.tokens]
        choices.append(ValueChoice(candidates[0], row_tokens, is_certain=len(candidates) == 1))
    return choices


def _add_tile_date(
    entry: Entry, choice: ValueChoice, card: Sequence[BlockLine], layout: Layout
) -> ValueChoice:
    """Give a value the date under it, where tiles side by side each end with their own."""
    below = [row for row in card if row.line.box.top > choice.token.box.bottom]
    if not below or len(select_tokens(below[0].line.tokens, TokenKind.DATE)) < 2:
        return choice
    line, dates = below[0].line, select_tokens(below[0].tokens, TokenKind.DATE)
    is_nearer = line.box.top - choice.token.box.bottom < layout.get_gap_below(line)
    if len(dates) != 1 or len(layout.entries[entry.line]) < 2 or not is_nearer:
        return choice
    return replace(choice, row_tokens=[*dates, *choice.row_tokens])


def _choose_value_before(entry: Entry, card: Sequence[BlockLine]) -> list[ValueChoice]:
    """Return a value that starts the label's line, and has its unit directly under it."""
    first = entry.line.tokens[0]
    if first.kind is not TokenKind.NUMBER or first.cell is entry.labels[0].cell:
        return []
    if choose_best_number(entry, [row.tokens for row in card]):
        # The card has a value, so this is a row number.
        return []
    for unit in select_tokens((row.tokens[0] for row in card[:2]), TokenKind.UNIT):
        if first in entry.tokens and unit.box.get_horizontal_overlap(first.box) > 0:
            return [ValueChoice(first, [first, unit])]
    return []


def _choose_value_above(
    entry: Entry, layout: Layout, used_values: Collection[Token]
) -> list[ValueChoice]:
    """Return a value set just above its label: in a tile, or centred beside a two-line label."""
    index = layout.lines.index(entry.line)
    above = [
        line
        for line in layout.lines[max(0, index - 3) : index]
        if any(token.kind is not TokenKind.RANGE for token in line.tokens)
    ][-2:]
    if not above or entry.box.top - above[-1].box.bottom > 2 * entry.box.height:
        return []
    units = layout.select_aligned_tokens(entry, above[-1])
    is_unit_line = len(above) == 2 and len(units) == 1 and units[0].kind is TokenKind.UNIT
    line = above[0] if is_unit_line else above[-1]
    tokens = layout.select_aligned_tokens(entry, line) + (units if is_unit_line else [])
    has_label = any(other.marker or other.has_number for other in layout.entries[line])
    if has_label or any(token in used_values for token in tokens):
        return []
    max_gap = MAX_CENTERED_LABEL_GAP * entry.box.height if line.box.left > entry.box.right else 0
    is_beside = line.box.get_vertical_overlap(entry.box) > -max_gap
    if is_beside and (choices := choose_column_values(tokens, layout.headers[line])):
        return choices
    choice = choose_best_number(entry, [tokens])
    if choice is None or is_beside:
        return [choice] if choice else []
    is_nearer = entry.box.top - above[-1].box.bottom < 0.7 * layout.get_gap_below(entry.line)
    has_unit = get_following_unit(choice.token, tokens) is not None
    return [choice] if is_nearer and (has_unit or is_prominent(choice.token, entry)) else []


def _choose_value_below(
    entry: Entry, card: Sequence[BlockLine], layout: Layout
) -> list[ValueChoice]:
    for row in card[:3]:
        if choices := choose_column_values(row.tokens, layout.headers[row.line]):
            return choices
    choice = choose_best_number(entry, [row.tokens for row in card])
    if choice is None:
        return []
    # Inside a table, a number outside the result column is more likely part of a note.
    is_in_table = any(column.kind is ColumnKind.NAME for column in layout.headers[entry.line])
    return [replace(choice, is_certain=choice.is_certain and not is_in_table)]
