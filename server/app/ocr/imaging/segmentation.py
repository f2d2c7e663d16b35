"""Finds text segments: runs of characters on one line with no column gap between them."""

import math
from collections import defaultdict
from dataclasses import replace
from itertools import pairwise

import cv2
import numpy as np
from cv2.typing import MatLike

from app.ocr.box import Box, merge_boxes
from app.ocr.imaging.graphics import is_arrow
from app.ocr.imaging.ink import find_components

MAX_GAP_IN_TEXT_HEIGHTS = 1.2


def find_segments(ink: MatLike, text_height: float) -> list[Box]:
    components = [box for box in find_components(ink) if _is_text_shaped(box, text_height)]
    groups = _attach_fragments(_group_components(components, ink.shape, text_height), text_height)
    return [
        merge_boxes(glyphs)
        for group in groups
        for part in _split_at_size_changes(group, text_height)
        if (glyphs := _trim_marks(part, ink, text_height))
    ]


def _trim_marks(components: list[Box], ink: MatLike, text_height: float) -> list[Box]:
    """Drop an arrow at either end and the comma of an earlier segment, which read as digits."""
    glyphs = sorted(components, key=lambda box: box.left)
    for end, neighbour in ((0, 1), (-1, -2)):
        if not glyphs:
            break
        box = glyphs[end]
        gap = -box.get_horizontal_overlap(glyphs[neighbour]) if len(glyphs) > 1 else math.inf
        shape = ink[box.slices]
        is_distinct = gap > 0.25 * text_height or box.height > 1.1 * glyphs[neighbour].height
        if is_distinct and box.height > 0.45 * text_height and is_arrow(shape):
            del glyphs[end]
        elif end == 0 and 0.8 * text_height < gap < math.inf and _is_comma(box, glyphs[1]):
            del glyphs[0]
    return glyphs


def _is_comma(box: Box, neighbour: Box) -> bool:
    return box.top > neighbour.top + 0.45 * neighbour.height and box.width < box.height


def _group_components(
    components: list[Box], shape: tuple[int, ...], text_height: float
) -> list[list[Box]]:
    """Only the middle of each shape is joined, so descenders never link two lines."""
    cores = np.zeros((shape[0] // 2 + 1, shape[1] // 2 + 1), np.uint8)
    for box in components:
        height, center_y = box.height, box.center_y
        reach = MAX_GAP_IN_TEXT_HEIGHTS / 2 * max(text_height, min(height, 2 * text_height))
        top_left = (int(box.left - reach) // 2, int(center_y - height * 0.2) // 2)
        bottom_right = (int(box.right + reach) // 2, int(center_y + height * 0.2) // 2)
        cv2.rectangle(cores, top_left, bottom_right, 255, cv2.FILLED)
    _, labels = cv2.connectedComponents(cores, connectivity=4)
    groups: defaultdict[int, list[Box]] = defaultdict(list)
    for box in components:
        groups[int(labels[int(box.center_y) // 2, int(box.center_x) // 2])].append(box)
    lines = []
    for group in groups.values():
        if parts := _split_stacked_lines(group, text_height):
            lines += [
                line for part in parts for line in _group_components(part, shape, text_height)
            ]
        else:
            lines.append(group)
    return lines


def _split_stacked_lines(group: list[Box], text_height: float) -> list[list[Box]]:
    """Return the upper and lower parts of tightly set lines that a few shapes link, or nothing."""
    bounds, margin = merge_boxes(group), round(0.7 * text_height)
    if bounds.height < 1.9 * text_height:
        return []
    coverage = np.zeros(bounds.height)
    for box in group:
        coverage[box.top - bounds.top : box.bottom - bounds.top] += box.width
    gap_index = margin + int(coverage[margin:-margin].argmin())
    line_coverage = min(coverage[:gap_index].max(), coverage[gap_index:].max())
    if line_coverage < 2 * text_height or coverage[gap_index] > 0.25 * line_coverage:
        return []
    gap_y = bounds.top + gap_index
    upper = [replace(box, bottom=min(box.bottom, gap_y)) for box in group if box.center_y < gap_y]
    lower = [replace(box, top=max(box.top, gap_y)) for box in group if box.center_y >= gap_y]
    return [upper, lower] if upper and lower else []


def _attach_fragments(groups: list[list[Box]], text_height: float) -> list[list[Box]]:
    """Rejoin what the cores separate: points, commas, and the radicals of a Chinese character."""
    lines: list[list[Box]] = []
    bounds: list[Box] = []
    fragments: list[tuple[Box, list[Box]]] = []
    for box, group in sorted(
        ((merge_boxes(group), group) for group in groups), key=lambda pair: -pair[0].width
    ):
        if all(component.height < 0.45 * text_height for component in group):
            fragments.append((box, group))
            continue
        index = next((i for i, line in enumerate(bounds) if _is_part_of(box, line)), None)
        if index is None:
            lines.append(group)
            bounds.append(box)
        else:
            lines[index] += group
            bounds[index] = merge_boxes((box, bounds[index]))
    # Small marks may be noise, so they join only a line that already spans them.
    for box, group in fragments:
        for line, line_box in zip(lines, bounds, strict=True):
            is_point = line_box.top < box.top < line_box.bottom and _is_part_of(box, line_box)
            if is_point or _is_broken_off(box, line_box, text_height):
                line += [mark for mark in group if line_box.left < mark.center_x < line_box.right]
                break
    return lines


def _is_broken_off(box: Box, line: Box, text_height: float) -> bool:
    """True for the top or bottom of short characters whose hairlines are too faint to see."""
    return (
        line.height < 0.7 * text_height
        and box.get_vertical_overlap(line) > -0.2 * text_height
        and box.get_horizontal_overlap(line) > 0.8 * box.width
        and max(box.bottom, line.bottom) - min(box.top, line.top) < text_height
    )


def _is_part_of(box: Box, line: Box) -> bool:
    if box.top >= line.bottom or box.bottom <= line.top:
        return False
    is_comma = box.height < 0.6 * line.height and box.width < 0.4 * line.height
    min_overlap = (0.2 if is_comma else 0.6) * min(box.height, line.height)
    return (
        box.get_vertical_overlap(line) > min_overlap
        and box.get_horizontal_overlap(line) > -(0.3 if is_comma else 0.1) * line.height
    )


def _split_at_size_changes(components: list[Box], text_height: float) -> list[list[Box]]:
    """Separate a large value from its small caption or unit; Tesseract assumes one size a line."""
    if all(box.height <= 1.3 * text_height for box in components):
        return [components]
    parts: list[list[Box]] = [[]]
    part_height = 0
    for previous_word, word in pairwise([[], *_split_words(components, text_height)]):
        height = sorted(box.height for box in word)[len(word) * 3 // 4]
        smaller, larger = sorted((height, part_height))
        is_mark = height < 0.45 * max(part_height, text_height) and len(word) <= 2
        # A lone small shape is a decimal point or a comparator, which belongs to the large value.
        if is_mark or (len(word) == 1 and height <= max(part_height, 1.3 * text_height)):
            parts[-1].extend(word)
            continue
        if part_height and larger > 1.4 * smaller and larger > 1.3 * text_height:
            has_comparator = height > part_height and len(previous_word) == 1
            parts.append([parts[-1].pop()] if has_comparator else [])
        parts[-1].extend(word)
        part_height = height
    return [part for part in parts if part]


def _split_words(components: list[Box], text_height: float) -> list[list[Box]]:
    """Split at gaps, except those around a point between two characters of one size."""
    ordered = sorted(components, key=lambda box: box.left)
    joined = {
        box
        for before, mark, after in zip(ordered, ordered[1:], ordered[2:], strict=False)
        if abs(before.height - after.height) < 0.15 * before.height
        and mark.top > before.center_y
        and after.left - before.right < before.height
        for box in (mark, after)
    }
    words: list[list[Box]] = []
    right = -math.inf
    for box in ordered:
        if box.left - right > 0.3 * text_height and box not in joined:
            words.append([])
        words[-1].append(box)
        right = max(right, box.right)
    return words


def _is_text_shaped(box: Box, text_height: float) -> bool:
    is_speck = max(box.width, box.height) < 0.12 * text_height
    is_rule_fragment = box.height > 1.5 * text_height and box.width < 0.12 * box.height
    is_graphic = box.height > 5 * text_height or box.width > 15 * text_height
    return not (is_speck or is_rule_fragment or is_graphic)
