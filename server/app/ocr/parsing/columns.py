"""Table columns, and the assignment of a row's tokens to them."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import IntEnum, auto

from app.ocr.box import Box
from app.ocr.parsing.tokens import Token, TokenKind


class ColumnKind(IntEnum):
    """In order of precedence within one heading: `Previous result` is PREVIOUS."""

    PREVIOUS = auto()
    REFERENCE = auto()
    COLLECTION_DATE = auto()
    UNRELATED_DATE = auto()
    RESULT = auto()
    DATE = auto()
    UNIT = auto()
    NAME = auto()
    COUNTER = auto()
    NOTE = auto()
    UNKNOWN = auto()


NUMERIC_KINDS = (ColumnKind.PREVIOUS, ColumnKind.REFERENCE, ColumnKind.RESULT, ColumnKind.COUNTER)
DATE_KINDS = (ColumnKind.DATE, ColumnKind.COLLECTION_DATE)


@dataclass(frozen=True, slots=True)
class Column:
    kind: ColumnKind
    box: Box
    date: Token | None = None
    unit: Token | None = None


Header = Sequence[Column]
"""Columns from left to right."""


def find_column(header: Header, box: Box) -> Column | None:
    """Return the column whose heading `box` overlaps most, if it overlaps any."""
    column = max(header, key=lambda column: column.box.get_horizontal_overlap(box), default=None)
    return column if column and column.box.get_horizontal_overlap(box) > 0 else None


def has_result_before(header: Header, column: Column) -> bool:
    return any(other.kind is ColumnKind.RESULT for other in header[: header.index(column)])


def assign_columns(header: Header, tokens: Sequence[Token]) -> dict[Token, Column]:
    """Assign a row's numbers and ranges to columns.

    Headings and values are often aligned differently, so a value need not overlap its heading.
    """
    numeric_columns = [column for column in header if column.kind in NUMERIC_KINDS]
    assigned = {
        token: column
        for token in tokens
        if (column := find_column(header, token.box))
        and column.kind in (*NUMERIC_KINDS, ColumnKind.NAME)
    }
    is_full_row = len(tokens) == len(numeric_columns) and all(
        assigned.get(token, column) is column
        for token, column in zip(tokens, numeric_columns, strict=True)
    )
    if is_full_row:
        return dict(zip(tokens, numeric_columns, strict=True))
    for token in tokens:
        if token not in assigned and token.kind is TokenKind.NUMBER:
            free = [
                column
                for column in _find_neighbors(header, token.box)
                if column.kind in NUMERIC_KINDS and column not in assigned.values()
            ]
            if free:
                assigned[token] = max(
                    free, key=lambda column: column.box.get_horizontal_overlap(token.box)
                )
    return assigned


def _find_neighbors(header: Header, box: Box) -> list[Column]:
    """Return the nearest heading on each side of `box`."""
    left = [column for column in header if column.box.right <= box.left]
    right = [column for column in header if column.box.left >= box.right]
    return left[-1:] + right[:1]
