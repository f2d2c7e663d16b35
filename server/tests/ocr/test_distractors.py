"""Numbers and names on a report that are not results of this sample."""

import pytest

from tests.ocr.text_layout import describe_results


def test_menu_beside_the_results_does_not_join_their_lines():
    report = """
        Thyroid panel
                              Estradiol        412 pmol/L
        01/02/2026
        Blood count
                              LH               5.1 IU/L
        05/01/2026            FSH              6.2 IU/L
        Allergy screen
                              Collected 14/03/2026
    """

    assert describe_results(report) == [
        "E2 412 pmol/L 2026-03-14",
        "LH 5.1 IU/L 2026-03-14",
        "FSH 6.2 IU/L 2026-03-14",
    ]


def test_dose_row_of_a_flowsheet_is_left_out():
    report = """
        Date                14/03/2026    17/03/2026
        FSH IU/L            6.2
        Follitropin alfa    200           200
    """

    assert describe_results(report) == ["FSH 6.2 IU/L 2026-03-14"]


def test_strength_of_a_medicine_is_left_out():
    assert describe_results("Progesterone in oil 50 mg/mL every evening") == []


def test_ends_of_a_range_bar_are_left_out():
    report = """
        Estradiol
        Normal range: 27 - 161 pg/mL
                   125
           27           161
    """

    assert describe_results(report) == ["E2 125 pg/mL"]


def test_number_with_a_caption_of_its_own_is_left_out():
    report = """
        Test          Result          Unit
        hCG
                      Operator: 17
    """

    assert describe_results(report) == []


def test_site_code_before_the_result_is_left_out():
    assert describe_results("Estradiol     01    900     pg/mL") == ["E2 900 pg/mL"]


def test_median_for_an_age_is_left_out():
    report = """
        Your AMH level
        2.4
        ng/mL
        Median for age 35: 2.0 ng/mL
    """

    assert describe_results(report) == ["AMH 2.4 ng/mL"]


def test_number_without_a_unit_is_left_out_beside_a_result_with_one():
    report = """
        AMH    2.4 ng/mL
        AMH    104422
    """

    assert describe_results(report) == ["AMH 2.4 ng/mL"]


@pytest.mark.parametrize("label", ["Target progesterone", "Last progesterone"])
def test_value_of_another_occasion_is_doubtful(label):
    assert describe_results(f"{label} 10 ng/mL") == ["P4 10 ng/mL ?"]


def test_limits_under_a_reference_title_are_doubtful():
    report = """
        Reference values
        Progesterone    < 0.9 ng/mL
        hCG             < 5 IU/L
    """

    assert describe_results(report) == ["P4 < 0.9 ng/mL ?", "HCG < 5 IU/L ?"]


@pytest.mark.parametrize("label", ["17-HY DROXYPROGESTERONE", "17 -0 H Progesterone"])
def test_hydroxyprogesterone_with_a_stray_space_is_not_progesterone(label):
    assert describe_results(f"{label}    1.2 ng/mL") == ["other 1.2 ng/mL"]


def test_misread_previous_heading_is_still_left_out():
    report = """
        Test          Unit      Provious result     Result
        Estradiol     pg/mL     250                 900
    """

    assert describe_results(report) == ["E2 900 pg/mL"]


def test_previous_heading_without_other_headings():
    report = """
                                          Previous results
        Oestradiol      706 pg/mL              170
    """

    assert describe_results(report) == ["E2 706 pg/mL"]


def test_previous_heading_over_a_three_line_header():
    report = """
                     Previous     Current
        Test                                   Units
                     Result       Result
        Estradiol    250          900          pg/mL
    """

    assert describe_results(report) == ["E2 900 pg/mL"]


def test_dated_column_beside_an_undated_result_is_doubtful():
    report = """
        Test          Result     14/02/2026    Units
        Estradiol     900        250           pg/mL
    """

    assert describe_results(report) == ["E2 900 pg/mL", "E2 250 pg/mL 2026-02-14 ?"]


def test_chinese_previous_result_in_a_card_is_left_out():
    report = """
        雌二醇
        上次结果: 250 pg/mL
        本次结果: 900 pg/mL
    """

    assert describe_results(report) == ["E2 900 pg/mL"]


def test_threshold_in_a_wrapped_note_is_left_out():
    report = """
        AMH reflects ovarian reserve
        1.0 ng/mL suggests a poor response
    """

    assert describe_results(report) == []


def test_site_number_after_a_limit_is_left_out():
    assert describe_results("hCG    > 60000 IU/L    # 5001") == ["HCG > 60000 IU/L"]


def test_value_among_the_clinical_details_is_left_out():
    assert describe_results("Clinical details: IVF, AMH 8.2 pmol/L") == []


def test_remark_after_an_exact_value_does_not_hide_it():
    assert describe_results("LH 4.2 IU/L Below low reference limit") == ["LH 4.2 IU/L"]


def test_limit_in_line_with_the_reference_of_another_row_is_doubted():
    report = """
        FSH                <10 IU/L
        LH     4.2 IU/L    <12 IU/L
    """

    assert describe_results(report) == ["FSH <10 IU/L ?", "LH 4.2 IU/L"]


def test_unit_of_a_converted_value_is_doubted():
    assert describe_results("AMH    2.1    (15.0 pmol/L)") == ["AMH 2.1 pmol/L ?"]


def test_column_of_doses_in_a_stimulation_sheet_is_left_out():
    report = """
                      Follitropin    Estradiol
        Date          (IU)           pg/mL
        2026-02-18    225            27
    """

    assert describe_results(report) == ["E2 27 pg/mL 2026-02-18"]


def test_phase_row_of_a_reference_table_is_left_out():
    report = """
        Limits            LH        Oestradiol
        Follicular        2 - 12    45 - 850
        Postmenopausal    8 - 59    < 180
    """

    assert describe_results(report) == []


def test_number_in_a_note_on_a_reported_marker_is_left_out():
    report = """
        Estradiol    756 pg/mL

        With each mature follicle the level of estradiol rises by 200 pg/mL
    """

    assert describe_results(report) == ["E2 756 pg/mL"]


def test_wrapped_prefix_of_hydroxyprogesterone_is_not_a_value():
    report = """
        FSH
        17-
        Hydroxyprogesterone
    """

    assert describe_results(report) == []


def test_time_without_a_colon_under_a_name_is_left_out():
    report = """
        Estradiol
        Collected: 5/16/2026 1405
    """

    assert describe_results(report) == []
