from http import HTTPStatus

from app.errors import ApiError


class ImageTooLargeApiError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "image_too_large"
    description = "The image exceeds 10 MB or 50 megapixels, or needs too much memory to decode."


class UnsupportedImageApiError(ApiError):
    status = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = "unsupported_image"
    description = "The body is not multipart/form-data, or the image is neither JPEG nor PNG."


class CorruptImageApiError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "corrupt_image"
    description = "The image cannot be decoded."


class ReaderBusyError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "reader_busy"
    description = "The reading queue is full. `Retry-After` gives the wait in seconds."


class ReadingTimeoutError(ApiError):
    status = HTTPStatus.GATEWAY_TIMEOUT
    code = "reading_timeout"
    description = "Queueing and reading together exceeded the deadline."
