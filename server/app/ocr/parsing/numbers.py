"""Parses printed numbers: comparators, thousands separators and decimal commas."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Literal

from app.ocr.parsing.normalization import fold_text

Comparator = Literal["<", ">"]
DecimalMark = Literal[".", ","]

# Words that also occur in notes, such as "below", count only at the start of a cell.
_LESS = r"<=?|less than|inf(?:\.|erieure?) a|menor (?:de|que|a)|kleiner(?: als)?|^(?:below|小于)"
_GREATER = (
    r">=?|(?:greater|more) than|sup(?:\.|erieure?) a|mayor (?:de|que|a)|grober(?: als)?"
    r"|^(?:above|大于)"
)
COMPARATOR = re.compile(f"(?:{_LESS}|{_GREATER})")
_NUMBER = re.compile(rf"(?:(?P<less>{_LESS})|(?P<greater>{_GREATER}))?\s*(?P<digits>.*)")
_DIGIT_LOOKALIKES = str.maketrans("o@\u00a7li|]", "0051111", " '")
_AMBIGUOUS_DIGITS = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")
_PLAIN_DIGITS = re.compile(r"(?:0|[1-9]\d*)(?:[.,]\d+)?|[.,]\d+")
# The two-digit groups are Indian: 1,23,456.
_GROUPED_DIGITS = re.compile(
    r"(?P<integer>[1-9]\d{0,2}(?P<separator>[.,])(?:\d{2,3}(?P=separator))*\d{3})"
    r"(?:(?!(?P=separator))[.,](?P<fraction>\d+))?"
)


@dataclass(frozen=True, slots=True)
class PrintedNumber:
    comparator: Comparator | None
    digits: str
    """Digits and separators as printed, such as `1,200.5`."""

    @property
    def is_ambiguous(self) -> bool:
        """True for `1,200` and `1.200`, whose value depends on the decimal mark."""
        return _AMBIGUOUS_DIGITS.fullmatch(self.digits) is not None

    def get_value(self, decimal_mark: DecimalMark) -> float:
        """`decimal_mark` matters only if the number is ambiguous."""
        grouped = _GROUPED_DIGITS.fullmatch(self.digits)
        if grouped is None or (self.is_ambiguous and decimal_mark in self.digits):
            return float(self.digits.replace(",", "."))
        integer = grouped["integer"].replace(grouped["separator"], "")
        return float(f"{integer}.{grouped['fraction'] or 0}")


def parse_number(text: str) -> PrintedNumber | None:
    """Return None unless `text` is one well-formed number; `05` and `3 5` have lost a point."""
    match = _NUMBER.fullmatch(fold_text(text).strip())
    if match is None or re.search(r"\d \d{1,2}$", match["digits"]):
        return None
    digits = match["digits"].translate(_DIGIT_LOOKALIKES)
    if not (_PLAIN_DIGITS.fullmatch(digits) or _GROUPED_DIGITS.fullmatch(digits)):
        return None
    if match["less"]:
        return PrintedNumber("<", digits)
    return PrintedNumber(">" if match["greater"] else None, digits)


def infer_decimal_mark(texts: Iterable[str]) -> DecimalMark | None:
    """Return the mark that most numbers with one or two decimals use, if there is one."""
    marks = [mark for text in texts for mark in re.findall(r"\d([.,])\d{1,2}(?!\d)", text)]
    point_count, comma_count = marks.count("."), marks.count(",")
    if point_count > 2 * comma_count:
        return "."
    # Recognition turns a comma into a point far more often than the reverse.
    return "," if comma_count > point_count else None
