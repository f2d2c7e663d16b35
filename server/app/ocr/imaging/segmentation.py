"""Finds text segments: runs of characters on one line with no column gap between them."""

from collections import defaultdict

import cv2
import numpy as np
from cv2.typing import MatLike

from app.ocr.box import Box, merge_boxes

MAX_GAP_IN_TEXT_HEIGHTS = 1.2


def find_components(ink: MatLike) -> list[Box]:
    """Return the bounding box of each connected shape in the mask `ink`."""
    contours, hierarchy = cv2.findContours(ink, cv2.RETR_CCOMP, cv2.CHAIN_APPROX_SIMPLE)
    rectangles = (
        cv2.boundingRect(contour)
        for index, contour in enumerate(contours)
        if hierarchy[0, index, 3] < 0
    )
    return [Box(left, top, left + width, top + height) for left, top, width, height in rectangles]


def find_segments(ink: MatLike, text_height: float) -> list[Box]:
    components = [box for box in find_components(ink) if _is_text_shaped(box, text_height)]
    # Only the middle of each shape is joined, so descenders never link two lines.
    cores = np.zeros((ink.shape[0] // 2 + 1, ink.shape[1] // 2 + 1), np.uint8)
    for box in components:
        reach = MAX_GAP_IN_TEXT_HEIGHTS / 2 * max(text_height, min(box.height, 2 * text_height))
        top_left = (int(box.left - reach) // 2, int(box.center_y - box.height * 0.2) // 2)
        bottom_right = (int(box.right + reach) // 2, int(box.center_y + box.height * 0.2) // 2)
        cv2.rectangle(cores, top_left, bottom_right, 255, cv2.FILLED)
    _, labels = cv2.connectedComponents(cores, connectivity=4)

    groups: defaultdict[int, list[Box]] = defaultdict(list)
    for box in components:
        groups[int(labels[int(box.center_y) // 2, int(box.center_x) // 2])].append(box)
    segments = [
        merge_boxes(group)
        for group in groups.values()
        if any(box.height >= 0.45 * text_height for box in group)
    ]
    return _merge_overlapping_segments(segments)


def _is_text_shaped(box: Box, text_height: float) -> bool:
    is_speck = max(box.width, box.height) < 0.12 * text_height
    is_rule_fragment = box.height > 1.5 * text_height and box.width < 0.12 * box.height
    is_graphic = box.height > 5 * text_height or box.width > 15 * text_height
    return not (is_speck or is_rule_fragment or is_graphic)


def _merge_overlapping_segments(segments: list[Box]) -> list[Box]:
    """Rejoin parts that the cores separate, such as the stacked radicals of a Chinese character."""
    merged: list[Box] = []
    for segment in sorted(segments, key=lambda box: -box.width):
        for index, other in enumerate(merged):
            if (
                segment.get_vertical_overlap(other) > 0.6 * min(segment.height, other.height)
                and segment.get_horizontal_overlap(other) > -0.3 * other.height
            ):
                merged[index] = merge_boxes((segment, other))
                break
        else:
            merged.append(segment)
    return merged
