import pytest

from app.ocr.parsing.lines import build_lines
from app.ocr.parsing.results import parse_results
from tests.ocr.text_layout import build_cell, describe_results


def test_value_under_an_unknown_caption_is_doubtful():
    report = """
        LH
        Atellica    5.1    IU/L
    """

    assert describe_results(report) == ["LH 5.1 IU/L ?"]


def test_value_in_another_unit_does_not_belong_to_the_name_above():
    report = """
        LH
        Sodium    140    mmol/L
    """

    assert describe_results(report) == ["other 140 mmol/L"]


def test_dates_and_values_on_alternate_lines():
    report = """
        Estradiol (pmol/L)
        14 March 2026
        412.5
        17 March 2026
        888.0
    """

    assert describe_results(report) == ["E2 412.5 pmol/L 2026-03-14", "E2 888.0 pmol/L 2026-03-17"]


def test_repeated_label_starts_a_new_card():
    report = """
        Estradiol
        412.5 pmol/L
        14 March 2026
        Estradiol
        888.0 pmol/L
        17 March 2026
    """

    assert describe_results(report) == ["E2 412.5 pmol/L 2026-03-14", "E2 888.0 pmol/L 2026-03-17"]


def test_date_with_a_status_is_not_a_header():
    report = """
        Estradiol     412.5 pmol/L
        14/03/2026    Normal
        LH            5.1 IU/L
        17/03/2026    Normal
    """

    assert describe_results(report) == ["E2 412.5 pmol/L 2026-03-14", "LH 5.1 IU/L 2026-03-17"]


def test_number_under_a_previous_result_caption_is_left_out():
    report = """
        Estradiol
        Previous result
        412.5 pmol/L
        Current result
        888.0 pmol/L
    """

    assert describe_results(report) == ["E2 888.0 pmol/L"]


def test_tiles_with_the_value_and_unit_above_the_label():
    report = """
        250            4.2
        pg/mL          mIU/mL
        Estradiol      LH
    """

    assert describe_results(report) == ["E2 250 pg/mL", "LH 4.2 mIU/mL"]


def test_value_at_the_right_edge_of_a_card_beside_another():
    report = """
        Estradiol                         LH
        Normal range: 27 - 433 pg/mL      Normal range: 2 - 11 IU/L
                              1224.9                           10.5
    """

    assert describe_results(report) == ["E2 1224.9 pg/mL", "LH 10.5 IU/L"]


def test_value_with_a_unit_below_outranks_a_digit_in_the_label():
    report = """
        BETA HCG 1 QUANTITATIVE
        19.4 mIU/mL
    """

    assert describe_results(report) == ["HCG 19.4 mIU/mL"]


def test_label_centered_beside_a_value_and_its_unit_keeps_its_own_value():
    words = [
        *(("Test", 0, 0), ("Result", 300, 0), ("Range", 500, 0)),
        *(("hCG", 0, 100), ("105", 300, 84), ("IU/L", 300, 111), ("0-5", 500, 98)),
        *(("Estradiol", 0, 190), ("700", 300, 174), ("pg/mL", 300, 206), ("12-233", 500, 190)),
    ]

    results = parse_results(build_lines([build_cell(*word) for word in words]))

    assert [(result.marker, result.value.text) for result in results] == [
        ("HCG", "105"),
        ("E2", "700"),
    ]


def test_value_after_a_range_status():
    report = """
        Estradiol
        Above Range - 2064 pg/mL
    """

    assert describe_results(report) == ["E2 2064 pg/mL"]


def test_value_before_its_label_with_its_unit_below():
    report = """
        2985      Oestradiol
        pmol/L    Expected 45 - 854
    """

    assert describe_results(report) == ["E2 2985 pmol/L"]


def test_unit_at_the_far_side_of_a_tile_belongs_to_that_tile():
    report = """
        Estradiol           Progesterone
        E2                  P4
        475                 1.2
                     pg/mL               ng/mL
    """

    assert describe_results(report) == ["E2 475 pg/mL", "P4 1.2 ng/mL"]


def test_row_number_above_a_unit_is_not_the_value():
    report = """
        12       Estradiol
        pg/mL    Result: 250
    """

    assert describe_results(report) == ["E2 250 pg/mL"]


def test_threshold_after_a_range_status_yields_to_another_number():
    report = """
        Progesterone
        0.8
        Above range: 1.5 ng/mL
    """

    assert describe_results(report) == ["P4 0.8 ng/mL"]


@pytest.mark.parametrize("line", ["Day 8 14/03/2026 1250", "Collected 14/03/2026: 1250"])
def test_dated_value_that_resembles_a_time(line):
    assert describe_results(f"Estradiol (pg/mL)\n{line}") == ["E2 1250 pg/mL 2026-03-14"]
