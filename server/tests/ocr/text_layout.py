"""Parses a report drawn as text, so that layout rules are tested without recognition."""

import re
from textwrap import dedent

from app.ocr.box import Box
from app.ocr.parsing.conventions import infer_conventions
from app.ocr.parsing.dates import parse_date
from app.ocr.parsing.lines import build_lines
from app.ocr.parsing.results import parse_results
from app.ocr.parsing.units import match_unit
from app.ocr.text import Cell, Word

CHARACTER_WIDTH = 12
TEXT_HEIGHT = 24
LINE_HEIGHT = 38


def build_text_lines(text):
    """Two or more spaces separate cells."""
    cells = []
    for row, line in enumerate(dedent(text).splitlines()):
        for phrase in re.finditer(r"\S+(?: \S+)*", line):
            words = []
            for word in re.finditer(r"\S+", phrase[0]):
                left, right = (CHARACTER_WIDTH * (phrase.start() + index) for index in word.span())
                box = Box(left, row * LINE_HEIGHT, right, row * LINE_HEIGHT + TEXT_HEIGHT)
                words.append(Word(word[0], box, 1))
            cells.append(Cell(tuple(words)))
    return build_lines(cells)


def build_cell(text, left, top, height=TEXT_HEIGHT):
    box = Box(left, top, left + CHARACTER_WIDTH * len(text), top + height)
    return Cell((Word(text, box, 1),))


def describe_results(text, locale="en-GB"):
    """Return `marker value unit date` for each result, with `?` appended if it is doubtful."""
    lines = build_text_lines(text)
    conventions = infer_conventions(lines, locale)
    descriptions = []
    for result in parse_results(lines):
        unit = result.unit and match_unit(result.unit.text, result.marker)
        printed_date = result.date and parse_date(result.date.token.text)
        date = printed_date and printed_date.resolve(conventions.date_order, conventions.year)
        is_certain = result.is_layout_certain and (not result.date or result.date.is_certain)
        parts = (result.marker, result.value.text, unit, date, None if is_certain else "?")
        descriptions.append(" ".join(str(part) for part in parts if part))
    return descriptions
