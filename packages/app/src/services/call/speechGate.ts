import { getDurationMs, measureLevelDb } from "./pcm";

/** Microphone audio, or in its place the duration for which nobody spoke. */
export type Segment = { samples: Int16Array } | { silenceMs: number };

/** The server's limit for one `audio:silence`. It is also longer than the pause that ends a turn. */
export const MAX_SILENCE_MS = 1_000;

/** A cut-off near 300 Hz, below which wind and engines have most of their energy. */
const HIGH_PASS_COEFFICIENT = 0.89;
/** Speech has a gap within this time, so its quietest chunk is the background noise. */
const NOISE_WINDOW_CHUNK_COUNT = 30;
/** Low, because a false alarm costs only bytes: the server's VAD decides what is speech. */
const MIN_SIGNAL_TO_NOISE_DB = 3;
const MIN_LEVEL_DB = -58;
/** During a reply, the server takes sound below -40 dBFS for the echo canceller's residue. */
const MIN_BARGE_IN_LEVEL_DB = -45;
/** For a soft first consonant. */
const PRE_ROLL_CHUNK_COUNT = 2;
/** For a soft ending, and for the pause after which the server starts recognition. */
const HANGOVER_MS = 400;

function applyHighPass(samples: Int16Array): Float32Array {
  const filtered = new Float32Array(samples.length);
  let previousInput = samples[0] ?? 0;
  let output = 0;
  samples.forEach((input, index) => {
    output = HIGH_PASS_COEFFICIENT * (output + input - previousInput);
    previousInput = input;
    filtered[index] = output;
  });
  return filtered;
}

/** Returns the function that converts each chunk of about 100 ms to the segments to send. */
export function createSpeechGate(): (samples: Int16Array, isReplyPlaying: boolean) => Segment[] {
  let recentLevelsDb: number[] = [];
  let quietMs = Infinity;
  const preRoll: Int16Array[] = [];
  let unreportedMs = 0;

  function detectSound(samples: Int16Array, minLevelDb: number): boolean {
    const levelDb = measureLevelDb(applyHighPass(samples));
    recentLevelsDb = [...recentLevelsDb, levelDb].slice(-NOISE_WINDOW_CHUNK_COUNT);
    return levelDb > Math.max(minLevelDb, Math.min(...recentLevelsDb) + MIN_SIGNAL_TO_NOISE_DB);
  }

  function reportSilence(): Segment[] {
    const silenceMs = Math.min(Math.round(unreportedMs), MAX_SILENCE_MS);
    unreportedMs -= silenceMs;
    return silenceMs > 0 ? [{ silenceMs }] : [];
  }

  return (samples, isReplyPlaying) => {
    const isSound = detectSound(samples, isReplyPlaying ? MIN_BARGE_IN_LEVEL_DB : MIN_LEVEL_DB);
    quietMs = isSound ? 0 : quietMs + getDurationMs(samples);
    if (quietMs <= HANGOVER_MS) {
      const chunks = [...preRoll.splice(0), samples];
      return [...reportSilence(), ...chunks.map((chunk) => ({ samples: chunk }))];
    }
    // The server is timing this pause, so it is reported without delay.
    if (quietMs <= MAX_SILENCE_MS) return [{ silenceMs: Math.round(getDurationMs(samples)) }];

    preRoll.push(samples);
    for (const chunk of preRoll.splice(0, preRoll.length - PRE_ROLL_CHUNK_COUNT)) {
      unreportedMs += getDurationMs(chunk);
    }
    return unreportedMs >= MAX_SILENCE_MS ? reportSilence() : [];
  };
}
