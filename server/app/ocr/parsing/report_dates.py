"""Chooses among the dates that stand outside the rows and columns of the results."""

from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass

from app.ocr.parsing.columns import DATE_KINDS, ColumnKind, find_column
from app.ocr.parsing.date_roles import DateRole
from app.ocr.parsing.dates import DateOrder, parse_date
from app.ocr.parsing.layout import Layout
from app.ocr.parsing.lines import select_tokens
from app.ocr.parsing.tokens import Token, TokenKind
from app.ocr.parsing.values import ValueChoice


@dataclass(frozen=True, slots=True)
class DateChoice:
    token: Token
    is_certain: bool = True


def find_unbound_dates(values: Sequence[ValueChoice], layout: Layout) -> dict[Token, DateRole]:
    """Return the possible collection dates that belong to no single row or column."""
    value_tokens = {value.token for value in values}
    column_dates = {
        column.date
        for line, header in layout.headers.items()
        for column in header
        if column.kind is ColumnKind.PREVIOUS
        or (column.kind is ColumnKind.RESULT and value_tokens & set(line.tokens))
    }
    collection_dates = [
        token for token, role in layout.date_roles.items() if role is DateRole.COLLECTION
    ]
    unbound_dates: dict[Token, DateRole] = {}
    for line in layout.lines:
        for token in select_tokens(line.tokens, TokenKind.DATE):
            column = find_column(layout.headers[line], token.box)
            role = layout.date_roles[token]
            is_history = (
                column is not None
                and column.kind is ColumnKind.PREVIOUS
                and role is not DateRole.COLLECTION
            )
            # The report's only collection date can stand in a panel of details beside a result.
            is_detail = [token] == collection_dates and not (column and column.kind in DATE_KINDS)
            is_bound = (value_tokens & set(line.tokens) and not is_detail) or (
                token in column_dates and role is not DateRole.COLLECTION
            )
            printed = parse_date(token.text)
            # Without a year or a caption, "1/2" is more likely a page number.
            is_fraction = printed is not None and printed.year is None and "/" in token.text
            is_date = role is DateRole.COLLECTION or not is_fraction
            if is_date and role is not DateRole.UNRELATED and not is_history and not is_bound:
                unbound_dates[token] = role
    return unbound_dates


def choose_report_date(
    label: Token, labels: Sequence[Token], unbound_dates: dict[Token, DateRole]
) -> DateChoice | None:
    for role in (DateRole.COLLECTION, DateRole.TEST, DateRole.GENERIC, DateRole.UNKNOWN):
        if dates := [token for token in unbound_dates if unbound_dates[token] is role]:
            choice = _choose_section_date(
                label, labels, sorted(dates, key=lambda token: token.box.top)
            )
            alternatives = [token for token in unbound_dates if token not in dates]
            # A sample is collected before anything else is done with it.
            is_certain = role is DateRole.COLLECTION or (
                role is not DateRole.UNKNOWN
                and not any(_is_earlier(alternative, choice.token) for alternative in alternatives)
            )
            return DateChoice(choice.token, choice.is_certain and is_certain)
    return None


def _is_earlier(first: Token, second: Token) -> bool:
    """True if `first` is earlier, under the day and month order that makes the dates nearest."""
    first_date, second_date = parse_date(first.text), parse_date(second.text)
    if first_date is None or second_date is None:
        return False
    differences = [
        (start - end).days
        for order in DateOrder
        if (start := first_date.resolve(order, second_date.year))
        and (end := second_date.resolve(order, first_date.year))
    ]
    return min(differences, key=abs, default=0) < 0


def _choose_section_date(label: Token, labels: Sequence[Token], dates: list[Token]) -> DateChoice:
    """Several dates either each head a section of results, or each follow one."""
    if len({parse_date(token.text) for token in dates}) == 1:
        return DateChoice(dates[0])

    label_tops = sorted(other.box.top for other in labels)

    def get_section_index(token: Token) -> int:
        return bisect_right(label_tops, token.box.center_y)

    has_leading_date = get_section_index(dates[0]) == 0
    has_trailing_date = get_section_index(dates[-1]) == len(labels)
    before = [token for token in dates if token.box.center_y < label.box.top]
    after = [token for token in dates if token not in before]
    nearest = before[-1] if before and (has_leading_date or not after) else after[0]
    alternatives = [
        token
        for token in dates
        if get_section_index(token) == get_section_index(nearest)
        and parse_date(token.text) != parse_date(nearest.text)
    ]
    for alternative in alternatives:
        nearest = alternative if _is_earlier(alternative, nearest) else nearest
    return DateChoice(nearest, has_leading_date != has_trailing_date and not alternatives)
