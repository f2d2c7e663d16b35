import cv2
import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageFont

from app.ocr.imaging.geometry import estimate_text_geometry
from app.ocr.imaging.page import prepare_page
from app.ocr.recognition.page_text import iterate_page_readings

FONT = ImageFont.load_default(30)
BODY_LINES = ["Hormone panel results", "Estradiol in serum", "Reviewed by the laboratory"]


def create_report():
    """Return a page with BODY_LINES at the bottom, and a drawing context for the space above."""
    image = Image.new("L", (800, 760), 255)
    draw = ImageDraw.Draw(image)
    draw.multiline_text((60, 540), "\n".join(BODY_LINES), 0, FONT, spacing=24)
    return image, draw


def read_added_text(image):
    _, cells = next(iterate_page_readings(prepare_page(np.asarray(image))))
    return [cell.text for cell in sorted(cells, key=lambda cell: cell.box.top)[: -len(BODY_LINES)]]


def test_dashed_rules_do_not_lower_the_text_height():
    image, draw = create_report()
    for top in range(40, 500, 60):
        for left in range(40, 760, 14):
            draw.rectangle((left, top, left + 7, top + 4), 0)

    assert estimate_text_geometry(np.asarray(image)).text_height == pytest.approx(20, abs=4)


def test_a_level_image_is_not_warped():
    geometry = estimate_text_geometry(np.asarray(create_report()[0]))

    assert (geometry.direction, geometry.rows.coefficients.any()) == (1, False)


def test_reads_light_text_on_a_tall_banner_at_the_edge():
    image, draw = create_report()
    draw.rectangle((0, 0, 800, 480), 110)
    draw.text((60, 400), "Collected 14 March 2026", 255, FONT)

    assert read_added_text(image) == ["Collected 14 March 2026"]


def test_reads_a_value_on_a_filled_badge():
    image, draw = create_report()
    draw.rounded_rectangle((60, 440, 170, 486), 23, 70)
    draw.text((115, 463), "12.6", 255, FONT, anchor="mm")

    assert read_added_text(image) == ["12.6"]


def test_reads_a_value_inside_an_outline():
    image, draw = create_report()
    draw.rounded_rectangle((60, 440, 150, 490), 16, None, 0, 2)
    draw.text((105, 465), "12.6", 0, FONT, anchor="mm")

    assert read_added_text(image) == ["12.6"]


def test_reads_text_much_fainter_than_the_rest_of_a_screenshot():
    image, draw = create_report()
    draw.text((60, 460), "48", 175, FONT)

    assert read_added_text(image) == ["48"]


def test_keeps_the_stems_of_large_digits():
    image, draw = create_report()
    draw.text((60, 420), "414", 0, ImageFont.load_default(70))

    assert read_added_text(image) == ["414"]


def test_leaves_out_an_arrow_beside_a_value():
    image, draw = create_report()
    draw.text((60, 460), "12.6", 0, FONT)
    draw.line([(140, 490), (140, 466), (134, 474), (140, 466), (146, 474)], 0, 2)

    assert read_added_text(image) == ["12.6"]


def test_reads_a_lone_letter():
    image, draw = create_report()
    draw.text((60, 460), "P", 0, FONT)

    assert read_added_text(image) == ["P"]


def test_does_not_invert_the_bowl_of_a_large_bold_digit():
    image, draw = create_report()
    draw.text((60, 400), "469", 0, ImageFont.load_default(90), stroke_width=3)

    assert read_added_text(image) == ["469"]


def test_reads_a_banner_far_from_the_dark_text():
    image, draw = create_report()
    draw.rectangle((0, 0, 800, 140), 110)
    draw.text((60, 40), "Collected 14 March 2026", 255, ImageFont.load_default(20))

    assert read_added_text(image) == ["Collected 14 March 2026"]


def test_keeps_dark_text_in_a_shadow_that_touches_a_header():
    image, draw = create_report()
    draw.rectangle((500, 100, 800, 460), 165)
    draw.rectangle((40, 200, 600, 280), 60)
    draw.text((60, 224), "Results of the second visit", 255, FONT)
    draw.text((560, 400), "43.9", 0, FONT)

    assert read_added_text(image)[-1] == "43.9"


def test_reads_a_dark_header_that_grid_lines_join():
    image, draw = create_report()
    draw.rectangle((20, 300, 780, 350), 80)
    for left in (20, 400, 778):
        draw.rectangle((left, 350, left + 2, 440), 120)
    draw.text((60, 308), "Description", 255, FONT)

    assert read_added_text(image) == ["Description"]


def test_a_legible_page_has_one_reading():
    page = prepare_page(np.asarray(create_report()[0]))

    assert len(list(iterate_page_readings(page))) == 1


def test_a_texture_has_no_text_in_any_reading():
    noise = cv2.GaussianBlur(np.random.default_rng(1).normal(0, 1, (1200, 1600)), (0, 0), 4)
    gravel = np.clip(128 + 45 * noise / noise.std(), 0, 255).astype(np.uint8)

    assert not any(cells for _, cells in iterate_page_readings(prepare_page(gravel)))


def test_reads_the_narrowest_segment_of_a_crowded_page():
    image = Image.new("L", (2500, 2000), 255)
    draw = ImageDraw.Draw(image)
    draw.text((60, 30), "4.2", 0, FONT)
    for left in range(60, 2400, 140):
        draw.multiline_text((left, 90), "Serum\n" * 37, 0, FONT, spacing=20)

    _, cells = next(iterate_page_readings(prepare_page(np.asarray(image))))

    assert len(cells) > 600
    assert "4.2" in [cell.text for cell in cells]
