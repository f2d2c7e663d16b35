"""Finds the token that gives a value's unit."""

from app.ocr.markers import PLAUSIBLE_RANGES, Marker
from app.ocr.parsing.entries import Entry
from app.ocr.parsing.layout import Layout
from app.ocr.parsing.lines import select_tokens
from app.ocr.parsing.nearby_values import MAX_CARD_LINE_COUNT
from app.ocr.parsing.tokens import Token, TokenKind
from app.ocr.parsing.units import match_unit
from app.ocr.parsing.values import ValueChoice

MAX_UNIT_LENGTH = 7


def find_unit(entry: Entry, value: ValueChoice, layout: Layout) -> Token | None:
    """Look after the value, then in its heading, its row, its label, and the lines below."""
    next_lines = layout.lines[layout.lines.index(entry.line) + 1 :]
    is_last = value.token is entry.line.tokens[-1] and value.token.cell is entry.labels[-1].cell
    if is_last and next_lines and next_lines[0].tokens[0].kind is TokenKind.UNIT:
        # A sentence wraps between the value and its unit.
        return next_lines[0].tokens[0]
    index = value.row_tokens.index(value.token)
    row = [*value.row_tokens[index:], *reversed(value.row_tokens[:index])]
    heading = [value.column.unit] if value.column and value.column.unit else []
    if units := select_tokens([*row[:2], *heading, *row, *entry.tokens], TokenKind.UNIT):
        return units[0]
    # A short unit such as U/l is often read without its slash, and so as plain text.
    marker = entry.marker or Marker.OTHER
    for token in select_tokens(row, TokenKind.TEXT):
        if match_unit(token.text, marker):
            return token
    block = list(layout.iterate_block(entry))[:MAX_CARD_LINE_COUNT]
    below = (token for block_line in block for token in block_line.tokens)
    unit_below = next(iter(select_tokens(below, TokenKind.UNIT)), None)
    return unit_below or _find_section_unit(entry, layout) or _find_garbled_unit(entry, value)


def _find_garbled_unit(entry: Entry, value: ValueChoice) -> Token | None:
    """Return a few letters after a marker's value, which further readings may show to be a unit."""
    following = value.row_tokens[value.row_tokens.index(value.token) + 1 :]
    texts = select_tokens(following, TokenKind.TEXT) if entry.marker in PLAUSIBLE_RANGES else []
    return next((token for token in texts if 3 <= len(token.text) <= MAX_UNIT_LENGTH), None)


def _find_section_unit(entry: Entry, layout: Layout) -> Token | None:
    """Return the unit of the nearest title above, such as `Gonadotropins (IU/L)`.

    The search ends at the first line with a unit, so that another analyte's is never taken.
    """
    for line in reversed(layout.lines[: layout.lines.index(entry.line)]):
        if select_tokens(line.tokens, TokenKind.UNIT):
            title, *rest = line.tokens
            is_title = (
                len(rest) == 1 and title.kind is TokenKind.TEXT and title.cell is rest[0].cell
            )
            names_analyte = any(other.marker for other in layout.entries[line])
            return rest[0] if is_title and not names_analyte else None
    return None
