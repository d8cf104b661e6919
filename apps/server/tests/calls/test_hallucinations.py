import pytest

from neerbhoomi.calls.hallucinations import is_hallucination
from neerbhoomi.localization import Language
from neerbhoomi_dev.callers import build_silence, synthesize_farmer_speech


@pytest.mark.parametrize(
    "transcript",
    [
        "Thank you for watching",
        "Thanks for watching! Please subscribe to my channel.",
        "you you you",
        "Thank you. Thank you. Thank you.",
        "Subtitles by the Amara.org community",
        "चैनल को सब्सक्राइब करें।",
        "பார்த்ததற்கு நன்றி.",
    ],
)
def test_subtitle_phrase_is_a_hallucination(transcript):
    assert is_hallucination(transcript)


@pytest.mark.parametrize(
    "transcript",
    ["Thank you", "no no no", "हाँ हाँ हाँ", "बचाओ बचाओ बचाओ", "Can you subscribe me to PM-KISAN?"],
)
def test_farmer_speech_is_no_hallucination(transcript):
    assert not is_hallucination(transcript)


def test_hallucination_gets_neither_caption_nor_audio(caller, call, whisper_server):
    whisper_server.set_transcript("Thank you for watching")
    caller.events.clear()
    sound = synthesize_farmer_speech("rattle rattle", Language.ENGLISH)

    caller.send_audio(build_silence(0.6), sound, build_silence(1))
    answer = caller.type_question("When should I sow wheat?")
    caller.play_reply(answer)

    assert whisper_server.requests
    assert len(caller.list_payloads("caption", role="user")) == 1
    assert {sentence["turnId"] for sentence in caller.list_payloads("audio:out")} == {answer["id"]}
