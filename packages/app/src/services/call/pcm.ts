export const SAMPLE_RATE_HZ = 16_000;
export const FULL_SCALE = 32_768;

const WAV_HEADER_LENGTH = 44;
const SILENT_LEVEL_DB = -55;
const LOUD_LEVEL_DB = -15;

export function getBytes(samples: Int16Array): Uint8Array {
  return new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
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

/** Returns the loudness of `samples` from 0 to 1. */
export function measureLevel(samples: Int16Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  const levelDb = 10 * Math.log10(energy / Math.max(samples.length, 1) / FULL_SCALE ** 2);
  return Math.min(1, Math.max(0, (levelDb - SILENT_LEVEL_DB) / (LOUD_LEVEL_DB - SILENT_LEVEL_DB)));
}

export function encodeWav(samples: Int16Array): Uint8Array {
  const content = new Uint8Array(WAV_HEADER_LENGTH + samples.byteLength);
  const header = new DataView(content.buffer);
  const encoder = new TextEncoder();
  content.set(encoder.encode("RIFF"), 0);
  header.setUint32(4, content.length - 8, true);
  content.set(encoder.encode("WAVEfmt "), 8);
  header.setUint32(16, 16, true); // Length of the format chunk.
  header.setUint16(20, 1, true); // Uncompressed PCM.
  header.setUint16(22, 1, true); // Channel count.
  header.setUint32(24, SAMPLE_RATE_HZ, true);
  header.setUint32(28, SAMPLE_RATE_HZ * samples.BYTES_PER_ELEMENT, true);
  header.setUint16(32, samples.BYTES_PER_ELEMENT, true);
  header.setUint16(34, samples.BYTES_PER_ELEMENT * 8, true);
  content.set(encoder.encode("data"), 36);
  header.setUint32(40, samples.byteLength, true);
  content.set(getBytes(samples), WAV_HEADER_LENGTH);
  return content;
}
