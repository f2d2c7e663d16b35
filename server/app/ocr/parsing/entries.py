"""Splits lines into entries: an analyte's label with the tokens that belong to it."""

import re
from dataclasses import dataclass, field

from app.ocr.box import Box, merge_boxes
from app.ocr.markers import Marker
from app.ocr.parsing import vocabulary
from app.ocr.parsing.analytes import identify_analyte, is_progesterone_initial
from app.ocr.parsing.columns import (
    NUMERIC_KINDS,
    ColumnKind,
    Header,
    find_column,
    has_result_before,
)
from app.ocr.parsing.lines import Line, select_tokens
from app.ocr.parsing.normalization import fold_text
from app.ocr.parsing.tokens import Token, TokenKind
from app.ocr.parsing.units import parse_unit

MAX_LABEL_WORD_COUNT = 12
_NON_ANALYTE_PATTERNS = (
    vocabulary.REFERENCE,
    vocabulary.REFERENCE_GROUP,
    vocabulary.PREVIOUS,
    vocabulary.PERSONAL_DETAIL,
    vocabulary.NOTE_HEADING,
    vocabulary.UNIT_HEADING,
    vocabulary.VALUE_CAPTION,
    vocabulary.DATE_HEADING,
    vocabulary.UNRELATED_DATE_HEADING,
    vocabulary.FLAG,
)


@dataclass(eq=False)
class Entry:
    line: Line
    marker: Marker | None
    """None if the label is in no vocabulary; it may still name an analyte."""
    labels: list[Token]
    """A name and its abbreviation can stand in separate cells."""
    tokens: list[Token] = field(default_factory=list)
    """The rest of the line, up to the next entry."""
    is_marker_doubtful: bool = False
    """True if the labels disagree, or the marker was inferred from a neighbouring line."""
    heads_doses: bool = False
    """True for a heading such as `Follitropin` over `(IU)`, whose column holds no results."""
    wrapped_label: str | None = None
    """The whole text of a label that runs over two lines."""

    @property
    def label(self) -> str:
        text = self.wrapped_label or " ".join(token.text for token in self.labels)
        return text.strip(" :.,*_|-\u2018").removesuffix(" (")

    @property
    def box(self) -> Box:
        return merge_boxes(token.box for token in self.labels)

    @property
    def following_tokens(self) -> list[Token]:
        """The `tokens` that do not stand before the label."""
        left = self.box.left
        return [token for token in self.tokens if token.box.left >= left]

    @property
    def has_non_range_number(self) -> bool:
        """Unlike `has_number`, false for a line that has only ranges."""
        return self.has_number and bool(select_tokens(self.tokens, TokenKind.NUMBER))

    @property
    def has_number(self) -> bool:
        return bool(select_tokens(self.following_tokens, TokenKind.NUMBER, TokenKind.RANGE))


def find_entries(line: Line, header: Header) -> list[Entry]:
    """Return the entries of `line`; a two-panel sheet or a row of tiles has several."""
    entries: list[Entry] = []
    leading: list[Token] = []
    for token in line.tokens:
        current = entries[-1] if entries else None
        marker = _identify_label(token, header) if token.kind is TokenKind.TEXT else None
        is_first = current is None and not select_tokens(leading, TokenKind.UNIT)
        is_after_marker = current is not None and current.marker is not None and not current.tokens
        if current and not current.has_number and _continues_label(current, token, marker):
            _extend_label(current, token, marker)
        elif marker or (
            not is_after_marker and _starts_unknown_entry(token, header, is_first=is_first)
        ):
            if current and current.marker is None and not current.has_number:
                leading = [*entries.pop().labels, *current.tokens]
            entries.append(Entry(line, marker, [token], leading))
            leading = []
        else:
            (current.tokens if current else leading).append(token)
    return [entry for entry in entries if not (_is_prose(entry) or _is_dose(entry))]


def _identify_label(token: Token, header: Header) -> Marker | None:
    marker = identify_analyte(token.text)
    if marker is None and is_progesterone_initial(token.text):
        column = find_column(header, token.box)
        is_flag = column is not None and column.kind in (*NUMERIC_KINDS, ColumnKind.NOTE)
        return None if is_flag else Marker.P4
    return marker


def _continues_label(entry: Entry, token: Token, marker: Marker | None) -> bool:
    if token.kind is not TokenKind.TEXT:
        return False
    is_close = token.box.left - entry.box.right < 1.5 * token.box.height
    if marker is None:
        return is_close and entry.marker is None
    if entry.marker is None:
        return is_close
    if marker is entry.marker:
        return True
    # Different analytes with no value after them are the headings of separate columns.
    rest = entry.line.tokens[entry.line.tokens.index(token) + 1 :]
    numbers = select_tokens(rest, TokenKind.NUMBER)
    if not numbers or _has_no_result(entry):
        return False
    before = entry.line.tokens[: entry.line.tokens.index(entry.labels[0])]
    neighbors = select_tokens([*before[-1:], *rest[: rest.index(numbers[0])]], TokenKind.TEXT)
    return len(entry.labels) == 1 and not any(identify_analyte(other.text) for other in neighbors)


def _has_no_result(entry: Entry) -> bool:
    return any(
        token.kind is TokenKind.UNIT or vocabulary.NO_RESULT.search(token.folded_text)
        for token in entry.tokens
    )


def _extend_label(entry: Entry, token: Token, marker: Marker | None) -> None:
    entry.labels.append(token)
    markers = {entry.marker, marker, identify_analyte(entry.label)} - {None}
    if is_progesterone_initial(token.text) and entry.marker:
        return
    if {entry.marker, marker} & {Marker.OTHER} or (
        entry.marker is None and Marker.OTHER in markers
    ):
        entry.marker = Marker.OTHER
    elif marker:
        entry.is_marker_doubtful = entry.marker not in (None, marker)
        entry.marker = marker


def _starts_unknown_entry(token: Token, header: Header, *, is_first: bool) -> bool:
    text = token.folded_text
    if token.kind is not TokenKind.TEXT or not re.search(r"[a-z]{2}|[\u4e00-\u9fff]{2}", text):
        return False
    if any(pattern.search(text) for pattern in _NON_ANALYTE_PATTERNS):
        return False
    column = find_column(header, token.box)
    names = [column for column in header if column.kind is ColumnKind.NAME]
    if column is None or column.kind is ColumnKind.UNKNOWN or (column is header[0] and not names):
        # Results that stand before the name column belong to the name after them.
        return is_first and not (names and has_result_before(header, names[0]))
    return column.kind is ColumnKind.NAME


def _is_prose(entry: Entry) -> bool:
    """True for a sentence or a title that merely mentions an analyte."""
    label_cells = {token.cell for token in entry.labels}
    # What follows an exact value, such as "Below range", is a remark on that result.
    numbers = select_tokens(entry.tokens, TokenKind.NUMBER)
    is_exact = bool(numbers) and not numbers[0].is_limit and numbers[0].box.left > entry.box.left
    end = entry.line.tokens.index(numbers[0]) if is_exact else None
    is_interpretation = any(
        vocabulary.INTERPRETATION.search(token.folded_text)
        and not vocabulary.FLAG.search(token.folded_text)
        for token in select_tokens(entry.line.tokens[:end], TokenKind.TEXT)
        if token.cell in label_cells
    )
    is_range_title = entry.marker and vocabulary.RANGE_TITLE.search(fold_text(entry.label))
    is_long = len(entry.label.split()) > MAX_LABEL_WORD_COUNT
    return is_interpretation or bool(is_range_title) or is_long


def _is_dose(entry: Entry) -> bool:
    """True for a medicine with its dose, which has no unit of a laboratory result."""
    if any(parse_unit(unit.text) for unit in select_tokens(entry.tokens, TokenKind.UNIT)):
        return False
    label_cells, following = {token.cell for token in entry.labels}, entry.following_tokens
    has_value = bool(select_tokens(following[:1], TokenKind.NUMBER))
    return any(
        vocabulary.DOSE.search(token.folded_text)
        for token in entry.labels + following[:2]
        if has_value or token.cell in label_cells
    )
