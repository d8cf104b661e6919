"""The model-written example utterances. Each file's name is the label of its utterances."""

from enum import StrEnum
from typing import NamedTuple

from neerbhoomi.assistant.replies import Intent
from neerbhoomi.assistant.understanding.vocabulary import DATA_DIRECTORY, read_data_file
from neerbhoomi.localization import Language


class DialogueAct(StrEnum):
    """What a turn does when it asks no new question."""

    AFFIRM = "affirm"
    DENY = "deny"
    UNSURE = "unsure"
    FOLLOW_UP = "follow_up"
    WHY = "why"
    REPEAT = "repeat"
    RECALL = "recall"
    LOG_WATERING = "log_watering"
    HELLO = "hello"
    THANKS = "thanks"


type Label = Intent | DialogueAct


class Utterance(NamedTuple):
    text: str
    language: Language
    label: Label


def parse_label(name: str) -> Label:
    return DialogueAct(name) if name in DialogueAct else Intent(name)


def load_utterances() -> list[Utterance]:
    return [
        Utterance(text, Language(language_form.removesuffix("_latn")), parse_label(path.stem))
        for path in sorted(DATA_DIRECTORY.glob("utterances/*.yaml"))
        for language_form, lines in read_data_file(path).items()
        for text in lines.splitlines()
    ]
