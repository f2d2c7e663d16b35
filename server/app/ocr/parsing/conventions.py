"""Infers a report's day/month order and decimal mark from its own text and the user's locale."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from app.ocr.parsing.date_roles import MIN_COLLECTION_YEAR
from app.ocr.parsing.dates import (
    DateOrder,
    PrintedDate,
    has_variable_order,
    is_dotted_date,
    parse_date,
)
from app.ocr.parsing.lines import Line, select_tokens
from app.ocr.parsing.numbers import DecimalMark, infer_decimal_mark
from app.ocr.parsing.tokens import TokenKind

_MONTH_FIRST_REGIONS = {"US", "PH", "PR", "GU", "VI", "AS", "MP"}
# These write the year first, or use both orders.
_UNSETTLED_REGIONS = {"CA", "CN", "TW", "JP", "KR", "HU", "LT", "MN"}
_UNSETTLED_LANGUAGES = {"en", "zh", "ja", "ko", "hu", "lt", "mn"}
_DECIMAL_POINT_LANGUAGES = ("en", "zh", "ja", "ko", "hi", "he", "th")
MAX_REPORT_SPAN_DAYS = 20


@dataclass(frozen=True, slots=True)
class Conventions:
    date_order: DateOrder | None
    is_date_order_certain: bool
    is_dotted_order_certain: bool
    """False if the report or the locale suggests that `03.04.2026` puts its month first."""
    year: int | None
    """The one recent year that the report mentions, for dates printed without a year."""
    decimal_mark: DecimalMark
    is_decimal_mark_certain: bool


def infer_conventions(lines: Sequence[Line], locale: str | None) -> Conventions:
    tokens = [token for line in lines for token in line.tokens]
    dates = {
        token.text: printed
        for token in select_tokens(tokens, TokenKind.DATE)
        if (printed := parse_date(token.text))
    }
    variable = [printed for text, printed in dates.items() if has_variable_order(text)]
    dotted = [printed for text, printed in dates.items() if is_dotted_date(text)]
    locale_order = get_locale_date_order(locale)
    order, is_certain = _infer_date_order(variable, locale_order)
    dotted_orders = {date.order for date in dotted if max(date.first, date.second) > 12} or {
        locale_order
    }
    years = {date.year for date in dates.values() if date.year and date.year >= MIN_COLLECTION_YEAR}
    numbers = select_tokens(tokens, TokenKind.NUMBER, TokenKind.RANGE)
    # The year of a narrow column's date wraps to the next line.
    years = years or {
        int(token.text) for token in numbers if re.fullmatch(r"20[2-4]\d", token.text)
    }
    printed_mark = infer_decimal_mark(token.folded_text for token in numbers)
    is_point_locale = not locale or locale.lower().startswith(_DECIMAL_POINT_LANGUAGES)
    return Conventions(
        order,
        is_certain,
        DateOrder.MONTH_FIRST not in dotted_orders,
        years.pop() if len(years) == 1 else None,
        printed_mark or ("." if is_point_locale else ","),
        printed_mark is not None,
    )


def get_locale_date_order(locale: str | None) -> DateOrder | None:
    """`locale` is a language tag such as `en-GB` or `zh_Hans_CN`."""
    if not locale:
        return None
    language, *subtags = re.split("[-_]", locale.strip())
    region = next((subtag.upper() for subtag in subtags if len(subtag) == 2), None)
    if region in _MONTH_FIRST_REGIONS:
        return DateOrder.MONTH_FIRST
    is_unsettled = (
        region in _UNSETTLED_REGIONS if region else language.lower() in _UNSETTLED_LANGUAGES
    )
    return None if is_unsettled else DateOrder.DAY_FIRST


def _infer_date_order(
    dates: Sequence[PrintedDate], locale_order: DateOrder | None
) -> tuple[DateOrder | None, bool]:
    """A date such as 23/08 on the report outranks the locale: people are treated abroad."""
    votes = Counter(date.order for date in dates if date.order and date.resolve(None))
    if len(votes) == 1:
        return next(iter(votes)), True
    if votes or locale_order is None:
        return locale_order, False
    other_order = next(order for order in DateOrder if order is not locale_order)
    is_other_order_closer = (
        _get_span_days(dates, other_order)
        <= MAX_REPORT_SPAN_DAYS
        < _get_span_days(dates, locale_order)
    )
    return locale_order, not is_other_order_closer


def _get_span_days(dates: Sequence[PrintedDate], order: DateOrder) -> int:
    resolved = [date.resolve(order) for date in dates]
    recent = [date for date in resolved if date and date.year >= MIN_COLLECTION_YEAR]
    return (max(recent) - min(recent)).days if recent else 0
