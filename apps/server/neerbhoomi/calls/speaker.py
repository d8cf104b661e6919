"""The assistant's voice: synthesis by sentence, and what the phone is playing."""

import logging
import time
from dataclasses import dataclass, field
from typing import Literal
from uuid import UUID

import gevent
import numpy as np
from cachetools.func import ttl_cache
from gevent.event import Event

from neerbhoomi.calls.channel import CallChannel
from neerbhoomi.calls.echo import is_echo_audio
from neerbhoomi.calls.payloads import (
    AudioFormat,
    CallActivity,
    CallCaption,
    CallSentence,
    CallSentencePlayed,
    CallState,
)
from neerbhoomi.calls.reply_audio import encode_sentence, measure_levels_db
from neerbhoomi.calls.spoken_text import convert_to_spoken_text
from neerbhoomi.infrastructure.errors import UnavailableError
from neerbhoomi.localization import Language
from neerbhoomi.localization.sentences import split_sentences
from neerbhoomi.providers.errors import ProviderError
from neerbhoomi.providers.speech.engines import SpeechSynthesizer
from neerbhoomi.providers.speech.pcm import SAMPLE_RATE_HZ, Samples

# How long after its expected end a reply counts as played, when the client does not report it.
PLAYBACK_REPORT_TIMEOUT_SECONDS = 3
# A sentence is synthesized this long before it is due, which covers a timeout of the synthesizer
# and a slow download. The rest of an interrupted reply then costs neither CPU time nor data.
SYNTHESIS_LEAD_SECONDS = 6
ECHO_TAIL_SAMPLE_COUNT = SAMPLE_RATE_HZ // 2
# Repeated echo shows that the phone's echo canceller fails. From then on, only a tap interrupts.
ECHO_COUNT_FOR_HALF_DUPLEX = 2

logger = logging.getLogger(__name__)


# Entries expire, so that a fallback voice does not outlast an outage for long.
@ttl_cache(maxsize=32, ttl=600)
def synthesize_fixed_phrase(
    synthesizer: SpeechSynthesizer, text: str, language: Language
) -> Samples:
    return synthesizer.synthesize_speech(text, language)


@dataclass
class Playback:
    reply: CallCaption
    is_fixed_phrase: bool
    sentences: list[str]
    # The sentences that have been synthesized so far.
    audio: list[Samples] = field(default_factory=list)
    played_count: int = 0
    status: Literal["playing", "interrupted", "finished"] = "playing"
    started_at: float = field(default_factory=time.monotonic)
    microphone_sample_count: int = 0
    # When the audio that has been sent will have played, by time.monotonic. 0 if there is none.
    ends_at: float = 0
    # Set while the client has reported every synthesized sentence as played.
    is_drained: Event = field(default_factory=Event)

    def get_buffered_seconds(self) -> float:
        return max(self.ends_at - time.monotonic(), 0)

    def record_sent_audio(self, samples: Samples) -> None:
        self.ends_at = max(self.ends_at, time.monotonic()) + len(samples) / SAMPLE_RATE_HZ
        self.is_drained.clear()

    def wait_until_sentence_is_due(self) -> None:
        delay_seconds = self.get_buffered_seconds() - SYNTHESIS_LEAD_SECONDS
        if self.played_count < len(self.audio) and delay_seconds > 0:
            self.is_drained.wait(delay_seconds)

    def get_audible_audio(self) -> Samples:
        """Return the audio from the previous sentence on, without what cannot have played yet."""
        # A muted microphone sends no samples, so the clock counts too.
        clock_sample_count = round((time.monotonic() - self.started_at) * SAMPLE_RATE_HZ)
        recent_audio = np.concatenate(self.audio[max(self.played_count - 1, 0) :])
        return recent_audio[: max(self.microphone_sample_count, clock_sample_count)]


class Speaker:
    def __init__(
        self, channel: CallChannel, synthesizer: SpeechSynthesizer, audio_format: AudioFormat
    ) -> None:
        self._channel = channel
        self._synthesizer = synthesizer
        self._audio_format = audio_format
        self._playback: Playback | None = None
        self._sender = gevent.Greenlet()
        self._echo_count = 0
        self._remaining_tail_sample_count = 0

    @property
    def is_speaking(self) -> bool:
        return self._playback is not None and self._playback.status == "playing"

    @property
    def is_half_duplex(self) -> bool:
        return self._echo_count >= ECHO_COUNT_FOR_HALF_DUPLEX

    @property
    def audible_reply(self) -> CallCaption | None:
        """The reply that the microphone may be picking up."""
        is_audible = self.is_speaking or self._remaining_tail_sample_count > 0
        return (
            self._playback.reply if self._playback and self._playback.audio and is_audible else None
        )

    def speak_reply(self, reply: CallCaption, *, is_fixed_phrase: bool = False) -> None:
        """Start sending reply's audio, in place of any other."""
        self._start_playback(Playback(reply, is_fixed_phrase, split_sentences(reply.text)))

    def speak_closing_phrase(self, reply: CallCaption) -> None:
        """Return once all of reply's audio has been sent."""
        self.stop_reply()
        self._send_sentences(Playback(reply, True, split_sentences(reply.text)))

    def stop_reply(self) -> None:
        self._sender.kill(block=False)
        if self._playback:
            self._playback.status = "finished"

    def interrupt_reply(self) -> UUID | None:
        """Stop the reply on the phone too, and return its id if one was being spoken."""
        if self._playback is None or not self.is_speaking:
            return None
        self._sender.kill(block=False)
        self._end_playback(self._playback, "interrupted")
        return self._playback.reply.id

    def resume_reply(self) -> UUID | None:
        """Go on from the sentence that was interrupted, and return the reply's id if any."""
        if self._playback is None or self._playback.status != "interrupted":
            return None
        self._start_playback(self._playback)
        return self._playback.reply.id

    def confirm_sentence(self, report: CallSentencePlayed) -> None:
        playback = self._playback
        if playback is None or playback.reply.id != report.turn_id or not self.is_speaking:
            return
        playback.played_count = min(report.sentence_index + 1, len(playback.audio))
        if playback.played_count == len(playback.sentences):
            self._sender.kill(block=False)
            self._end_playback(playback, "finished")
        elif playback.played_count == len(playback.audio):
            playback.is_drained.set()

    def count_echo(self) -> None:
        self._echo_count += 1

    def advance_time(self, sample_count: int) -> None:
        """Account for sample_count samples of microphone audio."""
        self._remaining_tail_sample_count -= sample_count
        if self._playback:
            self._playback.microphone_sample_count += sample_count

    def is_echo(self, window: Samples) -> bool:
        """Return whether the microphone's window must not count as the farmer's speech."""
        playback = self._playback
        if playback is None or self.audible_reply is None:
            return False
        if self.is_half_duplex and self.is_speaking:
            return True
        return is_echo_audio(window, playback.get_audible_audio())

    def send_state(self, activity: CallActivity, interrupted_turn_id: UUID | None = None) -> None:
        state = CallState(
            state=activity,
            is_half_duplex=self.is_half_duplex,
            interrupted_turn_id=interrupted_turn_id,
        )
        self._channel.send_event("state", state)

    def _start_playback(self, playback: Playback) -> None:
        self.stop_reply()
        playback.status = "playing"
        playback.ends_at = 0
        self._playback = playback
        self._sender = gevent.spawn(self._play_reply, playback)

    def _end_playback(self, playback: Playback, status: Literal["interrupted", "finished"]) -> None:
        playback.status = status
        self._remaining_tail_sample_count = ECHO_TAIL_SAMPLE_COUNT
        interrupted_turn_id = playback.reply.id if status == "interrupted" else None
        self.send_state(CallActivity.LISTENING, interrupted_turn_id)

    def _play_reply(self, playback: Playback) -> None:
        self._send_sentences(playback)
        if playback.ends_at:
            gevent.sleep(playback.get_buffered_seconds() + PLAYBACK_REPORT_TIMEOUT_SECONDS)
        if playback.status == "playing":
            self._end_playback(playback, "finished")

    def _send_sentences(self, playback: Playback) -> None:
        """Send the sentences that have not been played."""
        for index in range(playback.played_count, len(playback.sentences)):
            text = playback.sentences[index]
            if index == len(playback.audio):
                try:
                    playback.audio.append(self._synthesize_sentence(playback, text))
                except ProviderError as error:
                    logger.error("%s", error)
                    self._channel.send_error(UnavailableError("synthesis_failed", str(error)))
                    break
            samples = playback.audio[index]
            audio = encode_sentence(samples, self._audio_format)
            # A greenlet that is being killed can still run once.
            if playback.status != "playing":
                break
            if not playback.ends_at:
                self.send_state(CallActivity.SPEAKING)
            sentence = CallSentence(
                turn_id=playback.reply.id,
                sentence_index=index,
                text=text,
                levels_db=measure_levels_db(samples),
            )
            playback.record_sent_audio(samples)
            self._channel.send_audio(sentence, audio)

    def _synthesize_sentence(self, playback: Playback, sentence: str) -> Samples:
        language = playback.reply.language
        text = convert_to_spoken_text(sentence, language)
        if playback.is_fixed_phrase:
            return synthesize_fixed_phrase(self._synthesizer, text, language)
        playback.wait_until_sentence_is_due()
        return self._synthesizer.synthesize_speech(text, language)
