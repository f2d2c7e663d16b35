"""Finds table headers, which may span several lines."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from app.ocr.box import merge_boxes
from app.ocr.parsing import vocabulary
from app.ocr.parsing.analytes import identify_analyte
from app.ocr.parsing.columns import Column, ColumnKind, Header, find_column
from app.ocr.parsing.date_roles import DateRole
from app.ocr.parsing.lines import Line, select_tokens
from app.ocr.parsing.normalization import fold_text
from app.ocr.parsing.spelling import correct_spelling
from app.ocr.parsing.tokens import Token, TokenKind
from app.ocr.text import Word

MAX_HEADING_LENGTH = 36
_HEADING_PATTERNS = {
    ColumnKind.PREVIOUS: vocabulary.PREVIOUS,
    ColumnKind.REFERENCE: vocabulary.REFERENCE_HEADING,
    ColumnKind.COLLECTION_DATE: vocabulary.COLLECTION_DATE,
    ColumnKind.UNRELATED_DATE: vocabulary.UNRELATED_DATE_HEADING,
    ColumnKind.RESULT: vocabulary.RESULT_HEADING,
    ColumnKind.DATE: vocabulary.DATE_HEADING,
    ColumnKind.UNIT: vocabulary.UNIT_HEADING,
    ColumnKind.NAME: vocabulary.NAME_HEADING,
    ColumnKind.COUNTER: vocabulary.COUNTER_HEADING,
    ColumnKind.NOTE: vocabulary.NOTE_HEADING,
}
_TABLE_KINDS = {
    ColumnKind.NAME,
    ColumnKind.RESULT,
    ColumnKind.UNIT,
    ColumnKind.REFERENCE,
    ColumnKind.PREVIOUS,
}
_NORMALITY_HEADINGS = (("normal", "abnormal"), ("abnormal", "normal"), ("low", "normal", "high"))


def find_headers(lines: Sequence[Line], roles: dict[Token, DateRole]) -> dict[Line, Header]:
    """Return the header in force at each line; it is empty above the first table."""
    headers: dict[Line, Header] = {}
    header: Header = ()
    has_body = True
    columns_above: list[Column] = []
    for line in lines:
        columns = _parse_headings(line, roles)
        open_header = () if has_body else header
        if _names_analyte(line):
            has_body, columns = True, []
        elif (_is_header(columns, line, open_header) and not _ends_tiles(line, lines)) or (
            not header and _is_lone_previous_heading(columns, line, lines)
        ):
            dated = _select_continued_dates(open_header, columns, line)
            stacked = [
                column
                for column in (*open_header, *columns_above)
                if _is_just_above(column, line)
                and (column in open_header or find_column(columns, column.box))
            ]
            # An unread heading still marks a column, whose values belong to no neighbour.
            unread = [
                Column(ColumnKind.UNKNOWN, token.cell.box)
                for token in line.tokens
                if not find_column(columns, token.cell.box)
            ]
            header, has_body = _merge_columns([*dated, *stacked, *columns, *unread]), False
        elif not select_tokens(line.tokens, TokenKind.NUMBER, TokenKind.RANGE) and open_header:
            header = _merge_columns(
                [*header, *(column for column in columns if _is_under(column, header))]
            )
        columns_above = [
            column
            for column in columns
            if column.kind in (ColumnKind.PREVIOUS, ColumnKind.REFERENCE) and not column.date
        ]
        headers[line] = header
    return headers


def _names_analyte(line: Line) -> bool:
    return any(identify_analyte(token.text) for token in select_tokens(line.tokens, TokenKind.TEXT))


def _is_dated_result(column: Column) -> bool:
    return column.date is not None and column.kind is ColumnKind.RESULT


def _is_bare_date(column: Column) -> bool:
    return column.date is not None and column.box == column.date.box


def _select_continued_dates(open_header: Header, columns: Header, line: Line) -> list[Column]:
    """Return the date columns above `line` that belong to the same table as its `columns`.

    A cumulative report's dates stand several lines above its other headings. Dates among the
    patient's details do too, but the table under them then has a result column of its own.
    """
    dated = [column for column in open_header if _is_dated_result(column)]
    below = [find_column(columns, column.box) for column in dated]
    if not any(column.kind is ColumnKind.RESULT for column in columns):
        return [] if any(column and column.kind in _TABLE_KINDS for column in below) else dated
    is_close = all(line.box.top - column.box.bottom < 3 * line.box.height for column in dated)
    is_over_results = all(
        column and column.kind in (ColumnKind.RESULT, ColumnKind.PREVIOUS) for column in below
    )
    return dated if is_close and is_over_results else []


def _is_just_above(column: Column, line: Line) -> bool:
    return line.box.top - column.box.bottom < 1.2 * line.box.height and not column.date


def _is_under(column: Column, header: Header) -> bool:
    above = find_column(header, column.box)
    return above is not None and column.box.top - above.box.bottom < 1.2 * column.box.height


def _is_header(columns: Sequence[Column], line: Line, open_header: Header) -> bool:
    if sum(map(_is_dated_result, columns)) >= 2 and not _has_captioned_dates(line):
        return True
    if any(vocabulary.BIRTH_DATE.search(token.folded_text) for token in line.tokens):
        return False
    kinds = {column.kind for column in columns if not _is_bare_date(column)} & _TABLE_KINDS
    numbers = select_tokens(line.tokens, TokenKind.NUMBER, TokenKind.RANGE)
    is_stray_mark = (
        len(kinds) >= 2 and len(columns) >= 3 and [len(number.text) for number in numbers] == [1]
    )
    if numbers and not is_stray_mark:
        # A cumulative report can put its other headings beside the specimen numbers.
        has_headings = {ColumnKind.UNIT, ColumnKind.REFERENCE} <= kinds
        return has_headings and any(map(_is_dated_result, open_header))
    # "14/03/2026  Normal" under a result is its date and status.
    is_status_line = all(
        vocabulary.FLAG.search(token.folded_text)
        for token in select_tokens(line.tokens, TokenKind.TEXT)
    )
    return len(kinds) >= 2 and not is_status_line


def _ends_tiles(line: Line, lines: Sequence[Line]) -> bool:
    """True for a line of dates that each stand under their own analyte's name and its value."""
    dates, index = select_tokens(line.tokens, TokenKind.DATE), lines.index(line)
    above = [token for other in lines[max(0, index - 3) : index] for token in other.tokens]
    tile_dates = set()
    for name in select_tokens(above, TokenKind.TEXT):
        below = [date for date in dates if date.box.get_horizontal_overlap(name.box) > 0]
        has_value = any(
            value.box.top >= name.box.bottom and value.box.get_horizontal_overlap(name.box) > 0
            for value in select_tokens(above, TokenKind.NUMBER)
        )
        if len(below) == 1 and has_value and identify_analyte(name.text):
            tile_dates.add(below[0])
    return len(dates) >= 2 and tile_dates == set(dates)


def _is_lone_previous_heading(columns: Header, line: Line, lines: Sequence[Line]) -> bool:
    """True for `Previous results` at the top right of a list that has no other heading."""
    if [column.kind for column in columns] != [ColumnKind.PREVIOUS]:
        return False
    is_on_right = line.box.left > 0.55 * max(other.box.right for other in lines)
    has_number = bool(select_tokens(line.tokens, TokenKind.NUMBER))
    return (
        is_on_right and not has_number and not any(map(_names_analyte, lines[: lines.index(line)]))
    )


def _has_captioned_dates(line: Line) -> bool:
    """True for `Sample  date  Checked  date`, which is a pair of details and not a header."""
    dates = select_tokens(line.tokens, TokenKind.DATE)
    between = line.tokens[line.tokens.index(dates[0]) : line.tokens.index(dates[-1])]
    date_cells = {token.cell for token in dates}
    return any(
        len(token.text) > 4 and token.cell not in date_cells
        for token in select_tokens(between, TokenKind.TEXT)
    )


def _parse_headings(line: Line, roles: dict[Token, DateRole]) -> list[Column]:
    columns: list[Column] = []
    for token in line.tokens:
        heading = find_column(columns[-1:], token.cell.box)
        if token.kind is TokenKind.TEXT:
            if not (heading and heading.date):
                columns.extend(_parse_heading_text(token))
        elif token.kind is TokenKind.UNIT and heading:
            columns[-1] = replace(heading, unit=token, box=merge_boxes((heading.box, token.box)))
        elif token.kind is TokenKind.UNIT:
            columns.append(Column(ColumnKind.NOTE, token.box, unit=token))
        elif token.kind is TokenKind.DATE and heading and not heading.date:
            # "Day 3 14/03/2026" heads results; "Previous 01/02/2026" keeps its kind.
            kind = ColumnKind.RESULT if heading.kind is ColumnKind.COUNTER else heading.kind
            columns[-1] = Column(kind, merge_boxes((heading.box, token.box)), token)
        elif token.kind is TokenKind.DATE and roles[token] is not DateRole.UNRELATED:
            columns.append(Column(ColumnKind.RESULT, token.box, token))
    return _settle_date_columns(
        _add_normality_columns(columns, line),
        {roles[token] for token in select_tokens(line.tokens, TokenKind.DATE)},
    )


def _add_normality_columns(columns: list[Column], line: Line) -> list[Column]:
    """Without a result heading, columns such as `Low`, `Normal` and `High` share the results."""
    if any(column.kind is ColumnKind.RESULT for column in columns):
        return columns
    texts = tuple(token.folded_text for token in line.tokens)
    for headings in _NORMALITY_HEADINGS:
        for start in range(len(texts)):
            if texts[start : start + len(headings)] == headings:
                tokens = line.tokens[start : start + len(headings)]
                results = [Column(ColumnKind.RESULT, token.box) for token in tokens]
                return [other for other in columns if not find_column(results, other.box)] + results
    return columns


def _settle_date_columns(columns: list[Column], roles: set[DateRole]) -> list[Column]:
    """Several collection dates head results; one among other kinds of date is a patient detail."""
    if DateRole.COLLECTION not in roles:
        return columns
    if len(roles) > 1 and not any(column.kind is ColumnKind.PREVIOUS for column in columns):
        kind = ColumnKind.DATE
    elif sum(column.date is not None for column in columns) > 1:
        kind = ColumnKind.RESULT
    else:
        return columns
    return [
        replace(column, kind=kind)
        if column.date and column.kind is not ColumnKind.PREVIOUS
        else column
        for column in columns
    ]


def _parse_heading_text(token: Token) -> list[Column]:
    """Return one column, or several if neighbouring headings stand close enough to share a cell."""
    phrases = [[token.words[0]]]
    for previous, word in pairwise(token.words):
        is_wide_gap = word.box.left - previous.box.right > 0.62 * token.box.height
        is_compound = vocabulary.COMPOUND_HEADING.search(fold_text(f"{previous.text} {word.text}"))
        if is_wide_gap and not is_compound:
            phrases.append([])
        phrases[-1].append(word)
    return [
        Column(kind, merge_boxes(word.box for word in words))
        for words in phrases
        if (kind := _classify_heading(words))
    ]


def _classify_heading(words: Sequence[Word]) -> ColumnKind | None:
    text = re.sub(r"(?<=[^\x00-\x7f]) ", "", fold_text(" ".join(word.text for word in words)))
    text = correct_spelling(text)
    if re.search(r": ?[a-z]{2}", text):
        # "Test: Hormone panel" is a caption with its content.
        return None
    # In "Result (reference range)", the part before the bracket or slash names the column.
    first_part = re.split(r"[(/]| and ", text)[0]
    if first_part != text and vocabulary.VALUE_CAPTION.search(first_part):
        return ColumnKind.RESULT
    kinds = (kind for kind, pattern in _HEADING_PATTERNS.items() if pattern.search(text))
    return next(kinds, None) if len(text) <= MAX_HEADING_LENGTH else None


def _merge_columns(columns: Sequence[Column]) -> list[Column]:
    """Join headings that stand above one another, and sort the result from left to right."""
    merged: list[Column] = []
    for column in sorted(columns, key=lambda column: column.box.left):
        other = find_column(merged[-1:], column.box)
        if other is None:
            merged.append(column)
            continue
        upper, lower = sorted((other, column), key=lambda part: part.box.top)
        merged[-1] = Column(
            _merge_kinds(upper, lower, columns),
            merge_boxes((upper.box, lower.box)),
            upper.date or lower.date,
            upper.unit or lower.unit,
        )
    return merged


def _merge_kinds(upper: Column, lower: Column, columns: Sequence[Column]) -> ColumnKind:
    # "Result" over "Range" heads the results, unless another column can: "Values" over "normal".
    has_alternative = any(
        column is not upper and column.kind in (ColumnKind.RESULT, ColumnKind.UNKNOWN)
        for column in columns
    )
    if (upper.kind, lower.kind) == (
        ColumnKind.RESULT,
        ColumnKind.REFERENCE,
    ) and not has_alternative:
        return ColumnKind.RESULT
    kind = min(upper.kind, lower.kind)
    is_dated = _is_dated_result(upper) or _is_dated_result(lower)
    return ColumnKind.RESULT if is_dated and kind is ColumnKind.COLLECTION_DATE else kind
