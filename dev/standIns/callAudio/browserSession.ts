import { FULL_SCALE, SAMPLE_RATE_HZ } from "@neerbhoomi/app/src/services/call/pcm";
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

/** The browser's own microphone and speakers. */
export function openBrowserSession(): CallAudioSession {
  const context = new AudioContext();
  let capture: Promise<(() => void) | undefined> | undefined;
  let source: AudioBufferSourceNode | undefined;
  const stopCapture = () => void capture?.then((stop) => stop?.());

  return {
    async startCapture(listener) {
      const start = captureAudio(context, listener);
      capture = start.catch(() => undefined);
      await start;
    },
    stopCapture,
    playAudio: (samples) =>
      new Promise((resolve) => {
        const buffer = context.createBuffer(1, Math.max(1, samples.length), SAMPLE_RATE_HZ);
        buffer.getChannelData(0).set(Float32Array.from(samples, (sample) => sample / FULL_SCALE));
        source = new AudioBufferSourceNode(context, { buffer });
        source.addEventListener("ended", () => resolve());
        source.connect(context.destination);
        source.start();
      }),
    stopPlayback: () => source?.stop(),
    // A browser has no earpiece.
    setSpeakerOn() {},
    close() {
      stopCapture();
      void context.close();
    },
  };
}
