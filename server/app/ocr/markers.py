"""The hormones that the app charts, with their units and plausible values."""

from enum import StrEnum


class Marker(StrEnum):
    E2 = "E2"
    LH = "LH"
    FSH = "FSH"
    P4 = "P4"
    HCG = "HCG"
    AMH = "AMH"
    OTHER = "other"


_GONADOTROPIN_UNITS = ("mIU/mL", "IU/L", "U/L")

PLAUSIBLE_RANGES: dict[Marker, dict[str, tuple[float, float]]] = {
    Marker.E2: {"pg/mL": (3, 20_000), "ng/L": (3, 20_000), "pmol/L": (10, 73_420)},
    Marker.P4: {"ng/mL": (0.02, 200), "µg/L": (0.02, 200), "nmol/L": (0.05, 636)},
    Marker.LH: dict.fromkeys(_GONADOTROPIN_UNITS, (0.05, 300)),
    Marker.FSH: dict.fromkeys(_GONADOTROPIN_UNITS, (0.05, 300)),
    Marker.HCG: dict.fromkeys(_GONADOTROPIN_UNITS, (0, 300_000)),
    Marker.AMH: {"ng/mL": (0.01, 30), "µg/L": (0.01, 30), "pmol/L": (0.05, 214)},
}
"""For each marker's units, the inclusive range outside which a reading is probably a mistake."""


def is_plausible(marker: Marker, value: float, unit: str | None) -> bool:
    """True unless `value` is outside the range known for `marker` in `unit`."""
    limits = PLAUSIBLE_RANGES.get(marker, {}).get(unit or "")
    return limits is None or limits[0] <= value <= limits[1]
