import type { Language } from "@neerbhoomi/app/src/i18n/languages";
import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";

const WAV_SAMPLE_RATE_OFFSET = 24;
const WAV_HEADER_LENGTH = 44;

/** Without pocketsphinx, the development server makes every call a text chat. */
export const isRecognizerInstalled = existsSync("/usr/share/pocketsphinx/model/en-us");

/** Returns the arguments with which the call audio stand-in's `speakSamples` says `text`. */
export function synthesizeSpeech(text: string, language: Language): [number[], number] {
  const wav = execFileSync("espeak-ng", ["--stdin", "--stdout", "-b1", `-v${language}+m3`], {
    input: text,
  });
  const samples = new Int16Array(Uint8Array.from(wav).buffer, WAV_HEADER_LENGTH);
  return [Array.from(samples), wav.readUInt32LE(WAV_SAMPLE_RATE_OFFSET)];
}
