"""Tells text segments from remnants of rules, creases and the texture of a table top."""

from itertools import compress

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from app.ocr.box import Box

SURROUNDINGS_WIDTH = 14
TEXTURE_PENALTY = 3


def drop_noise_segments(segments: list[Box], image: MatLike) -> list[Box]:
    """Keep the segments that stand out from their surroundings about as well as most text does."""
    if not segments:
        return []
    darkness = cv2.bitwise_not(cv2.blur(image, (3, 3)))
    is_background = np.ones(image.shape, np.bool_)
    for box in segments:
        is_background[box.expand(4, 4).slices] = False
    peaks = np.array([darkness[box.slices].max() for box in segments], np.float64)
    textures = np.array([_measure_texture(darkness, is_background, box) for box in segments])
    paper_texture = np.percentile(textures, 10)
    contrasts = peaks - TEXTURE_PENALTY * np.maximum(textures - 1.5 * paper_texture, 0)
    is_on_paper = textures <= 2 * paper_texture + 5
    widths = np.array([box.width for box in segments])
    typical_peak = np.median(np.repeat(peaks[is_on_paper], widths[is_on_paper]))
    is_wide = np.array([box.width > 2 * box.height for box in segments])
    # A screenshot has no noise, and its grey or coloured text can be much fainter than the rest.
    min_ratios = np.select([textures < 2, ~is_on_paper, is_wide], [0.22, 0.55, 0.3], 0.42)
    return list(compress(segments, contrasts >= typical_peak * min_ratios))


def _measure_texture(darkness: MatLike, is_background: NDArray[np.bool_], box: Box) -> int:
    """Return the typical darkness around `box`, outside every segment.

    A speck at the edge of the paper has texture on one side only, but so has a line above a rule.
    """
    quantile = 0.5 if box.width > 3 * box.height else 0.75
    slices = box.expand(SURROUNDINGS_WIDTH, SURROUNDINGS_WIDTH).slices
    levels = darkness[slices][::2, ::2][is_background[slices][::2, ::2]]
    return int(np.sort(levels, kind="stable")[int(levels.size * quantile)]) if levels.size else 0
