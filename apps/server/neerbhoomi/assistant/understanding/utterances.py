"""The model-written example utterances. A file is named after its utterances' intent."""

from typing import NamedTuple

from neerbhoomi.assistant.replies import Intent
from neerbhoomi.assistant.understanding.vocabulary import DATA_DIRECTORY, read_data_file
from neerbhoomi.localization import Language


class Utterance(NamedTuple):
    text: str
    language: Language
    # None for a turn without a subject, such as a yes or a greeting.
    intent: Intent | None


def load_utterances() -> list[Utterance]:
    return [
        Utterance(
            text,
            Language(language_form.removesuffix("_latn")),
            Intent(path.stem) if path.stem in Intent else None,
        )
        for path in sorted(DATA_DIRECTORY.glob("utterances/*.yaml"))
        for language_form, lines in read_data_file(path).items()
        for text in lines.splitlines()
    ]
