import { synthesizeSpeech } from "@neerbhoomi/dev/testing/farmerSpeech";
import { addNoise, splitChunks } from "@neerbhoomi/dev/testing/microphoneAudio";
import { expect, test } from "vitest";
import { getDurationMs, measureLevelDb, resampleAudio, SAMPLE_RATE_HZ } from "./pcm";
import { createSpeechGate } from "./speechGate";

const [deviceSamples, deviceRateHz] = synthesizeSpeech("सरसों में पहला पानी कब देना चाहिए", "hi");
const SPEECH = resampleAudio(Int16Array.from(deviceSamples), deviceRateHz);
const SPEECH_LEVEL_DB = measureLevelDb(SPEECH);

/** Returns ten seconds in which the question starts after four. */
function recordQuestion(levelDb: number): Int16Array {
  const recording = new Int16Array(10 * SAMPLE_RATE_HZ);
  const gain = 10 ** ((levelDb - SPEECH_LEVEL_DB) / 20);
  recording.set(
    SPEECH.map((sample) => sample * gain),
    4 * SAMPLE_RATE_HZ,
  );
  return recording;
}

function gateRecording(recording: Int16Array, isReplyPlaying = false) {
  const gateChunk = createSpeechGate();
  const chunks = splitChunks(recording);
  const segments = chunks.flatMap((chunk) => gateChunk(chunk, isReplyPlaying));
  return {
    sentIndices: segments.flatMap((segment) =>
      "samples" in segment ? chunks.indexOf(segment.samples) : [],
    ),
    silencesMs: segments.flatMap((segment) => ("silenceMs" in segment ? segment.silenceMs : [])),
  };
}

test.each([
  { speechDb: -20, noiseDb: -90 },
  { speechDb: -45, noiseDb: -70 },
  { speechDb: -25, noiseDb: -35 },
  { speechDb: -25, noiseDb: -25 },
])("speech at $speechDb dBFS in noise at $noiseDb dBFS is sent whole", ({ speechDb, noiseDb }) => {
  const recording = recordQuestion(speechDb);
  const spokenIndices = splitChunks(recording).flatMap((chunk, index) =>
    measureLevelDb(chunk) > speechDb - 30 ? index : [],
  );

  const { sentIndices } = gateRecording(addNoise(recording, noiseDb));

  expect(sentIndices).toEqual(expect.arrayContaining(spokenIndices));
});

test("at most 0.8 s around a question is sent", () => {
  const { sentIndices } = gateRecording(addNoise(recordQuestion(-25), -45));

  expect(sentIndices.length * 100).toBeLessThan(getDurationMs(SPEECH) + 800);
});

test.each([-90, -50, -25])("steady noise at %i dBFS is one silence a second", (noiseDb) => {
  const result = gateRecording(addNoise(new Int16Array(10 * SAMPLE_RATE_HZ), noiseDb));

  expect(result).toEqual({ sentIndices: [], silencesMs: Array(9).fill(1_000) });
});

test("the pause after a question is reported chunk by chunk", () => {
  const { silencesMs } = gateRecording(recordQuestion(-25));

  expect(silencesMs.filter((silenceMs) => silenceMs === 100)).toHaveLength(6);
});

test("the echo canceller's residue is not sent during a reply", () => {
  expect(gateRecording(recordQuestion(-55), true).sentIndices).toEqual([]);
});
