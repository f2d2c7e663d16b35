"""Which of a report's dates is the collection date."""

import pytest

from tests.ocr.text_layout import describe_results


@pytest.mark.parametrize(
    "details",
    [
        "Collected    Sat 14 Mar 2026      Issued    Mon 16 Mar 2026",
        "Collected at: 08:10 on 14/03/2026      Date: 16/03/2026",
        "Collectod: 14/03/2026      Date Prlnted: 16/03/2026",
        "16/03/2026      Date of service: 14/03/2026",
        "Blood test on 14/03/2026      Egg collection: 20/03/2026",
        "采样日期: 2026年03月14日      收样日期: 2026年03月15日",
    ],
)
def test_caption_selects_the_collection_date(details):
    assert describe_results(f"{details}\nLH    5.1 IU/L") == ["LH 5.1 IU/L 2026-03-14"]


def test_date_of_service_in_a_row_of_captions():
    report = """
        Patient          Date of Birth    Date of Service    Reported On
        TEST, PATIENT    1984-06-30       2026-03-14         2026-03-15
        LH    5.1 IU/L
    """

    assert describe_results(report) == ["LH 5.1 IU/L 2026-03-14"]


def test_caption_on_the_previous_line_of_a_sentence():
    report = """
        22 March 2026
        Here are the results of the samples that were collected
        on 14 March 2026:
        LH    5.1 IU/L
    """

    assert describe_results(report) == ["LH 5.1 IU/L 2026-03-14"]


def test_earlier_of_two_dates_with_the_same_caption_is_doubtful():
    report = """
        Date: 14/03/2026
        Date: 16/03/2026
        LH    5.1 IU/L
    """

    assert describe_results(report) == ["LH 5.1 IU/L 2026-03-14 ?"]


def test_other_date_is_doubtful_when_the_collection_date_is_unreadable():
    report = """
        Collected: 1#/O3/2O2      Date: 16/03/2026
        LH    5.1 IU/L
    """

    assert describe_results(report) == ["LH 5.1 IU/L 2026-03-16 ?"]


def test_date_centred_beside_the_rows_that_it_spans():
    report = """
        Date          Test    Result
                      E2      250 pmol/L
        14/03/2026    LH      4.2 IU/L
                      P4      0.8 nmol/L
                      E2      980 pmol/L
        16/03/2026    LH      3.1 IU/L
                      P4      1.8 nmol/L
    """

    assert [row.split()[-1] for row in describe_results(report)] == [
        *["2026-03-14"] * 3,
        *["2026-03-16"] * 3,
    ]


def test_every_row_of_a_report_date_column_is_ignored():
    report = """
        Collected      Reported       Estradiol (pg/mL)
        14/03/2026     15/03/2026     250
        17/03/2026     18/03/2026     900
    """

    assert describe_results(report) == ["E2 250 pg/mL 2026-03-14", "E2 900 pg/mL 2026-03-17"]


def test_year_on_the_line_under_a_heading_date():
    report = """
        Test          Unit       14 Mar     17 Mar
                                 2026       2026
        Estradiol     pg/mL      250        900
    """

    assert describe_results(report) == ["E2 250 pg/mL 2026-03-14", "E2 900 pg/mL 2026-03-17"]


def test_assay_generation_is_not_a_date():
    report = """
        Collected 14/03/2026
        LH Gen 2      5.1 IU/L
    """

    assert describe_results(report) == ["LH 5.1 IU/L 2026-03-14"]


def test_collection_date_in_a_panel_beside_a_row_covers_every_row():
    report = """
        Name: Test                 E2    250 pmol/L
        Collected: 14/03/2026      LH    5.1 IU/L
    """

    assert describe_results(report) == ["E2 250 pmol/L 2026-03-14", "LH 5.1 IU/L 2026-03-14"]


def test_date_that_covers_one_marker_twice_is_doubtful_for_all_its_rows():
    report = """
        Collected 14/03/2026
        E2    250 pmol/L
        E2    980 pmol/L
        LH    5.1 IU/L
    """

    assert describe_results(report)[-1] == "LH 5.1 IU/L 2026-03-14 ?"


def test_date_of_a_letter_is_doubtful():
    report = """
        22 March 2026
        Dear patient,
        LH    5.1 IU/L
    """

    assert describe_results(report) == ["LH 5.1 IU/L 2026-03-22 ?"]


def test_date_on_one_row_is_doubtful_under_a_collection_date():
    report = """
        Collected 14/03/2026
        E2    250 pmol/L
        LH    5.1 IU/L       01/02/2026
    """

    assert describe_results(report)[-1] == "LH 5.1 IU/L 2026-02-01 ?"


@pytest.mark.parametrize(
    "caption", ["Next blood draw", "Previous sample collected", "下次抽血时间"]
)
def test_collection_on_another_occasion_is_ignored(caption):
    report = f"Date: 14/03/2026\nLH    5.1 IU/L\n{caption}: 18/03/2026"

    assert describe_results(report) == ["LH 5.1 IU/L 2026-03-14"]


def test_column_of_testing_dates_is_ignored():
    report = """
        Collected: 14/03/2026
        Test    Result    Units    Tested
        LH      5.1       IU/L     16/03/2026
    """

    assert describe_results(report) == ["LH 5.1 IU/L 2026-03-14"]


def test_date_that_wraps_to_the_next_line_of_a_message():
    report = """
        Here is your bloodwork from September
        9, 2026
        LH = 5.1 IU/L
    """

    assert describe_results(report) == ["LH 5.1 IU/L 2026-09-09"]
