from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.ocr.parsing.numbers import infer_decimal_mark, parse_number
from tests.ocr.text_layout import build_text_lines

seeded = settings(derandomize=True, deadline=None, database=None)
values = st.integers(0, 2).flatmap(
    lambda places: st.decimals(min_value=0, max_value=Decimal(300_000), places=places)
)
styles = st.sampled_from([("", "."), (",", "."), ("'", "."), ("", ","), (".", ","), (" ", ",")])


def format_value(value, style):
    separator, mark = style
    return f"{value:,f}".translate({ord(","): separator, ord("."): mark})


@seeded
@given(values, styles, st.sampled_from(["", "<", "> "]))
def test_parse_number_inverts_regional_formatting(value, style, prefix):
    number = parse_number(prefix + format_value(value, style))

    assert (number.comparator, number.get_value(style[1])) == (prefix.strip() or None, float(value))


@seeded
@given(values, styles)
def test_a_formatted_value_is_one_token_between_its_label_and_unit(value, style):
    text = format_value(value, style)

    [line] = build_text_lines(f"Estradiol {text} pg/mL")

    assert [token.text for token in line.tokens] == ["Estradiol", text, "pg/mL"]


@seeded
@given(st.text("0123456789.,<> 'oil", max_size=10))
def test_any_accepted_text_has_a_non_negative_value(text):
    number = parse_number(text)

    assert number is None or min(number.get_value("."), number.get_value(",")) >= 0


@pytest.mark.parametrize(
    ("text", "decimal_mark", "expected"),
    [
        ("1,200", ".", 1200),
        ("1,200", ",", 1.2),
        ("1.200", ",", 1200),
        ("0,250", ".", 0.25),
        ("37,5", ".", 37.5),
        ("1,23,456", ".", 123456),
        ("O.8", ".", 0.8),
    ],
)
def test_get_value_uses_the_decimal_mark_only_when_ambiguous(text, decimal_mark, expected):
    assert parse_number(text).get_value(decimal_mark) == expected


@pytest.mark.parametrize("text", ["", "05", "3 5", "1.2.3", "75abc", "<"])
def test_parse_number_rejects_malformed_text(text):
    assert parse_number(text) is None


@pytest.mark.parametrize(
    ("texts", "expected"),
    [(["4.2", "1,200"], "."), (["4,2", "0,1 - 0.9"], ","), (["1,200", "15"], None)],
)
def test_infer_decimal_mark_ignores_ambiguous_numbers(texts, expected):
    assert infer_decimal_mark(texts) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("below 5", "<"),
        ("小于5", "<"),
        ("inférieur à 5", "<"),
        ("≦5", "<"),
        ("größer als 5", ">"),
        ("大于5", ">"),
    ],
)
def test_parse_number_reads_a_comparator_in_words_or_another_sign(text, expected):
    assert parse_number(text).comparator == expected
