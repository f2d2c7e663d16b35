"""Turns parsed results into rows, giving each the confidence of its weakest part."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import replace
from datetime import date
from functools import partial

from cv2.typing import MatLike

from app.ocr.imaging.page import Page
from app.ocr.markers import PLAUSIBLE_RANGES, Marker, is_plausible
from app.ocr.parsing.analytes import identify_analyte
from app.ocr.parsing.conventions import Conventions
from app.ocr.parsing.date_roles import MIN_COLLECTION_YEAR
from app.ocr.parsing.dates import is_dotted_date, parse_date
from app.ocr.parsing.numbers import Comparator, PrintedNumber, parse_number
from app.ocr.parsing.results import ParsedResult
from app.ocr.parsing.tokens import Token
from app.ocr.parsing.units import match_unit, parse_unit
from app.ocr.recognition.number_shapes import may_hide_decimal_mark
from app.ocr.recognition.obstruction import is_obstructed
from app.ocr.recognition.verification import MAX_READING_COUNT, Consensus, verify_token
from app.ocr.schemas import FLAG_THRESHOLD, OcrRow

MAX_CONFIDENCE = 0.99
DOUBTFUL_CONFIDENCE = 0.6
MISSING_CONFIDENCE = 0.5
IMPLAUSIBLE_CONFIDENCE = 0.3
BRIEF_READING_COUNT = 4
"""For analytes that are not charted, of which a report can list dozens."""


def build_rows(
    page: Page, results: Sequence[ParsedResult], conventions: Conventions
) -> list[OcrRow]:
    image = page.image
    date_tokens = {result.date.token for result in results if result.date}
    dates = {token: _read_date(page, token, conventions) for token in date_tokens}
    rows = []
    for result in (_reread_unknown_label(image, result) for result in results):
        unit, unit_confidence = _read_unit(image, result)
        number = _read_value(image, result, unit, conventions)
        if number is None or (
            result.marker is Marker.OTHER and unit is None and number.agreement < FLAG_THRESHOLD
        ):
            continue
        comparator, value = number.value
        collected_on, date_confidence = (
            dates[result.date.token] if result.date else (None, MISSING_CONFIDENCE)
        )
        is_certain = (
            result.is_layout_certain
            and (result.date is None or result.date.is_certain)
            and not is_obstructed(page, result.value)
            and _is_format_certain(image, result, value, unit, conventions)
        )
        confidence = min(
            number.agreement,
            unit_confidence,
            date_confidence,
            MAX_CONFIDENCE if is_certain else DOUBTFUL_CONFIDENCE,
            MAX_CONFIDENCE if is_plausible(result.marker, value, unit) else IMPLAUSIBLE_CONFIDENCE,
        )
        rows.append(
            OcrRow(
                marker=result.marker,
                value=value,
                unit=unit,
                date=collected_on,
                confidence=round(confidence, 2),
                comparator=comparator,
                label=result.label,
            )
        )
    return _reconcile_repeated_rows(rows)


def _reread_unknown_label(image: MatLike, result: ParsedResult) -> ParsedResult:
    """Give an unknown label with a hormone's unit more readings, in case it names a marker."""
    unit = result.unit and parse_unit(result.unit.text)
    markers = [marker for marker, ranges in PLAUSIBLE_RANGES.items() if unit in ranges]
    if result.unknown_label is None or not markers:
        return result
    consensus = verify_token(image, result.unknown_label, identify_analyte, BRIEF_READING_COUNT)
    if consensus is None or consensus.value not in markers:
        return result
    return replace(result, marker=consensus.value, is_layout_certain=False)


def _read_unit(image: MatLike, result: ParsedResult) -> tuple[str | None, float]:
    if result.unit is None:
        return None, MISSING_CONFIDENCE
    unit = parse_unit(result.unit.text)
    # A marker's units differ too much for one to be misread as exactly another.
    if unit and match_unit(unit, result.marker):
        return unit, MAX_CONFIDENCE
    consensus = verify_token(
        image,
        result.unit,
        lambda text: match_unit(text, result.marker) or parse_unit(text),
        _get_max_reading_count(result),
    )
    if consensus is None or match_unit(consensus.value, result.marker) is None:
        return None, MISSING_CONFIDENCE
    return consensus.value, consensus.agreement


def _read_value(
    image: MatLike, result: ParsedResult, unit: str | None, conventions: Conventions
) -> Consensus[tuple[Comparator | None, float]] | None:
    parse = partial(_parse_value, result.marker, unit, conventions)
    return verify_token(image, result.value, parse, _get_max_reading_count(result))


def _get_max_reading_count(result: ParsedResult) -> int:
    return BRIEF_READING_COUNT if result.marker is Marker.OTHER else MAX_READING_COUNT


def _parse_value(
    marker: Marker, unit: str | None, conventions: Conventions, text: str
) -> tuple[Comparator | None, float] | None:
    number = parse_number(text)
    if number is None:
        return None
    plausible = _get_plausible_values(number, marker, unit)
    value = plausible.pop() if len(plausible) == 1 else number.get_value(conventions.decimal_mark)
    return number.comparator, value


def _get_plausible_values(number: PrintedNumber, marker: Marker, unit: str | None) -> set[float]:
    values = {number.get_value("."), number.get_value(",")}
    return {value for value in values if is_plausible(marker, value, unit)}


def _is_format_certain(
    image: MatLike, result: ParsedResult, value: float, unit: str | None, conventions: Conventions
) -> bool:
    """False for the forms that every reading can get wrong in the same way."""
    number = parse_number(result.value.text)
    if number and len(_get_plausible_values(number, result.marker, unit)) > 1:
        # Three decimals are rare, and a comma is easily misread as a point.
        return conventions.is_decimal_mark_certain and value >= 1000
    if conventions.decimal_mark == "." and re.search(r"\d \d{3}", result.value.text):
        # Only reports with decimal commas group digits by spaces; these may be two numbers.
        return False
    if result.value.text.endswith("1") and re.search(r"1[Uu]/", result.value.words[-1].text):
        # The 1 may be the first letter of IU/L.
        return False
    if re.search(r"\d ?[.,]", result.value.text) or result.value.is_limit:
        return True
    if result.value.text[0] in ".,":
        return False
    return value < 10 or not value.is_integer() or not may_hide_decimal_mark(image, result.value)


def _read_date(page: Page, token: Token, conventions: Conventions) -> tuple[date | None, float]:
    consensus = verify_token(page.image, token, parse_date)
    resolved = (
        consensus.value.resolve(conventions.date_order, conventions.year) if consensus else None
    )
    if consensus is None or resolved is None or resolved.year < MIN_COLLECTION_YEAR:
        return None, MISSING_CONFIDENCE
    printed = consensus.value
    if is_dotted_date(token.text) and printed.is_reversible:
        is_order_certain = conventions.is_dotted_order_certain
    else:
        is_order_certain = conventions.is_date_order_certain or bool(
            printed.resolve(None, resolved.year)
        )
    is_certain = is_order_certain and printed.year and not is_obstructed(page, token)
    return resolved, consensus.agreement if is_certain else DOUBTFUL_CONFIDENCE


def _reconcile_repeated_rows(rows: Sequence[OcrRow]) -> list[OcrRow]:
    """Keep one of each identical row, and flag different values for the same marker and date."""
    unique: dict[object, OcrRow] = {}
    for row in rows:
        name = row.label if row.marker is Marker.OTHER else row.marker
        unique.setdefault((name, row.date, row.value, row.comparator), row)
    counts = Counter((row.marker, row.date) for row in unique.values())
    return [
        row.model_copy(update={"confidence": min(row.confidence, DOUBTFUL_CONFIDENCE)})
        if row.marker is not Marker.OTHER and counts[row.marker, row.date] > 1
        else row
        for row in unique.values()
    ]
