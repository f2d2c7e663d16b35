"""Estimates rotation and distortion from the text itself, so page edges need not be visible."""

import math
from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from app.ocr.imaging.alignment import (
    ColumnModel,
    RowModel,
    Vector,
    fit_columns,
    fit_rows,
    measure_alignment,
)
from app.ocr.imaging.ink import create_kernel, flatten_illumination, threshold_ink

ANALYSIS_PIXEL_COUNT = 2_500_000
MIN_GLYPH_COUNT = 8
MAX_GLYPH_COUNT = 3000
DIRECTION_SAMPLE_COUNT = 300

Bounds = tuple[float, float, float, float]


@dataclass(frozen=True)
class TextGeometry:
    """Relates image pixels to page coordinates, in which rows and columns are straight."""

    origin: complex
    direction: complex
    """The unit vector along the text, in the image."""
    rows: RowModel
    columns: ColumnModel
    text_height: float
    bounds: Bounds
    """The left, top, right and bottom of the text, in page coordinates."""

    def map_to_image(self, x: Vector, y: Vector) -> tuple[Vector, Vector]:
        rotated_x = self.columns.restore(x, y)
        points = (rotated_x + 1j * self.rows.restore(rotated_x, y)) * self.direction + self.origin
        return points.real, points.imag


def estimate_text_geometry(image: MatLike) -> TextGeometry | None:
    """Return None if `image` has too few glyph-like shapes to hold text."""
    scale = min(1.0, math.sqrt(ANALYSIS_PIXEL_COUNT / image.size))
    size = (math.ceil(image.shape[1] * scale), math.ceil(image.shape[0] * scale))
    reduced = cv2.resize(image, size)
    ink = threshold_ink(flatten_illumination(reduced, 21), 15, max_paper_noise=1.3)
    outlines = _find_glyph_outlines(ink)
    if len(outlines) < MIN_GLYPH_COUNT:
        return None

    pixel_x, pixel_y = np.concatenate(outlines).T
    points = (pixel_x + 1j * pixel_y) / scale
    starts = np.cumsum([0, *map(len, outlines[:-1])])
    centers = np.add.reduceat(points, starts) / [len(outline) for outline in outlines]
    origin, direction = complex(centers.mean()), _estimate_text_direction(centers)

    def measure_glyphs(direction: complex) -> Vector:
        """Return the lefts, rights, tops and bottoms of the shapes that are as high as text."""
        rotated = (points - origin) / direction
        edges = np.stack(
            [
                extreme.reduceat(values, starts)
                for values in (rotated.real, rotated.imag)
                for extreme in (np.minimum, np.maximum)
            ]
        )
        return edges[:, _select_text_sized(edges[1] - edges[0], edges[3] - edges[2])]

    lefts, rights, tops, bottoms = measure_glyphs(direction)
    text_height = float(np.percentile(bottoms - tops, 65)) + 1 / scale
    rows = fit_rows((lefts + rights) / 2, tops, bottoms, text_height)
    # A screenshot is level already, and a fit to its few lines would only bend it.
    axis = 1 if abs(direction.real) > abs(direction.imag) else 1j
    axis_edges = measure_glyphs(axis)
    fitted_bottoms = rows.level((lefts + rights) / 2, bottoms)
    if measure_alignment(axis_edges[3], text_height) > 0.85 * measure_alignment(
        fitted_bottoms, text_height
    ):
        direction, rows = axis, RowModel(np.zeros_like(rows.coefficients), rows.extent)
        lefts, rights, tops, bottoms = axis_edges

    x = (lefts + rights) / 2
    y = rows.level(x, (tops + bottoms) / 2)
    columns = fit_columns(lefts, rights, y, text_height)
    bounds = _find_bounds(columns.straighten(x, y), y, rights - lefts, text_height)
    if direction == 1 and not rows.coefficients.any():
        bounds = _include_light_text(bounds, reduced, scale, origin)
    return TextGeometry(origin, direction, rows, columns, text_height, bounds)


def _select_text_sized(widths: Vector, heights: Vector) -> NDArray[np.bool_]:
    """Dashes, specks and wood grain can outnumber the characters, but they are thinner."""
    thicknesses = np.minimum(widths, heights) * (heights < 3 * widths)
    # The cap stops a few large shapes from outweighing the text.
    weights = np.minimum(thicknesses, np.sort(thicknesses)[-3 * MIN_GLYPH_COUNT :][0]) ** 2 + 1
    typical_height = np.quantile(heights, 0.5, weights=weights, method="inverted_cdf")
    return (heights >= 0.33 * typical_height) & (heights <= 4 * typical_height)


def _find_bounds(x: Vector, y: Vector, widths: Vector, text_height: float) -> Bounds:
    """Return the extent of the text, leaving out stray marks above and below it."""
    grid_cells = x // (5 * text_height) + 1j * (y // text_height)
    _, cell_indexes = np.unique(grid_cells, return_inverse=True)
    coverage = np.bincount(cell_indexes, np.minimum(widths, 1.2 * text_height))
    word_y = y[coverage[cell_indexes] >= min(1.6 * text_height, coverage.max())]
    # Short cells form no words, so the extent grows for as long as the lines are close together.
    ordered = np.sort(y)
    blocks = np.split(ordered, np.flatnonzero(np.diff(ordered) > 5 * text_height) + 1)
    kept = [block for block in blocks if block[-1] >= word_y.min() and block[0] <= word_y.max()]
    is_near = (y >= kept[0][0]) & (y <= kept[-1][-1])
    x, y, widths = x[is_near], y[is_near], widths[is_near]
    return (x - widths / 2).min(), y.min(), (x + widths / 2).max(), y.max()


def _include_light_text(bounds: Bounds, image: MatLike, scale: float, origin: complex) -> Bounds:
    """Extend the `bounds` of a level `image` to its banners, whose light text is not ink."""
    strokes = cv2.morphologyEx(image, cv2.MORPH_TOPHAT, create_kernel(7, 7))
    left, top, width, height = cv2.boundingRect(
        cv2.threshold(strokes, 50, 255, cv2.THRESH_BINARY)[1]
    )
    if width == 0:
        return bounds
    start, end = (
        corner / scale - origin
        for corner in (complex(left, top), complex(left + width, top + height))
    )
    return (
        min(bounds[0], start.real),
        min(bounds[1], start.imag),
        max(bounds[2], end.real),
        max(bounds[3], end.imag),
    )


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
