import type { Observable } from "@legendapp/state";
import type { SpokenSentence } from "@neerbhoomi/api";
import type { CallState } from "./callState";
import type { CallAudioSession } from "../platform/callAudio";
import { normalizeLevel } from "./pcm";

/** The interval of a sentence's `levelsDb`. */
const LEVEL_INTERVAL_MS = 100;

interface ReplyPlayer {
  /** A sentence of another reply replaces the reply that is playing. */
  enqueueSentence(sentence: SpokenSentence): void;
  stopReply(): void;
}

export function createReplyPlayer(
  audio: CallAudioSession,
  state$: Observable<CallState>,
  onPlayed: (sentence: SpokenSentence) => void,
): ReplyPlayer {
  /** The first is playing. */
  let sentences: SpokenSentence[] = [];
  let levelTimer: ReturnType<typeof setInterval> | undefined;

  function showFirstSentence(): void {
    clearInterval(levelTimer);
    const [sentence] = sentences;
    if (!sentence) {
      state$.assign({ playingSentence: null, level: 0 });
      return;
    }
    state$.playingSentence.set({ turnId: sentence.turnId, text: sentence.text });
    const levels = sentence.levelsDb.map(normalizeLevel);
    levelTimer = setInterval(() => state$.level.set(levels.shift() ?? 0), LEVEL_INTERVAL_MS);
  }

  function stopReply(): void {
    sentences = [];
    audio.stopPlayback();
    showFirstSentence();
  }

  async function enqueueSentence(sentence: SpokenSentence): Promise<void> {
    if (sentences[0] && sentences[0].turnId !== sentence.turnId) stopReply();
    sentences.push(sentence);
    if (sentences.length === 1) showFirstSentence();

    const durationMs = sentence.levelsDb.length * LEVEL_INTERVAL_MS;
    await audio.enqueueAudio(new Uint8Array(sentence.audio), durationMs);
    const index = sentences.indexOf(sentence);
    if (index < 0) return;
    sentences.splice(index, 1);
    if (index === 0) showFirstSentence();
    onPlayed(sentence);
  }

  return { enqueueSentence, stopReply };
}
