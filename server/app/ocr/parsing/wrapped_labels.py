"""Corrects the marker of labels that run over two lines."""

import re
from collections.abc import Mapping, Sequence
from itertools import pairwise, product

from app.ocr.markers import Marker
from app.ocr.parsing import vocabulary
from app.ocr.parsing.analytes import identify_analyte
from app.ocr.parsing.entries import Entry
from app.ocr.parsing.lines import Line, select_tokens
from app.ocr.parsing.normalization import CHINESE_CHARACTER, fold_text
from app.ocr.parsing.tokens import TokenKind
from app.ocr.parsing.units import match_unit

_CONTINUATION = re.compile(
    r"^(?:\(|hormon|stimul|gonadotr|serum|plasma|total|quant|level|subunit|by )"
)
_QUALIFIER = re.compile(r"(?:(?:17|b|beta|total|serum|plasma|human|quantitative|anti)\W*)+")
_DOSE_UNIT = re.compile(r"\(?(?:[il1]u|mg|mcg)\)?")
_HYDROXY_ONLY = re.compile(r"^\W*(?:17)?\W*(?:alpha|a)?\W*(?:[o0]h|hydroxy)?\W*$")


def join_wrapped_labels(lines: Sequence[Line], entries: Mapping[Line, list[Entry]]) -> None:
    second_lines: set[Entry] = set()
    for upper_line, lower_line in pairwise(line for line in lines if entries[line]):
        for upper, lower in product(entries[upper_line], entries[lower_line]):
            is_two_results = upper.has_number and lower.has_number
            if upper in second_lines or is_two_results or not _is_stacked(upper, lower):
                continue
            _join_labels(upper, lower)
            if upper.has_number and lower.marker is upper.marker:
                second_lines.add(lower)


def _is_stacked(upper: Entry, lower: Entry) -> bool:
    is_close = lower.box.top - upper.box.bottom < 1.3 * max(upper.box.height, lower.box.height)
    return is_close and upper.box.get_horizontal_overlap(lower.box) > 0


def _join_labels(upper: Entry, lower: Entry) -> None:
    for name, prefix in ((upper, lower), (lower, upper)):
        is_prefix = not prefix.has_number and _HYDROXY_ONLY.match(fold_text(prefix.label))
        if name.marker is Marker.P4 and is_prefix:
            name.marker, prefix.marker = Marker.OTHER, None
    if upper.marker is None and upper.has_number and _QUALIFIER.fullmatch(fold_text(upper.label)):
        upper.wrapped_label = f"{upper.label} {lower.label}"
        upper.marker = identify_analyte(upper.wrapped_label)
    is_translation = CHINESE_CHARACTER.search(upper.label) and lower.label.isascii()
    if is_translation and upper.marker is None and upper.has_number:
        upper.marker, upper.is_marker_doubtful = lower.marker, True
    lower_text = fold_text(lower.label)
    if _DOSE_UNIT.fullmatch(lower_text) and not upper.has_number:
        upper.heads_doses = True
    is_continuation = _CONTINUATION.match(lower_text) or vocabulary.METHOD.match(lower_text)
    if lower.marker is None and is_continuation:
        holder = lower if lower.has_number else upper
        label = f"{upper.label} {lower.label}"
        if holder.marker is None and (marker := identify_analyte(label)):
            holder.marker, holder.wrapped_label = marker, label
    elif lower.marker is None and _may_hold_result_of(lower, upper):
        lower.marker, lower.is_marker_doubtful = upper.marker, True
        lower.wrapped_label = f"{upper.label} {lower.label}"


def _may_hold_result_of(lower: Entry, upper: Entry) -> bool:
    """True if `upper` is a marker's name alone, and `lower` has a value in one of its units."""
    marker = upper.marker
    if marker is None or marker is Marker.OTHER or upper.tokens or not lower.has_number:
        return False
    units = select_tokens(lower.tokens, TokenKind.UNIT)
    return any(match_unit(unit.text, marker) for unit in units)
