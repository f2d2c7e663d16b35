import asyncio

import pytest

from app.ocr.errors import ReaderBusyError, ReadingTimeoutError
from app.ocr.service import ReadingQueue
from app.settings import Settings


def build_queue(reader, **limits):
    settings = Settings(
        _env_file=None, database_url="postgresql:///unused", secret_key="", **limits
    )
    return ReadingQueue(reader, settings)


async def read_slowly(content, locale):
    await asyncio.sleep(60 if content else 0)
    return []


async def test_runs_at_most_ocr_concurrency_readers_at_once():
    running, running_counts = set(), []

    async def count_running(content, locale):
        running.add(content)
        await asyncio.sleep(0)
        running_counts.append(len(running))
        running.remove(content)
        return []

    queue = build_queue(count_running, ocr_concurrency=2)
    await asyncio.gather(*(queue.read_report(bytes([index]), None) for index in range(6)))

    assert max(running_counts) == 2


async def test_refuses_requests_beyond_the_queue_size():
    queue = build_queue(read_slowly, ocr_concurrency=1, ocr_queue_size=1)

    results = await asyncio.gather(
        *(queue.read_report(b"", None) for _ in range(3)), return_exceptions=True
    )

    assert [type(result) for result in results] == [list, list, ReaderBusyError]


async def test_frees_the_slot_of_a_request_that_times_out():
    queue = build_queue(read_slowly, ocr_concurrency=1, ocr_queue_size=0, ocr_timeout_seconds=0.2)

    with pytest.raises(ReadingTimeoutError):
        await queue.read_report(b"slow", None)

    assert await queue.read_report(b"", None) == []
