"""The report reading pipeline: image bytes in, result rows out."""

import cv2

from app.ocr.imaging.decoding import decode_image
from app.ocr.imaging.page import Page, prepare_page
from app.ocr.markers import Marker
from app.ocr.parsing.conventions import infer_conventions
from app.ocr.parsing.lines import Line, build_lines
from app.ocr.parsing.results import ParsedResult, parse_results
from app.ocr.recognition.page_text import iterate_page_readings
from app.ocr.recognition.tesseract import Language, load_engine
from app.ocr.rows import build_rows
from app.ocr.schemas import OcrRow


def load_models() -> None:
    """Load Tesseract's models into this process, once. Raises RuntimeError if one is missing."""
    # One report uses one core; concurrency comes from the worker processes.
    cv2.setNumThreads(1)
    for language in Language:
        load_engine(language)


def read_report(content: bytes, locale: str | None) -> list[OcrRow]:
    """Read the JPEG or PNG in `content`. Blocks for up to a few seconds, and is not thread-safe."""
    load_models()
    page = prepare_page(decode_image(content))
    if page is None or not page.segments:
        return []
    page, lines, results = _select_reading(page)
    return build_rows(page, results, infer_conventions(lines, locale))


def _select_reading(page: Page) -> tuple[Page, list[Line], list[ParsedResult]]:
    """Return the first reading with a complete result, or else the one with most measurements."""
    incomplete = []
    for upright_page, cells in iterate_page_readings(page):
        lines = build_lines(cells)
        results = parse_results(lines)
        measured = [
            result for result in results if result.marker is not Marker.OTHER and result.has_unit
        ]
        if any(result.date for result in measured):
            return upright_page, lines, results
        incomplete.append((len(measured), (upright_page, lines, results)))
    return max(incomplete, key=lambda pair: pair[0])[1]
