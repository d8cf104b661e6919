"""`npm run evaluate -- DIRECTORY`: runs `evaluate` of every module of this package."""

import argparse
from pathlib import Path

import evaluation
from neerbhoomi_dev.measurements import run_measurements

parser = argparse.ArgumentParser(prog="npm run evaluate --", description="Accuracy on real data.")
parser.add_argument("directory", type=Path, help="the evaluation data; see docs/data-credits.md")
parser.add_argument("--only", action="append", metavar="AREA", help="run only this module")
parser.add_argument(
    "--regressions-only",
    action="store_true",
    help="do not fail on a target that is missed by no more than its known shortfall",
)
arguments = parser.parse_args()
if not arguments.directory.is_dir():
    parser.error(f"{arguments.directory} is not a directory")
misses = run_measurements(evaluation, "evaluate", arguments.only, arguments.directory.resolve())
if arguments.regressions_only:
    misses = [measurement for measurement in misses if measurement.is_regression]
    print(f"{len(misses)} of them are regressions")
raise SystemExit(1 if misses else 0)
