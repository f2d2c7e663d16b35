"""Turns a photo into a level, evenly lit page with its text segments located."""

from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike

from app.ocr.box import Box
from app.ocr.imaging.geometry import TextGeometry, estimate_text_geometry
from app.ocr.imaging.graphics import find_graphics
from app.ocr.imaging.ink import flatten_illumination, threshold_ink
from app.ocr.imaging.noise import drop_noise_segments
from app.ocr.imaging.polarity import invert_dark_panels, normalize_polarity
from app.ocr.imaging.segmentation import find_segments

TEXT_HEIGHT = 22
"""Pages are scaled until a typical character is this many pixels high."""
MAX_PAGE_PIXEL_COUNT = 12_000_000
MAX_PAGE_SIDE = 16_000
MAP_STEP = 16


@dataclass(frozen=True)
class Page:
    image: MatLike
    """Dark text on white, without rules or outlines."""
    segments: list[Box]
    original: MatLike
    """The same area before cleaning, which can erase a character along with a mark on it."""
    is_inside: MatLike
    """A mask of the part that the photo covers."""

    def rotate_half_turn(self) -> "Page":
        height, width = self.image.shape
        segments = [
            Box(width - box.right, height - box.bottom, width - box.left, height - box.top)
            for box in self.segments
        ]
        # Reversed views copy no pixels; only `image` is read often enough to need a copy.
        image = cv2.rotate(self.image, cv2.ROTATE_180)
        return Page(image, segments, self.original[::-1, ::-1], self.is_inside[::-1, ::-1])


def prepare_page(image: MatLike) -> Page | None:
    """Return None if `image` holds no text. The page may still be upside down."""
    image = normalize_polarity(image)
    geometry = estimate_text_geometry(image)
    if geometry is None:
        return None
    level_image, is_inside = _warp_text_region(image, geometry)
    flat_image = flatten_illumination(
        invert_dark_panels(level_image, TEXT_HEIGHT), TEXT_HEIGHT * 1.2
    )
    # Paper in shadow is noisier. Texture that this lets through is dropped with its segments.
    ink = threshold_ink(flat_image, TEXT_HEIGHT * 0.7, max_paper_noise=1.7)
    ink = cv2.bitwise_and(ink, is_inside)
    graphics = find_graphics(flat_image, ink, TEXT_HEIGHT)
    segments = find_segments(cv2.subtract(ink, graphics), TEXT_HEIGHT)
    text_image = cv2.max(flat_image, graphics)
    return Page(text_image, drop_noise_segments(segments, text_image), level_image, is_inside)


def _warp_text_region(image: MatLike, geometry: TextGeometry) -> tuple[MatLike, MatLike]:
    """Return the levelled text, and a mask of the part that lies inside `image`."""
    left, top, right, bottom = geometry.bounds
    margin = 4 * geometry.text_height
    width, height = right - left + 2 * margin, bottom - top + 2 * margin
    scale = min(
        TEXT_HEIGHT / geometry.text_height,
        (MAX_PAGE_PIXEL_COUNT / (width * height)) ** 0.5,
        MAX_PAGE_SIDE / max(width, height),
    )
    if scale < 0.7:
        image = cv2.GaussianBlur(image, (0, 0), 0.4 / scale)
    # The distortion is smooth, so it is computed on a coarse grid and interpolated.
    step = MAP_STEP / scale
    grid_x, grid_y = np.meshgrid(
        np.arange(left - margin, right + margin, step),
        np.arange(top - margin, bottom + margin, step),
    )
    map_x, map_y = (
        cv2.resize(coordinates.astype(np.float32), None, fx=MAP_STEP, fy=MAP_STEP)
        for coordinates in geometry.map_to_image(grid_x, grid_y)
    )
    is_inside = cv2.bitwise_and(
        cv2.inRange(map_x, np.array(0), np.array(image.shape[1])),
        cv2.inRange(map_y, np.array(0), np.array(image.shape[0])),
    )
    interpolation = cv2.INTER_CUBIC if scale > 0.85 else cv2.INTER_LINEAR
    level_image = cv2.remap(image, map_x, map_y, interpolation, borderMode=cv2.BORDER_REPLICATE)
    return level_image, is_inside
