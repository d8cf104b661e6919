"""One call: its turns, its time limit and its end.

Event handlers only detect speech and enqueue jobs. One greenlet runs the jobs in order, so that
a slow answer never delays the audio that could interrupt it.
"""

from collections.abc import Callable
from contextlib import suppress
from datetime import timedelta
from functools import partial

import gevent
from gevent.queue import Queue

from neerbhoomi.assistant.dialogue import is_complete_question
from neerbhoomi.assistant.languages import detect_language
from neerbhoomi.assistant.phrases import build_disclaimer_turn
from neerbhoomi.calls.channel import CallChannel
from neerbhoomi.calls.echo import is_echo_transcript
from neerbhoomi.calls.failures import report_failures
from neerbhoomi.calls.hallucinations import is_hallucination
from neerbhoomi.calls.listener import Listener, Utterance
from neerbhoomi.calls.payloads import (
    MAX_QUESTION_LENGTH,
    CallActivity,
    CallCaption,
    CallEnd,
    CallStarted,
    CallWarning,
)
from neerbhoomi.calls.speaker import Speaker
from neerbhoomi.calls.store import CallRevokedError, CallStore
from neerbhoomi.calls.transcript import Exchange
from neerbhoomi.conversations.models import CallEndReason, TurnRole
from neerbhoomi.infrastructure.errors import InvalidInputError, RateLimitError
from neerbhoomi.localization import translate
from neerbhoomi.providers.speech import SpeechEngines

MAX_CALL_DURATION = timedelta(minutes=15)
WARNING_LEAD_SECONDS = 60
HEARTBEAT_INTERVAL_SECONDS = 5
MAX_QUEUED_JOBS = 10


class Call:
    def __init__(self, store: CallStore, channel: CallChannel, engines: SpeechEngines) -> None:
        self.speaker = Speaker(channel, engines.synthesizer, store.start.reply_format)
        self.is_open = True
        self._store = store
        self._channel = channel
        voice_input = engines.voice_input
        self._listener = Listener(voice_input, self.speaker) if voice_input else None
        self._language = store.start.language
        self._jobs = Queue()
        self._has_sent_warning = False
        self._has_spoken_warning = False
        self._has_asked_to_repeat = False

    def start_call(self) -> None:
        self.speaker.send_state(CallActivity.CONNECTING)
        turns, greeting = self._store.open_conversation()
        started = CallStarted(
            conversation_id=self._store.start.conversation_id,
            elapsed_seconds=self._store.get_elapsed_time().total_seconds(),
            is_voice_input_enabled=self._listener is not None,
            turns=turns,
        )
        self._channel.send_event("call:started", started)
        self.speaker.send_state(CallActivity.LISTENING)
        if greeting:
            self._channel.send_event("caption", greeting)
            self.speaker.speak_reply(greeting, is_fixed_phrase=True)
        elif self._store.start.has_lost_audio:
            self._speak_notice("calls.connection_restored")
        gevent.spawn(self._run_jobs)
        gevent.spawn(self._supervise_call)

    def receive_audio(self, chunk: object) -> None:
        if self._listener is None:
            raise InvalidInputError("voice_input_disabled", "this server recognizes no speech")
        for event in self._listener.process_chunk(chunk, self._language):
            if isinstance(event, Utterance):
                self._jobs.put(partial(self._answer_speech, event))
            else:
                self.interrupt_reply()

    def receive_text(self, text: str) -> None:
        if self._jobs.qsize() >= MAX_QUEUED_JOBS:
            message = f"at most {MAX_QUEUED_JOBS} questions can await an answer"
            raise RateLimitError("too_many_requests", message, retry_after_seconds=1)
        self._end_spoken_turn()
        self._jobs.put(partial(self._answer_text, text))

    def interrupt_reply(self) -> None:
        if turn_id := self.speaker.interrupt_reply():
            self._jobs.put(partial(self._store.set_interrupted, turn_id, is_interrupted=True))

    def dismiss_reply(self) -> None:
        """Interrupt the reply so that it is never resumed."""
        self.interrupt_reply()
        self.speaker.stop_reply()

    def end_call(self, reason: CallEndReason) -> None:
        """Answer the questions that have arrived, and then close the conversation."""
        if not self.is_open:
            return
        self.is_open = False
        self._end_spoken_turn()
        self._jobs.put(partial(self._close_call, reason))
        self._jobs.put(StopIteration)

    def _end_spoken_turn(self) -> None:
        if self._listener:
            self._listener.end_turn()

    def _run_jobs(self) -> None:
        for job in self._jobs:
            self._run_job(job)

    def _run_job(self, job: Callable[[], None]) -> None:
        with report_failures(self._channel):
            try:
                job()
            except CallRevokedError as error:
                self.end_call(error.reason)

    def _supervise_call(self) -> None:
        while self.is_open:
            remaining_seconds = (MAX_CALL_DURATION - self._store.get_elapsed_time()).total_seconds()
            if remaining_seconds <= 0:
                self.end_call(CallEndReason.TIME_LIMIT)
                return
            if remaining_seconds <= WARNING_LEAD_SECONDS:
                self._warn_of_time_limit(remaining_seconds)
            # Waking at multiples of the interval meets the warning and the limit exactly.
            gevent.sleep(
                remaining_seconds % HEARTBEAT_INTERVAL_SECONDS or HEARTBEAT_INTERVAL_SECONDS
            )
            if self.is_open:
                self._run_job(self._store.record_heartbeat)

    def _warn_of_time_limit(self, remaining_seconds: float) -> None:
        if not self._has_sent_warning:
            self._has_sent_warning = True
            warning = CallWarning(remaining_seconds=remaining_seconds)
            self._channel.send_event("call:warning", warning)
        if not self._has_spoken_warning and not self.speaker.is_speaking:
            self._has_spoken_warning = True
            self._speak_notice("calls.last_minute")

    def _speak_notice(self, key: str) -> None:
        text = translate(self._language, key)
        notice = CallCaption(role=TurnRole.ASSISTANT, text=text, language=self._language)
        self.speaker.speak_reply(notice, is_fixed_phrase=True)

    def _answer_text(self, text: str) -> None:
        exchange = self._store.answer_question(text, detect_language(text, self._language))
        self._commit_exchange(exchange)
        self.speaker.speak_reply(exchange.answer)

    def _answer_speech(self, utterance: Utterance) -> None:
        transcript = utterance.wait_for_transcript()
        if transcript is None:
            return
        text = transcript.text[:MAX_QUESTION_LENGTH]
        reply = utterance.overlapped_reply
        is_echo = reply is not None and is_echo_transcript(text, reply)
        if is_echo or not text or is_hallucination(text):
            if utterance.wait_for_turn_end():
                self._discard_speech(text, is_echo=is_echo)
            return

        is_early = utterance.is_paused and is_complete_question(text, self._store.dialogue_state)
        if not is_early and not utterance.wait_for_turn_end():
            return
        exchange = self._store.answer_question(text, transcript.language)
        if utterance.is_paused:
            self._answer_early(exchange, utterance)
        elif utterance.wait_for_turn_end():
            self._commit_exchange(exchange)
            self.speaker.speak_reply(exchange.answer)

    def _answer_early(self, exchange: Exchange, utterance: Utterance) -> None:
        """Speak during the pause, but store exchange only if the farmer does not go on."""
        for caption in (exchange.question, exchange.answer):
            self._channel.send_event("caption", caption.model_copy(update={"is_final": False}))
        self.speaker.speak_reply(exchange.answer)
        if utterance.wait_for_turn_end():
            self._commit_exchange(exchange)
        else:
            self.speaker.stop_reply()

    def _discard_speech(self, text: str, *, is_echo: bool) -> None:
        if is_echo:
            self.speaker.count_echo()
        if turn_id := self.speaker.resume_reply():
            self._store.set_interrupted(turn_id, is_interrupted=False)
        elif not text and not self._has_asked_to_repeat and not self.speaker.is_speaking:
            # Limit to one repeat prompt between recognized turns, since the cause can be noise.
            self._has_asked_to_repeat = True
            self._speak_notice("calls.not_understood")

    def _commit_exchange(self, exchange: Exchange) -> None:
        self._channel.send_event("call:saved", self._store.append_exchange(exchange))
        self._language = exchange.answer.language
        self._has_asked_to_repeat = False
        for caption in (exchange.question, exchange.answer):
            self._channel.send_event("caption", caption)

    def _close_call(self, reason: CallEndReason) -> None:
        self.speaker.stop_reply()
        disclaimer_turn = build_disclaimer_turn(self._language)
        disclaimer = CallCaption.model_validate(disclaimer_turn)
        with report_failures(self._channel), suppress(CallRevokedError):
            self._store.close_conversation(reason, disclaimer_turn)
        if reason == CallEndReason.CONNECTION_LOST:
            return
        self._channel.send_event("caption", disclaimer)
        self.speaker.speak_closing_phrase(disclaimer)
        end = CallEnd(conversation_id=self._store.start.conversation_id, reason=reason)
        self._channel.send_event("call:end", end)
