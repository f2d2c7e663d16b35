"""Assembles results from lines: for each value, the tokens that give its marker, unit and date."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace

from app.ocr.markers import Marker
from app.ocr.parsing import vocabulary
from app.ocr.parsing.analytes import (
    has_indirect_word,
    has_interpretation_word,
    has_unread_prefix,
    is_progesterone_initial,
)
from app.ocr.parsing.dates import PrintedDate, may_be_misparsed, parse_date
from app.ocr.parsing.entries import Entry
from app.ocr.parsing.layout import Layout, build_layout
from app.ocr.parsing.lines import Line, select_tokens
from app.ocr.parsing.nearby_values import choose_nearby_values
from app.ocr.parsing.number_context import (
    get_following_unit,
    is_unit_of_other_number,
    may_be_fragment,
)
from app.ocr.parsing.report_dates import DateChoice
from app.ocr.parsing.result_dates import choose_dates
from app.ocr.parsing.result_units import find_unit
from app.ocr.parsing.tokens import Token, TokenKind
from app.ocr.parsing.units import match_unit
from app.ocr.parsing.values import (
    ValueChoice,
    choose_inline_values,
    choose_unread_value,
    is_out_of_column,
)


@dataclass(frozen=True, slots=True)
class ParsedResult:
    marker: Marker
    label: str
    value: Token
    unit: Token | None
    date: DateChoice | None
    is_layout_certain: bool
    unknown_label: Token | None
    """The label, if it matched no known analyte and so may have been misread."""

    @property
    def has_unit(self) -> bool:
        """True if the unit, as first read, is one of the marker's."""
        return self.unit is not None and match_unit(self.unit.text, self.marker) is not None


def parse_results(lines: Sequence[Line]) -> list[ParsedResult]:
    layout = build_layout(lines)
    found: dict[Token, tuple[Entry, ValueChoice]] = {}
    for line in lines:
        for entry in layout.entries[line]:
            for value in _choose_values(entry, layout, found):
                if _has_required_unit(entry, value, layout):
                    found.setdefault(value.token, (entry, value))
    pairs = list(found.values())
    values = [value for _, value in pairs]
    entries = {}
    for (entry, value), date in zip(pairs, choose_dates(pairs, layout), strict=True):
        is_certain = value.is_certain and not is_out_of_column(value, values)
        entries[_build_result(entry, replace(value, is_certain=is_certain), date, layout)] = entry
    return _doubt_overextended_dates(
        [result for result in entries if not _is_remark(result, entries)]
    )


def _choose_values(
    entry: Entry, layout: Layout, found: dict[Token, tuple[Entry, ValueChoice]]
) -> list[ValueChoice]:
    if entry.heads_doses:
        return []
    values = choose_inline_values(entry, layout.headers[entry.line])
    has_unit = bool(select_tokens(entry.tokens, TokenKind.UNIT))
    if entry.marker is None:
        # Only a unit or a result column tells an unknown analyte from a patient detail.
        has_date = bool(select_tokens(entry.line.tokens, TokenKind.DATE))
        return [value for value in values if has_unit or (value.column and not has_date)]
    is_in_label = all(
        value.token.cell is entry.labels[-1].cell or len(value.token.text) == 1 for value in values
    )
    if values and (has_unit or values[0].column or not is_in_label):
        return values
    if not values and any(_repeats_label(entry, earlier) for earlier, _ in found.values()):
        return []
    nearby = choose_nearby_values(entry, list(layout.iterate_block(entry)), layout, found)
    # A bare digit by the label can be a misread comma or a code, with the result below it.
    if values and not any(get_following_unit(value.token, value.row_tokens) for value in nearby):
        return values
    return nearby or choose_unread_value(entry, layout.headers[entry.line])


def _has_required_unit(entry: Entry, value: ValueChoice, layout: Layout) -> bool:
    """A bare `P` can be a page number or phosphate, unless it has a unit of progesterone."""
    if not is_progesterone_initial(entry.label) or len(entry.label) > 3:
        return True
    unit = find_unit(entry, value, layout)
    return unit is not None and match_unit(unit.text, Marker.P4) is not None


def _repeats_label(entry: Entry, earlier: Entry) -> bool:
    """True for the second line of a label, such as `(AMH)` under `Anti-Mullerian hormone`."""
    return (
        earlier.marker is entry.marker
        and earlier.box.get_horizontal_overlap(entry.box) > 0
        and entry.box.top - earlier.box.bottom < 1.5 * entry.box.height
    )


def _build_result(
    entry: Entry, value: ValueChoice, date: DateChoice | None, layout: Layout
) -> ParsedResult:
    marker = entry.marker or Marker.OTHER
    unit = find_unit(entry, value, layout)
    # In a table, the last of several numbers often runs into the unit column.
    has_borrowed_unit = (
        unit and not value.column and is_unit_of_other_number(unit, value.token, value.row_tokens)
    )
    is_certain = (
        value.is_certain
        and not entry.is_marker_doubtful
        and not (marker is Marker.P4 and has_unread_prefix(entry.label))
        and not may_be_fragment(value.token, value.row_tokens)
        and not has_borrowed_unit
        and not has_indirect_word(entry.label)
        and not (value.token.is_limit and _may_be_threshold(entry, layout))
    )
    if date and may_be_misparsed(date.token.text):
        date = replace(date, is_certain=False)
    unknown_label = entry.labels[0] if entry.marker is None else None
    return ParsedResult(marker, entry.label, value.token, unit, date, is_certain, unknown_label)


def _may_be_threshold(entry: Entry, layout: Layout) -> bool:
    """True for a band of a guide: `Low FSH`, or a limit listed under `Reference values`."""
    for line in reversed(layout.lines[: layout.lines.index(entry.line)]):
        if len(line.tokens) == 1 and vocabulary.GUIDE_TITLE.search(line.tokens[0].folded_text):
            return True
        numbers = select_tokens(line.tokens, TokenKind.NUMBER)
        has_marker = any(other.marker for other in layout.entries[line])
        if not has_marker or any(not number.is_limit for number in numbers):
            break
    return has_interpretation_word(entry.label)


def _is_remark(result: ParsedResult, entries: dict[ParsedResult, Entry]) -> bool:
    """True for a threshold or a doubtful number in a note on a marker that has a better result."""
    if result.marker is Marker.OTHER:
        return False
    alternatives = [
        other
        for other, entry in entries.items()
        if other.marker is result.marker
        and entry is not entries[result]
        and _get_printed_date(other) == _get_printed_date(result)
    ]
    if not result.has_unit and any(other.has_unit for other in alternatives):
        return True
    is_doubtful = result.value.is_limit or not result.is_layout_certain
    return is_doubtful and any(
        alternative.value.box.center_y < result.value.box.top
        and (alternative.has_unit or not result.has_unit)
        for alternative in alternatives
    )


def _doubt_overextended_dates(results: list[ParsedResult]) -> list[ParsedResult]:
    """A date that covers two values of one marker has probably absorbed an unread date's rows."""
    texts: defaultdict[tuple[Token, Marker], set[str]] = defaultdict(set)
    for result in results:
        if result.date and result.marker is not Marker.OTHER and result.has_unit:
            texts[result.date.token, result.marker].add(result.value.text)
    doubtful = {token for (token, _), values in texts.items() if len(values) > 1}
    return [
        replace(result, date=DateChoice(result.date.token, is_certain=False))
        if result.date and result.date.token in doubtful
        else result
        for result in results
    ]


def _get_printed_date(result: ParsedResult) -> PrintedDate | None:
    return parse_date(result.date.token.text) if result.date else None
