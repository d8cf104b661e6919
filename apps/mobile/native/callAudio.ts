import { SAMPLE_RATE_HZ } from "@neerbhoomi/app/src/services/call/pcm";
import type {
  CallAudioService,
  CallAudioSession,
} from "@neerbhoomi/app/src/services/platform/callAudio";
import { AudioModule, requestRecordingPermissionsAsync, type AudioStream } from "expo-audio";
import { callRouting, watchInterruptions } from "./callRouting";
import { createSentenceQueue } from "./sentenceQueue";

/** After an interruption or a change of headset, iOS stops the capture without an event. */
const CAPTURE_CHECK_INTERVAL_MS = 1_500;

/** The audio mode is global, so its changes run in order, also from one call to the next. */
let lastOperation: Promise<unknown> = Promise.resolve();

function enqueueOperation(operation: () => Promise<void> | void): Promise<void> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch((error: unknown) => console.warn("Call audio failed", error));
  return result;
}

function openSession(onInterruption: (isInterrupted: boolean) => void): CallAudioSession {
  const sentences = createSentenceQueue();
  const stopWatching = watchInterruptions(onInterruption);
  let isClosed = false;
  let stream: AudioStream | undefined;
  let playback = new AbortController();
  let captureTimer: ReturnType<typeof setTimeout> | undefined;
  let hasNewSamples = false;

  function scheduleCaptureCheck(): void {
    hasNewSamples = false;
    clearTimeout(captureTimer);
    captureTimer = setTimeout(() => enqueueOperation(checkCapture), CAPTURE_CHECK_INTERVAL_MS);
  }

  /** Restarts a stream that has stalled. During a telephone call that fails, and is tried again. */
  async function checkCapture(): Promise<void> {
    if (!stream) return;
    if (hasNewSamples) return scheduleCaptureCheck();
    stream.stop();
    await stream.start().finally(scheduleCaptureCheck);
  }

  function releaseStream(): void {
    clearTimeout(captureTimer);
    stream?.stop();
    stream?.release();
    stream = undefined;
  }

  function stopPlayback(): void {
    playback.abort();
    playback = new AbortController();
    sentences.clearSentences();
  }

  void enqueueOperation(callRouting.startRouting);

  return {
    startCapture: (listener) =>
      enqueueOperation(async () => {
        callRouting.requestFocus();
        stream = new AudioModule.AudioStream({
          sampleRate: SAMPLE_RATE_HZ,
          channels: 1,
          encoding: "int16",
        });
        stream.addListener("audioStreamBuffer", ({ data, sampleRate }) => {
          hasNewSamples = true;
          listener(new Int16Array(data), sampleRate);
        });
        await stream.start();
        scheduleCaptureCheck();
      }),
    stopCapture: () => void enqueueOperation(releaseStream),
    async enqueueAudio(mp3, durationMs) {
      const { signal } = playback;
      await lastOperation;
      if (signal.aborted) return;
      await sentences
        .addSentence(mp3, durationMs)
        .catch((error: unknown) => console.warn("Playback of a reply failed", error));
    },
    stopPlayback,
    setSpeakerOn(isOn) {
      // A change of route stops the capture engine on iOS.
      void enqueueOperation(async () => {
        stream?.stop();
        await callRouting.setSpeakerOn(isOn).finally(() => stream?.start());
      });
    },
    close() {
      if (isClosed) return;
      isClosed = true;
      stopPlayback();
      stopWatching();
      void enqueueOperation(async () => {
        releaseStream();
        await callRouting.stopRouting();
      });
    },
  };
}

export const callAudio: CallAudioService = {
  async requestMicrophone() {
    const { granted, canAskAgain } = await requestRecordingPermissionsAsync();
    if (!granted) return canAskAgain ? "denied" : "blocked";
    await callRouting.requestHeadsetAccess();
    return "granted";
  },
  openSession,
};
