from datetime import timedelta

from fastapi import APIRouter, Request, Response
from fastapi.concurrency import run_in_threadpool

from app.auth.dependencies import VipRequiredError, VipUser
from app.auth.tokens import InvalidTokenError
from app.body_limit import BodyTooLargeError
from app.context import Context
from app.errors import InvalidRequestError, describe_errors
from app.ocr.errors import (
    CorruptImageApiError,
    ImageTooLargeApiError,
    ReaderBusyError,
    ReadingTimeoutError,
    UnsupportedImageApiError,
)
from app.ocr.imaging.decoding import (
    CorruptImageError,
    ImageTooLargeError,
    UnsupportedImageError,
    open_image,
)
from app.ocr.schemas import OcrResponse
from app.ocr.upload import REQUEST_BODY_SCHEMA, read_upload
from app.rate_limit import RateLimit, RateLimitedError

router = APIRouter(tags=["ocr"])


@router.post(
    "/ocr",
    openapi_extra={"requestBody": REQUEST_BODY_SCHEMA},
    responses=describe_errors(
        InvalidTokenError,
        VipRequiredError,
        BodyTooLargeError,
        ImageTooLargeApiError,
        UnsupportedImageApiError,
        InvalidRequestError,
        CorruptImageApiError,
        RateLimitedError,
        ReaderBusyError,
        ReadingTimeoutError,
    ),
)
async def read_lab_report(
    request: Request, response: Response, user: VipUser, context: Context
) -> OcrResponse:
    """Read the results in a photo of a lab report. The image is held only in memory."""
    context.reading_queue.check_capacity()
    limit = RateLimit("ocr", context.settings.ocr_requests_per_hour, timedelta(hours=1))
    subjects_by_limit = {limit: str(user.account_id)}
    await context.rate_limiter.consume(subjects_by_limit)
    upload = await read_upload(request)
    try:
        # The header alone refuses a wrong or oversized file before it waits in the queue.
        await run_in_threadpool(open_image, upload.content)
        rows = await context.reading_queue.read_report(upload.content, upload.locale)
    except UnsupportedImageError as error:
        raise UnsupportedImageApiError(str(error)) from error
    except ImageTooLargeError as error:
        raise ImageTooLargeApiError(str(error)) from error
    except CorruptImageError as error:
        raise CorruptImageApiError(str(error)) from error
    except ReaderBusyError:
        await context.rate_limiter.refund(subjects_by_limit)
        raise
    # A phone's HTTP cache would otherwise write the results to disk.
    response.headers["Cache-Control"] = "no-store"
    return OcrResponse(rows=rows)
