"""Recognized text with its position: the output of recognition and the input of parsing."""

from dataclasses import dataclass
from functools import cached_property

from app.ocr.box import Box, merge_boxes


@dataclass(frozen=True, slots=True)
class Word:
    text: str
    box: Box
    confidence: float


@dataclass(frozen=True, eq=False)
class Cell:
    """The words of one text segment, from left to right."""

    words: tuple[Word, ...]

    @cached_property
    def box(self) -> Box:
        return merge_boxes(word.box for word in self.words)

    @cached_property
    def text(self) -> str:
        return " ".join(word.text for word in self.words)
