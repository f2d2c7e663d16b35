"""Reads one segment with the model that its strokes suggest, and retries if it is illegible."""

import re
from collections.abc import Sequence
from statistics import fmean

from cv2.typing import MatLike

from app.ocr.box import Box
from app.ocr.parsing.analytes import identify_analyte
from app.ocr.parsing.dates import parse_date
from app.ocr.parsing.normalization import CHINESE_CHARACTER
from app.ocr.parsing.units import resembles_unit
from app.ocr.recognition.rendering import Rendering, read_region
from app.ocr.recognition.scripts import reread_latin_runs
from app.ocr.recognition.spacing import read_spaced_region
from app.ocr.recognition.tesseract import Language, SegmentationMode
from app.ocr.text import Cell

# Recognition time is proportional to the rendered width.
ENGLISH = Rendering()
ENGLISH_CONDENSED = Rendering(height=24, stretch=0.76)
CHINESE = Rendering(Language.CHINESE, height=26, stretch=0.85, sharpening=0.7)
ENGLISH_RETRIES = (
    Rendering(height=44, sharpening=2.5, spreads_glyphs=True),
    Rendering(height=40, sharpening=0),
    Rendering(mode=SegmentationMode.RAW_LINE),
)
FULL_WIDTH_RETRY = Rendering(height=34)
CHINESE_RETRIES = (
    Rendering(Language.CHINESE, height=44, gamma=0.7, sharpening=2),
    Rendering(Language.CHINESE, SegmentationMode.RAW_LINE, sharpening=0),
)
MIN_CONDENSED_ASPECT_RATIO = 4.5
MAX_RETRIED_ASPECT_RATIO = 12
LEGIBLE_SCORE = 0.6


def read_once(image: MatLike, box: Box, language: Language) -> Cell | None:
    if language is Language.CHINESE:
        return read_region(image, box, CHINESE)
    is_long = box.width > MIN_CONDENSED_ASPECT_RATIO * box.height
    return read_spaced_region(image, box, ENGLISH_CONDENSED if is_long else ENGLISH)


def improve_english_reading(image: MatLike, box: Box, cell: Cell | None) -> Cell | None:
    if cell and _has_broken_date(cell):
        return _retry_until_legible(image, box, cell, ENGLISH_RETRIES)
    if cell and re.search(r"20[23]\d(?!\d)", cell.text) and parse_date(cell.text) is None:
        retry = read_region(image, box, FULL_WIDTH_RETRY)
        if retry and parse_date(retry.text):
            return retry
    if cell and _has_broken_result(cell):
        cell = max(cell, read_spaced_region(image, box, FULL_WIDTH_RETRY), key=score_cell)
    if box.width > MAX_RETRIED_ASPECT_RATIO * box.height or (cell and _ends_with_unit(cell)):
        return cell
    return _retry_until_legible(image, box, cell, ENGLISH_RETRIES)


def improve_bilingual_reading(
    image: MatLike, box: Box, cell: Cell | None, language: Language
) -> Cell | None:
    """Prefer the Chinese model for characters, and the English one for digits and units.

    `cell` is the first reading, by the model for `language`.
    """
    if language is Language.CHINESE and cell and count_chinese_characters(cell) >= 2:
        chinese = _retry_chinese(image, box, cell)
        return chinese and reread_latin_runs(image, box, chinese)
    english = cell if language is Language.ENGLISH else read_once(image, box, Language.ENGLISH)
    if language is Language.ENGLISH and english and _is_plainly_latin(english):
        return english
    chinese = cell if language is Language.CHINESE else read_once(image, box, Language.CHINESE)
    has_characters = chinese is not None and len(CHINESE_CHARACTER.findall(chinese.text)) >= 2
    if english and not has_characters and _is_plainly_latin(english):
        return english
    if has_characters or language is Language.CHINESE:
        chinese = _retry_chinese(image, box, chinese)
    # An arrow beside a number is read as a character or two, at the cost of the number.
    has_number = english is not None and re.search(r"^[<>]? ?\d+[.,]?\d", english.text)
    if chinese and (
        count_chinese_characters(chinese) >= 2
        or score_cell(chinese) == 1
        or (len(CHINESE_CHARACTER.findall(chinese.text)) >= 2 and not has_number)
    ):
        return reread_latin_runs(image, box, chinese)
    # The Chinese model reads "/L" and "1" as characters.
    if english and _is_measurement(english):
        return english
    if chinese and count_chinese_characters(chinese) and score_cell(chinese) > score_cell(english):
        return reread_latin_runs(image, box, chinese)
    return improve_english_reading(image, box, english or chinese)


def _retry_chinese(image: MatLike, box: Box, cell: Cell | None) -> Cell | None:
    if box.width > MAX_RETRIED_ASPECT_RATIO * box.height:
        return cell
    return _retry_until_legible(image, box, cell, CHINESE_RETRIES)


def _is_plainly_latin(cell: Cell) -> bool:
    return all(
        resembles_unit(word.text) or word.confidence >= (0.85 if word.text.isalpha() else 0.7)
        for word in cell.words
    )


def _ends_with_unit(cell: Cell) -> bool:
    return resembles_unit(cell.words[-1].text)


def _has_broken_result(cell: Cell) -> bool:
    """True for a line that names an analyte, and has a doubtful word that may be its value."""
    return any(
        word.confidence < 0.6 and re.search(r"[\d/]", word.text) and not resembles_unit(word.text)
        for word in cell.words[1:]
    ) and bool(identify_analyte(cell.text))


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
    return cell


def count_chinese_characters(cell: Cell | None) -> int:
    """Count confident characters, except those that a stray rule can resemble."""
    words = cell.words if cell else ()
    text = "".join(word.text for word in words if word.confidence >= 0.5)
    return len(CHINESE_CHARACTER.findall(re.sub("[一十丨上下人]", "", text)))


def _has_broken_date(cell: Cell) -> bool:
    has_date_shape = re.search(r"\d\S?/\S*\d\d|[-./]20\d\d\b|\b20\d\d[-./]", cell.text)
    return has_date_shape is not None and parse_date(cell.text) is None


def score_cell(cell: Cell | None) -> float:
    """Return the mean confidence of the characters."""
    if cell is None:
        return 0
    # A lone 2:22 may be a time, but the colon may also be a misread decimal point.
    if re.fullmatch(r"\d+:\d+", cell.text) or _has_broken_date(cell):
        return 0.2
    if CHINESE_CHARACTER.search(cell.text) and identify_analyte(cell.text.replace(" ", "")):
        # Medical characters get a low confidence even when they are read correctly.
        return 1
    return fmean([word.confidence for word in cell.words], [len(word.text) for word in cell.words])
