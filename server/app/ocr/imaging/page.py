"""Turns a photo into a level, evenly lit page with its text segments located."""

from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike

from app.ocr.box import Box
from app.ocr.imaging.geometry import TextGeometry, create_translation, estimate_text_geometry
from app.ocr.imaging.ink import (
    find_rules,
    flatten_illumination,
    invert_dark_panels,
    normalize_polarity,
    threshold_ink,
)
from app.ocr.imaging.segmentation import find_segments

TEXT_HEIGHT = 22
"""Pages are scaled until a typical character is this many pixels high."""
MAX_PAGE_PIXEL_COUNT = 12_000_000
MAX_PAGE_SIDE = 16_000


@dataclass(frozen=True)
class Page:
    image: MatLike
    segments: list[Box]
    source_text_height: float
    """The height of a typical character before scaling, in pixels."""

    def rotate_half_turn(self) -> "Page":
        height, width = self.image.shape
        segments = [
            Box(width - box.right, height - box.bottom, width - box.left, height - box.top)
            for box in self.segments
        ]
        return Page(cv2.rotate(self.image, cv2.ROTATE_180), segments, self.source_text_height)


def prepare_page(image: MatLike) -> Page | None:
    """Return None if `image` holds no text. The page may still be upside down."""
    image = normalize_polarity(image)
    geometry = estimate_text_geometry(image)
    if geometry is None:
        return None
    level_image = invert_dark_panels(_warp_text_region(image, geometry), TEXT_HEIGHT)
    flat_image = flatten_illumination(level_image, TEXT_HEIGHT * 1.2)
    ink = threshold_ink(flat_image, TEXT_HEIGHT * 0.7)
    rules = find_rules(ink, TEXT_HEIGHT)
    segments = find_segments(cv2.subtract(ink, rules), TEXT_HEIGHT)
    return Page(cv2.max(flat_image, rules), segments, geometry.text_height)


def _warp_text_region(image: MatLike, geometry: TextGeometry) -> MatLike:
    margin = 6 * geometry.text_height
    top_left = geometry.glyph_centers.min(axis=0) - margin
    width, height = geometry.glyph_centers.max(axis=0) + margin - top_left
    scale = min(
        TEXT_HEIGHT / geometry.text_height,
        (MAX_PAGE_PIXEL_COUNT / (width * height)) ** 0.5,
        MAX_PAGE_SIDE / max(width, height),
    )
    homography = np.diag([scale, scale, 1]) @ create_translation(*-top_left) @ geometry.homography
    if scale < 0.7:
        image = cv2.GaussianBlur(image, (0, 0), 0.4 / scale)
    return cv2.warpPerspective(
        image,
        homography,
        (int(width * scale), int(height * scale)),
        flags=cv2.INTER_CUBIC,
        borderValue=float(np.median(image[::16, ::16])),
    )
