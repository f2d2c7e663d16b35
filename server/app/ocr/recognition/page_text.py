"""Reads every segment of a page, after settling which way up it is and its language."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import product
from statistics import fmean

from app.ocr.box import Box
from app.ocr.imaging.page import TEXT_HEIGHT, Page
from app.ocr.recognition.scripts import measure_stroke_count
from app.ocr.recognition.segment_text import (
    count_chinese_characters,
    improve_bilingual_reading,
    improve_english_reading,
    read_once,
    score_cell,
)
from app.ocr.recognition.tesseract import Language
from app.ocr.text import Cell

MIN_TEXTURE_SEGMENT_COUNT = 100
TEXTURE_SAMPLE_COUNT = 30
PHRASE_ASPECT_RATIOS = range(3, 40)
PROBE_COUNT = 5
DECISIVE_SCORE = 0.75
HOPELESS_SCORE = 0.4
LEGIBLE_PAGE_SCORE = 0.85
MIN_CHINESE_CHARACTER_COUNT = 4
LIKELY_CHINESE_STROKE_COUNT = 3.0
CLEARLY_CHINESE_STROKE_COUNT = 3.5


@dataclass(frozen=True)
class Probe:
    """A few segments, read with one model to judge the page's orientation and language."""

    is_turned: bool
    language: Language
    readings: dict[int, Cell | None]
    """By the index of the segment."""

    @property
    def score(self) -> float:
        return fmean(map(score_cell, self.readings.values()))


def iterate_page_readings(page: Page) -> Iterator[tuple[Page, list[Cell]]]:
    """Yield the page the likeliest way up with its text, then the readings to try if that fails.

    A probe of a few segments can be misled by capitals, which read almost as well upside down,
    and by a Chinese typeface whose thin strokes blur together.
    """
    stroke_counts = [measure_stroke_count(page.image, box) for box in page.segments]
    probe = _find_best_probe(page, stroke_counts)
    if probe.is_turned:
        page = page.rotate_half_turn()
    character_count = sum(map(count_chinese_characters, probe.readings.values()))
    cells = _read_segments(page, stroke_counts, probe, character_count)
    yield page, cells
    if cells and fmean(map(score_cell, cells)) >= LEGIBLE_PAGE_SCORE:
        return
    is_read_as_chinese = sum(map(count_chinese_characters, cells)) >= MIN_CHINESE_CHARACTER_COUNT
    for candidate in (page.rotate_half_turn(), *(() if is_read_as_chinese else (page,))):
        yield candidate, _read_segments(candidate, stroke_counts, None, MIN_CHINESE_CHARACTER_COUNT)


def _read_segments(
    page: Page, stroke_counts: list[float], probe: Probe | None, character_count: int
) -> list[Cell]:
    """`character_count` is the number of Chinese characters that the page is known to have."""
    if not (probe and probe.score >= DECISIVE_SCORE) and _is_texture(page):
        return []
    cells = []
    # The densest segments come first, since they show whether the page has any Chinese.
    for index in sorted(range(len(stroke_counts)), key=lambda i: -stroke_counts[i]):
        box, stroke_count = page.segments[index], stroke_counts[index]
        is_chinese = character_count >= MIN_CHINESE_CHARACTER_COUNT
        is_chinese_first = is_chinese and stroke_count >= LIKELY_CHINESE_STROKE_COUNT
        language = Language.CHINESE if is_chinese_first else Language.ENGLISH
        probed = probe.readings if probe and probe.language is language else {}
        cell = probed[index] if index in probed else read_once(page.image, box, language)
        is_dense = stroke_count >= CLEARLY_CHINESE_STROKE_COUNT and box.width > 1.5 * box.height
        if is_chinese or is_dense:
            cell = improve_bilingual_reading(page.image, box, cell, language, is_dense=is_dense)
        else:
            cell = improve_english_reading(page.image, box, cell)
        cells.append(cell)
        character_count += 0 if index in probed else count_chinese_characters(cell)
    return [cell for cell in cells if cell]


def _is_texture(page: Page) -> bool:
    """True for gravel or fabric: many segments, each slow to fail, and no word in a sample."""
    if len(page.segments) < MIN_TEXTURE_SEGMENT_COUNT:
        return False
    phrases = [box for box in page.segments if box.width // box.height in PHRASE_ASPECT_RATIOS]
    sample = phrases[:: len(phrases) // TEXTURE_SAMPLE_COUNT + 1]
    return not any(
        _has_clear_word(read_once(page.image, box, language))
        for box, language in product(sample, Language)
    )


def _has_clear_word(cell: Cell | None) -> bool:
    return count_chinese_characters(cell) >= MIN_CHINESE_CHARACTER_COUNT or any(
        word.confidence >= LEGIBLE_PAGE_SCORE and len(set(word.text)) >= 4
        for word in (cell.words if cell else ())
    )


def _find_best_probe(page: Page, stroke_counts: list[float]) -> Probe:
    indexes = sorted(range(len(page.segments)), key=lambda i: _rank_for_probe(page.segments[i]))
    dense_indexes = [i for i in indexes if stroke_counts[i] >= CLEARLY_CHINESE_STROKE_COUNT]
    candidates = [
        (Language.ENGLISH, [i for i in indexes if i not in dense_indexes]),
        (Language.CHINESE, dense_indexes),
    ]
    if len(dense_indexes) >= 0.12 * len(indexes):
        candidates.reverse()
    probes = []
    for (language, candidate_indexes), is_turned in product(candidates, (False, True)):
        if candidate_indexes:
            probes.append(_read_probe(page, candidate_indexes[:PROBE_COUNT], language, is_turned))
            if probes[-1].score >= DECISIVE_SCORE:
                break
    return max(probes, key=lambda probe: probe.score)


def _read_probe(page: Page, indexes: list[int], language: Language, is_turned: bool) -> Probe:
    page = page.rotate_half_turn() if is_turned else page
    probe = Probe(is_turned, language, {})
    for index in indexes:
        probe.readings[index] = read_once(page.image, page.segments[index], language)
        if len(probe.readings) >= 3 and probe.score < HOPELESS_SCORE:
            break
    return probe


def _rank_for_probe(box: Box) -> float:
    """Rank first the segments of a word or two: enough to judge, and quick to read."""
    return abs(box.width / box.height - 6) + abs(box.height / TEXT_HEIGHT - 1.2) * 5
