from tests.ocr.text_layout import describe_results


def test_result_column_before_the_name():
    report = """
        Specimen Date: 14/03/2026     Report Date: 15/03/2026
        Result     Flag    Test               Units     Range
        250        H       Oestradiol         pmol/L    45 - 200
        4.2                LH                 IU/L      2 - 12
    """

    assert describe_results(report) == ["E2 250 pmol/L 2026-03-14", "LH 4.2 IU/L 2026-03-14"]


def test_dated_previous_column_is_left_out():
    report = """
        Collected 14/03/2026
        Test             Previous (01/02/2026)    Current (14/03/2026)    Units
        Oestradiol       180                      250                     pmol/L
    """

    assert describe_results(report) == ["E2 250 pmol/L 2026-03-14"]


def test_date_column_of_a_previous_result_is_ignored():
    report = """
        Collected 14/03/2026
        Test             Result      Units     Previous     Date
        Oestradiol       250         pmol/L    180          01/02/2026
    """

    assert describe_results(report) == ["E2 250 pmol/L 2026-03-14"]


def test_previous_value_never_replaces_a_missing_result():
    report = """
        Collected 14/03/2026
        Test             Result      Previous      Units
        Oestradiol       Pending     180           pmol/L
        LH                           3.1           IU/L
        FSH              5.5         6.1           IU/L
    """

    assert describe_results(report) == ["FSH 5.5 IU/L 2026-03-14"]


def test_low_and_high_columns_are_limits():
    report = """
        Collected 14/03/2026
        Test             Low     High     Result     Units
        Oestradiol       45      854      250        pmol/L
    """

    assert describe_results(report) == ["E2 250 pmol/L 2026-03-14"]


def test_labels_wrapped_over_two_lines():
    report = """
        Sample date 14/03/2026
        Test                      Result    Units     Range
        Follicle stimulating      6.1       IU/L      3 - 12
        hormone (FSH)
        Anti-Mullerian
        hormone                   14.2      pmol/L    5 - 30
        17-Hydroxy
        progesterone              3.4       nmol/L    1 - 4
        Thyroid stimulating
        hormone                   1.2       mIU/L     0.4 - 4
    """

    assert describe_results(report) == [
        "FSH 6.1 IU/L 2026-03-14",
        "AMH 14.2 pmol/L 2026-03-14",
        "other 3.4 nmol/L 2026-03-14",
        "other 1.2 mIU/L 2026-03-14",
    ]


def test_hydroxy_on_the_line_after_progesterone():
    report = """
        Sample date 14/03/2026
        Test                      Result    Units     Range
        Progesterone,             3.4       nmol/L    1 - 4
        17-hydroxy
    """

    assert describe_results(report) == ["other 3.4 nmol/L 2026-03-14"]


def test_thresholds_under_a_result_are_left_out():
    report = """
        Sample date 14/03/2026
        Test            Result    Units     Range
        hCG             1250      IU/L      <5
        Week 4          10 - 750
        Non-pregnant    <5
        hCG <5 IU/L: negative
        hCG >25 IU/L: positive
    """

    assert describe_results(report) == ["HCG 1250 IU/L 2026-03-14"]


def test_range_before_the_result_without_a_header():
    report = """
        Collected: 14/03/2026
        Estradiol      12 - 166      250      pg/mL
        hCG            <5            830      IU/L
    """

    assert describe_results(report) == ["E2 250 pg/mL 2026-03-14", "HCG 830 IU/L 2026-03-14"]


def test_comparator_result_beside_an_equal_limit():
    report = """
        Collected: 14/03/2026
        hCG            <5      IU/L       <5
        Progesterone   <0.5    nmol/L     (0.2 - 3)    Normal
        LH             Normal       4.2 IU/L
    """

    assert describe_results(report) == [
        "HCG <5 IU/L 2026-03-14",
        "P4 <0.5 nmol/L 2026-03-14",
        "LH 4.2 IU/L 2026-03-14",
    ]


def test_bilingual_labels_give_one_row():
    report = """
        采样时间: 2026-03-14
        项目          结果      单位        参考范围
        雌二醇
        Estradiol     250       pg/mL     12 - 166
        孕酮          0.8       ng/mL     0.1 - 0.9
        Progesterone
    """

    assert describe_results(report) == ["E2 250 pg/mL 2026-03-14", "P4 0.8 ng/mL 2026-03-14"]


def test_doses_are_not_results():
    report = """
        Visit 14/03/2026
        Follitropin alfa      225 IU
        Progesterone          400 mg
        Estradiol             250 pg/mL
        Endometrium           8.1 mm
    """

    assert describe_results(report) == ["E2 250 pg/mL 2026-03-14", "other 8.1 2026-03-14"]


def test_two_panels_side_by_side():
    report = """
        Collected: 14/03/2026
        Oestradiol     250 pmol/L           LH       4.2 IU/L
        Vitamin D      61 nmol/L            FSH      6.1 IU/L
    """

    assert describe_results(report) == [
        "E2 250 pmol/L 2026-03-14",
        "LH 4.2 IU/L 2026-03-14",
        "other 61 nmol/L 2026-03-14",
        "FSH 6.1 IU/L 2026-03-14",
    ]


def test_several_results_on_one_line():
    report = """
        Drawn: 14/03/2026
        E2: 250 pg/mL, LH: 3.2 mIU/mL, P4: 0.8 ng/mL
    """

    assert describe_results(report) == [
        "E2 250 pg/mL 2026-03-14",
        "LH 3.2 mIU/mL 2026-03-14",
        "P4 0.8 ng/mL 2026-03-14",
    ]


def test_captioned_lines_under_a_label():
    report = """
        Collected: 14/03/2026
        Test        Estradiol
        Result      250
        Units       pg/mL
        Test        Progesterone
        Result      0.8
        Units       ng/mL
    """

    assert describe_results(report) == ["E2 250 pg/mL 2026-03-14", "P4 0.8 ng/mL 2026-03-14"]


def test_value_on_a_line_below_its_label():
    report = """
        Collected: 14/03/2026
        Estradiol
        Above normal range
        250 pg/mL
        LH
        Result
        4.2
        mIU/mL
        Range 2 - 12
    """

    assert describe_results(report) == ["E2 250 pg/mL 2026-03-14", "LH 4.2 mIU/mL 2026-03-14"]


def test_range_beside_a_value_in_a_card():
    report = """
        Collected: 14/03/2026
        Estradiol
        Range 12 - 166        250 pg/mL
        hCG
        Ref <5 mIU/mL         830 mIU/mL
    """

    assert describe_results(report) == ["E2 250 pg/mL 2026-03-14", "HCG 830 mIU/mL 2026-03-14"]


def test_second_line_of_a_label_does_not_name_the_next_row():
    report = """
        Test              Result    Unit
        Estradiol         250       pg/mL
        (E2)
        Serum             0.8       ng/mL
        Progesterone
    """

    assert describe_results(report) == ["E2 250 pg/mL", "P4 0.8 ng/mL"]


def test_undated_number_after_a_dated_one_is_the_doubtful_result_without_a_header():
    report = "AMH    1.5    14/09/2026    <0.2    pmol/L"

    assert describe_results(report) == ["AMH <0.2 pmol/L ?"]


def test_a_chart_may_separate_a_name_from_its_dated_results():
    report = "Beta hCG" + "\n" * 8 + "Collection date    Result (IU/L)\n2026-03-14         669"

    assert describe_results(report) == ["HCG 669 IU/L 2026-03-14"]
