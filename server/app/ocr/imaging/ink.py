"""Separates ink from background, under any illumination."""

import cv2
import numpy as np
from cv2.typing import MatLike

from app.ocr.box import Box

MIN_INK_CONTRAST = 22


def create_kernel(width: float, height: float) -> MatLike:
    """Return a rectangular kernel with odd sides, so that morphology shifts nothing."""
    return np.ones((int(height) | 1, int(width) | 1), np.uint8)


def flatten_illumination(image: MatLike, kernel_size: float) -> MatLike:
    """Divide out shadows and shading; features narrower than `kernel_size` remain."""
    smooth = cv2.blur(image, (3, 3))
    background = cv2.morphologyEx(smooth, cv2.MORPH_CLOSE, create_kernel(kernel_size, kernel_size))
    # The floor stops the division from amplifying the noise of a dark table top into ink.
    floor = int(np.percentile(background[::8, ::8], 90) * 0.6) + 1
    darkness = cv2.divide(cv2.subtract(background, image), np.maximum(background, floor), scale=255)
    return cv2.bitwise_not(darkness)


def threshold_ink(flat_image: MatLike, window_size: float, max_paper_noise: float) -> MatLike:
    """Return a mask of the pixels at least 40% as dark as the darkest ink within the window.

    An area with over `max_paper_noise` times the paper's usual noise counts as textured.
    """
    darkness = cv2.bitwise_not(cv2.GaussianBlur(flat_image, (3, 3), 0))
    peak = cv2.dilate(darkness, create_kernel(window_size, window_size))
    is_dark = cv2.compare(darkness, cv2.convertScaleAbs(peak, alpha=0.4), cv2.CMP_GT)
    floor = _estimate_contrast_floor(darkness[::6, ::6].copy(), peak[::6, ::6], max_paper_noise)
    floor = cv2.resize(floor, darkness.shape[::-1], interpolation=cv2.INTER_NEAREST)
    return cv2.bitwise_and(is_dark, cv2.compare(peak, floor, cv2.CMP_GT))


def _estimate_contrast_floor(darkness: MatLike, peak: MatLike, max_paper_noise: float) -> MatLike:
    """Return the darkness that ink must reach: little on clean paper, much on a textured table."""
    # Most of a page is blank, so the local median measures noise or texture.
    noise = cv2.medianBlur(darkness, 25)
    floor = cv2.convertScaleAbs(noise, alpha=2.5, beta=MIN_INK_CONTRAST)
    is_ink = peak > cv2.convertScaleAbs(noise, alpha=6, beta=2 * MIN_INK_CONTRAST)
    if not is_ink.any():
        return floor
    typical_peak = float(np.percentile(peak[is_ink], 75))
    paper_noise = float(np.percentile(noise[is_ink], 40))
    nearby_noise = cv2.dilate(noise, create_kernel(15, 15))
    texture = np.maximum(nearby_noise - max_paper_noise * paper_noise, 0)
    texture_floor = np.clip(floor + 12 * texture, 0.2 * typical_peak, 0.62 * typical_peak)
    return cv2.max(floor, texture_floor.astype(np.uint8))


def find_components(ink: MatLike) -> list[Box]:
    """Return the bounding box of each connected shape in the mask `ink`."""
    contours, hierarchy = cv2.findContours(ink, cv2.RETR_CCOMP, cv2.CHAIN_APPROX_SIMPLE)
    rectangles = (
        cv2.boundingRect(contour)
        for index, contour in enumerate(contours)
        if hierarchy[0, index, 3] < 0
    )
    return [Box(left, top, left + width, top + height) for left, top, width, height in rectangles]
