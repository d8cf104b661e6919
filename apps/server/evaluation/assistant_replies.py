"""Writes the assistant's replies to a CSV file, for grading by a reader."""

import argparse
import csv
import random
from pathlib import Path

from evaluation.assistant_farm import ask_questions, open_farms
from evaluation.csv_rows import Row, read_rows

# Every fifth study question is kept for scoring. Nobody reads those while improving the assistant.
RESERVED_STEP = 5


def draw_questions(path: Path, count: int, seed: int, page: int, *, is_reserved: bool) -> list[Row]:
    """Return count study questions. The pages of one seed have no question in common."""
    rows = [
        {"case": f"R{index}", "language": "", "question": row["text"], "state": row["state"]}
        for index, row in enumerate(read_rows(path))
        if (index % RESERVED_STEP == 0) == is_reserved
    ]
    random.Random(seed).shuffle(rows)
    return rows[(page - 1) * count : page * count]


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("directory", type=Path, help="the evaluation data")
    parser.add_argument("output", type=Path)
    source = parser.add_mutually_exclusive_group(required=True)
    source.add_argument("--turns", type=Path, help="a CSV file of case,language,question")
    source.add_argument("--draw", type=int, metavar="COUNT", help="draw study questions")
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--page", type=int, default=1, help="take a later COUNT of the same draw")
    parser.add_argument("--reserved", action="store_true", help="draw from the reserved fifth")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    if arguments.turns:
        rows = read_rows(arguments.turns)
    else:
        path = arguments.directory / "questions" / "study_questions.csv"
        rows = draw_questions(
            path, arguments.draw, arguments.seed, arguments.page, is_reserved=arguments.reserved
        )
    with (
        open_farms(arguments.directory) as farms,
        arguments.output.open("w", encoding="utf-8", newline="") as file,
    ):
        writer = csv.writer(file)
        writer.writerow(["case", "language", "question", "reply", "intent", "is_answered"])
        for row, reply in zip(rows, ask_questions(rows, farms), strict=True):
            writer.writerow(
                [
                    row["case"],
                    reply.language,
                    row["question"],
                    reply.text,
                    reply.intent,
                    reply.is_answered,
                ]
            )


if __name__ == "__main__":
    main()
