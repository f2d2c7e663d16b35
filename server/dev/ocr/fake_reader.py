"""A report reader that `PUT /dev/ocr` switches between real reading, fixed rows and failure."""

import asyncio
from datetime import UTC, datetime
from http import HTTPStatus
from typing import Literal

from fastapi import APIRouter
from pydantic import Field

from app.errors import InternalError
from app.ocr.markers import Marker
from app.ocr.schemas import OcrRow
from app.ocr.service import read_report_in_worker
from app.schemas import ApiModel

FIXED_RESULTS = (
    (Marker.E2, "Estradiol", 1240, "pg/mL", 0.99),
    (Marker.LH, "LH", 4.2, "mIU/mL", 0.99),
    (Marker.P4, "Progesterone", 0.8, "ng/mL", 0.55),
    (Marker.OTHER, "Prolactin", 14.2, "ng/mL", 0.99),
)


class ReaderBehavior(ApiModel):
    mode: Literal["real", "fixed", "fail"] = "real"
    delay_seconds: float = Field(default=0, ge=0, le=600)


class SwitchableReportReader:
    def __init__(self) -> None:
        self.behavior = ReaderBehavior()

    async def __call__(self, content: bytes, locale: str | None) -> list[OcrRow]:
        behavior = self.behavior
        await asyncio.sleep(behavior.delay_seconds)
        if behavior.mode == "fail":
            raise InternalError("The stand-in reader is set to fail.")
        if behavior.mode == "fixed":
            return build_fixed_rows()
        return await read_report_in_worker(content, locale)


def build_fixed_rows() -> list[OcrRow]:
    today = datetime.now(UTC).astimezone().date()
    return [
        OcrRow(
            marker=marker,
            value=value,
            unit=unit,
            date=today,
            confidence=confidence,
            comparator=None,
            label=label,
        )
        for marker, label, value, unit, confidence in FIXED_RESULTS
    ]


def create_reader_router(reader: SwitchableReportReader) -> APIRouter:
    router = APIRouter(include_in_schema=False)

    @router.put("/dev/ocr", status_code=HTTPStatus.NO_CONTENT)
    async def set_reader_behavior(behavior: ReaderBehavior) -> None:
        reader.behavior = behavior

    return router
