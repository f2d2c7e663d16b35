"""Validates and decodes uploaded image bytes, entirely in memory."""

import io
import math
from contextlib import suppress

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import ExifTags, Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile
from PIL.PngImagePlugin import PngImageFile

MAX_PIXEL_COUNT = 50_000_000
MAX_SIDE_LENGTH = 32_000
MAX_DECODER_BYTE_COUNT = 135_000_000
"""With this much, a worker that has its models loaded stays under 400 MB."""
MAX_COLOR_PNG_PIXEL_COUNT = 30_000_000
"""Pillow holds a colour PNG at 4 bytes a pixel, so a larger one is decoded as grayscale."""
WORKING_PIXEL_COUNT = 8_000_000
STRIP_PIXEL_COUNT = 250_000
START_OF_SCAN_MARKER = b"\xff\xda"
JPEG_SIGNATURE = b"\xff\xd8\xff"
PNG_SIGNATURE = b"\x89PNG\r\n\x1a\n"
# Pillow reports malformed data with any of these, depending on the format and the chunk.
PILLOW_ERRORS = (OSError, SyntaxError, ValueError)


class InvalidImageError(Exception):
    """The bytes cannot be read as an image."""


class UnsupportedImageError(InvalidImageError):
    """The bytes are neither JPEG nor PNG."""


class ImageTooLargeError(InvalidImageError):
    """The image exceeds MAX_PIXEL_COUNT, MAX_SIDE_LENGTH or MAX_DECODER_BYTE_COUNT."""


class CorruptImageError(InvalidImageError):
    """The bytes start as JPEG or PNG but cannot be decoded."""


def open_image(content: bytes) -> Image.Image:
    """Parse and validate the header of `content` without decoding any pixel."""
    if not content.startswith((JPEG_SIGNATURE, PNG_SIGNATURE)):
        raise UnsupportedImageError("image must be a JPEG or PNG file")
    image_class = JpegImageFile if content.startswith(JPEG_SIGNATURE) else PngImageFile
    stream = io.BytesIO(content)
    try:
        image = image_class(stream)
    except PILLOW_ERRORS as error:
        raise CorruptImageError("image header cannot be parsed") from error
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise ImageTooLargeError(
            f"image must have at most {MAX_PIXEL_COUNT} pixels, "
            f"received {image.width} x {image.height}"
        )
    if max(image.size) > MAX_SIDE_LENGTH:
        raise ImageTooLargeError(
            f"image side must be at most {MAX_SIDE_LENGTH} pixels, received {max(image.size)}"
        )
    if isinstance(image, JpegImageFile):
        _check_jpeg_memory(image, header=content[: stream.tell()])
    return image


def _check_jpeg_memory(image: JpegImageFile, header: bytes) -> None:
    """Reject a JPEG of several scans whose coefficients, which libjpeg buffers whole, are too many.

    `header` ends with the first scan's header, whose fifth byte is its component count.
    """
    first_scan = header[header.rfind(START_OF_SCAN_MARKER) :]
    if "progressive" not in image.info and first_scan[4:5] == bytes([image.layers]):
        return
    block_counts = [horizontal * vertical for _, horizontal, vertical, _ in image.layer]
    samples_per_pixel = sum(block_counts) / max([1, *block_counts])
    output_bytes_per_pixel = 4 if image.mode == "CMYK" else 0
    byte_count = image.width * image.height * (2 * samples_per_pixel + output_bytes_per_pixel)
    if byte_count > MAX_DECODER_BYTE_COUNT:
        raise ImageTooLargeError(
            f"progressive JPEG must decode in at most {MAX_DECODER_BYTE_COUNT} bytes, "
            f"requires {byte_count:.0f}"
        )


def decode_image(content: bytes) -> MatLike:
    """Return 8-bit grayscale pixels, EXIF-rotated and reduced to WORKING_PIXEL_COUNT."""
    with open_image(content) as image:
        scale = min(1, math.sqrt(WORKING_PIXEL_COUNT / (image.width * image.height)))
        size = (math.ceil(image.width * scale), math.ceil(image.height * scale))
        if image.format == "PNG" and image.width * image.height > MAX_COLOR_PNG_PIXEL_COUNT:
            return _decode_large_png(content, scale)
        try:
            image.draft("L", size)
            grayscale = _convert_to_grayscale(image, size)
        except PILLOW_ERRORS as error:
            raise CorruptImageError("image data cannot be decoded") from error
        # Malformed EXIF data does no harm, since the text itself shows the rotation.
        with suppress(*PILLOW_ERRORS):
            orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
            grayscale.getexif()[ExifTags.Base.Orientation] = orientation
    return np.asarray(ImageOps.exif_transpose(grayscale))


def _decode_large_png(content: bytes, scale: float) -> MatLike:
    """OpenCV converts each row as it decodes. It applies the EXIF rotation, and ignores alpha."""
    pixels = cv2.imdecode(np.frombuffer(content, np.uint8), cv2.IMREAD_GRAYSCALE)
    if pixels is None:
        raise CorruptImageError("image data cannot be decoded")
    return cv2.resize(pixels, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)


def _convert_to_grayscale(image: Image.Image, size: tuple[int, int]) -> Image.Image:
    """Convert and scale one strip at a time, so that no second full-size copy exists."""
    width, height = size
    result = Image.new("L", size, 255)
    strip_height = STRIP_PIXEL_COUNT // width
    for top in range(0, height, strip_height):
        bottom = min(top + strip_height, height)
        source_top, source_bottom = (row * image.height // height for row in (top, bottom))
        strip = image.crop((0, source_top, image.width, max(source_bottom, source_top + 1)))
        if strip.mode == "I;16":
            strip = strip.point(lambda level: level / 256)
        strip = strip.convert("LA" if strip.has_transparency_data else "L")
        strip = strip.resize((width, bottom - top))
        result.paste(strip, (0, top), mask=strip if strip.mode == "LA" else None)
    return result
