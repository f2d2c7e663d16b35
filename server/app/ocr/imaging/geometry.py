"""Estimates rotation and perspective from the text itself, so page edges need not be visible."""

import math
from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from app.ocr.imaging.ink import flatten_illumination, threshold_ink

Points = NDArray[np.float64]
Matrix = NDArray[np.float64]

ANALYSIS_PIXEL_COUNT = 2_000_000
MIN_GLYPH_COUNT = 8
MAX_GLYPH_COUNT = 6000
MAX_SAMPLE_POINT_COUNT = 5000
DIRECTION_SAMPLE_COUNT = 400


@dataclass(frozen=True)
class TextGeometry:
    homography: Matrix
    """Maps image pixels to coordinates in which text lines are horizontal."""
    text_height: float
    glyph_centers: Points
    """In the coordinates of `homography`."""


def estimate_text_geometry(image: MatLike) -> TextGeometry | None:
    """Return None if `image` has too few glyph-like shapes to hold text."""
    scale = min(1.0, math.sqrt(ANALYSIS_PIXEL_COUNT / image.size))
    size = (math.ceil(image.shape[1] * scale), math.ceil(image.shape[0] * scale))
    reduced = cv2.resize(image, size, interpolation=cv2.INTER_LINEAR)
    ink = threshold_ink(flatten_illumination(reduced, 21), 15)
    glyphs = [contour / scale for contour in _find_glyph_contours(ink)]
    if len(glyphs) < MIN_GLYPH_COUNT:
        return None

    centers = np.array([(glyph.min(axis=0) + glyph.max(axis=0)) / 2 for glyph in glyphs])
    origin = centers.mean(axis=0)
    angle = _estimate_text_direction(centers)
    cosine, sine = math.cos(angle), math.sin(angle)
    rotation = np.array([[cosine, sine, 0], [-sine, cosine, 0], [0, 0, 1]])
    rotation = rotation @ create_translation(-origin[0], -origin[1])
    heights = [np.ptp(glyph @ rotation[1, :2]) + 1 / scale for glyph in glyphs]
    text_height = float(np.percentile(heights, 65))

    outline = np.concatenate(glyphs)
    outline = outline[:: len(outline) // MAX_SAMPLE_POINT_COUNT + 1]
    alignment = fit_line_alignment(transform_points(outline, rotation), text_height / 4)
    homography = alignment @ rotation
    return TextGeometry(homography, text_height, transform_points(centers, homography))


def create_translation(offset_x: float, offset_y: float) -> Matrix:
    return np.array([[1, 0, offset_x], [0, 1, offset_y], [0, 0, 1]], np.float64)


def transform_points(points: Points, homography: Matrix) -> Points:
    projected = points @ homography[:, :2].T + homography[:, 2]
    return projected[:, :2] / projected[:, 2:]


def fit_line_alignment(points: Points, bin_size: float) -> Matrix:
    """Return the homography that packs `points`, centred on the origin, into the fewest rows.

    It has two parameters: the slope of the rows, and their convergence to a vanishing point.
    """
    x, y = points.T
    extent = max(float(np.abs(points).max()), 1.0)

    def measure_sharpness(parameters: tuple[float, float]) -> float:
        slope, convergence = parameters
        positions = (y - slope * x) / (1 + convergence * x / extent) / bin_size
        # Scaling to a fixed spread stops the search from favouring a smaller image.
        positions *= y_spread / max(float(positions.std()), 1e-6) if convergence else 1
        counts = np.bincount((2 * (positions - positions.min())).astype(np.intp))
        smooth_counts = np.convolve(counts, (1, 2, 1))
        return float(smooth_counts @ smooth_counts)

    slope = max(np.linspace(-0.16, 0.16, 33), key=lambda value: measure_sharpness((value, 0)))
    y_spread = float((y - slope * x).std()) / bin_size
    best = (float(slope), 0.0)
    for slope_step, convergence_step, step_count in (
        (0.008, 0.025, 6),
        (0.003, 0.008, 2),
        (0.001, 0.003, 2),
    ):
        steps = sorted(range(-step_count, step_count + 1), key=abs)
        candidates = [
            (best[0] + slope_index * slope_step, best[1] + convergence_index * convergence_step)
            for slope_index in steps[:7]
            for convergence_index in steps
        ]
        best = max(candidates, key=measure_sharpness)
    return np.array([[1, best[0], 0], [-best[0], 1, 0], [best[1] / extent, 0, 1]], np.float64)


def _find_glyph_contours(ink: MatLike) -> list[Points]:
    """Return the outlines of the shapes that have the size and proportions of a character."""
    contours, hierarchy = cv2.findContours(ink, cv2.RETR_CCOMP, cv2.CHAIN_APPROX_NONE)
    glyphs = []
    for index, contour in enumerate(contours):
        _, _, width, height = cv2.boundingRect(contour)
        is_hole = hierarchy[0, index, 3] >= 0
        if not is_hole and min(width, height) >= 4 and 6 <= max(width, height) <= 120:
            glyphs.append(contour.reshape(-1, 2).astype(np.float64))
    return glyphs[:: len(glyphs) // MAX_GLYPH_COUNT + 1]


def _estimate_text_direction(centers: Points) -> float:
    """Return the most common direction from a glyph to its nearest neighbours, in radians."""
    positions = (centers[:, 0] + 1j * centers[:, 1]).astype(np.complex64)
    sample = positions[:: len(positions) // DIRECTION_SAMPLE_COUNT + 1]
    offsets = positions[np.newaxis] - sample[:, np.newaxis]
    nearest = np.argpartition(np.abs(offsets), (0, 2), axis=1)[:, 1:3]
    degrees = np.degrees(np.angle(np.take_along_axis(offsets, nearest, axis=1))).ravel()
    candidates = np.arange(-45, 135)
    differences = (degrees[np.newaxis] - candidates[:, np.newaxis] + 90) % 180 - 90
    votes = np.exp(-((differences / 10) ** 2)).sum(axis=1)
    return math.radians(candidates[votes.argmax()])
