"""A report's structure: its lines, the header over each, and the entries on each."""

import math
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from app.ocr.parsing import vocabulary
from app.ocr.parsing.columns import Header
from app.ocr.parsing.date_roles import DateRole, classify_dates
from app.ocr.parsing.entries import Entry, find_entries
from app.ocr.parsing.headers import find_headers
from app.ocr.parsing.lines import Line, select_tokens
from app.ocr.parsing.normalization import fold_text
from app.ocr.parsing.tokens import Token, TokenKind
from app.ocr.parsing.values import choose_inline_values
from app.ocr.parsing.wrapped_labels import join_wrapped_labels
from app.ocr.text import Cell

MAX_LINE_GAP_IN_TEXT_HEIGHTS = 4
MAX_CENTERED_LABEL_GAP = 0.2
"""How far below a value its label can start when centred beside two lines, in label heights."""


@dataclass(frozen=True, slots=True)
class BlockLine:
    line: Line
    tokens: list[Token]
    """The part of the line that stands under one entry."""


@dataclass(frozen=True)
class Layout:
    lines: Sequence[Line]
    headers: dict[Line, Header]
    entries: dict[Line, list[Entry]]
    date_roles: dict[Token, DateRole]

    def get_gap_below(self, line: Line) -> float:
        """Return the distance to the next line, which is infinite for the last."""
        index = self.lines.index(line) + 1
        return self.lines[index].box.top - line.box.bottom if index < len(self.lines) else math.inf

    def iterate_block(self, entry: Entry) -> Iterator[BlockLine]:
        """Yield the lines under `entry`, as far as the next analyte or a large gap."""
        previous = entry.line
        for line in self.lines[self.lines.index(entry.line) + 1 :]:
            tokens = self.select_aligned_tokens(entry, line)
            gap = line.box.top - previous.box.bottom
            if not tokens:
                # A dated row continues a table, even where this column is blank.
                previous = line if select_tokens(line.tokens, TokenKind.DATE) else previous
                continue
            others = [
                other
                for other in self.entries[line]
                if other.labels[0] in tokens and not _is_detail_of(other, entry)
            ]
            # A chart can stand between an analyte's name and the table of its dated results.
            is_distant = gap > MAX_LINE_GAP_IN_TEXT_HEIGHTS * entry.box.height
            if (
                (is_distant and not _heads_dated_results(line))
                or self._is_beside_next_label(line, entry)
                or any(self._is_next_analyte(other, entry) for other in others)
            ):
                return
            # A line such as "Lot: 1042" is part of the block, but its number is not a result.
            if not any(other.has_non_range_number and other.marker is None for other in others):
                yield BlockLine(line, tokens)
            previous = line

    def _is_beside_next_label(self, line: Line, entry: Entry) -> bool:
        """True for the top line of the next row, whose label is centred beside two lines."""
        index = self.lines.index(line)
        return any(
            other.marker not in (None, entry.marker)
            and not other.has_non_range_number
            and other.box.right < line.box.left
            and other.box.top - line.box.bottom < MAX_CENTERED_LABEL_GAP * other.box.height
            for next_line in self.lines[index + 1 : index + 2]
            for other in self.entries[next_line]
        )

    def _is_next_analyte(self, other: Entry, entry: Entry) -> bool:
        if other.marker is not None:
            # The same marker under another name is the rest of the label.
            is_repeated = other.label == entry.label and other.box.top > (
                entry.box.bottom + 1.5 * entry.box.height
            )
            has_value = bool(choose_inline_values(other, self.headers[other.line]))
            return has_value or other.marker is not entry.marker or is_repeated
        has_unit = bool(select_tokens(other.tokens, TokenKind.UNIT))
        return other.has_non_range_number and (has_unit or bool(self.headers[other.line]))

    def select_aligned_tokens(self, entry: Entry, line: Line) -> list[Token]:
        """Return the tokens of `line` that belong to `entry` and not to an entry beside it."""
        siblings = [other for other in self.entries[entry.line] if other.marker or other.has_number]
        is_panel = any(sibling.has_number for sibling in siblings) or (
            len(siblings) > 1 and self._are_card_titles(siblings)
        )
        if is_panel:
            return [token for token in line.tokens if _find_panel_owner(siblings, token) is entry]
        headings = self._find_headings(entry)
        is_column_heading = len(siblings) > 1 or any(
            vocabulary.DATE_HEADING.search(fold_text(cell.text)) and cell.box.right < entry.box.left
            for cell in headings
        )
        if is_column_heading:
            return [token for token in line.tokens if _is_nearest_heading(entry, headings, token)]
        return list(line.tokens)

    def _are_card_titles(self, siblings: Sequence[Entry]) -> bool:
        """True if each of `siblings` has a caption under it that starts at its left edge."""
        index = self.lines.index(siblings[0].line)
        captions = [
            token
            for line in self.lines[index + 1 : index + 3]
            for token in select_tokens(line.tokens, TokenKind.TEXT)
            if len(token.text) > 3
            or any(entry.marker and token in entry.labels for entry in self.entries[line])
        ]
        return all(
            any(
                abs(caption.box.left - sibling.box.left) < 0.5 * sibling.box.height
                for caption in captions
            )
            for sibling in siblings
        )

    def _find_headings(self, entry: Entry) -> list[Cell]:
        """Return the cells beside `entry`, including those centred between two header lines."""
        index = self.lines.index(entry.line)
        cells = [token.cell for token in entry.line.tokens]
        return cells + [
            token.cell
            for line in self.lines[max(0, index - 1) : index + 2]
            if line.box.get_vertical_overlap(entry.line.box) > -0.4 * entry.box.height
            for token in select_tokens(line.tokens, TokenKind.TEXT)
            if all(cell.box.get_horizontal_overlap(token.cell.box) < 0 for cell in cells)
        ]


def build_layout(lines: Sequence[Line]) -> Layout:
    date_roles = classify_dates(lines)
    headers = find_headers(lines, date_roles)
    entries = {line: find_entries(line, headers[line]) for line in lines}
    join_wrapped_labels(lines, entries)
    return Layout(lines, headers, entries, date_roles)


def _heads_dated_results(line: Line) -> bool:
    """True for the headings `Date` and `Result`, with no column for the analyte's name."""
    texts = [token.folded_text for token in select_tokens(line.tokens, TokenKind.TEXT)]
    return (
        len(texts) >= 2
        and vocabulary.DATE_HEADING.search(texts[0]) is not None
        and vocabulary.RESULT_HEADING.search(texts[1]) is not None
    )


def _is_detail_of(other: Entry, entry: Entry) -> bool:
    """True for unknown text in a later column of a row whose label wraps, such as its method."""
    is_same_row = other.box.top - entry.box.bottom < 0.3 * entry.box.height
    return other.marker is None and is_same_row and other.box.left > entry.box.right


def _find_panel_owner(siblings: Sequence[Entry], token: Token) -> Entry:
    owners = [sibling for sibling in siblings if sibling.box.left <= token.box.center_x]
    return owners[-1] if owners else siblings[0]


def _is_nearest_heading(entry: Entry, headings: Sequence[Cell], token: Token) -> bool:
    nearest = max(headings, key=lambda cell: cell.box.get_horizontal_overlap(token.cell.box))
    return any(label.cell is nearest for label in entry.labels)
