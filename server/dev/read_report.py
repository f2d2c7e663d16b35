"""Reads lab report images with the server's reader, and prints one JSON line for each."""

import argparse
import json
import sys
import time
from pathlib import Path

from app.ocr.imaging.decoding import InvalidImageError
from app.ocr.reader import load_models, read_report


def main() -> int:
    parser = argparse.ArgumentParser(prog="python -m dev.read_report", description=__doc__)
    parser.add_argument("--locale", help="settles day/month order, for example en-GB")
    parser.add_argument("images", nargs="+", type=Path, metavar="IMAGE")
    arguments = parser.parse_args()
    load_models()
    exit_code = 0
    for path in arguments.images:
        start_time = time.perf_counter()
        try:
            rows = read_report(path.read_bytes(), arguments.locale)
        except (OSError, InvalidImageError) as error:
            print(f"{path}: {error}", file=sys.stderr)
            exit_code = 1
            continue
        result = {
            "path": str(path),
            "elapsed_ms": round((time.perf_counter() - start_time) * 1000),
            "rows": [row.model_dump(mode="json") for row in rows],
        }
        print(json.dumps(result), flush=True)
    return exit_code


if __name__ == "__main__":
    sys.exit(main())
