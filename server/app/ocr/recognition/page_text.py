"""Reads every segment of a page, after settling which way up it is and its language."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import product
from statistics import fmean

from app.ocr.box import Box
from app.ocr.imaging.page import TEXT_HEIGHT, Page
from app.ocr.parsing.analytes import identify_analyte
from app.ocr.parsing.dates import parse_date
from app.ocr.parsing.normalization import CHINESE_CHARACTER
from app.ocr.parsing.units import resembles_unit
from app.ocr.recognition.rendering import Rendering, read_region
from app.ocr.recognition.tesseract import Language, SegmentationMode
from app.ocr.text import Cell

ENGLISH = Rendering()
ENGLISH_CONDENSED = Rendering(stretch=0.8)
CHINESE = Rendering(Language.CHINESE, sharpening=0.7)
ENGLISH_RETRIES = (
    Rendering(height=44, sharpening=2.5, spreads_glyphs=True),
    Rendering(height=40, sharpening=0),
    Rendering(mode=SegmentationMode.RAW_LINE),
)
CHINESE_RETRIES = (
    Rendering(Language.CHINESE, height=44, gamma=0.7, sharpening=2),
    Rendering(Language.CHINESE, SegmentationMode.RAW_LINE, sharpening=0),
)
MAX_SEGMENT_COUNT = 600
MIN_CONDENSED_ASPECT_RATIO = 4.5
PROBE_COUNT = 5
LEGIBLE_SCORE = 0.6
DECISIVE_SCORE = 0.75


@dataclass(frozen=True)
class Probe:
    """A few segments of `page`, read with one model to judge its orientation and language."""

    page: Page
    rendering: Rendering
    readings: dict[Box, Cell | None]

    @property
    def score(self) -> float:
        return fmean(map(_score_cell, self.readings.values()))


def read_page(page: Page) -> tuple[Page, list[Cell]]:
    """Return the page the right way up, and its text."""
    probe = _find_best_probe(page)
    page = probe.page
    readings = dict(probe.readings) if probe.rendering is ENGLISH_CONDENSED else {}
    boxes = sorted(page.segments, key=lambda box: -box.width)[:MAX_SEGMENT_COUNT]
    readings |= {box: _read_english(page, box) for box in boxes if box not in readings}
    character_count = sum(map(_count_chinese_characters, probe.readings.values()))
    is_chinese = character_count >= 6 or _has_chinese_text(page, readings)
    improve_reading = _reread_as_chinese if is_chinese else _reread_as_english
    return page, [cell for box in boxes if (cell := improve_reading(page, box, readings[box]))]


def _read_english(page: Page, box: Box) -> Cell | None:
    """Recognition time is proportional to width, so a long segment is first read condensed."""
    if box.width > MIN_CONDENSED_ASPECT_RATIO * box.height:
        return read_region(page.image, box, ENGLISH_CONDENSED)
    return read_region(page.image, box, ENGLISH)


def _find_best_probe(page: Page) -> Probe:
    probes = []
    for rendering, is_turned in product((ENGLISH_CONDENSED, CHINESE), (False, True)):
        candidate = page.rotate_half_turn() if is_turned else page
        boxes = _select_probe_boxes(candidate)
        readings = {box: read_region(candidate.image, box, rendering) for box in boxes}
        probes.append(Probe(candidate, rendering, readings))
        if probes[-1].score >= DECISIVE_SCORE:
            break
    return max(probes, key=lambda probe: probe.score)


def _reread_as_english(page: Page, box: Box, cell: Cell | None) -> Cell | None:
    if cell and _has_broken_date(cell):
        return _retry_until_legible(page, box, cell, ENGLISH_RETRIES)
    if box.width > 12 * box.height or (cell and resembles_unit(cell.words[-1].text)):
        return cell
    return _retry_until_legible(page, box, cell, ENGLISH_RETRIES)


def _reread_as_chinese(page: Page, box: Box, english: Cell | None) -> Cell | None:
    """Prefer the Chinese model for characters, and the English one for digits and units."""
    if english and all(
        resembles_unit(word.text) or word.confidence >= (0.9 if word.text.isalpha() else 0.7)
        for word in english.words
    ):
        return english
    chinese = _retry_until_legible(
        page, box, read_region(page.image, box, CHINESE), CHINESE_RETRIES
    )
    # An arrow beside a number is read as a character or two, at the cost of the number.
    has_number = english is not None and re.search(r"^[<>]? ?\d+[.,]?\d", english.text)
    has_characters = chinese and len(CHINESE_CHARACTER.findall(chinese.text)) >= 2
    if _count_chinese_characters(chinese) >= 2 or (has_characters and not has_number):
        return chinese
    # The Chinese model reads "/L" and "1" as characters.
    if english and _is_measurement(english):
        return english
    return _reread_as_english(page, box, max(english, chinese, key=_score_cell))


def _is_measurement(cell: Cell) -> bool:
    """True for a limit such as `<1`, or a number with its unit."""
    if re.fullmatch(r"[<>] ?\d+", cell.text):
        return True
    return cell.text[0] in "<>0123456789" and resembles_unit(cell.words[-1].text)


def _retry_until_legible(
    page: Page, box: Box, cell: Cell | None, renderings: Sequence[Rendering]
) -> Cell | None:
    for rendering in renderings:
        if _score_cell(cell) < LEGIBLE_SCORE:
            cell = max(cell, read_region(page.image, box, rendering), key=_score_cell)
    return cell


def _count_chinese_characters(cell: Cell | None) -> int:
    """Count confident characters, except those that a stray rule can resemble."""
    words = cell.words if cell else ()
    text = "".join(word.text for word in words if word.confidence >= 0.5)
    return len(CHINESE_CHARACTER.findall(re.sub("[一十丨上下人]", "", text)))


def _select_probe_boxes(page: Page) -> Sequence[Box]:
    """Return a few segments of about ten characters: enough to judge, and quick to read."""
    return sorted(
        page.segments,
        key=lambda box: abs(box.width / box.height - 7) + abs(box.height / TEXT_HEIGHT - 1.2) * 5,
    )[:PROBE_COUNT]


def _has_chinese_text(page: Page, cells: dict[Box, Cell | None]) -> bool:
    """True if the Chinese model reads characters where the English one failed."""
    illegible = [
        box
        for box, cell in cells.items()
        if _score_cell(cell) < 0.55
        and 1.8 * box.height < box.width < 15 * box.height
        and not (cell and resembles_unit(cell.words[-1].text))
    ]
    readings = (read_region(page.image, box, CHINESE) for box in illegible[:3])
    return any(
        _score_cell(cell) >= 0.7 and _count_chinese_characters(cell) >= 2 for cell in readings
    )


def _has_broken_date(cell: Cell) -> bool:
    has_date_shape = re.search(r"\d\S?/\S*\d\d|[-./]20\d\d\b|\b20\d\d[-./]", cell.text)
    return has_date_shape is not None and parse_date(cell.text) is None


def _score_cell(cell: Cell | None) -> float:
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
