export const SAMPLE_RATE_HZ = 16_000;
export const FULL_SCALE = 32_768;

const SILENT_LEVEL_DB = -55;
const LOUD_LEVEL_DB = -15;

export function getBytes(samples: Int16Array): Uint8Array {
  return new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
}

export function getDurationMs(samples: Int16Array): number {
  return (samples.length * 1_000) / SAMPLE_RATE_HZ;
}

/** Returns `samples` at SAMPLE_RATE_HZ. Averaging each interval limits aliasing. */
export function resampleAudio(samples: Int16Array, sourceRateHz: number): Int16Array {
  if (sourceRateHz === SAMPLE_RATE_HZ) return samples;
  const step = sourceRateHz / SAMPLE_RATE_HZ;
  return Int16Array.from({ length: Math.round(samples.length / step) }, (_, index) => {
    const interval = samples.subarray(Math.floor(index * step), Math.ceil((index + 1) * step));
    return interval.reduce((sum, sample) => sum + sample, 0) / interval.length;
  });
}

/** Returns the RMS level of `samples` in dBFS. */
export function measureLevelDb(samples: Int16Array | Float32Array): number {
  let energy = 0;
  for (const sample of samples) energy += sample * sample;
  return 10 * Math.log10(energy / Math.max(samples.length, 1) / FULL_SCALE ** 2);
}

/** Returns a value from 0 to 1 for the level bars. */
export function normalizeLevel(levelDb: number): number {
  return Math.min(1, Math.max(0, (levelDb - SILENT_LEVEL_DB) / (LOUD_LEVEL_DB - SILENT_LEVEL_DB)));
}
