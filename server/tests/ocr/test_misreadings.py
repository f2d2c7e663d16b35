"""Slips of recognition must give the right row or a doubtful one."""

import pytest

from tests.ocr.text_layout import describe_results


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("FSH    14.2High    IU/L", "FSH 14.2 IU/L"),
        ("LH    H14.2    IU/L", "LH 14.2 IU/L ?"),
        ("Progesterone-45.2 nmol/L", "P4 45.2 nmol/L ?"),
        ("Oestradiol250 pmol/L", "E2 250 pmol/L ?"),
    ],
)
def test_number_that_touches_a_word_keeps_all_its_digits(line, expected):
    assert describe_results(line) == [expected]


def test_number_cut_short_by_a_misread_digit_is_doubtful():
    assert describe_results("hCG    12S0    IU/L") == ["HCG 12 IU/L ?"]


def test_first_digit_of_a_day_read_as_a_letter_is_restored_and_doubtful():
    assert describe_results("Collected: l4/03/2026\nLH 5.1 IU/L") == ["LH 5.1 IU/L 2026-03-14 ?"]


@pytest.mark.parametrize("printed_date", ["1 4/03/2026", "2026-03-1S", "26-03-14"])
def test_date_that_may_be_misparsed_is_doubtful(printed_date):
    [row] = describe_results(f"Collected: {printed_date}\nLH 5.1 IU/L")

    assert row.endswith("?")


@pytest.mark.parametrize("caption", ["Repart Date", "打即时间"])
def test_date_under_a_misread_caption_is_doubtful(caption):
    assert describe_results(f"{caption}: 2026-03-16\nLH 5.1 IU/L") == ["LH 5.1 IU/L 2026-03-16 ?"]


def test_section_with_a_garbled_collection_date_is_doubtful():
    report = """
        Collected: 12/03/2026
        Oestradiol    250 pmol/L
        Collected: 16/O3/2O26
        LH            3.1 IU/L
    """

    assert describe_results(report)[-1] == "LH 3.1 IU/L 2026-03-12 ?"


def test_list_with_an_unread_value_keeps_the_others_as_doubtful():
    report = """
        hCG (IU/L)
        14 March 2026
        57
        17 March 2026
        #
        20 March 2026
        929
    """

    assert describe_results(report) == ["HCG 57 IU/L 2026-03-14 ?", "HCG 929 IU/L 2026-03-20 ?"]


def test_digits_absorbed_by_a_unit_are_offered_for_rereading():
    assert describe_results("LH: SIU/L") == ["LH SIU/L IU/L ?"]


def test_date_split_into_three_cells():
    assert describe_results("Sampled:   24.  10.  2026\nLH 5.1 IU/L") == ["LH 5.1 IU/L 2026-10-24"]
