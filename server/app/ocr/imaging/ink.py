"""Separates ink from background: polarity, illumination and table rules."""

import cv2
import numpy as np
from cv2.typing import MatLike

POLARITY_SAMPLE_PIXEL_COUNT = 200_000
MIN_INK_CONTRAST = 22


def create_kernel(width: float, height: float) -> MatLike:
    """Return a rectangular kernel with odd sides, so that morphology shifts nothing."""
    return np.ones((int(height) | 1, int(width) | 1), np.uint8)


def normalize_polarity(image: MatLike) -> MatLike:
    """Invert `image` if its fine detail is lighter than its background, as in dark themes."""
    step = max(1, round((image.size / POLARITY_SAMPLE_PIXEL_COUNT) ** 0.5))
    sample = np.ascontiguousarray(image[::step, ::step])
    detail = sample.astype(np.float32) - cv2.medianBlur(sample, 15)
    return cv2.bitwise_not(image) if (detail * detail * detail).sum() > 0 else image


def invert_dark_panels(image: MatLike, text_height: float) -> MatLike:
    """Turn light text on a dark panel, such as a table header, into dark text on light."""
    reduced = np.ascontiguousarray(image[::2, ::2])
    unit = text_height / 2
    surroundings = cv2.morphologyEx(reduced, cv2.MORPH_CLOSE, create_kernel(unit * 12, unit * 12))
    dark = cv2.compare(reduced, cv2.convertScaleAbs(surroundings, alpha=0.72), cv2.CMP_LT)
    solid = cv2.morphologyEx(dark, cv2.MORPH_CLOSE, create_kernel(unit * 0.35, unit * 0.35))
    panels = cv2.morphologyEx(solid, cv2.MORPH_OPEN, create_kernel(unit * 2.5, unit * 1.3))
    # Dense text interrupts a panel, so the parts on either side of it are rejoined.
    panels = cv2.bitwise_and(
        cv2.morphologyEx(panels, cv2.MORPH_CLOSE, create_kernel(unit * 20, 1)),
        cv2.morphologyEx(dark, cv2.MORPH_CLOSE, create_kernel(unit, unit)),
    )
    result = image.copy()
    for contour in cv2.findContours(panels, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)[0]:
        left, top, width, height = cv2.boundingRect(contour)
        if cv2.contourArea(contour) < 0.7 * width * height or min(width, height) < unit:
            continue
        panel = result[2 * top : 2 * (top + height), 2 * left : 2 * (left + width)]
        paper = float(surroundings[top + height // 2, left + width // 2])
        darkest, typical, lightest = np.percentile(panel[4:-4:2, 4:-4:2], [2, 60, 99.5])
        if lightest - typical > max(0.1 * paper, 1.5 * (typical - darkest)):
            text = cv2.morphologyEx(
                panel, cv2.MORPH_TOPHAT, create_kernel(text_height, text_height)
            )
            panel[:] = paper * (1 - 0.85 * np.minimum(text / (lightest - typical), 1))
    return result


def flatten_illumination(image: MatLike, kernel_size: float) -> MatLike:
    """Divide out shadows and shading; features narrower than `kernel_size` remain."""
    smooth = cv2.blur(image, (3, 3))
    background = cv2.morphologyEx(smooth, cv2.MORPH_CLOSE, create_kernel(kernel_size, kernel_size))
    # The floor stops the division from amplifying the noise of a dark table top into ink.
    floor = int(np.percentile(background[::8, ::8], 90) * 0.6) + 1
    darkness = cv2.divide(cv2.subtract(background, image), np.maximum(background, floor), scale=255)
    return cv2.bitwise_not(darkness)


def threshold_ink(flat_image: MatLike, window_size: float) -> MatLike:
    """Return a mask of the pixels at least 40% as dark as the darkest ink within the window."""
    darkness = cv2.bitwise_not(cv2.GaussianBlur(flat_image, (3, 3), 0))
    peak = cv2.dilate(darkness, create_kernel(window_size, window_size))
    is_dark = cv2.compare(darkness, cv2.convertScaleAbs(peak, alpha=0.4), cv2.CMP_GT)
    floor = _estimate_contrast_floor(darkness[::6, ::6].copy(), peak[::6, ::6])
    floor = cv2.resize(floor, darkness.shape[::-1], interpolation=cv2.INTER_NEAREST)
    return cv2.bitwise_and(is_dark, cv2.compare(peak, floor, cv2.CMP_GT))


def _estimate_contrast_floor(darkness: MatLike, peak: MatLike) -> MatLike:
    """Return the darkness that ink must reach: little on clean paper, much on a textured table."""
    # Most of a page is blank, so the local median measures noise or texture.
    noise = cv2.medianBlur(darkness, 25)
    floor = cv2.convertScaleAbs(noise, alpha=2.5, beta=MIN_INK_CONTRAST)
    is_ink = peak > cv2.convertScaleAbs(noise, alpha=6, beta=2 * MIN_INK_CONTRAST)
    if not is_ink.any():
        return floor
    typical_peak = float(np.percentile(peak[is_ink], 75))
    paper_noise = float(np.percentile(noise[is_ink], 40))
    texture = np.maximum(cv2.dilate(noise, create_kernel(15, 15)) - 1.3 * paper_noise, 0)
    texture_floor = np.clip(floor + 12 * texture, 0.2 * typical_peak, 0.62 * typical_peak)
    return cv2.max(floor, texture_floor.astype(np.uint8))


def find_rules(ink: MatLike, text_height: float) -> MatLike:
    """Return a mask of the horizontal and vertical lines in `ink`, with their blurred edges."""
    horizontal = cv2.morphologyEx(ink, cv2.MORPH_OPEN, create_kernel(text_height * 4, 1))
    vertical = cv2.morphologyEx(ink, cv2.MORPH_OPEN, create_kernel(1, text_height * 2))
    # The stems and bars of large type are as long as a short rule, but thicker.
    thick = cv2.morphologyEx(
        vertical, cv2.MORPH_OPEN, create_kernel(text_height * 0.25, text_height)
    )
    long = cv2.morphologyEx(vertical, cv2.MORPH_OPEN, create_kernel(1, text_height * 4))
    vertical = cv2.subtract(vertical, cv2.dilate(thick, create_kernel(5, text_height * 2)))
    return cv2.dilate(cv2.max(horizontal, cv2.max(vertical, long)), create_kernel(5, 5))
