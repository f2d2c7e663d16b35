"""Splits a line of recognized text into dates, ranges, numbers, units and plain text."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from enum import Enum, auto
from functools import cached_property

from app.ocr.box import Box, merge_boxes
from app.ocr.parsing.dates import DATE_PATTERNS, YEARLESS_DATE_PATTERNS
from app.ocr.parsing.normalization import CHINESE_CHARACTER, fold_text
from app.ocr.parsing.numbers import COMPARATOR
from app.ocr.parsing.units import resembles_unit
from app.ocr.text import Cell, Word


class TokenKind(Enum):
    TEXT = auto()
    DATE = auto()
    TIME = auto()
    RANGE = auto()
    NUMBER = auto()
    UNIT = auto()


@dataclass(frozen=True, eq=False)
class Token:
    kind: TokenKind
    text: str
    box: Box
    words: tuple[Word, ...]
    """The words that the token covers, wholly or in part."""
    cell: Cell

    @cached_property
    def folded_text(self) -> str:
        return fold_text(self.text)

    @property
    def is_limit(self) -> bool:
        """True for a number with a comparator."""
        return COMPARATOR.match(self.folded_text) is not None


_DIGITS = r"\d+(?:[.,]\d+)*"
_TIME = re.compile(r"(?<![\d.,])[0-2]?\d[:h][0-5]\d(?::\d\d)?(?: ?[ap]m\b)?(?![\d.,]\d)")
_UNIT_CANDIDATE = re.compile(
    r"(?<![a-z])(?:m[il1] u|[a-z][a-z1|!0]{0,5}|(?<![\d.,])[1|][ue]) ?/ ?[a-z1|!]{1,3}(?![a-z])"
    r"|(?<![a-z])(?:[a-z]{4,7}1?|[il1]u[al/]|[uv][il1]l)(?![a-z])"
)
# Digits that belong to a name or a description: 17-OH, Day 3, 2nd generation, 5 weeks.
_DESCRIPTIVE_DIGITS = re.compile(
    r"(?<![\d.,])(?:17|25)\W{0,3}(?:a|b|[o0]h|h[yi]dro|o?estr|羟|.孕)|(?<!\d)\d ?[-=](?= ?hcg)"
    r"|(?<![\d.,])17(?: *[\w-][\w -]{0,16}(?=prog)|(?= ?- ?[a-z]))|[£€]2(?![.,]?\d)|^17 ?-$"
    r"|\b(?:day|cd|week|tag|jour|dia|page|gen|ca|note|aged?)[ -]?\d{1,3}(?:-\d+)?(?![.,]?\d)"
    rf"|(?<![\d.,]){_DIGITS}(?: ?- ?\d+)? ?"
    r"(?:(?:st|nd|rd|th|years?|yrs?|months?|weeks?|wks?|days?|hours?|hrs?|[ap]m|dp\w+)\b"
    r"|[岁周天楼号])"
)
_RANGE = re.compile(
    rf"(?<![a-z\d])(?:{_DIGITS}|o) ?(?:[-~]{{1,2}}|to|bis|a|\.\.+|[至一]) ?{_DIGITS}"
)
_GROUPED_NUMBER = r"[1-9]\d{0,2}(?:[ ']\d{3})+(?:[.,]\d+)?(?![\d.,])"
# Some letters and signs are digits misread: o and @ for 0, l and i for 1, the section sign for 5.
_NUMBER_START = r"(?:[o@\u00a7li|][.,]|[@\u00a7]|(?<![\w.])[.,])?\d"
_NUMBER_REST = r"(?:[\d@\u00a7]|o(?![a-z])| ?[.,] ?(?=[\d@])|[.,]o\b)*"
# Digits that touch a name are part of it, as in E2 and B12, unless a space was plainly lost.
_UNSPACED_NUMBER_START = r"(?:(?<=[a-z])|(?<=[a-z]-))(?=\d+[.,]\d)|(?<=[a-z]{7})"
_NUMBER = re.compile(
    # A cell of two digit groups is one number whose decimal mark was read as a space.
    r"^\d+ \d{1,2}$|[<>] ?[il|\]](?!\w)"
    rf"|(?:{COMPARATOR.pattern} ?)?(?:(?<![a-z\d])(?<![a-z]-)|{_UNSPACED_NUMBER_START})"
    rf"(?>{_GROUPED_NUMBER}|{_NUMBER_START}{_NUMBER_REST})(?:(?=high|low)|(?![a-z]{{3}}|\d))"
)
_MISREAD_ARROW = re.compile(r"(?<=[.,]\d) [147]$|(?<=[.,]\d\d) [147]$|(?<=[<>]\d) [147]$")
_MASK = "\0"


def tokenize_cell(cell: Cell) -> list[Token]:
    """Return the tokens of `cell` from left to right."""
    text, owners = _join_words(cell.words)
    remaining = _MISREAD_ARROW.sub("  ", fold_text(text)).replace("->", "  ")
    spans: list[tuple[int, int, TokenKind]] = []
    for kind, pattern in _iterate_patterns():
        for match in pattern.finditer(remaining):
            if kind is TokenKind.UNIT and not resembles_unit(match[0]):
                continue
            start, end = match.span()
            # Descriptive digits are hidden from the later patterns, and stay part of the text.
            mask = "x" if kind is TokenKind.TEXT else _MASK
            remaining = remaining[:start] + mask * (end - start) + remaining[end:]
            if kind is not TokenKind.TEXT:
                spans.append((start, end, kind))
    for match in re.finditer(rf"[^{_MASK}\s](?:[^{_MASK}]*[^{_MASK}\s])?", remaining):
        if re.search(r"[\w#<>]", match[0]):
            spans.append((*match.span(), TokenKind.TEXT))
    return [
        _build_token(kind, text[start:end], owners[start:end], cell)
        for start, end, kind in sorted(spans, key=lambda span: span[0])
    ]


def _iterate_patterns() -> Iterator[tuple[TokenKind, re.Pattern[str]]]:
    """Yield the patterns in order of precedence."""
    for pattern in DATE_PATTERNS:
        yield TokenKind.DATE, pattern
    yield TokenKind.TIME, _TIME
    yield TokenKind.UNIT, _UNIT_CANDIDATE
    for pattern in YEARLESS_DATE_PATTERNS:
        yield TokenKind.DATE, pattern
    yield TokenKind.TEXT, _DESCRIPTIVE_DIGITS
    yield TokenKind.RANGE, _RANGE
    yield TokenKind.NUMBER, _NUMBER


def _join_words(words: Sequence[Word]) -> tuple[str, list[tuple[Word, int] | None]]:
    """Return the text and, for each character, its word and its index there; None for a space."""
    text = ""
    owners: list[tuple[Word, int] | None] = []
    for word in words:
        if text and not (CHINESE_CHARACTER.match(text[-1]) and CHINESE_CHARACTER.match(word.text)):
            text += " "
            owners.append(None)
        text += word.text
        owners.extend((word, index) for index in range(len(word.text)))
    return text, owners


def _build_token(
    kind: TokenKind, text: str, owners: Sequence[tuple[Word, int] | None], cell: Cell
) -> Token:
    characters = [owner for owner in owners if owner is not None]
    box = merge_boxes(
        word.box.slice_horizontally(index / len(word.text), (index + 1) / len(word.text))
        for word, index in (characters[0], characters[-1])
    )
    return Token(kind, text, box, tuple(dict.fromkeys(word for word, _ in characters)), cell)
