import { observable, type Observable } from "@legendapp/state";
import { focusManager } from "@tanstack/react-query";
import type { CallState } from "./callState";
import type { CallAudioService, CallAudioSession } from "../platform/callAudio";
import { getBytes, measureLevel, resampleAudio, SAMPLE_RATE_HZ } from "./pcm";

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
  sendChunk: (pcm: Uint8Array) => void,
): Microphone {
  const device$ = observable({ hasAccess: false, isInForeground: true });
  let isCapturing = false;

  function handleSamples(deviceSamples: Int16Array, sampleRateHz: number): void {
    if (!isCapturing) return;
    const samples = resampleAudio(deviceSamples, sampleRateHz);
    if (!state$.playingSentence.peek()) state$.level.set(measureLevel(samples));
    sendChunk(getBytes(samples));
  }

  function updateCapture(): void {
    const { phase, isMuted, textChatReason } = state$.peek();
    const { hasAccess, isInForeground } = device$.peek();
    const shouldCapture =
      hasAccess && isInForeground && phase !== "ended" && !isMuted && !textChatReason;
    if (shouldCapture === isCapturing) return;
    isCapturing = shouldCapture;
    if (shouldCapture) {
      audio
        .startCapture(handleSamples)
        .catch(() => state$.assign({ textChatReason: "busy", hasTextChatNotice: true }));
      return;
    }
    audio.stopCapture();
    state$.level.set(0);
    // The server measures a pause in samples, so only silence can end a question in progress.
    sendChunk(getBytes(new Int16Array(SAMPLE_RATE_HZ)));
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
