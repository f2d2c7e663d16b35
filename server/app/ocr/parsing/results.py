"""Assembles results from lines: for each value, the tokens that give its marker, unit and date."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from app.ocr.markers import Marker
from app.ocr.parsing import vocabulary
from app.ocr.parsing.analytes import is_progesterone_initial
from app.ocr.parsing.columns import ColumnKind, Header, find_column, find_headers
from app.ocr.parsing.date_roles import DateChoice, DateRole, choose_report_date, classify_dates
from app.ocr.parsing.entries import Entry, find_entries, is_wrapped_hydroxy_label
from app.ocr.parsing.lines import Line, select_tokens
from app.ocr.parsing.tokens import Token, TokenKind
from app.ocr.parsing.units import match_unit
from app.ocr.parsing.values import (
    ValueChoice,
    choose_column_values,
    choose_inline_values,
    choose_stacked_value,
)

MAX_CARD_LINE_COUNT = 6
MAX_LINE_GAP_IN_TEXT_HEIGHTS = 4


@dataclass(frozen=True, slots=True)
class ParsedResult:
    marker: Marker
    label: str
    label_token: Token
    value: Token
    unit: Token | None
    date: DateChoice | None
    is_layout_certain: bool


@dataclass(frozen=True)
class Layout:
    lines: Sequence[Line]
    headers: dict[Line, Header]
    entries: dict[Line, list[Entry]]
    date_roles: dict[Token, DateRole]


def parse_results(lines: Sequence[Line]) -> list[ParsedResult]:
    date_roles = classify_dates(lines)
    headers = find_headers(lines, date_roles)
    entries = {line: find_entries(line, headers[line]) for line in lines}
    layout = Layout(lines, headers, entries, date_roles)

    results: dict[Token, ParsedResult] = {}
    for index, line in enumerate(lines):
        for entry in entries[line]:
            if index and is_wrapped_hydroxy_label(entry, entries[lines[index - 1]]):
                entry.marker = Marker.OTHER
            for result in _parse_entry(entry, layout, list(results.values())):
                results.setdefault(result.value, result)
    return _add_report_dates(list(results.values()), layout)


def _parse_entry(
    entry: Entry, layout: Layout, earlier: Sequence[ParsedResult]
) -> Iterator[ParsedResult]:
    header = layout.headers[entry.line]
    block = list(_iterate_block(entry, layout))
    choices = choose_inline_values(entry, header)
    if not choices and entry.marker and not _repeats_label(entry, earlier):
        choices = _choose_nearby_values(entry, block, layout, earlier)
    for choice in choices:
        marker = entry.marker or Marker.OTHER
        unit = _find_unit(choice, entry, [tokens for _, tokens in block])
        if (
            is_progesterone_initial(entry.label)
            and len(entry.label) <= 3
            and not (unit and match_unit(unit.text, marker))
        ):
            marker = Marker.OTHER
        if entry.marker is None and choice.column is None and unit not in choice.row_tokens:
            continue
        date = _find_row_date(choice, header, layout)
        is_certain = choice.is_certain and not entry.has_conflicting_labels
        yield ParsedResult(
            marker, entry.label, entry.labels[0], choice.token, unit, date, is_certain
        )


def _repeats_label(entry: Entry, earlier: Sequence[ParsedResult]) -> bool:
    """True for the second line of a label, such as `(AMH)` under `Anti-Mullerian hormone`."""
    return any(
        result.marker is entry.marker
        and result.label_token.box.get_horizontal_overlap(entry.box) > 0
        and entry.box.top - result.label_token.box.bottom < 1.5 * entry.box.height
        for result in earlier
    )


def _iterate_block(entry: Entry, layout: Layout) -> Iterator[tuple[Line, list[Token]]]:
    """Yield the lines under `entry` as far as the next analyte, with the tokens in its column."""
    previous = entry.line
    for line in layout.lines[layout.lines.index(entry.line) + 1 :]:
        tokens = [token for token in line.tokens if _is_under(token, entry, layout)]
        if not tokens:
            continue
        gap = line.box.top - previous.box.bottom
        if gap > MAX_LINE_GAP_IN_TEXT_HEIGHTS * entry.box.height or any(
            other.labels[0] in tokens
            and (other.has_number or other.marker not in (None, entry.marker))
            for other in layout.entries[line]
        ):
            return
        yield line, tokens
        previous = line


def _is_under(token: Token, entry: Entry, layout: Layout) -> bool:
    """True unless `token` belongs to a neighbour of `entry` on the same line."""
    siblings = [other for other in layout.entries[entry.line] if other.marker or other.has_number]
    if len(siblings) < 2 and not any(
        vocabulary.DATE_HEADING.search(other.folded_text)
        for other in entry.line.tokens
        if other.box.left < entry.box.left
    ):
        return True
    if any(sibling.has_number for sibling in siblings):
        starts = [sibling for sibling in siblings if sibling.box.left <= token.box.center_x]
        return entry is (starts or siblings)[-1 if starts else 0]
    nearest = max(
        (other.cell for other in entry.line.tokens),
        key=lambda cell: cell.box.get_horizontal_overlap(token.cell.box),
    )
    return any(label.cell is nearest for label in entry.labels)


def _choose_nearby_values(
    entry: Entry,
    block: Sequence[tuple[Line, list[Token]]],
    layout: Layout,
    earlier: Sequence[ParsedResult],
) -> list[ValueChoice]:
    """Find the results of a label that has none on its own line."""
    rows = [entry.tokens, *(tokens for _, tokens in block[:MAX_CARD_LINE_COUNT])]
    if any(
        vocabulary.NO_RESULT.search(token.folded_text) for tokens in rows[:3] for token in tokens
    ):
        return []
    if history := _choose_dated_values(block, layout):
        return history
    if above := _choose_value_above(entry, layout, earlier):
        return above
    for line, tokens in block[:2]:
        if choices := choose_column_values(tokens, layout.headers[line]):
            return choices
    choice = choose_stacked_value(entry, rows[1:])
    if choice is None:
        return []
    # Inside a table, a number outside the result column is more likely part of a note.
    is_in_table = any(column.kind is ColumnKind.NAME for column in layout.headers[entry.line])
    return [replace(choice, is_certain=choice.is_certain and not is_in_table)]


def _choose_dated_values(
    block: Sequence[tuple[Line, list[Token]]], layout: Layout
) -> list[ValueChoice]:
    """Return one result for each line of a list or table that has its dates down the side."""
    choices = []
    for line, tokens in block:
        dates = [
            token
            for token in select_tokens(line.tokens, TokenKind.DATE)
            if layout.date_roles[token] is not DateRole.UNRELATED
        ]
        numbers = select_tokens(tokens, TokenKind.NUMBER)
        if len(dates) == 1 and numbers:
            in_column = choose_column_values(tokens, layout.headers[line])
            token = in_column[0].token if in_column else numbers[0]
            row_tokens = [dates[0], *(other for other in tokens if other is not dates[0])]
            choices.append(
                ValueChoice(token, row_tokens, is_certain=bool(in_column) or len(numbers) == 1)
            )
    return choices


def _choose_value_above(
    entry: Entry, layout: Layout, earlier: Sequence[ParsedResult]
) -> list[ValueChoice]:
    """Return a value set just above its label: in a tile, or centred beside a two-line label."""
    index = layout.lines.index(entry.line)
    line = layout.lines[index - 1]
    if index == 0 or layout.entries[line] or entry.box.top - line.box.bottom > entry.box.height:
        return []
    tokens = [token for token in line.tokens if _is_under(token, entry, layout)]
    if any(result.value in tokens for result in earlier):
        return []
    if line.box.get_vertical_overlap(entry.box) > 0 and (
        choices := choose_column_values(tokens, layout.headers[line])
    ):
        return choices
    choice = choose_stacked_value(entry, [tokens])
    is_prominent = choice and choice.token.box.height > 1.15 * entry.box.height
    return (
        [choice]
        if choice and (is_prominent or line.box.get_vertical_overlap(entry.box) > 0)
        else []
    )


def _find_unit(choice: ValueChoice, entry: Entry, block: Sequence[Sequence[Token]]) -> Token | None:
    """Look after the value, then in its heading, its row, its label, and the lines below."""
    row = list(choice.row_tokens)
    index = row.index(choice.token)
    heading = [choice.column.unit] if choice.column and choice.column.unit else []
    below = [token for tokens in block[:MAX_CARD_LINE_COUNT] for token in tokens]
    candidates = [
        *row[index : index + 2],
        *heading,
        *row[index:],
        *reversed(row[:index]),
        *entry.tokens,
        *below,
    ]
    if units := select_tokens(candidates, TokenKind.UNIT):
        return units[0]
    # A short unit such as U/l is often read without its slash, and so as plain text.
    texts = select_tokens([*row[index:], *row[:index]], TokenKind.TEXT)
    marker = entry.marker or Marker.OTHER
    return next((token for token in texts if match_unit(token.text, marker)), None)


def _find_row_date(choice: ValueChoice, header: Header, layout: Layout) -> DateChoice | None:
    if choice.column and choice.column.date:
        return DateChoice(choice.column.date)
    for token in select_tokens(choice.row_tokens, TokenKind.DATE):
        column = find_column(header, token.box)
        if column and column.kind in (ColumnKind.PREVIOUS, ColumnKind.UNRELATED_DATE):
            continue
        start, end = sorted(choice.row_tokens.index(other) for other in (choice.token, token))
        # A date after a second number is the date of that earlier result.
        is_of_other_number = token.box.left > choice.token.box.left and select_tokens(
            choice.row_tokens[start + 1 : end], TokenKind.NUMBER
        )
        if (column and column.kind is ColumnKind.DATE) or (
            layout.date_roles[token] is not DateRole.UNRELATED and not is_of_other_number
        ):
            return DateChoice(token)
    return None


def _add_report_dates(results: Sequence[ParsedResult], layout: Layout) -> list[ParsedResult]:
    bound = {result.date.token for result in results if result.date}
    bound |= {column.date for header in layout.headers.values() for column in header if column.date}
    values = {result.value for result in results}
    bound |= {token for line in layout.lines if values & set(line.tokens) for token in line.tokens}
    roles = {token: role for token, role in layout.date_roles.items() if token not in bound}
    labels = [result.label_token for result in results]
    has_row_dates = any(result.date for result in results)
    dated_results = []
    for result in results:
        date = result.date or choose_report_date(result.label_token, labels, roles)
        if date and not result.date and has_row_dates:
            date = replace(date, is_certain=False)
        dated_results.append(replace(result, date=date))
    return dated_results
