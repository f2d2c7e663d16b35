"""Axis-aligned pixel rectangles, shared by imaging, recognition and parsing."""

from collections.abc import Iterable
from dataclasses import dataclass


@dataclass(frozen=True, slots=True)
class Box:
    left: int
    top: int
    right: int
    bottom: int

    @property
    def width(self) -> int:
        return self.right - self.left

    @property
    def height(self) -> int:
        return self.bottom - self.top

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2

    @property
    def slices(self) -> tuple[slice, slice]:
        """The index of this box in an image."""
        return slice(self.top, self.bottom), slice(self.left, self.right)

    def expand(self, margin_x: float, margin_y: float) -> "Box":
        """Return the box with a margin on each side, clipped at the origin."""
        x, y = round(margin_x), round(margin_y)
        return Box(max(0, self.left - x), max(0, self.top - y), self.right + x, self.bottom + y)

    def relative_to(self, region: "Box") -> "Box":
        """Return the box in the coordinates of `region`, clipped at their origin."""
        left, right = (max(0, x - region.left) for x in (self.left, self.right))
        top, bottom = (max(0, y - region.top) for y in (self.top, self.bottom))
        return Box(left, top, right, bottom)

    def intersects(self, other: "Box") -> bool:
        return self.get_horizontal_overlap(other) > 0 and self.get_vertical_overlap(other) > 0

    def slice_horizontally(self, start: float, end: float) -> "Box":
        """Return the part between the fractions `start` and `end` of the width."""
        left, right = (self.left + round(self.width * fraction) for fraction in (start, end))
        return Box(left, self.top, right, self.bottom)

    def get_horizontal_overlap(self, other: "Box") -> int:
        """Return the shared width in pixels; a negative result is the gap between the boxes."""
        return min(self.right, other.right) - max(self.left, other.left)

    def get_vertical_overlap(self, other: "Box") -> int:
        """Return the shared height in pixels; a negative result is the gap between the boxes."""
        return min(self.bottom, other.bottom) - max(self.top, other.top)


def merge_boxes(boxes: Iterable[Box]) -> Box:
    lefts, tops, rights, bottoms = zip(
        *((box.left, box.top, box.right, box.bottom) for box in boxes), strict=True
    )
    return Box(min(lefts), min(tops), max(rights), max(bottoms))
