"""Reads the multipart body of `POST /ocr` into memory.

FastAPI's `UploadFile` parameters would read the body before authentication, and spool it to disk.
"""

import re
from dataclasses import dataclass

from fastapi import Request
from starlette.datastructures import UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect

from app.errors import InvalidRequestError
from app.ocr.errors import ImageTooLargeApiError, UnsupportedImageApiError

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_BODY_BYTES = MAX_IMAGE_BYTES + 16 * 1024
LOCALE_PATTERN = re.compile(r"[A-Za-z]{2,3}(?:[-_][A-Za-z0-9]{1,8}){0,8}")

REQUEST_BODY_SCHEMA = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": ["image"],
                "properties": {
                    "image": {
                        "type": "string",
                        "format": "binary",
                        "description": "A JPEG or PNG of at most 10 MB and 50 megapixels.",
                    },
                    "locale": {
                        "type": "string",
                        "description": "A language tag such as en-GB. It settles day/month order.",
                    },
                },
            }
        }
    },
}


@dataclass(frozen=True)
class Upload:
    content: bytes
    locale: str | None


class InMemoryMultiPartParser(MultiPartParser):
    spool_max_size = MAX_BODY_BYTES + 1


async def read_upload(request: Request) -> Upload:
    if not request.headers.get("content-type", "").lower().startswith("multipart/form-data"):
        raise UnsupportedImageApiError("Content-Type must be multipart/form-data.")
    parser = InMemoryMultiPartParser(request.headers, request.stream(), max_files=1, max_fields=4)
    try:
        form = await parser.parse()
    except MultiPartException as error:
        raise InvalidRequestError(error.message) from error
    except ClientDisconnect as error:
        raise InvalidRequestError("The upload was interrupted.") from error

    image, locale = form.get("image"), str(form.get("locale", "")).strip()
    if not isinstance(image, UploadFile):
        raise InvalidRequestError("image must be a file part.")
    content = await image.read()
    await form.close()
    if len(content) > MAX_IMAGE_BYTES:
        raise ImageTooLargeApiError(
            f"image must be at most {MAX_IMAGE_BYTES} bytes, received {len(content)}."
        )
    if locale and not LOCALE_PATTERN.fullmatch(locale):
        raise InvalidRequestError("locale must be a language tag such as en-GB.")
    return Upload(content, locale or None)
