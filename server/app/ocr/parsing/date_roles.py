"""Decides what each date on a report means, and which one applies to a result."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto

from app.ocr.parsing import vocabulary
from app.ocr.parsing.analytes import identify_analyte
from app.ocr.parsing.dates import parse_date
from app.ocr.parsing.lines import Line, get_preceding_text, select_tokens
from app.ocr.parsing.tokens import Token, TokenKind

MIN_COLLECTION_YEAR = 2012
"""An earlier date is a date of birth, whatever its label was read as."""


class DateRole(Enum):
    COLLECTION = auto()
    GENERIC = auto()
    """Unlabelled, or labelled `Date` or `Test date`."""
    UNKNOWN = auto()
    """Its label is not in the vocabulary, or was misread."""
    UNRELATED = auto()
    """A date of birth, receipt, printing or an earlier result."""


@dataclass(frozen=True, slots=True)
class DateChoice:
    token: Token
    is_certain: bool = True


def classify_dates(lines: Sequence[Line]) -> dict[Token, DateRole]:
    roles: dict[Token, DateRole] = {}
    for index, line in enumerate(lines):
        role = DateRole.GENERIC
        for token in select_tokens(line.tokens, TokenKind.DATE):
            # A date without a label of its own continues the series on its left.
            role = _find_role(token, line, lines[max(0, index - 2) : index]) or role
            printed = parse_date(token.text)
            is_early = printed and printed.year and printed.year < MIN_COLLECTION_YEAR
            roles[token] = DateRole.UNRELATED if is_early else role
    return roles


def choose_report_date(
    label: Token, labels: Sequence[Token], roles: dict[Token, DateRole]
) -> DateChoice | None:
    """Return the date for the result named by `label`, one of the report's `labels`.

    `roles` holds the dates that belong to no single row or column.
    """
    for role in (DateRole.COLLECTION, DateRole.GENERIC, DateRole.UNKNOWN):
        dates = [token for token in roles if roles[token] is role]
        if dates:
            choice = _choose_section_date(label, labels, dates)
            return DateChoice(choice.token, choice.is_certain and role is not DateRole.UNKNOWN)
    return None


def _choose_section_date(label: Token, labels: Sequence[Token], dates: list[Token]) -> DateChoice:
    """Several dates either each head a section of results, or each follow one."""
    if len({parse_date(token.text) for token in dates}) == 1:
        return DateChoice(dates[0])
    first_top = min(other.box.top for other in labels)
    last_top = max(other.box.top for other in labels)
    has_leading_date = dates[0].box.center_y < first_top
    has_trailing_date = dates[-1].box.center_y > last_top
    before = [token for token in dates if token.box.center_y < label.box.top]
    after = [token for token in dates if token.box.center_y >= label.box.top]
    nearest = before[-1] if before and (has_leading_date or not after) else after[0]
    # Dates with no result between them compete for the same section.
    rivals = [
        token
        for token in dates
        if parse_date(token.text) != parse_date(nearest.text)
        and not any(
            min(token.box.top, nearest.box.top)
            < other.box.center_y
            < max(token.box.bottom, nearest.box.bottom)
            for other in labels
        )
    ]
    return DateChoice(nearest, has_leading_date != has_trailing_date and not rivals)


def _find_role(token: Token, line: Line, lines_above: Sequence[Line]) -> DateRole | None:
    label = get_preceding_text(line.tokens, token)
    role = _classify_label(label) if label else None
    if role in (DateRole.COLLECTION, DateRole.UNRELATED) or (label and label.cell is token.cell):
        return role
    for line_above in reversed(lines_above):
        for heading in select_tokens(line_above.tokens, TokenKind.TEXT):
            is_above = (
                heading.box.get_horizontal_overlap(token.box) > 0
                and -heading.box.get_vertical_overlap(token.box) < 2 * token.box.height
            )
            heading_role = _classify_label(heading) if is_above else None
            has_own_date = bool(select_tokens(line_above.tokens, TokenKind.DATE))
            if (
                heading_role in (DateRole.COLLECTION, DateRole.UNRELATED)
                and not has_own_date
                and len(heading.text) <= 24
            ):
                return heading_role
    return role


def _classify_label(label: Token) -> DateRole:
    text = label.folded_text
    # The keyword nearest to the date decides: "Final report, collected 3 May".
    keywords = [
        (match.end(), role)
        for pattern, role in (
            (vocabulary.COLLECTION_DATE, DateRole.COLLECTION),
            (vocabulary.BIRTH_DATE, DateRole.UNRELATED),
            (vocabulary.UNRELATED_DATE, DateRole.UNRELATED),
            (vocabulary.PREVIOUS, DateRole.UNRELATED),
        )
        for match in pattern.finditer(text)
    ]
    if keywords:
        return max(keywords, key=lambda keyword: keyword[0])[1]
    is_generic = vocabulary.GENERIC_DATE.search(text) or vocabulary.NAME_HEADING.search(text)
    return DateRole.GENERIC if is_generic or identify_analyte(text) else DateRole.UNKNOWN
