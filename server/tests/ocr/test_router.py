import asyncio
import logging
import tempfile

import pytest

from dev.ocr.fake_reader import ReaderBehavior
from tests.ocr.images import ENGLISH_PHOTO, build_blank_image

TEN_MEGABYTES = 10 * 1024 * 1024


class FakeReportReader:
    """Records its calls, and answers once `release` is set."""

    def __init__(self):
        self.locales = []
        self.started = asyncio.Event()
        self.release = asyncio.Event()
        self.release.set()

    async def __call__(self, content, locale):
        self.locales.append(locale)
        self.started.set()
        await self.release.wait()
        return []


@pytest.fixture
def post_image(client, vip_headers):
    async def post(content=ENGLISH_PHOTO, headers=vip_headers, **fields):
        files = {"image": ("report.jpg", content, "image/jpeg")}
        return await client.post("/ocr", files=files, data=fields, headers=headers)

    return post


def get_error(response):
    return response.status_code, response.json()["code"]


async def test_returns_the_rows_of_a_photo(post_image):
    rows = (await post_image(locale="en-US")).json()["rows"]

    assert len(rows) == 4
    assert rows[2] == {
        "marker": "P4",
        "value": 0.5,
        "unit": "ng/mL",
        "date": "2027-01-08",
        "confidence": pytest.approx(0.9, abs=0.1),
        "comparator": "<",
        "label": "Progesterone",
    }


async def test_returns_422_for_truncated_image_data(post_image):
    assert get_error(await post_image(ENGLISH_PHOTO[:5000])) == (422, "corrupt_image")


async def test_stand_in_returns_a_flagged_row_and_an_unknown_marker(post_image, report_reader):
    report_reader.behavior = ReaderBehavior(mode="fixed")

    rows = (await post_image()).json()["rows"]

    assert [(row["marker"], row["confidence"] < 0.8) for row in rows] == [
        ("E2", False),
        ("LH", False),
        ("P4", True),
        ("other", False),
    ]


async def test_stand_in_fails_on_request(post_image, report_reader):
    report_reader.behavior = ReaderBehavior(mode="fail")

    assert get_error(await post_image()) == (500, "internal_error")


class TestValidation:
    @pytest.fixture
    def report_reader(self):
        return FakeReportReader()

    @pytest.mark.parametrize(("is_signed_in", "expected_status"), [(False, 401), (True, 403)])
    async def test_refuses_access_before_reading_the_body(
        self, client, user_headers, is_signed_in, expected_status
    ):
        sent_chunks = []

        async def stream_body():
            sent_chunks.append(b"--boundary")
            yield sent_chunks[-1]

        headers = {"Content-Type": "multipart/form-data; boundary=boundary"}
        headers |= user_headers if is_signed_in else {}
        response = await client.post("/ocr", content=stream_body(), headers=headers)

        assert (response.status_code, sent_chunks) == (expected_status, [])

    @pytest.mark.parametrize(
        ("build_content", "expected_error"),
        [
            (lambda: ENGLISH_PHOTO.ljust(TEN_MEGABYTES + 1), (413, "image_too_large")),
            (lambda: ENGLISH_PHOTO.ljust(2 * TEN_MEGABYTES), (413, "body_too_large")),
            (lambda: build_blank_image((10_000, 5001)), (413, "image_too_large")),
            (lambda: build_blank_image(image_format="GIF"), (415, "unsupported_image")),
            (lambda: b"", (415, "unsupported_image")),
            (lambda: ENGLISH_PHOTO[:20], (422, "corrupt_image")),
        ],
    )
    async def test_refuses_an_invalid_file_without_reading_it(
        self, post_image, report_reader, build_content, expected_error
    ):
        response = await post_image(build_content())

        assert (get_error(response), report_reader.locales) == (expected_error, [])

    async def test_keeps_an_image_of_ten_megabytes_in_memory(self, post_image, monkeypatch):
        monkeypatch.setattr(tempfile, "TemporaryFile", lambda **_: pytest.fail("wrote to disk"))

        assert (await post_image(ENGLISH_PHOTO.ljust(TEN_MEGABYTES))).status_code == 200

    async def test_logs_nothing_of_a_refused_upload(self, post_image, caplog):
        with caplog.at_level(logging.DEBUG):
            await post_image(b"Estradiol 1240")

        assert "Estradiol" not in caplog.text

    async def test_forbids_caching_the_rows(self, post_image):
        assert (await post_image()).headers["Cache-Control"] == "no-store"

    async def test_returns_415_for_a_json_body(self, client, vip_headers):
        response = await client.post("/ocr", json={}, headers=vip_headers)

        assert get_error(response) == (415, "unsupported_image")

    async def test_returns_422_without_an_image_part(self, client, vip_headers):
        response = await client.post("/ocr", files={"photo": ENGLISH_PHOTO}, headers=vip_headers)

        assert get_error(response) == (422, "invalid_request")

    async def test_returns_422_for_a_malformed_locale(self, post_image):
        assert get_error(await post_image(locale="day first")) == (422, "invalid_request")

    @pytest.mark.parametrize(("locale", "expected"), [(" en_GB ", "en_GB"), ("", None)])
    async def test_passes_the_locale_on(self, post_image, report_reader, locale, expected):
        await post_image(locale=locale)

        assert report_reader.locales == [expected]


class TestLimits:
    @pytest.fixture
    def report_reader(self):
        return FakeReportReader()

    @pytest.fixture
    def settings(self, settings):
        limits = {"ocr_concurrency": 1, "ocr_queue_size": 0, "ocr_requests_per_hour": 2}
        return settings.model_copy(update=limits)

    @pytest.fixture
    async def running_request(self, post_image, report_reader):
        report_reader.release.clear()
        request = asyncio.create_task(post_image())
        await report_reader.started.wait()
        yield request
        report_reader.release.set()
        await request

    async def test_returns_503_with_retry_after_when_full(self, post_image, running_request):
        response = await post_image()

        assert (get_error(response), response.headers["Retry-After"]) == ((503, "reader_busy"), "5")

    async def test_does_not_count_a_503_against_the_rate_limit(
        self, post_image, report_reader, running_request
    ):
        await post_image()
        report_reader.release.set()
        await running_request

        assert (await post_image()).status_code == 200

    async def test_returns_429_past_the_hourly_limit(self, post_image):
        assert [(await post_image()).status_code for _ in range(3)] == [200, 200, 429]
