import pytest
from PIL import Image, ImageDraw, ImageFont

from app.ocr.reader import read_report
from tests.ocr.images import encode_image

FONT = ImageFont.load_default(30)
VALUE_ORIGIN = (620, 220)


def create_report(value):
    """Return a table with `value` in its last column, a drawing context and the value's bounds."""
    image = Image.new("L", (900, 400), 255)
    draw = ImageDraw.Draw(image)
    draw.text((60, 60), "Collected 14 March 2026", 0, FONT)
    for top, texts in ((150, ("Test", "Units", "Result")), (220, ("Estradiol", "pg/mL", value))):
        for left, text in zip((60, 360, 620), texts, strict=True):
            draw.text((left, top), text, 0, FONT)
    return image, draw, draw.textbbox(VALUE_ORIGIN, value, FONT)


def is_flagged(image):
    [row] = read_report(encode_image(image), None)
    return row.confidence < 0.8


def test_does_not_flag_a_value_inside_a_grid_cell():
    image, draw, (left, top, right, bottom) = create_report("1284")
    draw.line((left - 10, 130, left - 10, 300), 0, 2)
    draw.line((right + 10, 130, right + 10, 300), 0, 2)
    for y in (top - 12, bottom + 12):
        draw.line((40, y, 860, y), 0, 2)

    assert not is_flagged(image)


def test_flags_a_value_whose_digit_touches_a_pen_circle():
    image, draw, (left, top, right, bottom) = create_report("1284")
    draw.ellipse((left + 6, top - 16, right + 22, bottom + 16), outline=40, width=3)

    assert is_flagged(image)


def test_flags_a_value_whose_digit_is_faded_by_glare():
    image, draw, _ = create_report("3284")
    draw.text(VALUE_ORIGIN, "3284", 255, FONT, stroke_width=1)
    draw.text(VALUE_ORIGIN, "3", 215, FONT)
    draw.text((VALUE_ORIGIN[0] + FONT.getlength("3"), VALUE_ORIGIN[1]), "284", 0, FONT)

    assert is_flagged(image)


def test_flags_a_value_whose_digits_before_the_point_are_hidden():
    image, draw, (left, top, _, bottom) = create_report("7.48")
    draw.rectangle((left, top, left + FONT.getlength("7"), bottom), 255)

    assert is_flagged(image)


@pytest.mark.parametrize(("value", "visible_part"), [("3284", "328"), ("32.85", "32.8")])
def test_flags_a_value_that_the_edge_of_the_photo_cuts(value, visible_part):
    image, _, (left, *_) = create_report(value)

    assert is_flagged(image.crop((0, 0, left + FONT.getlength(visible_part), image.height)))
