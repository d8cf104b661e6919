"""A recognizer of a few listed questions, which needs no model download.

It uses Debian's English acoustic model, with espeak-ng's pronunciation of Hindi and Tamil words
mapped to English phones. Other speech is either not recognized or taken for a listed question.
"""

import re
import shutil
import subprocess
import tempfile
from functools import cache
from pathlib import Path

from neerbhoomi.localization import Language
from neerbhoomi.providers.speech.engines import Transcript
from neerbhoomi.providers.speech.pcm import Samples, encode_pcm
from neerbhoomi.providers.speech.programs import run_program

PROGRAM = "pocketsphinx_continuous"
MODEL_DIRECTORY = Path("/usr/share/pocketsphinx/model/en-us")
# The beams are wide, since the acoustic model fits these voices and languages poorly.
# The insertion bonuses keep the shortest question from winning.
OPTIONS = (
    "-infile /dev/stdin -remove_silence no -bestpath no "
    "-beam 1e-120 -pbeam 1e-120 -wbeam 1e-100 -wip 100 -pip 10"
)
QUESTIONS = {
    Language.ENGLISH: [
        "Should I water today?",
        "Will it rain tomorrow?",
        "How is my crop?",
        "Can I spray today?",
        "How much urea?",
        "Say that again",
    ],
    Language.HINDI: ["क्या आज पानी दूँ?", "क्या कल बारिश होगी?", "मेरी फसल कैसी है?", "यूरिया कितना डालूँ?"],
    Language.TAMIL: [
        "இன்று தண்ணீர் பாய்ச்சலாமா?",
        "நாளை மழை வருமா?",
        "என் பயிர் எப்படி இருக்கிறது?",
    ],
}
TRANSCRIPTS_BY_WORDS = {
    question.rstrip("?").lower(): Transcript(question, language)
    for language, questions in QUESTIONS.items()
    for question in questions
}
PHONE_PAIRS = (
    "aɪ=AY aː=AA eː=EY iː=IY tʃ=CH a=AH ʌ=AH ə=AH e=EH ɛ=AE i=IY ɪ=IH o=OW u=UW ũ=UW ʉ=UH "
    "b=B c=CH d=D ɖ=D ɡ=G h=HH j=Y ʲ=Y ɟ=JH k=K l=L ɭ=L m=M n=N ɳ=N p=P r=R ɾ=R ɹ=R ɻ=R s=S "
    "ʃ=SH t=T v=V ʋ=V"
)
PHONES_BY_IPA = dict(pair.split("=") for pair in PHONE_PAIRS.split())
IPA_PATTERN = re.compile("|".join(PHONES_BY_IPA))


def is_pocketsphinx_installed() -> bool:
    return shutil.which(PROGRAM) is not None and MODEL_DIRECTORY.is_dir()


def list_pronunciations(language: Language) -> list[str]:
    words = sorted(set(" ".join(QUESTIONS[language]).replace("?", "").lower().split()))
    if language == Language.ENGLISH:
        dictionary = (MODEL_DIRECTORY / "cmudict-en-us.dict").read_text()
        return re.findall(rf"^(?:{'|'.join(words)})(?:\(\d\))? .*", dictionary, re.MULTILINE)
    command = ["espeak-ng", "-q", "--ipa", f"-v{language}", ", ".join(words)]
    ipa_words = subprocess.check_output(command, encoding="utf-8").split()
    return [
        " ".join([word, *(PHONES_BY_IPA[symbol] for symbol in IPA_PATTERN.findall(ipa))])
        for word, ipa in zip(words, ipa_words, strict=True)
    ]


@cache
def write_grammar() -> tempfile.TemporaryDirectory[str]:
    directory = tempfile.TemporaryDirectory(prefix="neerbhoomi-grammar-")
    entries = [entry for language in Language for entry in list_pronunciations(language)]
    Path(directory.name, "words.dict").write_text("\n".join(entries) + "\n", "utf-8")
    rule = " | ".join(TRANSCRIPTS_BY_WORDS)
    grammar = f"#JSGF V1.0;\ngrammar questions;\npublic <question> = {rule};\n"
    Path(directory.name, "questions.gram").write_text(grammar, "utf-8")
    return directory


class PocketsphinxRecognizer:
    def recognize_speech(self, samples: Samples, previous_language: Language) -> Transcript:
        directory = write_grammar().name
        command = [PROGRAM, "-hmm", f"{MODEL_DIRECTORY}/en-us", *OPTIONS.split()]
        command += ["-dict", f"{directory}/words.dict", "-jsgf", f"{directory}/questions.gram"]
        words = run_program(command, encode_pcm(samples)).decode().strip()
        return TRANSCRIPTS_BY_WORDS.get(words, Transcript("", previous_language))
