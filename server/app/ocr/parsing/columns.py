"""Finds table headers, and tells which column a token stands in."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import IntEnum, auto
from itertools import pairwise

from app.ocr.box import Box, merge_boxes
from app.ocr.parsing import vocabulary
from app.ocr.parsing.analytes import identify_analyte
from app.ocr.parsing.date_roles import DateRole
from app.ocr.parsing.lines import Line, select_tokens
from app.ocr.parsing.normalization import fold_text
from app.ocr.parsing.tokens import Token, TokenKind
from app.ocr.text import Word


class ColumnKind(IntEnum):
    """In order of precedence within one heading: `Previous result` is PREVIOUS."""

    PREVIOUS = auto()
    REFERENCE = auto()
    RESULT = auto()
    UNRELATED_DATE = auto()
    DATE = auto()
    UNIT = auto()
    NAME = auto()
    COUNTER = auto()
    NOTE = auto()


NUMERIC_KINDS = (ColumnKind.PREVIOUS, ColumnKind.REFERENCE, ColumnKind.RESULT, ColumnKind.COUNTER)
_HEADING_PATTERNS = {
    ColumnKind.PREVIOUS: vocabulary.PREVIOUS,
    ColumnKind.REFERENCE: vocabulary.REFERENCE,
    ColumnKind.UNRELATED_DATE: vocabulary.UNRELATED_DATE,
    ColumnKind.RESULT: vocabulary.RESULT_HEADING,
    ColumnKind.DATE: vocabulary.DATE_HEADING,
    ColumnKind.UNIT: vocabulary.UNIT_HEADING,
    ColumnKind.NAME: vocabulary.NAME_HEADING,
    ColumnKind.COUNTER: vocabulary.COUNTER_HEADING,
    ColumnKind.NOTE: vocabulary.NOTE_HEADING,
}
_TABLE_KINDS = {
    ColumnKind.NAME,
    ColumnKind.RESULT,
    ColumnKind.UNIT,
    ColumnKind.REFERENCE,
    ColumnKind.PREVIOUS,
}
MAX_HEADING_LENGTH = 36


@dataclass(frozen=True, slots=True)
class Column:
    kind: ColumnKind
    box: Box
    date: Token | None = None
    unit: Token | None = None


Header = tuple[Column, ...]


def find_headers(lines: Sequence[Line], roles: dict[Token, DateRole]) -> dict[Line, Header]:
    """Return the header in force at each line; it is empty above the first table."""
    headers: dict[Line, Header] = {}
    header: Header = ()
    pending: list[Column] = []
    for line in lines:
        columns = _parse_headings(line, roles)
        if any(
            identify_analyte(token.text) for token in select_tokens(line.tokens, TokenKind.TEXT)
        ):
            pending = []
        elif _is_header(columns, line, pending):
            # The date columns of a cumulative report stand several lines above its other headings.
            kept = [column for column in pending if column.date or _is_adjacent(column, line)]
            pending = _merge_columns([*kept, *columns])
            header = tuple(pending)
        elif not select_tokens(line.tokens, TokenKind.NUMBER, TokenKind.RANGE):
            # The other line of a two-line header.
            is_continuation = header and all(column in pending for column in header)
            if is_continuation and any(_is_adjacent(column, line) for column in header):
                overlapping = [column for column in columns if find_column(header, column.box)]
                pending = _merge_columns([*pending, *overlapping])
                header = tuple(pending)
            elif not is_continuation:
                pending = [column for column in columns if column.kind is ColumnKind.PREVIOUS]
        headers[line] = header
    return headers


def find_column(header: Header, box: Box) -> Column | None:
    """Return the column whose heading `box` overlaps most, if it overlaps any."""
    column = max(header, key=lambda column: column.box.get_horizontal_overlap(box), default=None)
    return column if column and column.box.get_horizontal_overlap(box) > 0 else None


def assign_columns(header: Header, tokens: Sequence[Token]) -> dict[Token, Column]:
    """Assign one row's numbers and ranges to columns, at most one number to a result column."""
    numeric_columns = [column for column in header if column.kind in NUMERIC_KINDS]
    if not numeric_columns:
        return {}
    assigned = {token: column for token in tokens if (column := find_column(header, token.box))}
    for token in tokens:
        column = assigned.get(token)
        if column and (column.kind in NUMERIC_KINDS or column.kind is ColumnKind.NAME):
            continue
        # Headings and values are often aligned differently, so they need not overlap.
        left = max(
            (
                assigned[other].box.left
                for other in tokens[: tokens.index(token)]
                if other in assigned
            ),
            default=-1,
        )
        free = [
            other
            for other in numeric_columns
            if other.box.left > left
            and (
                other not in assigned.values()
                or (other.kind is ColumnKind.REFERENCE and token.kind is TokenKind.RANGE)
            )
        ]
        if len(tokens) == len(numeric_columns):
            assigned[token] = numeric_columns[tokens.index(token)]
        elif free:
            nearest = max(free, key=lambda other: other.box.get_horizontal_overlap(token.box))
            is_beyond = any(
                min(nearest.box.center_x, token.box.center_x)
                < other.box.center_x
                < max(nearest.box.center_x, token.box.center_x)
                for other in header
                if other is not column
            )
            if not is_beyond:
                assigned[token] = nearest
    return assigned


def _parse_headings(line: Line, roles: dict[Token, DateRole]) -> list[Column]:
    columns: list[Column] = []
    for token in line.tokens:
        previous = columns[-1] if columns else None
        is_same_cell = (
            previous is not None and previous.box.get_horizontal_overlap(token.cell.box) > 0
        )
        if token.kind is TokenKind.DATE and roles[token] is not DateRole.UNRELATED:
            if previous and is_same_cell and previous.date is None:
                columns[-1] = replace(previous, date=token, box=token.cell.box)
            else:
                columns.append(Column(ColumnKind.RESULT, token.box, date=token))
        elif token.kind is TokenKind.UNIT and previous and is_same_cell:
            columns[-1] = replace(previous, unit=token, box=token.cell.box)
        elif token.kind is TokenKind.TEXT:
            columns.extend(_parse_heading_text(token))
    return columns


def _parse_heading_text(token: Token) -> list[Column]:
    """Return one column, or several if neighbouring headings stand close enough to share a cell."""
    phrases = [[token.words[0]]]
    for previous, word in pairwise(token.words):
        is_wide_gap = word.box.left - previous.box.right > 0.62 * token.box.height
        is_compound = vocabulary.HEADING_MODIFIER.search(fold_text(f"{previous.text} {word.text}"))
        if is_wide_gap and not is_compound:
            phrases.append([])
        phrases[-1].append(word)
    return [
        Column(kind, merge_boxes(word.box for word in words))
        for words in phrases
        if (kind := _classify_heading(words))
    ]


def _classify_heading(words: Sequence[Word]) -> ColumnKind | None:
    text = fold_text(" ".join(word.text for word in words))
    text = re.sub(r"(?<=[^\x00-\x7f]) ", "", text)
    kinds = (kind for kind, pattern in _HEADING_PATTERNS.items() if pattern.search(text))
    return next(kinds, None) if len(text) <= MAX_HEADING_LENGTH else None


def _is_header(columns: Sequence[Column], line: Line, pending: Sequence[Column]) -> bool:
    date_count = sum(1 for column in columns if column.date and column.kind is ColumnKind.RESULT)
    kinds = {column.kind for column in columns} & _TABLE_KINDS
    if date_count >= 2:
        return True
    if select_tokens(line.tokens, TokenKind.NUMBER, TokenKind.RANGE):
        # A cumulative report can put its other headings beside the specimen numbers.
        return (
            any(column.date for column in pending)
            and {ColumnKind.UNIT, ColumnKind.REFERENCE} <= kinds
        )
    return len(kinds) >= 2


def _is_adjacent(column: Column, line: Line) -> bool:
    return line.box.top - column.box.bottom < 1.2 * line.box.height


def _merge_columns(columns: Sequence[Column]) -> list[Column]:
    """Join headings that stand above one another, and sort the result from left to right."""
    merged: list[Column] = []
    for column in sorted(columns, key=lambda column: column.box.left):
        previous = merged[-1] if merged else None
        is_stacked = (
            previous is not None
            and previous.box.get_horizontal_overlap(column.box) > 0
            and not (previous.date and column.date)
        )
        if previous and is_stacked:
            merged[-1] = Column(
                min(previous.kind, column.kind),
                merge_boxes((previous.box, column.box)),
                previous.date or column.date,
                previous.unit or column.unit,
            )
        else:
            merged.append(column)
    return merged
