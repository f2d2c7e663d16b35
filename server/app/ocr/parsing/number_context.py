"""What the tokens beside a number say about it."""

import re
from collections.abc import Sequence
from itertools import pairwise

from app.ocr.parsing import vocabulary
from app.ocr.parsing.lines import get_preceding_text, select_tokens
from app.ocr.parsing.normalization import fold_text
from app.ocr.parsing.tokens import Token, TokenKind
from app.ocr.parsing.units import parse_unit

_REFERENCE_CAPTIONS = (
    vocabulary.REFERENCE,
    vocabulary.REFERENCE_GROUP,
    vocabulary.LIMIT_CAPTION,
    vocabulary.PREVIOUS,
)


def is_excluded_number(token: Token, tokens: Sequence[Token]) -> bool:
    """True if the text around `token` shows that it is not a result."""
    is_in_brackets = re.search(rf"[(\[] ?{re.escape(token.text)}[^()\[\]]*[)\]]", token.cell.text)
    following = tokens[tokens.index(token) + 1 :]
    is_qualitative = vocabulary.QUALITATIVE_RESULT.search(fold_text(token.cell.text))
    return (
        (is_in_brackets is not None and not is_qualitative)
        or _has_threshold_suffix(token, following)
        or _is_misread_sign(token, following)
        or _has_excluding_caption(token, tokens)
        or _is_time_of_date(token, tokens)
    )


def _is_time_of_date(token: Token, tokens: Sequence[Token]) -> bool:
    """True for the last number in `Collected: 5/16/2026 0722`."""
    preceding = [other for other in tokens[: tokens.index(token)] if other.cell is token.cell]
    return (
        [other.kind for other in preceding[-2:]] == [TokenKind.TEXT, TokenKind.DATE]
        and vocabulary.COLLECTION_DATE.search(preceding[-2].folded_text) is not None
        and re.fullmatch(r"[0-2]\d[0-5]\d", token.text) is not None
        and f": {token.text}" not in token.cell.text
        and get_following_unit(token, tokens) is None
    )


def _has_threshold_suffix(token: Token, following: Sequence[Token]) -> bool:
    """True for `6.2 or less` and `1.0 ng/mL suggests`."""
    return any(
        other.cell is token.cell and vocabulary.THRESHOLD_SUFFIX.search(other.folded_text)
        for other in following[:2]
    )


def _is_misread_sign(token: Token, following: Sequence[Token]) -> bool:
    """True for a digit just before a decimal number, which is a misread colon or arrow."""
    return len(token.text) == 1 and any(
        other.cell is token.cell and "." in other.text
        for other in select_tokens(following[:1], TokenKind.NUMBER)
    )


def _has_excluding_caption(token: Token, tokens: Sequence[Token]) -> bool:
    """True after a caption such as `Normal`, `Previous` or `Operator:`."""
    caption = get_preceding_text(tokens, token)
    if caption is None or follows_range_status(token, tokens):
        return False
    is_own_caption = caption.cell is token.cell and caption.folded_text.endswith((":", "#"))
    if is_own_caption and not get_following_unit(token, tokens):
        return not vocabulary.VALUE_CAPTION.search(caption.folded_text)
    if caption.cell is not token.cell and not caption.text.endswith(":"):
        # In a cell of its own, "Normal" is a flag and "Luteal phase" may be the sample's phase.
        is_first = caption is tokens[0] and not vocabulary.FLAG.search(caption.folded_text)
        if not is_first:
            return False
    return any(pattern.search(caption.folded_text) for pattern in _REFERENCE_CAPTIONS)


def follows_range_status(token: Token, tokens: Sequence[Token]) -> bool:
    """True for the number in `Above range 40.0 IU/L`, unless it is a limit."""
    caption = get_preceding_text(tokens, token)
    is_status = caption is not None and vocabulary.RANGE_STATUS.search(caption.folded_text)
    return bool(is_status and not token.is_limit and get_following_unit(token, tokens))


def may_be_fragment(token: Token, tokens: Sequence[Token]) -> bool:
    """True if part of the number may lie outside `token`: `2 3` for 2.3, or `12S0` for 1250."""
    words, text = " ".join(word.text for word in token.words), re.escape(token.text)
    touches_letter = re.search(rf"[A-Za-z][-.,]?{text}|{text}[BIOSZilsz]\d*(?![A-Za-z/])", words)
    touches_digits = token.text.isdigit() and any(
        other is not token
        and other.text.isdigit()
        and other.box.get_horizontal_overlap(token.box) > -token.box.height
        for other in tokens
    )
    return touches_letter is not None or touches_digits


def get_following_unit(token: Token, tokens: Sequence[Token]) -> str | None:
    for other in tokens[tokens.index(token) + 1 :]:
        if other.kind is TokenKind.UNIT:
            return parse_unit(other.text) or other.text
        if other.kind is not TokenKind.TEXT or not vocabulary.FLAG.search(other.folded_text):
            break
    return None


def is_unit_of_other_number(unit: Token, value: Token, tokens: Sequence[Token]) -> bool:
    """True for the unit in `2.1 (15.0 pmol/L)`, which need not be that of `value`."""
    return any(
        token is unit and number is not value and number.cell is unit.cell and not number.is_limit
        for number, token in pairwise(tokens)
        if number.kind is TokenKind.NUMBER
    )


def is_conversion(first: Token, second: Token, tokens: Sequence[Token]) -> bool:
    """True if `second` repeats `first` in another unit."""
    units = {get_following_unit(token, tokens) for token in (first, second)}
    return len(units) == 2 and None not in units


def is_followed_by_date(token: Token, tokens: Sequence[Token]) -> bool:
    following = [
        other for other in tokens[tokens.index(token) + 1 :] if other.kind is not TokenKind.UNIT
    ]
    return bool(select_tokens(following[:1], TokenKind.DATE))


def is_followed_by_prose(value: Token, tokens: Sequence[Token]) -> bool:
    """True for a threshold in a note, such as `>25 IU/L: positive`."""
    following = select_tokens(tokens[tokens.index(value) :], TokenKind.TEXT)
    return any(
        len(token.text.split()) >= 3 or (value.is_limit and len(token.text) > 6)
        for token in following
        if token.cell is value.cell and not vocabulary.REFERENCE.search(token.folded_text)
    )
