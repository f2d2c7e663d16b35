import io

import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageFont, ImageOps

from app.ocr.reader import read_report
from app.ocr.recognition.verification import Vote, count_votes
from tests.ocr.images import ENGLISH_PHOTO, FIXTURE_DIRECTORY, build_blank_image, encode_image

ENGLISH_PHOTO_ROWS = [
    "E2 1240 pg/mL 2027-01-08",
    "LH 4.2 mIU/mL 2027-01-08",
    "P4 <0.5 ng/mL 2027-01-08",
    "other 14.2 ng/mL 2027-01-08",
]


def describe_rows(rows):
    return [
        f"{row.marker} {row.comparator or ''}{row.value:g} {row.unit} {row.date}" for row in rows
    ]


def read_printed_lines(*lines, locale=None):
    image = Image.new("L", (900, 400), 255)
    font = ImageFont.load_default(30)
    ImageDraw.Draw(image).multiline_text((60, 60), "\n".join(lines), 0, font, spacing=24)
    return read_report(encode_image(image), locale)


@pytest.mark.parametrize(
    "transform",
    [
        pytest.param(lambda image: image.rotate(90, expand=True), id="sideways"),
        pytest.param(lambda image: image.rotate(180), id="upside down"),
        pytest.param(lambda image: image.rotate(25, Image.Resampling.BICUBIC, True), id="skewed"),
        pytest.param(lambda image: image.point(lambda level: level * 0.35), id="dim"),
        pytest.param(ImageOps.invert, id="light on dark"),
    ],
)
def test_reads_the_same_rows_under_each_capture_condition(transform):
    content = encode_image(transform(Image.open(io.BytesIO(ENGLISH_PHOTO))), "JPEG", quality=90)

    assert describe_rows(read_report(content, "en-US")) == ENGLISH_PHOTO_ROWS


def test_reads_a_chinese_report_under_an_english_locale():
    content = (FIXTURE_DIRECTORY / "chinese-scan.png").read_bytes()

    assert describe_rows(read_report(content, "en-US")) == [
        "E2 862.4 pg/mL 2026-03-04",
        "P4 0.85 ng/mL 2026-03-04",
        "other 14.2 ng/mL 2026-03-04",
    ]


@pytest.mark.parametrize("size", [(1, 1), (800, 600), (20_000, 2)])
def test_returns_no_rows_for_a_blank_image(size):
    assert read_report(build_blank_image(size), None) == []


def test_returns_no_rows_for_noise():
    noise = np.random.default_rng(1).integers(0, 256, (600, 800), np.uint8)

    assert read_report(encode_image(Image.fromarray(noise)), None) == []


def test_does_not_flag_a_clear_result():
    [row] = read_printed_lines("Collected 14 March 2026", "Estradiol 250 pg/mL")

    assert row.confidence >= 0.8


def test_does_not_flag_a_sharp_whole_number():
    [row] = read_printed_lines("Collected 14 March 2026", "FSH 28 IU/L")

    assert (row.value, row.confidence >= 0.8) == (28, True)


def test_flags_an_implausible_value():
    [row] = read_printed_lines("Collected 14 March 2026", "Progesterone 950.5 ng/mL")

    assert (row.value, row.confidence < 0.8) == (950.5, True)


def test_flags_a_unit_of_another_scale_and_leaves_it_null():
    [row] = read_printed_lines("Collected 14 March 2026", "Progesterone 85.5 ng/dL")

    assert (row.unit, row.confidence < 0.8) == (None, True)


def test_flags_an_ambiguous_date_and_leaves_it_null():
    [row] = read_printed_lines("Collected 03/04/2026", "Estradiol 250 pg/mL")

    assert (row.date, row.confidence < 0.8) == (None, True)


def test_flags_a_separator_that_the_report_does_not_settle():
    [row] = read_printed_lines("Collected 14 March 2026", "Beta hCG 1,200 IU/L", locale="en-GB")

    assert (row.value, row.confidence < 0.8) == (1200, True)


def test_flags_two_values_for_one_marker_and_date():
    rows = read_printed_lines(
        "Collected 14 March 2026", "Estradiol 250 pg/mL", "Estradiol 480 pg/mL"
    )

    assert [row.confidence < 0.8 for row in rows] == [True, True]


def test_a_reading_with_a_decimal_point_outvotes_two_that_lost_it():
    consensus = count_votes([Vote(13, "13", 1), Vote(13, "13", 1), Vote(1.3, "1.3", 1)], 3)

    assert (consensus.value, consensus.agreement < 0.8) == (1.3, True)
