"""A recognizer of a few listed questions, which needs no model download.

It uses Debian's English acoustic model, with espeak-ng's pronunciation of Hindi and Tamil words
mapped to English phones. Speech that fits no listed question well gives an empty transcript.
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

PROGRAM = "pocketsphinx_batch"
MODEL_DIRECTORY = Path("/usr/share/pocketsphinx/model/en-us")
# The beams are wide, since the acoustic model fits these voices and languages poorly.
OPTIONS = (
    "-adcin yes -cepext .raw -ctl /dev/stdin -dither yes -seed 1 "
    "-remove_silence no -bestpath no "
    "-beam 1e-120 -pbeam 1e-120 -wbeam 1e-100"
)
# The grammar always yields a question. For other speech, its words fit poorly or a segment of
# silence covers speech. Both limits were set on synthetic voices.
MIN_FRAME_SCORE = -85
MIN_SILENCE_SCORE = -900
# First frame, acoustic score, grammar score and word, followed by the next first frame.
SEGMENT_PATTERN = re.compile(r" (\d+) (-?\d+) -?\d+ ([^\s\d-][^\s(]*)\S*(?= (\d+))")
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
        "யூரியா எவ்வளவு போட வேண்டும்?",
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


def read_confident_words(segmentation: str) -> str:
    """Return the words of a line of -hypseg, or an empty string if they fit the audio poorly."""
    words, word_score, word_frame_count = [], 0, 0
    for start, score, word, end in SEGMENT_PATTERN.findall(segmentation):
        if not word.startswith(("<", "[")):
            words.append(word)
            word_score += int(score)
            word_frame_count += int(end) - int(start)
        elif int(score) < MIN_SILENCE_SCORE:
            return ""
    return " ".join(words) if word_score >= MIN_FRAME_SCORE * word_frame_count else ""


class PocketsphinxRecognizer:
    def recognize_speech(self, samples: Samples, previous_language: Language) -> Transcript:
        directory = write_grammar().name
        command = [PROGRAM, "-hmm", f"{MODEL_DIRECTORY}/en-us", *OPTIONS.split()]
        command += ["-dict", f"{directory}/words.dict", "-jsgf", f"{directory}/questions.gram"]
        with tempfile.TemporaryDirectory() as audio_directory:
            Path(audio_directory, "speech.raw").write_bytes(encode_pcm(samples))
            output_path = Path(audio_directory, "segmentation")
            command += ["-cepdir", audio_directory, "-hypseg", str(output_path)]
            run_program(command, b"speech\n")
            words = read_confident_words(output_path.read_text("utf-8"))
        return TRANSCRIPTS_BY_WORDS.get(words, Transcript("", previous_language))
