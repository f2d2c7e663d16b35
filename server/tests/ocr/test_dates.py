from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.ocr.parsing.conventions import get_locale_date_order, infer_conventions
from app.ocr.parsing.dates import DateOrder, parse_date
from tests.ocr.text_layout import build_text_lines

seeded = settings(derandomize=True, deadline=None, database=None)
dates = st.dates(date(2012, 1, 1), date(2059, 12, 31))
times = st.sampled_from(["", " 08:15", "  7:05 AM"])
UNAMBIGUOUS_FORMATS = [
    "%Y-%m-%d",
    "%Y/%m/%d",
    "%Y年%m月%d日",
    "%d.%m.%Y",
    "%d %B %Y",
    "%d-%b-%y",
    "%d/%b/%Y",
    "%b %d, %Y",
    "%a %d %b %Y",
    "%dth of %B, %Y",
    "%b/%d/%Y",
]


@seeded
@given(dates, st.sampled_from(UNAMBIGUOUS_FORMATS), times, st.sampled_from([None, *DateOrder]))
def test_an_unambiguous_format_ignores_the_order(expected, date_format, time, order):
    assert parse_date(expected.strftime(date_format).upper() + time).resolve(order) == expected


@seeded
@given(
    dates,
    st.sampled_from([("%d/%m/%Y", DateOrder.DAY_FIRST), ("%m/%d/%y", DateOrder.MONTH_FIRST)]),
)
def test_a_numeric_date_follows_the_order(expected, style):
    date_format, order = style

    assert parse_date(expected.strftime(date_format)).resolve(order) == expected


@seeded
@given(dates)
def test_a_numeric_date_without_an_order_is_never_guessed(printed):
    is_ambiguous = printed.day <= 12 and printed.day != printed.month

    resolved = parse_date(printed.strftime("%d/%m/%Y")).resolve(None)

    assert resolved == (None if is_ambiguous else printed)


@pytest.mark.parametrize("text", ["4. März 2026", "4 mars 2026", "4 de marzo de 2026"])
def test_parse_date_reads_european_month_names(text):
    assert parse_date(text).resolve(None) == date(2026, 3, 4)


@pytest.mark.parametrize("text", ["30/02/2026", "14/03"])
def test_an_impossible_or_incomplete_date_resolves_to_none(text):
    assert parse_date(text).resolve(DateOrder.DAY_FIRST) is None


@pytest.mark.parametrize(
    ("locale", "expected"),
    [
        ("en-US", DateOrder.MONTH_FIRST),
        ("es_us", DateOrder.MONTH_FIRST),
        ("en-GB", DateOrder.DAY_FIRST),
        ("de", DateOrder.DAY_FIRST),
        ("zh-Hans-CN", None),
        ("en", None),
        (None, None),
    ],
)
def test_get_locale_date_order(locale, expected):
    assert get_locale_date_order(locale) is expected


def test_an_unambiguous_date_on_the_report_outranks_the_locale():
    lines = build_text_lines("DOB 23/08/1989   Collected 03/04/2026")

    assert infer_conventions(lines, "en-US").date_order is DateOrder.DAY_FIRST


def test_the_locale_is_doubted_if_it_puts_a_month_between_collection_and_report():
    lines = build_text_lines("Collected 03/04/2026   Reported 04/04/2026")

    assert not infer_conventions(lines, "en-US").is_date_order_certain


def test_a_day_whose_digit_was_read_as_a_slash_is_not_parsed():
    assert parse_date("2/-Mar-26") is None


def test_a_year_whose_slashed_zero_was_misread_is_not_parsed():
    assert parse_date("12 Aug 2626") is None


@pytest.mark.parametrize(
    ("text", "locale", "expected"),
    [
        ("Collected 03.04.2026", "de-DE", True),
        ("Collected 03.04.2026", None, True),
        ("Collected 03.04.2026", "en-US", False),
        ("Collected 03.04.2026   DOB 23.07.1990", "en-US", True),
        ("Collected 03.04.2026   DOB 07.23.1990", "en-GB", False),
    ],
)
def test_a_dotted_date_is_doubted_if_it_may_put_its_month_first(text, locale, expected):
    assert infer_conventions(build_text_lines(text), locale).is_dotted_order_certain is expected
