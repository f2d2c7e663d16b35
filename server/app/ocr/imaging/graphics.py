"""Finds the ink that is not text: table rules, dotted leaders, outlines and arrows."""

import cv2
import numpy as np
from cv2.typing import MatLike, Rect

from app.ocr.box import Box
from app.ocr.imaging.ink import create_kernel, find_components

MIN_FAINT_LEVEL = 200


def find_graphics(flat_image: MatLike, ink: MatLike, text_height: float) -> MatLike:
    """Return a mask of the lines in `ink`, with their blurred edges."""
    contours, hierarchy = cv2.findContours(ink, cv2.RETR_TREE, cv2.CHAIN_APPROX_SIMPLE)
    rectangles = [cv2.boundingRect(contour) for contour in contours]
    graphics = _find_rules(ink, rectangles, text_height)
    for index, (_, _, width, height) in enumerate(rectangles):
        is_corner_sized = 1.2 * text_height < height < 5 * text_height and width < 15 * text_height
        if is_corner_sized and hierarchy[0, index, 3] < 0:
            _mark_if_faint(graphics, contours[index], flat_image)
        is_badge_sized = 1.3 * text_height < height < 5 * text_height and width > 0.95 * height
        hole_index = hierarchy[0, index, 2]
        if is_badge_sized and hole_index >= 0 and hierarchy[0, hole_index, 2] >= 0:
            _mark_outline(graphics, contours[index], contours[hole_index])
    graphics = cv2.dilate(graphics, create_kernel(5, 5))
    for dot in _find_leader_dots(cv2.subtract(ink, graphics), text_height):
        corners = (dot.left - 2, dot.top - 2), (dot.right + 1, dot.bottom + 1)
        cv2.rectangle(graphics, *corners, 255, cv2.FILLED)
    return graphics


def is_arrow(shape: MatLike) -> bool:
    """True if the mask `shape` is an arrow or a solid triangle that points up or down."""
    return any(_is_up_arrow(rows) or _is_up_triangle(rows) for rows in (shape, shape[::-1]))


def _is_up_arrow(shape: MatLike) -> bool:
    """True for a thin, centred shaft under a head that narrows to a tip."""
    height, width = shape.shape
    if width >= 0.9 * height:
        return False
    lefts, rights = (np.argmax(rows > 0, axis=1) for rows in (shape, shape[:, ::-1]))
    margins = np.minimum(lefts, rights)
    return bool(
        np.abs(lefts - rights).max() <= max(2, 0.25 * width)
        and min(margins[0], margins[int(0.55 * height) :].min()) >= max(2, 0.2 * width)
    )


def _is_up_triangle(shape: MatLike) -> bool:
    height, width = shape.shape
    if not 0.8 < width / height < 1.5:
        return False
    offsets = np.abs(np.linspace(-1, 1, width))
    triangle = offsets <= np.linspace(0.1, 1.1, height)[:, np.newaxis]
    return bool(np.mean(triangle == (shape > 0)) > 0.9)


def _find_rules(ink: MatLike, rectangles: list[Rect], text_height: float) -> MatLike:
    horizontal = cv2.morphologyEx(ink, cv2.MORPH_OPEN, create_kernel(text_height * 4, 1))
    vertical = cv2.morphologyEx(ink, cv2.MORPH_OPEN, create_kernel(1, text_height * 2))
    # The stems of large type are as long as a short rule, but thick or part of a wider shape.
    for left, top, width, height in rectangles:
        if 2 * text_height <= height < 5 * text_height and 0.13 < width / height < 1.3:
            vertical[top : top + height, left : left + width] = 0
    return cv2.max(horizontal, vertical)


def _mark_if_faint(mask: MatLike, contour: MatLike, flat_image: MatLike) -> None:
    """Only parts of a faint grid are ink, and its corners are too short to be found as rules."""
    left, top, width, height = cv2.boundingRect(contour)
    area = np.s_[top : top + height, left : left + width]
    shape = np.zeros((height, width), np.uint8)
    cv2.drawContours(shape, [contour], 0, 255, cv2.FILLED, offset=(-left, -top))
    if cv2.minMaxLoc(cv2.blur(flat_image[area], (3, 3)), shape)[0] > MIN_FAINT_LEVEL:
        mask[area] = cv2.max(mask[area], shape)


def _mark_outline(mask: MatLike, contour: MatLike, hole: MatLike) -> None:
    """Add the band between `contour` and its `hole` to `mask`, if it is thin and convex."""
    if cv2.contourArea(hole) > 0.65 * cv2.contourArea(cv2.convexHull(contour)):
        cv2.drawContours(mask, [contour, hole], -1, 255, cv2.FILLED)


def _find_leader_dots(ink: MatLike, text_height: float) -> list[Box]:
    """Return the parts of dotted and dashed lines, which Tesseract reads as digits."""
    dots = [box for box in find_components(ink) if box.height < 0.36 * text_height]
    runs: list[list[Box]] = []
    open_runs: list[list[Box]] = []
    for dot in sorted(dots, key=lambda box: box.left):
        open_runs = [run for run in open_runs if dot.left - run[-1].right < 0.85 * text_height]
        for run in open_runs:
            is_level = abs(dot.center_y - run[-1].center_y) < 0.15 * text_height
            if is_level and not ink[int(dot.center_y), run[-1].right : dot.left].any():
                run.append(dot)
                break
        else:
            runs.append([dot])
            open_runs.append(runs[-1])
    return [
        dot
        for run in runs
        if len(run) >= 4 and run[-1].right - run[0].left > 1.5 * text_height
        for dot in run
    ]
