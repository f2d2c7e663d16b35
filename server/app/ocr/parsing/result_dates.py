"""Chooses the date that applies to each result: its column's, its row's or the report's."""

from collections.abc import Sequence

from app.ocr.parsing import vocabulary
from app.ocr.parsing.columns import DATE_KINDS, ColumnKind, Header, find_column
from app.ocr.parsing.date_roles import DateRole, has_unread_collection_date
from app.ocr.parsing.dates import parse_date
from app.ocr.parsing.entries import Entry
from app.ocr.parsing.layout import Layout
from app.ocr.parsing.lines import select_tokens
from app.ocr.parsing.report_dates import DateChoice, choose_report_date, find_unbound_dates
from app.ocr.parsing.tokens import Token, TokenKind
from app.ocr.parsing.values import ValueChoice


def choose_dates(
    results: Sequence[tuple[Entry, ValueChoice]], layout: Layout
) -> list[DateChoice | None]:
    """Return one date for each of `results`, which are in reading order."""
    own_dates = [
        _find_own_date(value, layout.headers[entry.line], layout) for entry, value in results
    ]
    own_dates = _spread_centered_dates(results, own_dates, layout)
    unbound_dates = find_unbound_dates([value for _, value in results], layout)
    labels = [entry.labels[0] for entry, _ in results]
    is_collection_date_unread = has_unread_collection_date(layout.lines, layout.date_roles)
    # Under a report-wide collection date, a row's date can be that of its analysis or history.
    collection_dates = {
        parse_date(token.text)
        for token, role in unbound_dates.items()
        if role is DateRole.COLLECTION
    }
    are_row_dates_confirmed = not collection_dates or (
        all(own_dates)
        and any(date and parse_date(date.token.text) in collection_dates for date in own_dates)
    )
    choices: list[DateChoice | None] = []
    date_above: Token | None = None
    for (entry, value), own_date in zip(results, own_dates, strict=True):
        is_stray = (
            own_date
            and collection_dates
            and not all(own_dates)
            and _is_beside_table(own_date.token, entry, layout)
        )
        if own_date and not is_stray:
            is_confirmed = are_row_dates_confirmed or (
                layout.date_roles[own_date.token] is DateRole.COLLECTION
            )
            choices.append(DateChoice(own_date.token, own_date.is_certain and is_confirmed))
            date_above = None if value.column and value.column.date else own_date.token
        elif date_above and not collection_dates:
            is_only_date = (
                len({date.token for date in own_dates if date}) == 1 and not unbound_dates
            )
            is_certain = is_only_date or _has_blank_date_cell(entry, layout.headers[entry.line])
            choices.append(DateChoice(date_above, is_certain))
        else:
            choice = choose_report_date(entry.labels[0], labels, unbound_dates)
            # Where other rows have dates of their own, this row's may have been unreadable.
            is_doubtful = (
                any(date and date.token not in unbound_dates for date in own_dates)
                or _is_under_history_title(entry, layout)
                or is_collection_date_unread
                or (choice and _may_be_issue_date(choice.token, layout))
            )
            choices.append(
                choice and DateChoice(choice.token, choice.is_certain and not is_doubtful)
            )
    return choices


def _spread_centered_dates(
    results: Sequence[tuple[Entry, ValueChoice]],
    own_dates: list[DateChoice | None],
    layout: Layout,
) -> list[DateChoice | None]:
    """Date each row of a table whose date cells span several rows, with the date in the middle."""
    if not results or own_dates[0]:
        return own_dates
    first_line = results[0][0].line
    header = layout.headers[first_line]
    columns = [column for column in header if column.kind in DATE_KINDS]
    dates = [
        token
        for line in layout.lines[layout.lines.index(first_line) :]
        for token in select_tokens(line.tokens, TokenKind.DATE)
        if layout.headers[line] is header
        and find_column(columns, token.box)
        and layout.date_roles[token] is not DateRole.UNRELATED
    ]
    if len(dates) < 2 or columns[0].box.left > first_line.box.left:
        return own_dates
    choices = list(own_dates)
    index = 0
    for token in dates:
        if index == len(results):
            break
        # A group ends as far below its date as it starts above it.
        start = results[index][1].token.box
        end_y = 2 * token.box.center_y - start.center_y + start.height
        while index < len(results) and results[index][1].token.box.center_y < end_y:
            choices[index] = DateChoice(token)
            index += 1
    return choices if index == len(results) else own_dates


def _find_own_date(value: ValueChoice, header: Header, layout: Layout) -> DateChoice | None:
    if value.column and value.column.date:
        return DateChoice(value.column.date)
    tokens = value.row_tokens
    value_index = tokens.index(value.token)
    collected: list[Token] = []
    in_date_column: list[Token] = []
    others: list[Token] = []
    for token in select_tokens(tokens, TokenKind.DATE):
        column = find_column(header, token.box)
        kind = column.kind if column else None
        # A date after a second number is the date of that earlier result.
        between = select_tokens(tokens[value_index + 1 : tokens.index(token)], TokenKind.NUMBER)
        is_unrelated = (
            any(not number.is_limit for number in between)
            or kind in (ColumnKind.PREVIOUS, ColumnKind.UNRELATED_DATE)
            or layout.date_roles[token] is DateRole.UNRELATED
        )
        is_collection = layout.date_roles[token] is DateRole.COLLECTION and not is_unrelated
        if kind is ColumnKind.COLLECTION_DATE or is_collection:
            collected.append(token)
        elif not is_unrelated:
            (in_date_column if kind is ColumnKind.DATE else others).append(token)
    dates = collected or in_date_column or others
    if not dates:
        return None
    nearest = min(dates, key=lambda token: abs(tokens.index(token) - value_index))
    return DateChoice(nearest, len({parse_date(token.text) for token in dates}) == 1)


def _is_beside_table(token: Token, entry: Entry, layout: Layout) -> bool:
    """True for a date to the left of every column, such as one in a list of other reports."""
    header = layout.headers[entry.line]
    return bool(header) and token.box.right < header[0].box.left


def _may_be_issue_date(token: Token, layout: Layout) -> bool:
    """True for a date without a caption at the top of a letter or a printed web page."""
    return layout.date_roles[token] is DateRole.GENERIC and any(
        line.box.top > token.box.top
        and vocabulary.LETTER_OR_PRINTOUT.search(line.tokens[0].folded_text)
        for line in layout.lines
    )


def _is_under_history_title(entry: Entry, layout: Layout) -> bool:
    """True below a line such as `Previous results (01/02/2026)`."""
    return any(
        len(line.tokens) <= 2
        and line.box.left < entry.box.right
        and vocabulary.HISTORY_TITLE.search(line.tokens[0].folded_text)
        for line in layout.lines[: layout.lines.index(entry.line)]
    )


def _has_blank_date_cell(entry: Entry, header: Header) -> bool:
    """True in a table that prints each date once, on the first of its rows."""
    columns = [column for column in header if column.kind in DATE_KINDS]
    return bool(columns) and not any(
        find_column(tuple(columns), token.box) for token in entry.line.tokens
    )
