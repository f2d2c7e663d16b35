"""The report reading pipeline: image bytes in, result rows out."""

import cv2

from app.ocr.imaging.decoding import decode_image
from app.ocr.imaging.page import prepare_page
from app.ocr.parsing.conventions import infer_conventions
from app.ocr.parsing.lines import build_lines
from app.ocr.parsing.results import parse_results
from app.ocr.recognition.page_text import read_page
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
    page, cells = read_page(page)
    lines = build_lines(cells)
    return build_rows(page.image, parse_results(lines), infer_conventions(lines, locale))
