import type {
  CallAudioSession,
  CaptureListener,
} from "@neerbhoomi/app/src/services/platform/callAudio";

const CHUNKS_PER_SECOND = 10;

let captureListener: CaptureListener | undefined;
const sentenceResolvers: (() => void)[] = [];
let playedByteCount = 0;

export const callAudioControls = {
  /** Says `samples` into the microphone, with a second of silence before and after. */
  speakSamples(samples: number[], sampleRateHz: number): void {
    const audio = new Int16Array(samples.length + 2 * sampleRateHz);
    audio.set(samples, sampleRateHz);
    const chunkLength = sampleRateHz / CHUNKS_PER_SECOND;
    for (let start = 0; start < audio.length; start += chunkLength) {
      captureListener?.(audio.slice(start, start + chunkLength), sampleRateHz);
    }
  },
  finishSentence: () => sentenceResolvers.shift()?.(),
  isCapturing: () => captureListener !== undefined,
  getPlayedByteCount: () => playedByteCount,
};

/** Audio that a test drives: the microphone is silent, and a sentence plays until it is ended. */
export function openScriptedSession(): CallAudioSession {
  function stopCapture(): void {
    captureListener = undefined;
  }

  return {
    async startCapture(listener) {
      captureListener = listener;
    },
    stopCapture,
    enqueueAudio: (mp3) =>
      new Promise((resolve) => {
        playedByteCount += mp3.length;
        sentenceResolvers.push(resolve);
      }),
    stopPlayback: () => sentenceResolvers.splice(0).forEach((resolve) => resolve()),
    setSpeakerOn() {},
    close: stopCapture,
  };
}
