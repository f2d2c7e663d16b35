import numpy as np

from app.ocr.imaging.segmentation import find_segments


def find_segment_lefts(*glyphs):
    """Each glyph is `(left, height)`, 14 pixels wide, on a page whose text is 22 pixels high."""
    ink = np.zeros((120, 400), np.uint8)
    for left, height in glyphs:
        ink[100 - height : 100, left : left + 14] = 255
    return sorted(box.left for box in find_segments(ink, 22))


def test_a_word_gap_continues_a_segment_and_a_column_gap_ends_it():
    assert find_segment_lefts((20, 22), (46, 22), (120, 22)) == [20, 120]


def test_a_large_value_is_separated_from_its_small_unit():
    assert find_segment_lefts((20, 40), (37, 40), (65, 20), (82, 20)) == [20, 65]


def test_a_large_comparator_stays_with_its_larger_value():
    assert find_segment_lefts((20, 32), (46, 56), (63, 56)) == [20]


def test_a_large_number_is_not_split_at_its_decimal_point():
    glyphs = (20, 32), (42, 7), (64, 32), (92, 48), (108, 48)

    assert find_segment_lefts(*glyphs) == [20, 92]


def test_a_comma_below_the_line_is_not_a_segment():
    ink = np.zeros((120, 400), np.uint8)
    ink[70:96, 20:40] = ink[70:96, 56:76] = ink[92:104, 44:50] = 255

    assert len(find_segments(ink, 22)) == 1


def test_two_lines_that_a_stroke_links_are_separate_segments():
    ink = np.zeros((120, 400), np.uint8)
    for left in range(20, 300, 20):
        ink[30:52, left : left + 14] = ink[56:78, left : left + 14] = 255
    ink[52:56, 100:104] = 255

    assert len(find_segments(ink, 22)) == 2
