from tests.ocr.text_layout import describe_results


def test_date_in_a_sentence_covers_the_results_after_it():
    report = """
        Dear patient,
        Your blood test on 14 March 2026 showed an oestradiol of 2,450 pmol/L,
        LH 3.2 IU/L and progesterone 1.1 nmol/L.
    """

    assert describe_results(report) == [
        "E2 2,450 pmol/L 2026-03-14",
        "LH 3.2 IU/L 2026-03-14",
        "P4 1.1 nmol/L 2026-03-14",
    ]


def test_collection_date_under_each_card():
    report = """
        Estradiol
        250 pg/mL       High
        Collected 14/03/2026
        Previous: 180 pg/mL on 01/02/2026
        Progesterone
        0.8 ng/mL
        Collected 16/03/2026
        Previous: 0.4 ng/mL on 01/02/2026
    """

    assert describe_results(report) == ["E2 250 pg/mL 2026-03-14", "P4 0.8 ng/mL 2026-03-16"]


def test_dates_across_the_header():
    report = """
        Component        14/03/2026       11/03/2026
        Ref Range & Units
        Estradiol        250              180
        12 - 166 pg/mL
        LH               4.2              3.1
        2 - 12 mIU/mL
    """

    assert describe_results(report) == [
        "E2 250 pg/mL 2026-03-14",
        "E2 180 pg/mL 2026-03-11",
        "LH 4.2 mIU/mL 2026-03-14",
        "LH 3.1 mIU/mL 2026-03-11",
    ]


def test_header_dates_without_a_year():
    report = """
        Cycle started 10/03/2026
                         Mon 16/03      Wed 18/03
        Cycle day        7              9
        E2 pmol/L        250            980
    """

    assert describe_results(report) == ["E2 250 pmol/L 2026-03-16", "E2 980 pmol/L 2026-03-18"]


def test_dates_down_the_side_with_gaps():
    report = """
        Day      Date           E2        LH       P4
                                pmol/L    IU/L     nmol/L
        3        14/03/2026     250       4.2      0.8
        5        16/03/2026               3.1      0.9
        7        18/03/2026     980       -        1.2
    """

    assert describe_results(report) == [
        "E2 250 pmol/L 2026-03-14",
        "E2 980 pmol/L 2026-03-18",
        "LH 4.2 IU/L 2026-03-14",
        "LH 3.1 IU/L 2026-03-16",
        "P4 0.8 nmol/L 2026-03-14",
        "P4 0.9 nmol/L 2026-03-16",
        "P4 1.2 nmol/L 2026-03-18",
    ]


def test_print_and_birth_dates_are_never_used():
    report = """
        Printed 15/03/2026   DOB 02/04/1990
        Oestradiol      250 pmol/L
    """

    assert describe_results(report) == ["E2 250 pmol/L"]


def test_collection_column_beside_a_report_column():
    report = """
        Test         Result   Units    Collected     Reported
        Oestradiol   250      pmol/L   14/03/2026    15/03/2026
        LH           4.2      IU/L     16/03/2026    17/03/2026
    """

    assert describe_results(report) == ["E2 250 pmol/L 2026-03-14", "LH 4.2 IU/L 2026-03-16"]


def test_date_printed_once_for_several_rows():
    report = """
        Date          Test          Result
        14/03/2026    Oestradiol    250 pmol/L
                      LH            4.2 IU/L
        16/03/2026    Oestradiol    980 pmol/L
                      LH            3.1 IU/L
    """

    assert describe_results(report) == [
        "E2 250 pmol/L 2026-03-14",
        "LH 4.2 IU/L 2026-03-14",
        "E2 980 pmol/L 2026-03-16",
        "LH 3.1 IU/L 2026-03-16",
    ]


def test_reported_row_under_a_collected_row():
    report = """
        Collected     14/03/2026    16/03/2026
        Reported      15/03/2026    17/03/2026
        Oestradiol    250           980           pmol/L
    """

    assert describe_results(report) == ["E2 250 pmol/L 2026-03-14", "E2 980 pmol/L 2026-03-16"]


def test_captions_above_their_dates():
    report = """
        Collection date     Report date
        14/03/2026          15/03/2026
        Oestradiol    250 pmol/L
    """

    assert describe_results(report) == ["E2 250 pmol/L 2026-03-14"]


def test_a_row_of_specimen_dates_is_not_a_header():
    report = """
        Sample collection    Sample receipt    Approved on
        14/03/2026           15/03/2026        16/03/2026
        No.    Test          Value     Unit
        1      Estradiol     250       pg/mL
    """

    assert describe_results(report) == ["E2 250 pg/mL 2026-03-14"]


def test_each_table_takes_the_collection_date_above_it():
    report = """
        Specimen 4410     Collected: 14/03/2026
        Test    Result    Unit
        LH      4.2       IU/L
        Specimen 4424     Collected: 28/03/2026
        Test    Result    Unit
        LH      3.1       IU/L
    """

    assert describe_results(report) == ["LH 4.2 IU/L 2026-03-14", "LH 3.1 IU/L 2026-03-28"]


def test_combined_caption_names_its_dates_in_order():
    report = """
        Received/Collected: 15/03/2026 14/03/2026
        Estradiol     412.5 pmol/L
    """

    assert describe_results(report) == ["E2 412.5 pmol/L 2026-03-14"]


def test_captions_after_their_dates():
    report = """
        14/03/2026 collected     16/03/2026 reported
        Estradiol     412.5 pmol/L
    """

    assert describe_results(report) == ["E2 412.5 pmol/L 2026-03-14"]


def test_date_of_analysis_is_not_used():
    report = """
        Date of analysis: 16/03/2026
        Estradiol     412.5 pmol/L
    """

    assert describe_results(report) == ["E2 412.5 pmol/L"]


def test_generic_date_is_doubtful_beside_an_unfamiliar_caption():
    report = """
        Encounter: 12/03/2026     Date: 14/03/2026
        Estradiol     412.5 pmol/L
    """

    assert describe_results(report) == ["E2 412.5 pmol/L 2026-03-14 ?"]


def test_nearest_of_two_dates_in_a_row_is_doubtful():
    report = """
        Test        Date         Previous    Date         Result    Unit
        Estradiol   01/02/2026   388         14/03/2026   412.5     pmol/L
    """

    assert describe_results(report) == ["E2 412.5 pmol/L 2026-03-14 ?"]


def test_collection_date_is_doubtful_under_a_previous_results_title():
    report = """
        Collected 14/03/2026
        LH     5.1    IU/L
        Previous results (01/02/2026)
        FSH    4.4    IU/L
    """

    assert describe_results(report) == ["LH 5.1 IU/L 2026-03-14", "FSH 4.4 IU/L 2026-03-14 ?"]


def test_dates_at_the_bottom_of_tiles_do_not_head_the_next_tiles():
    report = """
        Progesterone    Estradiol
        5.09 ng/mL      160 pg/mL
        Mar 7, 2026     Mar 7, 2026

        FSH             LH
        4.4 IU/L        0.6 IU/L
        Jan 6, 2026     Mar 7, 2026
    """

    assert describe_results(report) == [
        "P4 5.09 ng/mL 2026-03-07",
        "E2 160 pg/mL 2026-03-07",
        "FSH 4.4 IU/L 2026-01-06",
        "LH 0.6 IU/L 2026-03-07",
    ]


def test_date_in_a_list_beside_the_table_yields_to_the_collection_date():
    report = """
                       Collected: Apr 23, 2026
                       Component    Value    Units
        Apr 2, 2026    hCG          88       IU/L
                       LH           4.7      IU/L
    """

    assert describe_results(report)[0] == "HCG 88 IU/L 2026-04-23 ?"


def test_each_date_in_a_collection_column_covers_the_blank_cells_under_it():
    report = """
        Collected     Test         Result    Units
        2026-03-28    hCG          38        IU/L
        2026-03-31    hCG          160       IU/L
                      Estradiol    950       pg/mL
    """

    assert describe_results(report)[-1] == "E2 950 pg/mL 2026-03-31"


def test_dates_under_a_title_that_names_the_analyte_head_its_columns():
    report = """
        Human chorionic gonadotropin (hCG), serum
        Test    14/03/2026    16/03/2026    Units
        hCG     250           610           IU/L
    """

    assert describe_results(report) == ["HCG 250 IU/L 2026-03-14", "HCG 610 IU/L 2026-03-16"]
