"""Corrects misread keywords in headings and captions."""

import re

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

_KEYWORDS = (
    "collected",
    "collection",
    "previous",
    "printed",
    "prior",
    "received",
    "reference",
    "reported",
    "result",
    "results",
    "specimen",
)


def correct_spelling(folded_text: str) -> str:
    """Replace each word that is one edit away from a keyword."""
    return re.sub("[a-z]{5,}", _correct_word, folded_text)


def _correct_word(word: re.Match[str]) -> str:
    match = process.extractOne(word[0], _KEYWORDS, scorer=Levenshtein.distance, score_cutoff=1)
    return match[0] if match else word[0]
