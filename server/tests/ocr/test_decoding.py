import pytest
from PIL import ExifTags, Image

from app.ocr.imaging.decoding import CorruptImageError, ImageTooLargeError, decode_image, open_image
from tests.ocr.images import build_blank_image, encode_image


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_level"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", 255),
        ("RGBA", (0, 0, 0, 255), "PNG", 0),
        ("I;16", 0x8000, "PNG", 128),
        ("P", (40, 40, 40), "PNG", 40),
        ("CMYK", (0, 0, 0, 0), "JPEG", 255),
    ],
)
def test_converts_each_pixel_format_to_grayscale(mode, color, image_format, expected_level):
    content = encode_image(Image.new(mode, (8, 8), color), image_format)

    assert decode_image(content)[0, 0] == expected_level


def test_applies_the_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert decode_image(encode_image(Image.new("L", (30, 10)), "JPEG", exif=exif)).shape == (30, 10)


def test_reduces_a_large_image_to_eight_megapixels():
    assert decode_image(build_blank_image((8000, 4000))).shape == (2000, 4000)


def test_rejects_a_truncated_png():
    content = encode_image(Image.effect_noise((64, 64), 50))

    with pytest.raises(CorruptImageError):
        decode_image(content[: len(content) // 2])


def test_rejects_a_truncated_png_of_32_megapixels():
    content = build_blank_image((8000, 4000))

    with pytest.raises(CorruptImageError):
        decode_image(content[: len(content) // 2])


def test_rejects_a_side_of_more_than_32000_pixels():
    with pytest.raises(ImageTooLargeError):
        open_image(build_blank_image((32_001, 1)))


def test_rejects_a_progressive_jpeg_that_exceeds_the_decoder_memory_limit():
    content = encode_image(Image.new("CMYK", (4000, 3200)), "JPEG", progressive=True)

    with pytest.raises(ImageTooLargeError):
        open_image(content)


def test_accepts_a_baseline_jpeg_of_the_same_size():
    content = encode_image(Image.new("CMYK", (4000, 3200)), "JPEG")

    assert open_image(content).size == (4000, 3200)


def test_decodes_a_png_whose_exif_data_is_malformed():
    content = encode_image(Image.new("L", (30, 10)), exif=b"Exif\0\0malformed data")

    assert decode_image(content).shape == (10, 30)
