import datetime

from pydantic import Field

from app.ocr.markers import Marker
from app.ocr.parsing.numbers import Comparator
from app.schemas import ApiModel

FLAG_THRESHOLD = 0.8


class OcrRow(ApiModel):
    marker: Marker
    value: float
    unit: str | None = Field(description="Canonical spelling, such as pg/mL; null if unreadable.")
    date: datetime.date | None = Field(description="The collection date; null if unreadable.")
    confidence: float = Field(ge=0, le=1, description=f"Below {FLAG_THRESHOLD} means flagged.")
    comparator: Comparator | None
    label: str = Field(description="The analyte's name as read from the report.")


class OcrResponse(ApiModel):
    rows: list[OcrRow]
