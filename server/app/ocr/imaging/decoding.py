"""Validates and decodes uploaded image bytes, entirely in memory."""

import io
import math

import numpy as np
from cv2.typing import MatLike
from PIL import ExifTags, Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile
from PIL.PngImagePlugin import PngImageFile

MAX_PIXEL_COUNT = 50_000_000
WORKING_PIXEL_COUNT = 8_000_000
STRIP_HEIGHT = 128
JPEG_SIGNATURE = b"\xff\xd8\xff"
PNG_SIGNATURE = b"\x89PNG\r\n\x1a\n"
# Pillow reports malformed data with any of these, depending on the format and the chunk.
PILLOW_ERRORS = (OSError, SyntaxError, ValueError)


class InvalidImageError(Exception):
    """The bytes cannot be read as an image."""


class UnsupportedImageError(InvalidImageError):
    """The bytes are neither JPEG nor PNG."""


class ImageTooLargeError(InvalidImageError):
    """The image has more than MAX_PIXEL_COUNT pixels."""


class CorruptImageError(InvalidImageError):
    """The bytes start as JPEG or PNG but cannot be decoded."""


def open_image(content: bytes) -> Image.Image:
    """Parse and validate the header of `content` without decoding any pixel."""
    if not content.startswith((JPEG_SIGNATURE, PNG_SIGNATURE)):
        raise UnsupportedImageError("image must be a JPEG or PNG file")
    image_class = JpegImageFile if content.startswith(JPEG_SIGNATURE) else PngImageFile
    try:
        image = image_class(io.BytesIO(content))
    except PILLOW_ERRORS as error:
        raise CorruptImageError("image header cannot be parsed") from error
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise ImageTooLargeError(
            f"image must have at most {MAX_PIXEL_COUNT} pixels, "
            f"received {image.width} x {image.height}"
        )
    return image


def decode_image(content: bytes) -> MatLike:
    """Return 8-bit grayscale pixels, EXIF-rotated and reduced to WORKING_PIXEL_COUNT."""
    with open_image(content) as image:
        scale = min(1, math.sqrt(WORKING_PIXEL_COUNT / (image.width * image.height)))
        size = (math.ceil(image.width * scale), math.ceil(image.height * scale))
        try:
            image.draft("L", size)
            grayscale = _convert_to_grayscale(image, size)
            orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
        except PILLOW_ERRORS as error:
            raise CorruptImageError("image data cannot be decoded") from error
    grayscale.getexif()[ExifTags.Base.Orientation] = orientation
    return np.asarray(ImageOps.exif_transpose(grayscale))


def _convert_to_grayscale(image: Image.Image, size: tuple[int, int]) -> Image.Image:
    """Convert and scale one strip at a time, so that no second full-size copy exists."""
    width, height = size
    result = Image.new("L", size, 255)
    for top in range(0, height, STRIP_HEIGHT):
        bottom = min(top + STRIP_HEIGHT, height)
        source_top, source_bottom = (row * image.height // height for row in (top, bottom))
        strip = image.crop((0, source_top, image.width, max(source_bottom, source_top + 1)))
        if strip.mode == "I;16":
            strip = strip.point(lambda level: level / 256)
        strip = strip.convert("LA" if strip.has_transparency_data else "L")
        strip = strip.resize((width, bottom - top))
        result.paste(strip, (0, top), mask=strip if strip.mode == "LA" else None)
    return result
