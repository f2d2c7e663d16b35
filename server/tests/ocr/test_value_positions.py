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
