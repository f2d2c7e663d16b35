import pytest

from app.ocr.parsing.lines import build_lines
from app.ocr.parsing.results import parse_results
from tests.ocr.text_layout import build_cell, describe_results


def test_value_before_its_label_without_a_header():
    report = """
        412.5 pmol/L    Estradiol    45 - 854
    """

    assert describe_results(report) == ["E2 412.5 pmol/L"]


def test_value_on_the_method_line_belongs_to_the_name_above():
    report = """
        LH
        Chemiluminescence    5.1    IU/L
    """

    assert describe_results(report) == ["LH 5.1 IU/L"]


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


def test_previous_row_is_left_out_when_analytes_run_across():
    report = """
        Test         Estradiol    LH
        Unit         pmol/L       IU/L
        Previous     300.1        4.4
        Current      412.5        5.1
    """

    assert describe_results(report) == ["E2 412.5 pmol/L", "LH 5.1 IU/L"]


def test_baseline_result_column_is_left_out():
    report = """
        Test         Baseline result   Present   Units
        Estradiol    388.0             412.5     pmol/L
    """

    assert describe_results(report) == ["E2 412.5 pmol/L"]


def test_arrow_between_two_numbers_is_not_a_comparator():
    report = """
        LH     4.4 -> 5.1 IU/L
    """

    assert describe_results(report) == ["LH 4.4 IU/L ?"]


def test_first_of_two_limits_is_doubtful_without_a_header():
    report = """
        P4     < 3.0     < 0.5    nmol/L
    """

    assert describe_results(report) == ["P4 < 3.0 nmol/L ?"]


def test_number_after_up_to_is_a_limit():
    report = """
        E2     412 pmol/L    up to 854
    """

    assert describe_results(report) == ["E2 412 pmol/L"]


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


def test_limit_after_the_unit_column_is_doubtful_without_a_header():
    report = """
        hCG           IU/L      <5
    """

    assert describe_results(report) == ["HCG <5 IU/L ?"]


def test_unit_in_a_section_title():
    report = """
        GONADOTROPINS (IU/L)
        LH     5.1
        FSH    6.2
    """

    assert describe_results(report) == ["LH 5.1 IU/L", "FSH 6.2 IU/L"]


def test_unit_in_another_label_is_not_used():
    report = """
        Progesterone (ng/mL)
        1.1
        AMH    2.2
    """

    assert describe_results(report) == ["P4 1.1 ng/mL", "AMH 2.2"]


def test_normal_and_abnormal_columns_share_the_results():
    report = """
        Test    Normal    Abnormal    Range     Units
        LH      5.1                   2 - 12    IU/L
        FSH               16.2        3 - 12    IU/L
    """

    assert describe_results(report) == ["LH 5.1 IU/L", "FSH 16.2 IU/L"]


def test_result_heading_above_a_range_heading():
    report = """
        Test     Units     Result
                           Range
        LH       IU/L      5.1
                           2 - 12
    """

    assert describe_results(report) == ["LH 5.1 IU/L"]


def test_threshold_of_an_interpretation_line_is_doubtful():
    report = """
        Estradiol    412.5    pmol/L
        Low FSH < 3.0 IU/L
    """

    assert describe_results(report) == ["E2 412.5 pmol/L", "FSH < 3.0 IU/L ?"]


def test_low_normal_and_high_columns_share_the_results():
    report = """
        Test    Low    Normal    High    Reference
        LH      1.1                      2 - 12 IU/L
        FSH                      16.2    3 - 12 IU/L
    """

    assert describe_results(report) == ["LH 1.1 IU/L", "FSH 16.2 IU/L"]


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


def test_unit_beside_the_abbreviation_on_the_second_line():
    report = """
        Test          Result     Range
        Lutropin      2.84
        LH            IU/L       2 - 11
    """

    assert describe_results(report) == ["LH 2.84 IU/L"]


def test_sentence_that_wraps_before_the_unit():
    report = """
        Today your estradiol is 64
        pg/mL, LH is 1.0 mIU/mL
    """

    assert describe_results(report) == ["E2 64 pg/mL", "LH 1.0 mIU/mL"]


def test_analyte_column_continues_after_several_blank_rows():
    report = """
        Date          Dose    E2 (pg/mL)
        14/03/2026    225     250
        15/03/2026    225
        16/03/2026    225
        17/03/2026    225
        18/03/2026    300     900
    """

    assert describe_results(report) == ["E2 250 pg/mL 2026-03-14", "E2 900 pg/mL 2026-03-18"]


def test_misread_abbreviation_does_not_take_the_value_of_its_name():
    report = """
        Test            Test code    Result    Unit
        Progesterone    Xy           0.5       ng/mL
    """

    assert describe_results(report) == ["P4 0.5 ng/mL"]


def test_letters_in_the_result_column_are_offered_for_rereading():
    report = """
        Test    Result    Unit
        FSH     Vel       IU/L
    """

    assert describe_results(report) == ["FSH Vel IU/L ?"]


def test_value_with_a_unit_below_outranks_a_digit_in_the_label():
    report = """
        BETA HCG 1 QUANTITATIVE
        19.4 mIU/mL
    """

    assert describe_results(report) == ["HCG 19.4 mIU/mL"]


def test_value_split_at_a_lost_point_is_doubtful():
    report = """
        AMH
        2 3 ng/mL
    """

    assert describe_results(report) == ["AMH 3 ng/mL ?"]


def test_value_under_an_unread_date_heading_is_doubtful():
    report = """
        Test        14/03/2026     16/03/2026
        E2 pg/mL    250            480           980
        LH IU/L     4.2                          3.1
    """

    assert describe_results(report)[-1] == "LH 3.1 IU/L 2026-03-16 ?"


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


def test_results_in_a_row_that_is_headed_by_a_phase():
    report = """
        Phase         LH          FSH         Range
        Follicular    4.2 IU/L    6.1 IU/L    2-12
    """

    assert describe_results(report) == ["LH 4.2 IU/L", "FSH 6.1 IU/L"]


def test_comma_after_a_label_that_was_read_as_a_digit_is_not_the_value():
    cells = [build_cell("LH", 0, 0), build_cell("7", 30, 14, height=10), build_cell("<0.3", 300, 0)]

    [result] = parse_results(build_lines(cells))

    assert result.value.text == "<0.3"
