import subprocess
import sys
from pathlib import Path

import neerbhoomi

SENTENCE_COUNT = 500
# gevent's patching, as in a gunicorn worker, needs a process of its own.
PROGRAM = f"""
from gevent import joinall, monkey, spawn
monkey.patch_all()
import numpy as np
from neerbhoomi.calls.reply_audio import AudioFormat, encode_sentence
samples = np.zeros(1_600, np.int16)
greenlets = [spawn(encode_sentence, samples, AudioFormat.MP3) for _ in range({SENTENCE_COUNT})]
print(len(joinall(greenlets, timeout=60, raise_error=True)))
"""


def test_sentences_of_concurrent_calls_are_all_encoded():
    output = subprocess.check_output(
        [sys.executable, "-c", PROGRAM], cwd=Path(neerbhoomi.__file__).parents[1], timeout=120
    )

    assert int(output) == SENTENCE_COUNT
