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
        return y - self.get_terms(x, y) @ self.coefficients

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
            residuals = (differences - terms @ model.coefficients) / (tolerance * text_height)
            weighted = terms.T * np.exp(-residuals * residuals)
            coefficients = np.linalg.solve(weighted @ terms + ROW_PRIOR, weighted @ differences)
            model = RowModel(coefficients, extent)
    return model


def fit_columns(lefts: Vector, rights: Vector, y: Vector, text_height: float) -> ColumnModel:
    """Fit to the starts and the ends of text runs. `y` is the levelled centre of each glyph."""
    starts = _find_run_starts(lefts, rights, y, text_height)
    ends = _find_run_starts(-rights, -lefts, y, text_height)
    edge_sets = ((lefts[starts], y[starts]), (rights[ends], y[ends]))

    def measure_alignment(model: ColumnModel) -> int:
        return sum(
            _measure_sharpness(model.straighten(edge_x, edge_y) / (0.12 * text_height))
            for edge_x, edge_y in edge_sets
        )

    extent = max(float(np.abs(lefts).max()), 10 * text_height)
    candidates = [
        ColumnModel(float(shear), float(convergence) / extent)
        for shear in np.linspace(-0.12, 0.12, 25)
        for convergence in np.linspace(-0.12, 0.12, 17)
    ]
    best, unchanged = max(candidates, key=measure_alignment), ColumnModel(0, 0)
    return best if measure_alignment(best) > 1.2 * measure_alignment(unchanged) else unchanged


def _find_initial_slope(x: Vector, y: Vector, text_height: float) -> float:
    slopes: list[float] = np.linspace(-0.16, 0.16, 41).tolist()
    return max(slopes, key=lambda slope: _measure_sharpness((y - slope * x) / (0.25 * text_height)))


def _measure_sharpness(positions: Vector) -> int:
    """Return a score that grows as `positions` gather into fewer unit-wide bins."""
    counts = np.convolve(np.bincount((positions - positions.min()).astype(np.intp)), (1, 2, 1))
    return int(counts @ counts)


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
