"""The assistant's intent accuracy, and the share of questions that it answers.

Each question is the first turn of a conversation, without a language model. Tamil questions come
from a paddy grower in Thanjavur and the others from a wheat grower in Punjab, each with weather and
a clear image. The price exports of the data directory are imported.

An in-scope question counts as answered if the reply has the labelled intent, is no refusal or bare
question, and is about the labelled crop. assistant_questions.csv is the development set, on which
the classifier is tuned but not trained.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from statistics import fmean

from evaluation.csv_rows import Row, read_rows
from neerbhoomi.accounts.models import User
from neerbhoomi.assistant.dialogue import answer_question
from neerbhoomi.assistant.languages import detect_language
from neerbhoomi.assistant.replies import Intent, Reply
from neerbhoomi.assistant.state import restore_state
from neerbhoomi.assistant.understanding.interpreter import Prediction, load_interpreter
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.localization import Language
from neerbhoomi.prices.exports import read_export
from neerbhoomi.prices.storage import store_export
from neerbhoomi_dev import builders
from neerbhoomi_dev.application import open_temporary_app
from neerbhoomi_dev.measurements import Measurement
from neerbhoomi_dev.scene_builders import Pass, seed_scenes

DEVELOPMENT_PATH = Path(__file__).with_name("assistant_questions.csv")
TARGET_PCT = 90
CROP_INDEPENDENT_INTENTS = (Intent.WEATHER, Intent.SPRAY_WINDOW, Intent.GOVERNMENT_SCHEME)
GAZETTEER_STATES = ("Punjab", "Haryana", "Rajasthan", "Madhya Pradesh", "Tamil Nadu")


@dataclass(frozen=True)
class Result:
    row: Row
    reply: Reply
    prediction: Prediction

    @property
    def origin(self) -> str:
        return "model-written" if self.row["source"] == "model-written" else "real"

    @property
    def has_expected_intent(self) -> bool:
        return self.reply.intent == self.row["intent"]

    @property
    def has_expected_crop(self) -> bool:
        if not self.row.get("crop") or self.reply.intent in CROP_INDEPENDENT_INTENTS:
            return True
        expected_code = load_interpreter().parser.parse_text(self.row["crop"]).find_code("crop")
        crop_code = restore_state(self.reply.state).request.crop_code
        return crop_code is not None and crop_code == expected_code

    @property
    def is_answered(self) -> bool:
        return self.has_expected_intent and self.reply.is_answered and self.has_expected_crop


def create_farmer(crop_code: str, location: tuple[float, float]) -> User:
    user = builders.create_user()
    boundary = builders.build_boundary(location)
    field = builders.create_field(
        user, crop_code=crop_code, days_since_sowing=40, boundary=boundary
    )
    builders.seed_weather(field, {4: {"rain_mm": 12}})
    seed_scenes(field, [Pass(days_ago=7), Pass(days_ago=2)])
    return user


def ask_questions(path: Path, farmers: dict[Language, User]) -> list[Result]:
    interpreter = load_interpreter()
    results = []
    for row in read_rows(path):
        # The call starts in English, so romanized Hindi and Tamil have to be detected.
        language = detect_language(row["text"], Language.ENGLISH)
        reply = answer_question(
            user=farmers[language],
            field_id=None,
            text=row["text"],
            language=language,
            state=None,
        )
        prediction = interpreter.predict_label(interpreter.parser.parse_text(row["text"]))
        results.append(Result(row, reply, prediction))
    return results


def collect_results(data_directory: Path, paths: Sequence[Path]) -> list[list[Result]]:
    with open_temporary_app():
        builders.load_gazetteer(GAZETTEER_STATES)
        for path in sorted(data_directory.glob("prices/*.csv")):
            store_export(read_export(path, get_current_time().date()))
        farmers = dict.fromkeys(Language, create_farmer("wheat", builders.PUNJAB))
        farmers[Language.TAMIL] = create_farmer("rice", builders.THANJAVUR)
        return [ask_questions(path, farmers) for path in paths]


def measure_share(name: str, values: Sequence[float], minimum: float | None = None) -> Measurement:
    return Measurement(f"{name} (n={len(values)})", 100 * fmean(values), "%", minimum=minimum)


def measure_group(name: str, results: Sequence[Result]) -> list[Measurement]:
    in_scope = [item for item in results if item.row["intent"] != Intent.OUT_OF_SCOPE]
    outcomes = {
        "intent accuracy": [item.has_expected_intent for item in results],
        "in-scope questions answered": [item.is_answered for item in in_scope],
    }
    return [
        measure_share(f"{name}: {label}", values, TARGET_PCT)
        for label, values in outcomes.items()
        if values
    ]


def evaluate(data_directory: Path) -> list[Measurement]:
    paths = [data_directory / "questions" / "questions.csv", DEVELOPMENT_PATH]
    results, development_results = collect_results(data_directory, paths)
    groups: dict[str, list[Result]] = {}
    for item in results:
        for name in (f"{item.origin}, all", f"{item.origin}, {item.row['language']}"):
            groups.setdefault(name, []).append(item)
    return [
        *(item for name in sorted(groups) for item in measure_group(name, groups[name])),
        *measure_group("development set", development_results),
        measure_share(
            "language detected",
            [item.row["language"].startswith(item.reply.language) for item in results],
        ),
        measure_share("abstained", [item.prediction.confident_label is None for item in results]),
        measure_share(
            "calibration: mean probability", [item.prediction.probability for item in results]
        ),
        measure_share(
            "calibration: accuracy before abstention",
            [item.prediction.label == item.row["intent"] for item in results],
        ),
    ]
