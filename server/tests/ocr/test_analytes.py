import pytest

from app.ocr.markers import Marker
from app.ocr.parsing.analytes import identify_analyte

LABELS = {
    Marker.E2: [
        "Oestradiol",
        "17-beta estradiol",
        "Östradiol",
        "Estradlol",
        "E2",
        "OEST",
        "雌二醇",
    ],
    Marker.P4: [
        "Progesteron",
        "PRG",
        "Day 21 Progesterone",
        "Progesterone Day 17",
        "孕酮",
        "孕激素",
        "黄体酮",
    ],
    Marker.LH: [
        "Luteinising hormone",
        "Lutropin",
        "S_LH",
        "L.H.",
        "LHi.S.",
        "促黄体生成素",
        "黄体生成激素",
    ],
    Marker.FSH: ["FollicleStimulating hormone", "Follitropin", "卵泡刺激素", "促卵泡激素"],
    Marker.HCG: [
        "β-hCG",
        "BHCG",
        "hCG+β",
        "hCG (intact + free beta)",
        "Chorionic gonadotropin",
        "人绒毛膜促性腺激素",
    ],
    Marker.AMH: ["Anti-Müllerian hormone", "Müllerian inhibiting substance", "抗缪勒管激素"],
    Marker.OTHER: [
        "17-OH Progesterone",
        "17-0H progesterone",
        "17-Hydroxyprogesterone",
        "17-羟孕酮",
        "Prolactin",
        "PRL",
        "LH/FSH ratio",
        "FSH:LH",
        "Free beta hCG",
        "F-βhCG",
        "Salivary estradiol",
        "Ethinyl estradiol",
        "Thyroid stimulating hormone",
        "Estriol",
        "睾酮",
    ],
    None: [
        "Follicular phase",
        "Luteal phase",
        "LDH",
        "Corticotropin",
        "卵泡期",
        "黄体期",
        "孕周",
        "不孕症",
    ],
}


@pytest.mark.parametrize(
    ("label", "expected"),
    [(label, marker) for marker, labels in LABELS.items() for label in labels],
)
def test_identify_analyte(label, expected):
    assert identify_analyte(label) is expected
