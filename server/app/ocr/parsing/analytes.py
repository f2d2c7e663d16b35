"""Identifies the analyte that a label names."""

import re
from functools import lru_cache

from rapidfuzz import fuzz

from app.ocr.markers import Marker
from app.ocr.parsing.normalization import fold_text

MIN_NAME_SIMILARITY = 84

# Matched approximately against the label's letters, without spaces.
_NAMES = {
    Marker.E2: ("estradiol", "ostradiol"),
    Marker.P4: ("progesteron",),
    Marker.LH: (
        "luteinizing",
        "luteinising",
        "luteinis",
        "luteiniz",
    ),
    Marker.FSH: (
        "folliclestim",
        "follikelstim",
        "folliculostim",
        "foliculoestim",
        "follicolostim",
    ),
    Marker.HCG: ("chorionic", "choriongonado", "choriogonado", "chorionique", "corionica"),
    Marker.AMH: ("mullerian", "antimuller", "antimueller", "antimiller", "antimiiller"),
}
# The Chinese patterns leave out the characters that are most often misread.
_SHORT_NAMES = {
    Marker.E2: r"(?:\be|[£€])-?2(?:ii+)?\b|^f2$|二[醇酵酶醉配]|雌二"
    r"|\bo?estrogen\b|\b(?:oest|oestr|estr|estrad)\b",
    Marker.P4: r"\b(?:p4|prog|prg|prge|pgn|proges|progest)\b"
    r"|[孕孚季孛子]酮|孕[柄酬桐铜醒醐]|孕激素|黄体酮|^[;,. ]*孕[^周期妇早中晚产次前检](?:\W|$)",
    Marker.LH: r"\b[hs]?lh\b|\blu(?:teo)?tropin|促黄体|体生成|黄体.?激素",
    Marker.FSH: r"\b[hs]?fsh\b|\bfol+itropin|促[卵孵滤]泡|泡刺激|泡生成|卵泡.?激素",
    Marker.HCG: r"\b(?:beta|[bmpt8]{0,2})h[c¢]{1,2}[g6]b?\b|绒毛|绒促|毛膜促",
    Marker.AMH: r"\bamh\b|勒.?管|抗.勒",
}
_SHORT_NAME_PATTERNS = {
    marker: re.compile(names, re.ASCII) for marker, names in _SHORT_NAMES.items()
}
_OTHER_ANALYTES = re.compile(
    r"prola[ck]tin|testosteron|thyr[oe]|tiro[tix]|cortisol|androst|estriol|estrone|vitamin|ferritin"
    r"|insulin|gluco|inhibin|globulin|dehydro|endometri|lining|\bfollicles\b|antral"
    r"|\b(?:prl|tsh|f?t[34]|e[13]|shbg|dhea-?s?|testo|afc)\b|乳素|泌乳|催乳|睾|甲状腺|雌三醇|雌酮|内膜",
    re.ASCII,
)
_DERIVED_ANALYTE = re.compile(
    r"\b(?:ratio|quotient|rapport|cociente|index|(?<![+&] )(?<!and )(?<![+&])free|libre)\b"
    r"|\b(?:frei\w*|vrij\w*|libera|urin\w+|saliva\w*|bioavailable|mom)\b|^f-b|freeb|ethinyl"
    r"|receptor|antibod|releasing|比值|游离|受体|抗体|尿",
    re.ASCII,
)
_INTERPRETATION_WORD = re.compile(
    r"\b(?:low|high|normal|elevated|raised|reduced|optimal|suppressed|negative|positive)\b",
    re.ASCII,
)
_INDIRECT_WORD = re.compile(r"\b(?:target|goal|aim|last|previous|prior)\b|上次|目标", re.ASCII)
_HYDROXY_PREFIX = re.compile(
    r"(?<!day )[1il|]7|[o0]hp?\b|[o0]h-?prog|h[yi]dro|idrossi|alpha|羟|- ?[^孕 ]孕酮|medroxy",
    re.ASCII,
)
_UNSPACED_ABBREVIATION = re.compile(r"\b(?:LH|FSH|AMH|HCG)(?=[a-z])")
_DOTTED_ABBREVIATION = re.compile(r"\b(?:[a-z]{1,2}\.){1,3}[a-z]\b")


@lru_cache(maxsize=512)
def identify_analyte(label: str) -> Marker | None:
    """Return the marker that `label` names, OTHER for another known analyte, or else None."""
    folded = fold_text(_UNSPACED_ABBREVIATION.sub(r"\g<0> ", label))
    folded = _DOTTED_ABBREVIATION.sub(lambda match: match[0].replace(".", ""), folded)
    if _OTHER_ANALYTES.search(folded):
        return Marker.OTHER
    markers = find_markers(folded)
    if not markers:
        return Marker.OTHER if re.search(r"17.{0,3}[o0]h|hydroxy", folded) else None
    if len(markers) > 1 or _DERIVED_ANALYTE.search(folded):
        return Marker.OTHER
    if Marker.P4 in markers and (_HYDROXY_PREFIX.search(folded) or _has_hydroxy_letters(folded)):
        return Marker.OTHER
    return markers.pop()


def _has_hydroxy_letters(folded_text: str) -> bool:
    """True despite stray spaces or one misread letter, as in `HY DROXYPROGESTERONE`."""
    letters = re.sub("[^a-z]", "", folded_text)
    return _contains_name(letters, "hydroxy") or re.search("(?:oh|xy)prog", letters) is not None


def find_markers(folded_text: str) -> set[Marker]:
    letters = re.sub("[^a-z]", "", folded_text)
    return {
        marker
        for marker, names in _NAMES.items()
        if _SHORT_NAME_PATTERNS[marker].search(folded_text)
        or any(_contains_name(letters, name) for name in names)
    }


def has_unread_prefix(label: str) -> bool:
    """True if an unrecognized character precedes 孕酮, which may be a misread 羟 (hydroxy)."""
    return re.search(r"(?!清)[\u4e00-\u9fff]孕[^激]", label) is not None


def has_interpretation_word(label: str) -> bool:
    """True for a label such as `Low FSH`, which can name a band of an interpretation guide."""
    return _INTERPRETATION_WORD.search(fold_text(label)) is not None


def has_indirect_word(label: str) -> bool:
    """True for a label such as `Target E2` or `Last AMH`, whose value is not of this sample."""
    return _INDIRECT_WORD.search(fold_text(label)) is not None


def is_progesterone_initial(label: str) -> bool:
    """True for a bare `P`, which means progesterone only beside one of progesterone's units."""
    return re.search(r"^\W*pp?\W*$|\(p\)|[\u4e00-\u9fff] ?p$", fold_text(label)) is not None


def _contains_name(letters: str, name: str) -> bool:
    return (
        len(letters) >= len(name) - 1 and fuzz.partial_ratio(name, letters) >= MIN_NAME_SIMILARITY
    )
