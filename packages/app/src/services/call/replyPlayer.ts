import type { Observable } from "@legendapp/state";
import type { SpokenSentence } from "@neerbhoomi/api";
import type { CallState } from "./callState";
import type { CallAudioSession } from "../platform/callAudio";
import { measureLevel, SAMPLE_RATE_HZ } from "./pcm";

const LEVEL_INTERVAL_MS = 100;
const LEVEL_SAMPLE_COUNT = (SAMPLE_RATE_HZ * LEVEL_INTERVAL_MS) / 1_000;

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

  function startLevelUpdates(samples: Int16Array): () => void {
    let offset = 0;
    const timer = setInterval(() => {
      offset += LEVEL_SAMPLE_COUNT;
      state$.level.set(measureLevel(samples.subarray(offset, offset + LEVEL_SAMPLE_COUNT)));
    }, LEVEL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  async function playSentences(): Promise<void> {
    for (let sentence = sentences[0]; sentence; sentence = sentences[0]) {
      const samples = new Int16Array(new Uint8Array(sentence.audio).buffer);
      state$.playingSentence.set({ turnId: sentence.turnId, text: sentence.text });
      const stopLevelUpdates = startLevelUpdates(samples);
      await audio.playAudio(samples);
      stopLevelUpdates();
      if (sentences[0] !== sentence) return;
      sentences.shift();
      onPlayed(sentence);
    }
    state$.assign({ playingSentence: null, level: 0 });
  }

  function stopReply(): void {
    sentences = [];
    audio.stopPlayback();
    state$.assign({ playingSentence: null, level: 0 });
  }

  function enqueueSentence(sentence: SpokenSentence): void {
    if (sentences[0] && sentences[0].turnId !== sentence.turnId) stopReply();
    sentences.push(sentence);
    if (sentences.length === 1) void playSentences();
  }

  return { enqueueSentence, stopReply };
}
