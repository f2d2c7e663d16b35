import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageFilter, ImageFont

from app.ocr.box import Box
from app.ocr.parsing.tokens import tokenize_cell
from app.ocr.recognition.number_shapes import may_hide_decimal_mark, measure_number
from app.ocr.text import Cell, Word

FONT = ImageFont.load_default(32)
DIGITS_ORIGIN = (80, 30)


def draw_number(printed, reading, prefix="", blur_radius=0):
    """Return an image of `prefix` and `printed`, and a token that reads `printed` as `reading`."""
    image = Image.new("L", (240, 100), 255)
    draw = ImageDraw.Draw(image)
    draw.text(DIGITS_ORIGIN, printed, 0, FONT)
    draw.text(DIGITS_ORIGIN, prefix, 140, FONT, anchor="ra")
    box = Box(*draw.textbbox(DIGITS_ORIGIN, printed, FONT))
    [token] = tokenize_cell(Cell((Word(reading, box, 0.95),)))
    return np.asarray(image.filter(ImageFilter.GaussianBlur(blur_radius))), token


@pytest.mark.parametrize(
    ("printed", "reading", "prefix"),
    [
        pytest.param("2.3", "23", "", id="decimal point"),
        pytest.param("0.2", "0.2", "< ", id="faint comparator"),
        pytest.param("88", "8", "", id="digit"),
    ],
)
def test_the_image_contradicts_a_reading_that_lost_a_character(printed, reading, prefix):
    image, token = draw_number(printed, reading, prefix)

    assert measure_number(image, token).contradicts(token)


def test_the_image_does_not_contradict_a_correct_reading():
    image, token = draw_number("48.06", "48.06")

    assert not measure_number(image, token).contradicts(token)


def test_a_sharp_whole_number_cannot_hide_a_decimal_mark():
    assert not may_hide_decimal_mark(*draw_number("28", "28"))


def test_a_blurred_number_may_hide_a_decimal_mark():
    assert may_hide_decimal_mark(*draw_number("2.8", "28", blur_radius=3))
