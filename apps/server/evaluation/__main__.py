"""`npm run evaluate -- DIRECTORY`: runs `evaluate` of every module of this package."""

import argparse
from pathlib import Path

import evaluation
from neerbhoomi_dev.measurements import run_measurements

parser = argparse.ArgumentParser(prog="npm run evaluate --", description="Accuracy on real data.")
parser.add_argument("directory", type=Path, help="the evaluation data; see docs/data-credits.md")
parser.add_argument("--only", action="append", metavar="AREA", help="run only this module")
arguments = parser.parse_args()
if not arguments.directory.is_dir():
    parser.error(f"{arguments.directory} is not a directory")
raise SystemExit(
    run_measurements(evaluation, "evaluate", arguments.only, arguments.directory.resolve())
)
