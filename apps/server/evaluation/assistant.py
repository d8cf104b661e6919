"""Whether replies hold the facts that a question asks for, and none that would mislead.

Each row of assistant_cases.csv has a regular expression that the reply must match, and one that it
must not. The assistant was fixed against these rows, so they guard against regression and do not
estimate accuracy: assistant_replies.py draws the questions for that.
"""

import re
from pathlib import Path
from statistics import fmean

from evaluation.assistant_farm import ask_questions, open_farms
from evaluation.csv_rows import Row, read_rows
from neerbhoomi.assistant.replies import Reply
from neerbhoomi_dev.measurements import Measurement

CASES_PATH = Path(__file__).with_name("assistant_cases.csv")


def has_fact(reply: Reply, pattern: str) -> bool:
    return re.search(pattern, reply.text, re.IGNORECASE) is not None


def count_failures(name: str, failures: list[tuple[Row, Reply]], case_count: int) -> Measurement:
    for row, reply in failures:
        print(f"  {row['case']}: {row['question']} -> {reply.text}")
    return Measurement(f"{name} (n={case_count})", len(failures), maximum=0)


def evaluate(data_directory: Path) -> list[Measurement]:
    cases = read_rows(CASES_PATH)
    questions = read_rows(data_directory / "questions" / "questions.csv")
    # The call starts in English, so romanized Hindi and Tamil have to be detected.
    turns = [
        {"case": str(index), "language": "en", "question": row["text"]}
        for index, row in enumerate(questions)
    ]
    with open_farms(data_directory) as farms:
        results = list(zip(cases, ask_questions(cases, farms), strict=True))
        is_detected = [
            row["language"].startswith(reply.language)
            for row, reply in zip(questions, ask_questions(turns, farms), strict=True)
        ]
    lacking = [(row, reply) for row, reply in results if not has_fact(reply, row["required"])]
    misleading = [
        (row, reply)
        for row, reply in results
        if row["forbidden"] and has_fact(reply, row["forbidden"])
    ]
    return [
        count_failures("Replies without a required fact", lacking, len(cases)),
        count_failures("Replies with a forbidden fact", misleading, len(cases)),
        Measurement(f"Language detected (n={len(questions)})", 100 * fmean(is_detected), "%"),
    ]
