import { observable, type Observable } from "@legendapp/state";
import { focusManager } from "@tanstack/react-query";
import type { CallState } from "./callState";
import type { CallAudioService, CallAudioSession } from "../platform/callAudio";
import { measureLevelDb, normalizeLevel, resampleAudio } from "./pcm";
import { createSpeechGate, MAX_SILENCE_MS, type Segment } from "./speechGate";

interface Microphone {
  /** Asks for access, and makes the call a voice call if it is granted. */
  requestVoice(): Promise<void>;
  dispose(): void;
}

/** Keeps the microphone open exactly while the call is an unmuted voice call in the foreground. */
export function createMicrophone(
  service: CallAudioService,
  audio: CallAudioSession,
  state$: Observable<CallState>,
  sendSegment: (segment: Segment) => void,
): Microphone {
  const device$ = observable({ hasAccess: false, isInForeground: true });
  let isCapturing = false;
  let gateChunk = createSpeechGate();

  function handleSamples(deviceSamples: Int16Array, sampleRateHz: number): void {
    if (!isCapturing) return;
    const samples = resampleAudio(deviceSamples, sampleRateHz);
    const isReplyPlaying = state$.playingSentence.peek() !== null;
    if (!isReplyPlaying) state$.level.set(normalizeLevel(measureLevelDb(samples)));
    gateChunk(samples, isReplyPlaying).forEach(sendSegment);
  }

  function updateCapture(): void {
    const { phase, isMuted, textChatReason } = state$.peek();
    const { hasAccess, isInForeground } = device$.peek();
    const shouldCapture =
      hasAccess && isInForeground && phase !== "ended" && !isMuted && !textChatReason;
    if (shouldCapture === isCapturing) return;
    isCapturing = shouldCapture;
    if (shouldCapture) {
      gateChunk = createSpeechGate();
      audio
        .startCapture(handleSamples)
        .catch(() => state$.assign({ textChatReason: "busy", hasTextChatNotice: true }));
      return;
    }
    audio.stopCapture();
    state$.level.set(0);
    // The server measures a pause in samples, so only silence can end a question in progress.
    sendSegment({ silenceMs: MAX_SILENCE_MS });
  }

  const stopFunctions = [
    state$.phase.onChange(updateCapture),
    state$.isMuted.onChange(updateCapture),
    state$.textChatReason.onChange(updateCapture),
    device$.onChange(updateCapture),
    focusManager.subscribe((isFocused) => device$.isInForeground.set(isFocused)),
  ];

  return {
    async requestVoice() {
      const access = await service.requestMicrophone();
      if (state$.textChatReason.peek() === "disabled") return;
      state$.assign({
        textChatReason: access === "granted" ? null : access,
        hasTextChatNotice: true,
      });
      device$.hasAccess.set(access === "granted");
    },
    dispose: () => stopFunctions.forEach((stop) => stop()),
  };
}
