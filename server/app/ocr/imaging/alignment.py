"""Fits the smooth distortion that makes rows horizontal and columns vertical.

Coordinates are centred on the text, and already rotated to within a few degrees of level.
"""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

Vector = NDArray[np.float64]

MAX_ANCHOR_COUNT = 160
MAX_PAIR_COUNT = 6000
MAX_COLUMN_EDGE_COUNT = 150
PAIR_DISTANCES_IN_TEXT_HEIGHTS = (4, 8, 14, 24, 45, 200)
# Slope is free; the prior holds convergence and curl at zero unless the text shows them.
ROW_PRIOR = np.diag([1e-6, 0.002, 0.004, 0.03, 0.03])


@dataclass(frozen=True)
class RowModel:
    """A row's vertical displacement: slope, perspective convergence and page curl."""

    coefficients: Vector
    extent: float

    def get_terms(self, x: Vector, y: Vector) -> Vector:
        u, v = x / self.extent, y / self.extent
        return np.stack([u, u * v, u * u, u * u * u, u * u * v], axis=-1)

    def level(self, x: Vector, y: Vector) -> Vector:
        return y - _combine_terms(self.get_terms(x, y), self.coefficients)

    def restore(self, x: Vector, level_y: Vector) -> Vector:
        """Invert `level`, which is linear in y."""
        offset = self.level(x, np.zeros_like(x))
        return (level_y - offset) / (self.level(x, np.ones_like(x)) - offset)


@dataclass(frozen=True)
class ColumnModel:
    """A column's horizontal displacement: shear and perspective convergence."""

    shear: float
    convergence: float

    def straighten(self, x: Vector, y: Vector) -> Vector:
        return (x - self.shear * y) / (1 + self.convergence * y)

    def restore(self, straight_x: Vector, y: Vector) -> Vector:
        return straight_x * (1 + self.convergence * y) + self.shear * y


def fit_rows(x: Vector, tops: Vector, bottoms: Vector, text_height: float) -> RowModel:
    """Fit to pairs of glyphs whose tops or bottoms line up, admitting distant pairs last.

    Near pairs fix the shape well enough that a distant pair cannot join two different rows.
    """
    extent = max(float(np.abs(x).max()), 10 * text_height)
    slope = _find_initial_slope(x, (tops + bottoms) / 2, text_height)
    model = RowModel(np.array([slope * extent, 0, 0, 0, 0]), extent)
    anchors = np.arange(0, len(x), len(x) // MAX_ANCHOR_COUNT + 1)
    distances = np.abs(x[anchors, np.newaxis] - x) / text_height
    for max_distance in PAIR_DISTANCES_IN_TEXT_HEIGHTS:
        middles = model.level(x, (tops + bottoms) / 2)
        is_same_row = np.abs(middles[anchors, np.newaxis] - middles) < 0.5 * text_height
        anchor_indexes, second = np.nonzero(is_same_row & (distances < max_distance))
        step = len(second) // MAX_PAIR_COUNT + 1
        first, second = anchors[anchor_indexes[::step]], second[::step]
        differences = np.concatenate([y[first] - y[second] for y in (tops, bottoms)])
        all_terms = [model.get_terms(x, y) for y in (tops, bottoms)]
        terms = np.concatenate([values[first] - values[second] for values in all_terms])
        for tolerance in (0.25, 0.15, 0.1):
            residuals = (differences - _combine_terms(terms, model.coefficients)) / (
                tolerance * text_height
            )
            weighted = terms.T * np.exp(-residuals * residuals)
            normal_matrix = np.einsum("ip,pj->ij", weighted, terms) + ROW_PRIOR
            coefficients = np.linalg.solve(normal_matrix, _combine_terms(weighted, differences))
            model = RowModel(coefficients, extent)
    return model


def fit_columns(lefts: Vector, rights: Vector, y: Vector, text_height: float) -> ColumnModel:
    """Fit to the starts and the ends of text runs. `y` is the levelled centre of each glyph."""
    starts = _find_run_starts(lefts, rights, y, text_height)
    ends = _find_run_starts(-rights, -lefts, y, text_height)
    extent = max(float(np.abs(lefts).max()), 10 * text_height)
    shears, convergences = (
        grid.reshape(-1, 1)
        for grid in np.meshgrid(np.linspace(-0.12, 0.12, 25), np.linspace(-0.12, 0.12, 17) / extent)
    )
    scores = np.zeros(len(shears))
    for edge_x, edge_y in ((lefts[starts], y[starts]), (rights[ends], y[ends])):
        positions = (edge_x - shears * edge_y) / np.maximum(1 + convergences * edge_y, 0.5)
        scores += _measure_sharpness(positions / (0.12 * text_height))
    best, undistorted = scores.argmax(), len(scores) // 2
    if scores[best] < 1.2 * scores[undistorted]:
        return ColumnModel(0, 0)
    return ColumnModel(shears[best].item(), convergences[best].item())


def measure_alignment(y: Vector, text_height: float) -> float:
    """Return how closely the values of `y` gather on a few lines."""
    return float(_measure_sharpness(y[np.newaxis] / (0.05 * text_height))[0]) / len(y) ** 2


def _combine_terms(terms: Vector, weights: Vector) -> Vector:
    # Unlike `@`, einsum starts no BLAS threads, which would spin on the cores that the API needs.
    return np.asarray(np.einsum("...i,i->...", terms, weights))


def _find_initial_slope(x: Vector, y: Vector, text_height: float) -> float:
    slopes = np.linspace(-0.16, 0.16, 41)
    scores = _measure_sharpness((y - slopes[:, np.newaxis] * x) / (0.25 * text_height))
    return float(slopes[scores.argmax()])


def _measure_sharpness(positions: Vector) -> Vector:
    """Score each row of `positions`: the fewer unit-wide bins it gathers in, the higher."""
    bins = (positions - positions.min(axis=1, keepdims=True)).astype(np.intp) + 2
    row_count, bin_count = len(bins), int(bins.max()) + 3
    bins += np.arange(row_count)[:, np.newaxis] * bin_count
    counts = np.bincount(bins.ravel(), minlength=row_count * bin_count).reshape(row_count, -1)
    smooth = counts[:, :-2] + 2 * counts[:, 1:-1] + counts[:, 2:]
    return np.asarray(np.einsum("ij,ij->i", smooth, smooth), np.float64)


def _find_run_starts(
    lefts: Vector, rights: Vector, y: Vector, text_height: float
) -> NDArray[np.intp]:
    """Return the indexes of the glyphs that have no neighbour on their left."""
    order = np.argsort(y)
    starts: list[int] = []
    for row in np.split(order, np.nonzero(np.diff(y[order]) > 0.3 * text_height)[0] + 1):
        row = row[np.argsort(lefts[row])]
        gaps = lefts[row][1:] - np.maximum.accumulate(rights[row])[:-1]
        starts.extend(row[np.concatenate([[True], gaps > 2 * text_height])])
    return np.array(starts[:: len(starts) // MAX_COLUMN_EDGE_COUNT + 1])
