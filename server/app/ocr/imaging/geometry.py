"""Estimates rotation and distortion from the text itself, so page edges need not be visible."""

import math
from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike

from app.ocr.imaging.alignment import ColumnModel, RowModel, Vector, fit_columns, fit_rows
from app.ocr.imaging.ink import flatten_illumination, threshold_ink

ANALYSIS_PIXEL_COUNT = 2_500_000
MIN_GLYPH_COUNT = 8
MAX_GLYPH_COUNT = 3000
DIRECTION_SAMPLE_COUNT = 300


@dataclass(frozen=True)
class TextGeometry:
    """Relates image pixels to page coordinates, in which rows and columns are straight."""

    origin: complex
    direction: complex
    """The unit vector along the text, in the image."""
    rows: RowModel
    columns: ColumnModel
    text_height: float
    bounds: tuple[float, float, float, float]
    """The left, top, right and bottom of the text, in page coordinates."""

    def map_to_image(self, x: Vector, y: Vector) -> tuple[Vector, Vector]:
        rotated_x = self.columns.restore(x, y)
        points = (rotated_x + 1j * self.rows.restore(rotated_x, y)) * self.direction + self.origin
        return points.real, points.imag


def estimate_text_geometry(image: MatLike) -> TextGeometry | None:
    """Return None if `image` has too few glyph-like shapes to hold text."""
    scale = min(1.0, math.sqrt(ANALYSIS_PIXEL_COUNT / image.size))
    size = (math.ceil(image.shape[1] * scale), math.ceil(image.shape[0] * scale))
    ink = threshold_ink(flatten_illumination(cv2.resize(image, size), 21), 15)
    outlines = _find_glyph_outlines(ink)
    if len(outlines) < MIN_GLYPH_COUNT:
        return None

    pixel_x, pixel_y = np.concatenate(outlines).T
    points = (pixel_x + 1j * pixel_y) / scale
    starts = np.cumsum([0, *map(len, outlines[:-1])])
    centers = np.add.reduceat(points, starts) / [len(outline) for outline in outlines]
    origin, direction = complex(centers.mean()), _estimate_text_direction(centers)
    points = (points - origin) / direction
    lefts, rights, tops, bottoms = (
        extreme.reduceat(values, starts)
        for values in (points.real, points.imag)
        for extreme in (np.minimum, np.maximum)
    )
    text_height = float(np.percentile(bottoms - tops, 65)) + 1 / scale

    x = (lefts + rights) / 2
    rows = fit_rows(x, tops, bottoms, text_height)
    y = rows.level(x, (tops + bottoms) / 2)
    columns = fit_columns(lefts, rights, y, text_height)
    x = columns.straighten(x, y)
    return TextGeometry(
        origin, direction, rows, columns, text_height, _find_bounds(x, y, text_height)
    )


def _find_bounds(x: Vector, y: Vector, text_height: float) -> tuple[float, float, float, float]:
    """Return the extent of the text, leaving out stray marks above and below it."""
    grid_cells = x // (5 * text_height) + 1j * (y // text_height)
    _, cell_indexes, counts = np.unique(grid_cells, return_inverse=True, return_counts=True)
    word_y = y[counts[cell_indexes] >= min(3, counts.max())]
    is_near = (y > word_y.min() - 6 * text_height) & (y < word_y.max() + 6 * text_height)
    x, y = x[is_near], y[is_near]
    return float(x.min()), float(y.min()), float(x.max()), float(y.max())


def _find_glyph_outlines(ink: MatLike) -> list[MatLike]:
    """Return the shapes that have the size of a character."""
    contours, hierarchy = cv2.findContours(ink, cv2.RETR_CCOMP, cv2.CHAIN_APPROX_SIMPLE)
    outlines = []
    for index, contour in enumerate(contours):
        _, _, width, height = cv2.boundingRect(contour)
        is_hole = hierarchy[0, index, 3] >= 0
        if not is_hole and min(width, height) >= 4 and 6 <= max(width, height) <= 120:
            outlines.append(contour.reshape(-1, 2))
    return outlines[:: len(outlines) // MAX_GLYPH_COUNT + 1]


def _estimate_text_direction(centers: Vector) -> complex:
    """Return the most common direction from a glyph to its nearest neighbours."""
    positions = centers.astype(np.complex64)
    sample = positions[:: len(positions) // DIRECTION_SAMPLE_COUNT + 1]
    offsets = positions[np.newaxis] - sample[:, np.newaxis]
    nearest = np.argpartition(np.abs(offsets), (0, 2), axis=1)[:, 1:3]
    degrees = np.degrees(np.angle(np.take_along_axis(offsets, nearest, axis=1))).ravel()
    candidates = np.arange(-45, 135)
    differences = (degrees[np.newaxis] - candidates[:, np.newaxis] + 90) % 180 - 90
    votes = np.exp(-((differences / 10) ** 2)).sum(axis=1)
    return complex(np.exp(1j * np.radians(candidates[votes.argmax()])))
