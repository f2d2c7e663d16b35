"""Runs a report reader with bounded concurrency, a bounded queue and a deadline."""

import asyncio
from collections.abc import Awaitable, Callable

from anyio import to_process

from app.ocr.errors import ReaderBusyError, ReadingTimeoutError
from app.ocr.reader import read_report
from app.ocr.schemas import OcrRow
from app.settings import Settings

RETRY_AFTER_SECONDS = 5

ReportReader = Callable[[bytes, str | None], Awaitable[list[OcrRow]]]
"""Takes the image's bytes and the user's locale."""


async def read_report_in_worker(content: bytes, locale: str | None) -> list[OcrRow]:
    """Read in a reusable worker process, which is killed if the call is cancelled.

    A process, unlike a thread, neither holds the server's GIL nor takes it down in a native crash.
    """
    return await to_process.run_sync(read_report, content, locale, cancellable=True)


class ReadingQueue:
    def __init__(self, reader: ReportReader, settings: Settings) -> None:
        self._reader = reader
        self._semaphore = asyncio.Semaphore(settings.ocr_concurrency)
        self._capacity = settings.ocr_concurrency + settings.ocr_queue_size
        self._timeout_seconds = settings.ocr_timeout_seconds
        self._request_count = 0

    def check_capacity(self) -> None:
        if self._request_count >= self._capacity:
            raise ReaderBusyError(retry_after_seconds=RETRY_AFTER_SECONDS)

    async def read_report(self, content: bytes, locale: str | None) -> list[OcrRow]:
        self.check_capacity()
        self._request_count += 1
        try:
            async with asyncio.timeout(self._timeout_seconds), self._semaphore:
                return await self._reader(content, locale)
        except TimeoutError:
            raise ReadingTimeoutError from None
        finally:
            self._request_count -= 1
