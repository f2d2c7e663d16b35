"""Reads every segment of a page, after settling which way up it is and its language."""

from collections.abc import Sequence
from statistics import fmean

from app.ocr.box import Box
from app.ocr.imaging.page import TEXT_HEIGHT, Page
from app.ocr.parsing.normalization import CHINESE_CHARACTER
from app.ocr.recognition.rendering import Rendering, read_region
from app.ocr.recognition.tesseract import Language, SegmentationMode
from app.ocr.text import Cell

ENGLISH = Rendering()
CHINESE = Rendering(Language.CHINESE)
MAX_SEGMENT_COUNT = 600
PROBE_COUNT = 5
LEGIBLE_SCORE = 0.75


def orient_page(page: Page) -> tuple[Page, bool]:
    """Return the page the right way up, and whether it is in Chinese."""
    best = (0.0, page, False)
    turned_page = page.rotate_half_turn()
    for rendering in (ENGLISH, CHINESE):
        for candidate in (page, turned_page):
            cells = [
                read_region(candidate.image, box, rendering) for box in _select_probes(candidate)
            ]
            score = fmean(map(_score_cell, cells))
            if score > best[0]:
                best = (score, candidate, rendering is CHINESE)
            if score >= 0.8:
                return best[1:]
    return best[1:]


def read_page(page: Page, *, is_chinese: bool) -> list[Cell]:
    boxes = sorted(page.segments, key=lambda box: -box.width)[:MAX_SEGMENT_COUNT]
    cells: dict[Box, Cell | None] = {}
    if not is_chinese:
        cells = {box: read_region(page.image, box, ENGLISH) for box in boxes}
        is_chinese = _has_chinese_text(page, cells)
    results = [_read_segment(page, box, cells, is_chinese=is_chinese) for box in boxes]
    return [cell for cell in results if cell]


def _read_segment(
    page: Page, box: Box, first_readings: dict[Box, Cell | None], *, is_chinese: bool
) -> Cell | None:
    """Try renderings until one is legible, and return the best reading."""
    renderings = [ENGLISH, Rendering(mode=SegmentationMode.RAW_LINE, sharpening=1)]
    if is_chinese:
        renderings = [ENGLISH, CHINESE, Rendering(Language.CHINESE, SegmentationMode.RAW_LINE)]
    elif box.width > 12 * box.height:
        renderings = [ENGLISH]
    best: Cell | None = None
    for rendering in renderings:
        is_known = rendering is ENGLISH and box in first_readings
        cell = first_readings[box] if is_known else read_region(page.image, box, rendering)
        best = max(best, cell, key=_score_cell) if best else cell
        if _score_cell(best) >= LEGIBLE_SCORE:
            break
    return best


def _select_probes(page: Page) -> Sequence[Box]:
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
        if _score_cell(cell) < 0.55 and 1.8 * box.height < box.width < 15 * box.height
    ]
    for box in illegible[:3]:
        cell = read_region(page.image, box, CHINESE)
        if cell and _score_cell(cell) >= 0.7 and len(CHINESE_CHARACTER.findall(cell.text)) >= 2:
            return True
    return False


def _score_cell(cell: Cell | None) -> float:
    """Return the mean confidence of the characters."""
    if cell is None:
        return 0
    return fmean([word.confidence for word in cell.words], [len(word.text) for word in cell.words])
