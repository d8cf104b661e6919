import computeDistance from "damerau-levenshtein";

/** The group makes `split` return the words too, at the odd indices. */
const WORD = /([\w\u0900-\u0963\u0B80-\u0BFF]{2,})/;
const CHARACTERS_PER_EDIT = 4;
const MAX_EDIT_COUNT = 2;
const WORDS_BEFORE_MATCH = 4;
const EXCERPT_WORD_COUNT = 11;

export function splitWords(text: string): string[] {
  return text.split(WORD).filter((_, index) => index % 2 === 1);
}

/** Hindi is written with either nasal sign, and with or without the nukta. */
export function splitNormalizedWords(text: string): string[] {
  const normalized = text.normalize("NFC").toLowerCase();
  return splitWords(normalized.replaceAll("\u0901", "\u0902").replaceAll("\u093C", ""));
}

/** Returns the words that begin with `searchWord` or, if none does, those that it misspells. */
export function findMatchingWords(searchWord: string, vocabulary: string[]): Set<string> {
  // A Tamil suffix replaces the virama that ends its stem.
  const stem = searchWord.replace(/\u0BCD$/, "");
  const completions = vocabulary.filter((word) => word.startsWith(stem));
  if (completions.length > 0 || /^\d+$/.test(searchWord)) return new Set(completions);
  const maxEditCount = Math.min(
    Math.floor(searchWord.length / CHARACTERS_PER_EDIT),
    MAX_EDIT_COUNT,
  );
  return new Set(
    vocabulary.filter((word) => computeDistance(searchWord, word).steps <= maxEditCount),
  );
}

/** Returns the runs of `text`, of which those at odd indices are one of `matchedWords`. */
export function splitAtMatches(text: string, matchedWords: readonly string[]): string[] {
  const runs = [""];
  for (const part of text.split(WORD)) {
    if (matchedWords.includes(part)) runs.push(part, "");
    else runs[runs.length - 1] += part;
  }
  return runs;
}

/** Returns a line or two of `text` around the first of `matchedWords`. */
export function shortenAroundMatch(text: string, matchedWords: readonly string[]): string {
  const tokens = text.split(" ");
  const matchIndex = tokens.findIndex((token) => splitAtMatches(token, matchedWords).length > 1);
  const lastStart = tokens.length - EXCERPT_WORD_COUNT;
  const start = Math.max(0, Math.min(matchIndex - WORDS_BEFORE_MATCH, lastStart));
  const excerpt = tokens.slice(start, start + EXCERPT_WORD_COUNT).join(" ");
  return `${start > 0 ? "…" : ""}${excerpt}${start < lastStart ? "…" : ""}`;
}
