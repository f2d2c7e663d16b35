"""Decides what each date on a report means, and which one applies to a result."""

import re
from collections.abc import Sequence
from enum import Enum, auto

from app.ocr.parsing import vocabulary
from app.ocr.parsing.analytes import identify_analyte
from app.ocr.parsing.dates import parse_date
from app.ocr.parsing.lines import MIN_SENTENCE_WORD_COUNT, Line, get_preceding_text, select_tokens
from app.ocr.parsing.spelling import correct_spelling
from app.ocr.parsing.tokens import Token, TokenKind

MIN_COLLECTION_YEAR = 2012
"""An earlier date is a date of birth, whatever its label was read as."""
MAX_CAPTION_LENGTH = 32


class DateRole(Enum):
    COLLECTION = auto()
    TEST = auto()
    """The date of a test, a visit or a service."""
    GENERIC = auto()
    """Unlabelled, or labelled `Date`."""
    UNKNOWN = auto()
    """Its label is not in the vocabulary, or was misread."""
    UNRELATED = auto()
    """A date of birth, receipt, printing or an earlier result."""


_FILLER = re.compile(r".|[\d\W]{2}|on|at")
_EXPLICIT_ROLES = (DateRole.COLLECTION, DateRole.UNRELATED)


def classify_dates(lines: Sequence[Line]) -> dict[Token, DateRole]:
    """A date without a caption continues the series on its left, or else the column above it."""
    roles: dict[Token, DateRole] = {}
    dates_above: list[Token] = []
    for index, line in enumerate(lines):
        dates = select_tokens(line.tokens, TokenKind.DATE)
        series_role = None
        for token in dates:
            series_role = _find_role(token, line, lines[max(0, index - 3) : index]) or series_role
            column_roles = (roles[above] for above in dates_above if _is_in_column(token, above))
            role = series_role or next(column_roles, DateRole.GENERIC)
            printed = parse_date(token.text)
            is_early = printed and printed.year and printed.year < MIN_COLLECTION_YEAR
            roles[token] = DateRole.UNRELATED if is_early else role
        dates_above = dates if len(dates) > 1 else []
    return roles


def has_unread_collection_date(lines: Sequence[Line], roles: dict[Token, DateRole]) -> bool:
    """True if a caption names the collection date, and no date could be read for it."""
    has_collection_date = DateRole.COLLECTION in roles.values()
    for line in lines:
        for token in select_tokens(line.tokens, TokenKind.TEXT):
            text = token.folded_text
            if len(text) > MAX_CAPTION_LENGTH or _classify_label(text) is not DateRole.COLLECTION:
                continue
            has_date_digits = re.search(r"\d[-/.]\w+[-/.]\d", token.cell.text) is not None
            is_garbled = has_date_digits and not select_tokens(line.tokens, TokenKind.DATE)
            if is_garbled or not has_collection_date:
                return True
    return False


def _is_in_column(token: Token, above: Token) -> bool:
    is_cell_start = above.words[0] is above.cell.words[0]
    return is_cell_start and token.box.get_horizontal_overlap(above.box) > 0.7 * token.box.width


def _find_role(token: Token, line: Line, lines_above: Sequence[Line]) -> DateRole | None:
    if paired_role := _find_trailing_role(token, line) or _find_combined_role(token, line):
        return paired_role
    # A colon or a speck between the caption and the date is read as a character or two.
    tokens = [other for other in line.tokens if not _FILLER.fullmatch(other.text)]
    label = get_preceding_text(tokens, token)
    role = _classify_label(label.folded_text) if label else None
    if role in _EXPLICIT_ROLES:
        return role
    texts_before = select_tokens(line.tokens[: line.tokens.index(token)], TokenKind.TEXT)
    if any(
        text.cell is token.cell and vocabulary.PREVIOUS.search(text.folded_text)
        for text in texts_before
    ):
        return DateRole.UNRELATED
    if sentence := _get_wrapped_sentence(token, label, tokens[0], lines_above):
        return _classify_label(sentence)
    if label and label.cell is token.cell:
        return role
    role_above = _find_role_above(token, lines_above)
    return role if role and role_above not in _EXPLICIT_ROLES else role_above


def _get_wrapped_sentence(
    token: Token, label: Token | None, first: Token, lines_above: Sequence[Line]
) -> str | None:
    """Return the words before `token`, if they begin on the line above."""
    if not lines_above or first not in (token, label) or (label and label.text[0].isupper()):
        return None
    above = lines_above[-1].tokens[-1]
    is_unfinished = above.kind is TokenKind.TEXT and above.text[-1].islower()
    if not is_unfinished or len(above.text.split()) < MIN_SENTENCE_WORD_COUNT:
        return None
    return f"{above.folded_text} {label.folded_text if label else ''}".rpartition(". ")[2]


def _find_trailing_role(token: Token, line: Line) -> DateRole | None:
    """Return the role on a line whose captions follow their dates: `14/03/2026 collected`."""
    tokens = select_tokens(line.tokens, TokenKind.DATE, TokenKind.TEXT)
    dates, captions = tokens[::2], tokens[1::2]
    if dates != select_tokens(tokens, TokenKind.DATE) or len(dates) != len(captions):
        return None
    caption = captions[dates.index(token)]
    role = _classify_label(caption.folded_text)
    is_own_caption = caption.cell is token.cell and not caption.text.endswith(":")
    return role if is_own_caption and role in _EXPLICIT_ROLES else None


def _find_combined_role(token: Token, line: Line) -> DateRole | None:
    """Under `Collected / Received:`, each part of the caption belongs to the date of its index."""
    preceding = line.tokens[: line.tokens.index(token)]
    captions = select_tokens(preceding, TokenKind.TEXT)
    if not captions:
        return None
    roles = [_classify_label(part) for part in captions[-1].folded_text.split("/")]
    date_index = len(select_tokens(preceding[preceding.index(captions[-1]) :], TokenKind.DATE))
    is_combined = len(roles) > 1 and set(roles) == set(_EXPLICIT_ROLES)
    return roles[date_index] if is_combined and date_index < len(roles) else None


def _find_role_above(token: Token, lines_above: Sequence[Line]) -> DateRole | None:
    """Return the role that a caption directly above `token` gives it."""
    for line in reversed(lines_above):
        if select_tokens(line.tokens, TokenKind.DATE):
            return None
        captions = [
            caption
            for caption in select_tokens(line.tokens, TokenKind.TEXT)
            if len(caption.text) <= MAX_CAPTION_LENGTH
            and token.box.top - caption.box.bottom < 2 * token.box.height
        ]
        is_caption_row = any(map(_is_date_caption, captions))
        for caption in captions:
            role = _classify_label(caption.folded_text)
            is_above = caption.box.get_horizontal_overlap(token.box) > 0
            if is_caption_row and is_above:
                return role
    return None


def _is_date_caption(caption: Token) -> bool:
    """False for a title such as `Laboratory report`."""
    text = caption.folded_text
    return any(
        pattern.search(text)
        for pattern in (
            vocabulary.DATE_HEADING,
            vocabulary.UNRELATED_DATE_HEADING,
            vocabulary.BIRTH_DATE,
            vocabulary.PREVIOUS,
            vocabulary.NEXT_VISIT,
        )
    )


def _classify_label(text: str) -> DateRole:
    text = correct_spelling(text)
    if vocabulary.OTHER_OCCASION.search(text[-MAX_CAPTION_LENGTH:]):
        return DateRole.UNRELATED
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
    if vocabulary.TEST_DATE.search(text):
        return DateRole.TEST
    if vocabulary.QUALIFIED_DATE.search(text):
        return DateRole.UNKNOWN
    is_generic = vocabulary.GENERIC_DATE.search(text) or vocabulary.NAME_HEADING.search(text)
    return DateRole.GENERIC if is_generic or identify_analyte(text) else DateRole.UNKNOWN
