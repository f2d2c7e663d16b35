import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.ocr.markers import PLAUSIBLE_RANGES, Marker
from app.ocr.parsing.units import match_unit

seeded = settings(derandomize=True, deadline=None, database=None)
marker_units = st.sampled_from(
    [(marker, unit) for marker, ranges in PLAUSIBLE_RANGES.items() for unit in ranges]
)


@seeded
@given(marker_units, st.data())
def test_match_unit_ignores_letter_case_spaces_and_lookalikes(marker_unit, data):
    marker, unit = marker_unit
    variants = {"L": "Ll1I", "l": "lL1", "I": "Iil1", "/": ["/", " / "], "µ": "µμu"}
    text = "".join(
        data.draw(st.sampled_from(variants.get(character, [character, character.swapcase()])))
        for character in unit
    )

    assert match_unit(text, marker) == unit


@seeded
@given(st.sampled_from(list(PLAUSIBLE_RANGES)), st.text("pnmugoIULld/", max_size=7))
def test_match_unit_returns_only_units_of_the_marker(marker, text):
    assert match_unit(text, marker) in (None, *PLAUSIBLE_RANGES[marker])


@pytest.mark.parametrize(
    ("text", "marker", "expected"),
    [
        ("mcg/L", Marker.P4, "µg/L"),
        ("mUI/mL", Marker.LH, "mIU/mL"),
        ("IE/l", Marker.FSH, "IU/L"),
        ("nmoVL", Marker.P4, "nmol/L"),
        ("pmol/Lc", Marker.E2, "pmol/L"),
        ("uIU/ml", Marker.OTHER, "µIU/mL"),
    ],
)
def test_match_unit_returns_the_canonical_spelling(text, marker, expected):
    assert match_unit(text, marker) == expected


@pytest.mark.parametrize(
    ("text", "marker"), [("mIU/L", Marker.LH), ("ng/dL", Marker.P4), ("nmol/L", Marker.E2)]
)
def test_match_unit_never_corrects_a_real_unit_of_another_scale(text, marker):
    assert match_unit(text, marker) is None
