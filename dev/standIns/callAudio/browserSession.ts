import { FULL_SCALE } from "@neerbhoomi/app/src/services/call/pcm";
import type {
  CallAudioSession,
  CaptureListener,
} from "@neerbhoomi/app/src/services/platform/callAudio";

const CAPTURE_SAMPLE_COUNT = 4_096;

export function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ audio: { echoCancellation: true } });
}

export function closeMicrophone(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

/** Resolves with the function that stops the capture. */
async function captureAudio(context: AudioContext, listener: CaptureListener): Promise<() => void> {
  const stream = await openMicrophone();
  // An AudioWorklet would need a script of its own, which Metro does not serve.
  const processor = context.createScriptProcessor(CAPTURE_SAMPLE_COUNT, 1, 1);
  processor.addEventListener("audioprocess", ({ inputBuffer }) => {
    const values = inputBuffer.getChannelData(0);
    listener(
      Int16Array.from(values, (value) => value * (FULL_SCALE - 1)),
      context.sampleRate,
    );
  });
  context.createMediaStreamSource(stream).connect(processor).connect(context.destination);
  return () => {
    processor.disconnect();
    closeMicrophone(stream);
  };
}

async function playMp3(context: AudioContext, mp3: Uint8Array, signal: AbortSignal): Promise<void> {
  const buffer = await context.decodeAudioData(mp3.slice().buffer);
  if (signal.aborted) return;
  const source = new AudioBufferSourceNode(context, { buffer });
  signal.addEventListener("abort", () => source.stop());
  source.connect(context.destination);
  source.start();
  await new Promise((resolve) => source.addEventListener("ended", resolve));
}

/** The browser's own microphone and speakers. */
export function openBrowserSession(): CallAudioSession {
  const context = new AudioContext();
  let capture: Promise<(() => void) | undefined> | undefined;
  let playback = new AbortController();
  let lastSentence = Promise.resolve();
  const stopCapture = () => void capture?.then((stop) => stop?.());

  return {
    async startCapture(listener) {
      const start = captureAudio(context, listener);
      capture = start.catch(() => undefined);
      await start;
    },
    stopCapture,
    enqueueAudio(mp3) {
      const { signal } = playback;
      lastSentence = lastSentence.then(() => playMp3(context, mp3, signal)).catch(console.warn);
      return lastSentence;
    },
    stopPlayback() {
      playback.abort();
      playback = new AbortController();
    },
    // A browser has no earpiece.
    setSpeakerOn() {},
    close() {
      stopCapture();
      if (context.state !== "closed") context.close().catch(console.warn);
    },
  };
}
