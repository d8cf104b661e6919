"""Rule-based synthesis by the espeak-ng program."""

import subprocess

from neerbhoomi.localization import Language
from neerbhoomi.providers.errors import ProviderError
from neerbhoomi.providers.speech.pcm import Samples, decode_wav

TIMEOUT_SECONDS = 20
WORDS_PER_MINUTE = 160


class EspeakSynthesizer:
    def synthesize_speech(self, text: str, language: Language) -> Samples:
        command = [
            "espeak-ng",
            "--stdin",
            "--stdout",
            "-b1",
            f"-v{language}",
            f"-s{WORDS_PER_MINUTE}",
        ]
        try:
            result = subprocess.run(
                command,
                input=text.encode(),
                capture_output=True,
                check=True,
                timeout=TIMEOUT_SECONDS,
            )
            return decode_wav(result.stdout)
        except (OSError, subprocess.SubprocessError, ValueError) as error:
            raise ProviderError(f"espeak-ng failed: {type(error).__name__}") from error
