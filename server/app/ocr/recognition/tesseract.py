"""A binding to Tesseract's C API (`tesseract/capi.h`).

The command-line program reloads its model on each call, which takes 200 ms. A report needs
about a hundred calls, so the library stays loaded instead.
"""

import ctypes
import ctypes.util
import os
import shutil
from dataclasses import dataclass
from enum import IntEnum, StrEnum
from functools import cache
from pathlib import Path

from cv2.typing import MatLike


class Language(StrEnum):
    ENGLISH = "eng"
    CHINESE = "chi_sim"


class SegmentationMode(IntEnum):
    SINGLE_LINE = 7
    RAW_LINE = 13


@dataclass(frozen=True, slots=True)
class RecognizedWord:
    text: str
    left: int
    right: int
    confidence: float
    """From 0 to 1."""


def recognize_line(
    image: MatLike, language: Language, mode: SegmentationMode
) -> list[RecognizedWord]:
    """Read one line of dark text on white. Not thread-safe: each process has one engine."""
    library, engine = _load_library(), load_engine(language)
    height, width = image.shape
    library.TessBaseAPISetPageSegMode(engine, mode)
    library.TessBaseAPISetImage(engine, image.tobytes(), width, height, 1, width)
    text_pointer = library.TessBaseAPIGetTsvText(engine, 0)
    table = ctypes.string_at(text_pointer).decode() if text_pointer else ""
    library.TessDeleteText(text_pointer)
    library.TessBaseAPIClear(engine)

    words = []
    for record in table.splitlines():
        *_, left, _, word_width, _, confidence, text = record.split("\t")
        if text.strip():
            right = int(left) + int(word_width)
            words.append(RecognizedWord(text.strip(), int(left), right, float(confidence) / 100))
    return words


@cache
def load_engine(language: Language) -> int:
    """Return the handle of this process's engine for `language`."""
    library = _load_library()
    engine: int = library.TessBaseAPICreate()
    # Tesseract's diagnostics could quote a report, so they are discarded.
    library.TessBaseAPISetVariable(engine, b"debug_file", os.devnull.encode())
    if library.TessBaseAPIInit3(engine, None, language.encode()) != 0:
        raise RuntimeError(f"Tesseract language data '{language}' is not installed")
    library.TessBaseAPISetVariable(engine, b"tessedit_do_invert", b"0")
    # Pitch detection serves only the legacy recognizer.
    library.TessBaseAPISetVariable(engine, b"textord_all_prop", b"1")
    library.TessBaseAPISetVariable(engine, b"user_defined_dpi", b"300")
    return engine


@cache
def _load_library() -> ctypes.CDLL:
    # OpenMP reads this on load. Its threads make short lines several times slower.
    os.environ["OMP_THREAD_LIMIT"] = "1"
    library = ctypes.CDLL(_find_library_path())
    pointer, text, integer = ctypes.c_void_p, ctypes.c_char_p, ctypes.c_int
    library.TessBaseAPICreate.restype = pointer
    library.TessBaseAPIInit3.argtypes = [pointer, text, text]
    library.TessBaseAPISetVariable.argtypes = [pointer, text, text]
    library.TessBaseAPISetPageSegMode.argtypes = [pointer, integer]
    library.TessBaseAPISetImage.argtypes = [pointer, text, integer, integer, integer, integer]
    library.TessBaseAPIGetTsvText.argtypes = [pointer, integer]
    library.TessBaseAPIGetTsvText.restype = pointer
    library.TessBaseAPIClear.argtypes = [pointer]
    library.TessDeleteText.argtypes = [pointer]
    return library


def _find_library_path() -> str:
    if name := ctypes.util.find_library("tesseract"):
        return name
    # Homebrew and conda install outside the linker's search path, beside the program.
    if program := shutil.which("tesseract"):
        prefix = Path(program).resolve().parents[1]
        for pattern in ("lib/libtesseract*.dylib", "lib/libtesseract.so*"):
            for path in prefix.glob(pattern):
                return str(path)
    raise RuntimeError("libtesseract is not installed; install Tesseract 5")
