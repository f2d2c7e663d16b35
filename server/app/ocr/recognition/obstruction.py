"""Detects what can hide part of a token from every reading alike: a pen mark, a stamp, a fold,
glare or the edge of the photo. Lengths are in heights of the token's text."""

from dataclasses import dataclass, replace

import cv2
import numpy as np
from cv2.typing import MatLike

from app.ocr.box import Box, merge_boxes
from app.ocr.imaging.graphics import is_arrow
from app.ocr.imaging.ink import create_kernel, find_components
from app.ocr.imaging.page import Page
from app.ocr.parsing.tokens import Token
from app.ocr.recognition.digits import is_point_shaped
from app.ocr.recognition.spacing import find_word_bounds

MARGIN_X, MARGIN_Y = 1.6, 0.7
MAX_STROKE_WIDTH = 0.45
MAX_CHARACTER_GAP = 0.7
MAX_POINT_GAP = 0.3
MIN_CHARACTER_HEIGHT = 0.45
MIN_RULE_LENGTH = 1.5
MIN_OVERHANG = 0.3
"""How far a shape must reach beyond the text to be a mark rather than a character."""
UNDERLINE_HEIGHT = 0.15
MAX_ERASED_AREA = 0.04
FAINT_CONTRAST, SOLID_CONTRAST = 0.07, 0.4
"""Relative to the contrast of the token."""
MIN_SIGNAL_TO_NOISE = 1.7
MIN_PAPER_LEVEL = 215


@dataclass(frozen=True, slots=True)
class Surroundings:
    """The images are of one small region of the page, and `box` is the token's position in it."""

    box: Box
    cleaned: MatLike
    is_read: MatLike
    """A mask of the recognized text."""
    solid_ink: MatLike
    """A mask of the original's strokes that are about as dark as the token."""
    unread_ink: MatLike
    """A mask of the original's strokes outside the recognized text, however faint."""


def is_obstructed(page: Page, token: Token) -> bool:
    """True if the report may have more of `token` than the cleaned page shows."""
    box = find_word_bounds(page.image, token.words, token.cell)
    if not page.is_inside[box.expand(MAX_CHARACTER_GAP * box.height, 0).slices].all():
        return True
    surroundings = _extract_surroundings(page, box, token.cell.box)
    # In a sentence, a point after a number is punctuation.
    is_whole_number = token.text.isdigit() and token.words[0] is token.cell.words[0]
    return (
        _is_crossed(surroundings)
        or _is_partly_erased(surroundings)
        or _has_unread_neighbor(surroundings)
        or (is_whole_number and _has_outer_point(surroundings))
    )


def _extract_surroundings(page: Page, box: Box, cell_box: Box) -> Surroundings:
    region = box.expand(MARGIN_X * box.height, MARGIN_Y * box.height)
    local_box, cleaned = box.relative_to(region), page.image[region.slices]
    strokes = _measure_strokes(page.original[region.slices], cleaned, local_box)
    # The cell replaces the token's own segment, which can hold a character that went unread.
    other_segments = [
        segment
        for segment in page.segments
        if segment.intersects(region) and not segment.intersects(box)
    ]
    is_read = np.zeros_like(strokes)
    for text_box in (cell_box, *other_segments):
        is_read[text_box.expand(3, 2).relative_to(region).slices] = 255
    contrast = float(np.percentile(strokes[local_box.slices], 97))
    unread = cv2.blur(cv2.subtract(strokes, is_read), (3, 3))
    noise = 0 if is_read.all() else float(np.median(unread[is_read == 0]))
    return Surroundings(
        local_box,
        cleaned,
        is_read,
        _threshold(strokes, SOLID_CONTRAST * contrast),
        _threshold(unread, MIN_SIGNAL_TO_NOISE * noise + FAINT_CONTRAST * contrast),
    )


def _measure_strokes(original: MatLike, cleaned: MatLike, box: Box) -> MatLike:
    """Return the contrast of the thin shapes that are dark or light like the text in `box`."""
    smooth = cv2.GaussianBlur(original, (3, 3), 0)
    levels, is_ink = smooth[box.slices], cleaned[box.slices] < cleaned[box.slices].mean()
    is_light_text = is_ink.any() and levels[is_ink].mean() > levels.mean()
    size = MAX_STROKE_WIDTH * box.height
    operation = cv2.MORPH_TOPHAT if is_light_text else cv2.MORPH_BLACKHAT
    return cv2.morphologyEx(smooth, operation, create_kernel(size, size))


def _is_crossed(surroundings: Surroundings) -> bool:
    """True if a shape inside the token continues well beyond the text."""
    _, labels = cv2.connectedComponents(surroundings.solid_ink)
    size = 2 * MIN_OVERHANG * surroundings.box.height
    is_distant = cv2.dilate(surroundings.is_read, create_kernel(size, size)) == 0
    token_labels = labels[surroundings.box.slices]
    return bool(np.isin(token_labels[token_labels > 0], labels[is_distant]).any())


def _is_partly_erased(surroundings: Surroundings) -> bool:
    """True if cleaning has removed about a stroke from the token, other than an underline."""
    box = surroundings.box
    box = replace(box, bottom=box.bottom - round(UNDERLINE_HEIGHT * box.height))
    is_paper = _threshold(cv2.erode(surroundings.cleaned, create_kernel(3, 3)), MIN_PAPER_LEVEL)
    erased_ink = cv2.bitwise_and(surroundings.solid_ink, is_paper)
    return cv2.countNonZero(erased_ink[box.slices]) > MAX_ERASED_AREA * box.height**2


def _has_unread_neighbor(surroundings: Surroundings) -> bool:
    """True if ink of a character's height stands beside the token, and is no rule or arrow."""
    box = surroundings.box
    rules = cv2.morphologyEx(
        cv2.dilate(surroundings.unread_ink, create_kernel(3, 3)),
        cv2.MORPH_OPEN,
        create_kernel(1, MIN_RULE_LENGTH * box.height),
        borderValue=0,
    )
    ink = cv2.subtract(surroundings.unread_ink, rules)
    reach = box.expand(MAX_CHARACTER_GAP * box.height, 0)
    return any(
        ink[side.slices].any(axis=1).sum() > MIN_CHARACTER_HEIGHT * box.height
        and not _has_arrow(surroundings.cleaned, side)
        for side in (replace(reach, right=box.left), replace(reach, left=box.right))
    )


def _has_outer_point(surroundings: Surroundings) -> bool:
    """True for `.48` or `12.`, whose other digits are hidden."""
    box, shapes = surroundings.box, find_components(surroundings.solid_ink)
    digits = [
        shape for shape in shapes if shape.intersects(box) and shape.height > 0.6 * box.height
    ]
    if not digits:
        return False
    number = merge_boxes(digits)
    marks = [
        shape
        for shape in shapes
        if shape.intersects(number.expand(MAX_POINT_GAP * box.height, 0))
        and not number.left < shape.center_x < number.right
        and shape.height < MIN_CHARACTER_HEIGHT * box.height
    ]
    # The two marks of a colon or a dotted leader are not a point.
    return len(marks) == 1 and is_point_shaped(marks[0], number)


def _has_arrow(cleaned: MatLike, box: Box) -> bool:
    ink = cv2.bitwise_not(_threshold(cleaned, (255 + int(cleaned[box.slices].min())) / 2))
    return any(
        is_arrow(ink[shape.slices])
        for shape in find_components(ink)
        if shape.get_horizontal_overlap(box) > 0
        and shape.get_vertical_overlap(box) > MIN_CHARACTER_HEIGHT * box.height
    )


def _threshold(image: MatLike, level: float) -> MatLike:
    return cv2.threshold(image, level, 255, cv2.THRESH_BINARY)[1]
