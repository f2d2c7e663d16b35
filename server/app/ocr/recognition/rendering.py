"""Reads one region of a page, under one of several renderings that fail in different ways."""

import re
from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike

from app.ocr.box import Box
from app.ocr.recognition.digits import clean_digits, spread_glyphs
from app.ocr.recognition.tesseract import Language, SegmentationMode, recognize_line
from app.ocr.text import Cell, Word

CROP_MARGIN = 3
BORDER_WIDTH = 10


@dataclass(frozen=True, slots=True)
class Rendering:
    language: Language = Language.ENGLISH
    mode: SegmentationMode = SegmentationMode.SINGLE_LINE
    height: int = 32
    """The region is scaled to this height in pixels."""
    stretch: float = 1.0
    """The horizontal scale, relative to the vertical one."""
    gamma: float = 1.0
    """Above 1 thickens strokes; below 1 thins them."""
    sharpening: float = 1.5
    smoothing: float = 0
    """The blur before sharpening, in text heights. It keeps sharpening from amplifying noise."""
    cleans_digits: bool = False
    spreads_glyphs: bool = False
    is_repeated: bool = False
    """Copies side by side give a lone character the line that Tesseract needs to size it."""


def read_region(image: MatLike, box: Box, rendering: Rendering) -> Cell | None:
    """Return the words inside `box`, in page coordinates, or None if there are none."""
    left = max(0, box.left - CROP_MARGIN)
    scale_x = rendering.height / box.height * rendering.stretch
    rendered = render_region(image, box, rendering)
    if rendering.is_repeated:
        return _read_copies(rendered, box, rendering)

    def convert_x(x: int) -> int:
        return min(max(round(left + (x - BORDER_WIDTH) / scale_x), box.left), box.right)

    words = tuple(
        Word(
            word.text,
            Box(convert_x(word.left), box.top, convert_x(word.right), box.bottom),
            word.confidence,
        )
        for word in recognize_line(rendered, rendering.language, rendering.mode)
    )
    return Cell(words) if words else None


def _read_copies(rendered: MatLike, box: Box, rendering: Rendering) -> Cell | None:
    """Return None unless every copy of `rendered` reads the same."""
    inner = rendered[:, BORDER_WIDTH:-BORDER_WIDTH]
    line = np.hstack([rendered[:, :-BORDER_WIDTH], inner, rendered[:, BORDER_WIDTH:]])
    words = recognize_line(line, rendering.language, rendering.mode)
    match = re.fullmatch(r"(.+)\1\1", "".join(word.text for word in words))
    return match and Cell((Word(match[1], box, min(word.confidence for word in words)),))


def render_region(image: MatLike, box: Box, rendering: Rendering) -> MatLike:
    """Return `box` as black text on white, with a border."""
    crop = image[box.expand(CROP_MARGIN, CROP_MARGIN).slices]
    scale_y = rendering.height / box.height
    scale_x = scale_y * rendering.stretch
    size = (max(1, round(crop.shape[1] * scale_x)), max(1, round(crop.shape[0] * scale_y)))
    interpolation = cv2.INTER_CUBIC if scale_y >= 1 else cv2.INTER_AREA
    scaled = cv2.resize(crop, size, interpolation=interpolation)
    if rendering.smoothing:
        scaled = cv2.GaussianBlur(scaled, (0, 0), rendering.height * rendering.smoothing)
    if rendering.sharpening:
        blurred = cv2.GaussianBlur(scaled, (0, 0), rendering.height / 14)
        scaled = cv2.addWeighted(
            scaled, 1 + rendering.sharpening, blurred, -rendering.sharpening, 0
        )
    # For 8-bit data the stable sort is a radix sort, which is faster than the default.
    levels = np.sort(scaled[::2, ::2], axis=None, kind="stable")
    ink, paper = float(levels[len(levels) // 100]), float(levels[len(levels) * 7 // 10])
    ramp = np.clip((np.arange(256) - ink) / max(paper - ink, 1), 0, 1) ** rendering.gamma
    stretched = cv2.LUT(scaled, (255 * ramp).astype(np.uint8))
    if rendering.cleans_digits:
        stretched = clean_digits(stretched, rendering.height)
    if rendering.spreads_glyphs:
        stretched = spread_glyphs(stretched, rendering.height)
    margin = rendering.height // 8
    return cv2.copyMakeBorder(
        stretched, margin, margin, BORDER_WIDTH, BORDER_WIDTH, cv2.BORDER_CONSTANT, value=255
    )
