import { measureLevelDb, SAMPLE_RATE_HZ } from "@neerbhoomi/app/src/services/call/pcm";

export const CHUNK_DURATION_MS = 100;
const CHUNK_SAMPLE_COUNT = (SAMPLE_RATE_HZ * CHUNK_DURATION_MS) / 1_000;
/** Outdoor noise falls with frequency, here by 6 dB an octave above about 270 Hz. */
const LOW_PASS_COEFFICIENT = 0.9;

export function splitChunks(samples: Int16Array): Int16Array[] {
  return Array.from({ length: Math.floor(samples.length / CHUNK_SAMPLE_COUNT) }, (_, index) =>
    samples.slice(index * CHUNK_SAMPLE_COUNT, (index + 1) * CHUNK_SAMPLE_COUNT),
  );
}

/** Returns `samples` with the same steady noise on every run. */
export function addNoise(samples: Int16Array, levelDb: number): Int16Array {
  let seed = 1;
  let value = 0;
  const noise = Float32Array.from(samples, () => {
    // Park and Miller's generator.
    seed = (seed * 48_271) % 0x7fffffff;
    value = LOW_PASS_COEFFICIENT * value + seed / 0x7fffffff - 0.5;
    return value;
  });
  const gain = 10 ** ((levelDb - measureLevelDb(noise)) / 20);
  return samples.map((sample, index) => sample + gain * (noise[index] ?? 0));
}
