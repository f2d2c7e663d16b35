import io
from pathlib import Path

from PIL import Image

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
ENGLISH_PHOTO = (FIXTURE_DIRECTORY / "english-photo.jpg").read_bytes()


def encode_image(image, image_format="PNG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_blank_image(size=(64, 64), image_format="PNG"):
    return encode_image(Image.new("1", size, 1), image_format)
