"""Finds text segments: runs of characters on one line with no column gap between them."""

from collections import defaultdict
from itertools import compress, pairwise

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
        merge_boxes(part)
        for group in groups.values()
        if any(box.height >= 0.45 * text_height for box in group)
        for part in _split_at_size_changes(group, text_height)
    ]
    return _merge_overlapping_segments(segments)


def drop_faint_marks(segments: list[Box], image: MatLike) -> list[Box]:
    """Drop remnants of rules and creases, which are faint, and texture, which has no paper near."""
    if not segments:
        return []
    darkness = cv2.bitwise_not(image)
    peaks = np.array(
        [darkness[box.top : box.bottom, box.left : box.right].max() for box in segments]
    )
    backgrounds = np.array([_measure_background(darkness, box) for box in segments])
    is_on_paper = backgrounds <= 2 * np.percentile(backgrounds, 10) + 5
    widths = np.array([box.width for box in segments])
    typical_peak = np.median(np.repeat(peaks[is_on_paper], widths[is_on_paper]))
    is_wide = [box.width > 2 * box.height for box in segments]
    min_peaks = typical_peak * np.where(is_on_paper, np.where(is_wide, 0.3, 0.42), 0.8)
    return list(compress(segments, peaks >= min_peaks))


def _measure_background(darkness: MatLike, box: Box) -> int:
    top, left = max(0, box.top - box.height), max(0, box.left - box.height)
    levels = darkness[top : box.bottom + box.height : 2, left : box.right + box.height : 2]
    return int(np.sort(levels, axis=None, kind="stable")[levels.size // 3])


def _split_at_size_changes(components: list[Box], text_height: float) -> list[list[Box]]:
    """Separate a large value from its small caption or unit; Tesseract assumes one size a line."""
    words: list[list[Box]] = []
    for box in sorted(components, key=lambda box: box.left):
        if not words or box.left - max(other.right for other in words[-1]) > 0.3 * text_height:
            words.append([])
        words[-1].append(box)
    parts: list[list[Box]] = [[]]
    part_height = 0
    for previous_word, word in pairwise([[], *words]):
        height = sorted(box.height for box in word)[len(word) * 3 // 4]
        smaller, larger = sorted((height, part_height))
        # A lone small shape is a decimal point or a comparator, which belongs to the large value.
        if len(word) == 1 and height <= max(part_height, 1.3 * text_height):
            parts[-1].extend(word)
            continue
        if part_height and larger > 1.4 * smaller and larger > 1.3 * text_height:
            has_comparator = height > part_height and len(previous_word) == 1
            parts.append([parts[-1].pop()] if has_comparator else [])
        parts[-1].extend(word)
        part_height = height
    return [part for part in parts if part]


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
                and segment.get_horizontal_overlap(other) > -0.1 * other.height
            ):
                merged[index] = merge_boxes((segment, other))
                break
        else:
            merged.append(segment)
    return merged
