"""Groups cells into lines of tokens."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace

from app.ocr.box import Box, merge_boxes
from app.ocr.parsing.dates import DATE_PATTERNS
from app.ocr.parsing.normalization import fold_text
from app.ocr.parsing.numbers import COMPARATOR
from app.ocr.parsing.side_panels import find_side_panels
from app.ocr.parsing.tokens import Token, TokenKind, tokenize_cell
from app.ocr.text import Cell

MIN_SENTENCE_WORD_COUNT = 6


@dataclass(frozen=True, slots=True, eq=False)
class Line:
    tokens: tuple[Token, ...]
    box: Box


def select_tokens(tokens: Iterable[Token], *kinds: TokenKind) -> list[Token]:
    return [token for token in tokens if token.kind in kinds]


def get_preceding_text(tokens: Sequence[Token], token: Token) -> Token | None:
    """Return the text that introduces `token`, unless another value comes between them."""
    for other in reversed(tokens[: tokens.index(token)]):
        if other.kind is TokenKind.TEXT:
            return other
        if other.kind not in (TokenKind.TIME, TokenKind.UNIT):
            break
    return None


def build_lines(cells: Iterable[Cell]) -> list[Line]:
    """Return the lines of any side panels, then the rest. Each part runs from top to bottom."""
    tokenized = [
        tokens
        for row in _group_rows(cells)
        for cell in _rejoin_cells(row)
        if (tokens := tokenize_cell(cell))
    ]
    tokens_by_cell = {tokens[0].cell: tokens for tokens in tokenized}
    panel_cells = [tokens[0].cell for tokens in find_side_panels(tokenized)]
    main_cells = [cell for cell in tokens_by_cell if cell not in panel_cells]
    lines: list[Line] = []
    for row in (*_group_rows(panel_cells), *_group_rows(main_cells)):
        first, *rest = (token for cell in row for token in tokens_by_cell[cell])
        row_tokens = (
            _complete_wrapped_date(first, lines[-1].tokens[-1]) if lines else first,
            *rest,
        )
        lines.append(Line(row_tokens, merge_boxes(token.box for token in row_tokens)))
    return lines


def _complete_wrapped_date(token: Token, token_above: Token) -> Token:
    """Return `token` as the whole date, if a sentence above ends with that date's first part."""
    is_sentence = len(token_above.cell.words) >= MIN_SENTENCE_WORD_COUNT
    if not is_sentence or TokenKind.DATE in (token.kind, token_above.kind):
        return token
    date_text = _find_split_date(token_above.cell, token.cell)
    has_month_name = date_text and re.search("[a-z]{3}", date_text)
    return (
        replace(token, kind=TokenKind.DATE, text=date_text)
        if date_text and has_month_name
        else token
    )


def _group_rows(cells: Iterable[Cell]) -> list[list[Cell]]:
    """Return the rows from top to bottom, each with its cells from left to right."""
    rows: list[list[Cell]] = []
    for cell in sorted(cells, key=lambda cell: cell.box.left):
        # Comparing with the nearest cell alone lets a row follow the curl of a page.
        best = max(rows, key=lambda row: _measure_continuity(row[-1].box, cell.box), default=None)
        if best is not None and _measure_continuity(best[-1].box, cell.box) > 0:
            best.append(cell)
        else:
            rows.append([cell])
    return sorted(rows, key=lambda row: merge_boxes(cell.box for cell in row).center_y)


def _rejoin_cells(cells: Sequence[Cell]) -> list[Cell]:
    """Undo the splits that wide spacing causes after a comparator and inside a date."""
    joined: list[Cell] = []
    for index, cell in enumerate(cells):
        # The day, the month and the year can each be a cell.
        rest = Cell(tuple(word for other in cells[index : index + 2] for word in other.words))
        if joined and (_ends_with_comparator(joined[-1]) or _splits_date(joined[-1], rest)):
            joined[-1] = Cell(joined[-1].words + cell.words)
        else:
            joined.append(cell)
    return joined


def _ends_with_comparator(cell: Cell) -> bool:
    return COMPARATOR.fullmatch(fold_text(cell.words[-1].text)) is not None or (
        fold_text(cell.text).endswith(" than")
    )


def _splits_date(left: Cell, right: Cell) -> bool:
    is_close = right.box.left - left.box.right <= 2 * left.box.height
    return is_close and _find_split_date(left, right) is not None


def _find_split_date(first: Cell, second: Cell) -> str | None:
    """Return the date that starts in `first` and ends in `second`."""
    text, boundary = fold_text(f"{first.text} {second.text}"), len(first.text)
    matches = (match for pattern in DATE_PATTERNS for match in pattern.finditer(text))
    return next((match[0] for match in matches if match.start() < boundary < match.end()), None)


def _measure_continuity(previous: Box, box: Box) -> float:
    """Return how well `box` continues the line that ends with `previous`; 0 if it does not."""
    overlap = previous.get_vertical_overlap(box)
    if overlap < 0.5 * min(previous.height, box.height) or box.left < previous.center_x:
        return 0
    return overlap / max(previous.height, box.height)
