"""Rule-based synthesis by the espeak-ng program."""

from neerbhoomi.localization import Language
from neerbhoomi.providers.errors import ProviderError
from neerbhoomi.providers.speech.pcm import Samples, decode_wav
from neerbhoomi.providers.speech.programs import run_program

WORDS_PER_MINUTE = 160


class EspeakSynthesizer:
    def synthesize_speech(self, text: str, language: Language) -> Samples:
        options = ["--stdin", "--stdout", "-b1", f"-v{language}", f"-s{WORDS_PER_MINUTE}"]
        try:
            return decode_wav(run_program(["espeak-ng", *options], text.encode()))
        except ValueError as error:
            raise ProviderError(f"espeak-ng failed: {error}") from error
