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


def find_leaders(ink: MatLike, text_height: float) -> MatLike:
    """Return a mask of the dotted and dashed lines in `ink`, which Tesseract reads as digits."""
    dots = [box for box in find_components(ink) if box.height < 0.36 * text_height]
    runs: list[list[Box]] = []
    open_runs: list[list[Box]] = []
    for dot in sorted(dots, key=lambda box: box.left):
        open_runs = [run for run in open_runs if dot.left - run[-1].right < 0.85 * text_height]
        for run in open_runs:
            if abs(dot.center_y - run[-1].center_y) < 0.15 * text_height:
                run.append(dot)
                break
        else:
            runs.append([dot])
            open_runs.append(runs[-1])
    mask = np.zeros_like(ink)
    for run in runs:
        if len(run) >= 4 and run[-1].right - run[0].left > 1.5 * text_height:
            for dot in run:
                mask[max(0, dot.top - 2) : dot.bottom + 2, max(0, dot.left - 2) : dot.right + 2] = (
                    255
                )
    return mask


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


def drop_faint_marks(segments: list[Box], image: MatLike) -> list[Box]:
    """Drop the segments much fainter than the text: remnants of rules, creases and texture."""
    if not segments:
        return []
    darkness = [
        255 - int(image[box.top : box.bottom, box.left : box.right].min()) for box in segments
    ]
    typical = np.median(np.repeat(darkness, [box.width for box in segments]))
    return [
        box
        for box, value in zip(segments, darkness, strict=True)
        if value >= (0.3 if box.width > 2 * box.height else 0.42) * typical
    ]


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
