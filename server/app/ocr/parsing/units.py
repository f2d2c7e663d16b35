"""Matches recognized text to units. Tesseract spells only about two thirds of them exactly."""

import re

from rapidfuzz.distance import Levenshtein

from app.ocr.markers import PLAUSIBLE_RANGES, Marker
from app.ocr.parsing.normalization import fold_text

_ALTERNATIVE_SPELLINGS = {
    "pg/mL": ("pgml",),
    "ng/mL": ("ngml",),
    "ng/L": (),
    "pmol/L": ("pmol", "pmolL"),
    "nmol/L": ("nmol", "nmolL"),
    # The English model has no µ, and reads it as p, y or H.
    "µg/L": ("mcg/L", "pg/L", "yg/L", "Hg/L", "pug/L"),
    "mIU/mL": ("mUI/mL", "mU/mL", "mIE/mL", "mIUmL"),
    "IU/L": ("UI/L", "IE/L", "IUL"),
    "U/L": (),
    "mIU/L": ("mUI/L", "mU/L", "mIE/L"),
    "µIU/mL": ("µUI/mL", "µU/mL", "pIU/mL", "pUI/mL", "yIU/mL"),
    "IU/mL": ("UI/mL",),
    "U/mL": (),
    "ng/dL": (),
    "µg/dL": ("mcg/dL", "pg/dL"),
    "µg/mL": ("mcg/mL",),
    "mg/dL": (),
    "mg/L": (),
    "g/dL": (),
    "mmol/L": (),
    "µmol/L": (),
}
# Thin upright strokes are interchangeable to the recognizer, and so are a few round letters.
_LOOKALIKES = str.maketrans("i1|!/tjf[]09qv", "lllllllllloggu", " .,:;'()-_")
# A slash also merges with its neighbour: l/ reads as V, and /l as A.
_LIGATURES = (
    (re.compile("rn|in(?=l)"), "m"),
    (re.compile("ov"), "ol/"),
    (re.compile("^c(?=[pnmu])"), "("),
    (re.compile("(?<=[ugl])al?$"), "/l"),
)


def _get_shape(text: str) -> str:
    folded = fold_text(text).strip("[]")
    for misreading, correction in _LIGATURES:
        folded = misreading.sub(correction, folded)
    return folded.translate(_LOOKALIKES)


_UNITS_BY_SHAPE = {
    _get_shape(spelling): unit
    for unit, spellings in _ALTERNATIVE_SPELLINGS.items()
    for spelling in (unit, *spellings)
}


def parse_unit(text: str) -> str | None:
    """Return the canonical unit that `text` spells, allowing only for lookalike characters."""
    return _UNITS_BY_SHAPE.get(_get_shape(text))


def resembles_unit(text: str) -> bool:
    shape = _get_shape(text)
    if "/" not in text:
        if not re.search(r"mo[l1iv]|m[l1it]$|^[il1]u(?:.?l|a)$|^[uv][il1]l$", fold_text(text)):
            return False
        max_distance = 1 if len(shape) >= 5 else 0
    else:
        max_distance = 2 if len(shape) >= 6 else 1
    return any(Levenshtein.distance(shape, known) <= max_distance for known in _UNITS_BY_SHAPE)


def match_unit(text: str, marker: Marker) -> str | None:
    """Return the unit of `marker` that `text` spells, or is one edit away from.

    A correctly spelt unit is never corrected: mIU/L is a thousandth of mIU/mL.
    """
    unit = parse_unit(text)
    if marker is Marker.OTHER:
        return unit
    if unit is not None:
        return unit if unit in PLAUSIBLE_RANGES[marker] else None
    shape = _get_shape(text)
    ranges = PLAUSIBLE_RANGES[marker]
    near_units = [
        unit
        for known, unit in _UNITS_BY_SHAPE.items()
        if unit in ranges and Levenshtein.distance(shape, known) == 1
    ]
    # Units with the same range are numerically equal, so either reading is right.
    if len({ranges[unit] for unit in near_units}) != 1:
        return None
    return min(near_units, key=len)
