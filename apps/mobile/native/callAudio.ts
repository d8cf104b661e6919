import { encodeWav, SAMPLE_RATE_HZ } from "@neerbhoomi/app/src/services/call/pcm";
import type {
  CallAudioService,
  CallAudioSession,
} from "@neerbhoomi/app/src/services/platform/callAudio";
import {
  AudioModule,
  createAudioPlaylist,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioStream,
} from "expo-audio";
import { File, Paths } from "expo-file-system";

/** A player that the system has paused, as for an incoming call, reports no end. */
const PLAYBACK_TIMEOUT_MARGIN_MS = 2_000;
/** After an interruption or a change of headset, iOS stops the capture without an event. */
const CAPTURE_CHECK_INTERVAL_MS = 1_500;

/** The audio mode is global, so its changes run in order, also from one call to the next. */
let lastOperation: Promise<unknown> = Promise.resolve();
let fileCount = 0;

function enqueueOperation(operation: () => Promise<void> | void): Promise<void> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch((error: unknown) => console.warn("Call audio failed", error));
  return result;
}

/** With patches/expo-audio, "doNotMix" selects Android's communication mode. */
function setCallMode(isSpeakerOn: boolean): Promise<void> {
  return setAudioModeAsync({
    interruptionMode: "doNotMix",
    allowsRecording: true,
    playsInSilentMode: true,
    shouldRouteThroughEarpiece: !isSpeakerOn,
  });
}

/** expo-audio plays only files. A playlist, unlike a player, leaves the session active. */
async function playSamples(samples: Int16Array, signal: AbortSignal): Promise<void> {
  await lastOperation;
  if (signal.aborted) return;
  fileCount += 1;
  const file = new File(Paths.cache, `reply-${fileCount}.wav`);
  file.write(encodeWav(samples));
  const playlist = createAudioPlaylist({ sources: [{ uri: file.uri }] });
  const timeoutMs = (samples.length / SAMPLE_RATE_HZ) * 1_000 + PLAYBACK_TIMEOUT_MARGIN_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await new Promise<void>((resolve) => {
      timer = setTimeout(resolve, timeoutMs);
      signal.addEventListener("abort", () => resolve());
      playlist.addListener("playlistStatusUpdate", (status) => status.didJustFinish && resolve());
      playlist.play();
    });
  } finally {
    clearTimeout(timer);
    playlist.pause();
    playlist.destroy();
    playlist.release();
    file.delete();
  }
}

function openSession(): CallAudioSession {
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

  void enqueueOperation(async () => {
    await setCallMode(true);
    await setIsAudioActiveAsync(true);
  });

  return {
    startCapture: (listener) =>
      enqueueOperation(async () => {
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
    playAudio(samples) {
      playback = new AbortController();
      return playSamples(samples, playback.signal).catch((error: unknown) =>
        console.warn("Playback of a reply failed", error),
      );
    },
    stopPlayback: () => playback.abort(),
    setSpeakerOn(isOn) {
      // A change of route stops the capture engine on iOS.
      void enqueueOperation(async () => {
        stream?.stop();
        await setCallMode(isOn).finally(() => stream?.start());
      });
    },
    close() {
      playback.abort();
      void enqueueOperation(async () => {
        releaseStream();
        await setAudioModeAsync({ interruptionMode: "mixWithOthers", playsInSilentMode: true });
        await setIsAudioActiveAsync(false);
      });
    },
  };
}

export const callAudio: CallAudioService = {
  async requestMicrophone() {
    const { granted, canAskAgain } = await requestRecordingPermissionsAsync();
    if (granted) return "granted";
    return canAskAgain ? "denied" : "blocked";
  },
  openSession,
};
