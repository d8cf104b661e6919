import type { Schemas } from "@neerbhoomi/api";
import type { Conversation } from "./archive";
import type { Topic } from "./topics";
import { findMatchingWords, splitNormalizedWords, splitWords } from "../search/words";

export type HistoryItem = Schemas["ConversationListItem"];
type Turn = Schemas["ConversationTurn"];

export interface HistoryFilter {
  q?: string;
  fieldId?: string;
  topic?: Topic;
  isSaved?: boolean;
}

/** Splitting every turn again for each key press would be slow on a cheap phone. */
const wordsByTurn = new WeakMap<Turn, string[]>();

function listTurnWords(turn: Turn): string[] {
  const words = wordsByTurn.get(turn) ?? (turn.isSearchable ? splitNormalizedWords(turn.text) : []);
  wordsByTurn.set(turn, words);
  return words;
}

function listWords({ title, turns }: Conversation): string[] {
  return [...splitNormalizedWords(title), ...turns.flatMap(listTurnWords)];
}

function countMatches(words: string[], wordGroups: Set<string>[]): number {
  return wordGroups.filter((group) => words.some((word) => group.has(word))).length;
}

function resolveSearchWords(conversations: Conversation[], searchText = ""): Set<string>[] {
  const searchWords = splitNormalizedWords(searchText);
  if (searchWords.length === 0) return [];
  const vocabulary = [...new Set(conversations.flatMap(listWords))];
  return searchWords.map((word) => findMatchingWords(word, vocabulary));
}

function matchesFilter(turn: Turn, { fieldId, topic, isSaved }: HistoryFilter): boolean {
  return (
    (!fieldId || turn.fieldId === fieldId) &&
    (!topic || turn.intent === topic) &&
    (!isSaved || turn.isSaved)
  );
}

function selectBestTurn(turns: Turn[], wordGroups: Set<string>[]): Turn[] {
  if (wordGroups.length === 0) return [];
  const matchCounts = turns.map((turn) => countMatches(listTurnWords(turn), wordGroups));
  const bestTurn = turns[matchCounts.indexOf(Math.max(1, ...matchCounts))];
  return bestTurn ? [bestTurn] : [];
}

/** Answers like `GET /conversations`, except that a word is not found in another script. */
export function searchArchive(conversations: Conversation[], filter: HistoryFilter): HistoryItem[] {
  const wordGroups = resolveSearchWords(conversations, filter.q);
  const isMatch = (word: string) => countMatches(splitNormalizedWords(word), wordGroups) > 0;
  return conversations
    .filter(({ turns }) => turns.some((turn) => matchesFilter(turn, filter)))
    .filter((item) => wordGroups.every((group) => countMatches(listWords(item), [group])))
    .map(({ turns, ...summary }) => {
      const excerptTurns = filter.isSaved
        ? turns.filter((turn) => turn.isSaved)
        : selectBestTurn(turns, wordGroups);
      const excerpts = excerptTurns.map(({ id, text }) => ({
        turnId: id,
        text,
        matchedWords: splitWords(text).filter(isMatch),
      }));
      return { ...summary, excerpts };
    });
}
