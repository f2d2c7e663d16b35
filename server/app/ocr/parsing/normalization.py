"""Folds text so that patterns can ignore letter case, accents and full-width forms."""

import re
import unicodedata
from functools import cache

CHINESE_CHARACTER = re.compile(r"[\u4e00-\u9fff]")
_REPLACEMENTS = {
    **dict.fromkeys("\u2010\u2011\u2012\u2013\u2014\u2212", "-"),
    **dict.fromkeys("\u2018\u2019`", "'"),
    **dict.fromkeys("\u2264\u2039\u00ab\u300a\u3008\u2266\u2a7d", "<"),
    **dict.fromkeys("\u2265\u203a\u00bb\u300b\u3009\u2267\u2a7e", ">"),
    **dict.fromkeys("\u00b5\u03bc", "u"),
    **dict.fromkeys("\u00df\u03b2", "b"),
    "\u3002": ".",
    "_": " ",
    # The Chinese model reads the L of a unit as this character.
    "\u513f": "l",
}


def fold_text(text: str) -> str:
    """Return lower-case `text` without accents. Its length and indexes are unchanged."""
    return "".join(map(_fold_character, text))


@cache
def _fold_character(character: str) -> str:
    return _REPLACEMENTS.get(character) or unicodedata.normalize("NFKD", character)[0].lower()[0]
