import numpy as np
from PIL import Image, ImageDraw, ImageFont

from app.ocr.box import Box
from app.ocr.imaging.decoding import decode_image
from app.ocr.imaging.page import prepare_page
from app.ocr.recognition.page_text import CLEARLY_CHINESE_STROKE_COUNT, iterate_page_readings
from app.ocr.recognition.scripts import measure_stroke_count, reread_latin_runs
from app.ocr.text import Cell, Word
from tests.ocr.images import FIXTURE_DIRECTORY


def test_stroke_count_tells_a_chinese_label_from_a_number():
    content = (FIXTURE_DIRECTORY / "chinese-scan.png").read_bytes()
    page, cells = next(iterate_page_readings(prepare_page(decode_image(content))))
    boxes = {cell.text.replace(" ", ""): cell.box for cell in cells}

    label_count, number_count = (
        measure_stroke_count(page.image, boxes[text]) for text in ("孕酮", "862.4")
    )

    assert number_count < CLEARLY_CHINESE_STROKE_COUNT < label_count


def test_replaces_a_unit_that_the_chinese_model_garbled():
    image = Image.new("L", (300, 80), 255)
    ImageDraw.Draw(image).text((120, 20), "nmol/L", 0, ImageFont.load_default(30))
    segment = Box(20, 24, 220, 54)
    label = Word("单位", Box(20, 24, 80, 54), 0.9)
    unit = Word("Dmol儿", Box(120, 24, 220, 54), 0.3)

    assert reread_latin_runs(np.asarray(image), segment, Cell((label, unit))).text == "单位 nmol/L"
