"""Parses printed dates in numeric, Chinese and month-name forms."""

import re
from dataclasses import dataclass
from datetime import date
from enum import Enum, auto
from functools import lru_cache

from app.ocr.parsing.normalization import fold_text


class DateOrder(Enum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


# English, German, French, Spanish, Italian, Portuguese and Dutch, full and abbreviated.
_MONTH_NAMES = (
    r"jan(?:uary|uari?|vier|v|eiro)?|ene(?:ro)?|gen(?:naio)?",
    r"feb(?:ruary|ruari?|rero|braio)?|fev(?:rier|r|ereiro)?",
    r"ma[rt](?:ch|zo?|s|co)?|mrz|maart|mrt",
    r"apr(?:ile?)?|avr(?:il)?|abr(?:il)?",
    r"mayo?|maio?|mag(?:gio)?|mei",
    r"jun(?:e|io?|ho)?|juin|giu(?:gno)?",
    r"ju[l1i](?:y|io?|ho)?|juil(?:let)?|lug(?:lio)?",
    r"aug(?:ust|ustus)?|aout|ago(?:sto)?",
    r"sep(?:tember|tembre|tiembre|t)?|set(?:tembre|embro)?",
    r"[o0][ck]t(?:ober|obre|ubre)?|ott(?:obre)?|outubro",
    r"nov(?:ember|embre|iembre|embro)?",
    r"de[cz](?:ember|embre|embro)?|dic(?:iembre|embre)?",
)
_MONTH = rf"(?P<month_name>{'|'.join(_MONTH_NAMES)})(?![a-z])\.?"
# The Chinese model reads 1 as a square bracket.
_CHINESE_DIGITS = r"[0-3\]]? ?](?= ?[月日])|[0-3]?\d"
_DAY_DIGITS = r"(?:[0-3@o]|\b[il])?\d"
_DAY = rf"(?P<day>{_DAY_DIGITS})(?:st|nd|rd|th|er)?"
# A slashed zero is read as 6, 8 or 9. Such a date is recognized, so that it is read again.
_FULL_YEAR = r"(?P<year>(?:19|20)\d\d|2[689]2\d)"
# Recognition often drops the space between a date and its time.
_END = r"(?:(?!\d)|(?=\d\d:\d\d))"
_YEAR = r"(?P<year>(?:19|20)\d\d|2[689]2\d|\d\d(?!:?\d))"
_WEEKDAY = r"(?:\b(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?[.,]{0,2} ?)?"

DATE_PATTERNS = tuple(
    re.compile(rf"{_WEEKDAY}(?<!\d)(?<!\d[.,]){pattern}{_END}")
    for pattern in (
        rf"{_FULL_YEAR} ?[-/.年] ?(?P<month>{_CHINESE_DIGITS}) ?[-/.月] ?"
        rf"(?P<day>{_CHINESE_DIGITS})(?: ?日)?",
        rf"(?P<first>{_DAY_DIGITS}) ?(?P<separator>[-/]) ?(?P<second>[0-3@o]?\d) ?(?P=separator)"
        rf" ?{_YEAR}",
        rf"(?P<day>[0-3@o]?\d)[.,] ?(?P<month>[0-3@o]?\d)[.,] ?{_FULL_YEAR}",
        rf"(?P<first>[0-3]\d) (?P<second>[0-3]\d) {_FULL_YEAR}",
        r"(?P<day>[0-3]\d)\.(?P<month>[01]\d)\.(?P<year>\d\d)",
        r"(?P<day>[0-3]?\d)\.(?P<month>1[0-2]|0?[1-9])\.(?P<year>[23]\d)",
        rf"{_DAY}(?: de | of |[-/. ]{{0,2}}){_MONTH}(?: de |[-/,' ]{{0,2}}){_YEAR}",
        rf"(?<![a-z]){_MONTH}[-/ ]?{_DAY}[-/,. ]{{1,2}}{_FULL_YEAR}",
        rf"(?<![a-z]){_MONTH} {_DAY},? '{_YEAR}",
        rf"{_FULL_YEAR}[-/ ]{_MONTH}[-/ ]{_DAY}",
    )
)
YEARLESS_DATE_PATTERNS = tuple(
    re.compile(rf"{_WEEKDAY}(?<![\w./,-]){pattern}(?![\w/]|[.,]\d)")
    for pattern in (
        r"(?P<first>[0-3]?\d)/(?P<second>[0-3]?\d)",
        r"(?P<month>[01]?\d) ?月 ?(?P<day>[0-3]?\d) ?日",
        rf"{_DAY}[- ]?(?!may [a-z]){_MONTH}",
        rf"(?!gen){_MONTH} ?{_DAY}",
    )
)


@dataclass(frozen=True, slots=True)
class PrintedDate:
    year: int | None
    first: int
    second: int
    order: DateOrder | None
    """The order of `first` and `second`, if the text itself settles it."""

    @property
    def is_reversible(self) -> bool:
        """True if the other order gives another valid date."""
        return self.first != self.second and max(self.first, self.second) <= 12

    def resolve(self, order: DateOrder | None, default_year: int | None = None) -> date | None:
        """Return None if the date needs an `order` or a `default_year` that is not given."""
        order, year = self.order or order, self.year or default_year
        if year is None or (order is None and self.first != self.second):
            return None
        day, month = (self.first, self.second)[:: 1 if order is DateOrder.DAY_FIRST else -1]
        try:
            return date(year, month, day)
        except ValueError:
            return None


@lru_cache(maxsize=512)
def parse_date(text: str) -> PrintedDate | None:
    folded = fold_text(text)
    if re.search(r"\d/-", folded):
        # The slash is a misread 1 or 7.
        return None
    for pattern in DATE_PATTERNS + YEARLESS_DATE_PATTERNS:
        if match := pattern.search(folded):
            printed = _build_date(match.groupdict())
            return printed if (printed.year or 0) < 2100 else None
    return None


def may_be_misparsed(text: str) -> bool:
    """True for `4/03/2026` and `2026-03-1`, which may have lost a digit, and for `26-03-14`,
    which may start with its year."""
    parts = re.findall(r"\d+", text)
    if len(parts) != 3:
        return False
    is_unevenly_padded = any(len(part) == 1 for part in parts) and any(
        part.startswith("0") for part in parts
    )
    return is_unevenly_padded or (len(parts[0]) == len(parts[2]) == 2 and int(parts[2]) < 20)


def has_variable_order(text: str) -> bool:
    """True for forms such as `23/08/2026`, whose order is a convention of the whole report."""
    return DATE_PATTERNS[1].fullmatch(fold_text(text)) is not None


def is_dotted_date(text: str) -> bool:
    """True for forms such as `03.04.2026`, which are read day first."""
    return re.search(r"(?<!\d)\d\d?[.,] ?\d\d?[.,] ?\d\d", text) is not None


def _build_date(groups: dict[str, str]) -> PrintedDate:
    year = _parse_year(groups["year"]) if "year" in groups else None
    if "first" in groups:
        first, second = _parse_integer(groups["first"]), _parse_integer(groups["second"])
        if first > 12:
            return PrintedDate(year, first, second, DateOrder.DAY_FIRST)
        return PrintedDate(year, first, second, DateOrder.MONTH_FIRST if second > 12 else None)
    month = (
        _parse_integer(groups["month"]) if "month" in groups else _parse_month(groups["month_name"])
    )
    # Dates with points put the day first, except in the rare form 03.17.2026.
    order = DateOrder.MONTH_FIRST if month > 12 else DateOrder.DAY_FIRST
    return PrintedDate(year, _parse_integer(groups["day"]), month, order)


def _parse_integer(text: str) -> int:
    return int(text.translate(str.maketrans("@oil]", "00111", " ")))


def _parse_year(text: str) -> int:
    year = int(text)
    if year >= 100:
        return year
    return year + (2000 if year < 60 else 1900)


def _parse_month(name: str) -> int:
    return next(
        month for month, pattern in enumerate(_MONTH_NAMES, start=1) if re.fullmatch(pattern, name)
    )
