"""Reads one segment with the model that its strokes suggest, and retries if it is illegible."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise
from statistics import fmean

from cv2.typing import MatLike

from app.ocr.box import Box
from app.ocr.parsing.analytes import find_markers, identify_analyte
from app.ocr.parsing.dates import parse_date
from app.ocr.parsing.normalization import CHINESE_CHARACTER, fold_text
from app.ocr.parsing.numbers import parse_number
from app.ocr.parsing.units import parse_unit, resembles_unit
from app.ocr.recognition.rendering import Rendering, read_region
from app.ocr.recognition.scripts import reread_latin_runs
from app.ocr.recognition.spacing import has_joined_unit, read_spaced_region
from app.ocr.recognition.tesseract import Language, SegmentationMode
from app.ocr.text import Cell

# Recognition time is proportional to the rendered width.
ENGLISH = Rendering(sharpening=5, smoothing=0.05)
ENGLISH_REPEATED = Rendering(sharpening=5, smoothing=0.05, is_repeated=True)
ENGLISH_CONDENSED = Rendering(height=24, stretch=0.76, sharpening=3, smoothing=0.03)
ENGLISH_SENTENCE = replace(ENGLISH_CONDENSED, stretch=0.68)
CHINESE = Rendering(Language.CHINESE, height=26, stretch=0.85, sharpening=0.7)
CHINESE_SENTENCE = replace(CHINESE, height=24, stretch=0.78)
ENGLISH_RETRIES = (
    Rendering(height=40, stretch=1.1),
    Rendering(height=44, sharpening=6, smoothing=0.055, spreads_glyphs=True),
    Rendering(mode=SegmentationMode.RAW_LINE),
)
FULL_WIDTH_RETRY = Rendering(height=36, sharpening=5, smoothing=0.045)
CHINESE_RETRIES = (
    Rendering(Language.CHINESE, gamma=0.8, sharpening=1),
    Rendering(Language.CHINESE, SegmentationMode.RAW_LINE, sharpening=0),
)
MAX_REPEATED_ASPECT_RATIO = 1.0
MIN_CONDENSED_ASPECT_RATIO = 4.5
MIN_SENTENCE_ASPECT_RATIO = 12
LEGIBLE_SCORE = 0.6
GRAPHIC_SCORE = 0.15
"""A wide segment that two renderings read no better than this is a logo, barcode or signature."""


def read_once(image: MatLike, box: Box, language: Language) -> Cell | None:
    aspect_ratio = box.width / box.height
    is_sentence = aspect_ratio > MIN_SENTENCE_ASPECT_RATIO
    if language is Language.CHINESE:
        return read_region(image, box, CHINESE_SENTENCE if is_sentence else CHINESE)
    if aspect_ratio < MAX_REPEATED_ASPECT_RATIO:
        return read_region(image, box, ENGLISH_REPEATED)
    if aspect_ratio < MIN_CONDENSED_ASPECT_RATIO:
        return read_spaced_region(image, box, ENGLISH)
    return read_spaced_region(image, box, ENGLISH_SENTENCE if is_sentence else ENGLISH_CONDENSED)


def improve_english_reading(image: MatLike, box: Box, cell: Cell | None) -> Cell | None:
    if cell and _has_broken_date(cell):
        return _retry_until_legible(image, box, cell, ENGLISH_RETRIES)
    if cell and re.search(r"20[23]\d(?!\d)", cell.text) and parse_date(cell.text) is None:
        retry = read_region(image, box, FULL_WIDTH_RETRY)
        if retry and parse_date(retry.text):
            return retry
    is_sentence = box.width > MIN_SENTENCE_ASPECT_RATIO * box.height
    if cell and _has_broken_measurement(cell) and (not is_sentence or identify_analyte(cell.text)):
        retry = read_spaced_region(image, box, FULL_WIDTH_RETRY) or cell
        cell = max(cell, retry, key=lambda other: (_count_measurements(other), score_cell(other)))
    if is_sentence or (cell and _ends_with_unit(cell)):
        return cell
    return _retry_until_legible(image, box, cell, ENGLISH_RETRIES)


def improve_bilingual_reading(
    image: MatLike, box: Box, cell: Cell | None, language: Language, *, is_dense: bool
) -> Cell | None:
    """Prefer the Chinese model for characters, and the English one for digits and units.

    `cell` is the first reading, by the model for `language`. `is_dense` means that the segment
    has too many strokes for Latin text.
    """
    if language is Language.ENGLISH and cell and _is_plainly_latin(cell):
        return cell
    chinese = cell if language is Language.CHINESE else read_once(image, box, Language.CHINESE)
    if _has_characters(chinese, 2) or (language is Language.CHINESE and (is_dense or not chinese)):
        chinese = _retry_chinese(image, box, chinese)
    if chinese and (
        count_chinese_characters(chinese) >= 2 or (is_dense and _has_characters(chinese, 1))
    ):
        return reread_latin_runs(image, box, chinese)

    english = cell if language is Language.ENGLISH else read_once(image, box, Language.ENGLISH)
    # The Chinese model reads "/L", "1" and an arrow as characters, at the cost of the number.
    if english and _is_measurement(english):
        return english
    has_number = english is not None and re.search(r"^[<>]? ?\d+[.,]?\d", english.text)
    if chinese and (
        (_has_characters(chinese, 2) and not has_number)
        or (count_chinese_characters(chinese) and score_cell(chinese) > score_cell(english))
    ):
        return reread_latin_runs(image, box, chinese)
    return improve_english_reading(image, box, max(english, chinese, key=score_cell))


def _has_characters(cell: Cell | None, min_count: int) -> bool:
    return cell is not None and len(CHINESE_CHARACTER.findall(cell.text)) >= min_count


def _retry_chinese(image: MatLike, box: Box, cell: Cell | None) -> Cell | None:
    if box.width <= MIN_SENTENCE_ASPECT_RATIO * box.height:
        return _retry_until_legible(image, box, cell, CHINESE_RETRIES)
    # A sentence is slow to read, so it is retried only for the name of a result.
    if cell and re.search("[a-zA-Z]/", cell.text) and _has_doubtful_character(cell):
        return max(cell, read_region(image, box, CHINESE_RETRIES[0]), key=_count_markers)
    return cell


def _has_doubtful_character(cell: Cell) -> bool:
    return any(word.confidence < 0.3 and CHINESE_CHARACTER.match(word.text) for word in cell.words)


def _join_characters(cell: Cell) -> str:
    return re.sub(r"(?<=[\u4e00-\u9fff]) (?=[\u4e00-\u9fff])", "", cell.text)


def _count_markers(cell: Cell | None) -> int:
    return len(find_markers(fold_text(_join_characters(cell)))) if cell else 0


def _is_plainly_latin(cell: Cell) -> bool:
    return all(
        resembles_unit(word.text) or word.confidence >= (0.85 if word.text.isalpha() else 0.7)
        for word in cell.words
    )


def _ends_with_unit(cell: Cell) -> bool:
    return resembles_unit(cell.words[-1].text)


def _has_broken_measurement(cell: Cell) -> bool:
    """True if a doubtful word may be a unit, or the number before one."""
    previous_texts = ["", *(word.text for word in cell.words)]
    next_texts = [*(word.text for word in cell.words[1:]), ""]
    return any(map(has_joined_unit, cell.words)) or any(
        word.confidence < 0.7
        and not (parse_unit(word.text) or parse_number(word.text))
        and (parse_number(previous) or resembles_unit(following) or re.search("[Ugl]/", word.text))
        for previous, word, following in zip(previous_texts, cell.words, next_texts, strict=False)
    )


def _count_measurements(cell: Cell) -> int:
    return sum(
        bool(parse_number(first.text) and parse_unit(second.text))
        for first, second in pairwise(cell.words)
    )


def _is_measurement(cell: Cell) -> bool:
    """True for a limit such as `<1`, or a number with its unit."""
    if re.fullmatch(r"[<>] ?\d+", cell.text):
        return True
    return cell.text[0] in "<>0123456789" and _ends_with_unit(cell)


def _retry_until_legible(
    image: MatLike, box: Box, cell: Cell | None, renderings: Sequence[Rendering]
) -> Cell | None:
    for rendering in renderings:
        if score_cell(cell) < LEGIBLE_SCORE:
            cell = max(cell, read_spaced_region(image, box, rendering), key=score_cell)
        if cell and score_cell(cell) < GRAPHIC_SCORE and box.width > 3 * box.height:
            break
    return cell


def count_chinese_characters(cell: Cell | None) -> int:
    """Count confident characters, except those that a stray rule can resemble."""
    words = cell.words if cell else ()
    text = "".join(word.text for word in words if word.confidence >= 0.5)
    return len(CHINESE_CHARACTER.findall(re.sub("[一十丨上下人]", "", text)))


def _has_broken_date(cell: Cell) -> bool:
    has_date_shape = re.search(
        r"\d\S?/\S*\d\d|[-./]20[23]\d\b|\b20[23]\d[-./]|\d{4} ?年 ?\d", cell.text
    )
    return has_date_shape is not None and parse_date(cell.text) is None


def score_cell(cell: Cell | None) -> float:
    """Return the mean confidence of the characters."""
    if cell is None:
        return 0
    # A lone 2:22 may be a time, but the colon may also be a misread decimal point.
    if re.fullmatch(r"(?!0\d)\d+:\d+", cell.text) or _has_broken_date(cell):
        return 0.2
    if CHINESE_CHARACTER.search(cell.text) and identify_analyte(_join_characters(cell)):
        # Medical characters get a low confidence even when they are read correctly.
        return 1
    return fmean([word.confidence for word in cell.words], [len(word.text) for word in cell.words])
