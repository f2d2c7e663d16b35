"""Makes all text dark on light: whole dark themes, and banners, headers and badges."""

import cv2
import numpy as np
from cv2.typing import MatLike

from app.ocr.imaging.ink import create_kernel

POLARITY_SAMPLE_PIXEL_COUNT = 120_000
MAX_PANEL_BRIGHTNESS = 0.8
"""Relative to the paper."""
MIN_TALL_PANEL_HEIGHT = 6
"""In text heights."""
MAX_FINELY_SAMPLED_PIXEL_COUNT = 200_000


def normalize_polarity(image: MatLike) -> MatLike:
    """Invert `image` if its fine detail is lighter than its background, as in dark themes."""
    step = max(1, round((image.size / POLARITY_SAMPLE_PIXEL_COUNT) ** 0.5))
    sample = np.ascontiguousarray(image[::step, ::step])
    detail = sample.astype(np.float32) - cv2.medianBlur(sample, 15)
    return cv2.bitwise_not(image) if (detail * detail * detail).sum() > 0 else image


def invert_dark_panels(image: MatLike, text_height: float) -> MatLike:
    """Turn light text on a dark panel of any size or shape into dark text on light."""
    result, sample = image.copy(), np.ascontiguousarray(image[::4, ::4])
    # Closing follows shadows but also tall panels, so these are compared with the brightest paper.
    kernel = create_kernel(text_height * 3, text_height * 3)
    paper = cv2.morphologyEx(sample, cv2.MORPH_CLOSE, kernel)
    brightest = int(np.percentile(paper[::4, ::4], 95))
    for contour in _find_panels(sample, np.full_like(sample, brightest), text_height / 4):
        is_tall = cv2.boundingRect(contour)[3] * 4 > MIN_TALL_PANEL_HEIGHT * text_height
        # A header that runs into a shadow forms one tall region of two levels.
        if is_tall and _measure_level_spread(sample, contour) < 0.17 * brightest:
            _repaint_panel(result, contour * 4, brightest, text_height)
    sample = np.ascontiguousarray(result[::2, ::2])
    # Without the blur, closing would take the peaks of sensor noise for the paper.
    paper = cv2.morphologyEx(cv2.blur(sample, (3, 3))[::2, ::2].copy(), cv2.MORPH_CLOSE, kernel)
    paper = cv2.resize(paper, sample.shape[::-1], interpolation=cv2.INTER_NEAREST)
    for contour in _find_panels(sample, paper, text_height / 2):
        left, top, _, _ = cv2.boundingRect(contour)
        _repaint_panel(result, contour * 2, int(paper[top, left]), text_height)
    return result


def _find_panels(image: MatLike, paper: MatLike, text_height: float) -> list[MatLike]:
    """Return the outlines of the dark regions that are solid but for the strokes of their text."""
    solid = cv2.compare(image, cv2.convertScaleAbs(paper, alpha=MAX_PANEL_BRIGHTNESS), cv2.CMP_LT)
    contours, hierarchy = cv2.findContours(solid, cv2.RETR_CCOMP, cv2.CHAIN_APPROX_SIMPLE)
    strokes = [
        contour
        for index, contour in enumerate(contours)
        if hierarchy[0, index, 3] >= 0
        and cv2.contourArea(contour) < 0.5 * text_height * cv2.arcLength(contour, closed=True)
    ]
    cv2.drawContours(solid, strokes, -1, 255, cv2.FILLED)
    panel_kernel = create_kernel(text_height * 1.8, text_height * 1.2)
    cores = cv2.morphologyEx(solid, cv2.MORPH_OPEN, panel_kernel)
    # Opening cuts off the round ends of a badge.
    panels = cv2.bitwise_and(
        solid, cv2.dilate(cores, create_kernel(text_height * 0.6, text_height * 0.6))
    )
    # The bowl of a large bold 6 or 9 is solid too, but it is only a part of its shape.
    for left, top, width, height in map(cv2.boundingRect, contours):
        if 2 * text_height < height < 5 * text_height and width < 0.9 * height:
            panels[top : top + height, left : left + width] = 0
    return [
        contour
        for contour in cv2.findContours(panels, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)[0]
        if _is_panel_shaped(contour, text_height)
    ]


def _measure_level_spread(image: MatLike, contour: MatLike) -> float:
    """Return how much the background inside `contour` varies; text is too sparse to count."""
    mask = cv2.drawContours(np.zeros_like(image), [contour], 0, 255, cv2.FILLED)
    dark_level, light_level = np.percentile(image[mask > 0], [5, 75])
    return float(light_level - dark_level)


def _is_panel_shaped(contour: MatLike, text_height: float) -> bool:
    """False for large bold characters, whose counters would pass for light text."""
    _, _, width, height = cv2.boundingRect(contour)
    # The stubs of a grid, or the curl of a page, make a table's header less convex.
    min_solidity = 0.8 if width > 5 * height else 0.93
    is_convex = cv2.contourArea(contour) > min_solidity * cv2.contourArea(cv2.convexHull(contour))
    return height > MIN_TALL_PANEL_HEIGHT * text_height or (is_convex and width > 0.95 * height)


def _repaint_panel(image: MatLike, contour: MatLike, paper: int, text_height: float) -> None:
    """Repaint the inside of `contour` in place as dark text on `paper`, if it holds text."""
    left, top, width, height = cv2.boundingRect(contour)
    left, top = max(0, left - 5), max(0, top - 5)
    region = image[top : top + height + 11, left : left + width + 11]
    mask = np.zeros_like(region)
    cv2.drawContours(mask, [contour], 0, 255, cv2.FILLED, offset=(-left, -top))
    inside = cv2.erode(mask, create_kernel(7, 7))
    if not inside[::4, ::4].any():
        return
    typical = np.median(region[(inside > 0) & (cv2.erode(inside, create_kernel(5, 5)) == 0)])
    outside = cv2.subtract(
        cv2.dilate(mask, create_kernel(11, 11)), cv2.dilate(mask, create_kernel(7, 7))
    )
    # A shadow has a gradual edge.
    if outside.any() and np.percentile(region[outside > 0], 75) - typical < 0.12 * paper:
        return
    panel = np.where(inside, region, np.uint8(typical))
    step = 2 if panel.size < MAX_FINELY_SAMPLED_PIXEL_COUNT else 4
    sample = np.ascontiguousarray(panel[::step, ::step])
    detail = sample.astype(np.int16) - cv2.medianBlur(sample, int(2 * text_height / step) | 1)
    darkest, lower, contrast = np.percentile(detail[inside[::step, ::step] > 0], [0.3, 20, 99.7])
    is_light = contrast > max(0.15 * paper, -2 * darkest, -8 * lower)
    # The round ends of a grey badge would survive flattening, and read as brackets.
    is_grey_badge = -darkest > max(0.15 * paper, 2 * contrast) and width < 12 * text_height
    if not (is_light or (is_grey_badge and height < 5 * text_height)):
        return
    operation, peak = (cv2.MORPH_TOPHAT, contrast) if is_light else (cv2.MORPH_BLACKHAT, -darkest)
    text = cv2.morphologyEx(panel, operation, create_kernel(text_height, text_height))
    repainted = cv2.subtract(
        np.full_like(text, paper), cv2.convertScaleAbs(text, alpha=0.85 * paper / peak)
    )
    cv2.copyTo(repainted, cv2.dilate(mask, create_kernel(11, 11)), region)
