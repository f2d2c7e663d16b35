"""Separates a menu or a panel of notes from the results beside it, whose lines it would join."""

from collections.abc import Iterator, Sequence
from itertools import pairwise

from app.ocr.box import Box
from app.ocr.markers import PLAUSIBLE_RANGES
from app.ocr.parsing import vocabulary
from app.ocr.parsing.analytes import identify_analyte
from app.ocr.parsing.tokens import Token, TokenKind

TokenizedCell = Sequence[Token]

MIN_PANEL_CELL_COUNT = 3
MAX_ALIGNED_SHARE = 0.5
MIN_TEXT_SHARE = 0.5


def find_side_panels(cells: Sequence[TokenizedCell]) -> list[TokenizedCell]:
    """Return the cells beyond a gutter from the markers that have rows of their own."""
    labels = [cell for cell in cells if any(map(_is_marker_label, cell))]
    if not labels:
        return []
    top = min(_get_box(label).top for label in labels)
    bottom = max(_get_box(label).bottom for label in labels)
    # The lines under the last label can hold its values.
    bottom += 3 * _get_box(labels[-1]).height
    beside = [cell for cell in cells if top <= _get_box(cell).center_y <= bottom]
    panel_cells: list[TokenizedCell] = []
    for gutter_x in _iterate_gutters([_get_box(cell) for cell in beside]):
        section = _select_section(cells, gutter_x, top)
        left = [cell for cell in section if _get_box(cell).right < gutter_x]
        right = [cell for cell in section if _get_box(cell).left > gutter_x]
        for side, rest in ((left, right), (right, left)):
            if _is_panel(side, rest, top):
                panel_cells += [cell for cell in side if cell not in panel_cells]
    return panel_cells


def _get_box(cell: TokenizedCell) -> Box:
    return cell[0].cell.box


def _is_marker_label(token: Token) -> bool:
    is_marker = token.kind is TokenKind.TEXT and identify_analyte(token.text) in PLAUSIBLE_RANGES
    return is_marker and not vocabulary.DOSE.search(token.folded_text)


def _iterate_gutters(boxes: Sequence[Box]) -> Iterator[float]:
    """Yield an x coordinate in each wide vertical strip that none of `boxes` enters."""
    right = 0
    for box, next_box in pairwise(sorted(boxes, key=lambda box: box.left)):
        right = max(right, box.right)
        if next_box.left - right > 2 * next_box.height:
            yield next_box.left - next_box.height


def _select_section(cells: Sequence[TokenizedCell], x: float, y: int) -> list[TokenizedCell]:
    """Return the cells between the nearest ones above and below `y` that cross `x`."""
    crossing = [box for box in map(_get_box, cells) if box.left <= x <= box.right]
    top = max((box.bottom for box in crossing if box.center_y < y), default=-1)
    bottom = min((box.top for box in crossing if box.center_y > y), default=float("inf"))
    return [cell for cell in cells if top < _get_box(cell).center_y < bottom]


def _is_panel(side: Sequence[TokenizedCell], rest: Sequence[TokenizedCell], top: int) -> bool:
    tokens = [token for cell in side for token in cell]
    if len(side) < MIN_PANEL_CELL_COUNT or any(
        token.kind is TokenKind.UNIT or _is_marker_label(token) for token in tokens
    ):
        return False
    text_count = sum(cell[0].kind is TokenKind.TEXT and len(cell[0].text) > 3 for cell in side)
    has_value = any(
        cell[0].kind is TokenKind.NUMBER and _get_box(cell).center_y > top for cell in side
    )
    rest_boxes = [_get_box(cell) for cell in rest]
    aligned_count = sum(
        any(abs(box.center_y - other.center_y) < 0.25 * box.height for other in rest_boxes)
        for box in map(_get_box, side)
    )
    return (
        not has_value
        and text_count >= MIN_TEXT_SHARE * len(side)
        and aligned_count <= MAX_ALIGNED_SHARE * len(side)
    )
