"""Shape checks for the features of printed numbers that Tesseract consistently misreads."""

from itertools import pairwise

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from app.ocr.box import Box
from app.ocr.imaging.graphics import is_arrow
from app.ocr.imaging.ink import find_components

MAX_SPREAD_SHAPE_COUNT = 16


def clean_digits(image: MatLike, text_height: int) -> MatLike:
    """`image` is one line of black text on white."""
    return _erase_arrows(_hollow_zeros(image, text_height), text_height)


def spread_glyphs(image: MatLike, text_height: int) -> MatLike:
    """Move the shapes apart, since Tesseract skips a point that is tucked under a digit."""
    _, ink = cv2.threshold(image, 130, 255, cv2.THRESH_BINARY_INV)
    count, labels, _, centroids = cv2.connectedComponentsWithStats(ink)
    if count > MAX_SPREAD_SHAPE_COUNT:
        return image
    spacing, width = round(0.12 * text_height), image.shape[1]
    result = np.full((image.shape[0], width + spacing * count), 255, np.uint8)
    for index, label in enumerate(np.argsort(centroids[1:, 0]) + 1):
        mask = cv2.dilate((labels == label).astype(np.uint8), np.ones((3, 3), np.uint8))
        target = result[:, index * spacing : index * spacing + width]
        np.minimum(target, np.where(mask, image, 255).astype(np.uint8), out=target)
    return result


def _erase_arrows(image: MatLike, text_height: int) -> MatLike:
    """Erase a high or low arrow at either end, which otherwise reads as 1, 4 or 7."""
    _, ink = cv2.threshold(image, 170, 255, cv2.THRESH_BINARY_INV)
    glyphs = [box for box in find_components(ink) if box.height > 0.5 * text_height]
    glyphs.sort(key=lambda box: box.left)
    result = image.copy()
    for box in (glyphs[0], glyphs[-1]) if len(glyphs) > 1 else ():
        shape = ink[box.slices]
        if is_arrow(shape):
            result[:, max(0, box.left - 2) : box.right + 2] = 255
    return result


def _hollow_zeros(image: MatLike, text_height: int) -> MatLike:
    """Erase the dot or slash inside monospace zeros, which makes them read as 6, 8 or 9."""
    result = image.copy()
    _, ink = cv2.threshold(image, 140, 255, cv2.THRESH_BINARY_INV)
    for contour in cv2.findContours(ink, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)[0]:
        left, top, width, height = cv2.boundingRect(contour)
        if height < 0.6 * text_height or not 0.42 < width / height < 0.95:
            continue
        area, center = cv2.contourArea(contour), (left + width // 2, top + height // 2)
        # A zero is the only digit with a convex outline; an 8 fills at most 93% of its hull.
        is_oval = 0.945 * cv2.contourArea(cv2.convexHull(contour)) < area < 0.87 * width * height
        if is_oval and image[center[1], center[0]] < 200:
            axes = (round(width * 0.25), round(height * 0.34))
            cv2.ellipse(result, center, axes, 0, 0, 360, 255, cv2.FILLED)
    return result


def has_decimal_mark(image: MatLike, text_height: int) -> bool:
    """True if a point or comma stands between two characters, as a separate shape."""
    for level in (120, 170):
        components = _find_shapes(image, level)
        for before, after in pairwise(_select_glyphs(components, text_height)):
            if any(_is_mark_between(mark, before, after) for mark in components):
                return True
    return False


def has_room_for_decimal_mark(image: MatLike, text_height: int, digit_count: int) -> bool:
    """False only if the shapes are `digit_count` distinct digits with nothing between them.

    A point that blur has joined to a digit separates at a dark level, and one that it has faded
    appears, or joins two digits, at a light level.
    """
    for level in (70, 120, 175):
        components = _find_shapes(image, level)
        glyphs = _select_glyphs(components, text_height)
        if level > 70 and len(glyphs) != digit_count:
            return True
        for before, after in pairwise(glyphs):
            if any(
                before.center_x < mark.center_x < after.center_x
                and mark.center_y > before.bottom - 0.25 * before.height
                and mark.height > 0.08 * before.height
                for mark in components
            ):
                return True
    return False


def has_comparator(image: MatLike, text_height: int) -> bool:
    """True if a shape in `image` is a `<` or a `>`."""
    for level in (150, 205):
        ink = np.asarray(image <= level)
        for box in _find_shapes(image, level):
            is_sized = 0.4 * text_height < box.height < 1.1 * text_height
            if is_sized and 0.65 < box.width / box.height < 1.6:
                shape = ink[box.slices]
                if _is_less_than_sign(shape) or _is_less_than_sign(shape[:, ::-1]):
                    return True
    return False


def _is_less_than_sign(shape: NDArray[np.bool_]) -> bool:
    """True if the ink of each row lies further right, the further the row is from the middle."""
    rows, columns = np.nonzero(shape)
    distances = np.abs(rows - (len(shape) - 1) / 2) / len(shape) * 2
    is_open = not shape[len(shape) // 2, -(shape.shape[1] // 5) :].any()
    return is_open and bool(np.abs(columns / shape.shape[1] - distances).mean() < 0.2)


def _find_shapes(image: MatLike, level: int) -> list[Box]:
    return find_components(cv2.threshold(image, level, 255, cv2.THRESH_BINARY_INV)[1])


def _select_glyphs(components: list[Box], text_height: int) -> list[Box]:
    glyphs = (box for box in components if box.height > 0.65 * text_height)
    return sorted(glyphs, key=lambda box: box.left)


def is_point_shaped(mark: Box, glyph: Box) -> bool:
    """True if `mark` has the size and baseline of a point or comma beside `glyph`."""
    height = glyph.height
    return (
        0.08 * height < mark.width < 0.33 * height
        and 0.08 * height < mark.height < 0.45 * height
        and mark.center_y > glyph.bottom - 0.2 * height
    )


def _is_mark_between(mark: Box, before: Box, after: Box) -> bool:
    left, right = before.right - 0.15 * before.height, after.left + 0.1 * before.height
    return is_point_shaped(mark, before) and left < mark.center_x < right
